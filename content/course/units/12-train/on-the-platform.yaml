title: Which platform?
situation: It is Friday night. Tom and Oksana have ten minutes and one very heavy suitcase.
grammar: motion
steps:
  - words: [uvaha, platforma, koliia, cherez]
  - pattern: Catching an announcement
    text: Listen for the town and the number. A train arrives **на** a track (accusative) and leaves **з** a track (genitive), where a feminine adjective ends in **-ої**. **Че́рез** with a length of time means "in".
    examples:
      - f> По́їзд прибува́є на дру́гу ко́лію. = The train is arriving on track two.
      - f> По́їзд відправля́ється з пе́ршої платфо́рми. = The train leaves from platform one.
      - Ми ї́демо че́рез годи́ну. = We are leaving in an hour.
  - id: 1
    say: f> Ува́га! По́їзд до Оде́си прибува́є на п'я́ту ко́лію.
    en: Attention! The train to Odesa is arriving on track five.
    ask: Which track is the Odesa train coming in on?
    right: Track five
    wrong:
      - Track nine
      - Track one
      - Track ten
    why: П'я́ту ко́лію is the fifth track. Ува́га tells you that an announcement is starting.
    grammar: ordinals-dates
  - id: 2
    meaning: По́їзд відправля́ється че́рез де́сять хвили́н.
    en: The train leaves in ten minutes.
    wrong:
      - The train leaves at ten o'clock.
      - The train arrives in ten minutes.
      - The train stops for ten minutes.
    why: Че́рез counts forward from now. At ten o'clock would be о деся́тій.
    grammar: time
  - id: 3
    fill: Ми йдемо́ на дру́гу _платфо́рму_.
    en: We are going to platform two.
    wrong:
      платфо́рмі: Платфо́рмі is for where you are, not where you are going.
      платфо́рма: A destination after на takes the accusative.
    why: The platform is the destination, so it is на дру́гу платфо́рму.
    grammar: accusative
  - words: [valiza, bahazh, vazhkyi, nesty]
  - pattern: Who carries what
    text: "**Нести́** has the same endings as іти́: я нес**у́**, ти нес**е́ш**, він нес**е́**, ми нес**емо́**. What you carry is in the accusative."
    examples:
      - Я несу́ валі́зу. = I am carrying the suitcase.
      - Що ти несе́ш у су́мці? = What are you carrying in the bag?
  - id: 4
    listen: Обере́жно, валі́за важка́!
    en: Careful, the suitcase is heavy!
    wrong:
      - Обере́жно, бага́ж важки́й!
      - Ува́га, валі́за важка́!
      - Обере́жно, валі́за вели́ка!
    why: Обере́жно is the everyday warning. Важка́ agrees with валі́за.
    grammar: adjectives
  - dialogue: What is in there?
    lines:
      - Жі́нка> Ува́га! По́їзд до Льво́ва відправля́ється з четве́ртої ко́лії. = Attention! The train to Lviv is leaving from track four.
      - Окса́на> Це наш! Че́рез де́сять хвили́н. Де на́ша платфо́рма? = That is ours! In ten minutes. Where is our platform?
      - Том> Там, право́руч. Я несу́ бага́ж, а ти — квитки́. = Over there, to the right. I carry the luggage, and you the tickets.
      - Окса́на> Обере́жно, валі́за ду́же важка́! = Careful, the suitcase is very heavy!
      - Том> Що там усере́дині? Ме́блі? = What is inside? Furniture?
      - Окса́на> Ні, на́ша вече́ря. Ку́рка, пиріжки́ й торт. = No, our supper. A chicken, pies and a cake.
      - Том> Але́ ми ї́демо ті́льки одну́ ніч! = But we are only travelling for one night!
  - id: 5
    say: f> По́їзд до Льво́ва відправля́ється з четве́ртої ко́лії.
    en: The train to Lviv is leaving from track four.
    ask: Where should Tom and Oksana go?
    right: To track four
    wrong:
      - To track three
      - To carriage four
      - To track six
    why: З четве́ртої ко́лії is "from the fourth track".
    grammar: ordinals-dates
    culture: on-the-train
  - id: 6
    fill: Том _несе́_ наш бага́ж.
    en: Tom is carrying our luggage.
    wrong:
      несу́: Несу́ goes with я.
      несе́ш: Несе́ш goes with ти.
      нести́: Нести́ is the infinitive, "to carry".
    why: With він or a name, the form is несе́.
    grammar: first-conjugation
  - id: 7
    tiles: Наш по́їзд <прибува́є ~ че́рез годи́ну>.
    en: Our train arrives in an hour.
    also:
      - Че́рез годи́ну <прибува́є ~ наш по́їзд>.
      - Прибува́є наш по́їзд че́рез годи́ну.
    extra: [о, годи́на]
    why: Че́рез takes the accusative, and "an hour" needs no word for "one".
    grammar: time
  - id: 8
    tiles: (Я) <несу́ ~ важку́ валі́зу>.
    en: I am carrying a heavy suitcase.
    also:
      - Важку́ валі́зу <я ~ несу́>.
    extra: [важка́, несе́]
    why: The suitcase is what you carry, so важка́ валі́за becomes важку́ валі́зу.
    grammar: accusative
  - id: 9
    dictation: Обере́жно, две́рі!
    en: Mind the doors!
    why: Обере́жно with a noun is a complete warning. You will hear it on the metro too.
    grammar: adverbs
  - id: 10
    type: Де (|тут|є|знахо́диться) (пе́рша платфо́рма|платфо́рма (|но́мер) оди́н)?
    en: Where is platform one?
    also:
      - Пе́рша платфо́рма де?
    why: Platforms go by order, and платфо́рма is feminine, so it is пе́рша.
    mistakes:
      Де пе́рший платфо́рма: Платфо́рма is feminine, so it takes пе́рша.
    grammar: ordinals-dates
  - id: 11
    type: (Це|Чи це) (^ваш|твій) бага́ж?
    en: Is this your luggage?
    also:
      - (|Чи) Цей бага́ж (ваш|твій)?
      - (Ваш|Твій) це бага́ж?
      - Це бага́ж (ваш|твій)?
    why: Бага́ж is masculine and singular, however many bags there are.
    grammar: possessives
  - id: 12
    type: (Я) <(ї́ду|йду|виїжджа́ю|пої́ду|піду́|відправля́юся|відправля́юсь|вихо́джу|від'їжджа́ю) ~ (че́рез|за) п'ять хвили́н>.
    en: I am going in five minutes.
    also:
      - (Че́рез|За) п'ять хвили́н я (ї́ду|йду|пої́ду|піду́|вихо́джу|виїжджа́ю).
    why: "\"In\" a time from now is че́рез, and п'ять is followed by хвили́н."
    mistakes:
      Я ї́ду в п'ять хвили́н: For "in" a time from now, use че́рез.
    grammar: time
