title: Hello and thank you
summary: It is Tom's first day in Kyiv. Greet people, thank them, apologise and ask them to say it again.
level: A1
lessons:
  - hello
  - how-are-you
  - please-sorry
  - at-the-door
  - i-dont-understand
  - please-repeat
  - help
  - stuck-in-the-lift
  - greetings-review
