import type { FormTag, Word } from '../../../src/utils/course/word';

const UNITS = "нуль один два три чотири п'ять шість сім вісім дев'ять".split(' ');
const TEENS = `десять одинадцять дванадцять тринадцять чотирнадцять п'ятнадцять шістнадцять
  сімнадцять вісімнадцять дев'ятнадцять`.split(/\s+/);
const TENS = "двадцять тридцять сорок п'ятдесят шістдесят сімдесят вісімдесят дев'яносто".split(
  ' ',
);
const HUNDREDS = "сто двісті триста чотириста п'ятсот шістсот сімсот вісімсот дев'ятсот".split(' ');
const ORDINALS = "перший другий третій четвертий п'ятий шостий сьомий восьмий дев'ятий".split(' ');

/** The parts of a number under 1000 that are each one word: 273 is 200, 70 and 3. */
function partsOf(number: number): number[] {
  const rest = number % 100;
  const small = rest < 20 ? [rest] : [rest - (rest % 10), rest % 10];
  return [number - rest, ...small].filter(part => part > 0);
}

function cardinalOf(part: number): string {
  if (part < 20) return [...UNITS, ...TEENS][part] ?? '';
  return (part < 100 ? TENS[part / 10 - 2] : HUNDREDS[part / 100 - 1]) ?? '';
}

/** The form of a noun after a number: одна́ гри́вня, дві гри́вні, п'ять гри́вень. */
export function countedForm(number: number): FormTag[] {
  const last = partsOf(number % 1000).at(-1) ?? 0;
  return last === 1 ? ['nom', 'sg'] : last >= 2 && last <= 4 ? ['nom', 'pl'] : ['gen', 'pl'];
}

/** The number that sounds most like this one's last word: п'ятна́дцять and п'ятдеся́т. */
export function soundAlike(number: number): number {
  const last = partsOf(number % 1000).at(-1) ?? 100;
  if (last >= 100) return last / 10;
  if (last >= 20) return last / 10 + 10;
  return last > 11 ? (last - 10) * 10 : last >= 10 ? 21 - last : last + 10;
}

/** Spells numbers from the lexicon's tables, and remembers which words that took. */
export class Speller {
  readonly used = new Set<Word>();
  /** The words that it needed and the course does not teach. */
  readonly missing = new Set<string>();

  constructor(private readonly byLemma: ReadonlyMap<string, Word>) {}

  /** The first form that has these tags. A word without a table has only its headword. */
  word(lemma: string, ...tags: FormTag[]): string {
    const word = this.byLemma.get(lemma);
    if (word) this.used.add(word);
    else this.missing.add(lemma);
    const form = word?.forms.find(each => tags.every(tag => each.tags.includes(tag)));
    return form?.value ?? word?.stressed ?? lemma;
  }

  cardinal(number: number, gender: 'm' | 'f' = 'm'): string[] {
    const count = Math.floor(number / 1000);
    const thousands =
      count === 0
        ? []
        : [
            ...(count > 1 ? this.cardinal(count, 'f') : []),
            this.word('тисяча', ...countedForm(count)),
          ];
    const rest = partsOf(number % 1000).map(part =>
      part <= 2 ? this.word(cardinalOf(part), 'nom', gender) : this.word(cardinalOf(part), 'nom'),
    );
    return [...thousands, ...rest];
  }

  /** For numbers up to 39. Only the last word is an ordinal: два́дцять тре́тє. */
  ordinal(number: number, ...tags: FormTag[]): string[] {
    const last = partsOf(number).at(-1) ?? 0;
    const lemma = ORDINALS[last - 1] ?? cardinalOf(last).replace(/ь$/, 'ий');
    return [...this.cardinal(number - last), this.word(lemma, ...tags, 'sg')];
  }
}
