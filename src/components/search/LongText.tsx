import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { handToReader } from '../../store/words/handedText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { size } from '../theme';

/** Leads from a text that is too long to search for to the reader, with all of it. */
export function LongText({ text }: { text: string }): ReactElement {
  const navigation = useNavigation();
  function read() {
    handToReader(text);
    navigation.navigate('Reader');
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      <EmptyState
        title="That looks like a message"
        message="The reader gives it stress marks, and a meaning for each word that you tap."
      >
        <Button label="Read it" onPress={read} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ body: { paddingHorizontal: size.gutter } });
