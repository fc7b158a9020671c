import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MPEGDecoder } from 'mpg123-decoder';

import { checkClips, describeClip, findMissingClips } from '../checks/clips';
import type { CompiledCourse } from '../compile/course';
import type { Finding } from '../findings';
import { audioDirOf } from '../paths';
import { peakOf, SILENCE } from './samples';

function findFault(decoder: MPEGDecoder, bytes: Uint8Array): string | undefined {
  const { errors, samplesDecoded, channelData } = decoder.decode(bytes);
  if (errors.length > 0 || samplesDecoded === 0 || !channelData[0]) return 'does not decode';
  return peakOf(channelData[0]) < SILENCE ? 'is silent' : undefined;
}

/** Every clip must be there, decode and have sound in it. Needs neither RHVoice nor ffmpeg. */
export async function verifyClips(course: CompiledCourse): Promise<Finding[]> {
  const findings = checkClips(course);
  const missing = new Set(findMissingClips(course));
  const decoder = new MPEGDecoder();
  await decoder.ready;
  for (const clip of course.clips.filter(each => !missing.has(each))) {
    const fault = findFault(decoder, readFileSync(join(audioDirOf(course.sourceDir), clip.key)));
    if (fault) {
      const message = `The clip of ${describeClip(clip)} ${fault}. Delete ${clip.key} and make it again.`;
      findings.push({ ...clip.field.place(), message });
    }
    await decoder.reset();
  }
  decoder.free();
  return findings;
}
