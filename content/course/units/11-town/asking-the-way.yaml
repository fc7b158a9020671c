title: Asking the way
situation: Emma's phone has died, so she asks a passer-by for the theatre.
grammar: politeness
steps:
  - words: [skazaty, ity, priamo, livoruch, pravoruch]
  - pattern: Asking and being told
    text: 'Open with **скажі́ть, будь ла́ска**, "tell me, please". The answer will have **іді́ть**, "go", which is the same polite form in **-іть**. For "I am going" say **я йду**: after a vowel, the і of іти́ becomes й.'
    examples:
      - Скажі́ть, будь ла́ска, де метро́? = Could you tell me where the metro is, please?
      - Іді́ть пря́мо, по́тім ліво́руч. = Go straight on, then left.
      - Я ^пра́вильно йду? = Am I going the right way?
  - id: 1
    meaning: Споча́тку йдіть пря́мо, по́тім право́руч.
    en: First go straight on, then right.
    wrong:
      - First go straight on, then left.
      - First go left, then straight on.
      - First go right, then straight on.
    why: Пря́мо is straight on and право́руч is to the right. They start alike, so listen to the end.
  - id: 2
    listen: Апте́ка ліво́руч.
    en: The pharmacy is on the left.
    wrong:
      - Апте́ка по́руч.
    why: Ліво́руч starts with л, as "left" starts with l.
    grammar: adverbs
  - id: 3
    fill: _Скажі́ть_, будь ла́ска, де по́шта?
    en: Could you tell me where the post office is, please?
    wrong:
      Покажі́ть: Покажі́ть asks someone to show you.
      Іді́ть: Іді́ть tells someone to go.
      Повторі́ть: Повторі́ть asks someone to say it again.
    why: Скажі́ть, будь ла́ска is the polite way to begin a question to a stranger.
    culture: getting-attention
  - words: [povernuty, nazad, karta, po]
  - pattern: Along this street
    text: '**По** means "along" and takes the locative, in which ця becomes **цій**. The polite instruction from поверну́ти is **поверні́ть**, "turn". After тре́ба, use the infinitive.'
    examples:
      - Іді́ть по цій ву́лиці. = Go along this street.
      - Бі́ля ба́нку поверні́ть ліво́руч. = Turn left by the bank.
      - Тре́ба йти наза́д. = You need to go back.
  - id: 4
    meaning: Покажі́ть, будь ла́ска, на ка́рті.
    en: Please show me on the map.
    wrong:
      - Please show me on the phone.
      - Please find it on the map.
      - Please find it on the phone.
    why: На ка́рті is "on the map". It is a useful request when the directions come too fast.
    grammar: locative
  - id: 5
    fill: Я йду по широ́кій _ву́лиці_.
    en: I am walking along a wide street.
    wrong:
      ву́лиця: After по the noun needs the locative.
      ву́лицю: Ву́лицю is the object form, and does not match широ́кій.
    why: По takes the locative, so широ́ка ву́лиця becomes широ́кій ву́лиці.
    grammar: locative
  - dialogue: A confident walk the wrong way
    lines:
      - Е́мма> Перепро́шую! Скажі́ть, будь ла́ска, де теа́тр? Я ^пра́вильно йду? = Excuse me! Could you tell me where the theatre is? Am I going the right way?
      - Чолові́к> Ні, непра́вильно. Тре́ба йти наза́д. = No, this is the wrong way. You need to go back.
      - Е́мма> Не розумі́ю. На ка́рті він тут! = I don't understand. On the map it is here!
      - Чолові́к> Це ка́рта Льво́ва. = That is a map of Lviv.
      - Е́мма> Пра́вда? А теа́тр дале́ко? = Really? And is the theatre far?
      - Чолові́к> Ні. Іді́ть по цій ву́лиці, а бі́ля це́ркви поверні́ть право́руч. = No. Go along this street, and turn right by the church.
      - Е́мма> Наза́д, по́тім право́руч. Ду́же дя́кую! = Back, then right. Thank you very much!
  - id: 6
    say: Іді́ть по цій ву́лиці, а бі́ля це́ркви поверні́ть право́руч.
    en: Go along this street, and turn right by the church.
    ask: What should you do at the church?
    right: Turn right
    wrong:
      - Turn left
      - Go on
      - Go back
    why: Поверні́ть is "turn", and право́руч gives the direction.
  - id: 7
    tiles: Тут тре́ба поверну́ти ліво́руч.
    en: You need to turn left here.
    also:
      - Тре́ба <тут ~ поверну́ти ~ ліво́руч>.
      - Тут <тре́ба ~ поверну́ти ~ ліво́руч>.
      - <Поверну́ти ~ ліво́руч> тре́ба тут.
    extra: [пря́мо, право́руч]
    why: After тре́ба comes the infinitive, поверну́ти.
    grammar: modals
  - id: 15
    tiles: Іді́ть наза́д, університе́т на пло́щі.
    en: Go back, the university is on the square.
    also:
      - Університе́т на пло́щі, іді́ть наза́д.
      - Наза́д іді́ть, університе́т на пло́щі.
    extra: [пря́мо, пло́ща]
    why: Наза́д is the way you came. A square takes на and the locative.
  - id: 8
    tiles: Як це сказа́ти украї́нською?
    en: How do you say this in Ukrainian?
    also:
      - Як <сказа́ти ~ це ~ украї́нською>?
      - Це як сказа́ти украї́нською?
      - Украї́нською як <це ~ сказа́ти>?
    extra: [скажі́ть, цей]
    why: Як with an infinitive asks how to do something, with no word for "you".
    grammar: questions
  - id: 14
    say: f> Перепро́шую, туале́т ліво́руч чи право́руч?
    en: Excuse me, is the toilet to the left or to the right?
    ask: It is on the left, by the lift. What do you answer?
    right: Ліво́руч, бі́ля лі́фта.
    wrong:
      - Право́руч, бі́ля лі́фта.
      - Ліво́руч, бі́ля ка́си.
      - Право́руч, бі́ля ка́си.
    why: Ліво́руч is left, and бі́ля лі́фта is "by the lift".
  - id: 10
    type: Іді́ть пря́мо. (|А) Ліка́рня (|там|бу́де) (ліво́руч|злі́ва).
    en: Go straight on. The hospital is on the left. (polite)
    why: Іді́ть is the polite instruction from іти́. Ліво́руч says where as well as which way.
    mistakes:
      Іти́ пря́мо. Ліка́рня ліво́руч: Іти́ is "to go". To direct someone, say іді́ть.
  - id: 11
    type: <(Бі́ля|Ко́ло) теа́тру ~ (поверні́ть|зверні́ть|поверта́йте) (право́руч|напра́во|впра́во)>.
    en: Turn right by the theatre. (polite)
    also:
      - (Поверні́ть|Зверні́ть) (бі́ля|ко́ло) теа́тру (право́руч|напра́во).
    why: Поверні́ть has the same polite ending as іді́ть and скажі́ть. Бі́ля takes the genitive.
    mistakes:
      Бі́ля теа́тру поверні́ть пра́вильно: Пра́вильно is "right" as in correct. The direction is право́руч.
      Бі́ля теа́тру поверні́ть ліво́руч: Ліво́руч is left. Right is право́руч.
  - id: 13
    tiles: Де тут міня́ють до́лари і яки́й там курс?
    en: Where can I change dollars around here, and what is the rate there?
    also:
      - Де <тут ~ міня́ють> до́лари і яки́й <там ~ курс>?
    extra: [яка́, до́ларів]
    why: Literally this is "where do they change dollars here?". The вони́ form with no вони́ means people in general.
    grammar: questions
  - id: 12
    type: (Скажі́ть|Підкажі́ть), будь ла́ска, де (|тут|є) метро́?
    en: Tell me, please, where is the metro? (polite)
    also:
      - Будь ла́ска, (скажі́ть|підкажі́ть) (|мені́), де (|тут|є) метро́?
      - (Скажі́ть|Підкажі́ть) мені́, будь ла́ска, де (|тут|є) метро́?
      - Скажі́ть (|мені́), де (|тут|є) метро́, будь ла́ска?
      - (Скажі́ть|Підкажі́ть) (|мені́), будь ла́ска, де (знахо́диться|ста́нція) метро́?
      - Де метро́, (скажі́ть|підкажі́ть), будь ла́ска?
    why: After скажі́ть, будь ла́ска the question keeps its everyday shape, де метро́.
    culture: getting-attention
  - id: 9
    dictation: Я шука́ю університе́т на ка́рті.
    en: I am looking for the university on the map.
    why: Ка́рта becomes ка́рті after на. Університе́т is the object, and does not change.
    grammar: locative
