import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { size, space } from '../../components/theme';
import { TopBar } from '../../components/TopBar';
import { useAppSelector } from '../../store/hooks';
import { LevelHeading } from './LevelHeading';
import { selectRows, selectStart, type Row } from './rows';
import { Stop } from './Stop';
import { UnitHeading } from './UnitHeading';

function renderRow({ item }: { item: Row }) {
  if (item.kind === 'level') return <LevelHeading row={item} />;
  return item.kind === 'unit' ? <UnitHeading row={item} /> : <Stop row={item} />;
}

export function CourseMap(): ReactElement {
  const rows = useAppSelector(selectRows);
  const start = useAppSelector(selectStart);

  return (
    <Screen fixed header={<TopBar kind="tab" title="Course" />}>
      <FlashList
        // Opens anew as the learner moves on.
        key={start}
        initialScrollIndex={start > 0 ? start : undefined}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: size.gutter, paddingBottom: space.xl },
});
