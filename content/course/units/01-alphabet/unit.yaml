title: The alphabet
summary: Read all 33 letters through real words, then try them on the signs of a Kyiv street.
level: A1
lessons:
  - first-letters
  - false-friends
  - new-shapes
  - hushing-letters
  - soft-letters
  - last-letters
  - word-stress
  - street-signs
  - at-the-food-court
  - alphabet-review
