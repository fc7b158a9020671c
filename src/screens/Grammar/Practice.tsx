import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { OnceRun } from '../../components/exercise/OnceRun';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useItem } from '../../store/course/useItem';

/** Quitting goes back to the module's text, and finishing to wherever that was opened from. */
export function GrammarPractice({
  navigation,
  route,
}: ScreenProps<'GrammarPractice'>): ReactElement {
  const module = useItem('grammar', route.params.id);
  if (module === undefined) return <Loading />;
  if (module === null) return <Missing what="grammar module" />;

  const origin = navigation.getState().routes.at(-3);
  return (
    <OnceRun
      key={module.id}
      source="grammar"
      owner={module}
      exercises={module.miniExercises}
      actions={
        <Button
          label={origin?.name === 'Lesson' ? 'Back to the lesson' : 'Continue'}
          onPress={() => navigation.pop(2)}
        />
      }
    />
  );
}
