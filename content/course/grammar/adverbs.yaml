title: How and how often
summary: Words that say how something is done, and never change their ending.
blocks:
  - text: |
      A train is швидк**и́й**, fast. You speak шви́дк**о**, quickly. Swap the ending of most describing words for **-о** and the new word tells you *how*, like English "-ly". Such a word is an **adverb**, and it stays the same whoever is acting. One common adverb ends in **-е**: до́бре.
  - table:
      - What kind? | How?
      - чудо́вий (wonderful) | чудо́во
      - пога́ний (bad) | пога́но
      - ти́хий (quiet) | ти́хо
      - до́брий (good) | до́бре
  - text: |
      Other adverbs say how often: **за́вжди** (always), **зазвича́й** (usually), **ча́сто** (often), **і́ноді** (sometimes), **рі́дко** (rarely) and **ніко́ли не** (never). They usually stand before the action.
  - examples:
      - Ви до́бре гово́рите украї́нською. = You speak Ukrainian well.
      - f> Я ча́сто готу́ю вдо́ма. = I often cook at home.
  - text: |
      An adverb can be a whole sentence, with no "it is": Хо́лодно, "It is cold". Two useful ones compare: **кра́ще** (better) and **бі́льше** (more).
  - examples:
      - Сього́дні хо́лодно. = It is cold today.
      - Тепе́р я чу́ю кра́ще. = Now I can hear better.
  - text: |
      **Watch out.** "I am cold" is **мені́ хо́лодно**, "to me it is cold". Я холо́дний would describe you as a cold person. The stress often moves, too: холо́дний, but хо́лодно.
exercises:
  - id: 1
    fill: Ти _до́бре_ готу́єш.
    en: You cook well.
    wrong:
      до́брий: До́брий describes a man or a thing, not an action.
      до́бра: До́бра describes a woman or a thing, not an action.
    why: До́бре says how you cook, and is the same for everyone.
  - id: 2
    fill: Вона́ _чудо́во_ гово́рить украї́нською.
    en: She speaks Ukrainian wonderfully.
    wrong:
      чудо́ва: Чудо́ва would describe her, not the way she speaks.
      чудо́вий: Чудо́вий describes a masculine word.
    why: The adverb ends in -о, whoever is speaking.
  - id: 3
    fill: Ми _рі́дко_ ди́вимося телеві́зор.
    en: We rarely watch television.
    wrong:
      ча́сто: Ча́сто means often.
      ніко́ли: Ніко́ли means never, and needs не before the verb.
    why: Рі́дко means rarely. Unlike ніко́ли, it needs no не.
  - id: 4
    fill: Він _за́вжди_ встає́ ра́но.
    en: He always gets up early.
    wrong:
      зазвича́й: Зазвича́й means usually.
      і́ноді: І́ноді means sometimes.
    why: За́вжди means always, and stands before the verb.
  - id: 5
    fill: Сього́дні _хо́лодно_.
    en: It is cold today.
    wrong:
      холо́дний: Холо́дний needs something to describe, such as чай.
      холо́дна: Холо́дна needs a feminine word, such as вода́.
    why: With nothing to describe, the form in -о makes the sentence by itself.
