title: What is your city like?
situation: Over tea, Vasyl wants to know how Tom's home town measures up to Kyiv.
grammar: adjectives
steps:
  - words: [ridnyi, stolytsia, richka, dnipro]
  - id: 1
    meaning: Ки́їв — моє́ рі́дне мі́сто.
    en: Kyiv is my home town.
    wrong:
      - Kyiv is my favourite city.
      - Kyiv is our home town.
      - Kyiv is our favourite city.
    why: Рі́дне мі́сто is the town where you were born or grew up.
  - id: 2
    listen: Дніпро́ — вели́ка рі́чка.
    en: The Dnipro is a big river.
    wrong:
      - Дніпро́ — вели́ке мі́сто.
    why: Вели́ка matches рі́чка, which is feminine. There is a city called Dnipro too.
  - id: 3
    fill: Ки́їв — _на́ша_ столи́ця.
    en: Kyiv is our capital.
    wrong:
      наш: Ки́їв is masculine, but "our" belongs to столи́ця.
      на́ше: На́ше would suit мі́сто.
    why: На́ша matches столи́ця, which is feminine, and not Ки́їв.
    grammar: possessives
  - words: [suchasnyi, vidomyi, tykhyi, tsikavyi]
  - pattern: Asking about a place
    text: "Мі́сто is neuter, so you ask **яке́** and answer with adjectives in **-е**. A city's own name has its own gender: Ки́їв and Львів are masculine, and Оде́са is feminine."
    examples:
      - Яке́ ва́ше мі́сто? = What is your city like?
      - Воно́ ти́хе й суча́сне. = It is quiet and modern.
      - Львів стари́й і ціка́вий. = Lviv is old and interesting.
  - id: 4
    fill: _Яке́_ ва́ше рі́дне мі́сто?
    en: What is your home town like?
    wrong:
      Яки́й: Яки́й is for a masculine noun such as парк.
      Яка́: Яка́ is for a feminine noun such as столи́ця.
    why: Мі́сто is neuter, so the question word is яке́.
    grammar: questions
  - id: 5
    say: Моє́ мі́сто не ду́же відо́ме, але́ ціка́ве.
    en: My town isn't very famous, but it's interesting.
    ask: What does he claim for his town?
    right: It is interesting
    wrong:
      - It is very famous
      - It is very modern
      - It is quiet
    why: Не ду́же plays down відо́ме, famous, and але́ brings in the good news.
  - id: 6
    fill: На́ша ву́лиця ду́же _ти́ха_.
    en: Our street is very quiet.
    wrong:
      ти́хе: Ти́хе would suit мі́сто or село́.
      ти́хий: Ти́хий would suit парк.
    why: Ву́лиця is feminine, so the adjective ends in -а.
  - dialogue: Whose river is bigger?
    lines:
      - Васи́ль> То́ме, яке́ ва́ше рі́дне мі́сто? Це столи́ця? = Tom, what is your home town like? Is it the capital?
      - Том> Ні, воно́ мале́ньке й ти́хе, але́ суча́сне. = No, it's small and quiet, but modern.
      - Васи́ль> А рі́чка там є? = And is there a river there?
      - Том> Є, але́ не ду́же відо́ма. = There is, but not a very famous one.
      - Васи́ль> А в нас Дніпро́! Яка́ рі́чка! = And we have the Dnipro! What a river!
      - Том> Так, Ки́їв — ду́же га́рне й ціка́ве мі́сто. = Yes, Kyiv is a very beautiful and interesting city.
      - Васи́ль> Іри́но, яки́й розу́мний хло́пець! = Iryna, what a clever young man!
  - id: 7
    tiles: Це ду́же відо́мий музе́й.
    also:
      - Це музе́й ду́же відо́мий.
    en: This is a very famous museum.
    extra: [відо́ма, відо́ме]
    why: Музе́й ends in the consonant й and is masculine, so it takes відо́мий.
  - id: 8
    tiles: Ки́їв — вели́ке суча́сне мі́сто.
    also:
      - Ки́їв — суча́сне вели́ке мі́сто.
      - Ки́їв — мі́сто <вели́ке ~ суча́сне>.
    en: Kyiv is a big modern city.
    extra: [вели́кий, суча́сний]
    why: Both adjectives match мі́сто, so they end in -е.
  - id: 13
    tiles: Кана́да — вели́ка краї́на, пра́вда?
    also:
      - Кана́да — краї́на вели́ка, пра́вда?
      - Пра́вда, Кана́да — вели́ка краї́на?
    en: Canada is a big country, isn't it?
    extra: [вели́кий, вели́ке]
    why: Краї́на is feminine, so it is вели́ка.
  - id: 9
    type: Моє́ рі́дне мі́сто — (|це) Оде́са.
    also:
      - Оде́са — (|це) моє́ рі́дне мі́сто.
    en: My home town is Odesa.
    why: Мі́сто is neuter, so it takes моє́ and рі́дне.
    mistakes:
      Мій рі́дний мі́сто — Оде́са: "Мі́сто is neuter: моє́ рі́дне мі́сто."
  - id: 10
    type: Львів — (|це) ціка́ве мі́сто.
    also:
      - Львів — (|це) мі́сто ціка́ве.
      - Львів є ціка́вим мі́стом.
    en: Lviv is an interesting city.
    why: The adjective matches мі́сто, not Львів.
    mistakes:
      Львів — ціка́вий мі́сто: Львів is masculine, but the adjective belongs to the neuter мі́сто.
  - id: 14
    meaning: f> Моє́ рі́дне село́ дале́ко, але́ воно́ ду́же га́рне.
    en: My home village is far away, but it is very beautiful.
    wrong:
      - My home village is close by, and it is very quiet.
      - My home village is far away, but it is very quiet.
      - My home village is close by, and it is very beautiful.
    why: Рі́дне suits a village as well as a town, and воно́ stands for село́.
  - id: 11
    type: (|Чи) <Там ~ ^є> (рі́чка|ріка́)?
    also:
      - (Рі́чка|Ріка́) <там ~ є>?
      - Там (рі́чка|ріка́) є?
      - (|Чи) Є (рі́чка|ріка́) там?
      - А рі́чка там є?
      - А <там ~ є> рі́чка?
    en: Is there a river there?
    why: Є asks whether something exists, and там says where.
    grammar: having
  - id: 15
    say: Яка́ ва́ша столи́ця?
    en: What is your capital like?
    ask: What could you answer?
    right: Ти́ха й суча́сна.
    wrong:
      - Ти́хе й суча́сне.
      - Ти́хий і суча́сний.
      - Ти́хі й суча́сні.
    why: Столи́ця is feminine, so its adjectives end in -а.
  - id: 12
    dictation: Ки́їв — це столи́ця.
    en: Kyiv is the capital.
    why: Столи́ця ends in -ця, like ву́лиця.
    grammar: no-to-be
