літака́: Літа́к is stressed on the ending whenever it has one; one table wrongly keeps the stress on the stem.
літаку́: Літа́к is stressed on the ending whenever it has one; one table wrongly keeps the stress on the stem.
літако́ві: Літа́к is stressed on the ending whenever it has one; one table wrongly keeps the stress on the stem.
літако́м: Літа́к is stressed on the ending whenever it has one; one table wrongly keeps the stress on the stem.
літаки́: Літа́к is stressed on the ending whenever it has one; one table wrongly keeps the stress on the stem.
літакі́в: Літа́к is stressed on the ending whenever it has one; one table wrongly keeps the stress on the stem.
літака́м: Літа́к is stressed on the ending whenever it has one; one table wrongly keeps the stress on the stem.
літака́ми: Літа́к is stressed on the ending whenever it has one; one table wrongly keeps the stress on the stem.
літака́х: Літа́к is stressed on the ending whenever it has one; one table wrongly keeps the stress on the stem.
взяла́: The past of взя́ти is stressed on the ending in the standard language.
взяло́: The past of взя́ти is stressed on the ending in the standard language.
взяли́: The past of взя́ти is stressed on the ending in the standard language.
реча́м: The plural of річ is stressed on the ending outside the nominative and accusative, as in рече́й.
реча́ми: The plural of річ is stressed on the ending outside the nominative and accusative, as in рече́й.
реча́х: The plural of річ is stressed on the ending outside the nominative and accusative, as in рече́й.
іме́йл: A recent loan, written this way in the 2019 spelling, which the dictionary lacks.
живо́те: The vocative of an end-stressed masculine noun in -е keeps the stress on the stem, as in Пе́тре.
почува́юся: Почува́тися is stressed on -ва- in every form; one table misplaces the stress.
почува́юсь: Почува́тися is stressed on -ва- in every form; one table misplaces the stress.
почува́єшся: Почува́тися is stressed on -ва- in every form; one table misplaces the stress.
почува́ється: Почува́тися is stressed on -ва- in every form; one table misplaces the stress.
почува́ємося: Почува́тися is stressed on -ва- in every form; one table misplaces the stress.
почува́ємось: Почува́тися is stressed on -ва- in every form; one table misplaces the stress.
почува́єтеся: Почува́тися is stressed on -ва- in every form; one table misplaces the stress.
почува́єтесь: Почува́тися is stressed on -ва- in every form; one table misplaces the stress.
почува́ються: Почува́тися is stressed on -ва- in every form; one table misplaces the stress.
почува́йся: Почува́тися is stressed on -ва- in every form; one table misplaces the stress.
почува́ймося: Почува́тися is stressed on -ва- in every form; one table misplaces the stress.
почува́ймось: Почува́тися is stressed on -ва- in every form; one table misplaces the stress.
почува́йтеся: Почува́тися is stressed on -ва- in every form; one table misplaces the stress.
почува́йтесь: Почува́тися is stressed on -ва- in every form; one table misplaces the stress.
рази́: The plural of раз is stressed on the ending.
разі́в: The plural of раз is stressed on the ending.
раза́м: The plural of раз is stressed on the ending.
раза́ми: The plural of раз is stressed on the ending.
раза́х: The plural of раз is stressed on the ending.
ра́зи: After два, три and чоти́ри a noun keeps the stress of its singular, so два ра́зи.
но́го: The vocative of нога́ moves its stress to the stem, like its accusative но́гу.
війна́: Війна́, war, is stressed on the ending in the singular; the stem stress in one table is not this word's.
війні́: Війна́, war, is stressed on the ending in the singular; the stem stress in one table is not this word's.
війну́: Війна́, war, is stressed on the ending in the singular; the stem stress in one table is not this word's.
війно́ю: Війна́, war, is stressed on the ending in the singular; the stem stress in one table is not this word's.
ві́йно: End-stressed feminine nouns of two syllables move the stress to the stem in the vocative, as in се́стро and зе́мле.
ку́те: End-stressed feminine nouns of two syllables move the stress to the stem in the vocative, as in се́стро and зе́мле.
рожда́ється: Part of the western Christmas greeting Христо́с рожда́ється, which keeps a Church Slavonic verb.
воскре́се: The Church Slavonic form of the Easter greeting, accepted as an answer but not taught.
Вели́кодні: Вели́кдень declines like день, whose usual locative is дні; the tables list only the variant in -ю.
нарече́ному: The noun нарече́ний, a fiancé, keeps its stress throughout; the tables give that of the participle, named.
нарече́ним: The noun нарече́ний, a fiancé, keeps its stress throughout; the tables give that of the participle, named.
зали́шитися: Both stresses of this verb are standard. The course keeps to the one that matches зали́шити.
зали́шуся: Both stresses of this verb are standard. The course keeps to the one that matches зали́шити.
зали́шишся: Both stresses of this verb are standard. The course keeps to the one that matches зали́шити.
зали́шиться: Both stresses of this verb are standard. The course keeps to the one that matches зали́шити.
зали́шимося: Both stresses of this verb are standard. The course keeps to the one that matches зали́шити.
зали́шитеся: Both stresses of this verb are standard. The course keeps to the one that matches зали́шити.
зали́шаться: Both stresses of this verb are standard. The course keeps to the one that matches зали́шити.
зали́шився: Both stresses of this verb are standard. The course keeps to the one that matches зали́шити.
зали́шилася: Both stresses of this verb are standard. The course keeps to the one that matches зали́шити.
зали́шилося: Both stresses of this verb are standard. The course keeps to the one that matches зали́шити.
зали́шилися: Both stresses of this verb are standard. The course keeps to the one that matches зали́шити.
займу́ся: The future of зайня́тися is stressed on the ending in the я form, as прийму́ is.
