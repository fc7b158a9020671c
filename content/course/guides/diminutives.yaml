order: 7
title: Small and dear
summary: The little endings that turn a word into a hug, and how to see through them.
body: |
  A message from a Ukrainian relative can be full of words that are not in your dictionary. Often they are words you know, with something extra on the end. These forms are called diminutives. They can mean that a thing is small, but more often they mean that the speaker is fond of it, or of you.

  ## The usual endings

  - **-ик** or **-ок** on masculine words: [кіт](word:kit) becomes **ко́тик**, and [син](word:syn) becomes **сино́к**.
  - **-ка**, **-очка** or **-ичка** on feminine words: [сестра́](word:sestra) becomes **сестри́чка**, and [вода́](word:voda) becomes **води́чка**.
  - **-ко** or **-ечко** on neuter words: [со́нце](word:sontse) becomes **со́нечко**, which is also what you call a child, a sweetheart or a ladybird.
  - **-уся** and **-усь** for family: [ма́ма](word:mama) becomes **мату́ся**, and [та́то](word:tato) becomes **тату́сь**.

  Adjectives join in with **-енький**, so [га́рний](word:harnyi) gives **гарне́нький**, pretty. Even verbs can, when you talk to a toddler: [спа́ти](word:spaty), to sleep, becomes **спа́тки**.

  ## Finding the word inside

  Take off the ending and say what is left. Expect a small change at the join. An і may turn into о, as it did in ко́тик, and к often turns into ч, so [рука́](word:ruka) gives **ру́чка** and [молоко́](word:moloko) gives **молочко́**.

  Some diminutives have settled down with a meaning of their own. That same [ру́чка](word:ruchka) is the everyday word for a pen. A [сто́лик](word:stolyk) is a table in a café, whatever its size. And [бабу́ся](word:babusia) and [діду́сь](word:didus) are now simply what grandparents are called.

  ## What they tell you

  Food attracts them most of all. If you are offered **бо́рщик** in place of [борщ](word:borshch), the bowl will be no smaller. You are being looked after. Songs and lullabies are full of them too, and the proverb below has two.

  Enjoy reading them, and be sparing with your own at first. They belong at home and among friends, and would sound odd at the bank.
excerpt: Як ма́ти рідне́нька, то й соро́чка біле́нька. = When your own dear mother is there, your shirt is nice and white.
source: Ukrainian folk proverb
