title: whats-wrong
situation: To come.
steps:
  - words: [nastrii, sumno, zmuchenyi, zhakhlyvyi, pochuttia, prychyna, vidchuty, baiduzhe, nervuvaty]
