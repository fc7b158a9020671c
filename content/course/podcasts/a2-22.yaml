title: Further along the path
summary: Longer scenes at nearly natural speed, one for each unit, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-job
    title: A better offer
    unit: job
    words: [spivbesida, keruvaty, zarobliaty, dosvid, zaproponuvaty, pohodytysia]
    notes: Olia has to interview a grown-up for school, and rings Tom. Her questions grow oddly businesslike. Listen for the instrumental after керува́ти, займа́тися and ста́ти.
    lines:
      - Марі́я> То́ме, приві́т! В О́лі дома́шнє завда́ння. Вона́ пови́нна поговори́ти з доро́слим про його́ робо́ту. = Tom, hi! Olia has some homework. She has to talk to a grown-up about his job.
      - Том> Звича́йно! У ме́не якра́з пере́рва. Приві́т, О́лю, як спра́ви? = Of course! I'm just on a break. Hi, Olia, how are things?
      - О́ля> До́брий день. Сіда́йте, будь ла́ска. Ма́мо, ви́йди, у нас серйо́зна зу́стріч. = Good afternoon. Take a seat, please. Mum, go out, we're having a serious meeting.
      - Том> Ми ^на «ви»? До́бре. Я вже сиджу́. = We're on formal terms? All right. I'm sitting down already.
      - О́ля> Пе́рше пита́ння. Ким ви працю́єте? = First question. What do you work as?
      - Том> Я працю́ю програмі́стом. Керу́ю мале́ньким, але́ складни́м проє́ктом. = I work as a programmer. I manage a small but complicated project.
      - О́ля> А чим ви займа́єтеся ці́лий день? Поясні́ть одни́м ре́ченням. = And what do you do all day? Explain in one sentence.
      - Том> Ура́нці я роблю́ помилки́, а пі́сля обі́ду їх шука́ю. = In the morning I make mistakes, and after lunch I look for them.
      - О́ля> Я теж так роблю́. Але́ мені́ за це ста́влять пога́ну оці́нку. = I do that too. But I get a bad mark for it.
      - Том> Це тому́, що в те́бе ще нема́є дипло́ма. = That's because you haven't got a degree yet.
      - О́ля> Дру́ге пита́ння. Ким ви хоті́ли ста́ти, коли́ ходи́ли до шко́ли? = Second question. What did you want to become when you were at school?
      - Том> Поліце́йським. По́тім архіте́ктором. А по́тім я хоті́в вози́ти моро́зиво. = A policeman. Then an architect. And then I wanted to deliver ice cream.
      - О́ля> Шкода́, це хоро́ший фах. Яки́й у вас рі́вень англі́йської? = A pity, that's a good profession. What's your level of English?
      - Том> Ду́маю, висо́кий. Я користу́юся не́ю вже три́дцять ро́ків. = High, I think. I've been using it for thirty years.
      - О́ля> До́свід є. А грама́тику ви ^зна́єте? Ви ^вмі́єте писа́ти без помило́к? = So you have experience. And do you know grammar? Can you write without mistakes?
      - Том> Зазвича́й умі́ю. О́лю, а ці пита́ння ^є в підру́чнику? = Usually I can. Olia, are these questions in the textbook?
      - О́ля> Тут пита́ю я. Ви вважа́єте себе́ ^працьови́тим? = I ask the questions here. Do you consider yourself hard-working?
      - Том> Так. Мій нача́льник, здає́ться, теж так вважа́є. = Yes. My boss seems to think so too.
      - О́ля> Я йому́ подзвоню́ й переві́рю. А як ви прихо́дите на робо́ту, вча́сно чи як наш Макси́м? = I'll ring him and check. And do you come to work on time, or like our Maksym?
      - Том> Ма́йже за́вжди вча́сно. Оди́н раз я запізни́вся, бо маршру́тка пої́хала в і́ншому на́прямку. = Almost always on time. I was late once, because the minibus went in the other direction.
      - "О́ля> Так і напишу́: лю́бить подорожува́ти. Ви ^берете́ у́часть у конфере́нціях? = I'll put that he likes to travel. Do you take part in conferences?"
      - Том> Брав оди́н раз. Моя́ презента́ція трива́ла годи́ну, і засну́ли ті́льки два уча́сники. = I did once. My presentation lasted an hour, and only two participants fell asleep.
      - О́ля> Скі́льки ви заробля́єте? = How much do you earn?
      - Том> Це складна́ те́ма. На хліб і ка́ву гро́ші є. = That's a difficult subject. There's money for bread and coffee.
      - О́ля> Ті́льки на хліб? Я́сно. А цуке́рки у ва́шій їда́льні ^даю́ть? = Only for bread? I see. And do they give you sweets in your canteen?
      - Том> Ні, ті́льки борщ і сала́т. = No, only borshch and salad.
      - О́ля> Пога́ні умо́ви. Що ж, співбе́сіда була́ успі́шною. Я хо́чу запропонува́ти вам робо́ту. = Poor conditions. Well, the interview has been a success. I want to offer you a job.
      - Том> Це була́ ^співбе́сіда? У те́бе що, вла́сна фі́рма? = That was a job interview? What, have you got a firm of your own?
      - О́ля> Так. Я керівни́к, а Макси́м — секрета́р. Він ще не вмі́є чита́ти, але́ ду́же акти́вний. = Yes. I'm the manager, and Maksym is the secretary. He can't read yet, but he's very active.
      - Том> І що я пови́нен роби́ти? = And what do I have to do?
      - О́ля> Я надішлю́ вам сторі́нку з підру́чника. Ви напи́шете впра́ви англі́йською, а я надруку́ю та здам. = I'll send you a page of the textbook. You'll write the exercises in English, and I'll print them and hand them in.
      - Том> То́бто я бу́ду роби́ти твої́ уро́ки. А зарпла́та? = So I'll be doing your homework. And the pay?
      - О́ля> Дві цуке́рки на ти́ждень. Якщо́ я складу́ і́спит, бу́де три. = Two sweets a week. If I pass the exam, it will be three.
      - Том> А відпу́стка бу́де? І окре́мий кабіне́т? = Will there be holidays? And an office of my own?
      - О́ля> Відпу́стка — улі́тку, три мі́сяці. А кабіне́т у нас оди́н, під столо́м у віта́льні. = Holidays are in the summer, three months. And we have one office, under the living room table.
      - Том> А секрета́р скі́льки отри́мує? = And how much does the secretary get?
      - О́ля> П'ятдеся́т відсо́тків. Він зна́є, де ма́ма трима́є цуке́рки. = Fifty per cent. He knows where Mum keeps the sweets.
      - "Том> Я не мо́жу пого́дитися. Але́ мо́жу вчи́ти тебе́: одне́ заня́ття на ти́ждень. Писа́ти бу́деш сама́. = I can't accept. But I can teach you: one class a week. You'll do the writing yourself."
      - О́ля> Мій коли́шній фахіве́ць теж так каза́в. Тепе́р він про́сто та́то. = My former specialist said that too. Now he's just Dad.
      - Марі́я> О́лю, ви вже ^закі́нчили? І хто з'їв усі́ цуке́рки на ку́хні? = Olia, have you finished? And who has eaten all the sweets in the kitchen?
      - О́ля> Зверта́йтеся до секретаря́. = Please speak to the secretary.
      - Марі́я> Я зверта́юся до керівника́. Іди́ сюди́! = I'm speaking to the manager. Come here!
      - О́ля> То́ме, фі́рма бі́льше не працю́є. Я зго́дна на заня́ття. Мо́жна поча́ти про́сто за́раз? = Tom, the firm has closed down. I agree to the classes. Can we start right now?
