title: In five years
situation: On the balcony after supper, everyone says where they hope to be in five years.
grammar: real-conditions
steps:
  - words: [pensiia, kukhar, pekarnia, knyharnia]
  - id: 1
    meaning: На пе́нсії ку́хар побудува́в пека́рню.
    en: In retirement the cook built a bakery.
    wrong:
      - In retirement the cook built a hostel.
      - In retirement the guide built a bakery.
      - In retirement the guide built a hostel.
    why: На пе́нсії is "in retirement", and пека́рня comes from пекти́.
    grammar: locative
  - words: [muzychnyi, instrument, skrypka, nadiia, zdiisnytysia]
  - id: 2
    listen: f> О́ля мрі́є про скри́пку.
    en: Olia dreams of a violin.
    wrong:
      - О́ля мрі́є про су́мку.
      - О́ля мрі́яла про скри́пку.
      - О́ля мрі́яла про су́мку.
    why: Мрі́яти про takes the accusative, скри́пку.
    grammar: accusative
  - dialogue: Father's secret
    lines:
      - Іри́на> Че́рез п'ять рокі́в я бу́ду на пе́нсії. Мені́ хоті́лося б відкри́ти книга́рню. = In five years I'll be retired. I'd like to open a bookshop.
      - Том> А я по́руч — пека́рню. Якщо́, звича́йно, вда́сться ста́ти ку́харем. = And I'd open a bakery next door. If I manage to become a cook, of course.
      - Іри́на> По́ки що так собі́, але́ наді́я є. А ти, Васи́лю? = It's so-so for now, but there is hope. And you, Vasyl?
      - Васи́ль> А моя́ мрі́я вже здійсни́лася. Я купи́в музи́чний інструме́нт. = My dream has already come true. I've bought a musical instrument.
      - Іри́на> Невже́? Яки́й? = Really? Which one?
      - Васи́ль> Скри́пку. Якщо́ гра́тиму щодня́, то че́рез п'ять рокі́в дам конце́рт. = A violin. If I play every day, in five years I'll give a concert.
      - Іри́на> То́ме, у вас ^є ві́льна кімна́та? Я переїжджа́ю. = Tom, do you have a spare room? I'm moving in.
  - id: 3
    say: Жи́телі ма́ють наді́ю, що книга́рню не продаду́ть.
    en: The residents hope that the bookshop will not be sold.
    ask: What do the residents hope?
    right: That the bookshop won't be sold
    wrong:
      - That the bookshop won't be moved
      - That the bakery won't be sold
      - That the bakery won't be moved
    why: Продаду́ть with no subject means "they will sell", whoever they are.
    grammar: future
  - id: 4
    fill: Якщо́ мрі́я _здійсни́ться_, у ме́не бу́де книга́рня.
    en: If my dream comes true, I will have a bookshop.
    wrong:
      здійсни́лася: Здійсни́лася is the past, and the dream is still ahead.
      здійсни́тися: Здійсни́тися is the infinitive.
    why: The dream is still ahead, so якщо́ takes the future.
  - id: 5
    tiles: Мо́жна ви́брати будь-яки́й музи́чний інструме́нт.
    en: You can choose any musical instrument.
    extra: [будь-яка́, музи́чна]
    why: Both words agree with the masculine інструме́нт.
    also:
      - Ви́брати мо́жна будь-яки́й музи́чний інструме́нт.
      - Будь-яки́й музи́чний інструме́нт мо́жна ви́брати.
    grammar: adjectives
  - id: 6
    fill: f> На твоє́му мі́сці я б _пози́чила_ інструме́нт.
    en: If I were you, I would borrow an instrument.
    wrong:
      пози́чу: Пози́чу is the future, but б goes with a past form.
      пози́чити: Пози́чити is the infinitive, but б goes with a past form.
    why: Б goes with a past form. Here пози́чити is "to borrow".
    grammar: would
  - id: 7
    tiles: Ку́хар зароби́в мільйо́н на свої́х десе́ртах.
    en: The cook earned a million from his desserts.
    extra: [свої́, мільйо́на]
    why: What you earn money from follows на, in the locative.
    also:
      - <Ку́хар зароби́в мільйо́н ~ на свої́х десе́ртах>.
      - Ку́хар <на свої́х десе́ртах ~ зароби́в> мільйо́н.
    grammar: plural-adjectives
  - id: 8
    type: (Якби́|Коли́ б) він був (ку́харем|ку́хар), (то) ((|він) працюва́в би|він би працюва́в) в пека́рні.
    en: If he were a cook, he would work in a bakery.
    why: He is not a cook, so it is якби́ and би. A job after був is in the instrumental.
    also:
      - (Він би працюва́в|Він працюва́в би) в пека́рні, якби́ (він) був ку́харем.
      - Якби́ (він) був ку́харем, ((то) (він би в пека́рні працюва́в|(він) в пека́рні (працюва́в би|(б|би) працюва́в))|то (б|би) (він) <працюва́в ~ в пека́рні>).
      - Якби́ був ку́харем, (то) (він би працюва́в|(він) працюва́в би) в пека́рні.
      - Він (би в пека́рні працюва́в|в пека́рні працюва́в би), якби́ (він) був ку́харем.
    mistakes:
      Якби́ він був ку́харем, він працюва́в у пека́рні: The half with "would" needs би.
    grammar: would
  - id: 9
    fill: Пі́зній ве́чір, а профе́сор ще пи́ше _науко́ву_ робо́ту.
    en: It is late evening, and the professor is still writing a research paper.
    wrong:
      науко́ва: Науко́ва is for the subject, but the paper is the object.
      науко́вій: Науко́вій is the dative or locative.
    why: Робо́ту is accusative, so the adjective ends in -у.
    grammar: accusative
  - id: 10
    type: (Є наді́я|Існу́є наді́я|Наді́я є), що (нам уда́сться|(ми) змо́жемо|нам пощасти́ть) (побудува́ти|збудува́ти) (дім|буди́нок|ха́ту).
    en: There is hope that we will manage to build a house.
    why: The ones who will manage are in the dative, нам уда́сться.
    grammar: dative
    also:
      - (Є наді́я|Є наді́я на те), що ((нам) вда́сться|(ми) (змо́жемо|зумі́ємо)) (побудува́ти|збудува́ти) (дім|буди́нок|ха́ту).
  - id: 11
    fill: Я звик до _ра́ннього_ сніда́нку.
    en: I am used to an early breakfast.
    wrong:
      ра́нній: Ра́нній is the dictionary form, but до takes the genitive.
      ра́ннім: Ра́ннім is the instrumental, but до takes the genitive.
    why: Ра́нній is soft, so its genitive ends in -ього.
    grammar: adjectives
  - id: 12
    type: Коли́ (я) (бу́ду на пе́нсії|ви́йду на пе́нсію|піду́ на пе́нсію), (то) (|я) (гра́тиму|бу́ду гра́ти) на скри́пці.
    en: When I am retired, I will play the violin.
    why: Коли́, like якщо́, takes the future for what is still to come.
    also:
      - (Я) (гра́тиму|бу́ду гра́ти) на скри́пці, коли́ (я) (бу́ду на пе́нсії|ви́йду на пе́нсію|піду́ на пе́нсію).
      - На пе́нсії (я) (гра́тиму|бу́ду гра́ти) на скри́пці.
  - id: 13
    tiles: Я намага́юся не змі́нювати свій ви́бір.
    en: I try not to change my choice.
    extra: [змі́нюю, своя́]
    why: Не goes before the infinitive that it belongs to.
    also:
      - Намага́юся не змі́нювати свій ви́бір.
      - Свій ви́бір (я) намага́юся не змі́нювати.
      - (Я) намага́юся свій ви́бір не змі́нювати.
      - Я свій ви́бір намага́юся не змі́нювати.
    grammar: svii-sebe
