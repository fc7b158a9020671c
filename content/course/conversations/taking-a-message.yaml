unit: messages
title: Taking a message
situation: Oksana has left her phone with you. Her mother, Iryna, rings.
opening: Іри́на> Алло́! Це Іри́на. А де Окса́на? = Hello! It's Iryna. Where is Oksana?
turns:
  where:
    - say: Вона́ сказа́ла, що (передзво́нить|перетелефону́є) уве́чері.
      also:
        - (Вона́|Окса́на|) (сказа́ла|обіця́ла|каза́ла), що (|вона́) <((|вам) (передзво́нить|перетелефону́є)|передзво́нить вам) ~ вве́чері>.
      en: She said she would ring back in the evening.
      why: She said "I will ring back", so the verb stays in the future.
      grammar: reported-speech
      response: Іри́на> Уве́чері бу́де пі́зно. Ми планува́ли зустрі́тися за́втра, але́ я не мо́жу. = The evening will be too late. We were planning to meet tomorrow, but I can't.
      next: plan
    - say: (Вона́) на робо́ті. Що їй переда́ти?
      also:
        - (|Вона́|Окса́на) (|за́раз) на робо́ті. (Що|Щось) (їй переда́ти|переда́ти їй|переда́ти)?
        - (|Вона́|Окса́на) (|за́раз) на робо́ті. (Що (мені́)|Яке́ повідо́млення) (їй переда́ти|переда́ти їй|переда́ти)?
        - (|Вона́|Окса́на) (|за́раз) на робо́ті. Що їй сказа́ти?
      en: She is at work. What message shall I give her?
      why: Що and an infinitive ask "what shall I…?"
      response: Іри́на> Переда́йте, що я не мо́жу відкри́ти її́ файл. = Tell her that I can't open her file.
      next: file
  plan:
    - say: (Ви) хо́чете перенести́ зу́стріч чи скасува́ти (її́)?
      also:
        - (|Зу́стріч) (перенести́ чи скасува́ти|скасува́ти чи перенести́)?
        - (Ви) хо́чете (перенести́ чи скасува́ти зу́стріч|<перенести́ ~ зу́стріч> чи (|її́) скасува́ти|зу́стріч перенести́ чи скасува́ти її́)?
      en: Do you want to move the meeting or cancel it?
      why: Between two choices, чи means "or".
      response: Іри́на> Перенести́ на субо́ту. До ре́чі, у ме́не не працю́є вай-фа́й. = Move it to Saturday. By the way, my Wi-Fi is not working.
      next: wifi
    - say: (Я) (запита́ю|спита́ю), чи вона́ (ві́льна|бу́де ві́льна) в субо́ту.
      also:
        - (|Я) (запита́ю|спита́ю|дізна́юся) (|її́|в не́ї), чи (вона́ <(|бу́де) ві́льна ~ в субо́ту>|(ві́льна вона́|бу́де вона́ ві́льна) в субо́ту).
      en: I will ask whether she is free on Saturday.
      why: A reported yes-or-no question begins with чи.
      grammar: reported-speech
      response: Іри́на> Дя́кую! До ре́чі, у ме́не не працю́є вай-фа́й. = Thank you! By the way, my Wi-Fi is not working.
      next: wifi
  file:
    - say: Нати́сніть на (файл|ньо́го), щоб (його́) заванта́жити.
      also:
        - (Нати́сніть|Тре́ба нати́снути) (|на) файл, щоб заванта́жити (|його́).
        - Щоб заванта́жити файл, нати́сніть на ньо́го.
      en: Tap on the file to download it.
      why: The same person taps and downloads, so щоб takes the infinitive.
      grammar: shchob
      response: Іри́на> Не мо́жу. Здає́ться, у ме́не не працю́є вай-фа́й. = I can't. I think my Wi-Fi is not working.
      next: wifi
  wifi:
    - say: Подзвоні́ть на гаря́чу лі́нію, вона́ працю́є цілодобо́во.
      also:
        - (Подзвоні́ть|Зателефону́йте|Дзвоні́ть|Телефону́йте) на гаря́чу лі́нію(|, вона́ <працю́є ~ цілодобо́во>|, вони́ працю́ють цілодобо́во|, вона́ цілодобова́).
      en: Ring the helpline, it is open round the clock.
      why: You ring на a line, with the accusative.
      response: Іри́на> Там за́вжди за́йнято. Мо́же, ви поди́витеся? = It is always engaged. Perhaps you could have a look?
      next: help
    - say: Ви́мкніть ро́утер, а по́тім (увімкні́ть|ввімкні́ть) (його́) (|зно́ву).
      also:
        - (Ви́мкніть і ввімкні́ть|Спро́буйте ви́мкнути і ввімкну́ти) ро́утер.
        - Ви́мкніть ро́утер, (а по́тім|і по́тім|по́тім|а тоді́|і) (|зно́ву) <(увімкні́ть|ввімкні́ть) ~ (його́)>.
      en: Switch the router off, and then switch it on.
      why: Each is done once, so both commands are perfective.
      response: Іри́на> Я не зна́ю, де він! Мо́же, ви поди́витеся? = I don't know where it is! Perhaps you could have a look?
      next: help
  help:
    - say: (Ви) хо́чете, щоб я (приї́хав/приї́хала) сього́дні?
      also:
        - (|Ви) хо́чете, (щоб|аби́) я <(приї́хав|приї́хала|прийшо́в|прийшла́) ~ сього́дні>?
        - (Чи хо́чете ви|Чи ви хо́чете), щоб я <(приї́хав|приї́хала|прийшо́в|прийшла́) ~ сього́дні>?
        - Мені́ <(приї́хати|прийти́) ~ сього́дні>?
      en: Do you want me to come today?
      why: She wants and you come, so щоб takes a past form.
      grammar: shchob
      response: Іри́на> Так, на вече́рю! То що ви ска́жете Окса́ні? = Yes, for supper! So what will you tell Oksana?
      next: sum
  sum:
    - say: (Я) (скажу́|переда́м) (|їй), що ви дзвони́ли.
      also:
        - Що ви дзвони́ли.
        - (|Я) (їй (скажу́|переда́м)|(скажу́|переда́м) (|їй|Окса́ні)), що ви (дзвони́ли|телефонува́ли|подзвони́ли).
      en: I will tell her that you rang.
      why: The message follows що, which is never left out.
      grammar: reported-speech
      response: Іри́на> І що я чека́ю вас о сьо́мій! = And that I am expecting you at seven!
      ending: You took a message, and got supper out of it.
    - say: (Я) нагада́ю їй, щоб вона́ вам передзвони́ла.
      also:
        - (|Я) (нагада́ю|нагада́ю їй|їй нагада́ю), (щоб|аби́) (|вона́) <(вам) ~ (передзвони́ла|перетелефонува́ла)>.
        - (|Я) (нагада́ю їй|їй нагада́ю) <(вам) ~ (передзвони́ти|перетелефонува́ти)>.
      en: I will remind her to ring you back.
      why: You remind and she rings, so щоб takes a past form.
      grammar: shchob
      response: Іри́на> Дя́кую! З ва́ми ле́гше, ніж із гаря́чою лі́нією. = Thank you! You are easier to deal with than the helpline.
      ending: Iryna has a new helpline, and it is you.
