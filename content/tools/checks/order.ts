import { splitWords } from '../../../src/utils/grading/normalize';
import { ALPHABET } from '../../../src/utils/text/script';
import type { LessonOutline, Use } from '../compile/outline';
import type { Finding } from '../findings';
import type { Lexicon } from '../lexicon/Lexicon';
import type { Spelling } from '../lexicon/Vocabulary';
import { isWellWritten } from './orthography';
import { aboutWord } from './words';

function describeUnknown(word: string, { vocabulary }: Lexicon): string {
  const [phrase] = vocabulary.containing(word);
  return phrase
    ? `is in the lexicon only within "${phrase.words.join(' ')}". Use that whole, or teach the word.`
    : 'is no form of any word in the lexicon. Correct it, or add and teach the word.';
}

/** Each word is taught once, and before any step uses it. */
export function checkWordOrder(outlines: LessonOutline[], lexicon: Lexicon): Finding[] {
  const findings: Finding[] = [];
  const steps = outlines.flatMap(lesson => lesson.steps.map(step => ({ ...step, lesson })));

  const taught = new Map<unknown, { moment: number; lessonId: string }>();
  for (const [moment, { newWords = [], lesson }] of steps.entries()) {
    for (const { id, field } of newWords) {
      const lexeme = lexicon.words.get(id)?.lexeme;
      const first = taught.get(lexeme);
      if (first) {
        const message = `"${id}" is already taught in ${first.lessonId}. Keep one of the cards.`;
        findings.push({ ...field.place(), message });
      } else if (lexeme) taught.set(lexeme, { moment, lessonId: lesson.id });
    }
  }

  function spellingsOf({ text, as }: Use): [string, Spelling[]][] {
    const matches = lexicon.vocabulary.matches(text);
    return splitWords(text).map((word, index) => [
      word,
      as === 'tiles'
        ? lexicon.vocabulary.containing(word)
        : matches
            .filter(({ start, spelling }) => start <= index && index < start + spelling.keys.length)
            .map(({ spelling }) => spelling),
    ]);
  }

  for (const [moment, { uses }] of steps.entries()) {
    for (const use of uses.filter(({ as }) => as !== 'letters')) {
      for (const [word, spellings] of spellingsOf(use)) {
        // Names are never taught, and a word that no lesson teaches is reported at its entry.
        const cards = spellings.map(({ lexeme }) => taught.get(lexeme));
        if (cards.some(card => !card || card.moment < moment) || !isWellWritten(word)) continue;
        const [next] = cards.toSorted((a, b) => (a?.moment ?? 0) - (b?.moment ?? 0));
        const fault = next
          ? `comes before its card in ${next.lessonId}. Use a word that is taught, or move the card.`
          : describeUnknown(word, lexicon);
        findings.push({ ...aboutWord(use.field, word, fault), excusable: !next, mayEcho: true });
      }
    }
  }
  return findings;
}

/** In the first unit, no step shows a letter before its card. */
export function checkLetterOrder(outlines: LessonOutline[]): Finding[] {
  const findings: Finding[] = [];
  const alphabetUnit = outlines.filter(({ unitOrder }) => unitOrder === 1);
  if (!alphabetUnit.some(({ steps }) => steps.some(step => step.newLetters))) return [];

  let known = '';
  for (const { steps, isWhole } of alphabetUnit) {
    if (!isWhole) break;
    const byTheEnd = known + steps.map(step => step.newLetters ?? '').join('');
    for (const { newLetters, uses } of steps) {
      known += newLetters ?? '';
      // A letter's example is heard, so it may look ahead within its lesson.
      const allowed = newLetters ? byTheEnd : known;
      for (const { field, text } of uses) {
        for (const word of splitWords(text)) {
          const letter = [...word.toLowerCase()].find(
            each => `${ALPHABET}'`.includes(each) && !allowed.includes(each),
          );
          if (!letter) continue;
          const fault = `has "${letter}" before its card. Use letters that are taught.`;
          findings.push({ ...aboutWord(field, word, fault), excusable: false });
        }
      }
    }
  }
  return findings;
}
