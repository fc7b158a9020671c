import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import { useDictionary } from '../../store/words/useDictionary';
import { lengthOf, MAX_MESSAGE_LENGTH } from '../../utils/reader/message';

interface Props {
  text: string;
  onChange: (text: string) => void;
  onRead: () => void;
}

const figure = (count: number) => count.toLocaleString('en-GB');

const TOO_LONG = `That is more than ${figure(MAX_MESSAGE_LENGTH)} characters. Shorten it, and read it a part at a time.`;

/** The field has no `maxLength`, which would cut a long paste without a word. */
export function Paste({ text, onChange, onRead }: Props): ReactElement {
  // It is built while the learner fetches their message.
  useDictionary();
  const length = lengthOf(text);
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  return (
    <Screen
      header={<TopBar title="Read a message" />}
      footer={<Button label="Read it" disabled={isTooLong || !text.trim()} onPress={onRead} />}
    >
      <Text color="muted">
        Paste a text, a post or a sign. It comes back with stress marks, and you can tap a word for
        its meaning.
      </Text>
      <Stack gap="xs">
        <TextField
          label="Ukrainian text"
          placeholder="Paste it here"
          preset="lead"
          multiline
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          value={text}
          onChangeText={onChange}
          error={isTooLong ? TOO_LONG : undefined}
          style={styles.field}
        />
        <Text preset="small" color="muted" style={styles.count}>
          {`${figure(length)} of ${figure(MAX_MESSAGE_LENGTH)} characters`}
        </Text>
      </Stack>
      <Notice icon={Lock}>
        It is read on this device, even offline, and is never saved or sent.
      </Notice>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { height: 220, textAlignVertical: 'top' },
  count: { textAlign: 'right' },
});
