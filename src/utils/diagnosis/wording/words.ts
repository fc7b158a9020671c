import { normalizeWords } from '../../grading/normalize';
import { capitalize, STRESS } from '../../text/script';
import { certain, type Entry, isPersonal } from '../dictionary/entry';
import type { Token } from '../sentence/token';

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

/** A word of the learner's, which gets a stress mark only if it is a word that we know. */
export const spellTyped = ({ entries, text }: Token): string => entries[0]?.value ?? quote(text);

// prettier-ignore
const AS_OBJECT: Record<string, string> = {
  я: 'me', він: 'him, it', вона: 'her, it', воно: 'it', ми: 'us', вони: 'them', хто: 'whom',
};

const withoutRemark = (meaning: string): string => meaning.replace(/^to |\s*\(.*\)/g, '');

/** Whether the English sentence has this meaning in it, in any regular form. */
function isUsedIn(meaning: string, english: string[]): boolean {
  return normalizeWords(withoutRemark(meaning)).every(word =>
    english.some(each => each === word || (word.length > 3 && each.startsWith(word.slice(0, -1)))),
  );
}

/** What a word means. With the English of its sentence, the meaning that it has there. */
export function meaningOf(entry: Entry, english = ''): string | undefined {
  const { lemma, meanings, pos } = entry.lexeme;
  const isObject = (isPersonal(entry) || lemma === 'хто') && entry.case !== 'nom';
  if (isObject && lemma in AS_OBJECT) return AS_OBJECT[lemma];
  const words = normalizeWords(english);
  const used = english ? meanings.find(meaning => isUsedIn(meaning, words)) : undefined;
  const isSlippery = pos === 'preposition' || pos === 'conjunction' || lemma === 'що';
  return used ?? (isSlippery ? meanings.join(', ') : meanings[0]);
}

export const isHeadword = ({ value, lexeme }: Entry): boolean =>
  value === lexeme.stressed || lexeme.forms.length === 0;

/** "чай (“tea”)" or "п'ю (from пи́ти, “to drink”)". */
export function withMeaning(spelling: string, entry: Entry | undefined): string {
  const meaning = entry && meaningOf(entry);
  if (!entry || !meaning) return spelling;
  const isPlain = isHeadword(entry) || entry.lexeme.pos !== 'verb';
  return `${spelling} (${isPlain ? '' : `from ${entry.lexeme.stressed}, `}${quote(meaning)})`;
}

/** Some words of the right answer, with their meaning if they are one headword. */
export function introduce(tokens: Token[]): string {
  const [first] = tokens;
  if (first?.phrase?.tokens.length === tokens.length && first.phrase.tokens[0] === first) {
    return withMeaning(spellAll(tokens), first.phrase.entries[0]);
  }
  const isOneWord =
    first && tokens.length === 1 && !first.phrase && certain(first.entries, 'lexeme');
  return withMeaning(spellAll(tokens), isOneWord ? first.entries[0] : undefined);
}
