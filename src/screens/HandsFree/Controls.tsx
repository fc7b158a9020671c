import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import type { RoundPlayer, RoundState } from '../../store/handsFree/RoundPlayer';

interface Props {
  player: RoundPlayer;
  status: RoundState['status'];
  onQuit: () => void;
}

export function Controls({ player, status, onQuit }: Props): ReactElement {
  const [isQuitting, setQuitting] = useState(false);
  const isRunning = status === 'playing' || status === 'loading';
  return (
    <>
      {status === 'failed' && (
        <Notice tone="error">
          The sound would not play. Your place is kept: check the connection, and resume.
        </Notice>
      )}
      <Button
        label={isRunning ? 'Pause' : 'Resume'}
        icon={isRunning ? Pause : Play}
        onPress={isRunning ? player.pause : () => void player.resume()}
      />
      <Button
        kind="quiet"
        label={isRunning ? 'Next phrase' : 'Quit round'}
        icon={isRunning ? SkipForward : undefined}
        onPress={isRunning ? player.next : () => setQuitting(true)}
      />
      {isQuitting && (
        <ConfirmSheet
          title="Quit this round?"
          message="It will earn no XP. If you only go back, it waits for you here."
          confirmLabel="Quit round"
          cancelLabel="Keep it"
          onConfirm={onQuit}
          onCancel={() => setQuitting(false)}
        />
      )}
    </>
  );
}
