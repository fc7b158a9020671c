си́ни: After два, три and чоти́ри a noun takes the stress of its genitive singular, си́на.
куха́рка: Dictionaries stress the suffix, as in перука́рка, though the man is ку́хар.
печу́: The я form of пекти́ is stressed on its ending, like пече́ш and пече́.
