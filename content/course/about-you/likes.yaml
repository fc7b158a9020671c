title: Likes
order: 9
prompt: What do you like doing?
most: 3
questions:
  love:
    after: something-sweet
    ask: Що ви лю́бите роби́ти? = What do you like doing?
    grammar: second-conjugation
    why: Люблю́ is the я form of люби́ти, with an extra л. What you love doing follows in its dictionary form.
    extra: [лю́бите, лю́бить]
  appeals:
    after: i-like-it
    ask: Що вам подо́бається роби́ти? = What do you enjoy doing?
    grammar: liking
    why: Ukrainian says "to me it appeals", so я becomes мені́. What you enjoy doing follows in its dictionary form.
    extra: [мене́, вам]
  free-time:
    after: hobbies
    ask: Що ви лю́бите роби́ти у ві́льний час? = What do you like doing in your free time?
    grammar: liking
    why: У ві́льний час, "in free time", needs no word for "my". After люблю́ the verb keeps its dictionary form.
    extra: [лю́бите, лю́бить]
options:
  reading:
    label: Reading
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) чита́ти. = I love reading.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) чита́ти. = I enjoy reading.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) чита́ти>. = In my free time I love reading.
  cooking:
    label: Cooking
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) готува́ти. = I love cooking.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) готува́ти. = I enjoy cooking.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) готува́ти>. = In my free time I love cooking.
  baking:
    label: Baking
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) пекти́. = I love baking.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) пекти́. = I enjoy baking.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) пекти́>. = In my free time I love baking.
  travelling:
    label: Travelling
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) подорожува́ти. = I love travelling.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) подорожува́ти. = I enjoy travelling.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) подорожува́ти>. = In my free time I love travelling.
  music:
    label: Listening to music
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) слу́хати му́зику. = I love listening to music.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) слу́хати му́зику. = I enjoy listening to music.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) слу́хати му́зику>. = In my free time I love listening to music.
  films:
    label: Films
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) диви́тися (фі́льми|кіно́). = I love watching films.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) диви́тися (фі́льми|кіно́). = I enjoy watching films.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) диви́тися (фі́льми|кіно́)>. = In my free time I love watching films.
  theatre:
    label: The theatre
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) ходи́ти (в теа́тр|до теа́тру). = I love going to the theatre.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) ходи́ти (в теа́тр|до теа́тру). = I enjoy going to the theatre.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) ходи́ти (в теа́тр|до теа́тру)>. = In my free time I love going to the theatre.
  singing:
    label: Singing
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) співа́ти. = I love singing.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) співа́ти. = I enjoy singing.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) співа́ти>. = In my free time I love singing.
  dancing:
    label: Dancing
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) танцюва́ти. = I love dancing.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) танцюва́ти. = I enjoy dancing.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) танцюва́ти>. = In my free time I love dancing.
  guitar:
    label: Playing the guitar
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) гра́ти на гіта́рі. = I love playing the guitar.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) гра́ти на гіта́рі. = I enjoy playing the guitar.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) гра́ти на гіта́рі>. = In my free time I love playing the guitar.
  piano:
    label: Playing the piano
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) гра́ти на піані́но. = I love playing the piano.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) гра́ти на піані́но. = I enjoy playing the piano.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) гра́ти на піані́но>. = In my free time I love playing the piano.
  drawing:
    label: Drawing and painting
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) малюва́ти. = I love drawing.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) малюва́ти. = I enjoy drawing.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) малюва́ти>. = In my free time I love drawing.
  photography:
    label: Photography
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) фотографува́ти. = I love taking photos.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) фотографува́ти. = I enjoy taking photos.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) фотографува́ти>. = In my free time I love taking photos.
  knitting:
    label: Knitting
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) в'яза́ти. = I love knitting.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) в'яза́ти. = I enjoy knitting.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) в'яза́ти>. = In my free time I love knitting.
  gardening:
    label: Gardening
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) працюва́ти в саду́. = I love working in the garden.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) працюва́ти в саду́. = I enjoy working in the garden.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) працюва́ти в саду́>. = In my free time I love working in the garden.
  walking:
    label: Walking
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) гуля́ти. = I love going for walks.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) гуля́ти. = I enjoy going for walks.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) гуля́ти>. = In my free time I love going for walks.
  hiking:
    label: Hiking
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) ходи́ти в го́ри. = I love hiking in the mountains.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) ходи́ти в го́ри. = I enjoy hiking in the mountains.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) ходи́ти в го́ри>. = In my free time I love hiking in the mountains.
  fishing:
    label: Fishing
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) (риба́лити|лови́ти ри́бу). = I love fishing.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) (риба́лити|лови́ти ри́бу). = I enjoy fishing.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) (риба́лити|лови́ти ри́бу)>. = In my free time I love fishing.
  running:
    label: Running
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) бі́гати. = I love running.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) бі́гати. = I enjoy running.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) бі́гати>. = In my free time I love running.
  swimming:
    label: Swimming
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) пла́вати. = I love swimming.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) пла́вати. = I enjoy swimming.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) пла́вати>. = In my free time I love swimming.
  cycling:
    label: Cycling
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) (ї́здити (на велосипе́ді|велосипе́дом)|ката́тися на велосипе́ді). = I love riding a bike.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) (ї́здити (на велосипе́ді|велосипе́дом)|ката́тися на велосипе́ді). = I enjoy riding a bike.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) (ї́здити (на велосипе́ді|велосипе́дом)|ката́тися на велосипе́ді)>. = In my free time I love riding a bike.
  sport:
    label: Keeping fit
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) займа́тися спо́ртом. = I love doing sport.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) займа́тися спо́ртом. = I enjoy doing sport.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) займа́тися спо́ртом>. = In my free time I love doing sport.
  yoga:
    label: Yoga
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) займа́тися йо́гою. = I love doing yoga.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) займа́тися йо́гою. = I enjoy doing yoga.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) займа́тися йо́гою>. = In my free time I love doing yoga.
  football:
    label: Playing football
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) гра́ти у футбо́л. = I love playing football.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) гра́ти у футбо́л. = I enjoy playing football.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) гра́ти у футбо́л>. = In my free time I love playing football.
  tennis:
    label: Tennis
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) гра́ти в те́ніс. = I love playing tennis.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) гра́ти в те́ніс. = I enjoy playing tennis.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) гра́ти в те́ніс>. = In my free time I love playing tennis.
  chess:
    label: Chess
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) гра́ти в ша́хи. = I love playing chess.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) гра́ти в ша́хи. = I enjoy playing chess.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) гра́ти в ша́хи>. = In my free time I love playing chess.
  gaming:
    label: Computer games
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) гра́ти в комп'ю́терні і́гри. = I love playing computer games.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) гра́ти в комп'ю́терні і́гри. = I enjoy playing computer games.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) гра́ти в комп'ю́терні і́гри>. = In my free time I love playing computer games.
  languages:
    label: Languages
    love: ((Я) (|ду́же) люблю́|Мені́ (|ду́же) подо́бається|) вивча́ти мо́ви. = I love learning languages.
    appeals: (Мені́ (|ду́же) подо́бається|(Я) (|ду́же) люблю́|) вивча́ти мо́ви. = I enjoy learning languages.
    free-time: <у ві́льний час ~ ((я) люблю́|мені́ подо́бається) вивча́ти мо́ви>. = In my free time I love learning languages.
