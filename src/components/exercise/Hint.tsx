import type { ReactElement, ReactNode } from 'react';

import { Button } from '../Button';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { size } from '../theme';
import { useFocusOnArrival } from '../useFocusOnArrival';

interface Props {
  label: string;
  /** Ukrainian. */
  children: ReactNode;
  isShown: boolean;
  /** Left out once it is too late to ask. */
  onAsk?: () => void;
}

const AS_TALL_AS_THE_BUTTON = { minHeight: size.control };

/** Help that waits behind a button. */
export function Hint({ label, children, isShown, onAsk }: Props): ReactElement {
  const view = useFocusOnArrival(isShown && onAsk !== undefined);
  return isShown ? (
    <Stack ref={view} accessible justify="center" style={AS_TALL_AS_THE_BUTTON}>
      <Text preset="ukrainian" center>
        {children}
      </Text>
    </Stack>
  ) : (
    <Button label={label} kind="quiet" disabled={!onAsk} onPress={() => onAsk?.()} />
  );
}
