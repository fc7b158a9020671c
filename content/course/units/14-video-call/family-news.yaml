title: Any news?
situation: Mariia rings in tears, and it turns out to be good news.
grammar: past
steps:
  - words: [novyna, shcho-stalosia, plakaty, smiiatysia, navit]
  - id: 1
    meaning: Що ста́лося? Чому́ ти пла́чеш?
    en: What happened? Why are you crying?
    wrong:
      What happened? Why are you laughing?: '"You are laughing" is сміє́шся.'
      What happened? Why is she crying?: '"She is crying" is пла́че.'
      What happened? Why is she laughing?: '"She is laughing" is сміє́ться.'
    why: "In the present, the к of пла́кати becomes ч: пла́чеш."
    grammar: first-conjugation
  - id: 2
    listen: Які́ у вас нови́ни?
    en: What is your news?
    wrong:
      - Яка́ у вас новина́?
      - Які́ у вас пробле́ми?
      - Яка́ у вас пробле́ма?
    why: News in general is plural, нови́ни, with the stress in the middle.
    grammar: plurals
  - id: 3
    say: f> Усі́ смію́ться, на́віть діду́сь.
    en: Everyone is laughing, even Grandpa.
    ask: What is Grandpa doing?
    right: Laughing with the others
    wrong:
      - Crying with the others
      - Laughing all alone
      - Crying all alone
    why: На́віть, even, stands just before the surprising word.
    grammar: reflexive-verbs
  - id: 10
    type: Що (ста́лося|тра́пилося)? Чому́ (вона́) пла́че?
    en: What happened? Why is she crying?
    also:
      - Що (ста́лося|тра́пилося|відбуло́ся)? (Чому́|Чого́) (вона́ пла́че|пла́че вона́)?
      - Що (ста́лося|тра́пилося)? Чого́ пла́че?
    why: Ста́лося is a neuter past form, because що counts as neuter. Пла́кати has ч in the present.
    mistakes:
      Що ста́лося? Чому́ вона́ пла́кає: In the present к becomes ч, which gives пла́че.
  - words: [narodytysia, nedavno, davno, kazaty, rozkazuvaty]
  - pattern: The past of verbs in -ся
    text: 'Make the past as usual and put -ся back on the end: смія́**вся**, смія́**лася**, смія́**лися**. Народи́тися works the same way and needs no "was". To say that someone has had a baby, use у as you do for having.'
    examples:
      - Я народи́вся в Кана́ді. = I was born in Canada.
      - У по́други народи́лася дити́на. = My friend has had a baby.
      - Ми до́вго смія́лися. = We laughed for a long time.
  - id: 4
    fill: Окса́на _народи́лася_ в тра́вні.
    en: Oksana was born in May.
    wrong:
      народи́вся: That is the form for a man.
      народи́лися: That is the form for several people, or for ви.
      народи́лося: That form is neuter.
    why: For a woman the past ends in -ла, and -ся follows it.
  - id: 5
    meaning: Це було́ неда́вно.
    en: That happened recently.
    wrong:
      - That happened long ago.
    why: 'Неда́вно is не and давно́ in one word: "not long ago".'
  - id: 7
    fill: Ма́ма _ка́же_, що все до́бре.
    en: Mum says that all is well.
    wrong:
      кажу́: Кажу́ goes with я.
      каза́ла: Каза́ла is the past, "said".
      каза́в: Каза́в is the past, and for a man.
    why: In the present каза́ти has ж in place of з. Що here means "that".
    grammar: first-conjugation
  - id: 8
    tiles: Окса́на <бага́то ~ розка́зувала ~ про вас>.
    en: Oksana has talked a lot about you.
    extra: [розка́зував, вам]
    also:
      - Про вас Окса́на <бага́то ~ розка́зувала>.
      - Бага́то <Окса́на ~ про вас> розка́зувала.
    why: Окса́на is a woman, so the past ends in -ла. One past tense covers "talked" and "has talked".
  - id: 11
    type: Я (народи́вся|народи́лася) в сі́чні, (а|і) (|моя́) сестра́ (—|народи́лася) у че́рвні.
    en: I was born in January, and my sister in June.
    also:
      - (Народи́вся|Народи́лася) в сі́чні, а (|моя́) сестра́ в че́рвні.
    why: The verb already means "was born", so it needs no був.
    mistakes:
      Я був народи́вся в сі́чні, а сестра́ в че́рвні: Народи́вся is complete without був.
  - dialogue: Happy tears
    lines:
      - Том> Марі́є, ми давно́ не розмовля́ли! Що ста́лося? Ти пла́чеш? = Mariia, we haven't talked for ages! What happened? Are you crying?
      - Марі́я> У ме́не чудо́ва новина́! У моє́ї по́други народи́вся син! = I have wonderful news! My friend has had a son!
      - Том> Віта́ю! Яко́го числа́? = Congratulations! On what date?
      - Марі́я> Неда́вно, дру́гого. Ка́жуть, що пла́кав на́віть та́то. = Just recently, on the second. They say that even the dad cried.
      - Том> Як здоро́в'я ма́ми? = How is the mum's health?
      - Марі́я> Усе́ до́бре. Я вже подарува́ла їй кві́ти, а вечі́рка — че́рез мі́сяць. = All is well. I have already given her flowers, and the party is in a month.
      - Том> А на ко́го він схо́жий? = And who does he look like?
      - Марі́я> На ді́да! Таке́ ж обли́ччя, і теж без воло́сся. По́друга розка́зувала й смія́лася. = His grandfather! The same face, and no hair either. My friend laughed as she told me.
  - id: 6
    say: f> Тридця́того бе́резня в сестри́ народи́лася до́нька.
    en: On the thirtieth of March my sister had a daughter.
    ask: What is the news?
    right: A girl was born in March
    wrong:
      - A boy was born in March
      - A girl was born in September
      - A boy was born in September
    why: The baby is the subject, so народи́лася is feminine, like до́нька.
  - id: 9
    tiles: (Я) <давно́ ~ тебе́ ~ не ба́чив>.
    en: I haven't seen you for ages. (a man speaking)
    extra: [ба́чила, неда́вно, тобі́]
    also:
      - Давно́ я <тебе́ ~ не ба́чив>.
      - Тебе́ я давно́ не ба́чив.
      - Не ба́чив я <тебе́ ~ давно́>.
      - Давно́ не ба́чив я тебе́.
    why: Давно́ with не and the past means that something has not happened for a long time.
  - id: 15
    type: (Я) <неда́вно ~ (ба́чив/ба́чила)> (да́внього|старо́го) дру́га.
    en: I saw an old friend recently. (a male friend)
    also:
      - Неда́вно я (ба́чив|ба́чила|поба́чив|поба́чила) (|свого́) (да́внього|старо́го) дру́га.
      - (Я) (ба́чив|ба́чила|поба́чив|поба́чила) (|свого́) (да́внього|старо́го) дру́га (неда́вно|нещода́вно).
      - (Нещода́вно (я)|Я нещода́вно|Я неда́вно) (ба́чив|ба́чила|поба́чив|поба́чила) (|свого́) (да́внього|старо́го) дру́га.
    why: Неда́вно and да́вній share a root with давно́. The friend is the object, so he is да́внього дру́га.
  - id: 12
    type: (Ма́ма|Моя́ ма́ма) (ка́же|гово́рить), що це (чудо́ва|прекра́сна) новина́.
    en: Mum says that it is wonderful news.
    also:
      - Ма́ма (ка́же|гово́рить), (|що) (це|то) ((чудо́ва|прекра́сна|чуде́сна) (новина́|зві́стка)|(чудо́ві|прекра́сні) нови́ни).
      - Ма́ма (ка́же|гово́рить), що новина́ (чудо́ва|прекра́сна).
    why: One piece of news is новина́, which is feminine. Що here means "that".
    mistakes:
      Ма́ма ка́же, що це чудо́вий новина́: Новина́ is feminine, so the adjective is чудо́ва.
    grammar: adjectives
  - id: 14
    say: f> У нас народи́вся внук!
    en: We have a new grandson!
    ask: What do you reply?
    right: Віта́ю! Як його́ зва́ти?
    wrong:
      - Віта́ю! Як її́ зва́ти?
      - Шкода́! Як його́ зва́ти?
      - Шкода́! Як її́ зва́ти?
    why: Віта́ю is "congratulations". Внук and народи́вся show that the baby is a boy.
  - id: 13
    dictation: Ми всі смія́лися.
    en: We all laughed.
    why: The plural past ends in -ли, and -ся comes last.
