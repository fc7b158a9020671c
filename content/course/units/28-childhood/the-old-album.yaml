title: The old album
situation: A June weekend in Hanna and Petro's village. Say what you used to do, hear the family's stories, and tell your own.
steps:
  - words: [albom, prababa, pradid, rid, simeinyi, bidnyi, zavod, oblast, dalekyi, troie]
