дити́ни: The singular of дити́на is stressed on its second syllable in every case.
дити́ну: The singular of дити́на is stressed on its second syllable in every case.
чоловіки́: The plural of чолові́к moves its stress to the ending; the tables keep the singular's stress.
чоловікі́в: The plural of чолові́к moves its stress to the ending; the tables keep the singular's stress.
чоловіка́м: The plural of чолові́к moves its stress to the ending; the tables keep the singular's stress.
чоловіка́ми: The plural of чолові́к moves its stress to the ending; the tables keep the singular's stress.
чоловіка́х: The plural of чолові́к moves its stress to the ending; the tables keep the singular's stress.
дружи́на: Дружи́на, a wife, is stressed on its second syllable in every form.
дружи́ни: Дружи́на, a wife, is stressed on its second syllable in every form.
дружи́ні: Дружи́на, a wife, is stressed on its second syllable in every form.
дружи́ну: Дружи́на, a wife, is stressed on its second syllable in every form.
дружи́н: Дружи́на, a wife, is stressed on its second syllable in every form.
квіто́к: The regular plural of кві́тка is stressed on the ending, like квітки́.
квітка́м: The regular plural of кві́тка is stressed on the ending, like квітки́.
квітка́ми: The regular plural of кві́тка is stressed on the ending, like квітки́.
квітка́х: The regular plural of кві́тка is stressed on the ending, like квітки́.
торти́: The tables differ and both stresses are heard in the plural of торт; we give the one on the ending.
торті́в: The tables differ and both stresses are heard in the plural of торт; we give the one on the ending.
торта́м: The tables differ and both stresses are heard in the plural of торт; we give the one on the ending.
торта́ми: The tables differ and both stresses are heard in the plural of торт; we give the one on the ending.
торта́х: The tables differ and both stresses are heard in the plural of торт; we give the one on the ending.
Дні́пре: The vocative of Дніпро́ draws its stress back to the stem, as Петро́ gives Пе́тре.
дочо́к: The genitive plural of дочка́ is stressed on its last syllable; the tables carry over the stress of до́чки.
