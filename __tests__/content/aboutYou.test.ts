import { checkSample, compileSample } from './support/courses';
import { COFFEE } from './support/sample';

const TOPIC = 'about-you/work.yaml';
const WORDS = 'about-you/words.yaml';

const topic = `title: Work
prompt: What do you do?
questions:
  job:
    after: coffee
    ask: Ма́ма там? = Is Mum there?
    why: No word for am.
    extra: [там]
options:
  lawyer:
    label: Lawyer
    job: (Я) (юри́ст/(юри́стка|юри́ст)). = I am a lawyer.
`;

const words = `iuryst:
  uk: юри́ст
  pos: noun
  gender: m
  en: [lawyer]
  sg: юри́ст, юри́ста, юри́стові, юри́ста, юри́стом, юри́стові, юри́сте
iurystka:
  uk: юри́стка
  pos: noun
  gender: f
  en: [lawyer]
  sg: юри́стка, юри́стки, юри́стці, юри́стку, юри́сткою, юри́стці, юри́стко
`;

const FILES = { [TOPIC]: topic, [WORDS]: words };
const check = (from, to) => checkSample({ ...FILES, [TOPIC]: topic.replace(from, to) });

test('a topic gives a man and a woman each their own sentence, answers and tiles', () => {
  expect(checkSample(FILES)).toEqual([]);
  const { pack, clips } = compileSample(FILES);
  const { m, f } = pack.aboutYou[0].options[0].answers[0].said;
  expect(m).toMatchObject({
    accepted: ['Я юри́ст.', 'Юри́ст.'],
    tiles: ['я', 'юри́ст', 'юри́стка', 'там'],
  });
  expect(f).toMatchObject({ phrase: { uk: 'Я юри́стка.' }, tiles: ['я', 'юри́стка', 'там'] });
  expect(f.accepted).toContain('Я юри́ст.');
  const voiceOf = ({ phrase }) =>
    clips.find(({ key }) => key === phrase.audioKey).utterances[0].voice;
  expect([m, f].map(voiceOf)).toEqual(['anatol', 'natalia']);
});

test('its words reach Explain, but are not taught, and no lesson may use them', () => {
  const { pack } = compileSample(FILES);
  expect(pack.names.map(({ lemma }) => lemma)).toContain('юрист');
  expect(pack.words.map(({ lemma }) => lemma)).not.toContain('юрист');
  const used = '  - { id: 99, dictation: Я юри́ст., en: I am a lawyer., why: Listen. }\n';
  expect(checkSample({ ...FILES, [COFFEE]: ['steps:\n', `steps:\n${used}`] })).toContainEqual(
    expect.stringContaining('"юри́ст" is no form of any word in the lexicon'),
  );
});

test('a word that the lexicon has is taken from there', () => {
  const again = 'tam: { uk: там, pos: adverb, en: [yonder] }\n';
  const { pack, findings } = compileSample({ ...FILES, [WORDS]: words + again });
  expect(findings).toEqual([]);
  expect(pack.names.map(({ lemma }) => lemma)).not.toContain('там');
});

test.each([
  ['(Я)', '(Я) ді́йсно', 12, '"ді́йсно" is no form of any word in the lexicon'],
  ['(юри́ст/', '(ю́рист/', 12, "is stressed unlike the lexicon's юри́ст"],
  ['(юри́ст/', '(юри́ст/юри́ст/', 12, 'has two sides'],
  [' = I am a lawyer.', '', 12, 'Write a sentence as "Ukrainian = English"'],
  ['after: coffee', 'after: cofee', 5, 'There is no lesson entry with the id "cofee"'],
  [/ {4}job: .*\n$/, '', 10, '"job" is missing'],
])('%s written as %s is a finding', (from, to, line, message) => {
  expect(check(from, to)).toEqual([expect.stringContaining(message)]);
  expect(check(from, to)[0]).toContain(`${TOPIC}:${line}:`);
});
