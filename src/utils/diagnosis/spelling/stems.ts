import { keyOf } from '../dictionary/Dictionary';
import { type Cut, cutsOf } from '../dictionary/endings';
import { type Analysis, isNoun, isVerb } from '../dictionary/analysis';
import { wordList } from '../wordList';
import { findEdits } from './letters';

const SHORTEST_STEM = 2;

/** A stem's last consonant, and what it turns into in some forms of some words. */
export interface Alternation {
  from: string;
  to: string;
}

const alternations = (text: string): Alternation[] =>
  wordList(text).map(pair => ({ from: pair.charAt(0), to: pair.slice(2) }));

const NOUN_ALTERNATIONS = alternations('к>ц к>ч г>з г>ж х>с х>ш');
const VERB_ALTERNATIONS = alternations('д>дж т>ч с>ш з>ж к>ч г>ж б>бл в>вл м>мл п>пл');

const alternationsOf = (analysis: Analysis): Alternation[] =>
  isVerb(analysis) ? VERB_ALTERNATIONS : isNoun(analysis) ? NOUN_ALTERNATIONS : [];

const undo = (stem: string, { from, to }: Alternation): string | undefined =>
  stem.endsWith(to) ? stem.slice(0, -to.length) + from : undefined;

function stemsOf(analysis: Analysis): Set<string> {
  const { forms, lemma } = analysis.lexeme;
  const stems = forms
    .flatMap(({ value }) => cutsOf(keyOf(value), analysis))
    .flatMap(({ stem, ending }) => (ending && stem.length >= SHORTEST_STEM ? stem : []));
  if (!isVerb(analysis)) {
    // A form with no ending may have a stem of its own: стіл beside стола́, книжо́к beside кни́жки.
    const bare = forms.map(({ value }) => keyOf(value)).filter(key => /[кцнрл]$/.test(key));
    return new Set([...stems, ...bare, lemma.toLowerCase()]);
  }
  // Писа́ти has пиш- before every personal ending, but a learner may well start from пис-.
  const unchanged = stems.flatMap(stem =>
    VERB_ALTERNATIONS.flatMap(each => undo(stem, each) ?? []),
  );
  return new Set([...stems, ...unchanged.filter(stem => lemma.startsWith(stem))]);
}

/** The change of consonant that a spelling has and the right form does not: ри́нці, лю́блиш. */
export function findNeedlessChange(key: string, wanted: Analysis): Alternation | undefined {
  const [own = [], right = []] = [key, keyOf(wanted.value)].map(word =>
    cutsOf(word, wanted).filter(({ ending }) => ending),
  );
  if (own.some(cut => right.some(({ stem }) => stem === cut.stem))) return undefined;
  return alternationsOf(wanted).find(
    change =>
      right.some(({ stem }) => stem.endsWith(change.from)) &&
      own.some(
        ({ stem }) => stem.endsWith(change.to) && stemsOf(wanted).has(undo(stem, change) ?? ''),
      ),
  );
}

/** The same for a noun that the lexicon lacks, where the right form ends in -у: ста́вці for ставку́. */
export const guessNeedlessChange = (key: string, right: string): Alternation | undefined =>
  NOUN_ALTERNATIONS.find(
    change => /[іе]$/.test(key) && `${undo(key.slice(0, -1), change)}у` === right,
  );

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
  [/к(?=е$)/, 'ч'],
  [/г(?=е$)/, 'ж'],
  [/х(?=е$)/, 'ш'],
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
