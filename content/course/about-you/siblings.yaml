title: Brothers and sisters
order: 6
prompt: Do you have brothers or sisters?
questions:
  siblings:
    after: i-have
    ask: У вас ^є брати́ або́ се́стри? = Do you have brothers or sisters?
    grammar: having
    why: У ме́не є, "by me there is", says what you have, and the person stays in the plain form.
    extra: [вас, ви]
options:
  none:
    label: An only child
    siblings:
      say: (|Ні,) (я єди́на дити́на (|в сім'ї́|в роди́ні)|(у ме́не) нема́є (|браті́в і сесте́р|ні браті́в, ні сесте́р)). = I am an only child.
      why: Дити́на is feminine whoever the child is, so a man says єди́на too.
  brother:
    label: A brother
    siblings: (|Так,) ((у ме́не) (є) брат|(я) ма́ю бра́та). = I have a brother.
  sister:
    label: A sister
    siblings: (|Так,) ((у ме́не) (є) сестра́|(я) ма́ю сестру́). = I have a sister.
  brother-sister:
    label: A brother and a sister
    siblings:
      say: (|Так,) ((у ме́не) (є) брат і сестра́|(я) ма́ю бра́та і сестру́). = I have a brother and a sister.
      also:
        - (|Так,) (у ме́не) (є) сестра́ і брат.
  two-brothers:
    label: Two brothers
    siblings:
      say: (|Так,) ((у ме́не) (|є) (дво́є браті́в|два бра́ти)|(я) ма́ю двох браті́в). = I have two brothers.
      why: Дво́є is the "two" that counts children and men. It takes the genitive plural.
  two-sisters:
    label: Two sisters
    siblings:
      say: (|Так,) ((у ме́не) (|є) дві сестри́|(я) ма́ю (двох сесте́р|дві сестри́)). = I have two sisters.
      why: '"Two" is дві before a feminine noun. After it the stress is сестри́, though "sisters" alone is се́стри.'
  several:
    label: Brothers and sisters
    siblings:
      say: (|Так,) ((у ме́не) (є) брати́ й се́стри|(я) ма́ю браті́в і сесте́р). = I have brothers and sisters.
      also:
        - (|Так,) (у ме́не) (є) се́стри і брати́.
