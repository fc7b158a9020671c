title: cherry-pie
situation: To be written.
steps:
  - words: [dukhovka, pekty, spekty, vyshnia, polunytsia, yahoda, horikh, mak, desert, chastyna]
