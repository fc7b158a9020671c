са́ма: In така́ са́ма, "the same", it is a form of са́мий, which is stressed on its stem. Сама́ means "herself".
зупи́нитеся: The future of зупини́тися is stressed on its root in every form but я зупиню́ся.
ді́юча: Ді́юча речовина́, "active ingredient", is the official term that packets print, though the dictionary avoids such participles.
