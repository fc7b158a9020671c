title: At the hairdressers
situation: Who is who on the guest list. Say what people look like and what they are like, and see Taras through a first date.
steps:
  - words: [zachiska, salon-krasy, fen, poholytysia, makiiazh, blondynka, shyia, pidstryhty, zminytysia]
