title: Aims and requests with щоб
summary: One word says "in order to" and "I want you to".
blocks:
  - text: |
      **Щоб** brings in something that is wanted. Ask who is to do it. If it is the same person, use the **infinitive**. If it is someone else, name them and use a **past form**, which agrees with them.

      That past form says nothing about time. It is also how you report a command: «Подзвони́!» becomes він сказа́в, щоб я подзвони́в.
  - table:
      - Who acts | After щоб | Example
      - the same person | infinitive | Я дзвоню́, щоб запита́ти.
      - another man | past in -в | Я хо́чу, щоб він запита́в.
      - another woman | past in -ла | Я хо́чу, щоб вона́ запита́ла.
      - several, or ви | past in -ли | Я хо́чу, щоб ви запита́ли.
  - examples:
      - Нати́сніть тут, щоб відповісти́. = Press here to answer.
      - f> Ма́ма про́сить, щоб ти прийшо́в. = Mum is asking you to come.
      - Він сказа́в, щоб ми не чека́ли. = He told us not to wait.
      - f> Я хо́чу послу́хати ра́діо. = I want to listen to the radio.
  - text: |
      **Watch out.** Your own wish needs no щоб: я хо́чу послу́хати. And one letter changes a message. Він сказа́в, **що** я подзвони́в is "he said that I had rung", while він сказа́в, **щоб** я подзвони́в is "he told me to ring".
exercises:
  - id: 1
    fill: Я дзвоню́, щоб _скасува́ти_ зу́стріч.
    en: I am ringing to cancel the meeting.
    wrong:
      скасу́ю: After щоб there is never a future form.
      скасува́в: With one person doing both things, use the infinitive.
    why: I ring and I cancel, so щоб takes the infinitive.
  - id: 2
    fill: Я хо́чу, щоб вона́ _передзвони́ла_.
    en: I want her to ring back.
    wrong:
      передзвони́ти: The infinitive is for one's own aim.
      передзво́нить: After щоб there is never a future form.
    why: Someone else is to act, so the verb has a past form.
  - id: 3
    fill: Він сказа́в, _щоб_ я зачека́в.
    en: He told me to wait.
    wrong:
      що: With що it would mean "he said that I had waited".
      чи: Чи reports a question.
    why: A reported command begins with щоб.
  - id: 4
    fill: Бабу́ся про́сить, щоб ви _приї́хали_.
    en: Grandma is asking you to come. (polite)
    wrong:
      приї́хала: The verb agrees with ви, not with Grandma.
      приї́дете: After щоб there is never a future form.
    why: With ви the past form ends in -ли.
  - id: 5
    fill: Вона́ сказа́ла, _що_ Том уже́ відпові́в.
    en: She said that Tom had already answered.
    wrong:
      щоб: Щоб would make it a request.
      чи: Чи reports a question.
    why: This is news, not a request, so it follows що.
  - id: 6
    fill: Нагада́й То́мові, щоб він _заряди́в_ телефо́н.
    en: Remind Tom to charge his phone. (informal)
    wrong:
      заряди́ти: After щоб він, the verb has a past form.
      заря́дить: After щоб there is never a future form.
    why: You remind and Tom acts, so the past form agrees with він.
