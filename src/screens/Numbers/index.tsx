import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { selectOutline } from '../../store/course/slice';
import { usePart } from '../../store/course/usePart';
import { useAppSelector } from '../../store/hooks';
import { selectCoveredLessons } from '../../store/progress/learned';
import { NUMBER_TOPICS, type NumberItem, type NumberTopic } from '../../utils/course/numbers';

const TITLES: Record<NumberTopic, string> = {
  price: 'Prices',
  time: 'Times',
  platform: 'Platforms',
  age: 'Ages',
  date: 'Dates',
};

function TopicRow({ topic, items }: { topic: NumberTopic; items: NumberItem[] }): ReactElement {
  const navigation = useNavigation();
  const { lessons, units } = useAppSelector(selectOutline);
  const covered = useAppSelector(selectCoveredLessons);
  const taught = items.find(({ lessonId }) => covered.has(lessonId));
  const first = lessons.find(({ id }) => items.some(({ lessonId }) => lessonId === id));
  const unit = units.find(({ id }) => id === first?.unitId);
  return (
    <LinkRow
      title={TITLES[topic]}
      detail={
        taught ? taught.heard.phrase.uk : `Opens in unit ${unit?.order}, after “${first?.title}”`
      }
      disabled={!taught}
      trailing={taught ? undefined : <Icon glyph={Lock} color="muted" size={18} />}
      onPress={() => navigation.navigate('NumberRound', { topic })}
    />
  );
}

export function Numbers(): ReactElement {
  const navigation = useNavigation();
  const items = usePart('numbers');
  const covered = useAppSelector(selectCoveredLessons);
  if (!items) return <Loading />;

  const header = <TopBar title="Numbers" />;
  if (items.length === 0) {
    return (
      <Screen centered header={header}>
        <EmptyState
          title="Numbers need a newer course"
          message="Connect to the internet, and Stezhka fetches it."
        />
      </Screen>
    );
  }
  const hasAny = items.some(({ lessonId }) => covered.has(lessonId));
  return (
    <Screen
      header={header}
      footer={
        hasAny && (
          <Button
            label="Start a mixed round"
            onPress={() => navigation.navigate('NumberRound', {})}
          />
        )
      }
    >
      <Text color="muted">
        Hear a number and type it, or see one and build it in Ukrainian. You only meet numbers that
        your lessons have taught.
      </Text>
      <CardList>
        {NUMBER_TOPICS.flatMap(topic => {
          const own = items.filter(item => item.topic === topic);
          return own.length > 0 ? <TopicRow key={topic} topic={topic} items={own} /> : [];
        })}
      </CardList>
    </Screen>
  );
}
