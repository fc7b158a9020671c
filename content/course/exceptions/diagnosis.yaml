доро́жчий: The tables file this adjective under its adverb.
деше́вший: The tables file this adjective under its adverb.
до́вший: The tables file this adjective under its adverb.
коро́тший: The tables file this adjective under its adverb.
шви́дший: The tables file this adjective under its adverb.
бли́жчий: The tables file this adjective under its adverb.
цікаві́ший: The tables file this adjective under its adverb.
