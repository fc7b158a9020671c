pryvit:
  uk: приві́т
  pos: interjection
  en: [hi, hello (informal)]
  example: Приві́т! Це я. = Hi! It's me.
  note: For friends, family and children. Greet anyone else with до́брий день.
dobryi-den:
  uk: до́брий день
  pos: phrase
  en: [good afternoon, hello (polite)]
  example: До́брий день! Це по́шта? = Hello! Is this the post office?
  note: The safe hello for anyone, from late morning until evening.
dobroho-ranku:
  uk: до́брого ра́нку
  pos: phrase
  en: [good morning]
  example: До́брого ра́нку! Ось ка́ва. = Good morning! Here is your coffee.
  moreExamples:
    - Приві́т! — До́брого ра́нку! Ось чай. = Hi! — Good morning! Here is some tea.
dobryi-vechir:
  uk: до́брий ве́чір
  pos: phrase
  en: [good evening]
  example: До́брий ве́чір! Ось меню́. = Good evening! Here is the menu.
  moreExamples:
    - До́брий день! Ні, до́брий ве́чір! = Good afternoon! No, good evening!
do-pobachennia:
  uk: до поба́чення
  pos: phrase
  en: [goodbye]
  example: Дя́кую, до поба́чення! = Thank you, goodbye!
  moreExamples:
    - До поба́чення й на добра́ніч! = Goodbye and good night!
  note: Polite and right for anyone. Hold the double н a little longer.
pa-pa:
  uk: па-па́
  pos: interjection
  en: [bye, bye-bye]
  example: Па-па́! До зу́стрічі! = Bye! See you!
  moreExamples:
    - Па-па́! — До поба́чення, до зу́стрічі! = Bye-bye! — Goodbye, see you!
  note: Only for people close to you. It has nothing to do with Dad, who is та́то.
na-dobranich:
  uk: на добра́ніч
  pos: phrase
  en: [good night]
  example: Вже пі́зно. На добра́ніч! = It's late. Good night!
  note: A goodbye before bed, never a hello.
do-zustrichi:
  uk: до зу́стрічі
  pos: phrase
  en: [see you, see you later]
  example: Ось метро́. До зу́стрічі! = Here is the metro. See you!
  note: For anyone you expect to meet again.
ty:
  uk: ти
  pos: pronoun
  en: [you (informal)]
  cases: ти, тебе́|+те́бе, тобі́, тебе́|+те́бе, тобо́ю, тобі́
  example: Де ти? = Where are you?
  note: For one friend, relative or child.
vy:
  uk: ви
  pos: pronoun
  en: [you (polite or plural)]
  cases: ви, вас, вам, вас, ва́ми, вас
  example: Ви тут? = Are you here?
  note: For a stranger or someone older, and for any two or more people.
yak:
  uk: як
  pos: adverb
  en: [how, as, like]
  example: Як ма́ма? = How is your mum?
yak-spravy:
  uk: як спра́ви
  pos: phrase
  en: ["how are things?", "how are you?"]
  example: Приві́т! Як спра́ви? = Hi! How are things?
  moreExamples:
    - Як спра́ви? — Дя́кую, чудо́во! = How are things? — Great, thank you!
  note: A real question, for people you know.
dobre:
  uk: до́бре
  pos: adverb
  en: [well, fine, good, OK]
  example: Дя́кую, до́бре. = Fine, thank you.
diakuvaty:
  uk: дя́кувати
  pos: verb
  aspect: imperfective
  governs: [dat]
  partner: podiakuvaty
  en: [to thank]
  present: дя́кую, дя́куєш, дя́кує, дя́куємо, дя́куєте, дя́кують
  past: дя́кував, дя́кувала, дя́кувало, дя́кували
  imperative: дя́куй, дя́куймо, дя́куйте
  example: Дя́кую, чудо́во! = Great, thank you!
  note: The form you need is дя́кую, "I thank", which is how you say "thank you".
chudovo:
  uk: чудо́во
  pos: adverb
  en: [great, wonderfully]
  example: Тут чудо́во! = It's wonderful here!
pohano:
  uk: пога́но
  pos: adverb
  en: [badly, bad]
  example: Це пога́но. = That is bad.
  moreExamples:
    - Пога́но. А ти як? = Bad. And how are you? (informal)
tezh:
  uk: теж
  pos: adverb
  en: [too, also]
  example: Я теж тут. = I am here too.
  note: "Usually comes straight after the person it adds: я теж, \"me too\"."
bud-laska:
  uk: будь ла́ска
  pos: phrase
  en: [please, you're welcome, here you are]
  example: Чай, будь ла́ска. = Tea, please.
  note: Also the answer to дя́кую, and what you say as you hand something over.
vybachyty:
  uk: ви́бачити
  pos: verb
  aspect: perfective
  governs: [dat, acc]
  partner: vybachaty
  en: [to forgive, to excuse]
  future: ви́бачу, ви́бачиш, ви́бачить, ви́бачимо, ви́бачите, ви́бачать
  past: ви́бачив, ви́бачила, ви́бачило, ви́бачили
  imperative: ви́бач, ви́бачмо, ви́бачте
  example: Ви́бачте, де метро́? = Excuse me, where is the metro?
  note: For "sorry", say ви́бач to someone you call ти and ви́бачте to someone you call ви.
pereproshuiu:
  uk: перепро́шую
  pos: interjection
  en: [excuse me, I beg your pardon]
  example: Перепро́шую, де ви́хід? = Excuse me, where is the exit?
  moreExamples:
    - Перепро́шую, ^мо́жна меню́? — Звича́йно! = Excuse me, could I have the menu? — Of course!
  note: A courteous way to get attention or get past. It is the same with ти and ви.
duzhe:
  uk: ду́же
  pos: adverb
  en: [very, very much]
  example: Ду́же дя́кую! = Thank you very much!
nichoho:
  uk: нічо́го
  pos: pronoun
  indeclinable: true
  en: [nothing, never mind, that's all right]
  example: Ви́бачте! — Нічо́го. = Sorry! — That's all right.
  moreExamples:
    - Ви́бачте, будь ла́ска! — Нічо́го. = Please forgive me! — Never mind.
  note: On its own it is the usual answer to an apology.
mozhna:
  uk: мо́жна
  pos: adverb
  en: ["may I?", one may, it is allowed]
  example: Мо́жна меню́? = May I have the menu?
  note: With a rising voice it asks permission. With a falling one it gives it.
zvychaino:
  uk: звича́йно
  pos: adverb
  en: [of course, certainly]
  example: Звича́йно, мо́жна. = Of course you may.
harazd:
  uk: гара́зд
  pos: adverb
  en: [all right, OK, agreed]
  example: Гара́зд, до зу́стрічі! = All right, see you!
  moreExamples:
    - Гара́зд, ка́ва. Ду́же дя́кую! = All right, coffee. Thank you very much!
allo:
  uk: алло́
  pos: interjection
  en: [hello (on the phone)]
  example: Алло́! Хто це? = Hello! Who is this?
  moreExamples:
    - Алло́! Ви за́раз удо́ма? = Hello! Are you at home right now? (polite)
  note: Only on the phone or an intercom.
my:
  uk: ми
  pos: pronoun
  en: [we]
  cases: ми, нас, нам, нас, на́ми, нас
  example: Ми тут. = We are here.
  note: It sounds a little like "me", but it means "we".
vony:
  uk: вони́
  pos: pronoun
  en: [they]
  cases: вони́, їх|+них, їм, їх|+них, ни́ми, них
  example: Де вони́? = Where are they?
vdoma:
  uk: вдо́ма
  pos: adverb
  twins: [удо́ма, до́ма]
  en: [at home]
  example: Ма́ма вдо́ма. = Mum is at home.
  note: "After a consonant it is often удо́ма, which is easier to say: він удо́ма."
vzhe:
  uk: вже
  pos: adverb
  twins: [уже́]
  en: [already, by now]
  example: Ми вже тут. = We are already here.
  note: "After a consonant it is often уже́: він уже́ тут."
shche:
  uk: ще
  pos: adverb
  en: [still, yet, more]
  example: Я ще вдо́ма. = I am still at home.
  note: Ще ні is the short answer "not yet".
zaraz:
  uk: за́раз
  pos: adverb
  en: [now, right now, in a moment]
  example: Де ти за́раз? = Where are you now?
  note: Called out on its own, it means "just a moment".
rano:
  uk: ра́но
  pos: adverb
  en: [early]
  example: Ще ра́но. = It's still early.
pizno:
  uk: пі́зно
  pos: adverb
  en: [late]
  example: Вже ду́же пі́зно. = It's already very late.
  moreExamples:
    - Вже пі́зно, а вони́ ще там. = It is already late, and they are still there.
rozumity:
  uk: розумі́ти
  pos: verb
  aspect: imperfective
  partner: zrozumity
  governs: [acc]
  en: [to understand]
  present: розумі́ю, розумі́єш, розумі́є, розумі́ємо, розумі́єте, розумі́ють
  past: розумі́в, розумі́ла, розумі́ло, розумі́ли
  imperative: розумі́й, розумі́ймо, розумі́йте
  example: Ви́бачте, я не розумі́ю. = Sorry, I don't understand.
  note: "\"I understand\" is я розумі́ю."
povtoryty:
  uk: повтори́ти
  pos: verb
  aspect: perfective
  governs: [acc]
  partner: povtoriuvaty
  en: [to repeat, to say again]
  future: повторю́, повто́риш, повто́рить, повто́римо, повто́рите, повто́рять
  past: повтори́в, повтори́ла, повтори́ло, повтори́ли
  imperative: повтори́, повторі́мо, повторі́ть
  example: Повторі́ть, будь ла́ска. = Please say that again.
  note: Ask with повторі́ть, or повтори́ if you call the person ти.
povilno:
  uk: пові́льно
  pos: adverb
  en: [slowly]
  example: Повторі́ть пові́льно, будь ла́ска. = Please repeat that slowly.
hovoryty:
  uk: говори́ти
  pos: verb
  aspect: imperfective
  governs: [acc, dat]
  partner: pohovoryty
  en: [to speak, to say]
  present: говорю́, гово́риш, гово́рить, гово́римо, гово́рите, гово́рять
  past: говори́в, говори́ла, говори́ло, говори́ли
  imperative: говори́, говорі́мо, говорі́ть
  example: Я тро́хи говорю́ украї́нською. = I speak a little Ukrainian.
  note: "The stress moves: я говорю́, but ви гово́рите."
znaty:
  uk: зна́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to know]
  present: зна́ю, зна́єш, зна́є, зна́ємо, зна́єте, зна́ють
  past: знав, зна́ла, зна́ло, зна́ли
  imperative: знай, зна́ймо, зна́йте
  example: Я не зна́ю, де він. = I don't know where he is.
  note: "\"I know\" is я зна́ю."
oznachaty:
  uk: означа́ти
  pos: verb
  aspect: imperfective
  governs: [acc]
  en: [to mean]
  present: означа́ю, означа́єш, означа́є, означа́ємо, означа́єте, означа́ють
  past: означа́в, означа́ла, означа́ло, означа́ли
  example: Що означа́є це сло́во? = What does this word mean?
  moreExamples:
    - Я не зна́ю, що це означа́є. = I don't know what this means.
  note: For what a word or sign means, not for what a person means.
ukrainskoiu:
  uk: украї́нською
  pos: adverb
  en: [in Ukrainian]
  example: Як це украї́нською? = What is this in Ukrainian?
  note: The "in" is built into the ending. Languages take no capital letter.
anhliiskoiu:
  uk: англі́йською
  pos: adverb
  en: [in English]
  example: Ви ^гово́рите англі́йською? = Do you speak English?
  moreExamples:
    - Я не розумі́ю, повторі́ть англі́йською, будь ла́ска. = I don't understand, please repeat that in English.
    - Ви ^гово́рите англі́йською? — Так, тро́хи. = Do you speak English? — Yes, a little.
trokhy:
  uk: тро́хи
  pos: adverb
  governs: [gen]
  en: [a little, a bit]
  example: Я тро́хи розумі́ю. = I understand a little.
dopomohty:
  uk: допомогти́
  pos: verb
  aspect: perfective
  partner: dopomahaty
  governs: [dat]
  en: [to help (once), to give a hand]
  future: допоможу́, допомо́жеш, допомо́же, допомо́жемо, допомо́жете, допомо́жуть
  past: допомі́г, допомогла́, допомогло́, допомогли́
  imperative: допоможи́, допоможі́мо, допоможі́ть
  example: Допоможі́ть, будь ла́ска! = Help me, please!
  moreExamples:
    - Ви ^мо́жете мені́ допомогти́? = Can you help me?
vyklykaty:
  uk: ви́кликати
  pos: verb
  aspect: perfective
  governs: [acc]
  en: [to send for, to call (to come)]
  future: ви́кличу, ви́кличеш, ви́кличе, ви́кличемо, ви́кличете, ви́кличуть
  past: ви́кликав, ви́кликала, ви́кликало, ви́кликали
  imperative: ви́клич, ви́кличмо, ви́кличте
  example: Ви́кличте полі́цію! = Call the police!
  moreExamples:
    - Тре́ба ви́кликати таксі́. = We need to call a taxi.
  note: For calling someone to come, such as a doctor, the police or a taxi.
politsiia:
  uk: полі́ція
  pos: noun
  gender: f
  en: [police]
  sg: полі́ція, полі́ції, полі́ції, полі́цію, полі́цією, полі́ції, полі́ціє
  example: Полі́ція вже тут. = The police are already here.
  moreExamples:
    - Тут небезпе́чно, тре́ба ви́кликати полі́цію. = It is dangerous here, we need to call the police.
  note: Singular in Ukrainian. Dial 102.
shvydka-dopomoha:
  uk: швидка́ допомо́га
  pos: noun
  gender: f
  en: [ambulance]
  sg: швидка́ допомо́га, швидко́ї допомо́ги, швидкі́й допомо́зі, швидку́ допомо́гу, швидко́ю допомо́гою, швидкі́й допомо́зі, швидка́ допомо́го
  example: Ви́кличте швидку́ допомо́гу! = Call an ambulance!
  moreExamples:
    - Бабу́ся впа́ла, ви́кличте швидку́ допомо́гу! = Grandma has fallen, call an ambulance!
  note: Literally "fast help", often cut to швидка́. Dial 103, or 112 for any emergency.
oberezhno:
  uk: обере́жно
  pos: adverb
  en: [carefully, be careful]
  example: Обере́жно, маши́на! = Careful, a car!
  moreExamples:
    - Обере́жно, чай гаря́чий! = Careful, the tea is hot!
normalno:
  uk: норма́льно
  pos: adverb
  en: [fine, OK]
  example: Як спра́ви? — Норма́льно. = How are you? — Fine.
  note: The most usual answer among friends. It means that all is well, not just "normal".
zrozumilo:
  uk: зрозумі́ло
  pos: adverb
  en: [I see, got it, it's clear]
  example: Зрозумі́ло, дя́кую! = Got it, thanks!
  note: The same whether a man or a woman says it.
zovsim:
  uk: зо́всім
  pos: adverb
  en: [at all, completely]
  example: Я зо́всім не розумі́ю. = I don't understand at all.
  note: Зо́всім не is "not at all", but не зо́всім is "not quite".
po-ukrainsky:
  uk: по-украї́нськи
  pos: adverb
  en: [in Ukrainian, the Ukrainian way]
  example: Як це по-украї́нськи? = What is this in Ukrainian?
  note: For the language, it means the same as украї́нською.
sekunda:
  uk: секу́нда
  pos: noun
  gender: f
  en: [second (of time)]
  sg: секу́нда, секу́нди, секу́нді, секу́нду, секу́ндою, секу́нді, секу́ндо
  pl: секу́нди, секу́нд, секу́ндам, секу́нди, секу́ндами, секу́ндах, секу́нди
  example: Секу́нду, будь ла́ска! = Just a second, please!
  note: To ask someone to wait, say секу́нду.
dopomoha:
  uk: допомо́га
  pos: noun
  gender: f
  en: [help]
  sg: допомо́га, допомо́ги, допомо́зі, допомо́гу, допомо́гою, допомо́зі, допомо́го
  example: Дя́кую, допомо́га вже тут. = Thank you, help is already here.
stop:
  uk: стоп
  pos: interjection
  en: [stop]
  example: Стоп! Обере́жно, маши́на! = Stop! Careful, a car!
siudy:
  uk: сюди́
  pos: adverb
  en: [this way, to here, over here]
  example: Сюди́, будь ла́ска! = This way, please!
  note: For moving towards the speaker. Being here already is тут.
oi:
  uk: ой
  pos: interjection
  en: [oh, oops, ouch]
  example: Ой, ви́бачте! = Oops, sorry!
nu:
  uk: ну
  pos: particle
  en: [well, so, come on]
  example: Ну, як спра́ви? = So, how are things?
  note: Starts a remark, or fills a pause while you think.
aha:
  uk: ага́
  pos: particle
  en: [yeah, uh-huh, aha]
  example: Ти вдо́ма? — Ага́. = Are you at home? — Yeah.
  note: A casual yes. With older people and strangers, say так.
