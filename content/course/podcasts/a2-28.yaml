title: Further along the path
summary: Scenes at nearly natural speed with the people of the course, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-childhood
    title: Five kilometres through the snow
    unit: childhood
    words: [dytynstvo, shkoliar, lyzhi, zhoden, khata, zghadaty]
    notes: Olia is interviewing her great-grandfather for a school project, and his childhood gets harder with every question. Listen for the imperfective verbs of habit, and for ні- words with не.
    lines:
      - "О́ля> Діду́сю, у ме́не завда́ння на лі́то: інтерв'ю́ про дити́нство. Я вже ввімкну́ла ка́меру. = Grandad, I have a task for the summer: an interview about childhood. I've switched the camera on."
      - Петро́> Ка́меру? Чека́й, я ж не поголи́вся. Ну до́бре, пита́й. = The camera? Wait, I haven't shaved. Oh, all right, ask away.
      - О́ля> Пе́рше пита́ння. Які́ в те́бе були́ і́грашки? = First question. What toys did you have?
      - Петро́> Нія́ких. Ми були́ бі́дні. Я гра́вся карто́плею, а вве́чері ми її́ ї́ли. = None at all. We were poor. I used to play with a potato, and in the evening we ate it.
      - О́ля> А які́ мультфі́льми ти диви́вся? = And what cartoons did you watch?
      - Петро́> Жо́дного не ба́чив. Щове́чора ми мо́вчки сиді́ли в ха́ті й диви́лися у вікно́. = I never saw a single one. Every evening we sat silently in the house and looked out of the window.
      - О́ля> І що там пока́зували? = And what was on?
      - Петро́> Коро́ву. І́нколи свиню́, якщо́ було́ свя́то. = The cow. Sometimes the pig, if it was a holiday.
      - О́ля> А що ви роби́ли влі́тку, на кані́кулах? Ви куди́сь ^ї́здили з батька́ми, купа́лися в мо́рі? = And what did you do in the summer holidays? Did you go anywhere with your parents, and swim in the sea?
      - Петро́> Яке́ мо́ре? Щолі́та ми працюва́ли на горо́ді. Я встава́в о четве́ртій ра́нку, а со́нце встава́ло вже пі́сля ме́не. = What sea? Every summer we worked in the vegetable garden. I got up at four in the morning, and the sun got up after me.
      - О́ля> Бі́дний діду́сь! А як ти ї́здив до шко́ли? = Poor Grandad! And how did you travel to school?
      - Петро́> Ніхто́ ніку́ди не ї́здив. Ми ходи́ли пі́шки, п'ять кіломе́трів че́рез ліс. = Nobody travelled anywhere. We went on foot, five kilometres through the forest.
      - О́ля> А взи́мку, коли́ всю́ди був сніг? = And in winter, when there was snow everywhere?
      - Петро́> Узи́мку — де́сять. На ли́жах. Нас було́ тро́є браті́в, і на всіх одна́ па́ра лиж. = In winter it was ten. On skis. There were three of us brothers, and one pair of skis between us.
      - О́ля> Чому́ взи́мку де́сять? Шко́ла ж стоя́ла на мі́сці! = Why ten in winter? The school stayed where it was!
      - Петро́> Зимо́ві кіломе́три за́вжди до́вгі. Ви́ростеш — зрозумі́єш. = Winter kilometres are always long. You'll understand when you grow up.
      - О́ля> А вчителі́ тебе́ ^свари́ли? = And did the teachers tell you off?
      - Петро́> Ніко́ли. Я був найкра́щий школя́р в о́бласті. Ні з ким не говори́в на уро́ках, усе́ знав напа́м'ять. = Never. I was the best schoolboy in the region. I didn't talk to anyone in lessons, and I knew everything by heart.
      - О́ля> Тоді́ розкажи́ яки́йсь вірш! Ті́льки го́лосно, бо в ме́не пога́но працю́є звук. = Then recite a poem! But speak up, the sound on my phone is bad.
      - Петро́> За́раз не мо́жу. Вони́ всі ду́же до́вгі, а в те́бе телефо́н мале́нький, там нема́є мі́сця. = I can't just now. They're all very long, and your phone is small, there's no room in it.
      - О́ля> А спо́ртом ти ^займа́вся? = And did you do any sport?
      - Петро́> Звича́йно. Ката́вся на ковзана́х і не програ́в жо́дного ра́зу. А влі́тку лови́в ри́бу рука́ми. = Of course. I skated, and never lost once. And in summer I caught fish with my hands.
      - Га́нна> Що це ти розка́зуєш дити́ні, Пе́тре? Зно́ву казки́? = What's this you're telling the child, Petro? Fairy tales again?
      - Петро́> Га́нно, не заважа́й, у нас інтерв'ю́. Іди́ куди́сь на горо́д. = Hanna, don't interrupt, we're doing an interview. Go off to the garden somewhere.
      - О́ля> Бабу́сю, а ти ^зна́ла, що він ходи́в до шко́ли де́сять кіломе́трів? = Grandma, did you know that he used to walk ten kilometres to school?
      - Га́нна> О́лю, подиви́ся у вікно́. Ба́чиш бі́лий буди́нок навпро́ти? = Olia, look out of the window. Do you see the white building opposite?
      - О́ля> Ба́чу. Це ж сільська́ шко́ла. = Yes. That's the village school.
      - Га́нна> А ви́ріс він у цій ха́ті. І щодня́ запі́знювався. = And he grew up in this house. And he was late every day.
      - Петро́> Бо я ходи́в че́рез ліс! Так було́ ціка́во. = Because I went by way of the forest! It was interesting that way.
      - О́ля> А і́грашки? У ньо́го спра́вді була́ ті́льки карто́пля? = And the toys? Did he really only have a potato?
      - Га́нна> Ось альбо́м. Хто це на дерев'я́ному коні́, у нові́й ша́пці? = Here's the album. Who is this on a wooden horse, in a new hat?
      - Петро́> Не мо́жу згада́ти. Яки́йсь дале́кий ро́дич. = I can't recall. Some distant relative.
      - "О́ля> Тут хтось написа́в: «Петро́, п'ять ро́ків». = Somebody has written here: \"Petro, five years old\"."
      - Петро́> У на́шому роду́ це популя́рне ім'я́. = It's a popular name in our family.
      - Га́нна> А ось цей ро́дич на велосипе́ді, а ось він у Криму́. І ніхто́ ніко́ли не проси́в його́ працюва́ти на горо́ді. = And here is that relative on a bicycle, and here he is in Crimea. And nobody ever asked him to work in the garden.
      - Петро́> Ніко́му не пока́зуй цей альбо́м, О́лю. Це сіме́йна таємни́ця. = Don't show this album to anyone, Olia. It's a family secret.
      - О́ля> А змага́ння? Він ка́же, що ніко́ли ніко́му не програ́в. = And the competitions? He says that he never lost to anyone.
      - Га́нна> Це пра́вда. Він боя́вся льо́ду й жо́дного ра́зу не брав у́часті. = That's true. He was afraid of the ice and never once took part.
      - О́ля> То що мені́ тепе́р роби́ти? Мені́ потрі́бна че́сна істо́рія! = So what am I to do now? I need an honest story!
      - Петро́> Тоді́ пиши́. Щора́нку я ходи́в че́рез ліс, бо за лі́сом жила́ одна́ руда́ ді́вчинка. = Then write this. Every morning I went through the forest, because beyond the forest lived a certain red-haired girl.
      - Петро́> Я носи́в її́ книжки́ до шко́ли. Сім ро́ків, у дощ і в сніг. = I used to carry her books to school. For seven years, in rain and snow.
      - О́ля> Бабу́сю, це ^теж ка́зка? = Grandma, is that a fairy tale too?
      - Га́нна> Ні, це пра́вда. Ті́льки не сім, а ві́сім. Вимика́й ка́меру, бу́демо ї́сти каву́н. = No, that's true. Only it was eight, not seven. Switch off the camera, we're going to eat a watermelon.
