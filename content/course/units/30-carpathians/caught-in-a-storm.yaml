title: caught-in-a-storm
situation: A trip to the Carpathians.
steps:
  - words: [soniachnyi, speka, hroza, veselka, vohon]
  - words: [zablukaty, sered, chornytsia, komakha, vedmid]
