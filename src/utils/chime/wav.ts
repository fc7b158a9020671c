const text = (letters: string) => [...letters].map(letter => letter.charCodeAt(0));
const int16 = (value: number) => [value & 0xff, (value >> 8) & 0xff];
const int32 = (value: number) => [...int16(value), ...int16(value >> 16)];
const chunk = (name: string, body: number[]) => [...text(name), ...int32(body.length), ...body];

const PCM = 1;
const CHANNELS = 1;
const BYTES = 2;

/** The bytes of a 16-bit mono WAV file. */
export function toWav(samples: readonly number[], rate: number): number[] {
  const format = [
    ...int16(PCM),
    ...int16(CHANNELS),
    ...int32(rate),
    ...int32(rate * BYTES),
    ...int16(BYTES),
    ...int16(BYTES * 8),
  ];
  const data = samples.flatMap(sample => int16(Math.round(sample * 0x7fff)));
  return chunk('RIFF', [...text('WAVE'), ...chunk('fmt ', format), ...chunk('data', data)]);
}
