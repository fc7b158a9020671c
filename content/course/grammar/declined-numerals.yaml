title: Numbers in other cases
summary: Up to two, within five, with three. Numbers change as nouns do.
blocks:
  - text: |
      You know два ти́жні and п'ять днів. When a preposition or a verb asks for another case, the number **and** its noun both go into it, and the noun is plural: про́тягом **двох ти́жнів**, з **двома́ ді́тьми**.

      The genitive is the one that you need most. It follows **до**, **від**, **без**, **для** and **про́тягом**. For the numbers in this table, the locative is the same.
  - table:
      - Number | Genitive, locative | Instrumental
      - два, дві | двох | двома́
      - три | трьох | трьома́
      - чоти́ри | чотирьо́х | чотирма́
      - п'ять | п'яти́ | п'ятьма́
      - шість | шести́ | шістьма́
      - сім | семи́ | сьома́
      - ві́сім | восьми́ | вісьма́
      - де́сять | десяти́ | десятьма́
  - text: |
      Де́в'ять, the numbers from 11 to 20, and три́дцять change like де́сять. Со́рок becomes **сорока́** and сто becomes **ста**. You will also hear п'ятьо́х and п'ятьома́. The dative is двом, трьом, чотирьо́м, п'яти́.
  - examples:
      - Тре́ба чека́ти від двох до п'яти́ днів. = You have to wait from two to five days.
      - f> Я була́ в трьох ба́нках. = I have been to three banks.
      - Він приї́хав із чотирма́ валі́зами. = He arrived with four suitcases.
      - f> У нас дво́є діте́й. = We have two children.
  - text: |
      **Дво́є** can count two men, two children or a mixed pair, and takes the genitive plural. It also counts things that have no singular: дво́є двере́й. Its other cases are those of два.

      **Watch out.** Clock times use ordinals. До двох годи́н is "up to two hours", but до дру́гої годи́ни is "until two o'clock".
exercises:
  - id: 1
    fill: Це кімна́та для _двох_ осі́б.
    en: This is a room for two people.
    wrong:
      двома́: Двома́ is the instrumental.
      дві: After для the number changes too.
    why: Для takes the genitive, so дві becomes двох.
  - id: 2
    fill: Ми відповіда́ємо про́тягом _семи́_ днів.
    en: We reply within seven days.
    wrong:
      сім: After про́тягом the number changes too.
      сьо́мого: Сьо́мого is "on the seventh".
    why: The genitive of сім is семи́.
  - id: 3
    fill: Вона́ прийшла́ з _трьома́_ поси́лками.
    en: She came with three parcels.
    wrong:
      трьох: Трьох is the genitive or locative.
      трьом: Трьом is the dative.
    why: З meaning "with" takes the instrumental.
  - id: 4
    fill: Я жив у чотирьо́х _краї́нах_.
    en: I have lived in four countries.
    wrong:
      краї́ни: Краї́ни follows чоти́ри, not у чотирьо́х.
      краї́нами: Краї́нами is the instrumental.
    why: The noun is in the same case as its number, here the locative.
  - id: 5
    fill: У сестри́ _дво́є_ діте́й.
    en: My sister has two children.
    wrong:
      два: Два cannot go with діте́й.
      двома́: Двома́ is the instrumental.
    why: Children are counted with дво́є.
  - id: 6
    fill: Валі́за мо́же ва́жити до _двадцяти́_ кілогра́мів.
    en: A suitcase may weigh up to twenty kilograms.
    wrong:
      два́дцять: After до the number changes too.
      двадця́того: Двадця́того is "of the twentieth".
    why: До takes the genitive, and два́дцять swaps its -ь for -и.
