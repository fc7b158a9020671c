title: I have a sister
situation: On a walk, Oksana and Tom count up their brothers, sisters, nieces and nephews.
grammar: having
steps:
  - words: [starshyi, molodshyi]
  - pattern: Older and younger
    text: These two words match the person, as наш does. They end in **-ий** for a brother or a son and in **-а** for a sister.
    examples:
      - Це мій ста́рший брат. = This is my older brother.
      - Це моя́ моло́дша сестра́. = This is my younger sister.
  - id: 1
    meaning: У ме́не є ста́рша сестра́.
    en: I have an older sister.
    wrong:
      - I have a younger sister.
      - I have an older brother.
      - I have a younger brother.
    why: Ста́рша means older, and ends in -а to match сестра́.
  - id: 4
    fill: f> Марі́я — моя́ _ста́рша_ сестра́.
    en: Mariia is my older sister.
    wrong:
      ста́рший: Ста́рший is masculine and would suit a brother.
      моло́дша: Моло́дша means younger.
      моло́дший: Моло́дший is a younger brother.
    why: Сестра́ is feminine, so ста́рший becomes ста́рша.
    grammar: gender
  - id: 5
    listen: У ме́не тако́ж ста́рший брат.
    en: I have an older brother too.
    wrong:
      - У ме́не тако́ж моло́дший брат.
      - У ме́не ті́льки ста́рший брат.
      - У ме́не ті́льки моло́дший брат.
    why: Тако́ж means too, and ста́рший is older.
  - id: 2
    fill: f> Мій _ста́рший_ брат у Кана́ді.
    en: My older brother is in Canada.
    wrong:
      ста́рша: Ста́рша is feminine and would suit a sister.
      моло́дший: Моло́дший means younger.
      моло́дша: Моло́дша is a younger sister.
    why: Брат is masculine, so the word ends in -ий.
    grammar: gender
  - words: [dytyna, donka, dochka]
  - pattern: A child, children
    text: One child is дити́на, and children are **ді́ти**. Expect the question У вас є ді́ти? early in any acquaintance.
    examples:
      - У вас ^є ді́ти? = Do you have children?
      - Так, одна́ дити́на. = Yes, one child.
  - id: 7
    meaning: f> У нас одна́ дити́на, до́нька.
    en: We have one child, a daughter.
    wrong:
      - We have one child, a son.
      - They have one child, a daughter.
      - They have one child, a son.
    why: Є can drop out when the point is how many. Дити́на is feminine, so one is одна́.
  - id: 6
    tiles: f> Моя́ моло́дша дочка́ — студе́нтка.
    also:
      - Моя́ дочка́ моло́дша — студе́нтка.
      - Моло́дша (моя́) дочка́ — студе́нтка.
    en: My younger daughter is a student.
    extra: [моло́дший, студе́нт]
    why: Дочка́ is another word for до́нька. It is feminine, so it takes моя́ and моло́дша.
    grammar: gender
  - dialogue: Who have you got?
    lines:
      - Том> У те́бе ^є брат? = Do you have a brother?
      - Окса́на> Є. Моло́дший брат, Тара́с. А тако́ж ста́рша сестра́, Марі́я. = I do. A younger brother, Taras. And also an older sister, Mariia.
      - Том> Вона́ вже ма́ма? = Is she a mum yet?
      - Окса́на> Так, у не́ї є до́нька й син. А в те́бе ^є брат? = Yes, she has a daughter and a son. And do you have a brother?
      - Том> Нема́є. Ті́льки моло́дша сестра́ й соба́ка. = I don't. Only a younger sister and a dog.
      - Окса́на> Соба́ка — це тако́ж роди́на! = A dog is family too!
  - pattern: He has, she has, they have
    text: Oksana said **у не́ї є**, "she has". "He has" is **у ньо́го є**, and "they have" is **у них є**.
    examples:
      - У не́ї є до́нька. = She has a daughter.
      - У ньо́го є сестра́. = He has a sister.
      - У них є ді́ти. = They have children.
  - id: 8
    fill: Це Марі́я. У _не́ї_ є до́нька.
    en: This is Mariia. She has a daughter.
    wrong:
      ньо́го: У ньо́го є is "he has".
      вона́: Вона́ cannot follow у. It changes to не́ї.
      він: Він means he, and it cannot follow у.
    why: After у, вона́ becomes не́ї.
  - id: 3
    say: У ме́не є син, а в не́ї — дочка́.
    en: I have a son, and she has a daughter.
    ask: Who has a daughter?
    right: A woman
    wrong:
      - The speaker
    why: В не́ї points to a woman, and дочка́ follows it. The dash saves repeating є.
  - id: 9
    tiles: У них є син і дочка́.
    also:
      - У них (є) дочка́ і син.
      - У них син і дочка́.
      - Є у них син і дочка́.
    en: They have a son and a daughter.
    extra: [вони́, ньо́го]
    why: After у, вони́ becomes них.
  - id: 10
    type: У ме́не (є) сестра́.
    also:
      - (Я) ма́ю сестру́.
      - Є в ме́не сестра́.
      - Сестра́ в ме́не є.
      - У ме́не сестра́ є.
    en: I have a sister.
    why: У ме́не є means I have, and сестра́ follows unchanged.
    mistakes:
      Я є сестра́: That would be "I am a sister". Having starts with у ме́не.
  - id: 11
    type: (|Чи) <У вас ~ ^є> ді́ти?
    also:
      - (|Чи) (Ви) ма́єте діте́й?
      - Чи ма́єте ви діте́й?
      - Ді́ти у вас є?
      - У вас ді́ти є?
      - (|Чи) Є ді́ти у вас?
      - Ма́єте ви діте́й?
    en: Do you have children? (polite)
    why: With ви the phrase is у вас є. Your voice makes it a question.
    mistakes:
      Ви є ді́ти: That would be "are you children?". Having starts with у вас.
  - id: 12
    type: У ньо́го (є) (до́нька|дочка́).
    also:
      - (Він) ма́є (до́ньку|дочку́).
      - Є в ньо́го (до́нька|дочка́).
      - <У ньо́го ~ (до́нька|дочка́)> є.
    en: He has a daughter.
    why: After у, він becomes ньо́го.
    mistakes:
      У він є до́нька: Він cannot follow у. It changes to ньо́го.
  - id: 13
    say: f> А в них ^є ді́ти?
    en: And do they have children?
    ask: They have one child, a girl. What do you answer?
    right: Є, одна́ дочка́.
    wrong:
      - Є, оди́н син.
    why: Є answers the question, and одна́ дочка́ is one daughter.
  - id: 14
    dictation: У не́ї ті́льки одна́ дити́на.
    en: She has only one child.
    why: Дити́на is feminine, so one is одна́.
