title: at-the-bazaar
situation: To be written.
steps:
  - words: [bazar, chasnyk, kvasolia, hryb, salo, pachka, banka, polovyna, zvazhyty, zabahato]
