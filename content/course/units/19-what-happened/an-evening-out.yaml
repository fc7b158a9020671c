title: an-evening-out
situation: To come.
steps:
  - words: [kontsert, vystava, spodobatysia, veselo, nudno, zal, aktor, odrazu]
