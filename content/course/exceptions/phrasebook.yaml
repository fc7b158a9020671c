зупи́нитеся: The future of зупини́тися is stressed on its root in every form but я зупиню́ся.
ді́юча: Ді́юча речовина́, "active ingredient", is the official term that packets print, though the dictionary avoids such participles.
