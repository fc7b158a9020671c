import { useIsFocused } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptySource } from '../../components/flashcards/EmptySource';
import { FlashcardRound, UNDO_LABEL } from '../../components/flashcards/FlashcardRound';
import { PracticeFinish } from '../../components/games/PracticeFinish';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useRunId } from '../../components/useRunId';
import type { ScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/device';
import { useAppSelector } from '../../store/hooks';
import { selectCards } from '../../store/words/cards';
import { findSource, type Source } from '../../store/words/sources';
import { useSources } from '../../store/words/useSources';
import { dealRound } from '../../utils/cards/round';

interface Props extends ReturnType<typeof useRunId> {
  source: Source;
}

function Round({ source, runId, restart }: Props): ReactElement {
  const cards = useAppSelector(selectCards);
  const today = useAppSelector(selectToday);
  const [words] = useState(() => dealRound(source.words, cards, today, Math.random));

  return (
    <FlashcardRound what="round" words={words}>
      {({ forgotten, undo, error }) => (
        <PracticeFinish
          what="round"
          run={{ runId }}
          title="Round complete"
          message={source.title}
          picture={source.motif}
          stat={{
            label: 'Recalled',
            value: `${words.length - forgotten.length} of ${words.length}`,
          }}
          words={forgotten}
          wordsTitle="Worth another look"
          again={{ label: 'Another round', onPress: restart }}
        >
          {error !== undefined && <Notice tone="error">{error}</Notice>}
          {undo && <Button kind="quiet" icon={Undo2} label={UNDO_LABEL} onPress={undo} />}
        </PracticeFinish>
      )}
    </FlashcardRound>
  );
}

export function CardRound({ route: { params } }: ScreenProps<'CardRound'>): ReactElement {
  const run = useRunId();
  const sources = useSources();
  const latest = sources && findSource(sources, params.source, params.id);
  // A round goes on even if another device empties or deletes its deck meanwhile.
  const [playable, setPlayable] = useState<Source>();
  // An empty deck is filled on a screen above this one, and must not start at its first word.
  const isFocused = useIsFocused();
  if (isFocused && latest?.words.length && latest !== playable) setPlayable(latest);

  if (playable) return <Round key={run.runId} source={playable} {...run} />;
  if (!sources) return <Loading />;
  if (!latest) return <Missing what="set of cards" />;
  return (
    <Screen centered header={<TopBar title="Flashcards" />}>
      <EmptySource source={latest} />
    </Screen>
  );
}
