import type { Clip } from '../audio/Clips';
import type { CompiledCourse } from '../compile/course';
import { listFiles } from '../files';
import type { Finding } from '../findings';
import { audioDirOf } from '../paths';

export function findMissingClips({ clips, sourceDir }: CompiledCourse): Clip[] {
  const present = new Set(listFiles(audioDirOf(sourceDir)));
  return clips.filter(({ key }) => !present.has(key));
}

export function describeClip({ kind, utterances, silentSec }: Clip): string {
  if (kind === 'silence') return `${silentSec} seconds of silence`;
  return kind === 'episode' ? 'this episode' : `"${utterances[0]?.text}"`;
}

export const checkClips = (course: CompiledCourse): Finding[] =>
  findMissingClips(course).map(clip => ({
    ...clip.field.place(),
    message: `The clip of ${describeClip(clip)} is missing. Run npm run content:audio.`,
  }));
