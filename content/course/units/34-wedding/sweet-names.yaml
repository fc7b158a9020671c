title: sweet-names
situation: To come.
steps:
  - words: [kokhanyi, kokhannia, liubyi, sonechko, matusia, tatus, donechka, synochok, khvylynka, trishky]
