title: Any news?
situation: Mariia rings in tears, and it turns out to be good news.
grammar: past
steps:
  - words: [novyna, shcho-stalosia, plakaty, smiiatysia, navit]
  - id: 1
    meaning: Що ста́лося? Чому́ ти пла́чеш?
    en: What happened? Why are you crying?
    wrong:
      What happened? Why are you paying?: '"You are paying" is пла́тиш.'
      What happened? Why are you laughing?: '"You are laughing" is сміє́шся.'
    why: "In the present, the к of пла́кати becomes ч: пла́чеш."
    grammar: first-conjugation
  - id: 2
    listen: Які́ у вас нови́ни?
    en: What is your news?
    wrong:
      - Яка́ у вас новина́?
      - Яка́ у вас пого́да?
    why: News in general is plural, нови́ни, with the stress in the middle.
    grammar: plurals
  - id: 3
    say: f> Усі́ смію́ться, на́віть діду́сь.
    en: Everyone is laughing, even Grandpa.
    ask: What is Grandpa doing?
    right: Laughing with the others
    wrong:
      - Crying with the others
      - Keeping a straight face
    why: На́віть, even, stands just before the surprising word.
    grammar: reflexive-verbs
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
    why: For a woman the past ends in -ла, and -ся follows it.
  - id: 5
    meaning: Це було́ неда́вно.
    en: That happened recently.
    wrong:
      - That happened long ago.
      - That happened not far away.
    why: 'Неда́вно is не and давно́ in one word: "not long ago".'
  - dialogue: Happy tears
    lines:
      - Том> Марі́є, ми давно́ не розмовля́ли! Що ста́лося? Ти пла́чеш? = Mariia, we haven't talked for ages! What happened? Are you crying?
      - Марі́я> У ме́не чудо́ва новина́! У моє́ї по́други народи́вся син! = I have wonderful news! My friend has had a son!
      - Том> Віта́ю! Коли́? = Congratulations! When?
      - Марі́я> Неда́вно, у вівто́рок. Ка́жуть, що пла́кав на́віть та́то. = Recently, on Tuesday. They say that even the dad cried.
      - Том> А ма́ма? = And the mum?
      - Марі́я> Вона́ розка́зувала мені́ про це і смія́лася. = She was telling me about it and laughing.
  - id: 6
    say: f> У моє́ї по́други народи́вся син!
    en: My friend has had a son!
    ask: What is the news?
    right: Her friend has had a baby boy
    wrong:
      - Her friend has had a baby girl
      - It is her friend's son's birthday
    why: The baby is the subject, so народи́вся is masculine, like син.
  - id: 7
    fill: Ма́ма _ка́же_, що все до́бре.
    en: Mum says that all is well.
    wrong:
      кажу́: Кажу́ goes with я.
      каза́ла: Каза́ла is the past, "said".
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
  - id: 10
    type: Що (ста́лося|ста́лось|тра́пилося|тра́пилось)?
    en: What happened?
    also:
      - Що (відбуло́ся|відбуло́сь)?
    why: Ста́лося is a neuter past form, because що counts as neuter.
  - id: 11
    type: Де ви (народи́лися|народи́лись)?
    en: Where were you born? (polite)
    also:
      - Ви де (народи́лися|народи́лись)?
      - Де (народи́лися|народи́лись) (|ви)?
    why: Ви takes -ли, then -ся. The verb already means "were born".
    mistakes:
      Де ви були́ народи́лися: Народи́лися is complete without були́.
      Де ви народи́вся: Ви always takes the plural, even for one person.
  - id: 12
    type: Це чудо́ва новина́!
    en: That is wonderful news!
    also:
      - (Це) (чудо́ва|прекра́сна) (новина́|зві́стка)!
      - (Це) (чудо́ві|прекра́сні) нови́ни!
      - (Яка́|То) (чудо́ва|прекра́сна) новина́!
      - (Це) чуде́сна новина́!
    why: One piece of news is новина́, which is feminine.
    mistakes:
      Це чудо́вий новина́: Новина́ is feminine, so the adjective is чудо́ва.
    grammar: adjectives
  - id: 13
    dictation: Ми всі смія́лися.
    en: We all laughed.
    why: The plural past ends in -ли, and -ся comes last.
