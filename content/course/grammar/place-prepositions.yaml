title: Above, under, behind and between
summary: Five prepositions that say where something is, all with the instrumental.
blocks:
  - text: |
      В and на take the locative to say where something is. These five take the **instrumental** instead.
  - table:
      - Word | Meaning | Where?
      - над | above | над столо́м
      - під | under | під лі́жком
      - пе́ред | in front of | пе́ред буди́нком
      - за | behind | за ша́фою
      - між | between | між ві́кнами
  - examples:
      - Поли́ця ви́сить над столо́м. = The shelf hangs above the table.
      - f> Розе́тка між лі́жком і ту́мбочкою. = The socket is between the bed and the bedside table.
  - text: |
      For **where to**, під and за usually take the **accusative**, as в and на do. Над, пе́ред and між usually keep the instrumental, even with movement.
  - examples:
      - Кіт спить за дива́ном. = The cat is sleeping behind the sofa.
      - Кіт побі́г за дива́н. = The cat ran behind the sofa.
      - f> Пові́сь карти́ну над лі́жком. = Hang the picture above the bed.
  - text: |
      Before мно́ю, three of them gain a vowel: на́ді мно́ю, пі́ді мно́ю and пе́реді мно́ю.

      **Watch out.** Not every word of place takes the instrumental. **Бі́ля** (near) and **навпро́ти** (opposite) take the genitive. And за столо́м is the usual way to say "at the table".
exercises:
  - id: 1
    fill: Ла́мпа ви́сить над _столо́м_.
    en: The lamp hangs above the table.
    wrong:
      столі́: Столі́ follows на.
      стола́ми: Стола́ми is the plural.
    why: Над takes the instrumental.
  - id: 2
    fill: Пес спить _під_ лі́жком.
    en: The dog is sleeping under the bed.
    wrong:
      над: Над is above.
      за: За is behind.
      пе́ред: Пе́ред is in front of.
    why: Під is under.
  - id: 3
    fill: М'яч упа́в за _ша́фу_.
    en: The ball fell behind the wardrobe.
    wrong:
      ша́фі: Ша́фі follows у or на.
      ша́фи: Ша́фи follows бі́ля.
    why: The ball went somewhere, so за takes the accusative.
  - id: 4
    fill: Крі́сло стої́ть між вікно́м і _поли́цею_.
    en: The armchair stands between the window and the shelf.
    wrong:
      поли́ці: Поли́ці follows на or бі́ля.
      поли́цями: Поли́цями is the plural.
    why: Both nouns after між are in the instrumental.
  - id: 5
    fill: Ми живемо́ навпро́ти _па́рку_.
    en: We live opposite the park.
    wrong:
      па́рком: Па́рком follows за or пе́ред.
      парк: The dictionary form cannot follow навпро́ти.
    why: Навпро́ти takes the genitive.
  - id: 6
    fill: Пе́ред _двери́ма_ лежи́ть ки́лим.
    en: There is a rug in front of the door.
    wrong:
      двере́й: Двере́й follows бі́ля.
      две́рях: Две́рях follows у or на.
    why: Пе́ред takes the instrumental, and that of две́рі is двери́ма.
