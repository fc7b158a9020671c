import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PhraseRow } from '../../components/audio/PhraseRow';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { accuracyStat, Summary } from '../../components/exercise/Summary';
import { Section } from '../../components/Section';
import type { Reward } from '../../store/progress/finish';
import { positionOf, stageReached, type Talk } from '../../utils/conversation/talk';
import { accuracyOf } from '../../utils/lesson/run';

interface Props {
  talk: Talk;
  reward: Reward;
  onAgain: () => void;
}

export function TalkSummary({ talk, reward, onAgain }: Props): ReactElement {
  const navigation = useNavigation();
  const { script, answers } = talk;
  const { part, title, opening } = script;
  const { taken } = positionOf(talk);
  const transcript = [
    ...opening,
    ...taken.flatMap(({ phrase, responses }) => [{ ...phrase, speaker: 'You' }, ...responses]),
  ];
  const isScored = part === undefined && answers.length > 0;

  const actions = (
    <>
      <Button label="Done" onPress={navigation.goBack} />
      <Button
        label={stageReached(talk) === 'aloud' ? 'Once more' : 'Again, with less help'}
        kind="quiet"
        onPress={onAgain}
      />
    </>
  );
  return (
    <Summary
      title={part === undefined ? 'Conversation complete' : 'Role-play complete'}
      message={taken[taken.length - 1]?.ending ?? title}
      note={part === undefined ? 'Other replies take it another way.' : undefined}
      reward={reward}
      stat={isScored ? accuracyStat(accuracyOf(answers)) : undefined}
      actions={actions}
    >
      <Section title="How it went">
        <CardList>
          {transcript.map((line, index) => (
            <PhraseRow key={index} phrase={line} />
          ))}
        </CardList>
      </Section>
    </Summary>
  );
}
