import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLexicon } from '../../../store/words/useLexicon';
import { MAX_QUERY_LENGTH } from '../../../utils/search/wordSearch';
import { IconButton } from '../../IconButton';
import { CyrillicKeyboard } from '../../keyboard/CyrillicKeyboard';
import { SwitchingField } from '../../keyboard/SwitchingField';
import { useTyping } from '../../keyboard/useTyping';
import { Loading } from '../../Loading';
import { Screen } from '../../Screen';
import { size, space } from '../../theme';
import type { WordListProps } from '../WordList';
import { Results } from './Results';
import type { Filter } from './useFoundWords';

interface Props extends Pick<WordListProps, 'renderWord'> {
  header: ReactNode;
  footer?: ReactNode;
}

/** A shorter window has no room for a result between the header and the in-app keyboard. */
const ROOMY_HEIGHT = 700;

/** A whole screen that lists, filters and searches the reached words. */
export function WordBrowser({ header, footer, renderWord }: Props): ReactElement {
  const lexicon = useLexicon();
  const typing = useTyping(MAX_QUERY_LENGTH);
  const query = useDeferredValue(typing.text.trim());
  const [filter, setFilter] = useState<Filter>({});
  const [usesAppKeyboard, setUsesAppKeyboard] = useState(false);
  const isCramped = useWindowDimensions().height < ROOMY_HEIGHT && usesAppKeyboard;

  return (
    <Screen
      fixed
      tallFooter
      header={!isCramped && header}
      footer={usesAppKeyboard ? <CyrillicKeyboard {...typing.keys} /> : footer}
    >
      <View style={styles.search}>
        <SwitchingField
          label="Search words"
          hideLabel
          placeholder="Search in either language"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          usesAppKeyboard={usesAppKeyboard}
          onSwitch={setUsesAppKeyboard}
          {...typing.field}
        >
          {typing.text !== '' && (
            <IconButton glyph={X} color="muted" label="Clear the search" onPress={typing.clear} />
          )}
        </SwitchingField>
      </View>
      {lexicon ? (
        <Results
          lexicon={lexicon}
          query={query}
          filter={filter}
          onFilter={setFilter}
          renderWord={renderWord}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: size.gutter, paddingVertical: space.sm },
});
