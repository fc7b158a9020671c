title: Calling the helpline
situation: The internet is down, and Tom the programmer is asked the usual questions.
grammar: reported-speech
steps:
  - words: [hariacha-liniia, sluzhba, spetsialist, tsilodobovo, router]
  - id: 1
    meaning: f> Гаря́ча лі́нія на́шої слу́жби працю́є цілодобо́во.
    en: Our service's helpline is open round the clock.
    wrong:
      - Our service's helpline is open every morning.
      - Our service's online chat is open round the clock.
      - Our service's online chat is open every morning.
    why: Цілодобо́во is from ці́ла доба́, a whole day and night.
    grammar: time
  - words: [instruktsiia, vmykaty, vymykaty, poiasniuvaty, pereviriaty]
  - pattern: Where, where to, where from
    text: A question with its own question word needs no чи. Put a comma before **де**, **куди́**, **зві́дки**, **коли́** or **як**, and keep the tense.
    examples:
      - Він запита́в, зві́дки я дзвоню́. = He asked where I was ringing from.
      - Я не зна́ю, куди́ нати́снути. = I don't know where to press.
  - id: 2
    fill: Спеціалі́ст запита́в, _де_ стої́ть ро́утер.
    en: The technician asked where the router was.
    wrong:
      куди́: Куди́ is "where to", and the router is not moving.
      зві́дки: Зві́дки is "where from".
    why: The router stands in a place, so the word is де.
  - dialogue: Have you tried turning it off?
    lines:
      - Спеціалі́ст> Гаря́ча лі́нія, слу́хаю. Дя́куємо за дзвіно́к. = Helpline, how can I help? Thank you for your call.
      - Том> У нас нема́є вай-фа́ю. Я програмі́ст, не тре́ба поя́снювати інстру́кцію. = We have no Wi-Fi. I am a programmer, there is no need to explain the instructions.
      - Спеціалі́ст> Тоді́ ви зна́єте, що ро́утер і́ноді тре́ба вимика́ти, а по́тім зно́ву вмика́ти. = Then you know that a router sometimes needs switching off and then on again.
      - Том> Я вже годи́ну все перевіря́ю! Позавчо́ра він працюва́в. Мо́же, він із мину́лого столі́ття? = I have been checking everything for an hour! The day before yesterday it worked. Perhaps it is from the last century?
      - Спеціалі́ст> Ні, ви отри́мали його́ торі́к. Але́ на́ша слу́жба його́ не ба́чить. Подиві́ться, що у вас у розе́тці. = No, you got it last year. But our service cannot see it. Have a look at what is in your socket.
      - Том> Секу́нду… Там пра́ска. Учо́ра я сам її́ ввімкну́в. = One second… It's the iron. I plugged it in myself yesterday.
      - Спеціалі́ст> Нічо́го. Програмі́сти дзво́нять нам цілодобо́во. = Never mind. Programmers ring us round the clock.
  - id: 3
    say: f> Не вимика́йте ро́утер, ми перевіря́ємо, зві́дки пробле́ма.
    en: Don't switch off the router, we are checking where the problem comes from.
    ask: What must you not do?
    right: Switch off the router
    wrong:
      - Switch off the camera
      - Switch on the router
      - Switch on the camera
    why: Вимика́йте, with ви-, is "switch off". Вмика́йте would be "switch on".
    grammar: command-aspect
  - id: 4
    listen: Інстру́кція поя́снює, де вмика́ти звук.
    en: The instructions explain where to turn on the sound.
    wrong:
      - Інстру́кція поя́снює, де вмика́ти екра́н.
      - Інстру́кція поя́снює, де вимика́ти звук.
      - Інстру́кція поя́снює, де вимика́ти екра́н.
    why: "Вмика́ти is on and вимика́ти is off: only one vowel differs."
  - id: 5
    fill: Поясні́ть, _куди́_ надсила́ти електро́нну зая́ву.
    en: Explain where to send the electronic application.
    wrong:
      зві́дки: Зві́дки is "where from".
      чи: Чи would ask whether to send it at all.
    why: The application is going somewhere, so the word is куди́.
  - id: 6
    tiles: Спеціалі́ст про́сить, щоб я нати́снув на екра́н.
    also:
      - <Спеціалі́ст ~ про́сить>, щоб я <нати́снув ~ на екра́н>.
    en: The technician is asking me to tap the screen.
    extra: [нати́снути, мене́]
    why: He asks and I tap, so щоб takes a past form.
    grammar: shchob
  - id: 7
    meaning: Це держа́вна слу́жба, вона́ перевіря́є ко́жну осо́бу.
    en: It is a state service, and it checks every person.
    wrong:
      - It is a state service, and it checks every application.
      - It is an official service, and it checks every person.
      - It is an official service, and it checks every application.
    why: Слу́жба is an organisation, and осо́ба is the official word for a person.
    grammar: accusative
  - id: 8
    type: Подзвони́ на гаря́чу лі́нію, вона́ працю́є цілодобо́во.
    also:
      - (Подзвони́|Зателефону́й|Дзвони́|Телефону́й) (на гаря́чу лі́нію|в слу́жбу підтри́мки|до слу́жби підтри́мки), (вона́ <(працю́є|відкри́та|досту́пна) ~ цілодобо́во>|вони́ працю́ють цілодобо́во|вона́ цілодобова́).
    en: Ring the helpline, it is open round the clock. (informal)
    why: You ring на a line or a number, with the accusative.
    grammar: accusative
  - id: 9
    tiles: Я не мо́жу заванта́жити файл без вай-фа́ю.
    also:
      - <(Я) не мо́жу ~ заванта́жити файл ~ без вай-фа́ю>.
      - Файл (я) <не мо́жу заванта́жити ~ без вай-фа́ю>.
      - Я без вай-фа́ю не мо́жу заванта́жити файл.
    en: I cannot download the file without Wi-Fi.
    extra: [вай-фа́й, заванта́жу]
    why: Без takes the genitive, so вай-фа́й becomes вай-фа́ю.
    grammar: genitive
  - id: 10
    fill: Уночі́ я за́вжди _вимика́ю_ звук у ча́ті.
    en: At night I always turn off the sound in the chat.
    wrong:
      вмика́ю: Вмика́ю is "I turn on".
      ви́мкну: Ви́мкну is once, in the future.
      ввімкну́: Ввімкну́ is "I will turn on".
    why: A habit needs the imperfective, and "off" is ви-.
    grammar: aspect
  - id: 11
    meaning: f> Я поя́снюю та́тові, як тре́ба вмика́ти духо́вку й плиту́.
    en: I am explaining to Dad how to turn on the oven and the cooker.
    wrong:
      - I am explaining to Dad how to turn off the oven and the cooker.
      - I am asking Dad how to turn on the oven and the cooker.
      - I am asking Dad how to turn off the oven and the cooker.
    why: Поя́снюю is "I am explaining", and вмика́ти is to turn on.
  - id: 12
    type: Інстру́кція не поя́снює, коли́ вмика́ти ро́утер.
    also:
      - (Інстру́кція не поя́снює|Інстру́кції не поя́снюють|В інстру́кції не (поя́снено|поя́снюється|напи́сано|ска́зано)), коли́ (|тре́ба|потрі́бно) (вмика́ти|увімкну́ти) (ро́утер|маршрутиза́тор).
    en: The instructions do not explain when to switch on the router.
    why: "One set of instructions is singular: інстру́кція."
  - id: 13
    type: Він запита́в, зві́дки я дзвоню́ й де я живу́.
    also:
      - Він (запита́в|спита́в|пита́в|запи́тував) (|мене́|у ме́не), зві́дки я (дзвоню́|телефону́ю) і де (я) (живу́|ме́шкаю).
    en: He asked where I was ringing from and where I lived. (he asked about the present)
    why: He asked in the present, so both verbs stay in the present.
    mistakes:
      Він запита́в, зві́дки я дзвони́в і де я жив: That asks about an earlier time. Keep the present that he used.
