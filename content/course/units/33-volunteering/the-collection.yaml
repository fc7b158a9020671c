title: The collection
situation: The centre is raising money for a generator, and Tom is asked to keep count.
grammar: requests-and-offers
steps:
  - words: [armiia, zbir, fond, henerator, aptechka]
  - id: 1
    say: f> Наш фонд відкри́в збір на апте́чки для а́рмії.
    en: Our charity has started a collection for first-aid kits for the army.
    ask: What is the collection for?
    right: First-aid kits for the army
    wrong:
      - First-aid kits for a school
      - Generators for the army
      - Generators for a school
    why: Збір на names what the money will buy.
    grammar: accusative
    culture: volunteers
  - words: [konservovanyi, potrebuvaty, zavdiaky, pidtrymuvaty, rakhuvaty]
  - id: 2
    meaning: Жи́телі села́ потребу́ють консерво́ваних о́вочів.
    en: The people of the village need tinned vegetables.
    wrong:
      - The people of the village need tinned mushrooms.
      - The people of the town need tinned vegetables.
      - The people of the town need tinned mushrooms.
    why: Потребува́ти takes the genitive, here in the plural.
    grammar: verb-cases
  - pattern: Could you?
    text: The most courteous request is **чи не могли́ б ви** and an infinitive. The не only softens it. With ти, say **чи не міг би ти** to a man and **чи не могла́ б ти** to a woman.
    examples:
      - Чи не могли́ б ви допомогти́? = Could you help?
      - f> Чи не міг би ти подзвони́ти? = Could you ring?
  - dialogue: Forty hryvnias short
    lines:
      - Софі́я> То́ме, чи не міг би ти порахува́ти гро́ші? Це збір на генера́тор. = Tom, could you count the money? It's the collection for the generator.
      - Том> Уже́ раху́ю. Ого́! Невже́ все це дали́ за ти́ждень? = I'm counting already. Wow! Was all this really given in a week?
      - Софі́я> Нас підтри́мують і пека́рня, і книга́рня. А галере́я продала́ дві карти́ни. = The bakery and the bookshop both support us. And the gallery has sold two paintings.
      - Том> Одна́к нам потрі́бно ще со́рок гри́вень. = But we still need forty hryvnias.
      - Ді́вчинка> Ось п'ятдеся́т. Я гра́ла на скри́пці бі́ля метро́ й сама́ зароби́ла. = Here's fifty. I played the violin by the metro and earned it myself.
      - Софі́я> Завдяки́ тобі́ нам усе́ вдало́ся! А́рмія отри́має генера́тор. = Thanks to you we've done it! The army will get its generator.
      - Ді́вчинка> Нема́ за що. Чи не могли́ б ви да́ти мені́ ре́шту? = Don't mention it. Could you give me my change?
  - id: 3
    fill: Чи не _могли́_ б ви порекомендува́ти фонд?
    en: Could you recommend a charity? (polite)
    wrong:
      мо́жете: Б goes with a past form, never with the present.
    why: The polite request is the past form могли́ with б.
  - id: 4
    listen: Ми раху́ємо, скі́льки ви́тратили на апте́чки.
    en: We are counting how much we have spent on first-aid kits.
    wrong:
      - Ми раху́ємо, скі́льки ви́тратимо на апте́чки.
      - Ми рахува́ли, скі́льки ви́тратили на апте́чки.
      - Ми рахува́ли, скі́льки ви́тратимо на апте́чки.
    why: Раху́ємо is the present, and ви́тратили is a finished past.
    grammar: past-aspect
  - id: 5
    fill: Завдяки́ ва́шій _підтри́мці_ ми купи́ли генера́тор.
    en: Thanks to your support we bought a generator.
    wrong:
      підтри́мки: Підтри́мки is the genitive, which завдяки́ never takes.
      підтри́мку: Підтри́мку is the accusative.
    why: Завдяки́ takes the dative, where к becomes ц.
    grammar: dative
  - id: 6
    tiles: f> Галере́я продала́ карти́ни з ви́ставки.
    also:
      - <Галере́я ~ продала́ ~ карти́ни з ви́ставки>.
      - Галере́я продала́ з ви́ставки карти́ни.
    en: The gallery sold the paintings from the exhibition.
    extra: [прода́в, ви́ставку]
    why: Продала́ agrees with галере́я, and з, "from", takes the genitive.
    grammar: past-aspect
  - id: 7
    type: Чи не могли́ б ви (порекомендува́ти|пора́дити) (|мені́) (|яки́йсь) (|благоді́йний) фонд, (яки́й|що) підтри́мує (а́рмію|ві́йсько)?
    also:
      - ((Чи) не могли́ б ви|Ви (не) могли́ б|Ви б не могли́|(Ви) мо́жете) (порекомендува́ти|пора́дити) (|мені́) благоді́йну організа́цію, (яка́|що) підтри́мує а́рмію?
      - (Чи не могли́ б ви мені́|Ви (не) могли́ б мені́|Ви б не могли́ (мені́)) (порекомендува́ти|пора́дити) (|благоді́йний) фонд, (яки́й|що) підтри́мує а́рмію?
      - ((Чи) не могли́ б ви|Ви (не) могли́ б|(Чи) (ви) мо́жете|Чи могли́ б ви|Могли́ б ви) (порекомендува́ти|пора́дити) (|мені́) (|благоді́йний) фонд, (яки́й|що) підтри́мує а́рмію?
      - (Не могли́ б ви|Ви (не) могли́ б|(Ви) мо́жете) (порекомендува́ти|пора́дити) фонд, (яки́й|що) підтри́мує ві́йсько?
      - (Чи) могли́ б ви (порекомендува́ти|пора́дити) (|мені́) благоді́йну організа́цію, (яка́|що) підтри́мує а́рмію?
    en: Could you recommend a charity that supports the army? (polite)
    why: Чи не могли́ б ви takes an infinitive, and яки́й agrees with фонд.
    mistakes:
      Чи не мо́жете б ви порекомендува́ти фонд, яки́й підтри́мує а́рмію: Б needs the past form, могли́.
  - id: 8
    say: f> Якби́ ко́жен жи́тель дав гри́вню, ми б зібра́ли мільйо́н.
    en: If every resident gave a hryvnia, we would collect a million.
    ask: Have they collected a million?
    right: No, she is imagining it
    wrong:
      - Yes, she is reporting it
    why: Якби́ and б show that it has not happened.
    grammar: would
  - id: 9
    fill: Цьому́ фо́нду мо́жна _довіря́ти_.
    en: This charity can be trusted.
    wrong:
      підтри́мувати: Підтри́мувати is "to support", and would need цей фонд.
      потребува́ти: Потребува́ти is "to need", and would need цього́ фо́нду.
    why: Довіря́ти takes the dative, цьому́ фо́нду.
    grammar: verb-cases
  - id: 10
    type: (Нам удало́ся|Ми змогли́|Ми зумі́ли) (зібра́ти|назбира́ти) (|оди́н) мільйо́н гри́вень (для|на потре́би) (а́рмії|ві́йська).
    also:
      - (Нам удало́ся|Ми змогли́) (зібра́ти|назбира́ти) (для а́рмії мільйо́н гри́вень|мільйо́н гри́вень на а́рмію).
    en: We managed to collect a million hryvnias for the army.
    why: The ones who managed are in the dative, нам, and the verb does not change for them.
    mistakes:
      Ми вдало́ся зібра́ти мільйо́н гри́вень для а́рмії: Вдало́ся needs the dative, нам.
    grammar: dative
  - id: 11
    tiles: Невже́ ви ви́користали весь матеріа́л?
    also:
      - Невже́ <ви ви́користали ~ весь матеріа́л>?
      - Невже́ ви весь матеріа́л ви́користали?
    en: Have you really used up all the material?
    extra: [скориста́лися, вся]
    why: Невже́ shows surprise, and ви́користати takes the accusative.
    grammar: certainty
  - id: 12
    type: (Ми) (сорту́ємо|перебира́ємо) апте́чки, а волонте́рки (раху́ють|лі́чать) (лі́ки|медикаме́нти).
    also:
      - (Ми) сорту́ємо апте́чки, (і|а|по́ки|тоді́ як) (волонте́рки|жінки́-волонте́рки) раху́ють лі́ки.
    en: We are sorting the first-aid kits, and the women volunteers are counting the medicines.
    why: Both verbs swap -ува- for -у- in the present.
    grammar: first-conjugation
  - id: 13
    dictation: Завдяки́ вам у нас є наді́я.
    en: Thanks to you we have hope.
    why: Завдяки́ takes the dative, вам.
    grammar: dative
