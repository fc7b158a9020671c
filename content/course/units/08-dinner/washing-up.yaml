title: After dinner
situation: Tom offers to wash up, and Iryna is already planning breakfast.
grammar: genitive
steps:
  - words: [myty, posud, brudnyi, sam]
  - pattern: I'll do it myself
    text: "**Сам** agrees with the person: a man says я сам, a woman я **сама́**, and a group ми **самі́**. Ми́ти runs я **ми́ю**, ти **ми́єш**, він **ми́є**, and ми́ти по́суд is to wash up."
    examples:
      - Я сам ми́ю по́суд. = I wash the dishes myself.
      - f> Не тре́ба, я сама́. = There is no need, I will do it myself.
  - id: 1
    meaning: Хто сього́дні ми́є по́суд?
    en: Who is washing up today?
    wrong:
      - Who is making dinner today?
      - Who has the dishes today?
      - Who is tidying up today?
    why: Ми́є is "washes", and по́суд is all the dishes together.
    grammar: first-conjugation
  - id: 2
    listen: Моя́ ча́шка брудна́.
    en: My cup is dirty.
    wrong: [Моя́ ча́шка чи́ста., Моя́ пля́шка брудна́.]
    why: Брудни́й is the opposite of чи́стий, and it ends in -а to match ча́шка.
    grammar: adjectives
  - id: 3
    fill: Бабу́ся все готу́є _сама́_.
    en: Grandma cooks everything herself.
    wrong:
      сам: Сам is for a man.
      самі́: Самі́ is for several people.
    why: Бабу́ся is a woman, so it is сама́.
    grammar: gender
  - id: 4
    type: (Я) <ми́ю ~ по́суд>.
    en: I am washing the dishes.
    also:
      - По́суд (ми́ю я|я ми́ю).
      - (Я) ми́ю тарілки́.
    why: По́суд is a masculine singular, so it does not change as the object.
    mistakes:
      Я ма́ю по́суд: Ма́ю is "I have". "I wash" is ми́ю.
    grammar: first-conjugation
  - words: [pislia, do, zavtra, snidanok, buterbrod, smittia]
  - pattern: Before and after
    text: '**Пі́сля** and **до** both take the genitive: пі́сля вече́р**і**, пі́сля обі́д**у**, до сніда́нк**у**. До means "before" or "until", and you have been saying it all along in до поба́чення. За́втра never changes.'
    examples:
      - Пі́сля вече́рі ми п'ємо́ чай. = After dinner we drink tea.
      - Я не п'ю ка́ви до сніда́нку. = I do not drink coffee before breakfast.
      - До за́втра! = See you tomorrow!
  - dialogue: A guest at the sink
    lines:
      - Том> Па́ні Іри́но, де брудни́й по́суд? Сього́дні ми́ю я. = Ms Iryna, where are the dirty dishes? I am washing up today.
      - Іри́на> Не тре́ба, То́ме, я сама́. Ти наш гість. = There is no need, Tom, I will do it myself. You are our guest.
      - Том> Але́ вдо́ма я за́вжди ми́ю по́суд пі́сля вече́рі. = But at home I always wash up after dinner.
      - Іри́на> Тара́се, ти чу́єш? До́бре, То́ме. А що ти хо́чеш за́втра на сніда́нок? = Do you hear that, Taras? All right, Tom. And what do you want for breakfast tomorrow?
      - Том> Ті́льки бутербро́д і ка́ву. = Just a sandwich and coffee.
      - Га́нна> Бутербро́д — це пі́сля сніда́нку. А на сніда́нок — варе́ники! = A sandwich is for after breakfast. For breakfast there are varenyky!
  - id: 5
    say: f> Не тре́ба, я сама́.
    en: There is no need, I will do it myself.
    ask: You have offered to help. What is Iryna telling you?
    right: She will do it herself.
    wrong: [She needs you to do it., She will do it tomorrow.]
    why: Не тре́ба is "no need", and я сама́ needs no verb.
    grammar: modals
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
    type: <Пі́сля робо́ти ~ (я) ~ відпочива́ю>.
    en: After work I rest.
    why: Робо́та becomes робо́ти after пі́сля.
    mistakes:
      Пі́сля робо́та я відпочива́ю: "Пі́сля takes the genitive, where -а becomes -и: робо́ти."
  - id: 11
    type: До за́втра!
    en: See you tomorrow!
    also:
      - До зу́стрічі за́втра!
      - <(Поба́чимося|Поба́чимось) ~ за́втра>!
      - <(Зустрі́немося|Зустрі́немось) ~ за́втра>!
    why: The words are "until tomorrow". За́втра has only this one form.
    grammar: politeness
  - id: 12
    type: (|Цей) По́суд брудни́й.
    en: The dishes are dirty.
    also:
      - Тарілки́ брудні́.
    why: По́суд is masculine and singular, so the adjective is брудни́й.
    mistakes:
      По́суд брудні́: По́суд is singular in Ukrainian, so it is брудни́й.
    grammar: adjectives
