title: School days
situation: Over supper it turns out that Hanna and Petro remember their schooldays differently.
grammar: past-habits
steps:
  - words: [shkoliar, doshka, virsh, napamiat, vholos]
  - id: 1
    meaning: Школярі́ вчи́ли напа́м'ять ві́рші й наро́дні пісні́.
    en: The schoolchildren used to learn poems and folk songs by heart.
    wrong:
      - The schoolchildren used to learn fairy tales and folk songs by heart.
      - The students used to learn poems and folk songs by heart.
      - The students used to learn fairy tales and folk songs by heart.
    why: Школя́р goes to school, and вірш is a poem.
    culture: poems-by-heart
  - words: [svaryty, krychaty, nenavydity, hurtozhytok, inkoly]
  - id: 2
    say: f> Учи́телька і́нколи свари́ла нас, але́ ніко́ли не крича́ла.
    en: The teacher sometimes told us off, but she never shouted.
    ask: What was the teacher like?
    right: She sometimes told them off, and never shouted
    wrong:
      - She sometimes told them off, and often shouted
      - She never told them off, and never shouted
      - She never told them off, and often shouted
    why: І́нколи is "sometimes", and ніко́ли is "never". Listen to the first sound.
  - pattern: Every time, and one time
    text: When one thing always led to another, **both** verbs are imperfective. To move from the habit to one occasion, say **одного́ ра́зу** and switch to the perfective.
    examples:
      - Коли́ я запі́знювався, мене́ свари́ли. = Whenever I was late, I got told off.
      - Одного́ ра́зу я прийшо́в пе́рший. = One day I arrived first.
  - id: 3
    fill: Коли́ я вихо́див до до́шки, то за́вжди _забува́в_ вірш.
    en: Whenever I went up to the board, I always forgot the poem.
    wrong:
      забу́в: Забу́в is one occasion, and за́вжди makes it a habit.
    why: It happened every time, so both verbs are imperfective.
  - dialogue: Two memories
    lines:
      - Петро́> Я був чудо́вим школяре́м. Спорти́вним, симпати́чним. Учителі́ мно́ю пиша́лися. = I was an excellent schoolboy. Sporty, nice-looking. The teachers were proud of me.
      - Га́нна> Будь че́сним! Ти був ліни́вий, нена́видів шко́лу й гра́вся на уро́ках. Тебе́ щодня́ свари́ли. = Be honest! You were lazy, hated school and played in lessons. You got told off every day.
      - Петро́> І́нколи. За малю́нки на до́шці. Я ж хоті́в ста́ти худо́жником! = Sometimes. For drawing on the board. I wanted to be an artist, after all!
      - Га́нна> А по́тім, у Льво́ві, він щове́чора крича́в ві́рші під мої́м гурто́житком. = And later, in Lviv, he shouted poems outside my hall of residence every evening.
      - Петро́> Не крича́в, а чита́в уго́лос. Напа́м'ять! = I didn't shout them, I recited them aloud. By heart!
      - Том> І ви пішли́ на поба́чення? = And did you go on a date?
      - Га́нна> Пішла́. Він знав ті́льки оди́н вірш, а лю́ди хоті́ли спа́ти. = I did. He knew only one poem, and people wanted to sleep.
  - id: 4
    listen: У гурто́житку ми знайо́милися із симпати́чними дівча́тами.
    en: In the hall of residence we used to meet nice girls.
    wrong:
      - У гурто́житку ми знайо́милися зі спорти́вними дівча́тами.
      - У гурто́житку ми познайо́милися із симпати́чними дівча́тами.
      - У гурто́житку ми познайо́милися зі спорти́вними дівча́тами.
    why: Знайо́милися is imperfective, so it happened many times.
  - id: 5
    tiles: Учи́тель писа́в на́зву тво́ру на до́шці.
    en: The teacher used to write the title of the work on the board.
    extra: [написа́в, до́шка]
    why: A habit takes писа́в. In the locative, до́шка becomes до́шці.
    also:
      - Учи́тель <писа́в ~ на до́шці> на́зву тво́ру.
      - На до́шці вчи́тель писа́в на́зву тво́ру.
      - На́зву тво́ру вчи́тель писа́в на до́шці.
  - id: 6
    fill: Одного́ ра́зу при́ятель ра́птом _прині́с_ у клас свиню́.
    en: One day a pal suddenly brought a pig into class.
    wrong:
      носи́в: Носи́в is carrying about or again and again, and this is one sudden event.
    why: One occasion with a result takes the perfective.
  - id: 7
    fill: У твоє́му _ві́ці_ я нена́видів крава́тки й коро́ткі за́чіски.
    en: At your age I hated ties and short haircuts.
    wrong:
      вік: After у твоє́му the noun is locative.
    why: Before the locative -і, the к of вік becomes ц.
    grammar: sound-changes
  - id: 8
    type: (Я) (нена́видів/нена́виділа) учи́ти ві́рші напа́м'ять, коли́ (був/була́) пі́длітком.
    en: I hated learning poems by heart when I was a teenager.
    why: The feeling lasted for years, so it is imperfective, and an infinitive follows.
    also:
      - (Я) (нена́видів/нена́виділа) (вчи́ти|вивча́ти) <ві́рші ~ напа́м'ять>, коли́ (я) (був/була́) пі́длітком.
      - Коли́ я (був/була́) пі́длітком, (|то) (я) (нена́видів/нена́виділа) (вчи́ти|вивча́ти) <ві́рші ~ напа́м'ять>.
      - (Пі́длітком|У пі́длітковому ві́ці) я (нена́видів|нена́виділа) (вчи́ти|вивча́ти) <ві́рші ~ напа́м'ять>.
      - (Я) терпі́ти не (міг/могла́) (вчи́ти|вивча́ти) <ві́рші ~ напа́м'ять>, коли́ (я) (був/була́) пі́длітком.
      - Коли́ я (був/була́) пі́длітком, (|то) (я) терпі́ти не (міг/могла́) (вчи́ти|вивча́ти) <ві́рші ~ напа́м'ять>.
    culture: poems-by-heart
  - id: 9
    tiles: У сільські́й шко́лі ми чита́ли вго́лос.
    en: At the village school we used to read aloud.
    extra: [прочита́ли, сільську́]
    why: Reading aloud was the routine, so it is чита́ли.
    also:
      - Ми <чита́ли ~ вго́лос> у сільські́й шко́лі.
      - (У сільські́й шко́лі (ми)|Ми в сільські́й шко́лі) <чита́ли ~ вго́лос>.
  - id: 10
    type: Ма́ма і́нколи свари́ла мене́, але́ (|вона́) ніко́ли не крича́ла.
    en: Mum sometimes told me off, but she never shouted.
    why: І́нколи and ніко́ли both describe habits, so the verbs are imperfective.
    also:
      - <(Ма́ма|Ма́ти) ~ (і́нколи|і́ноді|ча́сом)> <(свари́ла|ла́яла) ~ мене́>, (але́|проте́|та) (|вона́) ніко́ли не крича́ла.
  - id: 11
    dictation: Цей школя́р хо́че ста́ти співако́м.
    en: This schoolboy wants to become a singer.
    why: Ста́ти takes the instrumental.
    grammar: roles
  - id: 12
    type: (Ми) щове́чора ходи́ли в кав'я́рню бі́ля гурто́житку.
    en: Every evening we used to go to a coffee shop near the hall of residence.
    why: Going there and back many times is ходи́ли.
    also:
      - <(ми) ~ (щове́чора|ко́жного ве́чора|ко́жен ве́чір)> ходи́ли (в кав'я́рню|до кав'я́рні|в кафе́|до кафе́) ((бі́ля|ко́ло|поблизу́) гурто́житку|по́руч із гурто́житком).
    mistakes:
      Ми щове́чора пішли́ в кав'я́рню бі́ля гурто́житку: Пішли́ is setting off once. A habit is ходи́ли.
  - id: 13
    meaning: f> Вона́ до́вго поя́снювала, чому́ в шко́лу не мо́жна з макія́жем.
    en: She would explain at length why you can't come to school in make-up.
    wrong:
      - She would explain at length why you can't come to school in jeans.
      - She would explain at length why you can't come to work in make-up.
      - She would explain at length why you can't come to work in jeans.
    why: English "would" for a habit is the imperfective past too.
