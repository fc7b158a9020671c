title: Across the bridge
situation: Across the bridge.
steps:
  - words: [mist, bereh, perekhid, perekhrestia, svitlofor, pereity, proity, diity, pidzemnyi, kvartal]
