nastrii:
  uk: на́стрій
  pos: noun
  gender: m
  en: [mood]
  sg: на́стрій, на́строю, на́строю|на́строєві, на́стрій, на́строєм, на́строї, на́строю
  pl: на́строї, на́строїв, на́строям, на́строї, на́строями, на́строях, на́строї
  example: Сього́дні в ме́не чудо́вий на́стрій. = I am in a wonderful mood today.
  note: You "have" a mood. Нема́є на́строю means that you are not in the mood.
sumno:
  uk: су́мно
  pos: adverb
  en: [sad (how it feels), sadly]
  example: Мені́ су́мно без те́бе. = I feel sad without you.
  note: The one who feels it is in the dative, as in мені́ хо́лодно.
zmuchenyi:
  uk: зму́чений
  pos: adjective
  en: [worn out, exhausted]
  example: Пі́сля доро́ги він зо́всім зму́чений. = He is quite worn out after the journey.
  note: Stronger than вто́млений.
zhakhlyvyi:
  uk: жахли́вий
  pos: adjective
  en: [terrible, awful]
  example: Яка́ жахли́ва пого́да! = What terrible weather!
pochuttia:
  uk: почуття́
  pos: noun
  gender: n
  en: [feeling]
  sg: почуття́, почуття́, почуттю́, почуття́, почуття́м, почутті́, почуття́
  pl: почуття́, почутті́в, почуття́м, почуття́, почуття́ми, почуття́х, почуття́
  example: Ва́жко говори́ти про почуття́. = It is hard to talk about feelings.
prychyna:
  uk: причи́на
  pos: noun
  gender: f
  en: [reason, cause]
  sg: причи́на, причи́ни, причи́ні, причи́ну, причи́ною, причи́ні, причи́но
  pl: причи́ни, причи́н, причи́нам, причи́ни, причи́нами, причи́нах, причи́ни
  example: Дити́на пла́че без причи́ни. = The child is crying for no reason.
vidchuty:
  uk: відчу́ти
  pos: verb
  aspect: perfective
  partner: vidchuvaty
  governs: [acc]
  en: [to feel (at one moment), to sense]
  future: відчу́ю, відчу́єш, відчу́є, відчу́ємо, відчу́єте, відчу́ють
  past: відчу́в, відчу́ла, відчу́ло, відчу́ли
  imperative: відчу́й, відчу́ймо, відчу́йте
  example: Я відчу́в, що вона́ хвилю́ється. = I sensed that she was worried.
baiduzhe:
  uk: ба́йдуже
  pos: adverb
  en: [all the same (to someone), indifferently]
  example: Чай чи ка́ва? Мені́ ба́йдуже. = Tea or coffee? I don't care.
  note: Мені́ ба́йдуже is "I don't care", and can sound as cold. Stressing the second syllable is also correct.
nervuvaty:
  uk: нервува́ти
  pos: verb
  aspect: imperfective
  en: [to be nervous, to be on edge]
  present: нерву́ю, нерву́єш, нерву́є, нерву́ємо, нерву́єте, нерву́ють
  past: нервува́в, нервува́ла, нервува́ло, нервува́ли
  imperative: нерву́й, нерву́ймо, нерву́йте
  example: Не нерву́й, усе́ бу́де до́бре. = Don't be nervous, everything will be fine.
  note: People also say нервува́тися.
svarka:
  uk: сва́рка
  pos: noun
  gender: f
  en: [quarrel, row]
  sg: сва́рка, сва́рки, сва́рці, сва́рку, сва́ркою, сва́рці, сва́рко
  pl: сва́рки, сва́рок, сва́ркам, сва́рки, сва́рками, сва́рках, сва́рки
  example: Це на́ша пе́рша сва́рка. = This is our first quarrel.
svarytysia:
  uk: свари́тися
  pos: verb
  aspect: imperfective
  partner: posvarytysia
  en: [to quarrel, to argue]
  present: сварю́ся|сварю́сь, сва́ришся, сва́риться, сва́римося|сва́римось, сва́ритеся|сва́ритесь, сва́ряться
  past: свари́вся, свари́лася|свари́лась, свари́лося|свари́лось, свари́лися|свари́лись
  imperative: свари́ся|свари́сь, сварі́мося|сварі́мось, сварі́ться
  example: Ми рі́дко сва́римося. = We rarely quarrel.
posvarytysia:
  uk: посвари́тися
  pos: verb
  aspect: perfective
  partner: svarytysia
  en: [to fall out, to have a quarrel]
  future: посварю́ся|посварю́сь, посва́ришся, посва́риться, посва́римося|посва́римось, посва́ритеся|посва́ритесь, посва́ряться
  past: посвари́вся, посвари́лася|посвари́лась, посвари́лося|посвари́лось, посвари́лися|посвари́лись
  imperative: посвари́ся|посвари́сь, посварі́мося|посварі́мось, посварі́ться
  example: Я посвари́вся з бра́том. = I have fallen out with my brother.
serdytysia:
  uk: се́рдитися
  pos: verb
  aspect: imperfective
  en: [to be angry, to be cross]
  present: се́рджуся|се́рджусь, се́рдишся, се́рдиться, се́рдимося|се́рдимось, се́рдитеся|се́рдитесь, се́рдяться
  past: се́рдився, се́рдилася|се́рдилась, се́рдилося|се́рдилось, се́рдилися|се́рдились
  imperative: се́рдься, се́рдьмося|се́рдьмось, се́рдьтеся|се́рдьтесь
  example: Не се́рдься на ме́не. = Don't be angry with me.
  note: Angry with someone is на and the accusative.
obrazytysia:
  uk: обра́зитися
  pos: verb
  aspect: perfective
  partner: obrazhatysia
  en: [to take offence, to feel hurt]
  future: обра́жуся|обра́жусь, обра́зишся, обра́зиться, обра́зимося|обра́зимось, обра́зитеся|обра́зитесь, обра́зяться
  past: обра́зився, обра́зилася|обра́зилась, обра́зилося|обра́зилось, обра́зилися|обра́зились
  example: Вона́ обра́зилася на бра́та. = She took offence at her brother.
  note: The one who hurt you follows на, in the accusative.
vynen:
  uk: ви́нен
  pos: adjective
  en: [to blame, at fault, guilty]
  m: ви́нен|ви́нний, ви́нного, ви́нному, ви́нний/ви́нного, ви́нним, ви́нному|ви́ннім
  f: ви́нна, ви́нної, ви́нній, ви́нну, ви́нною, ви́нній
  n: ви́нне, ви́нного, ви́нному, ви́нне, ви́нним, ви́нному|ви́ннім
  pl: ви́нні, ви́нних, ви́нним, ви́нні/ви́нних, ви́нними, ви́нних
  example: Ви́бач, це я ви́нен. = Sorry, it is my fault.
  note: For "it's my fault" a man says Я ви́нен and a woman Я ви́нна.
postiino:
  uk: пості́йно
  pos: adverb
  en: [constantly, all the time]
  example: Він пості́йно запі́знюється. = He is late all the time.
perestaty:
  uk: переста́ти
  pos: verb
  aspect: perfective
  en: [to stop (doing something)]
  future: переста́ну, переста́неш, переста́не, переста́немо, переста́нете, переста́нуть
  past: переста́в, переста́ла, переста́ло, переста́ли
  imperative: переста́нь, переста́ньмо, переста́ньте
  example: Діду́сь переста́в кури́ти. = Grandad has stopped smoking.
  note: The verb after it is always an imperfective infinitive.
adzhe:
  uk: а́дже
  pos: conjunction
  en: [after all, since]
  example: Допоможи́ йому́, а́дже він твій брат. = Help him; he is your brother, after all.
  note: It gives a reason that the listener already knows. Stressing the last syllable is also correct.
vyrishuvaty:
  uk: вирі́шувати
  pos: verb
  aspect: imperfective
  partner: vyrishyty
  governs: [acc]
  en: [to decide, to be solving]
  present: вирі́шую, вирі́шуєш, вирі́шує, вирі́шуємо, вирі́шуєте, вирі́шують
  past: вирі́шував, вирі́шувала, вирі́шувало, вирі́шували
  imperative: вирі́шуй, вирі́шуймо, вирі́шуйте
  example: Ми все вирі́шуємо ра́зом. = We decide everything together.
vybachaty:
  uk: вибача́ти
  pos: verb
  aspect: imperfective
  partner: vybachyty
  governs: [dat, acc]
  en: [to forgive (as a rule), to excuse]
  present: вибача́ю, вибача́єш, вибача́є, вибача́ємо, вибача́єте, вибача́ють
  past: вибача́в, вибача́ла, вибача́ло, вибача́ли
  imperative: вибача́й, вибача́ймо, вибача́йте
  example: Бабу́ся все вибача́є вну́кам. = Grandma forgives her grandchildren everything.
  note: The person you forgive is in the dative.
probachyty:
  uk: проба́чити
  pos: verb
  aspect: perfective
  governs: [dat, acc]
  en: [to forgive]
  future: проба́чу, проба́чиш, проба́чить, проба́чимо, проба́чите, проба́чать
  past: проба́чив, проба́чила, проба́чило, проба́чили
  imperative: проба́ч, проба́чмо, проба́чте
  example: Проба́ч мені́, будь ла́ска. = Forgive me, please.
  note: Проба́ч and ви́бач mean the same. Проба́ч мені́ suits a real apology.
pomyrytysia:
  uk: помири́тися
  pos: verb
  aspect: perfective
  en: [to make up (after a quarrel)]
  future: помирю́ся|помирю́сь, поми́ришся, поми́риться, поми́римося|поми́римось, поми́ритеся|поми́ритесь, поми́ряться
  past: помири́вся, помири́лася|помири́лась, помири́лося|помири́лось, помири́лися|помири́лись
  imperative: помири́ся|помири́сь, помирі́мося|помирі́мось, помирі́ться
  example: Вони́ посвари́лися й помири́лися. = They fell out and made up.
  note: It is built on мир, peace.
pomyliatysia:
  uk: помиля́тися
  pos: verb
  aspect: imperfective
  partner: pomylytysia
  en: [to be wrong, to make mistakes]
  present: помиля́юся|помиля́юсь, помиля́єшся, помиля́ється, помиля́ємося|помиля́ємось, помиля́єтеся|помиля́єтесь, помиля́ються
  past: помиля́вся, помиля́лася|помиля́лась, помиля́лося|помиля́лось, помиля́лися|помиля́лись
  imperative: помиля́йся, помиля́ймося|помиля́ймось, помиля́йтеся|помиля́йтесь
  example: Усі́ і́ноді помиля́ються. = Everyone makes mistakes sometimes.
pozhartuvaty:
  uk: пожартува́ти
  pos: verb
  aspect: perfective
  partner: zhartuvaty
  en: [to make a joke]
  future: пожарту́ю, пожарту́єш, пожарту́є, пожарту́ємо, пожарту́єте, пожарту́ють
  past: пожартува́в, пожартува́ла, пожартува́ло, пожартува́ли
  imperative: пожарту́й, пожарту́ймо, пожарту́йте
  example: Не се́рдься, я пожартува́в. = Don't be cross, I was joking.
usmikhnutysia:
  uk: усміхну́тися
  pos: verb
  aspect: perfective
  partner: usmikhatysia
  twins: [всміхну́тися]
  en: [to smile (once), to give a smile]
  future: усміхну́ся|усміхну́сь, усміхне́шся, усміхне́ться, усміхнемо́ся|усміхнемо́сь, усміхнете́ся|усміхнете́сь, усміхну́ться
  past: усміхну́вся, усміхну́лася|усміхну́лась, усміхну́лося|усміхну́лось, усміхну́лися|усміхну́лись
  imperative: усміхни́ся|усміхни́сь, усміхні́мося|усміхні́мось, усміхні́ться
  example: Наре́шті він усміхну́вся. = At last he smiled.
potsiluvaty:
  uk: поцілува́ти
  pos: verb
  aspect: perfective
  partner: tsiluvaty
  governs: [acc]
  en: [to kiss (once), to give a kiss]
  future: поцілу́ю, поцілу́єш, поцілу́є, поцілу́ємо, поцілу́єте, поцілу́ють
  past: поцілува́в, поцілува́ла, поцілува́ло, поцілува́ли
  imperative: поцілу́й, поцілу́ймо, поцілу́йте
  example: Ма́ма поцілува́ла си́на. = The mother kissed her son.
nema-za-shcho:
  uk: нема́ за що
  pos: phrase
  en: [don't mention it, not at all]
  example: Дя́кую! — Нема́ за що. = Thank you! — Don't mention it.
  note: Literally "there is nothing to thank for". Нема́ is a short form of нема́є.
soromno:
  uk: со́ромно
  pos: adverb
  en: [ashamed (how it feels), embarrassed]
  example: Мені́ ду́же со́ромно. = I am very ashamed.
  note: The one who feels it is in the dative. What it is about follows за.
obrazhatysia:
  uk: обража́тися
  pos: verb
  aspect: imperfective
  partner: obrazytysia
  en: [to be offended, to take things to heart]
  present: обража́юся|обража́юсь, обража́єшся, обража́ється, обража́ємося|обража́ємось, обража́єтеся|обража́єтесь, обража́ються
  past: обража́вся, обража́лася|обража́лась, обража́лося|обража́лось, обража́лися|обража́лись
  imperative: обража́йся, обража́ймося|обража́ймось, обража́йтеся|обража́йтесь
  example: Не обража́йся на ме́не. = Don't be upset with me.
pohodzhuvatysia:
  uk: пого́джуватися
  pos: verb
  aspect: imperfective
  partner: pohodytysia
  en: [to agree]
  present: пого́джуюся|пого́джуюсь, пого́джуєшся, пого́джується, пого́джуємося|пого́джуємось, пого́джуєтеся|пого́джуєтесь, пого́джуються
  past: пого́джувався, пого́джувалася|пого́джувалась, пого́джувалося|пого́джувалось, пого́джувалися|пого́джувались
  imperative: пого́джуйся, пого́джуймося|пого́джуймось, пого́джуйтеся|пого́джуйтесь
  example: Я не пого́джуюся з ва́ми. = I do not agree with you.
dumka:
  uk: ду́мка
  pos: noun
  gender: f
  en: [opinion, thought]
  sg: ду́мка, ду́мки, ду́мці, ду́мку, ду́мкою, ду́мці, ду́мко
  pl: думки́, думо́к, думка́м, думки́, думка́ми, думка́х, думки́
  example: На мою́ ду́мку, це поми́лка. = In my opinion, it is a mistake.
  note: На мою́ ду́мку is "in my opinion".
maty-ratsiiu:
  uk: ма́ти ра́цію
  pos: verb
  aspect: imperfective
  en: [to be right]
  present: ма́ю ра́цію, ма́єш ра́цію, ма́є ра́цію, ма́ємо ра́цію, ма́єте ра́цію, ма́ють ра́цію
  past: мав ра́цію, ма́ла ра́цію, ма́ло ра́цію, ма́ли ра́цію
  example: Так, ти ма́єш ра́цію. = Yes, you are right.
  note: Only ма́ти changes. After не it is ра́ції, as in ти не ма́єш ра́ції.
odnak:
  uk: одна́к
  pos: conjunction
  en: [however, and yet]
  example: Іде́я га́рна, одна́к ча́су ма́ло. = It is a good idea; however, time is short.
  note: A more formal але́. No comma follows it at the start of a clause.
navpaky:
  uk: навпаки́
  pos: adverb
  en: [on the contrary, the other way round]
  example: Я не се́рджуся, навпаки́, я ра́дий. = I am not cross; on the contrary, I am glad.
zalezhaty:
  uk: зале́жати
  pos: verb
  aspect: imperfective
  en: [to depend]
  present: зале́жу, зале́жиш, зале́жить, зале́жимо, зале́жите, зале́жать
  past: зале́жав, зале́жала, зале́жало, зале́жали
  example: Усе́ зале́жить від пого́ди. = It all depends on the weather.
  note: "\"On\" is від with the genitive."
vidmovliatysia:
  uk: відмовля́тися
  pos: verb
  aspect: imperfective
  partner: vidmovytysia
  en: [to refuse, to turn down]
  present: відмовля́юся|відмовля́юсь, відмовля́єшся, відмовля́ється, відмовля́ємося|відмовля́ємось, відмовля́єтеся|відмовля́єтесь, відмовля́ються
  past: відмовля́вся, відмовля́лася|відмовля́лась, відмовля́лося|відмовля́лось, відмовля́лися|відмовля́лись
  imperative: відмовля́йся, відмовля́ймося|відмовля́ймось, відмовля́йтеся|відмовля́йтесь
  example: Я ніко́ли не відмовля́юся від борщу́. = I never say no to borshch.
  note: It takes an infinitive, or від with the genitive.
zate:
  uk: зате́
  pos: conjunction
  en: [but then, but to make up for it]
  example: Кварти́ра мала́, зате́ сві́тла. = The flat is small, but then it is bright.
  note: It brings in the good side after a drawback.
toshcho:
  uk: то́що
  pos: particle
  en: [and so on, etc.]
  example: Потрі́бні столи́, стільці́, по́суд то́що. = We need tables, chairs, dishes and so on.
  note: It ends a list, with no comma before it.
poviryty:
  uk: пові́рити
  pos: verb
  aspect: perfective
  partner: viryty
  governs: [dat]
  en: [to believe (come to believe)]
  future: пові́рю, пові́риш, пові́рить, пові́римо, пові́рите, пові́рять
  past: пові́рив, пові́рила, пові́рило, пові́рили
  imperative: пові́р, пові́рмо, пові́рте
  example: Ніхто́ мені́ не пові́рив. = Nobody believed me.
sumnivatysia:
  uk: сумніва́тися
  pos: verb
  aspect: imperfective
  en: [to doubt]
  present: сумніва́юся|сумніва́юсь, сумніва́єшся, сумніва́ється, сумніва́ємося|сумніва́ємось, сумніва́єтеся|сумніва́єтесь, сумніва́ються
  past: сумніва́вся, сумніва́лася|сумніва́лась, сумніва́лося|сумніва́лось, сумніва́лися|сумніва́лись
  imperative: сумніва́йся, сумніва́ймося|сумніва́ймось, сумніва́йтеся|сумніва́йтесь
  example: Сумніва́юся, що він при́йде. = I doubt that he will come.
navriad-chy:
  uk: навря́д чи
  pos: phrase
  en: [hardly, it is unlikely that]
  example: Він навря́д чи при́йде. = He is unlikely to come.
  note: The verb after it needs no не. It is also a whole answer, "I doubt it".
nevzhe:
  uk: невже́
  pos: particle
  en: [really (in a surprised question), surely not]
  example: Невже́ це пра́вда? = Can that really be true?
nemozhlyvo:
  uk: неможли́во
  pos: adverb
  en: [impossible]
  example: Тут неможли́во працюва́ти. = It is impossible to work here.
zdyvuvatysia:
  uk: здивува́тися
  pos: verb
  aspect: perfective
  en: [to be surprised]
  future: здиву́юся|здиву́юсь, здиву́єшся, здиву́ється, здиву́ємося|здиву́ємось, здиву́єтеся|здиву́єтесь, здиву́ються
  past: здивува́вся, здивува́лася|здивува́лась, здивува́лося|здивува́лось, здивува́лися|здивува́лись
  example: Ма́ма ду́же здивува́лася. = Mum was very surprised.
oho:
  uk: ого́
  pos: interjection
  en: [wow]
  example: Ого́, яки́й торт! = Wow, what a cake!
dyvno:
  uk: ди́вно
  pos: adverb
  en: [strange, strangely]
  example: Ди́вно, що він не дзво́нить. = It is strange that he is not ringing.
vyniatok:
  uk: ви́няток
  pos: noun
  gender: m
  en: [exception]
  sg: ви́няток, ви́нятку, ви́нятку|ви́няткові, ви́няток, ви́нятком, ви́нятку, ви́нятку
  pl: ви́нятки, ви́нятків, ви́няткам, ви́нятки, ви́нятками, ви́нятках, ви́нятки
  example: Для вас ми зро́бимо ви́няток. = We will make an exception for you.
psykholoh:
  uk: психо́лог
  pos: noun
  gender: m
  animate: true
  en: [psychologist]
  sg: психо́лог, психо́лога, психо́логові|психо́логу, психо́лога, психо́логом, психо́логові|психо́логу, психо́логу
  pl: психо́логи, психо́логів, психо́логам, психо́логів, психо́логами, психо́логах, психо́логи
  example: Я хо́чу поговори́ти з психо́логом. = I want to talk to a psychologist.
zvyknuty:
  uk: зви́кнути
  pos: verb
  aspect: perfective
  en: [to get used to]
  future: зви́кну, зви́кнеш, зви́кне, зви́кнемо, зви́кнете, зви́кнуть
  past: звик|зви́кнув, зви́кла|зви́кнула, зви́кло|зви́кнуло, зви́кли|зви́кнули
  imperative: зви́кни, зви́кнімо, зви́кніть
  example: Я вже звик до Ки́єва. = I have got used to Kyiv now.
  note: It takes до with the genitive, or an infinitive. The past usually drops -ну-.
pidtrymka:
  uk: підтри́мка
  pos: noun
  gender: f
  en: [support]
  sg: підтри́мка, підтри́мки, підтри́мці, підтри́мку, підтри́мкою, підтри́мці, підтри́мко
  example: Дя́кую за підтри́мку! = Thank you for your support!
doviriaty:
  uk: довіря́ти
  pos: verb
  aspect: imperfective
  governs: [dat]
  en: [to trust]
  present: довіря́ю, довіря́єш, довіря́є, довіря́ємо, довіря́єте, довіря́ють
  past: довіря́в, довіря́ла, довіря́ло, довіря́ли
  imperative: довіря́й, довіря́ймо, довіря́йте
  example: Я тобі́ довіря́ю. = I trust you.
  note: The person you trust is in the dative.
povaha:
  uk: пова́га
  pos: noun
  gender: f
  en: [respect]
  sg: пова́га, пова́ги, пова́зі, пова́гу, пова́гою, пова́зі, пова́го
  example: Він гово́рить про батькі́в із пова́гою. = He speaks of his parents with respect.
  note: Respect for someone is до with the genitive. З пова́гою ends a formal letter.
typovyi:
  uk: типо́вий
  pos: adjective
  en: [typical]
  example: Це типо́вий украї́нський обі́д. = This is a typical Ukrainian lunch.
kultura:
  uk: культу́ра
  pos: noun
  gender: f
  en: [culture]
  sg: культу́ра, культу́ри, культу́рі, культу́ру, культу́рою, культу́рі, культу́ро
  pl: культу́ри, культу́р, культу́рам, культу́ри, культу́рами, культу́рах, культу́ри
  example: Мені́ подо́бається украї́нська культу́ра. = I like Ukrainian culture.
tak-sobi:
  uk: так собі́
  pos: phrase
  en: [so-so]
  example: Як спра́ви? — Так собі́. = How are things? — So-so.
  note: Nearer to bad than to good. Expect to be asked what is wrong.
