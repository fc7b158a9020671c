title: Not tempting fate
summary: Why people speak carefully about their plans.
goals: [family, culture, curiosity]
body: |
  Ask a Ukrainian about next summer, and the answer may well begin with "if all goes well". Many people dislike speaking of a good thing as certain, and keep quiet about a new job or a move until it is settled. It is not coldness, so do not press them.

  After saying something hopeful, a person may knock on wood, or pretend to spit three times over the left shoulder. Most do it half in jest. Older people often add **дай Бо́же**, "God grant". For the same reason, birthday wishes are not given before the day.

  The war has made long plans harder, and "after the victory" has become a common way to date a hope. When someone tells you of a dream, wish that it may come true.
phrases:
  - Якщо́ все бу́де до́бре, приї́демо влі́тку. = If all goes well, we will come in the summer.
  - f> Поживемо́ — поба́чимо. = We shall see. (literally "we'll live and see")
  - f> Хай твоя́ мрі́я здійсни́ться! = May your dream come true!
