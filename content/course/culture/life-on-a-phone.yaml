title: Life on a phone
summary: Documents, money and the neighbours all live in apps.
goals: [travel, culture]
body: |
  Many Ukrainians leave home with only a phone. The government's app, **Ді́я**, "action", holds digital documents and handles many dealings with the state. As a visitor, keep your own passport with you.

  People pay by phone even for a coffee. When friends share a bill, one pays and the others send their part to that person's card. If someone asks for your **но́мер ка́ртки**, they mean the long number on the front. Nobody honest needs your PIN, or a code from a text message.

  Almost every block of flats and school class has its own **чат**, usually in Viber or Telegram. It is where you learn that the water is off, or whose cat is on the stairs. If you rent a flat, ask to be added.
phrases:
  - Мо́жна заплати́ти телефо́ном? = Can I pay by phone?
  - f> Надішлі́ть мені́ но́мер ка́ртки. = Send me your card number.
  - Дода́йте мене́ в чат буди́нку. = Add me to the building's chat.
