import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFoundPhrases } from '../../store/phrasebook/useFoundPhrases';
import { countOf } from '../../utils/text/count';
import { CardList } from '../Card';
import { LinkRow } from '../LinkRow';
import { space } from '../theme';

/** Leads from a search for words to the phrases that the same query finds, if there are any. */
export function PhraseMatches({ query }: { query: string }): ReactElement | null {
  const navigation = useNavigation();
  const { entries = [], situations = [] } = useFoundPhrases(query) ?? {};
  const example = entries[0]?.en ?? situations[0]?.summary;
  if (example === undefined) return null;
  const subject = entries.length > 0 ? countOf(entries.length, 'phrase') : situations[0]?.title;
  return (
    <CardList style={styles.card}>
      <LinkRow
        icon={MessagesSquare}
        title={`${subject} in the phrasebook`}
        detail={example}
        onPress={() => navigation.navigate('Phrasebook', { query })}
      />
    </CardList>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: space.sm } });
