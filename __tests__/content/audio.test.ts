import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { decodeSound, encodeMp3 } from '../../content/tools/audio/ffmpeg';
import { findMisstress, readVowels } from '../../content/tools/audio/heardStress';
import { hasEnglishVoice } from '../../content/tools/audio/piper';
import { FORMATS } from '../../content/tools/audio/settings';
import { toSpoken } from '../../content/tools/audio/speech';
import { hasVoices } from '../../content/tools/audio/Synthesizer';
import { compileCourse } from '../../content/tools/compile/course';
import { measureRises } from '../../content/tools/measure/rise';
import { audioDirOf } from '../../content/tools/paths';
import { asLines, compileSample, runTool, writeCourse, writeFiles } from './support/courses';
import { COFFEE } from './support/sample';

const coffeeKey = ({ pack }) => pack.words.find(word => word.id === 'kava').audioKey;

test.each([
  ['«ДО́БРИЙ день!»', 'До́брий день'],
  ['Він — тут. А ти?!', 'Він, тут. А ти?'],
  ['ка́ва → ка́ву', 'Ка́ва, ка́ву'],
  ["Па-па́… — Сім'я́:", "Па-па́. Сім'я́"],
])('%s is spoken as %s', (text, spoken) => {
  expect(toSpoken(text)).toBe(spoken);
});

test.each([
  ['вода́', '01', 'right'],
  ['вода́', '10', 'does not stress "вода́"'],
  ['вода́', '11', 'does not stress "вода́"'],
  ['на добра́ніч', '0010', 'right'],
  ['на добра́ніч', '1010', 'right'],
  ['на добра́ніч', '1100', 'does not stress "добра́ніч"'],
  ['в', '1', '1 syllables instead of 0'],
])('%s heard with stresses %s', (text, stresses, fault) => {
  const labels = [...stresses].map(stress => `0 1 x^d-a+x=x@2_1/A:0_x_0/B:${stress}-x-2@1-1`);
  expect(findMisstress(text, readVowels(labels.join('\n'), 85)) ?? 'right').toContain(fault);
});

test.each([
  [85, 1.2],
  [100, 1.2],
  [120, 1],
])('at a rate of %s, a vowel that is labelled at 1.2 s is at %s s', (rate, startSec) => {
  const label = '12000000 13000000 x^d-a+x=x@2_1/A:0_x_0/B:1-x-2@1-1';
  expect(readVowels(label, rate)).toMatchObject([{ startSec }]);
});

test('Natalia reads the headwords that start with a voiceless consonant', () => {
  const { pack, clips } = compileSample();
  const voiceOf = id => {
    const { audioKey } = pack.words.find(word => word.id === id);
    return clips.find(({ key }) => key === audioKey).utterances[0].voice;
  };
  expect(['kava', 'tam', 'mama'].map(voiceOf)).toEqual(['natalia', 'natalia', 'anatol']);
});

describe('a recording', () => {
  const recorded = (label: string | null, sound = 'take one') =>
    compileSample({ '../recordings/kava.wav': sound, '../recordings/kava.yaml': label });
  const label = 'text: ка́ва\ncredit: Read by a friend';

  test('gets a key of its own and a credit', () => {
    const courses = [compileSample(), recorded(label), recorded(label, 'take two')];
    expect(new Set(courses.map(coffeeKey)).size).toBe(3);
    expect(courses[1].pack.credits.map(({ text }) => text)).toEqual([
      expect.stringContaining('RHVoice'),
      expect.stringContaining('Piper'),
      'Read by a friend',
    ]);
  });

  test.each([
    [null, 'has no label'],
    ['text: ка́ва', '"credit" is missing'],
    ['text: чай\ncredit: Me', 'replaces no clip'],
  ])('with the label %j is refused', (text, cause) => {
    const { findings, sourceDir } = recorded(text);
    expect(asLines(findings, sourceDir)).toEqual([expect.stringContaining(cause)]);
  });
});

test('verifying finds a clip that is missing, damaged or silent', () => {
  const { sourceDir, clips } = compileSample();
  const silentFrame = Buffer.concat([Buffer.from('fff334c0', 'hex'), Buffer.alloc(68)]);
  writeFiles(audioDirOf(sourceDir), {
    [clips[0].key]: 'not sound'.repeat(1000),
    [clips[1].key]: Buffer.concat(Array(20).fill(silentFrame)),
  });
  const { status, output } = runTool('audio', ['--source', sourceDir, '--verify']);
  expect(status).toBe(1);
  expect(output).toContain(`does not decode. Delete ${clips[0].key}`);
  expect(output).toContain(`is silent. Delete ${clips[1].key}`);
  expect(output.match(/is missing/g)).toHaveLength(clips.length - 2);
});

test('without RHVoice, content:audio says what to install', () => {
  const sourceDir = writeCourse();
  const result = runTool('audio', ['--source', sourceDir], { RHVOICE_DATA_PATH: sourceDir });
  expect(result).toEqual({ status: 1, output: expect.stringContaining('is not installed') });
});

const canMakeClips =
  hasVoices() &&
  hasEnglishVoice() &&
  ['ffmpeg', 'praat_nogui'].every(name => !spawnSync(name, ['--version']).error);

(canMakeClips ? describe : describe.skip)('with RHVoice, Praat, Piper and ffmpeg', () => {
  const sourceDir = writeCourse();
  const audioDir = audioDirOf(sourceDir);
  const make = (...args: string[]) => runTool('audio', ['--source', sourceDir, ...args]);
  beforeAll(() => void make());

  test('every clip is made once, and can be heard', () => {
    const keys = compileCourse({ sourceDir }).clips.map(({ key }) => key);
    expect(readdirSync(audioDir).sort()).toEqual(keys.sort());
    expect(make().output).toContain('Made 0 clips and removed 0.');
    expect(make('--verify').status).toBe(0);
  });

  test('an episode has the duration of its sound', () => {
    const [{ audioUrl, durationSec }] = compileCourse({ sourceDir }).pack.podcasts[0].episodes;
    const file = join(audioDir, audioUrl.replace('/media/audio/', ''));
    const pcm = spawnSync('ffmpeg', ['-i', file, '-f', 'u8', '-ar', '8000', '-']).stdout;
    expect(durationSec).toBe(Math.round(pcm.length / 8000));
  });

  test('a recording replaces the synthetic clip, and keeps its high frequencies', async () => {
    const synthetic = coffeeKey(compileCourse({ sourceDir }));
    const { sampleRate, bitsPerSec } = FORMATS.recorded;
    const tone = new Float32Array(2 * sampleRate).map(
      (_, time) => Math.sin((2 * Math.PI * 12_500 * time) / sampleRate) / 2,
    );
    writeFiles(sourceDir, {
      '../recordings/kava.mp3': await encodeMp3(tone, FORMATS.recorded),
      '../recordings/kava.yaml': 'text: ка́ва\ncredit: A tuning fork',
    });
    expect(make().output).toContain('Made 1 clip and removed 1.');
    expect(readdirSync(audioDir)).not.toContain(synthetic);
    const file = join(audioDir, coffeeKey(compileCourse({ sourceDir })));
    expect(Math.round((8 * readFileSync(file).length) / bitsPerSec)).toBe(2);
    const middle = (await decodeSound(file, sampleRate)).subarray(sampleRate, sampleRate + 100);
    expect(Math.max(...middle)).toBeGreaterThan(0.1);
  });

  test.each([
    ['anatol', "Так. Я ^п'ю ка́ву?"],
    ['natalia', "f> Я п'ю ка́ву?"],
  ] as const)(
    'in the voice of %s, %s rises and is not cut short of its band',
    async (voice, line) => {
      writeFiles(sourceDir, { 'culture/coffee.yaml': ["Я п'ю ка́ву.", line] });
      expect(make().status).toBe(0);
      const clip = compileCourse({ sourceDir }).clips.find(each =>
        each.utterances[0].text.includes('^'),
      );
      const [{ semitones }] = await measureRises(clip, join(audioDir, clip.key), voice);
      expect(semitones).toBeGreaterThan(3);
      expect(clip.format.cutoffHz > 8000).toBe(voice === 'natalia');
    },
    60_000,
  );

  test('a text that the voice misreads gets no clip, and a broken file loses none', () => {
    const before = readdirSync(audioDir);
    writeFiles(sourceDir, { [COFFEE]: null, 'culture/coffee.yaml': ["Я п'ю ка́ву.", 'Ж'] });
    expect(make()).toEqual({ status: 1, output: expect.stringContaining('No clip of "Ж"') });
    expect(readdirSync(audioDir)).toEqual(before);
  });
});
