title: which-is-cheaper
situation: To be written.
steps:
  - words: [nizh-than, deshevshyi, dorozhchyi, bilshyi, menshyi, doroho, deshevo, znyzhka, vybraty, vybyraty]
