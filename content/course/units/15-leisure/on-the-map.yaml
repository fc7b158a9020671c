title: North, south, east, west
situation: Vasyl spreads out a map and shows Emma where she should go one day.
grammar: locative
steps:
  - words: [pivnich, pivden, skhid, kilometr]
  - pattern: In the north
    text: "All four points take **на** and the locative: на пі́вн**очі**, на пі́вд**ні**, на схо́д**і**, на за́ход**і**. The country follows in the genitive. For a distance, use **до** with the genitive, and count кіломе́тр as you count до́лар."
    examples:
      - Ки́їв на пі́вночі, а Оде́са на пі́вдні. = Kyiv is in the north, and Odesa is in the south.
      - Я живу́ на схо́ді Кана́ди. = I live in the east of Canada.
      - Зві́дси до мо́ря два кіломе́три. = It is two kilometres from here to the sea.
  - id: 1
    meaning: f> Моє́ рі́дне мі́сто на пі́вдні краї́ни.
    en: My home town is in the south of the country.
    wrong:
      - My home town is in the north of the country.
      - My home village is in the south of the country.
      - My home village is in the north of the country.
    why: Пі́вдень loses its е in на пі́вдні, as день does. Пі́вночі, with ніч inside it, is the north.
  - id: 2
    fill: Його́ батьки́ живу́ть на _схо́ді_.
    en: His parents live in the east.
    wrong:
      схід: На схід says where someone is going.
      за́ході: That is the west.
      за́хід: That is the west, and it lacks the locative ending.
    why: The і of схід becomes о when an ending is added.
  - id: 3
    listen: Цей по́їзд ї́де на пі́вніч.
    en: This train is going north.
    wrong:
      - Цей по́їзд ї́де на пі́вдень.
      - Той по́їзд ї́де на пі́вніч.
      - Той по́їзд ї́де на пі́вдень.
    why: Going there takes the accusative, so пі́вніч does not change.
    grammar: motion
  - id: 4
    fill: До о́зера ще п'ять _кіломе́трів_.
    en: It is another five kilometres to the lake.
    wrong:
      кіломе́три: Кіломе́три goes with 2, 3 and 4.
      кіломе́тр: Кіломе́тр goes with 1.
      кіломе́трах: That form goes after у, not after a number.
    why: From five to twenty, the form is кіломе́трів.
    grammar: numbers
  - id: 5
    type: (Ви) живете́ на пі́вночі чи на пі́вдні?
    en: Do you live in the north or in the south? (polite)
    also:
      - (Ви) (живете́|ме́шкаєте) на пі́вночі чи (на) пі́вдні?
      - Ви на пі́вночі живете́ чи на пі́вдні?
    why: Both places are in the locative, and чи offers the choice.
    mistakes:
      Ви живете́ на пі́вніч чи на пі́вдень: Those forms say where to. Living there takes на пі́вночі and на пі́вдні.
  - words: [ostriv, svit, buvaty]
  - id: 6
    meaning: Я ча́сто бува́ю на цьо́му о́строві.
    en: I often visit this island.
    wrong:
      - I rarely visit this island.
      - I often visit this lake.
      - I rarely visit this lake.
    why: Бува́ти is "to be somewhere from time to time", so it takes the locative. О́стрів has о in place of і there.
  - id: 7
    tiles: Це моє́ улю́блене мі́сто у сві́ті.
    en: This is my favourite city in the world.
    extra: [світ, мій]
    why: After у, meaning where, світ takes -і.
  - id: 11
    tiles: Я хо́чу <подорожува́ти ~ по сві́ту>.
    en: I want to travel around the world.
    extra: [світ, подорожу́ю]
    also:
      - Хо́чу <подорожува́ти ~ по сві́ту>.
    why: По is "around" or "all over", and світ takes -у after it.
  - dialogue: Five hundred kilometres is near
    lines:
      - Васи́ль> Ось ка́рта. Е́ммо, де ти вже бува́ла? = Here is the map. Emma, where have you been so far?
      - Е́мма> На за́ході — у Льво́ві, а на пі́вдні — в Оде́сі. = In the west, Lviv, and in the south, Odesa.
      - Васи́ль> Це ма́ло! Ми тут, на пі́вночі. А от тут, на Дніпрі́, є вели́кий о́стрів. = That's not much! We are here, in the north. And just here, in the Dnipro, there is a big island.
      - Е́мма> Так, Окса́на розка́зувала. Це ^дале́ко зві́дси? = Yes, Oksana told me. Is it far from here?
      - Васи́ль> Бли́зько, прибли́зно п'ятсо́т кіломе́трів. = It's near, about five hundred kilometres.
      - Е́мма> Я́сно. А на схо́ді ви бува́ли? = I see. And have you been to the east?
      - Васи́ль> Рані́ше ча́сто. Там у ме́не да́вні дру́зі. Таки́х люде́й нема́є ніде́ у сві́ті. = Often, in the past. I have old friends there. There are no people like them anywhere in the world.
      - Е́мма> Я теж хо́чу туди́. Мо́же, коли́сь… = I want to go there too. Maybe one day…
      - Васи́ль> Тоді́ я твій воді́й. = Then I am your driver.
  - id: 8
    say: f> Зві́дси до о́строва три́ста ме́трів.
    en: It is three hundred metres from here to the island.
    ask: How far is the island?
    right: 300 metres
    wrong:
      - 300 kilometres
      - 30 metres
      - 30 kilometres
    why: Три́ста is three hundred, and ме́трів has no кіло- before it.
    grammar: numbers
  - id: 15
    type: На о́строві <було́ ~ ти́хо>, і <не було́ ~ ві́тру>.
    en: It was quiet on the island, and there was no wind.
    why: О́стрів has о in place of і before an ending. Не було́ takes the genitive, ві́тру.
    mistakes:
      На о́стріві було́ ти́хо, і не було́ ві́тру: The і of о́стрів becomes о when an ending is added.
  - id: 9
    type: Скі́льки кіломе́трів зві́дси до це́нтру?
    en: How many kilometres is it from here to the centre?
    also:
      - Скі́льки (кіломе́трів до це́нтру зві́дси|зві́дси кіломе́трів до це́нтру|зві́дси до це́нтру кіломе́трів)?
      - (Зві́дси до це́нтру|До це́нтру зві́дси) скі́льки кіломе́трів?
    why: Скі́льки takes кіломе́трів, and до takes the genitive.
    mistakes:
      Скі́льки кіломе́три зві́дси до це́нтру: After скі́льки the form is кіломе́трів.
    grammar: numbers
  - id: 13
    type: (Ми) рі́дко там бува́ємо, (бо|тому́ що) це дале́ко.
    en: We are rarely there, because it is far away.
    also:
      - (Ми) (рі́дко бува́ємо там|там рі́дко бува́ємо|бува́ємо там рі́дко|там бува́ємо рі́дко|рі́дко там бува́ємо), (бо|тому́ що) (|це|то|туди́) дале́ко.
    why: Being somewhere often or rarely is бува́ти. Here Ukrainian does need a verb.
  - id: 14
    tiles: Що означа́є ця ци́фра на ка́рті?
    en: What does this figure on the map mean?
    extra: [цю, ци́фру, ка́рта]
    also:
      - Що ця ци́фра <на ка́рті ~ означа́є>?
      - Що означа́є на ка́рті ця ци́фра?
    why: The figure is the subject, so it stays ця ци́фра.
    grammar: questions
  - id: 12
    type: (Я) (народи́вся|народи́лася) на схо́ді, (а|але́) (тепе́р|за́раз) (|я) живу́ на за́ході.
    en: I was born in the east, but now I live in the west.
    also:
      - (Я) (народи́вся|народи́лася) на схо́ді, (а|але́|та) живу́ (тепе́р|за́раз) на за́ході.
    why: Схід and за́хід both change і to о in the locative.
    mistakes:
      Я народи́вся на схі́ді, а тепе́р живу́ на за́хіді: The і becomes о when an ending is added.
  - id: 10
    say: f> Ви ^ча́сто бува́єте за кордо́ном?
    en: Do you often go abroad?
    ask: What do you reply?
    right: Так, я люблю́ подорожува́ти.
    wrong:
      - Так, я люблю́ танцюва́ти.
      - Так, я люблю́ готува́ти вдо́ма.
    why: Бува́єте за кордо́ном asks about trips, so the reply is about travelling.
