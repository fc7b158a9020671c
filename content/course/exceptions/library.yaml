гарбуза́: Гарбу́з moves its stress to the ending in every other case, as in the idiom да́ти гарбуза́.
коза́: The word for a goat is stressed on its ending in the nominative singular; the stem takes it in the plural, ко́зи.
