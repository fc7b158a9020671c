import { ALPHABET, hasCyrillic, LATIN_LETTER, STRESS } from '../../../src/utils/text/script';
import type { CompiledCourse } from '../compile/course';
import type { Finding } from '../findings';
import type { Field } from '../source/Field';
import { findStressFault } from '../text/stress';
import { findTokens, type Token } from '../text/tokens';
import { aboutWord } from './words';

export interface RunningWord extends Token {
  field: Field;
  /** It stands in English prose or on a tile of its own, outside any Ukrainian sentence. */
  isQuoted: boolean;
}

const FOREIGN = new RegExp(`[^${ALPHABET}${STRESS}'-]`, 'iu');

function findLetterFault(word: string): string | undefined {
  const [letter] = FOREIGN.exec(word) ?? [];
  if (!letter || (word.length === 1 && hasCyrillic(word))) return undefined;
  return LATIN_LETTER.test(letter)
    ? `has the Latin letter "${letter}". Retype it in Cyrillic.`
    : `has "${letter}", which is not a Ukrainian letter. Retype it.`;
}

const isAffix = (word: string): boolean => word.startsWith('-') || word.endsWith('-');

export const isWellWritten = (word: string): boolean =>
  !findLetterFault(word) && !findStressFault(word);

/**
 * Checks the letters and stress marks of every word. Returns the words of running text that pass,
 * for the checks that look them up.
 */
export function checkOrthography({ passages, lexicon }: CompiledCourse) {
  const findings: Finding[] = [];
  function inspect(field: Field, word: string, isRough = false): boolean {
    const isPiece = isRough || isAffix(word);
    const fault = findLetterFault(word) ?? (isPiece ? undefined : findStressFault(word));
    if (fault) findings.push(aboutWord(field, word, fault));
    return !fault && !isPiece;
  }

  for (const { field, rows } of lexicon.entries) {
    const written = [
      ...[field.get('uk'), ...field.list('twins')].map(each => ({ at: each, text: each.text() })),
      ...rows
        .filter(row => !row.isDerived)
        .flatMap(row => row.forms.map(form => ({ at: row.field, text: form.value }))),
    ];
    for (const { at, text } of written) {
      for (const { word } of findTokens(text, 'uk')) inspect(at, word);
    }
  }

  const running: RunningWord[] = [];
  const seen = new Map<Field, Set<string>>();
  for (const { field, text, language, isRough } of passages) {
    const inField = seen.get(field) ?? new Set();
    seen.set(field, inField);
    const isQuoted = language === 'en' || !text.includes(' ');
    for (const token of findTokens(text, language)) {
      const pair = `${token.previous} ${token.word}`;
      if (inField.has(pair)) continue;
      inField.add(pair);
      if (inspect(field, token.word, isRough)) running.push({ ...token, field, isQuoted });
    }
  }
  return { findings, running };
}
