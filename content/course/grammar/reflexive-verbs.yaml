title: Verbs in -ся
summary: Some verbs carry an extra syllable after their usual ending.
pattern:
  name: Endings of verbs in -ся
  uses:
    - reasons: [person]
      tags: [pres]
      endings: [ся]
blocks:
  - text: |
      Я одяга́ю**ся** means "I get dressed". It is an ordinary verb form, одяга́ю, with **-ся** stuck on the end. That syllable once meant "oneself", so these are called **reflexive verbs**. In many of them, such as диви́тися, to watch, it is simply part of the word.

      Make the usual ending first, then add -ся.
  - table:
      - Who | одяга́тися | диви́тися
      - я | одяга́юся | дивлю́ся
      - ти | одяга́єшся | ди́вишся
      - він, вона́ | одяга́ється | ди́виться
      - ми | одяга́ємося | ди́вимося
      - ви | одяга́єтеся | ди́витеся
      - вони́ | одяга́ються | ди́вляться
  - text: |
      The sounds run together: **-шся** is said like a long, soft "ssia", and **-ться** like "tsia". After a vowel, -ся may shorten to **-сь**: дивлю́сь.
  - examples:
      - Я прокида́юся ра́но. = I wake up early.
      - f> Де ти вчи́шся? = Where do you study?
      - Він ди́виться телеві́зор. = He is watching television.
  - text: |
      **Watch out.** A він or вона́ form in -є or -е gains **-ть-** before -ся: одяга́є, but одяга́є**ться**. That makes it look like the вони́ form, so check the vowel: одяга́**є**ться is one person, одяга́**ю**ться is several.
rules:
  - { words: verb, base: pres 2 sg, from: -єшся -ешся, form: pres 3 sg, to: -ється -еться }
exercises:
  - id: 1
    fill: Я _прокида́юся_ ра́но.
    en: I wake up early.
    wrong:
      прокида́ється: Прокида́ється goes with він or вона́.
      прокида́тися: This is the dictionary form, to wake up.
    why: The я ending -ю comes first, then -ся.
  - id: 2
    fill: Що ти _ди́вишся_?
    en: What are you watching? (informal)
    wrong:
      дивлю́ся: Дивлю́ся goes with я.
      ди́виться: Ди́виться goes with він or вона́.
    why: The ти ending -иш comes first, then -ся.
  - id: 3
    fill: Вона́ шви́дко _одяга́ється_.
    en: She gets dressed quickly.
    wrong:
      одяга́ються: With ю in the ending, it goes with вони́.
      одяга́єшся: Одяга́єшся goes with ти.
    why: With вона́, the ending -є gains -ть- before -ся.
  - id: 4
    fill: Ми _вчимо́ся_ ра́зом.
    en: We study together.
    wrong:
      вчите́ся: Вчите́ся goes with ви.
      вча́ться: Вча́ться goes with вони́.
    why: The ми ending -мо is still there, just before -ся.
  - id: 5
    fill: Вони́ _ди́вляться_ телеві́зор.
    en: They are watching television.
    wrong:
      ди́виться: Ди́виться is for one person.
      ди́вимося: Ди́вимося goes with ми.
    why: With вони́ the ending is -ять, with an л after в, and then comes -ся.
