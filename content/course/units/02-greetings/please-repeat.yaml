title: Please repeat
situation: Oksana talks too fast. Tom learns the phrases that keep a conversation going in Ukrainian.
grammar: politeness
steps:
  - pattern: I don't understand
    text: A dictionary lists a verb with **-ти**. For "I", these two end in **-ю**, and for ви in **-єте**. To say "don't", just put **не** in front.
    examples:
      - Я не розумі́ю. = I don't understand.
      - Я не зна́ю. = I don't know.
      - Ви розумі́єте? = Do you understand?
  - id: 1
    meaning: Я тро́хи розумі́ю.
    en: I understand a little.
    wrong: [I don't understand., I understand too.]
    why: Тро́хи is "a little", and usually comes before the verb.
  - id: 2
    fill: Де банк? — Ви́бачте, я не _зна́ю_.
    en: Where is the bank? — Sorry, I don't know.
    wrong:
      зна́ти: Зна́ти is the dictionary form, "to know".
      розумі́ю: Не розумі́ю would say that you did not understand the question.
    why: With я the verb is зна́ю, and не in front makes it "don't know".
    grammar: negation
  - words: [povtoryty, povilno]
  - pattern: Slowly, please
    text: Learn these whole. Повтор**і́ть** and говор**і́ть** are requests to someone you call ви; to a friend, say повтор**и́** and говор**и́**. "I speak" is я говор**ю́**, and "you speak" is ви гово́р**ите**.
    examples:
      - Повторі́ть, будь ла́ска. = Please say that again.
      - Говорі́ть пові́льно, будь ла́ска. = Please speak slowly.
      - Я тро́хи говорю́ украї́нською. = I speak a little Ukrainian.
  - id: 3
    meaning: Ви ^гово́рите англі́йською?
    en: Do you speak English?
    wrong: [Do you speak Ukrainian?, Do you understand English?]
    why: Англі́йською is "in English", and the question needs no word for "do".
    grammar: questions
  - id: 4
    listen: Повторі́ть пові́льно, будь ла́ска.
    en: Please repeat that slowly.
    wrong: ["Говорі́ть пові́льно, будь ла́ска.", "Повторі́ть англі́йською, будь ла́ска."]
    why: Повторі́ть asks to hear it again, and пові́льно asks for it slowly.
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
  - words: [oznachaty, po-ukrainsky, sekunda]
  - pattern: Asking about a word
    text: The form that you need is **означа́є**, "it means". With these questions, everyone you meet becomes a dictionary.
    examples:
      - Що це означа́є? = What does this mean?
      - Що означа́є «вхід»? = What does "vkhid" mean?
      - Як це украї́нською? = What is this in Ukrainian?
  - dialogue: Too fast
    lines:
      - Окса́на> Вже пі́зно, кафе́ зачи́нено. = It's late, the café is closed.
      - Том> Я не розумі́ю. Повтори́, будь ла́ска. = I don't understand. Please say that again.
      - Окса́на> Кафе́ зачи́нено. = The café is closed.
      - Том> Що означа́є «зачи́нено»? = What does "zachyneno" mean?
      - Окса́на> Англі́йською? = In English?
      - Том> Ні, украї́нською! І пові́льно. = No, in Ukrainian! And slowly.
      - Окса́на> Це означа́є «чай удо́ма». = It means "tea at home".
  - id: 6
    say: Ні, украї́нською! І пові́льно.
    en: No, in Ukrainian! And slowly.
    ask: How does Tom want the word explained?
    right: Slowly, in Ukrainian
    wrong: ["Slowly, in English", "Quickly, in Ukrainian"]
    why: Украї́нською means "in Ukrainian". He would rather go slowly than switch.
    culture: asking-for-ukrainian
  - id: 7
    fill: Я тро́хи _говорю́_ украї́нською.
    en: I speak a little Ukrainian.
    wrong:
      гово́рите: Гово́рите goes with ви.
      говорі́ть: Говорі́ть asks someone else to speak.
    why: With я the verb is говорю́, stressed on the ending.
  - id: 8
    tiles: Що <це ~ означа́є>?
    also: [Це що означа́є?]
    en: What does this mean?
    extra: [хто, означа́ти]
    why: Що це означа́є is "what this means", with no word for "does".
    grammar: questions
  - id: 9
    type: (Я) не розумі́ю.
    en: I don't understand.
    why: Не goes right before розумі́ю. The ending already says "I", so я may be left out.
    grammar: negation
    mistakes:
      Я ні розумі́ю: Ні is the answer "no". Before a verb, use не.
      Я не розумі́ти: Розумі́ти is the dictionary form. With я it is розумі́ю.
  - id: 10
    dictation: Я не зна́ю.
    en: I don't know.
    why: Не зна́ю sounds like one word, but is written as two.
    grammar: negation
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
    en: Please repeat. (polite)
    why: Повторі́ть is the request for someone you call ви.
    mistakes:
      Повтори́, будь ла́ска: Повтори́ goes with ти. The polite request is повторі́ть.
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
