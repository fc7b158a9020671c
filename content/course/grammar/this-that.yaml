title: This and that
summary: Цей points at something near, той at something further off.
pattern:
  name: Forms of "this" and "that"
  uses:
    - reasons: [agreement]
      words: [tsei, toi]
blocks:
  - text: |
      **Цей** светр is "this jumper", the one in your hand. **Той** светр is "that jumper", over on the shelf. Like мій, both match the thing they point at. So does **таки́й**, "one like this" or "such a".
  - table:
      - Goes with | this | that | such
      - він words | цей | той | таки́й
      - вона́ words | ця | та | така́
      - воно́ words | це | те | таке́
      - plurals | ці | ті | такі́
  - text: |
      When a feminine thing is what you want or take, ця becomes **цю** and та becomes **ту**.
  - examples:
      - Скі́льки ко́штує цей светр? = How much is this jumper?
      - f> Покажі́ть, будь ла́ска, ту су́кню. = Please show me that dress.
      - У вас ^є така́ соро́чка? = Do you have a shirt like this?
  - text: |
      **Watch out.** The **це** that means "this is" never changes, and makes a whole sentence. **Цей** and **ця** only pick one thing out, and the sentence goes on.
  - examples:
      - Це нова́ ку́ртка. = This is a new jacket.
      - Ця ку́ртка нова́. = This jacket is new.
exercises:
  - id: 1
    fill: _Цей_ светр те́плий.
    en: This jumper is warm.
    wrong:
      Ця: Ця is for feminine words, such as ша́пка.
      Той: Той means that, the one further off.
      Та: Та means that, and is for feminine words.
    why: Светр is masculine and near, so it takes цей.
  - id: 2
    fill: Скі́льки ко́штує _ця_ футбо́лка?
    en: How much is this T-shirt?
    wrong:
      цей: Цей is for masculine words.
      цю: Цю is for a thing you want or take. Here the T-shirt does the costing.
    why: Футбо́лка is feminine, so it takes ця.
  - id: 3
    fill: Я хо́чу примі́ряти _ту_ су́кню.
    en: I want to try on that dress.
    wrong:
      та: Су́кню has changed its ending, and та has to follow.
      цю: Цю means this, the one near you.
      ця: Ця means this, and has not changed along with су́кню.
    why: The dress is what you try on, so та су́кня becomes ту су́кню.
  - id: 4
    fill: _Ці_ штани́ до́вгі.
    en: These trousers are long.
    wrong:
      Цей: Цей is for one masculine thing.
      Ті: Ті means those.
      Той: Той means that, and is for one masculine thing.
    why: Штани́ is plural, so it takes ці.
  - id: 5
    fill: _Це_ моя́ ша́пка.
    en: This is my hat.
    wrong:
      Цю: Цю picks out a hat that you want or take.
      Цей: Цей picks out a masculine thing. It does not mean this is.
    why: '"This is" is always це, whatever the gender of the thing.'
  - id: 6
    fill: _Те_ пальто́ дороге́.
    en: That coat is expensive.
    wrong:
      Той: Той is for masculine words.
      Та: Та is for feminine words.
    why: Пальто́ is neuter, so that is те.
