import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectTodayXp } from '../../store/progress/selectors';
import { selectIsReviewDue, selectMayHaveReview } from '../../store/review/selectors';
import type { RootState } from '../../store/types';
import { ContinueCard } from './ContinueCard';
import { ReviewCard } from './ReviewCard';

/** The cards are read after Home's first frame. Until then a guess keeps Continue from moving. */
const selectShowsReview = (state: RootState): boolean =>
  state.progress.status === 'complete'
    ? selectIsReviewDue(state)
    : selectTodayXp(state) === 0 && selectMayHaveReview(state);

/** The review while one is due, and the next lesson. The first of them is the main action. */
export function TodaysWork(): ReactElement {
  const showsReview = useAppSelector(selectShowsReview);
  return (
    <>
      {showsReview && <ReviewCard />}
      <ContinueCard isSecond={showsReview} />
    </>
  );
}
