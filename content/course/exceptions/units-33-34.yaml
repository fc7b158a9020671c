п'ятьо́х: The accusative of a collective numeral is like the genitive for people, as in ба́чу п'ятьо́х; the tables give only the other form.
шістьо́х: The accusative of a collective numeral is like the genitive for people, as in ба́чу шістьо́х; the tables give only the other form.
переможу́: The я form is stressed on the ending, like допоможу́; the table wrongly follows the other persons.
тризу́бів: Тризу́б keeps its stress on the stem; one table wrongly moves it to the ending.
тризу́бам: Тризу́б keeps its stress on the stem; one table wrongly moves it to the ending.
тризу́бами: Тризу́б keeps its stress on the stem; one table wrongly moves it to the ending.
тризу́бах: Тризу́б keeps its stress on the stem; one table wrongly moves it to the ending.
свобо́да: Свобо́да is stressed on the second syllable in the standard language; the other stress is regional.
свобо́ді: Свобо́да is stressed on the second syllable in the standard language; the other stress is regional.
свобо́ду: Свобо́да is stressed on the second syllable in the standard language; the other stress is regional.
свобо́дою: Свобо́да is stressed on the second syllable in the standard language; the other stress is regional.
свобо́до: Свобо́да is stressed on the second syllable in the standard language; the other stress is regional.
свобо́д: Свобо́да is stressed on the second syllable in the standard language; the other stress is regional.
свобо́дам: Свобо́да is stressed on the second syllable in the standard language; the other stress is regional.
свобо́дами: Свобо́да is stressed on the second syllable in the standard language; the other stress is regional.
свобо́дах: Свобо́да is stressed on the second syllable in the standard language; the other stress is regional.
зяті́: The plural of зять is stressed on the ending in the standard language.
зяті́в: The plural of зять is stressed on the ending in the standard language.
зятя́м: The plural of зять is stressed on the ending in the standard language.
зятя́ми: The plural of зять is stressed on the ending in the standard language.
зятя́х: The plural of зять is stressed on the ending in the standard language.
