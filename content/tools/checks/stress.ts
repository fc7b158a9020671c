import type { Finding } from '../findings';
import type { Vocabulary } from '../lexicon/Vocabulary';
import { isWellWritten, type RunningWord } from './orthography';
import { aboutWord, plain } from './words';

const PREPOSITIONS = new Set(
  `без біля в від для до з за замість зі із коло крім між на навколо навпроти над о об окрім перед
  під після по повз поза при про проти серед у через щодо`.split(/\s+/),
);

/** These always move their stress back after a preposition, and only there. */
const ALWAYS_SHIFTED: [usual: string, shifted: string][] = [
  ['мене́', 'ме́не'],
  ['тебе́', 'те́бе'],
  ['себе́', 'се́бе'],
];

const OFTEN_SHIFTED = new Set(
  'ко́го ко́му чо́го чо́му то́го то́му цьо́го цьо́му всьо́го всьо́му усьо́го усьо́му одно́го одно́му'.split(' '),
);

function findShiftFault({ word, previous, isQuoted }: RunningWord, shift: [string, string]) {
  const [usual, shifted] = shift;
  const isGoverned = PREPOSITIONS.has(plain(previous ?? ''));
  const written = word.toLowerCase();
  if (isGoverned && written !== shifted) return `follows a preposition. Write ${shifted}.`;
  if (!isGoverned && written !== usual && !isQuoted) {
    return `follows no preposition. Write ${usual}.`;
  }
  return undefined;
}

function findLexiconFault(running: RunningWord, vocabulary: Vocabulary): string | undefined {
  const { word, previous, isQuoted } = running;
  const key = plain(word);
  const written = word.toLowerCase();
  const mayShift = isQuoted || PREPOSITIONS.has(plain(previous ?? ''));
  if (mayShift && OFTEN_SHIFTED.has(written)) return undefined;

  const known = vocabulary
    .containing(word)
    .flatMap(({ lexeme, words }) =>
      words.map(each => ({ id: lexeme.id, form: each.toLowerCase() })),
    )
    .filter(({ form }) => plain(form) === key && isWellWritten(form));
  if (known.length === 0 || known.some(({ form }) => form === written)) return undefined;
  const listed = [...new Set(known.map(({ id, form }) => `${form} (${id})`))].join(', ');
  return `is stressed unlike the lexicon's ${listed}. Mend the one that is wrong.`;
}

/** Running text must stress a word as the lexicon does. */
export const checkStress = (running: RunningWord[], vocabulary: Vocabulary): Finding[] =>
  running.flatMap(each => {
    const shift = ALWAYS_SHIFTED.find(([usual]) => plain(usual) === plain(each.word));
    const fault = shift ? findShiftFault(each, shift) : findLexiconFault(each, vocabulary);
    return fault ? { ...aboutWord(each.field, each.word, fault), mayEcho: !shift } : [];
  });
