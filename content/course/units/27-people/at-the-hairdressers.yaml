title: At the hairdresser's
situation: Oksana is trying out a wedding hairstyle, and Tom is only there to wait.
grammar: plural-adjectives
steps:
  - words: [zachiska, salon-krasy, fen, makiiazh, blondynka]
  - id: 1
    meaning: f> У цьо́му сало́ні краси́ ро́блять вечі́рній макія́ж.
    en: This beauty salon does evening make-up.
    wrong:
      - This beauty salon does morning make-up.
      - This clothes shop does evening make-up.
      - This clothes shop does morning make-up.
    why: Only сало́н changes after у, and вечі́рній comes from ве́чір.
    grammar: locative
  - words: [poholytysia, shyia, pidstryhty, zminytysia]
  - id: 2
    say: Я поголи́вся й так зміни́вся, що ро́дичі запита́ли, хто я.
    en: I shaved, and changed so much that my relatives asked who I was.
    ask: Why did they ask?
    right: He had shaved
    wrong:
      - He had gone grey
      - He had grown fat
    why: Поголи́вся is "had a shave", and зміни́вся is "changed".
    grammar: past-aspect
  - pattern: With, in the plural
    text: The instrumental plural of adjectives ends in **-ими**, or **-іми** for soft ones. With з it is the handiest way to describe someone.
    examples:
      - Ді́вчина з ка́рими очи́ма. = A girl with brown eyes.
      - Чолові́к із си́вими ву́сами. = A man with a grey moustache.
  - id: 3
    fill: Ма́йстер — он той худи́й хло́пець із _руди́ми_ ву́сами.
    en: The stylist is that thin young man over there with the ginger moustache.
    wrong:
      руди́х: Руди́х goes with ву́сів or ву́сах.
      руди́м: Руди́м is singular here, and ву́са is plural.
    why: Ву́сами is instrumental plural, so the adjective ends in -ими.
  - dialogue: Just a little
    lines:
      - Ма́йстер> По́ки нарече́ній ро́блять за́чіску й макія́ж, мо́же, вас підстри́гти? = While the bride is having her hair and make-up done, shall I give you a haircut?
      - Том> Ті́льки тро́хи, на ши́ї. І я хоті́в би поголи́тися. = Just a little, at the neck. And I'd like a shave.
      - Ма́йстер> Ви́бачте, че́рез фен нічо́го не чу́ю. Усе́, як у журна́лі? = Sorry, I can't hear a thing over the hairdryer. Everything as in the magazine?
      - Том> Так, так... Ой! Я ж ма́йже ли́сий! = Yes, yes... Oh! But I'm nearly bald!
      - Окса́на> То́ме, це ти? Як ти зміни́вся! = Tom, is that you? How you've changed!
      - Том> А хто ця блонди́нка зі знайо́мими ка́рими очи́ма? = And who is this blonde with the familiar brown eyes?
      - Окса́на> Не хвилю́йся. До се́рпня ми зно́ву бу́демо схо́жі на свої́ паспорти́. = Don't worry. By August we'll look like our passports again.
  - id: 4
    listen: f> Мене́ підстри́гла блонди́нка із си́німи очи́ма.
    en: A blonde with blue eyes cut my hair.
    wrong:
      - Мене́ підстри́гла блонди́нка із сі́рими очи́ма.
      - Мене́ підстри́гла ро́дичка із си́німи очи́ма.
      - Мене́ підстри́гла ро́дичка із сі́рими очи́ма.
    why: Си́ній is a soft adjective, so it ends in -іми.
  - id: 5
    tiles: Підстрижі́ть бо́роду, але́ зали́ште ву́са.
    en: Trim the beard, but leave the moustache. (polite)
    extra: [борода́, ву́сами]
    why: Both are objects. Борода́ becomes бо́роду, with the stress in front.
    also:
      - <Підстрижі́ть ~ бо́роду>, але́ <зали́ште ~ ву́са>.
    grammar: command-aspect
  - id: 6
    fill: Вона́ хо́дить у сало́н краси́ зі _свої́ми_ племі́нницями.
    en: She goes to the beauty salon with her nieces.
    wrong:
      свої́х: Свої́х goes with племі́нниць.
      свої́м: Свої́м goes with племі́нницям.
    why: Племі́нницями is instrumental plural, and свій matches it with -їми.
  - id: 7
    tiles: Наві́що ли́сому чолові́кові фен?
    en: What does a bald man need a hairdryer for?
    extra: [ли́сий, чолові́ка]
    why: The one who needs a thing is in the dative.
    also:
      - Наві́що фен ли́сому чолові́кові?
    grammar: dative
  - id: 8
    type: Ти (зміни́вся/зміни́лася), тобі́ ли́чить ця за́чіска.
    en: You have changed, this hairstyle suits you. (informal)
    why: You became different yourself, so the verb has -ся. Ли́чити takes the dative.
    also:
      - Ти (зміни́вся|зміни́лася), <тобі́ ~ (ли́чить|пасу́є|до лиця́|йде) ~ ця (за́чіска|стри́жка)>.
      - Ти (зміни́вся|зміни́лася), і <тобі́ (ли́чить|пасу́є) ~ ця (за́чіска|стри́жка)>.
    mistakes:
      Ти зміни́в, тобі́ ли́чить ця за́чіска: Without -ся it means that you changed something else.
    grammar: reflexive-verbs
  - id: 9
    fill: Не _вмика́й_ фен, я слу́хаю прогно́з по ра́діо.
    en: Don't switch the hairdryer on, I'm listening to the forecast on the radio.
    wrong:
      вимика́й: Не вимика́й is "don't switch it off".
    why: Вмика́ти is to switch on. After не, a command is usually imperfective.
    grammar: command-aspect
  - id: 10
    type: (Я) хо́чу поголи́тися, але́ (в ме́не|мені́) боли́ть ши́я.
    en: I want to have a shave, but my neck hurts.
    why: One shave is the perfective поголи́тися. The neck is the subject of боли́ть.
    also:
      - (Я) хо́чу (поголи́тися|побри́тися), (але́|проте́|та) ((|в ме́не|мені́) <боли́ть ~ ши́я>|моя́ ши́я боли́ть).
      - Мені́ хо́четься поголи́тися, (але́|проте́) (|в ме́не) <боли́ть ~ ши́я>.
    grammar: modals
  - id: 11
    dictation: f> Без макія́жу я ма́ю кра́щий ви́гляд.
    en: I look better without make-up.
    why: Без takes the genitive, макія́жу.
    grammar: genitive
  - id: 12
    type: Хто ця блонди́нка з ка́рими очи́ма, (яка́|що|котра́) нам усміха́ється?
    en: Who is this blonde with brown eyes who is smiling at us?
    why: Очи́ма is the irregular instrumental of о́чі, but its adjective has the usual -ими.
    also:
      - Хто (|така́) ця (блонди́нка|біля́вка) з ка́рими очи́ма, (яка́|що|котра́) <(нам|до нас) ~ (всміха́ється|посміха́ється)>?
      - (Що це за|Хто та) блонди́нка з ка́рими очи́ма, (яка́|що) <(нам|до нас) ~ (всміха́ється|посміха́ється)>?
      - Хто ця кароо́ка (блонди́нка|біля́вка), (яка́|що) <(нам|до нас) ~ (всміха́ється|посміха́ється)>?
    mistakes:
      Хто ця блонди́нка з ка́рі о́чі, яка́ нам усміха́ється: "З needs the instrumental in both words: з ка́рими очи́ма."
  - id: 13
    say: f> Ось су́ма за за́чіску, а макія́ж — це окре́ма по́слуга.
    en: Here is the amount for the hairstyle, and make-up is a separate service.
    ask: What does the amount cover?
    right: Only the hairstyle
    wrong:
      - Only the make-up
      - Only the shave
    why: Окре́ма по́слуга is a separate service, so the make-up costs extra.
    grammar: accusative
