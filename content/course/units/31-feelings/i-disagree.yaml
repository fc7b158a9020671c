title: i-disagree
situation: To come.
steps:
  - words: [pohodzhuvatysia, dumka, maty-ratsiiu, odnak, navpaky, zalezhaty, vidmovliatysia, zate, toshcho]
