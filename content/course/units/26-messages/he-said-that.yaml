title: He said that…
situation: Tom takes a call for Oksana, and passes on every word.
grammar: reported-speech
steps:
  - words: [peredaty, povidomyty, peredzvonyty, zainiato, terminovo]
  - pattern: The tense stays
    text: English turns "I will ring" into "he said he would ring". Ukrainian keeps the tense that the speaker used, and changes only the person. **Що** is never left out.
    examples:
      - Він сказа́в, що передзво́нить. = He said he would ring back.
      - f> Вона́ сказа́ла, що чека́є. = She said she was waiting.
  - id: 1
    meaning: f> Переда́й То́мові, що поси́лка вже в поштома́ті.
    en: Tell Tom that the parcel is already in the locker.
    wrong:
      - Tell Tom that the parcel is already at the branch.
      - Remind Tom that the parcel is already in the locker.
      - Remind Tom that the parcel is already at the branch.
    why: Переда́й is "pass it on", and the person is in the dative.
  - id: 2
    fill: Том сказа́в, що за́втра _пода́сть_ зая́ву.
    en: Tom said he would hand in the application tomorrow.
    wrong:
      пода́в: Пода́в would mean that he had already done it.
      пода́м: Пода́м is his own word, "I will". The report changes the person.
    why: He said «пода́м», in the future, so the report stays in the future.
  - words: [vidpovisty, zapytaty, rozkazaty, rozmova, obitsiaty]
  - dialogue: A very full message
    lines:
      - Том> Дзвони́ла твоя́ ма́ма. Сказа́ла, що в те́бе весь час за́йнято. = Your mum rang. She said your line was engaged all the time.
      - Окса́на> Це терміно́во? Розкажи́! = Is it urgent? Tell me!
      - Том> Вона́ запита́ла, коли́ бу́де свідо́цтво про шлюб. Я відпові́в, що воно́ бу́де в се́рпні. = She asked when the marriage certificate would be ready. I answered that it would come in August.
      - Окса́на> І все? Розмо́ва трива́ла годи́ну! = Is that all? The conversation lasted an hour!
      - Том> Ще повідо́мила, що на база́рі ки́сла полуни́ця, а та́то ва́жить забага́то. = She also let me know that the strawberries at the market were sour, and that your dad weighed too much.
      - Окса́на> А мені́ що передала́? = And what message did she leave for me?
      - Том> Нічо́го. Вона́ обіця́ла передзвони́ти й розказа́ти все сама́. = Nothing. She promised to ring back and tell you everything herself.
  - id: 3
    say: f> Посо́льство повідо́мило, що до́відка гото́ва.
    en: The embassy has let us know that the note is ready.
    ask: What is the news?
    right: The note is ready
    wrong:
      - The note is lost
      - The permit is ready
      - The permit is lost
    why: Повідо́мило is "informed", and до́відка is an official note.
  - id: 4
    listen: Я запита́в про зако́н, але́ ніхто́ не відпові́в.
    en: I asked about the law, but nobody answered.
    wrong:
      - Я запита́в про зако́н, але́ він не відпові́в.
      - Я запита́в про пода́ток, але́ ніхто́ не відпові́в.
      - Я запита́в про пода́ток, але́ він не відпові́в.
    why: Запита́в and відпові́в are both perfective and past.
    grammar: past-aspect
  - id: 5
    fill: Вона́ відповіла́, що за́раз _стої́ть_ бі́ля банкома́та.
    en: She answered that she was standing by the cash machine just then.
    wrong:
      стоя́ла: Стоя́ла would mean that she had stood there earlier.
      стою́: Стою́ is her own word, "I am standing".
    why: Her words were in the present, so the report is too.
  - id: 6
    tiles: Переда́йте, що мені́ терміно́во потрі́бна печа́тка.
    also:
      - Переда́йте, що <мені́ ~ терміно́во потрі́бна ~ печа́тка>.
      - Переда́йте, що терміно́во мені́ потрі́бна печа́тка.
      - Переда́йте, що <мені́ ~ печа́тка> потрі́бна терміно́во.
    en: Pass on that I urgently need the stamp.
    extra: [я, печа́тку]
    why: The message follows що, just as you would say it yourself.
  - id: 7
    tiles: Розкажи́ про розмо́ву в посо́льстві.
    also:
      - Про розмо́ву в посо́льстві розкажи́.
    en: Tell me about the conversation at the embassy.
    extra: [розмо́ва, посо́льства]
    why: Розкажи́ asks for the whole story, and розмо́ва is a conversation.
    grammar: command-aspect
  - id: 8
    type: Він сказа́в, що передзво́нить про́тягом годи́ни.
    also:
      - Він (сказа́в|каза́в), що (він) <(передзво́нить|перетелефону́є) ~ (про́тягом|упродо́вж|впродо́вж) (|одніє́ї) годи́ни>.
      - Він (сказа́в|каза́в), що (мені́ передзво́нить|передзво́нить мені́) про́тягом годи́ни.
      - Він (сказа́в|каза́в), що (він) <(передзво́нить|перетелефону́є) ~ за годи́ну>.
    en: He said he would ring back within an hour.
    why: He said "I will ring back", so the verb stays in the future.
    mistakes:
      Він сказа́в, що передзвони́в про́тягом годи́ни: "Передзвони́в says that he had already rung. Keep his future: передзво́нить."
  - id: 9
    tiles: Він повідо́мив, що те́рмін ді́ї страхува́ння закі́нчився.
    also:
      - Він повідо́мив, що <те́рмін ді́ї страхува́ння ~ закі́нчився>.
    en: He let us know that the insurance had expired.
    extra: [закі́нчилося, щоб]
    why: It had already run out when he spoke, so his past tense stays.
  - id: 10
    type: Я дзвони́в у відді́лення, але́ там було́ за́йнято.
    also:
      - (Я) (дзвони́в|дзвони́ла|подзвони́в|подзвони́ла|телефонува́в|телефонува́ла|зателефонува́в|зателефонува́ла) (у|до) відді́лення, але́ (|там) (було́ за́йнято|лі́нія була́ за́йнята|за́йнято).
      - Я (дзвони́в|дзвони́ла|подзвони́в|подзвони́ла|телефонува́в|телефонува́ла|зателефонува́в|зателефонува́ла) (у|до) відді́лення, ((проте́|одна́к) ((|там) було́ за́йнято|лі́нія була́ за́йнята)|(але́|проте́) лі́нія була́ за́йнятою).
    en: I rang the branch, but the line was engaged.
    why: За́йнято never changes, and було́ puts it in the past.
    grammar: past
  - id: 11
    meaning: f> Бабу́ся відповіла́, що в ті́сто тре́ба дода́ти мак.
    en: Grandma answered that you need to add poppy seeds to the dough.
    wrong:
      - Grandma answered that you need to add nuts to the dough.
      - Grandma wrote that you need to add poppy seeds to the dough.
      - Grandma wrote that you need to add nuts to the dough.
    why: Відповіла́ is the вона́ form of відповісти́ in the past.
  - id: 12
    dictation: Обіця́ю, що відпові́м сього́дні.
    en: I promise that I will answer today.
    why: Відпові́м is the irregular я form of відповісти́.
  - id: 13
    type: Вона́ обіця́ла, що відпра́вить ко́пію за́втра.
    also:
      - Вона́ (обіця́ла|пообіця́ла), що (вона́) <(відпра́вить|надішле́|ви́шле|відішле́) ~ ко́пію ~ за́втра>.
      - Вона́ (обіця́ла|пообіця́ла) <(відпра́вити|надісла́ти|відісла́ти|ви́слати|посла́ти) ~ ко́пію ~ за́втра>.
    en: She promised that she would send off the copy tomorrow.
    why: English "would send" is a plain future in Ukrainian.
