unit: people
title: Who am I meeting?
situation: Vasyl has offered to fetch your guest from the station, and needs to know who to look for.
opening: Васи́ль> Я вже на вокза́лі. Кого́ я зустріча́ю? = I'm at the station. Who am I meeting?
turns:
  who:
    - say: Мого́ двою́рідного бра́та, яки́й живе́ в Кана́ді.
      en: My cousin, who lives in Canada. (a man)
      why: "He is the object of зустріча́ти, but the subject of his own clause: яки́й."
      response: Васи́ль> До́бре. А яки́й він ма́є ви́гляд? = Good. And what does he look like?
      next: he
      also:
        - (|Ви зустріча́єте) (|мого́) (двою́рідного бра́та|кузе́на)(|, (яки́й|що|котри́й) живе́ в Кана́ді| з Кана́ди).
        - Це мій (двою́рідний брат|кузе́н)(|, (яки́й|що|котри́й|він) живе́ в Кана́ді| з Кана́ди).
      mistakes:
        Мій двою́рідний брат, яки́й живе́ в Кана́ді: Vasyl asked кого́, so answer in the accusative, мого́ двою́рідного бра́та.
    - say: Близьку́ по́другу, з яко́ю я працю́ю.
      en: A close friend that I work with. (a woman)
      why: З stands before яко́ю.
      response: Васи́ль> До́бре. А яки́й вона́ ма́є ви́гляд? = Good. And what does she look like?
      next: she
      also:
        - (|Ви зустріча́єте) (|мою́) (|близьку́) по́другу(|, з (яко́ю|котро́ю) я (|ра́зом) працю́ю).
        - (|Мою́) (|близьку́) по́другу, з яко́ю ми (|ра́зом) працю́ємо.
        - Це (|моя́) (|близька́) по́друга, з яко́ю ((я) (|ра́зом) працю́ю|ми (|ра́зом) працю́ємо).
      mistakes:
        Близька́ по́друга, з яко́ю я працю́ю: Vasyl asked кого́, so answer in the accusative, близьку́ по́другу.
  he:
    - say: (Він) висо́кий і худи́й, з рудо́ю бородо́ю.
      en: He's tall and thin, with a ginger beard.
      why: З takes the instrumental.
      response: Васи́ль> Зрозумі́ло. А хара́ктер яки́й? Нам же до́вго ї́хати. = I see. And what about character? We have a long drive, after all.
      next: character
      also:
        - (Він) (висо́кий|висо́кого зро́сту) (|і) худи́й, (з рудо́ю бородо́ю|(|і) в ньо́го руда́ борода́|(|і) ма́є руду́ бо́роду).
    - say: (Він) ли́сий, із си́вими ву́сами.
      en: He's bald, with a grey moustache.
      why: Ву́са is plural, so the adjective ends in -ими.
      response: Васи́ль> Тоді́ він схо́жий на ме́не. А хара́ктер яки́й? = Then he looks like me. And what about character?
      next: character
      also:
        - (Він) ли́сий, (|і) (в ньо́го си́ві ву́са|ма́є си́ві ву́са|із си́вими ву́сами).
  she:
    - say: (Вона́|Це) блонди́нка з ка́рими очи́ма.
      en: She's a blonde with brown eyes.
      why: Both words after з are instrumental plural.
      response: Васи́ль> Зрозумі́ло. А хара́ктер яки́й? Нам же до́вго ї́хати. = I see. And what about character? We have a long drive, after all.
      next: character
      also:
        - (|Вона́|Це) (блонди́нка|біля́вка)(| з ка́рими очи́ма|, в не́ї ка́рі о́чі).
        - (|Вона́|Це) кароо́ка (блонди́нка|біля́вка).
  character:
    - say: Це щи́ра люди́на, яка́ за́вжди всміха́ється.
      en: A sincere person who is always smiling.
      why: Люди́на is feminine whoever is meant, so it is яка́.
      response: Васи́ль> Чудо́во! А про що нам говори́ти? = Wonderful! And what shall we talk about?
      next: talk
      also:
        - (|Це|Він|Вона́) (|ду́же) щи́ра люди́на(|, (яка́|що|котра́) (за́вжди|пості́йно) (всміха́ється|посміха́ється)).
    - say: Це че́сна люди́на, але́ вра́нці тро́хи зла.
      en: An honest person, but a little cross in the morning.
      why: Both adjectives agree with люди́на.
      response: Васи́ль> Тоді́ споча́тку в кав'я́рню. А про що нам говори́ти? = Then the coffee shop first. And what shall we talk about?
      next: talk
      also:
        - (|Це|Він|Вона́) че́сна люди́на, (але́|проте́) <(вра́нці|зра́нку|ра́нком) ~ (тро́хи|тро́шки) (зла|серди́та)>.
  talk:
    - say: Про украї́нських худо́жників і письме́нників.
      en: About Ukrainian artists and writers.
      why: For people, the accusative plural looks like the genitive.
      response: Васи́ль> О, я ни́ми пиша́юся! А коли́ ви зустріча́лися оста́нній раз? = Oh, I'm proud of them! And when did you two last meet?
      next: old
      also:
        - (|Говорі́ть|Поговорі́ть) про (|украї́нських) ((худо́жників|митці́в) і (письме́нників|авторі́в)|письме́нників і (худо́жників|митці́в)).
    - say: Про наро́дну му́зику, це на́ше захо́плення.
      en: About folk music, it's our passion.
      why: Про takes the accusative.
      response: Васи́ль> Тоді́ бу́демо співа́ти! А коли́ ви зустріча́лися оста́нній раз? = Then we'll sing! And when did you two last meet?
      next: old
      also:
        - (|Говорі́ть|Поговорі́ть) про наро́дну му́зику(|, ((це|вона́) (на́ше (захо́плення|хо́бі)|на́ша при́страсть)|ми не́ю захо́плюємося)).
  old:
    - say: Торі́к. Мо́же, за́чіска зміни́лася.
      en: Last year. The hairstyle may have changed.
      why: За́чіска is feminine, so it is зміни́лася.
      response: Васи́ль> Нічо́го, хтось уже́ всміха́ється мені́. Це до ме́не! = Never mind, someone is smiling at me already. That one's for me!
      ending: Vasyl found your guest from your description.
      also:
        - (Торі́к|Мину́лого ро́ку|У мину́лому ро́ці) (|(мо́же|можли́во|мабу́ть) <за́чіска ~ зміни́лася>|за́чіска (мо́же|можли́во|мабу́ть) зміни́лася|<за́чіска ~ могла́ зміни́тися>).
    - say: Давно́. Кра́ще я відпра́влю вам нове́ фо́то.
      en: Long ago. I'd better send you a new photo.
      why: Кра́ще with a future is "I'd better".
      response: Васи́ль> Не тре́ба, ми вже знайо́мимося. Ско́ро бу́демо! = No need, we're introducing ourselves already. We'll be there soon!
      ending: Vasyl and your guest found each other.
      also:
        - (|Ду́же) давно́. (|(|кра́ще (я)|я (кра́ще)) <(відпра́влю|надішлю́|пришлю́) ~ (вам)> (нове́ фо́то|нову́ фотогра́фію).)
