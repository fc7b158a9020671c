відбува́юся: Відбува́тися keeps its stress on -ва- in every form, as бува́ти does; one table wrongly moves it back.
відбува́юсь: Відбува́тися keeps its stress on -ва- in every form, as бува́ти does; one table wrongly moves it back.
відбува́єшся: Відбува́тися keeps its stress on -ва- in every form, as бува́ти does; one table wrongly moves it back.
відбува́ється: Відбува́тися keeps its stress on -ва- in every form, as бува́ти does; one table wrongly moves it back.
відбува́ємося: Відбува́тися keeps its stress on -ва- in every form, as бува́ти does; one table wrongly moves it back.
відбува́ємось: Відбува́тися keeps its stress on -ва- in every form, as бува́ти does; one table wrongly moves it back.
відбува́єтеся: Відбува́тися keeps its stress on -ва- in every form, as бува́ти does; one table wrongly moves it back.
відбува́єтесь: Відбува́тися keeps its stress on -ва- in every form, as бува́ти does; one table wrongly moves it back.
відбува́ються: Відбува́тися keeps its stress on -ва- in every form, as бува́ти does; one table wrongly moves it back.
професори́: Профе́сор moves its stress to the ending in the plural, as дире́ктор does.
професорі́в: Профе́сор moves its stress to the ending in the plural, as дире́ктор does.
професора́м: Профе́сор moves its stress to the ending in the plural, as дире́ктор does.
професора́ми: Профе́сор moves its stress to the ending in the plural, as дире́ктор does.
професора́х: Профе́сор moves its stress to the ending in the plural, as дире́ктор does.
скрипо́к: Скри́пка moves its stress to the ending in the plural; the table keeps it on the stem.
скрипка́м: Скри́пка moves its stress to the ending in the plural; the table keeps it on the stem.
скрипка́ми: Скри́пка moves its stress to the ending in the plural; the table keeps it on the stem.
скрипка́х: Скри́пка moves its stress to the ending in the plural; the table keeps it on the stem.
будь-яки́й: The main stress stays where it is in яки́й; the table gives a rarer variant.
кухарі́: Ку́хар moves its stress to the ending in the plural, as лі́кар does.
кухарі́в: Ку́хар moves its stress to the ending in the plural, as лі́кар does.
кухаря́м: Ку́хар moves its stress to the ending in the plural, as лі́кар does.
кухаря́ми: Ку́хар moves its stress to the ending in the plural, as лі́кар does.
кухаря́х: Ку́хар moves its stress to the ending in the plural, as лі́кар does.
збу́деться: Збу́тися keeps its stress on -бу- in the future, as бу́де and відбу́деться do.
