title: St Nicholas is coming
summary: Letters on the windowsill, presents under the pillow and a twig for the naughty.
goals: [family, culture, curiosity]
heritage: Saint Nicholas icon Ukraine
from: 11-29
to: 12-09
body: |
  Ukrainian children get their first presents of the winter from **Святи́й Микола́й** (Sviatyi Mykolai), St Nicholas. He comes in the night before 6 December. Until 2023 his day was 19 December, and some lucky children are now visited on both.
pages:
  - title: Dear Mykolai
    body: |
      It starts with a **лист** (lyst), a letter. Children report on their behaviour during the year, with some tactful gaps, and say what they would like. The letter is left on the windowsill, and by morning it has gone.

      **Микола́й** is not quite Santa Claus. He is a bishop, in a long robe and with a staff, and his helpers are angels. The real Nicholas lived in the fourth century in what is now Turkey, and is remembered for giving in secret. Soviet rule tried to replace him with Grandfather Frost, but families, above all in the west, quietly went on expecting him.
    phrases:
      - f> Я пишу́ лист. = I am writing a letter.
      - Я був че́мний! = I have been good! (said by a boy)
  - title: Look under the pillow
    body: |
      He needs no chimney and no stocking. The **подару́нок** (podarunok), the present, goes under the sleeping child's **поду́шка** (podushka), the pillow, or as near to it as a large box can get. With it come sweets and mandarins, whose smell means December to many Ukrainians. There may also be honey biscuits, iced and cut in the shape of the saint or of stars.

      A child who has been naughty finds a **рі́зочка** (rizochka), a little twig, as a warning. In practice it is often painted gold and comes along with the presents, since hardly anyone is good for a whole year.
    phrases:
      - f> Що під поду́шкою? = What is under the pillow?
      - Це подару́нок! = It's a present!
  - title: Anyone can be a helper
    body: |
      Grown-ups are not left out. Partners slip chocolate under each other's pillows, and sweets appear on office desks. The point is that the giver stays unknown. If you are thanked, look surprised and say that it must have been Mykolai.

      It is also a great season for charity. Volunteers collect letters from children who have lost a home or a parent, and strangers each choose one and buy what it asks for. And since 6 December is the Day of the Armed Forces as well, many parcels go the other way, from children to soldiers, with a drawing tucked in among the warm socks.
    phrases:
      - З Днем свято́го Микола́я! = Happy St Nicholas Day!
      - f> Це від Микола́я. = It's from St Nicholas.
      - Дя́кую за подару́нок! = Thank you for the present!
phrases:
  - З Днем свято́го Микола́я! = Happy St Nicholas Day!
  - f> Це від Микола́я. = It's from St Nicholas.
  - Дя́кую за подару́нок! = Thank you for the present!
quiz:
  - id: 1
    say: f> Я пишу́ лист.
    en: I am writing a letter.
    ask: What is she talking about?
    right: A letter
    wrong: [A pillow, A present]
    why: Лист sounds like "list", and may well contain one, but it means a letter.
  - id: 2
    say: Це подару́нок!
    en: It's a present!
    ask: What has he found?
    right: A present
    wrong: [A mandarin, A biscuit]
    why: The подару́нок, the present, goes under the поду́шка, the pillow.
  - id: 3
    say: f> Рі́зочка.
    en: A little twig.
    ask: What is this?
    right: A little twig
    wrong: [A honey biscuit, A soft pillow]
    why: The рі́зочка is a twig left as a warning, though it usually comes with presents all the same.
  - id: 4
    listen: Дя́кую за подару́нок!
    en: Thank you for the present!
    wrong:
      Дя́кую за поду́шку!: That thanks someone for a pillow.
      Дя́кую за мандари́ни!: That thanks someone for mandarins.
    why: Дя́кую за means "thank you for", and подару́нок is the present.
