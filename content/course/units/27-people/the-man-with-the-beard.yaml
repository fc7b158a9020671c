title: The man with the beard
situation: Tom is at the station to meet an uncle of Oksana's whom he has never seen.
grammar: yakyi
steps:
  - words: [boroda, vusa, rudyi, syvyi, lysyi]
  - id: 1
    meaning: У ньо́го си́ва борода́ й руді́ ву́са.
    en: He has a grey beard and a ginger moustache.
    wrong:
      - He has a grey beard and a long moustache.
      - He has a black beard and a ginger moustache.
      - He has a black beard and a long moustache.
    why: Си́вий is grey hair and руди́й is ginger. Ву́са is plural, so it takes руді́.
    grammar: adjectives
  - words: [khudyi, tovstyi, karyi, vyhliad, zrist]
  - id: 2
    say: f> Мій брат худи́й, сере́днього зро́сту, і в ньо́го ка́рі о́чі.
    en: My brother is thin and of medium height, and he has brown eyes.
    ask: What does her brother look like?
    right: Thin, with brown eyes
    wrong:
      - Thin, with grey eyes
      - Fat, with brown eyes
      - Fat, with grey eyes
    why: Худи́й is thin, and ка́рі is the word for brown eyes.
    grammar: adjectives
  - pattern: The man who, the woman who
    text: '**Яки́й** also means "who" or "that". It takes its gender from the word before the comma, and its case from its job in its own clause. English can leave "that" out, but Ukrainian never can.'
    examples:
      - Це чолові́к, яки́й вас шука́є. = This is the man who is looking for you.
      - Це чолові́к, яко́го ви шука́єте. = This is the man you are looking for.
      - Це жі́нка, яку́ ви шука́єте. = This is the woman you are looking for.
  - id: 3
    fill: Хто ця руда́ ді́вчина, _яка́_ чита́є журна́л?
    en: Who is this red-haired girl who is reading a magazine?
    wrong:
      яку́: Яку́ is for a girl that something is done to. Here she does the reading.
      яки́й: Яки́й is masculine, and ді́вчина is feminine.
    why: Ді́вчина is feminine and she is the one reading, so it is яка́.
  - dialogue: On the platform
    lines:
      - Том> Я на перо́ні. Нагада́й, яки́й ви́гляд ма́є твій дя́дько? = I'm on the platform. Remind me, what does your uncle look like?
      - Окса́на> Висо́кого зро́сту, худи́й, з рудо́ю бородо́ю. Я ж відпра́вила фо́то в чат. = Tall and thin, with a ginger beard. I did send a photo to the chat.
      - Том> Тут ті́льки чолові́к, яки́й їсть пиріжо́к. Але́ він ли́сий і товсти́й. = There's only a man here who is eating a pie. But he's bald and fat.
      - Окса́на> Подиви́ся ува́жно. О́чі ^ка́рі? = Look carefully. Are his eyes brown?
      - Том> Ка́рі, а ву́са си́ві. До ре́чі, коли́ ти зроби́ла це фо́то? = They are, and his moustache is grey. By the way, when did you take this photo?
      - Окса́на> Не я, а ма́ма. У дев'яно́сто во́сьмому ро́ці. = It wasn't me, it was Mum. In ninety-eight.
      - Том> Я́сно. Тоді́ це він. = I see. Then that's him.
  - id: 4
    listen: Де чолові́к, яко́го ми шука́ємо?
    en: Where is the man we are looking for?
    wrong:
      - Де чолові́к, яки́й нас шука́є?
      - Де хло́пець, яко́го ми шука́ємо?
      - Де хло́пець, яки́й нас шука́є?
    why: We do the looking and he is looked for, so it is the accusative, яко́го.
  - id: 5
    fill: Ось си́ва жі́нка, _яку́_ я ба́чив позавчо́ра.
    en: Here is the grey-haired woman I saw the day before yesterday.
    wrong:
      яка́: Яка́ would make her the one who saw.
      яко́го: Яко́го is for a man.
      яки́й: Яки́й is for a man who does something.
    why: I saw her, so the feminine яка́ goes into the accusative, яку́.
  - id: 6
    tiles: (Ти) <сього́дні ~ ма́єш чудо́вий ви́гляд>!
    en: You look wonderful today! (informal)
    extra: [чудо́во, ма́є]
    why: Ukrainian says "you have a wonderful look", so чудо́вий is an adjective.
    also:
      - Сього́дні ти ма́єш чудо́вий ви́гляд!
      - (Ти) ма́єш сього́дні чудо́вий ви́гляд!
      - (Ти сього́дні|Сього́дні ти) чудо́вий ви́гляд ма́єш!
      - Чудо́вий ви́гляд <ма́єш ~ сього́дні>!
    grammar: accusative
  - id: 7
    fill: Вона́ висо́кого _зро́сту_, її́ ле́гко помі́тити.
    en: She is tall, so she is easy to spot.
    wrong:
      зріст: After висо́кого the noun is genitive too.
    why: Height is given in the genitive, "of tall height", and зріст becomes зро́сту.
    grammar: genitive
  - id: 8
    tiles: Це той ли́сий акто́р, яко́го ми ба́чили в серіа́лі.
    en: It's that bald actor that we saw in the series.
    extra: [яки́й, яку́]
    why: We saw him, so яки́й takes the accusative for a man, яко́го.
    also:
      - Це той ли́сий акто́р, яко́го ми в серіа́лі ба́чили.
  - id: 9
    fill: На вчора́шньому фо́то його́ борода́ на весь _екра́н_.
    en: In yesterday's photo his beard fills the whole screen.
    wrong:
      звук: Звук is the sound.
      файл: Файл is a file.
    why: На весь екра́н is "over the whole screen".
    grammar: accusative
  - id: 10
    type: (У ме́не ка́рі о́чі|У ме́не о́чі ка́рі|Я ма́ю ка́рі о́чі|Ма́ю ка́рі о́чі) й руде́ воло́сся.
    en: I have brown eyes and red hair.
    why: О́чі is plural and воло́сся is neuter singular, so the endings differ.
    also:
      - У ме́не о́чі ка́рі, (а|і) воло́сся руде́.
      - (О́чі в ме́не|Мої́ о́чі) ка́рі, (а|і) воло́сся руде́.
      - (У ме́не є|У ме́не|(Я) ма́ю) руде́ воло́сся й ка́рі о́чі.
      - У ме́не є ка́рі о́чі й руде́ воло́сся.
    mistakes:
      У ме́не ка́рі о́чі й черво́не воло́сся: Naturally red hair is руде́.
    grammar: adjectives
  - id: 11
    type: (Я) шука́ю чолові́ка, (яки́й|що|котри́й) (но́сить|ма́є) бо́роду й ву́са.
    en: I am looking for a man who wears a beard and a moustache.
    why: He does the wearing, so яки́й stays nominative, although чолові́ка is accusative.
    also:
      - (Я) шука́ю чолові́ка(, у яко́го (|є) борода́ й ву́са| з бородо́ю й ву́сами).
    mistakes:
      Я шука́ю чолові́ка, яко́го но́сить бо́роду й ву́са: In its own clause the man is the subject, so it is яки́й.
  - id: 12
    type: Кіт, яко́го ми знайшли́, був худи́й, а (тепе́р|за́раз) (|він) товсти́й.
    en: The cat that we found was thin, and now he is fat.
    why: "We found him, and animals have the same accusative as people: яко́го."
    also:
      - Кіт, (яко́го|котро́го) ми знайшли́, був (худи́й|худи́м), (а|і|але́) (тепе́р|за́раз|ни́ні) (|він) (товсти́й|гладки́й|став товсти́м).
      - (Кі́шка|Ки́ця), (яку́|що) ми знайшли́, була́ (худа́|худо́ю), (а|і|але́) (тепе́р|за́раз) (|вона́) товста́.
      - (Кіт, що|Той кіт, яко́го|Той кіт, що) ми знайшли́, був (худи́й|худи́м), а (тепе́р|за́раз) (|він) (товсти́й|гладки́й).
      - Той кіт, котро́го ми знайшли́, був (худи́й|худи́м), а (тепе́р|за́раз) (|він) товсти́й.
  - id: 13
    say: "f> Запо́вніть цей бланк для посо́льства: мі́сце наро́дження, зріст, ко́лір оче́й."
    en: "Fill in this form for the embassy: place of birth, height, eye colour."
    ask: What does the form ask for?
    right: Height and eye colour
    wrong:
      - Height and hair colour
      - Weight and eye colour
      - Weight and hair colour
    why: Зріст is height, and оче́й is the genitive of о́чі.
    grammar: genitive
