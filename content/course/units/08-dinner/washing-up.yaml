title: After dinner
situation: Tom offers to wash up, and Iryna is already planning breakfast.
grammar: genitive
steps:
  - words: [myty, posud, brudnyi, sam]
  - pattern: I'll do it myself
    text: "**Сам** agrees with the person: a man says я сам, a woman я **сама́**, and a group ми **самі́**. Ми́ти runs я **ми́ю**, ти **ми́єш**, він **ми́є**, ми **ми́ємо**, ви **ми́єте**, вони́ **ми́ють**, and ми́ти по́суд is to wash up."
    examples:
      - Я сам ми́ю по́суд. = I wash the dishes myself.
      - f> Не тре́ба, я сама́. = There is no need, I will do it myself.
  - id: 1
    meaning: Хто сього́дні ми́є по́суд?
    en: Who is washing up today?
    wrong:
      - Who is making dinner today?
      - Who usually washes up?
      - Who usually makes dinner?
    why: Ми́є is "washes", and по́суд is all the dishes together.
    grammar: first-conjugation
  - id: 2
    listen: Моя́ ча́шка брудна́.
    en: My cup is dirty.
    wrong:
      - Моя́ ча́шка чи́ста.
      - Моя́ пля́шка брудна́.
      - Моя́ пля́шка чи́ста.
    why: Брудни́й is the opposite of чи́стий, and it ends in -а to match ча́шка.
    grammar: adjectives
  - id: 3
    fill: Бабу́ся все готу́є _сама́_.
    en: Grandma cooks everything herself.
    wrong:
      самі́: Самі́ is for several people.
      само́: Само́ is neuter, for a thing.
    why: Бабу́ся is a woman, so it is сама́.
    grammar: gender
  - id: 4
    type: Я ми́ю по́суд, а ти прибира́єш.
    en: I am washing the dishes, and you are tidying up. (informal)
    also:
      - Я <ми́ю ~ (по́суд|тарілки́)>, (а|і) ти прибира́єш.
    why: По́суд is a masculine singular, so it does not change as the object. А sets the two jobs side by side.
    mistakes:
      Я ма́ю по́суд, а ти прибира́єш: Ма́ю is "I have". "I wash" is ми́ю.
    grammar: first-conjugation
  - words: [pislia, do, zavtra, snidanok, buterbrod, smittia]
  - pattern: Before and after
    text: '**Пі́сля** and **до** both take the genitive: пі́сля вече́р**і**, пі́сля обі́д**у**, до сніда́нк**у**. До means "before" or "until", and you have been saying it all along in [до поба́чення](lesson:hello). За́втра never changes.'
    examples:
      - Пі́сля вече́рі ми п'ємо́ чай. = After dinner we drink tea.
      - Я не п'ю ка́ви до сніда́нку. = I do not drink coffee before breakfast.
      - До за́втра! = See you tomorrow!
  - dialogue: A guest at the sink
    lines:
      - Том> Па́ні Іри́но, де брудни́й по́суд? Сього́дні ми́ю я. = Iryna, where are the dirty dishes? I am washing up today.
      - Іри́на> Не тре́ба, То́ме, я сама́. Ти наш гість. = There is no need, Tom, I will do it myself. You are our guest.
      - Том> Але́ вдо́ма я за́вжди ми́ю по́суд пі́сля вече́рі. А це сміття́? = But at home I always wash up after dinner. And is this rubbish?
      - Іри́на> Так, це сміття́. Тара́се, ба́чиш? Том допомага́є! = Yes, that is rubbish. Do you see, Taras? Tom is helping!
      - Іри́на> То́ме, а що ти хо́чеш за́втра на сніда́нок? = Tom, what do you want for breakfast tomorrow?
      - Том> Ті́льки бутербро́д і ка́ву. = Just a sandwich and coffee.
      - Га́нна> Бутербро́д — це пі́сля сніда́нку. А на сніда́нок — варе́ники! = A sandwich is for after breakfast. For breakfast there are varenyky!
  - id: 5
    say: f> Дя́кую, я ми́ю по́суд сама́.
    en: Thank you, I am washing up by myself.
    ask: You have offered to help. What is she telling you?
    right: She needs no help.
    wrong:
      - She needs a hand.
    why: Сама́ is a woman's "by myself", so she is turning your offer down.
    grammar: gender
  - id: 6
    fill: Пі́сля _вече́рі_ ми ди́вимося телеві́зор.
    en: After dinner we watch television.
    wrong:
      вече́ря: After пі́сля, -я becomes -і.
      вече́рю: Вече́рю is for на вече́рю, "for dinner".
    why: Пі́сля takes the genitive, so вече́ря becomes вече́рі.
  - id: 7
    fill: До _сніда́нку_ я п'ю ті́льки во́ду.
    en: Before breakfast I only drink water.
    wrong:
      сніда́нок: До takes the genitive.
      обі́ду: Обі́ду is lunch.
      обі́д: Обі́д is lunch, and it would need the genitive too.
    why: Сніда́нок loses its о and adds -у after до.
  - id: 8
    tiles: <На сніда́нок ~ (я) <їм ~ бутербро́д>>.
    en: For breakfast I eat a sandwich.
    also:
      - Я на сніда́нок <їм ~ бутербро́д>.
      - (Я) їм на сніда́нок бутербро́д.
      - Бутербро́д (я) їм на сніда́нок.
    extra: [сніда́нку, для]
    why: '"For" a meal is на with the accusative, so сніда́нок does not change.'
    grammar: accusative
  - id: 9
    tiles: <За́втра ~ я ~ працю́ю ~ до обі́ду>.
    en: Tomorrow I am working until lunch.
    also:
      - <За́втра ~ працю́ю ~ до обі́ду>.
    extra: [обі́д, пі́сля]
    why: До is "until" here, with the genitive обі́ду. As in English, the present can tell of a fixed plan.
  - id: 10
    type: <Пі́сля (робо́ти|пра́ці) ~ (я)> вече́ряю й відпочива́ю.
    en: After work I have dinner and rest.
    also:
      - (Я) вече́ряю й відпочива́ю пі́сля робо́ти.
    why: Робо́та becomes робо́ти after пі́сля.
    mistakes:
      Пі́сля робо́та я вече́ряю й відпочива́ю: "Пі́сля takes the genitive, where -а becomes -и: робо́ти."
  - id: 13
    tiles: <Пі́сля вече́рі ~ тут> бага́то сміття́.
    en: There is a lot of rubbish here after dinner.
    also:
      - <Пі́сля вече́рі ~ тут ~ бага́то сміття́>.
      - <Пі́сля вече́рі ~ тут> сміття́ бага́то.
    extra: [вече́ря, ма́ло]
    why: Сміття́ is neuter, and looks the same in the genitive after бага́то.
  - id: 12
    type: По́суд (ще|до́сі|усе́ ще) брудни́й, (а|але́) стіл уже́ чи́стий.
    en: The dishes are still dirty, but the table is already clean.
    also:
      - Тарілки́ ще брудні́, (а|але́) стіл уже́ чи́стий.
    why: По́суд is masculine and singular, like стіл, so both adjectives end in -ий.
    mistakes:
      По́суд ще брудні́, а стіл уже́ чи́стий: По́суд is singular in Ukrainian, so it is брудни́й.
    grammar: adjectives
  - id: 11
    type: До за́втра!
    en: See you tomorrow!
    also:
      - До зу́стрічі за́втра!
      - <(Поба́чимося|Поба́чимось) ~ за́втра>!
      - <(Зустрі́немося|Зустрі́немось) ~ за́втра>!
    why: The words are "until tomorrow". За́втра has only this one form.
    grammar: politeness
  - id: 15
    tiles: <За́втра ~ я> готу́ю щось смачне́ на сніда́нок.
    en: Tomorrow I am making something tasty for breakfast.
    also:
      - <За́втра ~ (я) ~ на сніда́нок> готу́ю щось смачне́.
      - (Я) готу́ю <за́втра ~ на сніда́нок ~ щось смачне́>.
      - За́втра (я) готу́ю <на сніда́нок ~ щось смачне́>.
    extra: [смачни́й, сніда́нку]
    why: After щось the adjective is neuter. The present can tell of a plan, as in English.
    grammar: adjectives
  - id: 14
    say: f> Я вже хо́чу спа́ти. До за́втра!
    en: I am sleepy now. See you tomorrow!
    ask: What do you answer?
    right: На добра́ніч!
    wrong:
      - Смачно́го!
    why: She is off to bed, so you wish her good night. До за́втра is "until tomorrow".
    grammar: politeness
