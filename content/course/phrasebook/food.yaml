title: Eating out
group: travel
order: 11
summary: Order in a café or restaurant, and say what you cannot eat.
advice: |
  With a serious allergy, show the phrase as well as saying it. A dish "without meat" may still be made with broth or lard, so ask. A tip of about ten per cent is usual in a restaurant.
phrases:
  table-for-two:
    say: Сто́лик на двох, будь ла́ска. = A table for two, please.
    replies:
      - Ви бронюва́ли? = Have you booked?
      - Прохо́дьте. = Come through.
  english-menu:
    say: У вас ^є меню́ англі́йською? = Do you have a menu in English?
    replies:
      - Так, ось. = Yes, here you are.
      - На жаль, нема́є. = Sorry, we don't.
  recommend:
    say: Що ви пора́дите? = What do you recommend?
    replies:
      - Спро́буйте деруни́. = Try the potato pancakes.
  not-decided: Я ще не (ви́брав/ви́брала). = I haven't chosen yet.
  borshch:
    say: Мені́ борщ, будь ла́ска. = I'll have borshch, please.
    replies:
      - Зі смета́ною? = With sour cream?
  varenyky: Мені́ варе́ники з карто́плею. = I'll have dumplings with potato.
  coffee:
    say: Ка́ву з молоко́м, будь ла́ска. = Coffee with milk, please.
    replies:
      - Тут чи з собо́ю? = Here or to go?
  water:
    say: Пля́шку води́, будь ла́ска. = A bottle of water, please.
    replies:
      - Газо́вану чи негазо́вану? = Sparkling or still?
  beer:
    say: Одне́ пи́во, будь ла́ска. = One beer, please.
    replies:
      - Сві́тле чи те́мне? = Light or dark?
  wine: Ке́лих черво́ного вина́, будь ла́ска. = A glass of red wine, please.
  to-go: З собо́ю, будь ла́ска. = To take away, please.
  no-sugar: Без цу́кру, будь ла́ска. = No sugar, please.
  vegetarian: Я (вегетаріа́нець/вегетаріа́нка). = I am a vegetarian.
  vegan:
    say: Я не їм м'я́са, ри́би, яє́ць і моло́чних проду́ктів. = I don't eat meat, fish, eggs or dairy.
    note: Dishes marked пісни́й are made for fasts and are often vegan, though they may have fish or honey.
  no-pork: Я не їм свини́ни. = I don't eat pork.
  any-meat:
    say: Тут ^є м'я́со або́ са́ло? = Is there meat or lard in this?
    replies:
      - Так, є. = Yes, there is.
      - Ні, ті́льки о́вочі. = No, only vegetables.
  nut-allergy:
    say: У ме́не алергі́я на горі́хи. = I am allergic to nuts.
    note: Peanuts have their own word, ара́хіс, so name them too if you need to.
    replies:
      - Я запита́ю на ку́хні. = I'll ask in the kitchen.
  peanut-allergy:
    say: У ме́не алергі́я на ара́хіс. = I am allergic to peanuts.
    replies:
      - Я запита́ю на ку́хні. = I'll ask in the kitchen.
  seafood-allergy: У ме́не алергі́я на морепроду́кти. = I am allergic to seafood.
  no-gluten: Мені́ не мо́жна нічо́го з глюте́ном. = I can't have anything with gluten.
  is-it-spicy:
    say: Це го́стре? = Is it spicy?
    replies:
      - Так, тро́хи. = Yes, a little.
      - Ні. = No.
  more-bread: Ще хлі́ба, будь ла́ска. = More bread, please.
  not-ordered: Я цього́ не (замовля́в/замовля́ла). = I didn't order this.
  bill:
    say: Раху́нок, будь ла́ска. = The bill, please.
    replies:
      - Ка́рткою чи готі́вкою? = By card or in cash?
      - Ра́зом чи окре́мо? = Together or separately?
  pay-separately: Ми запла́тимо окре́мо. = We will pay separately.
  keep-the-change: Ре́шти не тре́ба. = Keep the change.
announcements:
  ready-to-order: Ви гото́ві ^замо́вити? = Are you ready to order?
  what-to-drink: Що бу́дете пи́ти? = What will you have to drink?
