import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { selectOutline } from '../store/course/slice';
import { selectToday } from '../store/device';
import { selectIsDone, selectSeasonsOn } from '../store/explore';
import { useAppSelector } from '../store/hooks';
import type { SeasonOutline } from '../utils/course/parts';
import { timeLeft } from '../utils/culture/seasons';
import { DoneMark } from './DoneMark';
import { Icon } from './Icon';
import { useIsCrowded } from './windowSize';
import { Section } from './Section';
import { Stack } from './Stack';
import { Motif } from './stitch/Motif';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, space, themed } from './theme';

function SeasonCard({ season }: { season: SeasonOutline }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const motif = useAppSelector(selectOutline).seasonMotifs[season.motif] ?? [];
  const isDone = useAppSelector(selectIsDone)('culture', season.id);
  return (
    <Tappable
      onPress={() => navigation.navigate('CultureExperience', { id: season.id })}
      style={styles.card}
    >
      <Stack row gap="lg">
        {!useIsCrowded() && motif.length > 0 && <Motif rows={motif} size={84} />}
        <Stack grow gap="xxs">
          <Text preset="heading">{season.title}</Text>
          <Text preset="small" color="muted">
            {season.summary}
          </Text>
        </Stack>
      </Stack>
      <Stack row wrap justify="space-between" style={styles.foot}>
        <Text preset="label" color="muted">
          {timeLeft(season, today)}
        </Text>
        {isDone ? (
          <DoneMark label="Quiz done" />
        ) : (
          <Stack row gap="xxs">
            <Text preset="label" color="action">
              Join in
            </Text>
            <Icon glyph={ChevronRight} color="action" size={18} />
          </Stack>
        )}
      </Stack>
    </Tappable>
  );
}

/** The seasonal experiences that are on today, if there are any. */
export function SeasonsOn({ limit }: { limit?: number }): ReactElement | null {
  const seasons = useAppSelector(selectSeasonsOn);
  if (seasons.length === 0) return null;
  return (
    <Section title="In season">
      {seasons.slice(0, limit).map(season => (
        <SeasonCard key={season.id} season={season} />
      ))}
    </Section>
  );
}

const useStyles = themed(colors => ({
  card: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  foot: { columnGap: space.md, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
}));
