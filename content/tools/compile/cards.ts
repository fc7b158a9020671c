import type { TeachingCard } from '../../../src/utils/course/lesson';
import type { Lexicon } from '../lexicon/Lexicon';
import type { Field } from '../source/Field';
import type { Compilation } from './Compilation';
import { readDialogue } from './dialogue';
import type { StepOutline, Use } from './outline';
import { withRules } from './rules';

type CardReader = (
  step: Field,
  position: number,
  course: Compilation,
  lexicon: Lexicon,
) => Omit<StepOutline, 'kind'> & { card: TeachingCard };

const words: CardReader = (step, position, course, lexicon) => {
  const newWords = step
    .allow(['words'])
    .get('words')
    .items()
    .map(field => ({ id: course.ids.refer('word', field), field }));
  const taught = newWords.flatMap(({ id }) => {
    const word = lexicon.words.get(id)?.lexeme;
    if (!word) return [];
    const { stressed: uk, meanings, audioKey, note } = word;
    return { wordId: id, uk, en: meanings.join('; '), audioKey, note };
  });
  return { card: { kind: 'words', position, words: taught }, newWords, uses: [] };
};

const LETTER_KEYS = ['letter', 'name', 'heard', 'sound', 'hint', 'example'];

const letters: CardReader = (step, position, course) => {
  const items = step.allow(['letters']).get('letters').items();
  const voice = (field?: Field) => field && course.speakRough(field);
  const taught = items.map(item => ({
    letter: course.rough(item.allow(LETTER_KEYS).get('letter')),
    nameAudioKey: voice(item.optional('name')),
    soundAudioKey: voice(item.optional('heard')),
    sound: course.prose(item.get('sound')),
    hint: course.prose(item.get('hint')),
    example: course.phrase(item.get('example')),
  }));
  return {
    card: { kind: 'letters', position, letters: taught },
    newLetters: taught.map(({ letter }) => letter.toLowerCase()).join(''),
    uses: items.map((item, index) => ({
      field: item.get('example'),
      text: taught[index]?.example.uk ?? '',
      as: 'letters',
    })),
  };
};

/** A title under `key`, a text and examples, which need their `phrases` or only their `letters` taught. */
const explaining =
  (key: string, as: Use['as']): CardReader =>
  (step, position, course) =>
    withRules(step, course, () => {
      const title = course.prose(step.allow([key, 'text', 'examples', 'rules']).get(key));
      const text = course.markdown(step.get('text'));
      const examples = step
        .list('examples')
        .map(field => ({ field, phrase: course.phrase(field) }));
      return {
        card: {
          kind: 'pattern',
          position,
          title,
          text,
          examples: examples.map(each => each.phrase),
        },
        uses: examples.map(({ field, phrase }) => ({ field, text: phrase.uk, as })),
      };
    });

const dialogue: CardReader = (step, position, course, lexicon) => {
  const title = course.prose(step.allow(['dialogue', 'lines']).get('dialogue'));
  const lines = readDialogue(step.get('lines'), course, lexicon);
  return {
    card: { kind: 'dialogue', position, title, lines: lines.map(({ line }) => line) },
    uses: lines.map(({ field, line }) => ({ field, text: line.uk, as: 'phrases' })),
  };
};

/** By the key that names the kind. */
export const CARD_READERS = {
  words,
  letters,
  pattern: explaining('pattern', 'phrases'),
  pairs: explaining('pairs', 'letters'),
  dialogue,
};
