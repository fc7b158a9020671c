import type { Sentence, WordInSentence } from '../course/sentence';
import type { Stage } from './stage';

/** One way to ask about a sentence. */
export interface Task {
  sentence: Sentence;
  stage: Stage;
  /** The words that a right answer shows to be known. */
  wordIds: string[];
  /** The words to leave out, or a lesson's exercise that asks for the whole sentence. */
  gaps?: WordInSentence[];
  exerciseId?: string;
}

const MOST_GAPS = 4;

const idsOf = (words: readonly WordInSentence[]) => [...new Set(words.map(({ id }) => id))];

const NOTHING_OR_AND = /^[\s,—]*(?:(?:і|й|та|чи|або\u0301) )?$/;

/** Whether the tiles for two of these gaps could go in either order. */
const hasFreeOrder = ({ phrase }: Sentence, gaps: readonly WordInSentence[]): boolean =>
  gaps.some(({ movable, at: [, end] }, index) => {
    const next = gaps[index + 1];
    return movable && next !== undefined && NOTHING_OR_AND.test(phrase.uk.slice(end, next.at[0]));
  });

/** Leaves out as many of these words as it can, the first of them first. */
function chooseGaps(
  sentence: Sentence,
  wordIds: readonly string[],
  stage: Stage,
): WordInSentence[] {
  let gaps: WordInSentence[] = [];
  for (const id of wordIds) {
    const own = sentence.words.filter(word => word.id === id);
    const more = sentence.words.filter(word => own.includes(word) || gaps.includes(word));
    // A written gap shows its first letter, which settles the order.
    const isFair =
      stage === 'write'
        ? own.every(word => word.spellings)
        : own.every(word => word.wrongWords) && !hasFreeOrder(sentence, more);
    if (isFair && more.length <= MOST_GAPS) gaps = more;
  }
  return gaps;
}

/** The ways to ask about a sentence at one stage. Gaps go to the `wanted` words, in that order. */
export function tasksFor(sentence: Sentence, stage: Stage, wanted: readonly string[]): Task[] {
  if (stage === 'understand') {
    return sentence.meanings ? [{ sentence, stage, wordIds: sentence.meanings.wordIds }] : [];
  }
  const tasks: Task[] = [];
  const exerciseId = stage === 'build' ? sentence.builtIn : sentence.writtenIn;
  if (exerciseId) tasks.push({ sentence, stage, wordIds: idsOf(sentence.words), exerciseId });
  const gaps = chooseGaps(sentence, wanted, stage);
  if (gaps.length > 0) tasks.push({ sentence, stage, wordIds: idsOf(gaps), gaps });
  return tasks;
}
