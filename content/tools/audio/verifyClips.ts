import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MPEGDecoder } from 'mpg123-decoder';

import { checkClips, describeClip, findMissingClips } from '../checks/clips';
import type { CompiledCourse } from '../compile/course';
import type { Finding } from '../findings';
import { audioDirOf } from '../paths';
import type { Clip } from './Clips';
import { SILENCE } from './samples';

/** How much the end of one clip may spill into the next, in a decoder that reads both. */
const SPILL_SEC = 0.1;

function listen(
  decoder: MPEGDecoder,
  bytes: Uint8Array,
  { kind, format }: Clip,
): string | undefined {
  const { errors, channelData } = decoder.decode(bytes);
  const [samples = new Float32Array()] = channelData;
  const lostSec = (8 * bytes.length) / format.bitsPerSec - samples.length / format.sampleRate;
  if (errors.length > 0 || samples.length === 0 || lostSec > SPILL_SEC) return 'does not decode';
  if (kind === 'silence') return undefined;
  const own = samples.subarray(SPILL_SEC * format.sampleRate);
  return own.some(sample => Math.abs(sample) >= SILENCE) ? undefined : 'is silent';
}

/** A reset takes twenty times as long as a clip, so only a doubtful clip gets a fresh decoder. */
async function findFault(decoder: MPEGDecoder, bytes: Uint8Array, clip: Clip) {
  if (!listen(decoder, bytes, clip)) return undefined;
  await decoder.reset();
  return listen(decoder, bytes, clip);
}

/** Every clip must be there, decode and have sound in it. Needs neither RHVoice nor ffmpeg. */
export async function verifyClips(course: CompiledCourse): Promise<Finding[]> {
  const findings = checkClips(course);
  const missing = new Set(findMissingClips(course));
  const decoder = new MPEGDecoder();
  await decoder.ready;
  for (const clip of course.clips.filter(each => !missing.has(each))) {
    const fault = await findFault(
      decoder,
      readFileSync(join(audioDirOf(course.sourceDir), clip.key)),
      clip,
    );
    if (fault) {
      const message = `The clip of ${describeClip(clip)} ${fault}. Delete ${clip.key} and make it again.`;
      findings.push({ ...clip.field.place(), message });
    }
  }
  decoder.free();
  return findings;
}
