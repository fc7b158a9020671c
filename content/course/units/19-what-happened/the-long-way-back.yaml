title: the-long-way-back
situation: To come.
steps:
  - words: [podorozh, potiah, pasazhyr, prybuty, zapiznytysia, vstyhnuty, raptom, na-shchastia, doba, statysia]
