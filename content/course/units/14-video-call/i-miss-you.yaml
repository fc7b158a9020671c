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
    meaning: f> Я ду́же суму́ю за тобо́ю.
    en: I miss you very much.
    wrong:
      - I love you very much.
      - You miss me very much.
      - I am waiting for you.
    why: Суму́ю alone is "I am sad". With за тобо́ю it is "I miss you".
    grammar: first-conjugation
  - id: 2
    say: Я тебе́ коха́ю.
    en: I love you.
    ask: Who would you say this to?
    right: Your partner
    wrong:
      - Your partner's grandmother
      - A good friend
    why: Коха́ти is only for romantic love. Relatives and friends get я тебе́ люблю́.
    culture: saying-love
  - id: 3
    fill: Обійма́ю і цілу́ю _тебе́_!
    en: Hugs and kisses to you!
    wrong:
      тобі́: These verbs take a direct object, not the dative.
      тобо́ю: Тобо́ю belongs after за, with суму́ю.
    why: Word for word, this is "I hug and kiss you", and тебе́ is the object of both.
  - pattern: Was writing, or wrote it?
    text: "**Писа́в** tells of the activity, and **написа́в** tells that the thing got written. The person you write to is in the dative. As an object, лист often takes -а: написа́ти лист**а́**."
    examples:
      - Я писа́в ці́лий ве́чір. = I was writing all evening.
      - Я написа́в тобі́ листа́. = I have written you a letter.
  - id: 4
    listen: Я люблю́ отри́мувати листи́.
    en: I love getting letters.
    wrong:
      - Я люблю́ писа́ти листи́.
      - Я люблю́ отри́мувати повідо́млення.
    why: Отри́мувати is to receive. The plural листи́ is stressed on its ending.
    grammar: plurals
  - id: 5
    fill: Окса́на _написа́ла_ мені́ повідо́млення.
    en: Oksana has written me a message.
    wrong:
      написа́в: Написа́в is for a man.
      написа́ло: The verb agrees with Окса́на, not with повідо́млення.
    why: Окса́на wrote it, so the past ends in -ла.
    grammar: past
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
    say: f> Зазвича́й я отри́мую ті́льки повідо́млення.
    en: I usually get only messages.
    ask: What does Oksana usually get?
    right: Messages
    wrong:
      - Letters
      - Presents
    why: Отри́мую is "I get". Повідо́млення looks the same in the singular and the plural.
    grammar: first-conjugation
  - id: 7
    fill: Ми всі суму́ємо за _ва́ми_.
    en: We all miss you. (polite)
    wrong:
      вас: Вас follows обійма́ю. With суму́ю the set piece is за ва́ми.
      вам: Вам is "to you" and never follows за.
    why: За ва́ми is the polite or plural partner of за тобо́ю.
  - id: 8
    tiles: (Я) <написа́в ~ тобі́> листа́.
    en: I have written you a letter. (a man speaking)
    extra: [тебе́, написа́ла]
    also:
      - (Я) (написа́в листа́ тобі́|тобі́ листа́ написа́в|листа́ тобі́ написа́в).
    why: The letter is finished, so the verb is написа́в, and it went "to you", тобі́.
    grammar: past
  - id: 9
    tiles: <Бабу́ся ~ вас ~ обійма́є>.
    en: Grandma sends you all a hug.
    extra: [вам, обійма́ю]
    why: Ukrainian says simply that she hugs you, with вас as the object.
  - id: 10
    type: (Я) <тебе́ ~ (коха́ю|люблю́)>.
    en: I love you. (to your partner)
    why: Тебе́ usually goes before the verb here. Коха́ю leaves no doubt about what kind of love it is.
    mistakes:
      Я тобі́ коха́ю: Коха́ти takes a direct object, тебе́.
    culture: saying-love
  - id: 11
    type: (Я) <(суму́ю|скуча́ю) ~ за тобо́ю>.
    en: I miss you. (informal)
    also:
      - (Я) <(ску́чив|ску́чила) ~ за тобо́ю>.
      - (Я) суму́ю (без те́бе|по тобі́).
      - Мені́ <тебе́ ~ (браку́є|не вистача́є)>.
      - (Я) тужу́ за тобо́ю.
      - За тобо́ю я суму́ю.
    why: "The person you miss comes after за: за тобо́ю."
    mistakes:
      Я суму́ю тебе́: Сумува́ти takes no direct object. Say за тобо́ю.
      Я суму́ю за те́бе: With суму́ю, за is followed by тобо́ю.
  - id: 12
    type: (Дя́кую|Спаси́бі) за (|твоє́|ва́ше) повідо́млення.
    en: Thank you for the message.
    also:
      - (Я) дя́кую (|тобі́|вам) за повідо́млення.
      - (Дя́кую|Спаси́бі) (тобі́/вам) за (твоє́/ва́ше) повідо́млення.
      - Спаси́бі (тобі́|вам) за повідо́млення.
    why: Thanks "for" something is за with the accusative, which here looks like the dictionary form.
    mistakes:
      Дя́кую для повідо́млення: Для is for who gets something. Thanks takes за.
    grammar: accusative
