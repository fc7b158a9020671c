unit: volunteering
title: A spare pair of hands
situation: You walk into a volunteer centre. The woman at the door is carrying three boxes.
opening: Волонте́рка> До́брий день! Ви до нас? = Hello! Have you come to see us?
turns:
  door:
    - say: (Так,) (дава́йте|да́йте|дозво́льте) я (|вам) допоможу́.
      also:
        - (Так,) дозво́льте (мені́) (вам) допомогти́.
        - (Так,) (дава́йте) допоможу́ (вам).
      en: Yes, let me help.
      why: Дава́йте я takes the я form of the future.
      grammar: requests-and-offers
      response: Волонте́рка> Дя́кую! Хо́чете плести́ сітки́ чи працюва́ти на скла́ді? = Thank you! Would you like to weave nets or work in the storeroom?
      next: job
    - say: (Так,) (у ме́не є|я ма́ю|ма́ю) ві́льний час, і (я) хо́чу (допомогти́|допомага́ти) (|вам).
      also:
        - (Так,) (я) (хо́чу|хоті́в би|хоті́ла б) (вам) (допомогти́|допомага́ти).
        - Так.
        - (Так,) (у ме́не є|я ма́ю|ма́ю) ві́льний час, (і) (я) хо́чу (вам) (допомогти́|допомага́ти).
      en: Yes, I have free time and I want to help.
      why: Ві́льний час is what you have, so it follows у ме́не є unchanged.
      response: Волонте́рка> Чудо́во! Хо́чете плести́ сітки́ чи працюва́ти на скла́ді? = Wonderful! Would you like to weave nets or work in the storeroom?
      next: job
  job:
    - say: (Плести́ сітки́.) Чи не могли́ б ви (|мені́) показа́ти, як (|це роби́ти|їх плести́)?
      also:
        - (Я хо́чу|Хо́чу|) (плести́ сітки́|плести́|сітки́).
        - (Плести́ сітки́.|Сітки́.|) (Ви не могли́ б|Не могли́ б ви|Ви мо́жете|Мо́жете) (|мені́) показа́ти(|, як)?
        - (Плести́ сітки́.) ((Чи) не могли́ б ви|Ви (не) могли́ б|(Ви) мо́жете) (показа́ти (мені́)|мені́ показа́ти), як (|це роби́ти)?
        - (Плести́ сітки́.) Пока́жете (мені́), як (|це роби́ти)?
      en: Weave nets. Could you show me how?
      why: Чи не могли́ б ви and an infinitive make the most courteous request.
      grammar: requests-and-offers
      response: Волонте́рка> Зві́сно. Споча́тку тре́ба порі́зати матеріа́л на стрічки́. = Of course. First the material has to be cut into strips.
      next: nets
    - say: (На скла́ді.) (Я) мо́жу сортува́ти (о́дяг|ре́чі).
      also:
        - (Я хо́чу|Хо́чу|) (працюва́ти) на скла́ді.
        - На скла́ді. (Я) (вмі́ю сортува́ти|мо́жу посортува́ти|мо́жу перебира́ти) (о́дяг|ре́чі).
      en: In the storeroom. I can sort clothes.
      why: Склад takes на, with the locative.
      response: Волонте́рка> До́бре. Це ре́чі для роди́ни з Ха́ркова, їх п'я́теро. = Good. These things are for a family from Kharkiv. There are five of them.
      next: store
  nets:
    - say: (До́бре.|Гара́зд.|) (Мо́жна|Чи мо́жна) (мені́) (взя́ти|пози́чити) (ці|ва́ші|) но́жиці?
      also:
        - (До́бре.|Гара́зд.|) (Я мо́жу|Мо́жу я|Чи мо́жу я) взя́ти (ці) но́жиці?
        - Мо́жна (ці) но́жиці?
        - (До́бре.|Гара́зд.|) Мо́жна, я візьму́ (ці) но́жиці?
      en: All right. May I take these scissors?
      why: Но́жиці is always plural, so it is ці но́жиці.
      response: Волонте́рка> Бері́ть. Ця сі́тка пої́де на фронт. Там слу́жить мій син. = Take them. This net is going to the front. My son is serving there.
      next: son
  store:
    - say: Чого́ вони́ (ще) потребу́ють?
      also:
        - (А) що їм (ще) (потрі́бно|тре́ба)?
        - (А) що ще їм (потрі́бно|тре́ба)?
        - (А) чого́ <ще ~ вони́> потребу́ють?
      en: What else do they need?
      why: Потребува́ти takes the genitive, so що becomes чого́.
      response: Волонте́рка> Потрі́бні те́плі ко́вдри. А ті апте́чки пої́дуть на фронт. Там слу́жить мій син. = They need warm blankets. And those first-aid kits are going to the front. My son is serving there.
      next: son
  son:
    - say: Подя́куйте йому́ (від ме́не)(, будь ла́ска).
      also:
        - Будь ла́ска, подя́куйте йому́ (від ме́не).
        - (Переда́йте йому́ (мою́) подя́ку|Скажі́ть йому́ дя́кую (від ме́не))(|, будь ла́ска).
        - (Подя́куйте від ме́не йому́|Переда́йте йому́ (подя́ку від ме́не|від ме́не подя́ку))(, будь ла́ска).
        - Подя́куйте йому́, будь ла́ска, від ме́не.
      en: Thank him from me, please.
      why: Подя́кувати takes the dative, йому́.
      response: Волонте́рка> Обов'язко́во. Йому́ бу́де приє́мно. Ой, сві́тла нема́є! Зно́ву відклю́чення. = I will. He'll be pleased. Oh, the power has gone! Another cut.
      next: dark
    - say: (А) як (ви) трима́єтеся?
      also:
        - (А) як ви (самі́|сама́|почува́єтеся|)?
      en: How are you holding up?
      why: Ask about her, and leave it to her whether to talk about him.
      response: Волонте́рка> Бува́є стра́шно, але́ тут мені́ ле́гше. Ой, зно́ву відклю́чення! = It gets frightening, but I feel better here. Oh, another power cut!
      next: dark
  dark:
    - say: Мо́же, (вам) (принести́|да́ти) (ліхта́р|ліхта́рик)?
      also:
        - (Мо́же,|Дава́йте) (я) принесу́ (вам) (ліхта́р|ліхта́рик)?
        - (Вам принести́|Принести́ вам|Мо́же, принести́ вам|Принести́) (ліхта́р|ліхта́рик)?
        - Мені́ <принести́ ~ вам> (ліхта́р|ліхта́рик)?
      en: Shall I bring you a torch?
      why: Мо́же and an infinitive make an offer that is easy to refuse.
      grammar: requests-and-offers
      response: Волонте́рка> Дя́кую, у нас є генера́тор. Ви ^при́йдете ще? = Thank you, we have a generator. Will you come again?
      next: again
  again:
    - say: (Так,) (я) прийду́ в субо́ту.
      also:
        - (Так,) (у субо́ту|обов'язко́во|зві́сно|звича́йно) (прийду́).
        - (Так|Прийду́|Так, прийду́).
        - (Так,) (я) <(прийду́|приї́ду) ~ в субо́ту>.
      en: Yes, I'll come on Saturday.
      why: Прийду́ is perfective, so it is a promise for one day.
      response: Волонте́рка> Чека́ємо! Завдяки́ вам ми всти́гнемо. = We'll be expecting you! Thanks to you we'll finish in time.
      ending: You are on Saturday's list.
    - say: (Навря́д чи,) але́ (я) (бу́ду підтри́мувати|підтри́муватиму|підтри́маю) ваш збір.
      also:
        - Навря́д (чи).
        - (Навря́д чи|Мабу́ть, ні), (зате́|проте́|але́) (я) (бу́ду підтри́мувати|підтри́маю) ваш збір.
        - ((Я) сумніва́юся|Навря́д|Не ду́маю), (але́|проте́|зате́) (я) (бу́ду підтри́мувати|підтри́муватиму|підтри́маю) ваш збір.
        - (Навря́д чи|(Я) сумніва́юся), але́ (я) ваш збір підтри́маю.
      en: I doubt it, but I will support your collection.
      why: Навря́д чи is an honest and gentle no.
      response: Волонте́рка> Це теж вели́ка допомо́га. Щи́ро дя́кую! = That is a great help too. Thank you so much!
      ending: You gave an afternoon, and promised only what you can do.
