const syllablesIn = (word: string): number =>
  word.replace(/e$/, '').match(/[aeiouy]+/g)?.length ?? 1;

/** Walked, liked, tried and stopped. A longer word may double its last letter or not: travel(l)ed. */
function withEnding(word: string, ending: 'ed' | 'ing' | 'er' | 'est'): string[] {
  if (ending === 'ing' && word.endsWith('ie')) return [`${word.slice(0, -2)}ying`];
  if (ending === 'ing' && /^be$|ee$/.test(word)) return [word + ending];
  if (word.endsWith('e')) return [word.slice(0, -1) + ending];
  if (ending !== 'ing' && /[^aeiou]y$/.test(word)) return [`${word.slice(0, -1)}i${ending}`];
  if (!/(?:^|[^aeiou]|qu)[aeiou][bdglmnprt]$/.test(word)) return [word + ending];
  const doubled = word + word.slice(-1) + ending;
  if (syllablesIn(word) === 1) return [doubled];
  return /(?:l|get|gin|fer|mit)$/.test(word) ? [word + ending, doubled] : [word + ending];
}

/** Cities, watches and goes. Search itself drops a plain s from all but the shortest words. */
export function withS(word: string): string[] {
  if (/[^aeiou]y$/.test(word)) return [`${word.slice(0, -1)}ies`];
  if (/[^su]s$|^s$/.test(word)) return [];
  return /(?:[sxz]|[cs]h|[^aeiou]o)$/.test(word) ? [`${word}es`] : [];
}

/** The singular of a plural that has more than a plain s. */
export const withoutS = (word: string): string[] =>
  /(?:ies|oes|[cs]hes|xes)$/.test(word) ? [word.replace(/ies$/, 'y').replace(/es$/, '')] : [];

export const pastOf = (verb: string): string[] => withEnding(verb, 'ed');

export const participleOf = (verb: string): string[] => withEnding(verb, 'ing');

/** A longer adjective takes "more" and "most" instead. */
export const comparativesOf = (word: string): string[] =>
  syllablesIn(word) === 1 || (syllablesIn(word) === 2 && /(?:[^l]y|le|ow|er|et|ite)$/.test(word))
    ? [...withEnding(word, 'er'), ...withEnding(word, 'est')]
    : [];

const AMERICAN: [RegExp, string][] = [
  [/\b(\w{3,})our/g, '$1or'],
  [/([tb])re(s?)\b/g, '$1er$2'],
  [/\b(\w{3,}[glnr])is(e|es|ed|ing|ation)\b/g, '$1iz$2'],
  [/\b(\w+[aeiou][^aeiou]{1,2}e)ll(ed|ing|er|ous)/g, '$1l$2'],
  [/ogue\b/g, 'og'],
  [/mme\b/g, 'm'],
];

/** The course is in British English. This respells it where a rule can: colour, centre, realise. */
export const inAmerican = (text: string): string =>
  AMERICAN.reduce((spelled, [british, american]) => spelled.replace(british, american), text);
