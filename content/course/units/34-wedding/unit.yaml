title: The wedding
summary: The path ends in Hanna's village. Invite the guests, use fond names, give a toast and meet your new relatives.
level: A2
lessons:
  - the-invitations
  - sweet-names
  - the-morning-of
  - the-ceremony
  - bitter
  - new-relatives
  - wedding-review
