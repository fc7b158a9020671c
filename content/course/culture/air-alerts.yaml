title: During an air alert
summary: The words you will hear, and what to say afterwards.
goals: [travel, family]
body: |
  **Пові́тряна триво́га** is an air alert, announced by sirens and on phones. Install the official alert app, and find the nearest **укриття́**, shelter, wherever you stay. It may be a basement, an underground car park or a metro station.

  When an alert starts, go there with your phone, documents and water. If you cannot reach one, keep away from windows, with two walls between you and the outside, though this protects you less than a shelter does. Some people will carry on as usual, worn out by years of alerts. That does not mean it is safe. Stay until **відбі́й**, the all-clear.

  Official instructions come before anything written here, so learn the local rules, curfew included, when you arrive. Never film or post air defences or the site of a strike, and do not touch debris. Dial 112 for any emergency, 101 for fire and rescue or 103 for an ambulance.

  After an attack, people send a short **Як ти?** Answer at once, even with one word. In the evening, many wish each other a quiet night.
phrases:
  - f> Ува́га! Пові́тряна триво́га! = Attention! Air alert!
  - Де найбли́жче укриття́? = Where is the nearest shelter?
  - f> Відбі́й триво́ги. = The alert is over.
  - Я в безпе́ці. А ти? = I am safe. And you?
  - f> Ти́хої но́чі. = Have a quiet night.
