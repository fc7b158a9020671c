title: Calls and messages
summary: Pass on what someone said, move an appointment, get your phone working and keep up with the family chat.
level: A2
lessons:
  - he-said-that
  - ask-whether
  - my-phone-is-dead
  - the-family-chat
  - calling-the-helpline
  - on-the-radio
  - messages-review
