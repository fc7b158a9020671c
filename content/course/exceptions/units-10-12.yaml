то́го: The genitive of той moves its stress to the stem after a preposition, as in до то́го.
сті́но: The vocative of стіна́ moves its stress to the stem, as се́стро and ве́сно do.
іду́: The я form of іти́ is stressed on the ending; і́ду is the accusative of the name І́да.
паспорти́: The plural of па́спорт moves its stress to the ending; the tables keep the singular's stress.
паспорті́в: The plural of па́спорт moves its stress to the ending; the tables keep the singular's stress.
паспорта́м: The plural of па́спорт moves its stress to the ending; the tables keep the singular's stress.
паспорта́ми: The plural of па́спорт moves its stress to the ending; the tables keep the singular's stress.
паспорта́х: The plural of па́спорт moves its stress to the ending; the tables keep the singular's stress.
знахо́диться: The present of знахо́дитися keeps its stress on -хо-; it is accepted in answers for "is located".
чве́ртей: Чверть keeps the stress on its stem in the plural, as one of the tables has it.
чве́ртям: Чверть keeps the stress on its stem in the plural, as one of the tables has it.
чве́ртями: Чверть keeps the stress on its stem in the plural, as one of the tables has it.
чве́ртях: Чверть keeps the stress on its stem in the plural, as one of the tables has it.
