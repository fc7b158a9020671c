title: Please, thanks and sorry
summary: One phrase with three jobs, and two ways to apologise.
goals: [family, travel]
body: |
  **Будь ла́ска** is "please", "you're welcome" and "here you are". So you may say it when you order a coffee, and hear it back twice: once as the cup arrives, and again after your thanks. In the west especially, **про́шу** does the same jobs, and as a question it means "Pardon?"

  **Дя́кую** works everywhere. To make it warmer, say ду́же дя́кую or щи́ро дя́кую. When you are offered something, a bare дя́кую can be taken as a refusal, so start with так or ні.

  **Ви́бачте** and **перепро́шую** both mean "sorry" and "excuse me". Use either to get past someone or to open a question. They admit a fault or ask for attention, so they do not fit the "I'm sorry" of sympathy. For that, say **мені́ ду́же шкода́**.
phrases:
  - Ка́ву, будь ла́ска. = A coffee, please.
  - f> Щи́ро дя́кую! = Thank you so much!
  - Нема́ за що. = Don't mention it.
  - f> Перепро́шую, ^мо́жна пройти́? = Excuse me, may I get past?
  - Мені́ ду́же шкода́. = I am so sorry to hear that.
