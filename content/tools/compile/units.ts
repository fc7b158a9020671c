import { basename } from 'node:path';

import type { Lesson, Unit } from '../../../src/utils/course/lesson';
import type { Lexicon } from '../lexicon/Lexicon';
import type { Compilation } from './Compilation';
import { readLesson } from './lessons';
import { readLevel } from './levels';
import { readMotif } from './motifs';
import type { LessonOutline } from './outline';

const UNIT_FILE = /^units\/(\d+)-([^/]+)\/unit\.yaml$/;

interface UnitFolder {
  folder: string;
  id: string;
  /** As in the folder's name. */
  number: number;
  order: number;
}

function findUnits(paths: string[]): UnitFolder[] {
  return paths
    .flatMap(path => {
      const [, number, id] = UNIT_FILE.exec(path) ?? [];
      return id ? { folder: `units/${number}-${id}`, id, number: Number(number) } : [];
    })
    .sort((a, b) => a.number - b.number)
    .map((unit, index) => ({ ...unit, order: index + 1 }));
}

function readUnit({ folder, id, order }: UnitFolder, course: Compilation, lexicon: Lexicon) {
  const root = course.source
    .yaml(`${folder}/unit.yaml`)
    .allow(['title', 'summary', 'level', 'lessons']);
  course.ids.declare('unit', id, root);
  const level = readLevel(root);

  const listed = new Set<string>();
  const lessons: Lesson[] = [];
  const outlines: LessonOutline[] = [];
  for (const field of root.get('lessons').items()) {
    const lessonId = field.token();
    const path = `${folder}/${lessonId}.yaml`;
    if (listed.has(lessonId)) {
      field.report(`The lesson "${lessonId}" is listed twice. Remove one.`);
    } else if (course.source.has(path)) {
      const place = { id: lessonId, unitId: id, order: lessons.length + 1 };
      const { lesson, outline } = course.clips.atLevel(level, () =>
        readLesson(path, place, course, lexicon, { teachesReading: order === 1 }),
      );
      lessons.push(lesson);
      outlines.push({ ...outline, unitOrder: order });
    } else {
      if (lessonId) field.report(`There is no ${basename(path)} beside this file. Add it.`);
      outlines.push({ id: lessonId, unitOrder: order, field, steps: [], isWhole: false });
    }
    listed.add(lessonId);
  }

  const unit: Unit = {
    id,
    order,
    title: course.prose(root.get('title')),
    summary: course.prose(root.get('summary')),
    level,
    motif: readMotif(id, root, course.source),
    lessonIds: lessons.map(lesson => lesson.id),
  };
  return { unit, lessons, outlines };
}

/** A lesson that no unit lists has no place in the course, but its other mistakes can be found. */
function readUnlistedLessons(course: Compilation, lexicon: Lexicon): void {
  for (const path of course.source.unopened()) {
    const [, id] = /^units\/\d+-[^/]+\/([^/]+)\.yaml$/.exec(path) ?? [];
    if (!id) continue;
    course.source.report(path, 1, `Add "${id}" to the lessons of a unit.yaml beside this file.`);
    readLesson(path, { id, unitId: '', order: 0 }, course, lexicon);
  }
}

/** Two units with one number would be ordered by their names, which nobody chose. */
function reportSharedNumbers(units: UnitFolder[], { source }: Compilation): void {
  for (const [index, { folder, number }] of units.entries()) {
    const previous = units[index - 1];
    if (previous?.number !== number) continue;
    source.report(
      `${folder}/unit.yaml`,
      1,
      `${previous.folder} has the same number. Renumber one.`,
    );
  }
}

export function readUnits(course: Compilation, lexicon: Lexicon) {
  const folders = findUnits(course.source.paths);
  reportSharedNumbers(folders, course);
  const read = folders.map(unit => readUnit(unit, course, lexicon));
  if (read.length === 0) {
    course.source.report('units', 1, 'The course has no units. Add units/01-<id>/unit.yaml.');
  }
  readUnlistedLessons(course, lexicon);
  return {
    units: read.map(({ unit }) => unit),
    lessons: read.flatMap(({ lessons }) => lessons),
    outlines: read.flatMap(({ outlines }) => outlines),
  };
}
