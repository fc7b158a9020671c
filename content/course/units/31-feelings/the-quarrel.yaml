title: The quarrel
situation: Tom has planned the honeymoon as a surprise. The window is open.
grammar: cause-and-result
steps:
  - words: [svarka, svarytysia, posvarytysia, serdytysia, obrazytysia]
  - id: 1
    listen: Ми посвари́лися че́рез наме́т.
    en: We fell out over the tent.
    wrong:
      - Ми посвари́лися че́рез ліхта́р.
      - Ми свари́лися че́рез наме́т.
      - Ми свари́лися че́рез ліхта́р.
    why: Посвари́лися is one quarrel, and че́рез names what it was about.
  - id: 2
    meaning: f> Я не се́рджуся, але́ ма́ма обра́зилася.
    en: I am not angry, but Mum has taken offence.
    wrong:
      - I am not angry, but Mum has got lost.
      - I am not nervous, but Mum has taken offence.
      - I am not nervous, but Mum has got lost.
    why: Се́рджуся is the я form of се́рдитися, and обра́зилася is "took offence".
    grammar: reflexive-verbs
  - words: [vynen, postiino, perestaty, adzhe, vyrishuvaty]
  - pattern: The reason or the result
    text: "**Тому́ що** and **бо** bring in the reason. **Тому́** alone brings in the result. **А́дже** gives a reason that you both know already."
    examples:
      - Він се́рдиться, тому́ що ми запізни́лися. = He is cross because we were late.
      - Ми запізни́лися, тому́ він се́рдиться. = We were late, so he is cross.
  - dialogue: A surprise
    lines:
      - "Том> Я запланува́в відпочи́нок пі́сля весі́лля: наме́т се́ред ди́кого лі́су! = I've planned our holiday after the wedding: a tent in the middle of a wild forest!"
      - Окса́на> Що? Чому́ ти пості́йно все вирі́шуєш сам? = What? Why do you keep deciding everything by yourself?
      - Том> Не се́рдься. А́дже ти лю́биш приро́ду! = Don't be cross. You love nature, after all!
      - Окса́на> Приро́ду, а не кома́х! Ти мене́ не спита́в, тому́ я й обра́зилася. = Nature, not insects! You didn't ask me, and that's why I'm hurt.
      - Том> Не спита́в, тому́ що тебе́ ніко́ли нема́є вдо́ма. = I didn't ask because you're never at home.
      - Окса́на> То́бто це ^я ви́нна? = So it's my fault?
      - Мико́ла> Сусі́ди, переста́ньте свари́тися! Це ва́ша ^пе́рша сва́рка? Віта́ю. Тепе́р зачині́ть вікно́. = Neighbours, stop quarrelling! Is this your first row? Congratulations. Now shut the window.
  - id: 3
    fill: Гід нервува́в, _тому́_ ми шви́дко спусти́лися.
    en: The guide was nervous, so we came down quickly.
    wrong:
      бо: Бо would make our coming down the reason for his nerves.
      а́дже: А́дже brings in a reason, and this is the result.
    why: Coming down was the result, so it follows тому́.
  - id: 4
    say: f> Я обра́зилася, бо тобі́ ба́йдуже до мої́х почутті́в.
    en: I am hurt because you don't care about my feelings.
    ask: What is her complaint?
    right: You ignore her feelings
    wrong:
      - You ignore her opinions
      - You joke about her feelings
      - You joke about her opinions
    why: Ба́йдуже до and the genitive names what someone does not care about.
  - id: 5
    fill: Тара́с переста́в _ходи́ти_ до спортза́лу.
    en: Taras has stopped going to the gym.
    wrong:
      піти́: Піти́ is perfective, and cannot follow переста́ти.
      ходи́в: Переста́в already shows the past. The next verb is an infinitive.
    why: Переста́ти takes an imperfective infinitive.
    grammar: aspect
  - id: 6
    tiles: Гід се́рдиться, тому́ що ми не зібра́ли наме́т.
    en: The guide is cross because we haven't packed the tent.
    extra: [че́рез, наме́ти]
    why: The reason is a whole clause, so it follows тому́ що.
    also:
      - Гід се́рдиться, тому́ що (не зібра́ли наме́т|(ми) наме́т не зібра́ли).
  - id: 7
    tiles: <Сва́рка була́ ~ жахли́ва>, і <ви́нен ~ я>.
    en: The quarrel was terrible, and I am to blame. (a man speaking)
    extra: [ви́нна, мене́]
    why: A man says ви́нен. Putting я last gives it the weight.
    also:
      - (Була́ жахли́ва сва́рка|Жахли́ва була́ сва́рка), і <ви́нен ~ я>.
    grammar: adjectives
  - id: 8
    fill: f> Ми все _вирі́шуємо_ ра́зом, а́дже ми сім'я́.
    en: We decide everything together; we are a family, after all. (a habit)
    wrong:
      ви́рішимо: Ви́рішимо is perfective, one decision in the future.
      ви́рішили: Ви́рішили is one decision in the past.
    why: A habit takes the imperfective, вирі́шувати.
    grammar: aspect
  - id: 9
    type: (Вони́) <(пості́йно|весь час|за́вжди|уве́сь час) ~ сва́ряться>, (тому́|тож|і тому́|ото́ж) (мені́ су́мно|я суму́ю).
    en: They quarrel constantly, so I feel sad.
    why: Feeling sad is the result, so it follows тому́.
    mistakes:
      Вони́ пості́йно сва́ряться, тому́ що мені́ су́мно: Тому́ що means "because". For "so", use тому́ alone.
  - id: 10
    type: Не (се́рдься|зли́ся|гні́вайся) (на ньо́го), (а́дже|бо) він (зму́чений|ви́снажений|вто́млений|ду́же вто́млений|втоми́вся).
    en: Don't be angry with him; after all, he is worn out. (informal)
    why: Се́рдитися takes на and the accusative. А́дже gives a reason that you both know.
    also:
      - Не (се́рдься|зли́ся|гні́вайся) на ньо́го, (він же|а́дже він (же)|зре́штою, він|вре́шті-решт, він|він, зре́штою,|він) (зму́чений|ви́снажений|(|ду́же) вто́млений|(|ду́же) втоми́вся).
  - id: 11
    fill: f> Медсестра́ _нерву́є_, бо паціє́нт не прийшо́в на прийо́м.
    en: The nurse is on edge, because a patient hasn't come to his appointment.
    wrong:
      нерву́ю: Нерву́ю goes with я.
      нерву́й: Нерву́й is a command.
    why: The nurse is вона́, so the verb ends in -є.
    grammar: first-conjugation
  - id: 12
    meaning: Причи́на сва́рки — стари́й фотоапара́т.
    en: The cause of the quarrel is an old camera.
    wrong:
      - The cause of the quarrel is an old torch.
      - The cause of the operation is an old camera.
      - The cause of the operation is an old torch.
    why: Сва́рки is the genitive, "of the quarrel".
    grammar: genitive
  - id: 13
    type: (Вона́) обра́зилася, (бо|тому́ що|а́дже|оскі́льки|че́рез те що) я забу́в її́ купа́льник.
    en: She took offence because I forgot her swimsuit. (a man speaking)
    why: Forgetting is the reason, so it follows бо or тому́ що.
    also:
      - (Вона́) обра́зилася, (бо|тому́ що|а́дже|оскі́льки|че́рез те що) я забу́в (взя́ти (її́)|про її́) купа́льник.
      - Вона́ обра́зилася на ме́не, (бо|тому́ що) я забу́в її́ купа́льник.
      - Вона́ обра́зилася (|на ме́не), (що|за те, що) я забу́в її́ купа́льник.
