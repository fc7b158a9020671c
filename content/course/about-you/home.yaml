title: Home
order: 3
prompt: Where do you live now?
questions:
  live:
    after: where-i-live
    ask: Де ви живете́? = Where do you live?
    grammar: locative
    why: Живу́ is the я form of жи́ти. After в or у, "in", the name of the country goes into the locative.
    extra: [живете́]
options:
  australia:
    label: Australia
    live: (Я живу́|Живу́|) в Австра́лії. = I live in Australia.
  canada:
    label: Canada
    live: (Я живу́|Живу́|) в Кана́ді. = I live in Canada.
  england:
    label: England
    live: (Я живу́|Живу́|) в А́нглії. = I live in England.
  france:
    label: France
    live: (Я живу́|Живу́|) у Фра́нції. = I live in France.
  germany:
    label: Germany
    live: (Я живу́|Живу́|) в Німе́ччині. = I live in Germany.
  india:
    label: India
    live: (Я живу́|Живу́|) в І́ндії. = I live in India.
  ireland:
    label: Ireland
    live: (Я живу́|Живу́|) в Ірла́ндії. = I live in Ireland.
  italy:
    label: Italy
    live: (Я живу́|Живу́|) в Іта́лії. = I live in Italy.
  netherlands:
    label: The Netherlands
    live: (Я живу́|Живу́|) в Нідерла́ндах. = I live in the Netherlands.
  new-zealand:
    label: New Zealand
    live: (Я живу́|Живу́|) в Нові́й Зела́ндії. = I live in New Zealand.
  nigeria:
    label: Nigeria
    live: (Я живу́|Живу́|) в Ніге́рії. = I live in Nigeria.
  norway:
    label: Norway
    live: (Я живу́|Живу́|) в Норве́гії. = I live in Norway.
  pakistan:
    label: Pakistan
    live: (Я живу́|Живу́|) в Пакиста́ні. = I live in Pakistan.
  philippines:
    label: The Philippines
    live:
      say: (Я живу́|Живу́|) на Філіппі́нах. = I live in the Philippines.
      why: Islands take на, "on", in place of в. The name goes into the locative, here -ах.
  poland:
    label: Poland
    live: (Я живу́|Живу́|) в По́льщі. = I live in Poland.
  scotland:
    label: Scotland
    live: (Я живу́|Живу́|) в Шотла́ндії. = I live in Scotland.
  singapore:
    label: Singapore
    live: (Я живу́|Живу́|) в Сінгапу́рі. = I live in Singapore.
  south-africa:
    label: South Africa
    live: (Я живу́|Живу́|) в Півде́нній А́фриці. = I live in South Africa.
  spain:
    label: Spain
    live: (Я живу́|Живу́|) в Іспа́нії. = I live in Spain.
  sweden:
    label: Sweden
    live: (Я живу́|Живу́|) у Шве́ції. = I live in Sweden.
  uk:
    label: The UK
    live: (Я живу́|Живу́|) у (Вели́кій) Брита́нії. = I live in the UK.
  usa:
    label: The USA
    live:
      say: (Я живу́|Живу́|) (у США|в Аме́риці). = I live in the USA.
      why: США never changes, even after у, "in".
  ukraine:
    label: Ukraine
    live: (Я живу́|Живу́|) в Украї́ні. = I live in Ukraine.
  wales:
    label: Wales
    live: (Я живу́|Живу́|) в Уе́льсі. = I live in Wales.
