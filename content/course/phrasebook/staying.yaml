title: Staying and leaving
group: guest
order: 15
summary: Stay the night, find kind words and say goodbye.
phrases:
  take-a-shower:
    say: ^Мо́жна прийня́ти душ? = May I take a shower?
    replies:
      - Так, ось рушни́к. = Yes, here is a towel.
  wash-clothes:
    say: ^Мо́жна ви́прати ре́чі? = May I wash some clothes?
    replies:
      - Так, звича́йно. = Yes, of course.
  where-during-alert:
    say: Куди́ ви йдете́ під час триво́ги? = Where do you go during an air alert?
    replies:
      - У підва́л. = To the basement.
      - У коридо́р. = Into the hallway.
  wake-me-for-alert: Розбуді́ть мене́, якщо́ бу́де триво́га. = Wake me if there is an air alert.
  tired:
    say: Я тро́хи (втоми́вся/втоми́лася). = I am a little tired.
    replies:
      - Іді́ть відпочи́ньте. = Go and have a rest.
  good-night:
    say: На добра́ніч! = Good night!
    replies:
      - Соло́дких снів! = Sweet dreams!
  slept-well: Дя́кую, я до́бре (спав/спа́ла). = I slept well, thank you.
  dont-worry: Не турбу́йтеся, у ме́не все є. = Don't worry, I have all I need.
  going-for-a-walk:
    say: Я піду́ прогуля́юся. = I am going for a walk.
    replies:
      - Коли́ ви пове́рнетеся? = When will you be back?
  anything-from-shop:
    say: Вам щось ^купи́ти? = Shall I buy you anything?
    replies:
      - Ні, дя́кую. = No, thank you.
      - Купі́ть хлі́ба, будь ла́ска. = Please buy some bread.
  photo-together:
    say: Сфотографу́ймося ра́зом! = Let's take a photo together!
    replies:
      - Із задово́ленням! = With pleasure!
  so-sorry: Мені́ ду́же шкода́. = I am so sorry.
  condolences: Приймі́ть мої́ співчуття́. = Please accept my condolences.
  time-to-go:
    say: Мені́ вже час іти́. = It's time for me to go.
    replies:
      - Поси́дьте ще! = Stay a little longer!
  thanks-for-hospitality:
    say: Дя́кую за гости́нність! = Thank you for your hospitality!
    replies:
      - Приїжджа́йте ще! = Come again!
  come-and-visit:
    say: Приїжджа́йте до нас у го́сті! = Come and visit us!
    replies:
      - Із задово́ленням! = With pleasure!
  miss-you: Я бу́ду за ва́ми сумува́ти. = I will miss you.
  write-on-arrival: Я напишу́, коли́ дої́ду. = I will text you when I get there.
  take-care:
    say: Бережі́ть себе́! = Take care of yourself!
    replies:
      - Щасли́вої доро́ги! = Have a good journey!
announcements:
  how-did-you-sleep: Як вам спа́лося? = How did you sleep?
  not-hungry: Ви не голо́дні? = Aren't you hungry?
