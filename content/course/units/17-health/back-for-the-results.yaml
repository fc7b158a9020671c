title: Back for the results
situation: Tom goes back to the clinic for his test results, and gets talking in the queue.
grammar: imperative
steps:
  - words: [rezultat, maska, seriozno]
