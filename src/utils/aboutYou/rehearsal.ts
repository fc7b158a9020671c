import { shuffled, type Random } from '../chance/random';
import type { Exercise } from '../course/lesson';
import { isUkrainian } from '../text/script';
import { phraseOf, type Line } from './introduction';

export const WAYS = ['tiles', 'typing', 'aloud'] as const;
export type Way = (typeof WAYS)[number];

export const ROUND_SIZE = 8;

/** A host does not ask in the order of the introduction. */
export const dealRound = (lines: readonly Line[], random: Random): Line[] =>
  shuffled(lines, random).slice(0, ROUND_SIZE);

/** A typed answer may end in the name. The grader refuses other scripts, so only in a Cyrillic one. */
function acceptedOf(line: Line): string[] {
  const { accepted, name, phrase } = line;
  if (name === undefined || !isUkrainian(name)) return accepted;
  return [...accepted, ...accepted.map(uk => phraseOf({ ...line, phrase: { ...phrase, uk } }).uk)];
}

/** The host's question is heard, and the learner's own sentence is the answer. */
export function exerciseOf(line: Line, way: Exclude<Way, 'aloud'>): Exercise {
  const { id, question, phrase, tiles, why, grammarId } = line;
  return {
    id,
    ...(way === 'tiles'
      ? { type: 'tileTranslate', options: tiles }
      : { type: 'typeAnswer', options: [] }),
    instruction: `Answer: “${phrase.en}”`,
    prompt: question.uk,
    audioKey: question.audioKey,
    accepted: acceptedOf(line),
    explanations: [{ match: '*', text: why }],
    grammarId,
    cultureId: null,
    phrase,
  };
}
