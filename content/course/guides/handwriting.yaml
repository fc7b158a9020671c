order: 4
title: Handwriting and italics
summary: Why a birthday card looks like another alphabet, and how to crack it.
body: |
  You have learned the letters, and then a card arrives from someone's [бабу́ся](word:babusia) and you cannot read a word. Do not worry. Ukrainian children learn a joined-up script at school, and only a handful of its letters are really new. All 33 are above, each under its printed form. Italic type borrows most of the shapes, so you will meet them in books too.

  ## Five disguises

  - **т** becomes *т*, like an English m. So [та́то](word:tato) is *та́то*.
  - **и** becomes *и*, like a u. So [син](word:syn) is *син*.
  - **п** becomes *п*, like an n. So [суп](word:sup) is *суп*.
  - **д** becomes *д* in italics. By hand it usually has a loop below the line, like a g. So [вода́](word:voda) is *вода́*.
  - **г** becomes *г*, like a backwards s. So [гора́](word:hora) is *гора́*.

  Two more change with a pen. A handwritten **в** has a tall loop, like a b, and **ч** can look like an old-fashioned r.

  ## A row of waves

  In fast writing, и, ш, л and м all melt into the same ripples. There are two clues. **Л** and **м** begin with a small hook on the line, and the others do not. And some writers put a bar over т and under ш to keep them apart. Try [маши́на](word:mashyna) in italics: *маши́на*. The dots on і and ї are your landmarks, so find those first.

  ## Guess, then check

  Nobody reads handwriting letter by letter. Ask yourself what the note is likely to say. A card will probably open with [віта́ю](word:vitaty), "I congratulate", go on to [бажа́ю](word:bazhaty), "I wish", and then list [ща́стя](word:shchastia) and [здоро́в'я](word:zdorovia), happiness and health. It may end with [цілу́ю](word:tsiluvaty), "I kiss you". You will find them below, with the other words of this page, as a pen would write them.

  The quickest way to learn the shapes is to make them. Copy three words a day by hand. When you write back, printed letters are perfectly fine.
handwriting:
  - та́то = dad
  - син = son
  - суп = soup
  - вода́ = water
  - гора́ = mountain
  - бабу́ся = grandmother
  - маши́на = car
  - Віта́ю! Бажа́ю ща́стя й здоро́в'я. Цілу́ю! = Congratulations! I wish you happiness and health. Kisses!
excerpt: Що напи́сано перо́м, не ви́тягнеш і воло́м. = What is written with a pen, not even an ox can pull out.
source: Ukrainian folk proverb
