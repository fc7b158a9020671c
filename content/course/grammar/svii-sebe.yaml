title: Свій and себе́
summary: Two words that point back to whoever is acting.
pattern:
  name: Endings of свій
  uses:
    - reasons: [agreement]
      words: [svii]
blocks:
  - text: |
      **Свій** means "belonging to the one who acts". It stands for my, your, his, her, our or their, and changes as мій does: свій, своя́, своє́, свої́.

      With я, ти, ми and ви it is the usual choice, though you will also hear мій or ваш. With він, вона́ and вони́ it changes the meaning.
  - examples:
      - Він коха́є свою́ дружи́ну. = He loves his (own) wife.
      - Він коха́є його́ дружи́ну. = He loves his (another man's) wife.
  - text: |
      **Себе́** is myself, yourself, himself and the rest, all in one word. It has no gender, no plural and no nominative.
  - table:
      - Case | Form | Example
      - genitive | себе́ | для се́бе
      - dative | собі́ | купи́ти собі́
      - accusative | себе́ | берегти́ себе́
      - instrumental | собо́ю | з собо́ю
      - locative | собі́ | на собі́
  - examples:
      - f> Я купи́ла собі́ су́кню. = I have bought myself a dress.
      - Він ду́має ті́льки про се́бе. = He thinks only of himself.
  - text: |
      **Watch out.** Свій does not describe the one who acts: "My brother works here" is **Мій** брат працю́є тут. After a preposition, себе́ is stressed on its first syllable, as мене́ is.
exercises:
  - id: 1
    fill: Окса́на шука́є _свою́_ су́мку.
    en: Oksana is looking for her (own) bag.
    wrong:
      її́: Її́ would be another woman's bag.
      свій: Свій is masculine.
      його́: Його́ would be a man's bag.
    why: The bag belongs to the one who is looking.
  - id: 2
    fill: _Його́_ брат працю́є в ба́нку.
    en: His brother works in a bank.
    wrong:
      Свій: Свій cannot describe the one who acts.
      Себе́: Себе́ is "himself".
    why: The brother is the subject, so свій has nobody to point back to.
  - id: 3
    fill: Візьми́ з _собо́ю_ парасо́лю.
    en: Take an umbrella with you. (informal)
    wrong:
      тобо́ю: The one who takes it is "you", so the word must point back.
      тобі́: Тобі́ is "to you".
      собі́: Собі́ is "to yourself".
    why: З takes the instrumental, собо́ю.
  - id: 4
    fill: Він зроби́в _собі́_ ка́ву.
    en: He made himself a coffee.
    wrong:
      йому́: Йому́ would be for another man.
      себе́: Себе́ is the accusative, which the coffee already has.
      його́: Його́ is "him" or "his".
    why: "\"For himself\" is the dative собі́."
  - id: 5
    fill: Вони́ розповіда́ли про _се́бе_.
    en: They were talking about themselves.
    wrong:
      них: Про них would be about other people.
      ньо́го: Про ньо́го is "about him".
      не́ї: Про не́ї is "about her".
    why: Себе́ serves for the plural too.
  - id: 6
    fill: Я користу́юся _свої́м_ телефо́ном.
    en: I use my own phone.
    wrong:
      свого́: Свого́ is the genitive.
      своє́му: Своє́му is the dative or the locative.
      свій: Свій must match телефо́ном.
    why: Свій agrees with its noun, here in the instrumental.
