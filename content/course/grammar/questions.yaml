title: Asking questions
summary: Your voice makes the question, and the words can stay where they are.
blocks:
  - text: |
      **Ти вдо́ма** is a statement. Raise your voice sharply on вдо́ма and it becomes a question: **Ти вдо́ма?** Nothing moves, and there is no helper like English "do".

      You may put **чи** in front of such a yes-or-no question, which sounds a little more formal. Between two choices, чи means "or".
  - examples:
      - Ти вдо́ма. = You are at home.
      - Ти вдо́ма? = Are you at home?
      - Чи ви ^гово́рите англі́йською? = Do you speak English?
      - Чай чи ка́ва? = Tea or coffee?
  - text: |
      For any other answer, start with a question word and lean on it with your voice.
  - table:
      - Word | Asks | Example
      - хто | who | Хто це?
      - що | what | Що це?
      - де | where | Де ти?
      - зві́дки | where from | Зві́дки ви?
      - куди́ | where to | Куди́ ти?
      - як | how | Як спра́ви?
      - коли́ | when | Коли́ уро́к?
      - чому́ | why | Чому́ ні?
  - examples:
      - f> Як вас зва́ти? = What is your name?
      - Мене́ зва́ти Том. = My name is Tom.
      - f> Зві́дки ви? = Where are you from?
      - Я з Кана́ди. = I am from Canada.
  - text: |
      **Watch out.** Ukrainian asks *how* you are called, so the question about names starts with **як**, never що. To a friend it is Як тебе́ зва́ти?
exercises:
  - id: 1
    fill: _Де_ ти за́раз?
    en: Where are you now?
    wrong:
      Зві́дки: Зві́дки asks where someone is from.
      Як: Як asks how someone is.
    why: Де asks where someone or something is.
  - id: 2
    fill: _Як_ вас зва́ти?
    en: What is your name? (polite)
    wrong:
      Що: English says what, but Ukrainian asks how you are called.
      Хто: Хто asks who, and does not go with зва́ти here.
    why: Як вас зва́ти is word for word "how to call you".
  - id: 3
    fill: _Зві́дки_ ви?
    en: Where are you from? (polite)
    wrong:
      Де: Де ви? asks where you are now.
      Хто: Хто ви? asks who you are.
    why: Зві́дки means "from where", all in one word.
  - id: 4
    fill: _Хто_ там?
    en: Who is there?
    wrong:
      Що: Що asks about a thing.
      Чи: Чи only opens a yes-or-no question.
    why: Хто asks about a person.
  - id: 5
    fill: _Чи_ вона́ вдо́ма?
    en: Is she at home?
    wrong:
      Де: Де asks for a place, not for a yes or no.
      Хто: Хто asks who, but we already know who is meant.
    why: Чи announces a yes-or-no question. You could also leave it out and let your voice ask.
  - id: 6
    fill: _Що_ це означа́є?
    en: What does this mean?
    wrong:
      Хто: Хто asks about a person.
      Як: Як asks how.
    why: The question word що comes first, and no word for does is needed.
