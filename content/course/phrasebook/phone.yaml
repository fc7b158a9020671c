title: Phone and internet
group: travel
order: 12
summary: Get connected, and manage a short call.
phrases:
  sim-card:
    say: Мені́ потрі́бна сім-ка́рта з інтерне́том. = I need a SIM card with data.
    replies:
      - Яки́й тари́ф вам потрі́бен? = Which plan do you need?
  set-it-up: Допоможі́ть, будь ла́ска, це налаштува́ти. = Please help me set this up.
  top-up:
    say: Я хо́чу попо́внити раху́нок. = I'd like to top up my phone.
    replies:
      - На яку́ су́му? = By how much?
      - Яки́й у вас но́мер? = What is your number?
  wifi:
    say: Тут ^є вайфа́й? = Is there Wi-Fi here?
    replies:
      - Так, є. = Yes, there is.
      - За́раз не працю́є. = It isn't working at the moment.
  password:
    say: Яки́й паро́ль? = What is the password?
    replies:
      - Я вам напишу́. = I'll write it down for you.
  charge-phone:
    say: Де мо́жна заряди́ти телефо́н? = Where can I charge my phone?
    replies:
      - Ось розе́тка. = Here is a socket.
  charger:
    say: У вас ^є заря́дка? = Do you have a charger?
    replies:
      - Так, ось. = Yes, here you are.
      - На жаль, нема́є. = Sorry, I don't.
  battery-dead: У ме́не розряди́вся телефо́н. = My phone's battery is dead.
  no-signal: Нема́є зв'язку́. = There is no signal.
  use-your-phone:
    say: ^Мо́жна подзвони́ти з ва́шого телефо́на? = May I make a call from your phone?
    replies:
      - Так, звича́йно. = Yes, of course.
  call-this-number: Подзвоні́ть, будь ла́ска, на цей но́мер. = Please call this number.
  your-number:
    say: Яки́й у вас но́мер телефо́ну? = What is your phone number?
    replies:
      - Я вам напишу́. = I'll write it down for you.
  hello-on-phone:
    say: Алло́, слу́хаю. = Hello, I'm listening.
    replies:
      - Вам ^зру́чно говори́ти? = Is this a good time to talk?
  bad-line: Вас пога́но чу́ти. = I can't hear you well.
  text-me: Напиші́ть мені́ повідо́млення, будь ла́ска. = Please send me a text message.
  call-back:
    say: Я передзвоню́. = I will call back.
    replies:
      - До́бре, чека́ю. = All right, I'll be waiting.
  wrong-number: Ви помили́лися но́мером. = You have the wrong number.
