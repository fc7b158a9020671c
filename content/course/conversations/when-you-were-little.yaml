unit: childhood
title: When you were little
situation: Hanna has closed her album, and now she wants to hear about you.
opening: Га́нна> А де ви ви́росли, у мі́сті чи в селі́? = And where did you grow up, in a city or in a village?
turns:
  where:
    - say: (Я) (ви́ріс/ви́росла) у мі́сті, але́ щолі́та (ї́здив/ї́здила) у село́.
      en: I grew up in a city, but went to a village every summer.
      why: Growing up is one result, and the trips were a habit.
      response: Га́нна> І що ви там роби́ли? = And what did you use to do there?
      next: village
      also:
        - (|(Я) (ви́ріс/ви́росла)) у мі́сті, але́ <(я) ~ (щолі́та|ко́жного лі́та)> (ї́здив/ї́здила) (в село́|до села́).
        - (Я) ((ви́ріс/ви́росла)|(ріс/росла́)) у мі́сті, (але́|проте́|а) <(щолі́та|ко́жного лі́та) ~ (ї́здив/ї́здила) (в село́|до села́)>.
    - say: У мі́сті. (Я) ніко́ли не (жив/жила́) у селі́.
      en: In a city. I have never lived in a village.
      why: Ніко́ли needs не.
      response: Га́нна> Бі́дна дити́на! І що ви роби́ли вве́чері? = Poor child! And what did you use to do in the evening?
      next: city
      also:
        - (|(Я) (ви́ріс/ви́росла)) у мі́сті. (|(Я) <ніко́ли не (жив/жила́) ~ в селі́>.)
        - У мі́сті. <(я) ~ (в селі́|на селі́)> ніко́ли не (жив|жила́).
        - У мі́сті. (Я) ніко́ли не (жив|жила́) на селі́.
  village:
    - say: (Ми) купа́лися в рі́чці й лови́ли ри́бу.
      en: We used to swim in the river and fish.
      why: Habits are imperfective, and рі́чка becomes рі́чці.
      response: Га́нна> Як на́ші вну́ки! А шко́лу ви ^люби́ли? = Just like our grandchildren! And did you like school?
      next: school
      also:
        - (Ми) (купа́лися|пла́вали) (|в рі́чці) й (лови́ли ри́бу|риба́лили).
        - (Я) (купа́вся/купа́лася) (|в рі́чці) й (лови́в/лови́ла) ри́бу.
    - say: (Я) (допомага́в/допомага́ла) бабу́сі на горо́ді.
      en: I used to help my grandma in the vegetable garden.
      why: Допомага́ти takes the dative.
      response: Га́нна> За́втра допомо́жете й мені́! А шко́лу ви ^люби́ли? = Tomorrow you can help me too! And did you like school?
      next: school
      also:
        - (Я) (допомага́в|допомага́ла) (|(|свої́й|мої́й) бабу́сі) на горо́ді.
        - (Я) <(допомага́в|допомага́ла) ~ (|свої́й|мої́й) бабу́сі> (на|в) горо́ді.
  city:
    - say: (Я) щове́чора (диви́вся/диви́лася) мультфі́льми.
      en: I used to watch cartoons every evening.
      why: A habit takes the imperfective past.
      response: Га́нна> А в нас були́ ті́льки казки́. А шко́лу ви ^люби́ли? = And all we had was fairy tales. And did you like school?
      next: school
      also:
        - <(я) ~ (|щове́чора|ко́жного ве́чора)> (диви́вся|диви́лася) (мультфі́льми|му́льтики).
        - (Я) (диви́вся|диви́лася) (мультфі́льми|му́льтики) (щове́чора|ко́жного ве́чора|ко́жен ве́чір).
        - <(я) ~ ко́жен ве́чір> (диви́вся|диви́лася) (мультфі́льми|му́льтики).
  school:
    - say: Так, мене́ ніхто́ ніко́ли не свари́в.
      en: Yes, nobody ever told me off.
      why: Two ні- words share one не.
      response: Га́нна> Не те що Петра́. А взи́мку що роби́ли? = Unlike Petro. And what did you do in winter?
      next: winter
      also:
        - Так(|, (люби́в|люби́ла)).
        - (Так,) <мене́ ~ ніхто́ ~ ніко́ли> не свари́в.
        - (Так,) <ніхто́ ~ ніко́ли> не (свари́в|ла́яв) мене́.
        - (Так,) мене́ ніко́ли не (свари́ли|ла́яли).
    - say: Ні, (я) (нена́видів/нена́виділа) учи́ти ві́рші напа́м'ять.
      en: No, I hated learning poems by heart.
      why: Нена́видіти is followed by an infinitive.
      response: Га́нна> Як мій Петро́! А взи́мку що роби́ли? = Just like my Petro! And what did you do in winter?
      next: winter
      also:
        - Ні(|, не (люби́в|люби́ла)).
        - (Ні,) (я) (нена́видів|нена́виділа) (вчи́ти|вивча́ти) <ві́рші ~ напа́м'ять>.
        - (Ні,) (я) терпі́ти не (міг|могла́) (вчи́ти|вивча́ти) <ві́рші ~ напа́м'ять>.
  winter:
    - say: (Ми) ката́лися на ли́жах і на ковзана́х.
      en: We used to ski and skate.
      why: Ката́тися на takes the locative.
      response: Га́нна> Га́рне дити́нство! А сіме́йний альбо́м у вас ^є? = A fine childhood! And do you have a family album?
      next: album
      also:
        - ((Ми) ката́лися|(Я) (ката́вся|ката́лася)) на (ли́жах і (на) ковзана́х|ковзана́х і (на) ли́жах).
    - say: (Я) ніку́ди не (ходи́в/ходи́ла), бо було́ хо́лодно.
      en: I didn't go anywhere, because it was cold.
      why: '"Not anywhere" is ніку́ди не.'
      response: Га́нна> І пра́вильно! А сіме́йний альбо́м у вас ^є? = Quite right too! And do you have a family album?
      next: album
      also:
        - (Я) ніку́ди не (ходи́в|ходи́ла|вихо́див|вихо́дила)(|, (бо|тому́ що) було́ хо́лодно).
        - (Я) <ніку́ди ~ не (ходи́в|ходи́ла|ї́здив|ї́здила)>, (бо|тому́ що) <було́ ~ хо́лодно>.
  album:
    - say: Так, там є фо́то мого́ пра́діда.
      en: Yes, there's a photo of my great-grandfather in it.
      why: '"Of" is the genitive, мого́ пра́діда.'
      response: Га́нна> Привезі́ть! Хо́чу зна́ти ваш рід. = Bring it! I want to know your family.
      ending: Hanna wants to see your family album.
      also:
        - (Так|Є|Так, є).
        - (Так,|Є,) (там|у ньо́му) (є) (фо́то|фотогра́фія) (мого́) (пра́діда|прадідуся́).
        - Так, є, (там|у ньо́му) (є) (фо́то|фотогра́фія) (мого́) (пра́діда|прадідуся́).
    - say: Ні, у ме́не нема́є жо́дного дитя́чого фо́то.
      en: No, I don't have a single childhood photo.
      why: Нема́є takes the genitive, жо́дного.
      response: Га́нна> Тоді́ сіда́йте бі́ля ха́ти, бу́дете в на́шому. = Then sit down by the house, and you'll be in ours.
      ending: You are going into Hanna's album.
      also:
        - (Ні|Нема́є|Ні, нема́є).
        - (Ні,) ((у ме́не) нема́є|(я) не ма́ю) (жо́дного дитя́чого фо́то|жо́дної дитя́чої фотогра́фії).
        - (Ні,) ((у ме́не) нема́є|(я) не ма́ю) (жо́дного фо́то|жо́дної фотогра́фії) з дити́нства.
