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
      - Том у готе́лі, а Е́мма на Майда́ні. = Tom is in the hotel, and Emma is on the Maidan.
  - id: 1
    meaning: Я чека́ю бі́ля готе́лю.
    en: I am waiting next to the hotel.
    wrong:
      - I am waiting in the hotel.
      - I am looking for the hotel.
      - I am waiting at the stop.
    why: Бі́ля takes the genitive, готе́лю. Inside it would be в готе́лі.
    grammar: genitive
  - id: 2
    listen: f> Я вже на ста́нції.
    en: I am already at the station.
    wrong:
      - Я вже на зупи́нці.
      - Я ще на ста́нції.
      - Я вже на Майда́ні.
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
      - Банк злі́ва, а готе́ль спра́ва. = The bank is on the left, and the hotel is on the right.
  - id: 4
    meaning: Вхід злі́ва, а ка́са всере́дині.
    en: The entrance is on the left, and the ticket office is inside.
    wrong:
      - The entrance is on the right, and the ticket office is inside.
      - The exit is on the left, and the ticket office is on the right.
    why: Злі́ва has the same root as ліво́руч. Всере́дині means inside.
    grammar: adverbs
  - dialogue: Two metres apart
    lines:
      - Том> Алло́, Е́ммо! Я на Майда́ні. А ти де? = Hello, Emma! I am on the Maidan. Where are you?
      - Е́мма> Я теж! Що ти ба́чиш? = Me too! What can you see?
      - Том> Злі́ва ста́нція метро́, спра́ва готе́ль. = On the left there is a metro station, on the right a hotel.
      - Е́мма> А кафе́ ба́чиш? Я всере́дині, стою́ в че́рзі. = And can you see a café? I am inside, standing in the queue.
      - Том> Я теж у че́рзі! Тут одна́ ді́вчина весь час гово́рить і гово́рить. = I am in a queue too! There is a girl here who just keeps talking and talking.
      - Е́мма> То́ме, це я. Приві́т! = Tom, that is me. Hi!
  - id: 5
    say: f> Я всере́дині, стою́ в че́рзі.
    en: I am inside, standing in the queue.
    ask: Where is Emma?
    right: In a queue indoors
    wrong:
      - In a queue at the stop
      - Next to the church
    why: Всере́дині is "inside", and в че́рзі is the locative of че́рга.
  - id: 6
    fill: Окса́на стої́ть у _че́рзі_.
    en: Oksana is standing in the queue.
    wrong:
      че́рга: After у, a place needs the locative.
      че́рги: Че́рги is the genitive, as after нема́є.
      це́ркві: У це́ркві means "in the church".
    why: The г of че́рга becomes з before the locative -і.
  - id: 7
    tiles: Зупи́нка спра́ва, бі́ля готе́лю.
    en: The stop is on the right, next to the hotel.
    also:
      - Зупи́нка бі́ля готе́лю, спра́ва.
      - (Спра́ва, бі́ля готе́лю,|Бі́ля готе́лю, спра́ва,) зупи́нка.
      - Спра́ва зупи́нка, бі́ля готе́лю.
      - Бі́ля готе́лю зупи́нка, спра́ва.
    extra: [злі́ва, готе́лі]
    why: Спра́ва gives the side, and бі́ля takes the genitive, готе́лю.
    grammar: genitive
  - id: 8
    tiles: Ви́бачте, яка́ це ста́нція?
    en: Excuse me, which station is this?
    also:
      - Ви́бачте, це яка́ ста́нція?
      - (Яка́ це|Це яка́) ста́нція, ви́бачте?
    extra: [яки́й, ста́нції]
    why: Ста́нція is feminine, so "which" is яка́.
    grammar: questions
  - id: 9
    dictation: Всере́дині до́вга че́рга.
    en: There is a long queue inside.
    why: The place comes first and the news last, with no word for "there is".
    grammar: no-to-be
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
  - id: 11
    type: Ми (|за́раз) на Майда́ні.
    en: We are on the Maidan.
    also:
      - За́раз ми на Майда́ні.
      - Ми на Майда́ні Незале́жності.
    why: Майда́н is an open space, so it takes на and adds -і.
    mistakes:
      Ми на Майда́н: To say where you are, add -і to Майда́н.
  - id: 12
    type: (Наш готе́ль|Готе́ль наш) (злі́ва|ліво́руч).
    en: Our hotel is on the left.
    also:
      - (Злі́ва|Ліво́руч) наш готе́ль.
      - Наш готе́ль (стої́ть|розташо́ваний|знахо́диться) (злі́ва|ліво́руч).
      - Наш готе́ль з лі́вого бо́ку.
    why: Готе́ль is masculine, so it takes наш. Both злі́ва and ліво́руч can say where it is.
    grammar: adverbs
