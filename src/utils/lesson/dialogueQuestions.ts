import type { DialogueLine } from '../course/common';
import type { Exercise } from '../course/lesson';
import { normalize } from '../grading/normalize';

/** Editors shorten and reword the line that they ask about, so not all of its words need match. */
const SHARE_OF_WORDS = 2 / 3;
const OPTIONS = 3;

const wordsOf = (text: string) => normalize(text).split(' ');

/** How many of the exercises that follow a dialogue are its questions. */
export function countQuestions(
  lines: readonly DialogueLine[],
  following: readonly Exercise[],
): number {
  const spoken = new Set(lines.flatMap(({ uk }) => wordsOf(uk)));
  let count = 0;
  for (const [index, { type, phrase }] of following.entries()) {
    if (type !== 'listenPick') break;
    const words = wordsOf(phrase.uk);
    const shared = words.filter(word => spoken.has(word));
    if (shared.length >= words.length * SHARE_OF_WORDS) count = index + 1;
  }
  return count;
}

/** Asks what one line means. The options are the longest lines, so that length is no clue. */
export function questionOn(lines: readonly DialogueLine[], id: string): Exercise | undefined {
  const longest = [...new Map(lines.map(line => [normalize(line.en), line])).values()]
    .sort((a, b) => b.en.length - a.en.length)
    .slice(0, OPTIONS);
  const [, asked] = longest;
  if (!asked) return undefined;
  const { uk, en, audioKey } = asked;
  return {
    id,
    type: 'listenPick',
    instruction: 'What does this line mean?',
    prompt: uk,
    byEar: true,
    audioKey,
    options: longest.filter(line => line === asked || line.uk !== uk).map(line => line.en),
    accepted: [en],
    explanations: [],
    grammarId: null,
    cultureId: null,
    phrase: { uk, en, audioKey },
  };
}
