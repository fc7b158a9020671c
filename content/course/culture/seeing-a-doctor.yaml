title: Seeing a doctor
summary: The family doctor, the blue shoe covers, and the advice that everyone else will give you.
goals: [family, travel]
body: |
  For anything that is not an emergency, people start with their **сіме́йний лі́кар**, the family doctor, who usually works at a поліклі́ніка. A ліка́рня is a hospital, where patients stay. There are many private clinics too, and a visitor can book with one directly. At the door you may be asked to pull thin plastic covers over your shoes.

  Even with an appointment, you may find several people waiting outside the room. Ask **Хто оста́нній?**, "Who is last?", and remember who answers. You go in after that person.

  The family will treat you as well. Expect tea with honey, lemon or raspberry jam, warm socks, and firm words about sitting in a draught, which is widely blamed for colds and stiff necks. This is how people show that they care, so thank them, drink the tea, and follow the doctor's advice too.
phrases:
  - Хто оста́нній до лі́каря? = Who is last in the queue for the doctor?
  - f> У ме́не прийо́м о деся́тій. = I have an appointment at ten.
  - f> Оду́жуйте й не хворі́йте! = Get well, and stay well!
