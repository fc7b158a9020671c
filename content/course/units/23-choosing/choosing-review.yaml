title: "Review: where the money went"
situation: At the end of March, Vasyl asks how Tom is getting on with the shops of Kyiv.
grammar: comparative
review: true
steps:
  - dialogue: The month's shopping
    lines:
      - Васи́ль> Ну що, То́ме, ти вже вмі́єш вибира́ти те́хніку? = Well, Tom, do you know how to choose appliances now?
      - Том> У ме́не вели́кий до́свід. Пра́ску я поверта́в три ра́зи. = I have a lot of experience. I took the iron back three times.
      - Васи́ль> Бо ти ві́риш рекла́мі. Мій пилосо́с ста́рший за Окса́ну й до́сі працю́є! = That's because you believe adverts. My vacuum cleaner is older than Oksana and still works!
      - Іри́на> Він стої́ть у гаражі́. Ми вже рік користу́ємося нови́м. = It's in the garage. We have been using a new one for a year.
      - Васи́ль> Нови́м? А чому́ я не помі́тив? = A new one? Why haven't I noticed?
      - Іри́на> Бо він таки́й са́мий, ті́льки ле́гший. І прибира́ю я. = Because it's the same, only lighter. And I do the cleaning.
  - id: 1
    say: f> Найбі́льша зни́жка — на чо́боти, а на ту́флі зни́жки нема́є.
    en: The biggest discount is on boots, and there is no discount on shoes.
    ask: What is reduced the most?
    right: High boots
    wrong:
      - Smart shoes
      - Trainers
    why: Найбі́льша зни́жка, the biggest discount, is на чо́боти.
    grammar: superlative
  - id: 2
    meaning: Я відмо́вився від доста́вки й заї́хав у магази́н сам.
    en: I turned down the delivery and drove to the shop myself.
    wrong:
      - I turned down the guarantee and drove to the shop myself.
      - I paid for the delivery and drove to the shop myself.
      - I paid for the guarantee and drove to the shop myself.
    why: Відмо́витися від is to turn something down.
    grammar: genitive
  - id: 3
    listen: f> Ця су́кня більш мо́дна, але́ та до́вша.
    en: This dress is more fashionable, but that one is longer.
    wrong:
      - Ця су́кня більш мо́дна, але́ та теплі́ша.
      - Ця су́кня менш мо́дна, але́ та до́вша.
      - Ця су́кня менш мо́дна, але́ та теплі́ша.
    why: Більш is "more", and до́вша is the comparative of до́вга.
  - id: 4
    fill: Цей магази́н _найдеше́вший_ у мі́сті.
    en: This shop is the cheapest in town.
    wrong:
      деше́вший: Деше́вший is only "cheaper".
      найдоро́жчий: Найдоро́жчий is "the most expensive".
      доро́жчий: Доро́жчий is "more expensive".
    why: Най- and the comparative make "cheapest".
    grammar: superlative
  - id: 5
    fill: Моя́ су́мка _ле́гша_ за твою́.
    en: My bag is lighter than yours.
    wrong:
      легка́: Легка́ is just "light". За needs a comparative.
      ле́гшу: Only the word after за is in the accusative.
      легку́: Легку́ is just "light", and is accusative.
    why: The comparative agrees with су́мка, and твою́ is accusative after за.
  - id: 6
    fill: Я написа́в _ска́ргу_ й зверну́вся до керівника́.
    en: I wrote a complaint and went to the manager.
    wrong:
      ска́рга: What you write is the object, so -а becomes -у.
    why: Ска́ргу is the accusative, after написа́в.
    grammar: accusative
  - id: 7
    tiles: Каси́рка рекоменду́є додатко́ву гара́нтію.
    also:
      - Додатко́ву гара́нтію рекоменду́є каси́рка.
      - Додатко́ву гара́нтію каси́рка рекоменду́є.
    en: The cashier recommends an extra guarantee.
    extra: [додатко́ва, гара́нтія]
    why: What she recommends is the object, so both words take the accusative.
    grammar: accusative
  - id: 8
    tiles: Ця прикра́са така́ са́ма, як у рекла́мі.
    en: This piece of jewellery is the same as in the advert.
    extra: [ніж, так]
    why: Sameness takes як. Ніж is only for a difference.
  - dialogue: A career in shopping
    lines:
      - Васи́ль> А як ти вибира́єш? Чита́єш рекла́му? = And how do you choose? Do you read the adverts?
      - Том> Ні, зверта́юся до Мико́ли. Він коли́шній воді́й і зна́є, де де́шево. = No, I go to Mykola. He's a former driver, and knows where things are cheap.
      - Окса́на> Вони́ займа́ються цим ко́жної субо́ти. Одна́ прогу́лянка трива́є п'ять годи́н! = They do it every Saturday. One outing lasts five hours!
      - Том> Але́ я стаю́ фахівце́м. Мо́жу написа́ти це в резюме́. = But I'm becoming a specialist. I can put it on my CV.
      - Васи́ль> І що ви купи́ли оста́ннього ра́зу? = And what did you buy last time?
      - Том> Нічо́го. Але́ ка́ва в магази́ні була́ безкошто́вна! = Nothing. But the coffee in the shop was free!
  - id: 9
    say: f> Ці кросі́вки зі шкі́ри, але́ ко́штують так са́мо.
    en: These trainers are leather, but they cost the same.
    ask: How does the price compare?
    right: It is the same
    wrong:
      - It is much higher
      - It is much lower
    why: Так са́мо means "the same".
  - id: 10
    type: (Я) (купи́в|купи́ла) (бабу́сі|для бабу́сі) блаки́тне нами́сто й срі́бні сере́жки.
    also:
      - (Я) <(купи́в|купи́ла) ~ (бабу́сі|для бабу́сі)> (блаки́тне|голубе́|небе́сно-блаки́тне) нами́сто й срі́бні сере́жки.
      - (Я) (купи́в|купи́ла) (блаки́тне|голубе́) нами́сто й срі́бні сере́жки (бабу́сі|для бабу́сі).
      - (Бабу́сі|Для бабу́сі) я (купи́в|купи́ла) (блаки́тне|голубе́) нами́сто й срі́бні сере́жки.
    en: I bought Grandma a sky-blue necklace and silver earrings.
    why: Блаки́тне is neuter and срі́бні is plural. Neither changes as an object.
    grammar: adjectives
  - id: 11
    type: Кур'є́р приві́з чо́боти за́мість череви́ків.
    also:
      - Кур'є́р (приві́з|прині́с|доста́вив) (|висо́кі) чо́боти за́мість череви́ків.
      - За́мість череви́ків кур'є́р (приві́з|прині́с|доста́вив) (|висо́кі) чо́боти.
      - Кур'є́р за́мість череви́ків (приві́з|прині́с|доста́вив) (|висо́кі) чо́боти.
    en: The courier brought high boots instead of ankle boots.
    why: За́мість takes the genitive, here the plural череви́ків.
    grammar: plural-cases
  - id: 12
    type: Ці ту́флі мо́дні, (але́|проте́|одна́к) кросі́вки набага́то зручні́ші.
    also:
      - (Ці (ту́флі|череви́ки) мо́дні|Це взуття́ мо́дне), (але́|проте́|одна́к|а|зате́) кросі́вки (набага́то|зна́чно|куди́) (зручні́ші|більш зру́чні|комфо́ртніші).
    en: These shoes are fashionable, but trainers are much more comfortable.
    why: Набага́то goes before the comparative зручні́ші.
    mistakes:
      Ці ту́флі мо́дні, але́ кросі́вки ду́же зручні́ші: Ду́же cannot go with a comparative. Use набага́то.
  - id: 13
    type: (Я) хо́чу обміня́ти ку́ртку, (бо|тому́ що) вона́ замала́.
    also:
      - (Я) хо́чу (обміня́ти|поміня́ти|заміни́ти) (|цю) ку́ртку, (бо|тому́ що) вона́ (|мені́) (замала́|мала́|зана́дто мала́|на́дто мала́|зана́дто мале́нька|на́дто мале́нька).
      - (Я) хо́чу (обміня́ти|поміня́ти) піджа́к, (бо|тому́ що) він (замали́й|зана́дто мали́й|на́дто мали́й).
      - (Я) хо́чу (обміня́ти|поміня́ти) ку́ртку, (бо|тому́ що) (замала́|вона́ замала́ (мені́|для ме́не|на ме́не)).
      - (Я) хо́чу (обміня́ти|поміня́ти) ку́ртку, оскі́льки вона́ (|мені́) (замала́|зана́дто мала́|на́дто мала́).
    en: I want to exchange the jacket because it is too small.
    why: Замала́ is feminine, like ку́ртка.
    grammar: adjectives
  - id: 14
    dictation: Ва́ше замо́влення вже в кур'є́ра.
    en: The courier already has your order.
    why: В кур'є́ра says who has it.
    grammar: having
