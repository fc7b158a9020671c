import type { Exercise, Frame } from '../course/lesson';
import type { Sentence, WordInSentence } from '../course/sentence';
import { normalize, splitWords } from '../grading/normalize';
import type { Task } from './tasks';

const aboutSentence = ({ id, phrase }: Sentence) => ({
  id,
  phrase,
  prompt: phrase.en,
  audioKey: null,
  options: [],
  explanations: [],
  grammarId: null,
  cultureId: null,
});

function frameAround({ phrase: { uk } }: Sentence, gaps: readonly WordInSentence[]): Frame {
  const pieces = gaps.map(({ at: [start] }, gap) => uk.slice(gaps[gap - 1]?.at[1] ?? 0, start));
  const [before = '', ...between] = pieces;
  return { before, ...(between.length > 0 && { between }), after: uk.slice(gaps.at(-1)?.at[1]) };
}

const writtenIn = ({ phrase }: Sentence, { at }: WordInSentence) => phrase.uk.slice(...at);

function meaningExercise(sentence: Sentence): Exercise {
  const { phrase, meanings } = sentence;
  return {
    ...aboutSentence(sentence),
    type: 'listenPick',
    instruction: 'Pick the meaning',
    prompt: phrase.uk,
    byEar: true,
    audioKey: phrase.audioKey,
    options: [phrase.en, ...(meanings?.wrong ?? [])],
    accepted: [phrase.en],
  };
}

/** A single gap has two words in two forms, so that neither the word nor its ending is given away. */
function wrongTiles(gaps: readonly WordInSentence[]): string[] {
  const inflected = gaps.find(({ wrongForms }) => wrongForms);
  return gaps.flatMap(gap => {
    const { wrongWords = [], wrongForms = [] } = gap;
    if (gaps.length === 1) return [...wrongWords, ...wrongForms.slice(0, 1)];
    return [...wrongWords.slice(0, 1), ...(gap === inflected ? wrongForms.slice(0, 1) : [])];
  });
}

/** Asks for the words that are left out of a sentence, with tiles that include these wrong ones. */
export function gapExercise(
  sentence: Sentence,
  gaps: readonly WordInSentence[],
  wrong = wrongTiles(gaps),
): Exercise {
  const right = gaps.map(gap => gap.tile ?? writtenIn(sentence, gap));
  // Grading ignores stress, so чо́му would be right in the gap of чому́.
  const graded = right.map(normalize);
  return {
    ...aboutSentence(sentence),
    type: 'tileTranslate',
    instruction: gaps.length > 1 ? 'Fill the gaps' : 'Fill the gap',
    frame: frameAround(sentence, gaps),
    options: [...right, ...new Set(wrong.filter(tile => !graded.includes(normalize(tile))))],
    accepted: [gaps.map(gap => writtenIn(sentence, gap)).join(' ')],
  };
}

function typedGapExercise(sentence: Sentence, gaps: readonly WordInSentence[]): Exercise {
  const ways = gaps.reduce<string[][]>(
    (starts, { spellings = [] }) => starts.flatMap(start => spellings.map(it => [...start, it])),
    [[]],
  );
  return {
    ...aboutSentence(sentence),
    type: 'typeAnswer',
    instruction: gaps.length > 1 ? 'Write the missing words' : 'Write the missing word',
    frame: frameAround(sentence, gaps),
    accepted: ways.map(words => words.join(' ')),
  };
}

/** The first half of each word. */
function withHint(exercise: Exercise): Exercise {
  if (exercise.type !== 'typeAnswer') return exercise;
  const starts = splitWords(exercise.accepted[0] ?? '').map(word => {
    const letters = word.match(/\P{M}\p{M}*/gu) ?? [];
    return letters.length > 1
      ? `${letters.slice(0, Math.ceil(letters.length / 2)).join('')}…`
      : word;
  });
  return { ...exercise, hint: starts.join(' ') };
}

/** The exercise for a task. There is none if its lesson no longer has the one that it names. */
export function exerciseFor(
  { sentence, stage, gaps, exerciseId }: Task,
  findExercise: (id: string) => Exercise | undefined,
): Exercise | undefined {
  if (exerciseId) {
    const exercise = findExercise(exerciseId);
    return exercise && withHint(exercise);
  }
  if (!gaps) return meaningExercise(sentence);
  return stage === 'write'
    ? withHint(typedGapExercise(sentence, gaps))
    : gapExercise(sentence, gaps);
}
