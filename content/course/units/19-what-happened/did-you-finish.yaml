title: did-you-finish
situation: To come.
steps:
  - words: [prybraty, pomyty, pryhotuvaty, zisty, vypyty, vyvchyty, vidpochyty, vtomytysia, zabuvaty, liahaty]
