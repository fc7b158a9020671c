import { use, useMemo, useState, type ReactElement } from 'react';

import { ListeningContext } from '../../components/audio/useAutoplay';
import { AnswerScreen } from '../../components/exercise/AnswerScreen';
import { TileAnswer } from '../../components/exercise/TileAnswer';
import { TypedAnswer } from '../../components/exercise/TypedAnswer';
import { useDraft, useFromText } from '../../components/keyboard/useTyping';
import { Stack } from '../../components/Stack';
import { selectTwins } from '../../store/course/selectors';
import { useAppSelector } from '../../store/hooks';
import { shuffled } from '../../utils/chance/random';
import { exerciseOf, hearAnswer } from '../../utils/conversation/talk';
import { DONT_KNOW, MAX_ANSWER_LENGTH } from '../../utils/grading/grade';
import { Cues } from './Cues';
import { onlyOption, type TurnProps } from './turn';

/** A turn that is built from tiles or typed, and then graded. */
export function WrittenTurn({ talk, options, send, header, children }: TurnProps): ReactElement {
  const { script, stage, checked, answers } = talk;
  const twins = useAppSelector(selectTwins);
  const canListen = use(ListeningContext);
  const outcome = checked === undefined ? undefined : answers[answers.length - 1];
  const draft = useDraft(MAX_ANSWER_LENGTH, outcome?.answer);
  const [picked, setPicked] = useState(checked ?? onlyOption(options));
  const [chosen, setChosen] = useState<number[]>([]);
  const banks = useMemo(() => options.map(({ tiles }) => shuffled(tiles, Math.random)), [options]);

  const isTyped = stage !== 'tiles';
  const tiles = banks[picked ?? 0] ?? [];
  const built = chosen.map(index => tiles[index]).join(' ');
  const hasAnswer = useFromText(draft, text => (isTyped ? text : built).trim() !== '');
  function check() {
    if (!hasAnswer) return;
    const event = isTyped
      ? hearAnswer(talk, draft.read().text, twins)
      : hearAnswer(talk, built, twins, picked);
    if (event.type === 'repeatAsked') draft.clear();
    send(event);
  }
  function giveUp() {
    const option = picked ?? 0;
    setChosen([]);
    if (!isTyped) setPicked(option);
    send({ type: 'checked', option, answer: '', verdict: DONT_KNOW });
  }

  const comparedWith = outcome?.verdict.correct ? undefined : script.part;
  const exercise = exerciseOf(talk, picked ?? 0);
  const Answer = isTyped ? TypedAnswer : TileAnswer;

  return (
    <AnswerScreen
      header={header}
      // Picking a reply brings its tiles, which may be below the fold.
      endsInField={isTyped || picked !== onlyOption(options)}
      keys={isTyped ? draft.keys : undefined}
      outcome={outcome}
      comparedWith={comparedWith}
      hasAnswer={hasAnswer}
      onCheck={check}
      onDontKnow={giveUp}
      onPutOff={canListen ? skill => send({ type: 'putOff', skill }) : undefined}
      onExplain={() => send({ type: 'explained' })}
      onContinue={() => send({ type: 'continued' })}
    >
      <Stack gap="md">
        {children}
        <Cues
          options={options}
          picked={picked}
          disabled={outcome !== undefined}
          onPick={
            isTyped
              ? undefined
              : option => {
                  setPicked(option);
                  setChosen([]);
                }
          }
        />
        {exercise && (isTyped || picked !== undefined) && (
          <Answer
            exercise={exercise}
            options={tiles}
            chosen={chosen}
            onChoose={setChosen}
            draft={draft}
            onSubmit={check}
            verdict={outcome?.verdict}
            isCompared={comparedWith !== undefined}
          />
        )}
      </Stack>
    </AnswerScreen>
  );
}
