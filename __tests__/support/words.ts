import { course } from './course';
import { daysAgo, OLD_STAMP, resultOf } from './records';

export const wordOf = lemma => course().words.find(word => word.lemma === lemma);

/** Words that a new learner has reached. */
export const firstWords = () =>
  course().words.filter(word => word.lessonIds[0] === course().lessons[0].id);

export const everyLessonDone = () => course().lessons.map(({ id }) => resultOf(id));

const LONG_AGO = '2020-01-01T00:00:00.000Z';

export const savedRecord = wordId => ({
  kind: 'savedWord',
  wordId,
  saved: true,
  savedAt: LONG_AGO,
  stamp: OLD_STAMP,
});

export const cardRecord = (wordId, schedule = {}) => ({
  kind: 'card',
  wordId,
  ease: 2.5,
  intervalDays: 4,
  dueDate: daysAgo(0),
  stamp: OLD_STAMP,
  ...schedule,
});

/** A card for each word of the first lessons: far off, or due today at the interval given for it. */
export const cardsWithOnlyDue = (lessonCount, intervals) =>
  course()
    .lessons.slice(0, lessonCount)
    .flatMap(({ wordIds }) => wordIds)
    .map(id =>
      cardRecord(
        id,
        id in intervals
          ? { intervalDays: intervals[id] }
          : { intervalDays: 400, dueDate: daysAgo(-399) },
      ),
    );

export const deckRecords = (id, name, wordIds = []) => [
  {
    kind: 'deck',
    id,
    name,
    createdAt: LONG_AGO,
    updatedAt: LONG_AGO,
    deleted: false,
    stamp: OLD_STAMP,
  },
  ...wordIds.map(wordId => ({
    kind: 'deckWord',
    deckId: id,
    wordId,
    present: true,
    stamp: OLD_STAMP,
  })),
];
