title: A video call
summary: Tom is back in Canada and calls to swap news and weather, in the past tense.
level: A1
lessons:
  - can-you-hear-me
  - yesterday
  - the-weather
  - first-snow
  - family-news
  - what-a-day
  - did-you-get-my-message
  - i-miss-you
  - after-the-power-cut
  - video-call-review
