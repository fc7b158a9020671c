import { nanoid } from 'nanoid/non-secure';
import { useEffect, useEffectEvent, useReducer, useState, type ReactElement } from 'react';
import * as z from 'zod';

import { AllSkipped } from '../../components/exercise/AllSkipped';
import { Finish } from '../../components/exercise/Finish';
import { Loading } from '../../components/Loading';
import { QuitGuard } from '../../components/sheet/QuitGuard';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { finishConversation } from '../../store/progress/finish';
import { useUnfinished, type Unfinished } from '../../store/unfinished/useUnfinished';
import {
  advanceTalk,
  answersThatCount,
  stageReached,
  startTalk,
  talkSchema,
} from '../../utils/conversation/talk';
import { Briefing, type Setting } from './Briefing';
import { TalkRunner } from './TalkRunner';
import { TalkSummary } from './TalkSummary';

const keptSchema = z.object({ runId: z.string(), talk: talkSchema });
type Kept = z.infer<typeof keptSchema>;

interface Props extends Setting {
  what: 'conversation' | 'role-play';
  /** A round that was left unfinished under this id is resumed. */
  id: string;
}

interface RoundProps extends Pick<Props, 'what'> {
  name: string;
  start: Kept;
  unfinished: Unfinished<Kept>;
  onAgain: (playedId: string) => void;
}

function Round({ what, name, start, unfinished, onAgain }: RoundProps): ReactElement {
  const dispatch = useAppDispatch();
  const { keep, discard } = unfinished;
  const { runId } = start;
  const [talk, send] = useReducer(advanceTalk, start.talk);
  const stage = stageReached(talk);

  const record = useEffectEvent(() => {
    if (!talk.isOver) keep({ runId, talk });
    else if (!stage) discard();
  });
  useEffect(() => record(), [talk]);

  if (!talk.isOver) {
    return (
      <>
        <TalkRunner talk={talk} send={send} />
        <QuitGuard what={what} onQuit={discard} />
      </>
    );
  }
  const again = () => onAgain(talk.script.id);
  if (!stage) return <AllSkipped what={what} onRetry={again} />;
  const run = { runId, name, answers: answersThatCount(talk) };
  return (
    <Finish
      what={what}
      save={() => dispatch(finishConversation(talk.script.id, stage, run))}
      onQuit={discard}
    >
      {reward => <TalkSummary talk={talk} reward={reward} onAgain={again} />}
    </Finish>
  );
}

interface ResumedProps extends Props, Pick<RoundProps, 'onAgain'> {
  playedId?: string;
}

function Resumed({ what, id, onAgain, ...setting }: ResumedProps): ReactElement {
  const name = `${what}/${id}`;
  const unfinished = useUnfinished(name, keptSchema);
  const hasStages = useAppSelector(state => state.progress.status === 'complete');
  const [begun, setBegun] = useState<Kept>();

  const start = unfinished?.kept ?? begun;
  if (unfinished && start) return <Round {...{ what, name, start, unfinished, onAgain }} />;
  if (!unfinished || !hasStages) return <Loading />;
  return (
    <Briefing
      {...setting}
      onStart={(script, stage) => setBegun({ runId: nanoid(), talk: startTalk(script, stage) })}
    />
  );
}

/** Plays a conversation or a role-play from its briefing, or from where it was left, to its summary. */
export function Rehearsal(props: Props): ReactElement {
  const [again, setAgain] = useState<{ rounds: number; playedId?: string }>({ rounds: 0 });
  const restart = (playedId: string) => setAgain({ rounds: again.rounds + 1, playedId });
  return <Resumed key={again.rounds} {...props} playedId={again.playedId} onAgain={restart} />;
}
