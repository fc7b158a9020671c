title: How old is she?
situation: Tom guesses the ages of Oksana's relatives from their photos, and is wisely too low.
grammar: numbers
steps:
  - words: [skilky, rik, dvadtsiat, trydtsiat, sorok]
  - pattern: How many years to you?
    text: Ukrainian asks "how many years to you?", with **тобі́** for ти and **вам** for ви. Answer with **мені́** and the number. For "he is" use **йому́**, and for "she is" **їй**. You can always leave **рокі́в** out of the answer.
    examples:
      - Скі́льки тобі́ рокі́в? = How old are you? (informal)
      - Мені́ два́дцять рокі́в. = I am twenty.
      - Йому́ со́рок, а їй три́дцять. = He is forty and she is thirty.
  - id: 1
    meaning: f> Їй два́дцять рокі́в.
    en: She is twenty.
    wrong:
      - He is twenty.
      - She is twelve.
      - He is twelve.
    why: Їй is for a woman's age. Два́дцять is twenty, and twelve is the longer двана́дцять.
  - id: 2
    listen: Мені́ три́дцять рокі́в.
    en: I am thirty.
    wrong:
      - Мені́ трина́дцять рокі́в.
      - Йому́ три́дцять рокі́в.
      - Йому́ трина́дцять рокі́в.
    why: Три́дцять is stressed at the start, and трина́дцять on its -на-.
  - id: 3
    fill: Це ваш син? Скі́льки _йому́_ рокі́в?
    en: Is this your son? How old is he?
    wrong:
      їй: Їй asks about a girl or a woman.
      він: With an age, він becomes йому́.
      вона́: Вона́ means she, and with an age it becomes їй.
    why: The question is "how many years to him?", and "to him" is йому́.
  - words: [piatdesiat, shistdesiat, simdesiat, visimdesiat]
  - pattern: Forty-one, forty-two
    text: 'Say the ten and then the unit, as in English. The last word picks the form of "year": **рік** after оди́н, **ро́ки** after два, три and чоти́ри, and **рокі́в** after any other number.'
    examples:
      - Мені́ со́рок оди́н рік. = I am forty-one.
      - Їй п'ятдеся́т два ро́ки. = She is fifty-two.
      - Йому́ шістдеся́т сім рокі́в. = He is sixty-seven.
  - id: 4
    say: f> Це мої́ батьки́. Їй сімдеся́т, а йому́ вісімдеся́т.
    en: These are my parents. She is seventy and he is eighty.
    ask: How old is her mother?
    right: Seventy
    wrong:
      - Eighty
      - Seventeen
      - Eighteen
    why: Їй points to the mother, and сімдеся́т is built on сім.
  - id: 5
    fill: Це мій внук. Йому́ чоти́ри _ро́ки_.
    en: This is my grandson. He is four.
    wrong:
      рік: Рік follows оди́н.
      рокі́в: Рокі́в follows п'ять and higher, unless the number ends in оди́н, два, три or чоти́ри.
    why: After чоти́ри, "years" is ро́ки.
  - id: 6
    tiles: Це моя́ ті́тка, їй п'ятдеся́т шість.
    en: This is my aunt, she is fifty-six.
    extra: [йому́, шістдеся́т, п'ять]
    why: The ten comes first and the unit second, and рокі́в can be left out.
  - dialogue: A careful guess
    lines:
      - Окса́на> Ось моя́ ма́ма. Ну, скі́льки їй рокі́в? = Here is my mum. Well, how old is she?
      - Том> Три́дцять де́в'ять? Со́рок? = Thirty-nine? Forty?
      - Окса́на> Ой, ні! П'ятдеся́т ві́сім. А це бабу́ся. = Oh, no! Fifty-eight. And this is Granny.
      - Том> Їй шістдеся́т, пра́вда? = She's sixty, isn't she?
      - Окса́на> Сімдеся́т де́в'ять! А це діду́сь. = Seventy-nine! And this is Grandad.
      - Том> Ну, йому́ вісімдеся́т. = Well, he's eighty.
      - Окса́на> Так! А мені́ скі́льки? Обере́жно! = Yes! And how old am I? Careful!
      - Том> Тобі́? Два́дцять, зві́сно. = You? Twenty, of course.
  - id: 7
    say: f> Скі́льки вам рокі́в?
    en: How old are you?
    ask: You are sixty. What do you answer?
    right: Мені́ шістдеся́т.
    wrong:
      - Мені́ шістна́дцять.
      - Вам шістдеся́т.
      - Вам шістна́дцять.
    why: A question with вам is answered with мені́. Шістдеся́т is sixty, and шістна́дцять is sixteen.
  - id: 8
    type: Скі́льки (тобі́ рокі́в|рокі́в тобі́)?
    also:
      - Тобі́ скі́льки (рокі́в)?
      - Скі́льки тобі́?
    en: How old are you? (informal)
    why: It is literally "how many to you of years?", so ти becomes тобі́.
    mistakes:
      Скі́льки ти рокі́в: With an age, ти becomes тобі́.
  - id: 9
    tiles: Їй двана́дцять, а йому́ сімна́дцять.
    also:
      - Йому́ сімна́дцять, а їй двана́дцять.
    en: She is twelve and he is seventeen.
    extra: [вона́, він, сімдеся́т]
    why: "Each age needs its own word for the person: їй for her, and йому́ for him."
  - id: 10
    type: Мені́ со́рок (рокі́в).
    en: I am forty.
    why: An age starts with мені́, "to me", and has no word for "am".
    mistakes:
      Я со́рок рокі́в: With an age, я becomes мені́.
  - id: 11
    dictation: Йому́ сімдеся́т оди́н рік.
    en: He is seventy-one.
    why: The number ends in оди́н, so "year" is рік.
  - id: 12
    type: (Це|Ось) (мій) (діду́сь|дід), йому́ вісімдеся́т (|рокі́в).
    en: This is my grandfather, he is eighty.
    why: Вісімдеся́т is ві́сім with -десят, and the stress moves to the end.
    mistakes:
      Це мій діду́сь, він вісімдеся́т: With an age, він becomes йому́.
  - id: 13
    tiles: Мені́ вісімна́дцять, а тобі́ скі́льки?
    also:
      - Мені́ вісімна́дцять, а скі́льки тобі́?
    en: I'm eighteen, and how old are you? (informal)
    extra: [вісімдеся́т, ти]
    why: Вісімна́дцять is eighteen. А тобі́ скі́льки? hands the question back.
