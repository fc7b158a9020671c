import type { Lesson } from '../../../src/utils/course/lesson';
import {
  NUMBER_TOPICS,
  type NumberItem,
  type NumberTopic,
} from '../../../src/utils/course/numbers';
import type { Word } from '../../../src/utils/course/word';
import { capitalize } from '../../../src/utils/text/script';
import type { Compilation } from '../compile/Compilation';
import { shuffleTiles } from '../compile/shuffle';
import type { Field } from '../source/Field';
import { Speller } from './Speller';
import { TOPICS } from './topics';

export const NUMBERS_FILE = 'numbers.yaml';

const asSentence = (words: string[]) => `${capitalize(words.join(' '))}.`;

/** The items of Numbers, each spelled from the lexicon's tables and open once its words are taught. */
export function readNumbers(lessons: Lesson[], words: Word[], course: Compilation): NumberItem[] {
  if (!course.source.has(NUMBERS_FILE)) return [];
  const root = course.source.yaml(NUMBERS_FILE).allow([...NUMBER_TOPICS]);
  const byLemma = new Map(words.map(word => [word.lemma, word]));
  const ids = new Set<string>();

  function readItem(topic: NumberTopic, field: Field, index: number): NumberItem[] {
    const { pattern, example, instruction, grammarId, word } = TOPICS[topic];
    const [, first, second = 0] = pattern.exec(field.text()) ?? [];
    const id = `numbers.${topic}-${first}.${second}`;
    if (!first || ids.has(id)) {
      field.report(
        first
          ? `This ${topic} is listed twice. Remove one.`
          : `"${field.text()}" is not a ${topic} that Numbers can say. Write one like ${example}.`,
      );
      return [];
    }
    ids.add(id);

    const spell = new Speller(byLemma);
    const wording = word([Number(first), Number(second)], spell);
    const lesson = lessons.findLast(({ id }) => [...spell.used].some(it => it.lessonIds[0] === id));
    if (spell.missing.size > 0 || !lesson) {
      field.report(`No lesson teaches ${[...spell.missing].join(', ')}. Choose another ${topic}.`, {
        mayEcho: true,
      });
      return [];
    }

    const uk = asSentence(wording.words);
    const audioKey = course.speak(field, { text: uk, voice: index % 2 ? 'natalia' : 'anatol' });
    const wrong = [...new Set(wording.wrongTiles)].filter(tile => !wording.words.includes(tile));
    const shared = {
      phrase: { uk, en: wording.en, audioKey },
      explanations: [{ match: '*', text: wording.why }],
      grammarId: course.ids.refer('grammar', field, grammarId),
      cultureId: null,
    };
    return [
      {
        id,
        topic,
        lessonId: lesson.id,
        heard: {
          ...shared,
          id: `${id}-heard`,
          type: 'typeDigits',
          instruction,
          prompt: uk,
          audioKey,
          options: [],
          accepted: [...new Set(wording.digits)],
        },
        built: {
          ...shared,
          id: `${id}-built`,
          type: 'tileTranslate',
          instruction: 'Build this in Ukrainian',
          prompt: wording.en,
          audioKey: null,
          options: shuffleTiles(wording.words, wrong, id),
          accepted: [uk, ...(wording.also ?? []).map(asSentence)],
        },
      },
    ];
  }

  return NUMBER_TOPICS.flatMap(topic =>
    root.list(topic).flatMap((field, index) => readItem(topic, field, index)),
  );
}
