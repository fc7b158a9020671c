title: Air alerts
group: urgent
order: 2
summary: Find a shelter, and follow what is being said.
advice: |
  When the siren or the official alert app sounds, go to the nearest shelter, **укриття́**, and stay until the all-clear, **відбі́й**. If you cannot reach one, keep away from windows, with two walls between you and the outside. That protects you less than a shelter does. If you hear explosions in the open, lie flat and cover your head.

  Never touch debris, and never film air defences, soldiers or the site of a strike. Official instructions come before anything written here.
phrases:
  nearest-shelter:
    say: Де найбли́жче укриття́? = Where is the nearest shelter?
    replies:
      - У підва́лі. = In the basement.
      - У метро́. = In the metro.
      - Іді́ть за мно́ю. = Follow me.
  shelter-here:
    say: Тут ^є укриття́? = Is there a shelter here?
    replies:
      - Так, унизу́. = Yes, downstairs.
      - Ні, у сусі́дньому буди́нку. = No, it's in the next building.
  is-it-an-alert:
    say: Це ^пові́тряна триво́га? = Is that an air alert?
    replies:
      - Так, іді́ть в укриття́. = Yes, go to the shelter.
      - Ні, це відбі́й. = No, it's the all-clear.
  what-should-i-do:
    say: Що мені́ роби́ти? = What should I do?
    replies:
      - Іді́ть за мно́ю. = Follow me.
      - Залиша́йтеся тут. = Stay here.
  come-with-you:
    say: ^Мо́жна піти́ з ва́ми? = May I come with you?
    replies:
      - Так, ході́мо. = Yes, let's go.
  lets-go-to-the-shelter: Ході́мо в укриття́. = Let's go to the shelter.
  shelter-locked:
    say: Укриття́ зачи́нене. У ко́го ключ? = The shelter is locked. Who has the key?
    note: If nobody opens it at once, take cover elsewhere, and then report it on 102.
    replies:
      - За́раз відчиню́. = I'll open it now.
      - Є і́нший вхід. = There is another entrance.
  help-me-down: Допоможі́ть мені́ спусти́тися, будь ла́ска. = Please help me get down the stairs.
  room-for-us:
    say: Тут ще ^є мі́сце? = Is there still room here?
    replies:
      - Так, захо́дьте. = Yes, come in.
  safe-here:
    say: Тут безпе́чно? = Is it safe here?
    replies:
      - Кра́ще спусти́тися в укриття́. = It's better to go down to the shelter.
      - Відійді́ть від ві́кон. = Get away from the windows.
  what-was-that:
    say: Що це було́? = What was that?
    note: People nearly always shorten "air defences" to ППО, which is said "peh-peh-OH".
    replies:
      - Це ви́бух. = It was an explosion.
      - Працю́є протипові́тряна оборо́на. = The air defences are firing.
  what-is-the-threat:
    say: Яка́ за́раз загро́за? = What is the threat right now?
    replies:
      - Летя́ть дро́ни. = Drones are coming.
      - Летя́ть раке́ти. = Missiles are coming.
  alert-over:
    say: Уже́ ^був відбі́й? = Has the all-clear been given?
    replies:
      - Так, мо́жна вихо́дити. = Yes, you can go out.
      - Ні, триво́га ще трива́є. = No, the alert is still on.
  other-exit:
    say: Де запасни́й ви́хід? = Where is the emergency exit?
    replies:
      - У кінці́ коридо́ру. = At the end of the corridor.
  drinking-water:
    say: Тут ^є питна́ вода́? = Is there drinking water here?
    replies:
      - Так, ось. = Yes, here you are.
      - На жаль, нема́є. = Sorry, there is none.
  scared:
    say: Мені́ стра́шно. = I am scared.
    replies:
      - Я по́руч. = I'm here with you.
  are-you-all-right:
    say: З ва́ми все гара́зд? = Are you all right?
    replies:
      - Так, усе́ гара́зд. = Yes, I'm fine.
      - Мені́ потрі́бна допомо́га. = I need help.
  i-am-safe: Я в безпе́ці. = I am safe.
  in-the-shelter: Ми в укритті́. = We are in the shelter.
  trapped:
    say: Я тут! Я не мо́жу ви́братися! = I'm here! I can't get out!
    note: Under rubble, knock on a pipe or a wall. It carries further than a shout, and saves your breath.
    replies:
      - Ми вас чу́ємо! = We can hear you!
  under-rubble: Під зава́лами лю́ди! = There are people under the rubble!
  suspicious-object:
    say: Тут підозрі́лий предме́т. = There is a suspicious object here.
    note: Do not go near it or touch it. Go back the way you came, warn others, and call 101 or 112.
    replies:
      - Не чіпа́йте! Відійді́ть! = Don't touch it! Move away!
  mines:
    say: Тут ^мо́жуть бу́ти мі́ни? = Could there be mines here?
    note: Nobody can promise that there are none. Where there has been fighting, keep to paved roads.
    replies:
      - Не схо́дьте з доро́ги. = Don't leave the road.
  curfew:
    say: Коли́ почина́ється коменда́нтська годи́на? = When does the curfew start?
    note: The hours differ by region and can change, so ask wherever you stay.
    replies:
      - Опі́вночі. = At midnight.
      - Об одина́дцятій. = At eleven.
  power-back:
    say: Коли́ бу́де сві́тло? = When will the power be back?
    note: Сві́тло, "light", is the everyday word for electricity.
    replies:
      - За дві годи́ни. = In two hours.
      - Невідо́мо. = Nobody knows.
  invincibility-point:
    say: Де найбли́жчий пункт незла́мності? = Where is the nearest place with heat and power?
    note: A "point of invincibility" is a free public place to warm up and charge a phone during long power cuts.
    replies:
      - У шко́лі. = At the school.
      - На вокза́лі. = At the railway station.
  quiet-night:
    say: Ти́хої но́чі. = Have a quiet night.
    replies:
      - І вам. = You too.
announcements:
  air-alert: f> Ува́га! Пові́тряна триво́га! = Attention! Air alert!
  go-to-shelter: f> Пройді́ть до найбли́жчого укриття́. = Go to the nearest shelter.
  all-clear: f> Відбі́й пові́тряної триво́ги. = The air alert is over.
  ballistic-threat: Загро́за балі́стики! = Ballistic missile threat!
  shelling-threat: Загро́за артилері́йського о́бстрілу! = Threat of shelling!
  get-down: Ляга́й! = Get down!
  evacuation: Оголо́шено евакуа́цію. = An evacuation has been announced.
  danger-mines: Небезпе́чно, мі́ни! = Danger, mines!
