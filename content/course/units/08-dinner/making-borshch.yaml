title: Grandmother's recipe
situation: Tom helps Hanna to make borshch and tries to write the recipe down.
grammar: genitive
steps:
  - words: [retsept, buriak, kapusta, morkva, tsybulia]
  - id: 1
    meaning: f> Це мій стари́й реце́пт.
    en: This is my old recipe.
    wrong:
      - This is my old restaurant.
      - This is my new recipe.
      - This is my new restaurant.
    why: Реце́пт is a recipe. It only looks like "receipt".
    grammar: adjectives
    culture: borshch
  - id: 2
    say: Тре́ба купи́ти буря́к і капу́сту.
    en: We need to buy beetroot and cabbage.
    ask: What do you bring back from the shop?
    right: Beetroot and cabbage
    wrong:
      - Beetroot and potatoes
      - Carrots and cabbage
      - Carrots and potatoes
    why: Буря́к gives borshch its colour. Капу́ста ends in -у here because it is being bought.
    grammar: accusative
  - id: 3
    fill: У нас нема́є _мо́ркви_.
    en: We have no carrots.
    wrong:
      мо́ркву: Мо́ркву is for buying or eating them.
      мо́рква: Мо́рква goes with є.
    why: Мо́рква is singular for any amount, and after нема́є it ends in -и.
  - id: 4
    type: Де (цибу́ля, мо́рква й буря́к|мо́рква, цибу́ля й буря́к)?
    en: Where are the onions, carrots and beetroot?
    also:
      - Де цибу́ля, мо́рква й буряки́?
      - Цибу́ля, мо́рква й буря́к де?
    why: All three words are singular in Ukrainian, and after де they keep their dictionary forms.
    grammar: questions
  - words: [bahato, malo, dopomahaty]
  - pattern: A lot, a little, too little
    text: "**Бага́то**, **тро́хи** and **ма́ло** take the genitive, just as нема́є does. Feminine words in -я end in **-і**, as in цибу́л**і** and карто́пл**і**, or in **-ї** after a vowel or an apostrophe: олі́**ї**, сім'**ї́**. Two to learn as they are: сіль becomes **со́лі**, and час becomes **ча́су**."
    rules:
      - { words: noun f, from: -я, form: gen sg, to: -і -ї }
    examples:
      - Бага́то капу́сти. = A lot of cabbage.
      - Тро́хи цибу́лі. = A bit of onion.
      - Тут ма́ло со́лі. = There is not enough salt in this.
  - dialogue: An exact recipe
    lines:
      - Га́нна> То́ме, ти сього́дні допомага́єш? Ось буря́к, ось мо́рква. = Tom, are you helping today? Here is the beetroot, and here are the carrots.
      - Том> Так, па́ні Га́нно. А яки́й реце́пт? Я хо́чу все зна́ти. = Yes, Hanna. And what is the recipe? I want to know everything.
      - Га́нна> Бага́то капу́сти, тро́хи цибу́лі, тро́хи карто́плі. = A lot of cabbage, a bit of onion, a bit of potato.
      - Том> А «тро́хи» — це як? = And how much is "a little"?
      - Га́нна> Це не бага́то й не ма́ло. = It is not a lot and not too little.
      - Том> Дя́кую, тепе́р я все розумі́ю! = Thank you, now I understand everything!
  - id: 5
    say: f> Борщ смачни́й, але́ со́лі ма́ло.
    en: The borshch is good, but there is not enough salt.
    ask: She has just tasted it. What do you pass her?
    right: Сіль.
    wrong:
      - Во́ду.
      - Цу́кор.
    why: Ма́ло means that there is too little, and со́лі is the genitive of сіль.
    culture: borshch
  - id: 6
    fill: Тут бага́то _цибу́лі_.
    en: There is a lot of onion in this.
    wrong:
      цибу́ля: After бага́то, the ending changes to -і.
      цибу́лю: Цибу́лю is for buying or eating it.
    why: Бага́то takes the genitive, where -я becomes -і.
  - id: 7
    fill: Тре́ба ще тро́хи _капу́сти_.
    en: We need a little more cabbage.
    wrong:
      капу́ста: After тро́хи, -а becomes -и.
      карто́плі: Карто́плі is potatoes.
      карто́пля: Карто́пля is potatoes, in its dictionary form.
    why: Тро́хи is an amount, so капу́ста goes into the genitive.
  - id: 8
    tiles: Бабу́ся готу́є, а Том допомага́є.
    en: Grandma is cooking, and Tom is helping.
    also:
      - <Бабу́ся ~ готу́є>, (а) <Том ~ допомага́є>.
      - Том допомага́є, а бабу́ся готу́є.
    extra: [допомага́ю, бабу́сю]
    why: Допомага́ти follows the pattern of чита́ти, so with Том it is допомага́є.
    grammar: first-conjugation
  - id: 11
    type: <У ме́не ~ бага́то ~ робо́ти>.
    en: I have a lot of work.
    also:
      - У ме́не є бага́то робо́ти.
      - (Я) ма́ю бага́то робо́ти.
      - (У ме́не|Я ма́ю|Ма́ю) бага́то пра́ці.
      - (Я) ма́ю робо́ти бага́то.
    why: Робо́та becomes робо́ти after бага́то, and є is usually dropped before an amount.
    mistakes:
      У ме́не бага́то робо́та: "After бага́то, -а becomes -и: робо́ти."
  - id: 9
    tiles: <У нас ~ ма́ло ~ ча́су>.
    en: We do not have much time.
    extra: [час, тро́хи]
    why: Ма́ло already means "not much", so there is no не. Час becomes ча́су after it.
  - id: 10
    type: <Тут ~ бага́то ~ бо́рошна>, (але́|а) <ма́ло ~ олі́ї>.
    en: There is a lot of flour here, but not much oil.
    also:
      - Тут (є бага́то бо́рошна|бага́то бо́рошна|бо́рошна бага́то), (але́|а|проте́) <(ма́ло|небага́то) ~ олі́ї>.
    why: "Бага́то and ма́ло both take the genitive: бо́рошно becomes бо́рошна, and олі́я becomes олі́ї."
    mistakes:
      Тут бага́то бо́рошно, але́ ма́ло олі́ї: "Бага́то takes the genitive, where -о becomes -а: бо́рошна."
  - id: 14
    tiles: (Я) <це ~ роблю́> пра́вильно чи непра́вильно?
    en: Am I doing this right or wrong?
    also:
      - Пра́вильно чи непра́вильно (я) <це ~ роблю́>?
      - (Я) пра́вильно <це ~ роблю́> чи непра́вильно?
    extra: [або́, ро́бить]
    why: A question that offers a choice uses чи. Both words are adverbs, so they never change.
    grammar: adverbs
  - id: 12
    type: <(Я) ~ ча́сто> допомага́ю готува́ти обі́д.
    en: I often help to cook lunch.
    also:
      - (Я) допомага́ю <ча́сто ~ готува́ти обі́д>.
      - <(Я) ~ ча́сто> допомага́ю (обі́д готува́ти|приготува́ти обі́д|вари́ти обі́д).
    why: Допомага́ю is the я form, and what you help to do follows in its dictionary form.
    grammar: first-conjugation
  - id: 13
    tiles: <Готува́ти борщ ~ ле́гко>. Ось реце́пт.
    en: Making borshch is easy. Here is the recipe.
    also:
      - Борщ <готува́ти ~ ле́гко>. Ось реце́пт.
      - Ось реце́пт. <Готува́ти борщ ~ ле́гко>.
    extra: [ва́жко, раху́нок]
    why: Ле́гко goes with a verb in its dictionary form. Реце́пт does not change after ось.
    grammar: adverbs
