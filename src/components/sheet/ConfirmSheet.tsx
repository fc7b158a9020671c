import type { ReactElement } from 'react';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  busy?: boolean;
  error?: string;
}

/** Asks before something that cannot be undone. The safe answer is the prominent one. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  busy,
  error,
}: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="muted">{message}</Text>
      {error !== undefined && <Notice tone="error">{error}</Notice>}
      <Stack gap="md">
        <Button label={confirmLabel} kind="danger" busy={busy} onPress={onConfirm} />
        <Button label={cancelLabel} onPress={onCancel} />
      </Stack>
    </Sheet>
  );
}
