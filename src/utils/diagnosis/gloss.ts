import { CASE_NAMES } from '../course/word';
import { capitalize } from '../text/script';
import {
  type Analysis,
  certain,
  inClass,
  isCardinal,
  isModifier,
  isNoun,
  isVerb,
} from './dictionary/analysis';
import type { Dictionary } from './dictionary/Dictionary';
import { parse } from './sentence/parse';
import { readWords } from './sentence/read';
import type { RoleName, Token } from './sentence/token';
import { analysesOf } from './sentenceWords';
import { agreementOf, nameVerbForm } from './wording/forms';
import { meaningOf } from './wording/meanings';
import { reasonFor } from './wording/reasons';
import { describePair, isHeadword, spell, spellAll, spellCause } from './wording/words';

/** One headword of a right sentence. */
export interface Gloss {
  word: string;
  /** Unknown for a word that the lexicon lacks. */
  meaning: string | undefined;
  /** "From ка́ва: accusative, the object of п'ю". Nothing for a word that never changes. */
  form: string | undefined;
}

export interface WordByWord {
  glosses: Gloss[];
  /** The rule behind the word that has changed the most. */
  pattern: string | undefined;
}

/** `…` stands for the word that decides the form. */
const USES: Partial<Record<RoleName, string>> = {
  preposition: 'after …',
  owner: 'after …, for having',
  host: 'after …',
  compared: 'after …, for “than”',
  complement: 'for what someone is, with …',
  possession: 'what someone has',
  count: 'after …',
  quantity: 'with …',
  absence: 'for what is missing',
  of: 'for “of”',
  trait: 'for what someone or something is like',
  address: 'for speaking to someone',
  subject: 'the subject',
  object: 'the object of …',
  negated: 'the object after не',
  age: 'for whose age it is',
  feeling: 'with …',
  liker: 'for the one who likes',
  liked: 'what is liked',
  means: 'for “by”',
  time: 'for when',
  date: 'in a date',
  year: 'for the year',
  ago: 'with …',
  impersonal: 'for the tense of …',
  duration: 'for how long or how often',
  request: 'as an object',
  agrees: 'to match …',
  infinitive: 'with …',
};

function nameForm(analyses: Analysis[]): (string | false | undefined)[] {
  const [first] = analyses;
  if (!first) return [];
  if (isVerb(first)) return [nameVerbForm(analyses)];
  const name = certain(analyses, 'case');
  const inCase = name && name !== 'nom' && CASE_NAMES[name];
  if (isCardinal(first))
    return [inClass(first, 'two') && agreementOf(analyses), !isHeadword(first) && inCase];
  if (isModifier(first)) return [agreementOf(analyses), inCase];
  const isPlural = isNoun(first) && certain(analyses, 'number') === 'pl';
  const gender =
    isNoun(first) && !inCase && !isPlural && isHeadword(first) && agreementOf(analyses);
  return [gender, [inCase, isPlural && 'plural'].filter(Boolean).join(' ')];
}

function describeForm(analyses: Analysis[], { role }: Token): string | undefined {
  const [first] = analyses;
  if (!first || !certain(analyses, 'lexeme')) return undefined;
  if (first.lexeme.forms.length === 0) return isNoun(first) ? 'Never changes' : undefined;
  const use = role && USES[role.name];
  const cause = role?.by && spellCause(role.by);
  const details = [
    ...nameForm(analyses),
    cause ? use?.replace('…', cause) : !use?.includes('…') && use,
  ]
    .filter(Boolean)
    .join(', ');
  const isTwin = first.lexeme.twins?.includes(first.value);
  if (isHeadword(first) || isTwin) return capitalize(details) || undefined;
  return `From ${first.lexeme.stressed}${details && `: ${details}`}`;
}

function glossWord(token: Token, english: string): Gloss {
  const word = spell(token);
  const analyses = analysesOf(token);
  const meanings = new Set(analyses.flatMap(analysis => meaningOf(analysis, token, english) ?? []));
  return {
    word,
    meaning: [...meanings].join(', or ') || undefined,
    form: capitalize(describePair(token) ?? '') || describeForm(analyses, token),
  };
}

function glossPhrase({ tokens, analyses }: NonNullable<Token['phrase']>, english: string): Gloss[] {
  const head = tokens.filter(({ role }) => role?.name !== 'phrase').at(-1);
  const fitting = analyses.filter(
    analysis =>
      head?.analyses.some(own => own.case === analysis.case && own.number === analysis.number) ??
      true,
  );
  const [first] = analyses;
  const form = head && describeForm(fitting.length > 0 ? fitting : analyses, head);
  return first ? [{ word: spellAll(tokens), meaning: meaningOf(first, head, english), form }] : [];
}

/** The roles that teach least come last. */
const DULL_ROLES: RoleName[] = [
  'phrase',
  'unchanged',
  'infinitive',
  'agrees',
  'doer',
  'subject',
  'naming',
];

function findPattern(tokens: Token[]): string | undefined {
  const dullness = ({ role }: Token) => (role ? DULL_ROLES.indexOf(role.name) : Infinity);
  const [token] = tokens.filter(({ role }) => role).sort((a, b) => dullness(a) - dullness(b));
  const reason = token && reasonFor(token);
  if (!token || !reason) return undefined;
  return token.role?.name === 'phrase'
    ? capitalize(reason)
    : `Why ${spell(token)}? ${capitalize(reason)}`;
}

/** Reads a right sentence word by word. Its English, if given, picks among a word's meanings. */
export function explainWords(text: string, dictionary: Dictionary, english = ''): WordByWord {
  const sentence = readWords(text, dictionary);
  parse(sentence);
  const { tokens } = sentence;
  const glosses = tokens.flatMap(token => {
    if (!token.phrase) return glossWord(token, english);
    return token.phrase.tokens[0] === token ? glossPhrase(token.phrase, english) : [];
  });
  return { glosses, pattern: findPattern(tokens) };
}
