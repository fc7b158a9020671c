title: Further along the path, cooking
summary: A longer scene at nearly natural speed, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-cooking
    title: Grandad makes soup
    unit: cooking
    words: [kastrulia, zvaryty, dodaty, kypity, zabahato, skushtuvaty]
    notes: With Hanna away in Kyiv, Petro has to cook for himself, and rings for instructions. Listen for the change of verb when she tells him not to do something.
    lines:
      - Том> Алло́! До́брий день, па́не Пе́тре! Як ви там самі́ в селі́? = Hello! Good afternoon, Petro! How are you managing alone in the village?
      - Петро́> Чудо́во, То́ме. Ті́льки котле́ти закі́нчилися. І голубці́ теж. Де Га́нна? = Splendidly, Tom. Only the patties have run out. And the holubtsi too. Where is Hanna?
      - Том> Вона́ пече́ па́ску, у не́ї ру́ки в ті́сті. Але́ вона́ вас чу́є. = She's baking paska, and her hands are in the dough. But she can hear you.
      - Га́нна> Як закі́нчилися? Я ж зали́шила по́вний холоди́льник, на два ти́жні! = What do you mean, run out? I left a full fridge, for two weeks!
      - Петро́> Прихо́див сусі́д. Два ра́зи. Тепе́р я хо́чу звари́ти суп. Що роби́ти? = The neighbour came round. Twice. Now I want to make soup. What do I do?
      - Га́нна> Ой, Бо́же. Візьми́ кастру́лю. Ті́льки не бери́ найбі́льшу, вона́ для варе́ння. = Oh, Lord. Take a saucepan. Only don't take the biggest, it's for jam.
      - Петро́> Узя́в. А чому́ вона́ така́ низька́ й із до́вгою ру́чкою? = Got it. But why is it so low, with a long handle?
      - Га́нна> Бо це сковорі́дка! Кастру́ля стої́ть на поли́ці, над плито́ю. = Because that's a frying pan! The saucepan is on the shelf above the cooker.
      - Петро́> Знайшо́в. Я й не знав, що в нас там поли́ця. = Found it. I didn't even know that we had a shelf there.
      - Га́нна> Нали́й води́ й поста́в на плиту́. Хай кипи́ть. А ти почи́сть карто́плю. = Pour in some water and put it on the cooker. Let it boil. And you peel the potatoes.
      - Петро́> Скі́льки? Одне́ відро́? = How many? One bucket?
      - Том> Відро́ — це, мабу́ть, забага́то. Я чита́в, що до́сить пів кілогра́ма. = A bucket is probably too much. I have read that half a kilo is enough.
      - Петро́> О, Том уже́ фахіве́ць! До́бре, карто́пля є. Що да́лі? = Oh, Tom is a specialist now! All right, I have the potatoes. What next?
      - Га́нна> Поми́й її́. І ру́ки поми́й. І не став кастру́лю на стіл, вона́ гаря́ча. = Wash them. And wash your hands. And don't put the pot on the table, it's hot.
      - Петро́> Не так шви́дко! Ти гово́риш шви́дше, ніж я працю́ю. Усе́, карто́пля чи́ста. = Not so fast! You talk faster than I work. There, the potatoes are clean.
      - Га́нна> Порі́ж її́. І мо́ркву порі́ж. Ті́льки ріж пові́льно, ніж ду́же го́стрий. = Cut them up. And cut up a carrot. But cut slowly, the knife is very sharp.
      - Петро́> А са́ло ^мо́жна дода́ти? І часни́к? = And may I add salo? And garlic?
      - Га́нна> Не додава́й са́ла, це овоче́вий суп! Лі́кар що тобі́ сказа́в? = Don't add salo, it's vegetable soup! What did the doctor tell you?
      - Петро́> Він сказа́в, що тре́ба ї́сти ме́нше. Я порі́жу на ме́нші шматки́. = He said that I should eat less. I'll cut it into smaller pieces.
      - Га́нна> Пе́тре! Кра́ще поклади́ гриби́. Вони́ в мале́нькій ба́нці, бі́ля квасо́лі. = Petro! Put in mushrooms instead. They are in a small jar, next to the beans.
      - Петро́> Тут три ба́нки, і всі те́мні. До́бре, я покла́в. = There are three jars here, and they are all dark. Right, I have put them in.
      - Га́нна> Тепе́р дода́й ло́жку со́лі. І вари́ два́дцять хвили́н. = Now add a spoonful of salt. And boil it for twenty minutes.
      - Петро́> Га́нно, а суп пови́нен бу́ти ^черво́ний? Таки́й га́рний, яскра́вий. = Hanna, is the soup supposed to be red? Such a nice bright colour.
      - Том> Мо́же, ви випадко́во звари́ли борщ? = Perhaps you have accidentally made borshch?
      - Га́нна> Без буряка́? Пе́тре, скушту́й. Яки́й він на смак? = Without beetroot? Petro, taste it. What does it taste like?
      - Петро́> Тро́хи соло́ний, тро́хи ки́слий. І ду́же соло́дкий. А гриби́ мале́нькі, як я́годи. = A bit salty, a bit sour. And very sweet. And the mushrooms are small, like berries.
      - Га́нна> Це ви́шні! Ти покла́в у суп моє́ варе́ння! = Those are cherries! You have put my jam in the soup!
      - Том> Тоді́ це ма́йже компо́т. Ті́льки з карто́плею. = Then it's almost kompot. Only with potatoes.
      - Петро́> От ба́чиш, і обі́д, і десе́рт в одні́й кастру́лі. Ду́же зру́чно. = There you are, lunch and dessert in one pot. Very convenient.
      - Том> Мо́же, дода́ти пе́рцю або́ го́строго со́усу? У Кана́ді ми їмо́ м'я́со з я́годами, і це ду́же сма́чно. = Perhaps add some pepper or hot sauce? In Canada we eat meat with berries, and it's very tasty.
      - Петро́> Га́рна іде́я. У ме́не тут ще є па́чка ма́ку й тро́хи горі́хів. Зміша́ю все ра́зом. = Good idea. I also have a packet of poppy seed here, and a few nuts. I'll mix it all together.
      - Га́нна> Не їж цього́! І не дава́й соба́ці. Ви́мкни плиту́ й нічо́го бі́льше не вари́. = Don't eat it! And don't give it to the dog. Turn off the cooker and don't cook anything else.
      - Петро́> А що ж мені́ ї́сти? Я голо́дний. = Then what am I to eat? I'm hungry.
      - Га́нна> Я подзвоню́ Марі́ї. Хай приї́де зі Льво́ва й привезе́ тобі́ млинці́в. = I'll ring Mariia. Let her come over from Lviv and bring you some pancakes.
      - Петро́> І котле́т. Хай привезе́ котле́т. І, мо́же, ті́стечко з ма́ком. = And some patties. Have her bring patties. And perhaps a poppy-seed pastry.
      - Га́нна> До́бре, до́бре. Усе́, я йду до духо́вки. = All right, all right. That's it, I'm off to the oven.
      - Том> Вона́ ви́йшла. Па́не Пе́тре, а чому́ я не чув, як кипи́ть вода́? = She has left the room. Petro, why didn't I hear the water boiling?
      - Петро́> Бо я сиджу́ в саду́, То́ме. Я на́віть не захо́див на ку́хню. = Because I'm sitting in the garden, Tom. I haven't even been into the kitchen.
      - Том> То су́пу нема́є? А варе́ння? = So there's no soup? And the jam?
      - Петро́> Варе́ння стої́ть у ба́нці. Я чудо́во вмі́ю вари́ти суп. Але́ в Марі́ї котле́ти смачні́ші. = The jam is in its jar. I can make soup perfectly well. But Mariia's patties are tastier.
      - Том> А якщо́ па́ні Га́нна спита́є? = And what if Hanna asks?
      - Петро́> Не кажи́ їй нічо́го. Хай ду́має, що без не́ї я не мо́жу. Це ж пра́вда. = Don't tell her anything. Let her think that I can't manage without her. It's true, after all.
