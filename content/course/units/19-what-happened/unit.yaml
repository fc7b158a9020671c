title: What happened
summary: Tom comes back to Kyiv for good, and everything goes wrong on the way. Tell a story in order, and say what was going on and what got done.
level: A2
lessons:
  - the-long-way-back
  - overslept
  - the-wrong-suitcase
  - tell-us-everything
  - did-you-finish
  - an-evening-out
  - what-happened-review
