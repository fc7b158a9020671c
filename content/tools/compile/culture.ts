import { GOALS } from '../../../src/utils/course/goal';
import type { CultureItem } from '../../../src/utils/course/library';
import type { Lexicon } from '../lexicon/Lexicon';
import type { Field } from '../source/Field';
import { type Article, readArticles } from './articles';
import { parseYearlyDay, windowIn } from './calendar';
import type { Compilation } from './Compilation';
import { readExercises } from './exercises';
import { readMotif } from './motifs';

const NOTE_KEYS = ['goals', 'body', 'phrases', 'heritage'];
const SEASON_KEYS = [...NOTE_KEYS, 'pages', 'quiz', 'from', 'to'];

/** Last year's window may still be open. */
const YEARS_FROM_NOW = [-1, 0, 1, 2, 3, 4, 5, 6];

const readNote = (article: Article, root: Field, course: Compilation): CultureItem => ({
  ...article,
  kind: 'note',
  body: course.markdown(root.get('body')),
  phrases: course.phrases(root.get('phrases').items()),
  goals: root.list('goals').flatMap(goal => goal.oneOf(GOALS) ?? []),
  heritageQuery: root.optional('heritage')?.text() ?? null,
  activeFrom: null,
  activeTo: null,
  quiz: [],
  pages: [],
  motif: null,
});

export const readNotes = (course: Compilation): CultureItem[] =>
  readArticles('culture', 'culture', NOTE_KEYS, course).map(([article, root]) =>
    readNote(article, root, course),
  );

function readDay(field: Field) {
  const text = field.token();
  const day = parseYearlyDay(text);
  if (text && !day) {
    field.report(`"${text}" is not a day of every year. Write it like 12-24 or easter-7.`);
  }
  return day;
}

function readWindows(root: Field, thisYear: number) {
  const [from, to] = [readDay(root.get('from')), readDay(root.get('to'))];
  if (!from || !to) return [];
  const windows = YEARS_FROM_NOW.map(offset => thisYear + offset).map(year => ({
    year,
    window: windowIn(year, from, to),
  }));
  const reversed = windows.find(({ window }) => !window);
  if (reversed)
    root.get('to').report(`In ${reversed.year} this is before "from". Move one of them.`);
  return windows;
}

/** An exercise's id as its source has it. A season's quiz is in the pack once for each year. */
export const authoredId = (exerciseId: string): string =>
  exerciseId.replace(/^(quiz\..+)-\d{4}\./, '$1.');

/** One item a year, so that each year's quiz is new. */
export function readSeasons(
  thisYear: number,
  course: Compilation,
  lexicon: Lexicon,
): CultureItem[] {
  return readArticles('seasons', 'season', SEASON_KEYS, course).flatMap(([article, root]) => {
    const owner = { id: `quiz.${article.id}`, grammarId: null };
    const quiz = readExercises(root.get('quiz'), owner, course, lexicon);
    const season: CultureItem = {
      ...readNote(article, root, course),
      kind: 'seasonal',
      motif: readMotif(article.id, root, course.source),
      pages: root
        .get('pages')
        .items()
        .map(page => ({
          title: course.prose(page.allow(['title', 'body', 'phrases']).get('title')),
          body: course.markdown(page.get('body')),
          phrases: course.phrases(page.list('phrases')),
        })),
    };
    return readWindows(root, thisYear).map(({ year, window }) => ({
      ...season,
      ...window,
      id: `${article.id}-${year}`,
      quiz: quiz.map(each => ({ ...each, id: each.id.replace(owner.id, `${owner.id}-${year}`) })),
    }));
  });
}
