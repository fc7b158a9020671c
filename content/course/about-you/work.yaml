title: Work
order: 7
prompt: What do you do?
questions:
  job:
    after: what-do-you-do
    ask: Чим ви займа́єтеся? = What do you do?
    grammar: no-to-be
    why: Say я and then what you are, with no word for "am" or "a". A man and a woman each have their own word.
    extra: [ви]
options:
  student:
    label: Student
    job: (Я) (студе́нт/студе́нтка). = I am a student.
  retired:
    label: Retired
    job:
      say: (Я) (на пе́нсії|(пенсіоне́р/пенсіоне́рка)). = I am retired.
      why: На пе́нсії is "on a pension", the same for a man and a woman.
  looking:
    label: Looking for work
    job:
      say: (Я) (|за́раз) шука́ю робо́ту. = I am looking for work.
      why: Шука́ти needs no word for "for". Робо́та is its object, so it becomes робо́ту.
  parent:
    label: Bringing up children
    job:
      say: (Я) вихо́вую діте́й. = I am bringing up children.
      why: The children are the object, so ді́ти becomes діте́й.
  business:
    label: My own business
    job:
      say: У ме́не (|є) (вла́сний|свій|свій вла́сний) бі́знес. = I have my own business.
      why: У ме́не, "by me", says what you have. Бі́знес is masculine, so "own" is вла́сний.
  accountant:
    label: Accountant
    job: (Я) ((бухга́лтер|працю́ю бухга́лтером)/(бухга́лтерка|працю́ю бухга́лтеркою|бухга́лтер|працю́ю бухга́лтером)). = I am an accountant.
  architect:
    label: Architect
    job: (Я) ((архіте́ктор|працю́ю архіте́ктором)/(архіте́кторка|працю́ю архіте́кторкою|архіте́ктор|працю́ю архіте́ктором)). = I am an architect.
  artist:
    label: Artist
    job: (Я) ((худо́жник|працю́ю худо́жником)/(худо́жниця|працю́ю худо́жницею|худо́жник|працю́ю худо́жником)). = I am an artist.
  builder:
    label: Builder
    job: (Я) ((будіве́льник|працю́ю будіве́льником)/(будіве́льниця|працю́ю будіве́льницею|будіве́льник|працю́ю будіве́льником)). = I am a builder.
  civil-servant:
    label: Civil servant
    job: (Я) ((держслужбо́вець|працю́ю держслужбо́вцем)/(держслужбо́виця|працю́ю держслужбо́вицею|держслужбо́вець|працю́ю держслужбо́вцем)). = I am a civil servant.
  cook:
    label: Cook
    job: (Я) ((ку́хар|працю́ю ку́харем)/(куха́рка|працю́ю куха́ркою|ку́хар|працю́ю ку́харем)). = I am a cook.
  designer:
    label: Designer
    job: (Я) ((диза́йнер|працю́ю диза́йнером)/(диза́йнерка|працю́ю диза́йнеркою|диза́йнер|працю́ю диза́йнером)). = I am a designer.
  doctor:
    label: Doctor
    job: (Я) ((лі́кар|працю́ю лі́карем)/(лі́карка|працю́ю лі́каркою|лі́кар|працю́ю лі́карем)). = I am a doctor.
  driver:
    label: Driver
    job: (Я) ((воді́й|працю́ю водіє́м)/(воді́йка|працю́ю воді́йкою|воді́й|працю́ю водіє́м)). = I am a driver.
  electrician:
    label: Electrician
    job:
      say: (Я) (еле́ктрик|працю́ю еле́ктриком). = I am an electrician.
      why: Men and women alike usually say еле́ктрик. No word for "am" or "an" is needed.
  engineer:
    label: Engineer
    job: (Я) ((інжене́р|працю́ю інжене́ром)/(інжене́рка|працю́ю інжене́ркою|інжене́р|працю́ю інжене́ром)). = I am an engineer.
  farmer:
    label: Farmer
    job: (Я) ((фе́рмер|працю́ю фе́рмером)/(фе́рмерка|працю́ю фе́рмеркою|фе́рмер|працю́ю фе́рмером)). = I am a farmer.
  hairdresser:
    label: Hairdresser
    job: (Я) ((перука́р|працю́ю перукаре́м)/(перука́рка|працю́ю перука́ркою|перука́р|працю́ю перукаре́м)). = I am a hairdresser.
  journalist:
    label: Journalist
    job: (Я) ((журналі́ст|працю́ю журналі́стом)/(журналі́стка|працю́ю журналі́сткою|журналі́ст|працю́ю журналі́стом)). = I am a journalist.
  lawyer:
    label: Lawyer
    job: (Я) ((юри́ст|працю́ю юри́стом)/(юри́стка|працю́ю юри́сткою|юри́ст|працю́ю юри́стом)). = I am a lawyer.
  lecturer:
    label: Lecturer
    job: (Я) ((виклада́ч|працю́ю викладаче́м)/(виклада́чка|працю́ю виклада́чкою|виклада́ч|працю́ю викладаче́м)). = I am a lecturer.
  manager:
    label: Manager
    job: (Я) ((ме́неджер|працю́ю ме́неджером)/(ме́неджерка|працю́ю ме́неджеркою|ме́неджер|працю́ю ме́неджером)). = I am a manager.
  mechanic:
    label: Mechanic
    job:
      say: (Я) (меха́нік|працю́ю меха́ніком). = I am a mechanic.
      why: Men and women alike usually say меха́нік. No word for "am" or "a" is needed.
  musician:
    label: Musician
    job: (Я) ((музика́нт|працю́ю музика́нтом)/(музика́нтка|працю́ю музика́нткою|музика́нт|працю́ю музика́нтом)). = I am a musician.
  nurse:
    label: Nurse
    job: (Я) ((медбра́т|працю́ю медбра́том)/(медсестра́|працю́ю медсестро́ю)). = I am a nurse.
  pharmacist:
    label: Pharmacist
    job: (Я) ((фармаце́вт|працю́ю фармаце́втом)/(фармаце́втка|працю́ю фармаце́вткою|фармаце́вт|працю́ю фармаце́втом)). = I am a pharmacist.
  programmer:
    label: Programmer
    job: (Я) ((програмі́ст|працю́ю програмі́стом)/(програмі́стка|працю́ю програмі́сткою|програмі́ст|працю́ю програмі́стом)). = I am a programmer.
  psychologist:
    label: Psychologist
    job: (Я) ((психо́лог|працю́ю психо́логом)/(психологи́ня|працю́ю психологи́нею|психо́лог|працю́ю психо́логом)). = I am a psychologist.
  scientist:
    label: Scientist
    job: (Я) ((науко́вець|працю́ю науко́вцем)/(науко́виця|працю́ю науко́вицею|науко́вець|працю́ю науко́вцем)). = I am a scientist.
  shop-assistant:
    label: Shop assistant
    job: (Я) ((продаве́ць|працю́ю продавце́м)/(продавчи́ня|працю́ю продавчи́нею|продаве́ць|працю́ю продавце́м)). = I am a shop assistant.
  teacher:
    label: Teacher
    job: (Я) ((вчи́тель|працю́ю вчи́телем)/(вчи́телька|працю́ю вчи́телькою|вчи́тель|працю́ю вчи́телем)). = I am a teacher.
  translator:
    label: Translator
    job: (Я) ((переклада́ч|працю́ю перекладаче́м)/(переклада́чка|працю́ю переклада́чкою|переклада́ч|працю́ю перекладаче́м)). = I am a translator.
  volunteer:
    label: Volunteer
    job: (Я) ((волонте́р|працю́ю волонте́ром)/(волонте́рка|працю́ю волонте́ркою|волонте́р|працю́ю волонте́ром)). = I am a volunteer.
  waiter:
    label: Waiter or waitress
    job: (Я) ((офіціа́нт|працю́ю офіціа́нтом)/(офіціа́нтка|працю́ю офіціа́нткою)). = I am a (waiter/waitress).
  writer:
    label: Writer
    job: (Я) (письме́нник/(письме́нниця|письме́нник)). = I am a writer.
  office:
    label: In an office
    job:
      say: (Я) працю́ю в о́фісі. = I work in an office.
      why: After в or у, "in", the place goes into the locative.
  bank:
    label: In a bank
    job:
      say: (Я) працю́ю в ба́нку. = I work in a bank.
      why: After в or у, "in", the place goes into the locative.
  hospital:
    label: In a hospital
    job:
      say: (Я) працю́ю в ліка́рні. = I work in a hospital.
      why: After в or у, "in", the place goes into the locative.
  police:
    label: In the police
    job:
      say: (Я) (працю́ю|служу́) в полі́ції. = I work for the police.
      why: After в or у, "in", the place goes into the locative.
  army:
    label: In the army
    job:
      say: (Я) служу́ в а́рмії. = I serve in the army.
      why: After в or у, "in", the place goes into the locative.
