import type { Phrase } from '../../../src/utils/course/common';
import type { WordInSentence } from '../../../src/utils/course/sentence';
import type { Form, Lexeme, Word } from '../../../src/utils/course/word';
import { type Analysis, isFinite } from '../../../src/utils/diagnosis/dictionary/analysis';
import { type Dictionary, keyOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { can, type Token } from '../../../src/utils/diagnosis/sentence/token';
import {
  type Reason,
  type SentenceWord,
  toSentenceWord,
} from '../../../src/utils/diagnosis/sentenceWords';
import { translates } from '../../../src/utils/text/english';
import { capitalize } from '../../../src/utils/text/script';
import type { Random } from '../../../src/utils/chance/random';
import type { Kinship } from './Kinship';
import { cellsOf, placeOf } from './wrongForms';

export interface Setting {
  phrase: Phrase;
  tokens: Token[];
  /** The course's words by id, and those of them that the learner has met by this sentence. */
  words: ReadonlyMap<string, Word>;
  met: readonly Word[];
  kinship: Kinship;
  dictionary: Dictionary;
  random: Random;
}

const MOST_WRONG_FORMS = 3;

/** Where a second case is as right as the sentence's own: не п'ю ка́ви, не п'ю ка́ву. */
const TWO_CASES: Reason = 'genitive-object';

/** The parts of speech whose words are too alike to be wrong for each other take these instead. */
const STAND_INS: Partial<Record<Lexeme['pos'], Lexeme['pos']>> = {
  particle: 'preposition',
  conjunction: 'preposition',
  interjection: 'adverb',
};

/** The same cell of another word's table. A word that never changes has only its headword. */
function inCell(other: Lexeme, cell: Analysis | undefined): string | undefined {
  if (!cell?.tags.length) return other.forms.length === 0 ? other.stressed : undefined;
  const isSame = ({ tags }: Form) =>
    tags.length === cell.tags.length && tags.every(tag => cell.tags.includes(tag));
  return other.forms.find(form => isSame(form) && !form.value.includes(' '))?.value;
}

const spell = ({ value }: Analysis) => value;

/** A word that the learner has met and that means nothing in this sentence, in these cells. */
function findWrongWords(own: Word, cells: (Analysis | undefined)[], setting: Setting): string[] {
  const { phrase, tokens, met, kinship, random } = setting;
  const near = tokens.flatMap(({ analyses }) => analyses.map(({ lexeme }) => kinship.near(lexeme)));
  const isProper = (word: Lexeme) => word.lemma === capitalize(word.lemma);
  const isWrong = (other: Word) =>
    !other.lemma.includes(' ') &&
    isProper(other) === isProper(own) &&
    !near.some(ids => ids.has(other.id)) &&
    !translates(phrase.en, other);
  const pos = STAND_INS[own.pos] ?? own.pos;

  // With no wrong form to offer, three words make up the four tiles.
  const wanted = cells.length > 1 ? 2 : 3;
  const start = Math.floor(random() * met.length);

  function collect(formsOf: (other: Word) => string[]): string[] {
    const found: string[] = [];
    for (let step = 0; step < met.length && found.length < wanted; step++) {
      const other = met[(start + step) % met.length];
      const forms = other ? formsOf(other) : [];
      if (other && forms.length > 0 && isWrong(other)) found.push(...forms);
    }
    return found;
  }

  const alike = collect(other => {
    if (other.pos !== pos || other.gender !== own.gender) return [];
    const forms = cells.flatMap(cell => inCell(other, cell) ?? []);
    return new Set(forms.map(keyOf)).size === cells.length ? forms : [];
  });
  if (alike.length === wanted) return alike;
  return [
    ...new Set([...alike, ...collect(other => (other.pos === 'noun' ? [other.stressed] : []))]),
  ].slice(0, wanted);
}

/** The ways to write a word, if its English and its first letter leave no choice of word or form. */
function findSpellings(own: Word, token: Token, word: SentenceWord, setting: Setting) {
  const { phrase, kinship, tokens, met } = setting;
  // A word that is taught later is a rival only if it also fits the gap's length.
  const isTempting = ({ id, lemma, forms }: Lexeme) =>
    met.some(each => each.id === id) ||
    [lemma, ...forms.map(({ value }) => value)].some(it => keyOf(it).length === token.key.length);
  const hasRival = kinship
    .synonymsIn(phrase.en, own)
    .some(
      rival =>
        rival.lemma.startsWith(token.key.charAt(0)) &&
        !(rival.id === own.partnerId && word.tags.includes('pres')) &&
        isTempting(rival),
    );
  if (token.key.length === 1 || hasRival) return undefined;
  const isAlone = phrase.uk === own.stressed;
  if (own.forms.length === 0 || isAlone) return [word.text];

  const { admits, wrongCells } = placeOf(token, word.reason, phrase.en);
  const [right] = token.analyses;
  if (!right || wrongCells.length === 0 || token.phrase || tokens.length === 1) return undefined;
  const differsOnlyInCase = (cell: Analysis) =>
    (['number', 'gender', 'tense'] as const).every(feature => cell[feature] === right[feature]);
  const variants = cellsOf(right).filter(
    cell =>
      admits(cell) &&
      differsOnlyInCase(cell) &&
      (cell.case === right.case || word.reason === TWO_CASES) &&
      keyOf(cell.value) !== token.key,
  );
  return [word.text, ...new Set(variants.map(spell))];
}

/** A word stays before the next if it governs it, is of one headword with it, or describes it. */
function isMovable(own: Word, token: Token, next: Token | undefined, { tokens }: Setting): boolean {
  if (!next?.isJoined) return true;
  // With no verb, either order is a sentence: си́льний ві́тер, ві́тер си́льний.
  const describes =
    token.role?.name === 'agrees' &&
    token.role.by === next &&
    tokens.some(it => it.clause === token.clause && can(it, isFinite));
  const governs =
    own.pos === 'preposition' ||
    own.lemma === 'не' ||
    (next.role?.by === token && next.role.name === 'count');
  return !(describes || governs || toSentenceWord(next).lexemeId === own.id);
}

/** The parser's choice between two words that look alike counts only where the English bears it out. */
function mayBeHomonym(own: Word, token: Token, { phrase, dictionary }: Setting): boolean {
  if (token.phrase) return false;
  const rivals = dictionary
    .lookUp(token.key)
    .filter(
      ({ lexeme, value }) =>
        lexeme.id !== own.id && value.toLowerCase() === token.text.toLowerCase(),
    );
  const isMeant = (lexeme: Lexeme) => translates(phrase.en, lexeme);
  return rivals.length > 0 && (!isMeant(own) || rivals.some(({ lexeme }) => isMeant(lexeme)));
}

/** The course's words in a sentence, each with what may and may not stand in its place. */
export function describeWords(setting: Setting): WordInSentence[] {
  const { phrase, tokens, words, random } = setting;
  return tokens.flatMap((token, index) => {
    const word = toSentenceWord(token);
    const own = words.get(word.lexemeId ?? '');
    if (!own) return [];

    const { wrongCells } = placeOf(token, token.phrase ? undefined : word.reason, phrase.en);
    const first = Math.floor(random() * Math.min(2, wrongCells.length));
    const wrong = [...wrongCells.slice(first), ...wrongCells.slice(0, first)].slice(
      0,
      MOST_WRONG_FORMS,
    );
    const isProper = own.lemma === capitalize(own.lemma);
    const tile = isProper ? word.text : word.text.toLowerCase();
    const wrongWords = findWrongWords(own, [token.analyses[0], ...wrong.slice(0, 1)], setting);
    return {
      id: own.id,
      at: [word.start, word.end],
      tile: tile === word.text ? undefined : tile,
      wrongForms: wrong.length > 0 ? wrong.map(spell) : undefined,
      wrongWords: wrongWords.length > 0 ? wrongWords : undefined,
      spellings: findSpellings(own, token, word, setting),
      movable: isMovable(own, token, tokens[index + 1], setting) || undefined,
      homonym: mayBeHomonym(own, token, setting) || undefined,
    };
  });
}
