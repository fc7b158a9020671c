title: At a wedding
summary: A loaf, an embroidered cloth, and why the guests complain that the drink is bitter.
goals: [family, culture, curiosity]
heritage: Ukrainian wedding
body: |
  A couple register their marriage with the state, and many also have a church service, **вінча́ння**, at which crowns are held over their heads or placed on them. The celebration is the **весі́лля**. It may be a dinner for ten, or two days with the whole village. In wartime many couples keep it small.

  Customs differ by region, and each couple picks its own. The groom may have to "buy" the bride from her family at the gate. The parents bless the pair with a **корова́й**, a tall decorated loaf that is later shared among the guests. The couple stand on an embroidered **рушни́к**, and people joke that whoever steps on it first will rule the house. Rings go on the right hand.

  As a guest, bring money in an envelope unless you are told otherwise. Leave the white dress to the bride. An embroidered shirt is always welcome. When someone shouts **Гі́рко!**, "Bitter!", join in: the couple must kiss to make the drink sweet.
phrases:
  - Гі́рко! = Bitter! (the call for a kiss)
  - f> Віта́ю з одру́женням! = Congratulations on your marriage!
  - Ща́стя вам і до́вгих рокі́в ра́зом! = Happiness to you, and many years together!
