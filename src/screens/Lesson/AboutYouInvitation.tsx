import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { selectGender } from '../../store/aboutYou/learner';
import { useAppSelector } from '../../store/hooks';

/** Draws nothing unless this is the lesson that opens About you, and the learner has not begun it. */
export function AboutYouInvitation({ lessonId }: { lessonId: string }): ReactElement | null {
  const navigation = useNavigation();
  const isDue = useAppSelector(
    state => state.course.outline.aboutYouLessonId === lessonId && !selectGender(state),
  );
  if (!isDue) return null;
  return (
    <CardList>
      <LinkRow
        icon={UserRound}
        title="Now introduce yourself"
        detail="Build an introduction of your own. It will wait for you in Practice, under About you."
        onPress={() => navigation.navigate('AboutYou')}
      />
    </CardList>
  );
}
