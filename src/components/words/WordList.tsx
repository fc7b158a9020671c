import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { WordInBrief } from '../../utils/course/word';
import type { Hit } from '../../utils/search/wordSearch';
import { Text } from '../Text';
import { size, space } from '../theme';

/** A word of a list, with whatever else should be said of it there. */
export type Listed = Hit<WordInBrief> & { note?: string };

/** A word, the letter that the words after it begin with, or a title for them. */
export type ListItem = Listed | string | { title: string };

export interface WordListProps {
  items: readonly ListItem[];
  renderWord: (hit: Listed) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  /** The list goes back to its top when this changes. */
  query?: string;
}

/** Results are drawn little beyond the screen until scrolled, as the next letter replaces them. */
const RESULTS_DRAW_DISTANCE = 30;
const DRAW_DISTANCE = 250;

/** A word that stays in the list as a search narrows is not drawn again. */
const Row = memo(function Row({ renderWord, ...hit }: Listed & Pick<WordListProps, 'renderWord'>) {
  return renderWord(hit);
});

/** Draws only the rows on screen, however many words there are. */
export function WordList({ items, renderWord, header, empty, query }: WordListProps): ReactElement {
  const list = useRef<FlashListRef<ListItem>>(null);
  const [scrolledQuery, setScrolledQuery] = useState<string>();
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
        ) : 'title' in item ? (
          <Text preset="overline" color="muted" heading={2} style={styles.title}>
            {item.title}
          </Text>
        ) : (
          <Row {...item} renderWord={renderWord} />
        )
      }
      keyExtractor={item =>
        typeof item === 'string' ? item : 'title' in item ? item.title : item.word.id
      }
      getItemType={item => (typeof item !== 'string' && 'word' in item ? 'word' : 'heading')}
      drawDistance={query && query !== scrolledQuery ? RESULTS_DRAW_DISTANCE : DRAW_DISTANCE}
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledQuery(query)}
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
  title: { paddingTop: space.lg, paddingBottom: space.xs },
  letter: { paddingTop: space.md },
});
