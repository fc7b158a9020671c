title: How many eggs?
situation: Tom buys eggs and hot pies by the piece.
grammar: numbers
steps:
  - words: [pyrizhok, kilka, para, korobka]
  - pattern: One, a few, many
    text: "After оди́н a noun is singular. After **два, три, чоти́ри** it takes the plural ending: два пиріжк**и́**, and with feminine words два is **дві**. From **п'ять** up, and after **скі́льки**, it takes the genitive plural: masculine words add **-ів**, and most others lose their ending, as in **груш**, **я́блук** and **яє́ць**."
    examples:
      - Оди́н пиріжо́к, два пиріжки́, п'ять пиріжкі́в. = One pie, two pies, five pies.
      - Дві гру́ші й де́сять я́блук. = Two pears and ten apples.
      - Скі́льки яє́ць? = How many eggs?
  - id: 1
    meaning: Скі́льки яє́ць ви хо́чете?
    en: How many eggs would you like?
    wrong:
      - How many apples would you like?
      - Which eggs would you like?
      - How many eggs do you have?
    why: Скі́льки asks how many, and яє́ць is the genitive plural of яйце́.
  - id: 2
    fill: Три _пиріжки́_, будь ла́ска.
    en: Three pies, please.
    wrong:
      пиріжо́к: Пиріжо́к is for one.
      пиріжкі́в: Пиріжкі́в is for five or more.
    why: After три the noun has its plural ending, and the о of пиріжо́к drops out.
  - id: 3
    fill: Шість _бана́нів_, будь ла́ска.
    en: Six bananas, please.
    wrong:
      бана́ни: Бана́ни is for two, three or four.
      бана́н: Бана́н is for one.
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
  - pattern: Eleven to fifteen
    text: Take the small number and add **-на́дцять**, which always carries the stress. Одина́дцять has only one н, чоти́ри loses its last letter, and п'ять its soft sign. All of these take the same form of the noun as п'ять, even twelve, thirteen and fourteen.
    examples:
      - Одина́дцять я́блук. = Eleven apples.
      - Двана́дцять пиріжкі́в. = Twelve pies.
  - dialogue: Pies for the family
    lines:
      - Том> Де́сять яє́ць, будь ла́ска. А пиріжки́ сві́жі? = Ten eggs, please. And are the pies fresh?
      - Продавчи́ня> Ще гаря́чі! Скі́льки ви хо́чете? = Still hot! How many would you like?
      - Том> Два для ме́не, два для Окса́ни й де́сять для Тара́са. = Two for me, two for Oksana and ten for Taras.
      - Продавчи́ня> Чотирна́дцять? У ме́не ті́льки трина́дцять. = Fourteen? I only have thirteen.
      - Том> Тоді́ для ме́не оди́н пиріжо́к. = Then one pie for me.
  - id: 5
    say: f> У ме́не ті́льки трина́дцять.
    en: I only have thirteen.
    ask: How many pies has she got?
    right: "13"
    wrong:
      - "3"
      - "12"
      - "14"
    why: Три plus -на́дцять is thirteen.
  - id: 6
    listen: Одина́дцять я́блук.
    en: Eleven apples.
    wrong: [Двана́дцять я́блук., Одне́ я́блуко., Де́сять я́блук.]
    why: Оди́н plus -на́дцять is eleven, and я́блуко loses its ending after it.
  - id: 7
    say: Де́сять і чоти́ри — це скі́льки?
    en: How much is ten and four?
    ask: What is the answer?
    right: Чотирна́дцять.
    wrong: [П'ятна́дцять., Двана́дцять.]
    why: Чотирна́дцять is built from чоти́ри and -на́дцять, a worn-down "on ten".
  - id: 8
    fill: Тут двана́дцять _пиріжкі́в_.
    en: There are twelve pies here.
    wrong:
      пиріжки́: Пиріжки́ follows два, but двана́дцять behaves like п'ять.
      пиріжо́к: Пиріжо́к is for one.
    why: Every number from five to twenty takes the genitive plural.
  - id: 9
    tiles: <У нас ~ (є) ~ п'ятна́дцять я́блук>.
    en: We have fifteen apples.
    extra: [я́блука, п'ять]
    why: П'ятна́дцять takes the genitive plural, so я́блуко loses its -о.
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
  - id: 12
    type: <(Оди́н) пиріжо́к, ~ будь ла́ска>.
    en: One pie, please.
    also:
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна) (оди́н) пиріжо́к, будь ла́ска.
      - (Мені́|Да́йте|Да́йте мені́|Мо́жна), будь ла́ска, (оди́н) пиріжо́к.
      - Будь ла́ска, (мені́|да́йте|да́йте мені́) (оди́н) пиріжо́к.
      - <Оди́н пирі́г, ~ будь ла́ска>.
    why: After оди́н the noun stays singular, with its о in place.
  - id: 13
    dictation: У ме́не чотирна́дцять груш.
    en: I have fourteen pears.
    why: Чотирна́дцять takes the genitive plural, where гру́ша loses its ending.
