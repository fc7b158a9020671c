title: At the table
group: guest
order: 14
summary: Praise the cook, raise a toast and say when you are full.
advice: |
  An empty plate tends to be refilled, and a first "no" is taken for shyness. Praise the food, and then refuse again with a smile. Wait for the toast before you drink. Glasses are not clinked when the toast is to the dead.
phrases:
  wash-hands:
    say: Де мо́жна поми́ти ру́ки? = Where can I wash my hands?
    replies:
      - Ва́нна он там. = The bathroom is over there.
  where-to-sit:
    say: Де мені́ сі́сти? = Where should I sit?
    replies:
      - Сіда́йте ось тут. = Sit right here.
  enjoy-your-meal:
    say: Смачно́го! = Enjoy your meal!
    replies:
      - Дя́кую, навза́єм! = Thank you, you too!
  delicious:
    say: Ду́же сма́чно! = It's delicious!
    replies:
      - Бері́ть ще! = Have some more!
  what-dish:
    say: Як назива́ється ця стра́ва? = What is this dish called?
    replies:
      - Це голубці́. = These are cabbage rolls.
  made-it-yourself:
    say: Ви ^самі́ це готува́ли? = Did you make this yourself?
    replies:
      - Так, усе́ дома́шнє. = Yes, it's all home-made.
  recipe: Поділі́ться реце́птом, будь ла́ска. = Please share the recipe.
  pass-the-salt: Переда́йте, будь ла́ска, сіль. = Please pass the salt.
  a-little-more:
    say: ^Мо́жна ще тро́хи? = May I have a little more?
    replies:
      - Так, звича́йно. = Yes, of course.
  just-a-little: Ті́льки тро́хи, будь ла́ска. = Just a little, please.
  full:
    say: Дя́кую, я вже (наї́вся/наї́лася). = Thank you, I am full.
    replies:
      - Ну ще шмато́чок! = Go on, one more piece!
  cannot-eat-more: Ду́же сма́чно, але́ я бі́льше не мо́жу. = It is delicious, but I can't eat any more.
  cannot-eat-this: Ви́бачте, мені́ цього́ не мо́жна. = Sorry, I can't have this.
  no-alcohol:
    say: Дя́кую, я не п'ю алкого́лю. = Thank you, I don't drink alcohol.
    replies:
      - Тоді́, мо́же, ^узва́ру? = Some dried-fruit drink, then?
  driving: Я за кермо́м. = I am driving.
  a-toast: Я хо́чу сказа́ти тост. = I'd like to make a toast.
  cheers:
    say: Бу́дьмо! = Cheers!
    replies:
      - Гей! = Hey!
  to-your-health: За ва́ше здоро́в'я! = To your health!
  to-the-hosts: За госпо́дарів! = To our hosts!
  happy-birthday: З днем наро́дження! = Happy birthday!
  can-i-help:
    say: Вам допомогти́? = Can I help you?
    replies:
      - Ні, відпочива́йте! = No, you relax!
  thanks-for-the-meal:
    say: Дя́кую, усе́ було́ ду́же сма́чно. = Thank you, everything was delicious.
    replies:
      - На здоро́в'я! = You're welcome!
announcements:
  to-the-table: Про́шу до сто́лу! = Please come to the table!
  help-yourself: f> Пригоща́йтеся! = Help yourself!
