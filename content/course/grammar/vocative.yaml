title: "Calling someone: the vocative"
summary: A name changes its ending when you speak to its owner.
pattern:
  name: Endings for calling someone
  uses:
    - reasons: [vocative]
blocks:
  - text: |
      Talking *about* her, you say Окса́н**а**. Talking *to* her, you say Окса́н**о**! Names and family words have a special form for calling, greeting and thanking someone. It is called the **vocative**, and people notice with pleasure when a learner uses it.
  - table:
      - Ending | About them | To them
      - -а becomes -о | ма́ма, Іри́на | ма́мо, Іри́но
      - -ія becomes -іє | Марі́я | Марі́є
      - fond -я becomes -ю | бабу́ся, О́ля | бабу́сю, О́лю
      - most consonants add -е | Том, Тара́с | То́ме, Тара́се
      - most in -к, -г, -ч add -у | внук, виклада́ч | вну́ку, виклада́чу
      - most in -ар add -ю | лі́кар | лі́карю
      - -й, -ь become -ю | Андрі́й, Васи́ль | Андрі́ю, Васи́лю
      - learn these whole | та́то, син, друг, хло́пець | та́ту, си́ну, дру́же, хло́пче
  - text: A word in -ща takes **-е**, not -о.
  - examples:
      - Приві́т, Окса́но! = Hi, Oksana!
      - f> Ма́мо, та́ту, це Том. = Mum, Dad, this is Tom.
      - Дя́кую, бабу́сю! = Thank you, Grandma!
  - text: |
      To be polite, put **пан** before a man's name or **па́ні** before a woman's. Пан becomes **па́не** and the name changes too. Па́ні stays as it is. In writing, a comma sets the name apart.
  - examples:
      - До́брий ве́чір, па́ні Іри́но! = Good evening, Iryna!
      - До поба́чення, па́не Васи́лю! = Goodbye, Vasyl!
  - text: |
      **Watch out.** Use this form only for the person who is listening. Introducing someone is talking about them: Це Окса́н**а**.
rules:
  - { words: noun animate, from: -а, form: voc sg, to: -о }
  - { words: noun animate, from: -ща, form: voc sg, to: -е }
  - { words: noun animate, from: -ія, form: voc sg, to: -іє }
  - { words: noun animate, from: -ся -ля, form: voc sg, to: -ю }
  - { words: noun m animate, from: consonant, form: voc sg, to: -е, most: true }
  - { words: noun m animate, from: -к -г -ч, form: voc sg, to: -у, most: true }
  - { words: noun m animate, from: -ар, form: voc sg, to: -ю, most: true }
  - { words: noun m animate, from: -й -ь, form: voc sg, to: -ю }
exercises:
  - id: 1
    fill: Приві́т, _Окса́но_!
    en: Hi, Oksana!
    wrong:
      Окса́на: This form talks about her. A greeting needs the vocative.
      Окса́ни: Окса́ни means Oksana's.
    why: You are speaking to her, so -а becomes -о.
  - id: 2
    fill: _То́ме_, ти вдо́ма?
    en: Tom, are you at home?
    wrong:
      Том: This form talks about him. To call him, add -е.
      То́ма: То́ма means Tom's.
    why: A man's name that ends in a hard consonant usually adds -е.
  - id: 3
    fill: Дя́кую, _бабу́сю_!
    en: Thank you, Grandma!
    wrong:
      бабу́ся: This form talks about her, not to her.
      діду́сю: This calls Grandpa.
      діду́сь: This talks about Grandpa.
    why: Fond words in -я, such as бабу́ся, end in -ю when you speak to the person.
  - id: 4
    fill: До́брий день, _па́не_ Васи́лю!
    en: Hello, Vasyl! (polite)
    wrong:
      пан: Пан has to change along with the name.
      па́ні: Па́ні is for a woman.
    why: "Both words take the vocative: па́не Васи́лю."
  - id: 5
    fill: Ма́мо, це _Е́мма_.
    en: Mum, this is Emma.
    wrong:
      Е́ммо: You are speaking to Mum, and only about Emma.
      Е́мми: Е́мми means Emma's.
    why: Only the listener, ма́мо, is in the vocative. Е́мма keeps her dictionary form.
  - id: 6
    fill: _Марі́є_, це для те́бе.
    en: Mariia, this is for you.
    wrong:
      Марі́я: This form talks about her, not to her.
      Марі́ї: Марі́ї means Mariia's.
    why: Names in -ія end in -іє when you speak to the person.
