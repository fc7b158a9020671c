title: A walk in the park
situation: A runaway dog brings Tom a stranger's umbrella, and its owner stays for a chat about family.
grammar: possessives
steps:
  - words: [spravdi, khiba, zh]
  - id: 1
    meaning: f> Це ^спра́вді ва́ша до́нька?
    en: Is this really your daughter?
    wrong:
      - Is this really your granddaughter?
      - Is this also your daughter?
      - Is this also your granddaughter?
    why: Спра́вді means really, and до́нька is a daughter.
    grammar: questions
  - id: 2
    say: Хіба́ він одру́жений?
    en: Is he married, then? I thought he wasn't.
    ask: What did the speaker think until now?
    right: That he was single
    wrong:
      - That he was married
    why: Хіба́ opens a question when you had thought the opposite.
    grammar: questions
  - id: 3
    listen: Це ж мій соба́ка!
    en: But that's my dog!
    wrong:
      - Це не мій соба́ка!
      - Це ж твій соба́ка!
      - Це не твій соба́ка!
    why: The little ж insists on what should be obvious, like "but" at the start in English.
  - id: 4
    tiles: До́брого ра́нку! Як спра́ви?
    en: Good morning! How are things?
    extra: [до́брий, скі́льки]
    why: Як спра́ви? suits someone you have met before, such as a neighbour in the park.
    grammar: politeness
    culture: how-are-you
  - dialogue: Whose umbrella?
    lines:
      - Том> Ой! Чий це соба́ка? І чия́ це парасо́ля? = Oh! Whose dog is this? And whose umbrella is this?
      - Жі́нка> Стоп! Сюди́! Ви́бачте, соба́ка мій. А парасо́ля хіба́ не ва́ша? = Stop! Come here! Sorry, the dog is mine. But isn't the umbrella yours?
      - Том> Ні. Я не зна́ю, чия́ вона́. Мене́ зва́ти Том, я кана́дець. = No. I don't know whose it is. My name is Tom, I'm Canadian.
      - Жі́нка> Спра́вді? А мій син у Кана́ді! Там його́ дружи́на й ді́ти. = Really? My son is in Canada! His wife and children are there.
      - Том> Хіба́ ви вже бабу́ся? = Surely you aren't a grandmother already?
      - Жі́нка> Мені́ ж шістдеся́т! Є внук і вну́чка. Ось фотогра́фія. = I'm sixty, you know! I have a grandson and a granddaughter. Here is a photograph.
      - Том> Хло́пчик і ді́вчинка… А скі́льки їй рокі́в? = A little boy and a little girl… And how old is she?
      - Жі́нка> Шість. Ой, а де соба́ка? І де моя́ су́мка? = Six. Oh, where is the dog? And where is my bag?
  - id: 5
    say: f> Мені́ шістдеся́т, а мій чолові́к моло́дший, йому́ п'ятдеся́т п'ять.
    en: I am sixty, and my husband is younger, he is fifty-five.
    ask: How old is her husband?
    right: Fifty-five
    wrong:
      - Sixty-five
      - Fifty-six
      - Sixty-six
    why: Йому́ brings in his age, and мені́ hers.
    grammar: numbers
  - id: 6
    fill: _Хіба́_ це ^ва́ші окуля́ри?
    en: Are these really your glasses? I thought they weren't.
    wrong:
      Зві́дки: Зві́дки asks where from.
    why: Хіба́ shows that you doubt it.
    grammar: questions
  - id: 7
    tiles: Ви ж на́ша сусі́дка, пра́вда?
    also:
      - Ви на́ша сусі́дка, пра́вда (ж)?
      - Пра́вда (ж), ви на́ша сусі́дка?
    en: You're our neighbour, aren't you? (to a woman)
    extra: [наш, сусі́д]
    why: Ж follows the first word and says "surely", and пра́вда asks her to agree.
  - id: 8
    say: f> Ду́же приє́мно!
    en: Very nice to meet you!
    ask: What do you answer?
    right: Навза́єм!
    wrong:
      - Норма́льно!
    why: 'Навза́єм returns the kind words: "likewise".'
    grammar: politeness
  - id: 9
    type: Мене́ (зва́ти|звуть) Том, я (ваш|твій) сусі́д.
    also:
      - (Я|Моє́ ім'я́) Том, (я) (ваш|твій) сусі́д.
      - Мене́ (зва́ти|звуть) Том, (ваш|твій) сусі́д.
    en: My name is Tom, I'm your neighbour.
    why: Сусі́д is a man, so he takes ваш or твій.
  - id: 15
    type: (|А) (Хто це|Це хто|Хто) на (фо́то|фотогра́фії)?
    en: Who is this in the photo?
    also:
      - (|А) На (фо́то|фотогра́фії) (хто це|це хто|хто)?
    why: Хто asks about a person, and no word for "is" is needed. "In the photo" is на фо́то.
    grammar: questions
  - id: 10
    tiles: Моя́ вну́чка — ще мале́нька ді́вчинка.
    also:
      - Вну́чка моя́ — ще мале́нька ді́вчинка.
      - Моя́ вну́чка — ді́вчинка ще мале́нька.
    en: My granddaughter is still a little girl.
    extra: [внук, ді́вчина]
    why: A child is ді́вчинка, with the extra к.
    grammar: gender
  - id: 11
    type: (Спра́вді|Пра́вда|Невже́|Серйо́зно|Ді́йсно)? (А|І) скі́льки (йому́ рокі́в|рокі́в йому́|йому́)?
    also:
      - (Спра́вді|Пра́вда|Невже́|Серйо́зно|Ді́йсно)? (|А) Скі́льки (йому́ рокі́в|рокі́в йому́|йому́)?
      - (Спра́вді|Пра́вда|Невже́|Серйо́зно|Ді́йсно)? (|А) Йому́ скі́льки (рокі́в)?
    en: Really? And how old is he?
    why: Спра́вді? shows interest, and "he" with an age is йому́.
    grammar: numbers
  - id: 12
    dictation: Хіба́ парк дале́ко? Він же тут!
    en: Is the park really far? It's right here!
    why: After a consonant, ж usually becomes же.
  - id: 13
    type: (Мій) дя́дько (|ро́дом) з Фра́нції, (а|і) (|моя́) ті́тка (|ро́дом) з Німе́ччини.
    also:
      - У ме́не дя́дько з Фра́нції, (а|і) ті́тка з Німе́ччини.
      - Дя́дько в ме́не з Фра́нції, а ті́тка з Німе́ччини.
    en: My uncle is from France and my aunt is from Germany.
    why: Дя́дько is a man despite his -о, so he takes мій.
  - id: 14
    say: f> Ну, до зу́стрічі!
    en: Well, see you!
    ask: What do you answer?
    right: До поба́чення!
    wrong:
      - До́брого ра́нку!
    why: До зу́стрічі is a goodbye, so you say goodbye too.
    grammar: politeness
