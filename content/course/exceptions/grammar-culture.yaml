рожда́є: Part of the western Christmas greeting Христо́с ся рожда́є, which keeps a Church Slavonic verb.
коня́: The genitive and accusative of кінь are stressed on the ending, as in the toast на коня́.
про́шу: As the polite word for "please" or "you're welcome" it is stressed on the stem, unlike прошу́, "I ask".
Е́ммочка: The regular fond form of the name Е́мма, which the dictionary lacks.
