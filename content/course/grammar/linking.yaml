title: Joining clauses
summary: "And, but, because and if: the small words that make longer sentences."
blocks:
  - text: |
      Two short sentences become one with a joining word, and nothing else has to move. Each half is called a **clause**.

      English "and" has two translations. **І** adds more of the same. **А** sets two different things side by side, like "whereas". **Але́** is a real "but", for something you would not expect.
  - examples:
      - Я чита́ю й пишу́ украї́нською. = I read and write in Ukrainian.
      - Я працю́ю, а він відпочива́є. = I am working, and he is resting.
      - Це ва́жко, але́ я розумі́ю. = It is hard, but I understand.
  - table:
      - Word | Meaning
      - або́ | or
      - чи | or, in a question
      - бо | because
      - тому́ що | because, a little more formal
      - тому́ | so, that is why
      - що | that
      - коли́ | when
      - якщо́ | if
      - щоб | in order to, so that
  - examples:
      - Я вдо́ма, бо сього́дні не працю́ю. = I am at home because I am not working today.
      - f> Я зна́ю, що ти за́йнятий. = I know that you are busy.
      - Я вчу́ся, щоб розмовля́ти украї́нською. = I am studying in order to speak Ukrainian.
  - text: |
      **Watch out.** English often drops "that": "I think he is at home". Ukrainian normally keeps it: Я ду́маю, **що** він удо́ма. In writing, put a comma before а, але́, бо, що, коли́, якщо́ and щоб when they join two clauses.
exercises:
  - id: 1
    fill: Я програмі́ст, _а_ вона́ лі́карка.
    en: I am a programmer, and she is a doctor.
    wrong:
      бо: Бо means because.
      або́: Або́ means or.
    why: А sets two different people side by side.
  - id: 2
    fill: Я розумі́ю, _але́_ не говорю́.
    en: I understand, but I don't speak.
    wrong:
      або́: Або́ looks similar, but means or.
      бо: Бо means because.
    why: Але́ brings in something you would not expect.
  - id: 3
    fill: Я вивча́ю мо́ву, _бо_ живу́ в Украї́ні.
    en: I am learning the language because I live in Ukraine.
    wrong:
      чому́: Чому́ asks why. It does not answer.
      але́: Але́ means but.
    why: Бо gives the reason.
  - id: 4
    fill: Я ду́маю, _що_ це пра́вильно.
    en: I think that this is correct.
    wrong:
      це: Це is "that" only when you point at something.
      щоб: Щоб means in order to.
    why: Що joins a thought to ду́маю, with a comma before it.
  - id: 5
    fill: Я слу́хаю му́зику, _коли́_ готу́ю.
    en: I listen to music when I cook.
    wrong:
      де: Де means where.
      бо: Бо means because.
    why: Коли́ is when, both in a question and as a joining word.
  - id: 6
    fill: _Якщо́_ мо́жна, говорі́ть пові́льно.
    en: If possible, speak slowly. (polite)
    wrong:
      Щоб: Щоб gives a purpose, not a condition.
      Що: Що means what or that.
    why: Якщо́ means if, and its clause can come first, as in English.
