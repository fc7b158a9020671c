import type { ReactElement } from 'react';

import { Choice } from '../../components/Choice';
import { Quotation } from '../../components/exercise/Quotation';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Option } from '../../utils/conversation/script';

interface Props {
  options: readonly Option[];
  picked?: number;
  /** Given where the learner must pick a reply before giving it. */
  onPick?: (option: number) => void;
  disabled?: boolean;
}

/** What the learner could say, in English. */
export function Cues({ options, picked, onPick, disabled }: Props): ReactElement {
  const isChoice = options.length > 1;
  if (isChoice && onPick) {
    return (
      <Stack role="radiogroup" aria-label="Your reply" gap="sm">
        {options.map(({ phrase }, index) => (
          <Choice
            key={phrase.en}
            label={phrase.en}
            selected={index === picked}
            disabled={disabled}
            onSelect={() => onPick(index)}
          />
        ))}
      </Stack>
    );
  }
  return (
    <Stack gap="xs">
      {options.map(({ phrase }, index) => (
        <Stack key={phrase.en} gap="xs">
          {index > 0 && (
            <Text preset="small" color="muted">
              or
            </Text>
          )}
          <Quotation text={phrase.en} />
        </Stack>
      ))}
    </Stack>
  );
}
