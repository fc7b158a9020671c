import { checkSample, compileSample } from './support/courses';

const FILE = 'conversations/at-home.yaml';
const SOURCE = `unit: cafe
title: At home
situation: Mum calls.
opening: Ма́ма> До́брий день! = Hello!
turns:
  where:
    - say: (Я) вдо́ма.
      en: I am at home.
      why: Вдо́ма is at home.
      response: Ма́ма> Ка́ва там. = The coffee is there.
      next: coffee
    - say: (Я) там.
      en: I am there.
      why: Там is there.
      response: Ма́ма> Я вдо́ма. = I am at home.
      ending: You missed each other.
  coffee:
    - say: (Я) (пив/пила́) ка́ву.
      en: I drank coffee.
      why: The past has gender.
      mistakes:
        Я пив ка́ва: Ка́ва changes.
      response: Ма́ма> Нову́ ка́ву? = The new coffee?
      ending: You had coffee.
`;

const lineOf = (text: string) => SOURCE.split('\n').findIndex(line => line.includes(text)) + 1;

test('a sound conversation has no finding, and tiles for a man and for a woman', () => {
  expect(checkSample({ [FILE]: SOURCE })).toEqual([]);
  const [{ turns }] = compileSample({ [FILE]: SOURCE }).pack.conversations;
  expect(turns[0].replies[0].tiles.toSorted()).toEqual(['вдо́ма', 'там', 'я']);
  expect(turns[1].replies[0].tiles.toSorted()).toEqual(['ка́ву', 'пив', 'пила́', 'я']);
  expect(turns[1].replies[0].accepted).toContain('Пила́ ка́ву.');
});

test.each([
  ['      ending: You missed each other.\n', '', '(Я) там', 'is a dead end'],
  ['next: coffee', 'next: cofee', 'next: coffee', 'There is no turn "cofee". Did you mean'],
  ['next: coffee', 'ending: Bye.', '  coffee:', 'can never reach "coffee"'],
  ['ending: You had coffee.', 'next: where', 'You had', 'leads back to "where"'],
  ['You had coffee.\n', 'Bye.\n      next: where\n', '(пив/', 'either "next" or "ending"'],
  ['(Я) там.', '(Я) (там|удо́ма).', '(Я) там', 'is also accepted by the reply on line 7'],
  ['(Я) там.', '(Там|Повторі́ть, будь ла́ска).', '(Я) там', 'always gets the line again'],
  ['en: I am there.', 'en: I am at home.', 'en: I am there', 'also the cue of'],
  ['(Я) там.', '(Я там.', '(Я) там', 'is not closed'],
  ['(Я) там.', 'Я тут.', '(Я) там', '"тут" is no form of any word'],
  ['Ка́ва там. =', 'Кава там. =', 'Ка́ва там', 'has no stress mark'],
  ['unit: cafe', 'unit: alphabet', 'opening', 'comes before its card in coffee'],
  ['unit: cafe', 'unit: cafes', 'unit:', 'There is no unit'],
  ['Ма́ма> Я вдо́ма', 'Я вдо́ма', 'Ма́ма> Я вдо́ма', 'Start the line with its speaker'],
  ['Я пив ка́ва:', 'Пила́ ка́ву:', 'Я пив ка́ва', 'is graded as right'],
  ['      why: Там is there.\n', '', '(Я) там', '"why" is missing'],
  ['  coffee:', '  Coffee time:', '  coffee:', 'cannot name a turn'],
])('changing "%s" to "%s" is found at its line', (from, to, near, message) => {
  const findings = checkSample({ [FILE]: SOURCE.replace(from, to) });
  const here = findings.filter(finding => finding.startsWith(`${FILE}:${lineOf(near)}:`));
  expect(here).toContainEqual(expect.stringContaining(message));
});

test.each(['turns: {}', 'turns: none', 'turns:\n  only: []'])('"%s" is a finding', turns => {
  const findings = checkSample({ [FILE]: SOURCE.replace(/turns:.*/s, turns) });
  expect(findings).toEqual([expect.stringContaining(FILE)]);
});
