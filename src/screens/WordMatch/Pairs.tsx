import { useEffect, useReducer, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StepHeading } from '../../components/exercise/StepHeading';
import { useEnding } from '../../components/games/useEnding';
import { ProgressTopBar } from '../../components/ProgressTopBar';
import { Screen } from '../../components/Screen';
import { QuitGuard } from '../../components/sheet/QuitGuard';
import { Stack } from '../../components/Stack';
import { useAnnouncement } from '../../components/useAnnouncement';
import {
  advanceMatch,
  NEW_MATCH,
  PAIR_COUNT,
  type Columns,
  type Match,
  type Side,
} from '../../utils/games/match';
import { Clock } from './Clock';
import { CARD_GAP, PairCard, type CardState } from './PairCard';
import { useStopwatch } from './useStopwatch';

const FLASH_MS = 700;

export interface Score {
  seconds: number;
  mistakes: number;
}

function stateOf({ picked, wrong, cleared }: Match, side: Side, wordId: string): CardState {
  if (cleared.includes(wordId)) return 'cleared';
  if (wrong?.[side] === wordId) return 'wrong';
  return picked?.side === side && picked.wordId === wordId ? 'picked' : 'idle';
}

interface Props {
  columns: Columns;
  onFinish: (score: Score) => void;
}

export function Pairs({ columns, onFinish }: Props): ReactElement {
  const [match, send] = useReducer(advanceMatch, NEW_MATCH);
  const { wrong, cleared, mistakes } = match;
  const left = PAIR_COUNT - cleared.length;
  const isOver = left === 0;
  const readSeconds = useStopwatch(!isOver);
  useAnnouncement(wrong && 'No match');
  useAnnouncement(cleared.length > 0 ? `Matched, ${left} to go` : undefined);

  useEffect(() => {
    if (!wrong) return;
    const timer = setTimeout(() => send({ type: 'flashEnded' }), FLASH_MS);
    return () => clearTimeout(timer);
  }, [wrong]);

  useEnding(isOver, () => onFinish({ seconds: readSeconds(), mistakes }));

  const column = (side: Side, label: string) => (
    <Stack grow role="group" aria-label={label} style={styles.gaps}>
      {columns[side].map(word => (
        <PairCard
          key={word.id}
          side={side}
          word={word}
          state={stateOf(match, side, word.id)}
          send={send}
        />
      ))}
    </Stack>
  );

  const header = (
    <ProgressTopBar label="Pairs matched" value={cleared.length} max={PAIR_COUNT}>
      <Clock readSeconds={readSeconds} />
    </ProgressTopBar>
  );

  return (
    <Screen header={header}>
      <Stack gap="lg">
        <StepHeading title="Match the pairs" />
        <Stack row align="flex-start" style={styles.gaps}>
          {column('uk', 'Ukrainian')}
          {column('en', 'English')}
        </Stack>
      </Stack>
      {cleared.length > 0 && <QuitGuard what="round" message="You earn XP only by finishing." />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gaps: { gap: CARD_GAP },
});
