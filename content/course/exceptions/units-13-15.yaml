дзво́ниш: The present of дзвони́ти is stressed on the stem in every form but дзвоню́; дзвони́ш is the Russian stress.
дзво́нимо: The present of дзвони́ти is stressed on the stem in every form but дзвоню́.
дзво́ните: The present of дзвони́ти is stressed on the stem in every form but дзвоню́.
дзво́нять: The present of дзвони́ти is stressed on the stem in every form but дзвоню́.
зими́: The genitive singular of зима́ is stressed on the ending; зи́ми is the plural.
зи́му: The accusative of зима́ moves its stress to the stem, as in во́ду.
зи́мо: The vocative of зима́ is stressed on the stem, like its accusative.
зи́ми: The plural of зима́ is stressed on the stem; зими́ is the genitive singular.
зи́мам: The plural of зима́ is stressed on the stem in every case.
зи́мами: The plural of зима́ is stressed on the stem in every case.
зи́мах: The plural of зима́ is stressed on the stem in every case.
нови́но: The tables differ on this rare vocative; we draw the stress back from the ending, as in се́стро and ве́сно.
світа́м: The plural of світ is stressed on its endings, as in світи́ and світі́в.
світа́ми: The plural of світ is stressed on its endings, as in світи́ and світі́в.
світа́х: The plural of світ is stressed on its endings, as in світи́ and світі́в.
