title: The presentation
situation: Bohdan is stuck on the road, so Tom has to speak at the conference in his place.
grammar: svii-sebe
steps:
  - words: [konferentsiia, prezentatsiia, tema, uchasnyk, braty-uchast]
  - id: 1
    meaning: Уча́сники конфере́нції вже на перо́ні.
    en: The conference participants are already on the platform.
    wrong:
      - The conference interpreters are already on the platform.
      - The conference participants are already at the entrance.
      - The conference interpreters are already at the entrance.
    why: Уча́сник is someone who takes part, бере́ у́часть.
    grammar: genitive
  - id: 2
    fill: Наш ві́дділ бере́ у́часть у _конфере́нції_.
    en: Our department is taking part in a conference.
    wrong:
      конфере́нцію: Бра́ти у́часть у takes the locative, not the accusative.
      конфере́нцією: Конфере́нцією is the instrumental.
      конфере́нція: The dictionary form cannot follow у.
    why: You take part у something, in the locative.
    grammar: verb-cases
  - words: [vidbutysia, tryvaty, vidsotok, uspishnyi]
  - id: 3
    say: f> Презента́ція відбу́деться в центра́льному за́лі й бу́де трива́ти годи́ну.
    en: The presentation will take place in the main hall and last an hour.
    ask: Where is it, and how long?
    right: In the main hall, for an hour
    wrong:
      - In the small hall, for an hour
      - In the main hall, for the whole day
      - In the small hall, for the whole day
    why: Відбу́деться is "will take place", and трива́ти is "to last".
    grammar: future
  - pattern: His own, or his?
    text: With він, вона́ and вони́ the choice changes the meaning. **Свій** belongs to the one who acts, and **його́**, **її́** or **ї́хній** to someone else.
    examples:
      - Богда́н пока́зує свою́ презента́цію. = Bohdan is showing his own presentation.
      - Том пока́зує його́ презента́цію. = Tom is showing his (Bohdan's) presentation.
  - id: 4
    fill: Богда́н шука́є ноутбу́к, бо Том узя́в _його́_ су́мку.
    en: Bohdan is looking for his laptop, because Tom has taken his (Bohdan's) bag.
    wrong:
      свою́: Свою́ would be Tom's own bag.
      себе́: Себе́ is "himself", and owns nothing.
      йому́: Йому́ is "to him".
    why: Tom acts, but the bag is Bohdan's, so it is його́.
  - dialogue: Change of speaker
    lines:
      - Богда́н> То́ме, я зупини́вся на мосту́. Прої́хав запра́вку, і бензи́н закі́нчився. Презента́цію пока́жете ви. = Tom, I've stopped on the bridge. I drove past the petrol station and I've run out of petrol. You'll give the presentation.
      - Том> Я? Я ж ті́льки беру́ у́часть! Яка́ те́ма? = Me? But I'm only taking part! What's the topic?
      - Богда́н> «Як ста́ти успі́шним керівнико́м». = "How to become a successful manager".
      - Том> Мо́же, вона́ відбу́деться післяза́втра? = Perhaps it could take place the day after tomorrow?
      - Богда́н> Конфере́нція трива́є оди́н день. Мені́ ще тре́ба перейти́ на той бе́рег і пройти́ кварта́л. = The conference lasts one day. I still have to cross to the other bank and walk a block.
      - Том> Уча́сники вже в за́лі. Що я пови́нен їм поясни́ти? = The participants are already in the hall. What am I supposed to explain to them?
      - Богда́н> Що дев'яно́сто відсо́тків у́спіху — це заї́хати на запра́вку. = That ninety per cent of success is calling in at the petrol station.
  - id: 5
    tiles: Співбе́сіда трива́ла годи́ну й була́ успі́шною.
    also:
      - Співбе́сіда годи́ну трива́ла й була́ успі́шною.
      - Співбе́сіда була́ успі́шною і трива́ла годи́ну.
    en: The interview lasted an hour and was successful.
    extra: [годи́на, успі́шним]
    why: The length of time is accusative, and after була́ an adjective is often instrumental.
    grammar: roles
  - id: 6
    listen: Ми заробля́ємо на де́сять відсо́тків бі́льше.
    en: We earn ten per cent more.
    wrong:
      - Ми заробля́ємо на де́в'ять відсо́тків бі́льше.
      - Ми заробля́ємо на де́сять відсо́тків ме́нше.
      - Ми заробля́ємо на де́в'ять відсо́тків ме́нше.
    why: After де́сять, відсо́ток is in the genitive plural.
    grammar: plural-cases
  - id: 7
    type: (Я) вважа́ю, що ця те́ма ду́же серйо́зна.
    also:
      - (Я) (вважа́ю|ду́маю|гада́ю), (що) (ця те́ма ду́же серйо́зна|це ду́же серйо́зна те́ма|ця те́ма є ду́же серйо́зною).
      - (Я) вважа́ю цю те́му ду́же серйо́зною.
    en: I think that this topic is very serious.
    why: Вважа́ю, що brings in an opinion. Вважа́ю цю те́му серйо́зною is right too.
    grammar: roles
  - id: 8
    fill: Керівни́к запропонува́в те́му, і два́дцять _відсо́тків_ уча́сників пого́дилися.
    en: The manager suggested a topic, and twenty per cent of the participants agreed.
    wrong:
      відсо́тки: Відсо́тки follows два, три and чоти́ри.
      відсо́ток: Відсо́ток follows оди́н.
      відсо́тками: Відсо́тками is the instrumental.
    why: Два́дцять takes the genitive plural.
    grammar: plural-cases
  - id: 9
    type: Конфере́нція відбу́деться післяза́втра, і ми (бу́демо бра́ти|бра́тимемо|ві́зьмемо|беремо́) (|в ній) у́часть.
    also:
      - (Конфере́нція (відбу́деться|бу́де|про́йде) післяза́втра|Післяза́втра (відбу́деться|бу́де) конфере́нція), і ми (бу́демо бра́ти|бра́тимемо|ві́зьмемо|беремо́) (у́часть (у ній)|в ній у́часть).
    en: The conference will take place the day after tomorrow, and we will take part.
    why: Відбу́деться is perfective, so it is the future by itself.
    grammar: future
  - id: 10
    tiles: Уча́сники мо́жуть зверта́тися до на́шого фахівця́.
    also:
      - Уча́сники мо́жуть до на́шого фахівця́ зверта́тися.
      - До на́шого фахівця́ мо́жуть зверта́тися уча́сники.
      - До на́шого фахівця́ уча́сники мо́жуть зверта́тися.
    en: Participants can turn to our specialist.
    extra: [фахівце́м, свого́]
    why: Зверта́тися takes до. The specialist is ours, not the participants' own.
    grammar: verb-cases
  - id: 11
    type: Надішлі́ть <(мені́) ~ свою́ презента́цію>, і я <її́ ~ надруку́ю>.
    also:
      - (Надішлі́ть|Відпра́вте|Пришлі́ть) мені́ (|свою́|ва́шу) презента́цію, (і я|а я|я) (<її́ ~ (надруку́ю|роздруку́ю)>|надруку́ю|роздруку́ю).
    en: Send me your presentation, and I will print it. (polite)
    why: In a command the one who acts is "you", so "your" is свою́.
  - id: 12
    dictation: f> Я купи́ла собі́ нови́й ноутбу́к.
    en: I have bought myself a new laptop.
    why: Собі́ is the dative of себе́, "for myself".
  - id: 13
    tiles: Секрета́р везе́ ноутбу́к і при́нтер у центра́льний о́фіс.
    also:
      - Секрета́р везе́ <(ноутбу́к і при́нтер|при́нтер і ноутбу́к) ~ у центра́льний о́фіс>.
      - Ноутбу́к і при́нтер секрета́р везе́ в центра́льний о́фіс.
    en: The secretary is taking the laptop and the printer to the main office. (by car)
    extra: [веде́, о́фісі]
    why: Things on wheels, on one trip, take везти́.
    grammar: motion-pairs
