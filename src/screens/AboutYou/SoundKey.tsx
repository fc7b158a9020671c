import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../components/Section';
import { Table, TableRow } from '../../components/Table';
import { Text } from '../../components/Text';

/** The sounds of English names for which a beginner would not guess the letter. */
const SOUNDS: [sound: string, letters: string, example: string][] = [
  ['j in John', 'дж', 'Джон'],
  ['ch in Charlie', 'ч', 'Ча́рлі'],
  ['sh in Sean', 'ш', 'Шон'],
  ['h in Harry', 'г', 'Га́ррі'],
  ['g in Greg', 'ґ', 'Ґреґ'],
  ['w in Will', 'в', 'Вілл'],
  ['th in Ruth', 'т', 'Рут'],
  ['x in Max', 'кс', 'Макс'],
  ['a in Kate', 'ей', 'Кейт'],
  ['i in Mike', 'ай', 'Майк'],
  ['ee in Lee', 'і', 'Лі'],
  ['oo in Brooke', 'у', 'Брук'],
];

/** Spelling does not say how a name sounds, so the learner picks the letters and the app never does. */
export const SoundKey = memo(function SoundKey(): ReactElement {
  return (
    <Section title="Letters for your sounds">
      <Table label="Letters for English sounds">
        {SOUNDS.map(([sound, letters, example]) => (
          <TableRow key={sound} align="center">
            <View role="rowheader" style={styles.sound}>
              <Text>{sound}</Text>
            </View>
            <View role="cell" style={styles.letters}>
              <Text preset="ukrainian" color="action">
                {letters}
              </Text>
            </View>
            <View role="cell" style={styles.example}>
              <Text preset="ukrainian">{example}</Text>
            </View>
          </TableRow>
        ))}
      </Table>
    </Section>
  );
});

const styles = StyleSheet.create({
  sound: { flex: 3 },
  letters: { flex: 1 },
  example: { flex: 2 },
});
