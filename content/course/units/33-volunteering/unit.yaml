title: Lending a hand
summary: Tom joins Sofiia at a volunteer centre. Offer help, ask for it politely, and learn what to say about the war and what not to ask.
level: A2
lessons:
  - can-i-help
  - the-collection
  - the-power-is-out
  - a-family-from-kharkiv
  - what-to-say
  - independence-day
  - volunteering-review
