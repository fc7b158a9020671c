title: doctors-orders
situation: Keeping well.
steps:
  - words: [varto, radyty, likuvaty, likuvatysia, oduzhaty]
  - words: [krapli, zasib, vzhyvaty, dvichi, likarnianyi]
