import type { Exercise } from '../course/lesson';
import { diagnose } from '../diagnosis/diagnose';
import type { Dictionary } from '../diagnosis/dictionary/Dictionary';
import { sentenceWords, type SentenceWord } from '../diagnosis/sentenceWords';
import { kindOf } from '../exercise/kinds';
import type { Twins } from '../grading/grade';
import { gapsIn, inFrame } from '../grading/readings';
import type { Answer } from '../lesson/run';
import { translates } from '../text/english';

/** What one answer shows of the learner's words, by their ids. */
export interface Evidence {
  produced?: string[];
  understood?: string[];
  failed?: string[];
  /** At least one of these failed. */
  suspected?: string[];
}

export const idsOf = (words: readonly SentenceWord[]): string[] => [
  ...new Set(words.flatMap(({ lexemeId }) => lexemeId ?? [])),
];

/** The words of a right answer that the learner had to supply. One that is also printed is given away. */
function suppliedIn(exercise: Exercise, right: string, dictionary: Dictionary): string[] {
  const words = sentenceWords(inFrame(exercise, right), dictionary);
  const gaps = gapsIn(exercise, right);
  const printed = idsOf(
    words.filter(({ start, end }) => !gaps.some(([from, to]) => from <= start && end <= to)),
  );
  return idsOf(words).filter(id => !printed.includes(id));
}

/** The words that it takes to pick a sentence's meaning. One that every option has is given away. */
export function wordsToUnderstand(
  sentence: string,
  options: readonly string[],
  dictionary: Dictionary,
): SentenceWord[] {
  return sentenceWords(sentence, dictionary).filter(
    word => !options.every(option => translates(option, word)),
  );
}

function ofMeaning({ exercise, answer, verdict }: Answer, dictionary: Dictionary): Evidence {
  const { phrase, options } = exercise;
  const words = wordsToUnderstand(phrase.uk, options, dictionary);
  if (verdict.correct) return { understood: idsOf(words) };

  const lacking = words.filter(word => !translates(answer, word));
  const visibly = lacking.filter(word => translates(phrase.en, word));
  return { suspected: idsOf(visibly.length > 0 ? visibly : lacking) };
}

function ofSentence(
  { exercise, answer, verdict }: Answer,
  dictionary: Dictionary,
  twins: Twins,
): Evidence {
  if (verdict.correct) return { produced: suppliedIn(exercise, verdict.matched, dictionary) };
  // The wrong keyboard says nothing of the words.
  if (verdict.reason === 'latin') return {};
  const asked = suppliedIn(exercise, exercise.accepted[0] ?? '', dictionary);
  if (verdict.reason === 'unknown') return { suspected: asked };

  const missed = diagnose(exercise, answer, dictionary, twins).mistakes.flatMap(
    ({ words }) => words,
  );
  const failed = idsOf(missed.filter(({ miss }) => miss === 'word' || miss === 'spelling'));
  if (!kindOf(exercise).frame) return { failed };
  return { failed: failed.filter(id => asked.includes(id)) };
}

/** A wrong ending or order fails no word, and copying from sound shows nothing of meaning. */
export function evidenceOf(answer: Answer, dictionary: Dictionary, twins: Twins): Evidence {
  switch (kindOf(answer.exercise).tests) {
    case 'production':
      return ofSentence(answer, dictionary, twins);
    case 'meaning':
      return ofMeaning(answer, dictionary);
    case 'other':
      return {};
  }
}
