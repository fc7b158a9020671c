unit: parents
title: The first visit
situation: You are meeting your partner's mother, Iryna, for the first time. You have brought a present.
opening: Іри́на> Наре́шті! Ласка́во про́симо, захо́дьте! = At last! Welcome, come in!
turns:
  hello:
    - say: ((До́брий ве́чір|До́брий день)!|Дя́кую!|) (|Я) (|ду́же) (ра́дий/ра́да) <вас ~ ба́чити>(|, па́ні Іри́но).
      also:
        - (До́брий ве́чір!) ((|Я) (|ду́же) (ра́дий/ра́да)|Приє́мно) (|з ва́ми) познайо́митися.
      en: Good evening! Glad to see you.
      why: A man says ра́дий and a woman ра́да.
      response: Іри́на> Я теж ра́да. А це що? = I'm glad too. And what's this?
      next: present
  present:
    - say: (Це|Ось|) <кві́ти ~ (для вас|вам)>.
      en: These are flowers for you.
      why: Для вас means "for you".
      response: Іри́на> Які́ га́рні! Дя́кую! Ось на́ша кварти́ра. = How lovely! Thank you! Here is our flat.
      next: flat
    - say: (Це|Ось|) <торт ~ (для вас|вам)>.
      en: This is a cake for you.
      why: Для вас means "for you".
      response: Іри́на> Мій улю́блений торт! Дя́кую! Ось на́ша ку́хня. = My favourite cake! Thank you! Here is our kitchen.
      next: kitchen
  flat:
    - say: У вас ((ду́же) (га́рна|краси́ва)|чудо́ва) кварти́ра!
      also:
        - (Ва́ша кварти́ра|Кварти́ра) ((ду́же) (га́рна|краси́ва)|чудо́ва)!
        - ((Яка́|Ду́же|) (га́рна|краси́ва)|(Яка́|) чудо́ва) (|у вас) кварти́ра!
      en: You have a very lovely flat!
      why: Кварти́ра is feminine, so it is га́рна.
      response: Іри́на> Дя́кую. А яке́ ва́ше рі́дне мі́сто? = Thank you. And what is your home town like?
      next: town
  kitchen:
    - say: (Яка́|Ду́же) (вели́ка й сві́тла|сві́тла й вели́ка) (|у вас) ку́хня!
      also:
        - Яка́ (вели́ка, сві́тла|сві́тла, вели́ка) ку́хня!
      en: What a big, bright kitchen!
      why: Ку́хня is feminine, so every word that describes it ends in -а.
      response: Іри́на> Дя́кую. А яке́ ва́ше рі́дне мі́сто? = Thank you. And what is your home town like?
      next: town
  town:
    - say: (Воно́|Моє́ мі́сто|Моє́ рі́дне мі́сто|) (вели́ке й суча́сне|суча́сне й вели́ке).
      also:
        - (Вели́ке|Суча́сне).
      en: It's big and modern.
      why: Мі́сто is neuter, so its adjectives end in -е.
      response: Іри́на> Це столи́ця? = Is it the capital?
      next: capital
    - say: (Воно́|Моє́ мі́сто|Моє́ рі́дне мі́сто|) ((мале́ньке|мале́|невели́ке) й (ти́хе|спокі́йне)|ти́хе й мале́ньке).
      also:
        - (Мале́ньке|Невели́ке|Ти́хе).
      en: It's small and quiet.
      why: Мі́сто is neuter, so its adjectives end in -е.
      response: Іри́на> А рі́чка там ^є? = And is there a river there?
      next: river
  capital:
    - say: (Ні,) (але́) (воно́|це мі́сто|мі́сто) (ду́же) відо́ме.
      also:
        - Ні(|, не столи́ця).
      en: No, but it's very famous.
      why: Воно́ stands for мі́сто, which is neuter.
      response: Іри́на> Ціка́во! Ще ча́ю? = Interesting! More tea?
      next: leave
    - say: Так(, це столи́ця|, столи́ця|).
      en: Yes, it's the capital.
      why: Це needs no word for "is".
      response: Іри́на> Чудо́во! Ще ча́ю? = Wonderful! More tea?
      next: leave
  river:
    - say: (Так,|Є,|Так, є,|) (і|) (вона́|рі́чка|) (ду́же) (га́рна|краси́ва).
      also:
        - (Так|Є|Так, є).
      en: Yes, and it's very beautiful.
      why: Рі́чка is feminine, so "it" is вона́.
      response: Іри́на> А в нас Дніпро́! Ще ча́ю? = And we have the Dnipro! More tea?
      next: leave
  leave:
    - say: (Дя́кую,|Ні, дя́кую,|Ви́бачте,|) (але́) мені́ (|вже) (час|пора́) (|іти́).
      also:
        - (Дя́кую,|Ні, дя́кую,|Ви́бачте,) (але́) мені́ (|вже) тре́ба йти.
        - (Дя́кую,|Ні, дя́кую,|) (|вже) (пора́|час іти́|му́шу йти).
      en: Thank you, but it's time for me to go.
      why: Мені́ час is literally "to me it is time".
      response: Іри́на> Шкода́! Ви ду́же приє́мна люди́на. = What a pity! You are a very nice person.
      next: thanks
  thanks:
    - say: (|Ду́же) дя́кую (|вам) за (чудо́вий|га́рний|приє́мний) ве́чір! (|До поба́чення!|На добра́ніч!)
      also:
        - (|Ду́же) дя́кую (|вам) (|за все|за ве́чір)! (|До поба́чення!)
      en: Thank you for a wonderful evening!
      why: Дя́кую за names what you are thankful for.
      response: Іри́на> До зу́стрічі! На добра́ніч! = See you! Good night!
      ending: You made a good first impression.
