title: The old album
situation: Hanna takes Tom through five generations of photographs.
grammar: past-habits
steps:
  - words: [albom, prababa, pradid, rid, simeinyi]
  - id: 1
    meaning: У сіме́йному альбо́мі є фо́то пра́діда на коні́.
    en: In the family album there is a photo of great-grandfather on a horse.
    wrong:
      - In the family album there is a photo of great-grandmother on a horse.
      - In the children's album there is a photo of great-grandfather on a horse.
      - In the children's album there is a photo of great-grandmother on a horse.
    why: Пра- adds a generation, as "great-" does.
    grammar: sound-changes
  - words: [bidnyi, zavod, oblast, dalekyi, troie]
  - id: 2
    say: f> Моя́ праба́ба була́ з бі́дної роди́ни й ма́ла тро́є діте́й.
    en: My great-grandmother was from a poor family and had three children.
    ask: What do you learn about her?
    right: A poor family, and three children
    wrong:
      - A poor family, and two children
      - A rich family, and three children
      - A rich family, and two children
    why: Бі́дна is poor, and тро́є is three of a group.
    grammar: declined-numerals
  - pattern: Vowels that drop out
    text: In most nouns ending in **-ок** or **-ець**, that vowel drops out before an ending. You have also seen і turn into о, as in рід and ро́ду.
    examples:
      - Ось малю́нок. Хто на малю́нку? = Here is a drawing. Who is in the drawing?
      - Це наш рід. Ось істо́рія ро́ду. = This is our family line. Here is its history.
  - id: 3
    fill: Пра́дід працюва́в на заво́ді й жив у _гурто́житку_.
    en: Great-grandfather worked at a factory and lived in a workers' hostel.
    wrong:
      гурто́житок: Living somewhere takes the locative.
      гурто́житком: Гурто́житком is the instrumental.
    why: The о of -ок drops out before the ending.
    grammar: sound-changes
  - dialogue: Who is who
    lines:
      - Га́нна> Це наш сіме́йний альбо́м. Ось праба́ба Окса́ни. Вона́ зна́ла напа́м'ять сто пісе́нь. = This is our family album. Here is Oksana's great-grandmother. She knew a hundred songs by heart.
      - Том> Спра́вжня співа́чка! А цей худи́й чолові́к із бородо́ю й ву́сами? Ма́є ви́гляд письме́нника. = A real singer! And this thin man with a beard and a moustache? He looks like a writer.
      - Га́нна> Пра́дід, бі́дний сільськи́й учи́тель. Прочита́в уго́лос не той вірш, і його́ відпра́вили в дале́ку о́бласть, на заво́д. = Her great-grandfather, a poor village teacher. He read the wrong poem aloud, and was sent to a factory in a faraway region.
      - Га́нна> Вона́ ма́ла тро́є діте́й і де́сять рокі́в мо́вчки чека́ла. Він поверну́вся си́вий. = She had three children, and waited in silence for ten years. He came back grey.
      - Том> Яки́й си́льний рід. А чому́ на оста́нній сторі́нці нема́є жо́дного фо́то? = What a strong family. And why isn't there a single photo on the last page?
      - Га́нна> Це мі́сце для вас. Ті́льки всміха́йтеся, бо тут усі́ сумні́. = That place is for you two. Only do smile, because everyone in here is sad.
  - id: 4
    listen: Це на́ша дале́ка ро́дичка із сусі́дньої о́бласті.
    en: This is a distant relative of ours from the next region.
    wrong:
      - Це на́ша дале́ка ро́дичка з і́ншої о́бласті.
      - Це на́ша близька́ ро́дичка із сусі́дньої о́бласті.
      - Це на́ша близька́ ро́дичка з і́ншої о́бласті.
    why: Relatives are дале́кі or близькі́, just as in English.
    grammar: adjectives
  - id: 5
    tiles: Ніхто́ не зна́є таємни́ць на́шого ро́ду.
    en: Nobody knows the secrets of our family.
    extra: [рід, хтось]
    why: With the genitive ending, the і of рід becomes о.
    also:
      - Таємни́ць на́шого ро́ду <ніхто́ ~ не зна́є>.
    grammar: sound-changes
  - id: 6
    tiles: Сіме́йний альбо́м ніку́ди не зник.
    en: The family album hasn't gone anywhere.
    extra: [куди́сь, зни́кла]
    why: Ніку́ди goes with не, and альбо́м takes the masculine зник.
    also:
      - Ніку́ди <сіме́йний альбо́м ~ не зник>.
      - Сіме́йний альбо́м не зник ніку́ди.
    grammar: nobody-somebody
  - id: 7
    fill: Пра́дід був низько́го _зро́сту_, з ка́рими очи́ма й рудо́ю бородо́ю.
    en: Great-grandfather was short, with brown eyes and a ginger beard.
    wrong:
      ві́ку: Ві́ку is "of age".
    why: Height is in the genitive, where the і of зріст becomes о.
    grammar: sound-changes
  - id: 8
    type: Мій пра́дід ви́ріс у бі́дній сільські́й роди́ні.
    en: My great-grandfather grew up in a poor village family.
    why: Both adjectives are locative, to match роди́ні.
    also:
      - (Мій) (пра́дід|прадіду́сь) (ви́ріс|ріс|зроста́в|зріс) у (бі́дній|небага́тій) (сільські́й|селя́нській) (роди́ні|сім'ї́).
    grammar: locative
  - id: 9
    fill: На цьо́му фо́то _тро́є_ школярі́в, і всі в крава́тках.
    en: There are three schoolboys in this photo, all in ties.
    wrong:
      три: Три would need школярі́.
      тре́тій: Тре́тій is "third".
    why: Тро́є is followed by the genitive plural, школярі́в.
    grammar: declined-numerals
  - id: 10
    tiles: Село́ зміни́лося, але́ ха́та до́сі стої́ть.
    en: The village has changed, but the house is still standing.
    extra: [зміни́лася, ха́ту]
    why: Село́ is neuter, so its verb ends in -лося.
    also:
      - <Село́ ~ зміни́лося>, але́ (ха́та <до́сі ~ стої́ть>|до́сі стої́ть ха́та).
    grammar: past-aspect
  - id: 11
    type: Праба́ба ніко́ли не була́ бага́тою.
    en: Great-grandmother was never rich.
    why: Ніко́ли needs не before the verb.
    also:
      - (|Моя́) (праба́ба|прабабу́ся) (ніко́ли не була́ (бага́тою|бага́та)|не була́ бага́тою ніко́ли|бага́тою ніко́ли не була́|ніко́ли бага́тою не була́).
      - (|Моя́) (праба́ба|прабабу́ся) ніко́ли не була́ (замо́жною|замо́жна).
    grammar: nobody-somebody
  - id: 12
    type: Згада́й, з яко́ї о́бласті твої́ дале́кі ро́дичі.
    en: Recall which region your distant relatives are from. (informal)
    why: '"From" moves in front of яко́ї, and both words are genitive.'
    also:
      - (Згада́й|Пригада́й), з (яко́ї о́бласті|яко́го регіо́ну|яко́го кра́ю) (|ро́дом|похо́дять) твої́ дале́кі ро́дичі.
    grammar: yakyi
  - id: 13
    say: f> Їх познайо́мила худо́жниця, яка́ захо́плювалася наро́дними казка́ми.
    en: They were introduced by an artist who was keen on folk tales.
    ask: Who introduced them?
    right: An artist keen on folk tales
    wrong:
      - An artist keen on folk songs
      - A singer keen on folk tales
      - A singer keen on folk songs
    why: "The subject comes last here: худо́жниця did the introducing."
    grammar: yakyi
