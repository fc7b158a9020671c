title: "Review: the end of the path"
situation: The guests have gone. Tom and Oksana walk up the path behind the village.
grammar: toasts
review: true
steps:
  - id: 1
    say: f> Тесть здивува́вся, що зять перемі́г у музи́чному ко́нкурсі.
    en: The father-in-law was surprised that his son-in-law won the music competition.
    ask: Who won, and what?
    right: The son-in-law, a music competition
    wrong:
      - The son-in-law, a science competition
      - The father-in-law, a music competition
      - The father-in-law, a science competition
    why: Зять is the subject of перемі́г, and тесть is the one surprised.
    grammar: reported-speech
  - id: 2
    meaning: Свекру́ха купи́ла в галере́ї карти́ну з кали́ною.
    en: Her husband's mother bought a picture of a guelder rose at a gallery.
    wrong:
      - Her husband's mother bought a picture of a guelder rose at a bookshop.
      - His wife's mother bought a picture of a guelder rose at a gallery.
      - His wife's mother bought a picture of a guelder rose at a bookshop.
    why: Свекру́ха is a husband's mother. A wife's is те́ща.
    grammar: instrumental
  - id: 3
    listen: f> Те́ща ви́прала скатерти́ну пі́сля пікніка́.
    en: My mother-in-law washed the tablecloth after the picnic.
    wrong:
      - Те́ща ви́прала скатерти́ну пі́сля весі́лля.
      - Те́ща ви́пере скатерти́ну пі́сля пікніка́.
      - Те́ща ви́пере скатерти́ну пі́сля весі́лля.
    why: Ви́прала is the past, and пі́сля takes the genitive.
    grammar: past-aspect
  - id: 4
    fill: Бажа́ємо молодя́там щасли́вої _до́лі_!
    en: We wish the newlyweds a happy life!
    wrong:
      до́лю: What you wish is in the genitive, not the accusative.
      до́ля: До́ля is the dictionary form.
    why: Бажа́ти puts the wish in the genitive.
  - id: 5
    tiles: Це був найкра́щий ви́бір у моє́му житті́.
    also:
      - У моє́му житті́ це був найкра́щий ви́бір.
      - Це був найкра́щий у моє́му житті́ ви́бір.
    en: It was the best choice of my life.
    extra: [була́, моє́]
    why: Був agrees with ви́бір, and "of my life" is "in my life".
    grammar: superlative
  - id: 6
    fill: Дя́кую за корова́й, _тату́сю_!
    en: Thank you for the loaf, Dad!
    wrong:
      тату́сь: To call him, use the vocative.
      тату́ся: Тату́ся is the genitive or accusative.
    why: Тату́сь has a vocative in -ю, like діду́сю.
    grammar: fond-forms
  - id: 7
    type: Якби́ (в ме́не був|(я) (мав/ма́ла)) мільйо́н, (|то) (я б (купи́в/купи́ла)|я би (купи́в/купи́ла)|(я) (купи́в би/купи́ла б)) (книга́рню|книжко́вий магази́н).
    also:
      - (Я б (купи́в/купи́ла)|(Я) (купи́в би/купи́ла б)) (книга́рню|книжко́вий магази́н), якби́ (в ме́не був|(я) (мав/ма́ла)) мільйо́н.
    en: If I had a million, I would buy a bookshop.
    why: It is only a dream, so якби́ has a past form and the other half has б.
    grammar: would
  - id: 8
    fill: Ми ї́демо в Іспа́нію, бо там те́плий _клі́мат_.
    en: We are going to Spain, because it has a warm climate.
    wrong:
      пого́да: Пого́да is the day's weather, and is feminine.
      клі́мату: Клі́мату would follow нема́є.
    why: Клі́мат is masculine, as те́плий shows.
    grammar: adjectives
  - id: 9
    tiles: f> Не забу́дь закордо́нний па́спорт, коха́ний!
    also:
      - Коха́ний, не забу́дь закордо́нний па́спорт!
      - Не забу́дь, коха́ний, закордо́нний па́спорт!
      - Коха́ний, закордо́нний па́спорт не забу́дь!
      - Закордо́нний па́спорт не забу́дь, коха́ний!
    en: Don't forget your passport for travel abroad, my love! (to a man)
    extra: [коха́на, закордо́нне]
    why: A man is коха́ний, and the vocative of an adjective does not change.
    grammar: fond-forms
  - id: 10
    fill: Хай коха́ння _бу́де_ з ва́ми за́вжди!
    en: May love be with you always!
    wrong:
      бу́ти: Хай is never followed by an infinitive.
      було́: A wish with хай looks ahead, so it has no past form.
    why: Хай takes the він or вона́ form of the present or future.
    grammar: khai
  - dialogue: The same path
    lines:
      - "Окса́на> Не мо́жу пові́рити: ми взяли́ шлюб! Як на́стрій, коха́ний? = I can't believe it: we're married! How do you feel, my love?"
      - Том> Трі́шки су́мно, що свя́то закі́нчилося. Зате́ тепе́р у ме́не є обру́чка й те́ща. = A little sad that the celebration is over. But now I have a ring and a mother-in-law.
      - Окса́на> Пам'ята́єш, як рік тому́ ти ду́мав, що кафе́ назива́ється «Відчи́нено»? = Do you remember how, a year ago, you thought a café was called "Open"?
      - Том> Я знав де́сять слів. А тепе́р на́віть свари́тися навчи́вся украї́нською. = I knew ten words. And now I have even learned to quarrel in Ukrainian.
      - Окса́на> І вибача́ти. Диви́сь, тут сте́жка поверта́є в ліс. Ідемо́ додо́му? = And to forgive. Look, the path turns into the forest here. Shall we go home?
      - Том> Я вже вдо́ма. Ході́мо да́лі. = I'm already home. Let's walk on.
  - id: 11
    type: (Я) (хо́чу|хоті́в би|хоті́ла б) (підня́ти|підійня́ти) (|цей|свій) (ке́лих|бока́л) за (на́ше|на́ше спі́льне) майбу́тнє.
    also:
      - (Я) хо́чу (ви́пити|сказа́ти тост|підня́ти тост) за на́ше майбу́тнє.
      - (Я) хо́чу підня́ти ча́рку за на́ше майбу́тнє.
    en: I want to raise a glass to our future.
    why: You raise a glass за something, and майбу́тнє on its own is "the future".
  - id: 12
    tiles: Моя́ мрі́я здійсни́лася завдяки́ тобі́.
    also:
      - <Моя́ мрі́я здійсни́лася ~ завдяки́ тобі́>.
      - Завдяки́ тобі́ здійсни́лася моя́ мрі́я.
      - Моя́ мрі́я завдяки́ тобі́ здійсни́лася.
    en: My dream has come true thanks to you.
    extra: [тебе́, здійсни́лося]
    why: Завдяки́ takes the dative, тобі́.
    grammar: dative
  - id: 13
    type: Споча́тку (мені́) було́ (ва́жко|скла́дно|тя́жко), (але́|та|проте́|одна́к) (я) (звик|зви́кла).
    also:
      - (Споча́тку|Спе́ршу) (|мені́|це) було́ (ва́жко|скла́дно|тя́жко), (але́|та) (|по́тім) я (звик|зви́кла).
      - Споча́тку було́ (ва́жко|скла́дно), (але́|проте́|одна́к) (|по́тім) (я) (звик|зви́кла) (|до цьо́го).
      - Споча́тку (це|мені́) було́ (ва́жко|скла́дно), але́ я (звик до цьо́го|зви́кла до цьо́го|до цьо́го звик|до цьо́го зви́кла).
      - (Спе́ршу|На поча́тку) було́ (ва́жко|скла́дно|тя́жко), але́ (|по́тім) я (звик|зви́кла) (|до цьо́го).
    en: At first it was hard, but I got used to it.
    why: The past of зви́кнути drops -ну-, and "to it" needs no words.
    grammar: sequence
  - id: 14
    type: (Я) (навчи́вся|навчи́лася) (говори́ти|розмовля́ти) (украї́нською|украї́нською мо́вою|по-украї́нськи), і це (ті́льки|лише́) поча́ток.
    also:
      - (Я) (навчи́вся|навчи́лася) (говори́ти|розмовля́ти) украї́нською, (і|а|але́) це (ще ті́льки|ще лише́|лиш|ті́льки|лише́) поча́ток.
    en: I have learned to speak Ukrainian, and this is only the beginning.
    why: Навчи́тися is perfective, so it says that you can do it now. And you can.
    grammar: past-aspect
