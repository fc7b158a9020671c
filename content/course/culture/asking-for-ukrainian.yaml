title: Keeping the talk in Ukrainian
summary: How to get the practice you want, with tact about who speaks what.
goals: [family, travel, culture]
body: |
  When people hear you struggle, they may switch to English out of kindness. Tell them that you are learning and ask them to go slowly. Most will be delighted, and you should have an answer ready for "Why Ukrainian?"

  You will also hear Russian, and a mixture of the two called **су́ржик**. Generations of Russian imperial and Soviet policy pushed Ukrainian out of schools, offices and cities, so a person's home language does not tell you their loyalties. Many have moved to Ukrainian since 2014, and many more since 2022. Some are still finding their words, just as you are.

  Do not correct anyone or ask them to explain their choice. Speak about your own needs: you are learning Ukrainian, and that is what you understand. And never treat the two languages as the same thing.
phrases:
  - Я вивча́ю украї́нську. = I am learning Ukrainian.
  - f> Мо́жна украї́нською? = Could we do this in Ukrainian?
  - Говорі́ть, будь ла́ска, пові́льніше. = Please speak more slowly.
  - f> Як це сказа́ти украї́нською? = How do you say this in Ukrainian?
