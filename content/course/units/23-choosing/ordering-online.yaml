title: Ordering online
situation: Tom orders a desk chair for work, and does some arithmetic on the delivery.
grammar: comparative
steps:
  - words: [zamovlennia, dostavka, kurier, bezkoshtovnyi, dodatkovyi]
  - id: 1
    meaning: f> Кур'є́р привезе́ ва́ше замо́влення післяза́втра.
    en: The courier will bring your order the day after tomorrow.
    wrong:
      - The courier will bring your order tomorrow afternoon.
      - The courier will bring your receipt the day after tomorrow.
      - The courier will bring your receipt tomorrow afternoon.
    why: Замо́влення comes from замо́вити, to order.
    grammar: motion-prefixes
  - id: 2
    listen: Доста́вка те́хніки сього́дні безкошто́вна.
    en: Delivery of appliances is free today.
    wrong:
      - Доста́вка те́хніки сього́дні деше́вша.
      - Доста́вка ме́блів сього́дні безкошто́вна.
      - Доста́вка ме́блів сього́дні деше́вша.
    why: Безкошто́вна is "without cost", and agrees with доста́вка.
    grammar: adjectives
  - words: [shvydshe, reklama, nabahato, naideshevshyi, tak-samo]
  - pattern: Faster, much faster, just as fast
    text: To compare how things are done, use the form in **-е**, as in шви́дше and деше́вше. "Much" is **набага́то**, never ду́же. If there is no difference, say **так са́мо ..., як**.
    examples:
      - На метро́ набага́то шви́дше. = It is much faster by metro.
      - f> Тут так са́мо до́рого, як у це́нтрі. = It is just as expensive here as in the centre.
  - dialogue: Free delivery
    lines:
      - Том> Я знайшо́в найдеше́вше крі́сло! І доста́вка безкошто́вна. = I have found the cheapest chair! And delivery is free.
      - "Окса́на> Це в рекла́мі. А тут пи́шуть: якщо́ замо́влення бі́льше за п'ять ти́сяч. = That's in the advert. But here it says: if the order is over five thousand."
      - Том> Тому́ я взяв ще кросі́вки, наву́шники й теплі́шу ко́вдру. = That's why I also got trainers, headphones and a warmer blanket.
      - Окса́на> А скі́льки ко́штує кур'є́р? = And how much is the courier?
      - Том> Сто гри́вень. = A hundred hryvnias.
      - Окса́на> А твої́ додатко́ві ре́чі — три ти́сячі. Це набага́то бі́льше! = And your extra things are three thousand. That's much more!
      - Том> Так, економі́стом я не ста́ну. = No, I will never be an economist.
  - id: 3
    say: Я стою́ на перехре́сті, бі́ля запра́вки. Як до вас дої́хати?
    en: I am at the crossroads, by the petrol station. How do I get to you?
    ask: The courier rings. Where is he?
    right: At a crossroads, by a petrol station
    wrong:
      - At a crossroads, by a car park
      - At a traffic light, by a petrol station
      - At a traffic light, by a car park
    why: Перехре́стя is a crossroads, and запра́вка is a petrol station.
    grammar: motion-prefixes
  - id: 4
    fill: У рекла́мі ці череви́ки _набага́то_ кра́щі.
    en: In the advert these boots are much better.
    wrong:
      ду́же: Ду́же goes with a plain adjective, never a comparative.
      найбі́льше: Найбі́льше means "most of all".
    why: "\"Much\" before a comparative is набага́то."
  - id: 5
    say: f> Якщо́ ро́змір замали́й, зверні́ться до нас, і ми обміня́ємо. Чек не потрі́бен.
    en: If the size is too small, contact us and we will exchange it. No receipt is needed.
    ask: What does the shop offer?
    right: An exchange, without a receipt
    wrong:
      - An exchange, but with a receipt
      - A refund, without a receipt
      - A refund, but with a receipt
    why: Обміня́ємо is "we will exchange", and чек не потрі́бен means that no receipt is needed.
    grammar: imperative
  - id: 6
    fill: Я ви́брав _найдеше́вшу_ доста́вку.
    en: I chose the cheapest delivery.
    wrong:
      найдеше́вша: The delivery is the object, so it needs the accusative.
      найдоро́жчу: Найдоро́жчу is "the most expensive".
      найдоро́жча: Найдоро́жча is "the most expensive", and is not accusative.
    why: A superlative changes like any adjective, here to match доста́вку.
    grammar: superlative
  - id: 7
    tiles: Додатко́ва гара́нтія ко́штує де́сять відсо́тків ціни́.
    also:
      - Додатко́ва гара́нтія де́сять відсо́тків ціни́ ко́штує.
      - Де́сять відсо́тків ціни́ ко́штує додатко́ва гара́нтія.
    en: The extra guarantee costs ten per cent of the price.
    extra: [додатко́вий, відсо́тки]
    why: Додатко́ва agrees with гара́нтія, and де́сять takes the genitive plural.
    grammar: adjectives
  - id: 8
    tiles: Він працю́є так са́мо шви́дко, як я.
    also:
      - Він так са́мо шви́дко працю́є, як я.
    en: He works just as fast as I do.
    extra: [шви́дше, ніж]
    why: Nobody is faster here, so the adverb stays plain, and "as" is як.
  - id: 9
    fill: Ми во́зимо _те́хніку_ на лі́вий бе́рег щора́нку.
    en: We deliver appliances to the left bank every morning.
    wrong:
      те́хніка: What you deliver is the object, so -а becomes -у.
    why: Те́хніка is singular, and its accusative is те́хніку.
    grammar: accusative
  - id: 10
    type: (Я) вже (оплати́в/оплати́ла) замо́влення, (але́|проте́|одна́к) не (отри́мав/отри́мала) чек.
    also:
      - (Я) вже ((оплати́в/оплати́ла)|(заплати́в/заплати́ла) за) замо́влення, (але́|проте́) (|я|ще) не (отри́мав/отри́мала) (чек|че́ка|квита́нцію|квита́нції).
      - (Я) вже ((оплати́в/оплати́ла)|(заплати́в/заплати́ла) за) замо́влення, (але́|а|проте́) (чек|че́ка) (|ще) не (отри́мав/отри́мала).
      - (Я) вже ((оплати́в/оплати́ла)|(заплати́в/заплати́ла) за) замо́влення, але́ (|ще) не (оде́ржав/оде́ржала) (чек|че́ка|квита́нцію|квита́нції).
    en: I have already paid for the order, but have not received a receipt.
    why: Оплати́ти takes its object directly, with no word for "for".
    grammar: past-aspect
  - id: 11
    type: Кур'є́р приї́хав шви́дше, ніж я (ду́мав|ду́мала).
    also:
      - Кур'є́р (приї́хав|прийшо́в|прибу́в|дої́хав) (шви́дше|рані́ше|скорі́ше), (ніж|ані́ж) (я) (ду́мав|ду́мала|гада́в|гада́ла|очі́кував|очі́кувала).
    en: The courier arrived faster than I thought.
    why: Шви́дше says how he came, so it is the form in -е.
    mistakes:
      Кур'є́р приї́хав шви́дко, ніж я ду́мав: Шви́дко is just "fast". Ніж needs the comparative, шви́дше.
  - id: 12
    type: Доста́вка безкошто́вна, (але́|проте́|одна́к) я́кість набага́то гі́рша.
    also:
      - (Доста́вка (безкошто́вна|безпла́тна|безопла́тна)|Доставля́ння безкошто́вне), (але́|проте́|одна́к|зате́|а) я́кість ((набага́то|зна́чно|куди́) гі́рша|гі́рша набага́то).
    en: Delivery is free, but the quality is much worse.
    why: Free of charge is безкошто́вна, and набага́то strengthens гі́рша.
    mistakes:
      Доста́вка ві́льна, але́ я́кість набага́то гі́рша: Ві́льна is "unoccupied". Free of charge is безкошто́вна.
  - id: 13
    meaning: f> Ми поверта́ємо гро́ші, тому́ скарг нема́є.
    en: We give refunds, so there are no complaints.
    wrong:
      - We give refunds, so there are no queues.
      - We give discounts, so there are no complaints.
      - We give discounts, so there are no queues.
    why: Скарг is the genitive plural of ска́рга, after нема́є.
    grammar: plural-cases
