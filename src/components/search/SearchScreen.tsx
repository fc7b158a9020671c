import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_QUERY_LENGTH } from '../../utils/search/Matcher';
import { CyrillicKeyboard } from '../keyboard/CyrillicKeyboard';
import type { Draft } from '../keyboard/draft';
import { useDraft, useFromText } from '../keyboard/useTyping';
import { Screen } from '../Screen';
import { size, space } from '../theme';
import { LongText } from './LongText';
import { SearchField } from './SearchField';

interface Props {
  header: ReactNode;
  /** Gives way to the in-app keyboard. */
  footer?: ReactNode;
  /** Names the field for screen readers. */
  label: string;
  initialQuery?: string;
  /** Draws the results, which scroll by themselves. */
  children: (query: string) => ReactNode;
}

/** A shorter window has no room for a result between the header and the in-app keyboard. */
const ROOMY_HEIGHT = 700;

/** The letter is shown first. The search follows, and gives way to the next letter. */
function TrailingResults({ draft, children }: { draft: Draft } & Pick<Props, 'children'>) {
  const typed = useFromText(draft, text => text.trim());
  const query = useDeferredValue(typed);
  return query.length > MAX_QUERY_LENGTH ? <LongText text={query} /> : children(query);
}

/** A whole screen with a search field, which takes either keyboard, above its results. */
export function SearchScreen({
  header,
  footer,
  label,
  initialQuery,
  children,
}: Props): ReactElement {
  // A pasted message is kept whole, for the reader.
  const draft = useDraft(Infinity, initialQuery);
  const [usesAppKeyboard, setUsesAppKeyboard] = useState(false);
  const isCramped = useWindowDimensions().height < ROOMY_HEIGHT && usesAppKeyboard;

  return (
    <Screen
      fixed
      tallFooter
      header={!isCramped && header}
      footer={usesAppKeyboard ? <CyrillicKeyboard {...draft.keys} /> : footer}
    >
      <View style={styles.search}>
        <SearchField
          label={label}
          draft={draft}
          usesAppKeyboard={usesAppKeyboard}
          onSwitch={setUsesAppKeyboard}
        />
      </View>
      <TrailingResults draft={draft}>{children}</TrailingResults>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: size.gutter, paddingVertical: space.sm },
});
