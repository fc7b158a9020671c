title: Partner
order: 4
prompt: Is there someone in your life?
questions:
  married:
    after: are-you-married
    ask: Ви (одру́жені/замі́жні)? = Are you married?
    grammar: gender
    why: The word that describes you ends in -ий for a man, and in -а or -я for a woman. No word for "am" is needed.
    extra: [ви]
options:
  ukrainian-wife:
    label: A Ukrainian wife
    married:
      say: (|Так,) (я) (одру́жений/одру́жена). (Моя́) (дружи́на|жі́нка) (— украї́нка|з Украї́ни). = I am married. My wife is Ukrainian.
      why: Дружи́на is feminine, so "my" is моя́, and "Ukrainian" is украї́нка. The dash stands for "is".
  ukrainian-husband:
    label: A Ukrainian husband
    married:
      say: (|Так,) (я) (одру́жений/(замі́жня|одру́жена)). (Мій) чолові́к (— украї́нець|з Украї́ни). = I am married. My husband is Ukrainian.
      why: Чолові́к is masculine, so "my" is мій, and "Ukrainian" is украї́нець. The dash stands for "is".
  ukrainian-fiancee:
    label: A Ukrainian fiancée
    married:
      say: (|(Ні|Ще ні), (|але́)) ((у ме́не) є нарече́на|(я) ма́ю нарече́ну). Вона́ (украї́нка|з Украї́ни). = I have a fiancée. She is Ukrainian.
      why: У ме́не є, "by me there is", says what you have, and the person stays in the plain form. A Ukrainian man is украї́нець, and a woman украї́нка.
  ukrainian-fiance:
    label: A Ukrainian fiancé
    married:
      say: (|(Ні|Ще ні), (|але́)) ((у ме́не) є нарече́ний|(я) ма́ю нарече́ного). Він (украї́нець|з Украї́ни). = I have a fiancé. He is Ukrainian.
      why: У ме́не є, "by me there is", says what you have, and the person stays in the plain form. A Ukrainian man is украї́нець, and a woman украї́нка.
  ukrainian-girlfriend:
    label: A Ukrainian girlfriend
    married:
      say: (|(Ні|Ще ні), (|але́)) ((у ме́не) є ді́вчина|(я) ма́ю ді́вчину). Вона́ (украї́нка|з Украї́ни). = I have a girlfriend. She is Ukrainian.
      why: У ме́не є, "by me there is", says what you have, and the person stays in the plain form. A Ukrainian man is украї́нець, and a woman украї́нка.
  ukrainian-boyfriend:
    label: A Ukrainian boyfriend
    married:
      say: (|(Ні|Ще ні), (|але́)) ((у ме́не) є хло́пець|(я) ма́ю хло́пця). Він (украї́нець|з Украї́ни). = I have a boyfriend. He is Ukrainian.
      why: У ме́не є, "by me there is", says what you have, and the person stays in the plain form. A Ukrainian man is украї́нець, and a woman украї́нка.
  ukrainian-partner-f:
    label: A Ukrainian partner (a woman)
    married:
      say: (|(Ні|Ще ні), (|але́)) ((у ме́не) є партне́рка|(я) ма́ю партне́рку). Вона́ (украї́нка|з Украї́ни). = I have a partner. She is Ukrainian.
      why: У ме́не є, "by me there is", says what you have, and the person stays in the plain form. A Ukrainian man is украї́нець, and a woman украї́нка.
  ukrainian-partner-m:
    label: A Ukrainian partner (a man)
    married:
      say: (|(Ні|Ще ні), (|але́)) ((у ме́не) є партне́р|(я) ма́ю партне́ра). Він (украї́нець|з Украї́ни). = I have a partner. He is Ukrainian.
      why: У ме́не є, "by me there is", says what you have, and the person stays in the plain form. A Ukrainian man is украї́нець, and a woman украї́нка.
  married:
    label: Married
    married: (|Так,) (я) (одру́жений/(замі́жня|одру́жена)). = I am married.
  engaged:
    label: Engaged
    married: (|(Ні|Ще ні), (|але́)) (я) (зару́чений/зару́чена). = I am engaged.
  girlfriend:
    label: A girlfriend
    married:
      say: (|(Ні|Ще ні), (|але́)) ((у ме́не) є ді́вчина|(я) ма́ю ді́вчину). = I have a girlfriend.
      why: У ме́не є, "by me there is", says what you have, and the person stays in the plain form.
  boyfriend:
    label: A boyfriend
    married:
      say: (|(Ні|Ще ні), (|але́)) ((у ме́не) є хло́пець|(я) ма́ю хло́пця). = I have a boyfriend.
      why: У ме́не є, "by me there is", says what you have, and the person stays in the plain form.
  partner-f:
    label: A partner (a woman)
    married:
      say: (|(Ні|Ще ні), (|але́)) ((у ме́не) є партне́рка|(я) ма́ю партне́рку). = I have a partner.
      why: У ме́не є, "by me there is", says what you have, and the person stays in the plain form.
  partner-m:
    label: A partner (a man)
    married:
      say: (|(Ні|Ще ні), (|але́)) ((у ме́не) є партне́р|(я) ма́ю партне́ра). = I have a partner.
      why: У ме́не є, "by me there is", says what you have, and the person stays in the plain form.
  single:
    label: Single
    married: (|Ні,) (я) ((неодру́жений|не одру́жений)/(неодру́жена|не одру́жена|незамі́жня|не замі́жня)). = I am not married.
  divorced:
    label: Divorced
    married: (|Ні,) (я) (розлу́чений/розлу́чена). = I am divorced.
  widowed:
    label: Widowed
    married:
      say: (|Ні,) (я) (вдіве́ць/вдова́). = I am a (widower/widow).
      why: A man is вдіве́ць, and a woman вдова́. No word for "am" is needed.
