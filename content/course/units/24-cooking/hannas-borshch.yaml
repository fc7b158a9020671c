title: hannas-borshch
situation: To be written.
steps:
  - words: [kastrulia, varyty, zvaryty, rizaty, porizaty, pochystyty, dodaty, plyta, kypity, povnyi]
