title: Where is the pain?
situation: At the appointment, Tom has to own up to the remedy that he has been trying.
grammar: modals-in-time
steps:
  - words: [skarzhytysia, bil, vidchuvaty, shlunok, slabkyi]
  - id: 1
    meaning: Паціє́нт ска́ржиться на біль у ши́ї.
    en: The patient complains of neck pain.
    wrong:
      - The patient complains of stomach pain.
      - The nurse complains of neck pain.
      - The nurse complains of stomach pain.
    why: Ска́ржитися на is "to complain of", and ши́я is the neck.
    grammar: accusative
  - id: 2
    fill: Я відчува́ю _си́льний_ біль.
    en: I feel a severe pain.
    wrong:
      си́льну: Си́льну is feminine, but біль is masculine.
      си́льне: Си́льне is neuter, but біль is masculine.
    why: Біль is masculine, so its adjective ends in -ий.
    grammar: adjectives
  - words: [dykhaty, hlybokyi, sukhyi, tysk, analiz]
  - id: 3
    say: f> У вас низьки́й тиск, тому́ ви таки́й слабки́й.
    en: You have low blood pressure, and that's why you are so weak.
    ask: Why is he weak?
    right: His blood pressure is low
    wrong:
      - His blood pressure is high
    why: Тиск is blood pressure, and низьки́й is low.
    grammar: linking
  - pattern: Had to, will have to
    text: "Тре́ба never changes. Add **було́** for the past and **бу́де** for the future, whoever you are talking about. Тре́ба було́ can also be a reproach: \"you should have\"."
    examples:
      - Мені́ тре́ба було́ працюва́ти. = I had to work.
      - f> Вам тре́ба бу́де прийти́ ще раз. = You will have to come again.
      - Вірш тре́ба було́ зна́ти напа́м'ять. = We had to know the poem by heart.
  - dialogue: A family recipe
    lines:
      - Лі́карка> Захо́дьте. На що ска́ржитеся? = Come in. What seems to be the trouble?
      - Том> Не́жить, сухи́й ка́шель. А ще я відчува́ю біль у шлу́нку. = A runny nose and a dry cough. And I feel a pain in my stomach too.
      - Лі́карка> Ка́шель глибо́кий, але́ тиск норма́льний. Що ви ї́ли? = The cough is deep, but your blood pressure is normal. What have you been eating?
      - Том> Часни́к, щове́чора. Це наро́дний реце́пт, ще від праба́би. = Garlic, every evening. It's a folk recipe, handed down from a great-grandmother.
      - Лі́карка> І скі́льки тре́ба було́ з'ї́сти? = And how much were you supposed to eat?
      - Том> Оди́н шмато́к. Але́ я був таки́й слабки́й, що з'їв де́сять. = One piece. But I was so weak that I ate ten.
      - Лі́карка> Тре́ба бу́де зда́ти ана́ліз кро́ві. І ди́хайте, будь ла́ска, у вікно́. = You will have to have a blood test. And please breathe out of the window.
  - id: 4
    listen: Ка́шель був сухи́й і глибо́кий.
    en: The cough was dry and deep.
    wrong:
      - Ка́шель був слабки́й і сухи́й.
      - Ка́шель бу́де сухи́й і глибо́кий.
      - Ка́шель бу́де слабки́й і сухи́й.
    why: Був is the past, and сухи́й is "dry".
    grammar: adjectives
  - id: 5
    fill: Учо́ра медсестрі́ тре́ба _було́_ працюва́ти.
    en: The nurse had to work yesterday.
    wrong:
      була́: Медсестрі́ is not a subject, so the verb does not agree with her.
      бу́де: Бу́де is the future, and this was yesterday.
    why: The past of тре́ба is always тре́ба було́.
  - id: 6
    tiles: Че́рез не́жить мені́ ва́жко ди́хати.
    en: It is hard for me to breathe because of my runny nose.
    also:
      - Мені́ ва́жко ди́хати че́рез не́жить.
      - Мені́ че́рез не́жить ва́жко ди́хати.
      - Че́рез не́жить ва́жко мені́ ди́хати.
    extra: [я, ди́хаю]
    why: Ва́жко takes the dative мені́ and an infinitive. Че́рез also means "because of".
    grammar: dative
  - id: 7
    fill: Пі́сля _гри́пу_ в ньо́го і́нколи боли́ть шлу́нок.
    en: Since the flu, his stomach sometimes hurts.
    wrong:
      гри́пом: Гри́пом is the instrumental, but пі́сля takes the genitive.
      гри́пі: Гри́пі is the locative, but пі́сля takes the genitive.
    why: Пі́сля takes the genitive, and грип has -у there.
    grammar: genitive
  - id: 8
    type: <За́втра ~ мені́ тре́ба бу́де> зда́ти ана́ліз кро́ві.
    en: Tomorrow I will have to have a blood test.
    also:
      - (За́втра мені́|Мені́ за́втра|За́втра) (<(тре́ба|потрі́бно) ~ бу́де>|тре́ба|потрі́бно|доведе́ться) (зда́ти|зроби́ти|здава́ти) ана́ліз кро́ві.
      - Мені́ (тре́ба бу́де|потрі́бно бу́де|доведе́ться) (за́втра (зда́ти|зроби́ти) ана́ліз кро́ві|(зда́ти|зроби́ти) ана́ліз кро́ві за́втра).
      - <За́втра ~ я> (пови́нен бу́ду|пови́нна бу́ду|му́ситиму|ма́ю|му́шу) (зда́ти|зроби́ти) ана́ліз кро́ві.
      - (За́втра мені́|Мені́ за́втра|За́втра) ((тре́ба|потрі́бно) бу́де|доведе́ться) зда́ти кров (|на ана́ліз).
      - <За́втра ~ я> му́ситиму (зда́ти|здава́ти) кров (|на ана́ліз).
    why: Тре́ба бу́де is "will have to", and кров becomes кро́ві, "of blood".
    mistakes:
      За́втра мені́ тре́ба бу́ду зда́ти ана́ліз кро́ві: With тре́ба the future is always бу́де, even for я.
  - id: 9
    tiles: Тобі́ тре́ба було́ записа́тися на прийо́м.
    en: You should have made an appointment.
    also:
      - <Тобі́ ~ тре́ба було́> <записа́тися ~ на прийо́м>.
      - Тобі́ було́ тре́ба записа́тися на прийо́м.
      - Тре́ба тобі́ було́ записа́тися на прийо́м.
    extra: [ти, був]
    why: Тре́ба було́ also says what should have been done, and was not.
  - id: 10
    type: Коли́ (я) хворі́ю, у ме́не висо́кий тиск.
    en: When I am ill, I have high blood pressure.
    also:
      - Коли́ (я) (хворі́ю|хво́рий|хво́ра), (|то) (в ме́не <(висо́кий|підви́щений) ~ тиск>|(я) ма́ю (висо́кий|підви́щений) тиск).
      - (У ме́не|(Я) ма́ю) (висо́кий|підви́щений) тиск, коли́ (я) (хворі́ю|хво́рий|хво́ра).
      - Коли́ я (хворі́ю|хво́рий|хво́ра), (|то) (в ме́не|(я) ма́ю) (висо́кий|підви́щений) (кров'яни́й|артеріа́льний) тиск.
    why: Тиск alone is enough for blood pressure.
    grammar: having
  - id: 11
    type: Діду́сь відчува́є біль, але́ ніко́ли не ска́ржиться.
    en: Grandpa feels pain, but never complains.
    also:
      - (Діду́сь|Дід) відчува́є біль, (але́|проте́|та) (|він) (ніко́ли не|ніко́ли на це не) (ска́ржиться|жалі́ється|наріка́є).
      - (Дідусе́ві|Дідусю́) бо́ляче, (але́|проте́) він ніко́ли не ска́ржиться.
    why: Відчува́ти takes an object, here біль. Почува́тися never does.
    grammar: nobody-somebody
    mistakes:
      Діду́сь почува́ється біль, але́ ніко́ли не ска́ржиться: Почува́тися says how you feel. What you feel follows відчува́ти.
  - id: 12
    fill: Я _лови́в_ ри́бу під доще́м, і тепе́р у ме́не засту́да.
    en: I was fishing in the rain, and now I have a cold.
    wrong:
      ловлю́: Ловлю́ is the present, but the fishing came first.
    why: Лови́ти ри́бу, "to catch fish", is to go fishing.
    grammar: past
  - id: 13
    meaning: f> Цей співа́к і́нколи ска́ржиться на сухи́й ка́шель.
    en: This singer sometimes complains of a dry cough.
    wrong:
      - This artist sometimes complains of a dry cough.
      - This singer sometimes complains of a deep cough.
      - This artist sometimes complains of a deep cough.
    why: Сухи́й is "dry", and співа́к is a singer.
    grammar: accusative
