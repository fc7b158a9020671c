import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Motif } from '../../components/stitch/Motif';
import { SUNRISE } from '../../components/stitch/patterns';
import { useAppSelector } from '../../store/hooks';
import { describeBacklog, selectBacklog } from '../../store/review';
import { AWARDS } from '../../utils/progress/awards';

export function ReviewCard(): ReactElement | null {
  const navigation = useNavigation();
  const backlog = useAppSelector(selectBacklog);
  if (!backlog) return null;
  return (
    <CardList>
      <LinkRow
        overline="Daily review"
        title={describeBacklog(backlog)}
        detail={`${AWARDS.practice} XP a round`}
        picture={<Motif rows={SUNRISE} size={56} />}
        onPress={() => navigation.navigate('Review')}
      />
    </CardList>
  );
}
