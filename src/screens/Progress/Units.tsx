import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { CardList } from '../../components/Card';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import type { Cell } from '../../components/stitch/crosses';
import { Motif } from '../../components/stitch/Motif';
import { Stitches } from '../../components/stitch/Stitches';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { selectOutline } from '../../store/course/slice';
import { useAppSelector } from '../../store/hooks';
import { selectLessonStates, selectTestedOut } from '../../store/progress/selectors';
import { countOf } from '../../utils/text/count';

const PICTURE_SIZE = 44;
const STITCH_SIZE = 10;

function describe(done: number, testedOut: number, total: number): string {
  if (testedOut === total) return `${countOf(total, 'lesson')} tested out`;
  const count = `${done} of ${countOf(total, 'lesson')}`;
  return testedOut > 0 ? `${count}, ${testedOut} tested out` : count;
}

/** A row for each unit, with a cross for each of its lessons. */
export function Units(): ReactElement {
  const { units } = useAppSelector(selectOutline);
  const states = useAppSelector(selectLessonStates);
  const testedOut = useAppSelector(selectTestedOut);
  return (
    <Section title="Lessons done">
      <CardList first={4}>
        {units.map(({ id, title, motif, lessonIds }) => {
          const done = lessonIds.filter(lesson => states.get(lesson) === 'done').length;
          const skipped = lessonIds.filter(lesson => testedOut.has(lesson)).length;
          const locked = lessonIds.every(lesson => states.get(lesson) === 'locked');
          const cells = lessonIds.map((_, column): Cell => [column, 0]);
          return (
            <Stack key={id} accessible row gap="md" style={styles.row}>
              <Stack align="center" justify="center" style={styles.picture}>
                <Motif rows={motif} size={PICTURE_SIZE} faded={locked} />
              </Stack>
              <Stack grow gap="xxs">
                <Text preset="heading" color={locked ? 'muted' : 'ink'}>
                  {title}
                </Text>
                <Stack row wrap justify="space-between" style={styles.count}>
                  <Text preset="small" color="muted">
                    {describe(done, skipped, lessonIds.length)}
                  </Text>
                  <Svg
                    aria-hidden
                    width={lessonIds.length * STITCH_SIZE}
                    height={STITCH_SIZE}
                    viewBox={`0 0 ${lessonIds.length} 1`}
                  >
                    <Stitches cells={cells.slice(done)} color="line" />
                    <Stitches cells={cells.slice(done - skipped, done)} color="edge" />
                    <Stitches cells={cells.slice(0, done - skipped)} color="action" />
                  </Svg>
                </Stack>
              </Stack>
            </Stack>
          );
        })}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  count: { columnGap: space.sm },
});
