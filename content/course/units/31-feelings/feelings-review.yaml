title: "Review: who is to blame?"
situation: Taras and Kateryna have had their first quarrel, and Tom is now the expert.
grammar: cause-and-result
review: true
steps:
  - dialogue: Ask the expert
    lines:
      - Тара́с> То́ме, потрі́бна підтри́мка. Ми з Катери́ною посвари́лися. = Tom, I need some support. Kateryna and I have fallen out.
      - Том> Невже́? Че́рез що? = Surely not! What about?
      - Тара́с> Я пожартува́в про її́ діє́ту. Ди́вно, але́ вона́ не всміхну́лася. = I made a joke about her diet. Strangely, she didn't smile.
      - Том> Я не психо́лог, одна́к, на мою́ ду́мку, ви́нен ти. = I'm no psychologist, but in my opinion it's your fault.
      - Тара́с> Ма́єш ра́цію. Але́ вона́ навря́д чи проба́чить. = You're right. But she's unlikely to forgive me.
      - Том> Це зале́жить від кві́тів. Іди́ до па́на Мико́ли. = That depends on the flowers. Go and see Mykola.
  - id: 1
    meaning: f> Я здивува́лася, бо він ніко́ли не відмовля́ється від десе́рту.
    en: I was surprised, because he never turns down dessert.
    wrong:
      - I was surprised, because he never asks for dessert.
      - I was offended, because he never turns down dessert.
      - I was offended, because he never asks for dessert.
    why: Відмовля́тися від is "to turn down".
  - id: 2
    listen: Паціє́нт довіря́є психо́логу.
    en: The patient trusts the psychologist.
    wrong:
      - Паціє́нт довіря́є психо́логам.
      - Паціє́нт довіря́в психо́логу.
      - Паціє́нт довіря́в психо́логам.
    why: Довіря́є is the present, and психо́логу is the dative singular.
    grammar: verb-cases
  - id: 3
    say: f> Усі́ без ви́нятку гово́рять про цю культу́ру з пова́гою.
    en: Everyone without exception speaks of this culture with respect.
    ask: Who speaks of it, and how?
    right: Everyone, with respect
    wrong:
      - Everyone, with doubt
      - Almost everyone, with respect
      - Almost everyone, with doubt
    why: Без ви́нятку is "without exception", and з пова́гою is "with respect".
    grammar: instrumental
  - id: 4
    fill: Ми не побува́ли в пала́ці _че́рез_ грозу́.
    en: We didn't visit the palace because of the storm.
    wrong:
      бо: Бо needs a whole clause, such as бо була́ гроза́.
      тому́: Тому́ brings in a result, not a cause.
    why: Before a noun, "because of" is че́рез.
  - id: 5
    fill: Вого́нь мали́й, _зате́_ в наме́ті те́пло.
    en: The fire is small, but at least it is warm in the tent.
    wrong:
      а́дже: А́дже gives a reason, not a good side.
      невже́: Невже́ opens a surprised question.
    why: The warm tent makes up for the small fire, so it follows зате́.
  - id: 6
    tiles: Мені́ не ба́йдуже, <тобі́ ~ потрі́бна> підтри́мка.
    en: I do care; you need support.
    extra: [я, ти]
    why: Both people are in the dative, and потрі́бна agrees with підтри́мка.
    also:
      - Мені́ не ба́йдуже, тобі́ підтри́мка потрі́бна.
    grammar: dative
  - id: 7
    type: (Він) навря́д чи (пові́рить|пові́рить у те), що (ми) помири́лися.
    en: He is unlikely to believe that we have made up.
    why: Навря́д чи holds the "not", so пові́рить has no не.
    also:
      - (Навря́д чи він|Він навря́д|Навря́д він|Малоймові́рно, що він|Сумніва́юся, що він) пові́рить (|у те), що ми (|вже) помири́лися.
    mistakes:
      Він навря́д чи не пові́рить, що ми помири́лися: Навря́д чи is negative already. Leave out не.
    grammar: certainty
  - id: 8
    fill: f> На́стрій так собі́, тому́ йду до _психо́лога_.
    en: My mood is so-so, so I am going to the psychologist.
    wrong:
      психо́логу: Психо́логу is the dative, but до takes the genitive.
      психо́логом: Психо́логом is the instrumental, but до takes the genitive.
    why: Going to a person is до and the genitive.
    grammar: genitive
  - id: 9
    tiles: Стомато́лог здивува́вся, одна́к не обра́зився.
    en: The dentist was surprised, but did not take offence.
    extra: [а́дже, здивува́лася]
    why: Одна́к sets the second verb against the first.
    also:
      - Здивува́вся стомато́лог, одна́к не обра́зився.
  - id: 10
    type: (Я) <довіря́ю ~ тобі́>, (тому́|тож|і тому́) (|я) (пого́джуюся|зго́ден|зго́дна|зго́дний) (з (|цим) пла́ном|на план).
    en: I trust you, so I agree with the plan. (informal)
    why: Agreeing is the result, so it follows тому́.
    also:
      - (Я) <ві́рю ~ тобі́>, (тому́|тож) (пого́джуюся|зго́ден|зго́дна|зго́дний) з пла́ном.
      - (Я) <довіря́ю ~ тобі́>, (тому́|тож) (|я) пого́джуюся на цей план.
      - (Я) <ві́рю ~ тобі́>, (тому́|тож) пого́джуюся на план.
  - id: 11
    tiles: Пова́га до ста́рших — части́на на́шої культу́ри.
    en: Respect for elders is part of our culture.
    extra: [для, культу́ра]
    why: Respect for someone is до with the genitive.
    also:
      - Части́на на́шої культу́ри — пова́га до ста́рших.
    grammar: genitive
  - id: 12
    say: Я за́вжди вибача́ю, коли́ люди́ні со́ромно.
    en: I always forgive when a person is ashamed.
    ask: When does he forgive?
    right: When someone is ashamed
    wrong:
      - When someone is worn out
    why: Люди́ні со́ромно has the person in the dative.
    grammar: dative
  - id: 13
    type: Мені́ со́ромно, (бо|тому́ що|а́дже|оскі́льки|че́рез те що) (я) (не звик|не зви́кла) помиля́тися.
    en: I am embarrassed, because I am not used to being wrong.
    why: Зви́кнути can take an infinitive. The reason follows бо.
    also:
      - Мені́ (со́ромно|ні́яково|незру́чно), (бо|тому́ що|а́дже|оскі́льки|че́рез те що) (я) (не звик|не зви́кла) (помиля́тися|роби́ти помилки́).
      - Мені́ (со́ромно|ні́яково|незру́чно), (бо|тому́ що|а́дже) (я) не (звик бу́ти непра́вим|зви́кла бу́ти непра́вою).
  - id: 14
    type: (Невже́|Хіба́) (|це) все (|спра́вді|ді́йсно) зале́жить від його́ на́строю?
    en: Does everything really depend on his mood? (surprised)
    why: Невже́ carries the "really", and від takes the genitive.
    also:
      - (|Чи) <все ~ (спра́вді|ді́йсно)> зале́жить від його́ на́строю?
      - (Невже́|Хіба́) (спра́вді|ді́йсно) все зале́жить від його́ на́строю?
      - (Невже́|Хіба́) (|спра́вді) від його́ на́строю <зале́жить ~ все>?
    grammar: certainty
