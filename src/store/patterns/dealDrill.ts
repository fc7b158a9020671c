import { localDateAt } from '../../utils/calendar/clock';
import { shuffled } from '../../utils/chance/random';
import type { Exercise } from '../../utils/course/lesson';
import type { GrammarModule } from '../../utils/course/library';
import { kindOf } from '../../utils/exercise/kinds';
import { chooseGaps, DRILL_LENGTH, fillDrill, type Dealing } from '../../utils/patterns/drill';
import { Job } from '../../utils/steps/Job';
import { readPart } from '../course/usePart';
import { selectToday } from '../device';
import { selectLessonStates } from '../progress/selectors';
import { fitToClips, readSentences } from '../review/deal';
import type { RootState, Thunk } from '../types';

const selectDealing = (state: RootState): Dealing => ({
  random: Math.random,
  answeredToday(id) {
    const at = state.progress.edits.attempt[id]?.at;
    return at && localDateAt(new Date(at)) === selectToday(state) ? at : undefined;
  },
});

/** The exercises of the lessons that are done which link to a module. */
const readLinked =
  (grammarId: string): Thunk<Exercise[]> =>
  async (dispatch, getState) => {
    const states = selectLessonStates(getState());
    const done = getState().course.outline.lessons.filter(({ id }) => states.get(id) === 'done');
    const exercises: Exercise[] = [];
    for (const unitId of new Set(done.map(lesson => lesson.unitId))) {
      for (const lesson of (await dispatch(readPart(`unit/${unitId}`))) ?? []) {
        if (states.get(lesson.id) === 'done') exercises.push(...lesson.exercises);
      }
    }
    return exercises.filter(exercise => exercise.grammarId === grammarId);
  };

/** A fresh drill: gaps for the module's pattern, then its lessons' exercises, then its own. */
export const dealDrill =
  ({ id, pattern, miniExercises }: GrammarModule): Thunk<Exercise[]> =>
  async (dispatch, getState) => {
    const dealing = selectDealing(getState());
    const sentences = pattern ? await dispatch(readSentences()) : [];
    let drill = await new Job(chooseGaps(id, sentences, dealing)).finishInSlices();
    if (drill.length < DRILL_LENGTH) {
      const linked = await dispatch(readLinked(id));
      // Listening asks for no ending.
      const spare = pattern ? linked.filter(each => kindOf(each).tests === 'production') : linked;
      drill = fillDrill(drill, spare, dealing);
      drill = fillDrill(drill, miniExercises, dealing);
    }
    return Promise.all(shuffled(drill, dealing.random).map(each => dispatch(fitToClips(each))));
  };
