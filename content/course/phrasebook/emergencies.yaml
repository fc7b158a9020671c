title: Emergencies
group: urgent
order: 1
summary: Dial 112, call for help and say what has happened.
advice: |
  Dial **112** for any emergency, or **101** for fire and rescue, **102** for the police, **103** for an ambulance and **104** for a gas leak. The calls are free. Say where you are first, and stay on the line.
phrases:
  help: Допоможі́ть! = Help!
  call-an-ambulance:
    say: Ви́кличте швидку́! = Call an ambulance!
    replies:
      - Уже́ дзвоню́. = I'm calling now.
      - Що ста́лося? = What happened?
  call-the-police:
    say: Ви́кличте полі́цію! = Call the police!
    replies:
      - Уже́ дзвоню́. = I'm calling now.
      - Що ста́лося? = What happened?
  fire: Поже́жа! = Fire!
  call-the-fire-brigade:
    say: Ви́кличте поже́жників! = Call the fire brigade!
    replies:
      - Що гори́ть? = What is on fire?
      - Там ^є лю́ди? = Is anyone in there?
  need-help:
    say: Мені́ потрі́бна допомо́га. = I need help.
    replies:
      - Що ста́лося? = What happened?
      - Де ви за́раз? = Where are you now?
  need-a-doctor:
    say: Терміно́во потрі́бен лі́кар! = We need a doctor urgently!
    replies:
      - Яка́ адре́са? = What is the address?
      - Швидка́ вже ї́де. = The ambulance is on its way.
  anyone-speak-english:
    say: Хтось ^гово́рить англі́йською? = Does anyone speak English?
    replies:
      - Так, тро́хи. = Yes, a little.
      - Зачека́йте, будь ла́ска. = Please wait.
  feel-ill:
    say: Мені́ пога́но. = I feel ill.
    replies:
      - Ся́дьте. = Sit down.
      - Ви́кликати ^швидку́? = Shall I call an ambulance?
  cannot-breathe: Мені́ ва́жко ди́хати. = I am having trouble breathing.
  chest-pain: У ме́не боли́ть у гру́дях. = I have chest pain.
  injured:
    say: Я (пора́нений/пора́нена). = I am injured.
    replies:
      - Не ру́хайтеся. = Don't move.
      - Де боли́ть? = Where does it hurt?
  someone-injured:
    say: Тут є пора́нені. = There are injured people here.
    replies:
      - Скі́льки люде́й? = How many people?
      - Яка́ адре́са? = What is the address?
  unconscious:
    say: Люди́на неприто́мна. = Someone is unconscious.
    note: Люди́на, "a person", is called вона́ whether it is a man or a woman.
    replies:
      - Вона́ ди́хає? = Are they breathing?
  not-breathing: Люди́на не ди́хає! = Someone is not breathing!
  heavy-bleeding:
    say: Тут си́льна кровоте́ча! = Someone is bleeding heavily!
    replies:
      - Си́льно прити́сніть ра́ну. = Press hard on the wound.
  first-aid-kit:
    say: У вас ^є апте́чка? = Do you have a first-aid kit?
    replies:
      - Так, за́раз принесу́. = Yes, I'll bring it now.
      - На жаль, нема́є. = Sorry, there isn't one.
  tourniquet: Потрі́бен турніке́т! = We need a tourniquet!
  heart-attack: Схо́же на серце́вий на́пад. = It looks like a heart attack.
  stroke: Схо́же на інсу́льт. = It looks like a stroke.
  allergic-reaction: У ме́не си́льна алергі́чна реа́кція. = I am having a severe allergic reaction.
  accident:
    say: Ста́лася ава́рія. = There has been a road accident.
    replies:
      - ^Є постражда́лі? = Is anyone hurt?
      - Де ви за́раз? = Where are you now?
  smell-gas:
    say: Тут па́хне га́зом. = I can smell gas.
    note: Light nothing and touch no switch. Go outside, and call 104 from there.
    replies:
      - Ви́йдіть на ву́лицю. = Go outside.
  nearest-hospital:
    say: Де найбли́жча ліка́рня? = Where is the nearest hospital?
    replies:
      - Я вас проведу́. = I'll take you there.
      - Кра́ще ви́кликати швидку́. = It's better to call an ambulance.
  tell-them-where: Скажі́ть їм, будь ла́ска, де ми. = Please tell them where we are.
  lost-child:
    say: Я не мо́жу знайти́ свою́ дити́ну. = I can't find my child.
    replies:
      - Скі́льки дити́ні рокі́в? = How old is the child?
      - У вас ^є фо́то? = Do you have a photo?
  robbed:
    say: Мене́ пограбува́ли. = I have been robbed.
    replies:
      - Коли́ це ста́лося? = When did it happen?
      - Тре́ба написа́ти зая́ву. = You need to file a report.
  lost-passport:
    say: Я (загуби́в/загуби́ла) па́спорт. = I have lost my passport.
    replies:
      - Зверні́ться до полі́ції. = Go to the police.
  call-my-embassy:
    say: Мені́ тре́ба зателефонува́ти до посо́льства. = I need to call my embassy.
    replies:
      - З яко́ї ви краї́ни? = Which country are you from?
  need-an-interpreter: Мені́ потрі́бен переклада́ч. = I need an interpreter.
  leave-me-alone: Зали́ште мене́ в спо́кої! = Leave me alone!
  watch-out: Обере́жно! = Watch out!
announcements:
  state-address: Назві́ть адре́су. = Give me the address.
  dont-hang-up: Не кладі́ть слу́хавку. = Don't hang up.
  can-you-hear: Ви мене́ ^чу́єте? = Can you hear me?
  everybody-out: Усі́ на ви́хід! = Everybody out!
