import { wordList } from '../wordList';
import { type Entry, isModifier, isVerb } from './entry';

const NOUN = wordList(`а я и і ї у ю о е є ь й ою ею єю ом ем єм ові еві єві ів їв ей ам ям ами ями
  ах ях`);
const MODIFIER =
  wordList(`ий ій їй й а я е є і ї у ю ого ього ому ьому єму им ім їм ої ьої єї ою ьою
  єю их іх їх ими іми їми`);
const VERB =
  wordList(`ти у ю еш єш иш їш е є ить їть емо ємо имо їмо ете єте ите їте уть ють ать ять
  в ла ло ли й ймо йте и імо іть ь ьмо ьте те`);

/** The regular endings of an entry's kind of word. */
export const endingsFor = (entry: Entry): string[] =>
  isVerb(entry) ? VERB : isModifier(entry) ? MODIFIER : NOUN;

export interface Cut {
  stem: string;
  ending: string;
}

/** Every way to cut a word into a stem and a regular ending or none, the longest stem first. */
export function cutsOf(key: string, entry: Entry): Cut[] {
  const reflexive = (isVerb(entry) && /(?:ться|с[яь])$/.exec(key)?.[0]) || '';
  const rest = key.slice(0, key.length - reflexive.length);
  const bare = reflexive === 'ться' ? [rest, `${rest}ть`] : [rest];
  return bare
    .flatMap(word =>
      ['', ...endingsFor(entry)]
        .filter(ending => word.endsWith(ending) && word.length > ending.length)
        .map(ending => word.slice(0, word.length - ending.length)),
    )
    .filter(stem => !isVerb(entry) || stem.length < rest.length)
    .sort((a, b) => b.length - a.length)
    .map(stem => ({ stem, ending: key.slice(stem.length) }));
}

/** The two endings, where two forms differ in nothing else. */
export function findEndings(from: string, to: string, entry: Entry): [string, string] | undefined {
  const targets = cutsOf(to, entry);
  for (const { stem, ending } of cutsOf(from, entry)) {
    const target = targets.find(cut => cut.stem === stem);
    if (target && stem.length > 1) return [ending, target.ending];
  }
  return undefined;
}
