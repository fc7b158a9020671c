title: The lost cat
situation: Emma helps a new neighbour to search the building and the street for a cat.
grammar: locative
steps:
  - words: [nide, on, slava-bohu]
  - id: 1
    meaning: f> Кота́ ніде́ нема́є.
    en: The cat is nowhere to be found.
    wrong:
      - The cat is somewhere here.
      - The key is nowhere to be found.
      - The key is somewhere here.
    why: Ніде́ is "nowhere". Like ніхто́ and ніко́ли, it needs a second negative, here нема́є.
    grammar: negation
  - id: 2
    listen: Он він, бі́ля лі́фта!
    en: There he is, by the lift!
    wrong:
      - Ось він, бі́ля лі́фта!
    why: Он points at something further off, and ось at something at hand.
    grammar: this-that
  - id: 3
    say: f> Яко́го ко́льору ваш кіт?
    en: What colour is your cat?
    ask: Which reply fits?
    right: Сі́рий і бі́лий.
    wrong:
      - Стари́й і до́брий.
      - Мали́й і ти́хий.
    why: Яко́го ко́льору asks for a colour, and сі́рий і бі́лий is grey and white.
    grammar: adjectives
  - id: 4
    fill: Здає́ться, на балко́ні _хтось_ є.
    en: I think there is someone on the balcony.
    wrong:
      ніхто́: Ніхто́ is "nobody", and needs не.
      десь: Десь is "somewhere".
      ніде́: Ніде́ is "nowhere".
    why: Хтось is someone unknown. The words in ні- go only with a negative.
    grammar: negation
  - id: 14
    tiles: Він лю́бить лежа́ти на дива́ні або́ на ко́вдрі.
    en: He likes lying on the sofa or on the duvet.
    also:
      - Він лю́бить лежа́ти на ко́вдрі або́ на дива́ні.
      - Він лю́бить на дива́ні або́ на ко́вдрі лежа́ти.
      - Він лю́бить лежа́ти на (дива́ні або́ ко́вдрі|ко́вдрі або́ дива́ні).
    extra: [лежи́ть, ко́вдра]
    why: Лю́бить is followed by the infinitive, and both places are in the locative.
  - dialogue: A grey cat, answers to nothing
    lines:
      - Сусі́д> Ви́бачте, я ваш нови́й сусі́д. Мене́ зва́ти Петро́. Допоможі́ть, будь ла́ска, я шука́ю кота́. = Excuse me, I am your new neighbour. My name is Petro. Please help me, I am looking for my cat.
      - Е́мма> Ду́же приє́мно, Е́мма. А яки́й він? = Nice to meet you. I am Emma. What does he look like?
      - "Сусі́д> Сі́рий, ду́же розу́мний. Його́ ніде́ нема́є: ні в ша́фі, ні в коридо́рі, ні в лі́фті. = Grey, and very clever. He is nowhere to be found, not in the wardrobe, not in the corridor and not in the lift."
      - Е́мма> А на ву́лиці? Он там, на де́реві, хтось сиди́ть! = What about outside? There is someone sitting in that tree over there!
      - Сусі́д> Ні, це звича́йний паке́т. = No, that is just an ordinary plastic bag.
      - Е́мма> Зачека́йте. А хто це лежи́ть у ва́нні на моє́му балко́ні? = Wait. Who is that lying in the bath on my balcony?
      - Сусі́д> Це він! Сла́ва Бо́гу! А що він їсть? = That is him! Thank goodness! What is he eating?
      - Е́мма> Мої́ помідо́ри. Він теж лю́бить о́вочі! = My tomatoes. He likes vegetables too!
  - id: 5
    say: "Його́ ніде́ нема́є: ні в коридо́рі, ні в лі́фті."
    en: He is nowhere to be found, not in the corridor and not in the lift.
    ask: Where has he looked?
    right: The corridor and the lift
    wrong:
      - The corridor and the shop
      - The bedroom and the lift
      - The bedroom and the shop
    why: Ні…, ні… is "neither… nor…". Both places are in the locative.
  - id: 6
    tiles: Сла́ва Бо́гу, він <спить ~ у мої́й ша́пці>!
    en: Thank goodness, he is asleep in my hat!
    also:
      - Він <спить ~ у мої́й ша́пці>, сла́ва Бо́гу!
      - Він, сла́ва Бо́гу, <спить ~ у мої́й ша́пці>!
    extra: [ша́пка, моє́му]
    why: Сла́ва Бо́гу is said in relief by believers and non-believers alike. The к of ша́пка becomes ц before -і.
  - id: 7
    type: f> Мене́ (зва́ти|звуть) Е́мма. (|І) (Я) (живу́|ме́шкаю) на шо́стому (по́версі).
    en: My name is Emma. I live on the sixth floor.
    also:
      - (Я|Моє́ ім'я́) Е́мма. (Я) (живу́|ме́шкаю) на шо́стому (по́версі).
    why: Мене́ зва́ти takes the name as it is. The floor is in the locative.
    mistakes:
      Мене́ зва́ти Е́мма. Я живу́ на шо́стий по́верх: To say where you live, use the locative, шо́стому по́версі.
  - id: 8
    say: f> Он ваш соба́ка, на траві́, бі́ля зупи́нки!
    en: There is your dog, on the grass by the stop!
    ask: Where is the dog?
    right: On the grass, by the stop
    wrong:
      - On the grass, by the church
      - In the square, by the stop
      - In the square, by the church
    why: На траві́ is the locative of трава́, and бі́ля зупи́нки is "by the stop".
  - id: 15
    tiles: Іді́ть по коридо́ру, мої́ две́рі спра́ва.
    en: Go along the corridor, my door is on the right.
    also:
      - Іді́ть по коридо́ру, спра́ва мої́ две́рі.
    extra: [моя́, злі́ва]
    why: After по, коридо́р usually ends in -у. Две́рі is plural, so "my" is мої́.
  - id: 9
    fill: У коро́бці ті́льки _сміття́_.
    en: There is only rubbish in the box.
    wrong:
      взуття́: Взуття́ is shoes.
      воло́сся: Воло́сся is hair.
      весі́лля: Весі́лля is a wedding.
    why: Сміття́ is rubbish. У коро́бці is the locative of коро́бка, with к turned into ц.
  - id: 10
    type: (Я) ніде́ не мо́жу знайти́ (свою́ парасо́лю|парасо́лю|мою́ парасо́лю|парасо́льку|свою́ парасо́льку|мою́ парасо́льку).
    en: I can't find my umbrella anywhere.
    also:
      - (Я) не мо́жу ніде́ знайти́ (|свою́|мою́) (парасо́лю|парасо́льку).
      - (Я) не мо́жу знайти́ (|свою́|мою́) (парасо́лю|парасо́льку) ніде́.
      - (Я) (ніде́ не мо́жу|не мо́жу ніде́) (|свою́|мою́) (парасо́лю|парасо́льку) знайти́.
      - (Я) (ніде́ не мо́жу|не мо́жу ніде́) знайти́ (|своє́ї|моє́ї) (парасо́лі|парасо́льки).
    why: "\"Not anywhere\" is ніде́ with не. Both negatives are needed."
    mistakes:
      Я ніде́ мо́жу знайти́ свою́ парасо́лю: Ніде́ needs не before the verb.
    grammar: negation
  - id: 11
    tiles: Ніхто́ не зна́є, чия́ це карти́на.
    en: Nobody knows whose picture this is.
    also:
      - Чия́ це карти́на, ніхто́ не зна́є.
    extra: [хтось, чий]
    why: Ніхто́ needs не before the verb. Карти́на is feminine, so "whose" is чия́.
    grammar: negation
  - id: 12
    dictation: Сла́ва Бо́гу, усі́ вдо́ма.
    en: Thank goodness, everyone is at home.
    why: Бо́гу is written with a capital letter. Усі́ is "everyone".
  - id: 13
    type: (Он|О́нде|Он там) мій сусі́д, (|він) стої́ть (бі́ля|ко́ло) (під'ї́зду|вхо́ду).
    en: There is my neighbour, standing by the entrance. (a man, some way off)
    also:
      - (Он|О́нде|Он там) <стої́ть мій сусі́д ~ (бі́ля|ко́ло) (під'ї́зду|вхо́ду)>.
    why: Он points into the distance. Бі́ля puts під'ї́зд in the genitive.
    mistakes:
      Он мій сусі́д, стої́ть бі́ля під'ї́зді: Бі́ля takes the genitive, під'ї́зду.
    grammar: genitive
