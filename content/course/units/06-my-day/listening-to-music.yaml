title: What are you listening to?
situation: Taras takes out one earphone on the metro, and Tom asks what is playing.
grammar: first-conjugation
steps:
  - words: [chuty, slukhaty, muzyka, dumaty, pro]
  - pattern: Hearing, listening, thinking
    text: 'These three take the same endings as чита́ти: чу́**ю**, слу́ха**ю**, ду́ма**ю** with я, and чу́**єш**, слу́ха**єш**, ду́ма**єш** with ти. **Чу́ти** just happens to you, and needs no word for "can". **Слу́хати** is on purpose, and needs no word for "to". Learn **слу́хати му́зику** and **про те́бе** whole.'
    examples:
      - Ти мене́ чу́єш? = Can you hear me?
      - f> Я слу́хаю му́зику. = I'm listening to music.
      - Я ду́маю про те́бе. = I'm thinking about you.
  - id: 1
    meaning: f> Ти мене́ не слу́хаєш!
    en: You aren't listening to me!
    wrong:
      - You can't hear me!
      - I'm not listening to you!
      - I can't hear you!
    why: Слу́хаєш is listening on purpose, and its -єш goes with ти.
  - id: 2
    listen: Алло́! Я тебе́ не чу́ю.
    en: Hello! I can't hear you.
    wrong:
      - Алло́! Я тебе́ не ба́чу.
      - Алло́! Я вас не чу́ю.
      - Алло́! Я вас не ба́чу.
    why: Чу́ю is "I hear", and Ukrainian adds no word for "can".
    grammar: negation
  - id: 3
    fill: Моя́ вну́чка _слу́хає_ му́зику.
    en: My granddaughter is listening to music.
    wrong:
      чу́є: Чу́є is "hears", whether she wants to or not.
      слу́хаю: Слу́хаю goes with я.
      чу́ю: Чу́ю is "I hear".
    why: She does it on purpose, so the verb is слу́хати, with -є for вона́.
  - id: 4
    tiles: Про що ти ду́маєш?
    also:
      - Ти про що ду́маєш?
      - Про що ду́маєш (ти)?
    en: What are you thinking about? (informal)
    extra: [ду́маю, для]
    why: Про means about, and it stays in front of що.
  - words: [inozemnyi, polskyi, nimetskyi]
  - id: 5
    say: f> Я ду́маю, що му́зика по́льська, а не німе́цька.
    en: I think that the music is Polish, not German.
    ask: What does she think the music is?
    right: Polish
    wrong:
      - German
    why: По́льська comes from По́льща, and а не rules out німе́цька.
    grammar: adjectives
  - id: 6
    fill: Це ^_інозе́мна_ му́зика?
    en: Is this foreign music?
    wrong:
      інозе́мний: That ending is masculine.
      інозе́мне: That ending is neuter and would suit сло́во.
      інозе́мні: That ending is plural.
    why: Му́зика is feminine, so the adjective ends in -а.
    grammar: adjectives
  - dialogue: One earphone each
    lines:
      - Том> Тара́се, що ти слу́хаєш? Тара́се! Ти мене́ чу́єш? = Taras, what are you listening to? Taras! Can you hear me?
      - Тара́с> Що? Ага́, тепе́р чу́ю. От, це відо́ма молода́ гру́па. = What? Ah, now I can. Here, it's a well-known young band.
      - Том> Кла́сно! Це ^інозе́мна му́зика? Я ду́маю, німе́цька. = Great! Is it foreign music? I think it's German.
      - Тара́с> Чому́ німе́цька? = Why German?
      - Том> Ну, бо я зо́всім не розумі́ю, про що це. По́льська? = Well, because I don't understand at all what it's about. Polish?
      - Тара́с> То́ме, це суча́сна украї́нська му́зика. Про Дніпро́! = Tom, it's modern Ukrainian music. About the Dnipro!
      - Том> Спра́вді? А мо́жна пові́льно? = Really? Could I have it slowly?
  - id: 7
    say: Алло́! Ви мене́ чу́єте?
    en: Hello! Can you hear me?
    ask: The line is bad. What do you answer?
    right: Пога́но чу́ю, повторі́ть.
    wrong:
      - До́бре чу́ю, говорі́ть.
    why: Пога́но чу́ю is "I can't hear well", and повторі́ть asks him to say it again.
  - id: 8
    tiles: Я ду́маю, це по́льське прі́звище.
    also:
      - (Я) ду́маю, це <по́льське ~ прі́звище>.
      - Це, (я) ду́маю, по́льське прі́звище.
      - Це по́льське прі́звище, (я) ду́маю.
    en: I think it's a Polish surname.
    extra: [по́льська, німе́цьке]
    why: Прі́звище is neuter, so the adjective ends in -е.
    grammar: adjectives
  - id: 9
    type: Що (ти) слу́хаєш?
    also:
      - Ти що слу́хаєш?
    en: What are you listening to? (informal)
    why: Слу́хати needs no word for "to".
    mistakes:
      Що ти чу́єш: That asks what you can hear. To listen is слу́хати.
  - id: 10
    tiles: Му́зика спокі́йна й ду́же приє́мна.
    also:
      - Му́зика ду́же приє́мна й спокі́йна.
    en: The music is calm and very pleasant.
    extra: [му́зику, приє́мно]
    why: The music is what you are describing, so it stays му́зика. After слу́хати it would be му́зику.
    grammar: adjectives
  - id: 11
    dictation: Це інозе́мне сло́во, мабу́ть, німе́цьке.
    en: It's a foreign word, probably German.
    why: Німе́цьке has a soft ц, so there is a soft sign before the к.
    grammar: adjectives
  - id: 12
    type: (Я) ду́маю, (що) це німе́цька му́зика.
    also:
      - (Я) (ду́маю|гада́ю|вважа́ю), (що) (це німе́цька му́зика|му́зика німе́цька).
      - (Мені́) здає́ться, (що) це німе́цька му́зика.
    en: I think that it's German music.
    why: Що means "that" here, with a comma before it.
    grammar: linking
  - id: 13
    type: (Ви́бачте|Перепро́шую|Проба́чте), (я) <вас ~ не чу́ю>.
    also:
      - (Ви́бачте|Перепро́шую|Проба́чте), (мені́) <вас ~ не чу́ти>.
    en: Sorry, I can't hear you. (polite)
    why: Ukrainian just says "I don't hear you".
    mistakes:
      Ви́бачте, я вас не слу́хаю: That says "I'm not listening to you". To hear is чу́ти.
    grammar: negation
  - id: 14
    tiles: Я ду́маю про подару́нок для те́бе.
    also:
      - Ду́маю (я) про подару́нок для те́бе.
    en: I'm thinking about a present for you. (informal)
    extra: [за, ду́маєш]
    why: Подару́нок does not change after про.
