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
    meaning: f> Що ти сього́дні ро́биш?
    en: What are you doing today?
    wrong:
      - Where are you working today?
      - What is he doing today?
      - What are you reading today?
    why: Ро́биш is the ти form of роби́ти, to do.
  - id: 2
    fill: Я _сиджу́_ вдо́ма.
    en: I'm sitting at home.
    wrong:
      сиди́ш: Сиди́ш goes with ти.
      сиди́ть: Сиди́ть goes with він or вона́.
    why: In the я form of сиді́ти, д becomes дж.
  - id: 3
    fill: Що _ро́бить_ Тара́с?
    en: What is Taras doing?
    wrong:
      ро́биш: Ро́биш goes with ти.
      ро́блять: Ро́блять goes with вони́.
    why: Taras is він, so the verb ends in -ить.
  - pattern: Hearing, listening, thinking
    text: 'These three take the first set of endings: чу́**ю**, слу́ха**ю**, ду́ма**ю**; чу́**єш**, слу́ха**єш**, ду́ма**єш**. Learn **слу́хати му́зику** and **про те́бе** whole. On the phone you need **мене́** (me) and **тебе́** (you), and no word for "can".'
    examples:
      - Ти мене́ чу́єш? = Can you hear me?
      - f> Я слу́хаю му́зику. = I'm listening to music.
      - Я ду́маю про те́бе. = I'm thinking about you.
  - id: 4
    listen: Алло́! Я тебе́ не чу́ю.
    en: Hello! I can't hear you.
    wrong:
      - Алло́! Я тебе́ не ба́чу.
      - Алло́! Ти мене́ не чу́єш.
    why: Чу́ю is "I hear", and Ukrainian adds no word for "can".
    grammar: negation
  - id: 5
    fill: f> Я _слу́хаю_ му́зику.
    en: I'm listening to music.
    wrong:
      чу́ю: Чу́ю is "I hear", whether I want to or not.
      слу́хає: Слу́хає goes with він or вона́.
    why: Слу́хати is to listen on purpose, and it needs no word for "to".
    grammar: first-conjugation
  - id: 6
    tiles: Я ду́маю про те́бе.
    also:
      - <Я ~ ду́маю ~ про те́бе>.
      - <Ду́маю ~ про те́бе>.
    en: I'm thinking about you. (informal)
    extra: [для, ду́маєш]
    why: Про means about, and after it ти becomes те́бе.
    grammar: first-conjugation
  - words: [zainiatyi, vilnyi]
  - id: 7
    say: Ви́бач, за́раз я за́йнятий.
    en: Sorry, I'm busy now.
    ask: Can he talk?
    right: No, he is busy
    wrong:
      - Yes, he is free
      - No, he is tired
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
    fill: Окса́но, ти сього́дні _ві́льна_?
    en: Oksana, are you free today?
    wrong:
      ві́льний: Ві́льний is for a man.
      за́йнята: За́йнята is the opposite, busy.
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
    type: Що (ти) (|за́раз) ро́биш?
    also:
      - Ти що ро́биш?
      - Що ро́биш ти?
      - Що (ти) ро́биш за́раз?
      - Чим (ти) (|за́раз) займа́єшся?
    en: What are you doing? (informal)
    why: With ти, роби́ти ends in -иш.
    mistakes:
      Що ти ро́бить: Ро́бить goes with він or вона́. With ти it is ро́биш.
      Що ти працю́єш: Працюва́ти is to work. To do is роби́ти.
  - id: 11
    type: (|Чи) (Ви) <мене́ ~ чу́єте>?
    also:
      - (|Чи) Чу́єте ви мене́?
      - (|Чи) (Вам) <мене́ ~ чу́ти>?
    en: Can you hear me? (polite)
    why: Ukrainian just asks "do you hear me?", and with ви the verb ends in -єте.
    mistakes:
      Ви мене́ слу́хаєте: That asks "are you listening to me?". To hear is чу́ти.
    grammar: first-conjugation
  - id: 12
    type: <Я ~ сього́дні ~ (за́йнятий|за́йнята)>.
    also:
      - <Сього́дні ~ (за́йнятий|за́йнята)>.
    en: I'm busy today.
    why: A man says за́йнятий and a woman за́йнята.
    grammar: adjectives
  - id: 13
    dictation: Що ви ро́бите сього́дні?
    en: What are you doing today?
    why: Сього́дні starts with a soft с, so there is a soft sign before the о.
