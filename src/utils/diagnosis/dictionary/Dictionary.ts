import { type Form, GENDERS, type Lexeme, type Motion } from '../../course/word';
import { jobForEach, type Steps } from '../../steps/Job';
import { countSyllables, removeStress, STRESS } from '../../text/script';
import { type Analysis, toAnalysis } from './analysis';

export type Lexicon = Record<'words' | 'names', readonly Lexeme[]>;

/** A headword of several words, in one of its forms. */
export interface Phrase {
  keys: string[];
  analysis: Analysis;
}

type Prefix = NonNullable<Motion['prefix']>;
type Cell = Pick<Form, 'value' | 'tags'>;

/** The lexicon is tidy, so this does what `normalize` would at a fraction of the cost. */
export const keyOf = (value: string): string => value.replaceAll(STRESS, '').toLowerCase();

/** The letters that may stand for each first letter: учи́тель and вчи́тель, ону́к and внук. */
const TWIN_LETTERS: Record<string, string> = { у: 'в', о: 'в', в: 'уо', і: 'й', й: 'і' };
const COMPOUND_FUTURE = /^бу\u0301д\S+ /;

/** Respelling may add a syllable to a word that had no mark, or leave a marked one alone. */
function restress(value: string): string {
  if (countSyllables(value) < 2) return value.replace(STRESS, '');
  return value.includes(STRESS) ? value : value.replace(/.*[аеєиіїоуюя]/, `$&${STRESS}`);
}

function cellsOf({ stressed, forms, twins = [] }: Lexeme): Cell[] {
  const own = forms.length > 0 ? forms : [{ value: stressed, tags: [] }];
  const headword = own.filter(({ value }) => value === stressed);
  return [
    ...own.filter(({ value }) => !COMPOUND_FUTURE.test(value)),
    ...twins.flatMap(value => headword.map(({ tags }) => ({ value, tags }))),
  ];
}

/** The words that inflect in зубна́ па́ста or займа́тися спо́ртом, though they are no headwords. */
function partsOf(lexeme: Lexeme): Lexeme[] {
  const cells = cellsOf(lexeme);
  const gender = GENDERS.filter(each => each === lexeme.gender);
  const parts = lexeme.stressed.split(' ').flatMap((stressed, index) => {
    const forms = cells.map(cell => ({
      ...cell,
      label: '',
      value: cell.value.split(' ')[index] ?? '',
    }));
    if (forms.every(({ value }) => value === stressed)) return [];
    return { ...lexeme, lemma: removeStress(stressed), stressed, meanings: [], forms };
  });
  return parts.map((part, index) =>
    index === parts.length - 1
      ? part
      : {
          ...part,
          pos: 'adjective',
          gender: undefined,
          forms: part.forms.map(form => ({ ...form, tags: [...form.tags, ...gender] })),
        },
  );
}

function add<Item>(index: Map<string, Item[]>, key: string, item: Item): void {
  const items = index.get(key);
  if (items) items.push(item);
  else index.set(key, [item]);
}

/** Finds the words of the lexicon by any of their forms. */
export class Dictionary {
  /** What each prefix means on a verb of motion, by its letters. */
  readonly motionPrefixes = new Map<string, Prefix>();
  private readonly cells = new Map<string, [Lexeme, Cell][]>();
  private readonly phrases = new Map<string, Phrase[]>();

  /** `lacksClasses` holds for a course that an earlier version stored, until its next download. */
  private constructor(readonly lacksClasses: boolean) {}

  /** Indexes one word in each step. */
  static *build({ words, names }: Lexicon): Steps<Dictionary> {
    const lexemes = [...words, ...names].filter(({ incomplete }) => !incomplete);
    const dictionary = new Dictionary(!lexemes.some(({ classes }) => classes));
    for (const lexeme of lexemes) {
      dictionary.addLexeme(lexeme);
      yield;
    }
    for (const lexeme of lexemes) {
      for (const part of lexeme.lemma.includes(' ') ? partsOf(lexeme) : []) {
        if (!dictionary.has(keyOf(part.lemma))) dictionary.addLexeme(part);
      }
      yield;
    }
    return dictionary;
  }

  /** Everything that a normalized word can be. */
  lookUp(key: string): Analysis[] {
    const exact = this.analysesAt(key);
    return exact.length > 0 ? exact : this.respelled(key);
  }

  phrasesFrom(firstKey: string): Phrase[] {
    return this.phrases.get(firstKey) ?? [];
  }

  has(key: string): boolean {
    return this.cells.has(key);
  }

  keys(): Iterable<string> {
    return this.cells.keys();
  }

  private addLexeme(lexeme: Lexeme): void {
    const prefix = lexeme.motion?.prefix;
    if (prefix) this.motionPrefixes.set(prefix.text.replace('-', ''), prefix);
    for (const cell of cellsOf(lexeme)) {
      const key = keyOf(cell.value);
      if (key.includes(' ')) {
        const keys = key.split(/[ ,]+/);
        add(this.phrases, keys[0] ?? '', { keys, analysis: toAnalysis(lexeme, cell) });
      } else {
        add(this.cells, key, [lexeme, cell]);
      }
    }
  }

  private analysesAt(key: string): Analysis[] {
    return this.cells.get(key)?.map(([lexeme, cell]) => toAnalysis(lexeme, cell)) ?? [];
  }

  /** The spellings that tables leave out: вчусь for вчу́ся, and йду for іду́. */
  private respelled(key: string): Analysis[] {
    if (/[авеиійоуюя]сь$/.test(key)) {
      return this.lookUp(key.replace(/ь$/, 'я'))
        .filter(({ tense }) => tense)
        .map(analysis => ({ ...analysis, value: restress(analysis.value.replace(/я$/, 'ь')) }));
    }
    const first = key.charAt(0);
    return [...(TWIN_LETTERS[first] ?? '')]
      .flatMap(letter => this.analysesAt(letter + key.slice(1)))
      .filter(({ lexeme }) => lexeme.twins?.some(twin => twin.startsWith(first)))
      .map(analysis => ({ ...analysis, value: restress(first + analysis.value.slice(1)) }));
  }
}

/** The work of building a lexicon's dictionary, which is done once. The app finishes it in slices. */
export const dictionaryJob = jobForEach(Dictionary.build);

/** Builds all that is left at once, which would freeze a screen: this is for tools and tests. */
export const dictionaryOf = (lexicon: Lexicon): Dictionary => dictionaryJob(lexicon).finish();
