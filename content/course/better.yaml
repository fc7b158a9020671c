- wording: (в|у) поря́дку
  note: Все гара́зд or все до́бре is better. В поря́дку is copied from Russian.
- wording: спокі́йної но́чі
  note: На добра́ніч is better. Спокі́йної но́чі is copied from Russian.
- wording: знахо́диться
  forms: [знахо́дяться, знахо́дитися, знахо́джуся, знахо́джусь, знахо́димося, знахо́димось]
  note: It is better without знахо́диться, which is copied from Russian. To say where something is, Ukrainian needs no verb.
- wording: приє́много апети́ту
  note: Смачно́го is better. Приє́много апети́ту is copied from Russian.
- wording: підня́ти тост
  note: Сказа́ти тост is better. It is the glass that you raise.
- wording: стака́н
  note: Скля́нка is better for a drinking glass.
- wording: чемода́н
  forms: [чемода́на, чемода́ні, чемода́ном, чемода́ни, чемода́нів]
  note: Валі́за is better. Чемода́н came in from Russian.
- wording: скуча́ю
  forms: [скуча́ти, скуча́єш, скуча́є, скуча́ємо, скуча́єте, скуча́ють, скуча́в, скуча́ла, скуча́ли]
  note: For missing someone, сумува́ти is better. Скуча́ти is heard too, but it is closer to Russian.
- wording: поздоровля́ю
  forms: [поздоровля́ємо]
  note: Віта́ю is more usual today. Поздоровля́ю can sound old-fashioned.
- wording: просина́юся
  forms: [просина́юсь, просина́тися, просина́єшся, просина́ється, просина́ємося, просина́єтеся, просина́ються]
  note: Прокида́тися is the more usual verb for waking up.
- wording: прожива́ю
  forms: [прожива́єш, прожива́є, прожива́ємо, прожива́єте, прожива́ють]
  note: In conversation, жи́ти is better. Прожива́ти is "to reside", and belongs on forms.
- wording: <(оду́жуй|оду́жуйте|виду́жуй|виду́жуйте) ~ скорі́ше>
  note: For "sooner" in the sense of speed, teachers prefer шви́дше.
- wording: вибача́юся
  forms: [вибача́юсь]
  note: Ви́бачте or перепро́шую is better. Вибача́юся can be heard as "I excuse myself".
- wording: скі́льки <за́раз ~ годи́н>
  note: To ask the time, котра́ годи́на is better. Скі́льки годи́н asks how many hours.
- wording: на (украї́нській|англі́йській) мо́ві
  note: "A language needs no preposition: украї́нською, англі́йською. На is copied from Russian."
- wording: по (понеді́лках|вівто́рках|се́редах|четверга́х|п'я́тницях|субо́тах|неді́лях|вихідни́х)
  note: Щосубо́ти or у вихідні́ is the better pattern. По with days is copied from Russian.
- wording: (прийма́ти|прийма́ю|прийня́ти) у́часть
  note: Бра́ти у́часть is better. Прийма́ти у́часть is copied from Russian.
- wording: (ти пра́вий|ти права́|ви пра́ві)
  note: Ма́єш ра́цію or ма́єте ра́цію is better for "you are right".
