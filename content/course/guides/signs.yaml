order: 1
title: Reading signs
summary: Doors, shop fronts and street names, a word or two at a time.
body: |
  Signs are the kindest texts there are. They are short, they repeat on every street, and the thing they name is usually right behind them.

  ## On the door

  Start with two pairs. [Вхід](word:vkhid) is the way in and [ви́хід](word:vykhid) is the way out. [Відчи́нено](word:vidchyneno) means open and [зачи́нено](word:zachyneno) means closed. In each pair the ends match, so train your eye on the beginning.

  Doors do not say push and pull. They say **від се́бе**, "away from yourself", and **до се́бе**, "towards yourself". Beside the opening hours you may see [щодня́](word:shchodnia), every day, or **пере́рва**, a break. [Вихідни́й](word:vykhidnyi) marks a day when the place is shut, and **цілодобо́во** means round the clock.

  ## Above the door

  Many shops simply say what they are: [апте́ка](word:apteka) for medicine, [по́шта](word:poshta) for parcels, **проду́кти** for groceries. Wherever you have to pay or buy a ticket, look for [ка́са](word:kasa). On a [туале́т](word:tualet), the letter **Ч** is for men and **Ж** is for women, from [чолові́к](word:cholovik) and [жі́нка](word:zhinka).

  ## On the corner

  A [ву́лиця](word:vulytsia) is a street, often cut to **вул.**, and a [пло́ща](word:ploshcha) is a square. A street named after a person is the street "of" that person, so the name changes its ending: Тара́с Шевче́нко gives ву́лиця Тара́са Шевче́нка. Match the beginning of the name with your map and let the end go.

  ## Signs that matter

  Learn these by sight, before you need them.

  - [Ува́га](word:uvaha): attention.
  - [Обере́жно](word:oberezhno): take care.
  - [Небезпе́чно](word:nebezpechno): danger. With **мі́ни**, mines, never go past the sign, and touch nothing. If you may already be beyond it, stand still and ring 101 or 112.
  - **Заборо́нено**: forbidden.
  - [Укриття́](word:ukryttia): shelter, usually with an arrow.

  Real signs are often in capitals and have no stress marks. Capitals look more like English than small letters do, which is a trap, so sound them out slowly. And if the sign defeats you, do as the proverb says and ask.
excerpt: Язи́к до Ки́єва доведе́. = Your tongue will get you to Kyiv.
source: Ukrainian folk proverb
