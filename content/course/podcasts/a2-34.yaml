title: The wedding
summary: A scene at nearly natural speed, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-wedding
    title: The price of a bride
    unit: wedding
    words: [zvychai, buket, vinok, obruchka, kokhanyi, vidminno]
    notes: By custom the groom has to get past the bride's family at the gate, and may be offered a false bride first. The false bride is a man, who uses a woman's forms as a joke. Olia is in charge. This is the last scene, so see how much of it you can follow without the transcript.
    lines:
      - О́ля> Стоп! Да́лі не мо́жна. Хто ви таки́й і чому́ прийшли́ з буке́том? = Stop! No further. Who are you, and why have you come with a bouquet?
      - Том> О́лю, со́нечко, це ж я, Том. Я сього́дні одру́жуюся, і че́рез годи́ну нас чека́ють у хра́мі. = Olia, sunshine, it's me, Tom. I'm getting married today, and they expect us at the church in an hour.
      - О́ля> Нічо́го не зна́ю. За зви́чаєм за нарече́ну тре́ба заплати́ти. = That's nothing to me. By custom you have to pay for the bride.
      - Том> Ніхто́ мені́ про це не каза́в! ^Ка́рткою мо́жна? = Nobody told me about that! Can I pay by card?
      - О́ля> Ті́льки готі́вкою або́ цуке́рками. Але́ споча́тку бу́де екза́мен. Де ваш сві́док? Він мо́же вам допомага́ти. = Only in cash or sweets. But first there will be an exam. Where's your best man? He is allowed to help you.
      - Том> Тара́с побі́г додо́му, бо забу́в попрасува́ти соро́чку. То́бто споча́тку він забу́в її́ ви́прати. = Taras has run home, because he forgot to iron his shirt. That is, first he forgot to wash it.
      - О́ля> Типо́вий дя́дько Тара́с. Тоді́ бу́дете відповіда́ти самі́. = Typical Uncle Taras. Then you'll answer on your own.
      - Том> Невже́ без цьо́го не мо́жна? Я ж уже́ склав оди́н екза́мен у бе́резні. = Is there really no way round it? I already passed one exam in March.
      - О́ля> То був легки́й. Пе́рше пита́ння. Про що найбі́льше мрі́є ва́ша нарече́на? = That was an easy one. First question. What does your bride dream of most?
      - Том> Вона́ лі́карка. Вона́ мрі́є спа́ти ві́сім годи́н. = She's a doctor. She dreams of sleeping for eight hours.
      - О́ля> Пра́вильно. Дру́ге пита́ння. Чий борщ кра́щий, ва́шої майбу́тньої те́щі чи бабу́сі? = Correct. Second question. Whose borshch is better, your future mother-in-law's or Grandma's?
      - Том> Вони́ за́раз нас ^чу́ють? = Can they hear us right now?
      - О́ля> Так, вони́ стоя́ть бі́ля вікна́. = Yes, they're standing by the window.
      - Том> Проба́чте, я інозе́мець і ду́же пога́но розумі́ю украї́нську. = Forgive me, I'm a foreigner and I understand Ukrainian very badly.
      - О́ля> Відмі́нно! Мій та́то теж не зміг відповісти́. Тепе́р гро́ші. = Top marks! My dad couldn't answer either. Now the money.
      - Том> Ось дві́сті гри́вень і шокола́д. Бі́льше в ме́не нічо́го нема́є, ті́льки обру́чки. = Here's two hundred hryvnias and some chocolate. I have nothing else, only the rings.
      - О́ля> Трі́шки зама́ло. За дві́сті гри́вень у нас є ось така́ нарече́на. Вихо́дь, лю́ба! = That's a bit too little. For two hundred hryvnias we have this bride here. Come out, dear!
      - Петро́> До́брий день, коха́ний. Я так до́вго тебе́ чека́ла! = Hello, my love. I have waited for you so long!
      - Том> Яки́й га́рний віно́к! І пла́ття ду́же схо́же на скатерти́ну. = What a lovely wreath! And the dress looks very like a tablecloth.
      - Петро́> Я сама́ вишива́ла. Ну що, ідемо́ в храм? = I embroidered it myself. Well, shall we go to the church?
      - Том> Хвили́нку. Чому́ в моє́ї нарече́ної си́ві ву́са? = Just a moment. Why does my bride have a grey moustache?
      - Петро́> Бо ти запізни́вся, а я нервува́ла. = Because you were late, and I was worrying.
      - О́ля> Бері́ть, це хоро́ший варіа́нт. Вона́ вмі́є ремонтува́ти маши́ну й уже́ отри́мує пе́нсію. = Take her, she's a good option. She can repair a car and already draws a pension.
      - Том> Па́не Пе́тре, ви чудо́ва нарече́на. Але́ моє́ се́рце вже за́йняте. = Petro, you are a wonderful bride. But my heart is already taken.
      - Петро́> Шкода́. А я на́віть поголи́вся. Ну, ма́йже. = A pity. And I even shaved. Well, almost.
      - Том> Не обража́йтеся. Якби́ я не зустрі́в Окса́ну, я б на́віть не сумніва́вся. = Don't be offended. If I hadn't met Oksana, I wouldn't even hesitate.
      - Петро́> Усі́ ви так ка́жете. Нічо́го, я ще знайду́ свою́ до́лю. Мені́ давно́ подо́бається одна́ Га́нна. = That's what you all say. Never mind, I'll find my happiness yet. I've long been fond of a certain Hanna.
      - О́ля> Тоді́ оста́ннє завда́ння. Скажі́ть, чому́ вам потрі́бна са́ме Окса́на. Украї́нською й без словника́! = Then here is the last task. Say why it has to be Oksana. In Ukrainian, and with no dictionary!
      - Том> Рік тому́ я не міг прочита́ти жо́дного сло́ва. Я пості́йно помиля́вся, а вона́ ніко́ли не се́рдилася. = A year ago I couldn't read a single word. I made mistakes all the time, and she never got angry.
      - О́ля> Непра́вда, вона́ смія́лася. = That's not true, she laughed.
      - Том> Смія́лася, а по́тім повто́рювала ще раз, пові́льно. Я вчив мо́ву, щоб розумі́ти її́. А знайшо́в ці́лу роди́ну. = She laughed, and then said it again, slowly. I learned the language to understand her. And I found a whole family.
      - О́ля> Діду́сю, ти що, ^пла́чеш? = Grandad, are you crying?
      - Петро́> Нарече́на ма́є пра́во. Таки́й зви́чай. = A bride has the right. It's the custom.
      - Том> То мені́ ^мо́жна зайти́? = So may I come in?
      - О́ля> Мо́жна. Гро́ші пі́дуть на збір для а́рмії, а шокола́д — мені́. = You may. The money will go to the collection for the army, and the chocolate to me.
      - Петро́> Захо́дь, сино́чку. Вона́ чека́є в саду́, бі́ля кали́ни. Сте́жку ти зна́єш. = Come in, my boy. She's waiting in the garden, by the guelder rose. You know the path.
      - Том> Зна́ю. Дя́кую вам за все. Ті́льки тепе́р мені́ трі́шки стра́шно. = I do. Thank you for everything. Only now I'm a little scared.
      - Петро́> Так і ма́є бу́ти. Мені́ теж було́ стра́шно, а ми до́сі живемо́ щасли́во. Іди́. = That's as it should be. I was scared too, and we're still living happily. Go on.
      - О́ля> Діду́сю, бабу́ся пита́є, де її́ святко́ва скатерти́на. = Grandad, Grandma is asking where her best tablecloth is.
      - Петро́> Ой. Скажи́ їй, що я інозе́мець і пога́но розумі́ю украї́нську. = Oh. Tell her I'm a foreigner and I don't understand Ukrainian well.
