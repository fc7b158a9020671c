title: "Review: while you were out"
situation: Oksana comes off a night shift, and Tom has all her messages.
grammar: reported-speech
review: true
steps:
  - dialogue: The messages
    lines:
      - Окса́на> Я забу́ла заряди́ти телефо́н. Хтось дзвони́в? = I forgot to charge my phone. Did anyone ring?
      - Том> Ма́ма запита́ла, чи ти ба́чила її́ до́пис. А Тара́с проси́в, щоб ти йому́ передзвони́ла. = Mum asked whether you had seen her post. And Taras asked you to ring him back.
      - Окса́на> А той спеціалі́ст? Він обіця́в принести́ ро́утер. = And that technician? He promised to bring a router.
      - Том> Перені́с на за́втра, бу́де про́тягом дня. До ре́чі, бабу́ся надісла́ла голосове́. = He has moved it to tomorrow, some time during the day. By the way, Grandma has sent a voice message.
      - Окса́на> Що їй відповісти́? Я ж не послу́хала. = What shall I answer? I haven't listened to it.
      - Том> Вона́ хо́че дізна́тися, чи ти ї́ла. Я вже повідо́мив, що звари́в овоче́вий суп для нас двох. = She wants to find out whether you have eaten. I have already let her know that I have made vegetable soup for the two of us.
  - id: 1
    tiles: На гаря́чій лі́нії за́йнято, а чат працю́є цілодобо́во.
    also:
      - <На гаря́чій лі́нії ~ за́йнято>, а чат <працю́є ~ цілодобо́во>.
      - Чат працю́є цілодобо́во, а на гаря́чій лі́нії за́йнято.
    en: The helpline is engaged, but the chat is open round the clock.
    extra: [гаря́ча, лі́нію]
    why: За́йнято says that someone else is on the line.
    grammar: locative
  - id: 2
    meaning: По ра́діо повідомля́ли, що валю́ту мо́жна зня́ти цілодобо́во.
    en: They reported on the radio that currency can be withdrawn round the clock.
    wrong:
      - They reported on the radio that currency can be transferred round the clock.
      - They reported in the magazine that currency can be withdrawn round the clock.
      - They reported in the magazine that currency can be transferred round the clock.
    why: По ра́діо is "on the radio", and the report keeps its present tense.
  - id: 3
    fill: Дізна́йся, _чи_ цей журна́л ма́є електро́нний варіа́нт.
    en: Find out if this magazine has an electronic version.
    wrong:
      якщо́: Якщо́ sets a condition. This "if" means "whether".
      щоб: Щоб gives an aim or a request.
    why: A reported yes-or-no question begins with чи.
  - id: 4
    tiles: Інстру́кція до ро́утера є в електро́нному листі́.
    also:
      - <Інстру́кція до ро́утера ~ є ~ в електро́нному листі́>.
    en: The instructions for the router are in the email.
    extra: [ро́утер, електро́нний]
    why: Instructions are до a thing, with the genitive.
    grammar: locative
  - id: 5
    fill: Ма́ма про́сить, щоб я _переда́в_ вам варе́ння.
    en: Mum is asking me to pass some jam on to you.
    wrong:
      переда́м: After щоб there is never a future form.
      переда́ти: The infinitive is for one's own aim. Here someone else is to act.
    why: Mum asks and I act, so щоб takes a past form.
    grammar: shchob
  - id: 6
    tiles: Спеціалі́ст поя́снює, куди́ дзвони́ти, якщо́ за́йнято.
    also:
      - <Спеціалі́ст ~ поя́снює>, куди́ дзвони́ти, якщо́ за́йнято.
    en: The technician explains where to ring if the line is engaged.
    extra: [чи, зві́дки]
    why: This "if" is a true condition, so it is якщо́.
  - id: 7
    type: Вимика́й ра́діо, я вже послу́хав прогно́з.
    also:
      - (Вимика́й|Ви́мкни) ра́діо, (я вже|вже) (послу́хав|послу́хала|прослу́хав|прослу́хала|чув|чу́ла|слу́хав|слу́хала) прогно́з (|пого́ди).
      - (Вимика́й|Ви́мкни) ра́діо, (я прогно́з (|пого́ди)|прогно́з (|пого́ди) я) вже (послу́хав|послу́хала|прослу́хав|прослу́хала).
    en: Turn off the radio, I have already listened to the forecast. (informal)
    why: Вимика́й says "go ahead and turn it off". The plain request ви́мкни is right too.
    grammar: command-aspect
  - id: 8
    meaning: f> Я громадя́нка й ма́ю пра́во зна́ти, що перевіря́є ця слу́жба.
    en: I am a citizen, and have the right to know what this service is checking.
    wrong:
      - I am a citizen, and have the right to know what this embassy is checking.
      - I am a citizen, and have the right to know whom this service is checking.
      - I am a citizen, and have the right to know whom this embassy is checking.
    why: Що is "what" here, and слу́жба is a service.
  - id: 9
    fill: Я заванта́жив популя́рний _серіа́л_, а на́зви не пам'ята́ю.
    en: I have downloaded a popular series, but I don't remember its title.
    wrong:
      серіа́лу: Серіа́лу is the genitive or dative.
      серіа́лом: Серіа́лом is the instrumental.
    why: A masculine thing that is the object keeps its dictionary form.
    grammar: accusative
  - id: 10
    listen: f> Вона́ сказа́ла, що я забра́ла поси́лку з поштома́та.
    en: She said that I had collected the parcel from the locker.
    wrong:
      - Вона́ сказа́ла, що я забра́ла поси́лку з відді́лення.
      - Вона́ сказа́ла, щоб я забра́ла поси́лку з поштома́та.
      - Вона́ сказа́ла, щоб я забра́ла поси́лку з відді́лення.
    why: Що reports a fact. With щоб, she would be telling me to collect it.
    grammar: shchob
  - id: 11
    type: Вона́ сказа́ла, що плану́є пода́ти зая́ву в че́рвні.
    also:
      - Вона́ (сказа́ла|каза́ла), що (вона́) <(плану́є|збира́ється) (пода́ти|подава́ти) зая́ву ~ в че́рвні>.
      - Вона́ (сказа́ла|каза́ла), що (вона́) (плану́є|збира́ється) в че́рвні (пода́ти|подава́ти) зая́ву.
    en: She said she was planning to hand in the application in June. (she said "I am planning")
    why: She said «плану́ю», in the present, so the report has плану́є.
    mistakes:
      Вона́ сказа́ла, що планува́ла пода́ти зая́ву в че́рвні: "Планува́ла says that this was an earlier plan. Keep her present: плану́є."
  - id: 12
    say: Вай-фа́й пога́ний, не вмика́й ка́меру.
    en: The Wi-Fi is poor, don't turn on the camera.
    ask: What is the advice?
    right: Leave the camera off
    wrong:
      - Leave the camera on
      - Leave the microphone off
      - Leave the microphone on
    why: Не вмика́й is "don't switch on".
    grammar: command-aspect
  - id: 13
    type: Я хо́чу, щоб ви терміно́во повідо́мили нам результа́т.
    also:
      - (Я) хо́чу, (щоб|що́би|аби́) ви <(терміно́во|нега́йно) ~ ((повідо́мили|сказа́ли) нам|нам (повідо́мили|сказа́ли)|повідо́мили) (|про) результа́т>.
      - (Я) хо́чу, (щоб|що́би|аби́) ви <(терміно́во|нега́йно) ~ повідо́мили нас про результа́т>.
      - (Я) хо́чу, (щоб|що́би|аби́) ви (нам терміно́во повідо́мили|повідо́мили нам терміно́во) (|про) результа́т.
    en: I want you to let us know the result urgently. (polite)
    why: Someone else is to act, so щоб takes a past form.
    grammar: shchob
  - id: 14
    type: До ре́чі, він запита́в, де ми зустріча́ємося.
    also:
      - (До ре́чі|Між і́ншим), він (запита́в|спита́в|пита́в|запи́тував), де (ми) (зустріча́ємося|зустрі́немося|бу́демо зустріча́тися).
      - Він, до ре́чі, (запита́в|спита́в|пита́в|запи́тував), де (ми) (зустріча́ємося|зустрі́немося|бу́демо зустріча́тися).
    en: By the way, he asked where we were meeting. (the meeting is still to come)
    why: He asked in the present, so the verb stays in the present.
