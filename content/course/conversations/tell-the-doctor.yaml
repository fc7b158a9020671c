unit: keeping-well
title: Tell the doctor
situation: You are not well, and the family doctor has called you in.
opening: Лі́карка> До́брий день, сіда́йте. На що ска́ржитеся? = Good afternoon, take a seat. What seems to be the trouble?
turns:
  trouble:
    - say: У ме́не не́жить і сухи́й ка́шель.
      also:
        - (|У ме́не|У ме́не є|Я ма́ю|Ма́ю|На|Ска́ржуся на|Я ска́ржуся на) (не́жить і сухи́й ка́шель|сухи́й ка́шель і не́жить).
      en: I have a runny nose and a dry cough.
      why: Symptoms follow у ме́не in their dictionary form.
      grammar: having
      response: Лі́карка> Ди́хайте… Схо́же на засту́ду. Коли́ ви захворі́ли? = Breathe… It looks like a cold. When did you fall ill?
      next: when
    - say: (Я) відчува́ю (|си́льний) біль у колі́ні.
      also:
        - (|У ме́не) (|ду́же) <боли́ть ~ колі́но>.
        - (|У ме́не|На) біль у колі́ні.
      en: I feel a pain in my knee.
      why: The place of the pain follows у, in the locative.
      grammar: locative
      response: Лі́карка> Покажі́ть. Що ста́лося? = Show me. What happened?
      next: knee
  when:
    - say: (|Я (захворі́в/захворі́ла)|(Захворі́в/Захворі́ла)) Три дні тому́, а вчо́ра (|мені́) ста́ло гі́рше.
      also:
        - (|(захворі́в/захворі́ла)|Я (захворі́в/захворі́ла)) три дні тому́.
        - Три дні тому́, (а|але́|і) (вчо́ра (|мені́) (ста́ло гі́рше|погі́ршало)|ста́ло гі́рше вчо́ра).
      en: Three days ago, and yesterday it got worse.
      why: Ста́ло гі́рше is "it got worse", with no subject.
      response: Лі́карка> Тре́ба було́ прийти́ рані́ше. Як ви лікува́лися? = You should have come sooner. How have you been treating it?
      next: treatment
    - say: Учо́ра, але́ (сього́дні) (|мені́) (вже|) ле́гше.
      also:
        - (|(захворі́в/захворі́ла)|Я (захворі́в/захворі́ла)) вчо́ра(|, але́ (|сього́дні) (|мені́) (|вже) (ле́гше|кра́ще)).
        - Учо́ра, (але́|а|проте́) сього́дні (|мені́) (|вже) (|ста́ло) (ле́гше|кра́ще).
        - Учо́ра, (але́|а|проте́) сього́дні (|я) (|вже) <(почува́юся|почува́ю себе́) ~ кра́ще>.
      en: Yesterday, but today I already feel better.
      why: Ле́гше is how you say "better" of an illness.
      response: Лі́карка> Це до́бре. Як ви лікува́лися? = That's good. How have you been treating it?
      next: treatment
  knee:
    - say: (Я) (впав/впа́ла) на тренува́нні.
      also:
        - (|Я) (впав/впа́ла)(| під час тренува́ння| в спортза́лі).
        - (На тренува́нні|Під час тренува́ння) (|я) (впав/впа́ла).
      en: I fell during a workout.
      why: You are на тренува́нні, as you are на уро́ці.
      grammar: locative
      response: Лі́карка> Ви нічо́го не злама́ли. Як ви лікува́лися? = You haven't broken anything. How have you been treating it?
      next: treatment
  treatment:
    - say: (Я) (прийня́в/прийняла́) табле́тку від бо́лю.
      also:
        - (|Я) ((прийня́в/прийняла́)|(ви́пив/ви́пила)|(прийма́в/прийма́ла)) (табле́тку|табле́тки|пігу́лку|лі́ки) (|від бо́лю).
      en: I took a tablet for the pain.
      why: A medicine is від what it treats.
      grammar: genitive
      response: Лі́карка> До́бре. Ось реце́пт, це нови́й за́сіб. Є запита́ння? = Good. Here is a prescription, it's a new remedy. Any questions?
      next: ask
    - say: (Я) (|про́сто) (пив/пила́) чай із ме́дом.
      also:
        - (|Ті́льки|Лише́) ча́єм (|із ме́дом).
        - (|Я) ((пив/пила́)|(ви́пив/ви́пила)) (чай|ча́ю) з ме́дом.
      en: I drank tea with honey.
      why: The imperfective tells what you did again and again.
      grammar: past-aspect
      response: Лі́карка> Це кори́сно, але́ цього́ ма́ло. Ось реце́пт. Є запита́ння? = That's good for you, but it isn't enough. Here is a prescription. Any questions?
      next: ask
  ask:
    - say: (|Так,) Як ча́сто (|мені́) (слід|тре́ба|потрі́бно|ва́рто) (прийма́ти|вжива́ти) (цей за́сіб|ці лі́ки|його́)?
      also:
        - (|Так,) (Як ча́сто|Скі́льки разі́в на день) ((|його́|це) (вжива́ти|прийма́ти)|(вжива́ти|прийма́ти) цей за́сіб)?
        - (|Так,) Як ча́сто я (ма́ю|пови́нен|пови́нна) (прийма́ти|вжива́ти) (цей за́сіб|ці лі́ки|його́)?
      en: How often ought I to take this remedy?
      why: Слід asks for an instruction, and is followed by an infinitive.
      grammar: advice
      response: Лі́карка> Дві́чі на день. Вам ^потрі́бен лікарня́ний? = Twice a day. Do you need a sick note?
      next: leave
    - say: (|Так,) Коли́ (|мені́) (мо́жна бу́де|бу́де мо́жна|мо́жна|я змо́жу) (|зно́ву) тренува́тися?
      en: When will I be allowed to train?
      why: The future of мо́жна is мо́жна бу́де.
      grammar: modals-in-time
      response: Лі́карка> Коли́ оду́жаєте, не рані́ше. Вам ^потрі́бен лікарня́ний? = When you have recovered, and no sooner. Do you need a sick note?
      next: leave
  leave:
    - say: Так, (бо|тому́ що|) (|мені́) за́втра тре́ба бу́де працюва́ти.
      also:
        - Так(|, будь ла́ска|, потрі́бен|, дя́кую).
        - Так, (|бо|тому́ що) (за́втра (|мені́)|мені́ за́втра) ((тре́ба|потрі́бно) (|бу́де)|бу́де (тре́ба|потрі́бно)|доведе́ться) працюва́ти.
        - Так, (|бо|тому́ що) <за́втра ~ я> (ма́ю|му́шу|му́ситиму|пови́нен бу́ду|пови́нна бу́ду) працюва́ти.
      en: Yes, because tomorrow I will have to work.
      why: Тре́ба бу́де is "will have to".
      grammar: modals-in-time
      response: Лі́карка> Тепе́р не тре́ба бу́де. Відпочива́йте й оду́жуйте! = Now you won't have to. Rest and get well!
      ending: You left with a prescription and a few days off.
    - say: Ні, дя́кую, (я) (за́раз) у відпу́стці.
      also:
        - Ні(|, дя́кую|, не потрі́бен|, не тре́ба).
        - Ні, (|дя́кую,) ((я|за́раз я|я за́раз|я тепе́р) (у відпу́стці|на кані́кулах)|я у відпу́стці за́раз|(в ме́не (|за́раз)|за́раз у ме́не) відпу́стка).
      en: No, thank you, I am on holiday at the moment.
      why: On holiday is у відпу́стці, but on sick leave is на лікарня́ному.
      grammar: locative
      response: Лі́карка> Хворі́ти у відпу́стці не ра́джу. Оду́жуйте! = I don't advise being ill on holiday. Get well soon!
      ending: You left with a prescription, and with what is left of your holiday.
