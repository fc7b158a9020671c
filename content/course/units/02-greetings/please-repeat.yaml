title: Please repeat
situation: Oksana talks too fast. Tom learns the phrases that keep a conversation going in Ukrainian.
grammar: politeness
steps:
  - words: [povtoryty, povilno, sekunda]
  - pattern: Slowly, please
    text: Learn these whole. Повтор**і́ть** and говор**і́ть** are requests to someone you call ви. To a friend, say повтор**и́** and говор**и́**. **Секу́нду** buys you a moment to think.
    examples:
      - Повторі́ть, будь ла́ска. = Please say that again.
      - Говорі́ть пові́льно, будь ла́ска. = Please speak slowly.
      - Секу́нду, я не розумі́ю. = Just a second, I don't understand.
  - id: 1
    meaning: Секу́нду! Говорі́ть англі́йською.
    en: Just a second! Speak English.
    wrong: [Just a second! Speak Ukrainian., Excuse me! Speak English., Excuse me! Speak Ukrainian.]
    why: Секу́нду stops the other person for a moment, and говорі́ть asks them to speak.
  - id: 4
    listen: Повторі́ть пові́льно, будь ла́ска.
    en: Please repeat that slowly.
    wrong: ["Говорі́ть пові́льно, будь ла́ска.", "Повторі́ть англі́йською, будь ла́ска.", "Говорі́ть англі́йською, будь ла́ска."]
    why: Повторі́ть asks to hear it again, and пові́льно asks for it slowly.
  - id: 2
    fill: Ви́бач, _повтори́_ це сло́во.
    en: Sorry, say that word again. (to a friend)
    wrong:
      повторі́ть: Повторі́ть is for someone you call ви.
      говори́: Говори́ is just "speak", with no "again".
      говорі́ть: Говорі́ть is "speak", to someone you call ви.
    why: Ви́бач is for a friend, and so is повтори́.
    grammar: ty-vy
  - id: 5
    tiles: Говорі́ть украї́нською, будь ла́ска.
    also:
      - Будь ла́ска, <говорі́ть ~ украї́нською>.
      - Говорі́ть, будь ла́ска, украї́нською.
      - Украї́нською говорі́ть, будь ла́ска.
      - Украї́нською, будь ла́ска, говорі́ть.
      - Украї́нською, будь ла́ска.
    en: Please speak Ukrainian. (polite)
    extra: [говорю́, англі́йською]
    why: Говорі́ть is the polite request. You will need it when people kindly switch to English.
    culture: asking-for-ukrainian
  - words: [oznachaty, po-ukrainsky]
  - pattern: Asking about a word
    text: The form that you need is **означа́є**, "it means". For "in Ukrainian", украї́нською and по-украї́нськи are equally good. With these questions, everyone you meet becomes a dictionary.
    examples:
      - Що це означа́є? = What does this mean?
      - Що означа́є «вхід»? = What does "vkhid" mean?
      - Як це украї́нською? = What is this in Ukrainian?
  - id: 3
    say: f> Що означа́є «гора́»?
    en: What does "hora" mean?
    ask: Answer her in English.
    right: Mountain
    wrong: [Mirror, Railway station, Street]
    why: Що означа́є asks what a word means, and гора́ is a mountain.
    grammar: questions
  - dialogue: Too fast
    lines:
      - Окса́на> Вже пі́зно, кафе́ зачи́нено. = It's late, the café is closed.
      - Том> Секу́нду! Повтори́, будь ла́ска. = Just a second! Please say that again.
      - Окса́на> Кафе́ зачи́нено. = The café is closed.
      - Том> Що означа́є «зачи́нено»? = What does "zachyneno" mean?
      - Окса́на> Англі́йською? = In English?
      - Том> Ні, украї́нською! І пові́льно. = No, in Ukrainian! And slowly.
      - Окса́на> Це означа́є «чай удо́ма». = It means "tea at home".
  - id: 6
    say: Ні, украї́нською! І пові́льно.
    en: No, in Ukrainian! And slowly.
    ask: How does he want it explained?
    right: Slowly, in Ukrainian
    wrong: ["Slowly, in English"]
    why: Украї́нською means "in Ukrainian". He would rather go slowly than switch.
    culture: asking-for-ukrainian
  - id: 7
    fill: Як це по-украї́нськи? — _Ґу́дзик_.
    en: What is this in Ukrainian? — A button.
    wrong:
      Дзе́ркало: Дзе́ркало is a mirror.
      Джи́нси: Джи́нси are jeans.
    why: Point and ask як це по-украї́нськи, and one word is answer enough. A button is ґу́дзик.
    grammar: questions
  - id: 8
    tiles: Що <це ~ означа́є>?
    also: [Це що означа́є?]
    en: What does this mean?
    extra: [хто, означа́ти]
    why: Що це означа́є is "what this means", with no word for "does".
    grammar: questions
  - id: 9
    type: Що (означа́є|зна́чить) це сло́во?
    also:
      - Що це сло́во (означа́є|зна́чить)?
      - Це сло́во що (означа́є|зна́чить)?
    en: What does this word mean?
    why: Що означа́є comes first, and це сло́во, "this word", follows.
    grammar: questions
    mistakes:
      Що означа́ти це сло́во: Означа́ти is the dictionary form. "It means" is означа́є.
  - id: 10
    dictation: Секу́нду, будь ла́ска!
    en: Just a second, please!
    why: When you ask for a second, секу́нда ends in -у.
  - id: 11
    type: Повторі́ть, (будь ла́ска|про́шу).
    also:
      - (Будь ла́ска|Про́шу), повторі́ть (|це|ще раз).
      - Повторі́ть, будь ла́ска, (це|ще раз).
      - Повторі́ть (це|ще раз), будь ла́ска.
      - Будь ла́ска, скажі́ть (|це) ще раз.
      - (|Чи) (|ви) мо́жете повтори́ти, будь ла́ска?
      - Скажі́ть (|це) ще раз, будь ла́ска.
      - Скажі́ть, будь ла́ска, ще раз.
      - Про́шу повтори́ти.
    en: Please repeat. (polite)
    why: Повторі́ть is the request for someone you call ви.
    mistakes:
      Повтори́, будь ла́ска: Повтори́ goes with ти. The polite request is повторі́ть.
  - id: 13
    tiles: <По-украї́нськи ~ це «м'яч»>.
    also:
      - Це по-украї́нськи «м'яч».
    en: In Ukrainian this is "miach", a ball.
    extra: [англі́йською, м'я́со]
    why: По-украї́нськи says which language you mean, and це gives the word.
  - id: 12
    type: Як це (|бу́де|сказа́ти) украї́нською (|мо́вою)?
    also:
      - Що це украї́нською?
      - Як (|бу́де) украї́нською це?
      - Як це (|бу́де|сказа́ти) по-украї́нськи?
      - Як сказа́ти це украї́нською?
      - Як бу́де це украї́нською?
      - Як украї́нською (бу́де|сказа́ти) це?
      - Як це назива́ється украї́нською?
    en: What is this in Ukrainian?
    why: Ukrainian asks "how" this is in a language, so the question starts with як.
    grammar: questions
