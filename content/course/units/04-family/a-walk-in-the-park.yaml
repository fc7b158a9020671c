title: A walk in the park
situation: A runaway dog brings Tom a stranger's umbrella, and its owner stays for a chat about family.
grammar: possessives
steps:
  - words: [spravdi, khiba, zh]
