title: Getting someone's attention
summary: How to call a waiter or stop a stranger.
goals: [travel]
body: |
  You need no word for "sir" or "madam". Catch the person's eye and say **перепро́шую** or **ви́бачте**. In a café, raise a hand a little as you say it. Waiters often leave you in peace until you do, and calling out "waiter!" or clicking your fingers is rude.

  In the street, follow it with **скажі́ть, будь ла́ска** and your question. You will often hear **Не підка́жете...?**, "You couldn't tell me...?", which is just as polite. A serious face is no sign of annoyance, since many people keep their smiles for those they know.

  You may hear strangers called ді́вчино or жі́ночко. Not everyone likes it, so do not copy it. On a crowded bus, ask the person between you and the door **Ви вихо́дите?** They will either get off or let you by.
phrases:
  - Перепро́шую, мо́жна меню́? = Excuse me, may I have the menu?
  - f> Скажі́ть, будь ла́ска, де метро́? = Could you tell me where the metro is?
  - Ви́бачте, тут ві́льно? = Excuse me, is this seat free?
  - f> Ви вихо́дите? = Are you getting off?
