title: Further along the path
summary: Longer scenes with the people of the course, at nearly natural speed, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-what-happened
    title: Who ate the cake?
    unit: what-happened
    words: [statysia, prokynutysia, pomityty, zisty, vypadkovo, rozpovisty]
    notes: A cake has vanished in the night, and Iryna questions the suspects. Listen for the difference between їв, was eating, and з'їв, ate it all.
    lines:
      - Іри́на> Васи́лю! Тара́се! Іді́ть на ку́хню. Сіда́йте, нам тре́ба серйо́зно поговори́ти. = Vasyl! Taras! Come to the kitchen. Sit down, we need to have a serious talk.
      - Тара́с> Ма́мо, я ще не вми́вся. У ме́не кані́кули, а за́раз ті́льки во́сьма. Що ста́лося? = Mum, I haven't washed yet. I'm on holiday, and it's only eight. What's happened?
      - Іри́на> Учо́ра я приготува́ла торт, бо сього́дні при́йдуть Том і Окса́на. = Yesterday I made a cake, because Tom and Oksana are coming today.
      - Васи́ль> Пам'ята́ю. Ти готува́ла його́ ці́лий ве́чір і ду́же втоми́лася. = I remember. You were making it all evening, and got very tired.
      - Іри́на> А вра́нці я відчини́ла холоди́льник і поба́чила чи́сту тарі́лку. Де торт? = And this morning I opened the fridge and saw a clean plate. Where is the cake?
      - Васи́ль> Ди́вна істо́рія. Мо́же, ти помили́лася, і він на балко́ні? = A strange story. Perhaps you made a mistake, and it's on the balcony?
      - Іри́на> На балко́ні ті́льки стара́ яли́нка. Ти збира́вся прибра́ти її́ ще два ти́жні тому́. = There's only the old tree on the balcony. You were going to clear it away two weeks ago.
      - Васи́ль> Я прибира́в, але́ не встиг. А мо́же, торт сам пішо́в? Йому́ ста́ло хо́лодно. = I was clearing it, but ran out of time. Or perhaps the cake left by itself? It was feeling cold.
      - Іри́на> Я не жарту́ю. Тара́се, розповіда́й. Що ти роби́в учо́ра вве́чері? = I'm not joking. Taras, tell me. What were you doing yesterday evening?
      - Тара́с> Я був на конце́рті. Він поча́вся о сьо́мій, а закі́нчився о деся́тій. = I was at a concert. It began at seven and ended at ten.
      - Іри́на> І як, було́ ве́село? Ти, мабу́ть, до́вго танцюва́в і був ду́же голо́дний? = And was it fun? You danced for a long time, I suppose, and were very hungry?
      - Тара́с> Ні, у за́лі всі сиді́ли й слу́хали піані́но. Я засну́в на поча́тку й чудо́во відпочи́в. = No, everyone in the hall sat and listened to a piano. I fell asleep at the start and had a wonderful rest.
      - Іри́на> А по́тім? Від поча́тку до кінця́, будь ла́ска. = And then? From beginning to end, please.
      - Тара́с> По́тім я побі́г на метро́, прийшо́в додо́му, ви́пив ча́ю й одра́зу ліг. = Then I ran for the metro, came home, drank some tea and went straight to bed.
      - Іри́на> Ти пив чай без ^то́рта? А що це в те́бе в кише́ні? = You drank tea without cake? And what's that in your pocket?
      - Тара́с> Це? Ло́жка. Я взяв її́ випадко́во. = This? A spoon. I took it by accident.
      - Іри́на> На ній шокола́д. Ти ^з'їв мій торт? = There's chocolate on it. Did you eat my cake?
      - Тара́с> Я його́ їв, але́ не з'їв! Це рі́зні ре́чі, спита́й То́ма. Він уже́ це ви́вчив. = I had some, but I didn't eat it up! Those are different things, ask Tom. He's learned that already.
      - Іри́на> І скі́льки ти з'їв? = And how much did you eat?
      - Тара́с> Два шматки́. Але́ коли́ я засну́в, торт був ще живи́й і здоро́вий. = Two pieces. But when I fell asleep, the cake was still alive and well.
      - Іри́на> До́бре. Васи́лю, чому́ ти мовчи́ш і ди́вишся на годи́нник? = Very well. Vasyl, why are you silent and looking at your watch?
      - Васи́ль> Я бою́ся запізни́тися на робо́ту. Якщо́ побіжу́ за́раз, то всти́гну. = I'm afraid of being late for work. If I run now, I'll be in time.
      - Іри́на> Сього́дні неді́ля. Що ти роби́в уночі́? = It's Sunday. What were you doing in the night?
      - Васи́ль> Спав. А о дру́гій ра́птом проки́нувся, бо почу́в щось на ку́хні. = Sleeping. But at two I suddenly woke up, because I heard something in the kitchen.
      - Тара́с> Це був не я! О дру́гій я вже давно́ спав. = It wasn't me! By two I had long been asleep.
      - Васи́ль> Я встав, одягну́вся й пішо́в подиви́тися. Я ду́мав про на́шу безпе́ку! = I got up, got dressed and went to look. I was thinking of our safety!
      - Іри́на> І хто там був? Чужа́ люди́на? = And who was there? A stranger?
      - Васи́ль> Ні, холоди́льник. Хтось забу́в його́ зачини́ти. = No, the fridge. Someone had forgotten to close it.
      - Іри́на> І ти, звича́йно, одра́зу зачини́в. = And you closed it straight away, of course.
      - Васи́ль> Не одра́зу. Споча́тку я переві́рив, як почува́ється торт. Три ра́зи. = Not straight away. First I checked how the cake was feeling. Three times.
      - Тара́с> Та́ту! І як він, ^сподо́бався? = Dad! And did you like it?
      - Васи́ль> Найкра́щий у моє́му житті́. Але́ я його́ теж не з'їв! Там було́ ще три шматки́. = The best of my life. But I didn't eat it up either! There were still three pieces.
      - Іри́на> Непра́вда! Там було́ ті́льки два, і ду́же мале́нькі. = Not true! There were only two, and very small ones.
      - Тара́с> Ма́мо, зачека́й. А ти зві́дки зна́єш? = Wait, Mum. How do you know?
      - Васи́ль> Так, ціка́во. І ще я помі́тив, що тарі́лка чи́ста. Хто її́ поми́в? = Yes, interesting. And I also noticed that the plate is clean. Who washed it?
      - Тара́с> У цій роди́ні ті́льки одна́ люди́на ми́є по́суд уночі́. = Only one person in this family washes dishes at night.
      - Іри́на> Гара́зд, я все розпові́м. О четве́ртій я вста́ла ви́пити води́. = All right, I'll tell you everything. At four I got up for a drink of water.
      - Іри́на> По-пе́рше, два шматки́ — це вже не торт. По-дру́ге, мені́ було́ ну́дно. = Firstly, two pieces are no longer a cake. Secondly, I was bored.
      - Васи́ль> То́бто ми з Тара́сом його́ ї́ли, а з'ї́ла його́ ти. = So Taras and I had some, and you were the one who ate it up.
      - Тара́с> Тоді́ наві́що ми тут сидимо́? Я міг ще спа́ти! = Then why are we sitting here? I could still have been asleep!
      - Іри́на> Я хоті́ла зна́ти, хто поча́в. Одяга́йся й біжи́ в магази́н. = I wanted to know who started it. Get dressed and run to the shop.
      - Васи́ль> Ті́льки То́мові не розповіда́йте. Він до́сі ду́має, що ми норма́льна роди́на. = Just don't tell Tom. He still thinks that we're a normal family.
      - Тара́с> Не розпові́м. То що купи́ти, торт? = I won't. So what shall I buy, a cake?
      - Іри́на> Два. Оди́н для госте́й, а дру́гий на ніч. = Two. One for the guests, and the other for the night.
