title: A real question
summary: Ask як спра́ви when you have time for the answer.
goals: [family, culture, curiosity]
body: |
  In English, "How are you?" can be just a longer hello. **Як спра́ви?** is more of a real question. You ask it of people you know, and then you wait. A cashier or a waiter would be puzzled by it, so give them до́брий день.

  The answer need not be cheerful. **До́бре** is fine, and **норма́льно** is perhaps the commonest reply of all. It means "all right", with no hint of complaint. **Потро́ху**, "little by little", says that you are getting along. A friend may tell you honestly that things are bad, and that is a sign of trust. Add дя́кую, and return the question.

  Since the full-scale invasion of 2022, the short **Як ти?** has carried more weight. Sent after a night of attacks, it means "Are you safe? I am thinking of you." Answer it promptly.
phrases:
  - Як спра́ви? = How are things?
  - f> Норма́льно, дя́кую. А в те́бе? = All right, thanks. And with you?
  - Потро́ху. = Getting along.
  - f> Як ти? = How are you?
