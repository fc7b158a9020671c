import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OnceRun } from '../../components/exercise/OnceRun';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { useItem } from '../../store/course/useItem';
import { selectToday } from '../../store/device';
import { useAppSelector } from '../../store/hooks';
import { isOn } from '../../utils/culture/seasons';
import { SeasonPages } from './SeasonPages';
import { useBookmark } from './useBookmark';

function Experience({ navigation, route }: ScreenProps<'CultureExperience'>): ReactElement {
  const season = useItem('culture', route.params.id);
  const today = useAppSelector(selectToday);
  const [openedOn] = useState(today);
  const [inQuiz, setInQuiz] = useState(false);
  const bookmark = useBookmark(route.params.id);
  if (season === undefined || !bookmark) return <Loading />;
  if (season?.kind !== 'seasonal') return <Missing what="season" />;

  // One that was opened on its last day can still be finished after midnight.
  if (!isOn(season, openedOn)) {
    return (
      <Screen
        centered
        header={<TopBar />}
        footer={<Button label="See what is on" onPress={() => navigation.popTo('CultureFeed')} />}
      >
        <EmptyState
          heading={1}
          title="This one is out of season"
          message="Each season opens for its own days of the year. Any XP that you earned in it stays yours."
        />
      </Screen>
    );
  }

  const finish = () => {
    bookmark.remove();
    navigation.goBack();
  };
  if (!inQuiz)
    return (
      <SeasonPages
        season={season}
        bookmark={bookmark}
        onQuiz={() => setInQuiz(true)}
        onFinish={finish}
      />
    );
  return (
    <OnceRun
      source="culture"
      owner={season}
      exercises={season.quiz}
      picture={season.motif ?? undefined}
      actions={<Button label="Continue" onPress={finish} />}
    />
  );
}

export function CultureExperience(props: ScreenProps<'CultureExperience'>): ReactElement {
  return <Experience key={props.route.params.id} {...props} />;
}
