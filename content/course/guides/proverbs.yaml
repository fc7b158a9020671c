order: 13
title: How proverbs work
summary: Two halves, a rhyme and a missing verb make the shortest literature there is.
body: |
  A proverb, **прислі́в'я**, is a whole text that fits in one breath. People really use them, often giving just the first half and leaving you to supply the rest.

  ## Look for the hinge

  Most have two halves that balance, with a comma or a dash between them. Read each half by itself. The dash often stands for a missing "is", as in [Хліб](word:khlib) — [усьому́](word:ves) [голова́](word:holova): bread is the head of everything.

  Certain pairs of small words hold the halves together.

  - [Яки́й](word:yakyi)… [таки́й](word:takyi) means "as one is, so is the other".
  - [Хто](word:khto)… [той](word:toi) means "whoever does this, does that".
  - [Де](word:de)… [там](word:tam) means "where there is one, there is the other".

  Now you can read this one: Хто [ра́но](word:rano) [встає́](word:vstavaty), тому́ [Бог](word:boh) [дає́](word:davaty). Here той has become тому́, "to that one": God gives to the one who gets up early. The rhyme helps you to remember it, and shows you where the stress falls.

  ## Who is "you"?

  A verb in the [ти](word:ty) form, with no pronoun, means anyone at all. [Що](word:shcho) посі́єш, те й пожне́ш says that what you sow, you will reap. The ending **-ш** is the sign to look for.

  ## Picture first, meaning second

  Translate the picture word for word, and only then ask when a person might say it. Під лежа́чий ка́мінь [вода́](word:voda) не тече́ tells you that water does not flow under a stone that lies still. In other words, nothing will happen until you move.

  Expect an old word now and then, and a word order bent for the sake of the rhyme. You may also hear the same proverb in slightly different forms, since they were passed on by mouth for centuries before collectors wrote them down.

  One is enough to start with. After a trip, try Скрізь [до́бре](word:dobre), а [вдо́ма](word:vdoma) найкра́ще: everywhere is good, but home is best. And when someone corrects your Ukrainian, smile and answer with the one below.
excerpt: Вік живи́ — вік учи́сь. = Live a lifetime, learn a lifetime.
source: Ukrainian folk proverb
links:
  - title: Matvii Nomys's collection of proverbs, printed in 1864
    url: https://archive.org/details/nomis1864
    note: A scan of the old book. It keeps historical spelling, which would mislead a beginner, so do not learn spellings from it.
