title: Further along the path
summary: Scenes at nearly natural speed with the people of the course, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-people
    title: The relative nobody knows
    unit: people
    words: [rodych, dvoiuridnyi, boroda, vusa, zminytysia, shchedryi]
    notes: A stranger is drinking tea in Iryna's kitchen, and she and Vasyl each think that he is from the other's family. Listen for how they describe him, and for the forms of яки́й.
    lines:
      - Іри́на> Васи́лю, іди́ сюди́. Ті́льки ти́хо. Як зва́ти твого́ ро́дича, яки́й сиди́ть у нас на ку́хні? = Vasyl, come here. But quietly. What's the name of your relative who is sitting in our kitchen?
      - Васи́ль> Мого́? Я ду́мав, що це твій двою́рідний брат, про яко́го ти розка́зувала. = Mine? I thought he was that cousin of yours that you were telling me about.
      - Іри́на> Мій двою́рідний брат худи́й і висо́кого зро́сту. А цей низьки́й, ли́сий і з бородо́ю. = My cousin is thin and tall. And this one is short, bald and has a beard.
      - Васи́ль> Ти не ба́чила його́ два́дцять ро́ків. Він міг зміни́тися. = You haven't seen him for twenty years. He could have changed.
      - Іри́на> Борода́ — так. Але́ зріст, Васи́лю! = The beard, yes. But his height, Vasyl!
      - Васи́ль> А що він сказа́в, коли́ ти відчини́ла две́рі? = And what did he say when you opened the door?
      - "Іри́на> Сказа́в: «До́брий день, ви мене́ чека́ли». І так щи́ро всміха́вся! = He said, \"Hello, you've been expecting me.\" And he was smiling so warmly!"
      - Васи́ль> І ти нічо́го не запита́ла? = And you didn't ask anything?
      - Іри́на> Запита́ла, чи він бу́де борщ. Він уже́ їсть дру́гу тарі́лку. = I asked whether he'd have some borshch. He's on his second bowl.
      - Васи́ль> Тоді́ то́чно ро́дич. Де спи́сок госте́й? Дава́й шука́ти. = Then he's definitely a relative. Where's the guest list? Let's look.
      - Іри́на> Ось. Мо́же, це чолові́к твоє́ї племі́нниці? Той, у яко́го сало́н краси́? = Here. Maybe he's your niece's husband? The one who has a beauty salon?
      - Васи́ль> Ні, той руди́й і спорти́вний. А цей мого́ ві́ку, і ву́са в ньо́го си́ві. = No, that one is ginger and sporty. And this one is my age, and his moustache is grey.
      - Іри́на> А співа́к з Оде́си, яки́м так пиша́ється твоя́ ма́ма? = And the singer from Odesa that your mum is so proud of?
      - Васи́ль> Співа́к за́вжди в крава́тці. І він не мо́же мовча́ти так до́вго. = The singer always wears a tie. And he can't keep quiet for that long.
      - Іри́на> Тоді́ худо́жник, яко́го твоя́ ро́дичка знайшла́ в соціа́льних мере́жах. Вони́ зустріча́ються вже рік, і вона́ обіця́ла нас познайо́мити. = Then it's the artist that your relative found on social media. They've been going out for a year now, and she promised to introduce us.
      - Васи́ль> Я ба́чив його́ фо́то в на́шому ча́ті. У ньо́го до́вге воло́сся, сумні́ о́чі й шарф на ши́ї. А цей ма́є щасли́вий ви́гляд. = I've seen his photo in our chat. He has long hair, sad eyes and a scarf round his neck. And this one looks happy.
      - Том> До́брий ве́чір! А чому́ ви стоїте́ в коридо́рі? Про ко́го гово́рите? = Good evening! Why are you standing in the hall? Who are you talking about?
      - Іри́на> То́ме! У те́бе ^є близькі́ ро́дичі з бородо́ю й ка́рими очи́ма? = Tom! Do you have any close relatives with a beard and brown eyes?
      - Том> Є дя́дько. Але́ він у Кана́ді й не лю́бить подорожува́ти. = There's an uncle. But he's in Canada, and doesn't like travelling.
      - Васи́ль> А украї́нською він ^гово́рить? Борщ їсть із часнико́м? = And does he speak Ukrainian? Does he eat borshch with garlic?
      - Том> Ні. А що ста́лося? Хто там на ку́хні? = No. Why, what's happened? Who's that in the kitchen?
      - Іри́на> Гість, яко́го ми не зна́ємо. Ду́же симпати́чний. Я вже запроси́ла його́ на весі́лля. = A guest that we don't know. Very likeable. I've already invited him to the wedding.
      - Том> А про що ви з ним розмовля́ли? Він ^пита́в про ва́ших племі́нників, про бабу́сю? = And what did you talk to him about? Did he ask about your nephews, or Grandma?
      - Іри́на> Ні, розмовля́ла я. Він кі́лька разі́в хоті́в щось сказа́ти, але́ я дава́ла йому́ пиріжки́. = No, I did the talking. He tried to say something several times, but I kept giving him pies.
      - Том> Чому́ ви про́сто не запита́єте, як його́ зва́ти? = Why don't you just ask what his name is?
      - Іри́на> Пі́сля двох таріло́к борщу́? Тепе́р уже́ пі́зно знайо́митися! = After two bowls of borshch? It's too late for introductions now!
      - Васи́ль> То́ме, ти люди́на сміли́ва, і ти інозе́мець. Тобі́ мо́жна. Іди́ й дізна́йся. = Tom, you're a brave man, and you're a foreigner. You're allowed to. Go and find out.
      - Том> До́бре. Чека́йте тут, я шви́дко. = All right. Wait here, I'll be quick.
      - Іри́на> А мо́же, це той бага́тий письме́нник, з яки́м дружи́в твій ба́тько? = Or maybe he's that rich writer that your father was friends with?
      - Васи́ль> Бага́тий письме́нник? Іри́но, таки́х не бува́є. = A rich writer? Iryna, there's no such thing.
      - Іри́на> Але́ в ньо́го така́ вели́ка су́мка. Мабу́ть, там його́ тво́ри. Або́ подару́нки. = But he has such a big bag. His works are probably in it. Or presents.
      - Васи́ль> Якщо́ подару́нки, то він мій ро́дич. У нас усі́ ще́дрі. = If it's presents, he's my relative. We are all generous.
      - Іри́на> Ти́хо, Том іде́. Ну що? Чий він? = Hush, Tom's coming. Well? Whose is he?
      - Том> Іри́но, ви позавчо́ра ^дзвони́ли на гаря́чу лі́нію? = Iryna, did you ring the helpline the day before yesterday?
      - Іри́на> Дзвони́ла. У нас не працю́є вай-фа́й. Вони́ обіця́ли, що при́йде спеціалі́ст... Ой. = I did. Our Wi-Fi isn't working. They promised that a specialist would come... Oh.
      - Том> Він пита́є, де ро́утер. І ка́же, що таки́х ще́дрих кліє́нтів у ньо́го ще не було́. = He's asking where the router is. And he says he has never had such generous customers.
      - Васи́ль> Я ж ба́чив, що він на нас не схо́жий! = I could see that he didn't look like us!
      - Іри́на> А весі́лля? Я показа́ла йому́ всі на́ші фотогра́фії й назва́ла да́ту! = And the wedding? I've shown him all our photos and told him the date!
      - Том> Він при́йде. З дружи́ною й двома́ пі́длітками. = He's coming. With his wife and two teenagers.
      - Васи́ль> Ну що ж. Пиши́ в спи́сок, Іри́но. = Oh well. Put him on the list, Iryna.
      - Іри́на> А як писа́ти? До твої́х ро́дичів чи до мої́х? = But where do I put him? With your relatives or with mine?
      - Васи́ль> Якщо́ бу́де інтерне́т, то до мої́х. = If we get the internet back, with mine.
