title: Meeting your hosts
group: guest
order: 13
summary: Come in, give your present and say who you are.
advice: |
  Take off your shoes at the door, and shake hands only once you are inside. Bring something small, such as sweets or flowers. Give an odd number of flowers, since even numbers are for funerals. These phrases use the polite **ви**.
phrases:
  thanks-for-inviting:
    say: Дя́кую за запро́шення! = Thank you for inviting me!
    replies:
      - Захо́дьте, будь ла́ска! = Please come in!
      - Як дої́хали? = How was your journey?
  glad-to-see-you:
    say: (Ра́дий/Ра́да) вас ба́чити! = I am glad to see you!
    replies:
      - Ми теж ра́ді! = We are glad too!
  my-name:
    say: Мене́ зва́ти… = My name is…
    replies:
      - Ду́же приє́мно! = Nice to meet you!
  your-name:
    say: Як вас зва́ти? = What is your name?
    replies:
      - f> Мене́ зва́ти Оле́на. = My name is Olena.
  nice-to-meet-you:
    say: Ду́же приє́мно! = Nice to meet you!
    replies:
      - Навза́єм! = Likewise!
  how-to-address:
    say: Як до вас зверта́тися? = What should I call you?
    replies:
      - Мо́жна про́сто на ім'я́. = Just use my first name.
  heard-about-you: Я бага́то про вас (чув/чу́ла). = I have heard a lot about you.
  how-are-you:
    say: Як ва́ші спра́ви? = How are you?
    replies:
      - Дя́кую, до́бре. А ва́ші? = Fine, thank you. And you?
      - Потро́ху. = Getting along.
  good-journey: Дя́кую, дої́хали до́бре. = We had a good journey, thank you.
  sorry-late: Ви́бачте за запі́знення. = Sorry for being late.
  for-you:
    say: Це вам. = This is for you.
    replies:
      - Ой, не тре́ба було́! = Oh, you shouldn't have!
  shoes:
    say: Де мо́жна роззу́тися? = Where can I take off my shoes?
    replies:
      - Тут. Ось ка́пці. = Here. Have some slippers.
  my-wife: Це моя́ дружи́на. = This is my wife.
  my-husband: Це мій чолові́к. = This is my husband.
  my-girlfriend: Це моя́ ді́вчина. = This is my girlfriend.
  my-boyfriend: Це мій хло́пець. = This is my boyfriend.
  cosy: У вас ду́же за́тишно. = Your home is very cosy.
  learning-ukrainian:
    say: Я вчу украї́нську. = I am learning Ukrainian.
    replies:
      - Ви до́бре гово́рите! = You speak well!
  first-time:
    say: Я впе́рше в Украї́ні. = This is my first time in Ukraine.
    replies:
      - І як вам у нас? = And how do you like it here?
  like-it-here: Мені́ тут ду́же подо́бається. = I like it here very much.
  greetings-from-parents: Вам приві́т від мої́х батькі́в. = My parents send their regards.
  who-in-photo:
    say: Хто це на фо́то? = Who is this in the photo?
    replies:
      - Це на́ші ону́ки. = These are our grandchildren.
announcements:
  feel-at-home: Почува́йтеся як удо́ма. = Make yourself at home.
  where-from: Зві́дки ви? = Where are you from?
