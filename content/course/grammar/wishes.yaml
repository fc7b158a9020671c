title: Wishes and toasts
summary: Four patterns for birthdays, holidays and raised glasses.
blocks:
  - text: |
      In Ukrainian you greet someone *with* an occasion: **З** Різдв**о́м**! is "Merry Christmas!" It is short for Віта́ю з Різдво́м, "I greet you with Christmas". Then comes a wish, and at the table a toast. Each opening word calls for its own ending.
  - table:
      - Start with | To | Example
      - (віта́ю) з | congratulate | Зі свя́том!
      - бажа́ю | wish | Бажа́ю у́спіху!
      - за | toast | За перемо́гу!
      - хай | say "may..." | Хай бу́де мир!
  - text: |
      After **з** comes the "with" form (the instrumental), often in **-ом** or **-ем**. After **бажа́ю** comes the "of" form (the genitive): ми́р**у**, ра́дост**і**, любо́в**і**. Ща́стя and здоро́в'я happen to look unchanged. After **за** comes the form you use after хо́чу (the accusative).
  - examples:
      - З днем наро́дження! = Happy birthday!
      - f> Бажа́ю вам ща́стя й здоро́в'я! = I wish you happiness and health!
      - За ва́шу роди́ну! = To your family!
      - Хай усе́ бу́де до́бре! = May all be well!
  - text: |
      A wish keeps its ending when бажа́ю is left out. That explains смачн**о́го** and га́рн**ого** дня, "have a nice day".

      **Watch out.** Do not translate the "happy" of "Happy New Year", or the "to" of a toast. The first is **з**, and the second is **за**, not до.
exercises:
  - id: 1
    fill: З _днем_ наро́дження!
    en: Happy birthday!
    wrong:
      день: After з, день has to change.
      дня: З дня would mean from the day.
    why: 'You greet someone "with the day of birth": з днем наро́дження.'
  - id: 2
    fill: Віта́ю _вас_!
    en: Congratulations! (polite)
    wrong:
      вам: Вам goes with бажа́ю. Віта́ю takes вас.
      ви: Ви is for the one who acts.
    why: You greet a person directly, so it is віта́ю вас.
  - id: 3
    fill: Бажа́ю _тобі́_ ща́стя!
    en: I wish you happiness! (informal)
    wrong:
      тебе́: Тебе́ goes with віта́ю. A wish is given to someone.
      ти: Ти is for the one who acts.
    why: "The person you wish something to is in the dative: тобі́."
  - id: 4
    fill: Бажа́ємо вам _ми́ру_!
    en: We wish you peace!
    wrong:
      мир: What you wish has to take the genitive.
      ми́ром: Ми́ром is the "with" form, for after з.
    why: Бажа́ти takes the genitive, so мир becomes ми́ру.
  - id: 5
    fill: _За_ любо́в!
    en: To love! (a toast)
    wrong:
      До: До is "to" for a destination, never for a toast.
      З: З opens a congratulation, and takes another ending.
    why: A toast starts with за.
  - id: 6
    fill: _Хай_ усе́ бу́де до́бре!
    en: May all be well!
    wrong:
      Мо́жна: Мо́жна is the "may" of asking permission.
      Якщо́: Якщо́ means if.
    why: Хай turns an ordinary sentence into a wish.
