import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PhraseList } from '../../components/audio/PhraseList';
import { Button } from '../../components/Button';
import type { RunResult } from '../../components/exercise/ScoredRun';
import { accuracyStat, Summary } from '../../components/exercise/Summary';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SPRIG } from '../../components/stitch/patterns';
import { selectOutline } from '../../store/course/slice';
import { useAppSelector } from '../../store/hooks';
import { selectLessonStates } from '../../store/progress/selectors';
import type { Lesson } from '../../utils/course/lesson';
import { PASS_ACCURACY, passes, REPEAT_LIMIT } from '../../utils/progress/awards';
import { AboutYouInvitation } from './AboutYouInvitation';
import { CheckInvitation } from './CheckInvitation';

const REPEAT_NOTE = `Another go at a lesson earns up to ${REPEAT_LIMIT} XP.`;

export function LessonSummary({
  lesson,
  reward,
  accuracy,
  restart,
  wasDone,
}: RunResult & { lesson: Lesson; wasDone: boolean }): ReactElement {
  const navigation = useNavigation();
  const { units, conversations } = useAppSelector(selectOutline);
  const unit = units.find(({ id }) => id === lesson.unitId);
  const isDone = useAppSelector(selectLessonStates).get(lesson.id) === 'done';
  const passed = passes(accuracy);
  const words = lesson.cards
    .flatMap(card => (card.kind === 'words' ? card.words : []))
    .map(({ note, ...word }) => word);
  const leave = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'CourseMap' }));

  const endsUnit = unit?.lessonIds[unit.lessonIds.length - 1] === lesson.id;
  const finished = !endsUnit
    ? { title: 'Lesson complete', message: lesson.title }
    : unit === units[units.length - 1]
      ? { title: 'Course complete', message: 'You have walked the whole path.' }
      : { title: 'Unit complete', message: unit.title };
  const wording = passed
    ? finished
    : {
        title: 'Nearly there',
        message: isDone
          ? 'This lesson stays done. Another go will make it stick.'
          : `This lesson is done once ${PASS_ACCURACY * 100}% of your first answers are right. It comes more easily the second time.`,
      };

  const conversation = conversations.find(({ unitId }) => endsUnit && unitId === lesson.unitId);
  const converse = (id: string) => {
    leave();
    navigation.navigate('Conversation', { id });
  };

  const actions = passed ? (
    <>
      {conversation && (
        <Button label="Have the conversation" onPress={() => converse(conversation.id)} />
      )}
      <Button label="Continue" kind={conversation ? 'quiet' : 'primary'} onPress={leave} />
    </>
  ) : (
    <>
      <Button label="Try again" onPress={restart} />
      <Button label="Back to the course" kind="quiet" onPress={leave} />
    </>
  );

  return (
    <Summary
      {...wording}
      reward={reward}
      stat={accuracyStat(accuracy)}
      note={passed && reward.xp < lesson.xp ? REPEAT_NOTE : undefined}
      picture={passed ? unit?.motif : SPRIG}
      actions={actions}
    >
      {passed && !wasDone && <AboutYouInvitation lessonId={lesson.id} />}
      {passed && <CheckInvitation lessonId={lesson.id} />}
      {passed && conversation && (
        <Section title="Put it to use">
          <Text preset="heading">{conversation.title}</Text>
          <Text color="muted">{conversation.situation}</Text>
        </Section>
      )}
      {words.length > 0 && (
        <Section title="New words">
          <PhraseList phrases={words} />
        </Section>
      )}
    </Summary>
  );
}
