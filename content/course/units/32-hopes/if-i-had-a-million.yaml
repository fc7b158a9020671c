title: If I had a million
situation: Taras has bought a lottery ticket, and has already spent the prize.
grammar: would
steps:
  - words: [yakby, mriiaty, milion, uiavyty, vytratyty]
  - pattern: If only
    text: For what is not so, use **якби́** with a past form. The other half has a past form too, with **б** after a vowel or **би** after a consonant.
    examples:
      - Якби́ я мав час, я б відпочи́в. = If I had time, I would have a rest.
      - f> Якби́ не спе́ка, я пішла́ б пі́шки. = If it weren't for the heat, I would walk.
  - id: 1
    meaning: Уяви́, що в те́бе є мільйо́н.
    en: Imagine that you have a million.
    wrong:
      - Imagine that you have a hundred.
      - Believe that you have a million.
      - Believe that you have a hundred.
    why: Уяви́ is the ти command of уяви́ти.
    grammar: imperative
  - words: [zarobyty, prodaty, pobuduvaty, dacha, morskyi]
  - id: 2
    listen: f> Ми побудува́ли б пала́ц се́ред са́ду.
    en: We would build a palace in the middle of a garden.
    wrong:
      - Ми побудува́ли б за́мок се́ред са́ду.
      - Ми побудува́ли пала́ц се́ред са́ду.
      - Ми побудува́ли за́мок се́ред са́ду.
    why: The little б after the verb is all that tells "would build" from "built".
  - dialogue: Easy money
    lines:
      - "Тара́с> Уяви́: якби́ я ви́грав мільйо́н, я б побудува́в да́чу бі́ля мо́ря. = Imagine: if I won a million, I'd build a cottage by the sea."
      - Окса́на> А зароби́ти його́ ти не мрі́єш? = And you don't dream of earning it?
      - "Тара́с> Це до́вго. А я хо́чу вже: морське́ пові́тря, краєви́д, пікніки́ то́що. = That takes ages. And I want it now: sea air, a view, picnics and so on."
      - Окса́на> Сумніва́юся. Ти ви́тратив би все за ти́ждень. = I doubt it. You'd spend the lot in a week.
      - Тара́с> Тоді́ я б прода́в да́чу. І зно́ву мав би мільйо́н! = Then I'd sell the cottage. And I'd have a million again!
      - Окса́на> А якби́ я попроси́ла полови́ну? = And if I asked for half?
      - Тара́с> Дав би, з пова́ги до ста́рших. До ре́чі, у те́бе ^є сто гри́вень? = I'd give it to you, out of respect for my elders. By the way, have you got a hundred hryvnias?
  - id: 3
    fill: Якби́ я _мав_ мільйо́н, я б не нервува́в.
    en: If I had a million, I wouldn't be on edge.
    wrong:
      ма́ю: Ма́ю is the present, but якби́ takes a past form.
      ма́тиму: Ма́тиму is the future, which goes with якщо́.
    why: Якби́ takes a past form, even when you mean now.
  - id: 4
    say: f> Якби́ не гроза́, ми б до́бре провели́ час.
    en: If it hadn't been for the storm, we would have had a good time.
    ask: What really happened?
    right: There was a storm, and the day was spoilt
    wrong:
      - There was a storm, and the day was good
      - There was no storm, and the day was spoilt
      - There was no storm, and the day was good
    why: Якби́ and б describe what did not happen.
  - id: 5
    tiles: Я б ніко́ли не прода́в цю да́чу.
    en: I would never sell this cottage. (a man speaking)
    extra: [прода́м, ця]
    why: Б goes with the past form прода́в, and likes to come second.
    also:
      - Цю да́чу я б ніко́ли не прода́в.
      - Я б <ніко́ли ~ цю да́чу> не прода́в.
      - Я ніко́ли б не прода́в цю да́чу.
      - Ніко́ли б (я) не прода́в цю да́чу.
      - Цю да́чу я ніко́ли б не прода́в.
      - Я цю да́чу (ніко́ли б|б ніко́ли) не прода́в.
      - Цю да́чу б я ніко́ли не прода́в.
      - Ніко́ли я б не прода́в цю да́чу.
      - Я ніко́ли б цю да́чу не прода́в.
      - Я б не прода́в цю да́чу ніко́ли.
  - id: 6
    fill: f> Я мрі́ю про _морське́_ пові́тря й ві́льний час.
    en: I dream of sea air and free time.
    wrong:
      морськи́й: Морськи́й is masculine, but пові́тря is neuter.
      морськи́м: Морськи́м is the instrumental, but про takes the accusative.
    why: Мрі́яти про takes the accusative, and пові́тря is neuter.
    grammar: adjectives
  - id: 7
    tiles: Якби́ ти мав ра́цію, я б не відмовля́вся.
    en: If you were right, I wouldn't be refusing. (one man to another)
    extra: [якщо́, ма́єш]
    why: He is not right, so it is якби́ with a past form.
    also:
      - Якби́ ти мав ра́цію, (я) не відмовля́вся б.
      - (Я б не відмовля́вся|(Я) не відмовля́вся б), якби́ ти мав ра́цію.
  - id: 8
    type: (Якби́|Коли́ б) (ми) зароби́ли мільйо́н, (то) ((|ми) (побудува́ли|збудува́ли) (б|би)|ми (б|би) (побудува́ли|збудува́ли)) да́чу.
    en: If we earned a million, we would build a summer cottage.
    why: Both verbs are past forms, and б goes in the half with "would".
    also:
      - (Ми (б|би) (побудува́ли|збудува́ли)|(Ми) (побудува́ли|збудува́ли) (б|би)) да́чу, якби́ (ми) зароби́ли мільйо́н.
      - Якби́ (ми) зароби́ли мільйо́н, (то) (ми (б|би) да́чу (побудува́ли|збудува́ли)|(ми) да́чу ((б|би) (побудува́ли|збудува́ли)|(побудува́ли|збудува́ли) (б|би))).
      - Якби́ (ми) зароби́ли мільйо́н, то (б|би) (ми) <(побудува́ли|збудува́ли) ~ да́чу>.
      - Якби́ ми мільйо́н зароби́ли, (то) (ми (б|би) (побудува́ли|збудува́ли)|(ми) (побудува́ли|збудува́ли) (б|би)) да́чу.
      - (Ми (б|би) да́чу (побудува́ли|збудува́ли)|Ми да́чу ((б|би) (побудува́ли|збудува́ли)|(побудува́ли|збудува́ли) (б|би))), якби́ (ми) зароби́ли мільйо́н.
      - Якби́ (ми) заробля́ли мільйо́н, (то) ((ми) (побудува́ли|збудува́ли) б|ми б (побудува́ли|збудува́ли)) да́чу.
    mistakes:
      Якщо́ ми зароби́ли мільйо́н, ми б побудува́ли да́чу: With б in the other half, "if" is якби́.
  - id: 9
    fill: _Уяви́_, як ма́ма здиву́ється!
    en: Imagine how surprised Mum will be! (informal)
    wrong:
      Уяви́в: Уяви́в is "he imagined".
      Уявлю́: Уявлю́ is "I will imagine".
    why: The ти command is уяви́.
    grammar: imperative
  - id: 10
    type: (Він) ви́тратив (усі́|всі свої́) гро́ші на (лі́тній тур|лі́тню по́дорож|лі́тню пої́здку).
    en: He spent all the money on a summer tour.
    why: Money is spent на something, with the accusative.
    also:
      - ((Він) (ви́тратив|потра́тив) всі (|свої́) гро́ші|(Він) всі (|свої́) гро́ші (ви́тратив|потра́тив)|Всі (|свої́) гро́ші він (ви́тратив|потра́тив)) на (лі́тній тур|лі́тню (по́дорож|пої́здку|екску́рсію)).
      - (Він) ви́тратив на (лі́тній тур|лі́тню (по́дорож|пої́здку)) усі́ (|свої́) гро́ші.
    grammar: accusative
  - id: 11
    fill: Якби́ не робо́та, ми б пішли́ в _галере́ю_.
    en: If it weren't for work, we would go to the gallery.
    wrong:
      галере́ї: В галере́ї is "in the gallery", or "to the galleries".
      галере́я: Галере́я is the dictionary form. Going somewhere takes the accusative.
    why: Going into a place is в with the accusative.
  - id: 12
    type: (Якби́|Коли́ б) ти (мені́ довіря́в|довіря́в мені́), (то) ((|ти) не (се́рдився|зли́вся) (б|би)|ти (б|би) не (се́рдився|зли́вся)).
    en: If you trusted me, you wouldn't be angry. (informal, to a man)
    why: He does not trust you, so it is якби́, with б in the second half.
    also:
      - Якби́ ти <мені́ ~ (довіря́в|ві́рив)>, ((то) ((ти) не (се́рдився|зли́вся|гні́вався) (б|би)|ти (б|би) не (се́рдився|зли́вся|гні́вався))|то (б|би) (ти) не (се́рдився|зли́вся|гні́вався)).
      - (Ти (б|би) не (се́рдився|зли́вся|гні́вався)|(Ти) не (се́рдився|зли́вся|гні́вався) (б|би)), якби́ (ти) <мені́ ~ довіря́в>.
      - Якби́ ти <мені́ ~ довіря́в>, (|то) ((ти) не був би|ти б не був) (злий|серди́тий).
  - id: 13
    dictation: Психо́лог ка́же, що мрі́яти кори́сно.
    en: The psychologist says that dreaming is good for you.
    why: An infinitive can be what is good for you, as мрі́яти is here.
    grammar: reported-speech
