title: Applying to marry
situation: Tom and Oksana hand in their application, and Hanna has brought lunch for the queue.
grammar: declined-numerals
steps:
  - words: [zaiava, podaty, shliub, svidotstvo, zareiestruvatysia]
  - id: 1
    meaning: Ми зареєструва́лися на са́йті й подали́ зая́ву.
    en: We registered on the website and handed in an application.
    wrong:
      - We registered on the website and handed in a certificate.
      - We met on the website and handed in an application.
      - We met on the website and handed in a certificate.
    why: Пода́ти зая́ву is the set phrase for applying for anything.
    grammar: past-aspect
  - words: [zakon, pravo, osoba, hromadianka, dvoie]
  - pattern: The two of us
    text: "**Дво́є** can count two men, two children or a mixed pair, with the genitive plural. \"There are two of us\" is **нас дво́є**. Two women are дві."
    examples:
      - У них дво́є діте́й. = They have two children.
      - Скі́льки вас? Нас дво́є. = How many of you are there? Two.
  - id: 2
    fill: У че́рзі пе́ред на́ми _дво́є_ люде́й.
    en: There are two people ahead of us in the queue.
    wrong:
      два: Два cannot go with люде́й.
    why: Люде́й and діте́й are counted with дво́є.
  - dialogue: Two persons and a lunch
    lines:
      - Секрета́р> Хо́чете пода́ти зая́ву про шлюб? А чому́ вас так бага́то? = You want to apply to marry? And why are there so many of you?
      - Окса́на> Нас дво́є. Я громадя́нка Украї́ни, а в ньо́го по́свідка. А це бабу́ся. = There are two of us. I am a citizen of Ukraine, and he has a residence permit. And this is Grandma.
      - Га́нна> Я ма́ю пра́во! Я свою́ зая́ву подала́ ще в мину́лому столі́тті. = I have the right! I handed in my own application back in the last century.
      - Секрета́р> Зако́н не про́ти. Але́ що у вас у кастру́лі? Тут держа́вні по́слуги, а не їда́льня! = The law has no objection. But what have you got in that saucepan? We do state services here, not lunches!
      - Га́нна> Голубці́. А тут котле́ти, компо́т і ті́стечка. Скушту́йте! = Holubtsi. And here are meat patties, kompot and cakes. Have a taste!
      - Секрета́р> Не мо́жу, я офіці́йна осо́ба. Свідо́цтво отри́маєте в се́рпні. = I can't, I am an official. You will get the certificate in August.
      - Га́нна> Шкода́. Ті́стечка з ма́ком, я сама́ пекла́. = What a pity. The cakes are with poppy seeds, I baked them myself.
      - Секрета́р> З ма́ком? Ну, хіба́ полови́ну. = With poppy seeds? Well, perhaps just a half.
  - id: 3
    say: Свідо́цтво про шлюб у них із вісімдеся́того ро́ку.
    en: They have had their marriage certificate since 1980.
    ask: What dates from 1980?
    right: Their marriage certificate
    wrong:
      - Their marriage announcement
      - Their birth certificate
      - Their birth announcement
    why: Свідо́цтво про шлюб is literally a "certificate about marriage".
    grammar: years
  - id: 4
    fill: Вона́ _громадя́нка_ Украї́ни й ма́є пра́во тут працюва́ти.
    en: She is a citizen of Ukraine and has the right to work here.
    wrong:
      громадя́нин: Громадя́нин is a man.
      громадя́нство: Громадя́нство is the citizenship, not the person.
    why: A woman is громадя́нка.
    grammar: gender
  - id: 5
    listen: f> Заку́ски й десе́рт для трьох осі́б — зі зни́жкою.
    en: Starters and dessert for three people come with a discount.
    wrong:
      - Заку́ски й десе́рт для трьох осі́б — без зни́жки.
      - Заку́ски й десе́рт для двох осі́б — зі зни́жкою.
      - Заку́ски й десе́рт для двох осі́б — без зни́жки.
    why: "Для takes the genitive: трьох осі́б."
  - id: 6
    tiles: За зако́ном потрі́бна до́відка з печа́ткою.
    also:
      - <За зако́ном ~ потрі́бна до́відка з печа́ткою>.
      - <За зако́ном ~ до́відка з печа́ткою потрі́бна>.
      - За зако́ном до́відка потрі́бна з печа́ткою.
    en: By law you need a note with a stamp.
    extra: [зако́н, печа́тку]
    why: За with the instrumental can mean "according to".
    grammar: instrumental
  - id: 7
    type: Ми подали́ зая́ву, а свідо́цтво отри́маємо в се́рпні.
    also:
      - (Ми) (|вже) подали́ зая́ву, (а|і) <свідо́цтво ~ (ми) (отри́маємо|оде́ржимо) ~ в се́рпні>.
      - Зая́ву (ми) (|вже) подали́, а свідо́цтво (отри́маємо|оде́ржимо) в се́рпні.
    en: We have handed in the application, and will get the certificate in August.
    why: Подали́ is the past of пода́ти, with the stress on the ending.
    grammar: aspect
  - id: 8
    fill: Ми зареєструва́лися й заплати́ли за _по́слугу_.
    en: We have registered and paid for the service.
    wrong:
      по́слуга: What you pay for is in the accusative.
      по́слузі: По́слузі is the dative or locative.
    why: За meaning "for" takes the accusative.
    grammar: accusative
  - id: 9
    tiles: Ма́ма сімдеся́того ро́ку, а бабу́ся — п'ятдеся́того.
    also:
      - Ма́ма сімдеся́того, а бабу́ся — п'ятдеся́того ро́ку.
    en: Mum was born in 1970, and Grandma in 1950.
    extra: [ро́ці, сімдеся́тому]
    why: In talk, a person is simply "of" the year of their birth.
    grammar: years
  - id: 10
    type: Нас дво́є, і ми хо́чемо зареєструва́тися.
    also:
      - Нас (|тут) (дво́є|дві), (і|) (ми) (хо́чемо|хоті́ли б) (зареєструва́тися|записа́тися).
    en: There are two of us, and we want to register.
    why: "\"There are two of us\" is нас дво́є, with no verb."
    mistakes:
      Ми дво́є, і ми хо́чемо зареєструва́тися: "The people counted are in the genitive: нас дво́є."
  - id: 11
    type: У них щасли́вий шлюб і дво́є діте́й.
    also:
      - (У них|Вони́ ма́ють) щасли́вий шлюб і (дво́є діте́й|дві дити́ни).
      - У них щасли́вий шлюб, і (у них є|у них|є) дво́є діте́й.
      - Вони́ ма́ють щасли́вий шлюб і двох діте́й.
      - Вони́ щасли́ві в шлю́бі й ма́ють (дво́є|двох) діте́й.
    en: They have a happy marriage and two children.
    why: Children are counted with дво́є and the genitive plural.
    mistakes:
      У них щасли́вий шлюб і два діте́й: With діте́й the number is дво́є.
  - id: 12
    tiles: Звари́ ка́шу, а я бу́ду сма́жити млинці́.
    also:
      - <Звари́ ~ ка́шу>, а я <бу́ду ~ сма́жити ~ млинці́>.
    en: Cook the porridge, and I will fry some pancakes.
    extra: [ка́ша, зварю́]
    why: Звари́ asks for one finished pot, while бу́ду сма́жити is an activity.
    grammar: command-aspect
  - id: 13
    dictation: Зніми́ гро́ші й купи́ полуни́ці.
    en: Withdraw some money and buy some strawberries.
    why: Зніми́ is the ти command of зня́ти.
    grammar: command-aspect
