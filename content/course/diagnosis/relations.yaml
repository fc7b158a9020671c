# How words belong together, by id. docs/content-format.md describes each list.

prepositions:
  - { verbs: [chekaty], preposition: na, case: acc, en: to wait for }
  - { verbs: [dyvytysia], preposition: na, case: acc, en: to look at }
  - { verbs: [vidpovidaty], preposition: na, case: acc, en: to answer }
  - { verbs: [zaproshuvaty], preposition: na, case: acc, en: to invite to }
  - { verbs: [miniaty], preposition: na, case: acc, en: to exchange for }
  - { verbs: [hraty], preposition: na, case: loc, only: musical, en: to play an instrument }
  - { verbs: [yikhaty, yizdyty, poikhaty, katatysia], preposition: na, case: loc, only: vehicle, en: to go by }
  - { verbs: [hraty], preposition: v, case: acc, en: to play a game }
  - { verbs: [pytaty, spytaty, prosyty], preposition: v, case: gen, en: to ask someone }
  - { verbs: [diakuvaty], preposition: za, case: acc, en: to thank for }
  - { verbs: [vybachyty], preposition: za, case: acc, en: to forgive for }
  - { verbs: [platyty], preposition: za, case: acc, en: to pay for }
  - { verbs: [khvyliuvatysia], preposition: za, case: acc, en: to worry about }
  - { verbs: [sumuvaty], preposition: za, case: ins, en: to miss }
  - { verbs: [khvyliuvatysia], preposition: pro, case: acc, en: to worry about }
  - { verbs: [dumaty], preposition: pro, case: acc, en: to think about }
  - { verbs: [hovoryty, rozmovliaty], preposition: pro, case: acc, en: to talk about }
  - { verbs: [kazaty, skazaty, rozkazuvaty], preposition: pro, case: acc, en: to tell about }
  - { verbs: [pytaty, spytaty], preposition: pro, case: acc, en: to ask about }
  - { verbs: [prosyty], preposition: pro, case: acc, en: to ask for }
  - { verbs: [znaty], preposition: pro, case: acc, en: to know about }
  - { verbs: [chuty], preposition: pro, case: acc, en: to hear about }
  - { verbs: [zabuty], preposition: pro, case: acc, en: to forget about }
  - { verbs: [pamiataty], preposition: pro, case: acc, en: to keep in mind }
  - { verbs: [hovoryty, rozmovliaty], preposition: z, case: ins, en: to talk to }
  - { verbs: [vitaty], preposition: z, case: ins, en: to congratulate on }
  - { verbs: [zustritysia], preposition: z, case: ins, en: to meet }
  - { verbs: [odruzhytysia], preposition: z, case: ins, en: to marry }
  - { verbs: [smiiatysia], preposition: z, case: gen, en: to laugh at }
  - { verbs: [dzvonyty, podzvonyty, telefonuvaty], preposition: do, case: gen, en: to ring }

senses:
  - { preposition: z, case: gen, en: [from] }
  - { preposition: z, case: ins, en: [with] }
  - { preposition: v, case: gen, en: [at] }
  - { preposition: v, case: loc, en: [in, at] }
  - { preposition: v, case: acc, en: [to, into, on] }
  - { preposition: na, case: loc, en: [on, at, in] }
  - { preposition: na, case: acc, en: [to, for, onto] }
  - { preposition: za, case: acc, en: [for] }
  - { preposition: za, case: ins, en: [behind, after] }

contrasts:
  - words: [ne, ni]
    text: Ні is the answer “no”. Не is “not”, and stands before the word that it denies.
  - words: [i, a]
    text: І adds one thing to another. А sets two things side by side, to compare them.
  - words: [vdoma, dodomu]
    text: Вдо́ма says where you are, and додо́му where you are going.
  - words: [de, kudy]
    text: Де asks where something is, and куди́ where it is going.
  - words: [tam, tudy]
    text: Там says where something is, and туди́ where it is going.
  - words: [chy, abo]
    text: Чи is the “or” of a question that offers a choice. Або́ is for statements.
