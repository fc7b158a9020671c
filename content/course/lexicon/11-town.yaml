orenda:
  uk: оре́нда
  pos: noun
  gender: f
  en: [rent, rental]
  sg: оре́нда, оре́нди, оре́нді, оре́нду, оре́ндою, оре́нді, оре́ндо
  example: Оре́нда тут дорога́. = Rent is expensive here.
  moreExamples:
    - Оре́нда дорога́, але́ є ме́блі й інтерне́т. = The rent is expensive, but there is furniture and internet.
spalnia:
  uk: спа́льня
  pos: noun
  gender: f
  en: [bedroom]
  sg: спа́льня, спа́льні, спа́льні, спа́льню, спа́льнею, спа́льні, спа́льне
  pl: спа́льні, спа́лень, спа́льням, спа́льні, спа́льнями, спа́льнях, спа́льні
  example: Спа́льня мале́нька, але́ сві́тла. = The bedroom is small but bright.
  moreExamples:
    - У спа́льні є вели́ке лі́жко й балко́н. = The bedroom has a big bed and a balcony.
vanna:
  uk: ва́нна
  pos: noun
  gender: f
  en: [bath, bathtub]
  sg: ва́нна, ва́нни, ва́нні, ва́нну, ва́нною, ва́нні, ва́нно
  pl: ва́нни, ванн, ва́ннам, ва́нни, ва́ннами, ва́ннах, ва́нни
  example: У нас є ва́нна й душ. = We have a bath and a shower.
  note: Hold the double н. The bathroom is ва́нна кімна́та, or just ва́нна for short.
dush:
  uk: душ
  pos: noun
  gender: m
  en: [shower]
  sg: душ, ду́шу, ду́шу|ду́шеві, душ, ду́шем, ду́ші, ду́шу
  example: Де у вас душ? = Where is your shower?
  moreExamples:
    - Ва́нни нема́є, але́ душ нови́й. = There is no bath, but the shower is new.
balkon:
  uk: балко́н
  pos: noun
  gender: m
  en: [balcony]
  sg: балко́н, балко́на, балко́ну|балко́нові, балко́н, балко́ном, балко́ні, балко́не
  pl: балко́ни, балко́нів, балко́нам, балко́ни, балко́нами, балко́нах, балко́ни
  example: Яки́й вели́кий балко́н! = What a big balcony!
mebli:
  uk: ме́блі
  pos: noun
  gender: pl
  en: [furniture]
  pl: ме́блі, ме́блів, ме́блям, ме́блі, ме́блями, ме́блях, ме́блі
  example: У нас нові́ ме́блі. = We have new furniture.
  note: Always plural, so its adjectives are plural too.
lizhko:
  uk: лі́жко
  pos: noun
  gender: n
  en: [bed]
  sg: лі́жко, лі́жка, лі́жку, лі́жко, лі́жком, лі́жку, лі́жко
  pl: лі́жка, лі́жок, лі́жкам, лі́жка, лі́жками, лі́жках, лі́жка
  example: Ось твоє́ лі́жко. = Here is your bed.
  note: Its locative ends in -у, as in на лі́жку.
internet:
  uk: інтерне́т
  pos: noun
  gender: m
  en: [internet]
  sg: інтерне́т, інтерне́ту, інтерне́ту|інтерне́тові, інтерне́т, інтерне́том, інтерне́ті, інтерне́те
  example: Інтерне́т не працю́є. = The internet is not working.
lezhaty:
  uk: лежа́ти
  pos: verb
  aspect: imperfective
  en: [to lie, to be lying]
  present: лежу́, лежи́ш, лежи́ть, лежимо́, лежите́, лежа́ть
  past: лежа́в, лежа́ла, лежа́ло, лежа́ли
  imperative: лежи́, лежі́мо, лежі́ть
  example: Твій телефо́н лежи́ть там. = Your phone is over there.
  note: It often stands where English just says "is", for things that lie flat.
stoiaty:
  uk: стоя́ти
  pos: verb
  aspect: imperfective
  en: [to stand]
  present: стою́, стої́ш, стої́ть, стоїмо́, стоїте́, стоя́ть
  past: стоя́в, стоя́ла, стоя́ло, стоя́ли
  imperative: стій, сті́ймо, сті́йте
  example: Там стої́ть на́ше таксі́. = Our taxi is standing over there.
  note: Furniture, cups, bottles and parked cars all "stand".
dyvan:
  uk: дива́н
  pos: noun
  gender: m
  en: [sofa]
  sg: дива́н, дива́на, дива́ну|дива́нові, дива́н, дива́ном, дива́ні, дива́не
  pl: дива́ни, дива́нів, дива́нам, дива́ни, дива́нами, дива́нах, дива́ни
  example: Кіт спить на дива́ні. = The cat is asleep on the sofa.
krislo:
  uk: крі́сло
  pos: noun
  gender: n
  en: [armchair]
  sg: крі́сло, крі́сла, крі́слу, крі́сло, крі́слом, крі́слі, крі́сло
  pl: крі́сла, крі́сел, крі́слам, крі́сла, крі́слами, крі́слах, крі́сла
  example: Це моє́ улю́блене крі́сло. = This is my favourite armchair.
shafa:
  uk: ша́фа
  pos: noun
  gender: f
  en: [wardrobe, cupboard]
  sg: ша́фа, ша́фи, ша́фі, ша́фу, ша́фою, ша́фі, ша́фо
  pl: ша́фи, шаф, ша́фам, ша́фи, ша́фами, ша́фах, ша́фи
  example: Твоє́ пальто́ в ша́фі. = Your coat is in the wardrobe.
lampa:
  uk: ла́мпа
  pos: noun
  gender: f
  en: [lamp]
  sg: ла́мпа, ла́мпи, ла́мпі, ла́мпу, ла́мпою, ла́мпі, ла́мпо
  pl: ла́мпи, ламп, ла́мпам, ла́мпи, ла́мпами, ла́мпах, ла́мпи
  example: Ця ла́мпа не працю́є. = This lamp does not work.
stina:
  uk: стіна́
  pos: noun
  gender: f
  en: [wall]
  sg: стіна́, стіни́, стіні́, стіну́, стіно́ю, стіні́, сті́но
  pl: сті́ни, стін, сті́нам, сті́ни, сті́нами, сті́нах, сті́ни
  example: На стіні́ на́ше фо́то. = Our photo is on the wall.
  moreExamples:
    - Крі́сло стої́ть бі́ля стіни́, а не бі́ля дива́на. = The armchair stands by the wall, not by the sofa.
znaity:
  uk: знайти́
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to find]
  future: знайду́, зна́йдеш, зна́йде, зна́йдемо, зна́йдете, зна́йдуть
  past: знайшо́в, знайшла́, знайшло́, знайшли́
  imperative: знайди́, знайді́мо, знайді́ть
  example: Я не мо́жу знайти́ ключ. = I cannot find the key.
  moreExamples:
    - Не мо́жу знайти́ ключі́. — Вони́ лежа́ть бі́ля ла́мпи. = I can't find the keys. — They are lying next to the lamp.
    - Не мо́жу знайти́ шарф. Мабу́ть, він у ша́фі. = I can't find my scarf. It is probably in the wardrobe.
bilia:
  uk: бі́ля
  pos: preposition
  governs: [gen]
  en: [next to, near, by]
  example: Я живу́ бі́ля па́рку. = I live near the park.
budynok:
  uk: буди́нок
  pos: noun
  gender: m
  en: [building, house, block of flats]
  sg: буди́нок, буди́нку, буди́нку|буди́нкові, буди́нок, буди́нком, буди́нку, буди́нку
  pl: буди́нки, буди́нків, буди́нкам, буди́нки, буди́нками, буди́нках, буди́нки
  example: Ось наш буди́нок. = Here is our building.
  note: This is the word in addresses. Дім is closer to "home".
poverkh:
  uk: по́верх
  pos: noun
  gender: m
  en: [floor (of a building), storey]
  sg: по́верх, по́верху, по́верху|по́верхові, по́верх, по́верхом, по́версі, по́верху
  pl: по́верхи, по́верхів, по́верхам, по́верхи, по́верхами, по́верхах, по́верхи
  example: Яки́й це по́верх? = Which floor is this?
  note: Floors are counted from street level, so пе́рший по́верх is the British ground floor.
lift:
  uk: ліфт
  pos: noun
  gender: m
  en: [lift, elevator]
  sg: ліфт, лі́фта, лі́фту|лі́фтові, ліфт, лі́фтом, лі́фті, лі́фте
  pl: лі́фти, лі́фтів, лі́фтам, лі́фти, лі́фтами, лі́фтах, лі́фти
  example: Тут ^є ліфт? = Is there a lift here?
  moreExamples:
    - Ліфт не працю́є, а ми на шо́стому по́версі. = The lift is not working, and we are on the sixth floor.
dveri:
  uk: две́рі
  pos: noun
  gender: pl
  en: [door]
  pl: две́рі, двере́й, две́рям, две́рі, двери́ма|дверми́, две́рях, две́рі
  example: Це на́ші две́рі. = This is our door.
  moreExamples:
    - Наш буди́нок тре́тій, две́рі зеле́ні. = Our building is the third one, the door is green.
    - Ліфт на пе́ршому по́версі, бі́ля двере́й. = The lift is on the first floor, by the door.
  note: Always plural, even for a single door.
pershyi:
  uk: пе́рший
  pos: numeral
  declension: adjective
  en: [first]
  example: Це мій пе́рший уро́к. = This is my first lesson.
druhyi:
  uk: дру́гий
  pos: numeral
  declension: adjective
  en: [second]
  example: Це мій дру́гий день у Ки́єві. = This is my second day in Kyiv.
  note: For "a different one", use і́нший.
tretii:
  uk: тре́тій
  pos: numeral
  declension: adjective
  en: [third]
  example: Це вже тре́тій пиріжо́к! = That is the third pie already!
  moreExamples:
    - ^Тре́тій по́верх чи шо́стий? Я не зна́ю. = The third floor or the sixth? I don't know.
  note: Its endings are soft, like those of си́ній.
chetvertyi:
  uk: четве́ртий
  pos: numeral
  declension: adjective
  en: [fourth]
  example: Наш буди́нок четве́ртий. = Our building is the fourth one.
  moreExamples:
    - Ви живете́ на ^четве́ртому по́версі чи на п'я́тому? = Do you live on the fourth floor or on the fifth?
piatyi:
  uk: п'я́тий
  pos: numeral
  declension: adjective
  en: [fifth]
  example: П'я́тий по́верх, будь ла́ска. = Fifth floor, please.
shostyi:
  uk: шо́стий
  pos: numeral
  declension: adjective
  en: [sixth]
  example: Це вже шо́стий уро́к. = This is the sixth lesson already.
raion:
  uk: райо́н
  pos: noun
  gender: m
  en: [neighbourhood, district]
  sg: райо́н, райо́ну, райо́ну|райо́нові, райо́н, райо́ном, райо́ні, райо́не
  pl: райо́ни, райо́нів, райо́нам, райо́ни, райо́нами, райо́нах, райо́ни
  example: Це ти́хий райо́н. = This is a quiet neighbourhood.
tsentr:
  uk: центр
  pos: noun
  gender: m
  en: [centre, city centre]
  sg: центр, це́нтру, це́нтру|це́нтрові, центр, це́нтром, це́нтрі, це́нтре
  pl: це́нтри, це́нтрів, це́нтрам, це́нтри, це́нтрами, це́нтрах, це́нтри
  example: Центр дале́ко? = Is the centre far?
  moreExamples:
    - Теа́тр у це́нтрі, на пло́щі. = The theatre is in the centre, on the square.
    - Суперма́ркет бі́ля це́ркви, а не в це́нтрі. = The supermarket is by the church, not in the centre.
ploshcha:
  uk: пло́ща
  pos: noun
  gender: f
  en: [square (in a town)]
  sg: пло́ща, пло́щі, пло́щі, пло́щу, пло́щею, пло́щі, пло́ще
  pl: пло́щі, площ, пло́щам, пло́щі, пло́щами, пло́щах, пло́щі
  example: Як назива́ється ця пло́ща? = What is this square called?
  note: Do not mix it up with По́льща, Poland.
supermarket:
  uk: суперма́ркет
  pos: noun
  gender: m
  en: [supermarket]
  sg: суперма́ркет, суперма́ркету, суперма́ркету|суперма́ркетові, суперма́ркет, суперма́ркетом, суперма́ркеті, суперма́ркете
  pl: суперма́ркети, суперма́ркетів, суперма́ркетам, суперма́ркети, суперма́ркетами, суперма́ркетах, суперма́ркети
  example: Де тут суперма́ркет? = Where is there a supermarket round here?
tserkva:
  uk: це́рква
  pos: noun
  gender: f
  en: [church]
  sg: це́рква, це́ркви, це́ркві, це́ркву, це́рквою, це́ркві, це́ркво
  pl: церкви́, церко́в, церква́м, церкви́, церква́ми, церква́х, церкви́
  example: Ця це́рква ду́же стара́. = This church is very old.
teatr:
  uk: теа́тр
  pos: noun
  gender: m
  en: [theatre]
  sg: теа́тр, теа́тру, теа́тру|теа́трові, теа́тр, теа́тром, теа́трі, теа́тре
  pl: теа́три, теа́трів, теа́трам, теа́три, теа́трами, теа́трах, теа́три
  example: Ви ^лю́бите теа́тр? = Do you like the theatre?
universytet:
  uk: університе́т
  pos: noun
  gender: m
  en: [university]
  sg: університе́т, університе́ту, університе́ту|університе́тові, університе́т, університе́том, університе́ті, університе́те
  pl: університе́ти, університе́тів, університе́там, університе́ти, університе́тами, університе́тах, університе́ти
  example: Мій університе́т бли́зько. = My university is close by.
likarnia:
  uk: ліка́рня
  pos: noun
  gender: f
  en: [hospital]
  sg: ліка́рня, ліка́рні, ліка́рні, ліка́рню, ліка́рнею, ліка́рні, ліка́рне
  pl: ліка́рні, ліка́рень, ліка́рням, ліка́рні, ліка́рнями, ліка́рнях, ліка́рні
  example: Окса́на працю́є в ліка́рні. = Oksana works at a hospital.
  moreExamples:
    - У на́шому райо́ні є університе́т і ліка́рня. = There is a university and a hospital in our neighbourhood.
  note: It comes from лі́кар, but the stress moves along one syllable.
skazaty:
  uk: сказа́ти
  pos: verb
  aspect: perfective
  partner: kazaty
  governs: [acc, dat]
  en: [to say (once), to tell]
  future: скажу́, ска́жеш, ска́же, ска́жемо, ска́жете, ска́жуть
  past: сказа́в, сказа́ла, сказа́ло, сказа́ли
  imperative: скажи́, скажі́мо, скажі́ть
  example: Як це сказа́ти украї́нською? = How do you say this in Ukrainian?
  note: Скажі́ть, будь ла́ска is the usual way to open a question to a stranger.
ity:
  uk: іти́
  pos: verb
  aspect: imperfective
  partner: pity
  twins: [йти]
  en: [to go (on foot), to walk]
  present: іду́, іде́ш, іде́, ідемо́, ідете́, іду́ть
  past: ішо́в, ішла́, ішло́, ішли́
  imperative: іди́, іді́мо, іді́ть
  example: Уже́ пі́зно, тре́ба йти. = It is late, time to go.
  note: After a vowel the і usually becomes й, as in я йду.
priamo:
  uk: пря́мо
  pos: adverb
  en: [straight on]
  example: Іді́ть пря́мо. = Go straight on.
  moreExamples:
    - Іді́ть пря́мо, а по́тім поверні́ть ліво́руч. = Go straight on, and then turn left.
livoruch:
  uk: ліво́руч
  pos: adverb
  en: [to the left, on the left]
  example: Ви́хід ліво́руч. = The exit is to the left.
pravoruch:
  uk: право́руч
  pos: adverb
  en: [to the right, on the right]
  example: Ка́са право́руч. = The ticket office is to the right.
  moreExamples:
    - Скажі́ть, мені́ ліво́руч чи право́руч? = Tell me, do I go left or right?
povernuty:
  uk: поверну́ти
  pos: verb
  aspect: perfective
  governs: [acc, dat]
  partner: povertaty
  en: [to turn, to give back]
  future: поверну́, пове́рнеш, пове́рне, пове́рнемо, пове́рнете, пове́рнуть
  past: поверну́в, поверну́ла, поверну́ло, поверну́ли
  imperative: поверни́, поверні́мо, поверні́ть
  example: Тут тре́ба поверну́ти ліво́руч. = You need to turn left here.
nazad:
  uk: наза́д
  pos: adverb
  en: [back, backwards]
  example: Тре́ба йти наза́д. = We need to go back.
  moreExamples:
    - Де ка́рта? Мабу́ть, тре́ба йти наза́д. = Where is the map? We probably need to go back.
karta:
  uk: ка́рта
  pos: noun
  gender: f
  en: [map]
  sg: ка́рта, ка́рти, ка́рті, ка́рту, ка́ртою, ка́рті, ка́рто
  pl: ка́рти, карт, ка́ртам, ка́рти, ка́ртами, ка́ртах, ка́рти
  example: У вас ^є ка́рта? = Do you have a map?
  moreExamples:
    - Скажі́ть, будь ла́ска, де ми на ка́рті? = Could you tell me where we are on the map, please?
  note: The card that you pay with is ка́ртка.
po:
  uk: по
  pos: preposition
  governs: [loc, acc]
  en: [along, around]
  example: Іді́ть по цій ву́лиці. = Go along this street.
  note: When it means "along" or "around", the locative follows.
zupynka:
  uk: зупи́нка
  pos: noun
  gender: f
  en: [stop (bus or tram)]
  sg: зупи́нка, зупи́нки, зупи́нці, зупи́нку, зупи́нкою, зупи́нці, зупи́нко
  pl: зупи́нки, зупи́нок, зупи́нкам, зупи́нки, зупи́нками, зупи́нках, зупи́нки
  example: Це моя́ зупи́нка. = This is my stop.
  moreExamples:
    - Я на зупи́нці бі́ля готе́лю, а ти? = I am at the stop by the hotel, and you? (informal)
stantsiia:
  uk: ста́нція
  pos: noun
  gender: f
  en: [station (metro or local)]
  sg: ста́нція, ста́нції, ста́нції, ста́нцію, ста́нцією, ста́нції, ста́нціє
  pl: ста́нції, ста́нцій, ста́нціям, ста́нції, ста́нціями, ста́нціях, ста́нції
  example: Де ста́нція метро́? = Where is the metro station?
  note: A city's main railway station is вокза́л.
maidan:
  uk: майда́н
  pos: noun
  gender: m
  en: [large open square, the Maidan]
  sg: майда́н, майда́ну, майда́ну|майда́нові, майда́н, майда́ном, майда́ні, майда́не
  pl: майда́ни, майда́нів, майда́нам, майда́ни, майда́нами, майда́нах, майда́ни
  example: Майда́н у це́нтрі Ки́єва. = The Maidan is in the centre of Kyiv.
  moreExamples:
    - Ста́нція злі́ва, а майда́н спра́ва. = The station is on the left, and the square is on the right.
  note: In Kyiv, Майда́н on its own means Independence Square.
hotel:
  uk: готе́ль
  pos: noun
  gender: m
  en: [hotel]
  sg: готе́ль, готе́лю, готе́лю|готе́леві, готе́ль, готе́лем, готе́лі, готе́лю
  pl: готе́лі, готе́лів, готе́лям, готе́лі, готе́лями, готе́лях, готе́лі
  example: Наш готе́ль бли́зько. = Our hotel is close by.
zliva:
  uk: злі́ва
  pos: adverb
  en: [on the left, from the left]
  example: На фо́то ма́ма злі́ва. = In the photo Mum is on the left.
  note: It says where something is. For a turn, use ліво́руч.
sprava:
  uk: спра́ва
  pos: adverb
  en: [on the right, from the right]
  example: Ма́ма злі́ва, а та́то спра́ва. = Mum is on the left and Dad is on the right.
  note: It says where something is. For a turn, use право́руч.
vseredyni:
  uk: всере́дині
  pos: adverb
  twins: [усере́дині]
  en: [inside]
  example: Що там усере́дині? = What is inside?
  moreExamples:
    - Всере́дині вели́ка че́рга, я чека́ю на зупи́нці. = There is a long queue inside, I am waiting at the stop.
cherha:
  uk: че́рга
  pos: noun
  gender: f
  en: [queue, turn]
  sg: че́рга, че́рги, че́рзі, че́ргу, че́ргою, че́рзі, че́рго
  pl: че́рги, черг, че́ргам, че́рги, че́ргами, че́ргах, че́рги
  example: Яка́ до́вга че́рга! = What a long queue!
korydor:
  uk: коридо́р
  pos: noun
  gender: m
  en: [hallway, corridor]
  sg: коридо́р, коридо́ру, коридо́ру|коридо́рові, коридо́р, коридо́ром, коридо́рі, коридо́ре
  pl: коридо́ри, коридо́рів, коридо́рам, коридо́ри, коридо́рами, коридо́рах, коридо́ри
  example: Дзе́ркало в коридо́рі. = The mirror is in the hallway.
kovdra:
  uk: ко́вдра
  pos: noun
  gender: f
  en: [blanket, duvet]
  sg: ко́вдра, ко́вдри, ко́вдрі, ко́вдру, ко́вдрою, ко́вдрі, ко́вдро
  pl: ко́вдри, ковдр, ко́вдрам, ко́вдри, ко́вдрами, ко́вдрах, ко́вдри
  example: Ко́вдра на лі́жку. = The blanket is on the bed.
kartyna:
  uk: карти́на
  pos: noun
  gender: f
  en: [picture, painting]
  sg: карти́на, карти́ни, карти́ні, карти́ну, карти́ною, карти́ні, карти́но
  pl: карти́ни, карти́н, карти́нам, карти́ни, карти́нами, карти́нах, карти́ни
  example: На стіні́ га́рна карти́на. = There is a lovely painting on the wall.
pidizd:
  uk: під'ї́зд
  pos: noun
  gender: m
  en: [entrance (of a block of flats)]
  sg: під'ї́зд, під'ї́зду, під'ї́зду|під'ї́здові, під'ї́зд, під'ї́здом, під'ї́зді, під'ї́зде
  pl: під'ї́зди, під'ї́здів, під'ї́здам, під'ї́зди, під'ї́здами, під'ї́здах, під'ї́зди
  example: Це ^дру́гий під'ї́зд? = Is this the second entrance?
  note: A block has several, each with its own stairs, so an address often names one.
ostannii:
  uk: оста́нній
  pos: adjective
  en: [last]
  example: Мій буди́нок оста́нній. = My building is the last one.
biblioteka:
  uk: бібліоте́ка
  pos: noun
  gender: f
  en: [library]
  sg: бібліоте́ка, бібліоте́ки, бібліоте́ці, бібліоте́ку, бібліоте́кою, бібліоте́ці, бібліоте́ко
  pl: бібліоте́ки, бібліоте́к, бібліоте́кам, бібліоте́ки, бібліоте́ками, бібліоте́ках, бібліоте́ки
  example: Я ча́сто працю́ю в бібліоте́ці. = I often work in the library.
zupynyty:
  uk: зупини́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to stop (something)]
  future: зупиню́, зупи́ниш, зупи́нить, зупи́нимо, зупи́ните, зупи́нять
  past: зупини́в, зупини́ла, зупини́ло, зупини́ли
  imperative: зупини́, зупині́мо, зупині́ть
  example: Зупині́ть тут, будь ла́ска. = Stop here, please.
prospekt:
  uk: проспе́кт
  pos: noun
  gender: m
  en: [avenue]
  sg: проспе́кт, проспе́кту, проспе́кту|проспе́ктові, проспе́кт, проспе́ктом, проспе́кті, проспе́кте
  pl: проспе́кти, проспе́ктів, проспе́ктам, проспе́кти, проспе́ктами, проспе́ктах, проспе́кти
  example: Це ву́лиця чи проспе́кт? = Is it a street or an avenue?
vpered:
  uk: впере́д
  pos: adverb
  twins: [упере́д]
  en: [forward, ahead]
  example: Ще тро́хи впере́д, будь ла́ска. = A little further forward, please.
dali:
  uk: да́лі
  pos: adverb
  en: [further, next]
  example: Да́лі пря́мо. = Then straight on.
livyi:
  uk: лі́вий
  pos: adjective
  en: [left]
  example: Мій буди́нок із лі́вого бо́ку. = My building is on the left side.
pravyi:
  uk: пра́вий
  pos: adjective
  en: [right (not left)]
  example: Апте́ка з пра́вого бо́ку. = The pharmacy is on the right side.
  note: "\"You are right\" is ви ма́єте ра́цію."
bik:
  uk: бік
  pos: noun
  gender: m
  en: [side]
  sg: бік, бо́ку, бо́ку|бо́кові, бік, бо́ком, бо́ці, бо́ку
  pl: боки́, бокі́в, бока́м, боки́, бока́ми, бока́х, боки́
  example: З яко́го бо́ку вхід? = Which side is the entrance on?
metr:
  uk: метр
  pos: noun
  gender: m
  en: [metre]
  sg: метр, ме́тра, ме́тру|ме́трові, метр, ме́тром, ме́трі, ме́тре
  pl: ме́три, ме́трів, ме́трам, ме́три, ме́трами, ме́трах, ме́три
  example: Ще сто ме́трів. = Another hundred metres.
zvidsy:
  uk: зві́дси
  pos: adverb
  en: [from here]
  example: Це ^дале́ко зві́дси? = Is it far from here?
nide:
  uk: ніде́
  pos: adverb
  en: [nowhere, not anywhere]
  example: Кота́ ніде́ нема́є. = The cat is nowhere to be found.
on:
  uk: он
  pos: particle
  en: [over there, look]
  example: Он він, на де́реві! = There he is, in the tree!
  note: Points at something far off, as ось does at something near.
slava-bohu:
  uk: сла́ва Бо́гу
  pos: phrase
  en: [thank God, thank goodness]
  example: Сла́ва Бо́гу, він удо́ма! = Thank goodness, he is at home!
