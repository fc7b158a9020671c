import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Gloss } from '../../utils/diagnosis/gloss';
import { CardList } from '../Card';
import { Stack } from '../Stack';
import { space } from '../theme';
import { GlossLines } from './GlossLines';

interface Props<Item> {
  glosses: readonly Item[];
  actions?: (gloss: Item) => ReactNode;
}

export function GlossList<Item extends Gloss>({ glosses, actions }: Props<Item>): ReactElement {
  return (
    <CardList>
      {glosses.map((gloss, index) => (
        <Stack key={index} gap="xs" style={styles.row}>
          <GlossLines {...gloss} />
          {actions?.(gloss)}
        </Stack>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
