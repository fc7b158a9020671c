title: Did you get my message?
situation: Oksana has been on duty all night, and Tom wonders why she has not answered.
grammar: past
steps:
  - words: [lyst, povidomlennia, otrymuvaty, napysaty]
  - words: [otrymaty, shchoino, vidkryvaty]
