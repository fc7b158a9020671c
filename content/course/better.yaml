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
  forms: [прожива́єш, прожива́є, прожива́ємо, прожива́єте, прожива́ють, прожива́в, прожива́ла, прожива́ли]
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
- wording: побри́тися
  note: Поголи́тися is better. Побри́тися is closer to Russian.
- wording: кав'я́рня (|була́) закри́та
  note: For a place that has shut its doors, зачи́нена is better.
- wording: (вона́|лі́нія) <відкри́та ~ цілодобо́во>
  note: Of a phone line, працю́є is better than відкри́та.
- wording: (дві́чі|три́чі|раз|ра́зи) в день
  note: На день is better for "a day", as in дві́чі на день.
- wording: просту́да
  note: Засту́да is the more usual word for a cold.
- wording: жалі́ється
  note: Ска́ржиться is better. Жалі́ється is colloquial.
- wording: ка́пати кра́плі
  note: For putting drops in, зака́пувати is better.
- wording: є шкідли́вим
  note: It is better without є. Шкідли́вий alone says "is bad for you".
- wording: <почува́ю ~ себе́>
  note: Почува́юся is better, and needs no себе́.
- wording: <вид ~ (зник|пропа́в)>
  note: Краєви́д is better for a view of the landscape.
- wording: (спусти́тися|спусти́лися) вниз
  note: It is better without вниз, since спусти́тися already means "to go down".
- wording: відміни́в
  forms: [відміни́ти, відміни́ла, відміни́ли]
  note: For cancelling something, скасува́ти is better.
- wording: на відді́ленні
  note: У відді́ленні is better, though you will hear на.
- wording: (в|у) мину́лому ро́ці
  note: Торі́к or мину́лого ро́ку is better for "last year".
- wording: між і́ншим
  note: For "by the way", до ре́чі is better. Між і́ншим is "in passing".
- wording: (ки́слі|ки́сла|захворі́в|захворі́ла|су́ма|вели́ка|не працю́є|працю́ю онла́йн|онла́йн працю́ю) так що
  note: For "so", тож or тому́ is better. Так що is colloquial.
- wording: (ко́жен|ко́жний) ра́нок
  note: Щора́нку or ко́жного ра́нку is better for "every morning".
- wording: (забу́в|забу́ла) мій пін-ко́д
  forms: [заряди́ти мій телефо́н, заряджа́ю мій телефо́н, ма́ю (ті́льки|лише́) ко́пію мого́ па́спорта]
  note: When the thing is your own, свій is better than мій.
- wording: бока́л
  note: Ке́лих is better for a wine glass.
- wording: (здав|здала́|зда́ти) (і́спит|екза́мен)
  note: For passing an exam, скла́сти is better. Зда́ти is copied from Russian.
- wording: не (пережива́й|пережива́йте)
  forms: [пережива́є]
  note: For worrying, хвилюва́тися is better. Пережива́ти is "to live through".
- wording: (ви́бач|ви́бачте|проба́ч|проба́чте) мене́ (за|що|я)
  note: Мені́ is better here. The person who is forgiven goes in the dative.
- wording: управля́є (|своє́ю) (|вла́сною) (фі́рмою|компа́нією)
  note: For running a firm, керува́ти is better.
- wording: скорі́ше ніж
  note: For "sooner than", teachers prefer шви́дше or рані́ше.
- wording: ми же́нимося
  note: Одру́жуємося is better. Жени́тися is colloquial, and is mostly said of the man.
- wording: чека́ю ві́дповідь
  note: Чека́ю на ві́дповідь is better, with на.
- wording: (зніма́ємо|зніма́ти|зня́ти) (|за́тишну) кварти́ру
  note: For renting, винайма́ти or орендува́ти is better. Зніма́ти is copied from Russian.
- wording: парко́вка
  forms: [парко́вці, парко́вку]
  note: Стоя́нка is the standard word for a car park.
- wording: в і́ншу сто́рону
  note: В і́нший бік is better for a direction.
- wording: (зверта́йтеся|зверні́ться) (|до секретаря́|до секрета́рки) за допомо́гою
  note: По допомо́гу is better for asking for help. За допомо́гою means "by means of".
- wording: по ка́рті
  note: На ка́рті or за ка́ртою is better. По is copied from Russian here.
- wording: напро́ти
  note: Навпро́ти is the more usual word for "opposite".
- wording: добра́тися
  note: Діста́тися is the better verb for getting somewhere.
- wording: впе́рше познайо́милися
  note: It is better without впе́рше, since познайо́митися already means "to meet for the first time".
- wording: всти́гли вча́сно
  note: It is better without вча́сно, since всти́гнути already means "to be in time".
- wording: (пропусти́в|пропусти́ла) (по́тяг|по́їзд|авто́бус)
  note: For missing a train or a bus, запізни́тися на is better.
- wording: побі́гли в зал
  note: For "let's run", біжі́мо is better. The past tense for "let's" is colloquial.
- wording: потра́тив
  forms: [потра́тила, потра́тили]
  note: Ви́тратити is the more usual verb for spending.
- wording: заблуди́тися
  forms: [заблу́димося]
  note: Заблука́ти is the more usual verb for getting lost.
- wording: ді́йсно
  note: For "really", teachers prefer спра́вді.
- wording: книжко́вий магази́н
  note: Книга́рня is better, and is one word.
- wording: не ви́грали жо́дну гру
  forms: [жо́дну гру не ви́грали]
  note: Жо́дної гри is better. After не, жо́ден and its noun usually take the genitive.
- wording: нагада́й твої́м
  note: When the people are those of the one you are asking, свої́м is better than твої́м.
- wording: <предста́вити ~ тебе́>
  note: For introducing someone, познайо́мити з is better.
- wording: кров'яни́й тиск
  note: In conversation, тиск alone is usual for blood pressure.
- wording: зі сторони́ (нарече́ного|нарече́ної)
  note: З бо́ку or від is better for a side of the family.
- wording: посміхну́вся й поцілува́в
  note: For a kind smile, teachers prefer усміхну́вся. Посміхну́вся can suggest a smirk.
- wording: це було́ (важки́м|складни́м) рі́шенням
  note: After це було́, the plain form is better, as in це було́ складне́ рі́шення.
- wording: за їх підтри́мку
  note: For "their", ї́хню is better than їх.
- wording: (включи́в|включи́ла) сві́тло
  note: For switching something on, увімкну́ти is better. Включи́ти is "to include".
- wording: ви́ключи (|будь ла́ска) му́зику
  note: For switching something off, ви́мкнути is better. Ви́ключити is "to exclude".
- wording: просну́вся
  forms: [просну́лася]
  note: Проки́нутися is the more usual verb for waking up.
- wording: є ду́же серйо́зною
  note: It is better without є. Ду́же серйо́зна alone says "is very serious".
- wording: (встига́ю|всти́гну|потра́плю) на інтерв'ю́
  note: For a job interview, співбе́сіда is better. Інтерв'ю́ is usually with a journalist.
- wording: (дода́й|додава́й) боби́
  note: The beans in borshch are квасо́ля. Боби́ are broad beans.
- wording: <(роби́в|роби́ла|зроби́в|зроби́ла) ~ все> одна́ково
  note: For "the same way as someone else", так са́мо is better.
- wording: (відпра́вив|відпра́вила) (|своє́|моє́) резюме́
  note: For sending a document, надісла́ти is better.
