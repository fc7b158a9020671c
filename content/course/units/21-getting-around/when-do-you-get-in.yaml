title: When do you get in?
situation: Mariia is coming from Lviv, and rings to say who should meet her, and where.
grammar: motion-prefixes
steps:
  - words: [prykhodyty, zustrichaty, peron, pisliazavtra, pryvezty]
  - id: 1
    say: f> Мій по́тяг прихо́дить післяза́втра вра́нці.
    en: My train gets in on the morning of the day after tomorrow.
    ask: When does her train get in?
    right: In two days, in the morning
    wrong:
      - In three days, in the morning
      - In two days, in the evening
      - In three days, in the evening
    why: Післяза́втра is пі́сля and за́втра in one word.
  - words: [vyikhaty, vyizhdzhaty, zaikhaty, pidiity, vstyhaty]
  - pattern: Out, in and up to
    text: "**Ви-** is out or away, **при-** is arriving, **за-** is calling in on the way, and **під-** (here **піді-**) is coming up close."
    examples:
      - Ми ви́їхали зі Льво́ва. = We have left Lviv.
      - f> Підійди́ до ваго́на. = Come up to the carriage.
  - id: 2
    fill: Ми _ви́їхали_ з до́му о сьо́мій.
    en: We drove off from home at seven.
    wrong:
      заї́хали: Заї́хали is "called in".
      дої́хали: Дої́хали is "got as far as".
    why: Ви- with з is leaving a place.
  - pattern: Once or regularly
    text: With a prefix, a pair differs only in aspect. **Прийти́** and **ви́їхати** are perfective. For a habit, or for now, use **прихо́дити** and **виїжджа́ти**.
    examples:
      - Він за́вжди прихо́дить вча́сно. = He always comes on time.
      - f> Ми вже виїжджа́ємо. = We are just leaving.
  - id: 3
    fill: Ма́йстер _прихо́дить_ щодня́, а кран до́сі тече́.
    en: The repairman comes every day, and the tap is still leaking.
    wrong:
      при́йде: При́йде is one visit in the future.
      прийшо́в: Прийшо́в is one visit in the past.
      прихо́див: Прихо́див is the past.
    why: A habit in the present takes the imperfective прихо́дити.
  - dialogue: Something small
    lines:
      - Марі́я> То́ме, я виїжджа́ю за́втра вночі́. Хто мене́ зустріча́є? = Tom, I'm leaving tomorrow night. Who is meeting me?
      - Том> Я, бо Окса́на не встига́є. Коли́ прихо́дить по́тяг? = I am, because Oksana can't make it. When does the train get in?
      - Марі́я> Післяза́втра о шо́стій. Він прями́й, без переса́док. = At six, the day after tomorrow. It's direct, with no changes.
      - Том> Тоді́ я ви́їду о п'я́тій і бу́ду на перо́ні. = Then I'll leave at five and be on the platform.
      - Марі́я> Підійди́ до ваго́на. Я привезу́ вам мале́нький подару́нок. = Come up to the carriage. I'll be bringing you a little present.
      - Том> Мале́нький? Тоді́ ся́демо на маршру́тку. = A little one? Then we'll take the minibus.
      - Марі́я> Кра́ще заї́дь по Мико́лу. Це дерев'я́на поли́ця, два ме́три. = Better pick Mykola up. It's a wooden shelf, two metres long.
      - Том> І ти везе́ш її́ по́тягом? Яка́ весе́ла по́дорож! = And you're bringing it by train? What a jolly journey!
  - id: 4
    meaning: Я не встига́ю, зустріча́й госте́й сам.
    en: I'm not going to make it, meet the guests yourself.
    wrong:
      - We're not going to make it, meet the guests yourself.
      - I'm not going to make it, meet the children yourself.
      - We're not going to make it, meet the children yourself.
    why: Не встига́ю is what you say while you are running late.
    grammar: aspect
  - id: 5
    tiles: Підійді́ть до водія́ й оплаті́ть квито́к.
    en: Go up to the driver and pay for your ticket.
    extra: [перейді́ть, за]
    why: Підійти́ до is to walk up to someone.
  - id: 6
    listen: f> Я привезла́ вам ва́зу зі Льво́ва.
    en: I have brought you a vase from Lviv.
    wrong:
      - Я принесла́ вам ва́зу зі Льво́ва.
      - Я привезла́ нам ва́зу зі Льво́ва.
      - Я принесла́ нам ва́зу зі Льво́ва.
    why: Привезла́, with з, says that the vase came by transport.
  - id: 7
    tiles: Бі́ля вокза́лу зупиня́ється прями́й авто́бус.
    also:
      - <Бі́ля вокза́лу ~ зупиня́ється ~ прями́й авто́бус>.
    en: A direct bus stops by the station.
    extra: [пря́мо, вокза́л]
    why: The bus does it regularly, so the verb is imperfective.
    grammar: aspect
  - id: 8
    type: (Я) <зустріча́ю ~ (|свою́) сестру́> на (перо́ні|платфо́рмі), (по́тяг|по́їзд) (прихо́дить|прибува́є) о шо́стій.
    also:
      - (Я) зустріча́ю (свою́) сестру́ на (перо́ні|платфо́рмі), (по́тяг|по́їзд) (прихо́дить|прибува́є|приїжджа́є|прибу́де|при́йде) о шо́стій (годи́ні).
      - (Я) (зустріча́ю на (перо́ні|платфо́рмі) сестру́|зустрі́ну (свою́) сестру́ на (перо́ні|платфо́рмі)), (по́тяг|по́їзд) (прихо́дить|прибува́є|приїжджа́є|прибу́де|при́йде) о шо́стій.
      - (Я) зустріча́юся із сестро́ю на (перо́ні|платфо́рмі), (по́тяг|по́їзд) (прихо́дить|прибува́є|приїжджа́є) о шо́стій.
    en: I am meeting my sister on the platform; the train gets in at six.
    why: Plans and timetables are in the present, so both verbs are imperfective.
    grammar: aspect
  - id: 9
    fill: Доро́гою тре́ба _заї́хати_ до госпо́даря й підписа́ти до́говір.
    en: On the way we need to call in on the landlord and sign the lease.
    wrong:
      ви́їхати: Ви́їхати is to leave a place.
      переї́хати: Переї́хати до госпо́даря would be to move in with him.
    why: За- is a short call on the way to somewhere else.
  - id: 10
    tiles: Ми не встига́ємо, тре́ба бі́гти!
    also:
      - (Ми) не встига́ємо, <тре́ба ~ бі́гти>!
      - Тре́ба бі́гти, (ми) не встига́ємо!
    en: We're not going to make it, we have to run!
    extra: [бі́гати, встига́ють]
    why: One dash to one place is бі́гти. Бі́гати would be going for runs.
    grammar: motion-pairs
  - id: 11
    type: (Ми) <(виїжджа́ємо|ви́їдемо) ~ післяза́втра>, (бо|тому́ що) (|ми) за́втра не встига́ємо.
    also:
      - (Ми) <(виїжджа́ємо|ви́їдемо|ї́демо|вируша́ємо) ~ післяза́втра>, (бо|тому́ що) (за́втра (ми) не (встига́ємо|всти́гнемо)|(ми) не (встига́ємо|всти́гнемо) за́втра).
      - Післяза́втра ми (виїжджа́ємо|ї́демо), (бо|тому́ що) за́втра (ми) не (встига́ємо|всти́гнемо).
      - (Ми) (виїжджа́ємо|ви́їдемо|ї́демо) післяза́втра, (бо|тому́ що) <за́втра ~ не (мо́жемо|змо́жемо) всти́гнути>.
      - (Ми) пої́демо післяза́втра, (бо|тому́ що) <за́втра ~ не (встига́ємо|всти́гнемо)>.
      - (Ми від'їжджа́ємо післяза́втра|Післяза́втра ми від'їжджа́ємо), бо за́втра не (встига́ємо|всти́гнемо|мо́жемо всти́гнути).
      - (Ми) <(виїжджа́ємо|ви́їдемо) ~ післяза́втра>, а́дже (|ми) за́втра не встига́ємо.
    en: We are leaving the day after tomorrow, because we can't make it in time tomorrow. (by car)
    why: A fixed plan can be in the present, виїжджа́ємо.
  - id: 12
    type: Що <тобі́ ~ привезти́>, коли́ (я) приї́ду?
    also:
      - Що (мені́) <тобі́ ~ привезти́>, (коли́|як) (я) (приї́ду|приїжджа́тиму|бу́ду ї́хати|ї́хатиму) (|по́тягом|по́їздом)?
    en: What shall I bring you when I come? (informal, by train)
    why: Both verbs have при- for arriving, and both are by transport.
    mistakes:
      Що тобі́ принести́, коли́ я приї́ду: Принести́ is for coming on foot. From a journey you привезти́.
  - id: 13
    tiles: Ся́демо на метро́ й зро́бимо переса́дку.
    also:
      - <Ся́демо ~ на метро́> й <зро́бимо ~ переса́дку>.
    en: We'll get on the metro and make a change.
    extra: [сі́ли, переса́дка]
    why: Ся́демо is the future of сі́сти.
    grammar: future
