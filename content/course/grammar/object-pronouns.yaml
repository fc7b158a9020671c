title: Me, you, him, her
summary: The forms of I, you, he and she that follow an action or a word such as "for".
pattern:
  name: Forms for "me", "you", "him" and "her"
  uses:
    - reasons: [direct-object, preposition-genitive, preposition-other, after-v-na]
      words: [ya, ty, vin, vona, vono, my, vy, vony]
blocks:
  - text: |
      "I see her" and "she sees me": English changes these little words, called **pronouns**, when the action is aimed at them. So does Ukrainian. You already know one from [**мене́** зва́ти](lesson:nice-to-meet-you).
  - table:
      - Who | After a verb | After для
      - я | мене́ | для ме́не
      - ти | тебе́ | для те́бе
      - він, воно́ | його́ | для ньо́го
      - вона́ | її́ | для не́ї
      - ми | нас | для нас
      - ви | вас | для вас
      - вони́ | їх | для них
  - examples:
      - Я тебе́ ба́чу! = I can see you!
      - f> Ви мене́ розумі́єте? = Do you understand me?
      - Ми їх запро́шуємо. = We are inviting them.
  - text: |
      They often stand before the verb, though after it is right too. Things are "him" or "her" by their gender, so a bag, су́мка, is її́.

      After a short linking word such as для, про, на or у (a **preposition**), two things happen. The stress jumps back, from мене́ to ме́не. And him, her and them start with **н-**.
  - examples:
      - Це для те́бе. = This is for you.
      - Я ду́маю про не́ї. = I am thinking about her.
  - text: |
      **Watch out.** When його́ and її́ mean "his" and "her" before a noun, they never gain н-. "For him" is для **ньо́го**, but "for his mum" is для **його́** ма́ми.
exercises:
  - id: 1
    fill: Я _тебе́_ чу́ю.
    en: I can hear you. (informal)
    wrong:
      ти: Ти is for the one who acts. Here you are the one being heard.
      вас: Вас is polite or plural.
      ви: Ви is polite or plural, and is for the one who acts.
    why: The hearing is aimed at you, so ти becomes тебе́.
  - id: 2
    fill: Ви _мене́_ розумі́єте?
    en: Do you understand me? (polite)
    wrong:
      я: Я is for the one who acts, like English I.
      мій: Мій means my.
    why: Me is мене́, and it often stands before the verb.
  - id: 3
    fill: Де Окса́на? Я _її́_ шука́ю.
    en: Where is Oksana? I am looking for her.
    wrong:
      не́ї: Не́ї needs a preposition before it, and шука́ти takes none.
      вона́: Вона́ is for the one who acts, like English she.
    why: Шука́ти already means to look for, so plain її́ goes with it.
  - id: 4
    fill: Це для _ньо́го_.
    en: This is for him.
    wrong:
      його́: After a preposition, him starts with н-.
      він: Він cannot follow для.
    why: After для, його́ becomes ньо́го.
  - id: 5
    fill: Вони́ запро́шують _нас_.
    en: They are inviting us.
    wrong:
      ми: Ми is for those who act, like English we.
      вас: Вас means you.
      ви: Ви means you, and is for those who act.
    why: The invitation is aimed at us, so ми becomes нас.
  - id: 6
    fill: Я ча́сто ду́маю про _них_.
    en: I often think about them.
    wrong:
      їх: After a preposition, them starts with н-.
      вони́: Вони́ cannot follow про.
    why: After про, їх becomes них.
