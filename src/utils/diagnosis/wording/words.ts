import { capitalize, STRESS } from '../../text/script';
import { certain, type Entry, isVerb } from '../dictionary/entry';
import type { Token } from '../sentence/token';
import { meaningOf } from './meanings';

/** Joins sentences, leaving out those that there was nothing to say for. */
export const say = (...sentences: (string | false | undefined)[]): string =>
  sentences.flatMap(sentence => (sentence ? capitalize(sentence) : [])).join(' ');

export const quote = (text: string): string => `“${text}”`;

export const listOf = (items: string[], and = 'and'): string =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} ${and} ${items.at(-1)}` : items.join('');

/** A word of the right answer as prose should quote it: stressed, and capitalized only if a name. */
export function spell(token: Token): string {
  const { text, entries, phrase } = token;
  const inPhrase = phrase?.entries[0]?.value.split(' ')[phrase.tokens.indexOf(token)];
  const known = inPhrase ?? certain(entries, 'value');
  const model = known ?? entries[0]?.value;
  if (model === undefined) return text;
  const written = text.includes(STRESS) ? text : (known ?? text);
  if (written === known) return known;
  return model === model.toLowerCase() ? written.toLowerCase() : written;
}

export const spellAll = (tokens: Token[]): string => tokens.map(spell).join(' ');

/** The words of a sentence from one to another. */
export const spellRun = (from: Token, to: Token, sentence: Token[]): string =>
  spellAll(sentence.filter(({ start }) => start >= from.start && start <= to.start));

/** A word of the learner's, which gets a stress mark only if it is a word that we know. */
export const spellTyped = ({ entries, text }: Token): string => entries[0]?.value ?? quote(text);

export const isHeadword = ({ value, lexeme }: Entry): boolean =>
  value === lexeme.stressed || lexeme.forms.length === 0;

/** "чай (“tea”)" or "п'ю (from пи́ти, “to drink”)". */
export function withMeaning(spelling: string, entry: Entry | undefined, token?: Token): string {
  const meaning = entry && meaningOf(entry, token);
  if (!entry || !meaning) return spelling;
  const isPlain = isHeadword(entry) || !isVerb(entry);
  return `${spelling} (${isPlain ? '' : `from ${entry.lexeme.stressed}, `}${quote(meaning)})`;
}

/** Some words of the right answer, with their meaning if they are one headword or a part of one. */
export function introduce(tokens: Token[]): string {
  const [first] = tokens;
  const words = spellAll(tokens);
  const { phrase } = first ?? {};
  if (phrase && tokens.every(token => token.phrase === phrase)) {
    const whole = withMeaning(spellAll(phrase.tokens), phrase.entries[0]);
    return tokens.length === phrase.tokens.length ? whole : `${words}, as in ${whole}`;
  }
  const isOneWord =
    first && tokens.length === 1 && (first.key === 'є' || certain(first.entries, 'lexeme'));
  return isOneWord ? withMeaning(words, first.entries[0], first) : words;
}
