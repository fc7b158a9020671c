import { useState, type ReactElement } from 'react';

import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { selectOutline } from '../../store/course/slice';
import { usePart } from '../../store/course/usePart';
import { useAppSelector } from '../../store/hooks';
import { selectLessonStates } from '../../store/progress/selectors';
import { rolePlayOf, scenesOf } from '../../utils/conversation/rolePlay';
import type { Setting } from './Briefing';
import { Locked } from '../../components/Locked';
import { Rehearsal } from './Rehearsal';

/** Holds on to the dialogue that it opened, whatever pack arrives meanwhile. */
function OpenScene({ id }: { id: string }): ReactElement {
  const lesson = useAppSelector(selectOutline).lessons.find(each => id.startsWith(`${each.id}.`));
  const states = useAppSelector(selectLessonStates);
  const [held, setHeld] = useState<Setting>();
  const stored = usePart(lesson && !held ? `unit/${lesson.unitId}` : undefined);
  if (held) return <Rehearsal what="role-play" id={id} {...held} />;

  if (!lesson) return <Missing what="dialogue" />;
  if (states.get(lesson.id) === 'locked') {
    return <Locked what="dialogue" message="It opens together with its lesson." />;
  }
  const scene = stored?.flatMap(scenesOf).find(each => each.id === id);
  const [first, ...others] = scene?.parts.map(part => rolePlayOf(scene, part)) ?? [];
  if (first) setHeld({ situation: lesson.situation, scripts: [first, ...others] });
  return stored && !first ? <Missing what="dialogue" /> : <Loading />;
}

export function RolePlay({ route: { params } }: ScreenProps<'RolePlay'>): ReactElement {
  return <OpenScene key={params.id} id={params.id} />;
}
