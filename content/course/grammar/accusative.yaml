title: The accusative
summary: The thing you want, see or love often changes its ending.
pattern:
  name: Endings for what you want, see or go to
  uses:
    - reasons: [direct-object, preposition-other, after-v-na]
      tags: [acc]
      pos: noun
blocks:
  - text: |
      Це ка́в**а**, but Я хо́чу ка́в**у**. English does this with a few words: "he" becomes "him" in "I see him". Ukrainian does it with names of people and things as well.

      A form that shows a word's job in the sentence is a **case**. The dictionary form, for whoever acts, is the **nominative**. The new one, the **accusative**, marks whatever the action is aimed at.
  - table:
      - Kind of word | Це... | Я ба́чу...
      - in -а | ри́ба | ри́бу
      - feminine in -я | карто́пля | карто́плю
      - masculine thing | сала́т | сала́т
      - neuter thing | моро́зиво | моро́зиво
      - feminine in a consonant or -ь | сіль | сіль
      - man or male animal | брат, лі́кар | бра́та, лі́каря
  - examples:
      - Я хо́чу чо́рну ка́ву. = I want a black coffee.
      - f> Я люблю́ зеле́ний чай. = I love green tea.
      - Ми шука́ємо офіціа́нта. = We are looking for the waiter.
  - text: |
      Describing words follow along: чо́рн**у** ка́ву, ста́рш**ого** бра́та. The same case comes after **про** (about) and **за** (for, in thanks), and after **в** and **на** when they mean "to".
  - examples:
      - Дя́кую за ка́ву! = Thank you for the coffee!
      - Я ду́маю про робо́ту. = I am thinking about work.
  - text: |
      **Watch out.** A masculine *thing* stays as it is, but a masculine *person* changes: я ба́чу парк, я ба́чу То́м**а**. And an order keeps the ending even with no "I want": Ка́в**у**, будь ла́ска.
rules:
  - { words: noun, from: -а, form: acc sg, to: -у }
  - { words: noun f, from: -я, form: acc sg, to: -ю }
  - { words: noun m inanimate, from: consonant -й -ь, form: acc sg, to: same }
  - { words: noun n, from: -о -е -я, form: acc sg, to: same }
  - { words: noun m animate, from: consonant -й -ь -о, form: acc sg, to: -а -я }
  - { words: noun f, from: consonant -ь, form: acc sg, to: same }
  - { words: adjective, from: -ий, form: acc f, to: -у }
exercises:
  - id: 1
    fill: Я п'ю _ка́ву_.
    en: I am drinking coffee.
    wrong:
      ка́ва: Ка́ва is the dictionary form. What you drink has to change.
      ка́ві: Ка́ві is for "in the coffee", after у.
    why: The coffee is what you drink, so -а becomes -у.
  - id: 2
    fill: Я люблю́ _карто́плю_.
    en: I love potatoes.
    wrong:
      карто́пля: Карто́пля is the dictionary form. What you love has to change.
      карто́плі: Карто́плі is for "of potatoes", or after нема́є.
    why: A feminine word in -я ends in -ю when the action is aimed at it.
  - id: 3
    fill: Вона́ лю́бить _шокола́д_.
    en: She loves chocolate.
    wrong:
      шокола́ду: Only words in -а take -у here. Шокола́д is a masculine thing.
      шокола́дом: Шокола́дом is for "with chocolate", after з.
    why: Masculine things look the same in the accusative.
  - id: 4
    fill: Я шука́ю _бра́та_.
    en: I am looking for my brother.
    wrong:
      брат: A masculine thing would stay the same, but a person changes.
      бра́те: Бра́те is for calling him.
    why: A brother is a person, so брат adds -а.
  - id: 5
    fill: Я хо́чу _холо́дну_ во́ду.
    en: I want cold water.
    wrong:
      холо́дна: The adjective has to change along with во́ду.
      холо́дний: Холо́дний is for masculine words, such as сік.
    why: "Both words end in -у: холо́дну во́ду."
  - id: 6
    fill: Дя́кую за _кни́жку_!
    en: Thank you for the book!
    wrong:
      кни́жка: The dictionary form cannot follow за in thanks.
      кни́жкою: За кни́жкою would mean behind the book.
    why: What you thank someone for is in the accusative, so -а becomes -у.
