title: Letters and sounds
summary: All 33 letters, sorted into old friends, false friends and new shapes.
blocks:
  - text: |
      Ukrainian is spelt very much as it sounds, so once you know the 33 letters you can read almost anything aloud.

      Seven are old friends: **А** (f**a**ther), **Е** (m**e**t), **І** (m**ee**t), **О** (n**o**t), **К**, **М** and **Т**. Six more look familiar and are not.
  - table:
      - Letter | Sound | Word
      - В в | v, close to w | вода́
      - Н н | n | ні
      - Р р | a rolled r | парк
      - С с | s | сік
      - У у | oo in boot | суп
      - Х х | ch in loch | хліб
  - text: |
      Fifteen have new shapes. Several make pairs, one said with the voice and one without: б and п, д and т, з and с, ж and ш, ґ and к. The first of each pair keeps its voice at the end of a word, so хліб ends in a real b.
  - table:
      - Letter | Sound | Word
      - Б б | b | банк
      - Г г | h, with voice | гора́
      - Ґ ґ | g in go | ґу́дзик
      - Д д | d | де
      - Ж ж | s in measure | кни́жка
      - З з | z | вокза́л
      - И и | i in bit | син
      - Й й | y in boy | чай
      - Л л | l | молоко́
      - П п | p | по́шта
      - Ф ф | f | фо́то
      - Ц ц | ts in cats | це
      - Ч ч | ch in chip | м'яч
      - Ш ш | sh | шко́ла
      - Щ щ | sh, then ch | борщ
  - text: |
      That leaves **Я** (ya), **Ю** (yu), **Є** (ye), **Ї** (yi) and **Ь**, which is silent and softens the letter before it. The pairs **дж** (j in jam) and **дз** (ds in beds) usually make one sound each.
  - examples:
      - Це Ки́їв. = This is Kyiv.
      - Ось гора́, а ось ґу́дзик. = Here is a mountain, and here is a button.
      - Тут син, а там кіт. = The son is here, and the cat is there.
      - Де джи́нси? = Where are the jeans?
  - text: |
      **Watch out.** Keep **и** (bit) apart from **і** (meet), and breathy **г** apart from hard **ґ**, which is rare. In handwriting and many italic fonts, т looks like an English m, и like u and п like n, while д may look like g.
exercises:
  - id: 1
    fill: Ось _сік_.
    en: Here is the juice.
    wrong:
      син: Син has и, the i of bit, and is a son.
      суп: Суп has у, the oo of boot, and is soup.
    why: "Сік reads sik: с is always s, and і is the ee of meet."
  - id: 2
    fill: Де _вода́_?
    en: Where is the water?
    wrong:
      вона́: The third letter here is н, the sound n. Вона́ means she.
      гора́: Гора́ reads hora and is a mountain.
    why: Вода́ reads voda. The letter в looks like a B but sounds like v.
  - id: 3
    fill: Це _брат_.
    en: This is my brother.
    wrong:
      банк: Банк has н, the sound n, and is a bank.
      парк: Парк starts with п, the sound p, and is a park.
    why: "Брат reads brat: б is b, and р is a rolled r."
  - id: 4
    fill: Там _ви́хід_.
    en: The exit is over there.
    wrong:
      вхід: Вхід, with one syllable, is the entrance.
      хліб: Хліб reads khlib and is bread.
    why: "Ви́хід has both sounds that English speakers mix up: и as in bit, then і as in meet."
  - id: 5
    fill: _Що_ це?
    en: What is this?
    wrong:
      Хто: Хто reads khto and asks who.
      Де: Де reads de and asks where.
    why: Що starts with щ, which is sh and ch run together, as in fresh cheese.
  - id: 6
    fill: Ось _ка́са_.
    en: Here is the ticket office.
    wrong:
      ка́ва: The third letter here is в, the sound v. Ка́ва is coffee.
      кафе́: The third letter here is ф, the sound f. Кафе́ is a café.
    why: Ка́са reads kasa. The letter с never sounds like k.
