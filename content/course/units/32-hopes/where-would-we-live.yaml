title: where-would-we-live
situation: To come.
steps:
  - words: [maibutnii, pereizhdzhaty, klimat, yevropeiskyi-soiuz, yevropeiskyi, zakordonnyi, ispaniia, naselennia, zhytel]
