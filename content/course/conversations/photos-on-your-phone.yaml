unit: family
title: Photos on your phone
situation: Oksana's grandmother wants to see your family photos.
opening: Га́нна> Це ^ва́ша фотогра́фія? Хто це? = Is this your photo? Who is this?
turns:
  who:
    - say: (|Так,) (це|ось|) мої́ (батьки́|ма́ма і та́то|та́то і ма́ма|ма́ти і ба́тько|ба́тько і ма́ти).
      also:
        - (|Так,) (|це|ось) (батьки́|ма́ма й та́то|та́то й ма́ма|ма́ма з та́том).
      en: These are my parents.
      why: Батьки́ is plural, so it takes мої́.
      response: Га́нна> А де вони́ живу́ть? = And where do they live?
      next: parents
    - say: (|Так,) (це|ось|) моя́ бабу́ся.
      also:
        - (|Так,) (|це|ось) бабу́ся.
      en: This is my grandmother.
      why: Бабу́ся is feminine, so it takes моя́.
      response: Га́нна> А діду́сь у вас ^є? = And do you have a grandfather?
      next: grandfather
  parents:
    - say: (Вони́) (живу́ть) (|ду́же) дале́ко.
      en: They live far away.
      why: Живу́ть is the вони́ form of жи́ти.
      response: Га́нна> А у вас ^є брат чи сестра́? = And do you have a brother or a sister?
      next: siblings
    - say: (Ми) живемо́ ра́зом.
      also:
        - Ми ра́зом живемо́.
        - (Вони́) живу́ть зі мно́ю.
        - (Зі мно́ю|Ра́зом зі мно́ю|З на́ми).
      en: We live together.
      why: Живемо́ is the ми form of жи́ти.
      response: Га́нна> Це до́бре! А у вас ^є брат чи сестра́? = That's good! And do you have a brother or a sister?
      next: siblings
  grandfather:
    - say: (Так,|Є,|Так, є,|) ось (він|мій діду́сь|діду́сь).
      also:
        - (Так|Є|Так, є).
      en: Yes, here he is.
      why: Ось points at someone or something.
      response: Га́нна> Чудо́во! А у вас ^є брат чи сестра́? = Lovely! And do you have a brother or a sister?
      next: siblings
    - say: (Ні,) (у ме́не|) (ті́льки|лише́) бабу́ся.
      also:
        - (Ні,) (|у ме́не) є (ті́льки|лише́) бабу́ся.
        - (Ні|Нема́є|Ні, нема́є).
      en: No, I only have a grandmother.
      why: Ті́льки goes right before what it limits.
      response: Га́нна> Розумі́ю. А у вас ^є брат чи сестра́? = I see. And do you have a brother or a sister?
      next: siblings
  siblings:
    - say: (|Так,) (у ме́не є|у ме́не|є|) ста́рший брат.
      also:
        - (|Так,) (я) ма́ю ста́ршого бра́та.
        - (|Так,) (|у ме́не) (|є) брат.
        - (|Так,) (|ста́рший) брат є.
      en: I have an older brother.
      why: У ме́не є is how you say "I have".
      response: Га́нна> Він одру́жений? = Is he married?
      next: brother
    - say: (|Так,) (у ме́не є|у ме́не|є|) моло́дша сестра́.
      also:
        - (|Так,) (я) ма́ю моло́дшу сестру́.
        - (|Так,) (|у ме́не) (|є) сестра́.
        - (|Так,) (|моло́дша) сестра́ є.
      en: I have a younger sister.
      why: Сестра́ is feminine, so it is моло́дша.
      response: Га́нна> Вона́ замі́жня? = Is she married?
      next: sister
  brother:
    - say: (Так,) (ось|це) його́ (дружи́на|жі́нка).
      also:
        - Так(|, (він) одру́жений). (|(Ось|Це) його́ (дружи́на|жі́нка).)
        - (|Так,) (ось|це) дружи́на.
        - Одру́жений.
      en: Yes, here is his wife.
      why: Його́ never changes its form.
      response: Га́нна> А це чий соба́ка? = And whose dog is this?
      next: dog
    - say: (Ні,) (він) (|ще) (неодру́жений|не одру́жений).
      also:
        - (Ні|Ще ні).
      en: No, he's not married.
      why: Неодру́жений is said of a man.
      response: Га́нна> Ще ра́но, мабу́ть. А це чий соба́ка? = Too soon, I suppose. And whose dog is this?
      next: dog
  sister:
    - say: (Ні,) (але́) в не́ї (є) хло́пець.
      also:
        - (Ні|Ще ні), (але́) (вона́) ма́є хло́пця.
        - Ще ні, але́ в не́ї (є) хло́пець.
        - (Ні|Ще ні)(|, але́ хло́пець є).
      en: No, but she has a boyfriend.
      why: After у or в, "her" is не́ї.
      response: Га́нна> Розумі́ю. А це чий соба́ка? = I see. And whose dog is this?
      next: dog
    - say: (Так,) (ось|це) її́ чолові́к.
      also:
        - Так(|, (вона́) замі́жня). (|(Ось|Це) її́ чолові́к.)
        - (|Так,) (ось|це) чолові́к.
        - Замі́жня.
      en: Yes, here is her husband.
      why: Її́ never changes its form.
      response: Га́нна> Чудо́во. А це чий соба́ка? = Lovely. And whose dog is this?
      next: dog
  dog:
    - say: (Це) (наш|мій) (соба́ка|пес).
      also:
        - (Це|Він|) (наш|мій).
        - (Це) (на́ша|моя́) соба́ка.
      en: It's our dog.
      why: Соба́ка is masculine despite its ending, so it takes наш.
      response: Га́нна> Дя́кую! Тепе́р я зна́ю, хто є хто. = Thank you! Now I know who is who.
      ending: Hanna has met your whole family, and the dog.
