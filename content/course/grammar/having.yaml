title: Having
summary: Ukrainian says "by me there is" where English says "I have".
pattern:
  name: The owner in у ме́не є
  uses:
    - reasons: [owner]
blocks:
  - text: |
      **У ме́не є брат** means "I have a brother". Word for word it is "by me there-is brother". The word **є** never changes, and the thing you have keeps its dictionary form. Only the owner changes.
  - table:
      - Ukrainian | Meaning
      - у ме́не є | I have
      - у те́бе є | you have (informal)
      - у ньо́го є | he has
      - у не́ї є | she has
      - у нас є | we have
      - у вас є | you have (polite or plural)
      - у них є | they have
  - examples:
      - У ме́не є сестра́. = I have a sister.
      - f> У вас ^є соба́ка? = Do you have a dog?
      - Тут є парк. = There is a park here.
  - text: |
      Without an owner, є means "there is". Its opposite is **нема́є**, and either can be a whole answer. When the point is what something is like, є drops out.

      The same opening tells people what hurts: у ме́не **боли́ть** голова́.
  - examples:
      - У них вели́ка роди́на. = They have a big family.
      - У ме́не нема́є маши́ни. = I don't have a car.
      - У ньо́го боли́ть зуб. = He has toothache.
  - text: |
      **Watch out.** Do not start with я, and do not put не before є. "Don't have" is нема́є, and the missing thing changes its ending: є маши́н**а**, but нема́є маши́н**и**.
exercises:
  - id: 1
    fill: У _ме́не_ є брат.
    en: I have a brother.
    wrong:
      я: Я cannot follow у. The phrase is у ме́не.
      мій: Мій means my, and needs a thing after it.
    why: У ме́не є is the everyday way to say I have.
  - id: 2
    fill: У _те́бе_ ^є сестра́?
    en: Do you have a sister? (informal)
    wrong:
      ти: Ти cannot follow у. It becomes те́бе.
      вас: У вас is polite or plural.
      ви: Ви is polite or plural, and cannot follow у.
    why: To a friend, you have is у те́бе є.
  - id: 3
    fill: У _не́ї_ є син.
    en: She has a son.
    wrong:
      ньо́го: У ньо́го means he has.
      вона́: Вона́ cannot follow у. It becomes не́ї.
      він: Він means he, and cannot follow у.
    why: She has is у не́ї є.
  - id: 4
    fill: У нас є _маши́на_.
    en: We have a car.
    wrong:
      маши́ни: After є, маши́ни would mean several cars.
      маши́ну: The thing you have does not change its ending after є.
    why: Word for word this is "by us there is a car", so маши́на keeps its dictionary form.
  - id: 5
    fill: Тут _^є_ апте́ка?
    en: Is there a pharmacy here?
    wrong:
      це: Це points at something. It does not say that it exists.
      нема́є: Нема́є means there is no, and апте́ка could not keep its -а after it.
    why: With a place in front of it, є means there is.
  - id: 6
    fill: У _них_ є кіт.
    en: They have a cat.
    wrong:
      нас: У нас means we have.
      вони́: Вони́ cannot follow у. It becomes них.
      ми: Ми means we, and cannot follow у.
    why: They have is у них є.
