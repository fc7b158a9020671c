import {
  useCallback,
  useEffect,
  useEffectEvent,
  useReducer,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { TextInput } from 'react-native';

import { useEnding } from '../../components/games/useEnding';
import { Screen } from '../../components/Screen';
import { QuitGuard } from '../../components/sheet/QuitGuard';
import { Stack } from '../../components/Stack';
import {
  advanceSolving,
  hasLetters,
  isSolved,
  type Move,
  type Solving,
} from '../../utils/crossword/solving';
import { AnswerField } from './AnswerField';
import { ClueBar } from './ClueBar';
import { ClueList } from './ClueList';
import { Grid } from './Grid';
import { Keys } from './Keys';
import { RemarkLine } from './RemarkLine';
import { Tools } from './Tools';
import { useAnswer } from './useAnswer';
import { nameOf } from './wording';

interface Props {
  start: Solving;
  /** Called after each move. */
  onChange: (state: Solving) => void;
  onQuit: () => void;
  /** Is told how many letters were revealed. */
  onFinish: (revealed: number) => void;
}

export function Solver({ start, onChange, onQuit, onFinish }: Props): ReactElement {
  const [state, send] = useReducer(advanceSolving, start);
  const [showsList, setShowsList] = useState(false);
  const field = useRef<TextInput>(null);
  const { guesses, clue, remark } = state;

  const report = useEffectEvent(onChange);
  useEffect(() => {
    if (state !== start) report(state);
  }, [state, start]);

  useEnding(isSolved(state), () =>
    onFinish(guesses.filter(({ mark }) => mark === 'revealed').length),
  );

  /** A click takes the focus from the field, and typing should go on after it. */
  const sendAndRefocus = useCallback((move: Move) => {
    send(move);
    field.current?.focus();
  }, []);
  const onTap = useCallback(
    (square: number) => sendAndRefocus({ type: 'tapped', square }),
    [sendAndRefocus],
  );
  const onType = useCallback((text: string) => send({ type: 'typed', text }), []);
  const onDelete = useCallback(() => send({ type: 'deleted' }), []);

  const answer = useAnswer(clue, send);
  const hasDraft = () => showsList && answer.draft.read().text.trim() !== '';

  function check() {
    if (!hasDraft() || answer.enter()) sendAndRefocus({ type: 'checked' });
  }

  function switchView() {
    if (hasDraft()) answer.enter();
    setShowsList(!showsList);
  }

  const header = (
    <Tools
      showsList={showsList}
      onSwitch={switchView}
      onReveal={() => sendAndRefocus({ type: 'revealed' })}
      onCheck={check}
    />
  );

  const footer = showsList ? (
    <Stack gap="xs">
      {remark && <RemarkLine remark={remark} />}
      <AnswerField key={nameOf(clue)} state={state} answer={answer} />
    </Stack>
  ) : (
    <Stack gap="xs">
      <ClueBar state={state} send={send} field={field} />
      <Keys onType={onType} onDelete={onDelete} />
    </Stack>
  );

  return (
    <Screen fixed={!showsList} header={header} footer={footer} tallFooter>
      {showsList ? <ClueList state={state} send={send} /> : <Grid state={state} onTap={onTap} />}
      {hasLetters(state) && (
        <QuitGuard
          what="crossword"
          message="Your letters so far will not be kept."
          onQuit={onQuit}
        />
      )}
    </Screen>
  );
}
