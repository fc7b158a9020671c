title: Getting fit
situation: The wedding suit has become tight, so Tom goes to see a coach.
grammar: advice
steps:
  - words: [sportzal, trener, trenuvannia, trenuvatysia, vazhlyvo]
  - id: 1
    meaning: Наш тре́нер — худи́й чолові́к із рудо́ю бородо́ю.
    en: Our coach is a thin man with a red beard.
    wrong:
      - Our coach is a thin man with a grey beard.
      - Our coach is a fat man with a red beard.
      - Our coach is a fat man with a grey beard.
    why: Тре́нер is a coach, худи́й is thin, and руди́й is red-haired.
    grammar: instrumental
  - id: 2
    listen: f> Пе́ред змага́нням важли́во тренува́тися.
    en: It is important to train before a competition.
    wrong:
      - Пе́ред змага́нням кори́сно тренува́тися.
      - Пе́ред змага́нням важли́во лікува́тися.
      - Пе́ред змага́нням кори́сно лікува́тися.
    why: Важли́во, like кори́сно, is followed by an infinitive.
  - words: [plavannia, bih, yoha, diieta, skhudnuty]
  - id: 3
    say: f> Біг шкідли́вий для ва́шого колі́на, а пла́вання — ні.
    en: Running is bad for your knee, but swimming is not.
    ask: What should you do?
    right: Swim, but not run
    wrong:
      - Run, but not swim
    why: Біг is running, and it is the one that is шкідли́вий.
  - dialogue: The suit or Grandma
    lines:
      - "Тре́нер> Ви ^впе́рше в спортза́лі? Що лю́бите: біг, пла́вання, йо́гу? = Is it your first time at the gym? What do you like: running, swimming, yoga?"
      - "Том> Хоке́й. Але́ в ме́не терміно́ве завда́ння: сху́днути до весі́лля. = Hockey. But I have an urgent task: to lose weight by the wedding."
      - Тре́нер> Тиск ^норма́льний? Сигаре́ти, алкого́ль? = Is your blood pressure normal? Cigarettes, alcohol?
      - Том> Норма́льний, не курю́. Але́ пі́сля лікарня́ного я ще слабки́й. = It's normal, and I don't smoke. But I'm still weak after my sick leave.
      - "Тре́нер> Тоді́ слід тренува́тися дві́чі на ти́ждень. І діє́та: жо́дних варе́ників! = Then you ought to train twice a week. And a diet: no varenyky at all!"
      - Том> У субо́ту ми ї́демо відві́дати бабу́сю. Вона́ ка́же, що я худи́й. = On Saturday we are going to visit Grandma. She says that I'm thin.
      - Тре́нер> Бабу́сю? Тоді́ чоти́ри тренува́ння. І купі́ть бі́льший костю́м. = Grandma? Then four workouts. And buy a bigger suit.
  - id: 4
    fill: Моя́ двою́рідна сестра́ захо́плюється _йо́гою_.
    en: My cousin is keen on yoga.
    wrong:
      йо́гу: Йо́гу is the accusative, as in люблю́ йо́гу.
      йо́зі: Йо́зі is the dative or locative.
    why: Захо́плюватися takes the instrumental.
    grammar: verb-cases
  - id: 5
    tiles: Пі́сля тренува́ння в ме́не боля́ть колі́на.
    en: My knees hurt after a workout.
    also:
      - <Пі́сля тренува́ння ~ в ме́не> <боля́ть ~ колі́на>.
      - У ме́не <боля́ть ~ колі́на> пі́сля тренува́ння.
      - Колі́на в ме́не боля́ть пі́сля тренува́ння.
      - Пі́сля тренува́ння колі́на в ме́не боля́ть.
      - Пі́сля тренува́ння боля́ть у ме́не колі́на.
    extra: [боли́ть, тренува́нням]
    why: Колі́на is plural, so the verb is боля́ть.
    grammar: genitive
  - id: 6
    fill: Для йо́ги підло́га зана́дто _тверда́_.
    en: The floor is too hard for yoga.
    wrong:
      тверди́й: Тверди́й is masculine, but підло́га is feminine.
    why: Підло́га is feminine, so the adjective ends in -а.
    grammar: adjectives
  - id: 7
    type: Щоб сху́днути, важли́во тренува́тися щодня́.
    en: To lose weight, it is important to train every day.
    also:
      - (Щоб|Для то́го щоб|Аби́) сху́днути, важли́во <(тренува́тися|займа́тися) ~ (щодня́|ко́жен день|ко́жного дня|щоде́нно)>.
      - Важли́во <тренува́тися ~ (щодня́|ко́жен день|ко́жного дня)>, щоб сху́днути.
      - (Щоб|Для то́го щоб|Аби́) ски́нути вагу́, важли́во <тренува́тися ~ (щодня́|ко́жен день|ко́жного дня)>.
    why: Сху́днути is the result that you want, and тренува́тися is the habit that gets you there.
    grammar: shchob
  - id: 8
    fill: Тре́нер сва́рить мене́ за ко́жну _сигаре́ту_.
    en: My coach tells me off for every cigarette.
    wrong:
      сигаре́та: After за meaning "for", the ending is -у.
    why: За meaning "for" takes the accusative.
    grammar: accusative
  - id: 9
    meaning: У спортза́лі є пла́стир, мазь і за́сіб від бо́лю.
    en: The gym has plasters, ointment and a painkiller.
    wrong:
      - The gym has plasters, drops and a painkiller.
      - The coach has plasters, ointment and a painkiller.
      - The coach has plasters, drops and a painkiller.
    why: За́сіб від бо́лю is "a remedy for pain", and мазь is ointment.
    grammar: having
  - id: 10
    type: Тре́нер ка́же, що біг шкідли́вий для мого́ колі́на.
    en: The coach says that running is harmful for my knee.
    also:
      - (Тре́нер|Тре́нерка) (ка́же|гово́рить), що (біг (шкідли́вий|є шкідли́вим)|бі́гати шкідли́во) для (мого́) колі́на.
      - (Тре́нер|Тре́нерка) (ка́же|гово́рить), що біг шко́дить моє́му колі́ну.
      - Тре́нер ка́же, що для мого́ колі́на (біг шкідли́вий|бі́гати шкідли́во).
    why: Біг is a masculine noun, so the adjective is шкідли́вий.
    grammar: reported-speech
  - id: 11
    tiles: (Я) ки́нув діє́ту й записа́вся на пла́вання.
    en: I gave up the diet and signed up for swimming.
    also:
      - (Я) <ки́нув ~ діє́ту> й <записа́вся ~ на пла́вання>.
    extra: [діє́та, до]
    why: You sign up на a class, and діє́та is the object of ки́нув.
    grammar: sequence
  - id: 12
    type: Спортза́л бли́зько, але́ я зана́дто (ліни́вий/ліни́ва).
    en: The gym is near, but I am too lazy.
    also:
      - (Спортза́л|Спорти́вний зал|Тренаже́рний зал|Зал) (бли́зько|по́руч|по́ряд|недале́ко), (але́|проте́) я (зана́дто|на́дто) (ліни́вий|ліни́ва|леда́чий|леда́ча).
      - Спортза́л (бли́зько|по́руч|по́ряд|недале́ко), (але́|проте́) мені́ (|ду́же|на́дто|зана́дто) лі́ньки.
    why: A man says ліни́вий and a woman says ліни́ва.
    grammar: adjectives
  - id: 13
    tiles: Тре́нер не лю́бить, коли́ ми ска́ржимося вго́лос.
    en: The coach doesn't like it when we complain aloud.
    also:
      - Тре́нер не лю́бить, коли́ ми вго́лос ска́ржимося.
    extra: [ска́ржаться, нам]
    why: With ми, ска́ржитися becomes ска́ржимося.
    grammar: reflexive-verbs
