title: At the pharmacy
situation: Tom stops at the pharmacy for cough medicine, and for something that was not on his list.
grammar: imperative
steps:
  - words: [farmatsevt, liky, tabletka, vid, alerhiia]
  - pattern: Medicine from a cough
    text: >-
      **Від** means "from" and takes the genitive. Medicine is not "for" an illness but "from" it, because it takes the illness away.
      An allergy is **на** something, with the accusative.
    examples:
      - У вас ^є лі́ки від ка́шлю? = Do you have any medicine for a cough?
      - Да́йте, будь ла́ска, щось від алергі́ї. = Please give me something for an allergy.
      - У ме́не алергі́я на мед. = I am allergic to honey.
  - id: 1
    meaning: Фармаце́вт дав мені́ табле́тки від ка́шлю.
    en: The pharmacist gave me some cough pills.
    wrong:
      - The pharmacist sold me some cough pills.
      - The pharmacist gave me some allergy pills.
      - The pharmacist sold me some allergy pills.
    why: Табле́тки від ка́шлю are pills against a cough, and мені́ shows who got them.
    grammar: genitive
  - id: 2
    fill: У вас ^є щось від _алергі́ї_?
    en: Do you have anything for an allergy?
    wrong:
      алергі́я: Від needs the genitive, not the dictionary form.
      алергі́ю: Алергі́ю is the accusative.
    why: Від takes the genitive, in which -ія becomes -ії.
    grammar: genitive
  - id: 3
    tiles: У ме́не алергі́я на ри́бу.
    also:
      - <У ме́не ~ на ри́бу> алергі́я.
      - Алергі́я <у ме́не ~ на ри́бу>.
    en: I am allergic to fish.
    extra: [від, ри́ба]
    why: You "have an allergy on" something, and на here takes the accusative ри́бу.
    grammar: having
  - words: [pryimaty, raz, oduzhuvaty]
  - pattern: How many times a day?
    text: >-
      Count times like other things, **оди́н раз, два ра́зи, п'ять разі́в**, and add **на день** for "a day".
      Something to be done again and again takes an imperfective imperative, such as прийма́**йте**.
    examples:
      - Прийма́йте лі́ки три ра́зи на день. = Take the medicine three times a day.
      - Оду́жуй! Оду́жуйте! = Get well soon! (informal, then polite)
  - id: 4
    say: Прийма́йте одну́ табле́тку два ра́зи на день.
    en: Take one pill twice a day.
    ask: What is the dose?
    right: One pill, twice a day
    wrong:
      - Two pills, twice a day
      - One pill, once a day
      - Two pills, once a day
    why: Одну́ табле́тку is how much, and два ра́зи на день is how often.
  - id: 5
    fill: Ці лі́ки тре́ба прийма́ти оди́н _раз_ на день.
    en: You need to take this medicine once a day.
    wrong:
      час: Час is time that passes. An occasion is раз.
      разі́в: Разі́в follows five and above.
      часі́в: Часі́в is "of times gone by", and is not for counting.
    why: After оди́н the noun keeps its dictionary form.
    grammar: numbers
  - words: [zubna-pasta, zubna-shchitka]
  - dialogue: At the counter
    lines:
      - Том> До́брий день! Я хоті́в би щось від ка́шлю. = Hello! I would like something for a cough.
      - Фармаце́вт> У вас ^є алергі́я на лі́ки? = Are you allergic to any medicines?
      - Том> Ні, ті́льки на коті́в. = No, only to cats.
      - Фармаце́вт> Тоді́ візьмі́ть ось це. Прийма́йте одну́ табле́тку три ра́зи на день. Уся́ інформа́ція всере́дині. = Then try this. Take one pill three times a day. All the information is inside.
      - Том> Дя́кую. І ще шампу́нь, зубну́ щі́тку та зубну́ па́сту. Їх не було́ в спи́ску. = Thank you. And shampoo, a toothbrush and toothpaste as well. They weren't on the list.
      - Фармаце́вт> Дві́сті со́рок гри́вень. Оду́жуйте! = Two hundred and forty hryvnias. Get well soon!
  - id: 6
    listen: Я забу́в зубну́ щі́тку.
    en: I have forgotten my toothbrush.
    wrong:
      - Я купи́в зубну́ щі́тку.
      - Я забу́в зубну́ па́сту.
      - Я купи́в зубну́ па́сту.
    why: Both words of зубна́ щі́тка end in -у as the object.
    grammar: accusative
  - id: 7
    tiles: Да́йте, будь ла́ска, зубну́ па́сту.
    also:
      - <Да́йте зубну́ па́сту ~ будь ла́ска>.
      - Зубну́ па́сту <да́йте ~ будь ла́ска>.
      - Зубну́ па́сту, будь ла́ска.
    en: Please give me some toothpaste. (polite)
    extra: [зубна́, щі́тку]
    why: Да́йте, будь ла́ска is the normal way to ask at a counter, and "me" is understood.
  - id: 8
    fill: Тара́се, не _прийма́й_ ці табле́тки!
    en: Taras, don't take these pills! (informal)
    wrong:
      прийма́єш: Прийма́єш is a statement, "you take".
      прийма́йте: Прийма́йте is for ви.
      прийма́єте: Прийма́єте is a statement, and goes with ви.
    why: For ти the imperative ends in -й, and не turns it into "don't".
  - id: 9
    type: (Чи) у вас ^є (лі́ки|щось) (від|про́ти) ка́шлю?
    also:
      - (Чи) <у вас ~ є> (|які́сь) лі́ки (від|про́ти) ка́шлю?
      - (Чи) (ви) ма́єте (|які́сь) лі́ки (від|про́ти) ка́шлю?
      - (Чи) є (у вас) щось від ка́шлю?
      - (Чи) (ви) ма́єте щось від ка́шлю?
      - Лі́ки від ка́шлю (у вас) є?
      - Чи ма́єте ви (лі́ки|щось) від ка́шлю?
      - У вас лі́ки від ка́шлю є?
    en: Do you have any cough medicine? (polite)
    why: It is medicine "from" a cough, and ка́шель loses its е in the genitive ка́шлю.
    grammar: genitive
    mistakes:
      У вас є лі́ки для ка́шлю: Для would mean for the cough's benefit. Medicine against it is від ка́шлю.
  - id: 10
    type: У ме́не (|є) (запита́ння|пита́ння). Як (|мені́|тре́ба) (прийма́ти|пи́ти|вжива́ти) ці (табле́тки|пігу́лки)?
    also:
      - (У ме́не (є)|(Я) ма́ю) (запита́ння|пита́ння). Як (|мені́|пра́вильно) <(прийма́ти|пи́ти) ~ ці (табле́тки|пігу́лки)>?
    en: I have a question. How do I take these pills?
    why: Як with an infinitive asks "how should I", with no need for я.
    grammar: modals
    mistakes:
      У ме́не запита́ння. Як бра́ти ці табле́тки: Бра́ти is to pick something up. Taking medicine is прийма́ти.
  - id: 13
    fill: Мені́ ще потрі́бні _ми́ло_ й зубна́ па́ста.
    en: I also need some soap and toothpaste.
    wrong:
      ми́ла: Ми́ла is the genitive, as in нема́є ми́ла.
      ма́сло: Ма́сло is butter.
      ма́сла: Ма́сла is "of butter".
    why: What you need is the subject, so it keeps its dictionary form.
    grammar: modals
  - id: 14
    type: "(Я) (запам'ята́ю|бу́ду пам'ята́ти): (три ра́зи|три́чі) на день пе́ред (ї́жею|їдо́ю)."
    also:
      - "(Я) (запам'ята́ю|пам'ята́тиму): (три ра́зи|три́чі) (на|в) день (пе́ред ї́жею|до ї́жі)."
    en: "I will remember: three times a day, before food."
    why: Saying the dose back is the surest way to check it. Пе́ред takes the instrumental, ї́жею.
    grammar: instrumental
  - id: 11
    type: Оду́жуй! (|Я) (Сподіва́юся|наді́юся), (|що) ці лі́ки допомо́жуть.
    also:
      - (Оду́жуй|Виду́жуй) (|шви́дше|скорі́ше)! (Я) сподіва́юся, (що) (ці лі́ки (|тобі́) допомо́жуть|тобі́ допомо́жуть ці лі́ки).
      - Шви́дше оду́жуй! (Я) сподіва́юся, (що) ці лі́ки (|тобі́) допомо́жуть.
    en: Get well soon! I hope this medicine will help. (informal)
    why: Оду́жуй says "get well soon" in one word. Лі́ки is plural, so the verb is допомо́жуть.
  - id: 15
    say: f> У вас ^є алергі́я на твари́н?
    en: Are you allergic to animals?
    ask: What could you answer?
    right: Так, на коті́в і птахі́в.
    wrong:
      - Так, на мед і молоко́.
      - Так, на хліб і шокола́д.
    why: Твари́ни are animals, so she is not asking about food.
    grammar: having
  - id: 12
    dictation: Де моя́ зубна́ щі́тка?
    en: Where is my toothbrush?
    why: Зубна́ comes from зуб, a tooth, and agrees with the feminine щі́тка.
    grammar: adjectives
