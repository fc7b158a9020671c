title: Viewing a flat
situation: Emma wants a place of her own. The owner shows her round.
grammar: locative
steps:
  - words: [spalnia, vanna, dush, balkon]
  - id: 1
    meaning: f> Тут є ва́нна і душ.
    en: There is a bath and a shower here.
    wrong:
      - There is a bath but no shower here.
      - There is a bedroom and a shower here.
      - There is a bath and a balcony here.
    why: Ва́нна is the bath itself, and душ is the shower.
    grammar: having
  - id: 2
    listen: Спа́льня мале́нька, але́ сві́тла.
    en: The bedroom is small but bright.
    wrong:
      - Ку́хня мале́нька, але́ сві́тла.
      - Спа́льня вели́ка і сві́тла.
    why: Спа́льня is the room for sleeping, from спа́ти.
    grammar: adjectives
  - pattern: Saying where
    text: "To say where something is, use **в** or **у** (in) or **на** (on) with the locative case. Most nouns end in **-і**: кварти́ра becomes у кварти́р**і**, and балко́н becomes на балко́н**і**. You have been using it since у Ки́єві. With ку́хня, people usually say на."
    examples:
      - У кварти́рі є балко́н. = There is a balcony in the flat.
      - Кіт у спа́льні. = The cat is in the bedroom.
      - Ма́ма на ку́хні. = Mum is in the kitchen.
  - id: 3
    fill: f> Я п'ю ка́ву на _балко́ні_.
    en: I drink coffee on the balcony.
    wrong:
      балко́н: For where you are, на needs the locative ending -і.
      балко́на: Балко́на is the genitive, as after нема́є.
    why: A masculine noun such as балко́н adds -і in the locative.
  - id: 4
    fill: У _спа́льні_ вели́ке вікно́.
    en: There is a big window in the bedroom.
    wrong:
      спа́льня: Спа́льня is the dictionary form. After у, a place needs the locative.
      спа́льню: Спа́льню is the object form, as after ба́чу.
    why: In the locative the -я of спа́льня gives way to -і.
  - words: [mebli, lizhko, internet, orenda, korydor, kovdra]
  - id: 5
    say: Скі́льки ко́штує оре́нда?
    en: How much is the rent?
    ask: Who is most likely to ask this?
    right: Someone viewing a flat
    wrong:
      - Someone buying furniture
      - Someone ordering lunch
    why: Оре́нда is renting, and also the money paid for it.
    grammar: questions
  - dialogue: A flat with a past
    lines:
      - Жі́нка> Захо́дьте! Ось ку́хня, а там спа́льня. = Come in! Here is the kitchen, and the bedroom is over there.
      - Е́мма> А ме́блі у спа́льні є? = And is there furniture in the bedroom?
      - Жі́нка> Є нове́ лі́жко і стіл. Інтерне́т теж є. = There is a new bed and a table. There is internet too.
      - Е́мма> Чудо́во. А що це на балко́ні? = Great. And what is that on the balcony?
      - Жі́нка> Стара́ ва́нна. Там тепе́р помідо́ри. = The old bath. There are tomatoes in it now.
      - Е́мма> Ціка́ва кварти́ра! Скі́льки ко́штує оре́нда? = An interesting flat! How much is the rent?
      - Жі́нка> Двана́дцять ти́сяч. Помідо́ри — подару́нок! = Twelve thousand. The tomatoes are a gift!
  - id: 6
    say: f> На балко́ні стара́ ва́нна.
    en: There is an old bath on the balcony.
    ask: Where is the old bath?
    right: On the balcony
    wrong:
      - In the bedroom
      - In the kitchen
    why: На балко́ні is "on the balcony". The place often comes first, and the news last.
  - id: 7
    fill: Ме́блі тут _нові́_.
    en: The furniture here is new.
    wrong:
      нови́й: '"Furniture" is singular in English, but ме́блі is plural.'
      нова́: Нова́ is for one feminine thing.
    why: Ме́блі is always plural, so its adjective ends in -і.
    grammar: plurals
  - id: 8
    tiles: У спа́льні (є) вели́ке лі́жко.
    en: There is a big bed in the bedroom.
    also:
      - Вели́ке лі́жко є у спа́льні.
      - Є <у спа́льні ~ вели́ке лі́жко>.
    extra: [спа́льня, вели́кий]
    why: The place is у спа́льні. Лі́жко is neuter, so it takes вели́ке.
  - id: 9
    dictation: Оре́нда ду́же дорога́.
    en: The rent is very expensive.
    why: Оре́нда is feminine, so the adjective is дорога́.
    grammar: adjectives
  - id: 10
    type: (У|Чи у) кварти́рі ^є інтерне́т?
    en: Is there internet in the flat?
    also:
      - (|Чи) Є <у кварти́рі ~ інтерне́т>?
      - (|Чи) Інтерне́т <у кварти́рі ~ є>?
      - (|Чи) У кварти́рі інтерне́т є?
      - (|Чи) Кварти́ра ма́є інтерне́т?
    why: Кварти́ра becomes кварти́рі after у. Є asks whether the thing is there at all.
    mistakes:
      У кварти́ра є інтерне́т: To say where, change the -а of кварти́ра to -і.
  - id: 11
    type: Е́мма (|за́раз) (на|у) ку́хні.
    en: Emma is in the kitchen.
    also:
      - (На|У) ку́хні Е́мма.
      - За́раз Е́мма (на|у) ку́хні.
    why: Ку́хня becomes ку́хні. На ку́хні is the usual phrase, and в ку́хні is right too.
    mistakes:
      Е́мма на ку́хня: After на, a place takes the locative, ку́хні.
  - id: 12
    type: <Душ ~ не працю́є>.
    en: The shower is not working.
    why: Things "work" with the same verb as people do, працюва́ти.
    grammar: negation
