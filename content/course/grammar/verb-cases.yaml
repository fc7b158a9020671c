title: Verbs with their own case
summary: Not every verb takes the accusative, so learn each one with its case.
blocks:
  - text: |
      Most verbs put their object in the accusative: я вчу **мо́ву**. Some choose another case, and English gives no hint. Learn these with a noun attached, as **керува́ти фі́рмою**.
  - table:
      - Case | Verbs | Example
      - instrumental | займа́тися, ціка́витися, користува́тися, керува́ти | ціка́влюся спо́ртом
      - dative | допомага́ти, дя́кувати, дзвони́ти, заважа́ти, ві́рити | допомага́ю ма́мі
      - genitive | боя́тися, бажа́ти | бою́ся соба́к
      - до and genitive | зверта́тися | зверта́юся до лі́каря
      - у and locative | бра́ти у́часть | беру́ у́часть у грі
  - text: |
      **Поясни́ти**, **надісла́ти** and **запропонува́ти** take two objects, as да́ти does. The thing is in the accusative, and the person in the dative.
  - examples:
      - Чим ти ціка́вишся? = What are you interested in?
      - f> Я керу́ю ві́дділом. = I run a department.
      - Поясні́ть мені́ це пра́вило. = Explain this rule to me.
      - f> Ми беремо́ у́часть у проє́кті. = We are taking part in the project.
  - text: |
      **Watch out.** Do not translate the "in" of "interested in": ціка́витися takes no preposition.
exercises:
  - id: 1
    fill: Він ціка́виться _футбо́лом_.
    en: He is interested in football.
    wrong:
      футбо́лі: English has "in", but ціка́витися does not take the locative.
      футбо́лу: Футбо́лу is the genitive or dative.
    why: Ціка́витися takes the instrumental.
  - id: 2
    fill: ^Мо́жна користува́тися _ку́хнею_?
    en: May I use the kitchen?
    wrong:
      ку́хню: Користува́тися does not take the accusative.
      ку́хні: Ку́хні is the genitive, dative or locative.
      ку́хня: The dictionary form cannot be an object here.
    why: Користува́тися takes the instrumental.
  - id: 3
    fill: Му́зика заважа́є _сусі́дці_.
    en: The music is disturbing the neighbour.
    wrong:
      сусі́дку: Заважа́ти does not take the accusative.
      сусі́дкою: Сусі́дкою is the instrumental.
    why: Заважа́ти takes the dative.
  - id: 4
    fill: Хто керу́є _шко́лою_?
    en: Who runs the school?
    wrong:
      шко́лу: Керува́ти does not take the accusative.
      шко́лі: Шко́лі is the dative or the locative.
    why: Керува́ти takes the instrumental.
  - id: 5
    fill: Зверта́йтеся до _дире́ктора_.
    en: Ask the director.
    wrong:
      дире́ктору: After до the noun needs the genitive.
      дире́ктором: Дире́ктором is the instrumental.
    why: Зверта́тися takes до and the genitive.
  - id: 6
    fill: Я надішлю́ _вам_ адре́су.
    en: I will send you the address.
    wrong:
      вас: Вас is the accusative, which the address already has.
      ва́ми: Ва́ми is the instrumental.
    why: The person who gets the thing is in the dative.
