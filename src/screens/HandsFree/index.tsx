import { useState, type ReactElement } from 'react';

import { Loading } from '../../components/Loading';
import { HANDS_FREE, RoundPlayer } from '../../store/handsFree/RoundPlayer';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type Unfinished, useUnfinished } from '../../store/unfinished/useUnfinished';
import { type Round, roundSchema } from '../../utils/handsFree/round';
import { Listening } from './Listening';
import { SetUp } from './SetUp';

function Session({ unfinished }: { unfinished: Unfinished<Round> }): ReactElement {
  const dispatch = useAppDispatch();
  const open = (round: Round) => new RoundPlayer(round, dispatch, unfinished);
  const [player, setPlayer] = useState(() => unfinished.kept && open(unfinished.kept));

  function start(round: Round) {
    const next = open(round);
    unfinished.keep(round);
    setPlayer(next);
    void next.resume();
  }

  function quit() {
    unfinished.discard();
    setPlayer(undefined);
  }

  return player ? <Listening player={player} onQuit={quit} /> : <SetUp onDealt={start} />;
}

export function HandsFree(): ReactElement {
  const unfinished = useUnfinished(HANDS_FREE, roundSchema);
  const isReady = useAppSelector(state => state.progress.status === 'complete');
  return unfinished && isReady ? <Session unfinished={unfinished} /> : <Loading />;
}
