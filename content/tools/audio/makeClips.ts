import { mkdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import pLimit from 'p-limit';

import { describeClip, findMissingClips } from '../checks/clips';
import type { CompiledCourse } from '../compile/course';
import { listFiles, writeAtomically } from '../files';
import type { Finding } from '../findings';
import { audioDirOf } from '../paths';
import type { Clip } from './Clips';
import { SetupError } from './programs';
import { Studio } from './Studio';

/** Clips, and the drafts that an interrupted run leaves. */
const OUR_FILE = /^[a-f0-9]{16}\.mp3(\.\d+\.tmp)?$/;
/** Few enough that the working files stay small, and that an interrupted run loses little. */
const BATCH_SIZE = 100;

async function makeBatch(clips: Clip[], audioDir: string): Promise<Finding[]> {
  const cues = clips.filter(({ kind }) => kind === 'cue');
  const studio = new Studio(cues.flatMap(cue => cue.utterances.map(({ text }) => text)));
  const findings: Finding[] = [];
  let setupError: SetupError | undefined;

  async function make(clip: Clip): Promise<void> {
    if (setupError) return;
    try {
      writeAtomically(join(audioDir, clip.key), await studio.render(clip));
    } catch (error) {
      if (error instanceof SetupError) setupError = error;
      const cause = error instanceof Error ? error.message : String(error);
      findings.push({
        ...clip.field.place(),
        message: `No clip of ${describeClip(clip)}. ${cause}`,
      });
    }
  }

  const limit = pLimit(availableParallelism());
  await Promise.all(clips.map(clip => limit(make, clip)));
  studio.close();
  if (setupError) throw setupError;
  return findings;
}

/** Makes the clips that are missing. One that fails is a finding, and the others are still made. */
export async function makeMissingClips(course: CompiledCourse) {
  const audioDir = audioDirOf(course.sourceDir);
  mkdirSync(audioDir, { recursive: true });
  // Cues go together, so that few batches have to start Piper.
  const missing = findMissingClips(course).sort((a, b) => a.kind.localeCompare(b.kind));
  const findings: Finding[] = [];
  for (let start = 0; start < missing.length; start += BATCH_SIZE) {
    findings.push(...(await makeBatch(missing.slice(start, start + BATCH_SIZE), audioDir)));
  }
  return { made: missing.length - findings.length, findings };
}

/** Removes the clips that the course no longer uses, and returns how many there were. */
export function removeOrphans({ clips, sourceDir }: CompiledCourse): number {
  const audioDir = audioDirOf(sourceDir);
  const used = new Set(clips.map(({ key }) => key));
  const orphans = listFiles(audioDir).filter(name => OUR_FILE.test(name) && !used.has(name));
  for (const name of orphans) rmSync(join(audioDir, name));
  return orphans.length;
}
