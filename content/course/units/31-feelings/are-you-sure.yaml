title: Are you sure?
situation: Emma has seen Taras somewhere that nobody expected.
grammar: certainty
steps:
  - words: [poviryty, sumnivatysia, navriad-chy, nemozhlyvo]
  - pattern: How sure are you?
    text: "From sure to unsure: **то́чно**, **мабу́ть**, **мо́же**, **навря́д чи**. Навря́д чи already means \"probably not\", so its verb needs no не."
    examples:
      - Він то́чно ма́є ра́цію. = He is definitely right.
      - f> Вона́ навря́д чи обра́зиться. = She is unlikely to take offence.
  - id: 1
    meaning: Сумніва́юся, що ми підні́мемося на ве́жу.
    en: I doubt that we will go up the tower.
    wrong:
      - I doubt that we will go past the tower.
      - I hope that we will go up the tower.
      - I hope that we will go past the tower.
    why: Сумніва́юся, що is "I doubt that".
  - words: [nevzhe, zdyvuvatysia, oho, dyvno, vyniatok]
  - id: 2
    listen: f> Ого́! Невже́ це ведмі́дь бі́ля сте́жки?
    en: Wow! Is that really a bear by the path?
    wrong:
      - Ого́! Невже́ це ведмі́дь бі́ля ве́жі?
      - Ого́! Невже́ це коро́ль бі́ля сте́жки?
      - Ого́! Невже́ це коро́ль бі́ля ве́жі?
    why: Невже́ opens a question about something that is hard to believe.
  - dialogue: Six in the morning
    lines:
      - "Е́мма> Ти не пові́риш: Тара́с щодня́ о шо́стій у спортза́лі! = You won't believe it: Taras is at the gym at six every day!"
      - Окса́на> Невже́? Це неможли́во. Ти помиля́єшся. Чи пожартува́ла? = Surely not! That's impossible. You're mistaken. Or were you joking?
      - Е́мма> Я теж здивува́лася. Але́ він усміхну́вся мені́ на йо́зі. = I was surprised too. But he smiled at me in yoga.
      - Окса́на> Ого́! Ди́вно. Мо́же, лі́кар пора́див? = Wow! That's odd. Perhaps a doctor advised it?
      - "Е́мма> Навря́д чи. Причи́на і́нша: там трену́ється Катери́на. = I doubt it. There's another reason: Kateryna trains there."
      - Окса́на> Я́сно. Одна́к сумніва́юся, що він хо́дить туди́ в неді́лю. = I see. Still, I doubt that he goes there on Sundays.
      - Е́мма> Неді́ля — ви́няток. У неді́лю в не́ї пла́вання. = Sunday is an exception. On Sundays she has swimming.
  - id: 3
    say: "Ди́вно: місце́вий гід заблука́в, і ніхто́ не здивува́вся."
    en: "It's strange: the local guide got lost, and nobody was surprised."
    ask: What is strange?
    right: Nobody was surprised when the guide got lost
    wrong:
      - Nobody was surprised when the guide refused
      - Nobody was offended when the guide got lost
      - Nobody was offended when the guide refused
    why: Здивува́вся is "was surprised". It has the same root as ди́вно.
  - id: 4
    fill: Пі́сля тако́ї сва́рки він _навря́д чи_ проба́чить.
    en: After a quarrel like that he is unlikely to forgive.
    wrong:
      мабу́ть: Мабу́ть would mean that he probably will.
      звича́йно: Звича́йно would mean that of course he will.
    why: Навря́д чи says that it probably will not happen.
  - id: 5
    tiles: Невже́ ти <зро́биш ~ для ме́не ~ ви́няток>?
    en: Will you really make an exception for me?
    extra: [мені́, ви́нятку]
    why: Невже́ opens the question and shows surprise.
    also:
      - Невже́ <зро́биш ~ для ме́не ~ ви́няток>?
      - Невже́ для ме́не ти зро́биш ви́няток?
  - id: 6
    fill: f> Я ба́чила весе́лку вночі́, але́ ніхто́ _мені́_ не пові́рив.
    en: I saw a rainbow at night, but nobody believed me.
    wrong:
      мене́: Мене́ is the accusative, but пові́рити takes the dative.
      мно́ю: Мно́ю is the instrumental, but пові́рити takes the dative.
    why: The person you believe is in the dative.
    grammar: verb-cases
  - id: 7
    tiles: Невже́ вони́ переста́ли свари́тися че́рез діє́ту?
    en: Have they really stopped quarrelling about the diet?
    extra: [діє́ти, посвари́тися]
    why: Переста́ти takes the imperfective свари́тися.
    also:
      - Невже́ переста́ли (вони́) свари́тися че́рез діє́ту?
  - id: 8
    type: (Я) сумніва́юся, що (він) (ки́не|поки́не|переста́не) (кури́ти|пали́ти) (сам|самості́йно).
    en: I doubt that he will give up smoking by himself.
    why: The doubt is in сумніва́юся, so the second verb has no не.
    also:
      - ((Я) сумніва́юся|Ма́ю су́мнів), що він (сам|самості́йно) (ки́не|поки́не|переста́не|змо́же ки́нути) (кури́ти|пали́ти).
      - (Навря́д чи він|Він навря́д чи) (сам ки́не (кури́ти|пали́ти)|ки́не (кури́ти|пали́ти) сам).
  - id: 9
    fill: _Ого́_, яки́й за́мок! Тут жив коро́ль?
    en: Wow, what a castle! Did a king live here?
    wrong:
      Алло́: Алло́ answers the telephone.
      Ага́: Ага́ means "uh-huh".
    why: Ого́ shows that you are impressed.
  - id: 10
    type: (Вона́) здивува́лася, коли́ я впе́рше (її́ поцілува́в|поцілува́в її́).
    en: She was surprised when I kissed her for the first time. (a man speaking)
    why: English has "was surprised", but Ukrainian has one verb, здивува́лася.
    also:
      - Вона́ (здивува́лася|була́ здиво́вана), коли́ я ((впе́рше|пе́рший раз) <її́ ~ поцілува́в>|її́ (впе́рше|пе́рший раз) поцілува́в|<поцілува́в ~ її́> (впе́рше|пе́рший раз)).
      - Коли́ я ((впе́рше|пе́рший раз) <її́ ~ поцілува́в>|її́ (впе́рше|пе́рший раз) поцілува́в|<поцілува́в ~ її́> (впе́рше|пе́рший раз)), вона́ (здивува́лася|була́ здиво́вана).
    mistakes:
      Вона́ була́ здивува́лася, коли́ я її́ поцілува́в впе́рше: Здивува́лася already means "was surprised", so it needs no була́.
    grammar: past-aspect
  - id: 11
    fill: На мою́ ду́мку, у цьо́му лі́сі навря́д чи є _ведме́ді_.
    en: In my opinion there are unlikely to be bears in this forest.
    wrong:
      ведме́дів: Ведме́дів would follow нема́є. After є the noun is the subject.
    why: Навря́д чи brings the doubt, but є still takes the plain plural.
  - id: 12
    type: (Ди́вно|Це ди́вно), (але́|проте́|одна́к|та) <тут ~ неможли́во> (заблука́ти|загуби́тися|заблуди́тися).
    en: It's strange, but it is impossible to get lost here.
    why: Ди́вно and неможли́во need no word for "it is".
    also:
      - (|Це) ди́вно, (але́|проте́|одна́к|та) ((заблука́ти|загуби́тися|заблуди́тися) тут неможли́во|тут (заблука́ти|загуби́тися) неможли́во|неможли́во (заблука́ти|загуби́тися|заблуди́тися) тут).
      - (|Це) ди́вно, (але́|проте́|одна́к) тут не мо́жна (заблука́ти|загуби́тися).
  - id: 13
    dictation: Мабу́ть, йому́ со́ромно, тому́ й мовчи́ть.
    en: He is probably ashamed, and that's why he is silent.
    why: Мабу́ть is set off by a comma, and тому́ й is "that is just why".
