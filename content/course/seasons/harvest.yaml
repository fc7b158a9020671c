title: Harvest and bread
summary: The first sheaf, the last sheaf and why bread is never thrown away lightly.
goals: [family, culture, curiosity]
heritage: Ukraine harvest wheat
from: 07-01
to: 07-27
body: |
  July is the month of **жнива́** (zhnyva), the grain harvest. It starts in the south and works its way north, and the tonnes gathered are reported in the news. At the end of it all comes **хліб** (khlib), bread.
pages:
  - title: First sheaf, last sheaf
    body: |
      When grain was cut with sickles, the harvest opened like a holiday. The reapers went out in clean shirts, taking bread and salt, and the first **сніп** (snip), or sheaf, was carried home to the place of honour under the icons.

      At the end, a tuft of stalks was left standing, tied with a ribbon and called the beard. Its grain was shaken onto the ground so that the field would bear again. The reapers plaited a wreath of ears and walked home singing, to a supper at the farmer's expense. Combines do the cutting now, but many farms still finish with a feast.
    phrases:
      - Це пшени́ця. = This is wheat.
      - f> Га́рного врожа́ю! = Have a good harvest!
  - title: Bread is the head of everything
    body: |
      So says the proverb, and **хліб** (khlib) is on the table at nearly every meal. Many people were taught as children never to lay a loaf upside down, and to pick up a dropped piece and kiss it.

      There is grief in this respect as well. In the Holodomor of 1932 and 1933, the Soviet state took the grain and other food from Ukraine's villages, and millions of people starved. Families remember. If an older host saves every crust, or looks pained when bread goes in the bin, that may be why. Take a slice at a time, and finish what you take.
    phrases:
      - Хліб — усьому́ голова́. = Bread is the head of everything.
      - f> Переда́йте хліб, будь ла́ска. = Pass the bread, please.
  - title: Bread and salt
    body: |
      An honoured guest is met at the door with a round loaf on an embroidered cloth, and a little dish of **сіль** (sil), salt, on top. If that guest is you, bow your head, break off a small piece, dip it in the salt and eat it.

      The grandest loaf is the wedding **корова́й** (korovai), covered in birds, flowers and ears of wheat made of dough. By custom it is baked by happily married women, and every guest gets a share. The everyday round loaf is a **паляни́ця** (palianytsia). People from Russia rarely say it as Ukrainians do, so in 2022 the word served as a password.
    phrases:
      - f> Ласка́во про́симо! = Welcome!
      - Дя́кую за хліб і сіль. = Thank you for the bread and salt.
phrases:
  - f> Переда́йте хліб, будь ла́ска. = Pass the bread, please.
  - f> Ласка́во про́симо! = Welcome!
  - Хліб — усьому́ голова́. = Bread is the head of everything.
quiz:
  - id: 1
    say: f> Га́рного врожа́ю!
    en: Have a good harvest!
    ask: What is she doing?
    right: Wishing you a good crop
    wrong: [Asking you for the bread, Welcoming you as a guest]
    why: Врожа́й is the crop, and this wish suits a farmer or anyone with a vegetable patch.
  - id: 2
    fill: f> Переда́йте _хліб_, будь ла́ска.
    en: Pass the bread, please.
    wrong:
      сіль: Сіль is salt.
      сніп: Сніп is a sheaf.
    why: Хліб, said "khlib", is bread.
  - id: 3
    say: f> Ласка́во про́симо!
    en: Welcome!
    ask: When would you hear this?
    right: When guests arrive
    wrong: [When grain is cut, When dinner ends]
    why: Ласка́во про́симо means "welcome". An honoured guest hears it with the bread and salt.
  - id: 4
    say: Корова́й.
    en: A ceremonial loaf.
    ask: What is this?
    right: A wedding loaf
    wrong: [A harvest wreath, A sheaf of wheat]
    why: The корова́й is the decorated wedding loaf. The everyday one is a паляни́ця.
