title: the-collection
situation: To come.
steps:
  - words: [armiia, zbir, fond, konservovanyi, henerator, aptechka, potrebuvaty, zavdiaky, pidtrymuvaty, rakhuvaty]
