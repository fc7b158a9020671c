title: Going places
summary: Ukrainian asks whether you go on foot or on wheels, and whether once or often.
blocks:
  - text: |
      English has one "go". Ukrainian says **іду́** when you walk and **ї́ду** when you ride or drive. Both are for one journey, under way or planned. For going regularly, or there and back, there is a second pair.
  - table:
      - Going | On foot | By transport
      - now | іти́ | ї́хати
      - я | іду́ | ї́ду
      - ти | іде́ш | ї́деш
      - regularly | ходи́ти | ї́здити
      - я | ходжу́ | ї́жджу
      - ти | хо́диш | ї́здиш
  - examples:
      - f> Куди́ ти йдеш? = Where are you going?
      - За́втра ми ї́демо до Льво́ва. = Tomorrow we are going to Lviv.
      - Я ходжу́ на робо́ту пі́шки. = I walk to work.
  - text: |
      **Де?** asks where you are, and **куди́?** asks where you are heading. The answers differ too. For a destination, **в** and **на** take the form you use after хо́чу (the accusative). **До** takes the "of" form (the genitive), and is the only choice for going to see a person.
  - table:
      - Де? (where) | Куди́? (where to)
      - у па́рку | у парк
      - на робо́ті | на робо́ту
      - у Льво́ві | до Льво́ва
      - у бабу́сі | до бабу́сі
      - вдо́ма | додо́му
  - text: |
      **Watch out.** Іду́ до Льво́ва says that you are walking all the way to Lviv. Listen for the y sound and the stress at the start of **ї́ду**. After a vowel, іду́ often shortens to **йду**.
exercises:
  - id: 1
    fill: Я _ї́ду_ до Льво́ва по́їздом.
    en: I am going to Lviv by train.
    wrong:
      іду́: Іду́ is for going on foot.
      ходжу́: Ходжу́ is for going on foot, and regularly.
    why: One journey by train takes ї́хати.
  - id: 2
    fill: За́раз він _іде́_ додо́му пі́шки.
    en: He is walking home now.
    wrong:
      ї́де: Ї́де is for transport, and пі́шки means on foot.
      ї́здить: Ї́здить is for regular trips by transport.
    why: One journey on foot, under way now, takes іти́.
  - id: 3
    fill: Ми ча́сто _ї́здимо_ до Оде́си.
    en: We often go to Odesa.
    wrong:
      хо́димо: Хо́димо would mean that you walk there.
      йдемо́: Йдемо́ is one journey, on foot.
    why: Repeated trips by transport take ї́здити.
  - id: 4
    fill: _Куди́_ ви ї́дете?
    en: Where are you going? (polite)
    wrong:
      Де: Де asks where someone is, not where they are heading.
      Зві́дки: Зві́дки asks where they are coming from.
    why: A destination is asked for with куди́.
  - id: 5
    fill: Я йду на _робо́ту_.
    en: I am going to work.
    wrong:
      робо́ті: На робо́ті means at work, once you are there.
      робо́та: The dictionary form cannot follow на.
    why: "For a destination, на takes the accusative: робо́ту."
  - id: 6
    fill: Ми ї́демо до _бабу́сі_.
    en: We are going to Grandma's.
    wrong:
      бабу́сю: Бабу́сю is the accusative, but до takes the genitive.
      бабу́ся: The dictionary form cannot follow до.
    why: Going to see a person takes до and the genitive.
