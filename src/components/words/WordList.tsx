import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Word } from '../../utils/course/word';
import type { Hit } from '../../utils/search/wordSearch';
import { Text } from '../Text';
import { size, space } from '../theme';

/** A word, or the letter that the words after it begin with. */
export type ListItem = Hit<Word> | string;

export interface WordListProps {
  items: readonly ListItem[];
  renderWord: (hit: Hit<Word>) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  /** The list goes back to its top when this changes. */
  query?: string;
}

/** A word that stays in the list as a search narrows is not drawn again. */
const Row = memo(function Row({
  renderWord,
  ...hit
}: Hit<Word> & Pick<WordListProps, 'renderWord'>) {
  return renderWord(hit);
});

/** Draws only the rows on screen, however many words there are. */
export function WordList({ items, renderWord, header, empty, query }: WordListProps): ReactElement {
  const list = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query]);

  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text preset="ukrainian" color="viburnum" heading={2} style={styles.letter}>
            {item}
          </Text>
        ) : (
          <Row {...item} renderWord={renderWord} />
        )
      }
      keyExtractor={item => (typeof item === 'string' ? item : item.word.id)}
      getItemType={item => typeof item}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: size.gutter, paddingBottom: space.xl },
  letter: { paddingTop: space.md },
});
