import { sentenceWords } from '../../../src/utils/diagnosis/sentenceWords';
import { diagnosisOf, dictionary } from './support';

/** `{right/typed}` marks where the learner's answer differs. Stress marks are left out. */
function explain(sentence) {
  const side = group => sentence.replace(/\{(.*?)\/(.*?)\}/g, group).replace(/ +/g, ' ');
  const { kinds, mistakes } = diagnosisOf(side('$1'), side('$2'));
  const text = mistakes.map(mistake => mistake.text).join(' ');
  return { kind: kinds[0], text: text.replaceAll('\u0301', '') };
}

/** By pattern: a sentence, the main kind of its mistake, and words that the reason must have. */
const REASONS = {
  'Russian words': [
    ['Де мій {підпис/подпись}?', 'russian', 'is Russian'],
    ['Я {випадково/случайно} взяв валізу.', 'russian', 'is Russian'],
    ['Тут забагато {цукру/сахару}.', 'russian', 'is Russian'],
    ["Він стоїть за {дверима/двер'ю}.", 'russian', 'is Russian'],
  ],
  conditions: [
    [
      'Якби я {мав/маю} час, я б поїхав.',
      'tense',
      'Якби brings in something that is only imagined',
    ],
    ['Я б {стрибав/стрибаю}.', 'tense', 'With б (“would”) the verb takes its past form'],
    ['Якби я мав час, я {б/} поїхав.', 'missing-word', 'does not mean “would”'],
    ['Якби я {/б} мав час, я б поїхав.', 'extra-word', 'Якби already has it'],
    ['{Якби/Якщо} я мав час, я б поїхав.', 'word-choice', 'may really happen'],
    ['Якщо завтра {буде/є} дощ, ми вдома.', 'tense', 'even where English has the present'],
  ],
  'щоб, хай and reported words': [
    ['Я хочу, щоб ти {прийшов/прийти}.', 'tense', 'has its own subject'],
    ['Я тут, щоб {говорити/говорю}.', 'tense', 'no subject of its own'],
    ['Хай він {прийде/прийти}.', 'tense', 'ordinary present or future'],
    ['Він сказав, що {працює/працював}.', 'tense', 'keeps the tense that it had'],
    ['Вона спитала, {чи/якщо} я вдома.', 'word-choice', '“whether”'],
  ],
  'needing, having to and wanting': [
    ['Мені потрібна {довідка/довідку}.', 'case', 'what is needed is the subject'],
    ['{Мені/Я} потрібен паспорт.', 'case', 'the person concerned takes the dative'],
    ['{Я/Мені} повинен працювати.', 'case', 'the one who has to do something is the subject'],
    ['{Мені/Я} хочеться спати.', 'case', 'is not the subject'],
    ['Нам {вдалося/вдалися} купити квитки.', 'number', 'has no subject here'],
    ['{Мені/Я} стало гірше.', 'case', 'With гірше'],
  ],
  'what someone is called, or is like': [
    ['Я вважаю його {другом/друг}.', 'case', 'is called or taken for'],
    ['Сусіди називають {його/йому} професором.', 'case', 'the object of називають'],
    ['Він хотів стати лікарем, а став {економістом/економіст}.', 'case', 'becomes'],
    ['Вона високого {зросту/зріст}.', 'case', 'what someone or something is like'],
  ],
  'how many, and of what': [
    ['{Нас/Ми} було троє.', 'case', 'With a word for an amount, here троє'],
    ['{Бензину/Бензин} мало.', 'case', 'With a word for an amount, here мало'],
    ['У них {троє/три} дітей.', 'word-choice', 'counts people as a group'],
    ['Я бачив {трьох/три} братів.', 'case', 'A number that counts people'],
    ['Я здав аналіз {крові/кров}.', 'case', 'adds “of…” to аналіз'],
    ['Пес {пенсіонерки/пенсіонерка} спить.', 'case', 'adds “of…” to пес'],
    ['Під час {тривоги/тривога} ми вдома.', 'case', 'adds “of…” to час'],
    ['Пляшку {води/вода}, будь ласка.', 'case', 'adds “of…” to пляшку'],
  ],
  'stretches of time': [
    ['Я всю {дорогу/дорога} дивився у вікно.', 'case', 'how long'],
    ['Я лікуюся вже {тиждень/тижня}.', 'case', 'how long'],
    ['Одного {разу/раз} я заблукав.', 'case', 'To say when'],
    ['Я {прочитав/читав} книжку за два дні.', 'aspect', 'how long it takes to finish'],
    ['Я звик до {спеки/спека}.', 'case', 'to get used to'],
  ],
  який: [
    ['книжка, про {яку/який} я говорив', 'gender', 'It agrees with книжка'],
    ['Це кочерга, {яку/який} я купив.', 'gender', 'It agrees with кочерга'],
    ['Це люди, з {якими/яким} я працюю.', 'number', 'It agrees with люди'],
    ['Це друг, {якого/який} я хочу бачити.', 'case', 'the object of бачити'],
    ['Це друг, {якому/якого} я дав книжку.', 'case', 'its case from its own clause'],
    ['Це жінка, у {якої/яка} є кіт.', 'case', 'someone has a thing'],
    ['Книжка, яку я читаю, {цікава/цікавий}.', 'gender', 'Книжка is feminine'],
    ['Скажи мамі, {яка/який} погода буде.', 'gender', 'Погода is feminine'],
  ],
  comparing: [
    ['Київ {більший/великий} за Львів.', 'word-choice', 'you need the comparative'],
    ['Це {найгостріший/гостріший} ніж.', 'word-choice', 'най- in front'],
    ['Цей дім {вищий/високіший}.', 'word-choice', 'the form of високий'],
    ['Він старший за {мене/я}.', 'case', 'за means “than” and takes the accusative'],
    ['Він старший від {сестри/сестру}.', 'case', 'від means “than” and takes the genitive'],
    ['Я люблю чай більше, ніж {каву/кава}.', 'case', 'sets no case'],
    ['Він старший, {ніж/як} я.', 'word-choice', '“than” is ніж'],
    ['Цей чай {/більш} кращий.', 'extra-word', 'compares by itself'],
  ],
  motion: [
    ['Я щодня {ходжу/йду} в парк.', 'word-choice', 'Іти is for one trip in one direction'],
    ['Я {їду/йду} до Києва.', 'word-choice', 'їхати for going by vehicle'],
    ['Він {вийшов/прийшов} з кімнати.', 'word-choice', 'ви- means going out'],
    ['Вона {підпливла/відпливла}.', 'word-choice', 'під- means coming up close'],
    ['Я буду {ходити/піти} в парк.', 'aspect', 'never follows буду'],
  ],
  'свій and себе': [
    ['Він любить {свою/його} дружину.', 'word-choice', "Його would mean someone else's"],
    ['{Його/Свій} брат живе тут.', 'word-choice', 'does not describe the subject itself'],
    ['Він купив {собі/йому} каву.', 'word-choice', 'the subject of its clause, here він'],
  ],
  'what a verb or a preposition governs': [
    ['Я користуюся {карткою/картку}.', 'case', 'a case of its own: it takes the instrumental'],
    ['Це залежить {від/на} погоди.', 'word-choice', '“to depend on”'],
    ['Він працює {лікарем/лікар}.', 'case', 'the job takes the instrumental'],
    ['Я хочу стати {сапером/сапер}.', 'case', 'becomes takes the instrumental'],
    ['Я бачу {студентів/студенти}.', 'case', 'is like the genitive'],
    ['Кіт спить під {ліжком/ліжко}.', 'case', 'where, not where to'],
    ['Поклади сумку під {стіл/столом}.', 'case', 'where to, not where'],
    ['Ми їхали повз {церкву/церкви}.', 'case', 'повз, which calls for the accusative'],
  ],
  'time and numbers': [
    ['У нас три {кімнати/кімнаті}.', 'case', 'After two, three and four'],
    ['Наступного тижня я {буду/був} вдома.', 'tense', 'Наступного тижня puts this in the future'],
    ['Я прийду {через/в} дві години.', 'word-choice', 'через says how much later'],
    ['Я чекав {годину/година}.', 'case', 'To say how long'],
    ['Я приїхав {годину/година} тому.', 'case', '“ago”'],
    ["Я народився {п'ятого/п'ять} травня.", 'word-choice', 'named by its ordinal'],
    ["Сьогодні {п'яте/п'ятого} травня.", 'case', 'To say what the date is'],
    ['У дві тисячі двадцятому {році/рік}.', 'case', 'follows у, which calls for the locative'],
    ['Я живу з {двома/два} друзями.', 'case', 'instrumental (the “with” or “by” form) here'],
  ],
  aspect: [
    ['Я щодня {читав/прочитав} новини.', 'aspect', 'happens more than once'],
    ['Я {писав/написав} лист дві години.', 'aspect', 'how long it goes on'],
    ['Він почав {читати/прочитати}.', 'aspect', 'Only an imperfective can follow почав'],
    ['Він почав {вчити/вивчити} мову.', 'aspect', 'Only an imperfective can follow почав'],
    ['{Приймайте/Прийміть} ліки тричі на день.', 'aspect', 'happens more than once'],
    ['Не {відкривай/відкрий} вікно.', 'aspect', 'A command not to do something'],
    ['{Розмішайте/Розмішуйте} все.', 'aspect', 'a single, complete action'],
  ],
  'verbs with and without -ся': [
    ['Я хочу {повернути/повернутися} сорочку.', 'word-choice', 'takes no direct object'],
    ['Раптом {почався/почав} дощ.', 'word-choice', 'these are two verbs'],
    ['Ми збираємося {одружитися/одружимося}.', 'tense', 'With збираємося'],
  ],
  'a form that is in the right case for the other number': [
    ['Вона боїться {собак/собаки}.', 'case', 'needs the plural'],
    ['Дайте кілограм {яблук/яблука}.', 'case', 'needs the plural'],
  ],
  'small words that English has or lacks': [
    ['Я {/була} готувала вечерю.', 'extra-word', 'is in the past by itself'],
    ['Перед {/з} будинком є сад.', 'extra-word', 'Перед needs no second preposition'],
    ['Налий літр {/з} води.', 'extra-word', 'says “of” by itself'],
    ['Ми жили в наметі {/для} чотири дні.', 'extra-word', 'length of time needs no preposition'],
    ['Я {/б} поїду до Львова.', 'extra-word', 'does not go with a verb in the present or future'],
    ['Він сказав, {що/} працює.', 'missing-word', 'keeps the word that joins them'],
    ['Це пісня, {яку/} співала мама.', 'missing-word', 'keeps the word that joins them'],
    ['{Хай/} тісто постоїть.', 'missing-word', 'a wish or a command'],
    ['Я дзвоню, {щоб/для} перенести зустріч.', 'word-choice', 'A purpose that has a verb'],
    ['Ми посварилися {через/бо} помилку.', 'word-choice', 'a whole clause'],
    ['Я {вмію/знаю} писати.', 'word-choice', 'to know how to do something'],
  ],
  'words with a fixed place': [
    ['Я приїду {двадцятого травня/травня двадцятого}.', 'word-order', 'the day stands before'],
    ['{Я б/Б я} допоміг тобі.', 'word-order', 'never comes first'],
    ['Ми були там {два роки тому/тому два роки}.', 'word-order', 'follows the length of time'],
  ],
  'negation, and sentences with no subject': [
    ['Ніхто {не/} знає.', 'missing-word', 'even with ніхто'],
    ['Я {ні з ким/з ніким} не говорив.', 'word-order', 'A preposition goes inside'],
    ['У нас {не було/немає} часу.', 'tense', 'only for the present'],
    ['Мені треба {було/був} працювати.', 'gender', 'Треба has no subject'],
    ['{Тобі/Ти} варто піти.', 'case', 'With варто, the person concerned takes the dative'],
  ],
};

describe.each(Object.entries(REASONS))('%s', (_, rows) => {
  test.each(rows)('%s', (sentence, kind, reason) => {
    expect(explain(sentence)).toEqual({ kind, text: expect.stringContaining(reason) });
  });
});

test.each([
  ['Якби я {мав/маю} час', 'about the past'],
  ['Я б поїхав, {купив/куплю} дім.', 'about the past'],
  ['Я {знаю/знав}, що він був тут.', 'This sentence is'],
  ['книжка, про {яку/який} я говорив', 'goes with про'],
  ['Це сестра́ по́други, {яка́/який} тут живе́.', 'agrees with сестра'],
  ['Це жінка, {яку/яка} я бачив.', 'the thing'],
  ['Треба буде {купувати/купити} квитки.', 'never follows'],
  ['Я хочу замалювати {стіну/стіна}.', 'object of хочу'],
  ['Він милується {кораблем/корабель}.', 'How you travel'],
  ['Він був зайнятий {роботою/робота}.', 'With був'],
  ['Я живу у {бабусі/бабуся}.', 'has a thing'],
  ['Я купив хліб, {каву/кава} і сир.', 'left unsaid'],
  ['Я заплатив більше за {квиток/квитка}.', '“than”'],
  ['Вона попросила мене взяти {свою/мою} сумку.', 'subject'],
  ['Візьми сумку з {собою/себе}.', 'take away'],
  ['Коли ти подзвонив, я {готувала/приготувала} вечерю.', 'just says'],
  ['Я хочу {повернути/віддати} сорочку.', '“to turn”'],
  ['Вона вийшла заміж за {Тараса/Тарас}.', '“for”'],
  ['{Приймайте/Прийміть} ліки після обіду.', 'invite'],
  ['Там було сто {гостей/гості}.', 'singular'],
  ['Я помив {посуд/посуду} і ліг.', 'the subject'],
  ['Нам удалося побудувати {дім/дому}.', 'the subject'],
  ['Ми встигнемо заїхати на {заправку/заправка}.', 'in time for'],
  ['Ми лежали на {пляжі/пляж} й дивилися на море.', 'to look at'],
  ['Я запізнився на {десять/десяти} хвилин.', 'late for'],
  ['Налий у склянку {молока/молоко}.', 'adds “of…”'],
  ['Вона вчить дітей {математики/математику}.', 'adds “of…”'],
  ['Я хочу краще {знати/знаю} мову.', 'With краще'],
  ['У {дитинстві/дитинство} я жив у селі.', 'says where'],
  ['Вона вийшла заміж за {лікаря/лікарем}.', 'where to'],
  ['Це інструкція {до/в} роутера.', 'going to a place'],
  ['Він думає, що {його/своя} мама вдома.', 'someone else'],
  ['Цей стіл такий самий, {як/ніж} мій.', 'knife'],
  ['В Україні багато {міст/міста}.', 'needs the plural'],
  ['Я живу тут {два/двох} роки.', 'must match'],
  ['У мене немає {двох/дві} копій.', 'is the plural'],
  ['Я живу з {трьома/трьох} друзями.', 'a plural form'],
  ['Він {подзвонить/подзвонив би} завтра.', 'is in the past'],
  ['Куди веде цей {маршрут/маршруту}?', 'object'],
  ['Куди ведуть ці {сходи/сходів}?', 'object'],
  ['До річки веде {цей/цього} маршрут.', 'because of веде'],
  ['Ходити в {них/вони} важко.', 'Before a person'],
  ['Мені в {них/вони} зручно.', 'has a thing'],
  ['Поклади в {нього/він} сир.', 'Before a person'],
  ['{Я знаю, що він тут/Я знаю він що тут}.', 'emphasis'],
])('%s is not given a false reason', (sentence, falsehood) => {
  const { text } = explain(sentence);
  expect(text).not.toBe('');
  expect(text).not.toContain(falsehood);
});

test.each([
  ['ніж', 'knife'],
  ['Дай ложку, ніж і виделку.', 'knife'],
  ['Він старший ніж я.', 'than'],
])('in %s, ніж means %s', (sentence, meaning) => {
  const word = sentenceWords(sentence, dictionary).find(({ text }) => text === 'ніж');
  expect(word?.meanings[0]).toBe(meaning);
});

test.each([
  ['Я користу́юся двома́ ка́ртками.', 'двома́', 'dva'],
  ['Це на ща́стя.', 'ща́стя', 'shchastia'],
  ['Яке́ са́ме?', 'са́ме', 'same'],
  ['Він спита́в, зві́дки я дзвоню́ й де я живу́.', 'живу́', 'zhyty'],
])('in %s, %s is the word %s', (sentence, word, id) => {
  expect(sentenceWords(sentence, dictionary).find(({ text }) => text === word)?.lexemeId).toBe(id);
});

test.each([
  ['Він працю́є лі́карем.', 'instrumental'],
  ['Він був лі́карем.', undefined],
])('the job in %s is tallied as %s', (sentence, reason) => {
  expect(sentenceWords(sentence, dictionary).at(-1)?.reason).toBe(reason);
});
