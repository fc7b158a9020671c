import type { Lesson, Unit } from '../../../src/utils/course/lesson';
import type { Block, GrammarModule } from '../../../src/utils/course/library';
import type { Lexicon } from '../lexicon/Lexicon';
import type { Field } from '../source/Field';
import { readArticles } from './articles';
import type { Compilation } from './Compilation';
import { readExercises } from './exercises';
import type { Patterns } from './Patterns';
import { withRules } from './rules';

/** A bar with no space beside it separates variants within a cell. */
const CELL_BORDER = /(?<=^|\s)\|(?=\s|$)/;

function readTable(table: Field, course: Compilation): Block {
  const lines = table.items(2).map(field => ({
    field,
    cells: course
      .prose(field)
      .split(CELL_BORDER)
      .map(cell => cell.trim()),
  }));
  const [head = [], ...rows] = lines.map(({ cells }) => cells);
  if (head.length === 1) lines[0]?.field.report('Separate at least two cells with " | ".');
  for (const { field, cells } of head.length > 1 ? lines : []) {
    if (cells.length !== head.length) {
      field.report(`This row has ${cells.length} cells. Give ${head.length}, as the head has.`);
    }
  }
  return { type: 'table', head, rows };
}

function readBlock(block: Field, course: Compilation): Block[] {
  return block
    .allow(['text', 'examples', 'table'])
    .entries()
    .flatMap(([, field]): Block | [] => {
      if (field.name === 'text') return { type: 'text', markdown: course.markdown(field) };
      if (field.name === 'table') return readTable(field, course);
      return field.name === 'examples'
        ? { type: 'examples', phrases: course.phrases(field.items()) }
        : [];
    });
}

/** In the order in which the lessons first link to them. */
export function readGrammar(
  { units, lessons }: { units: Unit[]; lessons: Lesson[] },
  course: Compilation,
  lexicon: Lexicon,
  patterns: Patterns,
): GrammarModule[] {
  return readArticles('grammar', 'grammar', ['pattern', 'rules', 'blocks', 'exercises'], course)
    .map(([article, root]) => {
      const first = lessons.findIndex(lesson =>
        lesson.exercises.some(exercise => exercise.grammarId === article.id),
      );
      if (first < 0) root.report(`No exercise links here. Give one "grammar: ${article.id}".`);
      const owner = { id: `grammar.${article.id}`, grammarId: article.id };
      const unit = units.find(({ id }) => id === lessons[first]?.unitId);
      const module = course.clips.atLevel(unit?.level, () => ({
        ...article,
        unitId: unit?.id ?? '',
        bodyBlocks: withRules(root, course, () =>
          root
            .get('blocks')
            .items()
            .flatMap(block => readBlock(block, course)),
        ),
        miniExercises: readExercises(root.get('exercises'), owner, course, lexicon),
        pattern: patterns.read(article.id, root.optional('pattern')),
      }));
      return { first, module };
    })
    .sort((a, b) => a.first - b.first)
    .map(({ module }) => module);
}
