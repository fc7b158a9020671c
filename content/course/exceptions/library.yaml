гарбуза́: Гарбу́з moves its stress to the ending in every other case, as in the idiom да́ти гарбуза́.
коза́: The word for a goat is stressed on its ending in the nominative singular; the stem takes it in the plural, ко́зи.
запе́чений: Participles of пекти́ and its compounds are stressed on the root, as in пе́чений.
кумі́: Кума́, a godmother, keeps its stress on the ending in the singular, and the proverb rhymes it with умі́.
печі́: The locative of піч is на печі́, which the proverb rhymes with калачі́; пе́чі is the genitive.
вул: The usual abbreviation of ву́лиця on signs and in addresses.
пожне́ш: The ти form of пожа́ти, to reap, as the proverb has it; the dictionary lacks this verb form.
вече́рять: The clipped infinitive of вече́ряти, as Shevchenko's poem has it.
ті́лько: The older form of ті́льки, as Shevchenko's poem has it.
