title: Further Along the Path
summary: Longer scenes with the people of the course, at nearly natural speed, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-hopes
    title: A friend of mine
    unit: hopes
    words: [yakby, uiavyty, pozychyty, vytratyty, khotitysia, rishennia]
    notes: Tom asks Oksana a string of purely imaginary questions. Listen for the moment when якби́ stops being imaginary.
    lines:
      - Том> Окса́но, у те́бе ^є ві́льний час? Мені́ хоті́лося б щось спита́ти. = Oksana, have you got some free time? I'd like to ask you something.
      - Окса́на> Якщо́ це зно́ву про серве́тки, то нема́є. = If it's about the napkins again, then I haven't.
      - Том> Ні, це про́сто гра. Уяви́, що ми зароби́ли мільйо́н. Що б ти зроби́ла? = No, it's just a game. Imagine that we'd earned a million. What would you do?
      - "Окса́на> Споча́тку я б ти́ждень спа́ла. По́тім пої́хала б до Іспа́нії: морське́ пові́тря, галере́ї, пі́зні сніда́нки. = First I'd sleep for a week. Then I'd go to Spain: sea air, galleries, late breakfasts."
      - Том> А тобі́ не ^хоті́лося б ма́ти да́чу? = Wouldn't you like to have a cottage?
      - Окса́на> Да́чу? Це ж горо́д, кома́хи й робо́та в будь-яку́ пого́ду. = A cottage? That means a vegetable garden, insects and work in any weather.
      - Том> А якби́ там не було́ горо́ду? Ті́льки стара́ ви́шня, рі́чка й мі́сце для пікніка́? = And if there were no vegetable garden? Only an old cherry tree, a river and a spot for a picnic?
      - Окса́на> Тоді́ я б поду́мала. Це зале́жить від буди́нку. = Then I'd think about it. It depends on the house.
      - Том> А якби́ буди́нок був мале́нький? І, напри́клад, без да́ху? = And if the house were small? And, say, without a roof?
      - Окса́на> Ди́вна гра. У нас мільйо́н, а да́ху нема́є? = An odd game. We have a million, and no roof?
      - Том> Зате́ вночі́ мо́жна диви́тися на зірки́. А дах я б побудува́в сам. = But then you can look at the stars at night. And I'd build the roof myself.
      - Окса́на> Ти три мі́сяці намага́єшся пові́сити поли́цю. То́ме, що відбува́ється? = You've been trying to put up a shelf for three months. Tom, what's going on?
      - Том> Нічо́го. Про́сто оди́н мій при́ятель мав чудо́ву можли́вість. І він прийня́в рі́шення. = Nothing. It's just that a friend of mine had a wonderful opportunity. And he made a decision.
      - Окса́на> Я́сно. І бага́то цей при́ятель ви́тратив? = I see. And did this friend spend much?
      - Том> Ще нічо́го. Він ма́є да́ти ві́дповідь сього́дні. Що б ти йому́ порекомендува́ла? = Nothing yet. He has to give an answer today. What would you recommend to him?
      - Окса́на> На його́ мі́сці я б споча́тку поговори́ла з майбу́тньою дружи́ною. Іна́кше він там і жи́тиме. = In his place I'd talk to my future wife first. Otherwise he'll be living there.
      - Том> А якби́ він боя́вся, що вона́ бу́де се́рдитися? = And if he were afraid that she'd be angry?
      - Окса́на> Тоді́ він міг би приготува́ти їй вече́рю. До ре́чі, чому́ в нас сього́дні свічки́ й торт? = Then he could cook her supper. By the way, why have we got candles and a cake today?
      - Том> Він якра́з намага́ється з не́ю поговори́ти. = He's trying to talk to her at this very moment.
      - Мико́ла> До́брий ве́чір, сусі́ди! Проба́чте, що так пі́зно, у вас було́ відчи́нено. = Good evening, neighbours! Sorry that it is so late, your door was open.
      - Том> Па́не Мико́ло, ви не ^могли́ б зайти́ за́втра? = Mykola, could you possibly come round tomorrow?
      - Мико́ла> Міг би, але́ я вже прині́с ключі́ від да́чі. Двере́й там нема́є, одна́к ключі́ є. = I could, but I've already brought the keys to the cottage. There's no door, but there are keys.
      - Окса́на> То це ^ви продаєте́ да́чу при́ятелю То́ма? = So it's you who are selling a cottage to Tom's friend?
      - Мико́ла> Яко́му при́ятелю? То́мові. Я на пе́нсії, мені́ вже ва́жко туди́ ї́здити. = What friend? To Tom. I'm retired, and it's hard for me to get there now.
      - Окса́на> А де вона́ розташо́вана? Там ^є які́сь жи́телі? = And where is it? Does anyone live there?
      - Мико́ла> Со́рок кіломе́трів від Ки́єва. Насе́лення — двана́дцять люде́й і коро́ва. Клі́мат ма́йже європе́йський. = Forty kilometres from Kyiv. The population is twelve people and a cow. The climate is almost European.
      - Том> Якщо́ ти про́ти, я відмо́влюся. Це наш ви́бір, а не мій. = If you're against it, I'll say no. It's our choice, not mine.
      - Окса́на> Па́не Мико́ло, а якби́ мені́ подзвони́ли з ліка́рні, я б ^почу́ла? = Mykola, if the hospital rang me, would I hear?
      - Мико́ла> На жаль, ні. Зв'язку́ там нема́є. Якщо́ хо́чете скориста́тися телефо́ном, тре́ба підня́тися на ви́шню. = I'm afraid not. There's no signal. If you want to use the phone, you have to climb the cherry tree.
      - Окса́на> Зо́всім нема́є? І ма́ма теж не могла́ б подзвони́ти? = None at all? And Mum couldn't ring either?
      - Мико́ла> Ніхто́ не міг би. Я розумі́ю, це пробле́ма. = Nobody could. I understand, it's a problem.
      - Окса́на> То́ме, чому́ ти мовча́в? Я мрі́яла про таке́ мі́сце все життя́! = Tom, why didn't you say? I've dreamed of a place like that all my life!
      - Том> Невже́? А як же Іспа́нія? = Really? But what about Spain?
      - Окса́на> В Іспа́нії є зв'язо́к. Па́не Мико́ло, ми беремо́. = Spain has a signal. Mykola, we'll take it.
      - Мико́ла> Чудо́ве рі́шення! Якщо́ знадобля́ться інструме́нти, я пози́чу. = A wonderful decision! If you need tools, I'll lend you some.
      - Том> Дя́кую. Є наді́я, що до зими́ мені́ вда́сться зроби́ти дах. = Thank you. There's hope that I'll manage to do the roof by winter.
      - Окса́на> Дах — як хо́чеш. Але́ якщо́ там бу́де інтерне́т, весі́лля не бу́де. = Do as you like with the roof. But if there's internet there, the wedding is off.
      - Том> Домо́вилися. Я переда́м при́ятелю. = It's a deal. I'll tell my friend.
