title: meet-the-neighbours
situation: To come.
steps:
  - words: [poznaiomytysia, susidnii, pes, zaprosyty, poprosyty, zavazhaty, pensionerka, dekilka, shum, vidremontuvaty]
