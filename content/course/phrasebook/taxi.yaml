title: Taxi and car
group: travel
order: 7
summary: Agree the price, and say where to stop.
advice: |
  Most people order a taxi in an app, which shows the price and the car's number plate. Otherwise agree the price before you get in. Leave time to be indoors before the curfew.
phrases:
  call-a-taxi:
    say: Ви́кличте мені́ таксі́, будь ла́ска. = Please call me a taxi.
    replies:
      - Куди́ вам ї́хати? = Where are you going?
      - Маши́на бу́де за п'ять хвили́н. = The car will be here in five minutes.
  taxi-free:
    say: Ви ві́льні? = Are you free?
    replies:
      - Так, сіда́йте. = Yes, get in.
      - Ні, я на замо́вленні. = No, I'm booked.
  to-this-address: За ціє́ю адре́сою, будь ла́ска. = To this address, please.
  to-the-station: На вокза́л, будь ла́ска. = To the railway station, please.
  price-to-centre:
    say: Скі́льки ко́штує дої́хати до це́нтру? = How much is it to the centre?
    replies:
      - Дві́сті гри́вень. = Two hundred hryvnias.
  how-long-drive:
    say: Скі́льки ча́су ї́хати? = How long is the drive?
    replies:
      - Хвили́н два́дцять. = About twenty minutes.
      - За́раз зато́ри. = There are traffic jams at the moment.
  waiting-at-entrance:
    say: Я чека́ю бі́ля вхо́ду. = I am waiting by the entrance.
    replies:
      - Уже́ під'їжджа́ю. = I'm nearly there.
  open-the-boot: Відчині́ть, будь ла́ска, бага́жник. = Please open the boot.
  child-seat:
    say: У вас ^є дитя́че крі́сло? = Do you have a child seat?
    replies:
      - Так, є. = Yes, I do.
      - На жаль, нема́є. = Sorry, I don't.
  in-a-hurry: Я поспіша́ю. = I am in a hurry.
  drive-slower: Ї́дьте, будь ла́ска, пові́льніше. = Please drive more slowly.
  stop-here: Зупині́ться тут, будь ла́ска. = Stop here, please.
  wait-five-minutes: Зачека́йте п'ять хвили́н, будь ла́ска. = Please wait five minutes.
  left-my-bag: Я (забу́в/забу́ла) су́мку в маши́ні. = I left my bag in the car.
  petrol-station:
    say: Де найбли́жча запра́вка? = Where is the nearest petrol station?
    replies:
      - На ви́їзді з мі́ста. = On the way out of town.
  full-tank:
    say: По́вний бак, будь ла́ска. = A full tank, please.
    replies:
      - Бензи́н чи ди́зель? = Petrol or diesel?
  broken-down: У ме́не злама́лася маши́на. = My car has broken down.
  may-i-park:
    say: Тут ^мо́жна припаркува́тися? = May I park here?
    replies:
      - Так, мо́жна. = Yes, you may.
      - Ні, заборо́нено. = No, it's forbidden.
