title: First steps
summary: From the alphabet to short exchanges about yourself, food, travel and plans.
abilities:
  - can: greet people and introduce yourself
    lessons: [how-are-you, my-name, where-from, where-i-live]
  - can: talk about your family and your day
    lessons: [i-have, are-you-married, what-do-you-do, my-morning]
  - can: order a meal and be a guest at one
    lessons: [ordering-lunch, the-bill, enjoy-your-meal, a-glass-of]
  - can: ask prices and buy things
    lessons: [how-much, by-the-kilo, trying-on]
  - can: find your way and buy a ticket
    lessons: [asking-the-way, what-time, buying-tickets]
  - can: say what you did and what you will do
    lessons: [yesterday, what-a-day, what-will-you-do, who-with]
  - can: say what hurts and get help
    lessons: [it-hurts, at-the-pharmacy, call-for-help]
advice: |
  A2 teaches you to tell a story, compare, give a reason and make a condition. Its voices speak faster, so use the slow button freely at first.

  - Play again any lesson that is named above, and then go on. You need not be perfect.
  - Keep up the daily review. It holds on to these words while you learn new ones.
  - Have each conversation once more, aloud and with no cues.
  - Use one sentence with a real person this week. A short message counts.
