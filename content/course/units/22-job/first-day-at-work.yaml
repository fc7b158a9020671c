title: First day at work
situation: First day at work.
steps:
  - words: [nachalnyk, sekretar, viddil, noutbuk, prynter, nadrukuvaty, yidalnia, poiasnyty, zvertatysia, povynen]
