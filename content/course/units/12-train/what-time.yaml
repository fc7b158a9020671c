title: What time is it?
situation: Tom and Oksana must be at the station early, and Tom's watch is not helping.
grammar: time
steps:
  - words: [kotryi, hodyna, somyi, vosmyi, deviatyi]
  - pattern: The seventh hour
    text: '**Котра́ годи́на?** asks "which hour?", and the answer is the first, the second and so on. Годи́на is feminine, so the number ends in **-а**, or **-я** in тре́тя. The word годи́на is often left out.'
    examples:
      - Котра́ годи́на? = What time is it?
      - За́раз сьо́ма годи́на. = It is seven o'clock now.
      - Уже́ во́сьма! = It is eight already!
  - id: 1
    say: Ви́бачте, котра́ годи́на?
    en: Excuse me, what time is it?
    ask: Which reply fits?
    right: Дев'я́та.
    wrong:
      - Дев'я́тий.
    why: The answer agrees with годи́на, so nine o'clock is the feminine дев'я́та.
  - id: 2
    listen: За́раз во́сьма годи́на.
    en: It is eight o'clock now.
    wrong:
      - За́раз сьо́ма годи́на.
      - Уже́ во́сьма годи́на.
      - Уже́ сьо́ма годи́на.
    why: Во́сьма comes from ві́сім, and сьо́ма from сім.
  - id: 3
    fill: Уже́ _сьо́ма_ годи́на.
    en: It is seven o'clock already.
    wrong:
      сьо́мий: Сьо́мий is masculine, and годи́на is feminine.
      во́сьма: Во́сьма годи́на is eight o'clock.
      во́сьмий: Во́сьмий means eighth, and is masculine.
    why: Seven o'clock is "the seventh hour", сьо́ма годи́на.
    grammar: ordinals-dates
  - words: [desiatyi, odynadtsiatyi, dvanadtsiatyi, o, ob]
  - pattern: At what time?
    text: For "at", put **о** before the hour and change its ending to **-ій**. Before a vowel о becomes **об**. Minutes follow as a plain number, as on a digital clock.
    examples:
      - О котрі́й годи́ні? = At what time?
      - О деся́тій три́дцять. = At ten thirty.
      - Я прокида́юся о сьо́мій. = I wake up at seven.
      - Об одина́дцятій. = At eleven.
  - id: 4
    meaning: Ми обі́даємо о двана́дцятій.
    en: We have lunch at twelve.
    wrong:
      - We have lunch at eleven.
      - We have breakfast at twelve.
      - We have breakfast at eleven.
    why: Двана́дцятій comes from двана́дцять. At two would be о дру́гій.
  - id: 5
    fill: Уро́к о _деся́тій_.
    en: The lesson is at ten.
    wrong:
      деся́та: Деся́та tells the time. After о it becomes деся́тій.
      дев'я́тій: О дев'я́тій is "at nine".
      дев'я́та: Дев'я́та is nine o'clock, and does not follow о.
    why: After о the hour takes the locative ending -ій.
  - dialogue: Canadian time
    lines:
      - Окса́на> То́ме, котра́ годи́на? = Tom, what time is it?
      - Том> Пе́рша. Я ще сплю. = One o'clock. I am still asleep.
      - Окса́на> Це в Кана́ді пе́рша! А в Ки́єві вже во́сьма. = It is one in Canada! In Kyiv it is eight already.
      - Том> Во́сьма? А о котрі́й ми ї́демо на вокза́л? = Eight? And what time are we going to the station?
      - Окса́на> О во́сьмій три́дцять. Об одина́дцятій я вже працю́ю. = At eight thirty. At eleven I am already at work.
      - Том> Ще п'ять хвили́н, будь ла́ска! = Five more minutes, please!
  - id: 6
    say: f> О во́сьмій три́дцять.
    en: At eight thirty.
    ask: What time does she give?
    right: At 8:30
    wrong:
      - At 7:30
      - At 8:13
      - At 7:13
    why: О во́сьмій gives the hour, and три́дцять the minutes.
  - id: 7
    fill: Пере́рва — лише́ п'ятна́дцять _хвили́н_.
    en: The break is only fifteen minutes.
    wrong:
      хвили́ни: Хвили́ни follows дві, три and чоти́ри.
      годи́н: Годи́н would make it fifteen hours.
      годи́ни: Годи́ни is hours, and follows дві, три and чоти́ри.
    why: After п'ятна́дцять, as after п'ять, хвили́на loses its ending and becomes хвили́н.
    grammar: numbers
  - id: 8
    tiles: О котрі́й годи́ні (ти) встає́ш?
    en: What time do you get up?
    also:
      - Ти <о котрі́й годи́ні ~ встає́ш>?
      - О котрі́й (ти встає́ш|встає́ш|годи́ні встає́ш ти)?
      - Ти <о котрі́й ~ встає́ш>?
      - О котрі́й (встає́ш ти|ти годи́ні встає́ш)?
      - Встає́ш о котрі́й (годи́ні)?
    extra: [котра́, годи́на]
    why: The question is really "at what time", so it needs о котрі́й годи́ні.
  - id: 15
    tiles: Уже́ деся́та, а Тара́с ще в ду́ші.
    en: It is ten already, and Taras is still in the shower.
    also:
      - Деся́та уже́, а Тара́с ще в ду́ші.
    extra: [деся́тій, душ]
    why: To tell the time there is no о, so it is деся́та. В ду́ші is the locative of душ.
  - id: 9
    dictation: Об одина́дцятій годи́ні.
    en: At eleven o'clock.
    why: Одина́дцятій starts with a vowel, so о becomes об.
  - id: 10
    type: Котра́ (|за́раз|тепе́р) годи́на?
    en: What time is it?
    also:
      - (За́раз котра́ годи́на|Котра́ годи́на за́раз|Котра́ за́раз)?
    why: Ukrainian asks "which hour?", with котра́ agreeing with годи́на.
    mistakes:
      Яки́й час: Час is time in general. For the clock, ask котра́ годи́на.
      Скі́льки ча́су: Скі́льки ча́су asks how much time. For the clock, ask котра́ годи́на.
      Яка́ годи́на: Hours come in order, so the standard question has котра́.
  - id: 11
    type: (Я) <(встаю́|прокида́юся|прокида́юсь) ~ о сьо́мій (|годи́ні) (|ра́нку)>.
    en: I get up at seven.
    also:
      - О сьо́мій (|годи́ні) я (встаю́|прокида́юся|прокида́юсь).
    why: '"At seven" is о сьо́мій, with годи́ні understood.'
    mistakes:
      Я встаю́ о сім: The hour is "the seventh", so it is о сьо́мій.
      Я встаю́ в сім: Clock time takes о with the ending -ій, о сьо́мій.
      Я встаю́ об сьо́мій: Об is used only before a vowel. Сьо́мій starts with a consonant, so it takes о.
  - id: 12
    type: (Уже́|За́раз уже́) дев'я́та (годи́на), (а|і) (ти ще спиш|ти до́сі спиш|ти все ще спиш|ви ще спите́).
    en: It is already nine o'clock, and you are still asleep.
    why: To tell the time you need no о and no verb, only the feminine дев'я́та.
    mistakes:
      Уже́ де́в'ять годи́н, а ти ще спиш: Де́в'ять годи́н is a length of time, nine hours. The clock says дев'я́та.
  - id: 14
    say: f> О котрі́й ви зазвича́й вече́ряєте?
    en: What time do you usually have dinner?
    ask: Which reply fits?
    right: О сьо́мій.
    wrong:
      - Уже́ сьо́ма.
    why: О котрі́й asks "at what time", so the answer starts with о too. Уже́ сьо́ма tells the time now.
  - id: 13
    type: (Я) почина́ю (працюва́ти|робо́ту) о во́сьмій (|годи́ні), (а|і) закі́нчую о п'я́тій (|годи́ні).
    en: I start work at eight and finish at five.
    also:
      - О во́сьмій (я) почина́ю (працюва́ти|робо́ту), (а|і) <закі́нчую ~ о п'я́тій>.
    why: Both hours follow о, so both end in -ій.
    mistakes:
      Я почина́ю працюва́ти о ві́сім, а закі́нчую о п'ять: "The hours are \"the eighth\" and \"the fifth\": о во́сьмій, о п'я́тій."
