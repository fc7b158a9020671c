title: where-does-it-go
situation: To come.
steps:
  - words: [postavyty, stavyty, vysity, povisyty, polytsia, kylym, tumbochka, vaza, derevianyi]
