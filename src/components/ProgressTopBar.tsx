import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from './Stack';
import { StitchBar } from './stitch/StitchBar';
import { space } from './theme';
import { TopBar } from './TopBar';

interface Props {
  kind?: 'back' | 'quit';
  label?: string;
  value: number;
  max: number;
  /** After the stitches. */
  children?: ReactNode;
}

/** The top of anything that is taken a step at a time. */
export const ProgressTopBar = memo(function ProgressTopBar({
  kind = 'quit',
  label = 'Progress',
  children,
  ...progress
}: Props): ReactElement {
  return (
    <TopBar kind={kind}>
      <Stack grow row gap="md" style={styles.status}>
        <Stack grow>
          <StitchBar label={label} {...progress} />
        </Stack>
        {children}
      </Stack>
    </TopBar>
  );
});

const styles = StyleSheet.create({ status: { paddingRight: space.md } });
