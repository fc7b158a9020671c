# How words belong together, by id. docs/content-format.md describes each list.

prepositions:
  - { verbs: [chekaty, pochekaty], preposition: na, case: acc, en: to wait for }
  - { verbs: [dyvytysia, podyvytysia], preposition: na, case: acc, en: to look at }
  - { verbs: [vidpovidaty], preposition: na, case: acc, en: to answer }
  - { verbs: [zaproshuvaty, zaprosyty], preposition: na, case: acc, en: to invite to }
  - { verbs: [miniaty], preposition: na, case: acc, en: to exchange for }
  - { verbs: [hraty], preposition: na, case: loc, only: musical, en: to play an instrument }
  - { verbs: [yikhaty, yizdyty, poikhaty, katatysia], preposition: na, case: loc, only: vehicle, en: to go by }
  - { verbs: [hraty, zihraty], preposition: v, case: acc, en: to play a game }
  - { verbs: [pytaty, spytaty, zapytaty, prosyty, poprosyty], preposition: v, case: gen, en: to ask someone }
  - { verbs: [diakuvaty, podiakuvaty], preposition: za, case: acc, en: to thank for }
  - { verbs: [vybachyty], preposition: za, case: acc, en: to forgive for }
  - { verbs: [platyty, zaplatyty], preposition: za, case: acc, en: to pay for }
  - { verbs: [khvyliuvatysia], preposition: za, case: acc, en: to worry about }
  - { verbs: [sumuvaty], preposition: za, case: ins, en: to miss }
  - { verbs: [khvyliuvatysia], preposition: pro, case: acc, en: to worry about }
  - { verbs: [dumaty], preposition: pro, case: acc, en: to think about }
  - { verbs: [hovoryty, rozmovliaty], preposition: pro, case: acc, en: to talk about }
  - { verbs: [kazaty, skazaty, rozkazuvaty, rozpovidaty, rozpovisty], preposition: pro, case: acc, en: to tell about }
  - { verbs: [pytaty, spytaty, zapytaty], preposition: pro, case: acc, en: to ask about }
  - { verbs: [prosyty, poprosyty], preposition: pro, case: acc, en: to ask for }
  - { verbs: [znaty], preposition: pro, case: acc, en: to know about }
  - { verbs: [chuty], preposition: pro, case: acc, en: to hear about }
  - { verbs: [zabuty, zabuvaty], preposition: pro, case: acc, en: to forget about }
  - { verbs: [pamiataty], preposition: pro, case: acc, en: to keep in mind }
  - { verbs: [hovoryty, rozmovliaty], preposition: z, case: ins, en: to talk to }
  - { verbs: [vitaty], preposition: z, case: ins, en: to congratulate on }
  - { verbs: [zustritysia, zustrichatysia, poznaiomytysia], preposition: z, case: ins, en: to meet }
  - { verbs: [odruzhytysia], preposition: z, case: ins, en: to marry }
  - { verbs: [smiiatysia], preposition: z, case: gen, en: to laugh at }
  - { verbs: [dzvonyty, podzvonyty, telefonuvaty, zatelefonuvaty], preposition: do, case: gen, en: to ring }
  - { verbs: [spodivatysia], preposition: na, case: acc, en: to hope for }
  - { verbs: [skarzhytysia], preposition: na, case: acc, en: to complain of }
  - { verbs: [khvority], preposition: na, case: acc, en: to be ill with }
  - { verbs: [viryty], preposition: v, case: acc, en: to believe in }
  - { verbs: [mriiaty], preposition: pro, case: acc, en: to dream of }
  - { verbs: [zalezhaty], preposition: vid, case: gen, en: to depend on }

senses:
  - { preposition: z, case: gen, en: [from] }
  - { preposition: z, case: ins, en: [with] }
  - { preposition: v, case: gen, en: [at] }
  - { preposition: v, case: loc, en: [in, at] }
  - { preposition: v, case: acc, en: [to, into, on] }
  - { preposition: na, case: loc, en: [on, at, in] }
  - { preposition: na, case: acc, only: span, en: [for, per, by] }
  - { preposition: na, case: acc, en: [to, for, onto] }
  - { preposition: za, case: acc, only: span, en: [within, in, for] }
  - { preposition: za, case: acc, en: [for, to, behind] }
  - { preposition: za, case: ins, en: [behind, after, at] }
  - { preposition: cherez, case: acc, only: span, en: [in, after] }
  - { preposition: cherez, case: acc, en: [across, through, because of] }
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
  - { plain: smachnyi, comparative: smachnishyi }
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
  - { en: running, one-way: bihty, any-way: bihaty }
  - { en: swimming or sailing, one-way: plyvty, any-way: plavaty }
  - en: carrying something
    one-way: nesty
    any-way: nosyty
    prefixed: { при-: [prynesty, prynosyty] }
  - en: taking something by vehicle
    one-way: vezty
    any-way: vozyty
    prefixed: { при-: [pryvezty] }
