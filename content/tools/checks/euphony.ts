import { easyToSay, EUPHONY, type Neighbours } from '../../../src/utils/grading/euphony';
import { normalizeWords, splitWords } from '../../../src/utils/grading/normalize';
import { neighboursIn } from '../../../src/utils/grading/swaps';
import { capitalize, VOWELS } from '../../../src/utils/text/script';
import type { Passage } from '../compile/Compilation';
import type { CompiledCourse } from '../compile/course';
import type { Finding } from '../findings';
import type { Lexicon } from '../lexicon/Lexicon';

const LITTLE_WORDS = new Set(EUPHONY.flat());

/** Opposites keep their і after a vowel. */
const CONTRASTS = new Set([
  'батьки і діти',
  'війна і мир',
  'дні і ночі',
  'за і проти',
  'небо і земля',
  'чорне і біле',
]);

/** After these, й means "even" or "also", whatever follows. */
const BEFORE_PARTICLE = new Set(['ще', 'та', 'ось', 'от', 'ну', 'хоч']);

/** People open a sentence with either twin of these: Вже пі́зно. Все до́бре. */
const OPENS_EITHER_WAY = /^(вже|весь|вс[еіяюь].*|вдома)$/;

const ENDS_IN_VOWEL = new RegExp(`[${VOWELS}]$`);
const ENDS_IN_Y = new RegExp(`[${VOWELS}]й$`);
/** І вночі́ is as good as й уночі́. */
const OPENS_WITH_V_CLUSTER = new RegExp(`^в[^${VOWELS}]`);
const ABBREVIATION = /^\p{Lu}{2}/u;
const OPENS_WITH_TWO_CONSONANTS = new RegExp(`^[^${VOWELS}]{2}`);

interface Spot extends Neighbours {
  word: string;
  opensSentence: boolean;
  /** The line has another і, as in "both … and". */
  isRepeated: boolean;
}

/** The grader lets a learner have і after a vowel. The course's own lines have й there. */
function preferredAnd(spot: Spot): string | undefined {
  const { word, before, after, isRepeated } = spot;
  if (word === 'та' || (word === 'й' && BEFORE_PARTICLE.has(before))) return undefined;
  const easy = easyToSay(word, word, spot);
  if (word === 'й') return easy.includes(word) ? undefined : 'і';
  const mayStay =
    isRepeated || CONTRASTS.has(`${before} і ${after}`) || OPENS_WITH_V_CLUSTER.test(after);
  return !mayStay && ENDS_IN_VOWEL.test(before) && easy.includes('й') ? 'й' : undefined;
}

function preferredLittleWord(spot: Spot): string | undefined {
  const { word, after } = spot;
  if (after === '') return undefined;
  if (['і', 'й', 'та'].includes(word)) return preferredAnd(spot);
  if (word === 'зі' && OPENS_WITH_TWO_CONSONANTS.test(after)) return undefined;
  const easy = easyToSay(word, word, spot);
  return easy.includes(word) ? undefined : easy[0];
}

function preferredTwin(spot: Spot, twin: string): string | undefined {
  const { word, before, after, opensSentence } = spot;
  if (ENDS_IN_Y.test(before)) return undefined;
  if (opensSentence && (after === '' || OPENS_EITHER_WAY.test(word))) return undefined;
  // A sentence starts as if after a consonant: Учо́ра, Іди́.
  const neighbours = opensSentence ? { before: 'т', after } : spot;
  return easyToSay(word, twin, neighbours).includes(word) ? undefined : twin;
}

function checkSentence(sentence: string, { field }: Passage, lexicon: Lexicon): Finding[] {
  const { twins, vocabulary } = lexicon;
  const written = splitWords(sentence);
  const words = normalizeWords(sentence);
  const neighboursAt = neighboursIn(sentence, words);
  const setPhrases = vocabulary.matches(sentence).filter(each => each.spelling.keys.length > 1);
  const isRepeated = words.filter(word => word === 'і').length > 1;

  function preferredAt(word: string, index: number): string | undefined {
    const spot = { ...neighboursAt(index), word, opensSentence: index === 0, isRepeated };
    // The letters of США do not say how it sounds.
    if (ABBREVIATION.test(written[index + 1] ?? '')) return undefined;
    if (LITTLE_WORDS.has(word)) return preferredLittleWord(spot);
    const twin = twins
      .find(group => group.includes(word))
      ?.find(each => each !== word && each.slice(1) === word.slice(1));
    const key = twin && preferredTwin(spot, twin);
    return key && vocabulary.containing(key).find(({ keys }) => keys.length === 1)?.words[0];
  }

  return words.flatMap((word, index) => {
    const better = preferredAt(word, index);
    const isSet = setPhrases.some(
      ({ start, spelling }) => start <= index && index < start + spelling.keys.length,
    );
    if (!better || isSet) return [];
    const own = written[index] ?? word;
    const fixed = written.with(index, own === own.toLowerCase() ? better : capitalize(better));
    const { before, after } = neighboursAt(index);
    const around = (all: string[]) =>
      all.slice(before ? index - 1 : index, index + (after ? 2 : 1)).join(' ');
    const message = `"${around(written)}" has the twin that is harder to say. Write "${around(fixed)}".`;
    return { ...field.place(), word: around(written), message, excusable: true };
  });
}

/** The lines that the course shows and says have the twins that their sounds prefer. */
export function checkEuphony({ passages, lexicon, outlines }: CompiledCourse): Finding[] {
  // A lesson that teaches letters has to manage with those that it has, and so do its words.
  const alphabet = outlines.filter(({ steps }) => steps.some(step => step.newLetters));
  const spared = new Set(alphabet.map(({ field }) => field.place().file));
  const examples = new Set(
    alphabet
      .flatMap(({ steps }) => steps.flatMap(step => step.newWords ?? []))
      .flatMap(({ id }) => lexicon.words.get(id)?.lexeme.examples ?? [])
      .map(({ uk }) => uk),
  );
  return passages
    .filter(({ isModel, field }) => isModel && !spared.has(field.place().file))
    .filter(({ text, field }) => !(field.name === 'example' && examples.has(text)))
    .flatMap(passage =>
      passage.text.split(/(?<=[.!?…])\s+/).flatMap(each => checkSentence(each, passage, lexicon)),
    );
}
