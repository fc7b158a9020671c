import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Border } from '../../components/stitch/Border';
import { Motif } from '../../components/stitch/Motif';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectOffersPlacement } from '../../store/placement/selectors';
import { selectNextLesson, selectUnitToContinue } from '../../store/progress/selectors';

export function ContinueCard({ isSecond }: { isSecond: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const unit = useAppSelector(selectUnitToContinue);
  const lesson = useAppSelector(selectNextLesson);
  const offersPlacement = useAppSelector(selectOffersPlacement);
  if (!unit) return null;

  const kind = isSecond ? 'secondary' : 'primary';
  return (
    <Card>
      <Border />
      <Stack gap="md" align="center">
        <Motif rows={unit.motif} size={isSecond ? 72 : 124} />
        <Stack gap="xxs">
          <Text preset="overline" color="muted" center>
            {lesson
              ? `${unit.title} · Lesson ${lesson.order} of ${unit.lessonIds.length}`
              : 'Course complete'}
          </Text>
          <Text preset="title" heading={2} center>
            {lesson?.title ?? 'You have walked the whole path'}
          </Text>
          <Text preset="small" color="muted" center>
            {lesson?.situation ??
              'Every lesson stays open, and a little practice each day keeps it yours.'}
          </Text>
        </Stack>
      </Stack>
      {lesson ? (
        <Button
          label="Continue"
          kind={kind}
          spokenLabel={`Continue: ${lesson.title}`}
          onPress={() => navigation.navigate('Lesson', { id: lesson.id })}
        />
      ) : (
        <Button
          label="Practise"
          kind={kind}
          onPress={() => navigation.navigate('Tabs', { screen: 'PracticeHub' })}
        />
      )}
      {offersPlacement && (
        <Button
          label="I already know some"
          kind="quiet"
          onPress={() => navigation.navigate('Placement')}
        />
      )}
    </Card>
  );
}
