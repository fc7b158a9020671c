import { runProgram } from './programs';
import { fromPcm16, type Samples } from './samples';
import { SETTINGS } from './settings';

const QUIET = ['-v', 'error', '-nostdin'];
const MONO = ['-ac', '1', '-ar', String(SETTINGS.sampleRate)];

const MP3 = `-f mp3 -c:a libmp3lame -b:a ${SETTINGS.bitsPerSec} -cutoff ${SETTINGS.cutoffHz}`;
/** Nothing but frames, and the same bytes on every run. */
const BARE = '-write_xing 0 -id3v2_version 0 -fflags +bitexact -flags:a +bitexact';

export function encodeMp3(samples: Samples): Promise<Buffer> {
  const input = ['-f', 'f32le', ...MONO, '-i', 'pipe:0'];
  const output = `${MP3} ${BARE}`.split(' ');
  const bytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
  return runProgram('ffmpeg', [...QUIET, ...input, ...output, 'pipe:1'], bytes);
}

export async function decodeRecording(file: string): Promise<Samples> {
  const input = ['-protocol_whitelist', 'file', '-i', `file:${file}`];
  return fromPcm16(
    await runProgram('ffmpeg', [...QUIET, ...input, '-f', 's16le', ...MONO, 'pipe:1']),
  );
}
