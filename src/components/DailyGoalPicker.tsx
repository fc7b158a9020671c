import type { ReactElement } from 'react';

import { DAILY_GOALS, type DailyGoal } from '../utils/contract/account';
import { ChoiceGroup } from './ChoiceGroup';

const DETAILS: Record<DailyGoal, string> = {
  10: 'One lesson, about 6 minutes',
  20: 'Two lessons, about 12 minutes',
  50: 'Lessons and practice, about half an hour',
};

const OPTIONS = DAILY_GOALS.map(value => ({
  value,
  label: `${value} XP a day`,
  detail: DETAILS[value],
}));

interface Props {
  value: DailyGoal;
  onChange: (goal: DailyGoal) => void;
}

export function DailyGoalPicker(props: Props): ReactElement {
  return <ChoiceGroup label="Daily goal" options={OPTIONS} {...props} />;
}
