order: 3
title: False friends
summary: Words that look like English and mean something else.
body: |
  Most words that look familiar are honest. A few are not, and because you feel sure of them, you never think to look them up. Here are the ones that a beginner meets first.

  ## In town

  A [магази́н](word:mahazyn) is a shop. The magazine that you read is a **журна́л**. A [маши́на](word:mashyna) can be a machine, but on its own it is nearly always a car. A **фа́брика** is a factory and has nothing to do with fabric, and a **проспе́кт** is a wide avenue.

  If you are sent to [кабіне́т](word:kabinet) number five, you are not being put in a cupboard. It is an office or a doctor's room. The doctor may give you a [реце́пт](word:retsept), which is a prescription there and a recipe in the kitchen, but never a receipt. That is a **чек**.

  ## At home

  A [лист](word:lyst) is a letter, or a leaf. A list is a [спи́сок](word:spysok). A [дива́н](word:dyvan) is an ordinary sofa, and a [стіл](word:stil), which sounds like "steel" and suggests "stool", is a table. Someone who cannot find their [ка́рта](word:karta) has usually lost a map, while a bank card is a [ка́ртка](word:kartka).

  ## About people

  Your [хара́ктер](word:kharakter) is your nature, never a part in a film. A [студе́нт](word:student) is at university or college, so a schoolboy is an [у́чень](word:uchen). A person who is **акура́тний** is tidy, and one who is **симпати́чний** is nice-looking, whether or not they feel any sympathy. And a [да́та](word:data) is only a day in the calendar. The romantic kind is a **поба́чення**.

  ## How to catch them

  Let the sentence be the judge. If your guess has someone buying milk in a magazine, it is the guess that is wrong. Treat every familiar word as a good first idea, and check it when the result is odd. A mistake that made you laugh is one that you will not make twice.
excerpt: Не все те зо́лото, що блищи́ть. = All that glitters is not gold.
source: Ukrainian folk proverb
