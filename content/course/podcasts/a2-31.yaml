title: Further Along the Path
summary: Longer scenes with the people of the course, at nearly natural speed, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-feelings
    title: The family psychologist
    unit: feelings
    words: [serdytysia, obrazytysia, vynen, prychyna, maty-ratsiiu, pomyrytysia]
    notes: Taras has read half a book on psychology, and offers to help his parents, who are not speaking. Listen for how each gives a reason, and for who turns out to be at fault.
    lines:
      - Тара́с> Ма́мо, та́ту, сіда́йте. Я ба́чу, що ви посвари́лися, тому́ сього́дні я ваш психо́лог. = Mum, Dad, sit down. I can see that you've fallen out, so today I'm your psychologist.
      - Іри́на> Невже́? І давно́ ти психо́лог? = Really? And have you been a psychologist for long?
      - Тара́с> З вівто́рка. Я прочита́в полови́ну кни́жки. Та́ту, як твій на́стрій? = Since Tuesday. I've read half a book. Dad, how are you feeling?
      - Васи́ль> Так собі́. Я зму́чений, голо́дний і не розумі́ю, що я тут роблю́. = So-so. I'm worn out and hungry, and I don't understand what I'm doing here.
      - Тара́с> Мо́же, ти нерву́єш че́рез весі́лля? Чи че́рез дити́нство? = Perhaps you're on edge because of the wedding? Or because of your childhood?
      - Васи́ль> Я нерву́ю че́рез те, що футбо́л поча́вся де́сять хвили́н тому́. = I'm on edge because the football started ten minutes ago.
      - Тара́с> Типо́ва ві́дповідь. Ма́мо, а що відчува́єш ти? Говори́ про свої́ почуття́. = A typical answer. Mum, and what do you feel? Talk about your feelings.
      - Іри́на> Я се́рджуся. Учо́ра я спекла́ пирі́г із чорни́цею для госте́й, а вра́нці його́ не було́. = I'm angry. Yesterday I baked a bilberry pie for our guests, and in the morning it was gone.
      - Васи́ль> І вона́ одра́зу ви́рішила, що ви́нен я. Тому́ я й обра́зився. = And she decided at once that I was to blame. That's why I'm offended.
      - Іри́на> А́дже ти пості́йно хо́диш уночі́ до холоди́льника! Хоча́ лі́кар сказа́в, що тобі́ потрі́бна діє́та. = Well, you're always going to the fridge at night! Although the doctor said that you need a diet.
      - Васи́ль> Я ходжу́ туди́ ті́льки подиви́тися. Диви́тися лі́кар дозво́лив. = I only go there to look. The doctor allows looking.
      - Тара́с> Переста́ньте свари́тися. А пирі́г був ^вели́кий? = Stop quarrelling. Was it a big pie?
      - Іри́на> Вели́кий. Він стоя́в на дру́гій поли́ці, за кастру́лею. = Yes. It was on the second shelf, behind the saucepan.
      - Тара́с> Ага́. Зна́єте, на мою́ ду́мку, причи́на сва́рки — не пирі́г. Забу́дьмо про ньо́го. = I see. You know, in my opinion the cause of the quarrel isn't the pie. Let's forget about it.
      - Іри́на> Я не пого́джуюся. Причи́на — са́ме пирі́г. Я пекла́ його́ три годи́ни, у таку́ спе́ку! = I disagree. The cause is precisely the pie. I spent three hours baking it, in this heat!
      - Тара́с> Одна́к у кни́жці пи́шуть, що головне́ в сім'ї́ — це пова́га й підтри́мка. Ма́мо, ти ^довіря́єш та́тові? = But the book says that the main thing in a family is respect and support. Mum, do you trust Dad?
      - Іри́на> Не за́вжди. Гро́ші довіря́ю, а десе́рт — ні. = Not always. I trust him with money, but not with dessert.
      - Васи́ль> Іри́но, поду́май сама́. Учо́ра в ме́не болі́в зуб. Я на́віть від вече́рі відмо́вився. = Iryna, think about it. Yesterday I had toothache. I even refused supper.
      - Іри́на> Це пра́вда. Я тоді́ ду́же здивува́лася. = That's true. I was very surprised at the time.
      - Васи́ль> А по́тім я ви́пив табле́тку й спав аж до ра́нку. = And then I took a tablet and slept right through till morning.
      - Іри́на> Ти ма́єш ра́цію, я чу́ла. І сусі́ди, мабу́ть, теж. Васи́лю, проба́ч, мені́ со́ромно. = You're right, I heard you. So did the neighbours, probably. Vasyl, forgive me, I'm ashamed.
      - Васи́ль> Нічо́го, усі́ помиля́ються. Іди́ сюди́, я тебе́ поцілу́ю. = Never mind, everyone makes mistakes. Come here, let me give you a kiss.
      - Тара́с> Чудо́во, ви помири́лися! Дя́кувати не тре́ба. Ну, я піду́. = Wonderful, you've made up! No need to thank me. Well, I'm off.
      - "Іри́на> Зачека́й. Ди́вно: якщо́ це не та́то, то хто? = Wait. It's odd: if it wasn't Dad, then who?"
      - Тара́с> Мо́же, кіт? = The cat, perhaps?
      - Васи́ль> Навря́д чи. По-пе́рше, кіт не мо́же відчини́ти холоди́льник. По-дру́ге, наш кіт не їсть я́гід. = Hardly. First, a cat can't open the fridge. Second, our cat doesn't eat berries.
      - Іри́на> Тара́се, а о котрі́й ти вчо́ра поверну́вся з тренува́ння? = Taras, what time did you get back from training yesterday?
      - Тара́с> Пі́зно. Але́ психо́лог не відповіда́є на пита́ння, навпаки́, він пита́є сам. = Late. But a psychologist doesn't answer questions. On the contrary, he asks them.
      - Іри́на> Зроби́ для ма́ми ви́няток. І всміхни́ся, будь ла́ска. = Make an exception for your mother. And smile, please.
      - Тара́с> Наві́що? У ме́не нема́є на́строю. = What for? I'm not in the mood.
      - Васи́ль> Усміхни́ся, си́ну. Ого́! Іри́но, ти ^ба́чиш? У ньо́го си́ні зу́би. = Smile, son. Wow! Iryna, do you see? His teeth are blue.
      - Тара́с> Це неможли́во, я чи́стив їх дві́чі! = That's impossible, I brushed them twice!
      - Васи́ль> А я пожартува́в. Зу́би бі́лі, зате́ тепе́р ми все зна́ємо. = And I was joking. Your teeth are white, but now we know everything.
      - Тара́с> Проба́чте. Я хоті́в ті́льки скуштува́ти, а він ра́птом закі́нчився. = Forgive me. I only wanted a taste, and suddenly it was all gone.
      - Іри́на> І ти мовча́в, по́ки ми свари́лися? = And you kept quiet while we quarrelled?
      - Тара́с> Я ж не знав, че́рез що! Ма́мо, ти ^се́рдишся? = I didn't know what it was about! Mum, are you angry?
      - Іри́на> Ні, я вибача́ю. Го́сті бу́дуть о сьо́мій. Бо́рошно в ша́фі, чорни́ця на база́рі. = No, I forgive you. The guests are coming at seven. The flour is in the cupboard, and the bilberries are at the market.
      - Тара́с> Але́ я не вмі́ю пекти́! Я сумніва́юся, що це мо́жна бу́де ї́сти. = But I can't bake! I doubt that it will be fit to eat.
      - Васи́ль> Не нерву́й, ось кни́жка з реце́птами. Ті́льки цю прочита́й до кінця́. = Don't fret, here's a recipe book. Only read this one to the end.
