title: Further along the path, unit 25
summary: A scene at nearly natural speed, with a transcript. The voices are synthetic.
level: A2
publisher: Stezhka
episodes:
  - id: further-paperwork
    title: A form for a friend
    unit: paperwork
    words: [anketa, zapovnyty, hromadianstvo, dovidka, pechatka, simeinyi-stan]
    notes: Mykola asks Tom, who now knows all about forms, to help him with one. Listen for the years, and see how soon you guess who is applying.
    lines:
      - Мико́ла> То́ме, до́брий ве́чір! Ка́жуть, що ви тепе́р фахіве́ць із докуме́нтів. = Tom, good evening! They say that you are an expert on documents now.
      - Том> Я був у двох ба́нках, у посо́льстві й у трьох че́ргах. Що у вас? = I have been to two banks, the embassy and three queues. What have you got?
      - Мико́ла> Тре́ба запо́внити анке́ту, а я загуби́в окуля́ри. Улі́тку ми ї́демо до до́ньки в По́льщу. = I need to fill in a form, and I have lost my glasses. In the summer we are going to my daughter's in Poland.
      - Том> Дава́йте бланк. Ой, він по́льською! Нічо́го, я вже зна́ю всі ці пита́ння, вони́ за́вжди такі́ са́мі. Анке́та для вас? = Give me the form. Oh, it is in Polish! Never mind, I know all these questions by now, they are always the same. Is the form for you?
      - Мико́ла> Ні, свої́ докуме́нти я пода́в ще взи́мку. У ме́не все є, на́віть ко́пії. = No, I handed in my own papers back in the winter. I have everything, even copies.
      - Том> То для ко́го ми це пи́шемо? Для ва́шої до́ньки? = Then who are we writing this for? Your daughter?
      - Мико́ла> Ні, для дру́га. Нас ї́де дво́є. Він живе́ в ме́не вже ці́лий рік, на́віть бі́льше. = No, for a friend. There are two of us going. He has been living with me for a whole year, even longer.
      - Том> До́бре. Ім'я́, прі́звище, по ба́тькові? = Right. First name, surname, patronymic?
      - Мико́ла> Ім'я́ — Джон. Прі́звище пиші́ть моє́. А ба́тька ніхто́ не ба́чив. = The first name is John. For the surname put mine. And nobody ever saw his father.
      - Том> Джон, як мій та́то! Він ^інозе́мець? Яке́ в ньо́го громадя́нство? = John, like my dad! Is he a foreigner? What is his citizenship?
      - Мико́ла> Ма́ма в ньо́го з Німе́ччини. Але́ він усе́ життя́ живе́ в Украї́ні. = His mother is from Germany. But he has lived in Ukraine all his life.
      - Том> Тоді́, мабу́ть, громадя́нин Украї́ни. Мі́сце наро́дження? = Then he is probably a citizen of Ukraine. Place of birth?
      - Мико́ла> Ки́їв, наш райо́н. Гара́ж бі́ля база́ру. = Kyiv, our district. A garage near the market.
      - Том> Гара́ж? Важке́ було́ життя́. Напишу́ про́сто «Ки́їв». У яко́му ро́ці він народи́вся? = A garage? It must have been a hard life. I will just write "Kyiv". In what year was he born?
      - Мико́ла> У двадця́тому. Здає́ться, у бе́резні. = In 'twenty. In March, I think.
      - Том> У двадця́тому?! Він живе́ вже ці́ле столі́ття! І він ще подорожу́є? = In 'twenty?! He has lived a whole century! And he still travels?
      - Мико́ла> Він акти́вний. Щора́нку бі́гає в па́рку, а взи́мку лю́бить лежа́ти на снігу́. = He is active. He runs in the park every morning, and in winter he likes to lie in the snow.
      - Том> Яке́ здоро́в'я! Сіме́йний стан? = What health! Marital status?
      - Мико́ла> Неодру́жений. Але́ ді́ти є. Торі́к було́ шість. = Unmarried. But he has children. Last year there were six.
      - Том> Торі́к? Шість? До́бре, я нічо́го не пита́ю. Де він працю́є? = Last year? Six? All right, I am not asking. Where does he work?
      - Мико́ла> Ніде́. Він спить до одина́дцятої, а по́тім ди́виться у вікно́. = Nowhere. He sleeps until eleven, and then looks out of the window.
      - Том> Він ^пла́тить пода́тки? Ма́є раху́нок у ба́нку, ка́ртку, валю́ту? = Does he pay taxes? Does he have a bank account, a card, any foreign currency?
      - Мико́ла> Ні. Я сам плачу́ і за ї́жу, і за страхува́ння. Це, між на́ми, вели́ка су́ма. = No. I pay for both his food and his insurance myself. Between ourselves, it is a large amount.
      - Том> Ви спра́вжній друг. Тут ще, здає́ться, потрі́бна до́відка від лі́каря. = You are a true friend. I think they need a doctor's note here too.
      - Мико́ла> Є, офіці́йна, з двома́ печа́тками. Те́рмін ді́ї — оди́н рік. Лі́кар пи́ше, що зу́би чудо́ві, а ніс холо́дний. = I have one, official, with two stamps. It is valid for a year. The doctor writes that his teeth are excellent and his nose is cold.
      - Том> Ди́вна до́відка. А наві́що тут пита́ють про кілогра́ми? Скі́льки він ва́жить? = An odd note. And why do they ask about kilograms here? How much does he weigh?
      - Мико́ла> Три́дцять два. Лі́кар ка́же, що це забага́то. Тепе́р він живе́ без са́ла й без котле́т. = Thirty-two. The doctor says that it is too much. Now he does without salo and patties.
      - Том> Три́дцять два кілогра́ми — забага́то? Па́не Мико́ло, вам потрі́бний і́нший лі́кар! = Thirty-two kilograms is too much? Mykola, you need a different doctor!
      - Окса́на> До́брий ве́чір! Що це ви тут пи́шете? = Good evening! What are you two writing here?
      - Том> Зая́ву для дру́га па́на Мико́ли. Йому́ сто рокі́в, він бі́гає в па́рку й ва́жить три́дцять два кілогра́ми. Окса́но, ти му́сиш йому́ допомогти́! = An application for Mykola's friend. He is a hundred, he runs in the park and he weighs thirty-two kilograms. Oksana, you must help him!
      - Окса́на> То́ме, прочита́й ува́жно. Ти ^ба́чиш, яке́ тут фо́то? = Tom, read it carefully. Do you see what photo this is?
      - Том> Фо́то на і́ншій сторі́нці… Це ж пес! = The photo is on the other page… But that's a dog!
      - Мико́ла> Звича́йно, пес. Дві ти́сячі двадця́того ро́ку наро́дження. А ви що ду́мали? = Of course it is a dog. Born in two thousand and twenty. What did you think?
      - Том> Я ду́мав, що це мину́ле столі́ття. А я вже написа́в, що він громадя́нин і ба́тько. = I thought it was the last century. And I have already written that he is a citizen and a father.
      - Окса́на> Нічо́го. У па́на Мико́ли, мабу́ть, є ко́пія бла́нка. = Never mind. Mykola probably has a copy of the form.
      - Мико́ла> Була́. Джон з'їв її́ вчо́ра. = I had one. John ate it yesterday.
      - Том> Тоді́ я надруку́ю нову́. І зна́єте, я його́ розумі́ю. Я теж хоті́в з'ї́сти свою́ анке́ту. = Then I will print a new one. And you know, I understand him. I wanted to eat my form too.
      - Мико́ла> Дя́кую! А за зако́ном він ^ма́є пра́во сиді́ти бі́ля вікна́? = Thank you! And by law, does he have the right to sit by the window?
