import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { takePuzzle, usePuzzleAhead } from '../../components/games/nextPuzzle';
import { PracticeFinish } from '../../components/games/PracticeFinish';
import { UnitGame, type GameProps } from '../../components/games/UnitGame';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { countOf } from '../../utils/text/count';
import { Solver } from './Solver';

function TooFewWords({ unitId }: { unitId: string }): ReactElement {
  const navigation = useNavigation();
  const playWordMatch = () => navigation.dispatch(StackActions.replace('WordMatch', { unitId }));
  return (
    <Screen
      centered
      header={<TopBar title="Crossword" />}
      footer={<Button label="Play Word Match" onPress={playWordMatch} />}
    >
      <EmptyState
        title="Too few words so far"
        message="A crossword needs six words that cross. You will have them after another lesson or two of this unit."
      />
    </Screen>
  );
}

function Round({ unit, words, runId, restart }: GameProps): ReactElement {
  const [puzzle] = useState(() => takePuzzle(words));
  const [revealed, setRevealed] = useState<number>();
  usePuzzleAhead(revealed === undefined ? undefined : words);

  if (!puzzle) return <TooFewWords unitId={unit.id} />;
  if (revealed === undefined) return <Solver puzzle={puzzle} onFinish={setRevealed} />;
  return (
    <PracticeFinish
      what="crossword"
      run={{ runId }}
      title="Crossword solved"
      message={
        revealed === 0 ? 'Every letter your own.' : `With ${countOf(revealed, 'letter')} revealed.`
      }
      picture={unit.motif}
      stat={{ label: 'Words', value: String(puzzle.clues.length) }}
      words={puzzle.clues.map(({ word }) => word)}
      wordsTitle="In this crossword"
      again={{ label: 'Another crossword', onPress: restart }}
    />
  );
}

export function Crossword({ route: { params } }: ScreenProps<'Crossword'>): ReactElement {
  return <UnitGame key={params.unitId} unitId={params.unitId} game={Round} />;
}
