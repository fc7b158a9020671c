title: Are you home?
situation: Tom is back from his walk with no key, so he rings Oksana from the street.
grammar: no-to-be
steps:
  - words: [allo, my, vony, vdoma]
  - pattern: Your voice asks the question
    text: There is no "am", "is" or "are" to move about, so a yes-or-no question has the same words as a statement. Lift your voice sharply on the word that you are asking about.
    examples:
      - Вони́ вдо́ма. = They are at home.
      - Вони́ вдо́ма? = Are they at home?
      - Алло́! Це ти? = Hello! Is that you?
  - id: 1
    meaning: Алло́! Ти вдо́ма?
    en: Hello! Are you at home?
    wrong: [Hello! Are they at home?, Hello! Is she at home?]
    why: Алло́ is the hello for the phone, and the rising voice makes ти вдо́ма a question.
    grammar: questions
  - id: 2
    listen: Ми вдо́ма.
    en: We are at home.
    wrong: [Ви вдо́ма., Ти вдо́ма.]
    why: Ми, ви and ти all rhyme. The one with м is "we".
  - id: 3
    fill: Де ма́ма й та́то? — _Вони́_ вдо́ма.
    en: Where are Mum and Dad? — They are at home.
    wrong:
      Вона́: Вона́ is "she", just one person.
    why: Вони́ is "they", for men, women and things alike.
  - words: [zaraz, vzhe, shche, rano, pizno]
  - pattern: Already, still, not yet
    text: "**Вже** says that something has happened, and **ще** that nothing has changed. Both come before the word that they are about. **Ще не** is \"not yet\", and as an answer on its own it is **ще ні**."
    examples:
      - Я вже тут. = I am already here.
      - Ми ще не вдо́ма. = We are not home yet.
      - Вже пі́зно? — Ще ні. = Is it late already? — Not yet.
  - dialogue: Under the window
    lines:
      - Окса́на> Алло́! = Hello!
      - Том> Приві́т, це я. Ти вже вдо́ма? = Hi, it's me. Are you home yet?
      - Окса́на> Так. А де ти за́раз? = Yes. And where are you now?
      - Том> Я вже тут, і Тара́с теж. Ми не ра́но? = I'm already here, and so is Taras. We're not early, are we?
      - Окса́на> Ра́но? Вже ду́же пі́зно! = Early? It's already very late!
      - Том> Ви́бач! Мо́жна? = Sorry! May we come in?
      - Окса́на> Звича́йно. За́раз! = Of course. Just a moment!
  - id: 4
    say: f> Ра́но? Вже ду́же пі́зно!
    en: Early? It's already very late!
    ask: What does she think of the time?
    right: It is very late.
    wrong: [It is very early.]
    why: She echoes ра́но, "early", only to correct it to пі́зно, "late".
  - id: 5
    fill: Я _ще_ вдо́ма.
    en: I am still at home.
    wrong:
      вже: Вже would mean that you are already home.
    why: Ще is "still". You have not left yet.
  - id: 6
    listen: Ще ра́но.
    en: It's still early.
    wrong: [Це ра́но.]
    why: Ще ра́но is "still early", with nothing for "it" or "is".
  - id: 7
    tiles: Де <вони́ ~ за́раз>?
    also:
      - <Вони́ ~ за́раз> де?
      - Вони́ де за́раз?
      - За́раз де вони́?
    en: Where are they now?
    extra: [вона́, ра́но]
    why: Де opens the question, and за́раз means "at this moment".
    grammar: questions
  - id: 8
    tiles: Ми ще не вдо́ма.
    also:
      - Ми не вдо́ма ще.
      - Ще ми не вдо́ма.
    en: We are not home yet.
    extra: [вже, ні]
    why: Ще не, "still not", is how Ukrainian says "not yet".
    grammar: negation
  - id: 9
    type: (|Чи) Ви вдо́ма?
    also:
      - Чи вдо́ма ви?
      - А ви вдо́ма?
      - (|Чи) Ви до́ма?
    en: Are you at home? (polite)
    why: Ви вдо́ма is "you at home". The question is all in the voice.
    grammar: questions
    mistakes:
      Ти вдо́ма: Ти is for someone close. The polite word is ви.
  - id: 10
    dictation: Вже пі́зно.
    en: It's already late.
    why: The в of вже is quiet, close to a "w", but it is always written.
  - id: 11
    type: Ми <вже ~ тут>.
    also:
      - Вже ми тут.
    en: We are already here.
    why: Вже usually stands between the person and the place.
    mistakes:
      Ми ще тут: Ще means that we are still here. "Already" is вже.
  - id: 13
    tiles: Ще ра́но, <банк ~ зачи́нено>.
    also:
      - <Банк ~ зачи́нено>, ще ра́но.
    en: It's still early, the bank is closed.
    extra: [вже, відчи́нено]
    why: Ще ра́но is what you say when something has not opened or started yet.
  - id: 12
    type: (Ще|По́ки|По́ки що) ні.
    also:
      - Ні ще.
      - Ні, (ще|по́ки|по́ки що) ні.
    en: Not yet. (as an answer)
    why: With nothing after it, "not" is ні, so the short answer is ще ні.
    grammar: negation
    mistakes:
      Ще не: Не needs a word after it. On its own, say ще ні.
  - id: 14
    say: f> Алло́! Ма́ма й та́то вже вдо́ма?
    en: Hello! Are Mum and Dad home yet?
    ask: Which answer fits the question?
    right: Так, вони́ вже вдо́ма.
    wrong:
      Так, вона́ вже вдо́ма.: Вона́ is one woman, and the question is about two people.
      Ні, вони́ вже вдо́ма.: If they are already home, the answer is так.
      Ні, вона́ вже вдо́ма.: The question is about two people, and "already home" needs так.
    why: Ма́ма й та́то are вони́. After a vowel, і is usually said and written й.
