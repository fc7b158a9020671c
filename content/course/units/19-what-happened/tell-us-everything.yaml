title: tell-us-everything
situation: To come.
steps:
  - words: [rozpovisty, rozpovidaty, pochatok, pochatysia, zakinchytysia, po-pershe, po-druhe, smishnyi, zhartuvaty, vypadkovo]
