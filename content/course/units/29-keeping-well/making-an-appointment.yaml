title: Making an appointment
situation: Tom has come back from the village with a cold, and rings the clinic.
grammar: advice
steps:
  - words: [zakhvority, khvority, zastuda, hryp, nezhyt]
  - id: 1
    meaning: f> Мій племі́нник захворі́в, у ньо́го не́жить.
    en: My nephew has fallen ill, he has a runny nose.
    wrong:
      - My nephew has fallen ill, he has flu.
      - My cousin has fallen ill, he has a runny nose.
      - My cousin has fallen ill, he has flu.
    why: Не́жить is a runny nose, and племі́нник is a nephew.
    grammar: having
  - id: 2
    fill: У дити́нстві я ча́сто _хворі́в_.
    en: I was often ill as a child.
    wrong:
      захворі́в: Захворі́в is falling ill once, and ча́сто makes it a habit.
      захворі́ю: Захворі́ю is the future, "I will fall ill".
    why: Something that happened often takes the imperfective хворі́ти.
    grammar: past-habits
  - words: [pryiom, zapysatysia, patsiient, medsestra]
  - id: 3
    listen: Медсестра́ чека́є на паціє́нта.
    en: The nurse is waiting for a patient.
    wrong:
      - Медсе́стри чека́ють на паціє́нта.
      - Медсестра́ чека́є на паціє́нтів.
      - Медсе́стри чека́ють на паціє́нтів.
    why: There is one nurse, медсестра́, and one patient, паціє́нта.
    grammar: accusative
  - pattern: You had better
    text: "To suggest the wiser thing to do, put **кра́ще** before an infinitive. The person is in the dative, as with тре́ба: мені́, тобі́, вам."
    examples:
      - Тобі́ кра́ще лягти́. = You had better lie down.
      - f> Вам кра́ще не купа́тися. = You had better not go swimming.
      - Ді́тям кра́ще гра́тися вдо́ма. = The children had better play at home.
  - dialogue: A call to the clinic
    lines:
      - Медсестра́> Поліклі́ніка, до́брий день. Слу́хаю вас. = The clinic, good afternoon. How can I help?
      - Том> Я захворі́в і хо́чу записа́тися до сіме́йного лі́каря. = I have fallen ill, and want to make an appointment with the family doctor.
      - Медсестра́> Температу́ра ^є? Якщо́ це грип, вам кра́ще ніку́ди не йти. = Do you have a temperature? If it's flu, you had better not go anywhere.
      - Том> Ні, ті́льки не́жить і ка́шель. Я купа́вся в сільські́й рі́чці. = No, only a runny nose and a cough. I went swimming in a village river.
      - Медсестра́> Схо́же на засту́ду. Прихо́дьте на прийо́м за́втра о деся́тій. = It sounds like a cold. Come for an appointment tomorrow at ten.
      - Том> Дя́кую. Моя́ нарече́на — лі́карка, і вона́ теж так ду́має. = Thank you. My fiancée is a doctor, and she thinks so too.
      - Медсестра́> Тоді́ наві́що вам ми? = Then what do you need us for?
      - Том> Вона́ ка́же, що гі́ршого паціє́нта ще не ба́чила. = She says that she has never seen a worse patient.
  - id: 4
    say: f> Лі́кар почне́ прийо́м о тре́тій, а закі́нчить о сьо́мій.
    en: The doctor will start seeing patients at three, and finish at seven.
    ask: When could you see the doctor?
    right: At five
    wrong:
      - At noon
      - At nine
    why: Прийо́м is also the hours when a doctor sees patients, here from three to seven.
    grammar: time
  - id: 5
    fill: Вам кра́ще _зали́шитися_ вдо́ма.
    en: You had better stay at home.
    wrong:
      зали́шитеся: Зали́шитеся is "you will stay". After кра́ще the verb has no personal ending.
      зали́шилися: Зали́шилися is the past, "you stayed".
    why: Вам кра́ще is followed by the infinitive.
  - id: 6
    tiles: (Я) хо́чу <записа́тися ~ на прийо́м>.
    en: I want to make an appointment.
    extra: [прийо́мі, за]
    why: You sign up на something, with the accusative.
    grammar: accusative
    culture: seeing-a-doctor
  - id: 7
    fill: Тро́є школярі́в захворі́ли на _грип_.
    en: Three schoolchildren have gone down with flu.
    wrong:
      гри́пу: Гри́пу is the genitive, as in пі́сля гри́пу.
    why: The illness follows на in the accusative, which here looks like the dictionary form.
    grammar: accusative
  - id: 8
    type: У ме́не не́жить, але́ нема́є температу́ри.
    en: I have a runny nose, but no temperature.
    also:
      - (У ме́не (|є)|(Я) ма́ю) не́жить, (але́|проте́) (<(нема́є|нема́|не ма́ю) ~ температу́ри>|без температу́ри|в ме́не (нема́є|нема́) температу́ри).
      - (У ме́не (|є)|(Я) ма́ю) не́жить, а температу́ри (нема́є|нема́|не ма́ю).
    why: Нема́є takes the genitive, температу́ри.
    grammar: having
  - id: 9
    tiles: Медсестра́ <назва́ла ~ моє́ прі́звище>.
    en: The nurse called out my surname.
    also:
      - Моє́ прі́звище назва́ла медсестра́.
    extra: [назва́в, мій]
    why: Медсестра́ is feminine, so the past is назва́ла.
    grammar: past
  - id: 10
    type: Якщо́ це засту́да, тобі́ кра́ще ніку́ди не йти.
    en: If it is a cold, you had better not go anywhere. (informal)
    also:
      - Якщо́ це (засту́да|просту́да), (|то) (тобі́ кра́ще|кра́ще тобі́|кра́ще) <ніку́ди ~ не (йти|ходи́ти|вихо́дити|ї́хати)>.
      - Якщо́ це засту́да, (|то) кра́ще <ніку́ди ~ не (йди|ходи́)>.
      - Тобі́ кра́ще ніку́ди не (йти|ходи́ти|ї́хати), якщо́ це засту́да.
    why: Кра́ще goes with the dative тобі́, and ніку́ди needs не before the verb.
    mistakes:
      Якщо́ це засту́да, ти кра́ще ніку́ди не йти: With кра́ще and an infinitive, the person is in the dative, тобі́.
  - id: 11
    type: (Я) (захворі́в/захворі́ла), тому́ хо́чу записа́тися до лі́каря.
    en: I have fallen ill, so I want to make an appointment with the doctor.
    also:
      - (Я) (захворі́в/захворі́ла), (тому́|тож|о́тже|так що|і тому́) (|я) хо́чу записа́тися (|на прийо́м) до (лі́каря|лі́карки).
      - (Я) (захворі́в/захворі́ла), (тому́|тож|о́тже|і тому́) (|я) хо́чу записа́тися до лі́каря на прийо́м.
    why: The person whom you will see follows до, in the genitive.
    grammar: genitive
    mistakes:
      Я захворі́в, тому́ хо́чу записа́тися з лі́карем: An appointment is made до someone, до лі́каря.
  - id: 12
    tiles: Усю́ди грип, і моя́ ро́дичка теж захворі́ла.
    en: There is flu everywhere, and my relative has fallen ill too.
    also:
      - <Усю́ди ~ грип>, і моя́ ро́дичка <теж ~ захворі́ла>.
    extra: [мій, захворі́в]
    why: Ро́дичка is a woman, so the verb is захворі́ла.
    grammar: past
  - id: 13
    dictation: f> Бі́дний Том ніко́ли так не хворі́в!
    en: Poor Tom has never been so ill!
    why: Ніко́ли needs не before the verb.
    grammar: nobody-somebody
