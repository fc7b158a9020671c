title: The invitations
situation: A week before the wedding, Tom and Oksana go through the list one last time.
grammar: toasts
steps:
  - words: [zaproshennia, odruzhuvatysia, sviatkovyi, zarezervuvaty, shestero]
  - id: 1
    say: f> Ми одру́жуємося в субо́ту, ось ва́ше запро́шення.
    en: We are getting married on Saturday. Here is your invitation.
    ask: What is the news, and what are you given?
    right: A wedding, and an invitation
    wrong:
      - A wedding, and a present
      - A move, and an invitation
      - A move, and a present
    why: Одру́жуємося is the present, used for a fixed plan.
    grammar: reflexive-verbs
  - id: 2
    meaning: Я зарезервува́в стіл на святко́ву вече́рю, нас ше́стеро.
    en: I have reserved a table for a festive dinner. There are six of us.
    wrong:
      - I have reserved a table for a festive dinner. There are five of us.
      - I have reserved a table for a late dinner. There are six of us.
      - I have reserved a table for a late dinner. There are five of us.
    why: Святко́ву comes from свя́то, and ше́стеро from шість.
    grammar: declined-numerals
  - words: [svidok, obruchka, buket, riad]
  - pattern: Inviting someone
    text: Use **запро́шуємо** with the guest in the accusative, and **на** with the occasion. The warm reply is **дя́кую за запро́шення**.
    examples:
      - Запро́шуємо вас на весі́лля! = We invite you to our wedding!
      - f> Дя́кую за запро́шення, обов'язко́во бу́ду! = Thank you for the invitation, I'll be there!
  - dialogue: Who has the rings?
    lines:
      - Окса́на> Усі́ отри́мали запро́шення? На́віть твоя́ ті́тка в Іспа́нії? = Has everyone had an invitation? Even your aunt in Spain?
      - "Том> Так, але́ вона́ не приї́де: не мо́же знайти́ закордо́нний па́спорт. = Yes, but she isn't coming: she can't find her passport."
      - Окса́на> Шкода́. Твої́м батька́м я зарезервува́ла місця́ в пе́ршому ряду́. А буке́т? = A pity. I have reserved seats for your parents in the front row. And the bouquet?
      - Том> Його́ привезе́ Софі́я ра́ннім по́тягом. А обру́чки у сві́дка. = Sofiia will bring it on the early train. And the best man has the rings.
      - Окса́на> У Тара́са? Він же пості́йно все забува́є! Це жахли́ве рі́шення. = Taras? But he is always forgetting everything! That's a terrible decision.
      - Том> Не се́рдься, я пожартува́в. Я йому́ довіря́ю, але́ в ньо́го ті́льки коро́бка. = Don't be angry, I was joking. I do trust him, but he only has the box.
      - Окса́на> Тоді́ я переста́ну сумніва́тися, що ви́брала пра́вильно. = Then I'll stop doubting that I chose well.
  - id: 3
    listen: f> Сві́док трима́є обру́чки й буке́т.
    en: The best man is holding the rings and the bouquet.
    wrong:
      - Сві́док трима́є обру́чку й буке́т.
      - Сві́док трима́в обру́чки й буке́т.
      - Сві́док трима́в обру́чку й буке́т.
    why: Трима́є is the present, and обру́чки is plural.
    grammar: plurals
  - id: 4
    fill: Батьки́ сиді́тимуть у пе́ршому _ряду́_.
    en: The parents will sit in the front row.
    wrong:
      ряд: After у for a place, ряд takes the locative.
      ряда́х: Ряда́х is plural, and пе́ршому is singular.
    why: Ряд is one of the short nouns whose locative is a stressed -у.
    grammar: locative
  - id: 5
    tiles: Моя́ майбу́тня дружи́на отри́мала стипе́ндію.
    also:
      - <Моя́ майбу́тня дружи́на ~ отри́мала ~ стипе́ндію>.
    en: My future wife has been given a scholarship.
    extra: [майбу́тнє, стипе́ндія]
    why: Майбу́тня is feminine like дружи́на, and стипе́ндію is the object.
    grammar: accusative
  - id: 6
    fill: Батьки́ не могли́ _пові́рити_, що ми одру́жуємося.
    en: Our parents could not believe that we were getting married.
    wrong:
      довіря́ти: Довіря́ти is to trust a person, not to believe a piece of news.
    why: Пові́рити is to come to believe, and що brings in the news.
    grammar: certainty
  - id: 7
    type: (Ми) запро́шуємо (вас|тебе́) на святко́вий пікні́к (на да́чі|на на́шій да́чі|на да́чу).
    also:
      - (Ми) <запро́шуємо ~ (вас|тебе́)> (на святко́вий пікні́к на (да́чі|да́чу)|на да́чу на святко́вий пікні́к).
    en: We invite you to a festive picnic at the dacha.
    why: The occasion follows на in the accusative, and the place follows на in the locative.
  - id: 8
    say: f> У госте́й бу́де можли́вість поба́чити ви́ставку в галере́ї.
    en: The guests will have a chance to see an exhibition at the gallery.
    ask: What will the guests be able to see?
    right: An exhibition at the gallery
    wrong:
      - An exhibition at the castle
      - A play at the gallery
      - A play at the castle
    why: Ви́ставка is an exhibition. A play is виста́ва.
    grammar: future
  - id: 9
    fill: Вона́ _пого́джується_ бу́ти сві́дком.
    en: She agrees to be a witness.
    wrong:
      відмовля́ється: Відмовля́ється is the opposite, "refuses".
      сумніва́ється: Сумніва́ється is "doubts", and takes no infinitive.
    why: Пого́джуватися takes an infinitive for what you agree to do.
    grammar: verb-cases
  - id: 10
    type: (Я) (зарезервува́в|зарезервува́ла|забронюва́в|забронюва́ла|замо́вив|замо́вила) (сто́лик|стіл) у рестора́ні, (яки́й|що) ви (|мені́) (порекомендува́ли|рекомендува́ли|пора́дили).
    also:
      - (Я) (зарезервува́в|зарезервува́ла|забронюва́в|забронюва́ла|замо́вив|замо́вила) сто́лик у (рестора́ні, яки́й ви (мені́) ра́дили|то́му рестора́ні, яки́й ви (порекомендува́ли|рекомендува́ли|пора́дили|(мені́) ра́дили)).
    en: I have reserved a table at the restaurant that you recommended. (polite)
    why: Яки́й stands for the restaurant, and is the object of порекомендува́ли.
    grammar: yakyi
  - id: 11
    tiles: Ми ви́тратили на обру́чки все, що зароби́ли.
    also:
      - На обру́чки ми ви́тратили все, що зароби́ли.
      - Усе́, що зароби́ли, ми ви́тратили на обру́чки.
      - Усе́, що ми зароби́ли, ви́тратили на обру́чки.
      - Ми все, що зароби́ли, ви́тратили на обру́чки.
      - Ми ви́тратили все, що зароби́ли, на обру́чки.
    en: We spent all that we had earned on the rings.
    extra: [обру́чках, для]
    why: You spend money на something, with the accusative.
    grammar: past-aspect
  - id: 12
    type: (Ми) одру́жуємося, і це (на́ше найкра́ще|найкра́ще на́ше) рі́шення.
    also:
      - (Ми) (одру́жуємося|же́нимося|беремо́ шлюб|одру́жимося), і це <на́ше ~ (найкра́ще|найлі́пше)> рі́шення.
    en: We are getting married, and it is our best decision.
    why: The present одру́жуємося is for a plan that is fixed, and рі́шення is neuter.
    grammar: superlative
  - id: 13
    say: f> За́мість буке́тів ми про́симо гро́ші на збір для пора́нених.
    en: Instead of bouquets we are asking for money for a collection for the wounded.
    ask: What should guests bring?
    right: Money for the wounded
    wrong:
      - Money for the displaced
      - Flowers for the wounded
      - Flowers for the displaced
    why: За́мість is "instead of", and пора́нені on its own is "the wounded".
    grammar: plural-adjectives
    culture: volunteers
