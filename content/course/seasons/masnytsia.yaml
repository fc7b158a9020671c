title: Masnytsia, the butter week
summary: Cheese dumplings, a log for the unmarried and a Sunday for saying sorry.
goals: [family, culture, curiosity]
heritage: Ukrainian pottery bowl
from: easter-62
to: easter-49
body: |
  **Ма́сниця** (Masnytsia) is the last week before Lent, and ends seven weeks before Easter. It moves with Easter, so the calendar change of 2023 did not touch it. It is a time to visit, to eat well and to begin seeing winter off.
pages:
  - title: Finish the butter
    body: |
      By the church's rules, meat has already left the table this week, but milk, eggs and **ма́сло** (maslo), butter, are allowed for seven days more. So they go into everything. Another name for it is Cheese Week.

      The dish of the week is **варе́ники** (varenyky), boiled dumplings, filled with **сир** (syr). That word covers any cheese, but here it means fresh white curd cheese, sweet or salted as the family prefers. You will also meet **нали́сники** (nalysnyky), thin pancakes rolled round the same filling and baked in butter. Both come with sour cream, in case they should seem too light.
    phrases:
      - f> Це варе́ники з си́ром. = These are varenyky with cheese.
      - Я люблю́ нали́сники. = I love filled pancakes.
  - title: A log for the single
    body: |
      The week has a village name too, **Колоді́й** (Kolodii), and it belonged to the married women. On Monday they swaddled a small log like a baby and celebrated its birth. Over the next days they christened it, buried it and mourned it, with food and drink at every stage.

      They also went looking for young people who had let the winter wedding season pass without marrying. Each had a **коло́дка** (kolodka), a little log, tied to a leg or an arm, and had to pay with a treat to get it off. Folk groups still act this out, often with a ribbon.
    phrases:
      - f> Ти одру́жений? = Are you married? (to a man)
      - Ще ні! = Not yet!
  - title: Forgiveness Sunday
    body: |
      After six noisy days, the last one is quiet. Lent begins in the morning, and people try not to carry a quarrel into it. They ask forgiveness of parents, children, neighbours and friends, for whatever they may have done during the year. There is no need to list it.

      The words are **прости́ мені́** (prosty meni), "forgive me". The traditional answer is that God will forgive, and many add that they do too. Today it often arrives as a phone call or a message. If you get one, nothing has gone wrong between you. Answer kindly, and ask the same in return.
    phrases:
      - Прости́ мені́. = Forgive me.
      - f> Бог прости́ть, і я проща́ю. = God will forgive, and so do I.
phrases:
  - З Ма́сницею! = Happy Masnytsia!
  - f> Це варе́ники з си́ром. = These are varenyky with cheese.
  - Прости́ мені́. = Forgive me.
  - f> Бог прости́ть, і я проща́ю. = God will forgive, and so do I.
quiz:
  - id: 1
    say: Я люблю́ нали́сники.
    en: I love filled pancakes.
    ask: Which food is he talking about?
    right: Filled pancakes
    wrong: [Curd cheese, Fresh butter]
    why: Нали́сники are thin pancakes, rolled round curd cheese and baked in butter.
  - id: 2
    say: f> Коло́дка.
    en: A little log.
    ask: What is this?
    right: A little log
    wrong: [A thin pancake, A white cheese]
    why: The коло́дка, a little log, was a joking penalty for staying single.
  - id: 3
    meaning: Ще ні!
    en: Not yet!
    wrong: [Forgive me!, So do I!]
    why: Ще is "still" and ні is "no", so together they say "not yet".
  - id: 4
    listen: Прости́ мені́.
    en: Forgive me.
    wrong: [Прости́ йому́., Скажи́ мені́., Скажи́ йому́.]
    why: People say прости́ мені́, "forgive me", to one another on the last Sunday before Lent.
