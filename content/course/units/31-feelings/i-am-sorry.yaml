title: i-am-sorry
situation: To come.
steps:
  - words: [vybachaty, probachyty, pomyrytysia, pomyliatysia, pozhartuvaty, usmikhnutysia, potsiluvaty, nema-za-shcho, soromno, obrazhatysia]
