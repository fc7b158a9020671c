import { useEffect, useSyncExternalStore, type ReactElement } from 'react';

import { ProgressTopBar } from '../../components/ProgressTopBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRunningRound } from '../../store/course/useRunningRound';
import type { RoundPlayer } from '../../store/handsFree/RoundPlayer';
import { minutesLeft, turnsLeft } from '../../utils/handsFree/round';
import { Controls } from './Controls';
import { CurrentPhrase } from './CurrentPhrase';
import { Ending } from './Ending';

interface Props {
  player: RoundPlayer;
  onQuit: () => void;
}

/** A round from its start to its summary. Leaving stops the sound, and the round waits. */
export function Listening({ player, onQuit }: Props): ReactElement {
  const { round, step, status } = useSyncExternalStore(player.subscribe, player.getState);
  useEffect(() => player.close, [player]);
  useRunningRound();

  const [phrase] = turnsLeft(round);
  if (!phrase) return <Ending round={round} pay={player.pay} onQuit={onQuit} />;
  return (
    <Screen
      centered
      header={
        <ProgressTopBar kind="back" value={round.at} max={round.turns.length}>
          <Text preset="label" color="muted">
            {minutesLeft(round)} min left
          </Text>
        </ProgressTopBar>
      }
      footer={<Controls player={player} status={status} onQuit={onQuit} />}
    >
      <CurrentPhrase phrase={phrase} step={step} status={status} />
    </Screen>
  );
}
