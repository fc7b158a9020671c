title: I have a sister
situation: On a walk, Oksana and Tom count up their brothers, sisters and pets.
grammar: having
steps:
  - pattern: '"By me there is"'
    text: 'To say that you have something, say **у ме́не є**, literally "by me there is", and then name it. For "you have" it is **у те́бе є** or **у вас є**, and for "we have" **у нас є**. The short answers are **є** and **нема́є**. After a vowel у usually turns into в: а в те́бе?'
    examples:
      - У ме́не є сестра́. А в те́бе? = I have a sister. What about you?
      - У вас ^є кіт? Ні, нема́є. = Do you have a cat? No, we don't.
      - У нас є соба́ка. = We have a dog.
  - id: 1
    meaning: У ме́не є соба́ка.
    en: I have a dog.
    wrong:
      - You have a dog.
      - We have a dog.
      - This is my dog.
    why: У ме́не є is "by me there is", the everyday way to say "I have".
  - id: 2
    fill: У _те́бе_ ^є брат?
    en: Do you have a brother? (informal)
    wrong:
      ти: Ти cannot follow у. It changes to те́бе.
      твій: Твій means your, as in твій брат.
      нас: У нас є is "we have".
    why: After у, ти becomes те́бе.
  - id: 3
    say: Кіт? Ні, нема́є. А соба́ка є.
    en: A cat? No, I haven't got one. But I have got a dog.
    ask: Which pet does he have?
    right: A dog
    wrong:
      - A cat
      - Both
      - Neither
    why: Нема́є says no to the cat, and є says yes to the dog.
  - words: [starshyi, molodshyi]
  - pattern: Older and younger
    text: These two words match the person, as наш does. They end in **-ий** for a brother or a son and in **-а** for a sister.
    examples:
      - Це мій ста́рший брат. = This is my older brother.
      - Це моя́ моло́дша сестра́. = This is my younger sister.
  - id: 4
    fill: f> Марі́я — моя́ _ста́рша_ сестра́.
    en: Mariia is my older sister.
    wrong:
      ста́рший: Ста́рший is masculine and would suit a brother.
      моло́дша: Моло́дша means younger.
    why: Сестра́ is feminine, so ста́рший becomes ста́рша.
    grammar: gender
  - id: 5
    listen: У ме́не є ті́льки сестра́.
    en: I only have a sister.
    wrong:
      У ме́не тако́ж є сестра́.: Тако́ж means also.
      У ме́не є ста́рша сестра́.: Ста́рша means older.
    why: Ті́льки means only, and stands before the word that it limits.
  - id: 6
    tiles: f> У ме́не є моло́дший брат.
    also:
      - У ме́не моло́дший брат.
      - У ме́не є брат моло́дший.
      - Є у ме́не моло́дший брат.
      - Моло́дший брат у ме́не є.
      - У ме́не моло́дший брат є.
    en: I have a younger brother.
    extra: [я, моло́дша]
    why: Брат is masculine, so it is моло́дший.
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
      - You have one child, a daughter.
      - We have a dog and a daughter.
    why: Є can drop out when the point is how many. Дити́на is feminine, so one is одна́.
  - dialogue: Who have you got?
    lines:
      - Том> У те́бе ^є брат? = Do you have a brother?
      - Окса́на> Є. Моло́дший брат, Тара́с. А тако́ж ста́рша сестра́, Марі́я. = I do. A younger brother, Taras. And also an older sister, Mariia.
      - Том> Вона́ вже ма́ма? = Is she a mum yet?
      - Окса́на> Так, у не́ї є до́нька і син. А в те́бе ^є брат? = Yes, she has a daughter and a son. And do you have a brother?
      - Том> Нема́є. Ті́льки моло́дша сестра́ і соба́ка. = I don't. Only a younger sister and a dog.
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
    why: After у, вона́ becomes не́ї.
  - id: 9
    tiles: У нас тако́ж є кіт.
    also:
      - У нас (є) тако́ж кіт.
      - Тако́ж у нас є кіт.
      - У нас є кіт тако́ж.
      - Кіт у нас тако́ж є.
      - У нас кіт тако́ж є.
      - Є у нас тако́ж кіт.
      - У нас тако́ж кіт є.
      - Тако́ж (є) у нас кіт.
    en: We also have a cat.
    extra: [ми, ті́льки]
    why: Тако́ж after у нас says that we have one as well.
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
    type: У нас (є) (до́нька|дочка́).
    also:
      - (Ми) ма́ємо (до́ньку|дочку́).
      - Є в нас (до́нька|дочка́).
      - (До́нька|Дочка́) в нас є.
      - У нас (до́нька|дочка́) є.
    en: We have a daughter.
    why: After у, ми becomes нас.
