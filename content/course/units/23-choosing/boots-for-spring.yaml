title: boots-for-spring
situation: To be written.
steps:
  - words: [cherevyky, choboty, krosivky, tufli, shkira, miakyi, zavelykyi, zamalyi, zruchnishyi, teplishyi]
