title: Further along the path, choosing
summary: A longer scene at nearly natural speed, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-choosing
    title: A present for Iryna
    unit: choosing
    words: [deshevshyi, naidorozhchyi, pylosos, serezhka, obminiaty, zamist]
    notes: Vasyl has firm ideas about what his wife wants for their anniversary, and takes Tom along to carry it. Listen for how he and the saleswoman compare things.
    lines:
      - Васи́ль> То́ме, за́втра в нас з Іри́ною свя́то. Три́дцять шість ро́ків ра́зом! Допоможи́ ви́брати подару́нок. = Tom, Iryna and I have a celebration tomorrow. Thirty-six years together! Help me choose a present.
      - Том> Віта́ю! Але́ чому́ ми у ві́дділі те́хніки? Прикра́си на дру́гому по́версі. = Congratulations! But why are we in the appliance department? Jewellery is on the next floor up.
      - Васи́ль> Бо я до́бре зна́ю свою́ дружи́ну. Вона́ лю́бить серйо́зні ре́чі. = Because I know my wife well. She likes serious things.
      - Продавчи́ня> До́брий день! Вам ^допомогти́? = Hello! Can I help you?
      - Васи́ль> Так. Покажі́ть, будь ла́ска, ва́шу найкра́щу пра́ску. = Yes. Please show us your best iron.
      - Продавчи́ня> Ось ця. Вона́ ле́гша за і́нші й працю́є набага́то шви́дше. Гара́нтія — три ро́ки. = This one. It's lighter than the others and works much faster. The guarantee is three years.
      - Васи́ль> А та, блаки́тна? Вона́ ^деше́вша? = And that one, the blue one? Is it cheaper?
      - Продавчи́ня> Деше́вша, але́ я́кість гі́рша. Ви вибира́єте для се́бе? = Cheaper, but the quality is worse. Are you choosing for yourself?
      - Васи́ль> Для дружи́ни. Це подару́нок. = For my wife. It's a present.
      - Продавчи́ня> Ой. Тоді́ я не рекоменду́ю пра́ску. = Oh. Then I don't recommend an iron.
      - Васи́ль> Розумі́ю. Замали́й подару́нок. Тоді́ покажі́ть найбі́льший пилосо́с. = I understand. Too small a present. Then show us the biggest vacuum cleaner.
      - Продавчи́ня> Ось він. Його́ вибира́ють для о́фісів і готе́лів. Але́ для кварти́ри він, мабу́ть, завели́кий. = Here it is. People choose it for offices and hotels. But it's probably too big for a flat.
      - Васи́ль> Вели́ке свя́то — вели́кий пилосо́с. Я ба́чив його́ в рекла́мі, там жі́нка на́віть співа́ла. = A big occasion, a big vacuum cleaner. I saw it in an advert, and the woman was even singing.
      - Том> Мо́же, за́мість пилосо́са ку́пимо нами́сто? Або́ срі́бні сере́жки? = Shall we buy a necklace instead of a vacuum cleaner? Or silver earrings?
      - Васи́ль> Сере́жки в не́ї є. Дві па́ри! А ву́ха ті́льки два. = She has earrings. Two pairs! And only two ears.
      - Том> А що ви подарува́ли їй мину́лого ро́ку? = And what did you give her last year?
      - Васи́ль> Ча́йник. Найдоро́жчий у магази́ні. А рані́ше — при́нтер. = A kettle. The most expensive in the shop. And before that, a printer.
      - Том> Я ча́сто у вас бува́ю, але́ не ба́чив ні ча́йника, ні при́нтера. = I'm often at your place, but I haven't seen the kettle or the printer.
      - Васи́ль> Вона́ їх береже́. Мабу́ть, вони́ десь у ша́фі. = She is keeping them safe. They are probably in a cupboard somewhere.
      - Продавчи́ня> Перепро́шую, а ва́шу дружи́ну зва́ти ^Іри́на? Така́ приє́мна жі́нка в яскра́вому пальті́? = Excuse me, is your wife called Iryna? A very pleasant woman in a bright coat?
      - Васи́ль> Так. А зві́дки ви її́ зна́єте? = Yes. How do you know her?
      - Продавчи́ня> Вона́ прихо́дить до нас ко́жного ро́ку, у бе́резні. За́вжди з коро́бкою та че́ком. = She comes to us every year, in March. Always with a box and a receipt.
      - Васи́ль> З че́ком? Вона́ що, пи́ше ска́рги? = With a receipt? Does she write complaints, then?
      - Продавчи́ня> Ні, вона́ про́сто поверта́є те́хніку. А по́тім іде́ на дру́гий по́верх. = No, she just returns the appliance. And then she goes up to the next floor.
      - Том> Здає́ться, тепе́р ми зна́ємо, зві́дки в не́ї дві па́ри сере́жок. = I think we now know where her two pairs of earrings came from.
      - Васи́ль> То це був мій ча́йник? А я каза́в, що вони́ їй ду́же ли́чать! = So that was my kettle? And I told her that they really suited her!
      - Продавчи́ня> Срі́бні — це ча́йник. А золоті́ — при́нтер, він був доро́жчий. = The silver ones are the kettle. And the gold ones are the printer, which cost more.
      - Васи́ль> І каси́рка ніко́ли не каза́ла «ні»? У вас же є які́сь пра́вила! = And the cashier has never said no? You must have some rules!
      - Продавчи́ня> Усе́ за пра́вилами. Ва́ша дружи́на на́віть не відкрива́є коро́бку. Вона́ наш найкра́щий кліє́нт, ми за́вжди її́ чека́ємо. = It's all by the rules. Your wife doesn't even open the box. She is our best customer, and we always look forward to seeing her.
      - Том> Ході́мо на дру́гий по́верх. Так бу́де шви́дше й зручні́ше для всіх. = Let's go upstairs. It will be quicker and more convenient for everyone.
      - Васи́ль> Ні, То́ме. Я не вмі́ю вибира́ти прикра́си. Для ме́не вони́ всі схо́жі. = No, Tom. I do not know how to choose jewellery. It all looks alike to me.
      - Продавчи́ня> Учо́ра вона́ до́вго диви́лася на одне́ нами́сто. До́вге, блаки́тне, ду́же мо́дне. = Yesterday she spent a long time looking at one necklace. Long, sky blue, very fashionable.
      - Васи́ль> І скі́льки воно́ ко́штує? = And how much does it cost?
      - Продавчи́ня> Так са́мо, як цей пилосо́с. Якщо́ без зни́жки. = The same as this vacuum cleaner. Without the discount.
      - Васи́ль> Чудо́во. Тоді́ я беру́ пилосо́с. І зни́жки не тре́ба. = Wonderful. Then I'll take the vacuum cleaner. And no discount.
      - Том> Але́ наві́що? Вона́ ж його́ пове́рне! = But what for? She'll only take it back!
      - Васи́ль> Звича́йно, пове́рне. Це на́ша тради́ція. Я вибира́ю, по́тім вона́ вибира́є, і всі задово́лені. = Of course she will. It's our tradition. I choose, then she chooses, and everyone is happy.
      - Продавчи́ня> Вам ^потрі́бна доста́вка? Вона́ безкошто́вна. = Do you need delivery? It's free.
      - Васи́ль> Ні, у ме́не є Том. А ^мо́жна обміня́ти цей на ме́нший? = No, I have Tom. But can I exchange this one for a smaller one?
      - Продавчи́ня> Є ме́нший і ле́гший, а ціна́ така́ са́ма. Але́ він гі́рший. = There's a smaller, lighter one at the same price. But it's worse.
      - Васи́ль> Нічо́го. Іри́ні ще нести́ його́ наза́д. А чек покладі́ть у коро́бку, щоб вона́ не шука́ла. = Never mind. Iryna has to carry it back. And put the receipt in the box, so that she doesn't have to look for it.
