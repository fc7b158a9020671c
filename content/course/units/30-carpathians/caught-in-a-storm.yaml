title: Caught in a storm
situation: Emma and Taras leave the path to pick bilberries, and the weather turns.
grammar: routes
steps:
  - words: [soniachnyi, speka, hroza, veselka, vohon]
  - id: 1
    meaning: f> Ра́нок був со́нячний, а пі́сля обі́ду почала́ся гроза́.
    en: The morning was sunny, and after lunch a storm began.
    wrong:
      - The morning was sunny, and after lunch the heat began.
      - The morning was cloudy, and after lunch a storm began.
      - The morning was cloudy, and after lunch the heat began.
    why: Со́нячний comes from со́нце, and гроза́ is a thunderstorm.
    grammar: sequence
  - id: 2
    listen: Над верши́ною була́ весе́лка.
    en: There was a rainbow over the summit.
    wrong:
      - Над верши́ною була́ гроза́.
      - Над Гове́рлою була́ весе́лка.
      - Над Гове́рлою була́ гроза́.
    why: Весе́лка, a rainbow, is related to весе́лий.
    grammar: place-prepositions
  - words: [zablukaty, sered, chornytsia, komakha, vedmid]
  - pattern: Round and about
    text: With ходи́ти or гуля́ти, **по** means going around a place, with no goal. With іти́, a road or a landscape can also stand alone, in the instrumental.
    examples:
      - Ми ходи́ли по лі́сі. = We walked around the forest.
      - f> Ми йшли сте́жкою аж до села́. = We walked along the path all the way to the village.
  - dialogue: Something in the trees
    lines:
      - Е́мма> Тара́се, ми заблука́ли. Не ва́рто було́ збира́ти чорни́ці так до́вго. = Taras, we are lost. We shouldn't have picked bilberries for so long.
      - Тара́с> Був таки́й со́нячний день, спе́ка! Хто знав, що бу́де гроза́? = It was such a sunny day, so hot! Who knew that there would be a storm?
      - Е́мма> Плащ у хо́стелі, всю́ди кома́хи. За́втра в ме́не бу́де засту́да або́ грип. = My raincoat is at the hostel, and there are insects everywhere. Tomorrow I'll have a cold or flu.
      - Тара́с> Ти́хо! Там щось вели́ке се́ред дере́в. Це ведмі́дь! = Quiet! There's something big among the trees. It's a bear!
      - Е́мма> Ведмі́дь із ліхтаре́м? Це Том! = A bear with a torch? It's Tom!
      - Том> Ви дві́чі пройшли́ повз наш наме́т. Іді́ть до вогню́, там сухи́й о́дяг. = You have walked past our tent twice. Come to the fire, there are dry clothes there.
      - Тара́с> Я так і запланува́в. Диві́ться, весе́лка! = That's just how I planned it. Look, a rainbow!
  - id: 3
    say: У таку́ спе́ку біг шкідли́вий, кра́ще візьми́ купа́льник.
    en: Running is bad for you in such heat, you had better take your swimsuit.
    ask: What is the advice?
    right: Swim, because it is hot
    wrong:
      - Run, because it is hot
      - Swim, because it is cool
      - Run, because it is cool
    why: Спе́ка is hot weather, and a купа́льник is for swimming.
    grammar: advice
  - id: 4
    fill: Ми три годи́ни ходи́ли по _го́рах_ і заблука́ли.
    en: We walked around the mountains for three hours and got lost.
    wrong:
      го́ри: По meaning "around" takes the locative.
      го́рам: Го́рам is the dative. По meaning "around" takes the locative.
    why: По takes the locative, which in the plural ends in -ах.
  - id: 5
    tiles: Цей за́сіб від кома́х ще знадоби́ться.
    en: This insect repellent will come in useful yet.
    also:
      - Ще знадоби́ться цей за́сіб від кома́х.
    extra: [кома́хи, для]
    why: За́сіб від кома́х is "a remedy against insects", with the genitive plural.
    grammar: plural-cases
  - id: 6
    fill: Се́ред _ка́менів_ росту́ть чорни́ці.
    en: Bilberries grow among the rocks.
    wrong:
      ка́менях: Ка́менях is the locative, but се́ред takes the genitive.
      ка́менями: Ка́менями would follow між.
    why: Се́ред takes the genitive.
    grammar: plural-cases
  - id: 7
    type: Ми збира́ли чорни́ці й поба́чили ди́кого ведме́дя.
    en: We were picking bilberries and saw a wild bear.
    also:
      - (Ми) (збира́ли|рва́ли) (чорни́ці|чорни́цю)( й|, і ми|, коли́) (поба́чили|помі́тили) ди́кого ведме́дя.
    why: The imperfective збира́ли is the background, and поба́чили is what happened.
    grammar: sequence
    culture: in-the-carpathians
  - id: 8
    fill: Був _со́нячний_ день, і ми че́тверо пішли́ на верши́ну.
    en: It was a sunny day, and the four of us set off for the summit.
    wrong:
      со́нячна: Со́нячна is feminine, but день is masculine.
      со́нячне: Со́нячне is neuter, but день is masculine.
    why: День is masculine, so the adjective ends in -ий.
    grammar: adjectives
  - id: 9
    tiles: Пі́сля грози́ ми спусти́лися по сте́жці.
    en: After the storm we came down by the path.
    also:
      - <Пі́сля грози́ ~ ми <спусти́лися ~ по сте́жці>>.
      - Ми пі́сля грози́ <спусти́лися ~ по сте́жці>.
      - Ми спусти́лися пі́сля грози́ по сте́жці.
    extra: [грозу́, сте́жку]
    why: Пі́сля takes the genitive, and по the locative.
  - id: 10
    type: Якщо́ (ти) заблука́єш, іди́ вздовж рі́чки.
    en: If you get lost, walk along the river. (informal)
    also:
      - Якщо́ (ти) (заблука́єш|заблу́дишся|загу́бишся), (|то) (іди́|ру́хайся) (вздовж рі́чки|вздовж ріки́|по́над рі́чкою).
      - Іди́ вздовж (рі́чки|ріки́), якщо́ (ти) (заблука́єш|заблу́дишся|загу́бишся).
    why: "After якщо́, a future event is in the future: заблука́єш."
    mistakes:
      Якщо́ ти заблука́єш, іди́ вздовж рі́чку: Вздовж takes the genitive, рі́чки.
  - id: 11
    type: Ми зібра́лися бі́ля вогню́, бо шо́рти були́ мо́крі.
    en: We gathered by the fire, because our shorts were wet.
    also:
      - Ми зібра́лися (бі́ля|ко́ло|навко́ло) (вогню́|бага́ття|во́гнища|ва́три), (бо|тому́ що) (|на́ші|в нас) шо́рти (були́ (мо́крі|мо́крими)|промо́кли|намо́кли).
      - (Ми) зібра́лися (бі́ля|ко́ло) (вогню́|бага́ття|во́гнища|ва́три), (бо|тому́ що) в нас були́ мо́крі шо́рти.
    why: "Вого́нь loses its second о before an ending: бі́ля вогню́."
    grammar: sound-changes
  - id: 12
    tiles: "Візьми́ сухи́й плащ: на Гове́рлі гроза́."
    en: "Take a dry raincoat: there is a storm on Hoverla."
    also:
      - Візьми́ сухи́й плащ, гроза́ на Гове́рлі.
      - <На Гове́рлі ~ гроза́>, візьми́ сухи́й плащ.
    extra: [суху́, Гове́рлу]
    why: The storm is on the mountain, so на takes the locative, Гове́рлі.
    grammar: locative
  - id: 13
    fill: У селі́ слабки́й шлу́нок _ліку́ють_ чорни́цями.
    en: In the village they treat a weak stomach with bilberries.
    wrong:
      ліку́ються: Лікува́тися takes no object, and here there is one, шлу́нок.
    why: The вони́ form with no subject says what people do.
    grammar: reflexive-verbs
