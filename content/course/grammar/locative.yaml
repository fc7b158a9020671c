title: "Where: the locative"
summary: After "in" and "on", the name of a place changes its ending.
pattern:
  name: Endings after на and в
  uses:
    - reasons: [after-v-na]
      tags: [loc]
      pos: noun
blocks:
  - text: |
      A flat is кварти́р**а**, and "in the flat" is у кварти́р**і**. To say where something is, use **у** or **в** (in) or **на** (on, at), and change the ending, usually to **-і**. This is the **locative** case. It also follows **по** (along, around) and gives the month: у тра́вн**і**.
  - table:
      - Rule | Place | Where?
      - most take -і | центр | у це́нтрі
      - -ія becomes -ії | ста́нція | на ста́нції
      - -ка becomes -ці | апте́ка | в апте́ці
      - -га becomes -зі | че́рга | у че́рзі
      - х becomes с before -і | по́верх | на по́версі
      - many in -к, -ко, -х take -у | парк, лі́жко | у па́рку, у лі́жку
      - і may become о or е | стіл, Ки́їв | на столі́, у Ки́єві
  - examples:
      - Ключі́ на столі́. = The keys are on the table.
      - f> Я за́раз в апте́ці. = I am at the pharmacy now.
  - text: |
      Describing words end in **-ому**, or in **-ій** with a feminine word. A few borrowed words, such as метро́ and кафе́, never change.
  - examples:
      - Ми живемо́ в ново́му буди́нку. = We live in a new building.
      - Дива́н у вели́кій кімна́ті. = The sofa is in the big room.
  - text: |
      **Watch out.** Some places take **на** where English has "at" or "in": на робо́ті, на вокза́лі, на по́шті, на ву́лиці. Learn the two words together.
rules:
  - { words: noun, from: consonant -й -ь -а -я -о -е, form: loc sg, to: -і, most: true }
  - { words: noun f, from: -ія, form: loc sg, to: -ії }
  - { words: noun, from: -ка, form: loc sg, to: -ці }
  - { words: noun, from: -га, form: loc sg, to: -зі }
  - { words: noun, from: -ха -хо, form: loc sg, to: -сі }
  - { words: noun inanimate, from: -х, form: loc sg, to: -сі -у }
  - { words: noun, from: -к -ко, form: loc sg, to: -у, most: true }
  - { words: adjective, from: -ий -ій, form: loc m, to: -ому }
  - { words: adjective, from: -ий -ій, form: loc f, to: -ій }
exercises:
  - id: 1
    fill: Я живу́ в _це́нтрі_.
    en: I live in the centre.
    wrong:
      центр: В центр would mean to the centre.
      це́нтру: Це́нтру means of the centre.
    why: To say where, центр adds -і.
  - id: 2
    fill: Телефо́н на _столі́_.
    en: The phone is on the table.
    wrong:
      стіл: На стіл would mean onto the table.
      стола́: Стола́ means of the table.
    why: Стіл adds -і, and the і inside it becomes о.
  - id: 3
    fill: Ма́ма за́раз в _апте́ці_.
    en: Mum is at the pharmacy now.
    wrong:
      апте́ка: The dictionary form cannot follow в here.
      апте́ку: В апте́ку would mean to the pharmacy.
    why: Before the ending -і, к becomes ц.
  - id: 4
    fill: Ми в _па́рку_.
    en: We are in the park.
    wrong:
      парк: В парк would mean to the park.
      па́рки: Па́рки means parks.
    why: Like many masculine words in -к, парк takes -у.
  - id: 5
    fill: Та́то _на_ робо́ті.
    en: Dad is at work.
    wrong:
      до: До means to, and takes another ending.
      з: З means from, and takes another ending.
    why: At work is always на робо́ті.
  - id: 6
    fill: Вони́ живу́ть у _нові́й_ кварти́рі.
    en: They live in a new flat.
    wrong:
      ново́му: Ново́му is for masculine and neuter words.
      нова́: The adjective has to change along with кварти́рі.
    why: With a feminine place, the adjective ends in -ій.
