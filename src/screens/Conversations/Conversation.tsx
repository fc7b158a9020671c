import { useState, type ReactElement } from 'react';

import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { selectConversations } from '../../store/conversations/selectors';
import { usePart } from '../../store/course/usePart';
import { useAppSelector } from '../../store/hooks';
import { scriptOf } from '../../utils/conversation/script';
import type { Setting } from './Briefing';
import { Locked } from '../../components/Locked';
import { Rehearsal } from './Rehearsal';

/** Holds on to the conversation that it opened, whatever pack arrives meanwhile. */
function OpenConversation({ id }: { id: string }): ReactElement {
  const listed = useAppSelector(selectConversations).find(each => each.id === id);
  const [held, setHeld] = useState<Setting>();
  const stored = usePart(listed && !held ? `conversations/${listed.unitId}` : undefined);
  if (held) return <Rehearsal what="conversation" id={id} {...held} />;

  if (listed?.state === 'locked') {
    return <Locked what="conversation" message="It opens when its unit's last lesson is done." />;
  }
  const found = stored?.find(each => each.id === id);
  if (found) setHeld({ situation: found.situation, scripts: [scriptOf(found)] });
  return !listed || (stored && !found) ? <Missing what="conversation" /> : <Loading />;
}

export function Conversation({ route: { params } }: ScreenProps<'Conversation'>): ReactElement {
  return <OpenConversation key={params.id} id={params.id} />;
}
