title: The Green Holidays
summary: Branches on the gate, herbs on the floor and a borshch that is not red.
goals: [family, culture, curiosity]
heritage: Ukrainian village cottage
from: 05-22
to: easter+50
body: |
  Seven weeks after Easter comes Pentecost, which Ukrainians call **Трі́йця** (Triitsia), Trinity, or **Зеле́ні свя́та** (Zeleni sviata), the Green Holidays. It moves with Easter, so the old and new calendars agree on it. Summer starts here.
pages:
  - title: Bring the wood indoors
    body: |
      On the Saturday before the feast, people fix fresh branches of lime, maple or ash to gates, doors and window frames. Floors are strewn with sweet flag, a scented reed from the riverbank, along with lovage and **м'я́та** (miata), mint. Every step crushes a few leaves, and the whole house smells like a meadow.

      Churches are decked in the same way, and the priests often wear green. In cities, bunches of herbs are sold at markets and by the metro. The greenery was believed to protect the home, and some people still dry it afterwards and keep it.
    phrases:
      - Із Зеле́ними свя́тами! = Happy Green Holidays!
      - f> Як га́рно па́хне! = What a lovely smell!
      - Це м'я́та. = This is mint.
  - title: Mind the water
    body: |
      In folk belief, these were the days when a **руса́лка** (rusalka) might leave her river. Dictionaries call her a mermaid, but she has no tail. She is the spirit of a drowned girl, who swings in the trees, dances in the rye and tickles careless passers-by to death. People stayed out of the water that week and carried bitter wormwood, which she cannot bear.

      Behind the tales lies a gentler idea, that the dead are close by when everything is growing. On the Saturday many families remember their own in church, and in some regions they take green branches to the graves.
    phrases:
      - f> Це руса́лка. = That is a water spirit.
      - Обере́жно, там рі́чка! = Careful, there is a river over there!
  - title: Green borshch
    body: |
      By early summer last year's beetroot is tired, and the garden is full of **щаве́ль** (shchavel), sorrel. So the pot changes colour. **Зеле́ний борщ** (zelenyi borshch) is a light broth with potato and handfuls of sorrel, which makes it pleasantly sour. Some cooks add young nettles. It is served with hard-boiled egg and sour cream.

      The other treat of these weeks is new potatoes, boiled and tossed with butter, garlic and a great deal of dill. For pudding there is **полуни́ця** (polunytsia), strawberries, which are sold by the bucket at the roadside while their short season lasts.
    phrases:
      - Зеле́ний борщ, будь ла́ска. = Green borshch, please.
      - f> Я люблю́ полуни́цю. = I love strawberries.
phrases:
  - Із Зеле́ними свя́тами! = Happy Green Holidays!
  - f> Як га́рно па́хне! = What a lovely smell!
  - Зеле́ний борщ, будь ла́ска. = Green borshch, please.
quiz:
  - id: 1
    meaning: f> Як га́рно па́хне!
    en: What a lovely smell!
    wrong: [Happy Green Holidays!, I love strawberries!]
    why: Па́хне means "it smells". Say it as you step onto a floor strewn with herbs.
  - id: 2
    say: f> Це руса́лка.
    en: That is a water spirit.
    ask: What is she pointing out?
    right: A water spirit
    wrong: [A green branch, A scented herb]
    why: A руса́лка is the spirit who was said to leave her river in these days.
  - id: 3
    say: f> Я люблю́ полуни́цю.
    en: I love strawberries.
    ask: Which food is she talking about?
    right: Strawberries
    wrong: [New potatoes, Green borshch]
    why: Полуни́ця is strawberries, and it ends in -ю after люблю́, "I love".
  - id: 4
    fill: Це _м'я́та_.
    en: This is mint.
    wrong:
      рі́чка: Рі́чка is a river.
      полуни́ця: Полуни́ця is strawberries.
    why: М'я́та, said "miata", is mint.
