title: Along, through and past
summary: Four prepositions trace a route, each with its own case.
blocks:
  - text: |
      В and на say where you end up. These words say which way you go.
  - table:
      - Word | Meaning | Case | Example
      - по | along, around | locative | по сте́жці
      - че́рез | through, across | accusative | че́рез рі́чку
      - повз | past | accusative | повз ве́жу
      - вздовж | along the side of | genitive | вздовж стіни́
  - examples:
      - Іді́ть че́рез міст і повз це́ркву. = Go over the bridge and past the church.
      - f> Ми гуля́ли вздовж мо́ря. = We strolled along the sea.
  - text: |
      English "along" has two translations. You go **по** what is under your feet, and **вздовж** what is beside you. A boat goes по рі́чці, while you walk вздовж рі́чки.

      With ходи́ти, ї́здити or гуля́ти, по means "around": гуля́ти по мі́сту. After по, some nouns have this second locative in -у. The instrumental alone does the same work as по, and many people prefer it: іти́ **сте́жкою**, гуля́ти **мі́стом**.

      To say how far, add **до** with the genitive, or **аж до** if it is a long way.
  - examples:
      - Ми йшли лі́сом аж до о́зера. = We walked through the forest all the way to the lake.
      - f> Я люблю́ ходи́ти по го́рах. = I love walking in the mountains.
  - text: |
      **Watch out.** In the plural, по takes the locative in **-ах** or **-ях**, as в and на do: по го́рах, по ву́лицях.
exercises:
  - id: 1
    fill: Ми пройшли́ повз _форте́цю_.
    en: We walked past the fortress.
    wrong:
      форте́ці: Повз takes neither the genitive nor the locative.
      форте́цею: Форте́цею is the instrumental.
    why: Повз takes the accusative.
  - id: 2
    fill: Доро́га йде вздовж _о́зера_.
    en: The road runs along the lake.
    wrong:
      о́зеро: The accusative о́зеро would follow повз.
      о́зері: The locative о́зері would follow по.
    why: Вздовж takes the genitive.
  - id: 3
    fill: Авто́бус ї́де по цій _ву́лиці_.
    en: The bus goes along this street.
    wrong:
      ву́лицю: По meaning "along" does not take the accusative.
      ву́лицею: Ву́лицею would be right with ціє́ю and no по.
    why: По takes the locative.
  - id: 4
    fill: Сте́жка йде _че́рез_ по́ле.
    en: The path goes across the field.
    wrong:
      повз: Повз по́ле would go past it.
      вздовж: Вздовж would follow its edge, and would need по́ля.
    why: Че́рез goes from one side to the other.
  - id: 5
    fill: Тури́сти ходи́ли по _за́лах_ пала́цу.
    en: The tourists walked around the halls of the palace.
    wrong:
      за́лам: За́лам is the dative.
      за́лів: За́лів is the genitive.
    why: По takes the locative in the plural too.
  - id: 6
    fill: Кра́ще йти ціє́ю _сте́жкою_.
    en: It is better to go by this path.
    wrong:
      сте́жці: Сте́жці would need по цій.
      сте́жку: Іти́ takes no object.
    why: With no preposition, the route is in the instrumental.
