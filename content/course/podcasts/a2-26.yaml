title: Further along the path, unit 26
summary: A scene at nearly natural speed, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-messages
    title: The go-between
    unit: messages
    words: [peredaty, zapytaty, vidpovisty, parol, serial, nahadaty]
    notes: Iryna and Vasyl are not speaking to each other, and Tom has come to mend the Wi-Fi. Listen for що, чи and щоб, and for how Tom improves each message.
    lines:
      - Том> До́брий ве́чір! Окса́на сказа́ла, що у вас не працю́є вай-фа́й. А чому́ так ти́хо? = Good evening! Oksana said that your Wi-Fi was not working. Why is it so quiet?
      - Іри́на> Захо́дь, То́ме. Переда́й Василе́ві, що я з ним не розмовля́ю. = Come in, Tom. Tell Vasyl that I am not speaking to him.
      - Том> Але́ він сиди́ть по́руч, на дива́ні. = But he is sitting next to you, on the sofa.
      - Васи́ль> Скажи́ їй, що я це зна́ю. Вона́ повідо́мила мені́ позавчо́ра, у ча́ті. = Tell her that I know. She informed me the day before yesterday, in the chat.
      - Том> Розкажі́ть, що ста́лося. Мо́же, тре́ба подзвони́ти Окса́ні? = Tell me what has happened. Perhaps I should ring Oksana?
      - Іри́на> Не тре́ба. Ми два мі́сяці ра́зом диви́лися серіа́л. Він обіця́в, що не бу́де диви́тися без ме́не. = No need. We had been watching a series together for two months. He promised that he would not watch without me.
      - Васи́ль> Переда́й, що я випадко́во. Я хоті́в дізна́тися прогно́з і нати́снув не туди́. = Tell her that it was an accident. I wanted to find out the forecast, and pressed the wrong thing.
      - Іри́на> Запита́й його́, чи прогно́з трива́в три годи́ни. = Ask him whether the forecast lasted three hours.
      - Том> Па́ні Іри́на пита́є, чи вам сподо́бався кіне́ць. = Iryna is asking whether you liked the ending.
      - Васи́ль> Ду́же! Я на́віть пла́кав. Там лі́кар наре́шті… = Very much! I even cried. The doctor finally…
      - Іри́на> Скажи́ йому́, щоб він мовча́в! Терміно́во! = Tell him to be quiet! This minute!
      - Том> Вона́ про́сить, щоб ви розказа́ли пізні́ше. А я по́ки подивлю́ся, де ро́утер. = She is asking you to tell her later. And meanwhile I will see where the router is.
      - Васи́ль> Я його́ вже й вимика́в, і вмика́в. Чита́в інстру́кцію, дзвони́в на гаря́чу лі́нію. = I have already switched it off and on. I have read the instructions and rung the helpline.
      - Том> І що відпові́в спеціалі́ст? = And what did the technician answer?
      - Васи́ль> Що в них усе́ працю́є й що хтось зміни́в наш паро́ль. = That everything was working at their end, and that someone had changed our password.
      - Том> Мо́же, це сусі́ди? Або́ Тара́с? Він позавчо́ра зніма́в тут ві́део для соціа́льних мере́ж. = Could it be the neighbours? Or Taras? He was filming a video for social media here the day before yesterday.
      - Васи́ль> Я надісла́в йому́ голосове́. Він відпові́в, що нічо́го не зна́є, і попроси́в, щоб я зроби́в йому́ пере́каз. = I sent him a voice message. He answered that he knew nothing, and asked me to transfer him some money.
      - Том> Ціка́во. Па́ні Іри́но, ви не ^зна́єте, хто це зроби́в? = Interesting. Iryna, you don't happen to know who did that?
      - Іри́на> Зна́ю. Я заванта́жила застосу́нок, там усе́ ду́же про́сто. = I do. I downloaded an app, and it is all very simple there.
      - Васи́ль> То́ме, дізна́йся, будь ла́ска, яки́й тепе́р паро́ль. У ме́не за́втра ранко́вий дзвіно́к. = Tom, please find out what the password is now. I have a morning call tomorrow.
      - Іри́на> Запита́й, чи він не мо́же перенести́ свій дзвіно́к. Скажі́мо, на о́сінь. = Ask whether he couldn't move his call. To the autumn, say.
      - Том> Па́ні Іри́но, я обіця́в Окса́ні, що поверну́ся сього́дні. Допоможі́ть нам тро́хи! = Iryna, I promised Oksana that I would be back today. Give us a little help!
      - Іри́на> Переда́й, що паро́ль легки́й. Це да́та на́шої пе́ршої зу́стрічі. = Tell him that the password is easy. It is the date when we first met.
      - Васи́ль> Скажи́ їй, що це було́ в мину́лому столі́тті! = Tell her that that was in the last century!
      - Том> Пан Васи́ль ка́же, що для ньо́го це було́ як учо́ра. = Vasyl says that for him it is like yesterday.
      - Іри́на> Спра́вді? Тоді́ нагада́й йому́, що йшов дощ, а він запізни́вся на со́рок хвили́н. = Really? Then remind him that it was raining, and he was forty minutes late.
      - Том> Вона́ ка́же, що чека́ла вас на́віть під доще́м. = She says that she waited for you even in the rain.
      - Васи́ль> Я запізни́вся, бо шука́в кві́ти. На ній була́ блаки́тна су́кня. А по ра́діо гра́ла на́ша пі́сня. = I was late because I was looking for flowers. She had a light blue dress on. And our song was playing on the radio.
      - Іри́на> Су́кня була́ зеле́на. Але́ пі́сню він пам'ята́є пра́вильно. = The dress was green. But he is right about the song.
      - Васи́ль> Це було́ двана́дцятого тра́вня вісімдеся́т дев'я́того ро́ку. Пиши́, То́ме. = It was the twelfth of May 1989. Type it in, Tom.
      - Том> Пишу́… Ні. Екра́н повідомля́є, що паро́ль не той. = I am typing… No. The screen says that it is the wrong password.
      - Іри́на> Звича́йно, не той. Це було́ трина́дцятого! = Of course it is wrong. It was the thirteenth!
      - Васи́ль> Двана́дцятого. У ме́не в па́спорті до́сі лежи́ть квито́к у кіно́. Ось, перевіря́й. = The twelfth. I still have the cinema ticket in my passport. Here, check.
      - Іри́на> Двана́дцяте… Васи́лю, ти ^но́сиш його́ всі ці ро́ки? = The twelfth… Vasyl, have you been carrying it all these years?
      - Том> Па́не Васи́лю, вона́ пита́є, чи ви… = Vasyl, she is asking whether you…
      - Васи́ль> Дя́кую, То́ме, я чув. Ношу́, Іри́но. Хо́чеш, поди́вимося кіне́ць ра́зом? = Thank you, Tom, I heard. I have, Iryna. Would you like to watch the ending together?
      - Іри́на> Хо́чу. До ре́чі, я його́ теж ба́чила. Ще в неді́лю, коли́ ти спав. = I would. By the way, I have seen it too. Back on Sunday, while you were asleep.
      - Васи́ль> Що?! То́ме, переда́й їй, що я з не́ю не розмовля́ю. = What?! Tom, tell her that I am not speaking to her.
      - Том> Ви́бачте, на́ша слу́жба не працю́є цілодобо́во. Передзвоні́ть за́втра! = Sorry, our service is not open round the clock. Please ring back tomorrow!
      - Іри́на> Куди́ ти? А вече́ря? Я ж дві годи́ни котле́ти сма́жила! = Where are you going? What about supper? I spent two hours frying patties!
