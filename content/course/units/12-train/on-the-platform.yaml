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
      - Track six
    why: П'я́ту ко́лію is the fifth track. Ува́га tells you that an announcement is starting.
    grammar: ordinals-dates
  - id: 2
    meaning: По́їзд відправля́ється че́рез де́сять хвили́н.
    en: The train leaves in ten minutes.
    wrong:
      - The train leaves at ten o'clock.
      - The train arrives in ten minutes.
      - The train arrives at ten o'clock.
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
    text: "**Нести́** has the same endings as іти́: я нес**у́**, ти нес**е́ш**, він нес**е́**, ми нес**емо́**, ви нес**ете́**, вони́ нес**у́ть**. What you carry is in the accusative."
    examples:
      - Я несу́ валі́зу. = I am carrying the suitcase.
      - Він несе́ важку́ валі́зу, а я — легку́ су́мку. = He is carrying a heavy suitcase, and I am carrying a light bag.
      - Що ти несе́ш у су́мці? = What are you carrying in the bag?
  - id: 4
    listen: Обере́жно, валі́за важка́!
    en: Careful, the suitcase is heavy!
    wrong:
      - Обере́жно, валі́за брудна́!
      - Обере́жно, коро́бка важка́!
      - Обере́жно, коро́бка брудна́!
    why: Важка́ is "heavy", and is feminine to match валі́за.
    grammar: adjectives
  - dialogue: What is in there?
    lines:
      - Жі́нка> Ува́га! По́їзд до Льво́ва відправля́ється з четве́ртої ко́лії. = Attention! The train to Lviv is leaving from track four.
      - Окса́на> Це наш! Че́рез де́сять хвили́н. Де на́ша платфо́рма? Я її́ ніде́ не ба́чу. = That is ours! In ten minutes. Where is our platform? I can't see it anywhere.
      - Том> Там, з пра́вого бо́ку. Я несу́ бага́ж, а ти — квитки́. = Over there, on the right. I'll carry the luggage, and you carry the tickets.
      - Окса́на> Обере́жно, валі́за ду́же важка́! = Careful, the suitcase is very heavy!
      - Том> Що там усере́дині? Кни́ги? Ме́блі? = What is inside? Books? Furniture?
      - Окса́на> Ні, на́ша вече́ря. Ку́рка, пиріжки́, торт і три лі́три узва́ру. А ще ніж, виде́лки й серве́тки. = No, our supper. A chicken, pies, a cake and three litres of uzvar. Plus a knife, forks and napkins.
      - Том> Але́ ми ї́демо ті́льки одну́ ніч! = But we are only travelling for one night!
  - id: 5
    say: f> По́їзд до Льво́ва відправля́ється з четве́ртої ко́лії.
    en: The train to Lviv is leaving from track four.
    ask: Where should passengers for Lviv go?
    right: To track four
    wrong:
      - To track three
      - To platform four
      - To platform three
    why: З четве́ртої ко́лії is "from the fourth track".
    grammar: ordinals-dates
    culture: on-the-train
  - id: 6
    fill: Том _несе́_ наш бага́ж.
    en: Tom is carrying our luggage.
    wrong:
      несу́: Несу́ goes with я.
      несу́ть: Несу́ть goes with вони́.
      несемо́: Несемо́ goes with ми.
    why: With він or a name, the form is несе́.
    grammar: first-conjugation
  - id: 15
    tiles: Четве́ртий ваго́н да́лі, іді́ть туди́.
    en: Carriage four is further along, go that way.
    also:
      - Іді́ть туди́, четве́ртий ваго́н да́лі.
    extra: [там, четве́рта]
    why: Going is a direction, so "that way" is туди́, not там.
  - id: 7
    tiles: Наш по́їзд відправля́ється че́рез годи́ну, о шістна́дцятій.
    en: Our train leaves in an hour, at 16:00.
    also:
      - Наш по́їзд відправля́ється о шістна́дцятій, че́рез годи́ну.
      - (Че́рез годи́ну, о шістна́дцятій|О шістна́дцятій, че́рез годи́ну), <відправля́ється ~ наш по́їзд>.
    extra: [шістна́дцята, годи́на]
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
    dictation: Ува́га, по́їзд запі́знюється.
    en: Attention, the train is running late.
    why: Announcements often open with ува́га. Trains are late with the same verb as people.
    grammar: reflexive-verbs
  - id: 10
    type: (Де|А де) (|тут|є|знахо́диться) (пе́рша платфо́рма|платфо́рма (|но́мер) оди́н), (ліво́руч чи право́руч|злі́ва чи спра́ва|налі́во чи напра́во)?
    en: Where is platform one, to the left or to the right?
    also:
      - (Пе́рша платфо́рма|Платфо́рма (|но́мер) оди́н) (|де) (ліво́руч чи право́руч|злі́ва чи спра́ва)?
    why: Platforms go by order, and платфо́рма is feminine, so it is пе́рша.
    mistakes:
      Де пе́рший платфо́рма, ліво́руч чи право́руч: Платфо́рма is feminine, so it takes пе́рша.
    grammar: ordinals-dates
  - id: 11
    type: (Це|Чи це) (^ваш|твій) бага́ж? (|А) Що (всере́дині|там всере́дині|в ньо́му|там)?
    en: Is this your luggage? What is inside?
    also:
      - (|Чи) Цей бага́ж (ваш|твій)? (|А) Що (|там) всере́дині?
    why: Бага́ж is masculine and singular, however many bags there are.
    grammar: possessives
  - id: 14
    tiles: У паке́ті огірки́, виногра́д і пля́шка води́.
    en: In the bag there are cucumbers, grapes and a bottle of water.
    also:
      - Огірки́, виногра́д і пля́шка води́ у паке́ті.
      - У паке́ті виногра́д, огірки́ і пля́шка води́.
    extra: [паке́т, вода́]
    why: The place comes first, in the locative. After пля́шка, вода́ takes the genitive.
    grammar: genitive
    culture: on-the-train
  - id: 12
    type: (Я) <(ї́ду|йду|виїжджа́ю|пої́ду|піду́|відправля́юся|відправля́юсь|вихо́джу|від'їжджа́ю) ~ (че́рез|за) п'ять хвили́н>.
    en: I am going in five minutes.
    also:
      - (Че́рез|За) п'ять хвили́н я (ї́ду|йду|пої́ду|піду́|вихо́джу|виїжджа́ю).
    why: "\"In\" a time from now is че́рез, and п'ять is followed by хвили́н."
    mistakes:
      Я ї́ду в п'ять хвили́н: For "in" a time from now, use че́рез.
    grammar: time
  - id: 13
    say: f> Ува́га! По́їзд до Ки́єва відправля́ється о п'ятна́дцятій з тре́тьої ко́лії.
    en: Attention! The train to Kyiv leaves at 15:00 from track three.
    ask: When does it leave, and from where?
    right: 15:00, track 3
    wrong:
      - 13:00, track 3
      - 15:00, track 5
      - 13:00, track 5
    why: The time follows о, and the track follows з.
    grammar: time
