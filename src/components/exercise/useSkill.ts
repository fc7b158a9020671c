import { useAppSelector } from '../../store/hooks';
import type { Run, Skill } from '../../utils/lesson/run';

/** Whether a run may ask for a skill: its setting is on, and the learner has not put it off. */
export function useSkill(run: Pick<Run, 'putOff'>, skill: Skill): boolean {
  return useAppSelector(state => state.settings[skill]) && !run.putOff.includes(skill);
}
