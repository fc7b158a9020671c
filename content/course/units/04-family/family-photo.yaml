title: This is our family
situation: Oksana takes a photo off the shelf and tells Tom who is who before he meets them.
grammar: gender
steps:
  - words: [rodyna, nash, fotohrafiia, na]
  - id: 1
    meaning: Це на́ша роди́на.
    en: This is our family.
    wrong:
      - This is your family.
      - This is our grandmother.
      - This is your grandmother.
    why: Роди́на is the family with all its relatives, and наш becomes на́ша to match it.
    culture: family-words
  - id: 2
    listen: Хто це на фо́то?
    en: Who is that in the photo?
    wrong:
      Що це на фо́то?: Що asks about a thing. Хто asks about a person.
      Хто ще на фо́то?: With ще this asks who else is in the photo.
      Що ще на фо́то?: That asks what else is in the photo.
    why: In Ukrainian people are "on" a photo, so it is на фо́то.
    grammar: questions
  - words: [batko, maty-noun, babusia, didus]
  - pattern: Every noun has a gender
    text: "Nouns that end in a consonant are usually masculine, those in **-а** or **-я** feminine, and those in **-о** or **-е** neuter. The word for my, your or our matches the noun: мій, мо**я́**, мо**є́**; твій, тво**я́**, тво**є́**; наш, на́ш**а**, на́ш**е**. With family words the person counts for more than the ending, so ба́тько is masculine and ма́ти is feminine."
    examples:
      - Це наш діду́сь. = This is our grandfather.
      - Це на́ша бабу́ся. = This is our grandmother.
      - Це на́ше фо́то. = This is our photo.
  - id: 3
    fill: Ось _мій_ ба́тько.
    en: Here is my father.
    wrong:
      моє́: Моє́ is for neuter nouns such as фо́то. A father is masculine whatever his ending.
      моя́: Моя́ is for feminine nouns such as ма́ти.
    why: Ба́тько ends in -о but is a man, so he takes мій.
  - id: 4
    fill: f> Це _твоя́_ ма́ти?
    en: Is this your mother? (informal)
    wrong:
      твій: Твій is for masculine nouns such as ба́тько.
      твоє́: Твоє́ is for neuter nouns such as ім'я́.
    why: Ма́ти is feminine, so твій becomes твоя́.
  - id: 5
    tiles: Це твоя́ ^бабу́ся на фо́то?
    also:
      - Це на фо́то твоя́ бабу́ся?
      - На фо́то це твоя́ бабу́ся?
      - <На фо́то ~ твоя́ бабу́ся>?
    en: Is that your grandmother in the photo? (informal)
    extra: [твій, діду́сь]
    why: Бабу́ся ends in -я and is feminine, so it takes твоя́.
  - words: [batky, vono]
  - pattern: Він, вона́, воно́
    text: '"It" follows gender too: **він** for a masculine thing, **вона́** for a feminine one and **воно́** for a neuter one. Батьки́ is plural, so it is **вони́** and takes мо**ї́**, тво**ї́**, на́ш**і** or ва́ш**і**.'
    examples:
      - Де телефо́н? Ось він. = Where is the phone? Here it is.
      - Де фо́то? Ось воно́. = Where is the photo? Here it is.
      - Де твої́ батьки́? Ось вони́. = Where are your parents? Here they are.
  - id: 6
    fill: Де на́ше фо́то? Ось _воно́_.
    en: Where is our photo? Here it is.
    wrong:
      він: Він stands for a masculine noun such as телефо́н.
      вона́: Вона́ would stand for фотогра́фія, but the short word фо́то is neuter.
      вони́: Вони́ means they, and there is one photo.
    why: Фо́то is neuter, so "it" is воно́.
  - id: 7
    fill: Де фотогра́фія? Ось _вона́_.
    en: Where is the photograph? Here it is.
    wrong:
      воно́: Воно́ would stand for фо́то. The long word is feminine.
      вони́: Вони́ means they, and there is one photograph.
    why: Фотогра́фія ends in -я and is feminine, so "it" is вона́.
  - dialogue: The photo on the shelf
    lines:
      - Окса́на> Ось фотогра́фія. Це на́ша роди́на. = Here is a photograph. This is our family.
      - Том> Це твої́ батьки́? = Are these your parents?
      - Окса́на> Так. Мій ба́тько — Васи́ль, а ма́ти — Іри́на. = Yes. My father is Vasyl and my mother is Iryna.
      - Том> А хто ще на фо́то? = And who else is in the photo?
      - Окса́на> Бабу́ся Га́нна й діду́сь Петро́. = Granny Hanna and Grandad Petro.
      - Том> А це що? = And what is this?
      - Окса́на> Не що, а хто! Це наш кіт. = Not what but who! That's our cat.
  - id: 8
    say: f> Мій ба́тько — Васи́ль, а діду́сь — Петро́.
    en: My father is Vasyl and my grandfather is Petro.
    ask: Who is Vasyl?
    right: Her father
    wrong:
      - Her grandfather
      - Her brother
    why: Діду́сь is a grandfather and ба́тько is a father.
  - id: 9
    tiles: Це мої́ батьки́.
    en: These are my parents.
    extra: [мій, ба́тько]
    why: Це serves for "these" too. Батьки́ is plural, so it takes мої́.
    grammar: possessives
  - id: 10
    type: (Це|Ось) моя́ (бабу́ся|ба́ба).
    en: This is my grandmother.
    why: Бабу́ся is feminine, so it takes моя́.
    mistakes:
      Це мій бабу́ся: Мій is masculine. A grandmother is моя́ бабу́ся.
  - id: 11
    type: Наш (діду́сь|дід) (|ро́дом) із По́льщі.
    also:
      - (Діду́сь|Дід) (наш|у нас) (|ро́дом) з По́льщі.
      - У нас (діду́сь|дід) (|ро́дом) з По́льщі.
    en: Our grandfather is from Poland.
    why: Діду́сь is masculine, so наш has no ending.
    mistakes:
      На́ша діду́сь з По́льщі: На́ша is feminine. A grandfather is наш діду́сь.
  - id: 13
    dictation: Мої́ батьки́ вдо́ма.
    en: My parents are at home.
    why: Батьки́ is stressed at the end, unlike ба́тько.
    grammar: possessives
  - id: 12
    type: (Це|Ось) на́ша (роди́на|сім'я́).
    en: This is our family.
    why: Роди́на and сім'я́ are both feminine, so either takes на́ша.
    culture: family-words
  - id: 14
    type: (Мій) (ба́тько|та́то) — кана́дець, (а|і) (|моя́) (ма́ти|ма́ма) — украї́нка.
    also:
      - У ме́не (ба́тько|та́то) — кана́дець, (а|і) (ма́ти|ма́ма) — украї́нка.
      - (Ба́тько|Та́то) в ме́не — кана́дець, а (ма́ти|ма́ма) — украї́нка.
    en: My father is Canadian and my mother is Ukrainian.
    why: Ба́тько is a man despite his -о, so he takes мій. There is no need to say "my" twice.
  - id: 15
    say: f> Це твої́ ^батьки́ на фо́то?
    en: Are those your parents in the photo?
    ask: They are. What do you answer?
    right: Так, це вони́.
    wrong:
      - Так, це вона́.
      - Так, це воно́.
    why: Батьки́ is plural, so the answer has вони́.
