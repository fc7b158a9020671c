кота́: Кіт, the animal, is stressed on the ending in every form but the vocative; the tables also give a stem stress, which is not this word's.
кото́ві: Кіт, the animal, is stressed on the ending in every form but the vocative; the tables also give a stem stress, which is not this word's.
коту́: Кіт, the animal, is stressed on the ending in every form but the vocative; the tables also give a stem stress, which is not this word's.
кото́м: Кіт, the animal, is stressed on the ending in every form but the vocative; the tables also give a stem stress, which is not this word's.
коті́: Кіт, the animal, is stressed on the ending in every form but the vocative; the tables also give a stem stress, which is not this word's.
коти́: Кіт, the animal, is stressed on the ending in every form but the vocative; the tables also give a stem stress, which is not this word's.
коті́в: Кіт, the animal, is stressed on the ending in every form but the vocative; the tables also give a stem stress, which is not this word's.
кота́м: Кіт, the animal, is stressed on the ending in every form but the vocative; the tables also give a stem stress, which is not this word's.
кота́ми: Кіт, the animal, is stressed on the ending in every form but the vocative; the tables also give a stem stress, which is not this word's.
кота́х: Кіт, the animal, is stressed on the ending in every form but the vocative; the tables also give a stem stress, which is not this word's.
со́ки: The plural of сік, juice, keeps the stress on the stem, as one of the tables has it.
со́ків: The plural of сік, juice, keeps the stress on the stem, as one of the tables has it.
со́кам: The plural of сік, juice, keeps the stress on the stem, as one of the tables has it.
со́ками: The plural of сік, juice, keeps the stress on the stem, as one of the tables has it.
со́ках: The plural of сік, juice, keeps the stress on the stem, as one of the tables has it.
бра́та: Брат keeps the stress on the stem throughout the singular; it moves to the ending only in the plural.
бра́тові: Брат keeps the stress on the stem throughout the singular; it moves to the ending only in the plural.
бра́ту: Брат keeps the stress on the stem throughout the singular; it moves to the ending only in the plural.
бра́том: Брат keeps the stress on the stem throughout the singular; it moves to the ending only in the plural.
бра́ті: Брат keeps the stress on the stem throughout the singular; it moves to the ending only in the plural.
цьо́го: The stress moves back after a preposition (до цьо́го, у ко́го, для чо́го); the tables list only the form used without one.
ко́го: The stress moves back after a preposition (до цьо́го, у ко́го, для чо́го); the tables list only the form used without one.
чо́го: The stress moves back after a preposition (до цьо́го, у ко́го, для чо́го); the tables list only the form used without one.
ко́му: The usual locative of хто is на ко́му; the tables have only the rarer кім.
гора́: The noun is гора́; го́ра is not its nominative.
го́ру: The accusative of гора́ moves the stress to the stem (на го́ру); one table's гору́ is wrong.
алло́: The telephone greeting is stressed on its last syllable; А́лло is the vocative of the name А́лла.
чотирьо́х: Numerals stress the endings -ох and -ом, as in трьох and п'ятьо́х; one table puts the stress on the stem.
чотирьо́м: Numerals stress the endings -ох and -ом, as in трьох and п'ятьо́х; one table puts the stress on the stem.
сімо́х: Numerals stress the endings -ох and -ом, as in трьох and п'ятьо́х; one table puts the stress on the stem.
сімо́м: Numerals stress the endings -ох and -ом, as in трьох and п'ятьо́х; one table puts the stress on the stem.
Василе́ві: Васи́ль is stressed on the ending in the dative and locative, as in Василя́; only the vocative is Васи́лю.
Василю́: Васи́ль is stressed on the ending in the dative and locative, as in Василя́; only the vocative is Васи́лю.
Петро́ві: This is the dative of Петро́, stressed on the ending like Петра́ and Петро́м.
Макси́ма: A man's name has the same accusative as genitive; the tables treat макси́м as a thing, the machine gun.
Оле́ні: This is the dative and locative of the name Оле́на; the tables' о́лені is the plural of о́лень, deer.
про́шу: As a word for "please" it is про́шу; прошу́ is the verb form "I ask".
