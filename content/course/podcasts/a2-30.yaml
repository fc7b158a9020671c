title: Further Along the Path
summary: Longer scenes with the people of the course, at nearly natural speed. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-carpathians
    title: Turn left at the horse
    unit: carpathians
    words: [stezhka, povz, vzdovzh, zablukaty, fortetsia, azh]
    notes: Tom and Emma ask an old man the way to a fortress, and follow his directions exactly. Listen for по, че́рез, повз and вздовж, and for how long everything takes.
    lines:
      - Е́мма> До́брий день! Ви ^місце́вий? Ми шука́ємо стару́ форте́цю. = Good afternoon! Are you from round here? We are looking for the old fortress.
      - Дід> Місце́вий, уже́ вісімдеся́т ро́ків. Форте́ця бли́зько, ді́йдете за пів годи́ни. = I have been for eighty years. The fortress is near, you'll get there in half an hour.
      - Том> Чудо́во! А на ма́пі вона́ розташо́вана аж за тіє́ю горо́ю. = Wonderful! But on the map it is right over behind that mountain.
      - Дід> Ма́па тут не жила́. Іді́ть по цій сте́жці, вздовж рі́чки, по́тім че́рез міст. = The map has never lived here. Go by this path, along the river, and then over the bridge.
      - Е́мма> Уздо́вж рі́чки, че́рез міст. А да́лі? = Along the river, over the bridge. And then?
      - Дід> Да́лі повз вели́кий ка́мінь, аж до бі́лого коня́. Бі́ля коня́ поверні́ть ліво́руч. = Then past a big rock, as far as the white horse. At the horse, turn left.
      - Том> Бі́ля коня́ ліво́руч. Це про́сто. Дя́куємо! = Left at the horse. That's simple. Thank you!
      - Дід> Мо́же, ку́пите си́ру? У доро́зі знадоби́ться. = Would you like to buy some cheese? It will come in useful on the way.
      - Е́мма> Ні, дя́куємо. Че́рез годи́ну ми вже бу́демо обі́дати в хо́стелі. = No, thank you. In an hour we'll be having lunch at the hostel.
      - Дід> Ну, як хо́чете. Якщо́ заблука́єте, я бу́ду тут ці́лий день, бі́ля ха́ти. Га́рної прогу́лянки! = Well, as you like. If you get lost, I'll be here by the cottage all day. Enjoy your walk!
      - Том> Е́ммо, ми йдемо́ вже дві годи́ни. У таку́ спе́ку! Де цей кінь? = Emma, we have been walking for two hours now. In this heat! Where is that horse?
      - Е́мма> Не ска́ржся. Ра́нок був со́нячний, шлях легки́й. І повз ка́мінь ми вже пройшли́. = Don't complain. The morning was sunny and the way was easy. And we have already passed the rock.
      - Том> Дві́чі! Я його́ до́бре запам'ята́в. Тре́ба було́ взя́ти тур із гі́дом. = Twice! I remember it well. We should have taken a tour with a guide.
      - Е́мма> А он і кінь, се́ред дере́в! Бі́лий, усе́ пра́вильно. Тепе́р ліво́руч. = And there is the horse, among the trees! White, just as he should be. Now left.
      - Том> Тут нема́є сте́жки. Ті́льки трава́, чорни́ці й ди́ка приро́да. = There's no path here. Only grass, bilberries and wilderness.
      - Е́мма> Тре́ба спусти́тися че́рез ліс. Диви́ся, там яки́йсь дах і кам'яна́ стіна́! Це, мабу́ть, ве́жа. = We need to go down through the forest. Look, there's a roof and a stone wall! That must be a tower.
      - Том> Це ха́та. І бі́ля не́ї сиди́ть дід. Ду́же схо́жий на на́шого. = It's a cottage. And there is an old man sitting by it. Very like ours.
      - Дід> О, це ви! Ну як форте́ця? Сподо́балася? = Oh, it's you! Well, how was the fortress? Did you like it?
      - Е́мма> Ми її́ не ба́чили. Здає́ться, ми заблука́ли. = We didn't see it. I think we got lost.
      - Дід> Як? Ви йшли по сте́жці? Повз ка́мінь ^пройшли́? = How come? Did you go by the path? Did you pass the rock?
      - Том> Пройшли́. По́тім підняли́ся на го́ру, знайшли́ коня́ й поверну́ли ліво́руч. = We did. Then we went up a hill, found the horse and turned left.
      - Дід> На го́ру? А котра́ годи́на? = Up a hill? What time is it?
      - Е́мма> Уже́ пе́рша. А чому́ це важли́во? = One o'clock already. Why does that matter?
      - Дід> Бо в спе́ку він іде́ в ліс, там ме́нше кома́х. Тре́ба було́ йти вра́нці! = Because in the heat he goes into the forest, where there are fewer insects. You should have gone in the morning!
      - Том> Чека́йте. То́бто цей кінь ці́лий день хо́дить по го́рах? = Wait. You mean that this horse walks around the mountains all day?
      - Дід> Звича́йно, він же живи́й. Ура́нці стої́ть на схі́дному бо́ці, а вве́чері — на за́хідному. = Of course, he's alive, isn't he? In the morning he stands on the east side, and in the evening on the west.
      - Е́мма> А є шлях без коня́? Щось таке́, що ніку́ди не хо́дить? = Is there a way without the horse? Something that doesn't walk anywhere?
      - "Дід> Є. Але́ сього́дні не ра́джу: ба́чите хма́ру? Че́рез де́сять хвили́н бу́де гроза́. = There is. But I don't advise it today: do you see that cloud? There will be a storm in ten minutes."
      - Том> А в нас ні плаща́, ні наме́ту. Ті́льки фотоапара́т і шо́рти. = And we have neither a raincoat nor a tent. Only a camera and shorts.
      - Дід> То захо́дьте в ха́ту. Там вого́нь, чай, варе́ники з чорни́цями. І сир. = Then come into the house. There's a fire, tea, varenyky with bilberries. And cheese.
      - Е́мма> Тепе́р ми ку́пимо сир. Ці́лий кілогра́м. Я ду́же голо́дна. = Now we will buy the cheese. A whole kilo. I'm very hungry.
      - "Том> Е́ммо, подиви́ся: за столо́м уже́ сидя́ть че́тверо тури́стів. = Emma, look: there are four tourists sitting at the table already."
      - Дід> Так, вони́ теж шука́ли форте́цю. Ви́йшли о сьо́мій, а поверну́лися годи́ну тому́, з півде́нного бо́ку. = Yes, they were looking for the fortress too. They set out at seven, and came back an hour ago, from the south.
      - Е́мма> А ті дво́є, які́ сплять на дива́ні? = And those two who are asleep on the sofa?
      - Дід> Ті прийшли́ в понеді́лок на п'ять хвили́н. Тепе́р ночу́ють, їм подо́бається краєви́д. = They came on Monday for five minutes. Now they are staying over, they like the view.
      - Том> Скажі́ть, а хтось коли́сь побува́в у цій форте́ці? = Tell me, has anyone ever been to this fortress?
      - Дід> Коро́ль побува́в, три́ста ро́ків тому́. Але́ в ньо́го був свій кінь. = A king came, three hundred years ago. But he had his own horse.
      - Е́мма> А бі́лий кінь чий? = And whose is the white horse?
      - Дід> Мій, звича́йно. Ми з ним працю́ємо ра́зом уже́ деся́тий сезо́н. = Mine, of course. This is the tenth season that he and I have worked together.
      - Том> І скі́льки си́ру ви продаєте́ за сезо́н? = And how much cheese do you sell in a season?
      - "Дід> Не ска́ржуся. Сіда́йте! А за́втра я сам бу́ду ва́шим гі́дом: форте́ця за мої́м горо́дом. = I can't complain. Sit down! And tomorrow I'll be your guide myself: the fortress is behind my vegetable garden."
