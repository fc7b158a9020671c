order: 10
title: Tickets and timetables
summary: The dozen words that get you into the right seat on the right train.
body: |
  A railway [квито́к](word:kvytok) is dense with print, but you need only a few things from it. Find the labels and read the numbers beside them.

  ## On the ticket

  - [Прі́звище](word:prizvyshche) and [ім'я́](word:imia): your surname and first name. They should match your [па́спорт](word:pasport).
  - [По́їзд](word:poizd): the number of the train. You may also see the word **по́тяг**.
  - [Ваго́н](word:vahon): your carriage.
  - [Мі́сце](word:mistse): your seat or berth.
  - **Відпра́влення**: departure.
  - **Прибуття́**: arrival.

  The last two are worth a minute's study. They come from the verbs [відправля́тися](word:vidpravliatysia) and [прибува́ти](word:prybuvaty), and their first three letters are enough: **від-** is away, and **при-** is towards.

  Times use the 24-hour clock, and dates put the day first. Take care just after midnight. A train at 00:20 on the 12th leaves on what feels like the night of the 11th.

  ## At the station

  The [вокза́л](word:vokzal) has two boards, headed with those same words for departure and arrival, so make sure which one you are reading. Look for your train by its number. The board gives its first and last stations, and yours may be somewhere in between.

  Then find the [ко́лія](word:koliia), the track. This is the number that is announced, and it is not the same as the [платфо́рма](word:platforma), which may have a track on each side. **Запі́знення** means a delay, and you can see most of [пі́зно](word:pizno), late, inside it.

  ## In the timetable

  A [ро́зклад](word:rozklad) shortens the days of the week to two letters, starting from Monday.

  - **Пн**: [понеді́лок](word:ponedilok)
  - **Вт**: [вівто́рок](word:vivtorok)
  - **Ср**: [середа́](word:sereda)
  - **Чт**: [четве́р](word:chetver)
  - **Пт**: [п'я́тниця](word:piatnytsia)
  - **Сб**: [субо́та](word:subota)
  - **Нд**: [неді́ля](word:nedilia)

  [Щодня́](word:shchodnia) or **щоде́нно** means every day, and **крім** means except. Some trains run only on **па́рні**, even, or **непа́рні**, odd, dates of the month. If in doubt, show your ticket at the [ка́са](word:kasa) or to the attendant at any carriage door. And come early, for the reason that the proverb gives.
excerpt: Се́меро одного́ не ждуть. = Seven do not wait for one.
source: Ukrainian folk proverb
