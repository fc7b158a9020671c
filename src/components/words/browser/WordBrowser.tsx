import {
  useDeferredValue,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLexicon } from '../../../store/words/useLexicon';
import { CyrillicKeyboard } from '../../keyboard/CyrillicKeyboard';
import type { Draft } from '../../keyboard/draft';
import { useDraft, useFromText } from '../../keyboard/useTyping';
import { Loading } from '../../Loading';
import { Screen } from '../../Screen';
import { size, space } from '../../theme';
import type { WordListProps } from '../WordList';
import { Results } from './Results';
import { SearchField } from './SearchField';
import type { Filter } from './useFoundWords';

interface Props extends Pick<WordListProps, 'renderWord'> {
  header: ReactNode;
  footer?: ReactNode;
  renderLead?: ComponentProps<typeof Results>['renderLead'];
}

/** A shorter window has no room for a result between the header and the in-app keyboard. */
const ROOMY_HEIGHT = 700;

/** The letter is shown first. The search follows, and gives way to the next letter. */
function TrailingResults({
  draft,
  ...props
}: Omit<ComponentProps<typeof Results>, 'query'> & { draft: Draft }): ReactElement {
  const typed = useFromText(draft, text => text.trim());
  return <Results {...props} query={useDeferredValue(typed)} />;
}

/** A whole screen that lists, filters and searches the reached words. */
export function WordBrowser({ header, footer, renderLead, renderWord }: Props): ReactElement {
  const lexicon = useLexicon();
  // A pasted message is kept whole, for the reader.
  const draft = useDraft(Infinity);
  const [filter, setFilter] = useState<Filter>({});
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
          draft={draft}
          usesAppKeyboard={usesAppKeyboard}
          onSwitch={setUsesAppKeyboard}
        />
      </View>
      {lexicon ? (
        <TrailingResults
          lexicon={lexicon}
          draft={draft}
          filter={filter}
          onFilter={setFilter}
          renderLead={renderLead}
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
