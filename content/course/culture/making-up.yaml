title: Saying sorry
summary: Which word to choose, and how a quarrel is ended.
goals: [family, culture]
body: |
  Ukrainians say sorry less often than the British or Canadians do, and mostly when they are at fault. **Перепро́шую** or **ви́бачте** will do for a trodden foot. For a real hurt, say **проба́ч мені́** or **ви́бач мені́**, and name what you did. The usual answer is **нічо́го страшно́го**.

  You will also hear вибача́юся. Teachers frown on it, since it sounds as if you were excusing yourself.

  Disagreement can sound blunter than in English. A plain "no, that's wrong" between friends or relatives is seldom meant to wound.

  Small children make up by hooking their little fingers together and chanting a rhyme. Adults have a day for it: on the last Sunday before Lent, Forgiveness Sunday, many people ask their family and friends to forgive them for the past year.
phrases:
  - Проба́ч мені́, я помили́вся. = Forgive me, I was wrong.
  - f> Не се́рдься, це я ви́нна. = Don't be angry, it is my fault.
  - f> Нічо́го страшно́го, я не обража́юся. = It's all right, I am not offended.
