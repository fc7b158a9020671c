import * as z from 'zod';

import type { DialogueLine } from '../course/common';
import type { Exercise } from '../course/lesson';
import { gradeExercise } from '../exercise/kinds';
import type { Twins, Verdict } from '../grading/grade';
import { normalizeWords } from '../grading/normalize';
import { answerSchema, type Skill, skillSchema } from '../lesson/run';
import { asksToRepeat } from './repeat';
import { type Option, type Script, scriptSchema } from './script';
import { easiestOf, type Stage, STAGES } from './stages';

const stageSchema = z.enum(STAGES);

/** One pass through a script. */
export const talkSchema = z.object({
  script: scriptSchema,
  stage: stageSchema,
  /** The option taken at each turn so far. A turn that was skipped has no stage. */
  path: z.array(z.object({ option: z.int().min(0), stage: stageSchema.optional() })),
  /** The written answers, in order. */
  answers: z.array(answerSchema),
  /** The option that the last of `answers` was graded against, while its result is shown. */
  checked: z.int().min(0).optional(),
  isSecondTry: z.boolean(),
  /** How often the learner has asked to hear this turn's lines again. */
  repeats: z.int().min(0),
  /** What the learner has said they cannot do for the rest of this round. */
  putOff: z.array(skillSchema),
  /** The learner has heard the last lines and moved on. */
  isOver: z.boolean(),
});
export type Talk = z.infer<typeof talkSchema>;

export type TalkEvent =
  | { type: 'stageChosen'; stage: Stage }
  | { type: 'putOff'; skill: Skill }
  | { type: 'repeatAsked' }
  | { type: 'checked'; option: number; answer: string; verdict: Verdict }
  | { type: 'explained' }
  /** Leaves the result of a written answer. */
  | { type: 'continued' }
  /** Names its turn by the length of the path, so that a double tap moves on once. */
  | { type: 'spoken' | 'skipped'; option: number; step: number }
  | { type: 'closed' };

const NEW_TURN = { checked: undefined, isSecondTry: false, repeats: 0 };

export const startTalk = (script: Script, stage: Stage): Talk => ({
  script,
  stage,
  path: [],
  answers: [],
  putOff: [],
  isOver: false,
  ...NEW_TURN,
});

export interface Position {
  /** What the learner has said so far. */
  taken: Option[];
  /** What the others have just said. */
  heard: DialogueLine[];
  /** Undefined once the learner has nothing more to say. */
  turn: Script['turns'][number] | undefined;
}

export function positionOf({ script, path }: Pick<Talk, 'script' | 'path'>): Position {
  return path.reduce(
    (position: Position, step) => {
      const option = position.turn?.options[step.option];
      return {
        taken: option ? [...position.taken, option] : position.taken,
        heard: option?.responses ?? [],
        turn: script.turns.find(({ id }) => id === option?.next),
      };
    },
    { taken: [], heard: script.opening, turn: script.turns[0] },
  );
}

/** An option of the current turn as the grader, Explain and the review know it. */
export function exerciseOf(talk: Talk, option: number): Exercise | undefined {
  const { script, stage } = talk;
  const { turn } = positionOf(talk);
  const chosen = turn?.options[option];
  if (!chosen) return undefined;
  const { phrase, accepted, explanations, grammarId, tiles } = chosen;
  return {
    id: `talk.${script.id}.${script.turns.indexOf(turn)}.${option}`,
    type: stage === 'tiles' ? 'tileTranslate' : 'typeAnswer',
    instruction: 'Say this in Ukrainian',
    prompt: phrase.en,
    audioKey: null,
    options: stage === 'tiles' ? tiles : [],
    accepted,
    explanations,
    grammarId,
    cultureId: null,
    phrase,
  };
}

/** Words that start alike are taken for one word, since it is usually the ending that is wrong. */
const STEM_LENGTH = 4;
const stemsOf = (text: string) => new Set(normalizeWords(text).map(w => w.slice(0, STEM_LENGTH)));

function likeness(answer: Set<string>, { accepted }: Option): number {
  const scores = accepted.map(stemsOf).map(stems => {
    const shared = [...stems].filter(stem => answer.has(stem)).length;
    return shared / (stems.size + answer.size);
  });
  return Math.max(...scores);
}

/**
 * What a written answer does: it takes the option that accepts it, or asks for the lines again.
 * Any other answer is a try at the option that the learner picked, or else at the nearest one.
 */
export function hearAnswer(talk: Talk, answer: string, twins: Twins, picked?: number): TalkEvent {
  const { turn, heard } = positionOf(talk);
  const options = turn?.options ?? [];
  const verdicts = options.map((_, option) => {
    const exercise = exerciseOf(talk, option);
    return exercise && gradeExercise(exercise, answer, twins);
  });
  let option = verdicts.findIndex(verdict => verdict?.correct);
  if (option < 0) {
    if (heard.length > 0 && asksToRepeat(answer, twins)) return { type: 'repeatAsked' };
    const stems = stemsOf(answer);
    const scores = options.map(each => likeness(stems, each));
    option = picked ?? scores.indexOf(Math.max(...scores));
  }
  const verdict = verdicts[option] ?? { correct: false, reason: 'different' };
  return { type: 'checked', option, answer, verdict };
}

const take = (talk: Talk, option: number, stage?: Stage): Talk => ({
  ...talk,
  ...NEW_TURN,
  path: [...talk.path, { option, stage }],
});

export function advanceTalk(talk: Talk, event: TalkEvent): Talk {
  const { answers, checked, stage } = talk;
  const last = answers[answers.length - 1];
  switch (event.type) {
    case 'stageChosen':
      return checked === undefined ? { ...talk, stage: event.stage } : talk;
    case 'putOff':
      return { ...talk, putOff: [...talk.putOff, event.skill] };
    case 'repeatAsked':
      return { ...talk, repeats: talk.repeats + 1 };
    case 'checked': {
      const { option, answer, verdict } = event;
      const exercise = exerciseOf(talk, option);
      if (checked !== undefined || !exercise) return talk;
      const scored = !talk.isSecondTry;
      const given = { exercise, answer, verdict, scored, hinted: false, explained: false };
      return { ...talk, checked: option, answers: [...answers, given] };
    }
    case 'explained':
      if (checked === undefined || !last) return talk;
      return { ...talk, answers: [...answers.slice(0, -1), { ...last, explained: true }] };
    case 'continued': {
      if (checked === undefined || !last) return talk;
      const triesAgain = !last.verdict.correct && last.scored && talk.script.part === undefined;
      return triesAgain
        ? { ...talk, checked: undefined, isSecondTry: true }
        : take(talk, checked, stage);
    }
    case 'spoken':
    case 'skipped':
      if (event.step !== talk.path.length || !exerciseOf(talk, event.option)) return talk;
      return take(talk, event.option, event.type === 'spoken' ? stage : undefined);
    case 'closed':
      return positionOf(talk).turn ? talk : { ...talk, isOver: true };
  }
}

/** The most help that any turn took. Undefined if every turn was skipped. */
export const stageReached = ({ path }: Talk): Stage | undefined =>
  easiestOf(path.flatMap(({ stage }) => stage ?? []));

/** In a role-play, an answer that differs from the line may well be right, so it is not held against its words. */
export const answersThatCount = ({ script, answers }: Talk): Talk['answers'] =>
  answers.filter(({ verdict }) => verdict.correct || script.part === undefined);
