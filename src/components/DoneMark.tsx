import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export function DoneMark({ label = 'Done' }: { label?: string }): ReactElement {
  return (
    <Stack row gap="xs">
      <Icon glyph={CircleCheck} color="correct" size={18} />
      <Text preset="label" color="correct">
        {label}
      </Text>
    </Stack>
  );
}
