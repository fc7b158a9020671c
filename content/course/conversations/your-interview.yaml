unit: job
title: Your interview
situation: You have applied to a Kyiv firm, and Natalia has your CV in front of her.
opening: Ната́ля> До́брий день, сіда́йте. Хто ви за фа́хом? = Good afternoon, take a seat. What are you by training?
turns:
  trade:
    - say: (|До́брий день!) (За фа́хом) я (економі́ст/економі́стка), (|я) (працюва́в у/працюва́ла в) ба́нку.
      also:
        - (До́брий день!) (Я) (економі́ст|економі́стка) (за фа́хом).
        - (До́брий день!) ((Я) економі́ст|<я ~ за (фа́хом|осві́тою|профе́сією)> економі́ст|(Я) економі́ст за (фа́хом|осві́тою|профе́сією)), (я) (працюва́в|працюва́ла) в ба́нку.
        - (До́брий день!) ((Я) економі́стка|<я ~ за (фа́хом|осві́тою|профе́сією)> економі́стка|(Я) економі́стка за (фа́хом|осві́тою|профе́сією)), (я) працюва́ла в ба́нку.
      en: I'm an economist by training, I worked in a bank.
      why: With no verb, the job keeps its dictionary form.
      grammar: roles
      response: Ната́ля> І чим ви там займа́лися? = And what did you do there?
      next: bank
    - say: (|До́брий день!) (Я) ще вчу́ся, але́ (|я) хо́чу (ста́ти|бу́ти) (архіте́ктором|архіте́кторкою).
      also:
        - (До́брий день!) (Я) ще (вчу́ся|навча́юся|студе́нт|студе́нтка).
        - (До́брий день!) (Я) (ще|до́сі|все ще) (навча́юся|вчу́ся), але́ (я) хо́чу (ста́ти|бу́ти) (архіте́ктором|архіте́кторкою).
      en: I'm still studying, but I want to become an architect.
      why: Ста́ти takes the instrumental.
      grammar: roles
      response: Ната́ля> Дипло́м мо́же зачека́ти. А що ви вже вмі́єте? = The degree can wait. And what can you do already?
      next: skills
  bank:
    - say: (Я) (керува́в/керува́ла) (мале́ньким|невели́ким|мали́м) ві́дділом.
      also:
        - (Я) (керува́в|керува́ла) ві́дділом.
        - (Я) (був|була́) керівнико́м (|мале́нького|невели́кого) ві́дділу.
      en: I managed a small department.
      why: Керува́ти takes the instrumental.
      grammar: verb-cases
      response: Ната́ля> Серйо́зний до́свід. Тепе́р опиші́ть себе́. = That's serious experience. Now describe yourself.
      next: self
  skills:
    - say: (Я) вмі́ю (користува́тися комп'ю́тером|працюва́ти на комп'ю́тері|працюва́ти з комп'ю́тером) і (роби́ти|готува́ти|ство́рювати) презента́ції.
      also:
        - ((Я) вмі́ю) (користува́тися комп'ю́тером|(роби́ти|готува́ти) презента́ції).
        - Користува́тися комп'ю́тером і (роби́ти|готува́ти) презента́ції.
      en: I know how to use a computer and make presentations.
      why: A skill is вмі́ти, and what you use is in the instrumental.
      grammar: verb-cases
      response: Ната́ля> Це нам потрі́бно. Тепе́р опиші́ть себе́. = We need that. Now describe yourself.
      next: self
  self:
    - say: (Я) вважа́ю себе́ (працьови́тою люди́ною|працьови́тим|працьови́тою).
      also:
        - Я себе́ вважа́ю (працьови́тою люди́ною|працьови́тим|працьови́тою).
        - Я (працьови́тий|працьови́та|працьови́та люди́на).
        - (Я) (вважа́ю|ду́маю), що я (працьови́тий|працьови́та|працьови́та люди́на).
      en: I consider myself a hard-working person.
      why: What you consider yourself is in the instrumental.
      grammar: svii-sebe
      response: Ната́ля> Так ка́жуть усі́, але́ вам я ві́рю. У вас ^є пита́ння? = Everyone says that, but I believe you. Have you any questions?
      next: ask
    - say: (Я) ціка́влюся мо́вами й (щодня́ вчу|щодня́ вивча́ю|вчу щодня́|ко́жного дня вчу|ко́жен день вчу) украї́нську (|мо́ву).
      also:
        - (Я) ціка́влюся мо́вами.
        - ((Я) ціка́влюся мо́вами|Мене́ ціка́влять мо́ви) і (я) <(|щодня́|ко́жного дня|ко́жен день) ~ ((вчу|вивча́ю) украї́нську (мо́ву)|займа́юся украї́нською)>.
      en: I'm interested in languages, and study Ukrainian every day.
      why: Ціка́витися takes the instrumental, with no word for "in".
      grammar: verb-cases
      response: Ната́ля> Я чу́ю, у вас га́рний рі́вень. У вас ^є пита́ння? = I can hear it, your level is good. Have you any questions?
      next: ask
  ask:
    - say: (|Так.) Скі́льки (я) (бу́ду заробля́ти|заробля́тиму)?
      also:
        - (Так.) (А) скі́льки (я) (бу́ду (заробля́ти|отри́мувати)|заробля́тиму|отри́муватиму)?
        - (Так.) Яка́ (бу́де) (в ме́не|моя́|) зарпла́та?
      en: How much will I earn?
      why: Earning goes on month after month, so it takes the imperfective future.
      response: Ната́ля> Три́дцять ти́сяч на мі́сяць. Ми хо́чемо запропонува́ти вам цю робо́ту. = Thirty thousand a month. We'd like to offer you this job.
      next: offer
    - say: (|Так.) Хто бу́де мої́м (нача́льником|керівнико́м)?
      also:
        - (Так.) (А) хто ((бу́де) мій (нача́льник|керівни́к)|бу́де (мої́м (нача́льником|керівнико́м|ше́фом|бо́сом)|моє́ю (нача́льницею|керівни́цею)))?
      en: Who will be my boss?
      why: After бу́де, a role is in the instrumental.
      grammar: roles
      response: Ната́ля> Богда́н, золота́ люди́на. Ми хо́чемо запропонува́ти вам цю робо́ту. = Bohdan, who's a treasure. We'd like to offer you this job.
      next: offer
  offer:
    - say: (Дя́кую,) (я) (зго́ден/зго́дна)! Коли́ (я) (пови́нен/пови́нна) (поча́ти|почина́ти|прийти́)?
      also:
        - (Дя́кую,) (я) ((зго́ден/зго́дна)|пого́джуюся|прийма́ю пропози́цію)! (|Коли́ (|мені́|мені́ тре́ба|я ма́ю|я му́шу|я (пови́нен/пови́нна)) (почина́ти|поча́ти)?)
      en: Thank you, I accept! When am I supposed to start?
      why: A man says пови́нен, and a woman пови́нна.
      response: Ната́ля> У понеді́лок. Секрета́р надруку́є до́говір, якщо́ при́нтер пого́диться. = On Monday. The secretary will print the contract, if the printer agrees.
      ending: You start on Monday.
    - say: (Дя́кую,) (я) (хо́чу поду́мати|поду́маю|му́шу поду́мати). (Надішлі́ть|Відпра́вте) (мені́) (до́говір|контра́кт)(|, будь ла́ска).
      also:
        - (Дя́кую,) ((я) (хо́чу поду́мати|поду́маю)|мені́ тре́ба поду́мати).
        - (Дя́кую|Спаси́бі), ((я) хо́чу|мені́ тре́ба) поду́мати. (Надішлі́ть|Відпра́вте|Пришлі́ть) (мені́) (до́говір|контра́кт)(|, будь ла́ска).
      en: Thank you, I want to think. Send me the contract.
      why: The person who gets it is in the dative, мені́.
      grammar: verb-cases
      response: Ната́ля> Надішлю́ сього́дні. Якщо́ бу́дуть пита́ння, зверта́йтеся! = I'll send it today. If you have any questions, just ask!
      ending: You left with an offer, and time to think.
