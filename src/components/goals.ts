import { DAILY_GOALS, type DailyGoal } from '../utils/contract/account';
import type { Goal } from '../utils/course/goal';
import type { Option } from './ChoiceGroup';

export const GOAL_OPTIONS: Option<Goal>[] = [
  { value: 'family', label: 'Family', detail: 'To talk with people I love' },
  { value: 'travel', label: 'Travel', detail: 'To find my way in Ukraine' },
  { value: 'culture', label: 'Culture', detail: 'For the songs, food and history' },
  { value: 'curiosity', label: 'Curiosity', detail: 'To see how the language works' },
  { value: 'other', label: 'Other', detail: 'A reason of my own' },
];

const EFFORT: Record<DailyGoal, string> = {
  10: 'One lesson, about 6 minutes',
  20: 'Two lessons, about 12 minutes',
  50: 'Lessons and practice, about half an hour',
};

export const DAILY_GOAL_OPTIONS: Option<DailyGoal>[] = DAILY_GOALS.map(value => ({
  value,
  label: `${value} XP a day`,
  detail: EFFORT[value],
}));
