import { KINDS } from '../../../src/utils/diagnosis/mistakes/mistake';
import { diagnosisOf } from './support';

/** By kind: the right answer, the learner's, and words that the explanation must have. */
const MISTAKES = {
  latin: [
    ['Я хочу суп', 'ya khochu sup', 'use Cyrillic'],
    ['Це ліс', 'це лiс', 'the second letter, i, is Latin. It only looks like the Ukrainian і'],
    ['торт', 'TOPT', 'like the Ukrainian Т, О and Р'],
    ['Я хочу суп', 'я хочу soup', '“soup” is in Latin letters'],
  ],
  letter: [
    ['риба', 'ріба', 'It has и (the short “i” of bit), where you have і'],
    ['дим', 'дім', 'another word, дім (“home, house”)'],
    ['теплий чай', 'теплій чай', 'The word is те́плий'],
    ['в', 'у', 'The letter is в'],
  ],
  apostrophe: [
    ["дев'ять", 'девьять', 'an apostrophe after в, not the soft sign'],
    ["пір'я", 'пір я', 'one word, with an apostrophe'],
    ['свято', "св'ято", 'no apostrophe after в'],
  ],
  'soft-sign': [
    ['Він сидить', 'він сидит', 'needs the soft sign ь after т'],
    ['ніч', 'нічь', 'no soft sign'],
  ],
  typo: [
    ['вокзал', 'вокзла', 'changed places'],
    ['весілля', 'весіля', 'a double л'],
    ['Я не знаю', 'я незнаю', 'separate words'],
  ],
  russian: [
    ['Я теж', 'я тоже', '“тоже” is Russian. In Ukrainian you need теж'],
    ['привіт', 'привєт', 'is Russian'],
    ['риба', 'рыба', 'ы, a Russian letter'],
    ['Він слухає', 'він слухает', 'the Russian ending -ет'],
    ['Це місто', 'це город', 'the Russian word for this'],
    ['добрий вечір', 'добрий вечер', '“вечер” is the Russian word for this'],
  ],
  case: [
    ['Я їм рибу', 'я їм риба', 'Ри́ба is the dictionary form. Here it is the object of їм'],
    ['Дай, будь ласка, ложку', 'дай будь ласка ложка', 'the object of дай'],
    ['Ми в театрі', 'ми в театр', 'where, not where to'],
    ['Я йду в парк', 'я йду в парку', 'where to, not where'],
    ['Кіт на столі', 'кіт на стіл', 'add -і, and inside the word і becomes о: столі́'],
    ['в аптеці', 'в аптекі', 'к becomes ц'],
    ['у парку', 'у паркі', 'does not fit парк'],
    ['у метро', 'у метрі', 'never change'],
    ['Немає світла', 'немає світло', 'whatever is missing takes the genitive'],
    ['Не було дощу', 'не було дощ', 'With не було́'],
    ['шість книжок', 'шість книжки', 'genitive plural'],
    ['Оксано!', 'Оксана', 'When you speak to someone'],
    ['Їй сім років', 'вона сім років', 'gives an age'],
    ['У нього є кіт', 'у він є кіт', 'has a thing'],
    ['У нас є машина', 'у нас є машину', 'is not an object'],
    ['Їм подобається чай', 'вони подобається чай', 'the one who likes it'],
    ['Я не маю часу', 'я не маю час', 'After не ма́ю'],
    ['для неї', 'для її', 'start with н-'],
  ],
  gender: [
    ['Ніч темна й тиха', 'ніч темна й тихий', 'feminine'],
    ['наш дядько', 'наше дядько', 'masculine, despite its -о'],
    ['дві груші', 'два груші', 'Гру́ша is feminine'],
    ['Оля читала', 'Оля читав', '-в becomes -ла'],
    ['Вона лікарка', 'вона лікар', 'a male doctor'],
  ],
  number: [
    ['три столи', 'три стіл', 'After two, three and four'],
    ['сорок одна гривня', 'сорок одна гривень', 'After одна́ a noun is singular'],
    ['Ви були тут', 'ви був тут', 'Ви always takes the plural'],
    ['Мені подобаються квіти', 'мені подобається квіти', 'goes with what is liked'],
  ],
  person: [
    ['Ти робиш', 'ти робити', 'the dictionary form'],
    ['Я сплю', 'я спю', 'л is added'],
    ['Ви знаєте', 'ви знаєш', '-єш becomes -єте'],
  ],
  tense: [
    ['Вчора я читав', 'вчора я читаю', 'Вчо́ра (“yesterday”) puts this in the past'],
    ['Ми будемо гуляти', 'ми гуляли', 'made of бу́демо and the dictionary form'],
    ['Він грав', 'він буде грати', 'just one word: грав'],
    ['Я хотів би чаю', 'я хочу би чаю', 'With би'],
  ],
  aspect: [
    ['Ми будемо брати', 'ми будемо взяти', 'never follows бу́демо'],
    ['Я буду плакати', 'я буду проплакати', 'looks like a verb for a single, complete action'],
    ['Я куплю хліб', 'я буду купити хліб', 'Its own endings make the future'],
    ['Я написав лист', 'я писав лист', 'its partner'],
  ],
  register: [
    ['Де ви живете?', 'де ти живеш', 'Ти is for one friend'],
    ['Сідай', 'сідайте', 'one friend, relative or child: сіда́й'],
    ['Добрий вечір', 'привіт', 'for friends'],
  ],
  'word-choice': [
    ['Це моя сестра', 'це мій брат', 'брат (“brother”), but here you need сестра́ (“sister”)'],
    ['Я на роботі', 'я в роботі', 'на робо́ті'],
    ['Де та шапка?', 'де і шапка', 'та means “that”'],
    ['У нас немає часу', 'у нас не є часу', 'one word, нема́є'],
    ['Дякую', 'будь ласка', 'будь ла́ска (“please, '],
    ["Я п'ю сік", 'сьогодні ми довго гуляли', 'none of the words'],
    ['сім днів', '7 днів', 'in words: сім'],
    ['Я думаю, що так', 'я думаю бо так', 'що (“that, what”)'],
    ['Я думаю, що так', 'я думаю щоб так', 'Що reports a fact'],
  ],
  'missing-word': [
    ['Я ніколи не курю', 'я ніколи курю', 'even with ніко́ли'],
    ['кава з молоком', 'кава молоко', 'You left out з (“with”)'],
    ['так', '🙂', 'no words'],
  ],
  'extra-word': [
    ['Вона вдома', 'вона є вдома', 'leaves out “am”, “is” and “are”'],
    ['так', 'так 🙂', 'emoji'],
    ['так', 'так '.repeat(1e5), 'up to 300 characters'],
  ],
  'word-order': [
    ['Він не читає', 'він читає не', 'Не stands right before'],
    ['чай без цукру', 'чай цукру без', 'без цу́кру'],
  ],
};

const textOf = ({ mistakes }) => mistakes.map(({ text }) => text).join(' ');

describe.each(KINDS)('%s', kind => {
  test.each(MISTAKES[kind])('%s', (accepted, answer, words) => {
    const diagnosis = diagnosisOf(accepted, answer);
    expect(diagnosis.kinds[0]).toBe(kind);
    expect(textOf(diagnosis)).toContain(words);
  });
});

describe('a word that the course lacks', () => {
  test.each([
    [
      'case',
      'Я купив швабру',
      'я купив швабра',
      'An object takes the accusative. So -а becomes -у',
    ],
    ['case', 'Немає швабри', 'немає швабра', 'whatever is missing'],
    ['case', 'у Бердичеві', 'у Бердичів', 'decides its ending'],
    ['case', 'на підлозі', 'на підлогі', 'г becomes з'],
    ['case', 'Привіт, Іване!', 'привіт Іван', 'When you speak to someone'],
    ['gender', 'гострий ніж', 'гостра ніж', 'Ніж is masculine'],
    ['gender', 'Вона стрибала', 'вона стрибав', '-в becomes -ла'],
    ['person', 'Ми мріємо', 'ми мріяти', 'here that is ми'],
    ['tense', 'Вчора я стрибав', 'вчора я стрибаю', 'in the past'],
  ])('has the wrong %s in %s', (kind, accepted, answer, words) => {
    const diagnosis = diagnosisOf(accepted, answer);
    expect(diagnosis.kinds[0]).toBe(kind);
    expect(textOf(diagnosis)).toContain(words);
  });

  test('is only compared where nothing shows what its ending means', () => {
    expect(diagnosisOf('Швабра тут', 'швабри тут').mistakes).toMatchObject([
      { isGuess: true, text: expect.stringMatching(/^Look at the end of the word/) },
    ]);
    expect(textOf(diagnosisOf('на бархані', 'на бархан'))).not.toMatch(/accusative|locative/);
  });
});

test.each([
  ['на ринку', 'на ринці', 'case', 'change к to ц, but this form of ри́нок keeps its к'],
  ['у ліжку', 'у ліжці', 'case', 'keeps its к'],
  ['у ставку', 'у ставці', 'case', 'keeps its к'],
  ['з другом', 'з друзом', 'case', 'keeps its г'],
  ['Дякую, батьку!', 'дякую батьче', 'case', 'change к to ч'],
  ['Ти любиш', 'ти люблиш', 'person', 'change б to бл'],
  ['Я пишу', 'я пису', 'person', 'с becomes ш'],
  ['з татом', 'з татою', 'case', 'does not fit та́то'],
  ['багато людей', 'багато людів', 'case', '-ів becomes -ей'],
  ['багато книжок', 'багато книжоків', 'case', 'drop -ів'],
])('%s as %s borrows from other words, and is a wrong %s', (accepted, answer, kind, words) => {
  const { kinds, mistakes } = diagnosisOf(accepted, answer);
  expect(kinds).toEqual([kind]);
  expect(mistakes[0].text).toContain(words);
  expect(mistakes[0].words[0].miss).toBe('form');
});

test.each([
  ['Дякую за вечерю', 'дякую за вечері', 'case'],
  ['Я йду на роботу', 'я йду на роботи', 'case'],
  ['Я п’ю каву', 'я п’ю кави', 'case'],
  ['Я в школі', 'я в школи', 'case'],
  ['Це книжка', 'це книжки', 'number'],
  ['Я бачу готель', 'я бачу готелі', 'number'],
  ['Я в школі', 'я в школах', 'number'],
])('%s as %s is read in the number that was meant, as a wrong %s', (accepted, answer, kind) => {
  expect(diagnosisOf(accepted, answer).kinds).toEqual([kind]);
});

test.each([
  ['Я чекаю на друга', 'я чекаю на другу', 'Чека́ти на means “to wait for”'],
  ['На кого ти чекаєш?', 'на кому ти чекаєш', 'Чека́ти на'],
  ['Я чекаю на маму', 'я чекаю для мами', 'чека́ти на'],
  ['Я чекаю на нового вчителя', 'я чекаю на новому вчителя', 'because of чека́ти на'],
  ['Я дивлюся на море', 'я дивлюся в море', 'диви́тися на'],
  ['Я граю у футбол', 'я граю футбол', 'Гра́ти в'],
  ['Я граю на гітарі', 'я граю на гітару', 'Гра́ти на'],
  ['Я сумую за тобою', 'я сумую за тебе', 'Сумува́ти за'],
  ['Я спитав у мами', 'я спитав у мамі', 'Спита́ти в'],
  ['Я чекаю на зупинці', 'я чекаю на зупинку', 'Here it follows на'],
  ['Я чекаю на площі', 'я чекаю на площу', 'calls for the locative'],
  ['Я чекаю автобус на Львів', 'я чекаю автобус на Львові', 'Here it follows на'],
  ['Я граю в суботу', 'я граю в суботі', 'Here it follows в'],
])('%s as %s names the verb only if the preposition is its own', (accepted, answer, words) => {
  expect(textOf(diagnosisOf(accepted, answer))).toContain(words);
});

test('several mistakes are each explained, and one that follows from another comes after it', () => {
  const { kinds, mistakes } = diagnosisOf('Вона п’є холодну воду', 'вона п’ю холодна вода');
  expect(kinds).toEqual(['case', 'person']);
  expect(mistakes.map(({ text }) => text.split(' ')[0])).toEqual(['Вода́', "П'ю", 'Холо́дна']);
});

test('the answer is compared with the nearest reading, and twins are no mistake', () => {
  const readings = ['Я був у шко́лі.', 'Я була́ у шко́лі.', 'У шко́лі я була́.'];
  const { expected, kinds } = diagnosisOf(readings, 'в школа я була');
  expect(expected.map(({ text }) => text).join('')).toBe('У шко́лі я була́.');
  expect(kinds).toEqual(['case']);
  expect(diagnosisOf(readings, 'я був в школі', { strict: true }).kinds).toEqual(['word-choice']);
});

test('a stress mark tells two words apart', () => {
  expect(diagnosisOf('Я пла́чу', 'я плаче').kinds[0]).toBe('person');
  expect(diagnosisOf('Я плачу́', 'я плаче').kinds[0]).toBe('word-choice');
});

test.each([
  ['Я їм ри́бу.', 'я їм риба', 'я їм риб[а]', 'Я їм ри́б[у].'],
  ['Це сестра́!', 'це сестру́', 'це сестр[у́]', 'Це сестр[а́]!'],
  ["М'я́со", 'мясо', 'мясо', "М[']я́со"],
  ['Це ліс', 'це лiс', 'це л[i]с', 'Це л[і]с'],
  ['Хо́чу ка́ву', 'хочу воду', 'хочу [воду]', 'Хо́чу [ка́ву]'],
  ['Я в па́рку', 'я парку', 'я парку', 'Я [в] па́рку'],
])('%s is marked where it differs from %s', (accepted, answer, ...marked) => {
  const { answer: own, expected } = diagnosisOf(accepted, answer);
  const show = spans => spans.map(({ text, isMarked }) => (isMarked ? `[${text}]` : text)).join('');
  expect([own, expected].map(show)).toEqual(marked);
});
