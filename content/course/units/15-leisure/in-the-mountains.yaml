title: In the Carpathians
situation: On a video call, Andrii shows you the photos from his hike and tells the story.
grammar: past
steps:
  - words: [karpaty, pryroda, lis, ozero, povitria]
  - pattern: In the mountains
    text: "In the plural, the locative of most nouns ends in **-ах** (or -ях): у го́р**ах**, у Карпа́т**ах**. Going there takes the accusative, which looks like the plain plural: у го́ри, у Карпа́ти. For a trip there and back, use the past of ї́здити or ходи́ти."
    examples:
      - Улі́тку ми ї́здили в Карпа́ти. = In summer we went to the Carpathians.
      - У го́рах чи́сте пові́тря. = The air is clean in the mountains.
  - id: 1
    meaning: Яка́ тут приро́да, яке́ пові́тря!
    en: What scenery there is here, what air!
    wrong:
      - What weather there is here, what air!
      - What scenery there is here, what a lake!
      - What weather there is here, what a lake!
    why: Приро́да is feminine and пові́тря is neuter, so they take яка́ and яке́.
    grammar: adjectives
  - id: 2
    fill: Ви вже ^були́ в _Карпа́тах_?
    en: Have you been to the Carpathians yet?
    wrong:
      Карпа́ти: В Карпа́ти follows a verb of going. Були́ says where you were.
      Карпа́т: Карпа́т is the genitive, "of the Carpathians".
      Карпа́тами: That form does not follow в.
    why: English has been "to" a place, but Ukrainian was "in" it, so this is the locative.
    grammar: locative
  - id: 3
    say: Ми йшли че́рез ліс, а по́тім пла́вали в о́зері.
    en: We walked through the forest and then swam in the lake.
    ask: What did they do first?
    right: Walked through a forest
    wrong:
      - Swam in a lake
    why: Йшли is the plural past of іти́, and че́рез ліс is "through the forest".
  - id: 15
    fill: Ці го́ри _низькі́_, але́ приро́да тут краси́ва.
    en: These mountains are low, but the scenery here is beautiful.
    wrong:
      низька́: Го́ри is plural.
      висо́кі: Висо́кі is "high".
      висо́ка: Висо́ка is "high", and it is singular.
    why: Го́ри is plural, so the adjective ends in -і. Приро́да is both "nature" and "scenery".
    grammar: adjectives
  - id: 9
    tiles: <У се́рпні ~ ми ї́здили в Карпа́ти>.
    en: In August we went to the Carpathians.
    extra: [Карпа́тах, се́рпень]
    also:
      - Ми <в се́рпні ~ ї́здили> в Карпа́ти.
      - У се́рпні ї́здили в Карпа́ти.
      - У Карпа́ти ми ї́здили в се́рпні.
      - <У се́рпні ~ ми> в Карпа́ти ї́здили.
      - Ї́здили <в Карпа́ти ~ в се́рпні>.
    why: Ї́здили is a trip there and back, and where you went is in the accusative.
    grammar: motion
  - words: [fotohrafuvaty, zirka, khmara, zakhid]
  - id: 4
    listen: На не́бі були́ зірки́.
    en: There were stars in the sky.
    wrong:
      - На не́бі були́ хма́ри.
      - На не́бі була́ зі́рка.
      - На не́бі була́ хма́ра.
    why: The plural of зі́рка is зірки́, with the stress on the ending.
    grammar: plurals
  - id: 5
    meaning: Це о́зеро на за́ході Украї́ни.
    en: This lake is in the west of Ukraine.
    wrong:
      - This lake is in the centre of Ukraine.
      - This forest is in the west of Ukraine.
      - This forest is in the centre of Ukraine.
    why: '"In the west" is на за́ході. The і of за́хід becomes о when an ending is added.'
    grammar: locative
  - id: 7
    fill: Марі́я _фотографува́ла_ о́зеро.
    en: Mariia was photographing the lake.
    wrong:
      фотографува́в: That is the form for a man.
      фотографу́є: That is the present, "is photographing".
      фотографу́ю: That is the present, and it goes with я.
    why: The past keeps the -ува- of the dictionary form and adds -ла for a woman.
  - id: 11
    type: <Тут ~ ^мо́жна ~ фотографува́ти>?
    en: May I take photos here?
    also:
      - (|Чи) мо́жна (|мені́) <тут ~ (фотографува́ти|пофотографува́ти|роби́ти фо́то)>?
      - Чи тут мо́жна фотографува́ти?
      - (|Чи) (я мо́жу|мо́жу я|мо́жу) <тут ~ (фотографува́ти|роби́ти фо́то)>?
      - (|Чи) <тут ~ мо́жна> (|мені́) (роби́ти|зроби́ти) (фо́то|фотогра́фії)?
      - (|Чи) мо́жна (|мені́) (роби́ти|зроби́ти) (фо́то|фотогра́фії) тут?
      - (|Чи) мені́ <мо́жна ~ тут> фотографува́ти?
      - (|Чи) мені́ мо́жна фотографува́ти тут?
    why: Мо́жна with the dictionary form asks permission, with no need for "I".
    grammar: modals
  - dialogue: Three hundred photos
    lines:
      - Андрі́й> Це ми в Карпа́тах, у жо́втні. Споча́тку ми п'ять годи́н ішли́ че́рез ліс. = This is us in the Carpathians, in October. First we walked through the forest for five hours.
      - Том> Яка́ приро́да! А це о́зеро? = What scenery! And is this a lake?
      - Андрі́й> Так, ми там спа́ли. Пові́тря чи́сте, вночі́ зірки́! = Yes, we slept there. The air is clean, and there are stars at night!
      - Том> Вам не було́ ^хо́лодно? = Weren't you cold?
      - Андрі́й> Було́ плюс п'ять гра́дусів, а я зали́шив светр удо́ма. Уявля́єш? = It was plus five degrees, and I had left my jumper at home. Can you imagine?
      - Том> А чому́ це фо́то бі́ле? = And why is this photo white?
      - Андрі́й> Я фотографува́в за́хід со́нця на горі́. = I was photographing the sunset on the mountain.
      - Том> Але́ я нічо́го не ба́чу. = But I can't see anything.
      - Андрі́й> Ми теж не ба́чили. Ми стоя́ли в хма́рі. = We couldn't either. We were standing in a cloud.
  - id: 6
    say: Хма́ри були́ низькі́, і ми ви́рішили йти наза́д.
    en: The clouds were low, and we decided to go back.
    ask: What did they decide, and why?
    right: To go back, because of the clouds
    wrong:
      - To go on, because of the clouds
      - To go back, because of the wind
      - To go on, because of the wind
    why: Хма́ри is the plural of хма́ра, the word behind хма́рно. Наза́д is "back".
  - id: 8
    tiles: (Ми) <диви́лися ~ на за́хід со́нця>.
    en: We watched the sunset.
    extra: [со́нце, диви́вся]
    also:
      - На за́хід со́нця ми диви́лися.
      - (Ми) диви́лися за́хід со́нця.
      - Диви́лися ми на за́хід со́нця.
    why: A sunset is "the going down of the sun", so со́нця is in the genitive.
  - id: 10
    type: (Ми) <гуля́ли ~ (в лі́сі|лі́сом|по лі́су)>, (а|і) по́тім (|ми) (поверну́лися|верну́лися) (в готе́ль|до готе́лю).
    en: We walked in the forest, and then returned to the hotel.
    also:
      - (Ми) (погуля́ли|прогуля́лися|ходи́ли) (в лі́сі|лі́сом|по лі́сі), (а|і) по́тім поверну́лися (в готе́ль|до готе́лю).
      - (Ми) (гуля́ли|погуля́ли) (в лі́сі|лі́сом), а тоді́ поверну́лися (в готе́ль|до готе́лю).
    why: The place where you walked is in the locative, and the place you returned to is in the accusative.
    mistakes:
      Ми гуля́ли в ліс, а по́тім поверну́лися в готе́ль: The walk happened inside the forest, so it is в лі́сі.
  - id: 14
    say: f> Ну, як вам Карпа́ти?
    en: So, what did you think of the Carpathians?
    ask: What do you reply?
    right: Приро́да про́сто чудо́ва!
    wrong:
      - Дя́кую, мені́ без цу́кру.
      - Насту́пного ти́жня.
    why: Як вам asks for your opinion of something.
  - id: 12
    type: (Я) люблю́ го́ри, (бо|тому́ що) там <чи́сте ~ пові́тря>.
    en: I love the mountains, because the air is clean there.
    also:
      - ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́баються) го́ри, (бо|тому́ що) (там (чи́сте|сві́же) пові́тря|пові́тря (там чи́сте|чи́сте там)).
    why: Пові́тря ends in -я but is neuter, so it takes чи́сте.
    mistakes:
      Я люблю́ го́ри, бо там чи́ста пові́тря: Пові́тря is neuter, so the adjective is чи́сте.
    grammar: adjectives
  - id: 13
    type: Не́бо було́ (чи́сте|чи́стим|я́сне|я́сним|безхма́рне|безхма́рним), і ми (фотографува́ли|зніма́ли) (зірки́|зо́рі).
    en: The sky was clear, and we were photographing the stars.
    why: Не́бо is neuter, so it takes було́ and чи́сте. The plural зірки́ is stressed on its ending.
