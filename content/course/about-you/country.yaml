title: Country
order: 2
prompt: Where are you from?
questions:
  from:
    after: where-from
    ask: Зві́дки ви? = Where are you from?
    grammar: genitive
    why: After з, "from", the name of the country goes into the genitive. No word for "am" is needed.
    extra: [ви]
options:
  australia:
    label: Australia
    from: (Я) (|ро́дом) з Австра́лії. = I am from Australia.
  canada:
    label: Canada
    from: (Я) (|ро́дом) з Кана́ди. = I am from Canada.
  england:
    label: England
    from: (Я) (|ро́дом) з А́нглії. = I am from England.
  france:
    label: France
    from: (Я) (|ро́дом) з Фра́нції. = I am from France.
  germany:
    label: Germany
    from: (Я) (|ро́дом) з Німе́ччини. = I am from Germany.
  india:
    label: India
    from: (Я) (|ро́дом) з І́ндії. = I am from India.
  ireland:
    label: Ireland
    from: (Я) (|ро́дом) з Ірла́ндії. = I am from Ireland.
  italy:
    label: Italy
    from: (Я) (|ро́дом) з Іта́лії. = I am from Italy.
  netherlands:
    label: The Netherlands
    from: (Я) (|ро́дом) з Нідерла́ндів. = I am from the Netherlands.
  new-zealand:
    label: New Zealand
    from: (Я) (|ро́дом) з Ново́ї Зела́ндії. = I am from New Zealand.
  nigeria:
    label: Nigeria
    from: (Я) (|ро́дом) з Ніге́рії. = I am from Nigeria.
  norway:
    label: Norway
    from: (Я) (|ро́дом) з Норве́гії. = I am from Norway.
  pakistan:
    label: Pakistan
    from: (Я) (|ро́дом) з Пакиста́ну. = I am from Pakistan.
  philippines:
    label: The Philippines
    from: (Я) (|ро́дом) з Філіппі́н. = I am from the Philippines.
  poland:
    label: Poland
    from: (Я) (|ро́дом) з По́льщі. = I am from Poland.
  scotland:
    label: Scotland
    from: (Я) (|ро́дом) із Шотла́ндії. = I am from Scotland.
  singapore:
    label: Singapore
    from: (Я) (|ро́дом) із Сінгапу́ру. = I am from Singapore.
  south-africa:
    label: South Africa
    from: (Я) (|ро́дом) з Півде́нної А́фрики. = I am from South Africa.
  spain:
    label: Spain
    from: (Я) (|ро́дом) з Іспа́нії. = I am from Spain.
  sweden:
    label: Sweden
    from: (Я) (|ро́дом) зі Шве́ції. = I am from Sweden.
  uk:
    label: The UK
    from: (Я) (|ро́дом) з (Вели́кої) Брита́нії. = I am from the UK.
  usa:
    label: The USA
    from:
      say: (Я) (|ро́дом) (зі США|з Аме́рики). = I am from the USA.
      why: США never changes. Before its run of consonants, з becomes зі.
  ukraine:
    label: Ukraine
    from: (Я) (|ро́дом) з Украї́ни. = I am from Ukraine.
  wales:
    label: Wales
    from: (Я) (|ро́дом) з Уе́льсу. = I am from Wales.
