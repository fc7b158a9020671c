import { checkSample, compileSample } from './support/courses';
import { SAMPLE } from './support/sample';

const CAFE = 'units/02-cafe/unit.yaml';
const IN_A2 = { [CAFE]: `${SAMPLE[CAFE]}level: A2\n` };

const STORY = 'stories/at-home.yaml';
const story = (unit, paragraph) => ({
  [STORY]: `unit: ${unit}\ntitle: At home\nsummary: Mum calls.\nparagraphs:\n  - ${paragraph}\n`,
});

const level = lessons =>
  `title: First\nsummary: Begin.\nabilities:\n  - { can: order, lessons: [${lessons}] }\nadvice: Go on.\n`;

describe('a story', () => {
  const PARAGRAPH = "Ма́ма вдо́ма. Я п'ю ка́ву. = Mum is home. I drink coffee.";

  test('is compiled with its English, and needs no clip', () => {
    const course = compileSample(story('cafe', PARAGRAPH));
    expect(checkSample(story('cafe', PARAGRAPH))).toEqual([]);
    expect(course.pack.stories[0].paragraphs).toEqual([
      { uk: "Ма́ма вдо́ма. Я п'ю ка́ву.", en: 'Mum is home. I drink coffee.' },
    ]);
    expect(course.clips).toHaveLength(compileSample().clips.length);
  });

  test.each([
    ['alphabet', PARAGRAPH, 'comes before its card in coffee'],
    ['cafe', 'Мама там. = Mum is there.', 'stress'],
    ['cafe', 'Ма́ма там.', 'Ukrainian = English'],
    ['bar', PARAGRAPH, 'There is no unit entry'],
  ])('in the unit %s, with «%s», is a finding', (unit, paragraph, message) => {
    expect(checkSample(story(unit, paragraph))[0]).toMatch(new RegExp(`^${STORY}:.*${message}`));
  });
});

describe('a level', () => {
  test('lists what can be done, with the lessons that show it', () => {
    const edits = { ...IN_A2, 'levels/a2.yaml': level('coffee') };
    expect(checkSample(edits)).toEqual([]);
    expect(compileSample(edits).pack.levels).toMatchObject([
      { level: 'A2', abilities: [{ text: 'order', lessonIds: ['coffee'] }] },
    ]);
  });

  test.each([
    ['a2', 'letters', 'is not in A2'],
    ['a2', 'tea', 'There is no lesson entry'],
    ['second', 'coffee', 'Name this file after its level'],
  ])('named %s, with the lesson %s, is a finding', (name, lessons, message) => {
    expect(checkSample({ ...IN_A2, [`levels/${name}.yaml`]: level(lessons) })).toEqual([
      expect.stringContaining(message),
    ]);
  });
});

describe('from A2 on', () => {
  const briskIn = ({ clips }) =>
    new Set(clips.filter(it => it.isBrisk).map(it => it.field.place().file.split('/course/')[1]));

  test('lessons are spoken faster, and A1 keeps its clips', () => {
    const [before, after] = [compileSample(), compileSample(IN_A2)];
    expect(briskIn(before)).toEqual(new Set());
    expect(briskIn(after)).toEqual(new Set(['units/02-cafe/coffee.yaml']));
    expect(after.pack.lessons[0]).toEqual(before.pack.lessons[0]);
  });

  test("a unit's own words are said slowly, and their examples faster", () => {
    const word = 'tut: { uk: тут, pos: adverb, en: [here], example: Я тут. = I am here. }\n';
    const { clips, lexicon } = compileSample({ ...IN_A2, 'lexicon/02-cafe.yaml': word });
    const { audioKey, examples } = lexicon.words.get('tut').lexeme;
    const isBrisk = key => clips.find(clip => clip.key === key).isBrisk;
    expect([audioKey, examples[0].audioKey].map(isBrisk)).toEqual([false, true]);
  });

  test('an episode has a script, and one clip for all of it', () => {
    const { pack, clips } = compileSample({
      'podcasts/further.yaml': `title: Further
summary: Longer.
level: A2
publisher: Us
episodes:
  - id: further-1
    title: One
    notes: Listen.
    lines: [Ма́ма> Том там? = Is Tom there?, Том> Я там. = I am there.]
`,
    });
    const show = pack.podcasts.find(({ id }) => id === 'further');
    expect(show.synthetic).toBe(true);
    expect(show.episodes[0].script[1]).toEqual({ speaker: 'Том', uk: 'Я там.', en: 'I am there.' });
    expect(clips.filter(it => it.isBrisk).map(it => it.kind)).toEqual(['episode']);
  });
});
