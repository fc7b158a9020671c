title: I live in Kyiv
situation: Tom and Sofiia keep walking the same way from the metro, and find out why.
grammar: questions
steps:
  - words: [zhyty, v, teper, razom]
  - pattern: Where do you live?
    text: The verb's ending shows who lives there, as in я жив**у́**, ти жив**е́ш**, ми жив**емо́** and ви жив**ете́**. After **в** or **у**, "in", these places end in **-і**. Learn them whole for now.
    examples:
      - Де ти живе́ш? = Where do you live?
      - Я живу́ в Ки́єві, в Украї́ні. = I live in Kyiv, in Ukraine.
      - Ми живемо́ в Кана́ді. = We live in Canada.
  - id: 1
    meaning: Тепе́р я живу́ в Украї́ні.
    en: I live in Ukraine now.
    wrong: [We live in Ukraine now.]
    why: Я живу́ is "I live". Тепе́р is the "now" that hints at a change, so the speaker used to live somewhere else.
  - id: 2
    fill: Де ви _живете́_?
    en: Where do you live? (polite)
    wrong:
      живе́ш: Живе́ш goes with ти.
      живу́: Живу́ goes with я.
    why: With ви the verb is живете́, stressed on the very last syllable.
  - id: 3
    tiles: (Ми) <живемо́ ~ ра́зом>.
    also:
      - Ра́зом ми живемо́.
      - Живемо́ ми ра́зом.
    en: We live together.
    extra: [живете́, тепе́р]
    why: The ending -емо goes with ми, and ра́зом means "together".
  - pattern: В or у?
    text: They are one word, chosen to flow. Use **в** before a vowel, and usually after one. Use **у** between consonants, and always before Льво́ві.
    examples:
      - Вона́ в Оде́сі. = She is in Odesa.
      - Він у Ки́єві. = He is in Kyiv.
      - Ми у Льво́ві. = We are in Lviv.
  - id: 4
    fill: Мій брат _у_ Льво́ві.
    en: My brother is in Lviv.
    wrong:
      в: В would pile up four consonants in a row.
    why: У gives your tongue a vowel between брат and Льво́ві.
    grammar: euphony
    strict: true
  - words: [susid, susidka, daleko, blyzko, adresa, nomer]
  - dialogue: The same way home
    lines:
      - Софі́я> Де ти тепе́р живе́ш? Дале́ко? = Where do you live now? Far away?
      - Том> Ні, зо́всім бли́зько, там, де кіо́ск. Ось моя́ адре́са. = No, really close, by the kiosk. Here is my address.
      - Софі́я> Це моя́ ву́лиця! Ти мій сусі́д! = That's my street! You are my neighbour!
      - Том> Чудо́во! А Е́мма? = Great! And Emma?
      - Софі́я> Вона́ теж твоя́ сусі́дка. Ми живемо́ ра́зом. = She is your neighbour too. We live together.
      - Софі́я> Ось мій но́мер. Ну, па-па́! = Here is my number. Well, bye!
      - Том> Дя́кую! До зу́стрічі! = Thanks! See you!
  - id: 5
    say: f> Це моя́ ву́лиця! Ти мій сусі́д!
    en: That's my street! You are my neighbour!
    ask: What has she found out about the two of you?
    right: You share a street.
    wrong: [You share a surname., You share a teacher.]
    why: Це моя́ ву́лиця is "that's my street", and сусі́д is a man who lives near you.
    grammar: no-to-be
  - id: 6
    listen: Це дале́ко чи бли́зько?
    en: Is it far or near?
    wrong: [Це бли́зько чи дале́ко?]
    why: Дале́ко is "far" and бли́зько is "near", with чи to offer the choice. Here "far" comes first.
  - id: 7
    fill: Я живу́ в _Ки́єві_.
    en: I live in Kyiv.
    wrong:
      Ки́їв: After в, "in", the name changes to Ки́єві.
      Ки́єва: Ки́єва follows з, "from".
    why: '"In Kyiv" is в Ки́єві, while "from Kyiv" is з Ки́єва.'
  - id: 8
    tiles: f> До́брий день! Я ва́ша сусі́дка.
    en: Hello! I am your neighbour. (a woman speaking)
    extra: [ваш, сусі́д]
    why: A woman is сусі́дка, and ва́ша matches her, whoever she is talking to.
    grammar: no-to-be
  - id: 15
    fill: Моя́ сусі́дка — _брита́нка_.
    en: My neighbour is British.
    wrong:
      украї́нка: Украї́нка is a Ukrainian woman.
      студе́нтка: Студе́нтка is a student.
    why: Сусі́дка is a woman, so her nationality ends in -ка too.
    grammar: no-to-be
  - id: 9
    type: Де (ти) (живе́ш|ме́шкаєш)?
    also:
      - Ти де (живе́ш|ме́шкаєш)?
      - Де живе́ш ти?
      - Де (ти) прожива́єш?
      - А де ти живе́ш?
    en: Where do you live? (informal)
    why: With ти the verb ends in -еш, and there is no word for "do".
    mistakes:
      Де ти жи́ти: Жи́ти is the dictionary form. With ти it is живе́ш.
      Де ти живу́: Живу́ goes with я. With ти it is живе́ш.
  - id: 10
    dictation: Ось моя́ адре́са.
    en: Here is my address.
    why: Адре́са has one д and one с, unlike the English word.
    grammar: no-to-be
  - id: 11
    type: (Я) <(живу́|ме́шкаю) ~ (ду́же|зо́всім) бли́зько>.
    also:
      - (Я) живу́ (зо́всім по́руч|зо́всім по́ряд|зо́всім недале́ко).
      - Живу́ я ду́же бли́зько.
    en: I live very close.
    why: Живу́ is the я form, and бли́зько has a soft з, written with ь.
  - id: 13
    tiles: Це моя́ адре́са, а це мій но́мер.
    also:
      - Це мій но́мер, а це моя́ адре́са.
    en: This is my address, and this is my number.
    extra: [моє́, але́]
    why: Адре́са ends in -а and takes моя́. Но́мер ends in a consonant and takes мій.
    grammar: possessives
  - id: 14
    say: f> Ви живете́ дале́ко?
    en: Do you live far away?
    ask: Which answer makes sense?
    right: Ні, ду́же бли́зько.
    wrong:
      Так, ду́же бли́зько.: Так would agree that it is far, and бли́зько says that it is near.
    why: She asks whether it is дале́ко. If it is бли́зько, the answer starts with ні.
  - id: 12
    type: (Я) <(живу́|ме́шкаю) ~ в Кана́ді>.
    also:
      - (Я) прожива́ю в Кана́ді.
      - Живу́ я в Кана́ді.
      - В Кана́ді я живу́.
    en: I live in Canada.
    why: After в, Кана́да becomes Кана́ді. В flows well after the vowel of живу́.
    grammar: euphony
    mistakes:
      Я живу́ в Кана́ди: Кана́ди follows з, "from". After в it is Кана́ді.
      Я живу́ в Кана́да: After в, the final -а becomes -і.
