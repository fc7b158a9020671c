title: "Review: a month in the job"
situation: Vasyl asks Tom about work, and Taras wants advice on a career.
grammar: verb-cases
review: true
steps:
  - dialogue: How is work?
    lines:
      - Васи́ль> Ну, чим ти займа́єшся у свої́й фі́рмі? Працю́єш за фа́хом? = Well, what do you do at that firm of yours? Is it what you trained for?
      - "Том> Керу́ю проє́ктом. І при́нтером: усі́ зверта́ються до ме́не. = I manage a project. And the printer: everyone comes to me."
      - Васи́ль> А як ї́здиш? Мо́же, ві́зьмеш автомобі́ль із гаража́? = And how do you travel? Why not take the car from the garage?
      - Том> Мої́ воді́йські права́ відпочива́ють. Є прями́й авто́бус, він зупиня́ється бі́ля па́м'ятника. = My driving licence is having a rest. There's a direct bus, it stops by the monument.
      - Васи́ль> Пра́вильно. Ти стає́ш серйо́зною люди́ною. = Quite right. You are becoming a serious person.
      - Том> Так. Учо́ра я чита́в підру́чник, сів не на той авто́бус і прої́хав пів мі́ста в і́ншому на́прямку. = Yes. Yesterday I was reading my textbook, got on the wrong bus and crossed half the city in the other direction.
  - id: 1
    say: f> Архіте́ктор вважа́є, що цей дах небезпе́чний.
    en: The architect thinks that this roof is dangerous.
    ask: What does the architect think?
    right: The roof is dangerous
    wrong:
      - The floor is dangerous
      - The roof is wooden
      - The floor is wooden
    why: Вважа́є, що brings in an opinion, and дах is a roof.
    grammar: roles
  - id: 2
    fill: Мій керівни́к був _архіте́ктором_, а тепе́р займа́ється бі́знесом.
    en: My manager was an architect, and now he is in business.
    wrong:
      архіте́ктора: Архіте́ктора is the genitive or accusative.
      архіте́кторові: Архіте́кторові is the dative.
      архіте́ктору: Архіте́ктору is a dative too.
    why: After був, a job is in the instrumental.
    grammar: roles
  - id: 3
    tiles: Я повто́рюю грама́тику пе́ред екза́меном.
    also:
      - <(Я) повто́рюю грама́тику ~ пе́ред екза́меном>.
      - (Я) пе́ред екза́меном <повто́рюю ~ грама́тику>.
      - Грама́тику (я) повто́рюю пе́ред екза́меном.
    en: I am revising grammar before the exam.
    extra: [екза́мену, грама́тикою]
    why: Повто́рювати takes the accusative, and пе́ред the instrumental.
  - id: 4
    meaning: f> Співбе́сіда була́ успі́шною, я підписа́ла до́говір.
    en: The interview was successful, I have signed the contract.
    wrong:
      - The presentation was successful, I have signed the contract.
      - The interview was successful, I have printed the contract.
      - The presentation was successful, I have printed the contract.
    why: Співбе́сіда is a job interview, and підписа́ла is related to пі́дпис.
    grammar: roles
  - id: 5
    type: (Я) (пови́нен/пови́нна) (зда́ти|поверну́ти) підру́чник пі́сля заня́ття.
    also:
      - ((Я) (пови́нен|пови́нна|му́шу|ма́ю)|Мені́ (тре́ба|потрі́бно)) <(зда́ти|поверну́ти|відда́ти) підру́чник ~ пі́сля (заня́ття|уро́ку|заня́ть)>.
      - Пі́сля (заня́ття|уро́ку) ((я) (пови́нен|пови́нна|му́шу|ма́ю)|мені́ (тре́ба|потрі́бно)) (зда́ти|поверну́ти|відда́ти) підру́чник.
    en: I must hand in the textbook after the class.
    why: Зда́ти is to hand in. The genitive of заня́ття looks unchanged.
    grammar: modals
  - id: 6
    fill: Ко́жне _ре́чення_ в резюме́ пови́нне бу́ти коро́тким.
    en: Every sentence in a CV must be short.
    wrong:
      ре́ченні: Ре́ченні is the locative.
      ре́ченням: Ре́ченням is the instrumental.
    why: Ре́чення is the subject, so it keeps its dictionary form.
    grammar: roles
  - id: 7
    tiles: Нача́льник пого́дився відремонтува́ти їда́льню.
    also:
      - Нача́льник пого́дився їда́льню відремонтува́ти.
      - Їда́льню нача́льник пого́дився відремонтува́ти.
    en: The boss has agreed to do up the canteen.
    extra: [їда́льнею, пого́дилася]
    why: Пого́дитися can take an infinitive, as "agree" does.
  - dialogue: Careers advice
    lines:
      - Тара́с> То́ме, ким мені́ ста́ти? Осві́та є, а до́свіду нема́є. = Tom, what should I become? I have an education, but no experience.
      - Том> А чим ти ціка́вишся? Що вмі́єш? = What are you interested in? What can you do?
      - Тара́с> Мо́жу скла́сти і́спит без підру́чника й зроби́ти презента́цію без те́ми. = I can pass an exam without the textbook, and give a presentation without a topic.
      - Том> А яка́ оці́нка? = And what's the mark?
      - "Тара́с> Це складна́ те́ма. Але́ я працьови́тий: беру́ у́часть у ко́жній вечі́рці. = That's a difficult subject. But I'm hard-working: I take part in every party."
      - Том> Надішли́ своє́ резюме́. Нам потрі́бен фахіве́ць тако́го рі́вня. = Send in your CV. We need a specialist of that level.
  - id: 8
    listen: Він розповіда́в про се́бе й про свій фах.
    en: He was talking about himself and his profession.
    wrong:
      - Він розповіда́в про те́бе й про свій фах.
      - Він розповіда́в про се́бе й про твій фах.
      - Він розповіда́в про те́бе й про твій фах.
    why: Се́бе and свій both point back to він.
    grammar: svii-sebe
  - id: 9
    type: Якщо́ (я) (складу́|здам) (і́спит|екза́мен), (|то) (|я) отри́маю дипло́м.
    also:
      - Якщо́ (я) (складу́|здам) (і́спит|екза́мен), (то) (я) (отри́маю|оде́ржу|здобу́ду) (свій) дипло́м.
      - (Я) (отри́маю|оде́ржу) (свій) дипло́м, якщо́ (я) (складу́|здам) (і́спит|екза́мен).
    en: If I pass the exam, I will get my degree certificate.
    why: Both verbs are perfective, so both are future.
    grammar: future
  - id: 10
    fill: Моя́ _оці́нка_ — сто відсо́тків!
    en: My mark is a hundred per cent!
    wrong:
      осві́та: Осві́та is education.
      стоя́нка: Стоя́нка is a car park.
      сторі́нка: Сторі́нка is a page.
    why: "Оці́нка has the root of ціна́: it is the value put on your work."
    grammar: numbers
  - id: 11
    tiles: Презента́ція відбу́деться в на́шому ві́дділі.
    also:
      - <Презента́ція ~ відбу́деться ~ в на́шому ві́дділі>.
    en: The presentation will take place in our department.
    extra: [відбу́вся, ві́дділ]
    why: Відбу́деться is the future of відбу́тися.
    grammar: future
  - id: 12
    type: (Я) беру́ у́часть у конфере́нції, (бо|тому́ що) (|я) ціка́влюся ціє́ю те́мою.
    also:
      - (Я) беру́ у́часть у конфере́нції, (бо|тому́ що) ((я) <ціка́влюся ~ ціє́ю те́мою>|<мене́ ціка́вить ~ ця те́ма>|<мені́ ціка́ва ~ ця те́ма>|ця те́ма (мене́ ціка́вить|ціка́вить мене́)).
      - (Я) беру́ у́часть у конфере́нції, а́дже (|я) ціка́влюся ціє́ю те́мою.
    en: I am taking part in the conference because I am interested in this topic.
    why: Бра́ти у́часть у takes the locative, and ціка́витися the instrumental.
    mistakes:
      Я беру́ у́часть у конфере́нції, бо ціка́влюся в цій те́мі: Ціка́витися needs no "in". Say ціє́ю те́мою.
  - id: 13
    say: Ким ви працю́єте?
    en: What do you work as?
    ask: What could you answer?
    right: Економі́стом.
    wrong:
      - Економі́ста.
      - Економі́сту.
    why: Ким is instrumental, and so is the answer.
    grammar: roles
  - id: 14
    type: Вона́ керу́є (своє́ю|вла́сною|своє́ю вла́сною) (фі́рмою|компа́нією) й вважа́є себе́ успі́шною.
    also:
      - Вона́ (керу́є|управля́є) (своє́ю|вла́сною|своє́ю вла́сною) (фі́рмою|компа́нією) й (<вважа́є ~ себе́> успі́шною|вважа́є, що вона́ успі́шна).
      - Вона́ (ма́є|веде́) (свою́|вла́сну|свою́ вла́сну) (фі́рму|компа́нію) й вважа́є (себе́ успі́шною|, що вона́ успі́шна).
    en: She runs her own firm and considers herself successful.
    why: Своє́ю and себе́ both point back to вона́.
    grammar: svii-sebe
