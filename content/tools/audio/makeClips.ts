import { mkdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import pLimit from 'p-limit';

import { describeClip, findMissingClips } from '../checks/clips';
import type { CompiledCourse } from '../compile/course';
import { listFiles, writeAtomically } from '../files';
import type { Finding } from '../findings';
import { audioDirOf } from '../paths';
import type { Clip, Utterance } from './Clips';
import { decodeRecording, encodeMp3 } from './ffmpeg';
import { SetupError } from './programs';
import { joinWithPauses, type Samples, trimAndLevel } from './samples';
import { SETTINGS } from './settings';
import { splitSentences } from './speech';
import { Synthesizer } from './Synthesizer';

/** Clips, and the drafts that an interrupted run leaves. */
const OUR_FILE = /^[a-f0-9]{16}\.mp3(\.\d+\.tmp)?$/;

async function utter(utterance: Utterance, rate: number, synthesizer: () => Synthesizer) {
  if (utterance.recording) return trimAndLevel(await decodeRecording(utterance.recording));
  const sentences: Samples[] = [];
  for (const text of splitSentences(utterance.text)) {
    sentences.push(trimAndLevel(await synthesizer().say({ ...utterance, text }, rate)));
  }
  return joinWithPauses(sentences, SETTINGS.sentencePauseSec);
}

async function render({ utterances, isEpisode }: Clip, synthesizer: () => Synthesizer) {
  const rate = isEpisode ? SETTINGS.episodeRate : SETTINGS.rate;
  const lines: Samples[] = [];
  for (const utterance of utterances) lines.push(await utter(utterance, rate, synthesizer));
  return encodeMp3(joinWithPauses(lines, SETTINGS.episodePauseSec));
}

/** Makes the clips that are missing. One that fails is a finding, and the others are still made. */
export async function makeMissingClips(course: CompiledCourse) {
  const audioDir = audioDirOf(course.sourceDir);
  mkdirSync(audioDir, { recursive: true });
  const missing = findMissingClips(course);
  const findings: Finding[] = [];
  let started: Synthesizer | undefined;
  let setupError: SetupError | undefined;
  const synthesizer = () => (started ??= new Synthesizer());

  async function make(clip: Clip): Promise<void> {
    if (setupError) return;
    try {
      writeAtomically(join(audioDir, clip.key), await render(clip, synthesizer));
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
  await Promise.all(missing.map(clip => limit(make, clip)));
  started?.close();
  if (setupError) throw setupError;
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
