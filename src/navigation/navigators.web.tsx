import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type * as native from './navigators';
import type { TabBarProps } from './TabBar';

// The same routers as on phones. Their own views would bring headers, a tab bar and transitions
// that a browser never shows, but would evaluate at every launch.

type Props = Parameters<typeof useNavigationBuilder>[1];

/** A screen that is not in front keeps its state. `page.css` takes it out of sight and reach. */
const Scene = ({ inFront, children }: { inFront: boolean; children: ReactNode }) => (
  <div className={`box scene ${inFront ? '' : 'behind'}`} aria-hidden={!inFront || undefined}>
    {children}
  </div>
);

function RootNavigator(props: Props): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    state.routes.map(({ key }, index) => (
      <Scene key={key} inFront={index === state.index}>
        {descriptors[key]?.render()}
      </Scene>
    )),
  );
}

function TabNavigator({
  tabBar,
  ...props
}: Props & { tabBar: (props: TabBarProps) => ReactNode }): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const front = state.routes[state.index]?.key;
  const [visited, setVisited] = useState([front]);
  if (!visited.includes(front)) setVisited([...visited, front]);
  return render(
    <>
      <View style={styles.scenes}>
        {state.routes
          .filter(({ key }) => visited.includes(key))
          .map(({ key }) => (
            <Scene key={key} inFront={key === front}>
              {descriptors[key]?.render()}
            </Scene>
          ))}
      </View>
      {tabBar({ state, navigation })}
    </>,
  );
}

export const Root: typeof native.Root = createNavigatorFactory(RootNavigator)();
export const Tab: typeof native.Tab = createNavigatorFactory(TabNavigator)();

const styles = StyleSheet.create({ scenes: { flex: 1, overflow: 'hidden' } });
