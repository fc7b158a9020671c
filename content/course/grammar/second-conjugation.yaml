title: "Present tense: -иш and -їш verbs"
summary: The second set of verb endings, and the я form that often surprises.
pattern:
  name: Endings of verbs like говори́ти
  uses:
    - reasons: [person]
      tags: [pres]
      endings: [иш, їш]
blocks:
  - text: |
      You say ти чита́**єш**, but ти гово́р**иш**. Verbs like говори́ти have **и** in most endings, or **ї** after a vowel, and they end in **-ять** or **-ать** with вони́. This pattern is the **second conjugation**. Many of its verbs end in -ити or -іти in the dictionary.
  - table:
      - Who | говори́ти | стоя́ти
      - я | говорю́ | стою́
      - ти | гово́риш | стої́ш
      - він, вона́ | гово́рить | стої́ть
      - ми | гово́римо | стоїмо́
      - ви | гово́рите | стоїте́
      - вони́ | гово́рять | стоя́ть
  - text: |
      The **я** form often changes a sound: д becomes **дж**, т becomes **ч**, с becomes **ш**, and ст becomes **щ**. After б, п, в and м an **л** slips in, and it does so with вони́ as well.
  - table:
      - я | ти | вони́
      - роблю́ (do) | ро́биш | ро́блять
      - сплю (sleep) | спиш | сплять
      - сиджу́ (sit) | сиди́ш | сидя́ть
      - плачу́ (pay) | пла́тиш | пла́тять
  - examples:
      - f> Що ти ро́биш? = What are you doing?
      - Сиджу́ вдо́ма. = I am sitting at home.
      - Вони́ ще сплять. = They are still asleep.
  - text: |
      **Watch out.** Here він and вона́ end in **-ть** too, so listen to the vowel: він гово́р**ить**, вони́ гово́р**ять**.

      Ї́сти, to eat, follows neither pattern: я їм, ти їси́, він їсть, ми їмо́, ви їсте́, вони́ їдя́ть.
rules:
  - { words: verb, base: pres 2 sg, from: -иш -їш, form: pres 3 pl, to: -ять -ать }
  - { words: verb, base: pres 2 sg, from: -иш -їш, form: pres 3 sg, to: -ть }
  - { words: verb, base: pres 2 sg, from: -диш, form: pres 1 sg, to: -джу }
  - { words: verb, base: pres 2 sg, from: -сиш, form: pres 1 sg, to: -шу }
  - { words: verb, base: pres 2 sg, from: -тиш, form: pres 1 sg, to: -чу }
  - { words: verb, base: pres 2 sg, from: -стиш, form: pres 1 sg, to: -щу }
  - { words: verb, base: pres 2 sg, from: -биш -пиш -виш -миш, form: pres 1 sg, to: -лю }
  - { words: verb, base: pres 2 sg, from: -биш -пиш -виш -миш, form: pres 3 pl, to: -лять }
exercises:
  - id: 1
    fill: Що ти _ро́биш_?
    en: What are you doing? (informal)
    wrong:
      ро́бить: Ро́бить goes with він or вона́.
      ро́бите: Ро́бите goes with ви.
    why: With ти this pattern ends in -иш.
  - id: 2
    fill: Я _сиджу́_ вдо́ма.
    en: I am sitting at home.
    wrong:
      сиди́ть: Сиди́ть goes with він or вона́.
      сиди́ш: Сиди́ш goes with ти.
    why: In the я form, the д of сиді́ти becomes дж.
  - id: 3
    fill: Вона́ до́бре _гово́рить_ украї́нською.
    en: She speaks Ukrainian well.
    wrong:
      гово́рять: Гово́рять, with я in the ending, goes with вони́.
      гово́рите: Гово́рите goes with ви.
    why: With він or вона́ this pattern ends in -ить.
  - id: 4
    fill: Батьки́ ще _сплять_.
    en: My parents are still asleep.
    wrong:
      спить: Спить is for one person.
      сплю: Сплю goes with я.
    why: Батьки́ are they, so the verb ends in -ять, with an л after п.
  - id: 5
    fill: Ви _^ба́чите_ парк?
    en: Can you see the park? (polite)
    wrong:
      ба́чиш: Ба́чиш goes with ти.
      ба́чимо: Ба́чимо goes with ми.
    why: With ви this pattern ends in -ите.
  - id: 6
    fill: Я не _їм_ м'я́са.
    en: I don't eat meat.
    wrong:
      їсть: Їсть goes with він or вона́.
      їмо́: Їмо́ goes with ми.
    why: Ї́сти is irregular, and its я form is їм.
