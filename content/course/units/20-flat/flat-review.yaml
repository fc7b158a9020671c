title: "Review: the housewarming"
situation: Oksana's parents come to see the flat, and Vasyl inspects everything.
grammar: plural-cases
review: true
steps:
  - dialogue: The inspection
    lines:
      - Іри́на> Яка́ за́тишна віта́льня! І крі́сло зру́чне. На яки́й те́рмін ви оренду́єте? = What a cosy living room! And the armchair is comfortable. How long are you renting for?
      - Окса́на> Підписа́ли до́говір на рік. Комуна́льні по́слуги окре́мо. = We signed a lease for a year. Utilities are extra.
      - Васи́ль> Хто пові́сив цю дерев'я́ну поли́цю? І чому́ в кутку́ відро́? = Who hung this wooden shelf? And why is there a bucket in the corner?
      - Том> Я, і вона́ до́сі ви́сить! А відро́ — це вже тради́ція. Ми так познайо́милися із сусі́дами. = I did, and it's still up! And the bucket is a tradition by now. That's how we met the neighbours.
      - Васи́ль> Тоді́ тре́ба ви́пити! Хай у вас бу́де вла́сний дах, а під ним — мир і любо́в. Бу́дьмо! = Then we must drink to it! May you have a roof of your own, and peace and love under it. Cheers!
      - Іри́на> А де ковбаса́? Я ж поста́вила тарі́лку на ту́мбочку, по́ряд із ва́зою. = But where's the sausage? I put the plate on the cabinet, next to the vase.
      - Том> Її́ з'їв госпо́дар. Це не про́ти пра́вил. = The master of the house has eaten it. It isn't against the rules.
  - id: 1
    meaning: f> Господи́ня дозво́лила все, крім шу́му вночі́.
    en: The landlady has allowed everything except noise at night.
    wrong:
      - The landlady has allowed everything except guests at night.
      - The landlady has forgotten everything except noise at night.
      - The landlady has forgotten everything except guests at night.
    why: Крім takes the genitive, шу́му.
    grammar: genitive
  - id: 2
    listen: Ма́йстер ремонту́є розе́тки в сусі́дньому буди́нку.
    en: The repairman is fixing the sockets in the building next door.
    wrong:
      - Ма́йстер ремонту́є розе́тки у вла́сному буди́нку.
      - Ма́йстер ремонту́є кра́ни в сусі́дньому буди́нку.
      - Ма́йстер ремонту́є кра́ни у вла́сному буди́нку.
    why: Сусі́дній is soft, so its locative is сусі́дньому.
    grammar: locative
  - id: 3
    fill: В _оголо́шеннях_ рі́дко пи́шуть про дах.
    en: They rarely write about the roof in adverts.
    wrong:
      оголо́шенням: Оголо́шенням is the dative plural.
      оголо́шеннями: Оголо́шеннями follows між or з.
    why: After в for a place, the plural ends in -ях here.
  - id: 4
    tiles: Пес пенсіоне́рки <спить ~ на ки́лимі>.
    en: The pensioner's dog is sleeping on the rug.
    extra: [ки́лимом, пса]
    why: The owner follows in the genitive, and на takes the locative.
    also:
      - На ки́лимі <спить ~ пес пенсіоне́рки>.
    grammar: genitive
  - id: 5
    type: (Ми) попроси́ли (сусі́да|на́шого сусі́да) відремонтува́ти кран, (бо|тому́ що) він злама́вся.
    en: We asked the neighbour to fix the tap, because it had broken. (a man)
    why: You want a result, so the infinitive is perfective.
    also:
      - (Ми) (попроси́ли|проси́ли) сусі́да (відремонтува́ти|пола́годити|поремонтува́ти) кран, (бо|тому́ що) (він|той) (злама́вся|полама́вся|зіпсува́вся).
      - (Ми) попроси́ли, щоб сусі́д (відремонтува́в|пола́годив) кран, (бо|тому́ що) (він|той) (злама́вся|полама́вся|зіпсува́вся).
      - (Ми) попроси́ли (сусі́да|на́шого сусі́да) відремонтува́ти кран, а́дже він злама́вся.
    grammar: past-aspect
  - id: 6
    say: f> Я запроси́ла де́кілька по́друг і купи́ла па́ску.
    en: I invited several friends and bought Easter bread.
    ask: Who is coming?
    right: Several of her friends
    wrong:
      - Several of her neighbours
      - Two of her friends
      - Two of her neighbours
    why: Де́кілька takes the genitive plural, по́друг.
  - id: 7
    fill: Зі сте́лі _тече́_ вода́, принеси́ відро́!
    en: Water is leaking from the ceiling, bring a bucket!
    wrong:
      течу́ть: Течу́ть is for several things, but вода́ is one.
      текла́: Текла́ is the past.
    why: The к of текти́ becomes ч in the present.
    grammar: first-conjugation
  - id: 8
    type: Ви́мкни му́зику, (бо|тому́ що) шум заважа́є сусі́дам.
    en: Turn off the music, because the noise is disturbing the neighbours. (informal)
    why: Заважа́ти takes the dative plural, сусі́дам.
    also:
      - (Ви́мкни|Ви́ключи) (|будь ла́ска) му́зику, (бо|тому́ що) (|цей) (шум|га́лас) (<заважа́є ~ сусі́дам>|турбу́є сусі́дів).
      - Ви́мкни му́зику, (бо|тому́ що) сусі́дам заважа́є (шум|га́лас).
      - Ви́мкни му́зику, а́дже шум заважа́є сусі́дам.
    mistakes:
      Ви́мкни му́зику, бо шум заважа́є сусі́дів: Заважа́ти takes the dative, so the ending is -ам.
  - id: 9
    tiles: (Я) пові́сив мо́крий рушни́к над ва́нною.
    en: I hung the wet towel above the bath.
    extra: [ви́сів, ва́нні]
    why: Пові́сив is what you did, and над keeps the instrumental.
    also:
      - (Я) пові́сив над ва́нною мо́крий рушни́к.
      - Мо́крий рушни́к (я) пові́сив над ва́нною.
      - Над ва́нною (я) пові́сив мо́крий рушни́к.
      - (Я) мо́крий рушни́к пові́сив над ва́нною.
    grammar: place-prepositions
  - id: 10
    fill: Тут те́мно. Мо́жна _ввімкну́ти_ сві́тло?
    en: It is dark here. May I turn on the light?
    wrong:
      ви́мкнути: Ви́мкнути is to turn off.
      відчини́ти: Відчини́ти is for doors and windows.
    why: Увімкну́ти is spelt ввімкну́ти after a vowel.
    grammar: modals
  - id: 11
    type: (Ми) познайо́милися із сусі́дами й запроси́ли їх на чай.
    en: We met the neighbours for the first time and invited them for tea.
    why: Познайо́митися already means "for the first time", and takes з with the instrumental.
    also:
      - (Ми) ((|впе́рше) познайо́милися|впе́рше зустрі́лися) із сусі́дами й (запроси́ли (їх)|їх запроси́ли|покли́кали їх) на чай.
      - (Ми) (познайо́милися|зустрі́лися) (впе́рше із сусі́дами|із сусі́дами впе́рше) й запроси́ли їх на чай.
      - (Ми) <впе́рше ~ зустрі́ли сусі́дів> і запроси́ли їх на чай.
      - (Ми) (впе́рше (поба́чили|зустрі́ли) сусі́дів|(поба́чили|зустрі́ли) сусі́дів упе́рше) і запроси́ли (їх) на чай.
  - id: 12
    tiles: Господи́ня дозво́лила орендува́ти кварти́ру на коро́ткий те́рмін.
    en: The landlady has allowed us to rent the flat for a short term.
    extra: [те́рміном, дозво́лив]
    why: На and the accusative say for how long.
    also:
      - Господи́ня дозво́лила <орендува́ти кварти́ру ~ на коро́ткий те́рмін>.
      - Господи́ня дозво́лила орендува́ти на коро́ткий те́рмін кварти́ру.
    grammar: accusative
  - id: 13
    tiles: У сусі́дньому буди́нку є де́кілька варіа́нтів.
    en: There are several options in the building next door.
    extra: [варіа́нти, сусі́дній]
    why: Де́кілька takes the genitive plural, варіа́нтів.
    also:
      - Є де́кілька варіа́нтів у сусі́дньому буди́нку.
      - Де́кілька варіа́нтів є у сусі́дньому буди́нку.
  - id: 14
    type: (Ми) підписа́ли до́говір і (тепе́р) оренду́ємо за́тишну кварти́ру.
    en: We signed the lease, and now we rent a cosy flat.
    why: The signing is done, so it is perfective. The renting goes on.
    also:
      - (Ми) підписа́ли (до́говір|до́говір оре́нди|контра́кт|уго́ду), (і|а) (тепе́р|за́раз) (|ми) (оренду́ємо|винайма́ємо|найма́ємо|зніма́ємо) за́тишну кварти́ру.
    grammar: past-aspect
