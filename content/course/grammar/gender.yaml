title: Noun gender
summary: Every thing is a he, a she or an it, and its last letter usually says which.
blocks:
  - text: |
      Ask where the phone is, and the answer is **Він** тут, "he is here". Ask about the bag, and it is **Вона́** тут, "she is here".

      Every word that names a person or thing (a noun) belongs to one of three groups, called **genders**. The gender decides the form of words such as "my" and "new". Look at the last letter.
  - table:
      - Gender | Ends in | Examples
      - "masculine: він | a consonant | брат, телефо́н, чай"
      - "feminine: вона́ | -а, -я | ма́ма, су́мка, сім'я́"
      - "neuter: воно́ | -о, -е | мі́сто, фо́то, кафе́"
  - examples:
      - Де телефо́н? Ось він. = Where is the phone? Here it is.
      - Де су́мка? Ось вона́. = Where is the bag? Here it is.
      - Де фо́то? Ось воно́. = Where is the photo? Here it is.
  - text: |
      **Watch out.** With people, the person counts for more than the ending: та́т**о**, ба́тьк**о** and дя́дьк**о** are masculine, and ма́т**и** is feminine.

      A few words in **-я** are neuter: ім'я́, and many with a doubled letter, such as весі́лля. Words in **-ь** can go either way, so learn them one by one: день is masculine, сіль is feminine. A few that end in another consonant are feminine too, such as ніч and любо́в.
exercises:
  - id: 1
    fill: Де ка́ва? Ось _вона́_.
    en: Where is the coffee? Here it is.
    wrong:
      він: Він is for masculine words, such as чай.
      воно́: English says it, but ка́ва ends in -а and is feminine.
    why: Ка́ва ends in -а, so it is вона́.
  - id: 2
    fill: Де ключ? Ось _він_.
    en: Where is the key? Here it is.
    wrong:
      вона́: Вона́ is for feminine words, such as су́мка.
      воно́: English says it, but ключ ends in a consonant and is masculine.
    why: Ключ ends in a consonant, so it is він.
  - id: 3
    fill: Де молоко́? Ось _воно́_.
    en: Where is the milk? Here it is.
    wrong:
      він: Він is for masculine words, such as сік.
      вона́: Вона́ is for feminine words, such as вода́.
    why: Молоко́ ends in -о, so it is воно́.
  - id: 4
    fill: Це _мій_ та́то.
    en: This is my dad.
    wrong:
      моє́: Та́то ends in -о, but a dad is a man, so the word is masculine.
      моя́: Моя́ is for feminine words, such as ма́ма.
    why: With people, the person decides the gender. Та́то is masculine and takes мій.
  - id: 5
    fill: Це _моє́_ ім'я́.
    en: This is my first name.
    wrong:
      моя́: Ім'я́ ends in -я, but it is one of the neuter exceptions.
      мій: Мій is for masculine words.
    why: Ім'я́ is neuter, so it takes моє́.
  - id: 6
    fill: Це _на́ша_ сім'я́.
    en: This is our family.
    wrong:
      наш: Наш is for masculine words, such as дім.
      на́ше: На́ше is for neuter words, such as село́.
    why: Сім'я́ is feminine, like most words in -я, so it takes на́ша.
