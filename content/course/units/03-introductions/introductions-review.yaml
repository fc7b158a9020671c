title: "Review: at the party"
situation: At Sofiia's next party Tom and Emma meet at last, and each takes the other for a local.
grammar: questions
review: true
steps:
  - dialogue: Two locals
    lines:
      - Е́мма> Приві́т! Мене́ зва́ти Е́мма. А як тебе́ зва́ти? = Hi! My name is Emma. And what's your name?
      - Том> Том. Ду́же приє́мно! Ти украї́нка? = Tom. Nice to meet you! Are you Ukrainian?
      - Е́мма> Ні, я брита́нка. А ти не украї́нець? = No, I'm British. Aren't you Ukrainian?
      - Том> Ні, я теж інозе́мець. Я з Кана́ди. = No, I'm a foreigner too. I'm from Canada.
      - Е́мма> А я студе́нтка. Англі́йською чи украї́нською? = And I'm a student. In English or in Ukrainian?
      - Том> Украї́нською, звича́йно! Ми в Украї́ні. = In Ukrainian, of course! We are in Ukraine.
  - id: 1
    say: Ні, я теж інозе́мець. Я з Кана́ди.
    en: No, I'm a foreigner too. I'm from Canada.
    ask: What does he say about himself?
    right: He is a foreigner from Canada.
    wrong: [He is a student from Canada., He is a foreigner from America., He is a student from America.]
    why: Я теж інозе́мець says that he is a foreigner too, and з Кана́ди says where from.
    grammar: no-to-be
  - id: 2
    listen: f> Я студе́нтка, але́ не украї́нка.
    en: I am a student, but not Ukrainian.
    wrong: ["Я тури́стка, але́ не украї́нка.", "Я студе́нтка, але́ не брита́нка.", "Я тури́стка, але́ не брита́нка."]
    why: Студе́нтка and украї́нка both have the woman's ending, -ка.
    grammar: no-to-be
  - id: 3
    fill: Ви́бач, як _тебе́_ зва́ти?
    en: Sorry, what is your name? (informal)
    wrong:
      ти: With зва́ти, ти changes to тебе́.
      вас: Вас is the polite form.
      ви: Ви is polite, and with зва́ти it would change to вас.
    why: Young people at a party say ти at once, and with зва́ти it becomes тебе́.
  - id: 4
    tiles: Я з Кана́ди, але́ (|я) живу́ в Ки́єві.
    also: ["Я з Кана́ди, але́ в Ки́єві живу́."]
    en: I am from Canada, but I live in Kyiv.
    extra: [Кана́ді, Ки́єва]
    why: З takes Кана́ди, and в takes Ки́єві.
  - id: 5
    type: f> (Мене́ зва́ти|Мене́ звуть|Я|Моє́ ім'я́) Софі́я, (|і) я (|ро́дом) з Оде́си.
    also:
      - Я Софі́я з Оде́си.
    en: My name is Sofiia, I am from Odesa.
    why: Мене́ зва́ти is the same for a woman as for a man. After з, Оде́са becomes Оде́си.
    mistakes:
      Моя́ зва́ти Софі́я, я з Оде́си: The phrase has мене́, "me", not моя́, "my".
      Мене́ зва́ти Софі́я, я з Оде́са: After з, the final -а becomes -и.
  - id: 6
    type: <Зві́дки ~ ви> (|ро́дом)?
    also:
      - Ви ро́дом зві́дки?
      - <Звідкіля́ ~ ви>?
    en: Where are you from? (polite)
    why: Зві́дки is "where from", and ви keeps it polite.
    mistakes:
      Де ви: Де ви asks where someone is. "Where from" is зві́дки.
  - dialogue: Small world
    lines:
      - Том> А де ти живе́ш? Дале́ко? = And where do you live? Far away?
      - Е́мма> Я живу́ тут! Софі́я — моя́ сусі́дка. = I live here! Sofiia is my flatmate.
      - Том> А я живу́ ду́же бли́зько. Окса́на — твоя́ по́друга? = And I live very close. Is Oksana your friend?
      - Е́мма> Так! А Оле́на — моя́ виклада́чка. = Yes! And Olena is my teacher.
      - Том> Оле́на? Вона́ моя́ сусі́дка! Мо́жна твій но́мер? = Olena? She is my neighbour! May I have your number?
      - Е́мма> Зві́сно. Нуль, де́в'ять, три… = Of course. Zero, nine, three…
  - id: 7
    say: Оле́на? Вона́ моя́ сусі́дка!
    en: Olena? She is my neighbour!
    ask: Who is Olena to the speaker?
    right: His neighbour
    wrong: [His teacher, His friend]
    why: Моя́ сусі́дка is a woman who lives next to you. A teacher would be виклада́чка.
    grammar: no-to-be
  - id: 8
    say: f> Нуль, де́в'ять, три…
    en: Zero, nine, three…
    ask: How does her number start?
    right: "093"
    wrong: ["053", "094", "054"]
    why: Нуль is zero, де́в'ять is nine and три is three.
    grammar: numbers
  - id: 9
    fill: f> Ти тури́стка? — _Зві́сно_, ні! Я тут живу́.
    en: Are you a tourist? — Of course not! I live here.
    wrong:
      Тепе́р: Тепе́р ні would be "not any more".
    why: Зві́сно goes with ні as well as with так.
    grammar: negation
  - id: 10
    fill: Ти _живе́ш_ дале́ко?
    en: Do you live far away?
    wrong:
      живете́: Живете́ goes with ви.
      живемо́: Живемо́ goes with ми.
    why: With ти the verb is живе́ш.
  - id: 11
    tiles: Вона́ студе́нтка чи про́сто тури́стка?
    also:
      - Вона́ про́сто тури́стка чи студе́нтка?
    en: Is she a student or just a tourist?
    extra: [але́, тури́ст]
    why: Чи stands between the two choices, and there is no word for "is" or "a".
  - id: 12
    tiles: <Де ~ клуб>? Но́мер трина́дцять чи чотирна́дцять?
    also:
      - <Де ~ клуб>? Но́мер чотирна́дцять чи трина́дцять?
    en: Where is the club? Number thirteen or fourteen?
    extra: [три, двана́дцять]
    why: Трина́дцять starts with три, and чотирна́дцять with most of чоти́ри.
    grammar: numbers
  - id: 13
    dictation: Тепе́р ми ра́зом.
    en: Now we are together.
    why: Тепе́р has е twice, although the unstressed one sounds close to и.
    grammar: no-to-be
  - id: 14
    type: (Це|Ось) моя́ (по́друга|при́ятелька|по́дружка), вона́ (|ро́дом) з Фра́нції.
    also:
      - (Це|Ось) моя́ по́друга з Фра́нції.
    en: This is my friend, she is from France.
    why: A woman friend is по́друга, and takes моя́. After з, Фра́нція ends in -ї.
    grammar: possessives
    mistakes:
      Це мій по́друга, вона́ з Фра́нції: По́друга is a woman, so "my" is моя́.
  - id: 15
    type: (Я) <(живу́|ме́шкаю) ~ в Украї́ні>.
    also:
      - (Я) прожива́ю в Украї́ні.
      - Живу́ я в Украї́ні.
      - В Украї́ні я живу́.
    en: I live in Ukraine.
    why: '"In Ukraine" is в Украї́ні, with в before the vowel.'
    grammar: euphony
    mistakes:
      Я живу́ в Украї́ни: Украї́ни follows з, "from". After в it is Украї́ні.
  - id: 16
    say: f> Приві́т! Як спра́ви? Де ти тепе́р живе́ш?
    en: Hi! How are things? Where do you live now?
    ask: Which reply answers both questions?
    right: Норма́льно! Я в Ки́єві.
    wrong:
      Норма́льно! Я з Ки́єва.: З Ки́єва says where you are from, not where you live.
      Навза́єм! Я в Ки́єві.: Навза́єм returns a wish. It does not answer як спра́ви.
      Навза́єм! Я з Ки́єва.: Навза́єм does not answer як спра́ви, and з Ки́єва is where you are from.
    why: Норма́льно answers як спра́ви, and в Ки́єві answers де.
