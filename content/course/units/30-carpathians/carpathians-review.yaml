title: "\"Review: the photographs\""
situation: Back in Kyiv, Tom shows Vasyl the pictures from the trip.
grammar: routes
review: true
steps:
  - dialogue: What the camera saw
    lines:
      - Васи́ль> Як відпочи́нок? Ти схуд! Де ви побува́ли за ти́ждень? = How was the holiday? You've lost weight! Where did you get to in a week?
      - Том> Ось ми на Гове́рлі. Ця бі́ла хма́ра — краєви́д із верши́ни. = Here we are on Hoverla. This white cloud is the view from the summit.
      - Васи́ль> А це що се́ред ка́менів? Ведмі́дь? = And what's this among the rocks? A bear?
      - "Том> Це Тара́с у плащі́ пі́сля грози́. А це за́мок: схі́дна ве́жа й весе́лка. = That's Taras in a raincoat after the storm. And this is the castle: the east tower and a rainbow."
      - Васи́ль> Я ба́чу ті́льки твій па́лець. = I can only see your finger.
      - Том> Фотоапара́т нови́й. Че́рез рік тре́ба бу́де пої́хати ще раз! = It's a new camera. We'll have to go again in a year!
  - id: 1
    say: f> У спе́ку важли́во пи́ти во́ду, а не алкого́ль.
    en: In hot weather it is important to drink water, and not alcohol.
    ask: When does this advice apply?
    right: In hot weather
    wrong:
      - In a storm
      - In the wild
    why: У спе́ку is "in hot weather".
    grammar: advice
  - id: 2
    meaning: Нічні́ кома́хи летя́ть на вого́нь.
    en: Night insects fly towards a fire.
    wrong:
      - Night insects fly towards a torch.
      - Wild birds fly towards a fire.
      - Wild birds fly towards a torch.
    why: Кома́хи are insects, and вого́нь is a fire.
    grammar: accusative
  - id: 3
    fill: Ми пройшли́ повз _ведме́дя_ мо́вчки.
    en: We walked past the bear in silence.
    wrong:
      ведмі́дь: An animal's accusative looks like its genitive.
      ведме́дем: Ведме́дем is the instrumental, but повз takes the accusative.
    why: Повз takes the accusative, and ведмі́дь changes its і to е before an ending.
  - id: 4
    tiles: Півде́нна ве́жа бі́льша, ніж півні́чна.
    en: The south tower is bigger than the north one.
    extra: [півде́нний, півні́чну]
    why: Both adjectives agree with the feminine ве́жа.
    grammar: comparative
  - id: 5
    fill: Ми бронюва́ли комфо́ртний но́мер _на_ дві но́чі.
    en: We booked a comfortable room for two nights.
    wrong:
      за: За дві но́чі would be how long the booking took, or what you pay for.
      че́рез: Че́рез дві но́чі would be "two nights later".
    why: What you book is на a length of time.
    grammar: time-spans
  - id: 6
    listen: f> Уздо́вж сте́жки росту́ть ди́кі гру́ші.
    en: Wild pears grow along the path.
    wrong:
      - Уздо́вж рі́чки росту́ть ди́кі гру́ші.
      - Уздо́вж сте́жки росту́ть ди́кі ви́шні.
      - Уздо́вж рі́чки росту́ть ди́кі ви́шні.
    why: Уздо́вж is вздовж at the start of a sentence, and takes the genitive.
  - id: 7
    tiles: Коли́ час засе́лення й час ви́селення?
    en: When are check-in time and check-out time?
    also:
      - Коли́ час ви́селення і час засе́лення?
    extra: [ча́су, де]
    why: Only час ever changes in these two phrases, and here it is the subject.
    grammar: questions
  - id: 8
    type: Коро́ль жив у пала́ці, а не в кам'яні́й форте́ці.
    en: The king lived in a palace, and not in a stone fortress.
    also:
      - Коро́ль (жив|ме́шкав|прожива́в) у пала́ці, а не в (кам'яні́й форте́ці|форте́ці з ка́меню).
      - Коро́ль (жив|ме́шкав) не в кам'яні́й форте́ці, а в пала́ці.
    why: Both places are in the locative, and кам'яні́й agrees with форте́ці.
    grammar: locative
  - id: 9
    fill: За со́нячний ра́нок ми зібра́ли відро́ _чорни́ць_.
    en: In one sunny morning we picked a bucket of bilberries.
    wrong:
      чорни́цями: Чорни́цями is "with bilberries".
      чорни́цях: Чорни́цях is the locative.
    why: What a bucket holds is in the genitive, here the plural.
    grammar: quantities
  - id: 10
    tiles: За́мок розташо́ваний на схі́дному бе́резі.
    en: The castle is located on the eastern bank.
    also:
      - На схі́дному бе́резі розташо́ваний за́мок.
    extra: [схі́дний, бе́рег]
    why: На with the locative says where, and схі́дному agrees with бе́резі.
    grammar: locative
  - id: 11
    type: Ми заблука́ли, бо йшли че́рез ліс без ліхтаря́.
    en: We got lost, because we were walking through the forest without a torch.
    also:
      - (Ми) (заблука́ли|заблуди́лися|загуби́лися), (бо|тому́ що) (|ми) йшли (че́рез ліс|лі́сом|по лі́сі|по лі́су|крізь ліс) без (ліхтаря́|ліхта́рика).
      - Ми заблука́ли, (бо|тому́ що|а́дже) (йшли|ходи́ли) <(че́рез ліс|лі́сом|по лі́сі|по лі́су) ~ без (ліхтаря́|ліхта́рика)>.
      - Ми (заблуди́лися|загуби́лися), (бо|тому́ що) йшли без (ліхтаря́|ліхта́рика) (че́рез ліс|лі́сом).
    why: Че́рез takes the accusative, and без the genitive.
  - id: 12
    fill: Дощ ішо́в _ці́лу_ ніч, але́ в наме́ті було́ те́пло.
    en: It rained all night, but it was warm in the tent.
    wrong:
      ці́ла: How long something lasts is in the accusative.
    why: Ці́лу ніч is the accusative of a length of time.
    grammar: time-spans
  - id: 13
    type: Сезо́н почне́ться че́рез ти́ждень, тому́ ми запланува́ли тур.
    en: The season will start in a week, so we have planned a tour.
    also:
      - (Сезо́н (почне́ться|розпочне́ться|почина́ється) (че́рез|за) ти́ждень|(Че́рез|За) ти́ждень (почне́ться|розпочне́ться|почина́ється) сезо́н), (тому́|тож) ми (|вже) (запланува́ли|спланува́ли) (тур|екску́рсію|пої́здку).
    why: Че́рез ти́ждень is a week from now.
    grammar: time-spans
  - id: 14
    type: Ми спусти́лися з верши́ни за дві годи́ни.
    en: We came down from the summit in two hours.
    also:
      - <Ми (спусти́лися|зійшли́) (|вниз) з верши́ни ~ за дві годи́ни>.
      - Ми за дві годи́ни (спусти́лися|зійшли́) з верши́ни.
      - З верши́ни ми (спусти́лися|зійшли́) за дві годи́ни.
    why: За says how long it took, and з, "from", takes the genitive.
    grammar: time-spans
    mistakes:
      Ми спусти́лися з верши́ни че́рез дві годи́ни: Че́рез is "two hours later". How long it took follows за.
