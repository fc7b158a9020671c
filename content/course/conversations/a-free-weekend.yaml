unit: leisure
title: A free weekend
situation: Your friend Andrii wants company for the weekend, and asks what you enjoy.
informal: true
opening: Андрі́й> Ско́ро вихідні́! Що ти лю́биш роби́ти у ві́льний час? = It's nearly the weekend! What do you like doing in your free time?
turns:
  hobby:
    - say: "(Я) (займа́юся спо́ртом|люблю́ спорт): (бі́гаю й пла́ваю (в басе́йні)|пла́ваю (в басе́йні) і бі́гаю)."
      also:
        - (Я) (люблю́ займа́тися спо́ртом|займа́юся спо́ртом).
        - ((|Я) бі́гаю й пла́ваю|(|Люблю́|Я люблю́) бі́гати й пла́вати) (|в басе́йні).
        - (|Я) пла́ваю й бі́гаю.
      en: "I do sport: I run, and I swim in the pool."
      why: "Займа́тися takes the instrumental: спо́ртом."
      response: Андрі́й> Чудо́во! А у футбо́л ти ^гра́єш? = Great! And do you play football?
      next: football
    - say: (Я) (гра́ю на гіта́рі(, але́ не ду́же до́бре)|люблю́ гра́ти на гіта́рі(|, але́ гра́ю не ду́же до́бре)).
      also:
        - (Гра́ти|(|Я) гра́ю) на гіта́рі.
      en: I play the guitar, but not very well.
      why: An instrument takes на and the locative.
      response: Андрі́й> Пра́вда? А ти ^давно́ гра́єш? = Really? Have you been playing long?
      next: guitar
  football:
    - say: (Так,) (я) (ча́сто) (гра́ю у футбо́л|гра́ю) на стадіо́ні.
      also:
        - Так(|, гра́ю|, ча́сто).
        - (Гра́ю|Ча́сто|Ага́|(|Так,) (звича́йно|зві́сно)).
      en: Yes, I often play football at the stadium.
      why: A game takes у and the accusative.
      response: Андрі́й> Я теж! А де тобі́ подо́бається відпочива́ти влі́тку? = Me too! And where do you like to spend the summer?
      next: summer
    - say: Ні, (але́|) (я) (до́бре|) гра́ю в ша́хи.
      also:
        - Ні(|, не гра́ю).
        - Ні, (|ті́льки) в ша́хи.
      en: No, but I play chess well.
      why: A game takes в and the accusative.
      response: Андрі́й> А я люблю́ і футбо́л, і ша́хи. А де тобі́ подо́бається відпочива́ти влі́тку? = I like both football and chess. And where do you like to spend the summer?
      next: summer
  guitar:
    - say: (Ні,) (ті́льки|лише́) (оди́н) рік. (|А) (у шко́лі я|я в шко́лі|у шко́лі) (грав/гра́ла) на піані́но.
      also:
        - (Ні,) (ті́льки|лише́) (оди́н) рік.
        - (Ні|Ні, неда́вно|Неда́вно).
      en: No, only one year. At school I played the piano.
      why: Піані́но never changes its ending.
      response: Андрі́й> Я́сно. А де тобі́ подо́бається відпочива́ти влі́тку? = I see. And where do you like to spend the summer?
      next: summer
  summer:
    - say: (Улі́тку я|Улі́тку|Я влі́тку|Я|) (зазвича́й|) ї́жджу на мо́ре, (бо|тому́ що) ((|я) люблю́|мені́ подо́бається) пла́вати.
      also:
        - (Мені́ подо́бається відпочива́ти|Я люблю́ відпочива́ти|) на мо́рі.
        - (|Улі́тку) (|я) (|зазвича́й) ї́жджу на мо́ре.
        - Бі́ля мо́ря.
      en: In summer I usually go to the sea, because I love swimming.
      why: Ї́жджу is for trips that you make again and again.
      response: Андрі́й> А яке́ мо́ре тобі́ подо́бається найбі́льше? = And which sea do you like most?
      next: sea
    - say: (Мені́ подо́бається|(Я) люблю́) (гуля́ти|відпочива́ти) в го́рах, (бо|тому́ що) там чи́сте пові́тря.
      also:
        - (Мені́ подо́бається відпочива́ти|Я люблю́ відпочива́ти|) в го́рах.
        - (|Я) люблю́ го́ри.
        - У го́рах, там чи́сте пові́тря.
      en: I like walking in the mountains, because the air is clean there.
      why: '"In the mountains" is в го́рах, the locative plural.'
      response: Андрі́й> Тоді́ тобі́ тре́ба в Карпа́ти! А твари́н ти не ^бої́шся? = Then you should go to the Carpathians! You're not afraid of animals, are you?
      next: animals
  sea:
    - say: Чо́рне (мо́ре). (Мину́лого ро́ку|Торі́к) (я) (був/була́) в Оде́сі.
      also:
        - (Мені́ (найбі́льше) подо́бається|) Чо́рне (мо́ре).
      en: The Black Sea. Last year I was in Odesa.
      why: A man says був and a woman була́.
      response: Андрі́й> Мо́ре дале́ко, але́ бі́ля Льво́ва є ліс і о́зеро. ^Хо́чеш туди́ в субо́ту? = The sea is far, but there's a forest and a lake near Lviv. Do you want to go on Saturday?
      next: invite
  animals:
    - say: (Ні,) (я) (ду́же) люблю́ фотографува́ти (твари́н і птахі́в|птахі́в і твари́н).
      also:
        - Ні(|, не бою́ся).
        - Не бою́ся.
      en: No, I love photographing animals and birds.
      why: Living things as objects take the genitive's ending in the plural.
      response: Андрі́й> Бі́ля Льво́ва є ліс і о́зеро. ^Хо́чеш туди́ в субо́ту? = There's a forest and a lake near Lviv. Do you want to go on Saturday?
      next: invite
    - say: (|Ні,) (Я) бою́ся (ті́льки|лише́|) вели́ких соба́к.
      also:
        - (Ті́льки|Лише́|Хіба́ що) (|вели́ких) соба́к.
      en: I'm only afraid of big dogs.
      why: Боя́тися takes the genitive.
      response: Андрі́й> Бі́ля Льво́ва є ти́хе о́зеро, і там нема́є соба́к. ^Хо́чеш туди́ в субо́ту? = There's a quiet lake near Lviv, and no dogs there. Do you want to go on Saturday?
      next: invite
  invite:
    - say: (Так,|Звича́йно,|Так, хо́чу,|) (це) чудо́ва іде́я! (Ми мо́жемо|Мо́жемо|Мо́жна) (ї́хати|пої́хати) (туди́) (на велосипе́дах|велосипе́дами).
      also:
        - (Так|Хо́чу|Так, хо́чу|Ага́|Звича́йно|Зві́сно|Кла́сно|Су́пер|Дава́й|Залюбки́|(|Так,) чудо́ва іде́я)! (|(Ї́демо|Пої́демо|Мо́жна) (на велосипе́дах|велосипе́дами).)
      en: Yes, that's a great idea! We can go there by bike.
      why: "Two people, two bikes: на велосипе́дах."
      response: Андрі́й> Чудо́во! У ме́не є два велосипе́ди. До субо́ти! = Great! I have two bikes. See you on Saturday!
      ending: You have plans for Saturday.
    - say: (Ви́бач,|Ні,|) (у субо́ту (я)|я в субо́ту) (працю́ю|не мо́жу), (але́|а) в неді́лю (в ме́не) вихідни́й.
      also:
        - (Ви́бач,|Ні,|) у субо́ту (|я) (працю́ю|не мо́жу). (|(Мо́же|Мо́жна|Дава́й|Кра́ще) в неді́лю?)
      en: Sorry, on Saturday I'm working, but on Sunday I have a day off.
      why: A day of the week takes у and the accusative.
      response: Андрі́й> Тоді́ в неді́лю! До зу́стрічі! = Sunday, then! See you!
      ending: You moved the trip to Sunday.
