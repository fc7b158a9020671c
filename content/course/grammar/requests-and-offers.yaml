title: Requests and offers
summary: How to ask without ordering, offer without pushing, and leave room for a no.
blocks:
  - text: |
      A command with **будь ла́ска** is polite enough for small things. The more you ask for, the more you turn it into a question. The **не** in these questions only softens them.
  - table:
      - Request | Meaning | Use it for
      - Допоможі́ть, будь ла́ска. | Please help. | Small things
      - Ви мо́жете допомогти́? | Can you help? | Most things
      - Чи не могли́ б ви допомогти́? | Could you help? | Strangers and favours
      - Чи не міг би ти допомогти́? | Could you help? | A man you call ти
      - Чи не могла́ б ти допомогти́? | Could you help? | A woman you call ти
  - examples:
      - Чи не могли́ б ви зачека́ти? = Could you wait?
      - f> Ви не ^про́ти, якщо́ я відчиню́ вікно́? = Do you mind if I open the window?
  - text: |
      To offer, say **дава́йте я** (or **дава́й я** with ти) and the я form of the future, not an infinitive. For "shall I?", use an infinitive, with the other person in the dative. **Мо́же** in front makes it easier to refuse.

      Accept with **дя́кую, було́ б до́бре**. Decline with **дя́кую, не тре́ба**.
  - examples:
      - Дава́йте я принесу́ коро́бку. = Let me bring the box.
      - f> Мо́же, вам допомогти́? = Shall I help you?
      - Якщо́ не хо́чете, не відповіда́йте. = Don't answer if you don't want to.
  - text: |
      **With someone who is having a hard time,** offer one definite thing. It is easier to accept than "tell me if you need anything". Before a personal question ask **мо́жна запита́ти?**, and take a short answer as the whole answer.
exercises:
  - id: 1
    fill: Чи не _могли́_ б ви повтори́ти?
    en: Could you repeat that? (polite)
    wrong:
      мо́жете: Б goes with a past form, never with the present.
      могла́: Ви takes the plural, even for one woman.
    why: Ви takes the past plural могли́ before б.
  - id: 2
    fill: Софі́є, чи не _могла́_ б ти подзвони́ти?
    en: Sofiia, could you ring? (informal)
    wrong:
      міг: Міг is for a man.
      могли́: Могли́ goes with ви.
    why: With ти the past form shows gender, and Sofiia is a woman.
  - id: 3
    fill: Дава́йте я _заплачу́_.
    en: Let me pay.
    wrong:
      заплати́ти: Дава́йте я is not followed by an infinitive.
      заплати́в: An offer looks ahead, so it has no past form.
    why: Дава́йте я takes the я form of the future.
  - id: 4
    fill: Мо́же, _тобі́_ допомогти́?
    en: Shall I help you? (informal)
    wrong:
      тебе́: Допомогти́ takes the dative.
      тобо́ю: Тобо́ю is the instrumental.
    why: The person you would help is in the dative.
  - id: 5
    fill: Ви не про́ти, якщо́ я _ся́ду_ тут?
    en: Do you mind if I sit here?
    wrong:
      сі́сти: After я the verb needs a я form.
      ся́де: Ся́де goes with він or вона́.
    why: You have not sat down yet, so the verb is in the future.
  - id: 6
    fill: Чи не могли́ б ви _зачини́ти_ две́рі?
    en: Could you close the door? (polite)
    wrong:
      зачині́ть: Зачині́ть is a command, and stands on its own.
      зачини́ли: Могли́ is already the past form. The next verb is an infinitive.
    why: Могли́ б is followed by an infinitive.
