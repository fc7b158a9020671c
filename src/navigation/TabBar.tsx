import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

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

/** The tabs, with the episode in progress above them. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const hasEpisode = useAppSelector(selectHasEpisode);
  const { left, right, bottom } = insets;
  return (
    <>
      {hasEpisode && (
        <View style={[styles.ground, { paddingLeft: left, paddingRight: right }]}>
          <View style={styles.column}>
            <NowPlayingBar />
          </View>
        </View>
      )}
      <View
        role="navigation"
        style={[styles.ground, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}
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
  ground: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.line },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.column, alignSelf: 'center' },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: size.gutter,
    paddingVertical: space.xs,
  },
}));
