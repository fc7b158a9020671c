import type { Unit } from '../../../src/utils/course/lesson';
import type { Field } from '../source/Field';

/** Ukrainian that a step expects the learner to read. */
export interface Use {
  field: Field;
  text: string;
  /** Phrases need their words taught. A tile may be a part of a taught phrase. */
  as: 'phrases' | 'tiles' | 'letters';
  /** It is an exercise's own phrase or right answer. */
  practises?: boolean;
}

export interface StepOutline {
  kind: 'exercise' | 'words' | 'letters' | 'pattern' | 'dialogue' | 'malformed';
  uses: Use[];
  newWords?: { id: string; field: Field }[];
  newLetters?: string;
}

/** What a lesson teaches and needs, in order, with the lines that say so. */
export interface LessonOutline {
  id: string;
  unitOrder: number;
  field: Field;
  steps: StepOutline[];
  /** None of it is missing because of a mistake that is reported already. */
  isWhole: boolean;
}

/** For a conversation or a story, which may use whatever is taught by the end of its unit. */
export const outlineAfter = (
  { id, unitId }: { id: string; unitId: string },
  field: Field,
  uses: Use[],
  units: Unit[],
): LessonOutline => ({
  id,
  // A unit that does not exist has its own finding. Counting it as the last spares the editor more.
  unitOrder: units.find(unit => unit.id === unitId)?.order ?? units.length,
  field,
  steps: [{ kind: 'dialogue', uses }],
  isWhole: true,
});
