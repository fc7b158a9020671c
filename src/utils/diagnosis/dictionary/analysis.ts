import {
  type Case,
  CASES,
  type Form,
  type FormTag,
  type Gender,
  GENDERS,
  type Lexeme,
  NUMBERS,
  PERSONS,
  TENSES,
} from '../../course/word';
import type { WordClass } from '../../course/wordClasses';
import { PERSONAL } from './personal';

export type Tense = (typeof TENSES)[number];

/** What a form says of itself. A feature that it lacks fits any value. */
export interface Features {
  case?: Case;
  number?: (typeof NUMBERS)[number];
  gender?: Gender;
  person?: (typeof PERSONS)[number];
  tense?: Tense;
  animacy?: 'anim' | 'inan';
}
export type Feature = keyof Features;

/** One thing that a spelling can be: a cell of one word's table. */
export interface Analysis extends Features {
  lexeme: Lexeme;
  /** With its stress mark. */
  value: string;
  tags: FormTag[];
  /** Used only after a preposition: до ньо́го. */
  needsPreposition: boolean;
}

export function toAnalysis(
  lexeme: Lexeme,
  { value, tags }: Pick<Form, 'value' | 'tags'>,
): Analysis {
  const tagOf = <Tag extends FormTag>(choices: readonly Tag[]) =>
    choices.find(choice => tags.includes(choice));
  const isNoun = lexeme.pos === 'noun';
  return {
    lexeme,
    value,
    tags,
    needsPreposition: tags.includes('prep'),
    case: tagOf(CASES),
    number: tagOf(NUMBERS) ?? (lexeme.gender === 'pl' ? 'pl' : undefined),
    gender: tagOf(GENDERS) ?? GENDERS.find(gender => gender === lexeme.gender),
    person: tagOf(PERSONS),
    tense: tagOf(TENSES),
    animacy: tagOf(['anim', 'inan']) ?? (isNoun ? (lexeme.animate ? 'anim' : 'inan') : undefined),
    ...PERSONAL.get(lexeme.lemma)?.features,
  };
}

export const isPersonal = ({ lexeme }: Analysis): boolean => PERSONAL.has(lexeme.lemma);

/** Я, ти, ми or ви. */
export const isSpeaker = (analysis: Analysis): boolean =>
  isPersonal(analysis) && analysis.person !== '3';

export const inClass = ({ lexeme }: Analysis, name: WordClass): boolean =>
  lexeme.classes?.includes(name) ?? false;

export const isCase = (name: Case) => (analysis: Analysis) => analysis.case === name;

export const isVerb = ({ tense }: Analysis): boolean => tense !== undefined;

export const isFinite = ({ tense }: Analysis): boolean => tense !== undefined && tense !== 'inf';

export const isNoun = ({ lexeme }: Analysis): boolean => lexeme.pos === 'noun';

export const isPreposition = ({ lexeme }: Analysis): boolean => lexeme.pos === 'preposition';

/** Its endings copy a noun's: нови́й, мій, цей, оди́н, пе́рший. Його́ and її́ never change. */
export function isModifier(analysis: Analysis): boolean {
  const { pos, gender, forms } = analysis.lexeme;
  if (forms.length === 0 && pos === 'pronoun') return inClass(analysis, 'fixed-possessive');
  const agrees = analysis.case !== undefined && analysis.number !== undefined;
  return agrees && !gender && pos !== 'noun' && !isPersonal(analysis) && !isCardinal(analysis);
}

/** A number that sets the form of its noun. Оди́н and the ordinals copy their noun's instead. */
export const isCardinal = (analysis: Analysis): boolean =>
  analysis.lexeme.pos === 'numeral'
    ? !analysis.lexeme.lemma.endsWith('й') && !inClass(analysis, 'one')
    : inClass(analysis, 'number-noun');

/** It can be a subject or an object, or follow a preposition. */
export const isNominal = (analysis: Analysis): boolean =>
  isNoun(analysis) || analysis.case !== undefined;

export const isUninflected = (analysis: Analysis): boolean =>
  !isNominal(analysis) && !isVerb(analysis) && !isModifier(analysis);

export const clash = (one: Features, other: Features, feature: Feature): boolean =>
  one[feature] !== undefined && other[feature] !== undefined && one[feature] !== other[feature];

/** A plural has no gender to agree in. */
const shareGenderAndNumber = (one: Features, other: Features): boolean =>
  !clash(one, other, 'number') &&
  (one.number === 'pl' || other.number === 'pl' || !clash(one, other, 'gender'));

/** Only nouns have a vocative: what describes one stays nominative. */
export const agreesWith = (modifier: Analysis, noun: Analysis): boolean =>
  shareGenderAndNumber(modifier, noun) &&
  !clash(modifier, noun, 'animacy') &&
  !clash(modifier, noun.case === 'voc' ? { case: 'nom' } : noun, 'case');

/** The value that all the analyses share, if they do. */
export function certain<Key extends keyof Analysis>(
  analyses: readonly Analysis[],
  key: Key,
): Analysis[Key] | undefined {
  const value = analyses[0]?.[key];
  return analyses.every(analysis => analysis[key] === value) ? value : undefined;
}
