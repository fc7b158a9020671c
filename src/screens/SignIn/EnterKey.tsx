import { useState, type ReactElement } from 'react';

import { Step } from '../../components/account/Step';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useTask } from '../../components/useTask';
import { signInWithKey } from '../../store/account/signIn';
import { useAppDispatch } from '../../store/hooks';
import { NOT_A_KEY, parseRecoveryKey } from '../../utils/account/recoveryKey';

export function EnterKey({ onBack }: { onBack: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const signingIn = useTask(async () => {
    const key = parseRecoveryKey(text);
    if (!key) throw new Error(NOT_A_KEY);
    await dispatch(signInWithKey(key));
  });

  return (
    <Step
      title="Enter your recovery key"
      onBack={onBack}
      footer={<Button label="Sign in" busy={signingIn.busy} onPress={signingIn.run} />}
    >
      <Text color="muted">Type or paste it. Capitals, spaces and dashes make no difference.</Text>
      <TextField
        label="Recovery key"
        value={text}
        error={signingIn.error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
        onChangeText={setText}
        onSubmitEditing={() => signingIn.run()}
      />
    </Step>
  );
}
