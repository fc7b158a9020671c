import type { DialogueLine } from '../course/common';
import type { Lesson } from '../course/lesson';
import { kindOf } from '../exercise/kinds';
import { normalize, normalizeWords, splitWords } from '../grading/normalize';
import type { Option, Script } from './script';

/** A lesson's dialogue, in which the learner can take any one of the parts. */
export interface Scene {
  /** The lesson's id, and the dialogue's number within it. */
  id: string;
  title: string;
  lines: DialogueLine[];
  /** The speakers, in order of appearance. */
  parts: string[];
  lesson: Lesson;
}

export const scenesOf = (lesson: Lesson): Scene[] =>
  lesson.cards
    .filter(card => card.kind === 'dialogue')
    .map(({ title, lines }, index) => ({
      id: `${lesson.id}.${index + 1}`,
      title,
      lines,
      parts: [...new Set(lines.map(({ speaker }) => speaker))],
      lesson,
    }));

export const partId = (scene: Scene, part: string): string =>
  `${scene.id}.${scene.parts.indexOf(part) + 1}`;

const INFORMAL = /^(ти|тебе|тобі|тобою|тв(ій|оя|оє|ої|ою)|привіт|вибач)$/;
const POLITE = /^(ви|вас|вам|вами|ваш[аеіу]?|пане|пані|вибачте)$/;

function isInformal(lines: DialogueLine[]): boolean {
  const words = lines.flatMap(({ uk }) => normalizeWords(uk));
  return words.some(word => INFORMAL.test(word)) && !words.some(word => POLITE.test(word));
}

/** A translation exercise on the same sentence lends the line its other answers and its explanation. */
function answersFor({ uk }: DialogueLine, { exercises }: Lesson) {
  const same = exercises.find(exercise => {
    const { tests, frame } = kindOf(exercise);
    return tests === 'production' && !frame && normalize(exercise.phrase.uk) === normalize(uk);
  });
  return {
    accepted: [uk, ...(same?.accepted.slice(1) ?? [])],
    explanations: same?.explanations ?? [],
    grammarId: same?.grammarId ?? null,
  };
}

/** The scene with a turn for each of one speaker's lines. */
export function rolePlayOf(scene: Scene, part: string): Script {
  const { title, lines, lesson } = scene;
  const opening: DialogueLine[] = [];
  const options: Option[] = [];
  for (const line of lines) {
    const previous = options[options.length - 1];
    if (line.speaker !== part) {
      (previous?.responses ?? opening).push(line);
      continue;
    }
    if (previous) previous.next = String(options.length);
    const { uk, en, audioKey } = line;
    const phrase = { uk, en, audioKey };
    options.push({ phrase, ...answersFor(line, lesson), tiles: splitWords(uk), responses: [] });
  }
  return {
    id: partId(scene, part),
    title,
    part,
    informal: isInformal(lines.filter(({ speaker }) => speaker === part)),
    opening,
    turns: options.map((option, index) => ({ id: String(index), options: [option] })),
  };
}
