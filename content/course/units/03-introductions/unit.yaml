title: Introducing yourself
summary: Tom and Emma meet Oksana's friends. Say who you are, where you are from and where you live.
level: A1
lessons:
  - nice-to-meet-you
  - my-name
  - where-from
  - nationality
  - classmates
  - where-i-live
  - phone-number
  - house-numbers
  - the-language-club
  - introductions-review
