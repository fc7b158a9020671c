title: Ти or ви?
summary: Who gets which "you", and who may suggest a change.
goals: [family, travel, culture]
body: |
  Say **ви** to any adult you do not know, to staff, to teachers and to your partner's parents. Say **ти** to children, friends and animals. Students and young people at a party often start with ти straight away.

  The two sides need not match. Your partner's mother may soon call you ти while you go on saying ви, perhaps for life. It means that you have become one of the young people of the family. In some families, especially in villages and in the west, people say ви to their own grandparents or parents, with no loss of warmth.

  The older or more senior person offers the switch. Between equals, either may ask **Мо́жна на ти?** Once you have agreed, stay with it, because going back to ви can sound chilly. If you slip, a quick ви́бачте puts it right.
phrases:
  - ^Мо́жна на ти? = May I call you ти?
  - f> Так, звича́йно! = Yes, of course!
  - Перейді́мо на ти. = Let's switch to ти.
  - f> До́бре, дя́кую. А ви? = Fine, thank you. And you?
