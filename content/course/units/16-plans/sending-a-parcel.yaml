title: Sending a parcel
situation: Oksana sends the presents ahead to Grandma's village, and settles at the post office who will collect them.
grammar: future
steps:
  - words: [pidpys, informatsiia, domovylysia]
  - id: 1
    meaning: Тут потрі́бен ваш пі́дпис.
    en: We need your signature here.
    wrong:
      - We need his signature here.
      - We need your passport here.
      - We need his passport here.
    why: Пі́дпис comes from писа́ти. It is masculine, so it takes потрі́бен.
    grammar: modals
  - id: 2
    listen: Уся́ інформа́ція бу́де в іме́йлі.
    en: All the information will be in the email.
    wrong:
      - Уся́ інформа́ція була́ в іме́йлі.
      - Уся́ інформа́ція бу́де на са́йті.
      - Уся́ інформа́ція була́ на са́йті.
    why: Інформа́ція is feminine, so "all" is вся or уся́.
  - id: 14
    meaning: Що всере́дині? — Соро́чка й словни́к.
    en: What's inside? — A shirt and a dictionary.
    wrong:
      - What's inside? — A skirt and a dictionary.
      - What's inside? — A shirt and a newspaper.
      - What's inside? — A skirt and a newspaper.
    why: You will be asked this at the counter. Всере́дині is "inside".
    grammar: questions
  - id: 3
    say: Зустрі́немося пе́ред по́штою о шо́стій?
    en: Shall we meet in front of the post office at six?
    ask: That suits you. What do you say?
    right: Домо́вилися!
    wrong:
      - На жаль, не змо́жу.
    why: Домо́вилися, "we have agreed", closes any arrangement.
    grammar: instrumental
  - dialogue: At the post office
    lines:
      - Чолові́к> До́брий день! Що у вас у коро́бці? = Hello! What have you got in the box?
      - Окса́на> Подару́нки. Рушники́, ми́ло, ша́хи для ді́да й гра для діте́й. = Presents. Towels, soap, a chess set for Grandpa and a game for the children.
      - Чолові́к> Два кілогра́ми чоти́риста гра́мів, дев'яно́сто гри́вень. Хто отри́має коро́бку? = Two kilos four hundred grams, ninety hryvnias. Who will collect the box?
      - Окса́на> Напе́вно, бабу́ся. Але́ до по́шти два кіломе́три че́рез по́ле. = Grandma, probably. But it's two kilometres across a field to the post office.
      - Чолові́к> Мо́же прийти́ хтось і́нший, з докуме́нтом. Інформа́ція бу́де в повідо́мленні. = Someone else can come, with ID. The information will be in a text.
      - Окса́на> Тоді́ при́йде сусі́д. Я йому́ подзвоню́. = Then the neighbour will come. I will give him a call.
      - Чолові́к> Домо́вилися. Ось тут да́та й пі́дпис. = Agreed. The date and your signature here.
      - Окса́на> Будь ла́ска. Сподіва́юся, дід не бу́де відкрива́ти коро́бку рані́ше! = There you are. I hope Grandpa won't go opening the box early!
  - id: 4
    say: Це міжнаро́дний лист, тому́ вони́ отри́мають його́ че́рез два ти́жні.
    en: It is an international letter, so they will get it in two weeks.
    ask: When will the letter arrive?
    right: In two weeks
    wrong:
      - In three weeks
      - In two days
      - In three days
    why: Отри́мають is the future of отри́мати, and че́рез два ти́жні is "in two weeks".
  - id: 5
    fill: Мені́ потрі́бна _інформа́ція_ про ці́ни.
    en: I need some information about prices.
    wrong:
      інформа́цію: Інформа́цію is the object form, but with потрі́бна the thing you need is the subject.
      інформа́цією: Інформа́цією is the instrumental, as in з інформа́цією.
    why: Інформа́ція is feminine, so it takes потрі́бна and keeps its dictionary form.
    grammar: modals
  - id: 6
    tiles: ^Мо́жна зали́шити коро́бку тут?
    also:
      - <Мо́жна ~ тут> <зали́шити ~ коро́бку>?
      - Мо́жна <зали́шити ~ коро́бку> тут?
      - Мо́жна (зали́шити тут коро́бку|коро́бку тут зали́шити)?
      - Коро́бку мо́жна <тут ~ зали́шити>?
    en: May I leave the box here?
    extra: [зали́шитися, коро́бка]
    why: Зали́шити is to leave something. With -ся it would mean to stay.
    grammar: accusative
  - id: 7
    type: (Я) (забу́в|забу́ла) адре́су, (але́|проте́) (|я) (спита́ю|запита́ю) (ма́му|в ма́ми).
    also:
      - (Я) адре́су (забу́в|забу́ла), (але́|проте́) (я) <(спита́ю|запита́ю) ~ (ма́му|в ма́ми)>.
      - (Я) (забу́в|забу́ла) адре́су, (але́|проте́) (я) (ма́му|в ма́ми) (спита́ю|запита́ю).
    en: I have forgotten the address, but I will ask Mum.
    why: Both verbs are perfective, one in the past and one in the future.
    grammar: aspect
  - id: 8
    fill: У коро́бці нова́ _поду́шка_ для бабу́сі.
    en: In the box there is a new pillow for Grandma.
    wrong:
      поду́шку: Поду́шку is the object form, but here the pillow is the subject.
      ко́вдра: Ко́вдра is a blanket.
      ко́вдру: Ко́вдру is a blanket, as an object.
    why: The pillow is what is there, so it keeps its dictionary form.
    grammar: gender
  - id: 15
    say: f> Ось ру́чка. Ваш пі́дпис злі́ва, а да́та спра́ва.
    en: Here's a pen. Your signature goes on the left, and the date on the right.
    ask: Where do you sign?
    right: On the left
    wrong:
      - On the right
    why: Пі́дпис goes with злі́ва, "on the left".
    grammar: adverbs
  - id: 9
    type: (Ось|Це) (мій) пі́дпис. Коли́ (вони́) <отри́мають ~ коро́бку>?
    also:
      - (Ось|Це|Оце́) мій пі́дпис. (А) коли́ (вони́) (отри́мають|оде́ржать) (коро́бку|поси́лку)?
    en: Here is my signature. When will they get the box?
    why: Отри́мати is perfective, so отри́мають is already the future.
  - id: 10
    say: f> Не хвилю́йтеся, ми вам подзво́нимо. Яки́й у вас но́мер?
    en: Don't worry, we will call you. What is your number?
    ask: What could you answer?
    right: Нуль шість сім, три, п'ять…
    wrong:
      - Сто два́дцять гри́вень, ось.
    why: She is going to call, so the но́мер she wants is your phone number.
    grammar: numbers
  - id: 11
    tiles: Наві́що вам ця інформа́ція?
    also:
      - <Наві́що ~ вам> ця інформа́ція?
      - Ця інформа́ція <вам ~ наві́що>?
      - Наві́що ця інформа́ція вам?
      - Вам ця інформа́ція наві́що?
    en: What do you need this information for? (polite)
    extra: [вас, цей]
    why: Наві́що with the dative needs no verb, literally "what for to you".
    grammar: dative
  - id: 12
    type: Домо́вилися! (Я) <(прийду́|зайду́|приї́ду) ~ (пе́ред обі́дом|до обі́ду)> із па́спортом.
    also:
      - Домо́вилися! (Я) (прийду́|зайду́|приї́ду) з па́спортом (пе́ред обі́дом|до обі́ду).
      - Домо́вилися! (Пе́ред обі́дом|До обі́ду) я (прийду́|зайду́) з па́спортом.
    en: It's a deal! I will come before lunch with my passport.
    why: Пе́ред and з both take the instrumental, so both nouns end in -ом.
    grammar: instrumental
  - id: 13
    dictation: Дя́кую за інформа́цію, я все зрозумі́в.
    en: Thank you for the information, I have understood everything.
    why: За takes the accusative, so -ія becomes -ію.
    grammar: accusative
