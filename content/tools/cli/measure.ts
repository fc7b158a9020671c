import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Clip } from '../audio/Clips';
import { FOCUS, removeFocus } from '../audio/focus';
import { type Voice, VOICES } from '../audio/speech';
import { MIN_RISE_SEMITONES } from '../audio/Synthesizer';
import { checkClips } from '../checks/clips';
import { compileCourse } from '../compile/course';
import { digest } from '../files';
import { CourseError } from '../findings';
import { errorRates, type Hearing } from '../measure/errorRates';
import { type Line, transcribe } from '../measure/recogniser';
import { measureRises, type Rise } from '../measure/rise';
import { audioDirOf } from '../paths';
import { count, run } from './command';

const SAMPLE_SIZE = 300;
const HARDEST = 50;

type VoicedLine = Line & { clip: Clip };

const percent = (share: number): string => `${(100 * share).toFixed(1)}%`;

/** In an order that looks random, and that a new clip or encoding does not upset. */
function linesOf(voice: Voice, clips: Clip[], audioDir: string): VoicedLine[] {
  return clips
    .flatMap(clip => {
      const [line] = clip.utterances;
      if (clip.kind !== 'clip' || line?.voice !== voice || line.recording) return [];
      const said = removeFocus(line.text);
      return { clip, said, file: join(audioDir, clip.key), rank: digest(said) };
    })
    .sort((a, b) => a.rank.localeCompare(b.rank));
}

async function reportErrors(voice: Voice, what: string, lines: Line[]): Promise<Hearing[]> {
  if (lines.length === 0) return [];
  const hearings = await transcribe(lines, 'uk');
  const { characters, words } = errorRates(hearings);
  console.log(
    `${voice}, ${count(lines.length, what)}: ${percent(characters)} of characters and ${percent(words)} of words are misheard.`,
  );
  return hearings;
}

async function reportRises(voice: Voice, questions: VoicedLine[]): Promise<void> {
  const rises: Rise[] = [];
  for (const { clip, file } of questions) rises.push(...(await measureRises(clip, file, voice)));
  const high = rises.filter(({ semitones }) => semitones >= MIN_RISE_SEMITONES);
  console.log(
    `${voice}: ${high.length} of ${count(rises.length, 'question')} rise by ${MIN_RISE_SEMITONES} semitones or more.`,
  );
  for (const { question, semitones } of rises.filter(rise => !high.includes(rise))) {
    console.log(`  ${question} rises by ${semitones.toFixed(1)}`);
  }
}

function reportHardest(hearings: Hearing[]): void {
  const hardest = [...new Map(hearings.map(each => [`${each.said} ${each.heard}`, each])).values()]
    .map(hearing => ({ ...hearing, rate: errorRates([hearing]).characters }))
    .filter(({ rate }) => rate > 0)
    .sort((a, b) => b.rate - a.rate)
    .slice(0, HARDEST);
  console.log('The hardest clips:');
  for (const { said, heard } of hardest) console.log(`  ${said} is heard as "${heard}"`);
}

run(async () => {
  const { values } = parseArgs({
    options: { source: { type: 'string' }, all: { type: 'boolean' } },
  });
  const course = compileCourse({ sourceDir: values.source });
  const findings = [...course.findings, ...checkClips(course)];
  if (findings.length > 0) throw new CourseError(findings);

  const size = values.all ? Infinity : SAMPLE_SIZE;
  const hearings: Hearing[] = [];
  for (const voice of VOICES) {
    const lines = linesOf(voice, course.clips, audioDirOf(course.sourceDir));
    const sentences = lines.filter(({ said }) => said.includes(' '));
    const words = lines.filter(({ said }) => !said.includes(' '));
    const questions = lines.filter(({ clip }) => clip.utterances[0]?.text.includes(FOCUS));
    hearings.push(
      ...(await reportErrors(voice, 'sentence', sentences.slice(0, size))),
      ...(await reportErrors(voice, 'single word', words.slice(0, size))),
      ...(await reportErrors(voice, 'question', questions)),
    );
    await reportRises(voice, questions);
  }
  reportHardest(hearings);
});
