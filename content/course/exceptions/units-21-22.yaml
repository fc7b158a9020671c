зупи́нишся: Зупини́тися moves its stress to the stem after the я form, as зупини́ти does; one table keeps it on the ending.
зупи́ниться: Зупини́тися moves its stress to the stem after the я form, as зупини́ти does; one table keeps it on the ending.
зупи́нимося: Зупини́тися moves its stress to the stem after the я form, as зупини́ти does; one table keeps it on the ending.
зупи́няться: Зупини́тися moves its stress to the stem after the я form, as зупини́ти does; one table keeps it on the ending.
поліце́йський: The official and everyday word for a police officer, which the spelling dictionary lacks.
парко́вці: The locative of парковка, a common spoken word for a car park, accepted only as a further answer.
парко́вку: The accusative of парковка, a common spoken word for a car park, accepted only as a further answer.
