title: reading-the-ads
situation: To come.
steps:
  - words: [oholoshennia, orenduvaty, variant, okremyi, vitalnia, zatyshnyi, zruchnyi, umova, navproty, temno]
