title: Welcome!
situation: Tom rings the bell, and both of Oksana's parents come to the door.
grammar: vocative
steps:
  - words: [pan, pani, laskavo-prosymo, zakhodyty]
  - id: 1
    meaning: f> Ласка́во про́симо! Захо́дьте!
    en: Welcome! Come in!
    wrong:
      - Welcome! Sit down!
      - Hello! Come in!
      - Hello! Sit down!
    why: Ласка́во про́симо greets someone arriving, and захо́дьте is the polite "come in".
    grammar: politeness
  - pattern: Names change when you call someone
    text: When you speak to someone, their name takes a calling form, the vocative. A name in -а nearly always ends in **-о**. A man's name in a hard consonant usually adds **-е**, or **-у** after к, and Васи́ль becomes Васи́**лю**. Пан becomes па́н**е**, while па́ні never changes. At home it is ма́м**о** and та́т**у**.
    examples:
      - До́брий ве́чір, па́ні Іри́но! = Good evening, Iryna!
      - До́брий ве́чір, па́не Васи́лю! = Good evening, Vasyl!
      - f> Захо́дьте, То́ме! = Come in, Tom!
    rules:
      - { words: noun animate, from: -а, form: voc sg, to: -о, most: true }
      - { words: noun m animate, from: consonant, form: voc sg, to: -е, most: true }
      - { words: noun m animate, from: -к, form: voc sg, to: -у, most: true }
  - id: 2
    fill: Як спра́ви, па́ні _Іри́но_?
    en: How are things, Iryna? (polite)
    wrong:
      Іри́на: Іри́на is for talking about her, not to her.
      Іри́ни: That form means "of Iryna". The calling form ends in -о.
    why: You are speaking to her, so Іри́на ends in -о. Па́ні with a first name is polite and friendly.
    culture: pan-and-pani
  - id: 3
    fill: Дя́кую, _па́не_ Васи́лю!
    en: Thank you, Vasyl! (polite)
    wrong:
      пан: "Пан is for talking about him: це пан Васи́ль."
      па́ні: Па́ні is for a woman.
    why: "Both words take the calling form: па́не Васи́лю."
    culture: pan-and-pani
  - words: [radyi, bachyty, nareshti]
  - pattern: Glad to see you
    text: A man says ра́д**ий**, a woman ра́д**а**, and several people ра́д**і**. The "you" that they are glad to see is **вас**, or **тебе́** for someone you call ти.
    examples:
      - Ра́дий вас ба́чити! = Glad to see you!
      - f> Ра́да тебе́ ба́чити! = Glad to see you!
      - Ми ду́же ра́ді. = We are very glad.
  - id: 4
    say: f> Наре́шті! Ми ду́же ра́ді вас ба́чити!
    en: At last! We are very glad to see you!
    ask: How does she feel?
    right: Glad, after a long wait
    wrong:
      - Sorry that it is so late
    why: Наре́шті means at last, and ра́ді is plural because she speaks for both of them.
    grammar: politeness
  - id: 5
    fill: f> Я _ра́да_ вас ба́чити.
    en: I'm glad to see you. (a woman speaking)
    wrong:
      ра́дий: Ра́дий is what a man says.
      ра́ді: Ра́ді goes with ми.
    why: The ending follows the speaker, and a woman says ра́да.
    grammar: adjectives
  - words: [hist, hostia]
  - id: 6
    listen: f> Том — наш гість.
    en: Tom is our guest.
    wrong:
      - Том — ваш гість.
      - Там наш гість.
      - Там ваш гість.
    why: A man is a гість. You are talking about Tom here, so his name does not change.
    grammar: gender
  - id: 7
    fill: Е́мма — на́ша _го́стя_.
    en: Emma is our guest.
    wrong:
      гість: Гість is masculine and would take наш.
      го́сті: Го́сті are several guests.
    why: A woman is a го́стя, which matches на́ша.
    grammar: gender
  - dialogue: At the door
    lines:
      - Окса́на> Ма́мо, та́ту, це Том! = Mum, Dad, this is Tom!
      - Іри́на> Наре́шті! Ласка́во про́симо, То́ме! = At last! Welcome, Tom!
      - Том> До́брий ве́чір, Іри́но Петрі́вно! Ра́дий вас ба́чити. = Good evening, Iryna Petrivna! Glad to see you.
      - Іри́на> Я теж ра́да. Мо́жна «па́ні Іри́но». = I'm glad too. You can just say "pani Iryno".
      - Васи́ль> Захо́дьте, будь ла́ска. Ви наш гість. = Come in, please. You are our guest.
      - Том> Дя́кую, па́не Васи́лю! = Thank you, Vasyl!
      - Васи́ль> І ти захо́дь, Окса́но. Ти тепе́р теж го́стя! = You come in too, Oksana. You're a guest as well these days!
  - id: 8
    say: До́брий день, Васи́лю Іва́новичу!
    en: Good afternoon, Vasyl Ivanovych!
    ask: How is the man being addressed?
    right: By first name and patronymic
    wrong:
      - By first name and surname
    why: Іва́нович is a patronymic, made from his father's name. Using it is formal, and both names take the calling form.
    culture: names-and-patronymics
  - id: 9
    tiles: f> Ма́мо, ми наре́шті вдо́ма!
    also:
      - <Ма́мо, ~ (наре́шті ми вдо́ма|ми наре́шті вдо́ма|ми вдо́ма наре́шті)>!
      - Ма́мо, наре́шті вдо́ма!
      - Наре́шті, ма́мо, ми вдо́ма!
    en: Mum, we're home at last!
    extra: [ма́ма, дім]
    why: You are calling her, so ма́ма becomes ма́мо.
  - id: 10
    type: <Приві́т, ~ Окса́но>! Як (|твої́|у те́бе) спра́ви?
    also:
      - <(Приві́т|Віта́ю), ~ Окса́но>! Як (ти|життя́|спра́ви)?
    en: Hi, Oksana! How are things?
    why: A greeting is said to someone, so Окса́на becomes Окса́но.
    mistakes:
      Приві́т, Окса́на! Як спра́ви: "When you speak to her, the -а becomes -о: Окса́но."
  - id: 11
    type: <Захо́дьте, ~ будь ла́ска>!
    also:
      - <(Прохо́дьте|Зайді́ть|Увійді́ть|Ввійді́ть|Вхо́дьте) ~ будь ла́ска>
      - <Про́шу ~ (захо́дьте|прохо́дьте)>
    en: Come in, please! (polite)
    why: Захо́дьте ends in -те, like ви́бачте, because it is said to ви.
    mistakes:
      Захо́дь, будь ла́ска: Захо́дь is for someone you call ти. The polite form adds -те.
    grammar: ty-vy
  - id: 13
    dictation: Ласка́во про́симо!
    en: Welcome!
    why: Word for word it is "we kindly ask", an invitation to come in.
    grammar: politeness
  - id: 12
    type: (|Я) (Ра́дий|Ра́да) <вас ~ ба́чити>!
    also:
      - (Ми) ра́ді <вас ~ ба́чити>!
      - Приє́мно <вас ~ ба́чити>!
      - Я вас (ра́дий|ра́да) ба́чити!
    en: Glad to see you! (polite)
    why: A man says ра́дий and a woman ра́да. The polite "you" here is вас.
    mistakes:
      Ра́дий ви ба́чити: Ви becomes вас when you are the one being seen.
    grammar: politeness
  - id: 14
    tiles: f> Та́ту, це мій хло́пець, Том.
    also:
      - Та́ту, це Том, мій хло́пець.
      - Це мій хло́пець, Том, та́ту.
      - Та́ту, Том — це мій хло́пець.
    en: Dad, this is my boyfriend, Tom.
    extra: [То́ме, моя́]
    why: She is calling her dad, so it is та́ту. She is only talking about Tom, so his name stays as it is.
  - id: 15
    say: Ра́ді вас ба́чити! Захо́дьте!
    en: We're glad to see you! Come in!
    ask: Tom is at the door. What does he answer?
    right: Дя́кую, я тако́ж ра́дий.
    wrong:
      - Дя́кую, я тако́ж ра́да.
    why: Tom is a man, so he says ра́дий.
    grammar: adjectives
