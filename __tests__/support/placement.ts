import { answer } from './answers';
import { course } from './course';

/** The place of the exercise's unit in the course, from 0. */
function unitOf({ id }) {
  const { units, lessons } = course();
  const { unitId } = lessons.find(({ exercises }) => exercises.some(each => each.id === id));
  return units.findIndex(unit => unit.id === unitId);
}

/**
 * Takes a test on the screen as someone who knows so many units, and returns its exercises.
 * `onScreen` gives the one that is being asked, or undefined once the result is shown.
 */
export async function takeTest(hands, onScreen, units, { most = Infinity } = {}) {
  const inTest = { ...hands, press: label => hands.press(label === 'Check' ? 'Next' : label) };
  const asked = [];
  for (let exercise; asked.length < most && (exercise = await onScreen()); asked.push(exercise)) {
    await (unitOf(exercise) < units ? answer(inTest, exercise) : hands.press("I don't know"));
  }
  return asked;
}
