title: Certainty and doubt
summary: Show how sure you are, from "definitely" to "I doubt it".
blocks:
  - text: |
      English often shows doubt with a verb, as in "he may come". Ukrainian leaves the verb as it is and adds a small word.
  - table:
      - How sure | Word | With a clause
      - sure | то́чно, звича́йно | Я впе́внений, що…
      - fairly sure | мабу́ть, напе́вно | Я ду́маю, що…
      - unsure | мо́же, можли́во | Я не зна́ю, чи…
      - probably not | навря́д чи | Я сумніва́юся, що…
      - surely not | неможли́во | Я не ві́рю, що…
  - examples:
      - Він, мабу́ть, уже́ вдо́ма. = He is probably at home by now.
      - f> Мо́же, ти ма́єш ра́цію. = Perhaps you are right.
      - Вона́ навря́д чи пого́диться. = She is unlikely to agree.
      - f> Невже́ ти все забу́в? = Have you really forgotten everything?
  - text: |
      As words of doubt, **мабу́ть**, **мо́же** and **можли́во** are set off by commas. **То́чно** and **навря́д чи** are not. **Невже́** opens a question about something that you can hardly believe.

      **Watch out.** Навря́д чи is negative already. Він навря́д чи при́йде means that he probably will not come.
exercises:
  - id: 1
    fill: Він _навря́д чи_ при́йде так пі́зно.
    en: He is unlikely to come so late.
    wrong:
      то́чно: То́чно would mean that he definitely will.
      обов'язко́во: Обов'язко́во would mean that he is sure to.
    why: Навря́д чи is "probably not".
  - id: 2
    fill: f> _Невже́_ ви посвари́лися?
    en: Have you really fallen out? I can't believe it.
    wrong:
      А́дже: А́дже is "after all", and shows no surprise.
      Одна́к: Одна́к is "however".
    why: Невже́ opens a surprised question.
  - id: 3
    fill: Я _сумніва́юся_, що це пра́вда.
    en: I doubt that it is true.
    wrong:
      сподіва́юся: Сподіва́юся is "I hope".
      пого́джуюся: Пого́джуюся is "I agree".
    why: Сумніва́юся, що is "I doubt that".
  - id: 4
    fill: f> Вона́, _мабу́ть_, обра́зилася.
    en: She has probably taken offence.
    wrong:
      навпаки́: Навпаки́ is "on the contrary".
      зві́сно: Зві́сно is "of course", which leaves no doubt.
    why: Мабу́ть is for what you think likely.
  - id: 5
    fill: Я не зна́ю, _чи_ він пові́рить.
    en: I don't know whether he will believe it.
    wrong:
      що: Що is "that" or "what".
      бо: Бо is "because".
    why: An open yes-or-no question follows чи.
  - id: 6
    fill: Я _то́чно_ зна́ю, де ключі́.
    en: I know for certain where the keys are.
    wrong:
      ма́йже: Ма́йже is "almost".
      ди́вно: Ди́вно is "strange".
    why: То́чно leaves no doubt.
