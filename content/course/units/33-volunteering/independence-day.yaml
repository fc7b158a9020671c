title: Independence Day
situation: On 24 August the centre holds a small exhibition, and Tom shows Emma round.
grammar: requests-and-offers
steps:
  - words: [den-nezalezhnosti, prapor, tryzub, symvol, himn, natsionalnyi]
  - id: 1
    meaning: Пра́пор, тризу́б і гімн — націона́льні си́мволи.
    en: The flag, the trident and the anthem are national symbols.
    wrong:
      - The flag, the trident and the language are national symbols.
      - The flag, the shirt and the anthem are national symbols.
      - The flag, the shirt and the language are national symbols.
    why: Тризу́б is the trident, and гімн is the anthem.
    grammar: plural-adjectives
  - id: 2
    say: f> У День Незале́жності тут відбува́ється музи́чний фестива́ль.
    en: On Independence Day a music festival takes place here.
    ask: What happens here on Independence Day?
    right: A music festival
    wrong:
      - A music competition
      - A science festival
      - A science competition
    why: Відбува́ється is "takes place", and музи́чний comes from му́зика.
    grammar: reflexive-verbs
  - words: [prezydent, peremohty, svoboda]
  - dialogue: By heart
    lines:
      - Е́мма> З Днем Незале́жності! Я ду́мала, бу́де фестива́ль або́ пікні́к. = Happy Independence Day! I thought there would be a festival or a picnic.
      - Том> Цього́ ро́ку ті́льки ви́ставка в галере́ї. Усе́, що заро́бимо, пі́де на апте́чки. = This year there's only an exhibition at the gallery. All that we earn will go on first-aid kits.
      - Е́мма> Ого́, скі́льки прапорі́в! А це пра́пор Європе́йського Сою́зу? = Wow, so many flags! And is that the flag of the European Union?
      - Том> Так. Президе́нт сього́дні говори́в про свобо́ду й майбу́тню перемо́гу. = Yes. Today the president spoke about freedom and the victory to come.
      - Е́мма> Чу́єш скри́пку? Чому́ всі вста́ли? = Can you hear the violin? Why has everyone stood up?
      - Том> Це гімн. Я ви́вчив його́ напа́м'ять. Мо́же, показа́ти тобі́ слова́? = It's the anthem. I've learned it by heart. Shall I show you the words?
      - "Е́мма> Дя́кую, я зна́ю. Уяви́: рік тому́ ти не міг прочита́ти меню́! = Thanks, I know them. Just imagine, a year ago you couldn't read a menu!"
  - id: 3
    listen: Президе́нт подя́кував жи́телям Ха́ркова.
    en: The president thanked the people of Kharkiv.
    wrong:
      - Президе́нт подя́кував жи́телю Ха́ркова.
      - Президе́нт подя́кує жи́телям Ха́ркова.
      - Президе́нт подя́кує жи́телю Ха́ркова.
    why: Подя́кував is the past, and жи́телям is the dative plural.
    grammar: plural-cases
  - id: 4
    fill: Украї́на захища́є свою́ _свобо́ду_.
    en: Ukraine is defending its freedom.
    wrong:
      свобо́да: What is defended is in the accusative.
      свобо́ди: Свою́ is singular and accusative, and the noun must match it.
    why: Захища́ти takes the accusative, so -а becomes -у.
    grammar: accusative
  - id: 5
    tiles: Украї́на зроби́ла свій ви́бір.
    also:
      - <Украї́на ~ зроби́ла ~ свій ви́бір>.
    en: Ukraine has made its choice.
    extra: [зроби́ло, його́]
    why: Украї́на is feminine, and its own choice is свій.
    grammar: svii-sebe
  - id: 6
    fill: На́ше майбу́тнє — в _Європе́йському Сою́зі_.
    en: Our future is in the European Union.
    wrong:
      Європе́йський Сою́з: After в for a place, both words take the locative.
      Європе́йського Сою́зу: That is the genitive, as after до.
    why: Both words of the name take the locative.
    grammar: locative
  - id: 7
    type: (Я) ві́рю, що ми перемо́жемо й (|що) на́ші мрі́ї (здійсня́ться|збу́дуться).
    also:
      - (Я) ві́рю, що (ми) перемо́жемо, (і (що)|а) (на́ші) мрі́ї (здійсня́ться|збу́дуться|спра́вдяться|ста́нуть реа́льністю).
      - (Я) ві́рю, ми перемо́жемо, (і|а) на́ші мрі́ї (здійсня́ться|збу́дуться).
    en: I believe that we will win and our dreams will come true.
    why: Both verbs are perfective, so both are future.
    grammar: future
  - id: 8
    say: Сього́дні наш пра́пор мо́жна поба́чити і в Іспа́нії, і в По́льщі.
    en: Today our flag can be seen in both Spain and Poland.
    ask: Which countries does he name?
    right: Spain and Poland
    wrong:
      - Spain and Canada
      - Italy and Poland
      - Italy and Canada
    why: Іспа́нії and По́льщі are locatives, after в.
    grammar: locative
  - id: 9
    tiles: Чи не могли́ б ви пові́сити пра́пор?
    also:
      - Чи ви не могли́ б пові́сити пра́пор?
      - Ви не могли́ б <пові́сити ~ пра́пор>?
      - Чи не могли́ б ви пра́пор пові́сити?
      - Не могли́ б ви пові́сити пра́пор?
    en: Could you hang up the flag? (polite)
    extra: [могла́, ви́сіти]
    why: The polite request has the past могли́ with б, and an infinitive.
  - id: 10
    type: (Я) не зна́ю, де (відбува́ється|прохо́дить) (|цей) музи́чний фестива́ль.
    also:
      - (Я) не зна́ю, де (прово́диться|трива́є|прово́дять|відбу́деться) музи́чний фестива́ль.
      - (Я) не зна́ю, де (відбува́ється|прохо́дить) фестива́ль му́зики.
      - (Я) не зна́ю, де музи́чний фестива́ль (відбува́ється|прохо́дить|відбу́деться).
    en: I don't know where the music festival is taking place.
    why: The question keeps its own words after не зна́ю, де.
    grammar: reported-speech
  - id: 11
    fill: Нам хо́четься _провести́_ час із дру́зями.
    en: We feel like spending time with friends.
    wrong:
      ви́тратити: Ви́тратити is for money, or for time that is used up.
    why: Time that you enjoy goes with провести́.
    grammar: dative
  - id: 12
    type: (На мою́ ду́мку,|По-мо́єму,|На мій по́гляд,|Як на ме́не,|(Я) (ду́маю|вважа́ю), що) Украї́на — (|це) європе́йська (краї́на|держа́ва).
    also:
      - (На мою́ ду́мку,|По-мо́єму,|На мій по́гляд,|(Я) (ду́маю|вважа́ю), що) Украї́на є європе́йською (краї́ною|держа́вою).
    en: In my opinion, Ukraine is a European country.
    why: На мою́ ду́мку opens an opinion, and "is" needs no word.
    grammar: certainty
  - id: 13
    dictation: З Днем Незале́жності! Сла́ва Украї́ні!
    en: Happy Independence Day! Glory to Ukraine!
    why: A greeting for a holiday is з with the instrumental, and only день changes.
    grammar: wishes
