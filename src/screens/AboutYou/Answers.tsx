import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { selectOutline } from '../../store/course/slice';
import { useAppSelector } from '../../store/hooks';
import { chosenOptions, genderOf, isOpen, type Learner } from '../../utils/aboutYou/introduction';
import { GENDER_TOPIC, type Topic } from '../../utils/course/aboutYou';
import { GENDER_OPTIONS, whereItOpens } from './wording';

function summaryOf(topic: Topic, { answers }: Learner): string {
  const answer = answers[topic.id];
  if (!answer) return 'Not answered yet';
  const labels = chosenOptions(topic, answer.choices).map(({ label }) => label);
  return (topic.typed ? answer.text : labels.join(', ')) || 'Left out';
}

/** A row for each open topic, and word of the next one. */
export function Answers({ topics, learner }: { topics: Topic[]; learner: Learner }): ReactElement {
  const navigation = useNavigation();
  const outline = useAppSelector(selectOutline);
  const edit = (id: string) => () => navigation.navigate('AboutYouTopic', { id });
  const closed = topics.filter(topic => !isOpen(topic, learner));
  const [next] = outline.lessons.flatMap(({ id }) =>
    closed.filter(({ questions }) => questions[0]?.lessonId === id),
  );
  return (
    <Section title="Your answers">
      <CardList>
        {topics
          .filter(topic => isOpen(topic, learner))
          .map(topic => (
            <LinkRow
              key={topic.id}
              title={topic.title}
              detail={summaryOf(topic, learner)}
              onPress={edit(topic.id)}
            />
          ))}
        <LinkRow
          title="Word forms"
          detail={GENDER_OPTIONS.find(({ value }) => value === genderOf(learner))?.label}
          onPress={edit(GENDER_TOPIC)}
        />
      </CardList>
      {next && (
        <Text preset="small" color="muted">
          {`The next topic, ${next.title}, opens after ${whereItOpens(next, outline)}.`}
        </Text>
      )}
    </Section>
  );
}
