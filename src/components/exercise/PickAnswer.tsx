import type { ReactElement } from 'react';

import { isUkrainian } from '../../utils/text/script';
import { Choice } from '../Choice';
import { Stack } from '../Stack';
import type { AnsweringProps } from './answering';
import { digitFor } from './shortcuts';

export function PickAnswer({
  exercise,
  options,
  chosen,
  onChoose,
  verdict,
}: AnsweringProps): ReactElement {
  const preset = options.every(isUkrainian) ? 'ukrainian' : 'heading';
  return (
    <Stack role="radiogroup" aria-label="Answers" gap="sm">
      {options.map((option, index) => {
        const selected = chosen[0] === index;
        const outcome = exercise.accepted.includes(option)
          ? 'right'
          : selected
            ? 'wrong'
            : undefined;
        return (
          <Choice
            key={index}
            label={option}
            shortcut={digitFor(index)}
            preset={preset}
            selected={selected}
            disabled={verdict !== undefined}
            outcome={verdict && outcome}
            onSelect={() => onChoose([index])}
          />
        );
      })}
    </Stack>
  );
}
