title: How long will you stay?
situation: Iryna wants exact dates, and Tom has only hopes and guesses.
grammar: future
steps:
  - words: [zbyratysia, spodivatysia, zalyshytysia, povertatysia]
  - pattern: Plans and hopes
    text: >-
      **Збира́юся** with an infinitive is "I am going to", for something you have decided.
      **Сподіва́юся** is "I hope". It takes an infinitive too, or a whole sentence, with or without що.
      To say how long you will stay, use **на**, as in на ти́ждень.
    examples:
      - Я збира́юся зали́шитися на мі́сяць. = I am going to stay for a month.
      - Сподіва́юся, що пого́да бу́де га́рна. = I hope that the weather will be good.
      - Коли́ ви поверта́єтеся додо́му? = When are you going back home?
  - id: 1
    meaning: Ти збира́єшся зали́шитися в Ки́єві?
    en: Are you going to stay in Kyiv?
    wrong:
      - Are you hoping to stay in Kyiv?
      - Are you going to work in Kyiv?
      - Are you hoping to work in Kyiv?
    why: Збира́єшся is "you are going to", and зали́шитися is to stay on somewhere.
  - id: 2
    listen: Ми поверта́ємося в сі́чні.
    en: We are going back in January.
    wrong:
      - Ви поверта́єтеся в сі́чні.
      - Ми поверта́ємося в кві́тні.
      - Ви поверта́єтеся в кві́тні.
    why: As in English, the present can describe a fixed plan.
    grammar: reflexive-verbs
  - id: 3
    fill: Я _сподіва́юся_, що зима́ бу́де те́пла.
    en: I hope that the winter will be mild.
    wrong:
      сподіва́ється: Сподіва́ється goes with він or вона́.
      збира́юся: Збира́юся is "I am going to", and needs an infinitive.
      збира́ється: Збира́ється is "he is going to".
    why: Nobody can plan the weather, so it is a hope, сподіва́юся.
    grammar: reflexive-verbs
  - words: [podumaty, napevno, poky, vpevnenyi]
  - id: 4
    meaning: f> Я по́ки не впе́внена, але́ поду́маю.
    en: I'm not sure yet, but I'll think about it.
    wrong:
      - I'm not ready yet, but I'll think about it.
      - I'm not sure yet, but I'll check it.
      - I'm not ready yet, but I'll check it.
    why: По́ки не is "not yet", and поду́маю is the future of поду́мати. A man would say впе́внений.
  - id: 5
    say: Напе́вно, я зали́шуся до кінця́ лю́того.
    en: I will probably stay until the end of February.
    ask: What does he say about his stay?
    right: Probably until the end of February
    wrong:
      - Definitely until the end of February
      - Probably until the end of March
      - Definitely until the end of March
    why: Напе́вно with a pause after it means "probably", and лю́того is the genitive of лю́тий.
  - dialogue: Iryna and her calendar
    lines:
      - Іри́на> То́ме, ти збира́єшся зали́шитися на ти́ждень чи на мі́сяць? = Tom, are you going to stay for a week or for a month?
      - Том> Сподіва́юся, на мі́сяць. Але́ я по́ки не впе́внений. = For a month, I hope. But I'm not sure yet.
      - Іри́на> А яко́го числа́ ти поверта́єшся? Мені́ потрі́бна да́та! = And what date are you going back? I need a date!
      - Том> Напе́вно, деся́того сі́чня. Дире́ктор до́сі не ви́рішив. = Probably the tenth of January. My director still hasn't decided.
      - Іри́на> І що він ка́же? = And what does he say?
      - Том> Що му́сить поду́мати. А наві́що вам да́та? = That he has to think about it. What do you need the date for?
      - Іри́на> Як наві́що? Я роблю́ спи́сок страв, і в ме́не їх по́ки ті́льки три́дцять! = What do you mean, what for? I am making a list of dishes, and so far I have only thirty!
  - id: 7
    fill: f> Ви́бач, я не _впе́внена_.
    en: Sorry, I'm not sure. (a woman speaking)
    wrong:
      впе́внений: Впе́внений is what a man says.
      впе́внені: Впе́внені goes with ми or ви.
    why: Впе́внений is an adjective, so it matches the speaker.
    grammar: adjectives
  - id: 14
    meaning: f> Моя́ компа́нія, напе́вно, пове́рнеться в о́фіс у тра́вні.
    en: My company will probably go back to the office in May.
    wrong:
      - My company will definitely go back to the office in May.
      - My company will probably go back to the office in June.
      - My company will definitely go back to the office in June.
    why: Напе́вно between commas is "probably", and у тра́вні is "in May".
  - id: 8
    tiles: Коли́ ти поверта́єшся додо́му?
    also:
      - <Коли́ ~ (ти)> <поверта́єшся ~ додо́му>?
      - Додо́му (ти) коли́ поверта́єшся?
      - Ти додо́му коли́ поверта́єшся?
    en: When are you going back home? (informal)
    extra: [вдо́ма, поверта́юся]
    why: Додо́му is "to home", and the present stands for a fixed plan.
    grammar: motion
  - id: 9
    type: (Я) (по́ки|по́ки що|ще) не зна́ю, (мені́) (тре́ба|потрі́бно) поду́мати.
    also:
      - (Я) (по́ки|по́ки що|ще) не зна́ю, (я) (му́шу|ма́ю|пови́нен|пови́нна) поду́мати.
      - (Я) (по́ки|по́ки що|ще) не зна́ю, (мені́) (тре́ба|потрі́бно) <поду́мати ~ (про це|над цим)>.
    en: I don't know yet, I need to think about it.
    why: This is the polite way to put off an answer. Поду́мати needs no "about it".
    grammar: modals
  - id: 10
    fill: Ми _збира́ємося_ жи́ти за кордо́ном.
    en: We are going to live abroad.
    wrong:
      збира́ються: Збира́ються goes with вони́.
      поверта́ємося: Поверта́ємося is "we are going back".
      поверта́ються: Поверта́ються is "they are going back".
    why: Збира́тися with an infinitive tells of a decision, with no travelling in it.
  - id: 15
    fill: Сподіва́юся, у ме́не бу́де час на _хо́бі_.
    en: I hope I will have time for a hobby.
    wrong:
      спорт: Спорт is sport.
      футбо́л: Футбо́л is football.
    why: Хо́бі never changes, so it looks the same after на.
  - id: 11
    type: (Напе́вно|Мабу́ть), (я) (зали́шуся|залиша́тимуся) (тут) до кінця́ лі́та.
    also:
      - (Я), (напе́вно|мабу́ть|ймові́рно), (зали́шуся|лишу́ся|бу́ду|пробу́ду) тут до кінця́ лі́та.
      - (Напе́вно|Мабу́ть), (я) (тут зали́шуся|лишу́ся тут|бу́ду тут|пробу́ду тут) до кінця́ лі́та.
    en: I will probably stay here until the end of the summer.
    why: Зали́шуся is a perfective future. До takes the genitive, кінця́, and so does "of the summer".
  - id: 13
    type: (Я) (сподіва́юся|наді́юся), (що) (ми) <пове́рнемося ~ восени́>.
    also:
      - (Я) (сподіва́юся|наді́юся), (що) восени́ ми пове́рнемося.
    en: I hope that we will come back in the autumn.
    why: One return in the future is the perfective пове́рнемося.
    mistakes:
      Я сподіва́юся, що ми бу́демо поверну́тися восени́: Поверну́тися is perfective and never follows бу́демо. Say пове́рнемося.
  - id: 12
    dictation: Сподіва́юся, ти ско́ро пове́рнешся.
    en: I hope you will come back soon.
    why: Пове́рнешся is the future of поверну́тися, the perfective partner of поверта́тися.
  - id: 6
    say: Ви ^впе́внені, що поверта́єтеся в понеді́лок?
    en: Are you sure that you are going back on Monday?
    ask: You are not sure. What do you say?
    right: Напе́вно, але́ я ще поду́маю.
    wrong:
      - Звича́йно, я вже ма́ю квито́к.
    why: Напе́вно is only "probably", and я ще поду́маю leaves it open.
