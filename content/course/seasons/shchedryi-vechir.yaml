title: The Generous Evening
summary: New Year's Eve with a swallow, a goat and a handful of wheat.
goals: [family, culture, curiosity]
heritage: Ukrainian folk mask
from: 12-27
to: 01-01
body: |
  The last evening of the year is **Ще́дрий ве́чір** (Shchedryi vechir), the Generous Evening, when the table is as full as it can be. It now falls on 31 December. By the old calendar it is 13 January, and some villages keep it then.
pages:
  - title: A song you already know
    body: |
      On this evening singers go from house to house with **щедрі́вки** (shchedrivky), songs that wish the household a rich year. In one of them a **ла́стівка** (lastivka), a swallow, flies in and calls the master out to see his newborn lambs. A swallow in midwinter is odd, and is usually explained by the year having once begun in spring.

      That song is **Ще́дрик** (Shchedryk). Mykola Leontovych arranged its four notes for choir, and a Ukrainian chorus took it to New York's Carnegie Hall in 1922. Later it was given new English words, and you probably know it as Carol of the Bells.
    phrases:
      - f> Ще́дрий ве́чір, до́брий ве́чір! = Generous evening, good evening!
      - Я зна́ю цю пі́сню! = I know this song!
  - title: Malanka and the goat
    body: |
      The evening is also called **Мала́нка** (Malanka), after St Melania, whose day it is. In the village play, Malanka is a young man in a dress, and a dreadful housekeeper who sweeps the rubbish into the room. With her comes **коза́** (koza), a goat in a sheepskin turned inside out. It dances, drops dead and is brought back to life, as the fields will be in spring.

      In Bukovyna, in the south-west, this has grown into a full carnival. Krasnoilsk is famous for its enormous bears made of straw, and Vashkivtsi for its masks. People come home from abroad to take part.
    phrases:
      - Це коза́. = This is a goat.
      - f> Захо́дьте, будь ла́ска! = Come in, please!
  - title: Wheat on the carpet
    body: |
      Supper is everything that Christmas Eve was not, with sausage, roast pork and pancakes. At midnight people raise a glass to **Нови́й рік** (Novyi rik), the New Year, and ring everyone they love.

      Do not plan to sleep late. Early on 1 January, St Basil's day, the sowers arrive. They are traditionally boys, often the family's godsons, with pockets full of grain. They throw it across your floor while reciting a wish for happiness, health and a good crop, and are paid in coins and sweets. It is bad manners to sweep up straight away. You will be finding wheat until Easter.
    phrases:
      - З Нови́м ро́ком! = Happy New Year!
      - f> На ща́стя, на здоро́в'я! = For happiness, for health!
phrases:
  - f> Ще́дрий ве́чір, до́брий ве́чір! = Generous evening, good evening!
  - З Нови́м ро́ком! = Happy New Year!
  - f> На ща́стя, на здоро́в'я! = For happiness, for health!
quiz:
  - id: 1
    say: Я зна́ю цю пі́сню!
    en: I know this song!
    ask: What is he talking about?
    right: A song
    wrong: [A goat, A swallow]
    why: Пі́сня is a song. You may well know Ще́дрик already, as Carol of the Bells.
  - id: 2
    fill: Це _коза́_.
    en: This is a goat.
    wrong:
      ла́стівка: Ла́стівка is the swallow of the song.
      Мала́нка: Мала́нка is the dreadful housekeeper.
    why: Коза́, said "koza", is the goat that dies and comes back to life.
  - id: 3
    meaning: З Нови́м ро́ком!
    en: Happy New Year!
    wrong: [Good evening!, "Come in, please!"]
    why: Нови́й рік is the New Year, and the greeting is literally "with the New Year".
  - id: 4
    say: f> На ща́стя, на здоро́в'я!
    en: For happiness, for health!
    ask: What is she doing?
    right: Wishing you good health
    wrong: [Inviting you to come in, Bidding you good evening]
    why: Ща́стя is happiness and здоро́в'я is health. The sowers say this as they throw their grain.
