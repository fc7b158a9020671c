import type { Form, Lexeme } from '../course/word';
import { normalize } from '../grading/normalize';
import { hasCyrillic, removeStress } from '../text/script';
import { transliterate } from '../text/transliterate';
import { soundKey, soundKeys, spellingKey } from './keys';
import { searchedForms } from './forms';

/** A form that was typed, and all that it can be: ма́мі, "dative or locative singular". */
export type Caption = Pick<Form, 'value' | 'label'>;

/** Says whether a query is this spelling. */
type Test = (query: string, spelling: string) => boolean;

const sameBy =
  (keyOf: (text: string) => string): Test =>
  (query, spelling) =>
    keyOf(query) === keyOf(spelling);

const asWritten = (text: string) => text.trim().toLowerCase().normalize('NFC');

const inLatin = (text: string) => normalize(transliterate(text)).replace(/['\s-]/g, '');

/** How the national standard and scholars write the letters with a "y" sound. */
const OTHER_ROMANIZATIONS: Record<string, string>[] = [
  { й: 'i', ї: 'i', є: 'ie', ю: 'iu', я: 'ia' },
  { й: 'j', ї: 'ji', є: 'je', ю: 'ju', я: 'ja' },
];

const isOtherRomanization: Test = (query, spelling) =>
  OTHER_ROMANIZATIONS.some(
    letters =>
      inLatin(query) === inLatin(spelling.replace(/[йїєюя]/g, letter => letters[letter] ?? letter)),
  );

const isStressedAlike = sameBy(text => asWritten(transliterate(text)));

/** "dative singular" and "locative singular" become "dative or locative singular". */
function joinLabels(labels: string[]): string {
  const starts = new Map<string, string[]>();
  for (const label of new Set(labels)) {
    const [start = ''] = label.split(/[ ,]/);
    const rest = label.slice(start.length);
    starts.set(rest, [...(starts.get(rest) ?? []), start]);
  }
  return [...starts].map(([rest, words]) => words.join(' or ') + rest).join('; ');
}

/** The forms of a word that are spelled most like a query. There are none if that is the headword. */
export function captionsFor(word: Lexeme, query: string): Caption[] {
  const forms = searchedForms(word);
  const headwords = [word.stressed, ...(word.twins ?? [])];
  const isCyrillic = hasCyrillic(query);
  const keyOf = isCyrillic ? spellingKey : soundKey;
  const keys = isCyrillic ? [spellingKey(query)] : soundKeys(query);
  const spellings = new Set([...headwords, ...forms.map(({ value }) => value)]);
  const alike = [...spellings].filter(spelling => keys.includes(keyOf(spelling)));

  const hasStress = removeStress(query) !== query.normalize('NFC');
  const exactestFirst = [
    ...(hasStress ? [isStressedAlike] : []),
    ...(isCyrillic ? [sameBy(normalize)] : [sameBy(inLatin), isOtherRomanization]),
  ];
  const found =
    exactestFirst
      .map(test => alike.filter(spelling => test(query, spelling)))
      .find(passing => passing.length > 0) ?? alike;
  if (found.some(spelling => headwords.includes(spelling))) return [];
  return found.map(value => ({
    value,
    label: joinLabels(forms.filter(form => form.value === value).map(({ label }) => label)),
  }));
}
