import { locateWords, normalize, removeInvisible } from '../../grading/normalize';
import { capitalize, STRESS } from '../../text/script';
import { type Analysis, inClass } from '../dictionary/analysis';
import type { Dictionary } from '../dictionary/Dictionary';
import { markPhrases } from './phrases';
import { can, narrow, type Sentence, type Token } from './token';

const isProper = ({ value }: Analysis): boolean => value === capitalize(value);

/** After these a plural takes the stress of its genitive singular, which no table lists: два бра́ти. */
const isSmallCount = (analysis: Analysis): boolean =>
  inClass(analysis, 'few') && analysis.case === 'nom';

function readMarks(token: Token, isCounted: boolean): void {
  const written = token.text.toLowerCase();
  if (written.includes(STRESS)) {
    narrow(
      token,
      it =>
        it.value.toLowerCase() === written ||
        (isCounted && it.number === 'pl' && it.case === 'nom'),
    );
  }
  if (!token.opensSentence)
    narrow(token, analysis => isProper(analysis) === (token.text !== written));
}

/** The words of a text, each with all that its spelling, stress and capital allow it to be. */
export function readWords(source: string, dictionary: Dictionary): Sentence {
  const text = removeInvisible(source).normalize('NFC');
  const tokens: Token[] = [];
  for (const word of locateWords(text)) {
    const key = normalize(word.text);
    if (key === '') continue;
    const last = tokens.at(-1);
    const gap = last ? text.slice(last.start + last.text.length, word.start) : '.';
    const clause = (last?.clause ?? 0) + (/[,.!?;:…]/.test(gap) ? 1 : 0);
    const place = { clause, isJoined: !gap.trim(), opensSentence: /[.!?…]/.test(gap) };
    const token = { ...word, ...place, key, analyses: dictionary.lookUp(key) };
    readMarks(token, token.isJoined && can(last, isSmallCount));
    tokens.push(token);
  }
  markPhrases(tokens, dictionary);
  return { text, tokens, lacksClasses: dictionary.lacksClasses };
}
