title: can-i-help
situation: To come.
steps:
  - words: [volonter, volonterka, orhanizatsiia, sklad, sortuvaty, sitka, plesty, material, nozhytsi, strichka]
