title: The soft sign and the apostrophe
summary: "Two silent marks: one softens a sound, the other keeps it hard."
blocks:
  - text: |
      Say the n of "noon", then the n of a British "new". For the second, the middle of your tongue rises towards the roof of your mouth. Ukrainian calls such a sound **soft**, and the plain one **hard**.

      The letter **ь** has no sound of its own. It tells you that the consonant before it is soft, as in сі**ль** and о**сь**. That is why it is called the soft sign.
  - examples:
      - Ось сіль. = Here is the salt.
      - Це Львів. = This is Lviv.
  - text: |
      The letters **я**, **ю** and **є** have two jobs. Straight after a consonant they soften it. Anywhere else they begin with a clear y, as in "yes". An **apostrophe** keeps the two apart: the consonant stays hard and you hear the whole y. The letter **ї** is always yi.
  - table:
      - You see | You say | Word
      - consonant + ь | soft consonant | сіль
      - consonant + я, ю, є | soft consonant + a, u, e | меню́
      - я, ю, є at the start | ya, yu, ye | я́блуко
      - apostrophe + я, ю, є | hard consonant + ya, yu, ye | м'я́со
      - ї anywhere | yi | Ки́їв
  - examples:
      - Це сім'я́. = This is a family.
      - Де м'яч? = Where is the ball?
      - Ось меню́. = Here is the menu.
  - text: |
      **Watch out.** Neither mark adds a syllable. Львів is one beat, not "Luh-viv", and м'яч is one beat, not "mee-ach". Both are part of the spelling, so a word written without them is misspelt.
exercises:
  - id: 1
    fill: Де _сіль_?
    en: Where is the salt?
    wrong:
      сік: Сік ends in a hard к and is juice.
      син: Син ends in a hard н and is a son.
    why: Сіль ends in ь, which is silent and makes the л soft.
  - id: 2
    fill: Це _м'я́со_.
    en: This is meat.
    wrong:
      м'яч: М'яч starts the same way, but it is a ball.
      меню́: Меню́ has no apostrophe and is a menu.
    why: In м'я́со the apostrophe keeps м hard, and я is a full ya.
  - id: 3
    fill: Там _сім'я́_.
    en: The family is there.
    wrong:
      сіль: Сіль, with a soft sign, is salt.
      сестра́: Сестра́ is a sister, not the whole family.
    why: "Сім'я́ reads sim-ya: the apostrophe separates м from я."
  - id: 4
    fill: _Ось_ я́блуко.
    en: Here is an apple.
    wrong:
      Де: Де asks where something is.
      Що: Що asks what something is.
    why: Ось is one syllable. The ь only softens the с.
  - id: 5
    fill: Це _Львів_.
    en: This is Lviv.
    wrong:
      Ки́їв: This is Kyiv, with ї read as yi.
      Євро́па: This is Europe, with є read as ye.
    why: Львів starts with a soft л, marked by ь, and has only one syllable.
