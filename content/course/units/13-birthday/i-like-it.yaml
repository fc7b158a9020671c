title: Do you like it?
situation: Oksana's sister Mariia has a birthday soon, so you find out what she likes.
grammar: liking
steps:
  - words: [podobatysia, film, kino]
  - pattern: It appeals to me
    text: "To say that you like something, say that it appeals *to you*: **мені́** (to me), **тобі́** or **вам** (to you). The thing you like is the subject, so it keeps its dictionary form. One thing подо́ба**ється**; several things подо́ба**ються**."
    examples:
      - Мені́ подо́бається Львів. = I like Lviv.
      - Тобі́ ^подо́бається цей фільм? = Do you like this film?
      - Вам ^подо́баються ці кві́ти? = Do you like these flowers?
  - id: 1
    meaning: Мені́ подо́бається цей фільм.
    en: I like this film.
    wrong:
      - You like this film.
      - I like these films.
      - You like these films.
    why: Word for word, this is "to me appeals this film".
  - id: 2
    listen: Тобі́ ^подо́бається украї́нське кіно́?
    en: Do you like Ukrainian cinema?
    wrong:
      - Вам подо́бається украї́нське кіно́?
      - Тобі́ подо́баються украї́нські фі́льми?
      - Вам подо́баються украї́нські фі́льми?
    why: Тобі́ is "to you" for a friend. Кіно́ is neuter, so the adjective is украї́нське.
  - id: 3
    fill: Мені́ _подо́баються_ старі́ фі́льми.
    en: I like old films.
    wrong:
      подо́бається: That is for one thing, and фі́льми is plural.
    why: The films do the appealing, so the verb is plural.
  - words: [mystetstvo, istoriia, maliuvaty]
  - pattern: He likes, she likes
    text: These "to" forms are the dative case. The others are **йому́** (to him), **їй** (to her), **нам** (to us) and **їм** (to them). To say that someone likes doing something, add the verb in its dictionary form.
    examples:
      - Їй подо́бається мисте́цтво. = She likes art.
      - Йому́ подо́бається істо́рія. = He likes history.
      - Нам подо́бається малюва́ти. = We like drawing.
  - id: 4
    say: Йому́ подо́бається істо́рія, а їй — мисте́цтво.
    en: He likes history, and she likes art.
    ask: What does she like?
    right: Art
    wrong:
      - History
    why: Їй means "to her", and it stands next to мисте́цтво.
    grammar: dative
  - id: 5
    fill: _Їй_ подо́бається малюва́ти.
    en: She likes drawing.
    wrong:
      Вона́: Вона́ goes with лю́бить. With подо́бається the person who likes is in the dative.
      Її́: Її́ is "her" as an object. Here you need "to her".
      Він: Він is "he", and the person who likes must be in the dative.
    why: The person who likes something is in the dative, and "to her" is їй.
    grammar: dative
  - id: 6
    tiles: Нам <ду́же подо́бається ~ ва́ше мі́сто>.
    en: We really like your city.
    extra: [ми, подо́баються, нас]
    also:
      - Ва́ше мі́сто нам ду́же подо́бається.
      - Ва́ше мі́сто ду́же <нам ~ подо́бається>.
      - Ду́же <нам ~ подо́бається> ва́ше мі́сто.
    why: Нам is "to us". There is one city, so the verb is подо́бається.
  - words: [naibilshe, napryklad]
  - dialogue: A quiet word with Andrii
    lines:
      - Том> Андрі́ю, ско́ро тре́ба купува́ти подару́нок. Що лю́бить Марі́я? = Andrii, we'll have to buy a present soon. What does Mariia like?
      - Андрі́й> Мисте́цтво. Вона́ чудо́во малю́є. = Art. She draws wonderfully.
      - Том> А кіно́ їй подо́бається? = And does she like cinema?
      - Андрі́й> Так, напри́клад, старі́ украї́нські фі́льми. = Yes, old Ukrainian films, for example.
      - Том> А що їй подо́бається найбі́льше? = And what does she like most of all?
      - Андрі́й> Найбі́льше? Звича́йно, я! = Most of all? Me, of course!
  - id: 7
    meaning: Я люблю́ малюва́ти, напри́клад кві́ти.
    en: I love drawing, for example flowers.
    wrong:
      - I love drawing, particularly flowers.
      - She loves drawing, for example flowers.
      - She loves drawing, particularly flowers.
    why: Напри́клад brings in an example. Люблю́ is a little stronger than подо́бається, and it goes with я.
  - id: 8
    tiles: Що <тобі́ ~ подо́бається ~ найбі́льше>?
    en: What do you like most of all? (informal)
    extra: [ти, тебе́]
    also:
      - Тобі́ що <найбі́льше ~ подо́бається>?
    why: With подо́бається, ти becomes тобі́.
  - id: 9
    fill: Мені́ подо́бається _істо́рія_ Льво́ва.
    en: I like the history of Lviv.
    wrong:
      істо́рію: Істо́рію would follow люблю́. With подо́бається the thing is the subject.
      му́зика: Му́зика is music.
      му́зику: Му́зику is music, in the form that follows люблю́.
    why: What you like is the subject of подо́бається, so істо́рія keeps its dictionary form.
  - id: 11
    type: <Мені́ подо́бається ~ мисте́цтво>.
    en: I like art.
    also:
      - Мисте́цтво мені́ подо́бається.
      - (Я) <люблю́ ~ мисте́цтво>.
      - Мені́ мисте́цтво подо́бається.
      - Мисте́цтво (подо́бається мені́|я люблю́).
      - Подо́бається мені́ мисте́цтво.
      - Мені́ до вподо́би мисте́цтво.
    why: Мені́ is the person who likes, and мисте́цтво is the subject.
    mistakes:
      Я подо́баюся мисте́цтво: Я подо́баюся means that someone likes me. Start with мені́ and use подо́бається.
      Я подо́бається мисте́цтво: With подо́бається, я becomes мені́.
  - id: 10
    dictation: Ти мені́ подо́баєшся.
    en: I like you.
    why: Here ти is the one who appeals, so the verb takes the ти ending. Said to someone your own age, it sounds romantic.
  - id: 12
    type: <Вам ~ ^подо́бається ~ цей фільм>?
    en: Do you like this film? (polite)
    also:
      - Чи <вам ~ подо́бається> цей фільм?
      - (|Чи) (ви) лю́бите цей фільм?
      - Чи (цей фільм <вам ~ подо́бається>|вам цей фільм подо́бається)?
      - (|Чи) <вам ~ подо́бається> це кіно́?
    why: Вам is the dative of ви. The verb agrees with фільм, not with you.
    mistakes:
      Ви подо́бається цей фільм: With подо́бається, ви becomes вам.
  - id: 13
    type: Їй подо́бається малюва́ти, (а|але́) йому́ (— ні|не подо́бається).
    en: She likes drawing, but he doesn't.
    also:
      - Їй подо́бається (малюва́ти|малюва́ння), (а|але́|проте́) йому́ (ні|не подо́бається).
      - Вона́ лю́бить (малюва́ти|малюва́ння), (а|але́|проте́) він (ні|не лю́бить).
      - Їй малюва́ти подо́бається, (а|але́) йому́ ні.
    why: Both people are in the dative, їй and йому́. Ні saves saying the verb again.
    mistakes:
      Їй подо́бається малюва́ти, а він ні: The second half still leans on подо́бається, so він becomes йому́.
  - id: 14
    type: <Мені́ подо́бається ~ ця су́кня>, (але́|та|ті́льки) вона́ (зана́дто|на́дто) коро́тка.
    en: I like this dress, but it is too short.
    also:
      - <Мені́ подо́бається ~ ця су́кня>, (але́|та|ті́льки) (вона́) закоро́тка.
      - (Ця су́кня мені́|Мені́ ця су́кня) подо́бається, але́ (вона́) (зана́дто коро́тка|на́дто коро́тка|закоро́тка).
      - <Мені́ подо́бається ~ це пла́ття>, але́ воно́ (зана́дто коро́тке|на́дто коро́тке|закоро́тке).
    why: The dress is the subject of подо́бається, so it stays ця су́кня, and "it" is вона́.
    mistakes:
      Мені́ подо́бається цю су́кню, але́ вона́ зана́дто коро́тка: What you like is the subject, so it stays ця су́кня.
  - id: 15
    say: f> Тобі́ ^подо́бається подорожува́ти?
    en: Do you like travelling?
    ask: What do you reply?
    right: Так, ду́же подо́бається.
    wrong:
      - Так, ду́же подо́баються.
    why: An activity counts as one thing, so the reply repeats подо́бається.
