import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag-triangle-right';
import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { useAppSelector } from '../../store/hooks';
import { selectLevels } from '../../store/levels';

/** Draws nothing unless this lesson ends a level. */
export function CheckInvitation({ lessonId }: { lessonId: string }): ReactElement | null {
  const navigation = useNavigation();
  const level = useAppSelector(selectLevels).find(each => each.lastLessonId === lessonId);
  if (!level) return null;
  return (
    <CardList>
      <LinkRow
        icon={Flag}
        title={`Take the ${level.level} check`}
        detail="See what you can do, and what comes next. It will wait for you on the Course tab."
        onPress={() => navigation.navigate('LevelCheck', { id: level.id })}
      />
    </CardList>
  );
}
