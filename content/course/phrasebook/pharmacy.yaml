title: Pharmacy and doctor
group: urgent
order: 3
summary: Say what hurts, and get the right medicine.
advice: |
  A pharmacy is an **апте́ка**. Brand names differ, so show the packet or the name of the active ingredient. Antibiotics and many other medicines need a prescription. Ask to have the dose written down: the replies here are examples of what you may hear, and not medical advice. If it cannot wait, call **103**.
phrases:
  nearest-pharmacy:
    say: Де найбли́жча апте́ка? = Where is the nearest pharmacy?
    replies:
      - За ро́гом. = Round the corner.
      - Че́рез доро́гу. = Across the road.
  night-pharmacy:
    say: Тут ^є цілодобова́ апте́ка? = Is there a 24-hour pharmacy here?
    replies:
      - Так, у це́нтрі. = Yes, in the centre.
      - На жаль, нема́є. = Sorry, there isn't one.
  this-medicine:
    say: У вас ^є ці лі́ки? = Do you have this medicine?
    replies:
      - Так, є. = Yes, we do.
      - Є ана́лог. = We have an equivalent.
      - У вас ^є реце́пт? = Do you have a prescription?
  same-ingredient:
    say: Тут ^така́ са́ма ді́юча речовина́? = Does this have the same active ingredient?
    replies:
      - Так, така́ са́ма. = Yes, the same.
      - Так, але́ до́за і́нша. = Yes, but the dose is different.
  need-prescription:
    say: ^Потрі́бен реце́пт? = Do I need a prescription?
    replies:
      - Так, ті́льки за реце́птом. = Yes, it's prescription only.
      - Ні, це без реце́пта. = No, it's sold without one.
  painkiller:
    say: Мені́ потрі́бне знебо́лювальне. = I need a painkiller.
    replies:
      - Що у вас боли́ть? = What hurts?
      - Парацетамо́л чи ібупрофе́н? = Paracetamol or ibuprofen?
  for-a-cold:
    say: У вас ^є щось від засту́ди? = Do you have something for a cold?
    replies:
      - Температу́ра ^є? = Do you have a fever?
      - Для доро́слого чи для дити́ни? = For an adult or a child?
  for-a-cough:
    say: Да́йте, будь ла́ска, щось від ка́шлю. = Something for a cough, please.
    replies:
      - Ка́шель сухи́й чи воло́гий? = Is the cough dry or chesty?
  for-an-allergy:
    say: Да́йте, будь ла́ска, щось від алергі́ї. = Something for an allergy, please.
    replies:
      - Для доро́слого чи для дити́ни? = For an adult or a child?
  plasters: Мені́ потрі́бні пла́стир і бинт. = I need a plaster and a bandage.
  sanitary-pads: Мені́ потрі́бні прокла́дки. = I need sanitary pads.
  condoms: Мені́ потрі́бні презервати́ви. = I need condoms.
  headache: У ме́не боли́ть голова́. = I have a headache.
  sore-throat: У ме́не боли́ть го́рло. = I have a sore throat.
  stomach-ache:
    say: У ме́не боли́ть живі́т. = I have a stomach ache.
    replies:
      - Як давно́? = For how long?
  toothache:
    say: У ме́не боли́ть зуб. = I have toothache.
    replies:
      - Вам тре́ба до стомато́лога. = You need to see a dentist.
  hurts-here: Боли́ть ось тут. = It hurts right here.
  fever:
    say: У ме́не висо́ка температу́ра. = I have a high fever.
    replies:
      - Як давно́? = For how long?
      - Вам тре́ба до лі́каря. = You need to see a doctor.
  child-fever:
    say: У дити́ни температу́ра. = My child has a fever.
    replies:
      - Скі́льки дити́ні рокі́в? = How old is the child?
      - Яка́ вага́ дити́ни? = How much does the child weigh?
  nausea: Мене́ ну́дить. = I feel nauseous.
  diarrhoea: У ме́не діаре́я. = I have diarrhoea.
  dizzy: У ме́не па́морочиться в голові́. = I feel dizzy.
  since-yesterday: Це почало́ся вчо́ра. = It started yesterday.
  dog-bite:
    say: Мене́ вкуси́в соба́ка. = A dog has bitten me.
    note: Ukraine has rabies. Wash the wound with soap and water for 15 minutes, and see a doctor at once.
    replies:
      - Вам тре́ба до лі́каря. = You need to see a doctor.
  penicillin-allergy: У ме́не алергі́я на пеніцилі́н. = I am allergic to penicillin.
  diabetes: У ме́не діабе́т. Мені́ потрі́бен інсулі́н. = I have diabetes. I need insulin.
  asthma: У ме́не а́стма. Мені́ потрі́бен інгаля́тор. = I have asthma. I need an inhaler.
  epilepsy: У ме́не епіле́псія. = I have epilepsy.
  blood-pressure: У ме́не висо́кий тиск. = I have high blood pressure.
  pregnant:
    say: f> Я вагі́тна. = I am pregnant.
    replies:
      - Яки́й те́рмін? = How far along are you?
  i-take-this: Я прийма́ю ці лі́ки. = I take this medicine.
  how-to-take:
    say: Як це прийма́ти? = How do I take this?
    replies:
      - Раз на день. = Once a day.
      - Дві́чі на день, пі́сля ї́жі. = Twice a day, after food.
      - Три́чі на день, пе́ред ї́жею. = Three times a day, before food.
  write-the-dose: Напиші́ть, будь ла́ска, дозува́ння. = Please write down the dose.
  safe-for-children:
    say: Це ^мо́жна дава́ти ді́тям? = Can this be given to children?
    replies:
      - Ні, ті́льки доро́слим. = No, only to adults.
      - Скі́льки дити́ні рокі́в? = How old is the child?
  see-a-doctor:
    say: Я хо́чу записа́тися до лі́каря. = I'd like an appointment with a doctor.
    replies:
      - Що вас турбу́є? = What is troubling you?
      - У вас ^є страхо́вка? = Do you have insurance?
announcements:
  any-allergies: У вас ^є алергі́я на лі́ки? = Are you allergic to any medicine?
  which-medicines: Які́ лі́ки ви прийма́єте? = What medicines do you take?
  breathe-deeply: Ди́хайте гли́боко. = Breathe deeply.
