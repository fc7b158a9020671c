title: Talking about the war
summary: Call it what it is, ask gently and be ready to listen.
goals: [family, travel, culture]
body: |
  Russia's war against Ukraine began in 2014, with the seizure of Crimea and the attack in the east. The full-scale invasion followed on 24 February 2022. Call it **війна́**, war, and not a "crisis" or a "conflict". Crimea and the other occupied areas are Ukraine.

  Anyone you meet may have lost a person or a home, or have someone at the front or in captivity. Ask how they and their family are, and let them choose how much to say. Do not ask soldiers what they have seen, or anyone why they left, stayed or are not serving. Keep peace plans to yourself. If you hear of a death, **мої́ співчуття́** is enough.

  At nine each morning there is a minute of silence for those killed in the war. If people around you stop, stop too.

  **Сла́ва Украї́ні!** is answered with **Геро́ям сла́ва!** You may say both, sincerely and never as a joke.
phrases:
  - Як ви? Як ва́ші рі́дні? = How are you? How is your family?
  - f> Мої́ співчуття́. = I am sorry for your loss.
  - Чим я мо́жу допомогти́? = How can I help?
  - Сла́ва Украї́ні! = Glory to Ukraine!
  - f> Геро́ям сла́ва! = Glory to the heroes!
