доро́жчий: The tables file this adjective under its adverb.
деше́вший: The tables file this adjective under its adverb.
до́вший: The tables file this adjective under its adverb.
коро́тший: The tables file this adjective under its adverb.
шви́дший: The tables file this adjective under its adverb.
бли́жчий: The tables file this adjective under its adverb.
цікаві́ший: The tables file this adjective under its adverb.
відбу́дуся: The tables disagree. The stress stays on -бу́-, as in бу́ду and забу́ду.
відбу́дешся: The tables disagree. The stress stays on -бу́-, as in бу́ду and забу́ду.
відбу́демося: The tables disagree. The stress stays on -бу́-, as in бу́ду and забу́ду.
відбу́детеся: The tables disagree. The stress stays on -бу́-, as in бу́ду and забу́ду.
відбу́дуться: The tables disagree. The stress stays on -бу́-, as in бу́ду and забу́ду.
за́ймешся: The tables disagree. After the я form the stress moves to the prefix, as in при́ймеш.
за́йметься: The tables disagree. After the я form the stress moves to the prefix, as in при́ймеш.
за́ймемося: The tables disagree. After the я form the stress moves to the prefix, as in при́ймеш.
за́йметеся: The tables disagree. After the я form the stress moves to the prefix, as in при́ймеш.
за́ймуться: The tables disagree. After the я form the stress moves to the prefix, as in при́ймеш.
ли́шишся: After the я form the stress moves to the stem, as in зали́шишся. This overrules the tables.
ли́шимося: After the я form the stress moves to the stem, as in зали́шишся. This overrules the tables.
ли́шитеся: After the я form the stress moves to the stem, as in зали́шишся. This overrules the tables.
ли́шаться: After the я form the stress moves to the stem, as in зали́шишся. This overrules the tables.
ні́коли: Ні́коли, "there is no time", is a different word from ніко́ли, "never".
