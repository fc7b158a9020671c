import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useFoundPhrases } from '../../store/phrasebook/useFoundPhrases';
import { countOf } from '../../utils/text/count';
import { EntryList } from './EntryList';
import { SituationRow } from './SituationRow';

const NOTHING = (
  <EmptyState
    title="No phrases found"
    message="Try one word, in English or Ukrainian, or clear the search to look by situation."
  />
);

export function Results({ query }: { query: string }): ReactElement {
  const found = useFoundPhrases(query);
  if (!found) return <Loading message="Searching" />;

  const { situations, entries } = found;
  const header = (
    <Stack gap="md" style={styles.header}>
      {situations.length > 0 && (
        <CardList>
          {situations.map(situation => (
            <SituationRow key={situation.id} situation={situation} />
          ))}
        </CardList>
      )}
      <Text preset="small" color="muted" aria-live="polite">
        {entries.length > 0 ? countOf(entries.length, 'phrase') : ''}
      </Text>
    </Stack>
  );
  const empty = situations.length > 0 ? undefined : NOTHING;
  return <EntryList items={entries} header={header} empty={empty} query={query} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: space.sm } });
