title: At work
summary: What to call your boss, and what colleagues expect of you.
goals: [culture, curiosity]
body: |
  Begin with **ви** for everyone. In a young firm, above all in IT, you may be offered ти on the first day, even by the boss. Let the senior person make the offer. In between lies a common and safe form, ви with the first name. In schools, hospitals and state offices you will often hear the name with the patronymic, or пан or па́ні with the name.

  Men often shake hands with every man in the room when they arrive. With a woman, it is usual to wait until she offers her hand.

  Pay is discussed **by the month**, not by the year, so take care when an interviewer asks for a figure. Feedback can be more direct than an English speaker expects, and is seldom meant unkindly.

  Lunch is a proper meal, often with soup, and anyone who sees you eating will say смачно́го. Colleagues may also collect money for a workmate who is serving in the forces, and tell you where the nearest shelter is before they show you your desk.
phrases:
  - Як до вас зверта́тися? = How should I address you?
  - f> Мо́жна на ти. = You can call me ти.
  - Га́рних вихідни́х! = Have a good weekend!
