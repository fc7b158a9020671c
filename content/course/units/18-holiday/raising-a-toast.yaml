title: Your turn for a toast
situation: At Christmas dinner everyone gives a toast in turn, and now they are all looking at Tom.
grammar: wishes
steps:
  - words: [tost, budmo, shanovnyi, myr, peremoha]
  - pattern: A toast in three steps
    text: >-
      Address the table, say what you are drinking to, and finish with **Бу́дьмо!**
      "To" is **за** with the accusative.
      Juice or узва́р in your glass will do just as well as wine.
    examples:
      - Шано́вні го́сті, я хо́чу сказа́ти тост. = Dear guests, I want to make a toast.
      - За мир і перемо́гу! = To peace and victory!
      - За ва́ше здоро́в'я! Бу́дьмо! = To your health! Cheers!
  - id: 1
    meaning: Шано́вні го́сті, у ме́не є тост.
    en: Dear guests, I have a toast.
    wrong:
      - Dear parents, I have a toast.
      - Dear guests, I have a cake.
      - Dear parents, I have a cake.
    why: Шано́вні is the respectful "dear" that opens a speech. A cake is торт.
    grammar: vocative
  - id: 2
    fill: За _перемо́гу_!
    en: To victory!
    wrong:
      перемо́га: After за the noun needs the accusative.
      перемо́ги: Перемо́ги is the genitive, which follows бажа́ю.
    why: In a toast за takes the accusative, so -а becomes -у.
    grammar: accusative
    culture: toasts
  - id: 3
    say: За мир! Бу́дьмо!
    en: To peace! Cheers!
    ask: You raise your glass. What do you say back?
    right: Бу́дьмо!
    wrong:
      - Ході́мо!
      - Стоп!
    why: Everyone answers a toast with Бу́дьмо, "let us be".
    culture: toasts
  - words: [khai, liubov, radist, kozhen]
  - pattern: May there be
    text: >-
      **Хай** or **неха́й** before a verb in the he, she or they form makes a wish.
      After бажа́ю, what you wish is in the genitive, **ми́ру, любо́ві, ра́дості**.
      After хай бу́де it is the subject and does not change.
    examples:
      - Хай у ко́жному до́мі бу́де мир! = May there be peace in every home!
      - Неха́й усі́ бу́дуть здоро́ві! = May everyone be healthy!
      - Бажа́ю вам любо́ві й ра́дості! = I wish you love and joy!
  - id: 4
    listen: Хай ко́жен день бу́де щасли́вий!
    en: May every day be a happy one!
    wrong:
      - Хай ко́жен рік бу́де щасли́вий!
      - Хай ко́жен день бу́де спокі́йний!
      - Хай ко́жен рік бу́де спокі́йний!
    why: Хай with бу́де means "may it be", and ко́жен agrees with день.
  - id: 5
    fill: Бажа́ю вам ща́стя й _ра́дості_!
    en: I wish you happiness and joy!
    wrong:
      ра́дість: Бажа́ю needs the genitive.
      ра́дістю: Ра́дістю is the instrumental, as in з ра́дістю, "gladly".
    why: In the genitive, ра́дість changes its і to о and ends in -і.
  - dialogue: Tom stands up
    lines:
      - Петро́> Пе́рший тост — за мир і на́шу перемо́гу. Бу́дьмо! = The first toast is to peace and to our victory. Cheers!
      - Васи́ль> Бу́дьмо! А тепе́р хай ска́же Том. У нас ко́жен гість ка́же тост. = Cheers! And now let Tom speak. In our house every guest makes a toast.
      - Том> Шано́вна па́ні Га́нно, шано́вний па́не Пе́тре! Мені́ ще ва́жко говори́ти украї́нською. = Dear Hanna, dear Petro! It is still hard for me to speak Ukrainian.
      - Га́нна> Непра́вда, до́бре гово́риш! Кажи́, кажи́. = Not true, you speak it well! Go on, go on.
      - Том> Дя́кую вам за це свя́то. Хай у ва́шому до́мі за́вжди бу́де ра́дість. За вас! = Thank you for this celebration. May there always be joy in your home. To you!
      - Тара́с> А тре́тій тост — за любо́в! Окса́но, чому́ ти така́ черво́на? = And the third toast is to love! Oksana, why are you so red?
      - Окса́на> Тут ду́же те́пло. Бу́дьмо! = It's very warm in here. Cheers!
  - id: 6
    say: Я пропону́ю тост за військо́вих. Хай усі́ пове́рнуться додо́му!
    en: I propose a toast to those in the forces. May they all come home!
    ask: What is the toast?
    right: To the soldiers, and their return
    wrong:
      - To the guests, and their return
      - To the soldiers, and their health
      - To the guests, and their health
    why: За військо́вих is "to those in the forces", and хай пове́рнуться is "may they come back".
    culture: toasts
  - id: 7
    fill: _Шано́вна_ па́ні Іри́но, за вас!
    en: Dear Iryna, here's to you!
    wrong:
      Шано́вний: Шано́вний is for a man.
    why: Па́ні is feminine, so the adjective ends in -а. Only the name takes a vocative ending.
    grammar: vocative
  - id: 15
    meaning: f> Пі́сля то́сту Петро́ почина́є розка́зувати істо́рії.
    en: After the toast Petro starts telling stories.
    wrong:
      - Before the toast Petro starts telling stories.
      - After the toast Petro starts singing songs.
      - Before the toast Petro starts singing songs.
    why: Пі́сля takes the genitive, and почина́є is followed by an infinitive.
    grammar: genitive
  - id: 8
    tiles: Хай <у ва́шій роди́ні ~ бу́де ~ любо́в>!
    also:
      - У ва́шій роди́ні хай бу́де любо́в!
    en: May there be love in your family!
    extra: [любо́ві, бу́дете]
    why: Любо́в is the subject of бу́де, so it keeps its dictionary form.
  - id: 9
    tiles: (Я) <бажа́ю ~ вам> ми́ру!
    also:
      - Ми́ру вам (бажа́ю)!
      - Бажа́ю ми́ру вам!
      - (Я) бажа́ю ми́ру (вам)!
      - Ми́ру (я) <бажа́ю ~ вам>!
      - Вам я бажа́ю ми́ру!
    en: I wish you peace! (polite)
    extra: [ми́ром, вас]
    why: The person is in the dative, вам, and the wish is in the genitive, ми́ру.
  - id: 10
    type: (Я) пропону́ю тост за (ва́шу|твою́) (роди́ну|сім'ю́)!
    also:
      - (Я) пропону́ю (підня́ти тост|ви́пити) за (ва́шу|твою́) (роди́ну|сім'ю́)!
    en: I propose a toast to your family!
    why: За takes the accusative, so both words change their endings.
    grammar: accusative
    mistakes:
      Я пропону́ю тост за ва́ша роди́на: After за both words take the accusative, ва́шу роди́ну.
      Я пропону́ю тост до ва́шої роди́ни: До is for going somewhere. A toast is за.
  - id: 13
    fill: Хай на на́шій _землі́_ бу́де мир!
    en: May there be peace in our land!
    wrong:
      зе́млю: На зе́млю would be "onto the land".
      земле́ю: Земле́ю is the instrumental, and cannot follow на.
    why: На на́шій землі́ says where, so both words are in the locative.
    grammar: locative
  - id: 12
    type: (Хай|Неха́й) <у сві́ті ~ бу́де ~ мир>!
    also:
      - (Хай|Неха́й) <(у всьо́му сві́ті|на сві́ті) ~ бу́де мир>!
    en: May there be peace in the world!
    why: Хай turns a plain statement into a wish, and мир is its subject.
  - id: 14
    say: Шано́вні го́сті, хто хо́че сказа́ти тост?
    en: Dear guests, who wants to make a toast?
    ask: You do. What do you say?
    right: Мо́жна я? За перемо́гу!
    wrong:
      - Мо́жна він? Я по́ки поду́маю.
    why: Мо́жна я? is how you ask for a turn, and the toast follows with за.
    culture: toasts
  - id: 11
    type: Якщо́ (ви) не про́ти, (|то) за любо́в! Бу́дьмо!
    also:
      - Якщо́ (ви) не (про́ти|запере́чуєте), (|то) за (любо́в|коха́ння)! Бу́дьмо!
    en: If you don't mind, here's to love! Cheers! (polite)
    why: Любо́в is a feminine noun that ends in a consonant, so its accusative looks like the dictionary form.
