title: On the phone
summary: How calls and messages begin and end.
goals: [family, travel]
body: |
  People answer with **алло́** or **слу́хаю**, "I am listening", and seldom give their name. It is up to the caller to say hello and who they are: **Це Том**. With anyone but close friends, ask next whether it is a good moment.

  Much family life runs through messaging apps, with voice notes, video calls and picture cards for every feast. A bracket or two at the end of a message is a smile that has lost its eyes. If a call drops or a reply is slow, the cause may be a power cut.

  Calls tend to end in a run of small words, such as до́бре, все and **дава́й**. That last one is literally "give", but between friends it is a casual "bye, then". With older people, send greetings to the family and finish with до поба́чення.
phrases:
  - f> Алло́, слу́хаю. = Hello, I am listening.
  - До́брий день, це Том. Вам ^зру́чно говори́ти? = Hello, it's Tom. Is this a good time to talk?
  - f> Вас пога́но чу́ти. = I can't hear you well.
  - Я передзвоню́. = I will ring back.
  - f> Передава́йте всім приві́т! = Say hello to everyone!
