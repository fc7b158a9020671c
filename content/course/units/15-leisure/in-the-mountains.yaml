title: In the Carpathians
situation: Andrii shows you the photos from his hike and tells the story.
grammar: past
steps:
  - words: [karpaty, pryroda, lis, ozero, povitria]
  - pattern: In the mountains
    text: "In the plural, the locative ends in **-ах** (or -ях): у го́р**ах**, у Карпа́т**ах**. Going there takes the accusative, which looks like the plain plural: у го́ри, у Карпа́ти. For a trip there and back, use the past of ї́здити or ходи́ти."
    examples:
      - Влі́тку ми ї́здили в Карпа́ти. = In summer we went to the Carpathians.
      - У го́рах чи́сте пові́тря. = The air is clean in the mountains.
  - id: 1
    meaning: Яка́ тут приро́да, яке́ пові́тря!
    en: What scenery there is here, what air!
    wrong:
      - What weather there is here, what a wind!
      - What scenery there is here, what a lake!
    why: Приро́да is feminine and пові́тря is neuter, so they take яка́ and яке́.
    grammar: adjectives
  - id: 2
    fill: Ви вже ^були́ в _Карпа́тах_?
    en: Have you been to the Carpathians yet?
    wrong:
      Карпа́ти: В Карпа́ти follows a verb of going. Були́ says where you were.
      Карпа́т: Карпа́т is the genitive, "of the Carpathians".
    why: English has been "to" a place, but Ukrainian was "in" it, so this is the locative.
    grammar: locative
  - id: 3
    say: Ми йшли че́рез ліс, а по́тім пла́вали в о́зері.
    en: We walked through the forest and then swam in the lake.
    ask: What did they do first?
    right: Walked through a forest
    wrong:
      - Swam in a lake
      - Walked round a lake
    why: Йшли is the plural past of іти́, and че́рез ліс is "through the forest".
  - words: [fotohrafuvaty, zirka, khmara, zakhid]
  - id: 4
    listen: На не́бі були́ зірки́.
    en: There were stars in the sky.
    wrong:
      - На не́бі були́ хма́ри.
      - На не́бі була́ зі́рка.
    why: The plural of зі́рка is зірки́, with the stress on the ending.
    grammar: plurals
  - id: 5
    meaning: Карпа́ти на за́ході Украї́ни.
    en: The Carpathians are in the west of Ukraine.
    wrong:
      - The Carpathians are in the centre of Ukraine.
      - The Carpathians are the way into Ukraine.
    why: '"In the west" is на за́ході: the і of за́хід becomes о when an ending is added.'
    grammar: locative
  - dialogue: Three hundred photos
    lines:
      - Андрі́й> Це ми в Карпа́тах. Споча́тку ми п'ять годи́н ішли́ че́рез ліс. = This is us in the Carpathians. First we walked through the forest for five hours.
      - Том> Яка́ приро́да! А це о́зеро? = What scenery! And is this a lake?
      - Андрі́й> Так, ми там спа́ли. Пові́тря чи́сте, вночі́ зірки́! = Yes, we slept there. The air is clean, and there are stars at night!
      - Том> А чому́ це фо́то бі́ле? = And why is this photo white?
      - Андрі́й> Я фотографува́в за́хід со́нця на горі́. = I was photographing the sunset on the mountain.
      - Том> Але́ я нічо́го не ба́чу. = But I can't see anything.
      - Андрі́й> Ми теж не ба́чили. Ми стоя́ли у хма́рі. = We couldn't either. We were standing in a cloud.
  - id: 6
    say: Ми стоя́ли у хма́рі.
    en: We were standing in a cloud.
    ask: Why is Andrii's photo white?
    right: They were inside a cloud
    wrong:
      - They were standing in snow
      - They were facing the sun
    why: У хма́рі is the locative of хма́ра, the word behind хма́рно.
    grammar: locative
  - id: 7
    fill: Марі́я _фотографува́ла_ о́зеро.
    en: Mariia was photographing the lake.
    wrong:
      фотографува́в: That is the form for a man.
      фотографу́є: That is the present, "is photographing".
    why: The past keeps the -ува- of the dictionary form and adds -ла for a woman.
  - id: 8
    tiles: (Ми) <диви́лися ~ на за́хід со́нця>.
    en: We watched the sunset.
    extra: [со́нце, диви́вся]
    also:
      - На за́хід со́нця ми диви́лися.
      - (Ми) диви́лися за́хід со́нця.
      - Диви́лися ми на за́хід со́нця.
    why: A sunset is "the going down of the sun", so со́нця is in the genitive.
  - id: 9
    tiles: <Влі́тку ~ ми ї́здили в Карпа́ти>.
    en: In summer we went to the Carpathians.
    extra: [Карпа́тах, лі́то]
    also:
      - Ми <влі́тку ~ ї́здили> в Карпа́ти.
      - Влі́тку ї́здили в Карпа́ти.
      - В Карпа́ти ми ї́здили влі́тку.
      - <Влі́тку ~ ми> в Карпа́ти ї́здили.
      - Ї́здили <в Карпа́ти ~ влі́тку>.
      - Ми в Карпа́ти ї́здили влі́тку.
    why: Ї́здили is a trip there and back, and where you went is in the accusative.
    grammar: motion
  - id: 10
    type: (Ми) <гуля́ли ~ (в лі́сі|лі́сом|по лі́сі|по лі́су)>.
    en: We went for a walk in the forest.
    also:
      - (Ми) (погуля́ли|прогуля́лися) (в лі́сі|лі́сом).
      - (Ми) (ходи́ли|пішли́) (гуля́ти|погуля́ти|на прогу́лянку) в (ліс|лі́сі).
      - У лі́сі ми гуля́ли.
      - (Ми) (прогуля́лись|прогу́лювалися|прогу́лювались) (в лі́сі|лі́сом).
      - (Ми) (ходи́ли|пішли́) <(гуля́ти|погуля́ти|на прогу́лянку) ~ (в ліс|до лі́су)>.
    why: Ми takes -ли, and the place where you walked is in the locative.
    mistakes:
      Ми гуля́ли в ліс: The walk happened inside the forest, so it is в лі́сі.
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
  - id: 12
    type: (Я) <люблю́ ~ приро́ду>.
    en: I love nature.
    also:
      - Мені́ (|ду́же) подо́бається приро́да.
      - (Я) (ду́же люблю́|обо́жнюю) приро́ду.
      - Приро́ду я люблю́.
      - <Приро́да ~ мені́> (|ду́же) подо́бається.
    why: Приро́да is what you love, so it becomes приро́ду.
    mistakes:
      Я люблю́ приро́да: After люблю́ you need the accusative, приро́ду.
    grammar: accusative
