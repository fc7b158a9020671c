import { type Case, CASE_NAMES, GENDER_NAMES } from '../../course/word';
import { isGuessed } from '../dictionary/analogy';
import {
  type Analysis,
  certain,
  type Features,
  inClass,
  isCardinal,
  isModifier,
  type Tense,
} from '../dictionary/analysis';
import { casesAfter } from '../sentence/neighbours';
import { can, type Token } from '../sentence/token';
import { listOf, quote } from './words';

export const TENSE_NAMES: Record<Tense, string> = {
  inf: 'dictionary form',
  pres: 'present',
  past: 'past',
  fut: 'future',
  imp: 'command',
};

export function nameTense(word: string, tense: Tense): string {
  if (tense === 'inf') return `${word} is the dictionary form.`;
  return tense === 'imp' ? `${word} is a command.` : `${word} is in the ${TENSE_NAMES[tense]}.`;
}

const CASE_USES: Record<Exclude<Case, 'nom'>, string> = {
  gen: `the ${quote('of')} form`,
  dat: `the ${quote('to someone')} form`,
  acc: 'the object form',
  ins: `the ${quote('with')} or ${quote('by')} form`,
  loc: 'the place form',
  voc: 'the calling form',
};

/** "the genitive (the “of” form)". */
export const explainCase = (name: Case): string =>
  name === 'nom' ? 'its plain form' : `the ${CASE_NAMES[name]} (${CASE_USES[name]})`;

/** A guessed table proves nothing, so the case of a word that we lack must follow from its role. */
export function caseOf(token: Token): Case | undefined {
  const name = certain(token.analyses, 'case');
  if (!can(token, isGuessed)) return name;
  const { role } = token;
  if (role?.name === 'agrees') return role.by && caseOf(role.by);
  const isMarked = name === 'ins' && /(?:[оеє][мю]|[ая]ми)$/.test(token.key);
  const isOpen =
    role?.name === 'preposition' && casesAfter(role.by).length > 1 && !role.by?.pair && !isMarked;
  return role && !isOpen ? name : undefined;
}

const SUBJECTS = { sg: ['я', 'ти', 'він/вона́'], pl: ['ми', 'ви', 'вони́'] };

/** The pronoun that a verb's form goes with. */
export const subjectOf = ({ person, number }: Features): string | undefined =>
  person && number && SUBJECTS[number][Number(person) - 1];

/** "feminine" or "plural". */
export function agreementOf(analyses: Analysis[]): string | undefined {
  if (certain(analyses, 'number') === 'pl') return 'plural';
  const genders = [...new Set(analyses.map(({ gender, number }) => number !== 'pl' && gender))];
  const names = genders.flatMap(gender => (gender ? GENDER_NAMES[gender] : []));
  return names.length === genders.length && names.length < 3 ? listOf(names, 'or') : undefined;
}

export const sharedFeatures = (analyses: Analysis[]): Features => ({
  person: certain(analyses, 'person'),
  number: certain(analyses, 'number'),
  tense: certain(analyses, 'tense'),
});

/** "past, feminine" or "present, the я form". */
export function nameVerbForm(analyses: Analysis[]): string | undefined {
  const features = sharedFeatures(analyses);
  const subject = subjectOf(features);
  const who = features.tense === 'past' ? agreementOf(analyses) : subject && `the ${subject} form`;
  return (
    [features.tense && TENSE_NAMES[features.tense], who].filter(Boolean).join(', ') || undefined
  );
}

/** What the learner's word is, as far as that is certain: "the dictionary form", "the plural". */
export function nameNominalForm(analyses: Analysis[], withAgreement: boolean): string | undefined {
  const [first] = analyses;
  if (!first) return undefined;
  // A number has no singular and plural, unless it is also a noun.
  const isNumber = isCardinal(first) && !isModifier(first) && !first.lexeme.gender;
  const plain = analyses.filter(analysis => analysis.case === 'nom');
  if (plain.length > 0) {
    const agreement = agreementOf(plain);
    if ((isModifier(first) || inClass(first, 'two')) && withAgreement) {
      const genders = agreementOf(
        plain.map(analysis => ({
          ...analysis,
          number: isModifier(analysis) ? analysis.number : undefined,
        })),
      );
      return genders && `the ${genders} form`;
    }

    if (first.value === first.lexeme.stressed) return 'the dictionary form';
    if (isNumber) return 'a plain form of the number';
    if (isModifier(first)) return agreement && `the plain ${agreement} form`;
    const isAlsoSingular = analyses.some(it => it.number === 'sg' && it.case === 'gen');
    return isAlsoSingular ? `the plural, or else the singular ${quote('of')} form` : 'the plural';
  }

  const called = analyses.filter(analysis => analysis.case !== 'voc');
  const usual = called.length > 0 ? called : analyses;
  const cases = [...new Set(usual.flatMap(analysis => analysis.case ?? []))];
  const isPlural = certain(usual, 'number') === 'pl' && first.lexeme.pos !== 'pronoun' && !isNumber;
  const agreement = isModifier(first) && withAgreement ? agreementOf(usual) : isPlural && 'plural';
  const [only] = cases;
  if (cases.length === 1 && only && !agreement) return explainCase(only);
  if (cases.length > 3 || !only) return agreement ? `a ${agreement} form` : undefined;
  const names = listOf(
    cases.map(name => CASE_NAMES[name]),
    'or',
  );
  return agreement ? `a ${agreement} form, in the ${names}` : `the ${names} form`;
}
