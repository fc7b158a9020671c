title: A day at the zoo
situation: Emma takes Olia and Maksym to the zoo, and tells their mother all about it afterwards.
grammar: past
steps:
  - words: [zoopark, super, navishcho]
  - id: 1
    meaning: f> Наві́що тобі́ парасо́ля? На не́бі нема́є хмар.
    en: What do you need an umbrella for? There are no clouds in the sky.
    wrong:
      - What do you need a jacket for? There are no clouds in the sky.
      - What does he need an umbrella for? There are no clouds in the sky.
      - What does he need a jacket for? There are no clouds in the sky.
    why: Наві́що with the dative asks what someone needs a thing for. No verb is needed.
    grammar: dative
  - id: 2
    say: f> Зоопа́рк пря́мо, а по́тім ліво́руч, бі́ля стадіо́ну.
    en: The zoo is straight on and then left, by the stadium.
    ask: How do you get to the zoo?
    right: Left, by the stadium
    wrong:
      - Right, by the stadium
      - Left, by the pool
      - Right, by the pool
    why: Ліво́руч is "to the left", and бі́ля стадіо́ну is "by the stadium".
    grammar: adverbs
  - id: 3
    fill: На вихідни́х ми ходи́ли в _зоопа́рк_.
    en: At the weekend we went to the zoo.
    wrong:
      зоопа́рку: У зоопа́рку says where you were. Ходи́ли says where you went.
    why: Ходи́ли is a trip there and back, so в takes the accusative.
    grammar: motion
  - id: 4
    tiles: Су́пер, у ка́сі нема́є че́рги!
    en: Great, there is no queue at the ticket office!
    extra: [че́рга, ка́са]
    also:
      - Су́пер, (нема́є че́рги в ка́сі|у ка́сі че́рги нема́є|че́рги в ка́сі нема́є)!
    why: Су́пер is a casual "great". Нема́є puts че́рга in the genitive.
    grammar: genitive
  - id: 5
    type: (Ви́бачте|Перепро́шую|Проба́чте), (ви) не ^зна́єте, де (тут) туале́т?
    en: Excuse me, do you know where the toilet is? (polite)
    also:
      - (Ви́бачте|Перепро́шую|Проба́чте), (|чи) (ви) (зна́єте|не зна́єте|не підка́жете), де (|тут|знахо́диться) (туале́т|вбира́льня)?
    why: The не only makes the question to a stranger more polite, like "do you happen to know".
    grammar: politeness
  - id: 10
    tiles: <Твари́ни ~ були́> всере́дині, бо ста́ло хо́лодно.
    en: The animals were inside, because it had got cold.
    extra: [була́, став]
    also:
      - Твари́ни всере́дині були́, бо ста́ло хо́лодно.
      - Твари́ни були́ всере́дині, бо хо́лодно ста́ло.
    why: One past tense covers "got" and "had got". With no subject it is ста́ло.
  - dialogue: A kilo of carrots
    lines:
      - Марі́я> Ну, як зоопа́рк? Ді́ти не ^боя́лися твари́н? = Well, how was the zoo? The children weren't afraid of the animals?
      - Е́мма> Ні, усе́ було́ су́пер! О́ля ці́лу годи́ну малюва́ла рі́зних птахі́в. = No, everything was great! Olia spent a whole hour drawing all sorts of birds.
      - Марі́я> А Макси́м не пла́кав? = And Maksym didn't cry?
      - Е́мма> Ті́льки коли́ ми вихо́дили. Він обійма́в де́рево й не хоті́в додо́му. = Only when we were leaving. He hugged a tree and didn't want to go home.
      - Марі́я> А наві́що ви купи́ли кілогра́м мо́ркви? = And what did you buy a kilo of carrots for?
      - Е́мма> Для твари́н. Але́ дава́ти їм ї́жу не мо́жна, за це штраф. = For the animals. But you mustn't give them food, there is a fine for it.
      - Марі́я> І де тепе́р ця мо́рква? = So where are those carrots now?
      - Е́мма> У Макси́ма. Він ка́же, що за́втра зно́ву йде в зоопа́рк. = Maksym has them. He says he is going to the zoo again tomorrow.
      - Марі́я> Су́пер. А я ду́мала, що в дитя́чий садо́к. = Great. And I thought he was going to kindergarten.
  - id: 6
    listen: Цей птах схо́жий на ку́рку.
    en: This bird looks like a hen.
    wrong:
      - Цей птах схо́жий на ри́бу.
      - Той птах схо́жий на ку́рку.
      - Той птах схо́жий на ри́бу.
    why: After схо́жий на, ку́рка becomes ку́рку.
    grammar: accusative
  - id: 7
    tiles: На цьо́му ві́део <птах ~ танцю́є>.
    en: In this video a bird is dancing.
    extra: [це, танцю́ють]
    also:
      - Птах танцю́є на цьо́му ві́део.
    why: A thing is "on" a video or a photo. Ві́део never changes, so цьо́му shows the locative.
    grammar: locative
  - id: 8
    type: Наві́що (ти) (купи́в|купи́ла) два квитки́?
    en: What did you buy two tickets for? (informal)
    also:
      - (Наві́що|Для чо́го|На́що|Чому́) (ти) (купи́в|купи́ла|купува́в|купува́ла) два квитки́?
      - Ти наві́що (купи́в|купи́ла) два квитки́?
    why: Наві́що does the work of "what for", at the start of the question.
    grammar: questions
  - id: 9
    say: f> Ми отри́мали твоє́ ві́део із зоопа́рку!
    en: We got your video from the zoo!
    ask: What do you reply?
    right: Су́пер! І як вам?
    wrong:
      - Наві́що? Я вже був там.
      - Шкода́! А де ви його́ загуби́ли?
    why: Отри́мали says that it arrived, and як вам asks what they thought.
  - id: 15
    type: Уявля́єш, (ми) забу́ли, де (|був) ви́хід!
    en: Can you imagine, we forgot where the exit was! (informal)
    also:
      - (Уяви́|Уяви́ собі́|Ти уявля́єш|Мо́жеш уяви́ти), (ми) забу́ли, де (|був) ви́хід!
    why: The exit is still there, so Ukrainian needs no "was".
  - id: 11
    type: Він загуби́в (|свою́) ша́пку, (але́|та|і) (|він) на́віть не (пла́кав|запла́кав).
    en: He lost his hat, but didn't even cry.
    also:
      - Загуби́в (|свою́) ша́пку, (але́|та) на́віть не (пла́кав|запла́кав).
      - Він загуби́в (|свій) капелю́х, (але́|та) на́віть не (пла́кав|запла́кав).
      - Він загуби́в (|свого́) капелю́ха, (але́|та) на́віть не (пла́кав|запла́кав).
    why: На́віть stands before не. It is clear whose hat it is, so "his" is left out.
  - id: 12
    tiles: Тут є рі́зні твари́ни, але́ Макси́м їх не бої́ться.
    en: There are all sorts of animals here, but Maksym isn't afraid of them.
    extra: [рі́зна, бою́ся]
    also:
      - Тут (є) рі́зні твари́ни, але́ Макси́м <їх ~ не бої́ться>.
      - Тут (є) рі́зні твари́ни, але́ їх Макси́м не бої́ться.
    why: Їх is the genitive of вони́, which боя́тися needs.
    grammar: genitive
  - id: 13
    type: <У зоопа́рку ~ було́ (су́пер|кла́сно|чудо́во)>, (але́|та) ми поверну́лися пі́зно.
    en: It was great at the zoo, but we got back late.
    also:
      - <У зоопа́рку ~ було́ (су́пер|кла́сно|чудо́во)>, (але́|та) ((ми) <(поверну́лися|верну́лися) ~ пі́зно>|поверну́лися ми пі́зно).
    why: Зоопа́рк takes -у in the locative, like парк. Су́пер never changes.
    mistakes:
      У зоопа́рк було́ су́пер, але́ ми поверну́лися пі́зно: Being there takes the locative, у зоопа́рку.
  - id: 14
    say: f> Наві́що ти фотографу́єш ро́зклад?
    en: What are you photographing the timetable for?
    ask: What do you reply?
    right: Бо пога́но пам'ята́ю ци́фри.
    wrong:
      - На мій нови́й планше́т.
      - Бі́ля вхо́ду в зоопа́рк.
    why: Наві́що asks for a reason, and бо gives it.
    grammar: linking
