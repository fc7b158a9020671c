title: Cooking with Grandma
summary: Hanna comes to stay before Easter and takes over the kitchen. Shop by weight, follow her orders and feed the guests.
level: A2
lessons:
  - at-the-bazaar
  - hannas-borshch
  - pancakes
  - taste-it
  - cherry-pie
  - feeding-the-guests
  - cooking-review
