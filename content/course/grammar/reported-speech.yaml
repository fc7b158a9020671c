title: Saying what someone said
summary: Change the person, keep the tense, and use чи for "whether".
blocks:
  - text: |
      English moves a report into the past: "I am busy" becomes "he said he *was* busy". Ukrainian **keeps the speaker's tense**, and changes only the person.

      A statement follows **що**, a yes-or-no question follows **чи**, and any other question keeps its own question word. A comma goes before each.
  - table:
      - The words | The report
      - Я чека́ю. | Він сказа́в, що чека́є.
      - Я чека́в. | Він сказа́в, що чека́в.
      - Я прийду́. | Він сказа́в, що при́йде.
      - Ти вдо́ма? | Він запита́в, чи я вдо́ма.
      - Де ти живе́ш? | Він запита́в, де я живу́.
  - examples:
      - Вона́ сказа́ла, що передзво́нить. = She said she would ring back.
      - f> Він відпові́в, що працю́є. = He answered that he was working.
      - Запита́й, чи вони́ вдо́ма. = Ask if they are at home.
      - f> Я не зна́ю, куди́ він пішо́в. = I don't know where he has gone.
  - text: |
      **Watch out.** English "if" has two jobs. Where you could say "whether", it is **чи**. **Якщо́** is only for a condition: якщо́ бу́де дощ, "if it rains".
exercises:
  - id: 1
    fill: Він сказа́в, що _при́йде_ за́втра.
    en: He said he would come tomorrow.
    wrong:
      прийшо́в: Прийшо́в would mean that he had already come.
      прийду́: Прийду́ is his own word. The report changes the person.
    why: He spoke in the future, so the report does too.
  - id: 2
    fill: Я не зна́ю, _чи_ вона́ вдо́ма.
    en: I don't know if she is at home.
    wrong:
      якщо́: Якщо́ sets a condition. This "if" means "whether".
      щоб: Щоб gives an aim or a request.
    why: A reported yes-or-no question begins with чи.
  - id: 3
    fill: Вона́ відповіла́, що за́раз _обі́дає_.
    en: She answered that she was having lunch just then.
    wrong:
      обі́дала: Обі́дала would be about an earlier lunch.
      обі́даю: Обі́даю is her own word. The report changes the person.
    why: She spoke in the present, so the report does too.
  - id: 4
    fill: Він запита́в, _куди́_ ми ї́демо.
    en: He asked where we were going.
    wrong:
      зві́дки: Зві́дки is "where from".
      чи: Чи would ask whether we were going at all.
    why: '"Where to" is куди́, and it needs no чи.'
  - id: 5
    fill: Ма́ма ка́же, _що_ вече́ря гото́ва.
    en: Mum says supper is ready.
    wrong:
      чи: Чи reports a question.
      щоб: Щоб reports a request.
    why: English can drop "that", but Ukrainian keeps що.
  - id: 6
    fill: Передзвони́, _якщо́_ бу́де час.
    en: Ring back if you have time. (informal)
    wrong:
      чи: Чи is "whether", which does not fit here.
      зві́дки: Зві́дки is "where from".
    why: This "if" is a true condition.
