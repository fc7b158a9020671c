import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Glossed } from '../../components/gloss/Glossed';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Written } from '../../utils/course/common';

/** Its English waits to be asked for, so that the learner tries the Ukrainian first. */
export function Paragraph({ uk, en, number }: Written & { number: number }): ReactElement {
  const [isTranslated, setTranslated] = useState(false);
  const label = isTranslated ? 'Hide the English' : 'Show the English';
  return (
    <Stack gap="xs">
      <Text preset="ukrainianProse">
        <Glossed text={uk} english={en} />
      </Text>
      {isTranslated && <Text color="muted">{en}</Text>}
      <Stack align="flex-end">
        <Button
          kind="quiet"
          label={label}
          spokenLabel={`${label} of paragraph ${number}`}
          onPress={() => setTranslated(!isTranslated)}
        />
      </Stack>
    </Stack>
  );
}
