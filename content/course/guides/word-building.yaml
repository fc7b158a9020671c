order: 12
title: Taking long words apart
summary: Find the root in the middle, and the pieces on either side will tell you the rest.
body: |
  Ukrainian words can look alarmingly long, but they are built from a small kit of parts. There is a root, which carries the meaning. Before it there may be a prefix, and after it a suffix and an ending. Learn one root and you get a family.

  ## One root, a whole family

  [Лі́ки](word:liky) are medicines. The person who gives them is a [лі́кар](word:likar), or a [лі́карка](word:likarka) if she is a woman, and they work in a [ліка́рня](word:likarnia). You can now guess that **лікува́ти** is to treat someone.

  ## Prefixes point the way

  Many prefixes show direction, much as "in" and "out" do in English. The root **хід** is about going.

  - **в-** is in, so [вхід](word:vkhid) is an entrance.
  - **ви-** is out, so [ви́хід](word:vykhid) is an exit.
  - **пере-** is across, so **перехі́д** is a crossing.

  In the same way **при-** means arriving, which turns [ї́хати](word:yikhaty), to travel, into [приї́хати](word:pryikhaty). And **не-** makes an opposite: [пра́вильно](word:pravylno) is correctly and [непра́вильно](word:nepravylno) is wrongly.

  ## Suffixes say what kind of thing

  - **-ець** and **-тель** are often people: [украї́нець](word:ukrainets), [вчи́тель](word:vchytel).
  - **-ка** often makes the word for a woman: [студе́нт](word:student), [студе́нтка](word:studentka).
  - **-ня** is often a place. You sleep, [спа́ти](word:spaty), in a [спа́льня](word:spalnia), and drink [ка́ва](word:kava) in a **кав'я́рня**.
  - **-ння** turns an action into a thing. [Пита́ти](word:pytaty) is to ask, and a [запита́ння](word:zapytannia) is a question.

  ## Roots in disguise

  A root may change a letter as it goes. Very often і swaps with о, so хід is also the root of [ходи́ти](word:khodyty), to walk. And г, к and х may turn into ж, ч and ш, so a [друг](word:druh) gives you **дру́жба**, friendship.

  Try it on [холоди́льник](word:kholodylnyk). Trim the end and you are left with **хо́лод**, cold. It is the thing that does the cooling: a fridge. Then look for one root used twice in the proverb below.
excerpt: Я́блуко від я́блуні недале́ко па́дає. = The apple does not fall far from the apple tree.
source: Ukrainian folk proverb
