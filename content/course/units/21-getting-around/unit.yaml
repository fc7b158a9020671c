title: Getting around
summary: Tom learns Kyiv on foot, by metro and in Vasyl's car. Ask the way, change buses, meet a train and show a guest round.
level: A2
lessons:
  - every-day-or-today
  - across-the-bridge
  - change-at-the-next-stop
  - when-do-you-get-in
  - driving-with-vasyl
  - showing-kyiv
  - getting-around-review
