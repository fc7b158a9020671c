title: What I wanted to be
situation: Tom is thinking of a job in Kyiv, and Vasyl tells him how he chose his own.
grammar: roles
steps:
  - words: [fakh, osvita, dyplom, ekonomist, arkhitektor]
  - pattern: What you were, or will be
    text: After **бу́ти** in the past or future, and after **ста́ти** and **працюва́ти**, a job is normally in the instrumental. The ending does the work of "as".
    examples:
      - Він був водіє́м. = He was a driver.
      - f> Я працю́ю лі́каркою. = I work as a doctor.
      - Ким ти хо́чеш ста́ти? = What do you want to become?
  - id: 1
    meaning: f> За фа́хом я економі́ст, а працю́ю вчи́телькою.
    en: I am an economist by training, but I work as a teacher.
    wrong:
      - I am an architect by training, but I work as a teacher.
      - I am an economist by training, but I work as a secretary.
      - I am an architect by training, but I work as a secretary.
    why: За фа́хом is what you trained as. Працю́ю with the instrumental is your job now.
  - id: 2
    fill: Мій дід був _архіте́ктором_.
    en: My grandfather was an architect.
    wrong:
      архіте́ктора: Архіте́ктора is the genitive or accusative.
      архіте́кторові: Архіте́кторові is "to the architect".
      архіте́ктору: Архіте́ктору is a dative too.
    why: After був, a job is in the instrumental.
  - words: [zaimatysia, tsikavytysia, dosvid, stavaty, vchyty]
  - pattern: What keeps you busy
    text: "**Займа́тися** and **ціка́витися** take the instrumental too, with no preposition. The question word is **чим**."
    examples:
      - Чим ви займа́єтеся? = What do you do?
      - f> Я ціка́влюся му́зикою. = I am interested in music.
  - id: 3
    listen: Він ціка́виться істори́чним це́нтром.
    en: He is interested in the historic centre.
    wrong:
      - Він ціка́вився істори́чним це́нтром.
      - Він ціка́виться істори́чним собо́ром.
      - Він ціка́вився істори́чним собо́ром.
    why: Ціка́виться is the present, and both words after it are instrumental.
    grammar: verb-cases
  - dialogue: A family of architects
    lines:
      - Васи́ль> Я хоті́в ста́ти архіте́ктором. Малюва́в собо́ри, мости́, фонта́ни. = I wanted to be an architect. I drew cathedrals, bridges and fountains.
      - Том> А хто ви за фа́хом? = And what are you by training?
      - Васи́ль> Економі́ст. Ба́тько вчив мене́, що осві́та — це хліб. = An economist. My father taught me that an education is your bread and butter.
      - Том> І чим ви займа́лися, коли́ отри́мали дипло́м? = And what did you do when you got your degree?
      - Васи́ль> Працюва́в водіє́м, вози́в бензи́н. Небезпе́чна робо́та, але́ яки́й до́свід! = I worked as a driver, delivering petrol. Dangerous work, but what an experience!
      - Том> То мрі́ї не стаю́ть робо́тою? = So dreams don't turn into jobs?
      - Васи́ль> Чому́? Ти ж ба́чив мій гара́ж. Мій проє́кт, мій па́м'ятник! = Why not? You've seen my garage. My design, my monument!
  - id: 4
    say: f> Мій брат хоті́в бу́ти поліце́йським, а став акто́ром.
    en: My brother wanted to be a police officer, but became an actor.
    ask: What did her brother become?
    right: An actor
    wrong:
      - A police officer
      - An architect
      - An economist
    why: Хоті́в бу́ти is the dream, and став is what happened.
  - id: 5
    fill: f> Я вчу украї́нську, бо ціка́влюся _тради́ціями_.
    en: I am learning Ukrainian because I am interested in the traditions.
    wrong:
      тради́ціях: English has "in", but ціка́витися takes the instrumental, not the locative.
      тради́ціям: Тради́ціям is the dative.
    why: Ціка́витися takes the instrumental, which in the plural is -ями here.
    grammar: verb-cases
  - id: 6
    tiles: Він працю́є водіє́м і во́зить тури́стів.
    also:
      - Він працю́є водіє́м і тури́стів во́зить.
      - Він во́зить тури́стів і працю́є водіє́м.
    en: He works as a driver and drives tourists around.
    extra: [воді́й, як]
    why: "\"As a driver\" is just водіє́м, with no як."
  - id: 7
    fill: Не всі студе́нти _стаю́ть_ економі́стами.
    en: Not all students become economists.
    wrong:
      стоя́ть: Стоя́ть is "are standing".
      стає́: Стає́ is singular.
      стої́ть: Стої́ть is "is standing".
    why: A general truth takes the imperfective става́ти.
  - id: 8
    tiles: Архіте́ктор пока́зує істори́чний фонта́н.
    also:
      - Істори́чний фонта́н пока́зує архіте́ктор.
      - Архіте́ктор істори́чний фонта́н пока́зує.
    en: The architect is showing a historic fountain.
    extra: [архіте́ктором, істори́чним]
    why: The architect is the subject here, so there is no instrumental ending.
  - id: 9
    type: (У ме́не є|Я ма́ю|Ма́ю) дипло́м, (але́|проте́) (|в ме́не) (|ще) нема́є до́свіду.
    also:
      - (У ме́не (є)|(Я) ма́ю) дипло́м, (але́|проте́|а) <((в ме́не) нема́є|(я) не ма́ю) ~ до́свіду>.
      - Дипло́м (у ме́не є|є|я ма́ю|ма́ю), (а|але́) до́свіду (нема́є|не ма́ю).
    en: I have a degree certificate, but no experience.
    why: Нема́є takes the genitive, до́свіду.
    grammar: having
  - id: 10
    type: (Я) (хоті́в/хоті́ла) (ста́ти|бу́ти) архіте́ктором, (а|але́) (|я) (став/ста́ла) економі́стом.
    also:
      - (Я) хоті́ла (ста́ти|бу́ти) (архіте́ктором|архіте́кторкою), (а|але́|проте́) (я) ста́ла (економі́стом|економі́сткою).
      - (Я) хоті́в (ста́ти|бу́ти) архіте́ктором, проте́ (я) став економі́стом.
    en: I wanted to become an architect, but became an economist.
    why: Ста́ти takes the instrumental both times.
    mistakes:
      Я хоті́в ста́ти архіте́ктор, а став економі́ст: After ста́ти a job needs the instrumental, архіте́ктором and економі́стом.
  - id: 11
    dictation: Осві́та важли́ва, але́ до́свід теж.
    en: Education matters, but so does experience.
    why: Осві́та is feminine, so it is важли́ва.
    grammar: adjectives
  - id: 12
    type: Чим (ви) займа́єтеся й хто ви за (фа́хом|осві́тою|профе́сією)?
    also:
      - (Чим (ви) займа́єтеся|Ким (ви) працю́єте) і (хто ви за (фа́хом|осві́тою|профе́сією|спеціа́льністю)|яки́й (у вас|ваш) фах|яка́ (у вас|ва́ша) (осві́та|спеціа́льність))?
      - Що ви ро́бите й (хто ви за (фа́хом|осві́тою|профе́сією|спеціа́льністю)|яки́й (у вас|ваш) фах|яка́ (у вас|ва́ша) (осві́та|спеціа́льність))?
    en: What do you do, and what are you by training? (polite)
    why: Займа́тися takes the instrumental, so the question is чим.
    grammar: verb-cases
  - id: 13
    tiles: Він став ма́йстром і ма́є вла́сний гара́ж.
    also:
      - Він <став ~ ма́йстром> і <ма́є ~ вла́сний гара́ж>.
      - Він ма́є вла́сний гара́ж і став ма́йстром.
    en: He has become a repairman and has his own garage.
    extra: [ма́йстра, гараже́м]
    why: Став takes the instrumental, and ма́є the accusative.
