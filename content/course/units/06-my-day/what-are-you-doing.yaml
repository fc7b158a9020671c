title: What are you doing?
situation: Sofiia rings Emma, who claims to be terribly busy.
grammar: second-conjugation
steps:
  - words: [robyty, sydity, sohodni]
  - pattern: The other set of endings
    text: "Some verbs have **и** where чита́ти has є: ти ро́б**иш**, він ро́б**ить**, ми ро́б**имо**, ви ро́б**ите**, вони́ ро́бл**ять**. Говори́ти, ба́чити and сиді́ти belong here too: ти гово́риш, ба́чиш, сиди́ш. The я form often changes a consonant, so learn it separately: **роблю́**, **сиджу́**, говорю́, ба́чу."
    examples:
      - f> Що ти ро́биш? = What are you doing?
      - Я сиджу́ вдо́ма. = I'm sitting at home.
      - Сього́дні ми сидимо́ вдо́ма. = We are staying in today.
  - id: 1
    meaning: f> Що він сього́дні ро́бить?
    en: What is he doing today?
    wrong:
      - What are you doing today?
      - What is he buying today?
      - What are you buying today?
    why: Ро́бить is the він form of роби́ти, to do.
  - id: 2
    fill: Я _сиджу́_ в метро́ й чита́ю.
    en: I'm sitting on the metro and reading.
    wrong:
      сиди́ш: Сиди́ш goes with ти.
      сиди́ть: Сиди́ть goes with він or вона́.
    why: In the я form of сиді́ти, д becomes дж.
  - id: 3
    fill: Що _ро́бить_ Тара́с?
    en: What is Taras doing?
    wrong:
      ро́биш: Ро́биш goes with ти.
      ба́чить: Ба́чить is "sees".
      ба́чиш: Ба́чиш is "you see".
    why: Taras is він, so the verb ends in -ить.
  - id: 4
    listen: Ти ^ба́чиш таксі́?
    en: Can you see the taxi?
    wrong:
      - Ви ба́чите таксі́?
      - Ти ба́чиш парк?
      - Ви ба́чите парк?
    why: Ба́чиш has the same -иш as ро́биш, and needs no word for "can".
  - id: 5
    fill: f> Ви ду́же га́рно _гово́рите_!
    en: You speak beautifully! (polite)
    wrong:
      гово́риш: Гово́риш goes with ти.
      пи́шете: Пи́шете is "you write".
      пи́шеш: Пи́шеш is "you write", said to ти.
    why: With ви, a verb of this set ends in -ите.
  - id: 6
    tiles: Що тут ро́бить мій гамане́ць?
    also:
      - Що <мій гамане́ць ~ тут> ро́бить?
      - Що (мій гамане́ць ро́бить|ро́бить мій гамане́ць) тут?
      - Що ро́бить тут мій гамане́ць?
    en: What is my wallet doing here?
    extra: [ро́биш, моя́]
    why: Гамане́ць is він, so the verb ends in -ить.
  - words: [zainiatyi, vilnyi]
  - id: 7
    say: Ви́бач, за́раз я за́йнятий.
    en: Sorry, I'm busy now.
    ask: What is he telling you?
    right: He is busy
    wrong:
      - He is free
      - He is tired
      - He is out
    why: За́йнятий means busy, and ви́бач is "sorry" to someone you call ти.
    grammar: adjectives
  - dialogue: Terribly busy
    lines:
      - Софі́я> Алло́, Е́ммо! Ти мене́ чу́єш? = Hello, Emma! Can you hear me?
      - Е́мма> Пога́но чу́ю, тут му́зика. = Not very well, there's music here.
      - Софі́я> Що ти ро́биш? Ти сього́дні ві́льна? = What are you doing? Are you free today?
      - Е́мма> Ні, я ду́же за́йнята. Сиджу́, слу́хаю му́зику й ду́маю. = No, I'm very busy. I'm sitting, listening to music and thinking.
      - Софі́я> Про що? = About what?
      - Е́мма> Про торт. = About cake.
      - Софі́я> А я сиджу́ в кафе́, і тут є торт. = Well, I'm sitting in a café, and there is cake here.
      - Е́мма> Я вже ві́льна! = I'm free now!
  - id: 8
    fill: Софі́є, ти за́раз _ві́льна_?
    en: Sofiia, are you free now?
    wrong:
      ві́льний: Ві́льний is for a man.
      за́йнята: За́йнята is the opposite, busy.
      за́йнятий: За́йнятий is a busy man.
    why: The question is to a woman, so the adjective ends in -а.
    grammar: adjectives
  - id: 9
    tiles: Ми сидимо́ й слу́хаємо му́зику.
    also:
      - (Ми) сидимо́ й <слу́хаємо ~ му́зику>.
      - Ми слу́хаємо му́зику й сидимо́.
    en: We are sitting and listening to music.
    extra: [сиджу́, му́зика]
    why: "Both verbs go with ми: -имо for сиді́ти and -ємо for слу́хати."
  - id: 10
    type: Що (ти) за́раз ро́биш?
    also:
      - Ти <що ~ за́раз> ро́биш?
      - Ти що ро́биш за́раз?
      - (За́раз|Тепе́р) (ти) що ро́биш?
      - Що (ти) тепе́р ро́биш?
      - Що (ти) ро́биш (за́раз|тепе́р)?
      - Чим (ти) (|за́раз) займа́єшся?
    en: What are you doing now? (informal)
    why: With ти, роби́ти ends in -иш.
    mistakes:
      Що ти за́раз ро́бить: Ро́бить goes with він or вона́. With ти it is ро́биш.
      Що ти за́раз працю́єш: Працюва́ти is to work. To do is роби́ти.
  - id: 11
    type: <Сього́дні ~ (ми)> <сидимо́ ~ вдо́ма>, бо (|ми) (вто́млені|втоми́лися|втоми́лись|сто́млені).
    also:
      - <Сього́дні ~ (ми)> (залиша́ємося вдо́ма|залиша́ємось удо́ма|вдо́ма), (бо|тому́ що) (ми) (вто́млені|втоми́лися|втоми́лись|сто́млені).
      - (Ми) сидимо́ <вдо́ма ~ сього́дні>, (бо|тому́ що) (ми) (вто́млені|втоми́лися|втоми́лись|сто́млені).
      - <Сього́дні ~ (ми)> сидимо́ (вдо́ма|до́ма), (бо|тому́ що) (ми) (вто́млені|втоми́лися|втоми́лись|сто́млені).
    en: Today we are staying in because we are tired.
    why: Сиді́ти вдо́ма is to stay in, and with ми the verb ends in -имо.
  - id: 13
    dictation: Що ви ро́бите сього́дні?
    en: What are you doing today?
    why: Сього́дні starts with a soft с, so there is a soft sign before the о.
  - id: 12
    type: (Шкода́|На жаль|Жаль), (але́) <сього́дні ~ я> (за́йнятий|за́йнята).
    also:
      - (Шкода́|На жаль|Жаль), (але́) (я) (за́йнятий|за́йнята) сього́дні.
      - (Шкода́|На жаль|Жаль), (але́) сього́дні (за́йнятий|за́йнята).
    en: It's a pity, but I'm busy today.
    why: A man says за́йнятий and a woman за́йнята.
    grammar: adjectives
  - id: 14
    say: f> То́ме, ти сього́дні ві́льний?
    en: Tom, are you free today?
    ask: Tom would like to meet. What does he answer?
    right: Так, сього́дні я не працю́ю.
    wrong:
      - Так, я ду́же за́йнятий.
    why: Ві́льний is free, so a yes cannot go with за́йнятий, busy.
    grammar: adjectives
