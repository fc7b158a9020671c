title: A first date
summary: Coffee, a walk, and who reaches for the bill.
goals: [culture, curiosity]
body: |
  People meet through friends, at work and on apps, as they do elsewhere. A first date is often just **ка́ва** and a long walk, and the invitation may never use the word поба́чення at all.

  Many people dress with care for it. A man often expects to pay, and may bring flowers, though plenty of younger couples split the bill. Offering to pay your half is no insult.

  Mind the verbs. **Дружи́ти** is only friendship, while **зустріча́тися** with someone usually means that you are a couple. Since the full-scale war began, many couples have lived apart for months or years, so let people bring up an absent partner themselves.
phrases:
  - Мо́жна запроси́ти тебе́ на ка́ву? = May I invite you for a coffee?
  - f> Ми про́сто дру́жимо. = We are just friends.
  - f> Як ви познайо́милися? = How did you meet?
