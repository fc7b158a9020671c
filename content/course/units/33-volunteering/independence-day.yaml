title: independence-day
situation: To come.
steps:
  - words: [prapor, tryzub, symvol, himn, den-nezalezhnosti, natsionalnyi, prezydent, peremohty, svoboda]
