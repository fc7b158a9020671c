title: I don't understand
situation: A woman at the metro asks Tom something very fast, and he has to tell her how little he knows.
grammar: politeness
steps:
  - words: [rozumity, znaty, trokhy, zovsim]
  - pattern: I don't understand
    text: A dictionary lists a verb with **-ти**. For "I", these two end in **-ю**, and for ви in **-єте**. To say "don't", just put **не** in front.
    examples:
      - Я не розумі́ю. = I don't understand.
      - Я не зна́ю. = I don't know.
      - Ви розумі́єте? = Do you understand?
  - id: 1
    meaning: Я зна́ю, де вокза́л.
    en: I know where the station is.
    wrong: [I know where the museum is., I don't know where the station is., I don't know where the museum is.]
    why: Зна́ю is "I know". "I don't know" would have не before it. Вокза́л is the station.
  - id: 2
    listen: Я теж тро́хи розумі́ю.
    en: I understand a little too.
    wrong: [Я вже тро́хи розумі́ю., Я теж до́бре розумі́ю., Я вже до́бре розумі́ю.]
    why: Тро́хи is "a little", and usually comes before the verb.
  - id: 3
    fill: Де шко́ла? — Ви́бачте, я не _зна́ю_.
    en: Where is the school? — Sorry, I don't know.
    wrong:
      зна́єте: Зна́єте goes with ви.
      розумі́ю: Не розумі́ю would say that you did not understand the question.
      розумі́єте: Розумі́єте is "you understand".
    why: With я the verb is зна́ю, and не in front makes it "don't know".
    grammar: negation
  - words: [hovoryty, ukrainskoiu, anhliiskoiu, zrozumilo]
  - pattern: I speak, you speak
    text: Learn these two whole. "I speak" is я говор**ю́**, and "you speak" is ви гово́р**ите**. The language follows, with no word for "in".
    examples:
      - Я говорю́ англі́йською. = I speak English.
      - Ви ^гово́рите украї́нською? = Do you speak Ukrainian?
  - id: 4
    meaning: Ви до́бре гово́рите англі́йською.
    en: You speak English well.
    wrong: [You speak Ukrainian well., I speak English well., I speak Ukrainian well.]
    why: Ви гово́рите is "you speak", and англі́йською is "in English".
  - id: 5
    fill: Я ще пога́но _говорю́_ украї́нською.
    en: I still speak Ukrainian badly.
    wrong:
      гово́рите: Гово́рите goes with ви.
      говори́ти: Говори́ти is the dictionary form, "to speak".
    why: With я the verb is говорю́, stressed on the ending.
  - dialogue: A question at the metro
    lines:
      - Жі́нка> Перепро́шую, ви ^зна́єте, де тут по́шта? = Excuse me, do you know where there is a post office round here?
      - Том> Ви́бачте, я не зо́всім розумі́ю. = Sorry, I don't quite understand.
      - Жі́нка> Ви ^гово́рите украї́нською? = Do you speak Ukrainian?
      - Том> Тро́хи. А ви гово́рите англі́йською? = A little. And do you speak English?
      - Жі́нка> Англі́йською я зо́всім не говорю́. Де по́шта? = I don't speak English at all. Where is the post office?
      - Том> По́шта? Зрозумі́ло! = The post office? Got it!
      - Жі́нка> Чудо́во! І де вона́? = Great! And where is it?
      - Том> Я не зна́ю. = I don't know.
  - id: 6
    say: f> Англі́йською я зо́всім не говорю́. Де по́шта?
    en: I don't speak English at all. Where is the post office?
    ask: How much English does she speak?
    right: None at all
    wrong: [Just a little, Quite a lot]
    why: Зо́всім не is "not at all". The other way round, не зо́всім is only "not quite".
    grammar: negation
  - id: 7
    tiles: Ви ^зна́єте, де (тут) кіо́ск?
    also:
      - Зна́єте, де (тут) кіо́ск?
    en: Do you know where there is a kiosk round here? (polite)
    extra: [зна́ю, там]
    why: With ви the verb is зна́єте. The question that you know, де тут кіо́ск, follows unchanged.
    grammar: questions
  - id: 8
    tiles: <Ка́са ~ там>? Зрозумі́ло, дя́кую!
    also:
      - <Ка́са ~ там>? Дя́кую, зрозумі́ло!
    en: The till is over there? Got it, thanks!
    extra: [зо́всім, тут]
    why: Say back what you heard, and зрозумі́ло shows that it is now clear.
  - id: 9
    type: (Я) не розумі́ю.
    en: I don't understand.
    why: Не goes right before розумі́ю. The ending already says "I", so я may be left out.
    grammar: negation
    mistakes:
      Я ні розумі́ю: Ні is the answer "no". Before a verb, use не.
      Я не розумі́ти: Розумі́ти is the dictionary form. With я it is розумі́ю.
  - id: 10
    dictation: Я зо́всім не розумі́ю.
    en: I don't understand at all.
    why: Зо́всім stands before не, and makes the "not" complete.
    grammar: negation
  - id: 11
    type: (Я) <(тро́хи|тро́шки) ~ (говорю́|розмовля́ю) ~ (украї́нською|по-украї́нськи|украї́нською мо́вою)>.
    also:
      - Украї́нською я <(тро́хи|тро́шки) ~ (говорю́|розмовля́ю)>.
      - (Я) (тро́хи|тро́шки) зна́ю украї́нську (|мо́ву).
    en: I speak a little Ukrainian.
    why: Тро́хи usually goes before говорю́, and the language comes last.
    mistakes:
      Я тро́хи гово́рите украї́нською: Гово́рите goes with ви. With я it is говорю́.
  - id: 12
    tiles: (Я) не зна́ю, де маши́на.
    also:
      - Де маши́на, (я) не зна́ю.
    en: I don't know where the car is.
    extra: [ні, зна́єте]
    why: Де маши́на keeps the order of a question, and needs no word for "is".
    grammar: negation
  - id: 13
    say: Музе́й там, а парк тут. Зрозумі́ло?
    en: The museum is over there, and the park is here. Is that clear?
    ask: Which reply shows that you understood?
    right: Так, музе́й там.
    wrong:
      Так, музе́й тут.: The park is тут. The museum is там.
    why: As a question, зрозумі́ло asks "Is that clear?" Saying the answer back proves that it is.
