title: The interview
situation: The interview.
steps:
  - words: [spivbesida, kerivnyk, keruvaty, zarobliaty, skladnyi, zaproponuvaty, pohodytysia, serioznyi, vvazhaty, pratsovytyi]
