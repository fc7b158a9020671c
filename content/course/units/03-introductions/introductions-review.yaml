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
    ask: What do Tom and Emma have in common?
    right: Neither is Ukrainian.
    wrong: [Both are from Canada., Both are tourists.]
    why: Я теж інозе́мець says that he is a foreigner just as she is.
    grammar: no-to-be
  - id: 2
    listen: f> Я студе́нтка, але́ не украї́нка.
    en: I am a student, but not Ukrainian.
    wrong: ["Я тури́стка, але́ не украї́нка.", "Я студе́нтка, але́ не брита́нка."]
    why: Студе́нтка and украї́нка both have the woman's ending, -ка.
    grammar: no-to-be
  - id: 3
    fill: А як _тебе́_ зва́ти?
    en: And what is your name? (informal)
    wrong:
      ти: With зва́ти, ти changes to тебе́.
      твоє́: Твоє́ needs a noun, such as ім'я́.
      вас: Вас is the polite form.
    why: Young people at a party say ти at once, and with зва́ти it becomes тебе́.
  - id: 4
    tiles: Я з Кана́ди, але́ (|я) живу́ в Ки́єві.
    also: ["Я з Кана́ди, але́ в Ки́єві живу́."]
    en: I am from Canada, but I live in Kyiv.
    extra: [Кана́ді, Ки́єва]
    why: З takes Кана́ди, and в takes Ки́єві.
  - id: 5
    type: f> Мене́ (зва́ти|звуть) Е́мма.
    also:
      - Моє́ ім'я́ — Е́мма.
      - Я Е́мма.
      - (Зва́ти|Звуть) мене́ Е́мма.
      - Мене́ Е́мма (зва́ти|звуть).
      - Мене́ (зва́ти|звуть) Е́ммою.
    en: My name is Emma.
    why: Мене́ зва́ти is the same for a woman as for a man.
    mistakes:
      Моя́ зва́ти Е́мма: The phrase has мене́, "me", not моя́, "my".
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
      - Том> Оле́на? Вона́ моя́ сусі́дка! Мо́жна твій телефо́н? = Olena? She is my neighbour! May I have your number?
      - Е́мма> Звича́йно. Нуль, де́в'ять, три… = Of course. Zero, nine, three…
  - id: 7
    say: Оле́на? Вона́ моя́ сусі́дка!
    en: Olena? She is my neighbour!
    ask: Who is Olena?
    right: Emma's teacher and Tom's neighbour
    wrong: [Tom's teacher and Emma's neighbour, Emma's friend and Tom's sister]
    why: Emma calls her моя́ виклада́чка, and Tom calls her моя́ сусі́дка.
    grammar: no-to-be
  - id: 8
    say: f> Нуль, де́в'ять, три…
    en: Zero, nine, three…
    ask: How does Emma's number start?
    right: "093"
    wrong: ["053", "094", "083"]
    why: Нуль is zero, де́в'ять is nine and три is three.
    grammar: numbers
  - id: 9
    fill: Том тепе́р _у_ Ки́єві.
    en: Tom is in Kyiv now.
    wrong:
      з: З means "from", and needs the form Ки́єва.
      чи: Чи means "or".
    why: Between two consonants, "in" is у.
    grammar: euphony
  - id: 10
    fill: Ти _живе́ш_ дале́ко?
    en: Do you live far away?
    wrong:
      живу́: Живу́ goes with я.
      живете́: Живете́ goes with ви.
    why: With ти the verb is живе́ш.
  - id: 11
    tiles: Ти тури́ст чи студе́нт?
    also:
      - Ти студе́нт чи тури́ст?
      - Тури́ст ти чи студе́нт?
    en: Are you a tourist or a student?
    extra: [але́, тебе́]
    why: Чи stands between the two choices, and there is no word for "are" or "a".
  - id: 12
    tiles: Ось (моя́ адре́са і мій телефо́н|мій телефо́н і моя́ адре́са).
    also: [Ось (моя́ адре́са і телефо́н|мій телефо́н і адре́са).]
    en: Here are my address and my phone number.
    extra: [моє́, мене́]
    why: Адре́са ends in -а and takes моя́. Телефо́н ends in a consonant and takes мій.
    grammar: possessives
  - id: 13
    dictation: Тепе́р ми ра́зом.
    en: Now we are together.
    why: Тепе́р has е twice, although the unstressed one sounds close to и.
    grammar: no-to-be
  - id: 14
    type: (Це|Ось) моя́ по́друга Окса́на.
    also:
      - (Це|Ось) Окса́на, моя́ по́друга.
      - (Це|Ось) моя́ (при́ятелька|по́дружка) Окса́на.
    en: This is my friend Oksana.
    why: A woman friend is по́друга, and takes моя́.
    grammar: possessives
    mistakes:
      Це мій по́друга Окса́на: По́друга is a woman, so "my" is моя́.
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
