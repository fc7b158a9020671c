title: Where are you now?
situation: Tom and Emma are both on the Maidan, and still cannot find each other.
grammar: locative
steps:
  - words: [zupynka, stantsiia, maidan, hotel]
  - pattern: Where to meet
    text: Stops, stations and squares take **на**, and a hotel takes **в** or **у**. Nouns in -ія end in **-ії** in the locative, and зупи́нка changes its к to **ц**. "I am standing" is **я стою́**.
    examples:
      - Я стою́ на зупи́нці. = I am standing at the stop.
      - Ми на ста́нції метро́. = We are at the metro station.
      - Зупині́ть на зупи́нці, будь ла́ска. = Pull over at the bus stop, please.
      - Том у готе́лі, а Е́мма на Майда́ні. = Tom is in the hotel, and Emma is on the Maidan.
    rules:
      - { words: noun f, from: -ія, form: loc sg, to: -ії }
  - id: 1
    meaning: Я чека́ю бі́ля готе́лю.
    en: I am waiting next to the hotel.
    wrong:
      - I am waiting in the hotel.
      - I am standing next to the hotel.
      - I am standing in the hotel.
    why: Бі́ля takes the genitive, готе́лю. Inside it would be в готе́лі.
    grammar: genitive
  - id: 2
    listen: f> Я вже на ста́нції.
    en: I am already at the station.
    wrong:
      - Я вже на зупи́нці.
      - Я ще на ста́нції.
      - Я ще на зупи́нці.
    why: Ста́нція becomes ста́нції after на. It is the word for a metro station.
  - id: 3
    fill: Ми стоїмо́ на _зупи́нці_.
    en: We are standing at the stop.
    wrong:
      зупи́нка: To say where, the noun needs the locative.
      зупи́нки: Зупи́нки is the genitive, as after бі́ля.
    why: The к of зупи́нка becomes ц before the locative -і.
  - words: [zliva, sprava, vseredyni, cherha]
  - pattern: In the queue
    text: "Just as к becomes ц before -і, г becomes **з**: че́рга, but у че́р**зі**. **Злі́ва** and **спра́ва** say which side something is on, and never change."
    examples:
      - Я стою́ в че́рзі. = I am standing in the queue.
      - Я стою́ в че́рзі до лі́каря. = I am queuing to see the doctor.
      - Банк злі́ва, а готе́ль спра́ва. = The bank is on the left, and the hotel is on the right.
      - Вхід із лі́вого бо́ку, а ви́хід — із пра́вого. = The entrance is on the left side, and the exit is on the right.
  - id: 4
    meaning: Вхід злі́ва, а ка́са всере́дині.
    en: The entrance is on the left, and the ticket office is inside.
    wrong:
      - The entrance is on the right, and the ticket office is inside.
      - The exit is on the left, and the ticket office is inside.
      - The exit is on the right, and the ticket office is inside.
    why: Злі́ва has the same root as ліво́руч. Всере́дині means inside.
    grammar: adverbs
  - dialogue: Two metres apart
    lines:
      - Том> Алло́, Е́ммо! Я на Майда́ні. А ти де? = Hello, Emma! I am on the Maidan. Where are you?
      - Е́мма> Я теж! Що ти ба́чиш? = Me too! What can you see?
      - Том> Злі́ва ста́нція метро́, спра́ва готе́ль. = On the left there is a metro station, on the right a hotel.
      - Е́мма> А кафе́ ба́чиш? Я всере́дині, стою́ в че́рзі. = And can you see a café? I am inside, standing in the queue.
      - Том> Я теж у че́рзі! Тут яка́сь ді́вчина в роже́вій ша́пці весь час гово́рить. = I am in a queue too! There is some girl in a pink hat here who just keeps talking.
      - Е́мма> То́ме, це я. Приві́т! = Tom, that is me. Hi!
  - id: 5
    say: f> Я всере́дині, стою́ в че́рзі.
    en: I am inside, standing in the queue.
    ask: Where is she?
    right: In a queue indoors
    wrong:
      - In a queue outdoors
      - At a table indoors
      - At a table outdoors
    why: Всере́дині is "inside", and в че́рзі is the locative of че́рга.
  - id: 6
    fill: Окса́на стої́ть у _че́рзі_.
    en: Oksana is standing in the queue.
    wrong:
      че́рга: After у, a place needs the locative.
      це́ркві: У це́ркві means "in the church".
      це́рква: Це́рква is a church, and is not locative.
    why: The г of че́рга becomes з before the locative -і.
  - id: 14
    say: f> Приві́т! Як спра́ви? Ти де?
    en: Hi! How are you? Where are you?
    ask: You are fine, and at the stop. What do you answer?
    right: Норма́льно. Я на зупи́нці.
    wrong:
      - Норма́льно. Я на ста́нції.
      - Пога́но. Я на зупи́нці.
      - Пога́но. Я на ста́нції.
    why: Норма́льно is the everyday "fine". A bus or tram stop is зупи́нка, and a metro station is ста́нція.
  - id: 7
    tiles: Ще кі́лька ме́трів упере́д, зупи́нка спра́ва.
    en: A few more metres ahead. The stop is on the right.
    also:
      - Упере́д ще кі́лька ме́трів, <зупи́нка ~ спра́ва>.
      - Ще кі́лька ме́трів упере́д, спра́ва зупи́нка.
    extra: [злі́ва, ме́три]
    why: Спра́ва gives the side. After кі́лька, as after п'ять, метр takes -ів.
    grammar: adverbs
  - id: 8
    tiles: Ви́бачте, яка́ це ста́нція?
    en: Excuse me, which station is this?
    also:
      - Ви́бачте, це яка́ ста́нція?
      - (Яка́ це|Це яка́) ста́нція, ви́бачте?
    extra: [яки́й, ста́нції]
    why: Ста́нція is feminine, so "which" is яка́.
    grammar: questions
  - id: 15
    tiles: f> Я в сі́рому пальті́, стою́ бі́ля це́ркви.
    en: I am in a grey coat, standing by the church.
    also:
      - (Я) стою́ бі́ля це́ркви в сі́рому пальті́.
      - (Я) стою́ в сі́рому пальті́ бі́ля це́ркви.
    extra: [сі́рий, це́ркві]
    why: What you are wearing takes в and the locative, like a place. Бі́ля takes the genitive.
  - id: 10
    type: <(Я) чека́ю ~ на зупи́нці>.
    en: I am waiting at the stop.
    also:
      - Я на зупи́нці чека́ю.
      - (Я) чека́ю бі́ля зупи́нки.
      - (Я) за́раз чека́ю на зупи́нці.
    why: A stop takes на, and its locative is зупи́нці.
    mistakes:
      Я чека́ю на зупи́нку: На зупи́нку would mean waiting for the stop. At the stop is на зупи́нці.
  - id: 9
    dictation: Всере́дині до́вга че́рга.
    en: There is a long queue inside.
    why: The place comes first and the news last, with no word for "there is".
    grammar: no-to-be
  - id: 11
    type: Ми (|за́раз) на Майда́ні, (а|і) (ти де|де ти|ви де|де ви)?
    en: We are on the Maidan, and where are you?
    also:
      - За́раз ми на Майда́ні, (а|і) (ти де|де ти|ви де|де ви)?
    why: Майда́н is an open space, so it takes на and adds -і.
    mistakes:
      Ми на Майда́н, а ти де: To say where you are, add -і to Майда́н.
  - id: 12
    type: Наш готе́ль (злі́ва|ліво́руч|з лі́вого бо́ку), (а|і) (ста́нція|ста́нція метро́) — (спра́ва|право́руч|з пра́вого бо́ку).
    en: Our hotel is on the left, and the station is on the right. (a metro station)
    also:
      - (Злі́ва|Ліво́руч) наш готе́ль, (а|і) (спра́ва|право́руч) (ста́нція|ста́нція метро́).
      - Наш готе́ль (стої́ть|розташо́ваний|знахо́диться) (злі́ва|ліво́руч), (а|і) (ста́нція|ста́нція метро́) — (спра́ва|право́руч).
    why: Злі́ва and спра́ва say where something is. Ліво́руч and право́руч can do that too.
    grammar: adverbs
  - id: 13
    tiles: Моя́ сестра́ живе́ у Фра́нції, а брат — у Вели́кій Брита́нії.
    en: My sister lives in France, and my brother in Great Britain.
    also:
      - Моя́ сестра́ у Фра́нції живе́, а брат — у Вели́кій Брита́нії.
    extra: [Фра́нція, Вели́ка]
    why: Countries in -ія end in -ії too, like ста́нція. Вели́ка is an adjective, and becomes Вели́кій.
