title: Giving a toast
summary: Put an address, a wish and a за together, and you have a speech.
blocks:
  - text: |
      A toast has three steps, and one sentence for each is plenty. **Address** the people, make a **wish**, and name what you **drink to**. Each step has its own form.
  - table:
      - Step | Form | Example
      - Address | vocative | Лю́бі дру́зі!
      - Congratulate | віта́ю з + instrumental | Віта́ю з весі́ллям!
      - Wish a thing | бажа́ю + genitive | Бажа́ю вам коха́ння!
      - Wish an action | бажа́ю + infinitive | Бажа́ю вам жи́ти щасли́во!
      - Say "may" | хай + present or future | Хай мрі́ї здійсня́ться!
      - Drink | за + accusative | За молодя́т!
  - examples:
      - Дорогі́ батьки́, дя́кую вам за все! = Dear parents, thank you for everything!
      - f> Хо́чу побажа́ти вам щасли́вої до́лі. = I want to wish you a happy life.
      - Хай у ва́шому до́мі бу́де мир! = May there be peace in your home!
      - f> Піднімі́мо ке́лихи за госпо́дарів! = Let us raise our glasses to our hosts!
  - text: |
      After бажа́ю the person is in the dative: **вам**, **молодя́там**. After за, people in the plural look like the genitive: **за батькі́в**, **за дру́зів**.

      **Watch out.** You raise a glass, **підня́ти ке́лих**, but say a toast, **сказа́ти тост**. And the toast is **за здоро́в'я**. На здоро́в'я answers someone who thanks you for food.
exercises:
  - id: 1
    fill: Віта́ю вас із _весі́ллям_!
    en: Congratulations on your wedding!
    wrong:
      весі́лля: Віта́ю з takes the instrumental.
      весі́ллі: Весі́ллі is the locative.
    why: The occasion follows з, in the instrumental.
  - id: 2
    fill: Бажа́ю _молодя́там_ ща́стя!
    en: I wish the newlyweds happiness!
    wrong:
      молодя́т: Молодя́т would follow за.
      молодя́тами: Молодя́тами is the instrumental.
    why: Those who get the wish are in the dative.
  - id: 3
    fill: Бажа́ємо вам _ра́дості_!
    en: We wish you joy!
    wrong:
      ра́дість: What you wish is in the genitive.
      ра́дістю: Ра́дістю is the instrumental.
    why: The genitive of ра́дість is ра́дості.
  - id: 4
    fill: За на́ших _батькі́в_!
    en: To our parents!
    wrong:
      батьки́: For people, the accusative plural looks like the genitive.
      батька́м: Батька́м is the dative. The "to" of a toast is за.
    why: За takes the accusative, which for people is like the genitive.
  - id: 5
    fill: Хай ва́ші мрі́ї _здійсня́ться_!
    en: May your dreams come true!
    wrong:
      здійсни́ться: Мрі́ї is plural here.
      здійсни́тися: Хай is never followed by an infinitive.
    why: After хай the verb agrees with its subject, мрі́ї.
  - id: 6
    fill: _За_ ва́ше здоро́в'я!
    en: To your health!
    wrong:
      На: На здоро́в'я answers thanks for food.
      До: До is "to" a place.
    why: What you drink to follows за.
