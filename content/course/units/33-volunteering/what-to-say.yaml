title: what-to-say
situation: To come.
steps:
  - words: [front, sluzhyty, zakhyshchaty, zakhysnyk, veteran, poranenyi, polon, molytva, podiakuvaty, vylikuvaty]
