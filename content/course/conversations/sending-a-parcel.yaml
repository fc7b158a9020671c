unit: paperwork
title: At the post office counter
situation: It is your turn at the post office. You have a parcel to send, and one to collect.
opening: Каси́рка> До́брий день! Що у вас? = Hello! What can I do for you?
turns:
  start:
    - say: (|До́брий день!) (Я) хо́чу (відпра́вити|надісла́ти|відісла́ти) поси́лку (до Кана́ди|в Кана́ду).
      also:
        - (|До́брий день!) (Мені́) (тре́ба|потрі́бно) (відпра́вити|надісла́ти) поси́лку (до Кана́ди|в Кана́ду).
        - (|До́брий день!) (У ме́не) поси́лка (до Кана́ди|в Кана́ду).
        - (|До́брий день!) (Я) (хоті́в би|хоті́ла б) (відпра́вити|надісла́ти) поси́лку (до Кана́ди|в Кана́ду).
        - (|До́брий день!) (Я) хо́чу (відпра́вити|надісла́ти) (до Кана́ди|в Кана́ду) поси́лку.
      en: I want to send a parcel to Canada.
      why: One parcel, sent once, needs a perfective verb.
      response: Каси́рка> Вона́ ва́жить три кілогра́ми. Що всере́дині? = It weighs three kilograms. What is inside?
      next: inside
    - say: (|До́брий день!) (Я) хо́чу (отри́мати|забра́ти|оде́ржати) поси́лку. (Її́ нема́є в поштома́ті|У поштома́ті її́ нема́є|Вона́ не в поштома́ті).
      also:
        - (|До́брий день!) (Я) хо́чу (отри́мати|забра́ти|оде́ржати) поси́лку.
        - (|До́брий день!) (Я) (хо́чу|хоті́в би|хоті́ла б) (отри́мати|забра́ти) поси́лку. (|Її́ нема́є в поштома́ті|Її́ в поштома́ті нема́є|У поштома́ті її́ нема́є|Вона́ не в поштома́ті).
      en: I want to collect a parcel. It is not in the locker.
      why: Нема́є takes the genitive, so "it" is її́.
      response: Каси́рка> Так, вона́ в нас. У вас ^є докуме́нт? = Yes, we have it here. Do you have any ID?
      next: document
  inside:
    - say: (|Там|Усере́дині) (кни́ги|книжки́) й листі́вки.
      also:
        - У поси́лці (кни́ги|книжки́) й листі́вки.
      en: Books and postcards.
      why: A plain list stays in the nominative.
      response: Каси́рка> До́бре. Запо́вніть бланк і не забу́дьте і́ндекс. = Good. Fill in the form, and don't forget the postcode.
      next: form
    - say: (|Там|Усере́дині) ба́нка варе́ння й па́чка ча́ю.
      also:
        - (|Там|Усере́дині|У поси́лці) (ба́нка|ба́ночка) (варе́ння|дже́му) й (па́чка|паке́т) ча́ю.
      en: A jar of jam and a packet of tea.
      why: What a jar or a packet holds is in the genitive.
      grammar: quantities
      response: Каси́рка> Для ба́нки потрі́бна кра́ща коро́бка, ось вона́. Тепе́р запо́вніть бланк. = The jar needs a better box, here it is. Now fill in the form.
      next: form
  document:
    - say: (|Так,) (ось|от) (моя́) по́свідка (|на прожива́ння).
      also:
        - Так, (|є|у ме́не є) по́свідка.
        - (|Так,) це моя́ по́свідка (|на прожива́ння).
      en: Here is my residence permit.
      why: По́свідка is feminine, so "my" is моя́.
      response: Каси́рка> Дя́кую. Тепе́р запо́вніть цей бланк. = Thank you. Now fill in this form.
      next: form
    - say: У ме́не (|є) (ті́льки|лише́) ко́пія па́спорта.
      also:
        - (У ме́не) ((|є) (ті́льки|лише́)|(ті́льки|лише́) є) ко́пія (|мого́) па́спорта.
        - (|Я) ма́ю (ті́льки|лише́) ко́пію (|свого́|мого́) па́спорта.
      en: I only have a copy of my passport.
      why: A copy "of" something takes the genitive.
      response: Каси́рка> Тоді́ я переві́рю ваш но́мер телефо́ну. А ви запо́вніть бланк. = Then I will check your phone number. And you fill in the form.
      next: form
  form:
    - say: (А) що (писа́ти|написа́ти), якщо́ в ме́не нема́є по ба́тькові?
      also:
        - (|А) що ((|мені́) (|тре́ба) (писа́ти|написа́ти)|я ма́ю (писа́ти|написа́ти)), якщо́ ((|в ме́не) нема́є|(я) не ма́ю) (|і́мені) по ба́тькові?
        - (|А) що (|мені́) (писа́ти|написа́ти), якщо́ (|в ме́не) нема́ по ба́тькові?
        - У ме́не (нема́є|нема́) по ба́тькові. (|Що писа́ти?)
      en: What do I write if I have no patronymic?
      why: По ба́тькові never changes, even after нема́є.
      response: Каси́рка> Нічо́го не пиші́ть. А в яко́му ро́ці ви народи́лися? = Don't write anything. And in what year were you born?
      next: year
    - say: (Я) (вже|) (все|) (запо́внив/запо́внила). Переві́рте, будь ла́ска.
      also:
        - (|Я) (|вже) (|все|його́) (запо́внив/запо́внила). (|Переві́рте.|Будь ла́ска, переві́рте.|Переві́рте, будь ла́ска.)
        - (|Я) (вже (запо́внив/запо́внила) все|все вже (запо́внив/запо́внила)). (|Переві́рте.|Будь ла́ска, переві́рте.|Переві́рте, будь ла́ска.)
      en: I have already filled it all in. Please check.
      why: The form is finished, so the verb is perfective.
      response: Каси́рка> Тут нема́є да́ти. У яко́му ро́ці ви народи́лися? = There is no date here. In what year were you born?
      next: year
  year:
    - say: (Я) (народи́вся/народи́лася) в (|ти́сяча дев'ятсо́т) дев'яно́стому ро́ці.
      also:
        - У (|ти́сяча дев'ятсо́т) дев'яно́стому (|ро́ці).
        - (|Ти́сяча дев'ятсо́т) дев'яно́стий.
        - (Я) (народи́вся|народи́лася) (в (|ти́сяча дев'ятсо́т) дев'яно́стому|(|ти́сяча дев'ятсо́т) дев'яно́стого ро́ку).
        - (|Ти́сяча дев'ятсо́т) дев'яно́стого ро́ку.
      en: I was born in 1990.
      why: After в, the year is an ordinal in -ому.
      grammar: years
      response: Каси́рка> Дя́кую. Страхува́ння поси́лки ко́штує сто гри́вень. Як бу́дете плати́ти? = Thank you. The insurance on the parcel costs a hundred hryvnias. How will you pay?
      next: pay
    - say: (Я) (народи́вся/народи́лася) у двохти́сячному ро́ці.
      also:
        - У двохти́сячному (|ро́ці).
        - Двохти́сячний.
        - (Я) (народи́вся|народи́лася) (у двохти́сячному|у двоти́сячному (ро́ці)|двохти́сячного ро́ку).
        - Двохти́сячного ро́ку.
      en: I was born in the year 2000.
      why: The year 2000 is one word, двохти́сячний.
      grammar: years
      response: Каси́рка> Як моя́ до́нька! За по́слугу тре́ба заплати́ти сто гри́вень. Ка́ртка чи готі́вка? = Like my daughter! There is a hundred hryvnias to pay for the service. Card or cash?
      next: pay
  pay:
    - say: (|Я заплачу́) ка́рткою. (|Вам) <пін-ко́д ~ (потрі́бний|потрі́бен|тре́ба)>?
      also:
        - (Ка́рткою|Ка́ртка)(|, будь ла́ска).
        - (|Я заплачу́) (ка́рткою|ка́ртою). (|Чи) (|вам) <(пін-ко́д|пін) ~ (потрі́бний|потрі́бен|тре́ба)>?
      en: By card. Do you need the PIN?
      why: What you pay with is in the instrumental.
      response: Каси́рка> Су́ма мала́, мо́жна без пін-ко́ду. Ось ваш чек. = It is a small amount, so no PIN is needed. Here is your receipt.
      ending: You paid by card, and the paperwork is done.
    - say: Готі́вкою, але́ (мені́) (тре́ба|потрі́бно) зня́ти гро́ші. Де (тут) банкома́т?
      also:
        - (|Готі́вкою.) Де (|тут) банкома́т?
        - (Готі́вкою|Готі́вка).
        - Готі́вкою, але́ ((мені́) (тре́ба|потрі́бно)|(я) (ма́ю|му́шу)) зня́ти (гро́ші|гро́шей|тро́хи гро́шей). Де (|тут|є) банкома́т?
      en: In cash, but I need to withdraw some money. Where is the cash machine?
      why: Зня́ти гро́ші is to take money out of an account.
      response: Каси́рка> Якщо́ тре́ба, банкома́т бі́ля вхо́ду. = If you need it, the cash machine is by the entrance.
      ending: You paid in cash, and the paperwork is done.
