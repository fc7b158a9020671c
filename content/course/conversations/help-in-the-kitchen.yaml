unit: cooking
title: Help in the kitchen
situation: Guests are due at six, and Hanna has noticed that your hands are empty.
opening: "Га́нна> Го́сті бу́дуть о шо́стій. Що ро́бимо споча́тку: борщ чи десе́рт? = The guests will be here at six. What shall we do first, the borshch or the dessert?"
turns:
  start:
    - say: (Споча́тку) борщ. (Я) мо́жу почи́стити й (порі́зати|нарі́зати) о́вочі.
      also:
        - (|Споча́тку) борщ.
        - <(Споча́тку|Спе́ршу) ~ борщ>. (Я) мо́жу почи́стити й (порі́зати|нарі́зати) о́вочі.
      en: The borshch first. I can peel and chop the vegetables.
      why: Both jobs have a result, so both verbs are perfective.
      response: Га́нна> До́бре, вода́ вже кипи́ть. Скі́льки в нас квасо́лі? = Good, the water is already boiling. How many beans do we have?
      next: beans
    - say: (Споча́тку) десе́рт. (Я) хо́чу спекти́ (пирі́г із ви́шнями|вишне́вий пирі́г|пирі́г із ви́шнею).
      also:
        - (|Споча́тку) десе́рт.
        - <(Споча́тку|Спе́ршу) ~ десе́рт>. (Я) хо́чу спекти́ (пирі́г із ви́шнями|вишне́вий пирі́г|пирі́г із ви́шнею).
      en: The dessert first. I want to bake a cherry pie.
      why: One whole pie takes the perfective спекти́.
      response: Га́нна> Тоді́ ввімкни́ духо́вку. Скі́льки в нас ви́шень? = Then turn on the oven. How many cherries do we have?
      next: cherries
  beans:
    - say: (|У нас) (ті́льки|лише́|) (одна́) ба́нка (квасо́лі). Це зама́ло?
      also:
        - (|У нас) (ті́льки|лише́|) (одна́) ба́нка (квасо́лі).
        - (Ті́льки|Лише́) одна́ ба́нка (квасо́лі). Цього́ (зама́ло|ма́ло)?
        - (|Є|У нас є) (ті́льки|лише́) (одна́) ба́нка квасо́лі. (Це|Цього́) (зама́ло|ма́ло|зана́дто ма́ло|на́дто ма́ло)?
      en: Only one jar of beans. Is that too little?
      why: After ба́нка, квасо́ля goes into the genitive.
      grammar: quantities
      response: Га́нна> Зама́ло, і смета́ни нема́є. Хто пі́де на база́р? = Too little, and there's no sour cream. Who will go to the market?
      next: errand
  cherries:
    - say: (|У нас) (ті́льки|лише́|) (полови́на|пів) (па́чки|паке́та), але́ (|у нас) є (|ще) полуни́ця.
      also:
        - (|У нас) (ті́льки|лише́|) (полови́на|пів) (па́чки|паке́та) (|ви́шень).
        - (|Є) (ті́льки|лише́) (полови́на|пів) (па́чки|паке́та), (але́|зате́|проте́) є (полуни́ця|полуни́ці).
      en: Only half a packet, but there are strawberries.
      why: Полови́на takes the genitive, and полуни́ця stays singular.
      grammar: quantities
      response: Га́нна> До́бре, зміша́ємо. Але́ ма́сла нема́є. Хто пі́де на база́р? = Good, we'll mix them. But there's no butter. Who will go to the market?
      next: errand
  errand:
    - say: Хай (пі́де|іде́|схо́дить) Тара́с, а я <вам ~ (допоможу́|бу́ду допомага́ти|допомага́тиму)>.
      also:
        - Хай (<(пі́де|іде́|схо́дить) ~ Тара́с>|Тара́с) (|а я вам допоможу́|а я допоможу́ вам|а я допоможу́).
        - Хай <(пі́де|іде́|схо́дить|пої́де|ї́де) ~ Тара́с>, (а|і) я (<вам ~ (допоможу́|бу́ду допомага́ти|допомага́тиму)>|бу́ду вам допомага́ти).
      en: Let Taras go, and I will help you.
      why: Хай takes the він form, пі́де.
      grammar: khai
      response: Га́нна> Пра́вильно, хай іде́. А ти скушту́й со́ус. Ну як? = Quite right, let him go. And you taste the sauce. How is it?
      next: taste
    - say: (Я) піду́. Не (хвилю́йтеся|пережива́йте), (я) (шви́дко|ско́ро) (поверну́ся|прийду́).
      also:
        - (Я|Я піду́|Піду́ я|Я мо́жу піти́).
        - (Я піду́|Піду́ я|Я сходжу́). Не (хвилю́йтеся|турбу́йтеся|пережива́йте), (я) <(шви́дко|ско́ро) ~ (поверну́ся|верну́ся)>.
      en: I will go. Don't worry, I will be back quickly.
      why: '"Don''t" takes the imperfective, here with the ви ending.'
      grammar: command-aspect
      response: Га́нна> Дя́кую. Ті́льки споча́тку скушту́й со́ус. Ну як? = Thank you. But taste the sauce first. How is it?
      next: taste
  taste:
    - say: (|Він) (ду́же) го́стрий! Не додава́йте (бі́льше) (часнику́|часни́к).
      also:
        - (|Він) (ду́же|зана́дто) го́стрий! (|Бі́льше не додава́йте часнику́.)
        - ((Це) ду́же го́стро|(Він) ду́же го́стрий|Ду́же го́стре)! (Не (додава́йте|кладі́ть) бі́льше|Бі́льше не (додава́йте|кладі́ть)) (часнику́|часни́к).
        - (Це) (ду́же|зана́дто) го́стро!
      en: It's very spicy! Don't add any more garlic.
      why: Не takes the imperfective додава́йте.
      grammar: command-aspect
      response: Га́нна> До́бре, не бу́ду. А що тобі́ покла́сти на обі́д? = All right, I won't. And what shall I give you for lunch?
      next: lunch
    - say: (Сма́чно|Смачни́й|Ду́же сма́чно), але́ (зама́ло со́лі|со́лі зама́ло|ма́ло со́лі). Дода́йте (ще) (тро́хи|тро́шки).
      also:
        - (|Сма́чно, але́|Смачни́й, але́) (зама́ло со́лі|со́лі зама́ло|ма́ло со́лі).
        - (Сма́чно|Смачни́й), але́ <(зама́ло|ма́ло|зана́дто ма́ло|на́дто ма́ло) ~ со́лі>. Дода́йте (ще (тро́хи|тро́шки)|(тро́хи|тро́шки) бі́льше).
      en: Tasty, but there is too little salt. Add a little more.
      why: Зама́ло takes the genitive, and one addition is the perfective дода́йте.
      grammar: quantities
      response: Га́нна> У те́бе до́брий смак! А що тобі́ покла́сти на обі́д? = You have good taste! And what shall I give you for lunch?
      next: lunch
  lunch:
    - say: (Покладі́ть|Да́йте|) (мені́) (котле́ту|одну́ котле́ту) й (тро́хи|тро́шки) ка́ші(, будь ла́ска).
      also:
        - <(Покладі́ть|Да́йте) (мені́) ~ будь ла́ска> котле́ту й (тро́хи|тро́шки) ка́ші.
      en: Give me a meat patty and a little cooked grain, please.
      why: Тро́хи takes the genitive, ка́ші.
      grammar: quantities
      response: Га́нна> Ось тобі́ три котле́ти. Одна́ — це не обі́д. = Here are three patties. One is not a lunch.
      ending: You asked for one patty, and ate three.
    - say: Нічо́го не кладі́ть, (про́сто|ті́льки|лише́|кра́ще) нали́йте (мені́) (компо́ту|компо́т|тро́хи компо́ту).
      also:
        - (Нічо́го|Не кладі́ть нічо́го|Нічо́го не тре́ба), (|про́сто|ті́льки|лише́) нали́йте (мені́) (компо́ту|компо́т).
        - (Нічо́го (мені́) не (кладі́ть|дава́йте)|Не (кладі́ть|дава́йте) (мені́) нічо́го), (про́сто|ті́льки|лише́) нали́йте (мені́) (компо́ту|компо́т|тро́хи компо́ту).
      en: Don't give me anything, just pour me some kompot.
      why: The "don't" is imperfective, and the request is perfective.
      grammar: command-aspect
      response: Га́нна> Ось компо́т. А до ньо́го — голубці́. = Here is your kompot. And holubtsi to go with it.
      ending: You asked for a drink, and got a lunch with it.
