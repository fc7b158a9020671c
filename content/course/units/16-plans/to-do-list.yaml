title: Have you done it?
situation: A week before the flight, Oksana takes Tom through his list.
grammar: aspect
steps:
  - words: [spysok, zrobyty, prochytaty, imeil]
  - pattern: Doing it and getting it done
    text: >-
      Most verbs come in pairs. The **imperfective** (роби́ти, чита́ти) is about the activity or a habit.
      The **perfective** (**з**роби́ти, **про**чита́ти) is about the result, and often just adds a prefix.
      As with приї́ду, its present-looking forms are the future.
    examples:
      - Я чита́в кни́жку. = I was reading a book.
      - Я прочита́в кни́жку. = I have read the book to the end.
      - Я зроблю́ це за́втра. = I will get it done tomorrow.
  - id: 1
    meaning: f> Я вже прочита́ла твій іме́йл.
    en: I have already read your email.
    wrong:
      - I am still reading your email.
      - I have already read your list.
      - I am still reading your list.
    why: Прочита́ла is the perfective past, so she got to the end of it.
  - id: 2
    listen: Я зроблю́ спи́сок.
    en: I will make a list.
    wrong:
      - Я роблю́ спи́сок.
    why: One small з turns роблю́, "I am making", into зроблю́, "I will make".
  - id: 3
    fill: Учо́ра я ці́лий ве́чір _роби́в_ дома́шнє завда́ння.
    en: Yesterday I was doing my homework all evening.
    wrong:
      зроби́в: Зроби́в reports a finished job, not how an evening was spent.
      зроблю́: Зроблю́ is the future, "I will do".
    why: Ці́лий ве́чір says how long the activity went on, which calls for the imperfective.
  - words: [pereviryty, rozdrukuvaty, strakhovyi-polis, vziaty, rich]
  - pattern: Three more perfectives
    text: These three verbs are perfective too. Their futures are **переві́рю**, **роздруку́ю** and the irregular **візьму́, ві́зьмеш**. Взя́ти is the partner of бра́ти, though they look nothing alike.
    examples:
      - Я переві́рю адре́су. = I will check the address.
      - Я роздруку́ю квито́к. = I will print out the ticket.
      - Ти ^ві́зьмеш те́плі ре́чі? = Will you take warm things?
  - dialogue: Tom's list
    lines:
      - Окса́на> Ти ^прочита́в мій іме́йл? Там спи́сок. = Have you read my email? There's a list in it.
      - Том> Я чита́в його́ годи́ну. Він ду́же до́вгий! = I spent an hour reading it. It's very long!
      - Окса́на> І що ти вже зроби́в? = And what have you got done so far?
      - Том> Переві́рив па́спорт і купи́в страхови́й по́ліс. = I have checked my passport and bought an insurance policy.
      - Окса́на> А квитки́ роздрукува́в? = And have you printed out the tickets?
      - Том> Ще ні. Роздруку́ю за́втра на робо́ті. = Not yet. I will print them at work tomorrow.
      - Окса́на> Тре́ба взя́ти те́плі ре́чі й шкарпе́тки. У нас уже́ зима́. = You need to take warm things and socks. It's already winter here.
      - Том> Окса́но, я з Кана́ди! Звича́йно, візьму́. = Oksana, I'm from Canada! Of course I will take them.
  - id: 4
    say: Проє́кт я вже закі́нчив, а іме́йл напишу́ за́втра.
    en: I have already finished the project, and I will write the email tomorrow.
    ask: What has he got done?
    right: Only the project
    wrong:
      - Only the email
    why: Закі́нчив is past, so it is done. Напишу́ is the future of написа́ти.
  - id: 5
    fill: Я обов'язко́во _візьму́_ ша́пку.
    en: I will definitely take a hat.
    wrong:
      ві́зьмеш: Ві́зьмеш goes with ти.
      взяв: Взяв is the past, "took".
      ві́зьмемо: Ві́зьмемо goes with ми.
    why: Візьму́ is the я form of взя́ти, and it is future by itself.
  - id: 15
    meaning: Я візьму́ те́пле взуття́ й кі́лька футбо́лок.
    en: I will take warm shoes and a few T-shirts.
    wrong:
      - I have taken warm shoes and a few T-shirts.
      - I will take warm shoes and a few shirts.
      - I have taken warm shoes and a few shirts.
    why: Візьму́ is the future of взя́ти, and кі́лька takes the genitive plural.
  - id: 6
    tiles: Тре́ба <роздрукува́ти ~ страхови́й по́ліс>.
    also:
      - Страхови́й по́ліс тре́ба роздрукува́ти.
      - Страхови́й по́ліс роздрукува́ти тре́ба.
      - Роздрукува́ти тре́ба страхови́й по́ліс.
    en: We need to print out the insurance policy.
    extra: [роздруку́ю, спи́сок]
    why: Тре́ба takes an infinitive. It is perfective because this is one job with a result.
  - id: 7
    fill: Я ще не _зроби́в_ дома́шнє завда́ння.
    en: I haven't done my homework yet.
    wrong:
      зроблю́: Зроблю́ is the future, "I will do".
      зроби́ти: The infinitive cannot be the main verb here.
    why: Ще не with a perfective past says that the result is not there yet.
  - id: 8
    tiles: Де мої́ те́плі ре́чі?
    also:
      - Мої́ те́плі ре́чі де?
    en: Where are my warm things?
    extra: [річ, моя́]
    why: In the plural the і of річ becomes е, ре́чі.
    grammar: plurals
  - id: 10
    type: (|Чи) (ти) <(^прочита́в|прочита́ла|чита́в|чита́ла) ~ мій (іме́йл|лист|електро́нний лист)>?
    also:
      - (Ти) (прочита́в|прочита́ла) мого́ (іме́йла|листа́)?
      - (Чи) (прочита́в|прочита́ла|чита́в|чита́ла) ти мій (іме́йл|лист|електро́нний лист)?
      - Чи ти вже (прочита́в|прочита́ла) мій (іме́йл|лист)?
      - (Ти) вже (прочита́в|прочита́ла|чита́в|чита́ла) мій (іме́йл|лист|електро́нний лист)?
      - Чи ти (прочита́в|прочита́ла) мого́ (іме́йла|листа́)?
    en: Have you read my email? (informal)
    why: Ukrainian has no "have read". The perfective past asks whether it is done.
  - id: 9
    type: Споча́тку (я) переві́рю спи́сок, а (по́тім|тоді́) (роздруку́ю|надруку́ю) квитки́.
    also:
      - (Я) споча́тку переві́рю спи́сок, (|а) по́тім (я) <(роздруку́ю|надруку́ю) ~ квитки́>.
      - (Споча́тку|Спе́ршу) (я) <переві́рю ~ спи́сок>, (|а) по́тім (я) роздруку́ю квитки́.
    en: First I will check the list, and then I will print out the tickets.
    why: Two jobs, each with a result, take two perfectives.
    mistakes:
      Споча́тку я бу́ду переві́рити спи́сок, а по́тім роздруку́ю квитки́: Переві́рити is perfective. Its future is one word, переві́рю.
  - id: 13
    type: (Я) (що́йно|ті́льки що) (отри́мав/отри́мала) іме́йл, але́ (|я) ще не (прочита́в/прочита́ла).
    also:
      - (Я) (що́йно|ті́льки що) (отри́мав/отри́мала) (іме́йл|лист|електро́нний лист), але́ (ще його́ не|його́ ще не|ще не) (прочита́в/прочита́ла).
      - (Я) (що́йно|ті́льки що) (отри́мав/отри́мала) (іме́йл|лист), але́ (я) ще не (прочита́в/прочита́ла) його́.
      - (Я) що́йно (отри́мав/отри́мала) (іме́йл|лист), але́ (я) ще не (чита́в/чита́ла) (його́).
      - (Я) (що́йно|ті́льки що) (отри́мав/отри́мала) (іме́йл|лист), але́ (ще його́|його́ ще) не (чита́в/чита́ла).
    en: I have just got an email, but I haven't read it yet.
    why: Both verbs are perfective, one result that is there and one that is not. "It" can be left out.
  - id: 12
    dictation: Тре́ба взя́ти па́спорт.
    en: You need to take your passport.
    why: Взя́ти is perfective because you take it once, for this trip.
  - id: 11
    type: (Я) <зроблю́ ~ це>, коли́ (|я) (закі́нчу|завершу́) проє́кт.
    also:
      - Коли́ (я) (закі́нчу|завершу́) проє́кт, (|то|тоді́) (я) <зроблю́ ~ це>.
      - (Я) зроблю́ (це), (коли́|як) (я) <закі́нчу ~ проє́кт>.
    en: I will get it done when I finish the project.
    why: Закі́нчити is perfective too, so закі́нчу is the future that коли́ needs here.
    mistakes:
      Я бу́ду зроби́ти це, коли́ я закі́нчу проє́кт: Зроби́ти is perfective and never follows бу́ду. Say зроблю́.
  - id: 14
    say: Ти ^переві́рив, де твій страхови́й по́ліс?
    en: Have you checked where your insurance policy is?
    ask: You have not, but you promise to. What do you say?
    right: Ще ні, за́раз переві́рю.
    wrong:
      - Так, що́йно переві́рив.
    why: The promise is the perfective future, переві́рю. Переві́рив says that it is done.
