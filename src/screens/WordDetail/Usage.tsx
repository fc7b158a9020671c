import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import type { Word } from '../../utils/course/word';
import { adviceOn, meaningOf } from '../../utils/words/describe';

export function Usage({ word, partner }: { word: Word; partner?: Word }): ReactElement | null {
  const navigation = useNavigation();
  const advice = adviceOn(word);
  if (!advice && !partner) return null;

  return (
    <Section title="Good to know">
      <CardList>
        {advice !== '' && <Text style={styles.advice}>{advice}</Text>}
        {partner && (
          <LinkRow
            overline={`Its ${partner.aspect} partner`}
            title={partner.stressed}
            detail={meaningOf(partner)}
            onPress={() => navigation.dispatch(StackActions.push('WordDetail', { id: partner.id }))}
          />
        )}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  advice: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
