unit: health
title: Seeing the doctor
situation: You feel unwell and have come to the clinic. The doctor calls you in.
opening: Лі́карка> Захо́дьте, сіда́йте. Що у вас боли́ть? = Come in, sit down. Where does it hurt?
turns:
  pain:
    - say: (|До́брий день!) (Я пога́но почува́юся.|) (У ме́не) (боля́ть|боли́ть) (го́рло й голова́|голова́ й го́рло).
      also:
        - (|До́брий день!) (|У ме́не) (го́рло й голова́|голова́ й го́рло) (|боля́ть).
        - (|До́брий день!) (|У ме́не) <боли́ть ~ (го́рло|голова́)>.
      en: I feel unwell. My throat and my head hurt.
      why: What hurts is the subject, and you are у ме́не.
      response: Лі́карка> А температу́ра у вас ^є? = And do you have a temperature?
      next: fever
    - say: (|До́брий день!) (Я) (впав/впа́ла) на ву́лиці, (і тепе́р|і|тепе́р|) (у ме́не) (ду́же) боли́ть нога́.
      also:
        - (|До́брий день!) (|(|Я) (впав/впа́ла) (|на ву́лиці), (|і|тепе́р|і тепе́р)) (|у ме́не) нога́ (|ду́же) боли́ть.
        - (|У ме́не) (|ду́же) боли́ть нога́.
        - Нога́.
      en: I fell in the street, and now my leg hurts a lot.
      why: A man says впав and a woman впа́ла.
      response: Лі́карка> Коли́ вона́ почала́ болі́ти? Ви ^мо́жете ходи́ти? = When did it start to hurt? Can you walk?
      next: leg
  fever:
    - say: (Так,) (уночі́|) (в ме́не) (була́ температу́ра|було́|була́|) три́дцять ві́сім (|гра́дусів).
      also:
        - (Так|Є|Так, є)(|, три́дцять ві́сім).
      en: Yes, in the night I had a temperature of thirty-eight.
      why: Була́ agrees with the feminine температу́ра.
      response: Лі́карка> Відкри́йте рот. Так, го́рло черво́не. У вас ^є алергі́я на лі́ки? = Open your mouth. Yes, your throat is red. Are you allergic to any medicine?
      next: allergy
    - say: (Ні,) (температу́ри (нема́є|нема́)|нема́є температу́ри|нема́є), але́ (в ме́не|в ме́не є|є) (си́льний) ка́шель.
      also:
        - (Ні|Нема́є|Ні, нема́є)(|, ті́льки ка́шель|, але́ ка́шляю).
      en: No, I have no temperature, but I have a bad cough.
      why: After нема́є, температу́ра becomes температу́ри.
      response: Лі́карка> До́бре. А ка́шель я чу́ю. У вас ^є алергі́я на лі́ки? = Good. But I can hear the cough. Are you allergic to any medicine?
      next: allergy
  leg:
    - say: (|Це було́|Це ста́лося) учо́ра (вве́чері). (Я) (мо́жу ходи́ти|ходи́ти мо́жу), але́ (ті́льки|ду́же|) пові́льно.
      also:
        - Учо́ра (|вве́чері). (Мо́жу|Ходи́ти мо́жу|Ходжу́)(|, але́ пові́льно).
      en: Yesterday evening. I can walk, but only slowly.
      why: Ходи́ти is walking in general, with no one direction.
      response: Лі́карка> Покажі́ть но́гу. Так, це тра́вма. У вас ^є алергі́я на лі́ки? = Show me your leg. Yes, it's an injury. Are you allergic to any medicine?
      next: allergy
  allergy:
    - say: (Ні,) ((у ме́не) нема́є алергі́ї (на лі́ки)|алергі́ї (на лі́ки) (у ме́не) нема́є|у ме́не алергі́ї (на лі́ки) нема́є).
      also:
        - Ні(|, нема́є).
        - Нема́є.
      en: No, I have no allergy to medicines.
      why: After нема́є, алергі́я becomes алергі́ї.
      response: Лі́карка> До́бре. Тоді́ прийма́йте ці табле́тки. = Good. Then take these tablets.
      next: tablets
    - say: (На лі́ки (нема́є|ні), але́|Ні, але́|) (в ме́не (є)|є|) алергі́я на мед.
      also:
        - (Ні,) (ті́льки|лише́) (алергі́я) на мед.
      en: Not to medicines, but I have an allergy to honey.
      why: Алергі́я на takes the accusative.
      response: Лі́карка> Тоді́ ось табле́тки без ме́ду. = Then here are some tablets without honey.
      next: tablets
  tablets:
    - say: (|А|Скажі́ть, будь ла́ска,) скі́льки разі́в на день (тре́ба їх|їх тре́ба|мені́ їх|тре́ба|їх|) (прийма́ти|пи́ти)?
      also:
        - (|А) скі́льки разі́в на день?
      en: How many times a day do I need to take them?
      why: After скі́льки, раз becomes разі́в.
      response: Лі́карка> Три ра́зи на день. І відпочива́йте вдо́ма. = Three times a day. And rest at home.
      next: rest
    - say: (|А) ((Їх тре́ба|Тре́ба їх|Їх|Тре́ба|Мені́ їх|) (прийма́ти|пи́ти)|) (до чи пі́сля (сніда́нку|ї́жі)|(до (сніда́нку|ї́жі)|пе́ред сніда́нком) чи пі́сля)?
      en: Do I need to take them before or after breakfast?
      why: Both до and пі́сля take the genitive.
      response: Лі́карка> Пі́сля сніда́нку. Чу́єте? Це триво́га. = After breakfast. Do you hear that? It's an air-raid alert.
      next: alert
  rest:
    - say: (|А) (^Мо́жна мені́|Чи мо́жна мені́|Я мо́жу|Мені́ мо́жна|Мо́жна) (за́втра (піти́|йти) на робо́ту|(піти́|йти) на робо́ту за́втра|(піти́|йти) за́втра на робо́ту|за́втра працюва́ти)?
      also:
        - (|А) (за́втра на робо́ту мо́жна|на робо́ту за́втра мо́жна|мо́жна за́втра на робо́ту)?
      en: May I go to work tomorrow?
      why: "Мо́жна takes the dative: мені́."
      response: Лі́карка> Ні, відпочива́йте три дні. Оду́жуйте! = No, rest for three days. Get well soon!
      next: bye
    - say: (До́бре,|Гара́зд,|) ((я) бу́ду відпочива́ти (|вдо́ма).|) (А) де (|тут) (мо́жна купи́ти (ці) (лі́ки|табле́тки)|апте́ка)?
      en: All right, I'll rest. And where can I buy this medicine?
      why: Лі́ки is always plural, so it takes ці.
      response: Лі́карка> Апте́ка на пе́ршому по́версі. Оду́жуйте! = The pharmacy is on the first floor (at street level). Get well soon!
      next: bye
  alert:
    - say: (Так, чу́ю.|Чу́ю.|Так.|) (Скажі́ть, будь ла́ска,|Скажі́ть,|А|) де (тут|у вас|у поліклі́ніці|) укриття́?
      also:
        - (|Так.|Чу́ю.) (|А) укриття́ де?
      en: Yes, I hear it. Tell me, please, where is the shelter here?
      why: Де тут укриття́ is the one question to know in an alert.
      response: Лі́карка> Ході́мо зі мно́ю вниз схо́дами. Ось, тут ви в безпе́ці. = Come with me down the stairs. There, you're safe here.
      next: bye
  bye:
    - say: (Ду́же) дя́кую (вам) (за все|за допомо́гу|)! (Бережі́ть себе́|До поба́чення)!
      also:
        - (Ду́же) дя́кую (вам) (|за допомо́гу)!
      en: Thank you very much for everything! Take care!
      why: Бережі́ть себе́ is literally "guard yourself".
      response: Лі́карка> І ви бережі́ть себе́! = You take care too!
      ending: You told a doctor what was wrong, and understood her advice.
