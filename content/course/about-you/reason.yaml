title: Why Ukrainian
order: 8
prompt: Why are you learning Ukrainian?
questions:
  because:
    after: languages
    ask: Чому́ ви вивча́єте украї́нську? = Why are you learning Ukrainian?
    grammar: linking
    why: Бо, "because", brings in your reason. Украї́нську is short for украї́нську мо́ву, the thing that you learn.
    extra: [вивча́єте, чому́]
  purpose:
    after: the-big-question
    ask: А чому́ ви вивча́єте украї́нську мо́ву? = And why are you learning Ukrainian?
    grammar: linking
    why: 'Щоб and the dictionary form of a verb say what you do something for: "in order to".'
    extra: [бо, вивча́єте]
options:
  wife:
    label: My wife
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (моя́|в ме́не|) (дружи́на|жі́нка) (з Украї́ни|украї́нка). = I am learning Ukrainian because my wife is from Ukraine.
    purpose: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) щоб (розмовля́ти|говори́ти|спілкува́тися) (з|зі своє́ю|з моє́ю) дружи́ною та її́ (роди́ною|сім'є́ю). = I am learning Ukrainian to talk with my wife and her family.
  husband:
    label: My husband
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (мій|в ме́не|) чолові́к (з Украї́ни|украї́нець). = I am learning Ukrainian because my husband is from Ukraine.
    purpose: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) щоб (розмовля́ти|говори́ти|спілкува́тися) (з|зі свої́м|з мої́м) чолові́ком та його́ (роди́ною|сім'є́ю). = I am learning Ukrainian to talk with my husband and his family.
  girlfriend:
    label: My girlfriend
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (моя́|в ме́не|) ді́вчина (з Украї́ни|украї́нка). = I am learning Ukrainian because my girlfriend is from Ukraine.
    purpose: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) щоб (розмовля́ти|говори́ти|спілкува́тися) (зі своє́ю|з моє́ю|з) ді́вчиною та її́ (роди́ною|сім'є́ю). = I am learning Ukrainian to talk with my girlfriend and her family.
  boyfriend:
    label: My boyfriend
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (мій|в ме́не|) хло́пець (з Украї́ни|украї́нець). = I am learning Ukrainian because my boyfriend is from Ukraine.
    purpose: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) щоб (розмовля́ти|говори́ти|спілкува́тися) (зі свої́м|з мої́м|з) хло́пцем та його́ (роди́ною|сім'є́ю). = I am learning Ukrainian to talk with my boyfriend and his family.
  fiancee:
    label: My fiancée
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (моя́|в ме́не|) нарече́на (з Украї́ни|украї́нка). = I am learning Ukrainian because my fiancée is from Ukraine.
    purpose: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) щоб (розмовля́ти|говори́ти|спілкува́тися) (зі своє́ю|з моє́ю|з) нарече́ною та її́ (роди́ною|сім'є́ю). = I am learning Ukrainian to talk with my fiancée and her family.
  fiance:
    label: My fiancé
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (мій|в ме́не|) нарече́ний (з Украї́ни|украї́нець). = I am learning Ukrainian because my fiancé is from Ukraine.
    purpose: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) щоб (розмовля́ти|говори́ти|спілкува́тися) (зі свої́м|з мої́м|з) нарече́ним та його́ (роди́ною|сім'є́ю). = I am learning Ukrainian to talk with my fiancé and his family.
  partner-f:
    label: My partner (a woman)
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (моя́|в ме́не|) партне́рка (з Украї́ни|украї́нка). = I am learning Ukrainian because my partner is from Ukraine.
    purpose: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) щоб (розмовля́ти|говори́ти|спілкува́тися) (зі своє́ю|з моє́ю|з) партне́ркою та її́ (роди́ною|сім'є́ю). = I am learning Ukrainian to talk with my partner and her family.
  partner-m:
    label: My partner (a man)
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (мій|в ме́не|) партне́р (з Украї́ни|украї́нець). = I am learning Ukrainian because my partner is from Ukraine.
    purpose: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) щоб (розмовля́ти|говори́ти|спілкува́тися) (зі свої́м|з мої́м|з) партне́ром та його́ (роди́ною|сім'є́ю). = I am learning Ukrainian to talk with my partner and his family.
  roots:
    label: My roots
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (моя́|в ме́не|) (роди́на|сім'я́) (|ро́дом) з Украї́ни. = I am learning Ukrainian because my family is from Ukraine.
    purpose: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) щоб кра́ще (зна́ти|розумі́ти) істо́рію (своє́ї|моє́ї) (роди́ни|сім'ї́). = I am learning Ukrainian to know my family's history better.
  friends:
    label: My friends
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (мої́|в ме́не|) дру́зі з Украї́ни. = I am learning Ukrainian because my friends are from Ukraine.
    purpose: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) щоб (розмовля́ти|говори́ти|спілкува́тися) (з|зі свої́ми|з мої́ми) дру́зями. = I am learning Ukrainian to talk with my friends.
  travel:
    label: To travel
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (|я) хо́чу поба́чити Украї́ну. = I am learning Ukrainian because I want to see Ukraine.
    purpose: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) щоб пої́хати (в Украї́ну|до Украї́ни). = I am learning Ukrainian to go to Ukraine.
  move:
    label: To move there
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (|я) хо́чу жи́ти в Украї́ні. = I am learning Ukrainian because I want to live in Ukraine.
    purpose: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) щоб жи́ти в Украї́ні. = I am learning Ukrainian to live in Ukraine.
  living:
    label: I live there
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (|я) живу́ в Украї́ні. = I am learning Ukrainian because I live in Ukraine.
  work:
    label: For work
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (|я) працю́ю з украї́нцями. = I am learning Ukrainian because I work with Ukrainians.
    purpose: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) щоб працюва́ти з украї́нцями. = I am learning Ukrainian to work with Ukrainians.
  help:
    label: To help
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) (|я) хо́чу допомага́ти Украї́ні. = I am learning Ukrainian because I want to help Ukraine.
    purpose: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) щоб допомага́ти Украї́ні. = I am learning Ukrainian to help Ukraine.
  language:
    label: The language itself
    because: ((Я) вивча́ю украї́нську (|мо́ву),|Я вчу украї́нську,|) (бо|тому́ що) це (га́рна|краси́ва) мо́ва. = I am learning Ukrainian because it is a beautiful language.
