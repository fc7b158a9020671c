import { useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { useDealt } from '../../components/exercise/useDealt';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { selectOutline } from '../../store/course/slice';
import { useAppSelector } from '../../store/hooks';
import { dealQuestions } from '../../store/placement/deal';
import { selectPlaces } from '../../store/placement/selectors';
import { useUnfinished } from '../../store/unfinished/useUnfinished';
import type { Unit } from '../../utils/course/lesson';
import { keptSchema, Sitting } from './Sitting';

const NOTHING_TO_SKIP = {
  title: 'There is nothing to skip',
  message: 'You have come this far already. Go back, and carry on with your next lesson.',
};

const NO_QUESTIONS = {
  title: 'The test needs a newer course',
  message: 'Connect to the internet, and Stezhka fetches it. Lessons work meanwhile.',
};

function NoTest(wording: { title: string; message: string }): ReactElement {
  return (
    <Screen centered header={<TopBar />}>
      <EmptyState heading={1} {...wording} />
    </Screen>
  );
}

function Dealt({ places, aimId }: { places: Unit[]; aimId?: string }): ReactElement {
  const name = aimId === undefined ? 'placement' : `placement/${aimId}`;
  const slot = useAppSelector(state => state.course.slot);
  const units = useDealt(() => dealQuestions(places.slice(0, -1)), slot);
  const unfinished = useUnfinished(name, keptSchema);

  if (!units || !unfinished) return <Loading />;
  if (units.length === 0) return <NoTest {...NO_QUESTIONS} />;
  const test = { units, isAimed: aimId !== undefined };
  return <Sitting test={test} places={places} name={name} unfinished={unfinished} />;
}

/** Holds on to the units that it began with, as passing the test moves the learner. */
function Gate({ aimId }: { aimId?: string }): ReactElement {
  const [places] = useState(useAppSelector(state => selectPlaces(state, aimId)));
  const { units } = useAppSelector(selectOutline);

  if (places.length > 1) return <Dealt places={places} aimId={aimId} />;
  const isMissing = aimId !== undefined && !units.some(({ id }) => id === aimId);
  return isMissing ? <Missing what="unit" /> : <NoTest {...NOTHING_TO_SKIP} />;
}

export function Placement({ route: { params } }: ScreenProps<'Placement'>): ReactElement {
  return <Gate key={params?.unitId} aimId={params?.unitId} />;
}
