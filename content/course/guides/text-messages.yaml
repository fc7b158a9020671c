order: 8
title: Reading the family chat
summary: Missing words, stray brackets and the two-word message that matters most.
body: |
  A [повідо́млення](word:povidomlennia), a message, may be the first real Ukrainian that anyone writes just for you. It will be short, and it will break a few rules.

  ## What is left out

  Capitals and full stops go first, and then the pronouns, since a verb's ending already shows who is meant. [Ї́ду](word:yikhaty) is a complete message: I am on my way. So are [чека́ю](word:chekaty), I am waiting, and [вже](word:vzhe) [вдо́ма](word:vdoma), home now. A question may differ from a statement only by its question mark, so look for one before you answer.

  ## What is put in

  A closing bracket is a smile without its eyes, and several in a row are laughter. Opening brackets are sad. A lone [плюс](word:plius) sign means "got it" or "count me in".

  Words get clipped as well. **Ок** needs no translation. **Норм** is "fine", **дя́ки** is a breezy [дя́кую](word:diakuvaty), and **хв** after a number stands for [хвили́н](word:khvylyna), minutes. Keep these for friends, and write to older relatives in full.

  ## A typical exchange

  > [Приві́т](word:pryvit)) ти [де](word:de)?

  > У [метро́](word:metro), [бу́ду](word:buty) [че́рез](word:cherez) 10 хв

  > Ок. [Купи́](word:kupyty) [хліб](word:khlib)

  That is: Hi, where are you? On the metro, I'll be there in ten minutes. OK, buy some bread. Notice that бу́ду, "I will be", is enough for "I will be there".

  ## The message that matters

  Since 2022, [як](word:yak) [ти](word:ty)? has come to mean much more than "how are you?" After a night of air raids it asks whether you are safe, and people say that it is another way to write "I love you". Answer it promptly. [Усе́](word:ves) [до́бре](word:dobre), all is well, is enough. If your own message goes unanswered, remember that there may be no [сві́тло](word:svitlo), literally "light" and so electricity, or no [зв'язо́к](word:zviazok), signal.

  ## Signing off

  Friends and family end with [обійма́ю](word:obiimaty), "I hug you", or [цілу́ю](word:tsiluvaty), "I kiss you". [Бережи́](word:berehty) [себе́](word:sebe) means take care of yourself.
excerpt: "Сло́во не горобе́ць: ви́летить — не спійма́єш. = A word is not a sparrow: once it flies out, you will not catch it."
source: Ukrainian folk proverb
