title: new-relatives
situation: To come.
steps:
  - words: [test-father-in-law, teshcha, ziat, svekor, svekrukha, nevistka, na-vse-dobre, buvai, vidminno]
