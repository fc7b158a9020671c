title: Border and checkpoints
group: travel
order: 5
summary: Show your papers, and say why you have come.
advice: |
  Carry your passport at all times. At a checkpoint, **блокпо́ст**, slow down, keep your hands in sight and do not film. Entry rules change, so read your government's travel advice before you set out.
phrases:
  my-passport:
    say: Ось мій па́спорт. = Here is my passport.
    replies:
      - Яка́ мета́ пої́здки? = What is the purpose of your trip?
      - Куди́ ви ї́дете? = Where are you going?
  my-insurance: Ось моя́ страхо́вка. = Here is my insurance.
  car-papers:
    say: Ось докуме́нти на маши́ну. = Here are the car's papers.
    replies:
      - Відчині́ть бага́жник. = Open the boot.
  foreigner:
    say: Я (інозе́мець/інозе́мка). = I am a foreigner.
    replies:
      - З яко́ї ви краї́ни? = Which country are you from?
  from-britain: Я з Вели́кої Брита́нії. = I am from Britain.
  from-the-states: Я зі Сполу́чених Шта́тів. = I am from the United States.
  from-canada: Я з Кана́ди. = I am from Canada.
  from-australia: Я з Австра́лії. = I am from Australia.
  visiting-family:
    say: Я ї́ду до ро́дичів. = I am visiting relatives.
    replies:
      - Де вони́ живу́ть? = Where do they live?
      - На скі́льки днів? = For how many days?
  visiting-friends: Я ї́ду до дру́зів. = I am visiting friends.
  tourist:
    say: Я (тури́ст/тури́стка). = I am a tourist.
    replies:
      - Де ви зупи́нитеся? = Where will you be staying?
  volunteer:
    say: Я (волонте́р/волонте́рка). = I am a volunteer.
    replies:
      - Від яко́ї організа́ції? = With which organisation?
  on-business: Я у відря́дженні. = I am on a business trip.
  for-two-weeks: Я тут на два ти́жні. = I am here for two weeks.
  this-address: Я бу́ду жи́ти за ціє́ю адре́сою. = I will be staying at this address.
  together: Ми ї́демо ра́зом. = We are travelling together.
  nothing-to-declare:
    say: У ме́не нема́є нічо́го для декларува́ння. = I have nothing to declare.
    replies:
      - Відкри́йте су́мку, будь ла́ска. = Open your bag, please.
      - Прохо́дьте. = Go through.
  personal-things: Це мої́ особи́сті ре́чі. = These are my personal belongings.
  my-medicine: Це мої́ лі́ки. Ось реце́пт. = This is my medicine. Here is the prescription.
  humanitarian-aid:
    say: Це гуманіта́рна допомо́га. = This is humanitarian aid.
    replies:
      - Покажі́ть деклара́цію. = Show me the declaration.
  how-long-wait:
    say: Скі́льки ще чека́ти? = How much longer is the wait?
    replies:
      - Прибли́зно годи́ну. = About an hour.
  may-i-go:
    say: ^Мо́жна ї́хати да́лі? = May we drive on?
    replies:
      - Так, щасли́вої доро́ги! = Yes, have a good journey!
      - Зачека́йте, будь ла́ска. = Please wait.
announcements:
  your-documents: Ва́ші докуме́нти, будь ла́ска. = Your documents, please.
  out-of-the-car: Ви́йдіть із маши́ни. = Get out of the car.
  headlights-off: Ви́мкніть фа́ри. = Turn off your headlights.
  halt: Стій! = Stop!
