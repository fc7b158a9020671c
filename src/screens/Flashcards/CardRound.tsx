import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptySource } from '../../components/flashcards/EmptySource';
import { FlashcardRound } from '../../components/flashcards/FlashcardRound';
import { PracticeFinish } from '../../components/games/PracticeFinish';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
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
import type { Word } from '../../utils/course/word';

interface Props extends ReturnType<typeof useRunId> {
  source: Source;
}

function Round({ source, runId, restart }: Props): ReactElement {
  const cards = useAppSelector(selectCards);
  const today = useAppSelector(selectToday);
  const [words] = useState(() => dealRound(source.words, cards, today, Math.random));
  const [forgotten, setForgotten] = useState<readonly Word[]>();

  if (!forgotten) return <FlashcardRound what="round" words={words} onFinish={setForgotten} />;
  return (
    <PracticeFinish
      what="round"
      run={{ runId }}
      title="Round complete"
      message={source.title}
      picture={source.motif}
      stat={{ label: 'Recalled', value: `${words.length - forgotten.length} of ${words.length}` }}
      words={forgotten}
      wordsTitle="Worth another look"
      again={{ label: 'Another round', onPress: restart }}
    />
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
