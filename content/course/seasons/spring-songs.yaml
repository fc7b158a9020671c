title: Calling in the spring
summary: Round dances, birds made of bread and the return of the storks.
goals: [culture, curiosity]
heritage: Ukrainian village spring
from: easter-48
to: easter-15
body: |
  In the old village year, **весна́** (vesna), spring, did not simply arrive. It had to be invited, loudly and out of doors. The songs that did the job are still sung by choirs and in nursery schools.
pages:
  - title: Songs for the thaw
    body: |
      **Весня́нки** (vesnianky) are spring songs, and among the oldest that Ukrainians have. As the snow went, girls climbed a hill or gathered by the river and sang to the spring as if she were a guest on the road, asking what she had brought them. They used a bright, open voice that could carry to the next village.

      Many of the songs are also games, danced in a ring or a winding chain, with actions for sowing millet or poppies. In the west they are called **гаї́вки** (haivky) and are saved for Easter, when they are danced beside the church.
    phrases:
      - f> Весна́ прийшла́! = Spring has come!
      - Яка́ га́рна пі́сня! = What a beautiful song!
  - title: Larks from the oven
    body: |
      Birds were said to spend the winter in **ви́рій** (vyrii), a warm land far away, and to bring the spring back with them. To hurry them along, families baked **жа́йворонки** (zhaivoronky), larks. The day for it is the feast of the Forty Martyrs, now 9 March and formerly 22 March.

      They are easy to make. Roll a piece of bread dough into a rope and tie it in a knot. Pinch one end into a beak, cut the other into tail feathers and add raisins for eyes. Children ran outside holding them high, called to the real birds, and then ate them.
    phrases:
      - Це жа́йворонок. = This is a lark.
      - f> Пташки́ співа́ють. = The birds are singing.
  - title: The neighbour on the roof
    body: |
      In March or early April, **леле́ка** (leleka), the white stork, comes back from Africa, usually to the same nest as last year. You will see these great heaps of sticks on roofs, water towers and electricity poles. Power companies put up platforms to keep them clear of the wires.

      A nest is held to bring luck and peace to the house, and destroying one is close to unthinkable. The first stork of the year is news, to be photographed and sent to the family. If you see yours in flight, so the saying goes, you have a lively, healthy year ahead.
    phrases:
      - f> Диви́сь, леле́ка! = Look, a stork!
      - Це на ща́стя. = That means good luck.
phrases:
  - f> Весна́ прийшла́! = Spring has come!
  - Яка́ га́рна пі́сня! = What a beautiful song!
  - Це на ща́стя. = That means good luck.
quiz:
  - id: 1
    meaning: f> Весна́ прийшла́!
    en: Spring has come!
    wrong: ["Look, a stork!", That means luck!]
    why: Весна́ is spring, and you can hear it again in весня́нки, spring songs.
  - id: 2
    say: Це жа́йворонок.
    en: This is a lark.
    ask: What is he showing you?
    right: A lark
    wrong: [A stork, A swallow]
    why: Жа́йворонок is a lark. Larks are baked from a knot of dough, to call the real birds home.
  - id: 3
    fill: f> Диви́сь, _леле́ка_!
    en: Look, a stork!
    wrong:
      весна́: Весна́ is spring.
      пі́сня: Пі́сня is a song.
    why: Леле́ка, said "leleka", is the stork.
  - id: 4
    listen: Це на ща́стя.
    en: That means good luck.
    wrong:
      Це на свя́то.: That is "this is for the holiday".
      Це на за́втра.: That is "this is for tomorrow".
    why: На ща́стя is "for luck", which is what a stork's nest is said to bring.
