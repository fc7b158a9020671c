import type { Lexeme } from '../../../src/utils/course/word';
import { normalize, normalizeWords } from '../../../src/utils/grading/normalize';
import { STRESS, VOWELS } from '../../../src/utils/text/script';
import { withExplicitStress, withUsualStress } from '../text/stress';
import { isCompoundFuture, shortenReflexive } from './verbs';

/** The twin of one form: вчи́теля → учи́теля, ішо́в → йшов. Візьму́ has none. */
function twinOf(form: string, headword: string, twin: string): string[] {
  if (form === headword) return [twin];
  const [ours, theirs] = [normalize(headword), normalize(twin)];
  const differsInFirstSound = [ours.slice(1), ours].includes(theirs.slice(1));
  const canSwap = form[0] === headword[0] && !(VOWELS + STRESS).includes(form.charAt(1));
  if (!differsInFirstSound || !canSwap) return [];
  return [withUsualStress(twin.charAt(0) + withExplicitStress(form).slice(1))];
}

/** Each spelling of a word, followed by its twins. */
export function spellingGroups({ stressed, forms, twins = [] }: Lexeme): string[][] {
  const values = forms.filter(form => !isCompoundFuture(form)).map(form => form.value);
  return [...new Set([stressed, ...values])].map(form => [
    form,
    ...twins.flatMap(twin => twinOf(form, stressed, twin)),
  ]);
}

/**
 * The spellings that grading may swap, вчу́ся and вчусь among them. Two are twins only if exactly the same words have them:
 * ону́ка is both a granddaughter and "of a grandson", so it stands in for neither.
 */
export function findTwins(lexemes: Lexeme[]): string[][] {
  const owners = new Map<string, Set<Lexeme>>();
  const pairs: [string, string][] = [];
  for (const lexeme of lexemes) {
    for (const group of spellingGroups(lexeme)) {
      const shortened = lexeme.pos === 'verb' ? group.map(shortenReflexive) : [];
      const [form = '', ...twins] = [...group, ...shortened].map(normalize);
      for (const key of [form, ...twins]) owners.set(key, new Set(owners.get(key)).add(lexeme));
      for (const twin of twins) pairs.push([form, twin]);
    }
  }
  const ownersOf = (key: string) => [...(owners.get(key) ?? [])].map(({ id }) => id).join();

  const groups = new Map<string, string[]>();
  for (const [form, twin] of pairs) {
    if (form === twin || form.includes(' ') || ownersOf(form) !== ownersOf(twin)) continue;
    const group = [...new Set([form, twin].flatMap(key => groups.get(key) ?? key))];
    for (const key of group) groups.set(key, group);
  }
  return [...new Set(groups.values())];
}

/**
 * The twins in -сь of the verbs that only some answer has, and that the lexicon therefore lacks.
 * A word that ends in a listed noun is no verb: прабабу́ся.
 */
export function findUnlistedTwins(
  texts: string[],
  lexemesOf: (word: string) => Lexeme[],
): string[][] {
  const isListed = (word: string) => lexemesOf(word).length > 0;
  const endsInNoun = (word: string) =>
    [...word].some((_, start) => lexemesOf(word.slice(start)).some(({ pos }) => pos === 'noun'));
  const words = new Set(texts.filter(text => text.includes('ся')).flatMap(normalizeWords));
  return [...words]
    .filter(word => !endsInNoun(word))
    .map(word => [word, shortenReflexive(word)])
    .filter(pair => pair[0] !== pair[1] && !pair.some(isListed));
}
