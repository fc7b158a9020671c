title: Children
order: 5
prompt: Do you have children?
questions:
  children:
    after: i-have
    ask: У вас ^є ді́ти? = Do you have children?
    grammar: having
    why: У ме́не є, "by me there is", says what you have, and the person stays in the plain form.
    extra: [вас, ви]
options:
  none:
    label: No children
    children:
      say: (|Ні,) ((у (ме́не|нас)) <нема́є ~ діте́й>|(я) не ма́ю (діте́й)|(|ще) нема́є). = I have no children.
      why: What you do not have goes into the genitive after нема́є, so ді́ти becomes діте́й.
  expecting:
    label: Expecting a baby
    children:
      say: (Ми) чека́ємо (на) дити́ну. = We are expecting a baby.
      why: Чека́ти на, "to wait for", takes the accusative, so дити́на becomes дити́ну.
  son:
    label: A son
    children: (|Так,) ((у (ме́не|нас)) (є) син|(я) ма́ю си́на). = I have a son.
  daughter:
    label: A daughter
    children: (|Так,) ((у (ме́не|нас)) (є) (до́нька|дочка́)|(я) ма́ю (до́ньку|дочку́)). = I have a daughter.
  son-daughter:
    label: A son and a daughter
    children:
      say: (|Так,) ((у (ме́не|нас)) (є) син і (до́нька|дочка́)|(я) ма́ю си́на і (до́ньку|дочку́)). = I have a son and a daughter.
      also:
        - (|Так,) (у (ме́не|нас)) (є) (до́нька|дочка́) і син.
  two-sons:
    label: Two sons
    children:
      say: (|Так,) ((у (ме́не|нас)) (|є) (дво́є сині́в|два си́ни)|(я) ма́ю двох сині́в). = I have two sons.
      why: Дво́є is the "two" that counts children and men. It takes the genitive plural.
  two-daughters:
    label: Two daughters
    children:
      say: (|Так,) ((у (ме́не|нас)) (|є) дві (до́ньки|дочки́)|(я) ма́ю (двох до́ньок|дві до́ньки)). = I have two daughters.
      why: '"Two" is дві before a feminine noun. With a number, є is usually left out.'
  three:
    label: Three children
    children:
      say: (|Так,) ((у (ме́не|нас)) (|є) тро́є діте́й|(я) ма́ю (тро́є|трьох) діте́й). = I have three children.
      why: Тро́є is the "three" that counts children and men. It takes the genitive plural.
  four:
    label: Four children
    children:
      say: (|Так,) ((у (ме́не|нас)) (|є) че́тверо діте́й|(я) ма́ю (че́тверо|чотирьо́х) діте́й). = I have four children.
      why: Че́тверо is the "four" that counts children and men. It takes the genitive plural.
  grandchildren:
    label: Children and grandchildren
    children: (|Так,) ((у (ме́не|нас)) (є) ді́ти та вну́ки|(я) ма́ю діте́й та вну́ків). = I have children and grandchildren.
