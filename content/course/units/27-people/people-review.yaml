title: "Review: who sits where"
situation: Tom and Vasyl plan the tables, and Tom has a card on every guest.
grammar: yakyi
review: true
steps:
  - dialogue: The seating plan
    lines:
      - Васи́ль> Що це за анке́ти, які́ ти запо́внив? = What are these forms that you've filled in?
      - Том> Це ва́ші ро́дичі. Ім'я́, по ба́тькові, вік, зріст, захо́плення. = They're your relatives. Name, patronymic, age, height, hobbies.
      - Васи́ль> «Товсти́й, ли́сий, ще́дрий». Це мій двою́рідний брат! З ким він сиди́ть? = "Fat, bald, generous." That's my cousin! Who is he sitting with?
      - Том> З ро́дичкою, у яко́ї свій сало́н краси́. Хо́чу їх познайо́мити. = With the relative who has her own beauty salon. I want to introduce them.
      - Васи́ль> Їм не тре́ба знайо́митися. Вони́ два́дцять рокі́в були́ в шлю́бі. = They don't need to get acquainted. They were married for twenty years.
      - Том> Ой. Тоді́ між ни́ми бу́дуть пі́длітки й наро́дний співа́к. = Oh. Then there will be some teenagers and a folk singer between them.
  - id: 1
    meaning: f> Худо́жник, з яки́м я дружу́, зо́всім не зміни́вся.
    en: The artist that I am friends with hasn't changed at all.
    wrong:
      - The artist that I work with hasn't changed at all.
      - The writer that I am friends with hasn't changed at all.
      - The writer that I work with hasn't changed at all.
    why: З яки́м я дружу́ is "with whom I am friends".
  - id: 2
    say: f> Пе́ред поба́ченням я зроби́ла макія́ж, а фен злама́вся.
    en: Before the date I did my make-up, but the hairdryer broke.
    ask: What went wrong?
    right: The hairdryer broke
    wrong:
      - The hairdryer got lost
      - The camera broke
      - The camera got lost
    why: Фен is a hairdryer, and злама́вся says that it broke.
    grammar: past-aspect
  - id: 3
    fill: Як _назва́ти_ файл зі спи́ском близьки́х ро́дичів?
    en: What shall I call the file with the list of close relatives?
    wrong:
      назива́тися: Назива́тися is to have a name, not to give one.
      на́зва: На́зва is a noun, the name itself.
    why: Giving something a name is назва́ти, and "what" is як.
    grammar: plural-adjectives
  - id: 4
    fill: _Інозе́мним_ го́стям не тре́ба ні до́відок, ні печа́ток.
    en: Foreign guests need neither certificates nor stamps.
    wrong:
      Інозе́мних: Інозе́мних goes with госте́й.
    why: The people who need something are in the dative, so the adjective ends in -им.
    grammar: plural-adjectives
  - id: 5
    tiles: Це співа́чка, яко́ю захо́плюється мій при́ятель.
    en: This is the singer that my pal admires.
    extra: [яку́, яка́]
    why: Захо́плюватися takes the instrumental, so it is яко́ю.
    also:
      - Це співа́чка, яко́ю мій при́ятель захо́плюється.
  - id: 6
    listen: f> Худо́жниця пиша́ється свої́ми тво́рами.
    en: The artist is proud of her works.
    wrong:
      - Худо́жниця пиша́ється свої́ми ді́тьми.
      - Співа́чка пиша́ється свої́ми тво́рами.
      - Співа́чка пиша́ється свої́ми ді́тьми.
    why: The works are her own, so it is свої́ми.
    grammar: plural-adjectives
  - id: 7
    type: Мій племі́нник спорти́вний і сміли́вий, але́ (|він) не бага́тий.
    en: My nephew is sporty and brave, but not rich.
    why: All three adjectives agree with племі́нник.
    also:
      - ((Мій|У ме́не) (племі́нник|небі́ж)|Племі́нник у ме́не) спорти́вний і (сміли́вий|хоро́брий|відва́жний), (але́|проте́|та) (|він) (не бага́тий|небага́тий).
    grammar: adjectives
  - id: 8
    fill: Моя́ ро́дичка — _худо́жниця_, у яко́ї по́льське громадя́нство.
    en: My relative is an artist who has Polish citizenship.
    wrong:
      худо́жницю: Худо́жницю is an object, and here she is only named.
    why: The word only says what she is, so it stays nominative. "Who has" is у яко́ї.
  - id: 9
    tiles: Кого́ підстри́гли в цьо́му сало́ні краси́?
    en: Who had a haircut in this beauty salon?
    extra: [хто, цей]
    why: Ukrainian asks "whom did they trim?", so хто becomes кого́.
    also:
      - Кого́ в цьо́му сало́ні краси́ підстри́гли?
      - У цьо́му сало́ні краси́ кого́ підстри́гли?
  - id: 10
    type: (Я) люблю́ знайо́митися з че́сними й щи́рими людьми́.
    en: I love getting to know honest and sincere people.
    why: З takes the instrumental, and both adjectives end in -ими.
    also:
      - ((Я) (люблю́|ду́же люблю́|обо́жнюю)|Мені́ (|ду́же) подо́бається) знайо́митися з (че́сними й щи́рими|щи́рими й че́сними) людьми́.
    grammar: plural-adjectives
  - id: 11
    tiles: Він злий, бо забу́в паро́ль.
    en: He is angry because he has forgotten the password.
    extra: [зла, забу́ла]
    why: Злий is "angry" as well as "nasty".
    also:
      - Він злий, бо паро́ль забу́в.
    grammar: adjectives
  - id: 12
    type: Хто той си́вий чолові́к у крава́тці, з яки́м ти (говори́в/говори́ла)?
    en: Who is that grey-haired man in a tie that you were talking with? (informal)
    why: '"With" moves in front of яки́й and makes it instrumental.'
    also:
      - Хто (той|цей) (си́вий|сивоволо́сий|сивочо́лий) чолові́к (у крава́тці|з крава́ткою), з (яки́м|котри́м) ти (говори́в|говори́ла|розмовля́в|розмовля́ла|спілкува́вся|спілкува́лася)?
      - (Що то за|Що це за) си́вий чолові́к (у крава́тці|з крава́ткою), з яки́м ти (говори́в|говори́ла|розмовля́в|розмовля́ла|спілкува́вся|спілкува́лася)?
  - id: 13
    dictation: Співа́чка обіця́ла да́ти інтерв'ю́ в кав'я́рні.
    en: The singer promised to give an interview in the coffee shop.
    why: Обіця́ти is followed by an infinitive.
    grammar: reported-speech
  - id: 14
    type: (Я) хо́чу познайо́мити тебе́ зі свої́ми двою́рідними се́страми.
    en: I want to introduce you to my cousins. (informal, and the cousins are women)
    why: The possessive, the adjective and the noun are all instrumental plural.
    also:
      - (Я) хо́чу <познайо́мити ~ тебе́> з (|мої́ми|свої́ми) (двою́рідними се́страми|кузи́нами).
      - (Я) хо́чу <предста́вити ~ тебе́> (|свої́м|мої́м) (двою́рідним се́страм|кузи́нам).
    grammar: plural-adjectives
