title: Money and shopping
group: travel
order: 9
summary: Ask the price, pay and change money.
advice: |
  The currency is the hryvnia, **гри́вня**. Cards work almost everywhere in towns, but carry some cash for markets, minibuses and power cuts. Change money only at a bank or an exchange office.
phrases:
  how-much:
    say: Скі́льки це ко́штує? = How much does this cost?
    replies:
      - Сто п'ятдеся́т гри́вень. = A hundred and fifty hryvnias.
  write-the-price: Напиші́ть, будь ла́ска, ці́ну. = Please write down the price.
  pay-by-card:
    say: Мо́жна заплати́ти ^ка́рткою? = May I pay by card?
    replies:
      - Так, приклада́йте. = Yes, tap your card.
      - Ті́льки готі́вкою. = Cash only.
  pay-cash:
    say: Я заплачу́ готі́вкою. = I will pay in cash.
    replies:
      - ^Бу́де без ре́шти? = Do you have the exact amount?
  no-cash: У ме́не нема́є готі́вки. = I have no cash.
  cash-machine:
    say: Де найбли́жчий банкома́т? = Where is the nearest cash machine?
    replies:
      - За ро́гом. = Round the corner.
      - У суперма́ркеті. = In the supermarket.
  card-swallowed:
    say: Банкома́т не поверну́в ка́ртку. = The ATM has kept my card.
    replies:
      - Зателефону́йте в банк. = Call the bank.
  change-money:
    say: Де мо́жна обміня́ти гро́ші? = Where can I exchange money?
    replies:
      - У ба́нку. = At the bank.
      - В обмі́ннику. = At an exchange office.
  change-dollars: Я хо́чу обміня́ти сто до́ларів. = I'd like to exchange a hundred dollars.
  exchange-rate:
    say: Яки́й сього́дні курс? = What is the exchange rate today?
    replies:
      - Диві́ться на табло́. = Look at the board.
  break-a-note:
    say: Ви ^мо́жете розміня́ти цю купю́ру? = Can you give me change for this note?
    replies:
      - Так, звича́йно. = Yes, of course.
      - На жаль, ні. = I'm afraid not.
  receipt: Да́йте, будь ла́ска, чек. = A receipt, please.
  wrong-amount: Здає́ться, тут поми́лка. = I think there is a mistake here.
  just-looking: Дя́кую, я про́сто дивлю́ся. = Thank you, I am just looking.
  this-one:
    say: Да́йте, будь ла́ска, ось це. = This one, please.
    replies:
      - Щось іще́? = Anything else?
  half-a-kilo: Пів кілогра́ма, будь ла́ска. = Half a kilo, please.
  try-on:
    say: ^Мо́жна примі́ряти? = May I try it on?
    replies:
      - Яки́й у вас ро́змір? = What is your size?
  bigger-size:
    say: ^Є бі́льший ро́змір? = Is there a bigger size?
    replies:
      - За́раз подивлю́ся. = I'll have a look.
  something-cheaper:
    say: ^Є щось деше́вше? = Is there anything cheaper?
    replies:
      - За́раз подивлю́ся. = I'll have a look.
  too-expensive: Це на́дто до́рого. = That is too expensive.
  take-it: Я це беру́. = I'll take it.
  a-bag:
    say: Паке́т, будь ла́ска. = A bag, please.
    replies:
      - Вели́кий чи мале́нький? = Large or small?
  thats-all: Це все, дя́кую. = That's all, thank you.
  closing-time:
    say: До котро́ї ви працю́єте? = What time do you close?
    replies:
      - До дев'я́тої. = We're open until nine.
announcements:
  card-or-cash: Ка́рткою чи готі́вкою? = By card or in cash?
  need-a-bag: Паке́т потрі́бен? = Do you need a bag?
  payment-failed: Опла́та не пройшла́. = The payment did not go through.
