title: Short and fond names
summary: Why one person seems to have four names, and which of them you may use.
goals: [family, culture, curiosity]
body: |
  Most Ukrainian first names come in several sizes. There is the full one in the passport, an everyday short one, and any number of fond ones. О́льга is **О́ля** to her friends and **О́ленька** to her grandmother. Some are hard to guess: Олекса́ндр becomes **Сашко́**, and Катери́на becomes **Ка́тя** or **Катру́ся**.

  Use the name that a person gives you. If she says О́ля, you can too. The fond forms, with endings such as **-очка**, **-енька** and **-ик**, belong to family, partners and close friends. From a new acquaintance they sound too intimate, and you should not try them on your partner's parents.

  Short names change when you call someone, like any others: О́лю! Ка́тю! And if the family starts calling you То́мик or Е́ммочка, take it as very good news.
phrases:
  - Як до вас зверта́тися? = What should I call you?
  - f> Мо́жна про́сто О́ля. = Just Olia is fine.
  - Приві́т, О́лю! = Hi, Olia!
  - f> Ду́же приє́мно. = Pleased to meet you.
