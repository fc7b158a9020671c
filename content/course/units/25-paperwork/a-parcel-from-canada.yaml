title: A parcel from Canada
situation: Tom collects a parcel from his mother, and sends one back.
grammar: declined-numerals
steps:
  - words: [posylka, viddilennia, poshtomat, vazhyty]
  - id: 1
    meaning: Ва́ша поси́лка вже в поштома́ті.
    en: Your parcel is already in the locker.
    wrong:
      - Your parcel is already at the branch.
      - Your order is already in the locker.
      - Your order is already at the branch.
    why: Поси́лка is a parcel, and поштома́т is the locker where it waits for you.
    grammar: locative
  - pattern: Numbers change too
    text: After **до**, **від** and **без**, a number goes into the genitive, and so does its noun. Два and дві become **двох**, три becomes **трьох**, чоти́ри **чотирьо́х**, and п'ять **п'яти́**.
    examples:
      - Це поси́лка до двох кілогра́мів. = This is a parcel of up to two kilograms.
      - Тре́ба чека́ти від трьох до п'яти́ днів. = You have to wait from three to five days.
  - id: 2
    say: f> Ба́нка варе́ння ва́жить кілогра́м, а са́ло — два.
    en: The jar of jam weighs a kilogram, and the salo weighs two.
    ask: What weighs two kilograms?
    right: The salo
    wrong:
      - The jar of jam
    why: "Ва́жить is \"weighs\". The second half leaves the verb out: а са́ло — два."
    grammar: numbers
  - id: 3
    fill: Поштома́т прийма́є поси́лки до _п'яти́_ кілогра́мів.
    en: The locker takes parcels of up to five kilograms.
    wrong:
      п'ять: After до the number changes too.
      п'я́тим: П'я́тим is a form of "fifth".
    why: До takes the genitive, and the genitive of п'ять is п'яти́.
  - words: [konvert, lystivka, indeks, nadsylaty, vidpravyty]
  - dialogue: At the post office
    lines:
      - Том> До́брий день! Мені́ поси́лка з Кана́ди. Вона́ не в поштома́ті, а у вас. = Hello! There is a parcel for me from Canada. It is not in the locker, but here with you.
      - Каси́рка> Так, вона́ завели́ка. Ва́жить де́сять кілогра́мів! Що там? = Yes, it is too big. It weighs ten kilograms! What is in it?
      - Том> Горі́хи, пе́чиво й квасо́ля. Ма́ма ду́має, що я тут голо́дний. = Nuts, biscuits and beans. Mum thinks that I go hungry here.
      - Каси́рка> У ме́не ма́ма така́ са́ма. Бу́дете щось надсила́ти? = My mum is just the same. Will you be sending anything?
      - Том> Так, хо́чу відпра́вити їй листі́вку. Ось адре́са й і́ндекс. = Yes, I want to send her a postcard. Here are the address and the postcode.
      - Каси́рка> Конве́рт потрі́бний? А це що за коро́бка? = Do you need an envelope? And what is this box?
      - "Том> Це від бабу́сі: мак, гриби́ й варе́ння. Вона́ ду́має, що ма́ма там голо́дна. = That is from Grandma: poppy seeds, mushrooms and jam. She thinks that Mum goes hungry over there."
  - id: 4
    listen: f> Зва́жте поси́лку й напиші́ть і́ндекс.
    en: Weigh the parcel and write the postcode.
    wrong:
      - Зва́жте поси́лку й напиші́ть адре́су.
      - Зва́жте коро́бку й напиші́ть і́ндекс.
      - Зва́жте коро́бку й напиші́ть адре́су.
    why: Зва́жте is "put it on the scales", and і́ндекс is the postcode.
    grammar: imperative
  - id: 5
    fill: Доста́вка трива́є від _двох_ до чотирьо́х ти́жнів.
    en: Delivery takes from two to four weeks.
    wrong:
      два: After від the number changes too.
      дві: Дві is for feminine nouns, and it also becomes двох after від.
    why: Від takes the genitive, so два becomes двох.
  - id: 6
    tiles: Покладі́ть листі́вку в бі́льший конве́рт.
    also:
      - <Покладі́ть ~ листі́вку ~ в бі́льший конве́рт>.
    en: Put the postcard in a bigger envelope.
    extra: [конве́рті, листі́вка]
    why: The card moves into the envelope, so в takes the accusative.
    grammar: comparative
  - id: 7
    meaning: Відді́лення дале́ко, але́ кур'є́р доро́жчий.
    en: The branch is far away, but a courier is dearer.
    wrong:
      - The branch is far away, but a courier is cheaper.
      - The locker is far away, but a courier is dearer.
      - The locker is far away, but a courier is cheaper.
    why: Відді́лення is a branch, where a person serves you.
    grammar: comparative
    culture: sending-parcels
  - id: 8
    type: Я хо́чу відпра́вити поси́лку, але́ не зна́ю і́ндексу.
    also:
      - (Я) хо́чу (відпра́вити|надісла́ти|відісла́ти|ви́слати|посла́ти) поси́лку, (але́|проте́|та) (я) не зна́ю ((|пошто́вого) і́ндексу|(|пошто́вий) і́ндекс).
      - (Я) хо́чу (відпра́вити|надісла́ти) поси́лку, але́ (і́ндексу|і́ндекс) (я) не зна́ю.
    en: I want to send off a parcel, but I don't know the postcode.
    why: One parcel, sent once, needs the perfective відпра́вити. After не зна́ю the genitive і́ндексу is usual.
    grammar: aspect
  - id: 9
    fill: Бабу́ся ча́сто _надсила́є_ нам са́ло й часни́к.
    en: Grandma often sends us salo and garlic.
    wrong:
      надішле́: Надішле́ is one parcel in the future.
    why: A habit needs the imperfective надсила́ти.
    grammar: aspect
  - id: 10
    tiles: Не кладі́ть у поси́лку м'які́ я́годи.
    also:
      - <Не кладі́ть ~ у поси́лку ~ м'які́ я́годи>.
    en: Don't put soft berries in the parcel.
    extra: [поси́лці, м'яка́]
    why: The berries would go into the parcel, so у takes the accusative.
    grammar: command-aspect
  - id: 11
    type: Скі́льки ва́жить поси́лка й скі́льки ко́штує доста́вка?
    also:
      - Скі́льки <ва́жить ~ (|ця) поси́лка> (і|а) скі́льки <(ко́штує|ко́штуватиме|бу́де ко́штувати) ~ (доста́вка|доста́влення)>?
      - Яка́ вага́ поси́лки (і|а) (скі́льки ко́штує доста́вка|яка́ (ва́ртість|ціна́) доста́вки)?
    en: How much does the parcel weigh, and how much does delivery cost?
    why: The parcel weighs so much by itself, so the verb is ва́жить, not зва́жити.
    mistakes:
      Скі́льки зва́жить поси́лка і скі́льки ко́штує доста́вка: Зва́жити is to put something on the scales. To have a weight is ва́жити.
    grammar: questions
  - id: 12
    dictation: Це відді́лення працю́є без пере́рви.
    en: This branch is open without a break.
    why: Відді́лення has a double л and a double н.
    grammar: genitive
  - id: 13
    type: Доста́вка безкошто́вна, якщо́ поси́лка ва́жить до трьох кілогра́мів.
    also:
      - <Доста́вка ~ (|бу́де) (безкошто́вна|безпла́тна)>, якщо́ <поси́лка ~ ва́жить> до трьох (кілогра́мів|кіло́).
      - Якщо́ поси́лка ва́жить до трьох (кілогра́мів|кіло́), (|то) доста́вка (|бу́де) (безкошто́вна|безпла́тна).
      - Доста́вка (безкошто́вна|безпла́тна), якщо́ вага́ поси́лки до трьох кілогра́мів.
    en: Delivery is free if the parcel weighs up to three kilograms.
    why: "\"Up to\" is до, and after it три becomes трьох."
    mistakes:
      Доста́вка безкошто́вна, якщо́ поси́лка ва́жить до три кілогра́ми: "After до both words go into the genitive: трьох кілогра́мів."
