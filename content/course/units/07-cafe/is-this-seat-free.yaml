title: Is this seat free?
situation: The restaurant is full at lunchtime, and Tom asks for somewhere to sit.
grammar: questions
steps:
  - words: [stolyk, mistse, poruch]
  - pattern: Is it free?
    text: "[Ві́льний](lesson:what-are-you-doing) and за́йнятий also describe tables and seats. They match the noun: сто́лик is **ві́льний**, and мі́сце is **ві́льне**. Point at a chair and ask, with your voice rising on that word."
    examples:
      - Це мі́сце ві́льне? = Is this seat free?
      - Сто́лик по́руч за́йнятий. = The next table is taken.
  - id: 1
    meaning: Сто́лик уже́ за́йнятий.
    en: The table is already taken.
    wrong:
      - The table is already free.
      - The seat is already taken.
      - The seat is already free.
    why: Сто́лик is a table in a café, and за́йнятий means that someone has it.
    grammar: adjectives
  - id: 2
    fill: Тут є _ві́льне_ мі́сце.
    en: There is a free seat here.
    wrong:
      ві́льний: Ві́льний is masculine, for сто́лик.
      за́йняте: За́йняте is taken.
      за́йнятий: За́йнятий is taken, and masculine.
    why: Мі́сце is neuter, so the adjective ends in -е.
    grammar: adjectives
  - id: 3
    type: (Ви́бачте|Перепро́шую|Проба́чте|Ви́бач|Проба́ч), (|але́) це <моє́ ~ мі́сце>.
    en: Excuse me, this is my seat.
    also:
      - Це моє́ мі́сце, (ви́бачте|перепро́шую|ви́бач|проба́чте).
    why: Мі́сце is neuter, so it takes моє́.
    mistakes:
      Ви́бачте, це моє́ мі́сто: That claims the whole city. A seat is мі́сце.
      Ви́бачте, це мій мі́сце: Мі́сце ends in -е and is neuter, so it takes моє́.
    grammar: possessives
  - words: [restoran, ofitsiant, zachekaty]
  - dialogue: A full house
    lines:
      - Том> До́брий день! У вас ^є ві́льний сто́лик? = Hello! Do you have a free table?
      - Офіціа́нт> За́раз нема́є. Зачека́йте тро́хи, будь ла́ска. = Not right now. Please wait a little.
      - Том> Шкода́, бо в ме́не мале́нька пере́рва. = That is a pity, because I only have a short break.
      - Жі́нка> Тут по́руч є мі́сце. = There is a seat here, next to me.
      - Том> Спра́вді? Дя́кую! Я тут упе́рше. Це ^відо́мий рестора́н? = Really? Thank you! It is my first time here. Is this a well-known restaurant?
      - Жі́нка> Ду́же! Але́ офіціа́нт тут оди́н. = Very! But there is only one waiter.
      - Том> Перепро́шую! Мо́жна меню́? = Excuse me! Could I have the menu?
      - Офіціа́нт> Зачека́йте секу́нду! = Wait a second!
  - id: 4
    say: Зачека́йте, будь ла́ска, тут.
    en: Please wait here.
    ask: What does the waiter want you to do?
    right: Wait here
    wrong:
      - Sit here
    why: Зачека́йте asks someone you call ви to wait a little. To a friend it is зачека́й.
    grammar: politeness
  - id: 5
    listen: Тут по́руч є рестора́н.
    en: There is a restaurant nearby.
    wrong:
      - Тут по́руч є туале́т.
      - Там по́руч є рестора́н.
      - Там по́руч є туале́т.
    why: По́руч is close by, within a few steps or a few doors.
    grammar: having
  - id: 6
    fill: Де наш _офіціа́нт_?
    en: Where is our waiter?
    wrong:
      рестора́н: Рестора́н is the restaurant.
      сто́лик: Сто́лик is a table.
      журналі́ст: Журналі́ст is a journalist.
    why: Офіціа́нт is the word for talking about him. To call him over, say перепро́шую.
    culture: getting-attention
  - id: 7
    tiles: <Зачека́йте ~ секу́нду, ~ будь ла́ска>.
    en: Wait a second, please. (polite)
    extra: [секу́нда, по́руч]
    why: Зачека́йте is for someone you call ви, and секу́нду says how long.
    grammar: politeness
  - id: 8
    tiles: Рестора́н (суча́сний і ти́хий|ти́хий і суча́сний).
    en: The restaurant is modern and quiet.
    also:
      - (Суча́сний і ти́хий|Ти́хий і суча́сний) рестора́н.
    extra: [сто́лик, ти́ха]
    why: Рестора́н is masculine, so both adjectives end in -ий.
    grammar: adjectives
  - id: 13
    tiles: <О́фіс ~ по́руч>, тому́ (ми) <обі́даємо ~ тут>.
    en: The office is nearby, so we have lunch here.
    also:
      - О́фіс по́руч, тому́ тут ми обі́даємо.
    extra: [бо, дале́ко]
    why: Тому́ brings in the result. Бо would bring in the reason.
    grammar: linking
  - id: 9
    type: (|Чи) У вас ^є ві́льний сто́лик?
    en: Do you have a free table? (polite)
    also:
      - (|Чи) Є (|у вас) ві́льний (сто́лик|стіл)?
      - (|Чи) Ві́льний сто́лик (|у вас) є?
      - (|Чи) (Ви) ма́єте ві́льний (сто́лик|стіл)?
      - (|Чи) У вас є (ві́льний стіл|ві́льні сто́лики).
    why: This is what you ask at the door. Сто́лик is masculine, so it is ві́льний.
    mistakes:
      У вас є ві́льне сто́лик: Сто́лик is masculine, so the adjective is ві́льний.
    grammar: having
  - id: 10
    say: f> Ви́бачте, це мі́сце ві́льне?
    en: Excuse me, is this seat free?
    ask: Your sister is sitting there. What do you answer?
    right: Ні, воно́ за́йняте.
    wrong:
      - Так, воно́ ві́льне.
    why: Мі́сце is neuter, so the seat is воно́, and "taken" is за́йняте.
  - id: 11
    type: (Наш сто́лик|Наш стіл|Сто́лик наш) тут, а (туале́т|вбира́льня) (по́руч|по́ряд|бли́зько|недале́ко|поблизу́).
    en: Our table is here, and the toilet is nearby.
    also:
      - Тут наш (сто́лик|стіл), (а|і) <туале́т ~ (по́руч|по́ряд|бли́зько)>.
      - Наш (сто́лик|стіл) тут, і <туале́т ~ (по́руч|по́ряд|бли́зько)>.
      - Наш (сто́лик|стіл) тут, а (по́руч|по́ряд) туале́т.
      - Ось наш (сто́лик|стіл), а туале́т (по́руч|по́ряд).
    why: Neither half needs a word for "is". А sets the two things side by side.
    grammar: no-to-be
  - id: 12
    tiles: Зачека́йте, <офіціа́нт ~ за́йнятий>.
    en: Hold on, the waiter is busy. (polite)
    also:
      - Офіціа́нт за́йнятий, зачека́йте.
    extra: [ві́льний, за́йняте]
    why: За́йнятий is "busy" for a person, and "taken" for a table.
    grammar: adjectives
