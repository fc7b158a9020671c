title: Nobody knew
situation: On Saturday morning Hanna is nowhere to be found.
grammar: nobody-somebody
steps:
  - words: [kudys, nikudy, vsiudy, znyknuty]
  - pattern: Some- and no-
    text: Add **-сь** to a question word for "some-", and **ні-** for "no-". With a ні- word the verb **still needs не**, however many of them there are.
    examples:
      - Хтось куди́сь пішо́в. = Somebody has gone somewhere.
      - Ніхто́ ніку́ди не ходи́в. = Nobody went anywhere.
  - id: 1
    meaning: Моя́ крава́тка куди́сь зни́кла, я шука́в усю́ди.
    en: My tie has disappeared somewhere, I have looked everywhere.
    wrong:
      - My tie has disappeared somewhere, I have looked at home.
      - My toy has disappeared somewhere, I have looked everywhere.
      - My toy has disappeared somewhere, I have looked at home.
    why: Куди́сь is "to somewhere", and всю́ди is everywhere.
  - words: [zhoden, niiakyi, movchky, taiemnytsia, zghadaty]
  - id: 2
    fill: Без макія́жу вона́ _ніку́ди_ не хо́дить.
    en: She doesn't go anywhere without make-up.
    wrong:
      куди́сь: With не, "anywhere" is a ні- word.
      всю́ди: Всю́ди is "everywhere".
    why: She goes "to nowhere", and the verb keeps its не.
  - pattern: A preposition splits the word
    text: A preposition goes **inside** ніхто́ and нічо́го, which makes three words. The verb needs не as before.
    examples:
      - Він ні з ким не говори́в. = He didn't talk to anyone.
      - Я ні про що не пита́в. = I didn't ask about anything.
  - dialogue: Where is Grandma?
    lines:
      - "Окса́на> Бабу́ся зни́кла! Я шука́ла всю́ди: у ха́ті, на горо́ді, бі́ля коро́ви. = Grandma has disappeared! I've looked everywhere: in the house, in the garden, by the cow."
      - Петро́> Вона́ мо́вчки послу́хала ра́діо й куди́сь пої́хала. Ні з ким не говори́ла. = She listened to the radio in silence and went off somewhere. She didn't talk to anyone.
      - Окса́на> Вона́ ж ніко́ли ніку́ди не ї́здить! І жо́дного повідо́млення! = But she never goes anywhere! And not a single message!
      - Том> Я згада́в! Позавчо́ра вона́ проси́ла заванта́жити яки́йсь застосу́нок. = I remember! The day before yesterday she asked me to download some app.
      - Га́нна> Чому́ ви кричите́? Нія́кої таємни́ці нема́є, я була́ в сало́ні краси́. = Why are you shouting? There's no mystery at all, I was at the beauty salon.
      - Петро́> Блонди́нка! Яка́ за́чіска! Як ти зміни́лася! Піду́ поголю́ся, і бу́демо знайо́митися. = A blonde! What a hairdo! How you've changed! I'm off for a shave, and then we'll get acquainted.
  - id: 3
    say: f> Я не мо́жу згада́ти жо́дного ві́рша, яки́й зна́ла напа́м'ять.
    en: I can't recall a single poem that I knew by heart.
    ask: How many poems can she recall?
    right: None of them
    wrong:
      - Just one of them
      - All of them
    why: Жо́дного with не is "not a single one".
  - id: 4
    fill: У гурто́житку я ні з _ким_ не дружи́в.
    en: In the hall of residence I wasn't friends with anyone.
    wrong:
      ко́го: З meaning "with" takes the instrumental.
      ки́мось: Ки́мось is "someone", and cannot follow ні.
    why: "З splits ніхто́, and puts it in the instrumental: ні з ким."
  - id: 5
    listen: Він мо́вчки лови́в ри́бу й усміха́вся.
    en: He was fishing in silence and smiling.
    wrong:
      - Він мо́вчки купува́в ри́бу й усміха́вся.
      - Він і́нколи лови́в ри́бу й усміха́вся.
      - Він і́нколи купува́в ри́бу й усміха́вся.
    why: Мо́вчки comes from мовча́ти, to be silent.
    grammar: past-habits
  - id: 6
    tiles: У ме́не нема́є нія́ких таємни́ць.
    en: I have no secrets at all.
    extra: [нія́ка, нія́кі]
    why: Нема́є takes the genitive, and нія́кий agrees with таємни́ць.
    also:
      - <У ме́не ~ нема́є ~ нія́ких таємни́ць>.
  - id: 7
    fill: Мо́же, у не́ї _поба́чення_ в кав'я́рні, але́ це таємни́ця.
    en: Maybe she has a date at the coffee shop, but it's a secret.
    wrong:
      захо́плення: Захо́плення is a hobby or a passion.
      замо́влення: Замо́влення is an order.
    why: A romantic date is поба́чення.
    grammar: having
  - id: 8
    type: Ніко́му не кажи́, що мене́ підстри́гли, це таємни́ця.
    en: Don't tell anyone that they cut my hair, it's a secret. (informal)
    why: "\"Anyone\" after \"don't\" is ніко́му, the dative of ніхто́."
    also:
      - <ніко́му ~ не (кажи́|говори́|розка́зуй|розповіда́й)>, що (мене́ (підстри́гли|постри́гли)|мені́ підстри́гли воло́сся|вони́ мене́ підстри́гли), це (таємни́ця|секре́т).
    mistakes:
      Не кажи́ кому́сь, що мене́ підстри́гли, це таємни́ця: After не, "anyone" is ніко́му.
  - id: 9
    tiles: Жо́ден школя́р не зміг згада́ти а́втора ві́рша.
    en: Not a single schoolboy could recall the author of the poem.
    extra: [жо́дна, а́втор]
    why: Жо́ден is negative, so the verb needs не as well.
    also:
      - (Згада́ти а́втора ві́рша не зміг|А́втора ві́рша не зміг згада́ти) жо́ден школя́р.
      - А́втора ві́рша жо́ден школя́р не зміг згада́ти.
  - id: 10
    type: Кінь куди́сь зник, і ніхто́ нічо́го не ба́чив.
    en: The horse disappeared somewhere, and nobody saw anything.
    why: Both "nobody" and "anything" are ні- words, and one не serves them both.
    also:
      - Кінь <(куди́сь|десь) ~ (зник|пропа́в|поді́вся)>, (і|а) (ніхто́ нічо́го не (ба́чив|поба́чив)|ніхто́ не (ба́чив|поба́чив) нічо́го).
    mistakes:
      Кінь куди́сь зник, і ніхто́ нічо́го ба́чив: The verb needs не, even after ніхто́ and нічо́го.
  - id: 11
    fill: Тре́ба _поголи́тися_, але́ хтось узя́в моє́ дзе́ркало.
    en: I need to shave, but somebody has taken my mirror.
    wrong:
      поголи́вся: Тре́ба is followed by an infinitive.
    why: Тре́ба takes the infinitive. Хтось is an unknown somebody.
  - id: 12
    type: Сього́дні (я) ніку́ди не йду, (бо|тому́ що) всю́ди (|лежи́ть) сніг.
    en: I am not going anywhere today, because there is snow everywhere.
    why: '"Not anywhere" with a verb of going is ніку́ди не.'
    also:
      - <(я) ~ сього́дні> ніку́ди не (йду|піду́|ї́ду|пої́ду), (бо|тому́ що) (всю́ди|скрізь|повсю́ди) (|лежи́ть|є) сніг.
      - (Я) ніку́ди (не (йду|піду́|ї́ду) сього́дні|сього́дні не (йду|піду́|ї́ду)), (бо|тому́ що) <(всю́ди|скрізь) ~ сніг>.
      - <(я) ~ сього́дні> ніку́ди не (йду|піду́|ї́ду), (бо|тому́ що) сніг (всю́ди|скрізь).
  - id: 13
    meaning: f> Ніхто́ не відповіда́є на дзвінки́, бо ніхто́ не заряди́в телефо́н.
    en: Nobody is answering calls, because nobody charged their phone.
    wrong:
      - Nobody is answering calls, because nobody brought their phone.
      - Nobody is answering messages, because nobody charged their phone.
      - Nobody is answering messages, because nobody brought their phone.
    why: Each ніхто́ has its own не.
