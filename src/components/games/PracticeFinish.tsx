import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { finishPractice } from '../../store/progress/finish';
import { phraseOf, type SpokenWord } from '../../utils/words/describe';
import { PhraseList } from '../audio/PhraseList';
import { Button } from '../Button';
import { Finish } from '../exercise/Finish';
import { Summary } from '../exercise/Summary';
import { Section } from '../Section';

interface Props extends Pick<
  ComponentProps<typeof Summary>,
  'title' | 'message' | 'stat' | 'picture' | 'children'
> {
  what: string;
  run: Parameters<typeof finishPractice>[0];
  /** Listed under the figures. */
  words: readonly SpokenWord[];
  wordsTitle: string;
  /** Called if the learner quits while the result cannot be saved. */
  onQuit?: () => void;
  again?: { label: string; onPress: () => void };
}

/** Pays for a finished practice round, and sums it up. */
export function PracticeFinish({
  what,
  run,
  words,
  wordsTitle,
  again,
  onQuit,
  children,
  ...summary
}: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const actions = (
    <>
      <Button label="Done" onPress={navigation.goBack} />
      {again && <Button kind="quiet" {...again} />}
    </>
  );
  return (
    <Finish what={what} save={() => dispatch(finishPractice(run))} onQuit={onQuit}>
      {reward => (
        <Summary {...summary} reward={reward} actions={actions}>
          {children}
          {words.length > 0 && (
            <Section title={wordsTitle}>
              <PhraseList phrases={words.map(phraseOf)} />
            </Section>
          )}
        </Summary>
      )}
    </Finish>
  );
}
