title: A family from Kharkiv
situation: A woman comes to the centre for children's clothes, and Tom lets her say as much as she wants to.
grammar: requests-and-offers
steps:
  - words: [kharkiv, pereselenets, piatero, odiahnuty, nazyvaty]
  - id: 1
    say: f> Ми переселе́нці з Ха́ркова, нас п'я́теро.
    en: We are displaced people from Kharkiv. There are five of us.
    ask: Where are they from, and how many are they?
    right: From Kharkiv, five people
    wrong:
      - From Kharkiv, four people
      - From Crimea, five people
      - From Crimea, four people
    why: Ха́рків becomes Ха́ркова after з, and нас п'я́теро is "there are five of us".
    grammar: declined-numerals
  - words: [vtratyty, zruinuvaty, okupatsiia, step, vidviduvaty]
  - id: 2
    meaning: Дрон зруйнува́в книга́рню, яку́ ми ча́сто відві́дували.
    en: A drone destroyed the bookshop that we often visited.
    wrong:
      - A drone destroyed the bookshop that we occasionally visited.
      - A drone destroyed the bakery that we often visited.
      - A drone destroyed the bakery that we occasionally visited.
    why: Зруйнува́в is one event, and відві́дували is a habit.
    grammar: past-habits
  - pattern: Offer, and leave the choice
    text: "**Ви не про́ти, якщо́…?** asks before you act. **Якщо́ хо́чете…** leaves the other person free to say no."
    examples:
      - Ви не ^про́ти, якщо́ я допоможу́? = Do you mind if I help?
      - f> Якщо́ хо́чете, я зачека́ю. = If you like, I'll wait.
  - dialogue: A jacket for September
    lines:
      - Жі́нка> Мені́ тре́ба одягну́ти діте́й до шко́ли. Ми з Ха́ркова, тепе́р пості́йно переїжджа́ємо. = I need to get the children clothes for school. We are from Kharkiv, and now we are always moving.
      - Том> Ви не ^про́ти, якщо́ я покажу́ вам ку́ртки? Ви́бір вели́кий. = Do you mind if I show you the jackets? There's a big choice.
      - Жі́нка> Дя́кую. О́бстріл зруйнува́в наш буди́нок, ми втра́тили все. Зате́ всі живі́. = Thank you. An attack destroyed our building, and we lost everything. But we are all alive.
      - Том> Співчува́ю. Це ва́жко на́віть уяви́ти. = I am so sorry. It is hard even to imagine.
      - Жі́нка> А на́ша да́ча в окупа́ції. Чолові́к сам її́ побудува́в. Там степ і морське́ пові́тря. = And our summer house is under occupation. My husband built it himself. It's all steppe and sea air there.
      - Том> Якщо́ хо́чете, розкажі́ть про не́ї. = Tell me about it, if you like.
      - Жі́нка> Дя́кую, що запита́ли. Нас усі́ назива́ють переселе́нцями, а ми про́сто мрі́ємо поверну́тися. = Thank you for asking. Everyone calls us displaced people, but we just dream of going back.
  - id: 3
    listen: f> Ї́хнє село́ в степу́ було́ в окупа́ції.
    en: Their village in the steppe was under occupation.
    wrong:
      - Ї́хнє село́ в степу́ до́сі в окупа́ції.
    why: Було́ puts the occupation in the past.
    grammar: past
  - id: 4
    fill: Ви не про́ти, _якщо́_ я запита́ю про Ха́рків?
    en: Do you mind if I ask about Kharkiv?
    wrong:
      якби́: Якби́ is for what is not real, and needs a past form.
      щоб: Щоб gives a purpose, and never takes the future.
    why: Якщо́ with the future asks about something that you really mean to do.
  - id: 5
    tiles: f> Не хо́четься переїжджа́ти, але́ ви́бору нема́є.
    also:
      - <Не хо́четься ~ переїжджа́ти>, але́ <ви́бору ~ нема́є>.
    en: I don't feel like moving, but there is no choice.
    extra: [ви́бір, хо́чуть]
    why: Нема́є takes the genitive, ви́бору.
    grammar: genitive
  - id: 6
    type: Вони́ втра́тили (|свій) (дім|буди́нок), (але́|та|проте́|одна́к) не (втра́тили наді́ї|втра́тили наді́ю|наді́ю).
    also:
      - (Вони́) втра́тили ((свій) (дім|буди́нок)|(свою́) (домі́вку|осе́лю)|(своє́) житло́), (але́|та|проте́|одна́к) <не втра́тили ~ (наді́ї|наді́ю)>.
      - Вони́ втра́тили (свій) (дім|буди́нок), (але́|проте́|одна́к) вони́ не втра́тили (наді́ї|наді́ю).
      - Вони́ втра́тили (житло́|домі́вку|осе́лю), (але́|та|проте́) не наді́ю.
    en: They lost their home, but did not lose hope.
    why: A home is lost with втра́тити, not загуби́ти. After не the object is often genitive.
    grammar: past-aspect
  - id: 7
    fill: Сусі́ди назива́ють його́ _профе́сором_.
    en: The neighbours call him the professor.
    wrong:
      профе́сора: Його́ is already the object. The label is in the instrumental.
      профе́сорові: Профе́сорові is the dative, "to the professor".
    why: What you call someone is in the instrumental.
    grammar: roles
  - id: 8
    say: f> Одягни́ светр, тут і́нший клі́мат!
    en: Put on a sweater, the climate is different here!
    ask: What should the child do, and why?
    right: Put on a sweater, because of the climate
    wrong:
      - Put on a sweater, because of the wind
      - Take a sweater, because of the climate
      - Take a sweater, because of the wind
    why: Одягни́ is the ти command of одягну́ти.
    grammar: command-aspect
  - id: 9
    type: (Ми) мрі́ємо (побудува́ти|збудува́ти) нову́ да́чу в степу́.
    also:
      - (Ми) мрі́ємо (про те, щоб (побудува́ти|збудува́ти)|звести́) нову́ да́чу в степу́.
      - (Ми) мрі́ємо (побудува́ти|збудува́ти) (в степу́ нову́ да́чу|нови́й (лі́тній|да́чний|заміськи́й) буди́нок у степу́).
    en: We dream of building a new dacha in the steppe.
    why: Мрі́яти takes an infinitive, and "in the steppe" is у степу́.
    grammar: locative
  - id: 10
    tiles: Ді́тям тре́ба відві́дувати психо́лога.
    also:
      - <Ді́тям тре́ба ~ відві́дувати психо́лога>.
      - Тре́ба ді́тям відві́дувати психо́лога.
      - Ді́тям тре́ба психо́лога відві́дувати.
    en: The children need to see a psychologist regularly.
    extra: [ді́ти, психо́лог]
    why: Відві́дувати is imperfective, for repeated visits.
    grammar: advice
  - id: 11
    type: Це було́ (важке́|складне́|нелегке́|тяжке́|непросте́) рі́шення, (а́дже|бо|тому́ що|оскі́льки) (ми) лю́бимо Ха́рків.
    also:
      - Рі́шення було́ (важке́|важки́м|складне́|складни́м), (а́дже|бо|тому́ що) (ми) лю́бимо Ха́рків.
      - Це було́ (важки́м|складни́м) рі́шенням, (а́дже|бо|тому́ що) (ми) лю́бимо Ха́рків.
    en: It was a hard decision, because we love Kharkiv.
    why: Рі́шення is neuter, so it is було́ важке́.
    grammar: cause-and-result
  - id: 12
    fill: Нам _су́мно_, бо ми дале́ко від Ха́ркова.
    en: We are sad, because we are far from Kharkiv.
    wrong:
      сумні́: Сумні́ would go with ми, not нам.
      сумни́й: Сумни́й describes one man.
    why: A feeling in -о takes the person in the dative, нам.
    grammar: dative
  - id: 13
    tiles: f> Ми ви́їхали ра́ннім по́тягом пі́сля ви́бухів.
    also:
      - <Ми ви́їхали ~ ра́ннім по́тягом ~ пі́сля ви́бухів>.
      - Пі́сля ви́бухів ми ра́ннім по́тягом ви́їхали.
    en: We left on an early train after the explosions.
    extra: [ра́нній, ви́бухи]
    why: How you travel is in the instrumental, and пі́сля takes the genitive.
    grammar: motion-prefixes
