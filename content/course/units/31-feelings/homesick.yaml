title: Homesick
situation: Tom misses Canada, and Emma knows how it feels.
grammar: cause-and-result
steps:
  - words: [tak-sobi, zvyknuty, kultura, typovyi]
  - id: 1
    say: f> Як на́стрій? Ти яки́йсь зму́чений.
    en: How are you feeling? You seem worn out.
    ask: Things are not great. What could you answer?
    right: Так собі́.
    wrong:
      - Нема́ за що.
      - Навря́д чи.
    why: Так собі́ is "so-so", and invites the next question.
    grammar: politeness
  - id: 2
    meaning: "Це типо́ва форте́ця: кам'яні́ сті́ни й чоти́ри ве́жі."
    en: "It is a typical fortress: stone walls and four towers."
    wrong:
      - "It is a typical fortress: white walls and four towers."
      - "It is a strange fortress: stone walls and four towers."
      - "It is a strange fortress: white walls and four towers."
    why: Типо́ва agrees with the feminine форте́ця.
    grammar: adjectives
  - words: [psykholoh, pidtrymka, doviriaty, povaha]
  - dialogue: Seven jars
    lines:
      - Е́мма> Як спра́ви, То́ме? = How are things, Tom?
      - Том> Так собі́. Я звик до Ки́єва, одна́к сього́дні мені́ су́мно без Кана́ди. = So-so. I've got used to Kyiv, and yet today I feel sad without Canada.
      - "Е́мма> Типо́ве почуття́: і́нша мо́ва, культу́ра то́що. Я на́віть ходи́ла до психо́лога. = A typical feeling: another language, culture and so on. I even went to a psychologist."
      - Том> Невже́? Допомогло́? Що він ра́дить? = Really? Did it help? What does he advise?
      - Е́мма> Ма́ти пова́гу до се́бе й шука́ти підтри́мки в тих, кому́ довіря́єш. = To have respect for yourself, and look for support from those you trust.
      - Том> Я розпові́в па́ні Га́нні. Тепе́р у ме́не сім бано́к варе́ння з чорни́ці. = I told Hanna. Now I have seven jars of bilberry jam.
      - Е́мма> Ого́! І як? = Wow! And is it working?
      - "Том> Ти не пові́риш: пі́сля дру́гої ста́ло ле́гше. = You won't believe it: after the second one I felt better."
  - id: 3
    fill: f> Я ще не зви́кла до місце́вої _культу́ри_.
    en: I haven't got used to the local culture yet.
    wrong:
      культу́ру: Культу́ру is the accusative, but до takes the genitive.
      культу́рі: Культу́рі is the dative or locative, but до takes the genitive.
    why: Зви́кнути takes до and the genitive.
    grammar: verb-cases
  - id: 4
    listen: Психо́лог пого́джується, а я сумніва́юся.
    en: The psychologist agrees, but I have my doubts.
    wrong:
      - Психо́лог пого́джується, а ти сумніва́єшся.
      - Психо́лог помиля́ється, а я сумніва́юся.
      - Психо́лог помиля́ється, а ти сумніва́єшся.
    why: А sets two people's views side by side.
    grammar: certainty
  - id: 5
    tiles: Без пова́ги <неможли́во ~ довіря́ти люди́ні>.
    en: Without respect it is impossible to trust a person.
    extra: [пова́гу, люди́ну]
    why: Без takes the genitive, and довіря́ти the dative.
    also:
      - <Неможли́во ~ довіря́ти люди́ні> без пова́ги.
      - Без пова́ги <люди́ні ~ неможли́во> довіря́ти.
      - Без пова́ги люди́ні довіря́ти неможли́во.
      - Довіря́ти люди́ні без пова́ги неможли́во.
    grammar: verb-cases
  - id: 6
    fill: Невже́ ти _відчу́в_ це ті́льки за́раз?
    en: Did you really feel it only now? (to a man)
    wrong:
      відчу́ла: Відчу́ла would be said to a woman.
      відчу́ли: Відчу́ли goes with ви.
    why: Відчу́в is the moment when he began to feel it.
    grammar: past-aspect
  - id: 7
    meaning: Ми бі́льше не сва́римося, навпаки́, усе́ вирі́шуємо ра́зом.
    en: We no longer quarrel; on the contrary, we decide everything together.
    wrong:
      - We no longer quarrel; on the contrary, we forget everything together.
      - We no longer take offence; on the contrary, we decide everything together.
      - We no longer take offence; on the contrary, we forget everything together.
    why: Навпаки́ says that the opposite is true.
  - id: 8
    type: (Дя́кую|Спаси́бі) (|тобі́|вам) за підтри́мку, (мені́) (вже|тепе́р|за́раз) (ле́гше|кра́ще).
    en: Thank you for the support, I feel better now.
    why: За takes the accusative. Мені́ ле́гше is for a weight off your mind.
    also:
      - (Дя́кую|Спаси́бі) ((|тобі́|вам) за|(|тобі́) за твою́|(|вам) за ва́шу) підтри́мку, ((тепе́р|за́раз) мені́ (ле́гше|кра́ще)|мені́ (|ста́ло) (ле́гше|кра́ще)|(тепе́р|за́раз) (я) почува́юся кра́ще|(я) (|вже|тепе́р|за́раз) почува́юся кра́ще).
    grammar: accusative
  - id: 9
    fill: Хо́стел _так собі́_, зате́ розташо́ваний у це́нтрі.
    en: The hostel is so-so, but then it is in the centre.
    wrong:
      так са́мо: Так са́мо means "in the same way".
      таки́й са́мий: Таки́й са́мий means "the same".
    why: Так собі́ never changes, and can describe a thing too.
  - id: 10
    type: (Я) <довіря́ю ~ (психо́логу|психо́логові)>, (бо|тому́ що|а́дже|оскі́льки|че́рез те що) (він) (рі́дко|неча́сто) помиля́ється.
    en: I trust the psychologist, because he is rarely wrong.
    why: The person you trust is in the dative.
    also:
      - (Я) довіря́ю (психо́логу|психо́логові), (бо|тому́ що|а́дже|оскі́льки|че́рез те що) (він) помиля́ється рі́дко.
      - (Я) ві́рю (психо́логу|психо́логові), (бо|тому́ що|а́дже) він <рі́дко ~ помиля́ється>.
    mistakes:
      Я довіря́ю психо́лога, бо він рі́дко помиля́ється: Довіря́ти takes the dative, психо́логу.
  - id: 11
    fill: Не _обража́йся_, але́ тобі́ ва́рто відпочи́ти.
    en: Don't be offended, but you ought to have a rest. (informal)
    wrong:
      обра́зився: Обра́зився is the past, "took offence".
      обража́юся: Обража́юся is "I take offence".
    why: "\"Don't\" is не with the imperfective command."
    grammar: command-aspect
  - id: 12
    tiles: Це типо́ва причи́на сва́рки в сім'ї́.
    en: This is a typical cause of a quarrel in a family.
    extra: [типо́вий, сва́рку]
    why: Типо́ва agrees with причи́на, and сва́рки is the genitive.
    also:
      - В сім'ї́ це типо́ва причи́на сва́рки.
    grammar: genitive
  - id: 13
    type: (Хоча́|Хоч) (я) (|вже) (звик|зви́кла) до спе́ки, <(мені́) ~ (ва́жко|тя́жко|скла́дно)> спа́ти.
    en: Although I have got used to the heat, it is hard for me to sleep.
    why: "Зви́кнути drops -ну- in the past: звик, зви́кла."
    also:
      - (Хоча́|Хоч) я (|і|вже) (звик|зви́кла) до спе́ки, (|але́) (мені́ (|все одно́) (ва́жко|скла́дно) спа́ти|спа́ти мені́ (ва́жко|скла́дно)).
      - Мені́ (ва́жко|скла́дно) спа́ти, (хоча́|хоч) я (|вже|і) (звик|зви́кла) до спе́ки.
