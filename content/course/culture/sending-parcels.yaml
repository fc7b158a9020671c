title: Parcels
summary: Why people ask for your branch number, and not your address.
goals: [travel, family]
body: |
  Ukrainians send each other parcels all the time: online orders, forgotten keys, jam and potatoes from the village. The state post is **Укрпо́шта**, and the best-known private carrier is **Нова́ по́шта**, with its red signs. Between big cities a parcel often takes only a day or two.

  Most parcels go to a numbered branch, **відді́лення**, or to a locker, **поштома́т**. So a sender asks for your name, phone number, town and branch number. A message tells you when the parcel has arrived. Take your phone and some ID.

  Agree beforehand who pays for delivery, since it is often the person who collects. With a shop order, it is normal to open the box at the branch and look before you pay. Some branches even have a fitting room.
phrases:
  - Яки́й но́мер відді́лення? = What is the branch number?
  - f> Я хо́чу забра́ти поси́лку. = I want to collect a parcel.
  - Хто пла́тить за доста́вку? = Who is paying for delivery?
