title: The family chat
situation: Pass on what someone said, move an appointment, get your phone working and keep up with the family chat.
steps:
  - words: [chat, dopys, sotsialna-merezha, znimaty, elektronnyi, poslukhaty, nahadaty, vchorashnii, pozavchora, holosovyi]
