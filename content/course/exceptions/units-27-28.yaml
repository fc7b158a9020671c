змі́нишся: After the я form the stress moves to the stem, as in змі́нить. The tables disagree.
змі́ниться: After the я form the stress moves to the stem, as in змі́нить. The tables disagree.
змі́нимося: After the я form the stress moves to the stem, as in змі́нить. The tables disagree.
змі́нитеся: After the я form the stress moves to the stem, as in змі́нить. The tables disagree.
змі́няться: After the я form the stress moves to the stem, as in змі́нить. The tables disagree.
сви́ням: The plural is stressed on the stem, like сви́ні, except in свине́й. The tables disagree.
сви́нями: The plural is stressed on the stem, like сви́ні, except in свине́й. The tables disagree.
сви́нях: The plural is stressed on the stem, like сви́ні, except in свине́й. The tables disagree.
коне́ві: The singular of кінь is stressed on its endings, as in коня́. The tables disagree.
коне́м: The singular of кінь is stressed on its endings, as in коня́. The tables disagree.
до́щок: Dictionaries allow both stresses in the plural. The course keeps the one on the stem.
до́шкам: Dictionaries allow both stresses in the plural. The course keeps the one on the stem.
до́шками: Dictionaries allow both stresses in the plural. The course keeps the one on the stem.
до́шках: Dictionaries allow both stresses in the plural. The course keeps the one on the stem.
ві́ршів: The standard stress stays on the stem throughout, as in ві́рші, though the ending is often stressed in speech.
ві́ршам: The standard stress stays on the stem throughout, as in ві́рші, though the ending is often stressed in speech.
ві́ршами: The standard stress stays on the stem throughout, as in ві́рші, though the ending is often stressed in speech.
ві́ршах: The standard stress stays on the stem throughout, as in ві́рші, though the ending is often stressed in speech.
праба́ба: Dictionaries stress the root, as in ба́ба, although the man is пра́дід.
праба́бі: Dictionaries stress the root, as in ба́ба, although the man is пра́дід.
праба́бу: Dictionaries stress the root, as in ба́ба, although the man is пра́дід.
праба́бою: Dictionaries stress the root, as in ба́ба, although the man is пра́дід.
праба́бо: Dictionaries stress the root, as in ба́ба, although the man is пра́дід.
областе́й: The genitive plural is stressed on its ending, as in ноче́й. The tables disagree.
товариша́м: The plural of това́риш is stressed on the ending, as in товариші́.
