запі́знишся: The future of запізни́тися moves the stress back to the stem after the я form, as one of the tables has it.
запі́зниться: The future of запізни́тися moves the stress back to the stem after the я form, as one of the tables has it.
запі́знимося: The future of запізни́тися moves the stress back to the stem after the я form, as one of the tables has it.
запі́знимось: The future of запізни́тися moves the stress back to the stem after the я form, as one of the tables has it.
запі́знитеся: The future of запізни́тися moves the stress back to the stem after the я form, as one of the tables has it.
запі́знитесь: The future of запізни́тися moves the stress back to the stem after the я form, as one of the tables has it.
запі́зняться: The future of запізни́тися moves the stress back to the stem after the я form, as one of the tables has it.
до́бо: The vocative of an end-stressed noun in -а moves the stress to the stem, as in се́стро.
даху́: The locative in -у takes the stress, на даху́; the tables have only the genitive and dative да́ху.
майстри́: The plural of ма́йстер is stressed on the ending; one table wrongly keeps the stress on the stem.
майстрі́в: The plural of ма́йстер is stressed on the ending; one table wrongly keeps the stress on the stem.
майстра́м: The plural of ма́йстер is stressed on the ending; one table wrongly keeps the stress on the stem.
майстра́ми: The plural of ма́йстер is stressed on the ending; one table wrongly keeps the stress on the stem.
майстра́х: The plural of ма́йстер is stressed on the ending; one table wrongly keeps the stress on the stem.
пла́ти: The genitive of the noun пла́та, in оре́ндної пла́ти. The imperative of плати́ти is stressed on the ending.
хазяя́м: The plural of хазяїн stresses its endings (хазяї́, хазяї́в). It is accepted only as a further answer.
