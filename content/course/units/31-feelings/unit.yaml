title: Falling out and making up
summary: Wedding nerves, a quarrel and an apology. Say how you feel and why, disagree politely, and show how sure you are.
level: A2
lessons:
  - whats-wrong
  - the-quarrel
  - i-am-sorry
  - i-disagree
  - are-you-sure
  - homesick
  - feelings-review
