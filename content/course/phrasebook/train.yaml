title: Train and bus
group: travel
order: 6
summary: Buy a ticket, and find your platform and your seat.
advice: |
  A long-distance ticket carries your name, so have your passport ready at the carriage door. It gives your carriage, **ваго́н**, and your seat or berth, **мі́сце**. Announcements name the track, **ко́лія**. You will hear both **по́їзд** and **по́тяг** for a train.
phrases:
  where-station:
    say: Де залізни́чний вокза́л? = Where is the railway station?
    replies:
      - Іді́ть пря́мо. = Go straight on.
      - Кра́ще взя́ти таксі́. = It's better to take a taxi.
  where-bus-station:
    say: Де автовокза́л? = Where is the bus station?
    replies:
      - Че́рез доро́гу. = Across the road.
  where-ticket-office:
    say: Де мо́жна купи́ти квито́к? = Where can I buy a ticket?
    replies:
      - У ка́сі. = At the ticket office.
      - У водія́. = From the driver.
  ticket-to-kyiv:
    say: Оди́н квито́к до Ки́єва, будь ла́ска. = One ticket to Kyiv, please.
    replies:
      - На яке́ число́? = For what date?
      - Вам купе́ чи плацка́рт? = A compartment or an open sleeper?
      - Квиткі́в нема́є. = There are no tickets.
  tickets-to-lviv:
    say: Два квитки́ до Льво́ва на за́втра. = Two tickets to Lviv for tomorrow.
    replies:
      - Ва́ші докуме́нти, будь ла́ска. = Your documents, please.
  one-way: В оди́н бік. = One way.
  round-trip: Туди́ й наза́д. = There and back.
  lower-berth:
    say: ^Є ни́жня поли́ця? = Is there a lower berth?
    replies:
      - Так, є. = Yes, there is.
      - Ті́льки ве́рхні. = Only upper ones.
  return-a-ticket:
    say: Я хо́чу поверну́ти квито́к. = I'd like a refund on my ticket.
    replies:
      - Ва́ші докуме́нти, будь ла́ска. = Your documents, please.
  next-train:
    say: Коли́ насту́пний по́їзд? = When is the next train?
    replies:
      - За годи́ну. = In an hour.
      - За́втра вра́нці. = Tomorrow morning.
  which-track:
    say: З яко́ї ко́лії відправля́ється по́їзд? = Which platform does the train leave from?
    replies:
      - З тре́тьої. = From the third.
      - Диві́ться на табло́. = Look at the board.
  train-late:
    say: По́їзд запі́знюється? = Is the train late?
    replies:
      - Так, на два́дцять хвили́н. = Yes, by twenty minutes.
      - Ні, за ро́зкладом. = No, it's on time.
  train-to-odesa:
    say: Це по́їзд до ^Оде́си? = Is this the train to Odesa?
    replies:
      - Так. = Yes.
      - Ні, ваш на і́ншій ко́лії. = No, yours is on another track.
  where-carriage:
    say: Де цей ваго́н? = Where is this carriage?
    note: Show your ticket as you ask.
    replies:
      - У голові́ по́їзда. = At the front of the train.
      - У хвості́ по́їзда. = At the back of the train.
  my-ticket: Ось мій квито́к. = Here is my ticket.
  my-seat:
    say: Ви́бачте, це моє́ мі́сце. = Excuse me, this is my seat.
    replies:
      - Ой, ви́бачте. = Oh, sorry.
  seat-free:
    say: Тут ві́льно? = Is this seat free?
    replies:
      - Так, сіда́йте. = Yes, sit down.
      - Ні, за́йнято. = No, it's taken.
  help-with-suitcase: Допоможі́ть, будь ла́ска, з валі́зою. = Please help me with my suitcase.
  tea-please:
    say: Мо́жна ^чай, будь ла́ска? = May I have some tea, please?
    replies:
      - Чо́рний чи зеле́ний? = Black or green?
  when-arrive:
    say: О котрі́й ми прибува́ємо? = What time do we arrive?
    replies:
      - О сьо́мій ра́нку. = At seven in the morning.
  which-station:
    say: Яка́ це ста́нція? = Which station is this?
    replies:
      - Це Ві́нниця. = This is Vinnytsia.
  wake-me: Розбуді́ть мене́, будь ла́ска, пе́ред моє́ю ста́нцією. = Please wake me before my station.
  missed-train:
    say: Я (запізни́вся/запізни́лася) на по́їзд. = I have missed my train.
    replies:
      - Підійді́ть до ка́си. = Go to the ticket office.
  left-luggage:
    say: Де ка́мера схо́ву? = Where can I leave my luggage?
    replies:
      - Унизу́, право́руч. = Downstairs, on the right.
  bus-to-centre:
    say: Цей авто́бус ї́де до ^це́нтру? = Does this bus go to the centre?
    replies:
      - Так, сіда́йте. = Yes, get on.
      - Ні, вам в і́нший бік. = No, you need the other direction.
  fare:
    say: Скі́льки ко́штує прої́зд? = How much is the fare?
    replies:
      - Два́дцять гри́вень. = Twenty hryvnias.
  tell-me-when: Скажі́ть, будь ла́ска, коли́ мені́ вихо́дити. = Please tell me when to get off.
  next-stop-please:
    say: На зупи́нці, будь ла́ска! = Next stop, please!
    note: Call this to the driver of a minibus, which may not stop otherwise.
  getting-off:
    say: Ви вихо́дите? = Are you getting off?
    note: This is how to ask someone to let you through to the door.
    replies:
      - Так. = Yes.
      - Ні, прохо́дьте. = No, go past.
announcements:
  train-arriving: f> По́їзд прибува́є на пе́ршу ко́лію. = The train is arriving on track one.
  carriage-numbers: f> Нумера́ція ваго́нів з голови́ по́їзда. = The carriages are numbered from the front.
  doors-closing: Обере́жно, две́рі зачиня́ються. = Take care, the doors are closing.
  last-stop: Кінце́ва зупи́нка. = This is the last stop.
