title: Volunteers and collections
summary: Why everyone knows a volunteer, what a "jar" is, and how to be of use.
goals: [family, travel, culture]
body: |
  In Ukraine a **волонте́р** is usually a civilian who finds what soldiers or people hit by the war need, and gets it to them. The movement grew in 2014, and again after the full-scale invasion of 2022. Many people do it after work. They weave camouflage nets in schools and libraries, cook, sort medicines or drive cars to the front.

  Money is raised by a **збір**, a collection for one named thing, such as a car or a generator. It is often kept in an online **ба́нка**, a "jar". Small sums are normal, and some people ask for a gift to a collection in place of birthday presents or wedding flowers. A good organiser shows afterwards what was bought.

  Give through a well-known **фонд** or someone your friends know, because fake collections exist. Ask what is needed before you bring things. Ask before taking photographs, too, and never post a centre's address or where a delivery is going.
phrases:
  - Що вам за́раз потрі́бно? = What do you need at the moment?
  - f> Як підтри́мати ваш збір? = How can I support your collection?
  - Тут ^мо́жна фотографува́ти? = Is it all right to take photographs here?
