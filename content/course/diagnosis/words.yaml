# Words that Explain must know, though no lesson teaches them. Once the lexicon has the same
# headword, the entry here is ignored, and its id stands for the lexicon's word.

# Advice and need
neobkhidno: { uk: необхі́дно, pos: adverb, en: [it is necessary] }

# Somebody and nobody
niiak: { uk: нія́к, pos: adverb, en: [in no way] }

# Time and numbers
shchotyzhnia: { uk: щоти́жня, pos: adverb, en: [every week] }
shchomisiatsia: { uk: щомі́сяця, pos: adverb, en: [every month] }
trychi: { uk: три́чі, pos: adverb, en: [three times] }
shchoroku: { uk: щоро́ку, pos: adverb, en: [every year] }

# Comparatives and superlatives
naimenshyi: { uk: найме́нший, pos: adjective, en: [smallest] }
naihirshyi: { uk: найгі́рший, pos: adjective, en: [worst] }
vyshchyi: { uk: ви́щий, pos: adjective, en: [taller, higher] }
naivyshchyi: { uk: найви́щий, pos: adjective, en: [tallest, highest] }
korotshyi: { uk: коро́тший, pos: adjective, en: [shorter] }
shyrshyi: { uk: ши́рший, pos: adjective, en: [wider] }
shvydshyi: { uk: шви́дший, pos: adjective, en: [faster] }
vazhchyi: { uk: ва́жчий, pos: adjective, en: [heavier, harder] }
blyzhchyi: { uk: бли́жчий, pos: adjective, en: [nearer] }
naiblyzhchyi: { uk: найбли́жчий, pos: adjective, en: [nearest] }
naistarshyi: { uk: найста́рший, pos: adjective, en: [eldest] }
naimolodshyi: { uk: наймоло́дший, pos: adjective, en: [youngest] }
tsikavishyi: { uk: цікаві́ший, pos: adjective, en: [more interesting] }
naikrashche: { uk: найкра́ще, pos: adverb, en: [best] }
povilnishe: { uk: пові́льніше, pos: adverb, en: [more slowly] }
chastishe: { uk: часті́ше, pos: adverb, en: [more often] }
dovshe: { uk: до́вше, pos: adverb, en: [for longer] }
vazhche: { uk: ва́жче, pos: adverb, en: [harder] }
blyzhche: { uk: бли́жче, pos: adverb, en: [nearer] }
teplishe: { uk: теплі́ше, pos: adverb, en: [warmer] }
kholodnishe: { uk: холодні́ше, pos: adverb, en: [colder] }
dorozhche: { uk: доро́жче, pos: adverb, en: [more expensive] }
deshevshe: { uk: деше́вше, pos: adverb, en: [cheaper] }

# Verbs of motion
perekhodyty:
  uk: перехо́дити
  pos: verb
  aspect: imperfective
  partner: pereity
  governs: [acc]
  en: [to cross]
  present: перехо́джу, перехо́диш, перехо́дить, перехо́димо, перехо́дите, перехо́дять
  past: перехо́див, перехо́дила, перехо́дило, перехо́дили
  imperative: перехо́дь, перехо́дьмо, перехо́дьте
pidkhodyty:
  uk: підхо́дити
  pos: verb
  aspect: imperfective
  partner: pidiity
  governs: [dat]
  en: [to come up to, to suit]
  present: підхо́джу, підхо́диш, підхо́дить, підхо́димо, підхо́дите, підхо́дять
  past: підхо́див, підхо́дила, підхо́дило, підхо́дили
  imperative: підхо́дь, підхо́дьмо, підхо́дьте
prokhodyty:
  uk: прохо́дити
  pos: verb
  aspect: imperfective
  partner: proity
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
plyvty:
  uk: пливти́
  pos: verb
  aspect: imperfective
  en: [to swim, to sail]
  present: пливу́, пливе́ш, пливе́, пливемо́, пливете́, пливу́ть
  past: плив, пливла́, пливло́, пливли́
  imperative: пливи́, пливі́мо, пливі́ть
prynosyty:
  uk: прино́сити
  pos: verb
  aspect: imperfective
  partner: prynesty
  governs: [acc, dat]
  en: [to bring]
  present: прино́шу, прино́сиш, прино́сить, прино́симо, прино́сите, прино́сять
  past: прино́сив, прино́сила, прино́сило, прино́сили
  imperative: прино́сь, прино́сьмо, прино́сьте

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
trapytysia:
  uk: тра́питися
  pos: verb
  aspect: perfective
  en: [to happen]
  future: тра́плюся, тра́пишся, тра́питься, тра́пимося, тра́питеся, тра́пляться
  past: тра́пився, тра́пилася, тра́пилося, тра́пилися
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
volodity:
  uk: володі́ти
  pos: verb
  aspect: imperfective
  governs: [ins]
  en: [to have a command of, to own]
  present: володі́ю, володі́єш, володі́є, володі́ємо, володі́єте, володі́ють
  past: володі́в, володі́ла, володі́ло, володі́ли
  imperative: володі́й, володі́ймо, володі́йте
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
unykaty:
  uk: уника́ти
  pos: verb
  aspect: imperfective
  governs: [gen]
  en: [to avoid]
  present: уника́ю, уника́єш, уника́є, уника́ємо, уника́єте, уника́ють
  past: уника́в, уника́ла, уника́ло, уника́ли
  imperative: уника́й, уника́ймо, уника́йте

# The other halves of pairs of aspects
prodovzhuvaty:
  uk: продо́вжувати
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to continue]
  present: продо́вжую, продо́вжуєш, продо́вжує, продо́вжуємо, продо́вжуєте, продо́вжують
  past: продо́вжував, продо́вжувала, продо́вжувало, продо́вжували
  imperative: продо́вжуй, продо́вжуймо, продо́вжуйте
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
posnidaty:
  uk: посні́дати
  pos: verb
  aspect: perfective
  partner: snidaty
  en: [to have breakfast]
  future: посні́даю, посні́даєш, посні́дає, посні́даємо, посні́даєте, посні́дають
  past: посні́дав, посні́дала, посні́дало, посні́дали
  imperative: посні́дай, посні́даймо, посні́дайте
vidchyniaty:
  uk: відчиня́ти
  pos: verb
  aspect: imperfective
  partner: vidchynyty
  governs: [acc]
  en: [to open]
  present: відчиня́ю, відчиня́єш, відчиня́є, відчиня́ємо, відчиня́єте, відчиня́ють
  past: відчиня́в, відчиня́ла, відчиня́ло, відчиня́ли
  imperative: відчиня́й, відчиня́ймо, відчиня́йте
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
zihraty:
  uk: зігра́ти
  pos: verb
  aspect: perfective
  partner: hraty
  en: [to play]
  future: зігра́ю, зігра́єш, зігра́є, зігра́ємо, зігра́єте, зігра́ють
  past: зігра́в, зігра́ла, зігра́ло, зігра́ли
  imperative: зігра́й, зігра́ймо, зігра́йте

# Otherwise taken for a form of го́стя
u-hosti: { uk: у го́сті, pos: adverb, en: [for a visit] }
v-hosti: { uk: в го́сті, pos: adverb, en: [for a visit] }

# Otherwise given the stress and meaning of a taught word with the same spelling
nikoly-no-time: { uk: ні́коли, pos: adverb, en: [there is no time] }
nide-no-place: { uk: ні́де, pos: adverb, en: [there is no place (to do it)] }
nikudy-no-place: { uk: ні́куди, pos: adverb, en: [there is no place (to go)] }
teplo-warmth:
  uk: тепло́
  pos: noun
  gender: n
  en: [warmth]
  sg: тепло́, тепла́, теплу́, тепло́, тепло́м, теплі́, тепло́
vyklykaty-imperfective:
  uk: виклика́ти
  pos: verb
  aspect: imperfective
  partner: vyklykaty
  governs: [acc]
  en: [to send for, to cause]
  present: виклика́ю, виклика́єш, виклика́є, виклика́ємо, виклика́єте, виклика́ють
  past: виклика́в, виклика́ла, виклика́ло, виклика́ли
  imperative: виклика́й, виклика́ймо, виклика́йте
zamok-lock:
  uk: замо́к
  pos: noun
  gender: m
  en: [lock]
  sg: замо́к, замка́, замку́|замко́ві, замо́к, замко́м, замку́, замку́
  pl: замки́, замкі́в, замка́м, замки́, замка́ми, замка́х, замки́
