import { wordList } from '../wordList';
import { type Analysis, isModifier, isVerb } from './analysis';

const NOUN = wordList(`а я и і ї у ю о е є ь й ою ею єю ом ем єм ові еві єві ів їв ей ам ям ами ями
  ах ях`);
const MODIFIER =
  wordList(`ий ій їй й а я е є і ї у ю ого ього ому ьому єму им ім їм ої ьої єї ою ьою
  єю их іх їх ими іми їми`);
const VERB =
  wordList(`ти у ю еш єш иш їш е є ить їть емо ємо имо їмо ете єте ите їте уть ють ать ять
  в ла ло ли й ймо йте и імо іть ь ьмо ьте те`);

/** The regular endings of an analysis's kind of word. */
const endingsFor = (analysis: Analysis): string[] =>
  isVerb(analysis) ? VERB : isModifier(analysis) ? MODIFIER : NOUN;

export interface Cut {
  stem: string;
  ending: string;
}

const HEADWORD_ENDINGS = wordList('а я о е ь й и і ий ій ти');

/** Every way to cut a word into a stem and a regular ending, or none, the longest stem first. */
export function cutsOf(key: string, analysis: Analysis): Cut[] {
  const reflexive = (isVerb(analysis) && /(?:ться|с[яь])$/.exec(key)?.[0]) || '';
  const rest = key.slice(0, key.length - reflexive.length);
  const isHeadword = key === analysis.lexeme.lemma.toLowerCase();
  const endings = endingsFor(analysis).filter(
    ending => !isHeadword || HEADWORD_ENDINGS.includes(ending),
  );
  return (reflexive === 'ться' ? [rest, `${rest}ть`] : [rest])
    .flatMap(word =>
      (isVerb(analysis) ? endings : ['', ...endings])
        .filter(ending => word.endsWith(ending) && word.length > ending.length)
        .map(ending => word.slice(0, word.length - ending.length)),
    )
    .sort((a, b) => b.length - a.length)
    .map(stem => ({ stem, ending: key.slice(stem.length) }));
}

/** Each way to cut one form with each way to cut another, the longest endings first. */
export const cutsOfBoth = (from: string, to: string, analysis: Analysis): [Cut, Cut][] =>
  cutsOf(from, analysis)
    .reverse()
    .flatMap(one =>
      cutsOf(to, analysis)
        .reverse()
        .map((other): [Cut, Cut] => [one, other]),
    )
    .filter(pair => pair.every(({ stem }) => stem.length > 1));
