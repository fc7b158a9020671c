title: bitter
situation: To come.
steps:
  - words: [kelykh, horilka, hirko, na-zdorovia, pobazhaty, dolia, pidniaty, molodiata, stsena]
