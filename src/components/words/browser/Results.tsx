import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { WordsInBrief } from '../../../utils/course/parts';
import { countOf } from '../../../utils/text/count';
import { Button } from '../../Button';
import { EmptyState } from '../../EmptyState';
import { Loading } from '../../Loading';
import { Stack } from '../../Stack';
import { Text } from '../../Text';
import { space } from '../../theme';
import { WordList, type WordListProps } from '../WordList';
import { Filters } from './Filters';
import { useFoundWords, type Filter } from './useFoundWords';

interface Props extends Pick<WordListProps, 'renderWord'> {
  list: WordsInBrief;
  query: string;
  filter: Filter;
  onFilter: (filter: Filter) => void;
  /** Draws what else a query finds, above its words. */
  renderLead?: (query: string) => ReactElement;
}

export const Results = memo(function Results({
  list,
  query,
  filter,
  onFilter,
  renderLead,
  renderWord,
}: Props): ReactElement {
  const found = useFoundWords(list, query, filter);
  if (!found) return <Loading message="Searching" />;

  const header = (
    <Stack row wrap gap="sm" justify="space-between" style={styles.header}>
      <Filters list={list} filter={filter} onChange={onFilter} />
      <Text preset="small" color="muted" aria-live="polite">
        {found.isGuess
          ? countOf(found.count, 'near match', 'near matches')
          : countOf(found.count, 'word')}
      </Text>
    </Stack>
  );

  const empty =
    filter.unitId || filter.pos ? (
      <EmptyState title="No words found" message="The filters may be hiding what you are after.">
        <Button label="Clear the filters" kind="secondary" onPress={() => onFilter({})} />
      </EmptyState>
    ) : (
      <EmptyState
        title="No words found"
        message="Try another spelling or another word, in Ukrainian or English."
      />
    );

  return (
    <WordList
      items={found.items}
      renderWord={renderWord}
      header={
        <>
          {query !== '' && renderLead?.(query)}
          {header}
        </>
      }
      empty={empty}
      query={query}
    />
  );
});

const styles = StyleSheet.create({ header: { paddingBottom: space.xs } });
