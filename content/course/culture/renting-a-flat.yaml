title: Renting a flat
summary: How rooms are counted, and what the price in the advert leaves out.
goals: [travel, family]
body: |
  Adverts count **rooms**, not bedrooms. The kitchen and bathroom are left out, and the living room is counted. So a two-room flat usually has one bedroom, and in a one-room flat you live and sleep in the same room. Most flats are let with furniture, and often with plates and pans too.

  The price is for a month, and **комуна́льні по́слуги** usually come on top. Heating makes them much dearer in winter, so ask to see a winter bill. Expect to pay a deposit, often a month's rent, and a fee if an agent found you the flat.

  See the flat and the owner's papers before you pay anything, and ask for a written lease. These days people also ask where the nearest shelter is, and whether the water and the lift work during a power cut.
phrases:
  - Скі́льки тут кімна́т? = How many rooms are there?
  - f> Скі́льки ко́штують комуна́льні по́слуги взи́мку? = How much are the utilities in winter?
  - По́ряд ^є укриття́? = Is there a shelter nearby?
