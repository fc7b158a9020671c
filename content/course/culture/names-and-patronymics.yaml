title: Names and patronymics
summary: The middle name that comes from your father, and when people use it.
goals: [family, culture, curiosity]
body: |
  A full Ukrainian name has three parts: **ім'я́**, the first name, **по ба́тькові**, made from the father's name, and **прі́звище**, the surname. The middle one is called a patronymic. It usually ends in **-ович** for a son and **-івна** for a daughter. Іри́на Петрі́вна is Iryna, daughter of Petro.

  First name and patronymic together are a respectful way to address a teacher, a doctor or an older colleague, always with ви. Both words take their calling form: **Іри́но Петрі́вно**, **Васи́лю Іва́новичу**. Many people now prefer пан or па́ні with the first name. Use whichever they give you, and ask your partner beforehand what the parents like.

  Forms put the surname first, often under the letters ПІБ, the initials of the three parts. If you have no patronymic, leave that space empty.
phrases:
  - Як вас по ба́тькові? = What is your patronymic?
  - f> Мене́ зва́ти Іри́на Петрі́вна. = My name is Iryna Petrivna.
  - До́брий день, Васи́лю Іва́новичу! = Hello, Vasyl Ivanovych!
  - f> Ва́ше прі́звище, будь ла́ска. = Your surname, please.
