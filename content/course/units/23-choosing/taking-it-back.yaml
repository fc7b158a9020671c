title: Taking it back
situation: The iron that Tom chose himself lasted two days. He takes it back.
grammar: comparative
steps:
  - words: [chek, obminiaty, povertaty, kasyrka, harantiia]
  - id: 1
    meaning: f> Каси́рка пови́нна да́ти вам чек.
    en: The cashier has to give you a receipt.
    wrong:
      - The cashier has to give you a discount.
      - The manager has to give you a receipt.
      - The manager has to give you a discount.
    why: Пови́нна is feminine like каси́рка, and чек is the receipt.
    grammar: dative
  - id: 2
    say: На пилосо́с гара́нтія два ро́ки, а на наву́шники — рік.
    en: The vacuum cleaner has a two-year guarantee, and the headphones one year.
    ask: Which has the longer guarantee?
    right: The vacuum cleaner
    wrong:
      - The pair of headphones
    why: На пилосо́с it is два ро́ки, two years.
    grammar: numbers
  - words: [skarha, zvernutysia, zamist, vidmovytysia, hirshyi]
  - pattern: A third way to say "than"
    text: You will also hear **від** with the genitive. It means the same as ніж and за.
    examples:
      - Нова́ пра́ска гі́рша від старо́ї. = The new iron is worse than the old one.
      - f> Чо́боти теплі́ші від ту́фель. = Boots are warmer than shoes.
  - dialogue: At the till
    lines:
      - Том> Я хо́чу поверну́ти пра́ску. Вона́ злама́лася. Ось чек. = I want to return an iron. It has broken. Here is the receipt.
      - Каси́рка> Гро́ші я не поверта́ю. Зверні́ться до керівника́ ві́дділу. = I don't do refunds. Speak to the head of the department.
      - Том> Він відмо́вився, бо в ньо́го обі́д. А в ме́не гара́нтія. = He refused, because he's at lunch. But I have a guarantee.
      - Каси́рка> Тоді́ опиші́ть пробле́му й надішлі́ть нам іме́йл. = Then describe the problem and send us an email.
      - Том> Я вже надрукува́в ска́ргу. Три сторі́нки, украї́нською. = I have already printed a complaint. Three pages, in Ukrainian.
      - Каси́рка> Три? Мо́же, за́мість ска́рги ми про́сто обміня́ємо пра́ску? = Three? Perhaps, instead of the complaint, we'll just exchange the iron?
      - Том> Шкода́. Там така́ га́рна грама́тика! = What a pity. It has such lovely grammar!
  - id: 3
    listen: f> Мо́жна обміня́ти ці чо́боти? Вони́ замалі́.
    en: May I exchange these boots? They are too small.
    wrong:
      - Мо́жна обміня́ти ці череви́ки? Вони́ замалі́.
      - Мо́жна поверну́ти ці чо́боти? Вони́ замалі́.
      - Мо́жна поверну́ти ці череви́ки? Вони́ замалі́.
    why: Обміня́ти is to swap them, and поверну́ти is to give them back.
    grammar: modals
    culture: sizes-and-receipts
  - id: 4
    fill: Ця шкі́ра гі́рша від _тіє́ї_.
    en: This leather is worse than that.
    wrong:
      ту: Ту would follow за.
      тіє́ю: Тіє́ю is the instrumental.
    why: Від takes the genitive, also when it means "than".
  - id: 5
    fill: Якщо́ те́хніка не працю́є, _зверні́ться_ до ма́йстра.
    en: If an appliance does not work, contact a repairman. (polite)
    wrong:
      поверні́ться: Поверні́ться means "come back".
    why: Зверну́тися до is to turn to someone for help.
    grammar: imperative
  - id: 6
    fill: Мені́ запропонува́ли зни́жку за́мість _гро́шей_, і я пого́дився.
    en: They offered me a discount instead of money, and I agreed.
    wrong:
      гро́ші: Гро́ші is the nominative or accusative.
      гроши́ма: Гроши́ма is the instrumental.
    why: За́мість always takes the genitive.
    grammar: genitive
  - id: 7
    tiles: (Ми) не поверта́ємо гро́ші без че́ка.
    also:
      - Без че́ка (ми) <не поверта́ємо ~ гро́ші>.
      - (Ми) <гро́ші ~ без че́ка> не поверта́ємо.
      - Гро́ші <ми ~ без че́ка> не поверта́ємо.
      - Гро́ші (ми) не поверта́ємо без че́ка.
      - Без че́ка гро́ші ми не поверта́ємо.
    en: We do not give refunds without a receipt.
    extra: [чек, поверта́ємося]
    why: A shop's rule is a habit, so the verb is the imperfective поверта́ти.
    grammar: aspect
  - id: 8
    fill: Я ви́брав _найдоро́жчу_ пра́ску, а вона́ не працю́є.
    en: I chose the most expensive iron, and it does not work.
    wrong:
      доро́жчу: Доро́жчу is only "more expensive".
      найдоро́жча: The iron is the object, so it needs the accusative.
      доро́жча: Доро́жча is only "more expensive", and is not accusative.
    why: Най- makes the superlative, and -у matches пра́ску.
    grammar: superlative
  - id: 9
    type: (Я) хо́чу обміня́ти цей пилосо́с, (бо|тому́ що) він злама́вся.
    also:
      - (Я) хо́чу (обміня́ти|поміня́ти|заміни́ти) цей (пилосо́с|пилосмо́к|порохотя́г), (бо|тому́ що) (він) (злама́вся|полама́вся|зіпсува́вся|зла́маний).
      - (Я) хо́чу (обміня́ти|поміня́ти|заміни́ти) цей (пилосо́с|пилосмо́к), оскі́льки він (злама́вся|полама́вся|зіпсува́вся).
    en: I want to exchange this vacuum cleaner because it has broken.
    why: One exchange with a result is the perfective обміня́ти.
    grammar: aspect
  - id: 10
    tiles: Каси́рка відмо́вилася поясни́ти пра́вила.
    also:
      - Поясни́ти пра́вила каси́рка відмо́вилася.
      - Каси́рка поясни́ти пра́вила відмо́вилася.
    en: The cashier refused to explain the rules.
    extra: [відмо́вився, поясни́ла]
    why: Відмо́вилася is followed by an infinitive, like English "refused".
    grammar: past
  - id: 11
    type: Я́кість гі́рша, ніж я (ду́мав|ду́мала).
    also:
      - Я́кість (|ви́явилася) гі́рша, (ніж|ані́ж) (я) (ду́мав|ду́мала|гада́в|гада́ла|вважа́в|вважа́ла|очі́кував|очі́кувала).
    en: The quality is worse than I thought.
    why: Before a clause only ніж will do. Я́кість is feminine, so it is гі́рша.
    mistakes:
      Я́кість гі́рша за я ду́мав: За and від go before a noun or pronoun. Before a clause, use ніж.
  - id: 12
    type: Якщо́ вони́ відмо́вляться, (|то) (я) напишу́ ска́ргу.
    also:
      - Якщо́ (вони́) (відмо́вляться|відмо́влять|мені́ відмо́влять|відмо́влять мені́), (|то) (я) (напишу́|пода́м|бу́ду писа́ти|писа́тиму) ска́ргу.
      - (Я) (напишу́|пода́м) ска́ргу, якщо́ (вони́) (відмо́вляться|відмо́влять|мені́ відмо́влять).
    en: If they refuse, I will write a complaint.
    why: Both halves are about the future, so both verbs are perfective futures.
    grammar: future
  - id: 13
    tiles: Керівни́к пого́дився обміня́ти наву́шники.
    also:
      - Обміня́ти наву́шники керівни́к пого́дився.
      - Керівни́к пого́дився наву́шники обміня́ти.
    en: The manager agreed to exchange the headphones.
    extra: [обміня́в, наву́шників]
    why: Пого́дився, the opposite of відмо́вився, also takes an infinitive.
    grammar: past
