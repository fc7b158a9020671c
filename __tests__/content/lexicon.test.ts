import { declineAdjective } from '../../content/tools/lexicon/adjectives';
import { findTwins, findUnlistedTwins, spellingGroups } from '../../content/tools/lexicon/twins';
import { imperfectiveFuture } from '../../content/tools/lexicon/verbs';
import { readRow, VERB_CELLS } from '../../content/tools/lexicon/forms';
import { Vocabulary } from '../../content/tools/lexicon/Vocabulary';

const values = (forms, tag?: string) =>
  forms
    .filter(form => !tag || form.tags.includes(tag))
    .map(form => form.value)
    .join(' ');

const lexeme = (id: string, spellings: string, twins: string[] = []) => {
  const forms = spellings.split(', ').map(value => ({ label: value, value, tags: [] }));
  return { id, stressed: forms[0].value, forms, twins };
};

test.each([
  ['нови́й', 'm', 'нови́й ново́го ново́му нови́й ново́го нови́м ново́му нові́м'],
  ['нови́й', 'pl', 'нові́ нови́х нови́м нові́ нови́х нови́ми нови́х'],
  ['га́рний', 'f', 'га́рна га́рної га́рній га́рну га́рною га́рній'],
  ['си́ній', 'n', 'си́нє си́нього си́ньому си́нє си́нім си́ньому си́нім'],
  ['си́ній', 'f', 'си́ня си́ньої си́ній си́ню си́ньою си́ній'],
  ['безкра́їй', 'f', 'безкра́я безкра́йої безкра́їй безкра́ю безкра́йою безкра́їй'],
  ['злий', 'f', 'зла зло́ї злій злу зло́ю злій'],
  ['яки́йсь', 'f', 'яка́сь яко́їсь які́йсь яку́сь яко́юсь які́йсь'],
])('%s declines in the %s column', (headword, column, row) => {
  expect(values(declineAdjective(headword), column)).toBe(row);
});

test('an accusative is split by what it describes', () => {
  expect(declineAdjective('нови́й').slice(3, 5)).toEqual([
    { label: 'accusative masculine, things', value: 'нови́й', tags: ['acc', 'm', 'sg', 'inan'] },
    {
      label: 'accusative masculine, people and animals',
      value: 'ново́го',
      tags: ['acc', 'm', 'sg', 'anim'],
    },
  ]);
});

describe('the imperfective future', () => {
  test.each([
    ['іти́', 'йти', 'бу́ду йти, бу́деш іти́, бу́де йти, бу́демо йти, бу́дете йти, бу́дуть іти́'],
    [
      'вчи́ти',
      'учи́ти',
      'бу́ду вчи́ти, бу́деш учи́ти, бу́де вчи́ти, бу́демо вчи́ти, бу́дете вчи́ти, бу́дуть учи́ти',
    ],
  ])('of %s has the twin that is easier after each auxiliary', (infinitive, twin, expected) => {
    const future = imperfectiveFuture(infinitive, present('а,а,а,а,а,а'), [twin]);
    const compound = future.map(({ value }) => value).filter(value => value.includes(' '));
    expect(compound.join(', ')).toBe(expected);
  });

  const present = (row = 'а,а,а,а,а,а') => readRow(row.split(','), VERB_CELLS.present);

  test.each([
    ['чита́ти', '1', 'бу́ду чита́ти чита́тиму бу́демо чита́ти чита́тимемо'],
    ['вчи́тися', '3', 'бу́де вчи́тися вчи́тиметься бу́дуть вчи́тися вчи́тимуться'],
    ['іти́', '2', 'бу́деш іти́ іти́меш бу́дете іти́ іти́мете'],
    ['йти', '2', 'бу́деш йти йти́меш бу́дете йти йти́мете'],
  ])('of %s in person %s', (infinitive, person, row) => {
    expect(values(imperfectiveFuture(infinitive, present()), person)).toBe(row);
  });

  test('has only the persons that the present has', () => {
    const future = imperfectiveFuture('болі́ти', present('-,-,боли́ть,-,-,-'));
    expect(values(future)).toBe('бу́де болі́ти болі́тиме');
  });
});

describe('twins', () => {
  test('follow the forms, and the stress mark follows the syllables', () => {
    expect(spellingGroups(lexeme('ity', 'іти́, ішо́в, іду́', ['йти']))).toEqual([
      ['іти́', 'йти'],
      ['ішо́в', 'йшов'],
      ['іду́', 'йду'],
    ]);
    expect(spellingGroups(lexeme('vziaty', 'взя́ти, візьму́, взяв', ['узя́ти']))).toEqual([
      ['взя́ти', 'узя́ти'],
      ['візьму́'],
      ['взяв', 'узя́в'],
    ]);
    expect(findTwins([lexeme('ves', 'весь, вся', ['уве́сь'])])).toEqual([
      ['весь', 'увесь'],
      ['вся', 'уся'],
    ]);
  });

  test("include a verb's -сь wherever it may stand for -ся", () => {
    const verb = { ...lexeme('dyvytysia', 'дивлю́ся, ди́вишся, ди́виться, диви́вся', []), pos: 'verb' };
    expect(findTwins([verb])).toEqual([
      ['дивлюся', 'дивлюсь'],
      ['дивився', 'дививсь'],
    ]);
  });

  test('never join two different words', () => {
    const grandson = lexeme('vnuk', 'внук, вну́ка', ['ону́к']);
    const granddaughter = lexeme('vnuchka', 'вну́чка, вну́чки', ['ону́ка']);
    expect(findTwins([grandson, granddaughter])).toEqual([['внук', 'онук']]);
  });

  test('of one word make one group', () => {
    expect(findTwins([lexeme('z', 'з', ['із', 'зі'])])).toEqual([['з', 'із', 'зі']]);
  });

  test('are found for a verb that the lexicon lacks, but not for such a noun', () => {
    const lexemesOf = word => (word === 'бабуся' ? [{ pos: 'noun' }] : []);
    expect(findUnlistedTwins(['Я горджу́ся. Це прабабу́ся.'], lexemesOf)).toEqual([
      ['горджуся', 'горджусь'],
    ]);
  });
});

describe('the vocabulary', () => {
  const words = [
    lexeme('vchytysia', 'вчи́тися, вчу́ся, вчи́ться, бу́ду вчи́тися', ['учи́тися']),
    lexeme('novyi', 'нови́й'),
    lexeme('novyi-rik', 'Нови́й рік'),
  ];
  const vocabulary = new Vocabulary(words.map(each => ({ lexeme: each, strays: [] })));
  const find = (text: string) => vocabulary.matches(text).map(match => match.spelling.lexeme.id);

  test('knows -сь after a vowel, in twins too, but not the auxiliary of the future', () => {
    expect(find('вчусь, учу́сь')).toEqual(['vchytysia', 'vchytysia']);
    expect(find('вчи́тьсь бу́ду')).toEqual([]);
  });

  test('knows a phrase only as a run', () => {
    expect(find('рік нови́й')).toEqual(['novyi']);
    expect(vocabulary.startsProper('Нови́й рік!')).toBe(true);
    expect(vocabulary.startsProper('Нови́й дім')).toBe(false);
  });
});
