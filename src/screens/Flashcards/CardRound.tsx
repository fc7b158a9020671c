import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { PhraseList } from '../../components/audio/PhraseList';
import { Button } from '../../components/Button';
import { Finish } from '../../components/exercise/Finish';
import { Summary } from '../../components/exercise/Summary';
import { EmptySource } from '../../components/flashcards/EmptySource';
import { FlashcardRound } from '../../components/flashcards/FlashcardRound';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { useRunId } from '../../components/useRunId';
import type { ScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/device';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { finishPractice } from '../../store/progress/finish';
import { selectCards } from '../../store/words/cards';
import { findSource, type Source } from '../../store/words/sources';
import { useSources } from '../../store/words/useSources';
import { dealRound } from '../../utils/cards/round';
import type { Word } from '../../utils/course/word';
import { meaningOf } from '../../utils/words/describe';

interface Props extends ReturnType<typeof useRunId> {
  source: Source;
}

const phraseOf = (word: Word) => ({
  uk: word.stressed,
  en: meaningOf(word),
  audioKey: word.audioKey,
});

function Round({ source, runId, restart }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const cards = useAppSelector(selectCards);
  const today = useAppSelector(selectToday);
  const [words] = useState(() => dealRound(source.words, cards, today, Math.random));
  const [forgotten, setForgotten] = useState<readonly Word[]>();

  if (!forgotten) return <FlashcardRound what="round" words={words} onFinish={setForgotten} />;
  return (
    <Finish what="round" save={() => dispatch(finishPractice({ runId }))}>
      {reward => (
        <Summary
          title="Round complete"
          message={source.title}
          picture={source.motif}
          reward={reward}
          stat={{
            label: 'Recalled',
            value: `${words.length - forgotten.length} of ${words.length}`,
          }}
          actions={
            <>
              <Button label="Done" onPress={navigation.goBack} />
              <Button label="Another round" kind="quiet" onPress={restart} />
            </>
          }
        >
          {forgotten.length > 0 && (
            <Section title="Worth another look">
              <PhraseList phrases={forgotten.map(phraseOf)} />
            </Section>
          )}
        </Summary>
      )}
    </Finish>
  );
}

export function CardRound({ route: { params } }: ScreenProps<'CardRound'>): ReactElement {
  const run = useRunId();
  const sources = useSources();
  const latest = sources && findSource(sources, params.source, params.id);
  // A round goes on even if another device empties or deletes its deck meanwhile.
  const [playable, setPlayable] = useState<Source>();
  if (latest?.words.length && latest !== playable) setPlayable(latest);

  if (playable) return <Round key={run.runId} source={playable} {...run} />;
  if (!sources) return <Loading />;
  if (!latest) return <Missing what="set of cards" />;
  return (
    <Screen centered header={<TopBar title="Flashcards" />}>
      <EmptySource source={latest} />
    </Screen>
  );
}
