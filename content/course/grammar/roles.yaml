title: "Jobs and roles: the instrumental"
summary: What you were, will be, become or work as takes the instrumental.
pattern:
  name: Endings for jobs and roles
  uses:
    - reasons: [instrumental]
      words: [ekonomist, arkhitektor, fakhivets, kerivnyk, nachalnyk, sekretar, vodii, likar, likarka, vchytel, vchytelka, prohramist, zhurnalist, zhurnalistka, dyrektor, aktor, politseiskyi, student, studentka, maister, kukhar, profesor, spivak, khudozhnytsia, liudyna]
    - reasons: [nominative]
      words: [khudozhnytsia, spivachka]
blocks:
  - text: |
      In the present, a job needs no verb and no ending: **Я лі́кар**. Add a verb, and the job goes into the instrumental, the case that you know from з лі́карем. There is no word for "as".
  - table:
      - Verb | A man | A woman
      - none | він лі́кар | вона́ лі́карка
      - бу́ти, past | був лі́карем | була́ лі́каркою
      - бу́ти, future | бу́де лі́карем | бу́де лі́каркою
      - ста́ти | став лі́карем | ста́ла лі́каркою
      - працюва́ти | працю́є лі́карем | працю́є лі́каркою
  - text: |
      The question word is **ким**. Adjectives follow their noun into the instrumental, and can stand there alone. With **вважа́ти**, the person is in the accusative, and what you consider them in the instrumental.
  - examples:
      - Ким ви працю́єте? = What do you work as?
      - f> Я була́ вчи́телькою. = I was a teacher.
      - Він став відо́мим архіте́ктором. = He became a famous architect.
      - f> Я вважа́ю його́ дру́гом. = I consider him a friend.
  - text: |
      **Watch out.** After був you will also hear the dictionary form, above all for what does not change: він був украї́нець. With ста́ти and працюва́ти, keep to the instrumental.
exercises:
  - id: 1
    fill: Вона́ працю́є _журналі́сткою_.
    en: She works as a journalist.
    wrong:
      журналі́стка: After працю́є a job needs the instrumental.
      журналі́стку: Журналі́стку is the accusative.
    why: The ending -ою does the work of "as".
  - id: 2
    fill: Тара́с хо́че ста́ти _програмі́стом_.
    en: Taras wants to become a programmer.
    wrong:
      програмі́ста: Програмі́ста is the genitive or accusative.
      програмі́ст: After ста́ти a job needs the instrumental.
    why: Ста́ти takes the instrumental.
  - id: 3
    fill: _Ким_ ти бу́деш?
    en: What are you going to be? (informal)
    wrong:
      Кого́: Кого́ is "whom".
      Кому́: Кому́ is "to whom".
    why: A job is asked for with ким, the instrumental of хто.
  - id: 4
    fill: Мій ба́тько — _економі́ст_.
    en: My father is an economist.
    wrong:
      економі́стом: With no verb, the job keeps its dictionary form.
      економі́стові: Економі́стові is the dative.
    why: There is no verb here, so nothing changes.
  - id: 5
    fill: Він був _хоро́шим_ водіє́м.
    en: He was a good driver.
    wrong:
      хоро́шого: Хоро́шого is the genitive or accusative.
      хоро́шому: Хоро́шому is the dative or the locative.
    why: The adjective matches водіє́м.
  - id: 6
    fill: Ми вважа́ємо його́ _фахівце́м_.
    en: We consider him a specialist.
    wrong:
      фахівця́: Only його́ is in the accusative.
      фахівцю́: Фахівцю́ is the dative.
    why: What you consider someone is in the instrumental.
