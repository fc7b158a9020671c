import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Motif } from '../../components/stitch/Motif';
import { HEADPHONES } from '../../components/stitch/patterns';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useRunId } from '../../components/useRunId';
import { useTask } from '../../components/useTask';
import { usePart } from '../../store/course/usePart';
import { dealRound, selectKnownPhrases } from '../../store/handsFree/deal';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { FEWEST_PHRASES, LENGTHS, type Minutes } from '../../utils/handsFree/plan';
import type { Round } from '../../utils/handsFree/round';

const NO_CUES = {
  title: 'Hands-free needs a newer course',
  message: 'Connect to the internet, and Stezhka fetches it. Your other practice works meanwhile.',
};

const NO_PHRASES = {
  title: 'Finish a lesson first',
  message: 'Its phrases then come here, for you to say aloud while you walk or cook.',
};

const HEADER = <TopBar title="Hands-free" />;

export function SetUp({ onDealt }: { onDealt: (round: Round) => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { runId } = useRunId();
  const phrases = usePart('cuedPhrases');
  const known = useAppSelector(state => selectKnownPhrases(state, phrases ?? []).length);
  const [minutes, setMinutes] = useState<Minutes>(10);
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);
  const dealing = useTask(async () => {
    const round = await dispatch(dealRound(runId, minutes));
    if (isShown.current) onDealt(round);
  });
  if (!phrases) return <Loading />;

  const lengths = LENGTHS.filter(length => known >= FEWEST_PHRASES[length]);
  if (lengths.length === 0) {
    return (
      <Screen centered header={HEADER}>
        <EmptyState {...(phrases.length === 0 ? NO_CUES : NO_PHRASES)} />
      </Screen>
    );
  }

  const footer = (
    <>
      {dealing.error !== undefined && <Notice tone="error">{dealing.error}</Notice>}
      <Button label="Start" icon={Play} busy={dealing.busy} onPress={dealing.run} />
    </>
  );
  return (
    <Screen centered header={HEADER} footer={footer}>
      <Stack gap="md" align="center">
        <Motif rows={HEADPHONES} size={120} />
        <Text preset="title" heading={2} center>
          Practise on the move
        </Text>
        <Text color="muted" center>
          Hear the English and say it in Ukrainian. Then hear the answer, and repeat it. You can
          lock the screen and put the phone away.
        </Text>
      </Stack>
      <Stack gap="sm">
        <ChoiceGroup
          label="Length"
          options={lengths.map(value => ({ value, label: `${value} minutes` }))}
          value={minutes}
          onChange={setMinutes}
        />
        {lengths.length < LENGTHS.length && (
          <Text preset="small" color="muted" center>
            Longer rounds open as you finish more lessons.
          </Text>
        )}
      </Stack>
    </Screen>
  );
}
