title: Viewing a flat
situation: Emma wants a place of her own. The owner shows her round.
grammar: locative
steps:
  - words: [spalnia, vanna, dush, balkon]
  - id: 1
    meaning: f> Тут є ва́нна, але́ нема́є балко́на.
    en: There is a bath here, but no balcony.
    wrong:
      - There is a shower here, but no balcony.
      - There is a bath here, but no bedroom.
      - There is a shower here, but no bedroom.
    why: Ва́нна is the bath itself, and a shower is душ. After нема́є, балко́н adds -а.
    grammar: having
  - id: 2
    listen: Спа́льня мале́нька, але́ сві́тла.
    en: The bedroom is small but bright.
    wrong:
      - Ку́хня мале́нька, але́ сві́тла.
      - Спа́льня мале́нька, але́ те́пла.
      - Ку́хня мале́нька, але́ те́пла.
    why: Спа́льня is the room for sleeping, from спа́ти.
    grammar: adjectives
  - pattern: Saying where
    text: "To say where something is, use **в** or **у** (in) or **на** (on) with the locative case. Most nouns end in **-і**: кварти́ра becomes у кварти́р**і**, and балко́н becomes на балко́н**і**. You have been using it since [у Ки́єві](lesson:where-i-live). With ку́хня, people usually say на."
    examples:
      - У кварти́рі є балко́н. = There is a balcony in the flat.
      - Кіт у спа́льні. = The cat is in the bedroom.
      - Ма́ма на ку́хні. = Mum is in the kitchen.
    rules:
      - { words: noun, from: -а, form: loc sg, to: -і, most: true }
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
    say: f> Оре́нда — шістна́дцять ти́сяч, а інтерне́т окре́мо.
    en: The rent is sixteen thousand, and the internet is extra.
    ask: What is the rent, and does it cover the internet?
    right: 16,000, without internet
    wrong:
      - 16,000, including internet
      - 19,000, without internet
      - 19,000, including internet
    why: Шістна́дцять is sixteen. Окре́мо, "separately", means that the internet is paid on top.
    grammar: numbers
  - dialogue: A flat with a past
    lines:
      - Жі́нка> Захо́дьте! Це коридо́р, ось ку́хня, а там спа́льня. = Come in! This is the hallway, here is the kitchen, and the bedroom is over there.
      - Е́мма> А ме́блі в спа́льні є? = And is there furniture in the bedroom?
      - Жі́нка> Є нове́ лі́жко й те́пла ко́вдра. Інтерне́т теж є. = There is a new bed and a warm duvet. There is internet too.
      - Е́мма> Чудо́во. А що це на балко́ні? = Great. And what is that on the balcony?
      - Жі́нка> Стара́ ва́нна. Там тепе́р помідо́ри. = The old bath. There are tomatoes in it now.
      - "Е́мма> Ціка́ва кварти́ра! Ще одне́ пита́ння: скі́льки ко́штує оре́нда? = An interesting flat! One more question: how much is the rent?"
      - Жі́нка> Двана́дцять ти́сяч. Раху́нок за во́ду — окре́мо, а помідо́ри — подару́нок! = Twelve thousand. The water bill is separate, and the tomatoes are a gift!
  - id: 6
    say: f> Холоди́льник у коридо́рі, бо на ку́хні ма́ло мі́сця.
    en: The fridge is in the hallway, because there is not much room in the kitchen.
    ask: Where is the fridge?
    right: In the hallway
    wrong:
      - In the bedroom
      - In the kitchen
      - On the balcony
    why: У коридо́рі is the locative of коридо́р. The kitchen is only where it would not fit.
  - id: 7
    fill: Ме́блі тут _нові́_.
    en: The furniture here is new.
    wrong:
      нови́й: "\"Furniture\" is singular in English, but ме́блі is plural."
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
  - id: 15
    tiles: Вісімсо́т є́вро? А мо́жна тро́хи ме́нше?
    en: Eight hundred euros? Could you make it a bit less?
    also:
      - Вісімсо́т є́вро? (А) <мо́жна ~ тро́хи ме́нше>?
    extra: [бі́льше, вісімдеся́т]
    why: Є́вро never changes after a number. Мо́жна тро́хи ме́нше is a polite way to haggle over the rent.
    grammar: numbers
  - id: 9
    dictation: Оре́нда дорога́, хоча́ ме́блі старі́.
    en: The rent is expensive, although the furniture is old.
    why: Оре́нда is feminine and ме́блі is plural, and each adjective matches its noun.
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
  - id: 12
    type: На жаль, <душ ~ не працю́є>.
    en: Unfortunately the shower is not working.
    also:
      - Душ, на жаль, не працю́є.
      - Душ не працю́є, на жаль.
    why: Things "work" with the same verb as people do, працюва́ти.
    grammar: negation
  - id: 11
    type: Е́мма (|за́раз) (на|у) ку́хні, (а|і) (го́сті|її́ го́сті) (|за́раз) на балко́ні.
    en: Emma is in the kitchen, and the guests are on the balcony.
    why: Both places end in -і. На ку́хні is the usual phrase, and в ку́хні is right too.
    mistakes:
      Е́мма на ку́хня, а го́сті на балко́н: "After на, a place takes the locative: ку́хні, балко́ні."
  - id: 13
    type: (Мені́ потрі́бна ко́вдра|Мені́ тре́ба ко́вдру|Мені́ тре́ба ко́вдра|Потрі́бна ко́вдра|Тре́ба ко́вдру) й (|потрі́бен) ча́йник.
    en: I need a duvet and a kettle.
    also:
      - (Мені́ потрі́бні|Потрі́бні) ко́вдра й ча́йник.
    why: Потрі́бна matches ко́вдра, the first thing on the list. The plural потрі́бні is right too.
    grammar: adjectives
  - id: 14
    say: f> У кімна́ті ^є ме́блі?
    en: Is there furniture in the room?
    ask: Which reply fits?
    right: Так, стіл і стіле́ць.
    wrong:
      - Так, душ і ва́нна.
      - Так, ніж і ло́жка.
    why: Ме́блі is furniture, so a table and a chair answer the question. У кімна́ті is the locative of кімна́та.
