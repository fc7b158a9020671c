title: Name
order: 1
prompt: What should people call you?
typed: true
questions:
  name:
    after: my-name
    ask: Як вас зва́ти? = What is your name?
    grammar: questions
    why: Ukrainian answers "me to call", so я becomes мене́. Your name follows as it is.
    extra: [вас, тебе́]
options:
  my-name:
    label: My name
    name:
      say: Мене́ (зва́ти|звуть)… = My name is…
      also:
        - Моє́ ім'я́…
