import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardList } from '../../components/Card';
import { EntryRow } from '../../components/phrasebook/EntryRow';
import { Text } from '../../components/Text';
import { size, space } from '../../components/theme';
import type { PhrasebookEntry } from '../../utils/course/phrasebook';

interface Props {
  /** A text is the heading of the entries after it. */
  items: readonly (PhrasebookEntry | string)[];
  header?: ReactElement;
  empty?: ReactElement;
  /** The list goes back to its top when this changes. */
  query?: string;
}

export const useListMargins = (): ViewStyle => ({
  paddingHorizontal: size.gutter,
  paddingTop: space.sm,
  paddingBottom: space.xl + useSafeAreaInsets().bottom,
});

/** Draws only the phrases on screen. */
export function EntryList({ items, header, empty, query }: Props): ReactElement {
  const list = useRef<FlashListRef<Props['items'][number]>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query]);
  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text preset="overline" color="muted" heading={2} style={styles.heading}>
            {item}
          </Text>
        ) : (
          <CardList style={styles.card}>
            {/* The key keeps a reused row from showing another phrase's failure. */}
            <EntryRow key={item.id} entry={item} />
          </CardList>
        )
      }
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => typeof item}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useListMargins()}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
  card: { marginBottom: space.sm },
});
