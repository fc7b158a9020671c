import { keyOf } from '../dictionary/Dictionary';
import { type Cut, cutsOf } from '../dictionary/endings';
import { type Analysis, isVerb } from '../dictionary/analysis';
import { findEdits } from './letters';

const SHORTEST_STEM = 2;

function stemsOf(analysis: Analysis): Set<string> {
  const { forms, lemma } = analysis.lexeme;
  const stems = forms
    .flatMap(({ value }) => cutsOf(keyOf(value), analysis))
    .flatMap(({ stem, ending }) => (ending && stem.length >= SHORTEST_STEM ? stem : []));
  return new Set(isVerb(analysis) ? stems : [...stems, lemma.toLowerCase()]);
}

/** A spelling that is no form of the word, but is one of its stems with a regular ending. */
export function findRegularCut(key: string, analysis: Analysis): Cut | undefined {
  const stems = stemsOf(analysis);
  const mayBeBare = analysis.case === 'gen' && analysis.number === 'pl';
  return cutsOf(key, analysis).find(({ stem, ending }) => stems.has(stem) && (ending || mayBeBare));
}

/** Each is what the learner wrote, and what it turns into. */
const NOUN_CHANGES: [RegExp, string][] = [
  [/к(?=і$)/, 'ц'],
  [/г(?=і$)/, 'з'],
  [/х(?=і$)/, 'с'],
];
const VOWEL_CHANGES: [RegExp, string][] = ['о', 'е', 'є'].map(vowel => [
  /[ії](?=[^аеєиіїоуюя]+(?:[аиіуюя]|[ое]м|ів)$)/,
  vowel,
]);
const DROPPED_VOWEL: [RegExp, string] = [/[ое](?=[кцн](?:[аиіуюя]|[ое]м|ів)$)/, ''];
const VERB_CHANGES: [RegExp, string][] = [
  [/(?<=[бвмпф])(?=(?:ю|ять)(?:с[яь])?$)/, 'л'],
  [/д[ую]$/, 'джу'],
  [/с[ую]$/, 'шу'],
  [/т[ую]$/, 'чу'],
  [/з[ую]$/, 'жу'],
  [/(?<=[ую])ва(?=(?:ю|є|єш|ємо|єте|ють)(?:с[яь])?$)/, ''],
];

/** For a word that the lexicon lacks: the kind of word whose stem changes in the way that was missed. */
export function findMissedChange(
  typed: string,
  expected: string,
  isGoverned: boolean,
): 'noun' | 'verb' | undefined {
  const explains = ([from, to]: [RegExp, string]) => typed.replace(from, to) === expected;
  const ofNouns = isGoverned ? [...NOUN_CHANGES, ...VOWEL_CHANGES, DROPPED_VOWEL] : NOUN_CHANGES;
  if (ofNouns.some(explains)) return 'noun';
  return VERB_CHANGES.some(explains) ? 'verb' : undefined;
}

/** "к becomes ц", where two stems differ by one plain change. */
export function describeStemChange(typed: string, expected: string): string | undefined {
  const [edit, ...others] = findEdits(typed, expected);
  if (!edit || others.length > 0 || edit.typed.length + edit.expected.length > 3) return undefined;
  if (!edit.typed) return `${edit.expected} is added`;
  return edit.expected ? `${edit.typed} becomes ${edit.expected}` : `${edit.typed} drops out`;
}
