title: Clothes and colours
summary: Emma and Tom shop for autumn and for an embroidered shirt.
level: A1
lessons:
  - this-one
  - colours
  - trying-on
  - warm-things
  - it-suits-you
  - embroidered-shirt
  - a-haircut
  - clothes-review
