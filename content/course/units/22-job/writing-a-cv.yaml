title: Writing a cv
situation: Writing a cv.
steps:
  - words: [reziume, fakhivets, firma, korystuvatysia, vmity, riven, opysaty, nadislaty, kolyshnii]
