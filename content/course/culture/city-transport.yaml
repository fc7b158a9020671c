title: On the bus
summary: How to pay, how to get off, and who gets your seat.
goals: [travel, culture]
body: |
  Ukrainian cities run buses, trams and trolleybuses, and Kyiv, Kharkiv and Dnipro have a metro. The gaps are filled by the **маршру́тка**, a minibus on a numbered route, with its main stops on a board in the window.

  In big cities you can often pay by card or phone, but carry some small notes. On a crowded minibus, fares travel from hand to hand to the driver, and the change comes back the same way. If someone taps your shoulder and hands you money, pass it on.

  A minibus may not stop unless someone asks, so call out in good time. People move towards the door a stop early, and ask those in the way whether they are getting off. If you are not, change places with them.

  It is expected that you give up your seat to an older person, a pregnant woman, someone with a small child or someone who is injured. During an air alert, transport may stop, and underground stations serve as shelters.
phrases:
  - На зупи́нці, будь ла́ска! = At the stop, please!
  - f> Ви ^вихо́дите? = Are you getting off?
  - Сіда́йте, я ско́ро вихо́джу. = Take my seat, I'm getting off soon.
