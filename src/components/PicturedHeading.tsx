import type { ReactElement } from 'react';

import { StepHeading } from './exercise/StepHeading';
import { Stack } from './Stack';
import { Motif } from './stitch/Motif';
import { Text } from './Text';
import type { Motif as Rows } from '../utils/course/common';

interface Props {
  picture: Rows;
  title: string;
  message: string;
}

export function PicturedHeading({ picture, title, message }: Props): ReactElement {
  return (
    <Stack gap="md" align="center">
      <Motif rows={picture} size={124} />
      <StepHeading title={title} large />
      <Text color="muted" center>
        {message}
      </Text>
    </Stack>
  );
}
