title: Where would we live?
situation: Tom's old firm has offered him a job in Spain, and the two of them try the idea on.
grammar: would
steps:
  - words: [maibutnii, pereizhdzhaty, klimat, ispaniia, zakordonnyi]
  - id: 1
    meaning: f> В Іспа́нії те́плий клі́мат, зате́ в нас є сніг.
    en: Spain has a warm climate, but then we have snow.
    wrong:
      - Spain has a warm climate, but then we have forests.
      - Spain has a warm sea, but then we have snow.
      - Spain has a warm sea, but then we have forests.
    why: Зате́ brings in what makes up for it.
    grammar: cause-and-result
  - id: 2
    listen: Ми переїжджа́ємо до півде́нного мі́ста.
    en: We are moving to a southern city.
    wrong:
      - Ми переїжджа́ємо до півні́чного мі́ста.
      - Ми переїжджа́ли до півде́нного мі́ста.
      - Ми переїжджа́ли до півні́чного мі́ста.
    why: Переїжджа́ємо is the present, for a move that is under way or settled.
    grammar: motion-prefixes
  - words: [yevropeiskyi, yevropeiskyi-soiuz, naselennia, zhytel]
  - pattern: Where б goes
    text: "**Б** usually follows the verb, or comes second in its clause, as after a question word. It never comes first."
    examples:
      - Де б ти жила́? = Where would you live?
      - f> Я жила́ б бі́ля мо́ря. = I would live by the sea.
  - dialogue: An offer
    lines:
      - Том> Мені́ пропону́ють робо́ту в Іспа́нії. Ти б ^переї́хала? = I've been offered a job in Spain. Would you move?
      - Окса́на> Зале́жить від мі́ста. Яке́ там насе́лення? = It depends on the town. What's its population?
      - "Том> Со́рок ти́сяч жи́телів. Типо́ве європе́йське мі́сто: форте́ця, ве́жа, морськи́й клі́мат. = Forty thousand inhabitants. A typical European town: a fortress, a tower, a maritime climate."
      - Окса́на> І Європе́йський Сою́з. Я б узяла́ закордо́нний па́спорт, шо́рти, купа́льник… = And the European Union. I'd take my passport, my shorts, my swimsuit…
      - Том> А твої́ паціє́нти? А неді́лі в батькі́в? = And your patients? And Sundays at your parents'?
      - Окса́на> Ма́єш ра́цію. Я б пості́йно сумува́ла. А ти? = You're right. I'd be homesick all the time. And you?
      - "Том> Я вже відмо́вився. Не хо́чу переїжджа́ти: моя́ майбу́тня дружи́на тут. = I've already said no. I don't want to move: my future wife is here."
  - id: 3
    say: Насе́лення мі́ста — ма́йже мільйо́н жи́телів.
    en: The population of the city is almost a million.
    ask: How many people live there?
    right: Just under a million
    wrong:
      - Just under a thousand
      - Just over a million
      - Just over a thousand
    why: Ма́йже is "almost", and мільйо́н takes the genitive plural, жи́телів.
    grammar: numbers
  - id: 4
    fill: Де _б_ ти хоті́ла жи́ти в майбу́тньому?
    en: Where would you like to live in the future?
    wrong:
      ж: Ж only adds force, and would leave хоті́ла in the past.
      й: Й is "and". "Would" is б.
    why: Б comes second, straight after the question word.
  - id: 5
    tiles: Іспа́нія — краї́на Європе́йського Сою́зу.
    en: Spain is a country of the European Union.
    extra: [Європе́йський, Сою́з]
    why: Both words of the name go into the genitive.
    grammar: genitive
  - id: 6
    fill: f> На фестива́лі були́ ма́йже всі _жи́телі_ села́.
    en: Almost all the inhabitants of the village were at the festival.
    wrong:
      жи́телів: Жи́телів is the genitive or accusative, but they are the subject.
    why: The inhabitants are the subject, so it is the plain plural.
    grammar: plurals
  - id: 7
    tiles: Уяви́, тут відбува́ється морськи́й фестива́ль!
    en: Imagine, a sea festival is taking place here!
    extra: [морська́, відбува́ються]
    why: Фестива́ль is masculine, so it is морськи́й.
    also:
      - Уяви́, <тут ~ відбува́ється ~ морськи́й фестива́ль>!
    grammar: adjectives
  - id: 8
    type: (Якби́|Коли́ б) (ми) переїжджа́ли, (|то) (ми (б|би) продали́|(ми) продали́ (б|би)) (|на́шу|свою́) да́чу.
    en: If we were moving, we would sell the summer cottage.
    why: Переїжджа́ли is "were moving", and продали́ б is "would sell".
    also:
      - (Ми (б|би) продали́|(Ми) продали́ (б|би)) (|на́шу|свою́) да́чу, якби́ (ми) (переїжджа́ли|переїзди́ли).
      - Якби́ (ми) переїжджа́ли, (|то) (ми (б|би) да́чу продали́|(ми) да́чу ((б|би) продали́|продали́ (б|би))|да́чу (ми (б|би)|(б|би) ми) продали́).
      - Якби́ (ми) переїжджа́ли, то (б|би) (ми) <продали́ ~ да́чу>.
      - Якби́ ми переїзди́ли, (|то) ((ми (б|би) продали́|(ми) продали́ (б|би)) да́чу|да́чу (б|би) продали́).
      - (Ми (б|би) да́чу продали́|Ми да́чу ((б|би) продали́|продали́ (б|би))), якби́ (ми) переїжджа́ли.
  - id: 9
    fill: Закордо́нний па́спорт потрі́бен, _іна́кше_ ти не пої́деш.
    en: You need a passport for abroad, otherwise you won't be going.
    wrong:
      одна́к: Одна́к is "however".
      а́дже: А́дже is "after all".
    why: Іна́кше says what will happen without it.
    grammar: real-conditions
  - id: 10
    type: (Мій) майбу́тній чолові́к мрі́є про (закордо́нну (по́дорож|пої́здку|мандрі́вку)|(по́дорож|пої́здку) за кордо́н|закордо́нний тур).
    en: My future husband dreams of a foreign trip.
    why: Майбу́тній has soft endings, like си́ній. Мрі́яти takes про and the accusative.
    also:
      - Мій майбу́тній чолові́к мрі́є пої́хати за кордо́н.
    grammar: accusative
  - id: 11
    fill: f> Я б не сумува́ла, _навпаки́_, була́ б щасли́ва.
    en: I wouldn't be homesick; on the contrary, I would be happy.
    wrong:
      навря́д чи: Навря́д чи means "hardly".
    why: Навпаки́ says that the opposite is true.
    grammar: cause-and-result
  - id: 12
    meaning: "Уяви́: усе́ насе́лення о́строва — че́тверо люде́й."
    en: "Imagine: the whole population of the island is four people."
    wrong:
      - "Imagine: the whole population of the island is five people."
      - "Imagine: the whole population of the fortress is four people."
      - "Imagine: the whole population of the fortress is five people."
    why: Че́тверо counts people as a group.
    grammar: declined-numerals
  - id: 13
    type: (Він би (шви́дко|ско́ро) звик|(Він) (шви́дко|ско́ро) звик би|Він звик би шви́дко|Він шви́дко б звик) до європе́йського клі́мату.
    en: He would quickly get used to the European climate.
    why: After a consonant it is би. Зви́кнути takes до and the genitive.
    also:
      - Він би <шви́дко ~ (звик|зви́кнув) ~ до європе́йського клі́мату>.
      - (Він) <шви́дко ~ (звик|зви́кнув) би ~ до європе́йського клі́мату>.
      - (Він) шви́дко (б|би) (звик|зви́кнув) до європе́йського клі́мату.
      - Шви́дко (б|би) він (звик|зви́кнув) до європе́йського клі́мату.
      - Він до європе́йського клі́мату шви́дко (б|би) (звик|зви́кнув).
      - До європе́йського клі́мату ((він би|(б|би) він) <шви́дко ~ (звик|зви́кнув)>|він <шви́дко ~ (звик|зви́кнув) би>|він шви́дко (б|би) (звик|зви́кнув)).
    mistakes:
      Він шви́дко звик до європе́йського клі́мату: Without би this says that he did get used to it.
