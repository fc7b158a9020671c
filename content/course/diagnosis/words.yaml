# Words that Explain must know, though no lesson teaches them. Once the lexicon has the same
# headword, the entry here is ignored, and its id stands for the lexicon's word.

# Conjunctions and prepositions
yakby: { uk: якби́, pos: conjunction, en: [if] }
nizh-than: { uk: ніж, pos: conjunction, en: [than] }
khocha: { uk: хоча́, pos: conjunction, en: [although] }
poky: { uk: по́ки, pos: conjunction, en: [while, until] }
tomu: { uk: тому́, pos: adverb, en: [so, ago] }
siudy: { uk: сюди́, pos: adverb, en: [here, to here] }
nad: { uk: над, pos: preposition, governs: [ins, acc], en: [above, over] }
mizh: { uk: між, pos: preposition, governs: [ins, acc], en: [between, among] }
povz: { uk: повз, pos: preposition, governs: [acc], en: [past] }
protiahom: { uk: про́тягом, pos: preposition, governs: [gen], en: [during, for] }
navproty: { uk: навпро́ти, pos: preposition, governs: [gen], en: [opposite] }
sered: { uk: се́ред, pos: preposition, governs: [gen], en: [among] }
zamist: { uk: за́мість, pos: preposition, governs: [gen], en: [instead of] }
krim: { uk: крім, pos: preposition, governs: [gen], en: [except] }
zavdiaky: { uk: завдяки́, pos: preposition, governs: [dat], en: [thanks to] }

# Advice and need
varto: { uk: ва́рто, pos: adverb, en: [it is worth, one should] }
neobkhidno: { uk: необхі́дно, pos: adverb, en: [it is necessary] }
potriben:
  uk: потрі́бний
  pos: adjective
  en: [needed]
  m: потрі́бний|потрі́бен, потрі́бного, потрі́бному, потрі́бний/потрі́бного, потрі́бним, потрі́бному|потрі́бнім
  f: потрі́бна, потрі́бної, потрі́бній, потрі́бну, потрі́бною, потрі́бній
  n: потрі́бне, потрі́бного, потрі́бному, потрі́бне, потрі́бним, потрі́бному|потрі́бнім
  pl: потрі́бні, потрі́бних, потрі́бним, потрі́бні/потрі́бних, потрі́бними, потрі́бних
povynen:
  uk: пови́нен
  pos: adjective
  en: [must, supposed to]
  m: пови́нен|пови́нний, -, -, -, -, -
  f: пови́нна, -, -, -, -, -
  n: пови́нне, -, -, -, -, -
  pl: пови́нні, -, -, -, -, -

# Somebody and nobody
khtos:
  uk: хтось
  pos: pronoun
  en: [somebody]
  cases: хтось, кого́сь, кому́сь, кого́сь, ки́мось|кимсь, ко́мусь
nikhto:
  uk: ніхто́
  pos: pronoun
  en: [nobody]
  cases: ніхто́, ніко́го, ніко́му, ніко́го, ніки́м, -
zhoden:
  uk: жо́ден
  pos: pronoun
  en: [not a single, none]
  m: жо́ден|жо́дний, жо́дного, жо́дному, жо́ден|жо́дний/жо́дного, жо́дним, жо́дному|жо́днім
  f: жо́дна, жо́дної, жо́дній, жо́дну, жо́дною, жо́дній
  n: жо́дне, жо́дного, жо́дному, жо́дне, жо́дним, жо́дному|жо́днім
  pl: жо́дні, жо́дних, жо́дним, жо́дні/жо́дних, жо́дними, жо́дних
niiakyi: { uk: нія́кий, pos: pronoun, declension: adjective, en: [no, none at all] }
nide: { uk: ніде́, pos: adverb, en: [nowhere] }
nikudy: { uk: ніку́ди, pos: adverb, en: [nowhere, to no place] }
niiak: { uk: нія́к, pos: adverb, en: [in no way] }
des: { uk: десь, pos: adverb, en: [somewhere] }
kudys: { uk: куди́сь, pos: adverb, en: [somewhere, to some place] }
kolys: { uk: коли́сь, pos: adverb, en: [once, some day] }

# Time and numbers
shchoranku: { uk: щора́нку, pos: adverb, en: [every morning] }
shchovechora: { uk: щове́чора, pos: adverb, en: [every evening] }
shchotyzhnia: { uk: щоти́жня, pos: adverb, en: [every week] }
shchomisiatsia: { uk: щомі́сяця, pos: adverb, en: [every month] }
trychi: { uk: три́чі, pos: adverb, en: [three times] }
shchoroku: { uk: щоро́ку, pos: adverb, en: [every year] }
shcholita: { uk: щолі́та, pos: adverb, en: [every summer] }
postiino: { uk: пості́йно, pos: adverb, en: [constantly] }
pozavchora: { uk: позавчо́ра, pos: adverb, en: [the day before yesterday] }
pisliazavtra: { uk: післяза́втра, pos: adverb, en: [the day after tomorrow] }
torik: { uk: торі́к, pos: adverb, en: [last year] }
trynadtsiatyi: { uk: трина́дцятий, pos: numeral, declension: adjective, en: [thirteenth] }
chotyrnadtsiatyi: { uk: чотирна́дцятий, pos: numeral, declension: adjective, en: [fourteenth] }
piatnadtsiatyi: { uk: п'ятна́дцятий, pos: numeral, declension: adjective, en: [fifteenth] }
shistnadtsiatyi: { uk: шістна́дцятий, pos: numeral, declension: adjective, en: [sixteenth] }
simnadtsiatyi: { uk: сімна́дцятий, pos: numeral, declension: adjective, en: [seventeenth] }
visimnadtsiatyi: { uk: вісімна́дцятий, pos: numeral, declension: adjective, en: [eighteenth] }
deviatnadtsiatyi: { uk: дев'ятна́дцятий, pos: numeral, declension: adjective, en: [nineteenth] }
sorokovyi: { uk: сороко́вий, pos: numeral, declension: adjective, en: [fortieth] }
piatdesiatyi: { uk: п'ятдеся́тий, pos: numeral, declension: adjective, en: [fiftieth] }
shistdesiatyi: { uk: шістдеся́тий, pos: numeral, declension: adjective, en: [sixtieth] }
simdesiatyi: { uk: сімдеся́тий, pos: numeral, declension: adjective, en: [seventieth] }
visimdesiatyi: { uk: вісімдеся́тий, pos: numeral, declension: adjective, en: [eightieth] }
devianostyi: { uk: дев'яно́стий, pos: numeral, declension: adjective, en: [ninetieth] }
kilka:
  uk: кі́лька
  pos: numeral
  en: [a few, several]
  cases: кі́лька, кілько́х, кілько́м, кі́лька/кілько́х, кількома́, кілько́х

# Comparatives and superlatives
bilshyi: { uk: бі́льший, pos: adjective, en: [bigger] }
naibilshyi: { uk: найбі́льший, pos: adjective, en: [biggest] }
menshyi: { uk: ме́нший, pos: adjective, en: [smaller] }
naimenshyi: { uk: найме́нший, pos: adjective, en: [smallest] }
hirshyi: { uk: гі́рший, pos: adjective, en: [worse] }
naihirshyi: { uk: найгі́рший, pos: adjective, en: [worst] }
vyshchyi: { uk: ви́щий, pos: adjective, en: [taller, higher] }
naivyshchyi: { uk: найви́щий, pos: adjective, en: [tallest, highest] }
dorozhchyi: { uk: доро́жчий, pos: adjective, en: [more expensive] }
naidorozhchyi: { uk: найдоро́жчий, pos: adjective, en: [most expensive] }
deshevshyi: { uk: деше́вший, pos: adjective, en: [cheaper] }
naideshevshyi: { uk: найдеше́вший, pos: adjective, en: [cheapest] }
dovshyi: { uk: до́вший, pos: adjective, en: [longer] }
korotshyi: { uk: коро́тший, pos: adjective, en: [shorter] }
shyrshyi: { uk: ши́рший, pos: adjective, en: [wider] }
shvydshyi: { uk: шви́дший, pos: adjective, en: [faster] }
vazhchyi: { uk: ва́жчий, pos: adjective, en: [heavier, harder] }
lehshyi: { uk: ле́гший, pos: adjective, en: [lighter, easier] }
lehkyi: { uk: легки́й, pos: adjective, en: [light, easy] }
blyzhchyi: { uk: бли́жчий, pos: adjective, en: [nearer] }
naiblyzhchyi: { uk: найбли́жчий, pos: adjective, en: [nearest] }
blyzkyi: { uk: близьки́й, pos: adjective, en: [near, close] }
naistarshyi: { uk: найста́рший, pos: adjective, en: [eldest] }
naimolodshyi: { uk: наймоло́дший, pos: adjective, en: [youngest] }
teplishyi: { uk: теплі́ший, pos: adjective, en: [warmer] }
tsikavishyi: { uk: цікаві́ший, pos: adjective, en: [more interesting] }
smachnishyi: { uk: смачні́ший, pos: adjective, en: [tastier] }
naikrashche: { uk: найкра́ще, pos: adverb, en: [best] }
hirshe: { uk: гі́рше, pos: adverb, en: [worse] }
shvydshe: { uk: шви́дше, pos: adverb, en: [faster] }
povilnishe: { uk: пові́льніше, pos: adverb, en: [more slowly] }
piznishe: { uk: пізні́ше, pos: adverb, en: [later] }
chastishe: { uk: часті́ше, pos: adverb, en: [more often] }
dovshe: { uk: до́вше, pos: adverb, en: [for longer] }
lehshe: { uk: ле́гше, pos: adverb, en: [easier] }
vazhche: { uk: ва́жче, pos: adverb, en: [harder] }
blyzhche: { uk: бли́жче, pos: adverb, en: [nearer] }
teplishe: { uk: теплі́ше, pos: adverb, en: [warmer] }
kholodnishe: { uk: холодні́ше, pos: adverb, en: [colder] }
doroho: { uk: до́рого, pos: adverb, en: [expensive] }
dorozhche: { uk: доро́жче, pos: adverb, en: [more expensive] }
deshevo: { uk: де́шево, pos: adverb, en: [cheap] }
deshevshe: { uk: деше́вше, pos: adverb, en: [cheaper] }
bilsh: { uk: більш, pos: adverb, en: [more] }
mensh: { uk: менш, pos: adverb, en: [less] }
menshe: { uk: ме́нше, pos: adverb, governs: [gen], en: [less, fewer] }

# Verbs of motion
prykhodyty:
  uk: прихо́дити
  pos: verb
  aspect: imperfective
  partner: pryity
  en: [to come, to arrive]
  present: прихо́джу, прихо́диш, прихо́дить, прихо́димо, прихо́дите, прихо́дять
  past: прихо́див, прихо́дила, прихо́дило, прихо́дили
  imperative: прихо́дь, прихо́дьмо, прихо́дьте
vyity:
  uk: ви́йти
  pos: verb
  aspect: perfective
  partner: vykhodyty
  en: [to go out, to get off]
  future: ви́йду, ви́йдеш, ви́йде, ви́йдемо, ви́йдете, ви́йдуть
  past: ви́йшов, ви́йшла, ви́йшло, ви́йшли
  imperative: ви́йди, ви́йдімо, ви́йдіть
vykhodyty:
  uk: вихо́дити
  pos: verb
  aspect: imperfective
  en: [to go out, to get off]
  present: вихо́джу, вихо́диш, вихо́дить, вихо́димо, вихо́дите, вихо́дять
  past: вихо́див, вихо́дила, вихо́дило, вихо́дили
  imperative: вихо́дь, вихо́дьмо, вихо́дьте
zaity:
  uk: зайти́
  pos: verb
  aspect: perfective
  partner: zakhodyty
  en: [to go in, to drop in]
  future: зайду́, за́йдеш, за́йде, за́йдемо, за́йдете, за́йдуть
  past: зайшо́в, зайшла́, зайшло́, зайшли́
  imperative: зайди́, зайді́мо, зайді́ть
pereity:
  uk: перейти́
  pos: verb
  aspect: perfective
  partner: perekhodyty
  governs: [acc]
  en: [to cross]
  future: перейду́, пере́йдеш, пере́йде, пере́йдемо, пере́йдете, пере́йдуть
  past: перейшо́в, перейшла́, перейшло́, перейшли́
  imperative: перейди́, перейді́мо, перейді́ть
perekhodyty:
  uk: перехо́дити
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to cross]
  present: перехо́джу, перехо́диш, перехо́дить, перехо́димо, перехо́дите, перехо́дять
  past: перехо́див, перехо́дила, перехо́дило, перехо́дили
  imperative: перехо́дь, перехо́дьмо, перехо́дьте
pidiity:
  uk: підійти́
  pos: verb
  aspect: perfective
  partner: pidkhodyty
  governs: [dat]
  en: [to come up to, to suit]
  future: підійду́, піді́йдеш, піді́йде, піді́йдемо, піді́йдете, піді́йдуть
  past: підійшо́в, підійшла́, підійшло́, підійшли́
  imperative: підійди́, підійді́мо, підійді́ть
pidkhodyty:
  uk: підхо́дити
  pos: verb
  aspect: imperfective
  governs: [dat]
  en: [to come up to, to suit]
  present: підхо́джу, підхо́диш, підхо́дить, підхо́димо, підхо́дите, підхо́дять
  past: підхо́див, підхо́дила, підхо́дило, підхо́дили
  imperative: підхо́дь, підхо́дьмо, підхо́дьте
proity:
  uk: пройти́
  pos: verb
  aspect: perfective
  partner: prokhodyty
  governs: [acc]
  en: [to pass, to go through]
  future: пройду́, про́йдеш, про́йде, про́йдемо, про́йдете, про́йдуть
  past: пройшо́в, пройшла́, пройшло́, пройшли́
  imperative: пройди́, пройді́мо, пройді́ть
prokhodyty:
  uk: прохо́дити
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to pass, to go through]
  present: прохо́джу, прохо́диш, прохо́дить, прохо́димо, прохо́дите, прохо́дять
  past: прохо́див, прохо́дила, прохо́дило, прохо́дили
  imperative: прохо́дь, прохо́дьмо, прохо́дьте
vidiity:
  uk: відійти́
  pos: verb
  aspect: perfective
  en: [to step away]
  future: відійду́, віді́йдеш, віді́йде, віді́йдемо, віді́йдете, віді́йдуть
  past: відійшо́в, відійшла́, відійшло́, відійшли́
  imperative: відійди́, відійді́мо, відійді́ть
diity:
  uk: дійти́
  pos: verb
  aspect: perfective
  en: [to get to]
  future: дійду́, ді́йдеш, ді́йде, ді́йдемо, ді́йдете, ді́йдуть
  past: дійшо́в, дійшла́, дійшло́, дійшли́
  imperative: дійди́, дійді́мо, дійді́ть
vyikhaty:
  uk: ви́їхати
  pos: verb
  aspect: perfective
  partner: vyizhdzhaty
  en: [to leave, to drive out]
  future: ви́їду, ви́їдеш, ви́їде, ви́їдемо, ви́їдете, ви́їдуть
  past: ви́їхав, ви́їхала, ви́їхало, ви́їхали
  imperative: ви́їдь, ви́їдьмо, ви́їдьте
vyizhdzhaty:
  uk: виїжджа́ти
  pos: verb
  aspect: imperfective
  en: [to leave, to drive out]
  present: виїжджа́ю, виїжджа́єш, виїжджа́є, виїжджа́ємо, виїжджа́єте, виїжджа́ють
  past: виїжджа́в, виїжджа́ла, виїжджа́ло, виїжджа́ли
  imperative: виїжджа́й, виїжджа́ймо, виїжджа́йте
zaikhaty:
  uk: заї́хати
  pos: verb
  aspect: perfective
  en: [to call in, to drive in]
  future: заї́ду, заї́деш, заї́де, заї́демо, заї́дете, заї́дуть
  past: заї́хав, заї́хала, заї́хало, заї́хали
  imperative: заї́дь, заї́дьмо, заї́дьте
pereikhaty:
  uk: переї́хати
  pos: verb
  aspect: perfective
  partner: pereizhdzhaty
  en: [to move house, to drive across]
  future: переї́ду, переї́деш, переї́де, переї́демо, переї́дете, переї́дуть
  past: переї́хав, переї́хала, переї́хало, переї́хали
  imperative: переї́дь, переї́дьмо, переї́дьте
pereizhdzhaty:
  uk: переїжджа́ти
  pos: verb
  aspect: imperfective
  en: [to move house, to drive across]
  present: переїжджа́ю, переїжджа́єш, переїжджа́є, переїжджа́ємо, переїжджа́єте, переїжджа́ють
  past: переїжджа́в, переїжджа́ла, переїжджа́ло, переїжджа́ли
  imperative: переїжджа́й, переїжджа́ймо, переїжджа́йте
doikhaty:
  uk: дої́хати
  pos: verb
  aspect: perfective
  en: [to get to]
  future: дої́ду, дої́деш, дої́де, дої́демо, дої́дете, дої́дуть
  past: дої́хав, дої́хала, дої́хало, дої́хали
  imperative: дої́дь, дої́дьмо, дої́дьте
proikhaty:
  uk: прої́хати
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to drive past, to drive through]
  future: прої́ду, прої́деш, прої́де, прої́демо, прої́дете, прої́дуть
  past: прої́хав, прої́хала, прої́хало, прої́хали
  imperative: прої́дь, прої́дьмо, прої́дьте
litaty:
  uk: літа́ти
  pos: verb
  aspect: imperfective
  en: [to fly]
  present: літа́ю, літа́єш, літа́є, літа́ємо, літа́єте, літа́ють
  past: літа́в, літа́ла, літа́ло, літа́ли
  imperative: літа́й, літа́ймо, літа́йте
poletity:
  uk: полеті́ти
  pos: verb
  aspect: perfective
  partner: letity
  en: [to fly off]
  future: полечу́, полети́ш, полети́ть, полетимо́, полетите́, полетя́ть
  past: полеті́в, полеті́ла, полеті́ло, полеті́ли
  imperative: полети́, полеті́мо, полеті́ть
pryletity:
  uk: прилеті́ти
  pos: verb
  aspect: perfective
  en: [to arrive by air]
  future: прилечу́, прилети́ш, прилети́ть, прилетимо́, прилетите́, прилетя́ть
  past: прилеті́в, прилеті́ла, прилеті́ло, прилеті́ли
  imperative: прилети́, прилеті́мо, прилеті́ть
vyletity:
  uk: ви́летіти
  pos: verb
  aspect: perfective
  en: [to fly out]
  future: ви́лечу, ви́летиш, ви́летить, ви́летимо, ви́летите, ви́летять
  past: ви́летів, ви́летіла, ви́летіло, ви́летіли
  imperative: ви́лети, ви́летімо, ви́летіть
bihty:
  uk: бі́гти
  pos: verb
  aspect: imperfective
  en: [to run]
  present: біжу́, біжи́ш, біжи́ть, біжимо́, біжите́, біжа́ть
  past: біг, бі́гла, бі́гло, бі́гли
  imperative: біжи́, біжі́мо, біжі́ть
plyvty:
  uk: пливти́
  pos: verb
  aspect: imperfective
  en: [to swim, to sail]
  present: пливу́, пливе́ш, пливе́, пливемо́, пливете́, пливу́ть
  past: плив, пливла́, пливло́, пливли́
  imperative: пливи́, пливі́мо, пливі́ть
nosyty:
  uk: носи́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to carry, to wear]
  present: ношу́, но́сиш, но́сить, но́симо, но́сите, но́сять
  past: носи́в, носи́ла, носи́ло, носи́ли
  imperative: носи́, носі́мо, носі́ть
prynesty:
  uk: принести́
  pos: verb
  aspect: perfective
  partner: prynosyty
  governs: [acc, dat]
  en: [to bring]
  future: принесу́, принесе́ш, принесе́, принесемо́, принесете́, принесу́ть
  past: прині́с, принесла́, принесло́, принесли́
  imperative: принеси́, принесі́мо, принесі́ть
prynosyty:
  uk: прино́сити
  pos: verb
  aspect: imperfective
  governs: [acc, dat]
  en: [to bring]
  present: прино́шу, прино́сиш, прино́сить, прино́симо, прино́сите, прино́сять
  past: прино́сив, прино́сила, прино́сило, прино́сили
  imperative: прино́сь, прино́сьмо, прино́сьте
vezty:
  uk: везти́
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to take by vehicle]
  present: везу́, везе́ш, везе́, веземо́, везете́, везу́ть
  past: віз, везла́, везло́, везли́
  imperative: вези́, везі́мо, везі́ть
vozyty:
  uk: вози́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to take by vehicle]
  present: вожу́, во́зиш, во́зить, во́зимо, во́зите, во́зять
  past: вози́в, вози́ла, вози́ло, вози́ли
  imperative: вози́, возі́мо, возі́ть
pryvezty:
  uk: привезти́
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  en: [to bring by vehicle]
  future: привезу́, привезе́ш, привезе́, привеземо́, привезете́, привезу́ть
  past: приві́з, привезла́, привезло́, привезли́
  imperative: привези́, привезі́мо, привезі́ть

# Verbs in -ся that lessons accept in answers
rozrakhovuvatysia:
  uk: розрахо́вуватися
  pos: verb
  aspect: imperfective
  en: [to pay, to settle up]
  present: розрахо́вуюся, розрахо́вуєшся, розрахо́вується, розрахо́вуємося, розрахо́вуєтеся, розрахо́вуються
  past: розрахо́вувався, розрахо́вувалася, розрахо́вувалося, розрахо́вувалися
  imperative: розрахо́вуйся, розрахо́вуймося, розрахо́вуйтеся
spizniuvatysia:
  uk: спі́знюватися
  pos: verb
  aspect: imperfective
  en: [to be late]
  present: спі́знююся, спі́знюєшся, спі́знюється, спі́знюємося, спі́знюєтеся, спі́знюються
  past: спі́знювався, спі́знювалася, спі́знювалося, спі́знювалися
  imperative: спі́знюйся, спі́знюймося, спі́знюйтеся
kupatysia:
  uk: купа́тися
  pos: verb
  aspect: imperfective
  en: [to swim, to bathe]
  present: купа́юся, купа́єшся, купа́ється, купа́ємося, купа́єтеся, купа́ються
  past: купа́вся, купа́лася, купа́лося, купа́лися
  imperative: купа́йся, купа́ймося, купа́йтеся
zalyshatysia:
  uk: залиша́тися
  pos: verb
  aspect: imperfective
  en: [to stay]
  present: залиша́юся, залиша́єшся, залиша́ється, залиша́ємося, залиша́єтеся, залиша́ються
  past: залиша́вся, залиша́лася, залиша́лося, залиша́лися
  imperative: залиша́йся, залиша́ймося, залиша́йтеся
nadiiatysia:
  uk: наді́ятися
  pos: verb
  aspect: imperfective
  en: [to hope]
  present: наді́юся, наді́єшся, наді́ється, наді́ємося, наді́єтеся, наді́ються
  past: наді́явся, наді́ялася, наді́ялося, наді́ялися
  imperative: наді́йся, наді́ймося, наді́йтеся
turbuvatysia:
  uk: турбува́тися
  pos: verb
  aspect: imperfective
  en: [to worry]
  present: турбу́юся, турбу́єшся, турбу́ється, турбу́ємося, турбу́єтеся, турбу́ються
  past: турбува́вся, турбува́лася, турбува́лося, турбува́лися
  imperative: турбу́йся, турбу́ймося, турбу́йтеся
vtomytysia:
  uk: втоми́тися
  pos: verb
  aspect: perfective
  en: [to get tired]
  future: втомлю́ся, вто́мишся, вто́миться, вто́мимося, вто́митеся, вто́мляться
  past: втоми́вся, втоми́лася, втоми́лося, втоми́лися
  imperative: втоми́ся, втомі́мося, втомі́ться
trapytysia:
  uk: тра́питися
  pos: verb
  aspect: perfective
  en: [to happen]
  future: тра́плюся, тра́пишся, тра́питься, тра́пимося, тра́питеся, тра́пляться
  past: тра́пився, тра́пилася, тра́пилося, тра́пилися
vidbutysia:
  uk: відбу́тися
  pos: verb
  aspect: perfective
  en: [to take place, to happen]
  future: відбу́дуся, відбу́дешся, відбу́деться, відбу́демося, відбу́детеся, відбу́дуться
  past: відбу́вся, відбула́ся, відбуло́ся, відбули́ся
  imperative: відбу́дься, відбу́дьмося, відбу́дьтеся
vernutysia:
  uk: верну́тися
  pos: verb
  aspect: perfective
  en: [to come back]
  future: верну́ся, ве́рнешся, ве́рнеться, ве́рнемося, ве́рнетеся, ве́рнуться
  past: верну́вся, верну́лася, верну́лося, верну́лися
  imperative: верни́ся, верні́мося, верні́ться
zainiatysia:
  uk: зайня́тися
  pos: verb
  aspect: perfective
  governs: [ins]
  en: [to take up]
  future: займу́ся, за́ймешся, за́йметься, за́ймемося, за́йметеся, за́ймуться
  past: зайня́вся, зайняла́ся, зайняло́ся, зайняли́ся
  imperative: займи́ся, займі́мося, займі́ться
lyshytysia:
  uk: лиши́тися
  pos: verb
  aspect: perfective
  en: [to stay]
  future: лишу́ся, ли́шишся, ли́шиться, ли́шимося, ли́шитеся, ли́шаться
  past: лиши́вся, лиши́лася, лиши́лося, лиши́лися
  imperative: лиши́ся, лиші́мося, лиші́ться
pobratysia:
  uk: побра́тися
  pos: verb
  aspect: perfective
  en: [to get married]
  future: поберу́ся, побере́шся, побере́ться, поберемо́ся, поберете́ся, поберу́ться
  past: побра́вся, побра́лася, побра́лося, побра́лися
  imperative: побери́ся, побері́мося, побері́ться

# Verbs with a case or a preposition of their own
staty:
  uk: ста́ти
  pos: verb
  aspect: perfective
  partner: stavaty
  en: [to become]
  future: ста́ну, ста́неш, ста́не, ста́немо, ста́нете, ста́нуть
  past: став, ста́ла, ста́ло, ста́ли
  imperative: стань, станьмо, станьте
stavaty:
  uk: става́ти
  pos: verb
  aspect: imperfective
  en: [to become]
  present: стаю́, стає́ш, стає́, стаємо́, стаєте́, стаю́ть
  past: става́в, става́ла, става́ло, става́ли
  imperative: става́й, става́ймо, става́йте
keruvaty:
  uk: керува́ти
  pos: verb
  aspect: imperfective
  governs: [ins]
  en: [to manage, to drive]
  present: керу́ю, керу́єш, керу́є, керу́ємо, керу́єте, керу́ють
  past: керува́в, керува́ла, керува́ло, керува́ли
  imperative: керу́й, керу́ймо, керу́йте
tsikavytysia:
  uk: ціка́витися
  pos: verb
  aspect: imperfective
  governs: [ins]
  en: [to be interested in]
  present: ціка́влюся, ціка́вишся, ціка́виться, ціка́вимося, ціка́витеся, ціка́вляться
  past: ціка́вився, ціка́вилася, ціка́вилося, ціка́вилися
  imperative: ціка́вся, ціка́вмося, ціка́втеся
korystuvatysia:
  uk: користува́тися
  pos: verb
  aspect: imperfective
  governs: [ins]
  en: [to use]
  present: користу́юся, користу́єшся, користу́ється, користу́ємося, користу́єтеся, користу́ються
  past: користува́вся, користува́лася, користува́лося, користува́лися
  imperative: користу́йся, користу́ймося, користу́йтеся
zakhopliuvatysia:
  uk: захо́плюватися
  pos: verb
  aspect: imperfective
  governs: [ins]
  en: [to be keen on]
  present: захо́плююся, захо́плюєшся, захо́плюється, захо́плюємося, захо́плюєтеся, захо́плюються
  past: захо́плювався, захо́плювалася, захо́плювалося, захо́плювалися
  imperative: захо́плюйся, захо́плюймося, захо́плюйтеся
pyshatysia:
  uk: пиша́тися
  pos: verb
  aspect: imperfective
  governs: [ins]
  en: [to be proud of]
  present: пиша́юся, пиша́єшся, пиша́ється, пиша́ємося, пиша́єтеся, пиша́ються
  past: пиша́вся, пиша́лася, пиша́лося, пиша́лися
  imperative: пиша́йся, пиша́ймося, пиша́йтеся
volodity:
  uk: володі́ти
  pos: verb
  aspect: imperfective
  governs: [ins]
  en: [to have a command of, to own]
  present: володі́ю, володі́єш, володі́є, володі́ємо, володі́єте, володі́ють
  past: володі́в, володі́ла, володі́ло, володі́ли
  imperative: володі́й, володі́ймо, володі́йте
zavazhaty:
  uk: заважа́ти
  pos: verb
  aspect: imperfective
  governs: [dat]
  en: [to bother]
  present: заважа́ю, заважа́єш, заважа́є, заважа́ємо, заважа́єте, заважа́ють
  past: заважа́в, заважа́ла, заважа́ло, заважа́ли
  imperative: заважа́й, заважа́ймо, заважа́йте
radyty:
  uk: ра́дити
  pos: verb
  aspect: imperfective
  governs: [dat, acc]
  en: [to advise]
  present: ра́джу, ра́диш, ра́дить, ра́димо, ра́дите, ра́дять
  past: ра́див, ра́дила, ра́дило, ра́дили
  imperative: радь, радьмо, радьте
poradyty:
  uk: пора́дити
  pos: verb
  aspect: perfective
  partner: radyty
  governs: [dat, acc]
  en: [to advise]
  future: пора́джу, пора́диш, пора́дить, пора́димо, пора́дите, пора́дять
  past: пора́див, пора́дила, пора́дило, пора́дили
  imperative: пора́дь, пора́дьмо, пора́дьте
viryty:
  uk: ві́рити
  pos: verb
  aspect: imperfective
  governs: [dat]
  en: [to believe]
  present: ві́рю, ві́риш, ві́рить, ві́римо, ві́рите, ві́рять
  past: ві́рив, ві́рила, ві́рило, ві́рили
  imperative: вір, вірмо, вірте
doviriaty:
  uk: довіря́ти
  pos: verb
  aspect: imperfective
  governs: [dat, acc]
  en: [to trust]
  present: довіря́ю, довіря́єш, довіря́є, довіря́ємо, довіря́єте, довіря́ють
  past: довіря́в, довіря́ла, довіря́ло, довіря́ли
  imperative: довіря́й, довіря́ймо, довіря́йте
poiasnyty:
  uk: поясни́ти
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  en: [to explain]
  future: поясню́, поя́сниш, поя́снить, поя́снимо, поя́сните, поя́снять
  past: поясни́в, поясни́ла, поясни́ло, поясни́ли
  imperative: поясни́, поясні́мо, поясні́ть
obitsiaty:
  uk: обіця́ти
  pos: verb
  aspect: imperfective
  governs: [acc, dat]
  en: [to promise]
  present: обіця́ю, обіця́єш, обіця́є, обіця́ємо, обіця́єте, обіця́ють
  past: обіця́в, обіця́ла, обіця́ло, обіця́ли
  imperative: обіця́й, обіця́ймо, обіця́йте
podiakuvaty:
  uk: подя́кувати
  pos: verb
  aspect: perfective
  partner: diakuvaty
  governs: [dat]
  en: [to thank]
  future: подя́кую, подя́куєш, подя́кує, подя́куємо, подя́куєте, подя́кують
  past: подя́кував, подя́кувала, подя́кувало, подя́кували
  imperative: подя́куй, подя́куймо, подя́куйте
zatelefonuvaty:
  uk: зателефонува́ти
  pos: verb
  aspect: perfective
  partner: telefonuvaty
  governs: [dat]
  en: [to phone]
  future: зателефону́ю, зателефону́єш, зателефону́є, зателефону́ємо, зателефону́єте, зателефону́ють
  past: зателефонува́в, зателефонува́ла, зателефонува́ло, зателефонува́ли
  imperative: зателефону́й, зателефону́ймо, зателефону́йте
spodobatysia:
  uk: сподо́батися
  pos: verb
  aspect: perfective
  partner: podobatysia
  governs: [dat]
  en: [to please]
  future: сподо́баюся, сподо́баєшся, сподо́бається, сподо́баємося, сподо́баєтеся, сподо́баються
  past: сподо́бався, сподо́балася, сподо́балося, сподо́балися
potrebuvaty:
  uk: потребува́ти
  pos: verb
  aspect: imperfective
  governs: [gen]
  en: [to need]
  present: потребу́ю, потребу́єш, потребу́є, потребу́ємо, потребу́єте, потребу́ють
  past: потребува́в, потребува́ла, потребува́ло, потребува́ли
unykaty:
  uk: уника́ти
  pos: verb
  aspect: imperfective
  governs: [gen]
  en: [to avoid]
  present: уника́ю, уника́єш, уника́є, уника́ємо, уника́єте, уника́ють
  past: уника́в, уника́ла, уника́ло, уника́ли
  imperative: уника́й, уника́ймо, уника́йте
khvority:
  uk: хворі́ти
  pos: verb
  aspect: imperfective
  en: [to be ill]
  present: хворі́ю, хворі́єш, хворі́є, хворі́ємо, хворі́єте, хворі́ють
  past: хворі́в, хворі́ла, хворі́ло, хворі́ли
  imperative: хворі́й, хворі́ймо, хворі́йте
zbyratysia:
  uk: збира́тися
  pos: verb
  aspect: imperfective
  en: [to be going to, to get ready, to gather]
  present: збира́юся, збира́єшся, збира́ється, збира́ємося, збира́єтеся, збира́ються
  past: збира́вся, збира́лася, збира́лося, збира́лися
  imperative: збира́йся, збира́ймося, збира́йтеся
nadislaty:
  uk: надісла́ти
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  en: [to send]
  future: надішлю́, надішле́ш, надішле́, надішлемо́, надішлете́, надішлю́ть
  past: надісла́в, надісла́ла, надісла́ло, надісла́ли
  imperative: надішли́, надішлі́мо, надішлі́ть
mriiaty:
  uk: мрі́яти
  pos: verb
  aspect: imperfective
  en: [to dream]
  present: мрі́ю, мрі́єш, мрі́є, мрі́ємо, мрі́єте, мрі́ють
  past: мрі́яв, мрі́яла, мрі́яло, мрі́яли
  imperative: мрій, мріймо, мрійте
spodivatysia:
  uk: сподіва́тися
  pos: verb
  aspect: imperfective
  en: [to hope]
  present: сподіва́юся, сподіва́єшся, сподіва́ється, сподіва́ємося, сподіва́єтеся, сподіва́ються
  past: сподіва́вся, сподіва́лася, сподіва́лося, сподіва́лися
  imperative: сподіва́йся, сподіва́ймося, сподіва́йтеся
skarzhytysia:
  uk: ска́ржитися
  pos: verb
  aspect: imperfective
  en: [to complain]
  present: ска́ржуся, ска́ржишся, ска́ржиться, ска́ржимося, ска́ржитеся, ска́ржаться
  past: ска́ржився, ска́ржилася, ска́ржилося, ска́ржилися
  imperative: скаржся, скаржмося, скаржтеся
zalezhaty:
  uk: зале́жати
  pos: verb
  aspect: imperfective
  en: [to depend]
  present: зале́жу, зале́жиш, зале́жить, зале́жимо, зале́жите, зале́жать
  past: зале́жав, зале́жала, зале́жало, зале́жали
poznaiomytysia:
  uk: познайо́митися
  pos: verb
  aspect: perfective
  en: [to meet, to get to know]
  future: познайо́млюся, познайо́мишся, познайо́миться, познайо́мимося, познайо́митеся, познайо́мляться
  past: познайо́мився, познайо́милася, познайо́милося, познайо́милися
  imperative: познайо́мся, познайо́ммося, познайо́мтеся

# The other halves of pairs of aspects
pochynaty:
  uk: почина́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to begin]
  present: почина́ю, почина́єш, почина́є, почина́ємо, почина́єте, почина́ють
  past: почина́в, почина́ла, почина́ло, почина́ли
  imperative: почина́й, почина́ймо, почина́йте
pochaty:
  uk: поча́ти
  pos: verb
  aspect: perfective
  partner: pochynaty
  governs: [acc]
  en: [to begin]
  future: почну́, почне́ш, почне́, почнемо́, почнете́, почну́ть
  past: поча́в, почала́, почало́, почали́
  imperative: почни́, почні́мо, почні́ть
zakinchuvaty:
  uk: закі́нчувати
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to finish]
  present: закі́нчую, закі́нчуєш, закі́нчує, закі́нчуємо, закі́нчуєте, закі́нчують
  past: закі́нчував, закі́нчувала, закі́нчувало, закі́нчували
  imperative: закі́нчуй, закі́нчуймо, закі́нчуйте
zakinchyty:
  uk: закі́нчити
  pos: verb
  aspect: perfective
  partner: zakinchuvaty
  governs: [acc]
  en: [to finish]
  future: закі́нчу, закі́нчиш, закі́нчить, закі́нчимо, закі́нчите, закі́нчать
  past: закі́нчив, закі́нчила, закі́нчило, закі́нчили
  imperative: закінчи́, закінчі́мо, закінчі́ть
prodovzhuvaty:
  uk: продо́вжувати
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to continue]
  present: продо́вжую, продо́вжуєш, продо́вжує, продо́вжуємо, продо́вжуєте, продо́вжують
  past: продо́вжував, продо́вжувала, продо́вжувало, продо́вжували
  imperative: продо́вжуй, продо́вжуймо, продо́вжуйте
perestaty:
  uk: переста́ти
  pos: verb
  aspect: perfective
  en: [to stop]
  future: переста́ну, переста́неш, переста́не, переста́немо, переста́нете, переста́нуть
  past: переста́в, переста́ла, переста́ло, переста́ли
  imperative: переста́нь, переста́ньмо, переста́ньте
pryhotuvaty:
  uk: приготува́ти
  pos: verb
  aspect: perfective
  partner: hotuvaty
  governs: [acc]
  en: [to cook, to prepare]
  future: приготу́ю, приготу́єш, приготу́є, приготу́ємо, приготу́єте, приготу́ють
  past: приготува́в, приготува́ла, приготува́ло, приготува́ли
  imperative: приготу́й, приготу́ймо, приготу́йте
varyty:
  uk: вари́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to boil, to cook]
  present: варю́, ва́риш, ва́рить, ва́римо, ва́рите, ва́рять
  past: вари́в, вари́ла, вари́ло, вари́ли
  imperative: вари́, варі́мо, варі́ть
zvaryty:
  uk: звари́ти
  pos: verb
  aspect: perfective
  partner: varyty
  governs: [acc]
  en: [to boil, to cook]
  future: зварю́, зва́риш, зва́рить, зва́римо, зва́рите, зва́рять
  past: звари́в, звари́ла, звари́ло, звари́ли
  imperative: звари́, зварі́мо, зварі́ть
rizaty:
  uk: рі́зати
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to cut]
  present: рі́жу, рі́жеш, рі́же, рі́жемо, рі́жете, рі́жуть
  past: рі́зав, рі́зала, рі́зало, рі́зали
  imperative: ріж, ріжмо, ріжте
narizaty:
  uk: нарі́зати
  pos: verb
  aspect: perfective
  partner: rizaty
  governs: [acc]
  en: [to slice]
  future: нарі́жу, нарі́жеш, нарі́же, нарі́жемо, нарі́жете, нарі́жуть
  past: нарі́зав, нарі́зала, нарі́зало, нарі́зали
  imperative: нарі́ж, нарі́жмо, нарі́жте
dodavaty:
  uk: додава́ти
  pos: verb
  aspect: imperfective
  governs: [acc, gen]
  en: [to add]
  present: додаю́, додає́ш, додає́, додаємо́, додаєте́, додаю́ть
  past: додава́в, додава́ла, додава́ло, додава́ли
  imperative: додава́й, додава́ймо, додава́йте
dodaty:
  uk: дода́ти
  pos: verb
  aspect: perfective
  partner: dodavaty
  governs: [acc, gen]
  en: [to add]
  future: дода́м, додаси́, дода́сть, додамо́, додасте́, додаду́ть
  past: дода́в, додала́, додало́, додали́
  imperative: дода́й, дода́ймо, дода́йте
klasty:
  uk: кла́сти
  pos: verb
  aspect: imperfective
  partner: poklasty
  governs: [acc, gen]
  en: [to put]
  present: кладу́, кладе́ш, кладе́, кладемо́, кладете́, кладу́ть
  past: клав, кла́ла, кла́ло, кла́ли
  imperative: клади́, кладі́мо, кладі́ть
postavyty:
  uk: поста́вити
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to put, to stand]
  future: поста́влю, поста́виш, поста́вить, поста́вимо, поста́вите, поста́влять
  past: поста́вив, поста́вила, поста́вило, поста́вили
  imperative: поста́в, поста́вмо, поста́вте
pomyty:
  uk: поми́ти
  pos: verb
  aspect: perfective
  partner: myty
  governs: [acc]
  en: [to wash]
  future: поми́ю, поми́єш, поми́є, поми́ємо, поми́єте, поми́ють
  past: поми́в, поми́ла, поми́ло, поми́ли
  imperative: поми́й, поми́ймо, поми́йте
prybraty:
  uk: прибра́ти
  pos: verb
  aspect: perfective
  partner: prybyraty
  governs: [acc]
  en: [to tidy]
  future: приберу́, прибере́ш, прибере́, приберемо́, приберете́, приберу́ть
  past: прибра́в, прибра́ла, прибра́ло, прибра́ли
  imperative: прибери́, прибері́мо, прибері́ть
zisty:
  uk: з'ї́сти
  pos: verb
  aspect: perfective
  partner: yisty
  governs: [acc]
  en: [to eat up]
  future: з'їм, з'їси́, з'їсть, з'їмо́, з'їсте́, з'їдя́ть
  past: з'їв, з'ї́ла, з'ї́ло, з'ї́ли
  imperative: з'їж, з'їжмо, з'їжте
vypyty:
  uk: ви́пити
  pos: verb
  aspect: perfective
  partner: pyty
  governs: [acc, gen]
  en: [to drink up]
  future: ви́п'ю, ви́п'єш, ви́п'є, ви́п'ємо, ви́п'єте, ви́п'ють
  past: ви́пив, ви́пила, ви́пило, ви́пили
  imperative: ви́пий, ви́пиймо, ви́пийте
posnidaty:
  uk: посні́дати
  pos: verb
  aspect: perfective
  partner: snidaty
  en: [to have breakfast]
  future: посні́даю, посні́даєш, посні́дає, посні́даємо, посні́даєте, посні́дають
  past: посні́дав, посні́дала, посні́дало, посні́дали
  imperative: посні́дай, посні́даймо, посні́дайте
vidkryvaty:
  uk: відкрива́ти
  pos: verb
  aspect: imperfective
  partner: vidkryty
  governs: [acc]
  en: [to open]
  present: відкрива́ю, відкрива́єш, відкрива́є, відкрива́ємо, відкрива́єте, відкрива́ють
  past: відкрива́в, відкрива́ла, відкрива́ло, відкрива́ли
  imperative: відкрива́й, відкрива́ймо, відкрива́йте
vidchyniaty:
  uk: відчиня́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to open]
  present: відчиня́ю, відчиня́єш, відчиня́є, відчиня́ємо, відчиня́єте, відчиня́ють
  past: відчиня́в, відчиня́ла, відчиня́ло, відчиня́ли
  imperative: відчиня́й, відчиня́ймо, відчиня́йте
vidchynyty:
  uk: відчини́ти
  pos: verb
  aspect: perfective
  partner: vidchyniaty
  governs: [acc]
  en: [to open]
  future: відчиню́, відчи́ниш, відчи́нить, відчи́нимо, відчи́ните, відчи́нять
  past: відчини́в, відчини́ла, відчини́ло, відчини́ли
  imperative: відчини́, відчині́мо, відчині́ть
zabuvaty:
  uk: забува́ти
  pos: verb
  aspect: imperfective
  partner: zabuty
  governs: [acc]
  en: [to forget]
  present: забува́ю, забува́єш, забува́є, забува́ємо, забува́єте, забува́ють
  past: забува́в, забува́ла, забува́ло, забува́ли
  imperative: забува́й, забува́ймо, забува́йте
zustrichatysia:
  uk: зустріча́тися
  pos: verb
  aspect: imperfective
  partner: zustritysia
  en: [to meet]
  present: зустріча́юся, зустріча́єшся, зустріча́ється, зустріча́ємося, зустріча́єтеся, зустріча́ються
  past: зустріча́вся, зустріча́лася, зустріча́лося, зустріча́лися
  imperative: зустріча́йся, зустріча́ймося, зустріча́йтеся
povertatysia:
  uk: поверта́тися
  pos: verb
  aspect: imperfective
  en: [to come back]
  present: поверта́юся, поверта́єшся, поверта́ється, поверта́ємося, поверта́єтеся, поверта́ються
  past: поверта́вся, поверта́лася, поверта́лося, поверта́лися
  imperative: поверта́йся, поверта́ймося, поверта́йтеся
povernutysia:
  uk: поверну́тися
  pos: verb
  aspect: perfective
  partner: povertatysia
  en: [to come back]
  future: поверну́ся, пове́рнешся, пове́рнеться, пове́рнемося, пове́рнетеся, пове́рнуться
  past: поверну́вся, поверну́лася, поверну́лося, поверну́лися
  imperative: поверни́ся, поверні́мося, поверні́ться
vstaty:
  uk: вста́ти
  pos: verb
  aspect: perfective
  partner: vstavaty
  en: [to get up]
  future: вста́ну, вста́неш, вста́не, вста́немо, вста́нете, вста́нуть
  past: встав, вста́ла, вста́ло, вста́ли
  imperative: встань, встаньмо, встаньте
prokynutysia:
  uk: проки́нутися
  pos: verb
  aspect: perfective
  partner: prokydatysia
  en: [to wake up]
  future: проки́нуся, проки́нешся, проки́неться, проки́немося, проки́нетеся, проки́нуться
  past: проки́нувся, проки́нулася, проки́нулося, проки́нулися
  imperative: проки́нься, проки́ньмося, проки́ньтеся
sisty:
  uk: сі́сти
  pos: verb
  aspect: perfective
  partner: sidaty
  en: [to sit down]
  future: ся́ду, ся́деш, ся́де, ся́демо, ся́дете, ся́дуть
  past: сів, сі́ла, сі́ло, сі́ли
  imperative: сядь, сядьмо, сядьте
otrymaty:
  uk: отри́мати
  pos: verb
  aspect: perfective
  partner: otrymuvaty
  governs: [acc]
  en: [to receive]
  future: отри́маю, отри́маєш, отри́має, отри́маємо, отри́маєте, отри́мають
  past: отри́мав, отри́мала, отри́мало, отри́мали
  imperative: отри́май, отри́маймо, отри́майте
zaplatyty:
  uk: заплати́ти
  pos: verb
  aspect: perfective
  partner: platyty
  governs: [acc, ins, dat]
  en: [to pay]
  future: заплачу́, запла́тиш, запла́тить, запла́тимо, запла́тите, запла́тять
  past: заплати́в, заплати́ла, заплати́ло, заплати́ли
  imperative: заплати́, заплаті́мо, заплаті́ть
podyvytysia:
  uk: подиви́тися
  pos: verb
  aspect: perfective
  partner: dyvytysia
  governs: [acc]
  en: [to look, to watch]
  future: подивлю́ся, поди́вишся, поди́виться, поди́вимося, поди́витеся, поди́вляться
  past: подиви́вся, подиви́лася, подиви́лося, подиви́лися
  imperative: подиви́ся, подиві́мося, подиві́ться
pochekaty:
  uk: почека́ти
  pos: verb
  aspect: perfective
  partner: chekaty
  governs: [acc, gen]
  en: [to wait]
  future: почека́ю, почека́єш, почека́є, почека́ємо, почека́єте, почека́ють
  past: почека́в, почека́ла, почека́ло, почека́ли
  imperative: почека́й, почека́ймо, почека́йте
pryiniaty:
  uk: прийня́ти
  pos: verb
  aspect: perfective
  partner: pryimaty
  governs: [acc]
  en: [to take (medicine), to accept]
  future: прийму́, при́ймеш, при́йме, при́ймемо, при́ймете, при́ймуть
  past: прийня́в, прийняла́, прийняло́, прийняли́
  imperative: прийми́, приймі́мо, приймі́ть
zihraty:
  uk: зігра́ти
  pos: verb
  aspect: perfective
  partner: hraty
  en: [to play]
  future: зігра́ю, зігра́єш, зігра́є, зігра́ємо, зігра́єте, зігра́ють
  past: зігра́в, зігра́ла, зігра́ло, зігра́ли
  imperative: зігра́й, зігра́ймо, зігра́йте
vyvchyty:
  uk: ви́вчити
  pos: verb
  aspect: perfective
  partner: vyvchaty
  governs: [acc]
  en: [to learn]
  future: ви́вчу, ви́вчиш, ви́вчить, ви́вчимо, ви́вчите, ви́вчать
  past: ви́вчив, ви́вчила, ви́вчило, ви́вчили
  imperative: ви́вчи, ви́вчімо, ви́вчіть
rozpovidaty:
  uk: розповіда́ти
  pos: verb
  aspect: imperfective
  governs: [acc, dat]
  en: [to tell]
  present: розповіда́ю, розповіда́єш, розповіда́є, розповіда́ємо, розповіда́єте, розповіда́ють
  past: розповіда́в, розповіда́ла, розповіда́ло, розповіда́ли
  imperative: розповіда́й, розповіда́ймо, розповіда́йте
rozpovisty:
  uk: розповісти́
  pos: verb
  aspect: perfective
  partner: rozpovidaty
  governs: [acc, dat]
  en: [to tell]
  future: розпові́м, розповіси́, розпові́сть, розповімо́, розповісте́, -
  past: розпові́в, розповіла́, розповіло́, розповіли́
zapytaty:
  uk: запита́ти
  pos: verb
  aspect: perfective
  governs: [acc, gen]
  en: [to ask]
  future: запита́ю, запита́єш, запита́є, запита́ємо, запита́єте, запита́ють
  past: запита́в, запита́ла, запита́ло, запита́ли
  imperative: запита́й, запита́ймо, запита́йте
poprosyty:
  uk: попроси́ти
  pos: verb
  aspect: perfective
  partner: prosyty
  governs: [acc, gen]
  en: [to ask for]
  future: попрошу́, попро́сиш, попро́сить, попро́симо, попро́сите, попро́сять
  past: попроси́в, попроси́ла, попроси́ло, попроси́ли
  imperative: попроси́, попросі́мо, попросі́ть
zaprosyty:
  uk: запроси́ти
  pos: verb
  aspect: perfective
  partner: zaproshuvaty
  governs: [acc]
  en: [to invite]
  future: запрошу́, запро́сиш, запро́сить, запро́симо, запро́сите, запро́сять
  past: запроси́в, запроси́ла, запроси́ло, запроси́ли
  imperative: запроси́, запросі́мо, запросі́ть

# Otherwise taken for a form of го́стя
u-hosti: { uk: у го́сті, pos: adverb, en: [for a visit] }
v-hosti: { uk: в го́сті, pos: adverb, en: [for a visit] }

# Otherwise taken for a form of мі́сто
mist:
  uk: міст
  pos: noun
  gender: m
  en: [bridge]
  sg: міст, мо́сту, мо́сту, міст, мо́стом, мосту́, мо́сте
  pl: мости́, мості́в, моста́м, мости́, моста́ми, моста́х, мости́
