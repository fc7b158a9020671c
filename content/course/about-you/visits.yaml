title: Visits
order: 10
prompt: Have you been to Ukraine?
questions:
  been:
    after: yesterday
    ask: Ви вже ^були́ в Украї́ні? = Have you been to Ukraine?
    grammar: past
    why: 'The past follows the speaker: a man says був, and a woman була́.'
    extra: [були́]
options:
  not-yet:
    label: Not yet
    been: (|Ні,) ((я) ще (|ніко́ли) <не (був/була́) ~ (в Украї́ні)>|ще ні). = I have not been to Ukraine yet.
  once:
    label: Once
    been: (|Так,) ((я) (|вже) <(був/була́) в Украї́ні ~ (оди́н) раз>|(я (був/була́)|(був/була́)|) оди́н раз). = I have been to Ukraine once.
  twice:
    label: Twice
    been: (|Так,) ((я) (|вже) <(був/була́) в Украї́ні ~ (два ра́зи|дві́чі)>|(я (був/була́)|(був/була́)|) (два ра́зи|дві́чі)). = I have been to Ukraine twice.
  often:
    label: Many times
    been: (|Так,) ((я) (|вже) <(був/була́) в Украї́ні ~ бага́то разі́в>|(я (був/була́)|(був/була́)|) бага́то разі́в). = I have been to Ukraine many times.
  lived:
    label: I used to live there
    been:
      say: (|Так,) (я) (|рані́ше) (жив/жила́) в Украї́ні. = I used to live in Ukraine.
      why: 'The past follows the speaker: a man says жив, and a woman жила́.'
