title: Being a guest
summary: The first five minutes in a Ukrainian home.
goals: [family, travel, culture]
heritage: Ukrainian cottage interior
body: |
  Step right inside before you shake hands, hug or hand anything over. Doing so across the threshold is said to bring a quarrel, and even people who laugh at the idea tend to avoid it.

  Then take off your shoes. Your host may say that there is no need, but start anyway, and wear socks that you are happy to show. You will probably be offered **ка́пці**, slippers. Ask where you can wash your hands, and wait to be shown to a seat.

  An invitation "for tea" can turn out to be a full meal, so come hungry and leave the evening free. Say something kind about the home: **за́тишно**, cosy, is the word that hosts love to hear. An offer to help will be appreciated, even when it is refused.
phrases:
  - f> Захо́дьте, будь ла́ска! = Please come in!
  - Дя́кую за запро́шення. = Thank you for inviting me.
  - f> Ось ка́пці. = Here are some slippers.
  - Де мо́жна поми́ти ру́ки? = Where can I wash my hands?
  - У вас ду́же за́тишно. = Your home is very cosy.
