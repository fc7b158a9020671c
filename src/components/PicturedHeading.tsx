import type { ReactElement } from 'react';

import { StepHeading } from '../../components/exercise/StepHeading';
import { Stack } from '../../components/Stack';
import { Motif } from '../../components/stitch/Motif';
import { Text } from '../../components/Text';
import type { Motif as Rows } from '../../utils/course/common';

interface Props {
  picture: Rows;
  title: string;
  message: string;
}

export function Heading({ picture, title, message }: Props): ReactElement {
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
