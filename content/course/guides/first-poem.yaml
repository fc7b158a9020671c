order: 14
title: Your first poem
summary: How to find your way through fifteen lines that most Ukrainians learned at school.
body: |
  In 1847 Taras Shevchenko was in a prison cell in St Petersburg, waiting to be sentenced for his poems. There he wrote fifteen quiet lines about a spring [ве́чір](word:vechir) in a Ukrainian [село́](word:selo). They are known by their first words, **Садо́к вишне́вий**, "the cherry orchard". Nothing happens in them except supper, which makes them a good place to begin.

  ## Know the scene

  The poem has three verses. In the first, the ploughmen come home from the fields, the girls sing as they walk, and the mothers wait with the meal. In the second, a [сім'я́](word:simia) eats outside the house as the evening star rises. In the third, the small children are put to bed, and everything falls silent except the girls and a nightingale.

  ## The poem

  > Садо́к вишне́вий ко́ло ха́ти,\
  > Хрущі́ над ви́шнями гуду́ть,\
  > Плугатарі́ з плуга́ми йдуть,\
  > Співа́ють ідучи́ дівча́та,\
  > А матері́ вече́рять ждуть.
  >
  > Сім'я́ вече́ря ко́ло ха́ти,\
  > Вечі́рня зі́ронька встає́.\
  > Дочка́ вече́рять подає́,\
  > А ма́ти хо́че науча́ти,\
  > Так солове́йко не дає́.
  >
  > Покла́ла ма́ти ко́ло ха́ти\
  > Мале́ньких діточо́к свої́х;\
  > Сама́ засну́ла ко́ло їх.\
  > Зати́хло все, ті́лько дівча́та\
  > Та солове́йко не зати́х.

  ## Hunt for what you know

  Do not start at the top with a dictionary. Go through once, looking only for friends: [ма́ти](word:maty-noun), [дівча́та](word:divchyna) and forms of [вече́ряти](word:vecheriaty), [співа́ти](word:spivaty) and [іти́](word:ity). Then add three new words. A **ха́та** is a village house, **хрущі́** are the May beetles that hum over the trees, and **солове́йко** is the nightingale. The little word **ко́ло** means "beside".

  ## Allow for poetry

  Poets love fond forms, so [сад](word:sad) appears as **садо́к** and [зі́рка](word:zirka) as **зі́ронька**. They clip endings to fit the beat, so **вече́рять** stands for вече́ряти and **вече́ря** for вече́ряє, and Shevchenko's **ті́лько** is today's ті́льки, "only". They also move words about, which the endings allow. Find the verb first, then ask who is doing it. Last of all, read the poem aloud. The beat is regular, and the stress marks will keep you on it.

  ## Where next

  Lesya Ukrainka wrote **Наді́я**, "Hope", as a child, after her aunt was sent into exile. Follow its link below, and in its ten lines you will recognise [Украї́на](word:ukraina), in a poetic form that starts with В, and the [Дніпро́](word:dnipro). Shevchenko's **Запові́т**, "Testament", is harder, but you will hear it sung, and people often stand for it.

  The links below lead to old printed editions, whose spelling is not today's. Look at them as you would at a manuscript in a museum, and learn the words from a modern copy.
excerpt: З пі́сні сло́ва не ви́кинеш. = You cannot drop a word from a song.
source: Ukrainian folk proverb
links:
  - title: Taras Shevchenko, Садо́к вишне́вий
    url: https://uk.wikisource.org/wiki/%D0%A1%D1%82%D0%BE%D1%80%D1%96%D0%BD%D0%BA%D0%B0:%D0%A3%D0%BA%D1%80%D0%B0%D1%96%D0%BD%D1%81%D1%8C%D0%BA%D0%B0_%D0%9C%D1%83%D0%B7%D0%B0_(%D0%92%D0%B8%D0%BF%D1%83%D1%81%D0%BA_2).pdf/18
    note: Printed here under the title «Ве́чір». This page keeps historical spelling, which would mislead a beginner, so do not learn spellings from it.
  - title: Lesya Ukrainka, Наді́я
    url: https://uk.wikisource.org/wiki/%D0%A1%D1%82%D0%BE%D1%80%D1%96%D0%BD%D0%BA%D0%B0:%D0%9B%D0%B5%D1%81%D1%8F_%D0%A3%D0%BA%D1%80%D0%B0%D1%97%D0%BD%D0%BA%D0%B0._%D0%9D%D0%B0_%D0%BA%D1%80%D0%B8%D0%BB%D0%B0%D1%85_%D0%BF%D1%96%D1%81%D0%B5%D0%BD%D1%8C._1892.pdf/28
    note: This page keeps historical spelling, which would mislead a beginner, so do not learn spellings from it.
  - title: Taras Shevchenko, Запові́т
    url: https://uk.wikisource.org/wiki/%D0%A1%D1%82%D0%BE%D1%80%D1%96%D0%BD%D0%BA%D0%B0:%D0%A3%D0%BA%D1%80%D0%B0%D1%96%D0%BD%D1%81%D1%8C%D0%BA%D0%B0_%D0%9C%D1%83%D0%B7%D0%B0_(%D0%92%D0%B8%D0%BF%D1%83%D1%81%D0%BA_2).pdf/17
    note: This page keeps historical spelling, which would mislead a beginner, so do not learn spellings from it.
