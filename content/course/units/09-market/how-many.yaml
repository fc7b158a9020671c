title: How many eggs?
situation: Tom buys eggs and hot pies by the piece.
grammar: numbers
steps:
  - words: [pyrizhok]
  - pattern: One, a few, many
    text: "After оди́н a noun is singular. After **два, три, чоти́ри** it takes the plural ending, though the stress may differ: два пиріжк**и́**. With feminine words два is **дві**. From **п'ять** to twenty, and after **скі́льки**, it takes the genitive plural: most masculine words add **-ів**, and most others lose their ending, as in **груш**, **я́блук** and **яє́ць**."
    rules:
      - { words: noun m, from: consonant, form: gen pl, to: -ів, most: true }
    examples:
      - Оди́н пиріжо́к, два пиріжки́, п'ять пиріжкі́в. = One pie, two pies, five pies.
      - Дві гру́ші й де́сять я́блук. = Two pears and ten apples.
      - Скі́льки яє́ць? = How many eggs?
  - id: 1
    meaning: Скі́льки яє́ць ви хо́чете?
    en: How many eggs would you like?
    wrong:
      - How many apples would you like?
      - How many eggs do you have?
      - How many apples do you have?
    why: Скі́льки asks how many, and яє́ць is the genitive plural of яйце́.
  - id: 2
    fill: Три _пиріжки́_, будь ла́ска.
    en: Three pies, please.
    wrong:
      пиріжкі́в: Пиріжкі́в is for five or more.
      бана́ни: Бана́ни is bananas.
      бана́нів: Бана́нів is bananas, for five or more.
    why: After три the noun has its plural ending, and the о of пиріжо́к drops out.
  - id: 3
    fill: Шість _бана́нів_, будь ла́ска.
    en: Six bananas, please.
    wrong:
      бана́ни: Бана́ни is for two, three or four.
      апельси́нів: Апельси́нів is oranges.
      апельси́ни: Апельси́ни is oranges, for two, three or four.
    why: From five up, a masculine word adds -ів.
  - id: 4
    type: <Дві гру́ші, ~ будь ла́ска>.
    en: Two pears, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) дві гру́ші, будь ла́ска.
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна), будь ла́ска, дві гру́ші.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) дві гру́ші.
    why: Гру́ша is feminine, so "two" is дві.
    mistakes:
      Два гру́ші, будь ла́ска: With a feminine word, два becomes дві.
  - words: [kilka, para, korobka]
  - dialogue: Pies for the family
    lines:
      - Том> Де́сять яє́ць, будь ла́ска. А пиріжки́ сві́жі? = Ten eggs, please. And are the pies fresh?
      - "Продавчи́ня> Ще гаря́чі! Це мій реце́пт: бо́рошно, олі́я й капу́ста. = Still hot! It is my own recipe: flour, oil and cabbage."
      - Том> Здає́ться, це сма́чно! = That sounds delicious!
      - Продавчи́ня> То ^хо́чете па́ру пиріжкі́в? = So would you like a couple of pies?
      - Том> Два для ме́не, два для Окса́ни й де́сять для Тара́са. = Two for me, two for Oksana and ten for Taras.
      - Продавчи́ня> Чотирна́дцять? У ме́не ті́льки трина́дцять. = Fourteen? I only have thirteen.
      - Том> Тоді́ для ме́не оди́н пиріжо́к. А коро́бка у вас є? = Then one pie for me. And do you have a box?
      - Продавчи́ня> Є. Ось коро́бка й кі́лька серве́ток. Смачно́го! = I do. Here is a box and a few napkins. Enjoy!
  - id: 5
    say: f> У ме́не ті́льки трина́дцять.
    en: I only have thirteen.
    ask: How many has she got?
    right: "13"
    wrong:
      - "12"
      - "14"
      - "15"
    why: Три plus -на́дцять is thirteen.
  - id: 6
    listen: Одина́дцять я́блук.
    en: Eleven apples.
    wrong:
      - Двана́дцять я́блук.
      - Одина́дцять яє́ць.
      - Двана́дцять яє́ць.
    why: Оди́н plus -на́дцять is eleven, and я́блуко loses its ending after it.
  - id: 7
    say: f> Скі́льки пиріжкі́в покла́сти в коро́бку?
    en: How many pies shall I put in the box?
    ask: You want four. What do you answer?
    right: Чоти́ри пиріжки́.
    wrong:
      - Чотирна́дцять пиріжкі́в.
      - Трина́дцять пиріжкі́в.
      - Три пиріжки́.
    why: Чоти́ри takes the plural ending, пиріжки́. Чотирна́дцять, fourteen, takes пиріжкі́в.
  - id: 8
    fill: Тут двана́дцять _пиріжкі́в_.
    en: There are twelve pies here.
    wrong:
      пиріжки́: Пиріжки́ follows два, but двана́дцять behaves like п'ять.
      коро́бок: Коро́бок is boxes.
      коро́бки: Коро́бки is boxes, after дві, три or чоти́ри.
    why: Every number from five to twenty takes the genitive plural.
  - id: 9
    tiles: <У нас ~ є> кі́лька я́блук.
    en: We have a few apples.
    also:
      - <У нас ~ (є) ~ кі́лька я́блук>.
    extra: [я́блука, скі́льки]
    why: Кі́лька, "a few", takes the same form as п'ять, so я́блуко loses its -о.
  - id: 11
    type: <(Де́сять|Деся́ток) яє́ць, ~ будь ла́ска>.
    en: Ten eggs, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) (де́сять|деся́ток) яє́ць, будь ла́ска.
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна), будь ла́ска, (де́сять|деся́ток) яє́ць.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) (де́сять|деся́ток) яє́ць.
    why: Eggs are sold in tens, and after де́сять the form is яє́ць.
    mistakes:
      Де́сять я́йця, будь ла́ска: From five up you need the genitive plural, яє́ць.
    culture: at-the-market
  - id: 10
    tiles: Скі́льки <пиріжкі́в ~ (ти) хо́чеш>?
    en: How many pies do you want? (informal)
    also:
      - Ти скі́льки <пиріжкі́в ~ хо́чеш>?
      - Скі́льки ти пиріжкі́в хо́чеш?
      - Скі́льки <пиріжкі́в ~ хо́чеш ти>?
      - Пиріжкі́в <скі́льки ~ (ти)> хо́чеш?
    extra: [пиріжки́, хо́чу]
    why: "Скі́льки takes the same form as п'ять: пиріжкі́в."
  - id: 12
    type: <(|Одну́) Коро́бку цуке́рок, ~ будь ла́ска>.
    en: A box of sweets, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) <(|одну́) коро́бку цуке́рок, ~ будь ла́ска>.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) (|одну́) коро́бку цуке́рок.
      - <Коро́бка цуке́рок, ~ будь ла́ска>.
    why: The box is what you ask for, so it is коро́бку. "Of sweets" is the genitive plural, where цуке́рка loses its -а and gains an о.
    mistakes:
      Коро́бку цуке́рки, будь ла́ска: After коро́бку you need the genitive plural, цуке́рок.
  - id: 15
    tiles: "Скі́льки са́ме: (одина́дцять чи п'ятна́дцять|п'ятна́дцять чи одина́дцять)?"
    en: "How many exactly: eleven or fifteen?"
    extra: [двана́дцять, п'ятдеся́т]
    why: Са́ме after the question word asks for the exact number, and чи offers the choice.
    grammar: questions
  - id: 14
    type: Да́йте, будь ла́ска, (па́ру|кі́лька|де́кілька) бана́нів.
    en: Give me a couple of bananas, please. (polite)
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) <(па́ру бана́нів|кі́лька бана́нів|де́кілька бана́нів|два бана́ни), ~ будь ла́ска>.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) (па́ру бана́нів|кі́лька бана́нів|де́кілька бана́нів|два бана́ни).
    why: Па́ра becomes па́ру as the thing asked for, and it is followed by the genitive plural.
    mistakes:
      Да́йте, будь ла́ска, па́ру бана́ни: "Па́ра takes the same form as п'ять: бана́нів."
  - id: 13
    dictation: У ме́не чотирна́дцять груш.
    en: I have fourteen pears.
    why: Чотирна́дцять takes the genitive plural, where гру́ша loses its ending.
