title: I miss you
situation: It is late in Kyiv, and neither of you wants to hang up.
grammar: object-pronouns
steps:
  - words: [kokhaty, sumuvaty, tsiluvaty, obiimaty]
  - pattern: Words for the end of a call
    text: "Коха́ти, цілува́ти and обійма́ти take a direct object: **тебе́**, **вас**. Сумува́ти does not: learn **за тобо́ю** and **за ва́ми** as set pieces. Keep коха́ю for the one you are in love with; обійма́ю suits friends and family too."
    examples:
      - Я тебе́ коха́ю. = I love you.
      - Я суму́ю за тобо́ю. = I miss you.
      - Ми суму́ємо за ва́ми. = We miss you all.
  - id: 1
    meaning: f> Ми ду́же суму́ємо за тобо́ю.
    en: We miss you very much.
    wrong:
      - I miss you very much.
      - We love you very much.
      - I love you very much.
    why: Суму́ємо alone is "we are sad". With за тобо́ю it is "we miss you".
    grammar: first-conjugation
  - id: 2
    say: Я так тебе́ коха́ю!
    en: I love you so much!
    ask: Who is he speaking to?
    right: His girlfriend
    wrong:
      - His grandmother
      - His daughter
    why: Коха́ти is only for romantic love. Relatives and friends get я тебе́ люблю́.
    culture: saying-love
  - id: 5
    fill: Том _коха́є_ Окса́ну.
    en: Tom is in love with Oksana.
    wrong:
      коха́ю: Коха́ю goes with я.
      суму́є: Суму́є is "is sad", and it takes no direct object.
      суму́ю: Суму́ю is "I am sad".
    why: Коха́є takes a direct object, Окса́ну.
    culture: saying-love
  - id: 7
    fill: Ми всі суму́ємо за _ва́ми_.
    en: We all miss you. (polite)
    wrong:
      вас: Вас follows обійма́ю. With суму́ю the set piece is за ва́ми.
      вам: Вам is "to you" and never follows за.
      ви: Ви is only ever the subject.
    why: За ва́ми is the polite or plural partner of за тобо́ю.
  - id: 10
    type: Я теж <тебе́ ~ (коха́ю|люблю́)>.
    en: I love you too. (to your partner)
    also:
      - (Я тебе́ (теж|тако́ж)|І я тебе́|Я тако́ж тебе́|Теж тебе́) (коха́ю|люблю́).
      - (Я) <тебе́ ~ (коха́ю|люблю́)> (теж|тако́ж).
    why: Тебе́ usually goes before the verb here. Коха́ю leaves no doubt about what kind of love it is.
    mistakes:
      Я теж тобі́ коха́ю: Коха́ти takes a direct object, тебе́.
    culture: saying-love
  - pattern: Passing on a hug
    text: "To send love through someone, just say who you hug or kiss. Verbs in -ува́ти lose -ва- in the present: цілу́**ю**, суму́**ю**. Обійма́ти keeps its а: обійма́**ю**."
    examples:
      - Обійма́ю ма́му й та́та! = Hugs to Mum and Dad!
      - Бабу́ся тебе́ цілу́є. = Grandma sends you a kiss.
  - id: 3
    fill: Обійма́ю й цілу́ю _тебе́_!
    en: Hugs and kisses to you!
    wrong:
      тобі́: These verbs take a direct object, not the dative.
      тобо́ю: Тобо́ю belongs after за, with суму́ю.
      ти: Ти is only ever the subject.
    why: Word for word, this is "I hug and kiss you", and тебе́ is the object of both.
  - id: 4
    listen: f> Ді́ти вас обійма́ють.
    en: The children send you a hug.
    wrong:
      - Ді́ти вас цілу́ють.
      - Ді́ти нас обійма́ють.
      - Ді́ти нас цілу́ють.
    why: Вас is the object of обійма́ють, "they hug".
  - id: 9
    tiles: <Бабу́ся ~ вас ~ обійма́є>.
    en: Grandma sends you all a hug.
    extra: [вам, обійма́ю]
    why: Ukrainian says simply that she hugs you, with вас as the object.
  - id: 8
    tiles: (Я) <слу́хаю ~ на́шу пі́сню> й суму́ю.
    en: I listen to our song and feel sad.
    extra: [на́ша, пі́сня, суму́є]
    why: Without за тобо́ю, суму́ю is simply "I feel sad".
    grammar: accusative
  - dialogue: You hang up first
    lines:
      - Окса́на> У нас уже́ ніч. Мені́ тре́ба спа́ти. = It is night here already. I need to sleep.
      - Том> Я написа́в тобі́ листа́. Украї́нською! = I have written you a letter. In Ukrainian!
      - Окса́на> Пра́вда? Зазвича́й я отри́мую ті́льки повідо́млення. = Really? I usually get only messages.
      - Том> Я писа́в його́ три дні. Там три сло́ва. = I spent three days writing it. There are three words in it.
      - Окса́на> Я зна́ю які́. Я теж тебе́ коха́ю. = I know which ones. I love you too.
      - Том> Я так суму́ю за тобо́ю! = I miss you so much!
      - Окса́на> І я за тобо́ю. Обійма́ю, цілу́ю. На добра́ніч! = And I miss you. Hugs and kisses. Good night!
  - id: 6
    say: f> Я суму́ю за тобо́ю. А ти?
    en: I miss you. Do you miss me?
    ask: What do you reply?
    right: Я теж, особли́во вве́чері.
    wrong:
      - Я теж, о пів на во́сьму.
      - Дя́кую, уже́ не тре́ба.
    why: Я теж is "so do I", and особли́во вве́чері says when it is worst.
  - id: 11
    type: (Я) (суму́ю|скуча́ю) за тобо́ю, (бо|тому́ що) ти (ду́же|так) дале́ко.
    en: I miss you, because you are very far away. (informal)
    also:
      - (Я) за тобо́ю (суму́ю|скуча́ю), (бо|тому́ що|а́дже) ти ду́же дале́ко.
      - ((Я) (ску́чив|ску́чила) за тобо́ю|Мені́ тебе́ (браку́є|не вистача́є)|(Я) суму́ю (без те́бе|по тобі́)), (бо|тому́ що) ти ду́же дале́ко.
    why: The person you miss comes after за, as за тобо́ю.
    mistakes:
      Я суму́ю тебе́, бо ти ду́же дале́ко: Сумува́ти takes no direct object. Say за тобо́ю.
      Я суму́ю за те́бе, бо ти ду́же дале́ко: With суму́ю, за is followed by тобо́ю.
  - id: 15
    tiles: Мені́ потрі́бно <щодня́ ~ чу́ти твій го́лос>.
    en: I need to hear your voice every day. (informal)
    extra: [я, твоя́]
    also:
      - Мені́ щодня́ потрі́бно чу́ти твій го́лос.
      - Щодня́ мені́ потрі́бно чу́ти твій го́лос.
      - Мені́ потрі́бно чу́ти щодня́ твій го́лос.
    why: The person who needs is in the dative, мені́.
    grammar: modals
  - id: 13
    type: Ма́ма (ка́же|гово́рить), що (|вона́) <(суму́є|скуча́є) ~ за ва́ми>.
    en: Mum says that she misses you. (polite)
    also:
      - Ма́ма (ка́же|гово́рить), що ((|вона́) <ску́чила ~ за ва́ми>|їй вас (браку́є|не вистача́є)).
    why: The second half needs no вона́, since суму́є shows who it is.
    mistakes:
      Ма́ма ка́же, що суму́є вас: Сумува́ти takes no direct object. Say за ва́ми.
  - id: 12
    type: Уже́ пі́зно. <Цілу́ю ~ тебе́>, (на добра́ніч|добра́ніч|спокі́йної но́чі)!
    en: It's already late. Kisses, and good night! (informal)
    also:
      - <Уже́ ~ пі́зно>. (Цілу́ю|Я тебе́ цілу́ю|Я цілу́ю тебе́|Цілу́ю тебе́) (|і) (на добра́ніч|добра́ніч|спокі́йної но́чі)!
    why: Where English sends kisses, Ukrainian says "I kiss you".
    mistakes:
      Уже́ пі́зно. Цілува́ю тебе́, на добра́ніч: The -ва- drops out in the present, which leaves цілу́ю.
  - id: 14
    say: f> Ну все, обійма́ю! До зв'язку́!
    en: Right, hugs! Speak soon!
    ask: What do you reply?
    right: Цілу́ю, па-па́!
    wrong:
      - Алло́, це хто? Я вас не чу́ю.
      - Приві́т, як спра́ви?
    why: Ну все signals the end of a call, so you say goodbye too.
    culture: long-goodbyes
