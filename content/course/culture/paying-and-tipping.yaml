title: Who pays?
summary: Inviting, splitting the bill and leaving a tip.
goals: [travel, family]
body: |
  The bill usually comes only when you ask for it. The waiter will want to know **Ка́рткою чи готі́вкою?**, "By card or in cash?" Cards and phones work almost everywhere in towns, but keep some cash for markets, villages and power cuts.

  Whoever invites often expects to pay, and **Я пригоща́ю** makes it plain: "It's my treat." Friends commonly split the bill, so say **окре́мо** early if you want separate ones. Your partner's parents may not hear of a guest paying. Offer sincerely, give in gracefully, and invite them next time.

  A tip, **чайові́**, is voluntary. About ten per cent is usual for table service. Leave it in cash, or use the QR code that many places print on the bill. At a counter, there may just be a jar for change.
phrases:
  - Раху́нок, будь ла́ска. = The bill, please.
  - f> Ка́рткою чи готі́вкою? = By card or in cash?
  - Я пригоща́ю. = It's my treat.
  - f> Мо́жна заплати́ти окре́мо? = May we pay separately?
  - Ре́шти не тре́ба. = Keep the change.
