title: The wrong suitcase
situation: Tom gets round to unpacking, and finds a dress. There is a phone number in the pocket of the suitcase.
grammar: sequence
steps:
  - words: [chuzhyi, dyvnyi, kyshenia, hodynnyk, pomylytysia]
  - id: 1
    meaning: f> У мої́й кише́ні чужи́й годи́нник!
    en: There is someone else's watch in my pocket!
    wrong:
      - There is someone else's alarm clock in my pocket!
      - There is an odd watch in my pocket!
      - There is an odd alarm clock in my pocket!
    why: Чужи́й means that it belongs to someone else. "Odd" would be ди́вний.
    grammar: adjectives
  - words: [vidchynyty, zachynyty, pomityty, pochuty, viddaty]
  - id: 2
    listen: Він відчини́в две́рі й почу́в щось ди́вне.
    en: He opened the door and heard something strange.
    wrong:
      - Він відчини́в две́рі й помі́тив щось ди́вне.
      - Він зачини́в две́рі й почу́в щось ди́вне.
      - Він зачини́в две́рі й помі́тив щось ди́вне.
    why: Від- opens and за- closes, as on the signs відчи́нено and зачи́нено.
  - pattern: In the middle of something
    text: For the background, use **коли́** (when) or **по́ки** (while) with an **imperfective**. The event that breaks in is **perfective**.
    examples:
      - По́ки я спав, хтось відчини́в вікно́. = While I was sleeping, someone opened the window.
      - f> Коли́ я бі́гла, я загуби́ла годи́нник. = When I was running, I lost my watch.
  - dialogue: A number in the pocket
    lines:
      - Том> Алло́! Здає́ться, у ме́не ва́ша валі́за. Ваш но́мер був у кише́ні. = Hello! I think I have your suitcase. Your number was in the pocket.
      - Жі́нка> Сла́ва Бо́гу! Це я помили́лася, коли́ вихо́дила з по́тяга. = Thank God! It was my mistake, when I was getting off the train.
      - Том> Я відчини́в її́, поба́чив чужу́ су́кню й зачини́в. = I opened it, saw someone else's dress and shut it.
      - "Жі́нка> А я помі́тила вночі́: почу́ла, що у валі́зі дзво́нить буди́льник. = And I noticed in the night: I heard an alarm clock ringing in the suitcase."
      - Том> Там ще годи́нник дідуся́. Діду́сь поме́р, і це па́м'ять про ньо́го. = My grandfather's watch is in there too. He has died, and it is a keepsake of him.
      - Жі́нка> Співчува́ю. Я все відда́м. А що це за ди́вний мед? = I'm sorry for your loss. I'll give everything back. And what is this strange honey?
      - Том> Це сік де́рева, з Кана́ди. Зали́ште одну́ пля́шку собі́! = It's the sap of a tree, from Canada. Keep one bottle for yourself!
      - Жі́нка> Щи́ро дя́кую. Я вже зали́шила. = Thank you so much. I already have.
  - id: 3
    fill: По́ки Том _шука́в_ зубну́ па́сту, він знайшо́в чужу́ су́кню.
    en: While Tom was looking for the toothpaste, he found someone else's dress.
    wrong:
      знайшо́в: Знайшо́в is "found". The background is the looking.
      шука́є: Шука́є is the present, but the story is in the past.
    why: По́ки sets the background, so its verb is an imperfective past.
  - id: 4
    say: "f> Ви́бачте, ви помили́лися: це не ваш кабіне́т."
    en: "Sorry, you have made a mistake: this is not your consulting room."
    ask: What is she telling you?
    right: You have got the wrong room
    wrong:
      - You have got the wrong carriage
      - She has got the wrong room
      - She has got the wrong carriage
    why: Ви помили́лися is "you have made a mistake", and кабіне́т is a consulting room.
  - id: 5
    tiles: (Я) зачини́в вікно́ й ліг спа́ти.
    en: I closed the window and went to bed.
    extra: [відчини́в, лягла́]
    why: Two finished steps, so two perfectives.
    also:
      - (Я) вікно́ зачини́в і ліг спа́ти.
  - id: 6
    fill: Коли́ ми йшли вниз, ми ра́птом _почу́ли_ ка́шель.
    en: As we were going down, we suddenly heard a cough.
    wrong:
      слу́хали: Слу́хали is "were listening".
      чу́ли: Чу́ли is "could hear". A sudden sound needs почу́ли.
    why: Почу́ли is the moment when a sound reaches you.
  - id: 7
    type: По́ки (я) (спав/спа́ла), хтось (узя́в|забра́в) мою́ зубну́ щі́тку.
    en: While I was sleeping, someone took my toothbrush.
    why: The sleeping is the background, so it is imperfective. The taking is the event.
    also:
      - (По́ки|Коли́|До́ки) (я) (спав/спа́ла), хтось (узя́в|забра́в) мою́ (зубну́) щі́тку.
      - Хтось (узя́в|забра́в) мою́ (зубну́) щі́тку, (по́ки|коли́|до́ки) я (спав/спа́ла).
    mistakes:
      По́ки я засну́в, хтось узя́в мою́ зубну́ щі́тку: Засну́в is the moment of falling asleep. "Was sleeping" is спав.
  - id: 8
    tiles: (Вона́) <віддала́ ~ мені́> годи́нник.
    en: She gave the watch back to me.
    extra: [відда́в, мене́]
    why: The person who gets it back is in the dative, мені́.
    also:
      - Годи́нник (вона́) <віддала́ ~ мені́>.
      - (Вона́) віддала́ годи́нник мені́.
      - (Вона́) (мені́ годи́нник|годи́нник мені́) віддала́.
    grammar: dative
  - id: 9
    type: (Я) (помили́вся/помили́лася) й (узя́в/взяла́) чужу́ су́мку.
    en: I made a mistake and took someone else's bag.
    why: Чужи́й is all that you need for "someone else's". Here it agrees with су́мку.
    also:
      - (Я) ((помили́вся/помили́лася)|(зроби́в/зроби́ла) поми́лку) й ((узя́в/взяла́)|(забра́в/забра́ла)) (чужу́|чию́сь|не свою́) (су́мку|то́рбу).
  - id: 10
    fill: Пасажи́р уста́в, _одягну́вся_ й покла́в годи́нник у кише́ню.
    en: The passenger got up, got dressed and put his watch in his pocket.
    wrong:
      одягну́лася: Одягну́лася is for a woman.
      одяга́ється: Одяга́ється is the present.
    why: It is one of three finished steps, so it is a perfective past like the others.
  - id: 11
    dictation: Ма́ска в кише́ні, а лі́ки в су́мці.
    en: The mask is in my pocket, and the medicine is in my bag.
    why: Кише́ня becomes кише́ні in the locative. No word for "my" is needed.
    grammar: locative
  - id: 12
    type: Коли́ (вона́) одяга́лася, вона́ помі́тила щось ди́вне.
    en: When she was getting dressed, she noticed something strange.
    why: Одяга́лася is the background, and помі́тила is the event.
    also:
      - (Коли́|По́ки) (вона́) (одяга́лася|вдяга́лася), (вона́|то|) помі́тила щось ди́вне.
      - (Вона́) помі́тила щось ди́вне, (коли́|по́ки) (|вона́) (одяга́лася|вдяга́лася).
      - (Одяга́ючись|Вдяга́ючись), вона́ помі́тила щось ди́вне.
    mistakes:
      Коли́ вона́ одягну́лася, вона́ помі́тила щось ди́вне: Одягну́лася means that she had finished dressing. "Was getting dressed" is одяга́лася.
