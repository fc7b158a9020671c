title: Hotel
group: travel
order: 8
summary: Check in, sort out the room and check out.
phrases:
  booked-a-room:
    say: Я (забронюва́в/забронюва́ла) но́мер. = I have booked a room.
    replies:
      - На яке́ прі́звище? = Under what surname?
      - Ваш па́спорт, будь ла́ска. = Your passport, please.
  free-rooms:
    say: У вас ^є ві́льні номери́? = Do you have any rooms free?
    replies:
      - На скі́льки ноче́й? = For how many nights?
      - На жаль, усе́ за́йнято. = Sorry, we are full.
  single-room: Но́мер на одну́ осо́бу, будь ла́ска. = A single room, please.
  double-room:
    say: Но́мер на двох, будь ла́ска. = A room for two, please.
    replies:
      - Одне́ лі́жко чи два? = One bed or two?
  three-nights: На три но́чі. = For three nights.
  price-per-night:
    say: Скі́льки ко́штує одна́ ніч? = How much is one night?
    replies:
      - Дві ти́сячі гри́вень. = Two thousand hryvnias.
  breakfast-included:
    say: Сніда́нок ^вхо́дить у ва́ртість? = Is breakfast included?
    replies:
      - Так, вхо́дить. = Yes, it is.
      - Ні, за окре́му пла́ту. = No, it costs extra.
  breakfast-time:
    say: О котрі́й сніда́нок? = What time is breakfast?
    replies:
      - З во́сьмої до деся́тої. = From eight to ten.
  hotel-shelter:
    say: У готе́лі ^є укриття́? = Does the hotel have a shelter?
    replies:
      - Так, унизу́. = Yes, downstairs.
      - Ні, у сусі́дньому буди́нку. = No, it's in the next building.
  generator:
    say: У вас ^є генера́тор? = Do you have a generator?
    replies:
      - Так, є. = Yes, we do.
      - На жаль, нема́є. = Sorry, we don't.
  lift-working:
    say: Ліфт працю́є? = Is the lift working?
    replies:
      - Так. = Yes.
      - Ні, нема́є сві́тла. = No, the power is off.
  tap-water:
    say: ^Мо́жна пи́ти во́ду з кра́на? = Can I drink the tap water?
    replies:
      - Ні, кра́ще купи́ти. = No, it's better to buy some.
  no-hot-water:
    say: Нема́є гаря́чої води́. = There is no hot water.
    replies:
      - За́раз переві́римо. = We'll check right away.
  room-cold: У но́мері хо́лодно. = The room is cold.
  another-towel:
    say: Мо́жна ще оди́н рушни́к? = May I have another towel?
    replies:
      - Так, за́раз принесу́. = Yes, I'll bring it now.
  another-blanket: Мені́ потрі́бна ще одна́ ко́вдра. = I need another blanket.
  lost-key: Я (загуби́в/загуби́ла) ключ. = I have lost my key.
  change-room:
    say: ^Мо́жна поміня́ти но́мер? = May I change rooms?
    replies:
      - Так, звича́йно. = Yes, of course.
      - На жаль, усе́ за́йнято. = Sorry, we are full.
  one-more-night:
    say: ^Мо́жна зали́шитися ще на одну́ ніч? = May I stay one more night?
    replies:
      - Так, звича́йно. = Yes, of course.
      - На жаль, усе́ за́йнято. = Sorry, we are full.
  check-out-time:
    say: О котрі́й тре́ба звільни́ти но́мер? = What time is check-out?
    replies:
      - До двана́дцятої. = By twelve.
  leave-luggage:
    say: ^Мо́жна зали́шити тут бага́ж? = May I leave my luggage here?
    replies:
      - Так, звича́йно. = Yes, of course.
