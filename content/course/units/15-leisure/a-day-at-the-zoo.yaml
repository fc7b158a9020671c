title: A day at the zoo
situation: Emma takes Olia and Maksym to the zoo, and tells their mother all about it afterwards.
grammar: past
steps:
  - words: [zoopark, super, navishcho]
