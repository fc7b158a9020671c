import { memo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Icon } from '../components/Icon';
import { unlessStray } from '../components/singleTap';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { radius, space, themed } from '../components/theme';
import type { TabParams } from './routes';
import { TABS } from './tabs';

interface Props {
  name: keyof TabParams;
  selected: boolean;
  onSelect: (name: keyof TabParams) => void;
}

export const TabButton = memo(function TabButton({
  name,
  selected,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const { title, icon } = TABS[name];
  const color = selected ? 'action' : 'muted';
  return (
    <Tappable
      // iOS has no role for a single tab, and would call it nothing.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={title}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={unlessStray(() => onSelect(name))}
      style={styles.tab}
    >
      <View style={[styles.icon, selected && styles.selected]}>
        <Icon glyph={icon} color={color} />
      </View>
      <Text preset="label" color={color} allowFontScaling={false} style={styles.label}>
        {title}
      </Text>
    </Tappable>
  );
});

const useStyles = themed(colors => ({
  tab: { flex: 1, alignItems: 'center', paddingVertical: space.xs + space.xxs },
  icon: {
    width: 52,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.actionSoft },
  label: { fontSize: 12, lineHeight: 18 },
}));
