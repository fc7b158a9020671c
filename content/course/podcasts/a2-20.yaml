title: Further along the path
summary: Longer scenes with the people of the course, at nearly natural speed, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-flat
    title: Where is the cat?
    unit: flat
    words: [hospodar, dohovir, kutok, mizh, susidnii, zavazhaty]
    notes: The landlady is on her way, and the cat that came with the flat is missing. Listen for all the places where Tom and Oksana look, and for what Mykola knows.
    lines:
      - Окса́на> То́ме, дзвони́ла господи́ня. Вона́ при́йде че́рез годи́ну, хо́че поба́чити кота́. = Tom, the landlady rang. She's coming in an hour, and wants to see the cat.
      - Том> Чудо́во. Я вже прибра́в, поми́в підло́гу й заплати́в за комуна́льні по́слуги. = Wonderful. I've already tidied up, washed the floor and paid for the utilities.
      - Окса́на> Молоде́ць. А де кіт? Я не ба́чила його́ від ра́нку. = Well done. And where is the cat? I haven't seen him since this morning.
      - Том> У віта́льні, у кутку́. Він за́вжди спить там у ко́шику. = In the living room, in the corner. He always sleeps there in his basket.
      - Окса́на> У ко́шику ті́льки твоя́ шкарпе́тка. Подиви́ся під дива́ном. = There's only your sock in the basket. Look under the sofa.
      - Том> Тут те́мно, увімкни́ сві́тло. Так… Дві копі́йки, оліве́ць і мій годи́нник! = It's dark here, turn on the light. Right… Two kopiykas, a pencil and my watch!
      - Окса́на> А за ша́фою? Між ту́мбочкою та лі́жком? На поли́цях? = And behind the wardrobe? Between the bedside table and the bed? On the shelves?
      - Том> Нема́є. І під ки́лимом нема́є, і у ва́зі теж. = No. He's not under the rug, and not in the vase either.
      - Окса́на> То́ме, у ньо́му ві́сім кілогра́мів. Яка́ ва́за? Ой! А пра́льна маши́на? = Tom, he weighs eight kilos. What vase? Oh! What about the washing machine?
      - Том> Не хвилю́йся, я переві́рив. Там ті́льки мо́крі рушники́. = Don't worry, I checked. There are only wet towels in there.
      - Окса́на> Поду́май до́бре. Що ти роби́в, коли́ ба́чив його́ оста́нній раз? = Think hard. What were you doing when you last saw him?
      - Том> Прибира́в. І відчини́в балко́н на де́кілька хвили́н. = Tidying. And I opened the balcony for a few minutes.
      - Окса́на> Ой, ні! Над балко́ном дах, а на даху́ мо́крий сніг. А якщо́ він упа́в? = Oh, no! Above the balcony is the roof, and there's wet snow on the roof. What if he's fallen?
      - "Том> Є варіа́нт: ми поста́вимо ко́шик у куто́к і покладемо́ туди́ мою́ сі́ру ша́пку. = Here's an option: we'll put the basket in the corner, and put my grey hat in it."
      - Окса́на> Вона́ одра́зу помі́тить! Ми ж підписа́ли до́говір. Без кота́ нема́є кварти́ри. = She'll notice at once! We signed a lease! No cat, no flat.
      - Том> Зно́ву чита́ти оголо́шення? Ні! Біжі́мо до сусі́дів. = Read adverts again? No! Let's run to the neighbours.
      - Мико́ла> До́брий ве́чір! Що ста́лося? Зно́ву тече́ кран? Я ж його́ відремонтува́в. = Good evening! What's happened? Is the tap leaking again? But I fixed it.
      - Окса́на> Ви́бачте, що заважа́ємо. Ми загуби́ли кота́. Вели́кий, сі́рий, одне́ ву́хо бі́ле. = Sorry to disturb you. We've lost the cat. Big and grey, with one white ear.
      - Мико́ла> А, госпо́даря! А яки́й сього́дні день? = Ah, the master! And what day is it today?
      - Том> Четве́р. А це ^важли́ве пита́ння? = Thursday. Is that an important question?
      - Мико́ла> Ду́же. Захо́дьте. Ба́чите, над столо́м ви́сить папі́р? Це його́ ро́зклад. = Very. Come in. Do you see the paper hanging above the table? That's his timetable.
      - Окса́на> У кота́ є вла́сний ро́зклад? Ви жарту́єте! = The cat has his own timetable? You're joking!
      - Мико́ла> У понеді́лок він сні́дає з пенсіоне́ркою. У вівто́рок обі́дає зі студе́нтами. = On Monday he has breakfast with the pensioner. On Tuesday he has lunch with the students.
      - Окса́на> А в се́реду? Учо́ра він поверну́вся пі́зно й на́віть не з'їв вече́рю. = And on Wednesday? Yesterday he came back late and didn't even eat his supper.
      - Мико́ла> У се́реду його́ запроси́в ма́йстер із пе́ршого по́верху. Там за́вжди ри́ба. = On Wednesday the repairman on the first floor invited him. There's always fish there.
      - Том> Але́ ми живемо́ на п'я́тому по́версі. Як він туди́ хо́дить? = But we live on the fifth floor. How does he get there?
      - Мико́ла> По балко́нах. А якщо́ вто́миться, то ї́де лі́фтом. = Along the balconies. And if he gets tired, he takes the lift.
      - Окса́на> І він не заважа́є сусі́дам? = And doesn't he bother the neighbours?
      - Мико́ла> Ні, до ньо́го че́рга! Акто́р із сусі́днього під'ї́зду чека́в пів ро́ку. = No, there's a queue for him! An actor from the next entrance waited for six months.
      - Том> А вдо́ма він ди́виться на холоди́льник і пла́че. Я ду́мав, він голо́дний! = And at home he looks at the fridge and cries. I thought he was hungry!
      - Мико́ла> Він усі́м це розповіда́є. Тому́ в ньо́му й ві́сім кілогра́мів. = He tells everyone that. That's why he weighs eight kilos.
      - Окса́на> То де він у четве́р? Нам тре́ба всти́гнути, ско́ро при́йде господи́ня. = So where is he on Thursday? We need to be quick, the landlady is coming soon.
      - Мико́ла> У четве́р він у ме́не, ми ди́вимося футбо́л. Он він, між подушка́ми. = On Thursday he's with me, we watch football. There he is, between the cushions.
      - Том> Сла́ва Бо́гу! Ви ^дозво́лите його́ забра́ти? Ми ду́же вас про́симо, це ті́льки на годи́ну. = Thank God! Will you let us take him? Please do, it's only for an hour.
      - Мико́ла> Дозво́лю, але́ є одна́ умо́ва. Пі́сля господи́ні принесі́ть його́ наза́д. = I will, but there's one condition. After the landlady, bring him back.
      - Окса́на> Домо́вилися. Па́не Мико́ло, а чому́ в ро́зкладі нема́є нас? = It's a deal. Mykola, why aren't we in the timetable?
      - "Мико́ла> Ви там є. Ось, під субо́тою: «Відпочи́ти від люде́й». = You are in it. Here, under Saturday: \"Have a rest from people\"."
      - Том> То́бто ми оренду́ємо кварти́ру, а він про́сто в ній відпочива́є? = So we rent the flat, and he simply rests in it?
      - Мико́ла> Так. І попрошу́ не ста́вити його́ ко́шик бі́ля вікна́. Йому́ не сподо́балося. = Yes. And I would ask you not to put his basket by the window. He didn't like it.
      - Окса́на> Це він ^сам вам розпові́в? = Did he tell you that himself?
      - Мико́ла> Ми ж познайо́милися де́сять ро́ків тому́. Я розумі́ю його́ без слів. = We met ten years ago, after all. I understand him without words.
