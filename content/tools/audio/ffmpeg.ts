import { runProgram } from './programs';
import { fromPcm16, type Samples } from './samples';
import type { Format } from './settings';

const QUIET = ['-v', 'error', '-nostdin'];
/** Nothing but frames, and the same bytes on every run. */
const BARE = '-write_xing 0 -id3v2_version 0 -fflags +bitexact -flags:a +bitexact';

const mono = (sampleRate: number) => ['-ac', '1', '-ar', String(sampleRate)];

function encode(samples: Samples, sampleRate: number, output: string): Promise<Buffer> {
  const input = ['-f', 'f32le', ...mono(sampleRate), '-i', 'pipe:0'];
  const bytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
  return runProgram('ffmpeg', [...QUIET, ...input, ...output.split(' '), 'pipe:1'], bytes);
}

export const encodeMp3 = (samples: Samples, { sampleRate, bitsPerSec, cutoffHz }: Format) =>
  encode(
    samples,
    sampleRate,
    `-f mp3 -c:a libmp3lame -b:a ${bitsPerSec} -cutoff ${cutoffHz} ${BARE}`,
  );

export const encodeWav = (samples: Samples, sampleRate: number) =>
  encode(samples, sampleRate, '-f wav');

export async function decodeSound(file: string, sampleRate: number): Promise<Samples> {
  const input = ['-protocol_whitelist', 'file', '-i', `file:${file}`];
  const output = ['-f', 's16le', ...mono(sampleRate), 'pipe:1'];
  return fromPcm16(await runProgram('ffmpeg', [...QUIET, ...input, ...output]));
}
