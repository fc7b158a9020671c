import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { groupsOfKey } from '../../utils/account/recoveryKey';
import { textExport } from '../../utils/platform/textExport';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { fonts, space } from '../theme';
import { useTask } from '../useTask';
import { Step } from './Step';

interface Props {
  recoveryKey: string;
  /** What this key means to the learner. */
  message: string;
  onSaved: () => Promise<unknown>;
  onBack: () => void;
}

/** Shows a recovery key, for the only time. */
export function SaveKey({ recoveryKey, message, onSaved, onBack }: Props): ReactElement {
  const groups = groupsOfKey(recoveryKey);
  const [outcome, setOutcome] = useState<string>();
  const copying = useTask(async () => setOutcome(await textExport.send(groups.join('-'))));
  const saving = useTask(onSaved);

  const footer = (
    <>
      {saving.error !== undefined && <Notice tone="error">{saving.error}</Notice>}
      <Button label="I have saved it" busy={saving.busy} onPress={saving.run} />
    </>
  );
  return (
    <Step title="Save your recovery key" onBack={onBack} footer={footer}>
      <Text color="muted">{message}</Text>
      <Stack gap="md">
        <Card style={styles.card}>
          <Text preset="title" center selectable style={styles.key}>
            {`${groups.slice(0, 3).join(' ')}\n${groups.slice(3).join(' ')}`}
          </Text>
        </Card>
        <Button label={textExport.label} kind="secondary" icon={Copy} onPress={copying.run} />
        {copying.error !== undefined && <Notice tone="error">{copying.error}</Notice>}
        {outcome !== undefined && <Notice tone="success">{outcome}</Notice>}
      </Stack>
      <Text preset="small" color="muted">
        Keep it in a password manager, or write it down. It is shown only now, and anyone who has it
        can open your account.
      </Text>
    </Step>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xl },
  key: { fontFamily: fonts.strong, letterSpacing: 2, lineHeight: 40 },
});
