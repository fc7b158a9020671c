import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { finishPractice } from '../../store/progress/finish';
import type { Word } from '../../utils/course/word';
import { phraseOf } from '../../utils/words/describe';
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
  words: readonly Word[];
  wordsTitle: string;
  again?: { label: string; onPress: () => void };
}

/** Pays for a finished practice round, and sums it up. */
export function PracticeFinish({
  what,
  run,
  words,
  wordsTitle,
  again,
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
    <Finish what={what} save={() => dispatch(finishPractice(run))}>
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
