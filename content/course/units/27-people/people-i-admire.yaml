title: People I admire
situation: Emma has to write an essay for Olena about one person that she admires.
grammar: yakyi
steps:
  - words: [khudozhnyk, khudozhnytsia, spivak, spivachka, narodnyi]
  - id: 1
    meaning: Ця співа́чка співа́є наро́дні пісні́, а її́ брат — худо́жник.
    en: This singer sings folk songs, and her brother is an artist.
    wrong:
      - This singer sings folk songs, and her brother is a writer.
      - This singer sings popular songs, and her brother is an artist.
      - This singer sings popular songs, and her brother is a writer.
    why: Наро́дний is "folk", and худо́жник is a painter.
    grammar: adjectives
  - words: [avtor, pysmennyk, tvir, zakhopliuvatysia, pyshatysia]
  - id: 2
    fill: Ми пиша́ємося _украї́нськими_ письме́нниками.
    en: We are proud of Ukrainian writers.
    wrong:
      украї́нських: '"Of" is not a genitive here. Пиша́тися takes the instrumental.'
      украї́нським: Украї́нським would need the singular, письме́нником.
    why: Пиша́тися takes the instrumental, which in the plural is -ими.
    grammar: plural-adjectives
  - pattern: Whose, and whom I admire
    text: '**Яки́й** takes whatever case the verb of its clause asks for. For "whose", use the genitive, **яко́го**, **яко́ї** or **яки́х**, usually after the thing that is owned.'
    examples:
      - Це співа́к, яки́м я захо́плююся. = This is a singer that I admire.
      - Це а́втор, тво́ри яко́го я чита́ю. = This is an author whose works I read.
  - id: 3
    fill: Це худо́жниця, карти́ни _яко́ї_ зна́є весь світ.
    en: This is an artist whose pictures the whole world knows.
    wrong:
      яко́го: Яко́го is for a man, and худо́жниця is a woman.
      яко́ю: Яко́ю is the instrumental. "Whose" is the genitive.
      яки́м: Яки́м is the instrumental, and masculine.
    why: The pictures are hers, so it is the feminine genitive, яко́ї.
  - dialogue: Only one
    lines:
      - Оле́на> Е́ммо, про ко́го ваш твір? Ким ви захо́плюєтеся? = Emma, who is your essay about? Who do you admire?
      - Е́мма> Споча́тку я писа́ла про наро́дну худо́жницю, яка́ малюва́ла ди́вних твари́н. = At first I was writing about a folk artist who painted strange animals.
      - Е́мма> По́тім послу́хала інтерв'ю́ з популя́рним співако́м і зміни́ла те́му. = Then I listened to an interview with a popular singer, and changed the subject.
      - Оле́на> А письме́нники? Автори́, тво́ри яки́х ми чита́ли? = And the writers? The authors whose works we read?
      - Е́мма> Я ви́брала сміли́ву жі́нку, яка́ щодня́ слу́хає мої́ помилки́ й усміха́ється. = I chose a brave woman who listens to my mistakes every day and smiles.
      - Оле́на> Я ва́ми пиша́юся. Але́ грама́тику я теж переві́рю. = I am proud of you. But I shall check the grammar too.
  - id: 4
    say: Співа́к, до́пис яко́го ти чита́в, скасува́в конце́рт.
    en: The singer whose post you read has cancelled his concert.
    ask: What has the singer done?
    right: Cancelled a concert
    wrong:
      - Cancelled an interview
      - Moved a concert
      - Moved an interview
    why: Skip the middle clause, до́пис яко́го ти чита́в, and the rest is співа́к скасува́в конце́рт.
  - id: 5
    tiles: Це популя́рний а́втор, яки́м <пиша́ється ~ вся краї́на>.
    en: This is a popular author that the whole country is proud of.
    extra: [яко́го, яки́й]
    why: Пиша́тися takes the instrumental, so яки́й becomes яки́м.
  - id: 6
    listen: Я забу́в на́зву тво́ру й прі́звище худо́жника.
    en: I have forgotten the title of the work and the artist's surname.
    wrong:
      - Я забу́в на́зву тво́ру й прі́звище а́втора.
      - Я забу́в на́зву ві́део й прі́звище худо́жника.
      - Я забу́в на́зву ві́део й прі́звище а́втора.
    why: Твір changes і to о in the genitive, тво́ру.
    grammar: genitive
  - id: 7
    fill: _Ще́дрий_ худо́жник подарува́в нам ко́пію карти́ни.
    en: The generous artist gave us a copy of the picture.
    wrong:
      Щи́рий: Щи́рий is sincere.
      Че́сний: Че́сний is honest.
    why: Someone who likes to give is ще́дрий.
    grammar: adjectives
  - id: 8
    type: Це співа́чка, яко́ю (я) захо́плююся.
    en: This is a singer that I admire. (a woman singer)
    why: Захо́плюватися takes the instrumental, which for a woman is яко́ю.
    also:
      - (Це|Ось) (|та) співа́чка, (яко́ю|котро́ю) (я) захо́плююся.
    mistakes:
      Це співа́чка, яку́ я захо́плююся: Захо́плюватися takes the instrumental, яко́ю.
  - id: 9
    tiles: Мій двою́рідний брат дру́жить із відо́мими худо́жниками.
    en: My cousin is friends with famous artists.
    extra: [відо́мих, відо́мі]
    why: З takes the instrumental, so the adjective ends in -ими.
    also:
      - З відо́мими худо́жниками дру́жить мій двою́рідний брат.
      - Мій двою́рідний брат з відо́мими худо́жниками дру́жить.
    grammar: plural-adjectives
  - id: 10
    type: Це письме́нник, тво́ри яко́го (я) чита́ю украї́нською.
    en: This is a writer whose works I read in Ukrainian. (a man)
    why: '"Whose" is the genitive яко́го, which follows тво́ри.'
    also:
      - (Це|Ось) письме́нник, (тво́ри (яко́го|котро́го)|чиї́ тво́ри|яко́го тво́ри) (я) (чита́ю|чита́в|чита́ла) (украї́нською (|мо́вою)|по-украї́нськи).
      - Це (а́втор|той письме́нник), (тво́ри яко́го|чиї́ тво́ри) (я) (чита́ю|чита́в|чита́ла) украї́нською (|мо́вою).
      - Це письме́нник, (тво́ри яко́го|чиї́ тво́ри) (я) (прочита́в|прочита́ла) украї́нською (|мо́вою).
  - id: 11
    type: Моя́ племі́нниця — худо́жниця, і (я) пиша́юся не́ю.
    en: My niece is an artist, and I am proud of her.
    why: Пиша́тися needs no word for "of", only the instrumental не́ю.
    also:
      - Моя́ (племі́нниця|небо́га) — (худо́жниця|худо́жник|мистки́ня), (|і) (я) <(пиша́юся|горджу́ся) ~ не́ю>.
    grammar: verb-cases
  - id: 12
    meaning: У твоє́му ві́ці я захо́плювався наро́дною му́зикою.
    en: At your age I was keen on folk music.
    wrong:
      - At your age I was keen on folk art.
      - At his age I was keen on folk music.
      - At his age I was keen on folk art.
    why: With a hobby, захо́плюватися is "to be keen on".
    grammar: verb-cases
  - id: 13
    dictation: Цей симпати́чний письме́нник ду́же ліни́вий.
    en: This likeable writer is very lazy.
    why: Письме́нник is spelled with a double н.
    grammar: adjectives
