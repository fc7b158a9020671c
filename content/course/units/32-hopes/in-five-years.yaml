title: in-five-years
situation: To come.
steps:
  - words: [pensiia, kukhar, pekarnia, knyharnia, muzychnyi, instrument, skrypka, nadiia, zdiisnytysia]
