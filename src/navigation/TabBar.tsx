import { BottomTabBar, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { size, space, themed } from '../components/theme';
import { useAppSelector } from '../store/hooks';
import { selectHasEpisode } from '../store/podcasts/selectors';
import { lazyScreen } from './lazyScreen';

const NowPlayingBar = lazyScreen(
  async () => (await import('../components/podcasts/NowPlayingBar')).NowPlayingBar,
  null,
);

/** The tabs, with the episode in progress above them. */
export function TabBar(props: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const hasEpisode = useAppSelector(selectHasEpisode);
  const { left, right } = props.insets;
  return (
    <>
      {hasEpisode && (
        <View style={[styles.shelf, { paddingLeft: left, paddingRight: right }]}>
          <View style={styles.column}>
            <NowPlayingBar />
          </View>
        </View>
      )}
      <View role="navigation">
        <BottomTabBar {...props} />
      </View>
    </>
  );
}

const useStyles = themed(colors => ({
  shelf: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.line },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: size.gutter,
    paddingVertical: space.xs,
  },
}));
