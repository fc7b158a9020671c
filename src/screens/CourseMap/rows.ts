import { createSelector } from '@reduxjs/toolkit';

import { selectConversations } from '../../store/conversations/selectors';
import { selectOutline } from '../../store/course/slice';
import { selectLevels, type ListedLevel } from '../../store/levels';
import {
  selectLessonStates,
  selectNextLesson,
  selectTestedOut,
  selectUnitToContinue,
} from '../../store/progress/selectors';
import type { Unit } from '../../utils/course/lesson';
import type { LessonOutline } from '../../utils/course/parts';
import type { LessonState } from '../../utils/progress/unlocking';

export interface UnitRow {
  kind: 'unit';
  key: string;
  unit: Unit;
  done: number;
  /** Every lesson was tested out, and none has been finished since. */
  isTestedOut: boolean;
  locked: boolean;
}

export interface LessonRow {
  kind: 'lesson';
  key: string;
  lesson: LessonOutline;
  state: LessonState;
  isTestedOut: boolean;
  /** Its place in the unit, which sets where the path bends. */
  place: number;
}

export interface LevelRow {
  kind: 'level';
  key: string;
  level: ListedLevel;
}

/** A stop at a unit's end that no lesson waits for: its conversation or story, or a level's check. */
export interface SideRow {
  kind: 'conversation' | 'story' | 'check';
  key: string;
  id: string;
  title: string;
  /** Shown while it is open. */
  detail: string;
  state: LessonState;
  place: number;
}

export type Row = LevelRow | UnitRow | LessonRow | SideRow;

type Side = Omit<SideRow, 'key' | 'place'>;

const checkOf = ({ id, level, isFinished }: ListedLevel): Side => ({
  kind: 'check',
  id,
  title: `What you can do at ${level}`,
  detail: 'A short check, and advice on what comes next.',
  state: isFinished ? 'open' : 'locked',
});

export const selectRows = createSelector(
  [selectOutline, selectLessonStates, selectTestedOut, selectConversations, selectLevels],
  ({ units, lessons, stories }, states, testedOut, conversations, levels): Row[] => {
    const lessonsById = new Map(lessons.map(lesson => [lesson.id, lesson]));
    return units.flatMap((unit, index) => {
      const rows = unit.lessonIds
        .flatMap(id => lessonsById.get(id) ?? [])
        .map((lesson, place): LessonRow => ({
          kind: 'lesson',
          key: `lesson/${lesson.id}`,
          lesson,
          place,
          state: states.get(lesson.id) ?? 'locked',
          isTestedOut: testedOut.has(lesson.id),
        }));
      const heading: UnitRow = {
        kind: 'unit',
        key: `unit/${unit.id}`,
        unit,
        done: rows.filter(row => row.state === 'done').length,
        isTestedOut: rows.every(row => row.isTestedOut),
        locked: rows.every(row => row.state === 'locked'),
      };
      const isOwn = ({ unitId }: { unitId: string }) => unitId === unit.id;
      const level = levels.find(each => each.level === unit.level);
      const isAtEnd = rows.at(-1)?.state === 'done';
      const sides: Side[] = [
        ...conversations.filter(isOwn).map(({ id, title, situation, state }): Side => {
          return { kind: 'conversation', id, title, detail: situation, state };
        }),
        ...stories.filter(isOwn).map(({ id, title, summary }): Side => {
          return { kind: 'story', id, title, detail: summary, state: isAtEnd ? 'open' : 'locked' };
        }),
        ...(level && units[index + 1]?.level !== unit.level ? [checkOf(level)] : []),
      ];
      const opening: LevelRow[] =
        level && units[index - 1]?.level !== unit.level
          ? [{ kind: 'level', key: `level/${level.id}`, level }]
          : [];
      return [
        ...opening,
        heading,
        ...rows,
        ...sides.map((side, at) => ({
          ...side,
          key: `${side.kind}/${side.id}`,
          place: rows.length + at,
        })),
      ];
    });
  },
);

/** As many as leave room for the next lesson on a small phone. */
const ROWS_ABOVE_NEXT = 3;

/** The row to open the map at: the current unit's heading, unless that hides the next lesson. */
export const selectStart = createSelector(
  [selectRows, selectUnitToContinue, selectNextLesson],
  (rows, unit, lesson) => {
    const heading = rows.findIndex(row => row.kind === 'unit' && row.unit === unit);
    const next = rows.findIndex(row => row.kind === 'lesson' && row.lesson === lesson);
    const top = rows[heading - 1]?.kind === 'level' ? heading - 1 : heading;
    return Math.max(top, next - ROWS_ABOVE_NEXT);
  },
);
