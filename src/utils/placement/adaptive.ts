import { shuffled, type Random } from '../chance/random';
import { afterAnswer, chanceOfKnowing, firstBelief, informationOf, type Belief } from './belief';
import { MANNERS, type Manner, type Question } from './questions';

export interface Test {
  /** The questions of each unit that the learner could skip, in the course's order. */
  units: readonly (readonly Question[])[];
  /** The learner chose the unit after these, rather than asking where to start. */
  isAimed: boolean;
}

export interface Reply {
  exerciseId: string;
  /** Null for a skip, which is neither right nor wrong. */
  isRight: boolean | null;
}

/** No question is asked once the answers add up to this long. */
const MOST_SECONDS = 330;

/** A few slips send nobody away, and a few hits skip nothing. */
const FEWEST_ANSWERS = { toStay: 5, toSkip: 8 };

/** How likely one place must be for the test to end there. */
const SURE = { toStay: 0.98, toSkip: 0.93 };

/** Skipping cannot be undone, so luck must be ruled out for the first unit and unlikely for the others. */
const KNOWN = { first: 0.9998, later: 0.55 };

/** A test that starts with the alphabet opens with this many letters, and keeps this long for more. */
const WARM_UP = 2;
const CLOSING_SECONDS = 90;

/** Sentences are asked in this order, over and over. Building and writing tell the most. */
const ROTATION: Manner[] = ['meaning', 'build', 'write', 'build', 'gap', 'write', 'build', 'write'];

interface Asked extends Question, Pick<Reply, 'isRight'> {
  unit: number;
}

/** A reply to a question that the course no longer has is left out. */
function askedIn({ units }: Test, replies: readonly Reply[]): Asked[] {
  return replies.flatMap(({ exerciseId, isRight }) =>
    units.flatMap((questions, unit) => {
      const question = questions.find(({ exercise }) => exercise.id === exerciseId);
      return question ? { ...question, unit, isRight } : [];
    }),
  );
}

const beliefAfter = ({ units, isAimed }: Test, asked: readonly Asked[]): Belief =>
  asked.reduce(
    (belief, { unit, manner, isRight }) =>
      isRight === null
        ? belief
        : afterAnswer(belief, { unit, luck: MANNERS[manner].luck }, isRight),
    firstBelief(units.length, isAimed),
  );

const secondsOf = (asked: readonly Asked[]) =>
  asked.reduce((total, { manner }) => total + MANNERS[manner].seconds, 0);

function unitsKnown(belief: Belief): number {
  if (chanceOfKnowing(belief, 0) < KNOWN.first) return 0;
  return belief.findIndex((_, unit) => chanceOfKnowing(belief, unit) < KNOWN.later);
}

function isSettled(belief: Belief, asked: readonly Asked[]): boolean {
  const known = unitsKnown(belief);
  const outcome = known === 0 ? 'toStay' : 'toSkip';
  const answers = asked.filter(({ isRight }) => isRight !== null).length;
  return answers >= FEWEST_ANSWERS[outcome] && (belief[known] ?? 0) >= SURE[outcome];
}

/** Of a unit's questions, one in the wanted manner that needs several of its words, if it has any. */
function pick(questions: readonly Question[], wanted: Manner, random: Random) {
  const worth = ({ manner, needs }: Question) =>
    (manner === wanted ? 2 : -MANNERS[manner].luck) + Number(needs.length > 1);
  return shuffled(questions, random).sort((a, b) => worth(b) - worth(a))[0];
}

/** The unit that has a question left, and whose answer should tell the most for its time. */
function mostTellingUnit(
  belief: Belief,
  unseen: Test['units'],
  wanted: Manner,
): number | undefined {
  const rated = unseen.flatMap(([first], unit) => {
    if (!first) return [];
    const { luck, seconds } = MANNERS[first.manner === 'letter' ? 'letter' : wanted];
    return { unit, rate: informationOf(belief, { unit, luck }) / seconds };
  });
  return rated.sort((a, b) => b.rate - a.rate)[0]?.unit;
}

/** Letters open the test, and close it for someone whose reading is not yet beyond doubt. */
const wantsLetter = (belief: Belief, asked: readonly Asked[]): boolean =>
  asked.length < WARM_UP ||
  (secondsOf(asked) > MOST_SECONDS - CLOSING_SECONDS && unitsKnown(belief) === 0);

/** The question whose answer should tell the most, or undefined once the test is over. */
export function nextQuestion(
  test: Test,
  replies: readonly Reply[],
  random: Random,
): Question | undefined {
  const asked = askedIn(test, replies);
  const belief = beliefAfter(test, asked);
  if (isSettled(belief, asked) || secondsOf(asked) >= MOST_SECONDS) return undefined;

  const shown = new Set(asked.flatMap(({ shows }) => shows));
  const unseen = test.units.map(questions =>
    questions.filter(({ needs }) => !needs.some(id => shown.has(id))),
  );
  const sentences = asked.filter(({ manner }) => manner !== 'letter').length;
  const wanted = ROTATION[sentences % ROTATION.length] ?? 'build';
  const isAboutLetters = unseen[0]?.[0]?.manner === 'letter';
  const unit =
    isAboutLetters && wantsLetter(belief, asked) ? 0 : mostTellingUnit(belief, unseen, wanted);
  return unit === undefined ? undefined : pick(unseen[unit] ?? [], wanted, random);
}

/** How many of the tested units the replies show to be known. */
export const unitsToSkip = (test: Test, replies: readonly Reply[]): number =>
  unitsKnown(beliefAfter(test, askedIn(test, replies)));

/** How much of the longest test is behind the learner, from 0 to 1. Most tests end sooner. */
export const progressOf = (test: Test, replies: readonly Reply[]): number =>
  Math.min(1, secondsSpent(test, replies) / MOST_SECONDS);

/** About how long the replies took. */
export const secondsSpent = (test: Test, replies: readonly Reply[]): number =>
  secondsOf(askedIn(test, replies));
