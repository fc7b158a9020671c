title: Choosing and returning
summary: A new flat needs things, and spring needs boots. Compare, choose, order online and take back what does not work.
level: A2
lessons:
  - which-is-cheaper
  - boots-for-spring
  - the-best-one
  - taking-it-back
  - ordering-online
  - a-present-for-grandma
  - choosing-review
