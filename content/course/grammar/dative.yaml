title: "To whom: the dative"
summary: The form for the person you give to, phone, help or thank.
pattern:
  name: Forms for "to me" and "to Mum"
  uses:
    - reasons: [dative]
blocks:
  - text: |
      Я дару́ю кві́ти ма́м**і** means "I am giving flowers to Mum". There is no word for "to", because the ending says it. The form for the person who receives something is the **dative** case.

      The one you will need most is **мені́**, to me. The others are **тобі́** (to you), **йому́** (to him), **їй** (to her), **нам** (to us), **вам** (to you) and **їм** (to them).
  - table:
      - Ending | Who | To whom
      - -а, -я become -і | ма́ма, бабу́ся | ма́мі, бабу́сі
      - -я becomes -ї after a vowel or apostrophe | Марі́я, сім'я́ | Марі́ї, сім'ї́
      - -ка, -га become -ці, -зі | ті́тка, по́друга | ті́тці, по́друзі
      - men take -ові or -у | брат | бра́тові, бра́ту
      - or, if soft, -еві, -єві or -ю | лі́кар, Андрі́й | лі́кареві, Андрі́єві, Андрі́ю
  - text: Most words for people in -ар or -яр count as soft, as лі́кар does.
  - examples:
      - Що подарува́ти Марі́ї? = What shall we give Mariia?
      - f> Я допомага́ю бра́тові. = I am helping my brother.
  - text: |
      Age uses the same form, as if the years were given to you. The last word of the number picks the word for years: **рік** after оди́н, **ро́ки** after два, три and чоти́ри, and **рокі́в** after any other.
  - examples:
      - f> Скі́льки тобі́ рокі́в? = How old are you?
      - Мені́ три́дцять рокі́в. = I am thirty.
  - text: |
      **Watch out.** English hides the "to" in "thank you", "help me" and "phone Mum". In Ukrainian, **дя́кувати**, **допомага́ти** and **дзвони́ти** all take the dative: дя́кую **вам**, never вас.
rules:
  - { words: noun, from: -а, form: dat sg, to: -і }
  - { words: noun f, from: -я, form: dat sg, to: -і }
  - { words: noun f, from: -ія -ея -ия -'я, form: dat sg, to: -ї }
  - { words: noun, from: -ка, form: dat sg, to: -ці }
  - { words: noun, from: -га, form: dat sg, to: -зі }
  - { words: noun m animate, from: consonant -о, form: dat sg, to: -ові -у }
  - { words: noun m animate, from: -й -ь, form: dat sg, to: -еві -єві -ю }
  - { words: noun m animate, from: -ар -яр, form: dat sg, to: -еві, most: true }
exercises:
  - id: 1
    fill: Я дару́ю кві́ти _ма́мі_.
    en: I am giving flowers to Mum.
    wrong:
      ма́му: Ма́му would make Mum the present.
      ма́ма: The dictionary form cannot say "to Mum".
    why: Mum receives the flowers, so -а becomes -і.
  - id: 2
    fill: Дя́кую _вам_!
    en: Thank you! (polite)
    wrong:
      вас: Дя́кувати takes "to you", not "you".
      ви: Ви is for the one who acts.
    why: You give thanks to someone, so ви becomes вам.
  - id: 3
    fill: _Мені́_ два́дцять рокі́в.
    en: I am twenty.
    wrong:
      Я: Age is not said with я. The years are "to me".
      Мене́: Мене́ is for your name. Age takes "to me".
    why: Word for word this is "to me twenty years".
  - id: 4
    fill: Скі́льки _йому́_ рокі́в?
    en: How old is he?
    wrong:
      він: Age takes "to him", not "he".
      їй: Їй asks about a woman or a girl.
    why: Він becomes йому́ when you talk about his age.
  - id: 5
    fill: Я допомага́ю _бра́тові_.
    en: I am helping my brother.
    wrong:
      бра́та: Бра́та is for seeing him. Help is given to him.
      брат: The dictionary form is for the one who acts.
    why: Допомага́ти takes the dative. Бра́ту is right as well.
  - id: 6
    fill: Макси́мові чоти́ри _ро́ки_.
    en: Maksym is four.
    wrong:
      рік: Рік follows one.
      рокі́в: Рокі́в follows five, six and so on.
    why: After two, three and four, the word is ро́ки. Макси́мові is the dative of his name.
