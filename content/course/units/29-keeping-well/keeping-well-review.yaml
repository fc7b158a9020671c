title: "\"Review: how is your health?\""
situation: On the stairs, Tom asks his neighbour Mykola how he is, and gets a full answer.
grammar: advice
review: true
steps:
  - dialogue: A full answer
    lines:
      - Том> До́брий день! Як ва́ше здоро́в'я? = Good afternoon! How is your health?
      - Мико́ла> Узи́мку був грип, навесні́ — опера́ція. А вчо́ра був у стомато́лога. = I had flu in the winter and an operation in the spring. And yesterday I was at the dentist's.
      - Том> Вам, мабу́ть, ва́рто бі́льше відпочива́ти. = You should probably rest more.
      - Мико́ла> Коли́? Ура́нці біг, уде́нь пла́вання, вве́чері йо́га. І сигаре́ти я ки́нув. = When? Running in the morning, swimming in the afternoon, yoga in the evening. And I've given up cigarettes.
      - Том> У ва́шому ві́ці! А я пі́сля спортза́лу не мо́жу ди́хати. = At your age! And I can't breathe after the gym.
      - Мико́ла> Тре́ба було́ поча́ти рані́ше. Нічо́го, я бу́ду ва́шим тре́нером. = You should have started earlier. Never mind, I will be your coach.
  - id: 1
    say: "f> Сього́дні прийо́му нема́є: у лі́каря терміно́ва опера́ція."
    en: "There are no appointments today: the doctor has an urgent operation."
    ask: Why are there no appointments?
    right: The doctor is operating
    wrong:
      - The doctor is travelling
      - The doctor is teaching
    why: Терміно́ва опера́ція is an urgent operation.
    grammar: linking
  - id: 2
    meaning: Мій пра́дід ніко́ли не хворі́в і нена́видів діє́ти.
    en: My great-grandfather was never ill and hated diets.
    wrong:
      - My great-grandfather was never ill and hated operations.
      - My great-grandfather never complained and hated diets.
      - My great-grandfather never complained and hated operations.
    why: Не хворі́в is "was not ill", and діє́ти are diets.
    grammar: past-habits
  - id: 3
    fill: Тут рі́чка _глибо́ка_, ді́тям не слід купа́тися.
    en: The river is deep here, so children ought not to swim.
    wrong:
      глибо́кий: Глибо́кий is masculine, but рі́чка is feminine.
    why: Рі́чка is feminine, so the adjective ends in -а.
    grammar: adjectives
  - id: 4
    fill: Пі́сля лікарня́ного мені́ тре́ба _бу́де_ сху́днути.
    en: After my sick leave I will need to lose weight.
    wrong:
      бу́ду: Мені́ is not a subject, so the verb cannot take the я ending.
      було́: Було́ would put it in the past.
    why: The future of тре́ба is always тре́ба бу́де.
    grammar: modals-in-time
  - id: 5
    tiles: Тре́нер ра́дить мені́ йо́гу й пла́вання.
    en: The coach recommends yoga and swimming to me.
    also:
      - Тре́нер <ра́дить ~ мені́> пла́вання й йо́гу.
      - Тре́нер <ра́дить ~ мені́> йо́гу й пла́вання.
      - Мені́ тре́нер ра́дить (пла́вання і йо́гу|йо́гу й пла́вання).
    extra: [мене́, йо́га]
    why: The person advised is in the dative, and what is advised is in the accusative.
  - id: 6
    listen: Хліб був сухи́й і тверди́й.
    en: The bread was dry and hard.
    wrong:
      - Сир був сухи́й і тверди́й.
      - Хліб був стари́й і тверди́й.
      - Сир був стари́й і тверди́й.
    why: Сухи́й is "dry", and тверди́й is "hard".
    grammar: adjectives
  - id: 7
    type: Моя́ племі́нниця захворі́ла, і я хо́чу її́ відві́дати.
    en: My niece has fallen ill, and I want to visit her.
    also:
      - (Моя́) (племі́нниця|небо́га) захворі́ла, (і|тому́|тож) (я) хо́чу <її́ ~ (відві́дати|прові́дати|наві́дати)>.
      - (У ме́не захворі́ла|Захворі́ла (моя́)) племі́нниця, (і|тому́|тож) (я) хо́чу <її́ ~ (відві́дати|прові́дати|наві́дати)>.
      - Моя́ (племі́нниця|небо́га) захворі́ла, я хо́чу <її́ ~ (відві́дати|прові́дати|наві́дати)>.
    why: "Захворі́ла is the perfective: she has fallen ill, and is ill now."
    grammar: past-aspect
  - id: 8
    fill: Пе́ред опера́цією йому́ не _мо́жна_ було́ ї́сти.
    en: He was not allowed to eat before the operation.
    wrong:
      пови́нен: Пови́нен would need він and був.
      мо́же: Мо́же needs a subject, він, and cannot go with було́.
    why: Не мо́жна було́ with the dative is "was not allowed".
    grammar: modals-in-time
  - id: 9
    tiles: Якщо́ відчува́єте біль, приймі́ть ці кра́плі.
    en: If you feel pain, take these drops.
    also:
      - Якщо́ біль відчува́єте, приймі́ть ці кра́плі.
      - Приймі́ть ці кра́плі, якщо́ <відчува́єте ~ біль>.
    extra: [бо́лю, цей]
    why: Приймі́ть is the polite command for a single dose.
    grammar: command-aspect
  - id: 10
    type: Якщо́ зуб боли́ть, вам ва́рто записа́тися до стомато́лога.
    en: If the tooth hurts, you should make an appointment with the dentist. (polite)
    also:
      - Якщо́ (|у вас) <зуб ~ боли́ть>, (|то) (вам) (ва́рто|слід|тре́ба|потрі́бно) записа́тися (|на прийо́м) до стомато́лога.
      - Якщо́ (<зуб ~ боли́ть>, вам|у вас боли́ть зуб, (|то) (вам)) (ва́рто|слід|тре́ба|потрі́бно) записа́тися (|на прийо́м) до (зубно́го лі́каря|данти́ста).
      - Якщо́ <зуб ~ боли́ть>, (|то) ви (пови́нні|ма́єте) записа́тися (|на прийо́м) до стомато́лога.
      - Вам (ва́рто|слід|тре́ба|потрі́бно) записа́тися (|на прийо́м) до стомато́лога, якщо́ <зуб ~ боли́ть>.
    why: Ва́рто takes the dative вам, and the dentist follows до.
  - id: 11
    fill: Ана́ліз показа́в, що мені́ _кори́сно_ ї́сти бі́льше ри́би.
    en: The test showed that it is good for me to eat more fish.
    wrong:
      ва́жко: Ва́жко would say that it is hard.
      гі́рше: Гі́рше would say that it is worse.
    why: Кори́сно says that something does you good.
  - id: 12
    tiles: Учо́ра було́ гі́рше, а сього́дні вже ле́гше.
    en: It was worse yesterday, but today it is already better.
    also:
      - Учо́ра було́ гі́рше, а вже сього́дні ле́гше.
      - Учо́ра гі́рше було́, а сього́дні вже ле́гше.
      - Сього́дні вже ле́гше, а вчо́ра було́ гі́рше.
    extra: [бу́де, легки́й]
    why: Ле́гше is how you say "better" of a pain or an illness.
    grammar: comparative
  - id: 13
    type: Мені́ тре́ба було́ піти́ на тренува́ння в спортза́л.
    en: I had to go to a workout at the gym.
    also:
      - (Мені́) (<(тре́ба|потрі́бно) ~ було́>|довело́ся) (піти́|йти|сходи́ти) (на тренува́ння (в спортза́л|до спортза́лу|в спортза́лі|в зал)|(в спортза́л|до спортза́лу) на тренува́ння).
      - (Я) (му́сив|му́сила|мав|ма́ла|пови́нен був|пови́нна була́) (піти́|йти) (на тренува́ння (в спортза́л|до спортза́лу|в спортза́лі)|(в спортза́л|до спортза́лу) на тренува́ння).
    why: Тре́ба було́ is "had to", for a man or a woman.
    grammar: modals-in-time
    mistakes:
      Мені́ тре́ба був піти́ на тренува́ння в спортза́л: With тре́ба the past is always було́.
  - id: 14
    type: Тренува́тися важли́во, але́ діє́та теж потрі́бна.
    en: It is important to train, but a diet is needed too.
    also:
      - <Тренува́тися ~ важли́во>, (але́|проте́) (діє́та (теж|тако́ж) (потрі́бна|необхі́дна)|(теж|тако́ж) (потрі́бна|необхі́дна) діє́та|(потрі́бна|необхі́дна) (тако́ж|теж|й|ще й) діє́та).
    why: Важли́во goes with an infinitive, and потрі́бна agrees with діє́та.
