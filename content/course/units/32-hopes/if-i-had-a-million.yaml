title: if-i-had-a-million
situation: To come.
steps:
  - words: [yakby, mriiaty, milion, zarobyty, prodaty, pobuduvaty, dacha, morskyi, vytratyty, uiavyty]
