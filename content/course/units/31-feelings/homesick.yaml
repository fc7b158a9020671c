title: homesick
situation: To come.
steps:
  - words: [psykholoh, zvyknuty, pidtrymka, doviriaty, povaha, typovyi, kultura, tak-sobi]
