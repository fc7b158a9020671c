import { useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { PracticeFinish } from '../../components/games/PracticeFinish';
import { UnitGame, type GameProps } from '../../components/games/UnitGame';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { dealPairs } from '../../utils/games/match';
import { clockTime } from '../../utils/podcasts/time';
import { countOf } from '../../utils/text/count';
import { Pairs, type Score } from './Pairs';

function Round({ unit, words, earlier, runId, restart }: GameProps): ReactElement {
  const [columns] = useState(() => dealPairs(words, earlier, Math.random));
  const [score, setScore] = useState<Score>();

  if (!columns) {
    return (
      <Screen centered header={<TopBar title="Word Match" />}>
        <EmptyState
          title="Too few words so far"
          message="A round needs six words with different meanings. Do another lesson, and come back."
        />
      </Screen>
    );
  }
  if (!score) return <Pairs columns={columns} onFinish={setScore} />;
  return (
    <PracticeFinish
      what="round"
      run={{ runId }}
      title="All matched"
      message={`Six pairs, with ${score.mistakes === 0 ? 'no mistakes' : countOf(score.mistakes, 'mistake')}.`}
      picture={unit.motif}
      stat={{ label: 'Time', value: clockTime(score.seconds) }}
      words={columns.uk}
      wordsTitle="In this round"
      again={{ label: 'Another round', onPress: restart }}
    />
  );
}

export function WordMatch({ route: { params } }: ScreenProps<'WordMatch'>): ReactElement {
  return <UnitGame key={params.unitId} unitId={params.unitId} game={Round} />;
}
