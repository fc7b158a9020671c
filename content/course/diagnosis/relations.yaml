# How words belong together, by id. docs/content-format.md describes each list.

prepositions:
  - { verbs: [chekaty, pochekaty, zachekaty], preposition: na, case: acc, en: to wait for }
  - { verbs: [dyvytysia, podyvytysia], preposition: na, case: acc, en: to look at }
  - { verbs: [vidpovidaty, vidpovisty], preposition: na, case: acc, en: to answer }
  - { verbs: [zaproshuvaty, zaprosyty], preposition: na, case: acc, en: to invite to }
  - { verbs: [miniaty, obminiaty], preposition: na, case: acc, en: to exchange for }
  - { verbs: [hraty], preposition: na, case: loc, only: musical, en: to play an instrument }
  - { verbs: [yikhaty, yizdyty, poikhaty, katatysia], preposition: na, case: loc, only: vehicle, en: to go by }
  - { verbs: [hraty, zihraty], preposition: v, case: acc, en: to play a game }
  - { verbs: [pytaty, spytaty, zapytaty, prosyty, poprosyty], preposition: v, case: gen, en: to ask someone }
  - { verbs: [diakuvaty, podiakuvaty], preposition: za, case: acc, en: to thank for }
  - { verbs: [vybachyty, vybachaty, probachyty], preposition: za, case: acc, en: to forgive for }
  - { verbs: [platyty, zaplatyty], preposition: za, case: acc, en: to pay for }
  - { verbs: [khvyliuvatysia], preposition: za, case: acc, en: to worry about }
  - { verbs: [sumuvaty], preposition: za, case: ins, en: to miss }
  - { verbs: [khvyliuvatysia], preposition: pro, case: acc, en: to worry about }
  - { verbs: [dumaty, podumaty], preposition: pro, case: acc, en: to think about }
  - { verbs: [hovoryty, rozmovliaty, pohovoryty], preposition: pro, case: acc, en: to talk about }
  - { verbs: [kazaty, skazaty, rozkazuvaty, rozpovidaty, rozpovisty, rozkazaty], preposition: pro, case: acc, en: to tell about }
  - { verbs: [pytaty, spytaty, zapytaty], preposition: pro, case: acc, en: to ask about }
  - { verbs: [prosyty, poprosyty], preposition: pro, case: acc, en: to ask for }
  - { verbs: [znaty], preposition: pro, case: acc, en: to know about }
  - { verbs: [chuty, pochuty], preposition: pro, case: acc, en: to hear about }
  - { verbs: [zabuty, zabuvaty], preposition: pro, case: acc, en: to forget about }
  - { verbs: [pamiataty], preposition: pro, case: acc, en: to keep in mind }
  - { verbs: [hovoryty, rozmovliaty, pohovoryty], preposition: z, case: ins, en: to talk to }
  - { verbs: [vitaty], preposition: z, case: ins, en: to congratulate on }
  - { verbs: [zustritysia, zustrichatysia, poznaiomytysia, znaiomytysia], preposition: z, case: ins, en: to meet }
  - { verbs: [odruzhytysia, odruzhuvatysia], preposition: z, case: ins, en: to marry }
  - { verbs: [smiiatysia], preposition: z, case: gen, en: to laugh at }
  - { verbs: [dzvonyty, podzvonyty, telefonuvaty, zatelefonuvaty], preposition: do, case: gen, en: to ring }
  - { verbs: [spodivatysia], preposition: na, case: acc, en: to hope for }
  - { verbs: [skarzhytysia], preposition: na, case: acc, en: to complain of }
  - { verbs: [khvority], preposition: na, case: acc, en: to be ill with }
  - { verbs: [viryty, poviryty], preposition: v, case: acc, en: to believe in }
  - { verbs: [mriiaty], preposition: pro, case: acc, en: to dream of }
  - { verbs: [zalezhaty], preposition: vid, case: gen, en: to depend on }
  - { verbs: [zapiznytysia, zapizniuvatysia], preposition: na, case: acc, en: to be late for }
  - { verbs: [vstyhnuty, vstyhaty], preposition: na, case: acc, en: to be in time for }
  - { verbs: [statysia], preposition: z, case: ins, en: to happen to }
  - { verbs: [vtomytysia], preposition: vid, case: gen, en: to get tired of }
  - { verbs: [zhartuvaty, pozhartuvaty], preposition: pro, case: acc, en: to joke about }
  - { verbs: [peresisty], preposition: na, case: acc, only: vehicle, en: to change to }
  - { verbs: [zvertatysia, zvernutysia], preposition: do, case: gen, en: to turn to }
  - { verbs: [pohodytysia, pohodzhuvatysia], preposition: z, case: ins, en: to agree with }
  - { verbs: [pohodytysia, pohodzhuvatysia], preposition: na, case: acc, en: to agree to }
  - { verbs: [vidmovytysia, vidmovliatysia], preposition: vid, case: gen, en: to turn down }
  - { verbs: [zmishaty], preposition: z, case: ins, en: to mix with }
  - { verbs: [natysnuty], preposition: na, case: acc, en: to press }
  - { verbs: [diznatysia], preposition: pro, case: acc, en: to find out about }
  - { verbs: [nahadaty], preposition: pro, case: acc, en: to remind about }
  - { verbs: [povidomyty, povidomliaty], preposition: pro, case: acc, en: to inform about }
  - { verbs: [zghadaty], preposition: pro, case: acc, en: to remember about }
  - { verbs: [druzhyty], preposition: z, case: ins, en: to be friends with }
  - { verbs: [poznaiomyty], preposition: z, case: ins, en: to introduce to }
  - { verbs: [krychaty], preposition: na, case: acc, en: to shout at }
  - { verbs: [svaryty], preposition: za, case: acc, en: to tell off for }
  - { verbs: [hratysia], preposition: v, case: acc, en: to play a game }
  - { verbs: [zakhvority], preposition: na, case: acc, en: to fall ill with }
  - { verbs: [zapysatysia], preposition: do, case: gen, en: to make an appointment with }
  - { verbs: [zapysatysia], preposition: na, case: acc, en: to sign up for }
  - { verbs: [likuvatysia], preposition: vid, case: gen, en: to be treated for }
  - { verbs: [serdytysia], preposition: na, case: acc, en: to be angry with }
  - { verbs: [obrazytysia, obrazhatysia], preposition: na, case: acc, en: to take offence at }
  - { verbs: [svarytysia, posvarytysia], preposition: z, case: ins, en: to quarrel with }
  - { verbs: [pomyrytysia], preposition: z, case: ins, en: to make up with }
  - { verbs: [zvyknuty], preposition: do, case: gen, en: to get used to }
  - { verbs: [sumnivatysia], preposition: v, case: loc, en: to have doubts about }
  - { verbs: [vytratyty], preposition: na, case: acc, en: to spend on }
  - { verbs: [pozychyty], preposition: v, case: gen, en: to borrow from }
  - { verbs: [zakhyshchaty], preposition: vid, case: gen, en: to defend against }
  - { verbs: [trymatysia], preposition: za, case: acc, en: to hold on to }

senses:
  - { preposition: z, case: gen, only: period, en: [from, since] }
  - { preposition: z, case: gen, en: [from, of] }
  - { preposition: z, case: ins, en: [with] }
  - { preposition: v, case: gen, en: [at] }
  - { preposition: v, case: loc, en: [in, at] }
  - { preposition: v, case: acc, only: time, en: [at, in] }
  - { preposition: v, case: acc, en: [to, into, on] }
  - { preposition: na, case: loc, en: [on, at, in] }
  - { preposition: na, case: acc, only: span, en: [for, per, by] }
  - { preposition: na, case: acc, en: [to, for, onto] }
  - { preposition: za, case: acc, only: span, en: [within, in, for] }
  - { preposition: za, case: acc, en: [for, to, behind] }
  - { preposition: za, case: ins, en: [behind, after, at, according to] }
  - { preposition: cherez, case: acc, only: span, en: [in, after] }
  - { preposition: cherez, case: acc, en: [across, through, because of] }
  - { preposition: pid, case: acc, only: time, en: [during] }
  - { preposition: po, case: loc, en: [along, around, by] }
  - { preposition: po, case: acc, en: [for, up to] }

contrasts:
  - words: [ne, ni]
    text: Ні is the answer “no”. Не is “not”, and stands before the word that it denies.
  - words: [i, a]
    text: І adds one thing to another. А sets two things side by side, to compare them.
  - words: [vdoma, dodomu]
    text: Вдо́ма says where you are, and додо́му where you are going.
  - words: [de, kudy]
    text: Де asks where something is, and куди́ where it is going.
  - words: [tam, tudy]
    text: Там says where something is, and туди́ where it is going.
  - words: [chy, abo]
    text: Чи is the “or” of a question that offers a choice. Або́ is for statements.
  - words: [tut, siudy]
    text: Тут says where something is, and сюди́ where it is coming to.
  - words: [nide, nikudy]
    text: Ніде́ is about where something is, and ніку́ди about where it is going.
  - words: [des, kudys]
    text: Десь is about where something is, and куди́сь about where it is going.
  - words: [b, by]
    text: Both mean “would”. Б follows a vowel, and би a consonant.
  - words: [yakshcho, yakby]
    text: Якщо́ is the “if” of something that may really happen. Якби́ is for something that is only imagined, and takes the past form.
  - words: [chy, yakshcho]
    text: When “if” means “whether”, it is чи. Якщо́ only sets a condition.
  - words: [koly, yakshcho]
    text: Коли́ is “when”, and якщо́ is “if”.
  - words: [shcho, shchob]
    text: Що reports a fact. Щоб brings in a wish, a request or a purpose.
  - words: [khto, yakyi]
    text: To refer back to a noun, use яки́й, even for a person. Хто asks who, and refers back to no noun.
  - words: [nesty, nosyty]
    text: Only носи́ти also means “to wear”.
  - words: [dlia, shchob]
    text: Для goes before a noun or a pronoun. A purpose that has a verb needs щоб.
  - words: [bo, cherez]
    text: Бо (“because”) brings in a whole clause. Че́рез (“because of”) goes before a noun or a pronoun.
  - words: [znaty, vmity]
    text: Зна́ти is to know a fact or a person, and вмі́ти to know how to do something.
  - words: [bo, tomu]
    text: Бо (“because”) brings in the reason, and тому́ (“so”) the result.
  - words: [khtos, nikhto]
    text: Хтось is “somebody”. “Nobody” and “not anybody” are ніхто́, with не before the verb.
  - words: [shchos, nichoho]
    text: Щось is “something”. “Nothing” and “not anything” are нічо́го, with не before the verb.
  - words: [kolys, nikoly]
    text: Коли́сь is “at some time”. “Never” and “not ever” are ніко́ли, with не before the verb.
  - words: [cherez, za, na, dlia, v, pislia]
    only: span
    text: Before a length of time, че́рез says how much later, за how long something takes, and на how long it is planned for.
  - words: [po, cherez, povz]
    text: Of a route, по is “along” or “around”, че́рез is “across” or “through”, and повз is “past”.
  - words: [vmity, mohty]
    text: Вмі́ти is for a skill that you have learnt, and могти́ for what is possible at the time.
  - words: [korystuvatysia, vykorystovuvaty]
    text: Both mean “to use”. Користува́тися takes the instrumental, and використо́вувати the accusative.
  - words: [skorystatysia, vykorystaty]
    text: Both mean “to use”. Скориста́тися takes the instrumental, and ви́користати the accusative.
  - words: [vidbutysia, statysia]
    text: Відбу́тися is for an event that was planned, and ста́тися for something that just happens.
  - words: [oplatyty, zaplatyty]
    text: Оплати́ти takes what you pay for as its object. Заплати́ти needs за before it.
  - words: [postavyty, poklasty, povisyty]
    text: Поста́вити is to put something upright, покла́сти to lay it down, and пові́сити to hang it.
  - words: [stavyty, klasty]
    text: Ста́вити is to put something upright, and кла́сти to lay it down.
  - words: [vysity, povisyty]
    text: Ви́сіти says where something is hanging. Пові́сити is to hang it there.
  - words: [liahty, lezhaty]
    text: Лягти́ is to lie down, and лежа́ти to be lying.
  - words: [sisty, sydity]
    text: Сі́сти is to sit down, and сиді́ти to be sitting.
  - words: [zaprosyty, poprosyty]
    text: Запроси́ти is “to invite”, and попроси́ти is “to ask for” something.
  - words: [poznaiomytysia, zustritysia]
    text: Познайо́митися is to meet for the first time. Зустрі́тися is to meet up.
  - words: [duzhe, nabahato]
    text: Ду́же strengthens a plain word, and набага́то a comparative.
  - words: [bezkoshtovnyi, vilnyi]
    text: Безкошто́вний is “free of charge”. Ві́льний is “free” as in not taken or not busy.
  - words: [varyty, kypity]
    text: Вари́ти is what the cook does, and кипі́ти what the water does.
  - words: [hostryi, hariachyi]
    text: Го́стрий is hot with spice, and гаря́чий hot to the touch.
  - words: [zabahato, zanadto]
    text: Забага́то is too much of a thing. Зана́дто is the “too” of “too big”.
  - words: [shliub, vesillia]
    text: Шлюб is the marriage, and весі́лля the celebration.
  - words: [syvyi, siryi]
    text: Си́вий is the grey of hair, and сі́рий that of other things.
  - words: [karyi, korychnevyi]
    text: Ка́рий is the brown of eyes. Кори́чневий is that of other things.
  - words: [rudyi, chervonyi]
    text: Руди́й is the red of hair or fur, and черво́ний that of other things.
  - words: [prohraty, zahubyty, vtratyty]
    text: Програ́ти is to lose a game, загуби́ти to mislay a thing, and втра́тити to lose something such as a job, a home or a person.
  - words: [zghadaty, pamiataty]
    text: Згада́ти is to call something to mind, and пам'ята́ти to keep it there.
  - words: [vidchuvaty, pochuvatysia]
    text: Відчува́ти says what you feel, and почува́тися how you feel.
  - words: [vidpochynok, vidpustka]
    text: Відпу́стка is leave from work. Відпочи́нок is the rest or holiday itself.
  - words: [viryty, doviriaty]
    text: Ві́рити is to believe what someone says, and довіря́ти to trust them.
  - words: [zavdiaky, cherez]
    text: Завдяки́ is for a cause that helped, and takes the dative. Че́рез is usually for one that did not, and takes the accusative.
  - words: [rakhuvaty, vvazhaty]
    text: Рахува́ти is only for counting. To hold an opinion is вважа́ти.
  - words: [vypraty, pomyty]
    text: Ви́прати is for clothes. Other things are washed with поми́ти.
  - words: [test-father-in-law, svekor]
    text: Тесть is the wife's father, and све́кор the husband's.
  - words: [teshcha, svekrukha]
    text: Те́ща is the wife's mother, and свекру́ха the husband's.
  - words: [dva, dvoie]
    text: Дво́є counts people as a group, and nouns that have no singular. It takes the genitive plural, and два the plain plural.
  - words: [try, troie]
    text: Тро́є counts people as a group, and nouns that have no singular. It takes the genitive plural, and три the plain plural.
  - words: [chotyry, chetvero]
    text: Че́тверо counts people as a group, and nouns that have no singular. It takes the genitive plural, and чоти́ри the plain plural.
  - words: [des, nide]
    text: Десь is “somewhere”. “Nowhere” and “not anywhere” are ніде́, with не before the verb.
  - words: [kudys, nikudy]
    text: Куди́сь is “to somewhere”. “Nowhere” and “not anywhere” are ніку́ди, with не before the verb.
  - words: [povynen, treba, varto]
    text: With пови́нен the person is the subject. With тре́ба and ва́рто the person is in the dative.
  - words: [mama, matusia]
    text: Мату́ся is a fond form of ма́ма.
  - words: [tato, tatus]
    text: Тату́сь is a fond form of та́то.
  - words: [syn, synochok]
    text: Сино́чок is a fond form of син.
  - words: [donka, donechka]
    text: До́нечка is a fond form of до́нька.
  - words: [sontse, sonechko]
    text: Со́нечко is a fond form of со́нце, and a name for someone you love.

degrees:
  - { plain: dobryi, comparative: krashchyi, superlative: naikrashchyi }
  - { plain: pohanyi, comparative: hirshyi, superlative: naihirshyi }
  - { plain: velykyi, comparative: bilshyi, superlative: naibilshyi }
  - { plain: malyi, comparative: menshyi, superlative: naimenshyi }
  - { plain: staryi, comparative: starshyi, superlative: naistarshyi }
  - { plain: molodyi, comparative: molodshyi, superlative: naimolodshyi }
  - { plain: vysokyi, comparative: vyshchyi, superlative: naivyshchyi }
  - { plain: dorohyi, comparative: dorozhchyi, superlative: naidorozhchyi }
  - { plain: deshevyi, comparative: deshevshyi, superlative: naideshevshyi }
  - { plain: blyzkyi, comparative: blyzhchyi, superlative: naiblyzhchyi }
  - { plain: dovhyi, comparative: dovshyi }
  - { plain: korotkyi, comparative: korotshyi }
  - { plain: shyrokyi, comparative: shyrshyi }
  - { plain: shvydkyi, comparative: shvydshyi }
  - { plain: vazhkyi, comparative: vazhchyi }
  - { plain: lehkyi, comparative: lehshyi }
  - { plain: teplyi, comparative: teplishyi }
  - { plain: tsikavyi, comparative: tsikavishyi }
  - { plain: smachnyi, comparative: smachnishyi, superlative: naismachnishyi }
  - { plain: zruchnyi, comparative: zruchnishyi }
  - { plain: dobre, comparative: krashche, superlative: naikrashche }
  - { plain: pohano, comparative: hirshe }
  - { plain: bahato, comparative: bilshe, superlative: naibilshe }
  - { plain: malo, comparative: menshe }
  - { plain: shvydko, comparative: shvydshe }
  - { plain: povilno, comparative: povilnishe }
  - { plain: rano, comparative: ranishe }
  - { plain: pizno, comparative: piznishe }
  - { plain: chasto, comparative: chastishe }
  - { plain: dovho, comparative: dovshe }
  - { plain: lehko, comparative: lehshe }
  - { plain: vazhko, comparative: vazhche }
  - { plain: blyzko, comparative: blyzhche }
  - { plain: teplo, comparative: teplishe }
  - { plain: kholodno, comparative: kholodnishe }
  - { plain: doroho, comparative: dorozhche }
  - { plain: deshevo, comparative: deshevshe }

prefixes:
  по-: setting off
  при-: arriving
  ви-: going out
  за-: going in or calling in
  пере-: going across or moving elsewhere
  під-: coming up close
  від-: going away
  про-: going past or through
  до-: getting as far as somewhere

motion:
  - en: going on foot
    one-way: ity
    any-way: khodyty
    prefixed:
      по-: [pity]
      при-: [pryity, prykhodyty]
      ви-: [vyity, vykhodyty]
      за-: [zaity, zakhodyty]
      пере-: [pereity, perekhodyty]
      під-: [pidiity, pidkhodyty]
      від-: [vidiity]
      про-: [proity, prokhodyty]
      до-: [diity]
  - en: going by vehicle
    one-way: yikhaty
    any-way: yizdyty
    prefixed:
      по-: [poikhaty]
      при-: [pryikhaty, pryizhdzhaty]
      ви-: [vyikhaty, vyizhdzhaty]
      за-: [zaikhaty]
      пере-: [pereikhaty, pereizhdzhaty]
      про-: [proikhaty]
      до-: [doikhaty]
  - en: flying
    one-way: letity
    any-way: litaty
    prefixed: { по-: [poletity], при-: [pryletity], ви-: [vyletity] }
  - { en: running, one-way: bihty, any-way: bihaty, prefixed: { по-: [pobihty] } }
  - { en: swimming or sailing, one-way: plyvty, any-way: plavaty }
  - en: carrying something
    one-way: nesty
    any-way: nosyty
    prefixed: { при-: [prynesty, prynosyty], пере-: [perenesty] }
  - en: taking something by vehicle
    one-way: vezty
    any-way: vozyty
    prefixed: { при-: [pryvezty] }
  - { en: leading someone or driving a car, one-way: vesty, any-way: vodyty }
