title: The first day
situation: Bohdan shows Tom round the office, and Tom meets the printer.
grammar: verb-cases
steps:
  - words: [nachalnyk, sekretar, viddil, yidalnia, povynen]
  - id: 1
    meaning: Нача́льник пока́зує мені́ наш ві́дділ.
    en: The boss is showing me our department.
    wrong:
      - The secretary is showing me our department.
      - The boss is showing me our canteen.
      - The secretary is showing me our canteen.
    why: The person who is shown something is in the dative, мені́.
  - id: 2
    fill: Ната́ля _пови́нна_ зустріча́ти кліє́нтів.
    en: Natalia has to meet the clients.
    wrong:
      пови́нен: Пови́нен is for a man.
      пови́нні: Пови́нні is for several people, or ви.
      пови́нне: Пови́нне is neuter.
    why: Пови́нен matches the person who has the duty.
    grammar: modals
  - words: [noutbuk, prynter, nadrukuvaty, poiasnyty, zvertatysia]
  - pattern: Verbs that need "to"
    text: You explain, help and ring **to** someone, so **поясни́ти**, допомага́ти and дзвони́ти take the dative. **Зверта́тися** takes **до** and the genitive.
    examples:
      - Поясні́ть Богда́нові. = Explain it to Bohdan.
      - f> Зверта́йтеся до секретаря́. = Ask the secretary.
  - id: 3
    listen: f> Секрета́р поясни́в, де їда́льня.
    en: The secretary explained where the canteen is.
    wrong:
      - Секрета́р поя́снить, де їда́льня.
      - Секрета́р поясни́в, де віта́льня.
      - Секрета́р поя́снить, де віта́льня.
    why: Поясни́в is the past. Їда́льня is where people їдя́ть.
  - dialogue: The most important colleague
    lines:
      - Богда́н> Я ваш нача́льник, але́ зверта́йтеся до ме́не про́сто «Богда́не». = I'm your boss, but just call me Bohdan.
      - Том> Приє́мно познайо́митися. Коли́ я пови́нен прихо́дити? Я виїжджа́ю о во́сьмій. = Pleased to meet you. When am I supposed to come in? I leave home at eight.
      - Богда́н> Щора́нку о дев'я́тій. Ось ваш ноутбу́к, розе́тка в кутку́, на підло́зі. = Every morning at nine. Here's your laptop, and the socket is in the corner, on the floor.
      - Том> А де їда́льня? І де укриття́, якщо́ бу́де триво́га? = And where's the canteen? And the shelter, if there's an alert?
      - Богда́н> Їда́льня — по схо́дах уго́ру, укриття́ — вниз. Тепе́р надруку́йте свій до́говір. = The canteen is up the stairs, the shelter is down. Now print your contract.
      - Том> При́нтер не працю́є. Поясні́ть, як ним користува́тися. = The printer isn't working. Explain how to use it.
      - Богда́н> Ви́мкніть, увімкні́ть і щи́ро попросі́ть. На́шим ві́дділом керу́є він. = Turn it off, turn it on and ask it nicely. It's what runs our department.
  - id: 4
    say: Припарку́йте маши́ну за запра́вкою й підійді́ть до секретаря́.
    en: Park the car behind the petrol station and go up to the secretary.
    ask: What should you do?
    right: Park behind the petrol station, then see the secretary
    wrong:
      - Park behind the railway station, then see the secretary
      - Park behind the petrol station, then see the manager
      - Park behind the railway station, then see the manager
    why: За with the instrumental is "behind", and підійти́ до is to go up to someone.
    grammar: motion-prefixes
  - id: 5
    fill: Я поясню́ _нача́льникові_ пробле́му.
    en: I will explain the problem to the boss.
    wrong:
      нача́льника: Нача́льника is the genitive or accusative.
      нача́льник: The dictionary form cannot say "to the boss".
    why: The person who hears the explanation is in the dative.
  - id: 6
    tiles: Секрета́р пови́нен надрукува́ти моє́ резюме́.
    also:
      - Моє́ резюме́ пови́нен надрукува́ти секрета́р.
      - Секрета́р пови́нен моє́ резюме́ надрукува́ти.
      - Моє́ резюме́ секрета́р пови́нен надрукува́ти.
    en: The secretary has to print my CV.
    extra: [своє́, пови́нні]
    why: The CV is not the secretary's own, so it is моє́ and not своє́.
    grammar: svii-sebe
  - id: 7
    type: Якщо́ при́нтер не працю́є, (зверта́йтеся|зверні́ться) до секретаря́.
    also:
      - Якщо́ <при́нтер ~ не (працю́є|працюва́тиме)>, (то) (зверта́йтеся|зверні́ться) <до (секретаря́|секрета́рки) ~ (|по допомо́гу|за допомо́гою)>.
      - (Зверта́йтеся|Зверні́ться) <до (секретаря́|секрета́рки) ~ (|по допомо́гу|за допомо́гою)>, якщо́ <при́нтер ~ не працю́є>.
    en: If the printer isn't working, turn to the secretary for help. (polite)
    why: Зверта́тися takes до and the genitive.
    mistakes:
      Якщо́ при́нтер не працю́є, зверта́йтеся секретарю́: Зверта́тися needs до, as in до секретаря́.
    culture: at-work
  - id: 8
    fill: Я ношу́ ноутбу́к із _собо́ю_ на́віть у їда́льню.
    en: I carry my laptop with me even to the canteen.
    wrong:
      мно́ю: The one who carries is "I", so "with me" is із собо́ю.
    why: Себе́ points back to я, and its instrumental is собо́ю.
    grammar: svii-sebe
  - id: 9
    meaning: f> Наш ві́дділ над підзе́мним перехо́дом, і шум заважа́є.
    en: Our department is above an underpass, and the noise is a nuisance.
    wrong:
      - Our department is near an underpass, and the noise is a nuisance.
      - Our department is above an underpass, and the sun is a nuisance.
      - Our department is near an underpass, and the sun is a nuisance.
    why: Над is "above". Заважа́ти takes the dative, if you say who is bothered.
    grammar: place-prepositions
  - id: 10
    type: (Я) (пови́нен/пови́нна) надрукува́ти до́говір, (але́|проте́) (|я) не вмі́ю користува́тися при́нтером.
    also:
      - ((Я) (пови́нен|пови́нна|му́шу|ма́ю)|Мені́ (тре́ба|потрі́бно)) (надрукува́ти|роздрукува́ти|ви́друкувати) (до́говір|контра́кт|уго́ду), але́ (я) не (вмі́ю|зна́ю, як) користува́тися при́нтером.
    en: I must print the contract, but I don't know how to use the printer.
    why: Пови́нен and вмі́ю take an infinitive, and користува́тися takes the instrumental.
  - id: 11
    tiles: У на́шому ві́дділі всі працьови́ті.
    also:
      - <У на́шому ві́дділі ~ всі> працьови́ті.
      - Усі́ працьови́ті в на́шому ві́дділі.
    en: Everyone in our department is hard-working.
    extra: [ві́дділ, працьови́тий]
    why: Всі is plural, so the adjective ends in -і.
    grammar: adjectives
  - id: 12
    type: (Мій) (нача́льник|керівни́к|шеф|бос) приві́з ноутбу́к і поясни́в (мені́) пра́вила.
    also:
      - (Мій) (нача́льник|керівни́к|шеф|бос) приві́з ноутбу́к (|маши́ною|на маши́ні|автомобі́лем|на автомобі́лі|на авто́) і (<поясни́в ~ мені́> пра́вила|поясни́в пра́вила (мені́)).
      - (Моя́) (нача́льниця|керівни́ця) привезла́ ноутбу́к (|маши́ною|на маши́ні) і поясни́ла мені́ пра́вила.
    en: My boss brought a laptop by car and explained the rules to me.
    why: The rules are the object, and you are in the dative.
  - id: 13
    tiles: Коли́шній керівни́к прихо́див о сьо́мій.
    also:
      - Коли́шній керівни́к о сьо́мій прихо́див.
      - О сьо́мій прихо́див коли́шній керівни́к.
    en: The former manager used to come in at seven.
    extra: [прийшо́в, коли́сь]
    why: "\"Used to\" is a habit, so the verb is imperfective."
    grammar: motion-prefixes
