order: 2
title: Words you already know
summary: Hundreds of familiar words are hiding behind the new letters.
body: |
  Sound out [телефо́н](word:telefon), [студе́нт](word:student) and [па́спорт](word:pasport). Ukrainian has taken words from Greek, Latin, French and English, just as other European languages have, and they are yours as soon as you can read. The trick is to say them aloud, because your ear will know them before your eye does.

  ## Regular swaps

  Borrowed words change in predictable ways.

  - English -tion is often **-ція**: [ста́нція](word:stantsiia) is a station and [тради́ція](word:tradytsiia) is a tradition.
  - English -ty is often **-тет**: [університе́т](word:universytet).
  - The th of Greek words is usually **т**: [теа́тр](word:teatr).
  - A soft c is **ц**: [центр](word:tsentr).
  - Ph is **ф**: [фо́то](word:foto).
  - Both g and h tend to become **г**: [гіта́ра](word:hitara) and [готе́ль](word:hotel).

  Double letters usually become single, as in [гру́па](word:hrupa) and [програмі́ст](word:prohramist), and many nouns gain a final **-а**, like [пробле́ма](word:problema).

  ## Verbs too

  A borrowed verb very often ends in **-увати**. Cover that ending with your thumb and see what is left of [телефонува́ти](word:telefonuvaty) and [фотографува́ти](word:fotohrafuvaty). You can now guess **планува́ти** and **організува́ти** without any help.

  ## What does not come free

  The stress is often somewhere else than in English. It is [му́зика](word:muzyka) but [музе́й](word:muzei), [футбо́л](word:futbol) and [шокола́д](word:shokolad). Give every vowel its full sound, too. There is no English "uh" in [бана́н](word:banan).

  Most of these words take Ukrainian endings like any other, so you will see в [о́фісі](word:ofis), in the office. A few that end in a vowel never change at all, among them [метро́](word:metro), [таксі́](word:taksi) and [кафе́](word:kafe).

  ## Try it

  Here are five more to sound out: **інформа́ція**, **культу́ра**, **демокра́тія**, **конце́рт**, **еконо́міка**. They are information, culture, democracy, concert and economy. Next, open a Ukrainian news page and count the words you can catch in the headlines. A few look-alikes will mislead you, and they have a guide of their own, but most are just what they seem.
excerpt: Не святі́ го́рщики лі́плять. = It is not saints who make pots, so anyone can learn.
source: Ukrainian folk proverb
