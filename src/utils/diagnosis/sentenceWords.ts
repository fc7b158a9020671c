import type { REASONS } from '../course/reasons';
import type { Case, FormTag } from '../course/word';
import { isGuessed } from './dictionary/analogy';
import {
  type Analysis,
  certain,
  isCase,
  isNoun,
  isPersonal,
  isPreposition,
  isVerb,
} from './dictionary/analysis';
import type { Dictionary } from './dictionary/Dictionary';
import { parse } from './sentence/parse';
import { readWords } from './sentence/read';
import { isOf, must, type RoleName, type Token } from './sentence/token';
import { THERE_IS } from './spellings';

export type Reason = (typeof REASONS)[number];

export interface SentenceWord {
  /** As written. It is `sentence.slice(start, end)`, in a sentence of the course. */
  text: string;
  start: number;
  end: number;
  /**
   * Every word of a longer headword (до́брий день) has that headword's id. There is none for a word
   * that the lexicon lacks, or that could be either of two words here.
   */
  lexemeId: string | undefined;
  /** That word's meanings. */
  meanings: string[];
  /** The form's tags in its word's table, as far as the sentence settles them. */
  tags: FormTag[];
  /** None for a word that never changes, or where the sentence does not settle the form. */
  reason: Reason | undefined;
}

type ByCase = Partial<Record<Case, Reason>>;

const AFTER_PREPOSITION: ByCase = {
  gen: 'preposition-genitive',
  ins: 'preposition-instrumental',
  acc: 'preposition-other',
  loc: 'preposition-other',
};

const AFTER_VERB: ByCase = {
  acc: 'direct-object',
  gen: 'genitive-object',
  dat: 'dative',
  ins: 'instrumental',
};

function byCase(reasons: ByCase, { analyses }: Token): Reason | undefined {
  const name = certain(analyses, 'case');
  return name && reasons[name];
}

/** Я and ти may be a man or a woman, so they settle no gender. */
const hidesGender = (token: Token | undefined): boolean =>
  must(token, it => isPersonal(it) && it.number === 'sg' && !it.gender);

function reasonOfVerb({ analyses, role }: Token): Reason | undefined {
  if (certain(analyses, 'tense') !== 'past') return 'person';
  return hidesGender(role?.by) ? undefined : 'past-gender';
}

const BY_ROLE: Record<RoleName, Reason | ((token: Token) => Reason | undefined) | undefined> = {
  phrase: undefined,
  preposition: token =>
    isOf(token.role?.by, 'in', 'on') ? 'after-v-na' : byCase(AFTER_PREPOSITION, token),
  owner: 'owner',
  host: 'owner',
  compared: token =>
    must(token.role?.by, isPreposition) ? byCase(AFTER_PREPOSITION, token) : undefined,
  // The plain form is heard too after бу́ти, and in adjectives, so no drill may call it wrong.
  complement: token =>
    must(token, isNoun) && !isOf(token.role?.by, 'be') ? 'instrumental' : undefined,
  count: 'after-number',
  quantity: 'quantity',
  absence: 'absence',
  of: 'of',
  trait: 'of',
  address: 'vocative',
  subject: 'nominative',
  possession: 'nominative',
  liked: 'nominative',
  naming: 'nominative',
  object: token => byCase(AFTER_VERB, token),
  request: 'direct-object',
  negated: 'genitive-object',
  age: 'dative',
  feeling: 'dative',
  liker: 'dative',
  means: 'instrumental',
  time: 'time',
  date: token => (must(token, isCase('nom')) ? undefined : 'time'),
  year: 'time',
  ago: 'time',
  unchanged: undefined,
  duration: 'time',
  agrees: ({ role }) => (hidesGender(role?.by) ? undefined : 'agreement'),
  doer: reasonOfVerb,
  impersonal: undefined,
  infinitive: 'infinitive',
};

/** What a parsed word can still be. The lexicon lists є by itself and under бу́ти: the first counts. */
export function analysesOf({ key, analyses, rivals = [] }: Token): Analysis[] {
  const particle = analyses.filter(analysis => key === THERE_IS && !isVerb(analysis));
  return particle.length > 0 ? particle : [...analyses, ...rivals];
}

/** What a parsed word shows of itself outside the diagnosis. */
export function toSentenceWord(token: Token): SentenceWord {
  const { text, start, phrase, role } = token;
  const known = analysesOf(token).filter(analysis => !isGuessed(analysis));
  const lexeme = certain(known, 'lexeme');
  const headword = phrase?.analyses[0]?.lexeme ?? lexeme;
  const changes = lexeme !== undefined && lexeme.forms.length > 0 && role?.name !== 'phrase';
  const tags = changes ? (known[0]?.tags ?? []) : [];
  const reason = changes && role ? BY_ROLE[role.name] : undefined;
  return {
    text,
    start,
    end: start + text.length,
    lexemeId: headword?.id,
    meanings: headword?.meanings ?? [],
    tags: tags.filter(tag => known.every(analysis => analysis.tags.includes(tag))),
    reason: typeof reason === 'function' ? reason(token) : reason,
  };
}

/** The words of a right sentence in their order, each with its lexeme, its form and the reason for it. */
export function sentenceWords(sentence: string, dictionary: Dictionary): SentenceWord[] {
  const read = readWords(sentence, dictionary);
  parse(read);
  return read.tokens.map(toSentenceWord);
}
