title: Fond forms
summary: Small endings that make a word little, dear or gentle.
blocks:
  - text: |
      Ukrainian adds a small ending where English adds "little" or "dear". These forms are called **diminutives**. They are not baby talk: adults use them for the people they love, for food that they offer, and to make a request sound smaller.

      You cannot always guess which ending a word takes, so learn each as a word. It keeps its gender, and changes by case like other nouns with the same ending.
  - table:
      - Plain | Fond | Calling them
      - ма́ти | мату́ся | мату́сю
      - та́то | тату́сь | тату́сю
      - до́нька | до́нечка | до́нечко
      - син | сино́чок | сино́чку
      - со́нце | со́нечко | со́нечко
  - examples:
      - f> Сино́чку, ходи́ ї́сти! = Come and eat, my boy!
      - Я подзвоню́ мату́сі. = I'll ring my dear mum.
      - f> Зачека́йте хвили́нку. = Wait just a moment.
      - Мені́ трі́шки, будь ла́ска. = Just a tiny bit for me, please.
  - text: |
      Some have become ordinary words with a meaning of their own. **Сто́лик** is a table in a café, **апте́чка** is a first-aid kit, and **бабу́ся** and **діду́сь** are simply what grandparents are called.

      **Watch out.** Keep fond names for family, children and close friends. An older stranger may call you со́нечко, but you should not say it back. Хвили́нку and трі́шки are safe with anyone.
exercises:
  - id: 1
    fill: _До́нечко_, ти вже вдо́ма?
    en: Are you home already, my girl?
    wrong:
      До́нечка: To call her, use the vocative.
      До́нечку: До́нечку is the accusative.
    why: The vocative of до́нечка ends in -о.
  - id: 2
    fill: _Тату́сю_, допоможи́ мені́!
    en: Dad, help me!
    wrong:
      Тату́ся: Тату́ся is the genitive or accusative.
      Тату́сем: Тату́сем is the instrumental.
    why: Тату́сь has a vocative in -ю, like діду́сь.
  - id: 3
    fill: Це буке́т для _мату́сі_.
    en: This bouquet is for my dear mum.
    wrong:
      мату́сю: Мату́сю is the accusative or vocative.
      мату́ся: Для needs the genitive.
    why: Для takes the genitive, where -я becomes -і.
  - id: 4
    fill: Зачека́й одну́ _хвили́нку_!
    en: Wait just one moment!
    wrong:
      хвили́нка: A length of time is in the accusative, as одну́ shows.
      хвили́нки: Хвили́нки would follow дві.
    why: A length of time takes the accusative.
  - id: 5
    fill: Ти _моє́_ со́нечко!
    en: You are my sunshine! (to a woman)
    wrong:
      моя́: Со́нечко stays neuter, whoever it is said to.
      мій: Мій is masculine, and со́нечко is neuter.
    why: Со́нечко is neuter like со́нце, even for a woman.
  - id: 6
    fill: Вона́ гуля́є із _сино́чком_.
    en: She is out walking with her little son.
    wrong:
      сино́чка: "\"With\" takes the instrumental."
      сино́чку: Сино́чку is the dative or vocative.
    why: Сино́чок loses its last о before the ending -ом.
