title: Finding the door
summary: Street, building, entrance, floor and flat, in that order.
goals: [travel, family]
body: |
  An address starts with the street, then gives the building, **буди́нок**, and the flat, **кварти́ра**. In a big block that is not enough. Each staircase has its own entrance, **під'ї́зд**, often round the back in the courtyard, and flat numbers run on from one entrance to the next. Ask which entrance, which floor and whether there is a door code.

  Floors are counted from the street, so **пе́рший по́верх** is the British ground floor, and the fifth floor is four storeys up. When power cuts are likely, people take the stairs.

  Many streets have been renamed since 2014, shedding Soviet and Russian names, and an older neighbour may still use the previous one. If in doubt, ring from outside. Someone will probably come down for you.
phrases:
  - Яка́ у вас адре́са? = What is your address?
  - f> Буди́нок де́сять, кварти́ра со́рок два. = Building ten, flat forty-two.
  - Яки́й під'ї́зд і по́верх? = Which entrance and floor?
  - Я вже внизу́. = I am already downstairs.
