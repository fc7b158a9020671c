title: On the train
summary: Berths, tea and how to share a compartment.
goals: [travel, culture]
heritage: Lviv railway station
body: |
  Long journeys are often made overnight. A **купе́** is a closed compartment with four berths, and **плацка́рт** is an open carriage of bunks. Your ticket gives your carriage, **ваго́н**, and your place, **мі́сце**. Odd numbers are normally lower berths. Tickets carry your name, so have your passport ready at the carriage door.

  Each carriage has an attendant, the **провідни́к** or **провідни́ця**, who sees to bed linen, wakes you before your stop and brings tea, traditionally in a glass with a metal holder.

  Greet your neighbours as you come in. By day it is usual to let those with upper berths sit below, and at bedtime to step out while others change. Food and talk are often shared. Some passengers are travelling to or from hard things, so let them decide how much to tell.
phrases:
  - До́брий ве́чір! Це моє́ мі́сце. = Good evening! This is my place.
  - f> Мо́жна ^чай, будь ла́ска? = May I have some tea, please?
  - Коли́ ми бу́демо у Льво́ві? = When will we be in Lviv?
  - f> Пригоща́йтеся! = Help yourself!
