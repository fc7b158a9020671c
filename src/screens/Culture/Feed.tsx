import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { ArticleList } from '../../components/ArticleList';
import { EmptyState } from '../../components/EmptyState';
import { Gradually } from '../../components/Gradually';
import { Loading } from '../../components/Loading';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SeasonsOn } from '../../components/SeasonsOn';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { selectPreferences } from '../../store/account/selectors';
import { selectOutline } from '../../store/course/slice';
import { usePart } from '../../store/course/usePart';
import { selectToday } from '../../store/device';
import { selectSeasonsOn } from '../../store/explore';
import { useAppSelector } from '../../store/hooks';
import type { Goal } from '../../utils/course/goal';
import { orderNotes } from '../../utils/culture/notes';
import { dayAndMonth, nextOpening } from '../../utils/culture/seasons';

const FOR_GOAL: Record<Goal, string> = {
  family: 'For life with the family',
  travel: 'For your travels',
  culture: 'For a love of the culture',
  curiosity: 'For the curious',
  other: 'For you',
};

function Seasons(): ReactElement | null {
  const isAnyOn = useAppSelector(selectSeasonsOn).length > 0;
  const next = useAppSelector(state =>
    nextOpening(selectOutline(state).seasons, selectToday(state)),
  );
  if (isAnyOn) return <SeasonsOn />;
  if (!next) return null;
  return <Notice icon={CalendarDays}>{`The next season opens on ${dayAndMonth(next)}.`}</Notice>;
}

export function CultureFeed({ navigation }: ScreenProps<'CultureFeed'>): ReactElement {
  const items = usePart('culture');
  const { goal } = useAppSelector(selectPreferences);
  if (!items) return <Loading />;

  const { forGoal, others } = orderNotes(items, goal);
  const groups = [
    { title: FOR_GOAL[goal], notes: forGoal },
    { title: forGoal.length > 0 ? 'More notes' : 'Notes', notes: others },
  ].filter(({ notes }) => notes.length > 0);
  return (
    <Screen header={<TopBar title="Culture" />}>
      <Seasons />
      <Gradually first={1}>
        {groups.map(({ title, notes }) => (
          <Section key={title} title={title}>
            <ArticleList
              articles={notes}
              onOpen={id => navigation.navigate('CultureNote', { id })}
            />
          </Section>
        ))}
      </Gradually>
      {groups.length === 0 && (
        <EmptyState title="No notes yet" message="Look again when the course has been updated." />
      )}
    </Screen>
  );
}
