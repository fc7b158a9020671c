title: Somebody and nobody
summary: Add -сь for "some-" and ні- for "no-", and keep the не.
blocks:
  - text: |
      A question word gives you two more words. With **-сь** at the end, it is someone or something unknown. With **ні-** in front, it is none at all. For "nothing" you mostly need **нічо́го**, since ніщо́ is mainly for a subject.
  - table:
      - Question | Some- | No-
      - хто | хтось | ніхто́
      - що | щось | нічо́го
      - де | десь | ніде́
      - куди́ | куди́сь | ніку́ди
      - коли́ | коли́сь | ніко́ли
      - яки́й | яки́йсь | нія́кий
  - text: |
      A ні- word **always has не** before the verb, or нема́є in its place. So does **жо́ден**, "not a single". Several of them share one не, and they do not cancel out. English "any-" after "not" is a ні- word.
  - examples:
      - Хтось щось сказа́в. = Somebody said something.
      - Ніхто́ ніко́му нічо́го не сказа́в. = Nobody said anything to anybody.
      - f> У ме́не нема́є жо́дної іде́ї. = I don't have a single idea.
  - text: |
      **Watch out.** A preposition splits ніхто́ and нічо́го into three words: **ні з ким**, **ні в ко́го**, **ні про що**. The -сь words stay whole: з ки́мось, про щось.
  - examples:
      - Вона́ з ки́мось говори́ла. = She was talking to somebody.
      - Вона́ ні з ким не говори́ла. = She wasn't talking to anybody.
exercises:
  - id: 1
    fill: Я _ніко́го_ тут не зна́ю.
    en: I don't know anyone here.
    wrong:
      ніхто́: Ніхто́ is the subject, and here the subject is я.
      ніко́му: Ніко́му is "to nobody".
    why: '"Not anyone" as an object is ніко́го не.'
  - id: 2
    fill: Він _куди́сь_ пої́хав.
    en: He has gone somewhere.
    wrong:
      ніку́ди: Ніку́ди is "nowhere", and needs не.
      коли́сь: Коли́сь is "at some time".
    why: Somewhere that you go to is куди́сь.
  - id: 3
    fill: Ключа́ _ніде́_ нема́є.
    en: The key isn't anywhere.
    wrong:
      ніку́ди: Ніку́ди is for going, not for being.
      ніко́ли: Ніко́ли is "never".
    why: The question would be де, so the answer is ніде́.
  - id: 4
    fill: Ми ні про _що_ не пита́ли.
    en: We didn't ask about anything.
    wrong:
      щось: Щось cannot follow ні.
      нічо́го: The ні- is already there, before про.
    why: "Про splits the word: ні про що."
  - id: 5
    fill: Я не ба́чив _жо́дної_ коро́ви.
    en: I didn't see a single cow.
    wrong:
      жо́дного: Жо́дного is masculine or neuter.
      жо́дному: Жо́дному is a masculine dative.
    why: Жо́ден agrees with коро́ви, a feminine genitive.
  - id: 6
    fill: Тобі́ _хтось_ дзвони́в.
    en: Somebody rang you. (informal)
    wrong:
      ніхто́: Ніхто́ is nobody, and needs не.
      щось: Щось is something.
    why: "There is no не, and the caller is unknown: хтось."
