title: Everyday conversation
summary: Tell a story, compare, give a reason and make a condition, at nearly natural speed.
abilities:
  - can: tell what happened
    lessons: [the-long-way-back, overslept, did-you-finish]
  - can: rent a flat and get around town
    lessons: [the-viewing, signing-the-lease, across-the-bridge, change-at-the-next-stop]
  - can: talk about your work and deal with papers
    lessons: [what-i-wanted-to-be, the-interview, filling-in-a-form, opening-an-account]
  - can: compare things and take one back
    lessons: [which-is-cheaper, the-best-one, taking-it-back]
  - can: pass on a message and describe a person
    lessons: [he-said-that, ask-whether, the-man-with-the-beard, what-is-she-like]
  - can: see a doctor and give advice
    lessons: [making-an-appointment, where-is-the-pain, doctors-orders]
  - can: give a reason, disagree and apologise
    lessons: [whats-wrong, i-am-sorry, i-disagree]
  - can: say what you would do, and offer help
    lessons: [if-it-rains, if-i-had-a-million, in-your-place, can-i-help]
advice: |
  The course ends here, and the next level, B1, comes mostly from people. This check is our own, and is not a certificate.

  - Talk every week, with the family, a tutor or a conversation club. Ask them to correct one thing at a time.
  - Keep up the daily review. It gets shorter as the words settle.
  - Listen to speech that is a little too hard. [Slow Ukrainian with Yevhen](https://creators.spotify.com/pod/profile/slowukrainian/) is at about B1.
  - Paste real messages into Read a message, and save the words that you meet twice.
  - For the grammar that is left, such as participles and the finer uses of aspect, take a B1 textbook.
