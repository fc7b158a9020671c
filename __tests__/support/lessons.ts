import { stepsOf } from './answers';
import { course } from './course';

/** The lesson that soonest comes to a step of some kind, with that step and those before it. */
export function quickestWayTo(isWanted) {
  return course()
    .lessons.map(lesson => {
      const steps = stepsOf(lesson);
      const index = steps.findIndex(isWanted);
      return { lesson, step: steps[index], before: steps.slice(0, index) };
    })
    .filter(({ step }) => step)
    .sort((one, other) => one.before.length - other.before.length)[0];
}
