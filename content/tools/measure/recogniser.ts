import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism, homedir } from 'node:os';
import { basename, join } from 'node:path';

import { decodeSound, encodeWav } from '../audio/ffmpeg';
import { runProgram, SetupError } from '../audio/programs';
import { joinWithPauses, type Samples } from '../audio/samples';
import { inTemporaryFolder } from '../files';
import { type Hearing, splitTranscript } from './errorRates';

export interface Line {
  /** A clip, whose name stands for its sound. */
  file: string;
  said: string;
}

const MODEL = process.env.WHISPER_MODEL ?? join(homedir(), '.local/share/whisper-small');
const CACHE = join(homedir(), '.cache/stezhka-transcripts');
const SAMPLE_RATE = 16_000;
/** Whisper takes as long over one short clip as over 30 seconds, so clips are joined up to this. */
const REEL_SEC = 26;
const PAUSE_SEC = 0.6;
/** Few enough that an interrupted run loses little. */
const LINES_PER_RUN = 100;

const cacheOf = ({ file }: Line): string => join(CACHE, `${basename(file)}.txt`);

/** With these suppressed, Whisper spells numbers out as the course does. */
function findDigitTokens(): number[] {
  const file = join(MODEL, 'tokenizer.json');
  if (!existsSync(file)) throw new SetupError('The model whisper-small');
  const vocabulary: Record<string, number> = JSON.parse(readFileSync(file, 'utf8')).model.vocab;
  return Object.entries(vocabulary).flatMap(([token, id]) => (/\d/.test(token) ? id : []));
}

async function makeReels(lines: Line[]) {
  const reels: { lines: Line[]; sounds: Samples[]; seconds: number }[] = [];
  for (const line of lines) {
    const sound = await decodeSound(line.file, SAMPLE_RATE);
    const seconds = sound.length / SAMPLE_RATE + PAUSE_SEC;
    let reel = reels.at(-1);
    if (!reel || reel.seconds + seconds > REEL_SEC) {
      reels.push((reel = { lines: [], sounds: [], seconds: 0 }));
    }
    reel.lines.push(line);
    reel.sounds.push(sound);
    reel.seconds += seconds;
  }
  return reels;
}

async function recognise(lines: Line[], language: string, dir: string): Promise<void> {
  const options = {
    model_directory: MODEL,
    language,
    compute_type: 'int8',
    threads: availableParallelism(),
    // This mode decodes each reel once, with no timestamps and no second try.
    batched: 'True',
    // It also looks for speech first, and must not drop a short word as noise.
    vad_threshold: 0.001,
    vad_min_silence_duration_ms: 1000 * REEL_SEC,
    beam_size: 1,
    suppress_tokens: [-1, ...findDigitTokens()].join(),
    output_format: 'txt',
    output_dir: dir,
  };
  const reels = await makeReels(lines);
  const files = reels.map((_, index) => join(dir, `${index}.wav`));
  for (const [index, { sounds }] of reels.entries()) {
    const sound = joinWithPauses(sounds, PAUSE_SEC, SAMPLE_RATE);
    writeFileSync(join(dir, `${index}.wav`), await encodeWav(sound, SAMPLE_RATE));
  }
  const args = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  await runProgram('whisper-ctranslate2', [...args, ...files]);

  for (const [index, reel] of reels.entries()) {
    const heard = splitTranscript(
      readFileSync(join(dir, `${index}.txt`), 'utf8'),
      reel.lines.map(({ said }) => said),
    );
    reel.lines.forEach((line, place) => writeFileSync(cacheOf(line), heard[place] ?? ''));
  }
}

/** What openai/whisper-small hears in each line. It listens to a clip only once. */
export async function transcribe<T extends Line>(
  lines: T[],
  language: 'uk' | 'en',
): Promise<(T & Hearing)[]> {
  mkdirSync(CACHE, { recursive: true });
  const unheard = lines.filter(line => !existsSync(cacheOf(line)));
  while (unheard.length > 0) {
    await inTemporaryFolder(dir => recognise(unheard.splice(0, LINES_PER_RUN), language, dir));
  }
  return lines.map(line => ({ ...line, heard: readFileSync(cacheOf(line), 'utf8') }));
}
