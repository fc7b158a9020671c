import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/LinkRow';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { selectLearner } from '../../store/aboutYou/learner';
import { useTopics } from '../../store/aboutYou/useTopics';
import { useAppSelector } from '../../store/hooks';
import { genderOf, introductionOf, isOpen, nextTopicId } from '../../utils/aboutYou/introduction';
import { Answers } from './Answers';
import { Introduction } from './Introduction';
import { NotOpenYet } from './NotOpenYet';
import { WaySheet } from './WaySheet';

export function AboutYou(): ReactElement {
  const navigation = useNavigation();
  const topics = useTopics();
  const learner = useAppSelector(selectLearner);
  const [isChoosingWay, setChoosingWay] = useState(false);
  if (!topics) return <Loading />;
  if (!topics.some(topic => isOpen(topic, learner))) return <NotOpenYet topic={topics[0]} />;

  const header = <TopBar title="About you" />;
  const lines = introductionOf(topics, learner);
  const nextId = nextTopicId(topics, learner);
  const next = topics.find(({ id }) => id === nextId);
  const answerNext = () => nextId && navigation.navigate('AboutYouTopic', { id: nextId });
  const begin = nextId !== undefined && <Button label="Begin" onPress={answerNext} />;
  if (!genderOf(learner)) {
    return (
      <Screen centered header={header} footer={begin}>
        <EmptyState
          title="Say who you are"
          message="Answer a few questions, and get an introduction of your own to hear and rehearse. It grows as you go through the course. You can leave any topic out."
        />
      </Screen>
    );
  }

  const rehearse = <Button label="Rehearse" onPress={() => setChoosingWay(true)} />;
  return (
    <Screen header={header} footer={lines.length > 0 ? rehearse : begin}>
      {lines.length > 0 && next && (
        <CardList>
          <LinkRow icon={Plus} overline="Add to it" title={next.prompt} onPress={answerNext} />
        </CardList>
      )}
      {lines.length > 0 ? (
        <Introduction key={lines.map(({ id }) => id).join()} lines={lines} />
      ) : (
        <EmptyState
          title="Nothing to say yet"
          message="Answer a topic below, and its sentence appears here."
        />
      )}
      <Answers topics={topics} learner={learner} />
      {isChoosingWay && <WaySheet onClose={() => setChoosingWay(false)} />}
    </Screen>
  );
}
