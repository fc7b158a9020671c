title: Directions
group: travel
order: 10
summary: Ask the way, and understand the answer.
phrases:
  lost:
    say: Я (заблука́в/заблука́ла). = I am lost.
    replies:
      - Куди́ вам тре́ба? = Where do you need to go?
  way-to-centre:
    say: Як пройти́ до це́нтру? = How do I get to the centre?
    replies:
      - Іді́ть пря́мо. = Go straight on.
      - Поверні́ть ліво́руч. = Turn left.
      - Поверні́ть право́руч. = Turn right.
  looking-for-address:
    say: Я шука́ю цю адре́су. = I am looking for this address.
    replies:
      - Я вас проведу́. = I'll take you there.
      - Ви́бачте, я не зна́ю. = Sorry, I don't know.
  show-on-map: Покажі́ть, будь ла́ска, на ка́рті. = Please show me on the map.
  which-street:
    say: Яка́ це ву́лиця? = What street is this?
    replies:
      - Це ву́лиця Шевче́нка. = This is Shevchenko Street.
  is-it-far:
    say: Це дале́ко? = Is it far?
    replies:
      - Ні, зо́всім бли́зько. = No, it's very near.
      - Де́сять хвили́н пі́шки. = Ten minutes on foot.
  can-i-walk:
    say: Туди́ мо́жна дійти́ ^пі́шки? = Can I get there on foot?
    replies:
      - Так, мо́жна. = Yes, you can.
      - Кра́ще взя́ти таксі́. = It's better to take a taxi.
  right-way:
    say: Я ^пра́вильно йду? = Am I going the right way?
    replies:
      - Так. = Yes.
      - Ні, вам в і́нший бік. = No, you need the other direction.
  left-or-right:
    say: Ліво́руч чи право́руч? = Left or right?
    replies:
      - На світлофо́рі ліво́руч. = Left at the traffic lights.
      - На перехре́сті право́руч. = Right at the crossroads.
  where-metro:
    say: Де найбли́жча ста́нція метро́? = Where is the nearest metro station?
    replies:
      - За ро́гом. = Round the corner.
  where-bus-stop:
    say: Де зупи́нка авто́буса? = Where is the bus stop?
    replies:
      - Че́рез доро́гу. = Across the road.
  how-to-get-there:
    say: Чим туди́ дої́хати? = What transport goes there?
    replies:
      - Трамва́єм або́ маршру́ткою. = The tram or a minibus.
  where-to-change:
    say: Де мені́ пересі́сти? = Where do I change?
    replies:
      - На насту́пній ста́нції. = At the next station.
  supermarket-nearby:
    say: Тут поблизу́ ^є суперма́ркет? = Is there a supermarket nearby?
    replies:
      - Так, за ро́гом. = Yes, round the corner.
      - Че́рез доро́гу. = Across the road.
  where-post-office:
    say: Де по́шта? = Where is the post office?
    replies:
      - Навпро́ти ба́нку. = Opposite the bank.
  where-entrance:
    say: Де вхід? = Where is the entrance?
    replies:
      - З двору́. = From the courtyard.
  where-exit:
    say: Де ви́хід? = Where is the exit?
    replies:
      - Іді́ть пря́мо. = Go straight on.
  step-free:
    say: Тут ^є па́ндус або́ ліфт? = Is there a wheelchair ramp or a lift here?
    replies:
      - Так, є. = Yes, there is.
      - На жаль, нема́є. = Sorry, there isn't.
