import type { ReactElement } from 'react';

import { Loading } from '../../components/Loading';
import { SearchScreen } from '../../components/search/SearchScreen';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { usePart } from '../../store/course/usePart';
import { Contents } from './Contents';
import { Results } from './Results';

export function Phrasebook({ route }: ScreenProps<'Phrasebook'>): ReactElement {
  const situations = usePart('phrasebook');
  return (
    <SearchScreen
      header={<TopBar title="Phrasebook" />}
      label="Search phrases"
      initialQuery={route.params?.query}
    >
      {query => {
        if (!situations) return <Loading />;
        return query === '' ? <Contents situations={situations} /> : <Results query={query} />;
      }}
    </SearchScreen>
  );
}
