title: signing-the-lease
situation: To come.
steps:
  - words: [dohovir, pidpysaty, komunalna-posluha, zaplatyty, pravylo, termin, krim, dozvolyty, vlasnyi, pereikhaty]
