title: "Present tense: -еш and -єш verbs"
summary: The ending of an action word tells you who is doing it.
pattern:
  name: Endings of verbs like чита́ти
  uses:
    - reasons: [person]
      tags: [pres]
      endings: [еш, єш]
blocks:
  - text: |
      Чита́**ю** is "I read" and чита́**єш** is "you read". An action word, or **verb**, has an ending for each person. One form covers both "I read" and "I am reading".

      Dictionaries list the form in **-ти**: чита́ти, to read. Almost all verbs follow one of two patterns. This one, the **first conjugation**, has **є** or **е** in most endings.
  - table:
      - Who | чита́ти | жи́ти
      - я | чита́ю | живу́
      - ти | чита́єш | живе́ш
      - він, вона́ | чита́є | живе́
      - ми | чита́ємо | живемо́
      - ви | чита́єте | живете́
      - вони́ | чита́ють | живу́ть
  - text: |
      The front part of the verb sometimes changes as well. Learn the я and ти forms, and the rest follow.
  - table:
      - Verb | я | ти
      - працюва́ти (work) | працю́ю | працю́єш
      - писа́ти (write) | пишу́ | пи́шеш
      - пи́ти (drink) | п'ю | п'єш
      - встава́ти (get up) | встаю́ | встає́ш
  - examples:
      - Я вивча́ю украї́нську мо́ву. = I am learning Ukrainian.
      - f> Де ви працю́єте? = Where do you work?
      - Ми живемо́ ра́зом. = We live together.
  - text: |
      **Watch out.** Most verbs in **-увати** and **-ювати** lose their **-ва-** in the present: готува́ти gives готу́ю. And never add a word for "am": "I am working" is just я працю́ю.
rules:
  - { words: verb imperfective, from: -увати -ювати, form: pres 1 sg, to: -ую -юю, most: true }
  - { words: verb imperfective, from: -ти, form: pres 1 pl, to: -мо }
exercises:
  - id: 1
    fill: Я _працю́ю_ в о́фісі.
    en: I work in an office.
    wrong:
      працюва́ти: This is the dictionary form, to work.
      працю́є: Працю́є goes with він or вона́.
    why: Працюва́ти loses -ва-, and the я form ends in -ю.
  - id: 2
    fill: Що ти _чита́єш_?
    en: What are you reading? (informal)
    wrong:
      чита́єте: Чита́єте goes with ви.
      чита́ємо: Чита́ємо goes with ми.
    why: With ти the ending is -єш.
  - id: 3
    fill: Вона́ _живе́_ у Льво́ві.
    en: She lives in Lviv.
    wrong:
      живу́: Живу́ goes with я.
      живу́ть: Живу́ть goes with вони́.
    why: Жи́ти gains a в, and the він or вона́ form ends in -е.
  - id: 4
    fill: Ми _вивча́ємо_ украї́нську мо́ву.
    en: We are learning Ukrainian.
    wrong:
      вивча́єте: Вивча́єте goes with ви.
      вивча́ють: Вивча́ють goes with вони́.
    why: With ми the verb always ends in -мо.
  - id: 5
    fill: Вони́ _розмовля́ють_ англі́йською.
    en: They speak English.
    wrong:
      розмовля́є: "Розмовля́є is for one person: він or вона́."
      розмовля́ю: Розмовля́ю goes with я. Вони́ needs -ть after it.
    why: With вони́ this pattern ends in -ють.
  - id: 6
    fill: Я _пишу́_ пові́льно.
    en: I write slowly.
    wrong:
      писа́ти: This is the dictionary form, to write.
      пи́шеш: Пи́шеш goes with ти.
    why: "In the present, the с of писа́ти becomes ш: пишу́, пи́шеш."
