import type { Word } from '../../../src/utils/course/word';
import type { English } from '../english/English';
import type { WordEntry } from '../lexicon/entries';
import type { Lexicon } from '../lexicon/Lexicon';
import type { LessonOutline } from './outline';

/** One finding for each file, since a lexicon is often written ahead of its lessons. */
function reportUntaught(untaught: WordEntry[]): void {
  for (const file of new Set(untaught.map(({ field }) => field.place().file))) {
    const entries = untaught.filter(({ field }) => field.place().file === file);
    const ids = entries.map(({ lexeme }) => lexeme.id).join(', ');
    entries[0]?.field.report(`No lesson teaches ${ids}. Put each on a "words" card, or remove it.`);
  }
}

/** Gives each word the lesson that teaches it, and then the later ones that use it. */
export function linkWords(outlines: LessonOutline[], lexicon: Lexicon, english: English): Word[] {
  const lessonsOf = new Map<string, Set<string>>();
  for (const lesson of outlines) {
    for (const { newWords = [], uses } of lesson.steps) {
      for (const { id } of newWords) lessonsOf.set(id, lessonsOf.get(id) ?? new Set([lesson.id]));
      const matches = uses.flatMap(({ text, as, practises }) =>
        as === 'phrases' || practises ? lexicon.vocabulary.matches(text) : [],
      );
      for (const { spelling } of matches) lessonsOf.get(spelling.lexeme.id)?.add(lesson.id);
    }
  }

  // A lesson that could not be read may be the one that teaches them.
  if (outlines.every(lesson => lesson.isWhole)) {
    reportUntaught([...lexicon.words.values()].filter(({ lexeme }) => !lessonsOf.has(lexeme.id)));
  }

  return [...lessonsOf].flatMap(([id, lessonIds]) => {
    const word = lexicon.words.get(id)?.lexeme;
    return word ? { ...word, lessonIds: [...lessonIds], keywords: english.keywordsOf(word) } : [];
  });
}
