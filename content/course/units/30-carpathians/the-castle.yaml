title: The castle
situation: On the way home, the friends stop for a guided tour of an old castle.
grammar: routes
steps:
  - words: [zamok, fortetsia, vezha, palats, korol]
  - id: 1
    meaning: Коро́ль заблука́в і ночува́в у сільські́й ха́ті.
    en: The king got lost and spent the night in a village cottage.
    wrong:
      - The king got lost and spent the night in a village church.
      - The king fell ill and spent the night in a village cottage.
      - The king fell ill and spent the night in a village church.
    why: Коро́ль is a king, and заблука́в is "got lost".
    grammar: sequence
  - id: 2
    listen: f> Форте́ця розташо́вана се́ред лі́су.
    en: The fortress is located in the middle of a forest.
    wrong:
      - Ве́жа розташо́вана се́ред лі́су.
      - Форте́ця розташо́вана се́ред по́ля.
      - Ве́жа розташо́вана се́ред по́ля.
    why: Форте́ця is a fortress, and се́ред takes the genitive.
    grammar: genitive
  - words: [kamianyi, skhidnyi, pivdennyi, pivnichnyi]
  - id: 3
    say: f> З півні́чної ве́жі ви поба́чите Гове́рлу, а з півде́нної — пала́ц.
    en: From the north tower you will see Hoverla, and from the south one the palace.
    ask: Where do you go to see the mountain?
    right: The north tower
    wrong:
      - The south tower
      - The east tower
      - The west tower
    why: Півні́чний comes from пі́вніч, the north.
    grammar: adjectives
  - dialogue: Fit for a king
    lines:
      - Гід> На цій терито́рії споча́тку була́ кам'яна́ форте́ця, по́тім за́мок, а по́тім пала́ц. = On this site there was first a stone fortress, then a castle, and then a palace.
      - Е́мма> І тут жив коро́ль? Як у ка́зці! Мабу́ть, ду́же комфо́ртне життя́. = And a king lived here? Just like a fairy tale! A very comfortable life, I expect.
      - Гід> Не ду́же. У півні́чній ве́жі хо́лодно, у півде́нній спе́ка, у схі́дній кома́хи. = Not very. It's cold in the north tower, hot in the south one, and there are insects in the east one.
      - Том> А стомато́лог у ньо́го ^був? = And did he have a dentist?
      - Гід> Ні, і зубі́в він не чи́стив. Ана́лізів не роби́ли, усе́ лікува́ли вогне́м або́ чорни́цями. = No, and he didn't clean his teeth. There were no tests, and everything was treated with fire or bilberries.
      - Тара́с> А я хо́чу тут ночува́ти. Коли́ час засе́лення? = Well, I want to spend the night here. When is check-in time?
      - Гід> Ніко́ли. А час ви́селення — че́рез де́сять хвили́н. = Never. And check-out time is in ten minutes.
  - id: 4
    fill: Іді́ть повз _схі́дну_ ве́жу, аж до пала́цу.
    en: Go past the east tower, all the way to the palace.
    wrong:
      схі́дної: The genitive схі́дної would follow вздовж or до.
      схі́дній: The locative схі́дній would follow по or на.
    why: Повз takes the accusative, and the adjective agrees with ве́жу.
  - id: 5
    tiles: Сте́жка йде вздовж кам'яно́ї стіни́.
    en: The path runs along a stone wall.
    also:
      - Уздо́вж кам'яно́ї стіни́ йде сте́жка.
    extra: [кам'яну́, стіну́]
    why: Вздовж takes the genitive in both the adjective and the noun.
  - id: 6
    fill: Нічну́ екску́рсію по за́мку слід _бронюва́ти_ онла́йн.
    en: The night tour of the castle ought to be booked online.
    wrong:
      броню́єте: After слід the verb has no personal ending.
    why: Слід takes an infinitive, and по за́мку is "around the castle".
    grammar: advice
  - id: 7
    type: Коли́ коро́ль хворі́в, він лікува́вся в цьо́му пала́ці.
    en: When the king was ill, he had treatment in this palace.
    also:
      - Коли́ коро́ль (хворі́в|був хво́рий|був хво́рим|захворі́в), (|то) (він|) (лікува́вся|прохо́див лікува́ння) в цьо́му пала́ці.
      - Коли́ коро́ль (хворі́в|був хво́рий|був хво́рим), його́ лікува́ли в цьо́му пала́ці.
      - Коро́ль лікува́вся в цьо́му пала́ці, коли́ (|він) (хворі́в|був хво́рий).
    why: Both verbs are imperfective, since both went on for some time.
    grammar: past-habits
  - id: 8
    fill: Пі́сля грози́ над форте́цею була́ _весе́лка_.
    en: After the storm there was a rainbow over the fortress.
    wrong:
      весе́лку: The rainbow is the subject, so it keeps its dictionary form.
    why: Весе́лка is the subject of була́.
    grammar: place-prepositions
  - id: 9
    tiles: Се́ред но́чі коро́ль поба́чив вого́нь.
    en: In the middle of the night the king saw a fire.
    also:
      - <Се́ред но́чі ~ коро́ль поба́чив вого́нь>.
      - Коро́ль <се́ред но́чі ~ поба́чив> вого́нь.
    extra: [ніч, короля́]
    why: Се́ред takes the genitive, of a time as well as a place.
    grammar: genitive
  - id: 10
    dictation: f> Півде́нну ве́жу ремонту́ють ці́лий сезо́н.
    en: They have been repairing the south tower all season.
    why: Ці́лий сезо́н says how long, with no preposition.
    grammar: time-spans
  - id: 11
    type: Була́ спе́ка, але́ ми відві́дали за́мок.
    en: There was a heatwave, but we visited the castle.
    also:
      - ((Була́|Стоя́ла) (|си́льна) спе́ка|Було́ (|ду́же) (спеко́тно|жа́рко)), (але́|проте́|та) ми (|все одно́|все ж) (відві́дали за́мок|побува́ли в за́мку|огля́нули за́мок).
    why: Hot weather is the noun спе́ка, so the verb is the feminine була́.
    grammar: past
  - id: 12
    type: Ми че́тверо йшли че́рез по́ле аж до форте́ці.
    en: The four of us walked across the field all the way to the fortress.
    also:
      - (Ми че́тверо|Ми вчотирьо́х|Ми всі че́тверо) (йшли|пройшли́|пішли́|дійшли́) (|пі́шки) (че́рез по́ле|по́лем|по по́лю) (аж до|до са́мої|аж до са́мої|до) форте́ці.
      - (Ми че́тверо|Ми вчотирьо́х) перейшли́ (че́рез) по́ле (аж до|до са́мої) форте́ці.
      - Учотирьо́х ми (йшли|пройшли́|пішли́|дійшли́) (че́рез по́ле|по́лем) (аж до|до са́мої) форте́ці.
    mistakes:
      Че́тверо з нас ішли́ че́рез по́ле аж до форте́ці: Че́тверо з нас is four out of a larger group. "The four of us" is ми че́тверо.
    why: Че́рез takes the accusative, and аж до the genitive.
  - id: 13
    tiles: Нічни́й по́їзд ї́де повз за́мок.
    en: The night train goes past the castle.
    also:
      - Повз за́мок ї́де нічни́й по́їзд.
      - Нічни́й по́їзд повз за́мок ї́де.
    extra: [за́мку, нічна́]
    why: Повз takes the accusative, which here looks like the dictionary form.
