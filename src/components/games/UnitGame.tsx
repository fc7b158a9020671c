import { useState, type ComponentType, type ReactElement } from 'react';

import { selectOutline } from '../../store/course/slice';
import { useWordList } from '../../store/words/useWordList';
import { useAppSelector } from '../../store/hooks';
import { selectWordsByUnit } from '../../store/words/selectors';
import type { Unit } from '../../utils/course/lesson';
import type { WordInBrief } from '../../utils/course/word';
import { EmptyState } from '../EmptyState';
import { Loading } from '../Loading';
import { Missing } from '../Missing';
import { Screen } from '../Screen';
import { TopBar } from '../TopBar';
import { useRunId } from '../useRunId';

interface Material {
  unit: Unit;
  /** The unit's words that the learner has reached. */
  words: WordInBrief[];
  /** The reached words of the units before it. */
  earlier: WordInBrief[];
}

export type GameProps = Material & ReturnType<typeof useRunId>;

interface Props {
  unitId: string;
  /** Is mounted anew for each round. */
  game: ComponentType<GameProps>;
}

/** Opens a game on a unit's words, and holds on to them whatever pack arrives meanwhile. */
export function UnitGame({ unitId, game: Game }: Props): ReactElement {
  const run = useRunId();
  const { units } = useAppSelector(selectOutline);
  const list = useWordList();
  const byUnit = useAppSelector(state => list && selectWordsByUnit(state, list));
  const [held, setHeld] = useState<Material>();
  if (held?.unit.id === unitId) return <Game key={run.runId} {...held} {...run} />;

  const unit = units.find(({ id }) => id === unitId);
  if (!unit) return <Missing what="unit" />;
  const words = byUnit?.get(unitId);
  if (byUnit && !words) {
    return (
      <Screen centered header={<TopBar />}>
        <EmptyState
          heading={1}
          title="This unit is still locked"
          message="Its games open with its first lesson. Go back to choose an earlier unit."
        />
      </Screen>
    );
  }
  if (words) {
    const earlier = units.slice(0, units.indexOf(unit)).flatMap(({ id }) => byUnit?.get(id) ?? []);
    setHeld({ unit, words, earlier });
  }
  return <Loading />;
}
