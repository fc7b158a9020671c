title: Kyiv, Lviv, Odesa
summary: Why the spelling of a city matters, and how to say it.
goals: [family, travel, culture, curiosity]
heritage: Kyiv old view
body: |
  For a long time English took the names of Ukrainian cities from Russian: Kiev, Lvov, Odessa, Kharkov. **Kyiv**, **Lviv**, **Odesa** and **Kharkiv** come from Ukrainian, and are the official spellings. Using them is a small courtesy that people notice.

  Ки́їв has two syllables. Start with the short i of "kit", add "yee", and finish with a в that is close to English w. Львів has only one, with a soft l at the front.

  The country is **Ukraine**, with no "the", which to many ears makes it sound like a region of somewhere else. Ukrainian has a similar point: say **в Украї́ні**, "in Ukraine", as you would for other countries. You will meet на Украї́ні in older songs and poems, but в is today's standard.
phrases:
  - Це Ки́їв. = This is Kyiv.
  - f> Я в Украї́ні. = I am in Ukraine.
  - Ми у Льво́ві. = We are in Lviv.
  - f> Я з Оде́си. = I am from Odesa.
