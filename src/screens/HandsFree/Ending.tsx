import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PhraseList } from '../../components/audio/PhraseList';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Finish } from '../../components/exercise/Finish';
import { Summary } from '../../components/exercise/Summary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { HEADPHONES } from '../../components/stitch/patterns';
import type { Reward } from '../../store/progress/finish';
import { pays, type Round } from '../../utils/handsFree/round';

interface Props {
  round: Round;
  pay: () => Promise<Reward>;
  /** Drops the round, and offers a new one. */
  onQuit: () => void;
}

export function Ending({ round, pay, onQuit }: Props): ReactElement {
  const navigation = useNavigation();
  const actions = (
    <>
      <Button label="Done" onPress={navigation.goBack} />
      <Button label="Another round" kind="quiet" onPress={onQuit} />
    </>
  );
  if (!pays(round)) {
    return (
      <Screen centered footer={actions}>
        <EmptyState
          heading={1}
          title="That was the last phrase"
          message="A round earns XP when you have heard at least half of it."
        />
      </Screen>
    );
  }
  return (
    <Finish what="round" save={pay} onQuit={onQuit}>
      {reward => (
        <Summary
          title="Round complete"
          message="Each phrase that you say aloud comes more easily the next time."
          reward={reward}
          stat={{ label: 'Phrases', value: String(round.phrases.length) }}
          picture={HEADPHONES}
          actions={actions}
        >
          <Section title="In this round">
            <PhraseList phrases={round.phrases} />
          </Section>
        </Summary>
      )}
    </Finish>
  );
}
