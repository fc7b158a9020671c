import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';

import { useWordList } from '../../../store/words/useWordList';
import { Loading } from '../../Loading';
import { SearchScreen } from '../../search/SearchScreen';
import { Results } from './Results';
import type { Filter } from './useFoundWords';

interface Props extends Pick<ComponentProps<typeof Results>, 'renderLead' | 'renderWord'> {
  header: ReactNode;
  footer?: ReactNode;
}

/** A whole screen that lists, filters and searches the reached words. */
export function WordBrowser({ header, footer, ...renderers }: Props): ReactElement {
  const list = useWordList();
  const [filter, setFilter] = useState<Filter>({});
  return (
    <SearchScreen header={header} footer={footer} label="Search words">
      {query =>
        list ? (
          <Results list={list} query={query} filter={filter} onFilter={setFilter} {...renderers} />
        ) : (
          <Loading />
        )
      }
    </SearchScreen>
  );
}
