import type { ReactElement } from 'react';

import { Stack } from '../Stack';
import type { AnsweringProps } from './answering';
import { digitFor } from './shortcuts';
import { Tile } from './Tile';

type Props = Pick<AnsweringProps, 'options' | 'chosen' | 'verdict'> & {
  onTake: (index: number) => void;
};

export function TileBank({ options, chosen, verdict, onTake }: Props): ReactElement {
  return (
    <Stack role="group" aria-label="Tiles" row wrap gap="sm" justify="center">
      {options.map((word, index) => (
        <Tile
          key={index}
          word={word}
          shortcut={digitFor(index)}
          taken={chosen.includes(index)}
          disabled={verdict !== undefined}
          onPress={() => onTake(index)}
        />
      ))}
    </Stack>
  );
}
