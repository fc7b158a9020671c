title: Adjectives in the plural
summary: Three endings cover all the other cases, whatever the gender.
pattern:
  name: Plural endings of describing words
  uses:
    - reasons: [agreement]
      tags: [pl]
blocks:
  - text: |
      In the plural, gender stops mattering. Beyond the nominative there are only three endings to learn: **-их**, **-им** and **-ими**. Soft adjectives, such as си́ній, have **-іх**, **-ім** and **-іми**.
  - table:
      - Case | New | Blue | My
      - nominative | нові́ | си́ні | мої́
      - genitive | нови́х | си́ніх | мої́х
      - dative | нови́м | си́нім | мої́м
      - instrumental | нови́ми | си́німи | мої́ми
      - locative | нови́х | си́ніх | мої́х
  - text: |
      The accusative copies the nominative for things, and the genitive for people. Твій and свій go like мій. Наш, ваш and цей go like нови́й, and ї́хній like си́ній. The odd one is всі, which has всіх, всім and **всіма́**.
  - examples:
      - Я ба́чу нові́ буди́нки. = I can see the new buildings.
      - Я ба́чу нови́х сусі́дів. = I can see the new neighbours.
      - f> Ми пи́шемо на́шим ро́дичам. = We are writing to our relatives.
      - f> Прихо́дь зі свої́ми дру́зями. = Come with your friends.
  - text: |
      **Watch out.** Нови́м is both the dative plural and the masculine instrumental singular. The noun tells you which: нови́м дру́зям, but з нови́м дру́гом.
rules:
  - { words: adjective, from: -ий, form: gen pl, to: -их }
  - { words: adjective, from: -ий, form: dat pl, to: -им }
  - { words: adjective, from: -ий, form: ins pl, to: -ими }
  - { words: adjective, from: -ій, form: gen pl, to: -іх }
  - { words: adjective, from: -ій, form: dat pl, to: -ім }
  - { words: adjective, from: -ій, form: ins pl, to: -іми }
exercises:
  - id: 1
    fill: У ньо́го бага́то _стари́х_ дру́зів.
    en: He has a lot of old friends.
    wrong:
      стари́м: Стари́м is the dative.
      стари́ми: Стари́ми is the instrumental.
    why: Бага́то takes the genitive, -их.
  - id: 2
    fill: Я допомага́ю _свої́м_ батька́м.
    en: I help my parents.
    wrong:
      свої́х: Свої́х goes with батькі́в.
      свої́: Свої́ is the nominative.
    why: Допомага́ти takes the dative.
  - id: 3
    fill: Ми говори́ли з _ва́шими_ сусі́дами.
    en: We talked to your neighbours. (polite)
    wrong:
      ва́ших: Ва́ших goes with сусі́дів.
      ва́шим: Ва́шим would need one neighbour, сусі́дом.
    why: З takes the instrumental, -ими.
  - id: 4
    fill: Хто цей хло́пець у _си́ніх_ джи́нсах?
    en: Who is this young man in blue jeans?
    wrong:
      си́нім: Си́нім is the dative.
      си́німи: Си́німи is the instrumental.
    why: The locative of a soft adjective ends in -іх.
  - id: 5
    fill: Ти ^зна́єш _мої́х_ племі́нників?
    en: Do you know my nephews? (informal)
    wrong:
      мої́: Мої́ is the accusative for things, not people.
    why: For people the accusative looks like the genitive.
  - id: 6
    fill: Я купи́в _нові́_ окуля́ри.
    en: I have bought new glasses.
    wrong:
      нови́х: Нови́х is the accusative for people.
      нови́м: Нови́м is the dative.
    why: For things the accusative looks like the nominative.
