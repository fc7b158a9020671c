import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../../components/Stack';
import { Border } from '../../components/stitch/Border';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import type { LevelRow } from './rows';

export function LevelHeading({ row: { level } }: { row: LevelRow }): ReactElement {
  return (
    <Stack gap="sm" style={styles.heading}>
      <Stack>
        <Text
          preset="overline"
          color="muted"
        >{`Level ${level.level}${level.isFinished ? ' · Finished' : ''}`}</Text>
        <Text preset="title" heading={2}>
          {level.title}
        </Text>
        <Text preset="small" color="muted">
          {level.summary}
        </Text>
      </Stack>
      <Border />
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: space.lg } });
