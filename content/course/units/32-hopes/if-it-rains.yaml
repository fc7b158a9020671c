title: If it rains
situation: Tom and Oksana have one free Saturday before the wedding, and the forecast cannot make up its mind.
grammar: real-conditions
steps:
  - words: [piknik, vilnyi-chas, provesty-chas, litnii, inakshe]
  - pattern: If it happens
    text: After **якщо́**, use the future for what is still to come, although English has the present. The second half may start with **то**. **Іна́кше** says what will happen if not.
    examples:
      - Якщо́ бу́де спе́ка, то пої́демо на о́зеро. = If it is hot, we'll go to the lake.
      - f> Візьми́ плащ, іна́кше захворі́єш. = Take a raincoat, or you'll fall ill.
  - id: 1
    meaning: Якщо́ бу́де ві́льний час, пої́демо на пікні́к.
    en: If we have free time, we will go on a picnic.
    wrong:
      - If we have free time, we will go on a tour.
      - If we have good weather, we will go on a picnic.
      - If we have good weather, we will go on a tour.
    why: Бу́де is the future, because the free time is still to come.
  - words: [vystavka, halereia, festyval, vidbuvatysia]
  - id: 2
    say: f> Цей лі́тній фестива́ль відбува́ється в за́мку.
    en: This summer festival takes place in a castle.
    ask: What is it, and where?
    right: A summer festival in a castle
    wrong:
      - A summer festival in a gallery
      - A winter festival in a castle
      - A winter festival in a gallery
    why: Відбува́ється is "takes place", and лі́тній comes from лі́то.
    grammar: locative
  - dialogue: Plan A and plan B
    lines:
      - Окса́на> У субо́ту в нас наре́шті ві́льний час. Що бу́демо роби́ти? = On Saturday we have some free time at last. What shall we do?
      - Том> Якщо́ бу́де со́нячний день, зро́бимо пікні́к. = If it's a sunny day, we'll have a picnic.
      - Окса́на> Навря́д чи. Обіця́ють лі́тню грозу́, аж до ве́чора. = Not likely. They're forecasting a summer storm, right through to the evening.
      - Том> Тоді́ в галере́ю. Там відбува́ється фестива́ль схі́дної культу́ри. = Then to the gallery. There's a festival of Eastern culture going on.
      - Окса́на> І ви́ставка! Ті́льки ви́йдемо ра́но, іна́кше за́йде ма́ма зі спи́ском. = And an exhibition! Only let's leave early, or Mum will drop in with her list.
      - Том> А якщо́ вона́ обра́зиться? = And what if she takes offence?
      - Окса́на> Не обра́зиться. Це вона́ купи́ла нам квитки́. Три. = She won't. It was she who bought us the tickets. Three of them.
  - id: 3
    fill: Якщо́ за́втра _бу́де_ гроза́, пікніка́ не бу́де.
    en: If there is a storm tomorrow, there will be no picnic.
    wrong:
      є: Є is for now. Tomorrow needs the future, even after якщо́.
      була́: Була́ is the past.
    why: Tomorrow's storm is in the future, so якщо́ takes бу́де.
  - id: 4
    tiles: На мою́ ду́мку, фестива́ль був так собі́.
    en: In my opinion, the festival was so-so.
    extra: [моя́, була́]
    why: На мою́ ду́мку is a set phrase, and так собі́ never changes.
    also:
      - Фестива́ль, на мою́ ду́мку, був так собі́.
      - Фестива́ль був, на мою́ ду́мку, так собі́.
      - Фестива́ль був так собі́, на мою́ ду́мку.
    grammar: certainty
  - id: 5
    listen: Якщо́ знадоби́ться плащ, я дам свій.
    en: If you need a raincoat, I will give you mine.
    wrong:
      - Якщо́ знадоби́ться плащ, він дасть свій.
      - Якщо́ знадоби́вся плащ, я дам свій.
      - Якщо́ знадоби́вся плащ, він дасть свій.
    why: Both halves are in the future, знадоби́ться and дам.
  - id: 6
    tiles: Ди́вно, що в галере́ї нема́є ви́ставки.
    en: It is strange that there is no exhibition in the gallery.
    extra: [галере́ю, ви́ставка]
    why: В takes the locative, галере́ї, and нема́є the genitive, ви́ставки.
    also:
      - Ди́вно, що (нема́є ви́ставки|ви́ставки нема́є) в галере́ї.
      - Ди́вно, що (в галере́ї ви́ставки|ви́ставки в галере́ї) нема́є.
    grammar: genitive
  - id: 7
    fill: Ого́, що тут _відбува́ється_? Невже́ зно́ву сва́рка?
    en: Wow, what is going on here? Surely not another quarrel?
    wrong:
      відбу́деться: Відбу́деться is "will take place".
      відбуло́ся: Відбуло́ся is "took place".
    why: What is going on now needs the imperfective.
    grammar: aspect
  - id: 8
    type: Якщо́ (ми) не посва́римося, (то) (|ми) (до́бре|чудо́во|га́рно|ве́село) проведемо́ час.
    en: If we don't fall out, we will have a good time.
    why: Both halves are about the future, so both verbs are.
    also:
      - Якщо́ (ми) не (посва́римося|бу́демо свари́тися), (|то) ((|ми) (проведемо́ час (до́бре|га́рно|чудо́во)|(до́бре|га́рно|чудо́во) проведемо́ час)|нам бу́де (до́бре|ве́село)).
      - (Ми) (до́бре|чудо́во|га́рно) проведемо́ час, якщо́ (ми) не посва́римося.
    mistakes:
      Якщо́ ми не сва́римося, до́бре проведемо́ час: English has the present after "if", but Ukrainian needs the future, посва́римося.
  - id: 9
    fill: "f> Це _ви́няток_: у ві́льний час я зазвича́й сплю."
    en: "This is an exception: in my free time I usually sleep."
    wrong:
      ви́нятку: Ви́нятку is the genitive, as in без ви́нятку.
      ви́нятком: Ви́нятком is the instrumental. After це the noun does not change.
    why: After це the noun keeps its dictionary form.
    grammar: no-to-be
  - id: 10
    type: (Візьми́|Бери́) (|з собо́ю) (ліхта́р|ліхта́рик), (іна́кше|бо|а то|бо іна́кше) (ми) (заблука́ємо|загу́бимося|заблу́димося).
    en: Take a torch, otherwise we will get lost. (informal)
    why: Іна́кше brings in what will happen if you don't.
  - id: 11
    tiles: Якщо́ ти пожарту́єш, вона́ всміхне́ться.
    en: If you make a joke, she will smile.
    extra: [пожартува́в, всміхну́лася]
    why: Both are still to come, so both verbs are in the future.
    also:
      - Якщо́ пожарту́єш, вона́ всміхне́ться.
      - Вона́ всміхне́ться, якщо́ (ти) пожарту́єш.
  - id: 12
    meaning: Я зму́чений, тому́ відмовля́юся від пікніка́.
    en: I am worn out, so I am saying no to the picnic.
    wrong:
      - I am worn out, so I am saying no to the festival.
      - I am to blame, so I am saying no to the picnic.
      - I am to blame, so I am saying no to the festival.
    why: Тому́ brings in the result, and відмовля́тися takes від.
    grammar: cause-and-result
  - id: 13
    type: Якщо́ (|в ме́не) бу́де ві́льний час, (то) (|я) (піду́|пої́ду|сходжу́|прийду́) на фестива́ль.
    en: If I have free time, I will go to the festival.
    why: The free time is still to come, so it is бу́де. An event takes на.
    also:
      - Якщо́ (я) (ма́тиму|бу́ду ма́ти) ві́льний час, (|то) (я) (піду́|пої́ду) на фестива́ль.
      - (Я) (піду́|пої́ду) на фестива́ль, якщо́ ((в ме́не) бу́де|(я) ма́тиму) ві́льний час.
