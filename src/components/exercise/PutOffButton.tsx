import type { ReactElement } from 'react';

import type { Skill } from '../../utils/lesson/run';
import { Button } from '../Button';

const LABELS: Record<Skill, string> = {
  listening: "Can't listen now",
  speaking: "Can't speak now",
};

interface Props {
  skill: Skill;
  onPutOff: (skill: Skill) => void;
}

/** Lets the learner go on without a skill for the rest of the run. */
export function PutOffButton({ skill, onPutOff }: Props): ReactElement {
  return <Button label={LABELS[skill]} kind="quiet" onPress={() => onPutOff(skill)} />;
}
