title: School days
situation: A June weekend in Hanna and Petro's village. Say what you used to do, hear the family's stories, and tell your own.
steps:
  - words: [shkoliar, doshka, virsh, napamiat, vholos, svaryty, krychaty, nenavydity, hurtozhytok, inkoly]
