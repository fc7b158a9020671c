title: The presentation
situation: The presentation.
steps:
  - words: [prezentatsiia, konferentsiia, uchasnyk, braty-uchast, vidbutysia, tryvaty, vidsotok, uspishnyi, tema]
