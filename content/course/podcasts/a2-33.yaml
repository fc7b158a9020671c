title: Lending a hand
summary: A scene at nearly natural speed, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-volunteering
    title: Sixty jars of cherries
    unit: volunteering
    words: [sklad, sortuvaty, konservovanyi, strichka, rakhuvaty, zakhysnyk]
    notes: Hanna has sent food for the soldiers, and every jar has the same label. Listen for three ways to offer or ask for help.
    lines:
      - Софі́я> То́ме, на склад привезли́ п'ять коро́бок від па́ні Га́нни. Чи не міг би ти подиви́тися, що там? = Tom, five boxes from Hanna have been delivered to the warehouse. Could you see what's in them?
      - Том> Уже́ дивлю́ся. Ого́, тут самі́ банки́! Дава́й я їх пораху́ю. = I'm looking now. Wow, it's nothing but jars! Let me count them.
      - Софі́я> Раху́й і сорту́й. За́втра ра́но маши́на ї́де на фронт, і мені́ потрі́бен спи́сок. = Count and sort. The van leaves for the front early tomorrow, and I need a list.
      - Том> Це бу́де ле́гко. На пе́ршій ба́нці бабу́ся написа́ла «ви́шня». На дру́гій теж «ви́шня». І на тре́тій. = That will be easy. On the first jar Grandma has written "cherry". On the second it's "cherry" too. And on the third.
      - Софі́я> Шістдеся́т бано́к варе́ння? Ми ж проси́ли консерво́вані о́вочі та м'я́со. = Sixty jars of jam? But we asked for preserved vegetables and meat.
      - Том> Зачека́й. Ця ви́шня зеле́на й ду́же схо́жа на огіро́к. = Wait. This cherry is green and looks very like a cucumber.
      - Софі́я> А в цій, здає́ться, квасо́ля. Мо́же, подзво́нимо бабу́сі? = And this one seems to have beans in it. Shall we ring Grandma?
      - Том> Уже́ дзвоню́. Бабу́сю, до́брий день! Ми хо́чемо подя́кувати вам за коро́бки. = I'm ringing now. Grandma, hello! We want to thank you for the boxes.
      - Га́нна> Нема́ за що. Це не ті́льки я, усе́ село́ працюва́ло. Банки́ ^ці́лі? = Don't mention it. It wasn't just me, the whole village worked. Are the jars in one piece?
      - Том> Ці́лі. Мо́жна запита́ти? Чому́ на всіх одне́ сло́во, «ви́шня»? = They are. May I ask something? Why do they all have the one word, "cherry"?
      - Га́нна> Бо коли́сь там була́ ви́шня. Банки́ до́брі, наві́що щось змі́нювати? = Because there were cherries in them once. They're good jars, why change anything?
      - Софі́я> Ви ма́єте ра́цію. Але́ чи не могли́ б ви поясни́ти, що в них тепе́р? = You're right. But could you explain what is in them now?
      - Га́нна> Там усе́ ду́же ле́гко зрозумі́ти. Ви стрічки́ ^ба́чите? = It's all very easy to understand. Can you see the ribbons?
      - Том> Ба́чимо. Черво́ні, зеле́ні й си́ні. = We can. Red, green and blue.
      - Софі́я> Я вже пишу́. Черво́на стрі́чка — це помідо́ри, а зеле́на — огірки́? = I'm writing it down. A red ribbon is tomatoes, and a green one is cucumbers?
      - Га́нна> Навпаки́. Черво́на — це огірки́. Зеле́ний матеріа́л закі́нчився, ми ж плетемо́ сітки́. = The other way round. Red is cucumbers. The green material ran out, since we're weaving nets.
      - Том> Але́ тут є зеле́ні стрічки́. = But there are green ribbons here.
      - Га́нна> То квасо́ля. Її́ я роби́ла рані́ше. = Those are beans. I did them earlier.
      - Софі́я> То́бто зеле́на стрі́чка — це квасо́ля, а черво́на — огірки́. А де ж тоді́ помідо́ри? = So a green ribbon is beans, and a red one is cucumbers. Then where are the tomatoes?
      - Га́нна> Помідо́ри ще на горо́ді. Вони́ бу́дуть у ве́ресні, якщо́ діду́сь не забу́де про во́ду. = The tomatoes are still in the garden. They'll come in September, if Grandad doesn't forget the water.
      - Софі́я> До́бре, помідо́ри бу́дуть восени́. А що означа́є си́ня стрі́чка? = All right, tomatoes in the autumn, then. And what does a blue ribbon mean?
      - Га́нна> М'я́со з ка́шею. Його́ мо́жна ї́сти на́віть холо́дним, коли́ нема́є сві́тла. = Meat with kasha. You can even eat it cold, when there's no power.
      - Том> А якщо́ стрі́чки нема́є? = And if there's no ribbon?
      - Га́нна> Тоді́ це са́ло. Невже́ в Кана́ді цього́ не зна́ють? = Then it's salo. Do they really not know that in Canada?
      - Том> Я сорту́ю тут коро́бки вже три ти́жні, але́ тако́го ще не ба́чив. Будь-яка́ програ́ма прості́ша. = I've been sorting boxes here for three weeks, but I've never seen anything like it. Any computer program is simpler.
      - Га́нна> Зате́ працю́є без сві́тла й без інтерне́ту. Я так роблю́ со́рок ро́ків і ще ніко́ли не помили́лася. = But it works without power or the internet. I've done it this way for forty years and never once made a mistake.
      - Софі́я> Ви не ^про́ти, якщо́ ми напи́шемо нові́ на́зви? Іна́кше на́ші захисники́ бу́дуть пи́ти чай із квасо́лею. = Do you mind if we write new labels? Otherwise our defenders will be having beans with their tea.
      - Га́нна> Пиші́ть. Ті́льки скажі́ть їм, щоб поверну́ли банки́. = Go ahead. Just tell them to return the jars.
      - Том> Банки́? Навря́д чи в них бу́де така́ можли́вість. = The jars? I doubt they'll have the chance.
      - Га́нна> Хай привезу́ть самі́, пі́сля перемо́ги. Ко́жен свою́. Я бу́ду чека́ти й рахува́ти. = Let them bring them in person, after the victory. Each their own. I'll be waiting and counting.
      - Софі́я> Я обов'язко́во переда́м. Са́ме так і напишу́. = I'll be sure to pass that on. That's exactly what I'll write.
      - Га́нна> І напиши́, щоб те́пло одяга́лися. Уночі́ в степу́ хо́лодно, на́віть у се́рпні. = And write that they should dress warmly. It's cold in the steppe at night, even in August.
      - Том> Тут є ще одна́ ба́нка, мале́нька. На ній ви написа́ли «го́стрий со́ус». = There's one more jar here, a small one. You have written "hot sauce" on it.
      - Га́нна> А, це тобі́. Ти ж волонте́р, тебе́ теж тре́ба підтри́мувати. = Ah, that's for you. You're a volunteer, after all, and you need supporting too.
      - Том> Дя́кую, але́ ви ж зна́єте, що я не їм го́строго. = Thank you, but you know I don't eat hot things.
      - Га́нна> Зна́ю. А ти відкри́й і скушту́й. = I know. Just open it and taste.
      - Софі́я> Мо́же, тобі́ принести́ води́? = Shall I bring you some water?
      - Том> Не тре́ба, я сміли́вий. За́раз. Ди́вно, воно́ соло́дке! = No need, I'm brave. Here goes. That's odd, it's sweet!
      - Софі́я> То що там? Мені́ тре́ба написа́ти в спи́ску. = So what is it? I have to put it on the list.
      - Том> Ти не пові́риш. Це ви́шня. = You won't believe it. It's cherry.
      - Га́нна> Зві́сно, ви́шня. Якби́ я так і написа́ла, діду́сь з'їв би її́ ще в ли́пні. = Of course it's cherry. If I had written that, Grandad would have eaten it back in July.
