import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, themed } from '../components/theme';
import { useAppSelector } from '../store/hooks';
import { selectHasEpisode } from '../store/podcasts/selectors';
import { lazyScreen } from './lazyScreen';
import type { TabParams } from './routes';
import { TabButton } from './TabButton';

const NowPlayingBar = lazyScreen(
  async () => (await import('../components/podcasts/NowPlayingBar')).NowPlayingBar,
  null,
);

export interface TabBarProps {
  state: { index: number; routes: { name: string }[] };
  navigation: { navigate: (name: string) => void };
}

/** The tabs, with the episode in progress above them. */
export function TabBar({ state, navigation }: TabBarProps): ReactElement {
  const styles = useStyles();
  const hasEpisode = useAppSelector(selectHasEpisode);
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <>
      {hasEpisode && (
        <View style={[styles.shelf, { paddingLeft: left, paddingRight: right }]}>
          <View style={styles.column}>
            <NowPlayingBar />
          </View>
        </View>
      )}
      <View
        role="navigation"
        style={[styles.shelf, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}
      >
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ name }, index) => (
            <TabButton
              key={name}
              name={name as keyof TabParams}
              selected={index === state.index}
              onSelect={navigation.navigate}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const useStyles = themed(colors => ({
  shelf: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.line },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.column, alignSelf: 'center' },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: size.gutter,
    paddingVertical: space.xs,
  },
}));
