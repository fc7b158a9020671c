import { use, useMemo, useState, type ReactElement } from 'react';

import { ListeningContext } from '../../components/audio/useAutoplay';
import { Feedback } from '../../components/exercise/Feedback';
import { PutOffButton } from '../../components/exercise/PutOffButton';
import { StepActions } from '../../components/exercise/StepActions';
import { TileAnswer } from '../../components/exercise/TileAnswer';
import { TypedAnswer } from '../../components/exercise/TypedAnswer';
import { useChime } from '../../components/exercise/useChime';
import { ExplanationSheet } from '../../components/explanation/ExplanationSheet';
import { CyrillicKeyboard } from '../../components/keyboard/CyrillicKeyboard';
import { useDraft, useFromText } from '../../components/keyboard/useTyping';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { selectTwins } from '../../store/course/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectUsesAppKeyboard } from '../../store/settings';
import { shuffled } from '../../utils/chance/random';
import { exerciseOf, hearAnswer } from '../../utils/conversation/talk';
import { MAX_ANSWER_LENGTH } from '../../utils/grading/grade';
import { Cues } from './Cues';
import { onlyOption, type TurnProps } from './turn';
import { TurnHeading } from './TurnHeading';

/** A turn that is built from tiles or typed, and then graded. */
export function WrittenTurn({ talk, options, send, header, children }: TurnProps): ReactElement {
  const { script, stage, checked, answers } = talk;
  const twins = useAppSelector(selectTwins);
  const usesAppKeyboard = useAppSelector(selectUsesAppKeyboard);
  const canListen = use(ListeningContext);
  const outcome = checked === undefined ? undefined : answers[answers.length - 1];
  const draft = useDraft(MAX_ANSWER_LENGTH, outcome?.answer);
  const [picked, setPicked] = useState(checked ?? onlyOption(options));
  const [chosen, setChosen] = useState<number[]>([]);
  const [explaining, setExplaining] = useState(false);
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

  const comparedWith = outcome?.verdict.correct ? undefined : script.part;
  useChime(comparedWith ? undefined : outcome?.verdict);
  const tone = outcome?.verdict.correct ? 'correctSoft' : comparedWith ? 'sunken' : 'viburnumSoft';
  const exercise = exerciseOf(talk, picked ?? 0);
  const Answer = isTyped ? TypedAnswer : TileAnswer;

  const footer = outcome ? (
    <Feedback
      exercise={outcome.exercise}
      verdict={outcome.verdict}
      comparedWith={comparedWith}
      onExplain={() => {
        setExplaining(true);
        send({ type: 'explained' });
      }}
      onContinue={() => send({ type: 'continued' })}
    />
  ) : (
    <>
      {isTyped && usesAppKeyboard && <CyrillicKeyboard {...draft.keys} />}
      <StepActions label="Check" disabled={!hasAnswer} onPress={check}>
        {canListen && (
          <PutOffButton skill="listening" onPutOff={skill => send({ type: 'putOff', skill })} />
        )}
      </StepActions>
    </>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      tallFooter
      // Picking a reply brings its tiles, which may be below the fold.
      endsInField={isTyped || picked !== onlyOption(options)}
      footerColor={outcome && tone}
    >
      <Stack gap="md">
        <TurnHeading talk={talk} />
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
      {explaining && outcome && (
        <ExplanationSheet
          {...outcome}
          comparedWith={comparedWith}
          onClose={() => setExplaining(false)}
        />
      )}
    </Screen>
  );
}
