title: Epiphany and the blessing of water
summary: A cross of ice, a bottle of holy water and the last feast of the winter holidays.
goals: [family, culture, curiosity]
heritage: Ukraine winter village church
from: 01-02
to: 01-07
body: |
  **Водо́хреще** (Vodokhreshche) recalls the baptism of Christ in the Jordan and closes the twelve days of Christmas. It now falls on 6 January. Until the calendar change of 2023 it was 19 January, and some families and parishes still keep that day.
pages:
  - title: The hungry supper
    body: |
      The day before the feast is a fast, and it ends in a meatless supper like a smaller Christmas Eve. At its centre is **кутя́** (kutia), boiled wheat with honey and poppy seed. This is its last appearance of the winter, and because people have waited all day for it, the evening is called **Голо́дна кутя́**, the hungry kutia.

      Beside it there may be beans, fish, dumplings with cabbage, and **узва́р** (uzvar), a drink of dried apples and pears. In parts of the west, children go from door to door afterwards, singing for sweets.
    phrases:
      - f> Це кутя́. = This is kutia.
      - Я ду́же голо́дний. = I am very hungry.
  - title: Down to the river
    body: |
      On the day itself, priests bless **вода́** (voda), water. In a town this may happen in the churchyard, among rows of bottles and jugs. In many villages everyone walks to the river, where in a hard winter a cross is cut from the ice and stood upright. An old custom is to stain it red with beetroot.

      People carry the water home, take a sip before eating and sprinkle every room. The rest is kept all year. In the west the feast is simply called **Йорда́н**, Jordan, and the river turns up in the reply to the day's greeting.
    phrases:
      - Христо́с охрести́вся! = Christ is baptised!
      - f> У рі́чці Йорда́ні! = In the river Jordan!
      - Це свяче́на вода́. = This is holy water.
  - title: Do I have to get in?
    body: |
      You have probably seen the pictures: a hole in the ice, and a queue of people in swimming costumes waiting to duck under three times. It looks ancient, but bathing in crowds has become popular only in recent decades. The church does not ask it of anyone, and priests repeat every year that it washes away no sins.

      Icy water is a real strain on the heart, and most Ukrainians stay on the bank in their coats. If you are invited in, a cheerful **ні, дя́кую** (ni, diakuiu) is all you need. Offer to hold the towel and the tea.
    phrases:
      - f> Вода́ холо́дна! = The water is cold!
      - Ні, дя́кую! = No, thank you!
      - f> Ось гаря́чий чай. = Here is some hot tea.
phrases:
  - З Водо́хрещем! = Happy Epiphany!
  - Христо́с охрести́вся! = Christ is baptised!
  - f> У рі́чці Йорда́ні! = In the river Jordan!
quiz:
  - id: 1
    say: f> Це кутя́.
    en: This is kutia.
    ask: What is she serving?
    right: Boiled wheat
    wrong: [Fried fish, Stewed fruit]
    why: Кутя́ is sweet boiled wheat, eaten for the last time that winter on the eve of Epiphany.
  - id: 2
    meaning: f> Вода́ холо́дна!
    en: The water is cold!
    wrong: [This is kutia!, I am very hungry!]
    why: Вода́ is water, and холо́дна says that it is cold.
  - id: 3
    say: Христо́с охрести́вся!
    en: Christ is baptised!
    ask: What is the reply to this greeting?
    right: У рі́чці Йорда́ні!
    wrong:
      Воі́стину воскре́с!: That answers the Easter greeting.
      Геро́ям сла́ва!: That answers "Glory to Ukraine".
    why: The reply says where Christ was baptised, in the river Jordan.
  - id: 4
    listen: Ні, дя́кую!
    en: No, thank you!
    wrong: ["Так, дя́кую!", "Ні, хо́лодно!", "Так, хо́лодно!"]
    why: Ні is "no" and дя́кую is "thank you". Nobody has to get into the water.
