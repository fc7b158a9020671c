title: Filling in a form
situation: Oksana helps Tom with a form that has one line too many for a Canadian.
grammar: genitive
steps:
  - words: [anketa, blank, zapovnyty, uvazhno]
  - id: 1
    meaning: f> Візьмі́ть бланк і ува́жно його́ запо́вніть.
    en: Take a form and fill it in carefully.
    wrong:
      - Take a form and fill it in quickly.
      - Print a form and fill it in carefully.
      - Print a form and fill it in quickly.
    why: Бланк is a printed form, and ува́жно is "with attention".
    grammar: command-aspect
  - id: 2
    fill: Тре́ба _запо́внити_ анке́ту й відпра́вити її́ сього́дні.
    en: You need to fill in the form and send it off today.
    wrong:
      запо́вніть: Запо́вніть is a command. Тре́ба needs the infinitive.
      запо́внив: Запо́внив is the past. Тре́ба needs the infinitive.
    why: Тре́ба is followed by the infinitive.
    grammar: modals
  - words: [hromadianstvo, hromadianyn, po-batkovi, mistse-narodzhennia, simeinyi-stan, mistse-prozhyvannia]
  - pattern: A form asks with nouns
    text: A person asks де ви живете́, but a form says **мі́сце прожива́ння**, "place of living". Write the answer in its dictionary form. In a sentence, the country after **громадя́нин** is in the genitive.
    examples:
      - "Громадя́нство: Кана́да. = Citizenship: Canada."
      - Я громадя́нин Кана́ди. = I am a citizen of Canada.
  - id: 3
    say: f> Ваш сіме́йний стан?
    en: Your marital status?
    ask: What could you answer?
    right: Я неодру́жений.
    wrong:
      - Я програмі́ст.
      - Я кана́дець.
    why: Сіме́йний стан asks whether you are married.
    grammar: questions
  - dialogue: One line too many
    lines:
      - Окса́на> Чита́й ува́жно. Це оста́нній бланк із трьох. = Read carefully. This is the last form of the three.
      - "Том> Громадя́нство — Кана́да. Мі́сце наро́дження — теж. Мі́сце прожива́ння — Ки́їв. = Citizenship: Canada. Place of birth: the same. Place of residence: Kyiv."
      - Окса́на> І́ндекс подиви́сь на конве́рті. Да́лі — по ба́тькові. = Look up the postcode on the envelope. Next is the patronymic.
      - Том> Мій та́то — Джон. Мо́же, написа́ти про́сто «син Джо́на»? = My dad is John. Perhaps I should just write "son of John"?
      - Окса́на> Ні, тут нічо́го не пиши́. Сіме́йний стан? = No, don't write anything here. Marital status?
      - Том> Щасли́вий. Уже́ написа́в. = Happy. I have already written it.
      - Окса́на> Мені́ ду́же приє́мно. Але́ тепе́р тре́ба четве́ртий бланк. = I am touched. But now we need a fourth form.
  - id: 4
    listen: Я запо́внив полови́ну анке́ти.
    en: I have filled in half of the questionnaire.
    wrong:
      - Я запо́внив части́ну анке́ти.
      - Я переві́рив полови́ну анке́ти.
      - Я переві́рив части́ну анке́ти.
    why: "Полови́ну is \"half\", and what it is half of goes into the genitive: анке́ти."
  - id: 5
    fill: Том — _громадя́нин_ Кана́ди, але́ живе́ в Ки́єві.
    en: Tom is a citizen of Canada, but lives in Kyiv.
    wrong:
      громадя́нство: Громадя́нство is the citizenship, not the person.
    why: The man is громадя́нин, and what he has is громадя́нство.
  - id: 6
    tiles: Напиші́ть по́вне ім'я́ та по ба́тькові.
    also:
      - По́вне ім'я́ та по ба́тькові напиші́ть.
    en: Write your full first name and patronymic.
    extra: [по́вний, ба́тька]
    why: По ба́тькові never changes. Ім'я́ is neuter, so "full" is по́вне.
    grammar: adjectives
    culture: names-and-patronymics
  - id: 7
    meaning: За́мість і́ндексу я написа́в мі́сце наро́дження.
    en: Instead of the postcode I wrote my place of birth.
    wrong:
      - Instead of the postcode I wrote my place of residence.
      - Instead of the date I wrote my place of birth.
      - Instead of the date I wrote my place of residence.
    why: Наро́дження is birth, as in день наро́дження.
  - id: 8
    type: Моє́ мі́сце наро́дження — Львів, а мі́сце прожива́ння — Ки́їв.
    also:
      - (Моє́) мі́сце наро́дження — (|це) Львів, (а|і|) (моє́) мі́сце прожива́ння — (|це) Ки́їв.
      - Мі́сце мого́ наро́дження — Львів, (а|і) мі́сце (|мого́) прожива́ння — Ки́їв.
    en: My place of birth is Lviv, and my place of residence is Kyiv.
    why: Мі́сце is neuter, so "my" is моє́. The cities keep their dictionary forms.
    grammar: possessives
  - id: 9
    tiles: Напиші́ть на бла́нку, скі́льки ва́жить поси́лка.
    also:
      - <Напиші́ть ~ на бла́нку>, скі́льки <ва́жить ~ поси́лка>.
    en: Write on the form how much the parcel weighs.
    extra: [поси́лку, бланк]
    why: The writing is on the form, so бланк takes the locative, бла́нку.
    grammar: locative
  - id: 10
    say: f> Тут зама́ло мі́сця, візьмі́ть додатко́вий бланк.
    en: There is too little room here, take an extra form.
    ask: Why is another form needed?
    right: Too little room
    wrong:
      - A serious mistake
      - A missing signature
    why: Зама́ло мі́сця is "too little room".
    grammar: quantities
  - id: 11
    tiles: Яке́ у вас громадя́нство?
    also:
      - У вас яке́ громадя́нство?
      - Яке́ громадя́нство у вас?
      - Громадя́нство у вас яке́?
    en: What is your citizenship?
    extra: [яки́й, громадя́нин]
    why: Громадя́нство is neuter, so the question word is яке́.
    grammar: questions
  - id: 12
    type: Я запо́внив анке́ту, але́ забу́в написа́ти сіме́йний стан.
    also:
      - (Я) (запо́внив/запо́внила) (анке́ту|бланк|фо́рму), але́ (я) (забу́в/забу́ла) (написа́ти|вказа́ти|вписа́ти|зазна́чити) (|свій) сіме́йний стан.
      - Я (запо́внив/запо́внила) (анке́ту|бланк|фо́рму), (проте́|та) (забу́в/забу́ла) (написа́ти|вказа́ти|вписа́ти|зазна́чити) (|свій) сіме́йний стан.
      - Я (запо́внив/запо́внила) (анке́ту|бланк|фо́рму), але́ (я) (забу́в/забу́ла) (написа́ти|вказа́ти) мій сіме́йний стан.
    en: I filled in the form, but forgot to write my marital status.
    why: Both verbs are perfective, since each happened once and had a result.
    grammar: past-aspect
  - id: 13
    type: Ува́жно прочита́йте анке́ту, а по́тім запо́вніть її́.
    also:
      - (|Споча́тку) <ува́жно ~ прочита́йте> (анке́ту|фо́рму), (а|і|) (по́тім|тоді́) <запо́вніть ~ (її́)>.
      - (|Споча́тку) <ува́жно ~ прочита́йте> бланк, (а|і|) (по́тім|тоді́) <запо́вніть ~ (його́)>.
      - Прочита́йте (анке́ту|фо́рму) ува́жно, (а|і|) (по́тім|тоді́) <запо́вніть ~ (її́)>.
      - Прочита́йте бланк ува́жно, (а|і|) (по́тім|тоді́) <запо́вніть ~ (його́)>.
    en: Read the form carefully, and then fill it in. (polite)
    why: Two single jobs, each to be finished, take perfective commands.
    mistakes:
      Обере́жно прочита́йте анке́ту, а по́тім запо́вніть її́: Обере́жно is care against danger. Care over details is ува́жно.
    grammar: command-aspect
