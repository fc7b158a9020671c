смета́на: Sour cream is stressed on its second syllable in every form; the first-syllable stress is the composer's surname.
смета́ни: Sour cream is stressed on its second syllable in every form; the first-syllable stress is the composer's surname.
смета́ні: Sour cream is stressed on its second syllable in every form; the first-syllable stress is the composer's surname.
смета́ну: Sour cream is stressed on its second syllable in every form; the first-syllable stress is the composer's surname.
смета́ною: Sour cream is stressed on its second syllable in every form; the first-syllable stress is the composer's surname.
смета́но: Sour cream is stressed on its second syllable in every form; the first-syllable stress is the composer's surname.
реце́пту: Реце́пт also takes -у in the genitive when it means a way of making something; the tables list only -а.
ножу́: Ніж is stressed on the ending in every form but the vocative, as one of the tables has it.
ковба́со: The tables differ on this rare vocative; we draw the stress back from the ending, as in се́стро.
само́: The neuter of сам is the same in the accusative as in the nominative, where both forms are standard.
одинадцяти́: The tables differ on the declined teens; we move the stress to the ending, as де́сять does.
дванадцяти́: The tables differ on the declined teens; we move the stress to the ending, as де́сять does.
тринадцяти́: The tables differ on the declined teens; we move the stress to the ending, as де́сять does.
чотирнадцяти́: The tables differ on the declined teens; we move the stress to the ending, as де́сять does.
п'ятнадцяти́: The tables differ on the declined teens; we move the stress to the ending, as де́сять does.
шістнадцяти́: The tables differ on the declined teens; we move the stress to the ending, as де́сять does.
сімнадцяти́: The tables differ on the declined teens; we move the stress to the ending, as де́сять does.
вісімнадцяти́: The tables differ on the declined teens; we move the stress to the ending, as де́сять does.
дев'ятнадцяти́: The tables differ on the declined teens; we move the stress to the ending, as де́сять does.
пиріжо́к: The word is stressed on its last syllable, and on the ending in its other forms, as in пиріжки́.
дві́сті: The accusative of the hundreds is the same as the nominative; the tables leave that cell out for this one.
ці́ну: The accusative of ціна́ moves its stress to the stem, as in во́ду.
ці́но: The vocative of ціна́ is stressed on the stem, like its accusative.
п'ятьомаста́ми: Both halves of the hundreds decline, and the first takes either instrumental form of its simple numeral; the tables lack this one.
шістьомаста́ми: Both halves of the hundreds decline, and the first takes either instrumental form of its simple numeral; the tables lack this one.
сьомаста́ми: Both halves of the hundreds decline, and the first takes either instrumental form of its simple numeral; the tables lack this one.
вісьмаста́ми: Both halves of the hundreds decline, and the first takes either instrumental form of its simple numeral; the tables lack this one.
вісьмомаста́ми: Both halves of the hundreds decline, and the first takes either instrumental form of its simple numeral; the tables lack this one.
вече́р: The soft sign is not written after a final р, as in бур from бу́ря; the spelling dictionary also refuses the tables' form.
пирога́: Пирі́г is stressed on its endings, as one of the tables has it.
пирогу́: Пирі́г is stressed on its endings, as one of the tables has it.
пирого́ві: Пирі́г is stressed on its endings, as one of the tables has it.
пирого́м: Пирі́г is stressed on its endings, as one of the tables has it.
пирозі́: Пирі́г is stressed on its endings, as one of the tables has it.
пироги́: Пирі́г is stressed on its endings, as one of the tables has it.
пирогі́в: Пирі́г is stressed on its endings, as one of the tables has it.
пирога́м: Пирі́г is stressed on its endings, as one of the tables has it.
пирога́ми: Пирі́г is stressed on its endings, as one of the tables has it.
пирога́х: Пирі́г is stressed on its endings, as one of the tables has it.
пиро́гу: The vocative of пирі́г keeps the stress on the stem, as one of the tables has it.
тра́во: The vocative of трава́ moves the stress to the stem, as in во́до and се́стро.
