import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { takePuzzle, usePuzzleAhead } from '../../components/games/nextPuzzle';
import { PracticeFinish } from '../../components/games/PracticeFinish';
import { UnitGame, type GameProps } from '../../components/games/UnitGame';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { useUnfinished, type Unfinished } from '../../store/unfinished/useUnfinished';
import {
  hasLetters,
  resumeSolving,
  snapshotOf,
  snapshotSchema,
  startSolving,
  type Solving,
} from '../../utils/crossword/solving';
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

const keptSchema = z.object({ runId: z.string(), snapshot: snapshotSchema });
type Kept = z.infer<typeof keptSchema>;

interface RoundProps extends GameProps {
  name: string;
  unfinished: Unfinished<Kept>;
}

function Round({ unit, words, restart, name, unfinished, ...fresh }: RoundProps): ReactElement {
  const { kept, keep, discard } = unfinished;
  const { runId } = kept ?? fresh;
  const [start] = useState(() => {
    if (kept) return resumeSolving(kept.snapshot);
    const puzzle = takePuzzle(words);
    return puzzle && startSolving(puzzle);
  });
  const [revealed, setRevealed] = useState<number>();
  usePuzzleAhead(revealed === undefined ? undefined : words);

  if (!start) return <TooFewWords unitId={unit.id} />;
  if (revealed === undefined) {
    // An empty grid is left without a question, so it is not kept.
    const onChange = (state: Solving) =>
      hasLetters(state) ? keep({ runId, snapshot: snapshotOf(state) }) : discard();
    return <Solver start={start} onChange={onChange} onQuit={discard} onFinish={setRevealed} />;
  }
  const { puzzle } = start;
  return (
    <PracticeFinish
      what="crossword"
      run={{ runId, name }}
      onQuit={discard}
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

/** The unit's crossword that was left unfinished, or else a new one. */
function Game(props: GameProps): ReactElement {
  const name = `crossword/${props.unit.id}`;
  const unfinished = useUnfinished(name, keptSchema);
  return unfinished ? <Round {...props} name={name} unfinished={unfinished} /> : <Loading />;
}

export function Crossword({ route: { params } }: ScreenProps<'Crossword'>): ReactElement {
  return <UnitGame key={params.unitId} unitId={params.unitId} game={Game} />;
}
