import { selectLearner } from '../../src/store/aboutYou/learner';
import { selectConversations } from '../../src/store/conversations/selectors';
import { selectCoveredLessons, selectKnowsSentence } from '../../src/store/progress/learned';
import {
  selectCurrentUnit,
  selectLessonStates,
  selectNextLesson,
} from '../../src/store/progress/selectors';
import { rootReducer } from '../../src/store/reducer';
import {
  selectDueWords,
  selectLearnedWordIds,
  selectMemory,
} from '../../src/store/review/selectors';
import { selectReachedWords } from '../../src/store/words/selectors';
import { splitPack } from '../../src/utils/course/parts';
import { EMPTY_DIGEST } from '../../src/utils/progress/digest';
import { lessonsToKeepOpen } from '../../src/utils/progress/unlocking';
import { Job } from '../../src/utils/steps/Job';
import released from '../released/1.0.0-course.json';
import { course } from '../support/course';

// The sample has the lessons and words of release 1.0.0. Commit 815e8ae0 had the same, and added the
// conversations, the questions of About you and the items of Numbers, which are counted by lesson.
const listed = text => text.split(' ').filter(Boolean);
const OLD = released.units.flatMap(unit =>
  Object.entries(unit.lessons).map(([id, words]) => ({
    id,
    unitId: unit.id,
    wordIds: listed(words),
  })),
);

const pack = course();
const { outline, lexicon } = new Job(splitPack(pack)).finish();
const ids = outline.lessons.map(({ id }) => id);
const FIRST_OF_A2 = outline.lessons[ids.indexOf(OLD.at(-1).id) + 1];
const idsOf = items => items.map(({ id }) => id);
const each = (keys, value) => Object.fromEntries(keys.map(key => [key, value]));
const missing = (wanted, found) => {
  const has = new Set(found);
  return wanted.filter(id => !has.has(id));
};

const START = rootReducer(undefined, { type: 'start' });
const stateOf = (digest, keptOpen = []) => ({
  ...START,
  account: { ...START.account, keptOpen },
  course: { ...START.course, outline },
  progress: { ...START.progress, digest },
});

/** Each takes today's course with these lessons done and `next` open. */
const LEARNERS = {
  'played them, and took the course in release 1.0.0': (done, next) => {
    const digest = { ...EMPTY_DIGEST, lessons: each(done, 'done') };
    return stateOf(digest, lessonsToKeepOpen(next, ids, digest));
  },
  'played them, and failed the next': (done, next) =>
    stateOf({ ...EMPTY_DIGEST, lessons: { ...each(done, 'done'), ...each(next, 'tried') } }),
  'tested out of them': (done, next) => {
    const digest = { ...EMPTY_DIGEST, testedOut: each(done, '2027-01-01') };
    return stateOf({ ...digest, keptOpen: each(lessonsToKeepOpen(next, ids, digest), true) });
  },
};

describe.each(Object.entries(LEARNERS))(
  'after any of the released lessons, one who %s',
  (_, update) => {
    const learners = Array.from({ length: OLD.length + 1 }, (__, count) => {
      const [done, next] = [OLD.slice(0, count), OLD.slice(count, count + 1)];
      const state = update(idsOf(done), idsOf(next));
      const [furthest = FIRST_OF_A2] = next;
      return { done, next: next[0], reached: [...done, ...next], furthest, state };
    });
    const expectNoneLost = find =>
      expect(learners.flatMap(it => find(it).map(id => `${id} at ${it.furthest.id}`))).toEqual([]);

    test('keeps their lessons and unit, and finds the added lessons open behind them', () => {
      for (const { done, furthest, state } of learners) {
        const expected = ids.map((id, place) =>
          idsOf(done).includes(id) ? 'done' : place <= ids.indexOf(furthest.id) ? 'open' : 'locked',
        );
        expect([...selectLessonStates(state).values()]).toEqual(expected);
        expect(selectCurrentUnit(state).id).toBe(furthest.unitId);
      }
    });

    test('continues with their next lesson, after any half that was split off it', () => {
      let splits = 0;
      for (const { done, next, state } of learners.filter(it => it.next)) {
        const half = outline.lessons
          .slice(ids.indexOf(done.at(-1)?.id) + 1, ids.indexOf(next.id))
          .find(({ wordIds }) => wordIds.some(id => next.wordIds.includes(id)));
        expect(selectNextLesson(state).id).toBe((half ?? next).id);
        if (!half) continue;
        splits++;
        const { digest } = state.progress;
        const lessons = { ...digest.lessons, [half.id]: 'done' };
        expect(selectNextLesson(stateOf({ ...digest, lessons }, state.account.keptOpen)).id).toBe(
          next.id,
        );
      }
      expect(splits).toBeGreaterThan(0);
      expect(selectNextLesson(learners.at(-1).state).id).toBe(FIRST_OF_A2.id);
    });

    test('keeps every reached and learned word', () => {
      const wordsOf = lessons => lessons.flatMap(({ wordIds }) => wordIds);
      expectNoneLost(({ done, reached, state }) => [
        ...missing(wordsOf(reached), idsOf(selectReachedWords(state, lexicon))),
        ...missing(wordsOf(done), selectLearnedWordIds(state)),
      ]);
    });

    test('has each learned word in the review, with a sentence to ask it in', () => {
      expectNoneLost(({ state }) => {
        const { recent, overdue, presumed } = selectDueWords(state);
        const sentences = pack.sentences.filter(selectKnowsSentence(state));
        const learned = selectLearnedWordIds(state);
        return [
          ...missing(learned, [...recent, ...overdue, ...presumed]),
          ...missing(
            learned,
            sentences.flatMap(({ words }) => idsOf(words)),
          ),
        ];
      });
    });

    test('keeps their conversations, About you and Numbers', () => {
      expectNoneLost(({ done, state }) => {
        const isDone = id => idsOf(done).includes(id);
        const conversations = released.units
          .filter(({ lessons }) => Object.keys(lessons).every(isDone))
          .flatMap(unit => listed(unit.conversations));
        const questions = pack.aboutYou.flatMap(topic =>
          topic.questions
            .filter(({ lessonId }) => selectLearner(state).doneLessons.has(lessonId))
            .map(({ id }) => `${topic.id}/${id}`),
        );
        const covered = selectCoveredLessons(state);
        const numbers = pack.numbers.filter(({ lessonId }) => covered.has(lessonId)).length;
        const hadNumbers = done.reduce((sum, { id }) => sum + (released.numbers[id] ?? 0), 0);
        return [
          ...missing(
            conversations,
            idsOf(selectConversations(state).filter(it => it.state === 'open')),
          ),
          ...missing(
            Object.keys(released.aboutYou).filter(id => isDone(released.aboutYou[id])),
            questions,
          ),
          ...(numbers < hadNumbers ? ['Numbers'] : []),
        ];
      });
    });
  },
);

describe('a new learner', () => {
  const after = count => ({ ...EMPTY_DIGEST, lessons: each(ids.slice(0, count), 'done') });

  test('is given nothing of a lesson before it is done', () => {
    ids.forEach((id, count) => {
      const state = stateOf(after(count));
      expect(selectNextLesson(state).id).toBe(id);
      expect([...selectCoveredLessons(state)]).toEqual(ids.slice(0, count));
      expect(selectLearnedWordIds(state)).toEqual(
        outline.lessons.slice(0, count).flatMap(({ wordIds }) => wordIds),
      );
    });
  });

  test('does not have a word that they learned taken for a tested-out one', () => {
    const { id, wordIds } = outline.lessons.find(({ formerWordIds }) => formerWordIds);
    const state = stateOf({ ...after(ids.indexOf(id)), testedOut: { [id]: '2027-01-01' } });
    expect([...selectMemory(state).testedOut.keys()]).toEqual(wordIds);
  });
});
