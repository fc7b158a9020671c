import { splitWords } from '../../src/utils/grading/normalize';
import { entriesOf, urgentClipsOf } from '../../src/utils/phrasebook/entries';
import { phraseSearchJob } from '../../src/utils/phrasebook/search';
import { removeStress } from '../../src/utils/text/script';
import { transliterate } from '../../src/utils/text/transliterate';
import { course } from '../support/course';
import { checkSample, compileSample } from './support/courses';

const FILE = 'phrasebook/door.yaml';
const door = `title: At the door
group: guest
summary: Come in.
phrases:
  glad:
    say: Я (ра́дий/ра́да). = I am glad (really).
    note: Say it warmly.
    replies:
      - Ма́ма ^там чи тут? = Is Mum there or here?
  fire: Поже́жа! = Fire!
announcements:
  come-in: f> Захо́дьте! = Come in!
`;

const check = (from, to) => checkSample({ [FILE]: door.replace(from, to) });

describe('the compiler', () => {
  test('gives a man and a woman each their form, in their own voice', () => {
    expect(checkSample({ [FILE]: door })).toEqual([]);
    const { pack, clips, ids } = compileSample({ [FILE]: door });
    const [glad, fire, comeIn] = entriesOf(pack.phrasebook);
    expect(glad).toMatchObject({
      uk: 'Я ра́дий.',
      en: 'I am glad (really).',
      woman: { uk: 'Я ра́да.' },
      note: 'Say it warmly.',
      replies: [{ uk: 'Ма́ма там чи тут?' }],
    });
    expect(fire.woman).toBeUndefined();
    const voiceOf = ({ audioKey }) => clips.find(({ key }) => key === audioKey).utterances[0].voice;
    expect([glad, glad.woman, comeIn].map(voiceOf)).toEqual(['anatol', 'natalia', 'natalia']);
    expect(ids).toEqual(
      expect.arrayContaining(['situation door', 'phrase glad', 'phrase come-in']),
    );
  });

  test.each([
    ['an id that is taken', 'come-in:', 'glad:', /already used/],
    ['a choice that is not of gender', 'ра́дий/ра́да', 'ра́дий|ра́да', /man's form and a woman's/],
    ['a third side', 'ра́дий/ра́да', 'ра́дий/ра́да/ра́ді', /two sides/],
    ['an open bracket', 'ра́да)', 'ра́да', /not closed/],
    ["no stress in a woman's form", 'ра́да', 'рада', /рада/],
    ['no stress in a reply', 'Ма́ма', 'Мама', /Мама/],
    ['no English', ' = Fire!', '', /Ukrainian = English/],
    ['an unknown group', 'group: guest', 'group: party', /urgent, travel, guest/],
  ])('reports %s', (_fault, from, to, message) => {
    expect(check(from, to)).toEqual([expect.stringMatching(message)]);
  });
});

describe('the real phrasebook', () => {
  const { phrasebook, audio } = course();
  const entries = entriesOf(phrasebook);
  const search = phraseSearchJob(phrasebook).finish();

  test('has over 300 different phrases to say, the urgent ones first', () => {
    const said = phrasebook.flatMap(({ phrases }) => phrases.map(({ uk }) => uk));
    expect(said.length).toBeGreaterThan(300);
    expect(new Set(said).size).toBe(said.length);
    const groups = phrasebook.map(({ group }) => group);
    expect(groups.filter((group, at) => group !== groups[at - 1])).toEqual([
      'urgent',
      'travel',
      'guest',
    ]);
    expect(urgentClipsOf(phrasebook)).toContain(entries[0].audioKey);
    expect(audio.bytes).toBeGreaterThan(1e6);
  });

  test('gives a likely reply to every question that the learner asks', () => {
    const questions = phrasebook
      .flatMap(({ phrases }) => phrases)
      .filter(({ uk }) => /\?$/.test(uk));
    expect(questions.filter(({ replies }) => replies.length === 0)).toEqual([]);
  });

  test('finds every phrase by its English, its Ukrainian and its transliteration', () => {
    const lost = entries.flatMap(entry => {
      const { en, uk } = { ...entry, ...entry.woman };
      const starts = [en, removeStress(uk), transliterate(removeStress(uk))].map(text =>
        splitWords(text).slice(0, 4).join(' '),
      );
      return starts.filter(query => !search(query).entries.includes(entry));
    });
    expect(lost).toEqual([]);
  });

  test.each([
    ['ticket', /квит/i],
    ['pharmacy', /апте́к/i],
    ['drugstore', /апте́к/i],
    ['apteka', /апте́к/i],
    ['shelter', /укритт/i],
    ['sheltr', /укритт/i],
    ['укриття', /укритт/i],
    ['vidbiy', /відбі́й/i],
    ['restroom', /туале́т/i],
    ['diarrhea', /діаре́я/i],
    ['atm', /банкома́т/i],
    ['elevator', /ліфт/i],
    ['wifi', /вайфа́й/i],
    ['passport lost', /па́спорт/i],
  ])('leads from "%s" to a phrase about it', (query, about) => {
    expect(search(query).entries[0]?.uk).toMatch(about);
  });

  test('finds a situation by its title, and nothing for nothing', () => {
    for (const situation of phrasebook)
      expect(search(situation.title).situations).toContain(situation);
    for (const query of ['', '?', '🙂', 'zzzzzz'])
      expect(search(query)).toEqual({ situations: [], entries: [] });
  });
});
