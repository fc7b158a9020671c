title: Who, which and whose
summary: Яки́й joins two sentences, and a preposition always goes in front.
pattern:
  name: Forms of "who" and "which"
  uses:
    - reasons: [agreement, nominative, direct-object, dative, instrumental, of, owner, after-v-na, preposition-genitive, preposition-instrumental, preposition-other]
      words: [yakyi]
blocks:
  - text: |
      To say more about a person or a thing, add a comma and **яки́й**. It stands for "who", "which" and "that", and it is never left out.

      Ask two questions. What does it point back to? That gives its **gender and number**. What is its job in its own clause? That gives its **case**. Its endings are an adjective's.
  - table:
      - Case | He | She | They
      - nominative | яки́й | яка́ | які́
      - genitive | яко́го | яко́ї | яки́х
      - dative | яко́му | які́й | яки́м
      - accusative, things | яки́й | яку́ | які́
      - accusative, people | яко́го | яку́ | яки́х
      - instrumental | яки́м | яко́ю | яки́ми
      - locative | яко́му | які́й | яки́х
  - text: |
      The neuter is **яке́** in the nominative and accusative, and otherwise like the masculine. "Whose" is the genitive, usually placed after the thing that is owned.
  - examples:
      - Це по́друга, яка́ живе́ в Оде́сі. = This is a friend who lives in Odesa.
      - Це по́друга, яку́ я запроси́в. = This is a friend that I have invited.
      - Це по́друга, брат яко́ї — співа́к. = This is a friend whose brother is a singer.
  - text: |
      **Watch out.** A preposition never waits until the end, as it can in English. It stands before яки́й or before the question word: **з ким**, **про ко́го**, **для чо́го**.
  - examples:
      - f> З ким ти говори́в? = Who were you talking to?
      - f> Ось буди́нок, у яко́му ми живемо́. = Here is the building that we live in.
exercises:
  - id: 1
    fill: Це сусі́д, _яки́й_ нам допомі́г.
    en: This is the neighbour who helped us.
    wrong:
      яко́го: Яко́го would be someone that an action is done to.
      яко́му: Яко́му would be the one whom we helped.
    why: He did the helping, so it is the nominative.
  - id: 2
    fill: Де су́кня, _яку́_ ти купи́ла?
    en: Where is the dress that you bought?
    wrong:
      яка́: Яка́ would make the dress the buyer.
      яке́: Яке́ is neuter.
    why: Су́кня is feminine, and it is what was bought.
  - id: 3
    fill: Це дру́зі, з _яки́ми_ я вчи́вся.
    en: These are the friends that I studied with.
    wrong:
      яки́м: Яки́м after з is one man.
      яки́х: З яки́х is "from which".
    why: З meaning "with" takes the instrumental, here in the plural.
  - id: 4
    fill: Ось лі́карка, _які́й_ я дзвони́в.
    en: Here is the doctor that I rang.
    wrong:
      яку́: Дзвони́ти takes the dative, not the accusative.
      яка́: Яка́ would make her the caller.
    why: You ring "to" someone, and the feminine dative is які́й.
  - id: 5
    fill: Про _ко́го_ ти ду́маєш?
    en: Who are you thinking about? (informal)
    wrong:
      ким: Ким follows з.
      хто: Хто cannot follow a preposition.
    why: "Про takes the accusative. After a preposition the stress moves: ко́го."
  - id: 6
    fill: Це співа́к, пісні́ _яко́го_ я люблю́.
    en: This is a singer whose songs I love.
    wrong:
      яки́х: The songs belong to one man. Яки́х would be several owners.
      які́: Які́ would point to the songs, not to their owner.
    why: '"Whose" agrees with the owner, співа́к.'
