title: I beg to differ
situation: Iryna's guest list has grown again, and Tom has to disagree with his future mother-in-law.
grammar: cause-and-result
steps:
  - words: [dumka, pohodzhuvatysia, maty-ratsiiu, navpaky, zalezhaty]
  - id: 1
    meaning: На мою́ ду́мку, тре́нер ма́є ра́цію.
    en: In my opinion, the coach is right.
    wrong:
      - In my opinion, the coach is wrong.
      - In your opinion, the coach is right.
      - In your opinion, the coach is wrong.
    why: На мою́ ду́мку is "in my opinion", and ма́є ра́цію is "is right".
    grammar: accusative
  - id: 2
    say: f> Ціна́ ту́ру зале́жить від сезо́ну.
    en: The price of the tour depends on the season.
    ask: What depends on what?
    right: The price depends on the season
    wrong:
      - The price depends on the guide
      - The route depends on the season
      - The route depends on the guide
    why: Зале́жати takes від and the genitive.
    grammar: verb-cases
  - words: [odnak, zate, vidmovliatysia, toshcho]
  - pattern: Yes, but
    text: "**Хоча́** is \"although\". **Одна́к** is a more formal але́. **Зате́** brings in something good that makes up for something bad."
    examples:
      - Хоча́ шлях до́вгий, краєви́д га́рний. = Although the way is long, the view is lovely.
      - f> Хо́стел стари́й, зате́ деше́вий. = The hostel is old, but then it's cheap.
  - dialogue: Two hundred guests
    lines:
      - "Іри́на> На мою́ ду́мку, тре́ба запроси́ти всіх: ро́дичів, сусі́дів, коле́г то́що. = In my opinion we must invite everyone: relatives, neighbours, colleagues and so on."
      - Том> Ви ма́єте ра́цію, це важли́во. Одна́к у бабу́сі мале́ подві́р'я. = You are right, it's important. However, Grandma's yard is small.
      - Іри́на> Мале́, зате́ по́руч горо́д. Поста́вимо там наме́т! = It's small, but then there's the vegetable garden next to it. We'll put up a marquee there!
      - Том> Не обража́йтеся, але́ я не пого́джуюся. Це дві́сті люде́й! = Don't be offended, but I don't agree. That's two hundred people!
      - Іри́на> Ти ^відмовля́єшся від на́ших ро́дичів? = Are you turning our relatives away?
      - Том> Навпаки́, хо́чу з ко́жним поговори́ти. Па́не Васи́лю, а ва́ша ду́мка? = On the contrary, I want to talk to each of them. Vasyl, what's your opinion?
      - Васи́ль> Вона́ зале́жить від то́го, чи чу́є мене́ Іри́на. = It depends on whether Iryna can hear me.
  - id: 3
    fill: Діє́та жахли́ва, _зате́_ я схуд.
    en: The diet is terrible, but on the plus side I have lost weight.
    wrong:
      а́дже: А́дже gives a reason, not a good side.
      то́що: То́що means "and so on", and ends a list.
    why: Losing weight makes up for the diet, so it follows зате́.
  - id: 4
    listen: Ми помири́лися, одна́к він ще се́рдиться.
    en: We have made up; however, he is still cross.
    wrong:
      - Ми помири́лися, одна́к вона́ ще се́рдиться.
      - Ми посвари́лися, одна́к він ще се́рдиться.
      - Ми посвари́лися, одна́к вона́ ще се́рдиться.
    why: Одна́к sets the second half against the first, and ще is "still".
  - id: 5
    fill: Знадобля́ться шо́рти, плащ, ліхта́р _то́що_.
    en: You will need shorts, a raincoat, a torch and so on.
    wrong:
      то́бто: То́бто means "that is", and explains something.
    why: То́що closes a list that could go on.
    grammar: linking
  - id: 6
    meaning: f> Ма́ма не обража́ється, навпаки́, усе́ вибача́є.
    en: Mum doesn't take offence; on the contrary, she forgives everything.
    wrong:
      - Mum doesn't take offence; on the contrary, she forgets everything.
      - Mum doesn't get nervous; on the contrary, she forgives everything.
      - Mum doesn't get nervous; on the contrary, she forgets everything.
    why: Навпаки́ says that the opposite is true, and вибача́є is "forgives".
  - id: 7
    tiles: Навпаки́, (я) <пого́джуюся ~ з ва́шою ду́мкою>.
    en: On the contrary, I agree with your opinion.
    extra: [ва́шу, ду́мку]
    why: You agree "with" something, so з takes the instrumental.
    also:
      - Я, навпаки́, <пого́джуюся ~ з ва́шою ду́мкою>.
      - Навпаки́, з ва́шою ду́мкою я пого́джуюся.
    grammar: instrumental
  - id: 8
    type: (Хоча́|Хоч) ((ти) ма́єш ра́цію|ти (пра́вий|права́)), (я) відмовля́юся.
    en: Although you are right, I refuse. (informal)
    why: Хоча́ opens the fact that does not change your mind.
    also:
      - (Хоча́|Хоч) (ти) (і ма́єш ра́цію|ма́єш ра́цію), (але́|проте́|одна́к|та) (я) (|все одно́) відмовля́юся.
      - (Хоча́|Хоч) (ти) (і ма́єш ра́цію|ма́єш ра́цію), я (|все одно́|все ж) відмовля́юся.
      - (Я) відмовля́юся, (хоча́|хоч) (ти) (|і) ма́єш ра́цію.
      - (Хоча́|Хоч) ти (|і) (пра́вий|права́), (|але́) я (|все одно́) відмовля́юся.
      - (Я) відмовля́юся, (хоча́|хоч) ти (|і) (пра́вий|права́).
    mistakes:
      Хоча́ ти є ра́цію, я відмовля́юся: Ukrainians "have" reason, so it is ма́єш ра́цію.
  - id: 9
    tiles: Хоча́ тре́нер се́рдиться, я люблю́ тренува́тися.
    en: Although the coach gets cross, I like training.
    extra: [зате́, трену́ється]
    why: Хоча́ opens the fact that changes nothing.
    also:
      - Хоча́ <тре́нер ~ се́рдиться>, (я) <люблю́ ~ тренува́тися>.
      - Хоча́ тре́нер се́рдиться, тренува́тися я люблю́.
      - (Я) люблю́ тренува́тися, хоча́ <тре́нер ~ се́рдиться>.
  - id: 10
    fill: f> Переста́нь нервува́ти, усе́ зале́жить від _пого́ди_.
    en: Stop fretting, it all depends on the weather.
    wrong:
      пого́ду: Пого́ду is the accusative, but від takes the genitive.
      пого́ді: Пого́ді is the dative or locative, but від takes the genitive.
    why: Від takes the genitive, пого́ди.
    grammar: verb-cases
  - id: 11
    type: (Сте́жка|Стежи́на) (важка́|складна́|тяжка́), (одна́к|проте́|але́|зате́) (ми) (підняли́ся|зійшли́) на верши́ну.
    en: The path is hard; however, we climbed to the summit.
    why: Одна́к, like але́, has a comma before it and none after.
    also:
      - ((Сте́жка|Доро́га) (важка́|складна́)|Шлях (важки́й|складни́й)), (одна́к|проте́|але́) (ми) ((дійшли́|підняли́ся) до верши́ни|(підняли́ся|зійшли́|ви́йшли) на верши́ну).
      - Сте́жка (важка́|складна́), (одна́к|проте́|але́) ми (ви́лізли|ви́бралися|ви́дерлися) на верши́ну.
  - id: 12
    fill: Хоча́ в ме́не _не́жить_, я не відмовля́юся від ту́ру.
    en: Although I have a runny nose, I am not giving up the tour.
    wrong:
      не́житю: Не́житю is the genitive, as in нема́є не́житю.
      не́житем: Не́житем is the instrumental.
    why: What you have keeps its dictionary form, and хоча́ says that it changes nothing.
  - id: 13
    type: На мою́ ду́мку, вам (ва́рто|слід|тре́ба|потрі́бно) помири́тися (за́раз|нега́йно).
    en: In my opinion, you should make up now. (to two people)
    why: На мою́ ду́мку is set off by a comma. Ва́рто takes the dative and an infinitive.
    also:
      - (На мою́ ду́мку|По-мо́єму|На мій по́гляд), (вам (ва́рто|слід|тре́ба|потрі́бно|кра́ще)|ви (пови́нні|ма́єте)) <помири́тися ~ (за́раз|тепе́р)>.
      - (На мою́ ду́мку|По-мо́єму), вам (ва́рто|слід|тре́ба) було́ (б|би) <помири́тися ~ за́раз>.
      - (На мою́ ду́мку|По-мо́єму), вам (ва́рто|слід|тре́ба) вже помири́тися.
      - (Я) (ду́маю|вважа́ю), (що) вам (ва́рто|слід|тре́ба) <помири́тися ~ за́раз>.
      - (На мою́ ду́мку|По-мо́єму|На мій по́гляд), <вам ~ (за́раз|тепе́р)> (ва́рто|слід|тре́ба|потрі́бно) помири́тися.
    grammar: advice
