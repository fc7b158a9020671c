import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, space, useColors } from '../../components/theme';
import { selectOnline } from '../../store/device';
import { useAppSelector } from '../../store/hooks';
import { selectPendingCount } from '../../store/sync/slice';
import type { RootState } from '../../store/types';
import { countOf } from '../../utils/text/count';

/** Changes that are simply on their way get no mention, or the sign would flash after each. */
function selectMessage(state: RootState): string | undefined {
  const pending = selectPendingCount(state);
  const waiting = `${countOf(pending, 'change')} waiting to sync`;
  if (!selectOnline(state)) return pending > 0 ? `Offline · ${waiting}` : 'Offline';
  if (state.sync.problem && pending > 0) return waiting;
  const { refused } = state.progress;
  return refused > 0 ? `${countOf(refused, 'change')} kept on this device only` : undefined;
}

export function SyncSign(): ReactElement | null {
  const navigation = useNavigation();
  const colors = useColors();
  const isOnline = useAppSelector(selectOnline);
  const message = useAppSelector(selectMessage);
  if (message === undefined) return null;
  return (
    <Tappable
      accessibilityHint="Opens your settings"
      onPress={() => navigation.navigate('Settings')}
      style={[styles.sign, { backgroundColor: colors.sunken }]}
    >
      <Icon glyph={isOnline ? CloudAlert : CloudOff} color="muted" size={18} />
      <Text preset="small" color="muted" style={styles.message}>
        {message}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  sign: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  message: { flex: 1 },
});
