import { SAMPLE_RATE, samplesOf } from '../../../src/utils/chime/chimes';
import { toWav } from '../../../src/utils/chime/wav';

test.each(['right', 'wrong'])('the %s chime is brief and quiet, and has no click', chime => {
  const levels = samplesOf(chime).map(Math.abs);
  expect(levels.length / SAMPLE_RATE).toBeLessThan(0.3);
  expect(Math.max(...levels)).toBeGreaterThan(0.1);
  expect(Math.max(...levels)).toBeLessThan(0.3);
  expect(Math.max(levels[0], levels.at(-1))).toBeLessThan(0.001);
});

test('a WAV file says what it holds', () => {
  const file = Buffer.from(toWav([0, 1, -1], 16_000));
  expect(file.toString('latin1')).toMatch(/^RIFF.{4}WAVEfmt .{20}data/s);
  expect([4, 24, 40].map(at => file.readUInt32LE(at))).toEqual([file.length - 8, 16_000, 6]);
  expect([44, 46, 48].map(at => file.readInt16LE(at))).toEqual([0, 32_767, -32_767]);
});
