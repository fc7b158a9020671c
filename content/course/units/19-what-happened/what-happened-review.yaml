title: "Review: a week in Kyiv"
situation: Grandma Hanna rings from the village to hear how Tom's first week went.
grammar: past-aspect
review: true
steps:
  - dialogue: News for Grandma
    lines:
      - Га́нна> То́ме, ти живи́й і здоро́вий? Розповіда́й, як по́дорож! = Tom, are you alive and well? Tell me how the journey was!
      - Том> Я ї́хав дві доби́, а по́тім помили́вся й узя́в чужу́ валі́зу. = I travelled for forty-eight hours, and then made a mistake and took someone else's suitcase.
      - Га́нна> Ой, Бо́же! А да́лі? = Oh, Lord! And next?
      - Том> Да́лі я проспа́в, упа́в і засну́в на виста́ві. = Next I overslept, fell over and fell asleep at a play.
      - "Га́нна> Усе́ я́сно: ти ма́ло їси́. Що ти сього́дні з'їв? = It's all clear: you don't eat enough. What have you eaten today?"
      - Том> По-пе́рше, борщ. По-дру́ге, ще раз борщ. Я сам приготува́в! = Firstly, borshch. Secondly, borshch again. I cooked it myself!
      - Га́нна> Не ві́рю. Приїжджа́й на Вели́кдень, я подивлю́ся на результа́т. = I don't believe it. Come for Easter, and I'll take a look at the result.
      - Том> Приї́ду й наре́шті відпочи́ну. З ва́ми за́вжди ве́село! = I'll come, and have a rest at last. It's always fun with you!
  - id: 1
    meaning: Я відпочи́в, але́ ще не ви́вчив тост.
    en: I have had a rest, but haven't learned the toast yet.
    wrong:
      - I have had a wash, but haven't learned the toast yet.
      - I have had a rest, but haven't written the toast yet.
      - I have had a wash, but haven't written the toast yet.
    why: Ще не with a perfective says that a result is still to come.
  - id: 2
    listen: f> Ми прибра́ли в за́лі й поми́ли схо́ди.
    en: We have tidied the hall and washed the stairs.
    wrong:
      - Ми прибра́ли в за́лі й ми́ли схо́ди.
      - Ми прибира́ли в за́лі й поми́ли схо́ди.
      - Ми прибира́ли в за́лі й ми́ли схо́ди.
    why: "Прибра́ли and поми́ли are perfective: the work is done."
  - id: 3
    fill: Ді́ти ці́лий день _святкува́ли_ й ду́же втоми́лися.
    en: The children were celebrating all day and got very tired.
    wrong:
      святку́ють: Святку́ють is the present, but the day is over.
      святкува́ла: Святкува́ла is for one girl or woman.
    why: The celebrating went on, so it is imperfective. Getting tired is the result.
  - id: 4
    tiles: (Я) <відда́в ~ акто́рові> його́ годи́нник.
    en: I gave the actor his watch back.
    extra: [акто́ра, віддала́]
    why: The person who gets it is in the dative, акто́рові.
    also:
      - (Я) відда́в його́ годи́нник акто́рові.
      - Акто́рові я відда́в його́ годи́нник.
    grammar: dative
  - id: 5
    type: (Я) (ви́пив/ви́пила) (ча́ю|чай), (вми́вся/вми́лася) й одра́зу (засну́в/засну́ла).
    en: I drank some tea, washed my face and fell asleep straight away.
    why: A chain of finished steps takes perfectives.
    also:
      - (Я) ((ви́пив/ви́пила)|(попи́в/попила́)) (чай|ча́ю|тро́хи ча́ю), ((вми́вся/вми́лася)|((вмив/вми́ла)|(поми́в/поми́ла)) обли́ччя) й <одра́зу (|ж) ~ (засну́в/засну́ла)>.
    grammar: sequence
  - id: 6
    say: f> По́ки я бі́гла, годи́нник упа́в у сніг.
    en: While I was running, my watch fell into the snow.
    ask: What happened?
    right: Her watch fell as she ran
    wrong:
      - Her watch fell as she dressed
      - Her phone fell as she ran
      - Her phone fell as she dressed
    why: По́ки я бі́гла is the background, and упа́в is the event.
    grammar: sequence
  - id: 7
    fill: У лі́каря я відкри́в рот, і він одра́зу _помі́тив_ хво́рий зуб.
    en: At the doctor's I opened my mouth, and he noticed the bad tooth at once.
    wrong:
      почу́в: Почу́в is for sounds.
      ви́вчив: Ви́вчив is "learned".
    why: Помі́тити is to spot something.
  - id: 8
    type: (Я) випадко́во (відчини́в/відчини́ла) чужу́ валі́зу й одра́зу (її́) (зачини́в/зачини́ла).
    en: I accidentally opened someone else's suitcase and closed it straight away.
    why: Two quick events, one after the other, so both are perfective.
    also:
      - (Я випадко́во|Випадко́во я|Випадко́во) ((відчини́в/відчини́ла)|(відкри́в/відкри́ла)) (чужу́|чию́сь) валі́зу й одра́зу (|ж) (її́ ((зачини́в/зачини́ла)|(закри́в/закри́ла))|((зачини́в/зачини́ла)|(закри́в/закри́ла)) (її́)).
      - (Я) випадко́во ((відчини́в/відчини́ла)|(відкри́в/відкри́ла)) чужу́ валі́зу й ((зачини́в/зачини́ла)|(закри́в/закри́ла)) її́ одра́зу.
      - (Я) (ненаро́ком|ненавми́сно) ((відчини́в/відчини́ла)|(відкри́в/відкри́ла)) чужу́ валі́зу й одра́зу (її́) ((зачини́в/зачини́ла)|(закри́в/закри́ла)).
    grammar: sequence
  - id: 9
    meaning: f> Військо́вий розповіда́в про мир і перемо́гу.
    en: The soldier was talking about peace and victory.
    wrong:
      - The soldier was talking about peace and safety.
      - The passenger was talking about peace and victory.
      - The passenger was talking about peace and safety.
    why: "Розповіда́в is imperfective: it describes what he was doing."
  - id: 10
    tiles: Мені́ не сподо́бався цей ди́вний конце́рт.
    en: I didn't like this strange concert.
    extra: [я, сподо́балася]
    why: Конце́рт is the subject, so the verb is masculine.
    also:
      - Цей ди́вний конце́рт <мені́ ~ не сподо́бався>.
      - Мені́ цей ди́вний конце́рт не сподо́бався.
    grammar: liking
  - id: 11
    fill: Рані́ше я пі́зно ляга́в і ча́сто _забува́в_ про буди́льник.
    en: I used to go to bed late and often forget about the alarm.
    wrong:
      забу́в: Забу́в is one occasion, but ча́сто makes it a habit.
      забува́ла: Забува́ла is for a woman, but ляга́в shows a man.
    why: A habit takes the imperfective.
  - id: 12
    type: По́ки ми бі́гли, (по́тяг|по́їзд) (прибу́в|прийшо́в|приї́хав), (але́|проте́) (ми) всти́гли.
    en: While we were running, the train arrived, but we were in time.
    why: Бі́гли is the background. Прибу́в and всти́гли are the events.
    also:
      - (По́ки|Коли́|До́ки) ми бі́гли, <(по́тяг|по́їзд) ~ (прибу́в|прийшо́в|приї́хав)>, (але́|проте́) (ми) (всти́гли|не запізни́лися).
    grammar: sequence
  - id: 13
    dictation: Хай у ва́шому житті́ бу́де ра́дість!
    en: May there be joy in your life!
    why: Хай and a future verb make a wish.
    grammar: wishes
  - id: 14
    type: (Він) усе́ з'їв, (бо|тому́ що) йому́ було́ ну́дно.
    en: He ate everything up because he was bored.
    why: "З'їв is the result. Being bored is a state: йому́ було́ ну́дно."
    also:
      - (Він) <усе́ ~ з'їв>, (бо|тому́ що) (йому́ <було́ ~ ну́дно>|було́ ну́дно|йому́ ста́ло ну́дно|(|він) нудьгува́в).
      - (Він) усе́ з'їв, а́дже йому́ було́ ну́дно.
