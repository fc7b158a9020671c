title: The language club
situation: Tom signs up at a conversation club, and the woman at the desk wants all his details.
grammar: questions
steps:
  - words: [klub, prosto, zvisno]
  - id: 1
    meaning: Клуб ду́же бли́зько.
    en: The club is very close.
    wrong: [The club is very far away., The park is very close., The park is very far away.]
    why: Клуб is said "kloob", with a real "b" at the end.
    grammar: no-to-be
  - id: 2
    listen: Зві́сно, це про́сто.
    en: Of course, it's simple.
    wrong: ["Звича́йно, це про́сто.", "Зві́сно, це приє́мно.", "Звича́йно, це приє́мно."]
    why: Зві́сно means the same as звича́йно. With nothing after it, про́сто means "simple".
    grammar: no-to-be
  - id: 3
    tiles: Я не студе́нт, (я) про́сто тури́ст.
    also:
      - Я про́сто тури́ст, (я) не студе́нт.
    en: I am not a student, I am just a tourist. (a man speaking)
    extra: [зві́сно, тури́стка]
    why: Before another word, про́сто means "just".
    grammar: no-to-be
  - dialogue: At the desk
    lines:
      - Том> До́брий ве́чір! Це клуб «Сло́во»? = Good evening! Is this the Slovo club?
      - Жі́нка> Так. Ва́ше ім'я́ й прі́звище, будь ла́ска. = Yes. Your first name and surname, please.
      - Том> Мене́ зва́ти Том. Мо́жна ^про́сто Том? = My name is Tom. Can it be just Tom?
      - Жі́нка> Зві́сно. Ви інозе́мець? Зві́дки ви? = Of course. Are you a foreigner? Where are you from?
      - Том> Я кана́дець, але́ за́раз живу́ в Ки́єві. = I'm Canadian, but I live in Kyiv at the moment.
      - Жі́нка> Зрозумі́ло. Адре́са? Но́мер телефо́ну? = I see. Address? Phone number?
      - Том> Стоп, секу́нду… А це клуб чи полі́ція? = Hang on a second… Is this a club or the police?
      - Жі́нка> Зві́сно, клуб! Ва́ша гру́па — но́мер двана́дцять. = A club, of course! Your group is number twelve.
  - id: 4
    say: f> Зві́сно, клуб! Ва́ша гру́па — но́мер двана́дцять.
    en: A club, of course! Your group is number twelve.
    ask: Which group are you in?
    right: Group 12
    wrong: [Group 11, Group 19]
    why: Двана́дцять starts with два, so it is twelve.
    grammar: numbers
  - id: 5
    say: f> Ви ^гово́рите по-украї́нськи?
    en: Do you speak Ukrainian?
    ask: What do you answer?
    right: Зві́сно, але́ пові́льно.
    wrong:
      Навза́єм, ду́же приє́мно.: That answers an introduction, not a question.
    why: Зві́сно is a warm yes, and але́ пові́льно warns her to go slowly.
  - id: 6
    tiles: Ось моє́ ім'я́, прі́звище й адре́са.
    also:
      - Ось моє́ ім'я́, прі́звище й моя́ адре́са.
      - Ось моє́ прі́звище, ім'я́ й (|моя́) адре́са.
    en: Here are my first name, surname and address.
    extra: [моя́, но́мер]
    why: "\"My\" matches the nearest word. Ім'я́ ends in -я, but it takes моє́."
    grammar: possessives
  - id: 7
    fill: Ні, я не з Фра́нції. Я _кана́дець_.
    en: No, I am not from France. I am Canadian.
    wrong:
      Кана́да: Кана́да is the country.
      украї́нець: Украї́нець is a Ukrainian man.
      Украї́на: Украї́на is a country, and not his.
    why: A man from Canada is кана́дець, with no capital letter.
    grammar: no-to-be
  - id: 8
    tiles: Ва́ша виклада́чка — украї́нка, а ваш сусі́д — інозе́мець.
    also:
      - Ва́ша виклада́чка — украї́нка, а сусі́д — інозе́мець.
      - Ваш сусі́д — інозе́мець, а (ва́ша) виклада́чка — украї́нка.
    en: Your teacher is Ukrainian, and your neighbour is a foreigner. (polite)
    extra: [украї́нець, сусі́дка]
    why: The teacher is a woman, with ва́ша and -ка. The man beside you has ваш and -ець.
    grammar: possessives
  - id: 9
    type: (Дя́кую|Спаси́бі)! (А) де (тут) (туале́т|вбира́льня)?
    also:
      - (Дя́кую|Спаси́бі)! (А) туале́т (|тут) де?
      - (Дя́кую|Спаси́бі)! (А) де (у вас туале́т|туале́т тут)?
    en: Thank you! And where is the toilet here?
    why: А turns to your next question, and тут adds "in this place".
  - id: 10
    tiles: Мій сусі́д із По́льщі, а сусі́дка — з Німе́ччини.
    also:
      - Сусі́дка з Німе́ччини, а мій сусі́д — із По́льщі.
      - Сусі́д із По́льщі, а сусі́дка — з Німе́ччини.
    en: The man next door is from Poland, and the woman next door is from Germany.
    extra: [По́льща, Німе́ччина]
    why: Сусі́д and сусі́дка are also the people who sit beside you. Both countries change their endings after "from".
    grammar: euphony
  - id: 11
    type: Мій но́мер (|телефо́ну) — нуль, шість, ві́сім, де́в'ять, чоти́ри…
    also:
      - Мій телефо́н — нуль, шість, ві́сім, де́в'ять, чоти́ри…
    en: My number is zero, six, eight, nine, four…
    why: The digits follow мій но́мер with nothing for "is".
    grammar: numbers
    mistakes:
      Мій но́мер нуль, шість, ві́сім, де́сять, чоти́ри: Де́сять is ten. Nine is де́в'ять.
  - id: 12
    tiles: Як це по-украї́нськи? (Я) про́сто не зна́ю.
    also:
      - (Я) про́сто не зна́ю, як це по-украї́нськи.
    en: What is this in Ukrainian? I just don't know.
    extra: [зві́сно, ні]
    why: Про́сто stands before не зна́ю, as "just" does in English.
  - id: 15
    tiles: Зрозумі́ло. (А) де <за́раз ~ моя́ гру́па>?
    also:
      - Зрозумі́ло. (А) моя́ гру́па <за́раз ~ де>?
    en: I see. And where is my group now?
    extra: [мій, зві́дки]
    why: Зрозумі́ло closes one matter, and а opens the next. За́раз is "at this moment".
  - id: 13
    type: Вокза́л дале́ко, (а|але́|зате́|проте́) клуб (бли́зько|по́руч|по́ряд|недале́ко).
    also:
      - До вокза́лу дале́ко, (а|але́|зате́|проте́) до клу́бу бли́зько.
      - (Залізни́чний вокза́л|Ста́нція) дале́ко, (а|але́|зате́|проте́) клуб (бли́зько|по́руч|по́ряд|недале́ко).
    en: The station is far away, but the club is close.
    why: А sets the two places against each other, and neither half needs "is".
    grammar: no-to-be
  - id: 14
    fill: Ду́же приє́мно! — _Навза́єм_!
    en: Nice to meet you! — Likewise!
    wrong:
      Зві́сно: Зві́сно, "of course", would sound rather vain here.
      Норма́льно: Норма́льно answers як спра́ви.
    why: Навза́єм says that the pleasure is yours too.
    grammar: politeness
