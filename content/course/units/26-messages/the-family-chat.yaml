title: The family chat
situation: Tom has missed two days of the family chat, and Oksana sums it up.
grammar: shchob
steps:
  - words: [chat, dopys, sotsialna-merezha, vchorashnii, pozavchora]
  - id: 1
    meaning: f> Ти ^ба́чив мій учора́шній до́пис у соціа́льній мере́жі?
    en: Did you see my post from yesterday on the social network?
    wrong:
      - Did you see my post from this morning on the social network?
      - Did you see my file from yesterday on the social network?
      - Did you see my file from this morning on the social network?
    why: Вчора́шній is the adjective from вчо́ра, and до́пис is a post.
    grammar: adjectives
  - words: [holosovyi, poslukhaty, znimaty, elektronnyi, nahadaty]
  - pattern: Asking someone else to
    text: "When you want someone else to act, **щоб** is followed by that person and a past form. Nothing is in the past: it is just the form that щоб needs."
    examples:
      - Ма́ма про́сить, щоб ти передзвони́в. = Mum is asking you to ring back.
      - Я хо́чу, щоб вона́ це послу́хала. = I want her to listen to this.
  - id: 2
    fill: Бабу́ся хо́че, щоб ми _послу́хали_ її́ повідо́млення.
    en: Grandma wants us to listen to her message.
    wrong:
      послу́хати: The infinitive is for one's own aim. Here someone else is to act.
      послу́хаємо: After щоб there is never a future form.
    why: Grandma wants and we listen, so щоб takes a past form.
  - dialogue: Two hundred messages
    lines:
      - Том> Я не чита́в чат два дні. Там дві́сті повідо́млень! = I haven't read the chat for two days. There are two hundred messages!
      - Окса́на> Позавчо́ра ма́ма проси́ла, щоб ти ви́брав десе́рт. Але́ вже ви́брала сама́. = The day before yesterday Mum asked you to choose a dessert. But she has already chosen it herself.
      - Том> А вчора́шнє голосове́ від бабу́сі? Воно́ трива́є со́рок хвили́н. = And yesterday's voice message from Grandma? It lasts forty minutes.
      - Окса́на> Вона́ забу́ла нати́снути «стоп». Мо́жеш послу́хати, як кипи́ть борщ. = She forgot to press "stop". You can listen to the borshch boiling.
      - Том> А чому́ Тара́с зніма́є сковорі́дку? = And why is Taras filming a frying pan?
      - Окса́на> Це до́пис про його́ пе́рший млине́ць. Він хо́че, щоб усі́ відповіли́. = It is a post about his first pancake. He wants everyone to reply.
      - Том> Нагада́й мені́, я надішлю́ йому́ листі́вку. А діду́сь чому́ мовчи́ть? = Remind me, and I will send him a card. And why is Grandpa so quiet?
      - Окса́на> Він зареєструва́вся в соціа́льній мере́жі. Бабу́ся хо́че, щоб він терміно́во написа́в сіме́йний стан. = He has joined a social network. Grandma wants him to put in his marital status at once.
  - id: 3
    say: Нагада́й та́тові, щоб він заряди́в ка́меру.
    en: Remind Dad to charge the camera.
    ask: What should Dad do?
    right: Charge the camera
    wrong:
      - Charge the computer
      - Switch off the camera
      - Switch off the computer
    why: Заряди́в looks like the past, but after щоб it is what he should do.
  - id: 4
    listen: f> Я зніма́ла ранко́ву ка́ву для соціа́льних мере́ж.
    en: I was filming my morning coffee for social media.
    wrong:
      - Я зніма́ла вечі́рню ка́ву для соціа́льних мере́ж.
      - Я зніма́ю ранко́ву ка́ву для соціа́льних мере́ж.
      - Я зніма́ю вечі́рню ка́ву для соціа́льних мере́ж.
    why: Зніма́ла is the past, and ранко́ву is from ра́нок.
    grammar: adjectives
  - id: 5
    fill: Окса́на про́сить, щоб Том не _зніма́в_ її́ на ку́хні.
    en: Oksana asks Tom not to film her in the kitchen.
    wrong:
      зніма́ти: The infinitive is for one's own aim. Here Tom is the one to act.
      зніма́ла: The form agrees with Tom, not with Oksana.
    why: The past form agrees with Tom, the one who is asked.
  - id: 6
    tiles: Напиши́ в чат свою́ електро́нну адре́су.
    also:
      - <Напиши́ ~ в чат ~ свою́ електро́нну адре́су>.
    en: Write your email address in the chat.
    extra: [електро́нна, своя́]
    why: Електро́нна адре́са is the object, so both words end in -у.
    grammar: accusative
  - id: 7
    meaning: Це фо́то п'ятдеся́того ро́ку, а не вчора́шнє!
    en: This photo is from 1950, not from yesterday!
    wrong:
      - This photo is from 1990, not from yesterday!
      - This video is from 1950, not from yesterday!
      - This video is from 1990, not from yesterday!
    why: П'ятдеся́того is from п'ятдеся́т, fifty.
    grammar: years
  - id: 8
    type: Я хо́чу, щоб ти послу́хав голосове́ повідо́млення.
    also:
      - (Я) хо́чу, (щоб|що́би|аби́) ти (послу́хав|послу́хала|прослу́хав|прослу́хала) (|це) голосове́ (повідо́млення).
    en: I want you to listen to the voice message. (informal)
    why: English says "want you to". Ukrainian needs щоб, ти and a past form.
    mistakes:
      Я хо́чу тебе́ послу́хати голосове́ повідо́млення: "\"Want you to\" is хо́чу, щоб ти and a past form."
  - id: 9
    type: Позавчо́ра вона́ обіця́ла, що розка́же все в ча́ті.
    also:
      - <Позавчо́ра ~ вона́> (обіця́ла|пообіця́ла), що (вона́) <(розка́же|розпові́сть) ~ (|про) все ~ в ча́ті>.
      - <Позавчо́ра ~ вона́> (обіця́ла|пообіця́ла) <(розказа́ти|розповісти́) ~ все> в ча́ті.
    en: The day before yesterday she promised that she would tell everything in the chat.
    why: A promise is a statement, so it takes що and keeps its future.
    grammar: reported-speech
  - id: 10
    tiles: Бабу́ся хо́че, щоб ти скуштува́в голубці́.
    also:
      - <Бабу́ся ~ хо́че>, щоб ти <скуштува́в ~ голубці́>.
    en: Grandma wants you to taste the holubtsi.
    extra: [скуштува́ти, тебе́]
    why: Grandma wants and you taste, so щоб takes ти and a past form.
  - id: 11
    tiles: Напиши́ в ча́ті, що ми скасува́ли вечі́рній дзвіно́к.
    also:
      - <Напиши́ ~ в ча́ті>, що (ми) <скасува́ли ~ вечі́рній дзвіно́к>.
    en: Write in the chat that we have cancelled the evening call.
    extra: [щоб, вечі́рня]
    why: This is news, not a request, so it follows що.
    grammar: reported-speech
  - id: 12
    tiles: Та́то зніма́в це ві́део у двохти́сячному ро́ці.
    also:
      - <Та́то ~ зніма́в ~ це ві́део ~ у двохти́сячному ро́ці>.
    en: Dad filmed this video in the year 2000.
    extra: [ро́ку, зніма́є]
    why: Зніма́ти is to film, and the year is in the locative.
    grammar: years
  - id: 13
    type: Нагада́й мені́, щоб я зміни́в паро́ль.
    also:
      - Нагада́й (мені́), (щоб|що́би|аби́) я (зміни́в|зміни́ла|поміня́в|поміня́ла) паро́ль.
      - Нагада́й (мені́) (|, що тре́ба) (зміни́ти|поміня́ти) паро́ль.
    en: Remind me to change the password. (informal)
    why: One person reminds and another acts, so щоб takes a past form.
