title: He said that
situation: Pass on what someone said, move an appointment, get your phone working and keep up with the family chat.
steps:
  - words: [povidomyty, peredaty, vidpovisty, zapytaty, rozmova, rozkazaty, terminovo, zainiato, peredzvonyty, obitsiaty]
