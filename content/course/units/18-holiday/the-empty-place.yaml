title: The empty place
situation: One plate at the Holy Supper is for those who are not there, and Hanna tells Tom about them.
grammar: past
steps:
  - words: [spivchuvaty, pomerty, zahynuty, pamiat]
  - pattern: What to say about a loss
    text: >-
      Say **Співчува́ю**, "I feel with you", adding вам or тобі́ if you like. Ви́бачте would be an apology.
      Of the person who has died, say **Сві́тла па́м'ять**, "bright memory". Nothing more is expected.
      **Поме́р, поме́рла** is for illness or old age, and **заги́нув, заги́нула** for war or an accident.
    examples:
      - Мій дід поме́р навесні́. = My grandfather died in the spring.
      - Вона́ заги́нула на схо́ді. = She was killed in the east.
      - Співчува́ю вам. Сві́тла па́м'ять. = I am sorry for your loss. May they rest in peace.
  - id: 1
    meaning: f> Моя́ ті́тка поме́рла восени́.
    en: My aunt died in the autumn.
    wrong:
      - My aunt was born in the autumn.
      - My aunt died in the spring.
      - My aunt was born in the spring.
    why: Поме́рла is the past of поме́рти for a woman.
  - id: 2
    listen: Його́ брат заги́нув на війні́.
    en: His brother was killed in the war.
    wrong:
      - Її́ брат заги́нув на війні́.
      - Його́ син заги́нув на війні́.
      - Її́ син заги́нув на війні́.
    why: A death in war is заги́нув, rather than поме́р.
    culture: talking-about-war
  - id: 3
    say: f> Мій ба́тько неда́вно поме́р.
    en: My father died recently.
    ask: What do you say?
    right: Співчува́ю вам.
    wrong:
      - Ви́бачте мені́.
    why: Співчува́ю is the "sorry" of sympathy. Ви́бачте asks to be forgiven.
    grammar: politeness
  - words: [zhyvyi, viiskovyi, viryty]
  - id: 4
    meaning: Ми ві́римо, що він живи́й.
    en: We believe that he is alive.
    wrong:
      - We know that he is alive.
      - We believe that he is well.
      - We know that he is well.
    why: Ві́римо is the ми form of ві́рити, and живи́й comes from жи́ти.
    grammar: linking
  - id: 5
    fill: Її́ до́нька — _військо́ва_.
    en: Her daughter is in the forces.
    wrong:
      військо́вий: Військо́вий is for a man.
      військо́ві: Військо́ві is for several people.
    why: The word is an adjective used as a noun, so for a woman it ends in -а.
    grammar: adjectives
  - dialogue: One more plate
    lines:
      - Том> Па́ні Га́нно, для ко́го ця тарі́лка? = Hanna, who is this plate for?
      - Га́нна> Для тих, кого́ з на́ми нема́є. Моя́ сестра́ поме́рла в бе́резні. = For those who are not with us. My sister died in March.
      - Том> Співчува́ю вам. Яка́ вона́ була́? = I am so sorry. What was she like?
      - Га́нна> Весе́ла. Гра́ла на піані́но, зна́ла всі пісні́. А наш сусі́д заги́нув на пі́вдні. = Cheerful. She played the piano and knew all the songs. And our neighbour was killed in the south.
      - Том> Сві́тла па́м'ять. = May they rest in peace.
      - Га́нна> Його́ брат теж військо́вий. Учо́ра телефонува́в. Живи́й, сла́ва Бо́гу. = His brother is in the forces too. He rang yesterday. He is alive, thank God.
      - Том> Я ві́рю, що він пове́рнеться. = I believe that he will come back.
      - Га́нна> І я ві́рю. Дя́кую, що спита́в. = So do I. Thank you for asking.
  - id: 6
    say: f> Наш знайо́мий — військо́вий. Він за́раз на пі́вночі й рі́дко телефону́є.
    en: A man we know is in the forces. He is in the north now, and rarely rings.
    ask: What does she say about him?
    right: He is in the north and rarely rings
    wrong:
      - He is in the south and rarely rings
      - He is in the north and often rings
      - He is in the south and often rings
    why: На пі́вночі is "in the north", and рі́дко is "rarely".
    culture: talking-about-war
  - id: 7
    tiles: Я вам ду́же співчува́ю.
    also:
      - (Я) <вам ~ ду́же співчува́ю>.
      - (Я) ду́же вам співчува́ю.
    en: I am so sorry for your loss. (polite)
    extra: [вас, ви́бачте]
    why: Sympathy goes "to" someone, so it is вам.
    grammar: dative
  - id: 8
    fill: Він народи́вся в _Криму́_ й ві́рить, що пове́рнеться додо́му.
    en: He was born in Crimea and believes that he will go back home.
    wrong:
      Крим: В Крим would be "to Crimea".
      Кри́мом: Кри́мом is the instrumental, and cannot follow в.
    why: Крим has the locative в Криму́, with the stress on the ending.
    grammar: locative
  - id: 9
    type: Співчува́ю (|вам|тобі́). Сві́тла (|йому́|їй) па́м'ять.
    also:
      - (Я) (|вам|тобі́) (|ду́же|щи́ро) співчува́ю. (Сві́тла|Ві́чна) (|їм|йому́|їй) па́м'ять.
      - (Мої́ співчуття́|Співчува́ю (|вам|тобі́)). (Сві́тла|Ві́чна) (|їм) па́м'ять.
      - (Мої́ співчуття́|(Я) співчува́ю (|вам|тобі́)). Ца́рство (|їм|йому́|їй) небе́сне.
    en: I am sorry for your loss. May they rest in peace.
    why: Па́м'ять is feminine, so the adjective is сві́тла.
    grammar: politeness
    mistakes:
      Ви́бачте. Сві́тла па́м'ять: Ви́бачте is an apology. Sympathy is співчува́ю.
  - id: 10
    type: (Моя́) бабу́ся поме́рла, (але́|проте́) (я) пам'ята́ю її́ го́лос.
    also:
      - (Моя́) (бабу́ся|ба́бця) поме́рла, (але́|проте́) (я) <(|до́сі|ще) пам'ята́ю ~ її́ го́лос>.
      - (Моя́) бабу́ся поме́рла, та я пам'ята́ю її́ го́лос.
    en: My grandmother has died, but I remember her voice.
    why: Of a woman you say поме́рла. Of a man it is поме́р, with no -в.
    mistakes:
      Моя́ бабу́ся заги́нула, але́ я пам'ята́ю її́ го́лос: Заги́нула would say that she was killed.
  - id: 11
    dictation: Сла́ва Бо́гу, вони́ живі́.
    en: Thank God, they are alive.
    why: With вони́ the adjective is plural, живі́.
    grammar: adjectives
  - id: 12
    type: Мій знайо́мий — військо́вий. (Я) ві́рю, що він пове́рнеться.
    also:
      - (Мій|Оди́н мій) знайо́мий — (військо́вий|військовослужбо́вець). (Я) ві́рю, (що) (він) пове́рнеться.
      - (Мій|Оди́н мій) знайо́мий (|слу́жить) (в а́рмії|у ві́йську). (Я) ві́рю, (що) він пове́рнеться.
    en: An acquaintance of mine is in the forces. I believe that he will come back.
    why: Знайо́мий and військо́вий are both adjectives used as nouns.
    grammar: linking
  - id: 13
    say: f> Наш син подзвони́в. Він живи́й і здоро́вий!
    en: Our son has rung. He is alive and well!
    ask: What do you say?
    right: Сла́ва Бо́гу!
    wrong:
      - Співчува́ю вам.
    why: Живи́й means alive, so this is good news. Співчува́ю is for bad news.
    grammar: politeness
