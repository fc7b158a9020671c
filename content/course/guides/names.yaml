order: 5
title: Names on the page
summary: Tell the surname from the first name, and know a person when their ending changes.
body: |
  On the door of a doctor's [кабіне́т](word:kabinet) you might read Ковале́нко Окса́на Васи́лівна. That is one person, and each word tells you something.

  ## Which is which

  Lists and documents put the [прі́звище](word:prizvyshche), the surname, first. Next comes the [ім'я́](word:imia), the first name. Last is the patronymic, made from the name of the person's [ба́тько](word:batko). It usually ends in **-ович** for a [син](word:syn) and **-івна** for a [до́нька](word:donka), so this Oksana is the daughter of Vasyl. Often the last two shrink to initials.

  ## Surnames that mean something

  The ending **-енко** once meant "child of". A **кова́ль** is a blacksmith, so the first Kovalenko was a smith's son. The endings **-ук** and **-чук**, common in the west, do the same job. Other surnames are simply trades, such as Ме́льник, the miller, or old nicknames, such as Моро́з, frost.

  These are spelt alike for a [чолові́к](word:cholovik) and a [жі́нка](word:zhinka). Surnames that are adjectives are not, so the wife of Mr [Бі́лий](word:bilyi), Mr White, is Mrs Бі́ла.

  ## One person, many endings

  Names change like other nouns, which can make a short message seem full of strangers. All of these are the same woman:

  - Це Окса́на: this is Oksana.
  - [Для](word:dlia) Окса́ни: for Oksana.
  - [Дя́кую](word:diakuvaty) Окса́ні: I thank Oksana.
  - [Приві́т](word:pryvit), Окса́но: hi, Oksana.

  Look for the capital letter and read the first two thirds. Capitals are a better clue than in English, since days, months and nationalities do not have them.

  ## Your own name

  Foreign names are respelt mostly by sound. Tom is Том and Emma is Е́мма. An English J becomes **Дж**, and H usually becomes **Г**, so John is Джон and Harry is Га́ррі. In the other direction, a Ukrainian [па́спорт](word:pasport) writes г as h and и as y, which is why Га́нна travels as Hanna and Іри́на as Iryna.
excerpt: Яки́й ба́тько, таки́й син. = Like father, like son.
source: Ukrainian folk proverb
