title: Ти and ви
summary: Ukrainian has two words for "you", and the words around them change to match.
blocks:
  - text: |
      You ask a friend **Як ти?** and an older neighbour **Як ви?** Both mean "How are you?"

      **Ти** is for one person you are close to, or a child. **Ви** is for one person you treat politely, and for any two or more people, however close. When in doubt, start with ви.
  - examples:
      - Приві́т! Як ти? = Hi! How are you?
      - f> До́брий день! Як ви? = Hello! How are you?
      - Ма́ма й та́то тут. А ви де? = Mum and Dad are here. And where are you?
  - text: |
      The choice shows in other words too. After ти, an action word (a verb) usually ends in **-ш**. After ви, it ends in **-те**.
  - table:
      - Meaning | Ти | Ви
      - you know | зна́єш | зна́єте
      - you understand | розумі́єш | розумі́єте
      - you speak | гово́риш | гово́рите
      - sorry | ви́бач | ви́бачте
      - your | твій | ваш
  - examples:
      - Ти розумі́єш? = Do you understand?
      - Ви ^гово́рите англі́йською? = Do you speak English?
  - text: |
      **Watch out.** Stay with your choice through the whole sentence. Ви takes its own ending even when you are talking to just one person.
rules:
  - { words: verb, from: -ти, form: pres 2 sg, to: -ш, most: true }
  - { words: verb, from: -ти, form: pres 2 pl, to: -те, most: true }
exercises:
  - id: 1
    fill: Приві́т! Як _ти_?
    en: Hi! How are you? (to one friend)
    wrong:
      ви: Ви is for several people, or for one you treat politely.
      він: Він means he.
    why: One friend is ти.
  - id: 2
    fill: До́брий день! Як _ви_?
    en: Hello! How are you? (polite)
    wrong:
      ти: Ти is too familiar for someone you hardly know.
      ми: Ми means we.
    why: One person you treat politely is ви.
  - id: 3
    fill: Де _ви_?
    en: Where are you? (to two friends)
    wrong:
      ти: Ти is only ever one person.
      ми: Ми means we.
    why: Two or more people are always ви, even close friends.
  - id: 4
    fill: Ви _розумі́єте_?
    en: Do you understand? (polite)
    wrong:
      розумі́єш: The ending -ш goes with ти.
      розумі́ю: Розумі́ю means I understand.
    why: After ви the verb ends in -те.
  - id: 5
    fill: Ти _^гово́риш_ украї́нською?
    en: Do you speak Ukrainian? (informal)
    wrong:
      гово́рите: The ending -те goes with ви.
      гово́рить: Гово́рить means he or she speaks.
    why: After ти the verb ends in -ш.
  - id: 6
    fill: _Ви́бач_, ти вдо́ма?
    en: Sorry, are you at home? (informal)
    wrong:
      Ви́бачте: Ви́бачте goes with ви, and this sentence has ти.
      Повтори́: Повтори́ asks a friend to say it again.
      Повторі́ть: Повторі́ть politely asks someone to say it again.
    why: Someone you call ти gets the short form, ви́бач.
