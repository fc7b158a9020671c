import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import type { Reward } from '../../store/progress/finish';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Loading } from '../Loading';
import { Screen } from '../Screen';
import { QuitGuard } from '../sheet/QuitGuard';
import { TopBar } from '../TopBar';
import { useTask } from '../useTask';

interface Props {
  what: string;
  save: () => Promise<Reward>;
  onQuit?: () => void;
  /** The summary, shown only once the result is on disk. */
  children: (reward: Reward) => ReactElement;
}

/** Saves a finished lesson, quiz or game. If that fails, it keeps the result and offers a retry. */
export function Finish({ what, save, onQuit, children }: Props): ReactElement {
  const [reward, setReward] = useState<Reward>();
  const saving = useTask(async () => setReward(await save()));
  const start = useEffectEvent(saving.run);
  useEffect(() => start(), []);

  if (reward) return children(reward);
  if (saving.error === undefined) return <Loading message="Saving" />;
  return (
    <Screen
      centered
      header={<TopBar kind="quit" />}
      footer={<Button label="Save again" onPress={saving.run} />}
    >
      <EmptyState
        heading={1}
        title={`Your ${what} is not saved yet`}
        message="This device would not store it. If it is out of space, free some and save again."
      />
      <QuitGuard what={what} onQuit={onQuit} />
    </Screen>
  );
}
