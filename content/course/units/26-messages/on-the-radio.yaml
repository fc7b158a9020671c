title: On the radio
situation: Pass on what someone said, move an appointment, get your phone working and keep up with the family chat.
steps:
  - words: [radio, prohnoz, povidomliaty, interviu, zhurnal, serial, populiarnyi, nazva]
