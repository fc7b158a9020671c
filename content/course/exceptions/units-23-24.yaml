зручні́ший: The regular comparative of зру́чний; the tables file its forms under the adverb.
зве́рнешся: The stress moves to the stem after the я form, as in пове́рнешся; one table keeps it on the ending.
зве́рнеться: The stress moves to the stem after the я form, as in пове́рнеться; one table keeps it on the ending.
зве́рнемося: The stress moves to the stem after the я form, as in пове́рнемося; one table keeps it on the ending.
зве́рнетеся: The stress moves to the stem after the я form, as in пове́рнетеся; one table keeps it on the ending.
зве́рнуться: The stress moves to the stem after the я form, as in пове́рнуться; one table keeps it on the ending.
доста́вка: The everyday word for delivery, which the reference tables have; the spelling dictionary prefers доставля́ння.
са́мо: In так са́мо the stress is on the first syllable; the tables have only the pronoun само́.
пачки́: The plural of па́чка may be stressed on the ending, like пляшки́; the tables differ.
пачо́к: The plural of па́чка may be stressed on the ending or the stem; the tables differ.
па́чок: The plural of па́чка may be stressed on the ending or the stem; the tables differ.
пачка́м: The plural of па́чка may be stressed on the ending or the stem; the tables differ.
па́чкам: The plural of па́чка may be stressed on the ending or the stem; the tables differ.
пачка́ми: The plural of па́чка may be stressed on the ending or the stem; the tables differ.
па́чками: The plural of па́чка may be stressed on the ending or the stem; the tables differ.
пачка́х: The plural of па́чка may be stressed on the ending or the stem; the tables differ.
па́чках: The plural of па́чка may be stressed on the ending or the stem; the tables differ.
почи́сть: The imperative that the spelling dictionary and one table give; another has only почи́сти.
почи́стьмо: The imperative that the spelling dictionary and one table give; another has only почи́стімо.
почи́стьте: The imperative that the spelling dictionary and one table give; another has only почи́стіть.
почи́сти: A variant of почи́сть that the reference tables give and the spelling dictionary lacks.
почи́стімо: A variant of почи́стьмо that the reference tables give and the spelling dictionary lacks.
почи́стіть: A variant of почи́стьте that the reference tables give and the spelling dictionary lacks.
пли́то: The vocative of плита́ draws the stress back, like се́стро; one table leaves it on the ending.
сковороду́: The accusative of сковорода́, stressed like its headword; the table gives the variant ско́вороду.
сковорода́: The usual stress of this word for a frying pan; one table has ско́ворода.
