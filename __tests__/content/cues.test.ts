import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Clips } from '../../content/tools/audio/Clips';
import { toSpokenEnglish } from '../../content/tools/audio/english';
import { makeMissingClips } from '../../content/tools/audio/makeClips';
import { hasEnglishVoice } from '../../content/tools/audio/piper';
import { Compilation } from '../../content/tools/compile/Compilation';
import { listCredits } from '../../content/tools/compile/credits';
import { audioDirOf } from '../../content/tools/paths';
import { SourceFolder } from '../../content/tools/source/SourceFolder';
import { compileSample, writeCourse } from './support/courses';

function askFor(...lines: string[]) {
  const findings = [];
  const source = new SourceFolder(writeCourse({ 'cues.yaml': JSON.stringify(lines) }), findings);
  const course = new Compilation(source, new Clips([]));
  const keys = source
    .yaml('cues.yaml')
    .items()
    .map(field => course.cue(field));
  return { keys, findings, clips: course.clips.all, sourceDir: source.dir };
}

test.each([
  ['coffee', 'coffee.'],
  ['How are you? (polite)', 'How are you? polite.'],
  ['I am\na teacher (a woman).', 'I am a teacher, a woman.'],
  ['It is 7:30 — "late".', 'It is 7:30, late.'],
  ["Taras's flat is in Lviv.", '[[təɹˈɑːsɪz]] flat is in [[ləvˈiːv.]]'],
])('the cue %j is spoken as %s', (text, spoken) => {
  expect(toSpokenEnglish(text)).toBe(spoken);
});

test('a cue with Ukrainian in it is refused', () => {
  expect(askFor('Say ка́ва.').findings).toMatchObject([
    { message: expect.stringContaining('without Cyrillic') },
  ]);
});

test('the English voice is credited only where it is heard', () => {
  const titles = ({ clips }) => listCredits(clips, []).map(({ title }) => title);
  expect(titles(askFor())).toEqual(['Voices']);
  expect(titles(askFor('Yes.'))).toEqual(['Voices', 'English voice']);
});

(hasEnglishVoice() ? describe : describe.skip)('with Piper', () => {
  test('each cue gets its own sound', async () => {
    const { keys, ...cues } = askFor('Ask the waiter for two coffees and the bill.', 'Yes.');
    const course = { ...compileSample(), ...cues };
    expect(await makeMissingClips(course)).toEqual({ made: 2, findings: [] });
    const [long, short] = keys.map(key => readFileSync(join(audioDirOf(course.sourceDir), key)));
    expect(long.length).toBeGreaterThan(2 * short.length);
  }, 60_000);
});
