import { createSelector } from '@reduxjs/toolkit';

import { selectConversations } from '../../store/conversations/selectors';
import { selectOutline } from '../../store/course/slice';
import {
  selectLessonStates,
  selectNextLesson,
  selectTestedOut,
  selectUnitToContinue,
} from '../../store/progress/selectors';
import type { Unit } from '../../utils/course/lesson';
import type { ConversationOutline, LessonOutline } from '../../utils/course/parts';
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

/** A unit's conversation: a stop at its end that no lesson waits for. */
export interface ConversationRow {
  kind: 'conversation';
  key: string;
  conversation: ConversationOutline;
  state: LessonState;
  place: number;
}

export type Row = UnitRow | LessonRow | ConversationRow;

export const selectRows = createSelector(
  [selectOutline, selectLessonStates, selectTestedOut, selectConversations],
  ({ units, lessons }, states, testedOut, conversations): Row[] => {
    const lessonsById = new Map(lessons.map(lesson => [lesson.id, lesson]));
    return units.flatMap(unit => {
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
      const talks = conversations
        .filter(({ unitId }) => unitId === unit.id)
        .map((conversation, index): ConversationRow => ({
          kind: 'conversation',
          key: `conversation/${conversation.id}`,
          conversation,
          state: conversation.state,
          place: rows.length + index,
        }));
      return [heading, ...rows, ...talks];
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
    return Math.max(heading, next - ROWS_ABOVE_NEXT);
  },
);
