title: making-an-appointment
situation: Keeping well.
steps:
  - words: [zakhvority, khvority, zastuda, hryp, nezhyt]
  - words: [pryiom, zapysatysia, patsiient, medsestra]
