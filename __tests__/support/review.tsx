import { screen, waitFor } from '@testing-library/react-native';

import { Question } from '../../src/components/exercise/Question';
import { answer } from './answers';
import { hands, press } from './app';

/** The exercise that is on the screen, or undefined once the round's summary is. */
export const exerciseOnScreen = () =>
  waitFor(() =>
    screen.queryByText('Earned')
      ? undefined
      : screen.UNSAFE_getByType(Question.type).props.exercise,
  );

/** Answers a round whose exercises the app has chosen, and returns them. `wrong` is for first tries. */
export async function answerReview({ wrong = false, withHints = false } = {}) {
  const asked = [];
  for (let exercise; (exercise = await exerciseOnScreen()); asked.push(exercise)) {
    if (withHints) await press('Hint');
    await answer(hands, exercise, !wrong || asked.includes(exercise));
    await press('Continue');
  }
  return asked;
}
