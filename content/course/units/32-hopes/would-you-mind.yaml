title: would-you-mind
situation: To come.
steps:
  - words: [porekomenduvaty, skorystatysia, vykorystaty, zminiuvaty, pozychyty, khotitysia, bud-yakyi, rannii, piznii]
