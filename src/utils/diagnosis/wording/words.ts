import { capitalize, STRESS } from '../../text/script';
import { type Analysis, certain, isVerb } from '../dictionary/analysis';
import type { Token } from '../sentence/token';
import { THERE_IS } from '../spellings';
import { meaningOf } from './meanings';

/** Joins sentences, leaving out those that there was nothing to say for. */
export const say = (...sentences: (string | false | undefined)[]): string =>
  sentences.flatMap(sentence => (sentence ? capitalize(sentence) : [])).join(' ');

export const quote = (text: string): string => `“${text}”`;

export const listOf = (items: string[], and = 'and'): string =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} ${and} ${items.at(-1)}` : items.join('');

/** A word of the right answer as prose should quote it: stressed, and capitalized only if a name. */
export function spell(token: Token): string {
  const { text, analyses, phrase } = token;
  const inPhrase = phrase?.analyses[0]?.value.split(' ')[phrase.tokens.indexOf(token)];
  const known = inPhrase ?? certain(analyses, 'value');
  const model = known ?? analyses[0]?.value;
  if (model === undefined) return text;
  const written = text.includes(STRESS) ? text : (known ?? text);
  if (written === known) return known;
  return model === model.toLowerCase() ? written.toLowerCase() : written;
}

export const spellAll = (tokens: Token[]): string => tokens.map(spell).join(' ');

/** The words of a sentence from one to another. */
export const spellRun = (from: Token, to: Token, sentence: Token[]): string =>
  spellAll(sentence.filter(({ start }) => start >= from.start && start <= to.start));

/** The word that decides a form. A preposition comes with the verb that it is learned with: чека́ти на. */
export const spellCause = (token: Token): string =>
  token.pair
    ? [token.pair.verb, token].map(({ analyses }) => analyses[0]?.lexeme.stressed).join(' ')
    : spell(token);

/** "чека́ти на means “to wait for”", for a preposition that is learned with its verb. */
export const describePair = (token: Token | undefined): string | undefined =>
  token?.pair && `${spellCause(token)} means ${quote(token.pair.meaning)}`;

/** A word of the learner's, which gets a stress mark only if it is a word that we know. */
export const spellTyped = ({ analyses, text }: Token): string => analyses[0]?.value ?? quote(text);

export const isHeadword = ({ value, lexeme }: Analysis): boolean =>
  value === lexeme.stressed || lexeme.forms.length === 0;

/** "чай (“tea”)" or "п'ю (from пи́ти, “to drink”)". */
export function withMeaning(
  spelling: string,
  analysis: Analysis | undefined,
  token?: Token,
): string {
  const meaning = analysis && meaningOf(analysis, token);
  if (!analysis || !meaning) return spelling;
  const isPlain = isHeadword(analysis) || !isVerb(analysis);
  return `${spelling} (${isPlain ? '' : `from ${analysis.lexeme.stressed}, `}${quote(meaning)})`;
}

/** Some words of the right answer, with their meaning if they are one headword or a part of one. */
export function introduce(tokens: Token[]): string {
  const [first] = tokens;
  const words = spellAll(tokens);
  const { phrase } = first ?? {};
  if (phrase && tokens.every(token => token.phrase === phrase)) {
    const whole = withMeaning(spellAll(phrase.tokens), phrase.analyses[0]);
    return tokens.length === phrase.tokens.length ? whole : `${words}, as in ${whole}`;
  }
  const isOneWord =
    first && tokens.length === 1 && (first.key === THERE_IS || certain(first.analyses, 'lexeme'));
  return isOneWord ? withMeaning(words, first.analyses[0], first) : words;
}
