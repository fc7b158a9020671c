import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { space } from '../../components/theme';
import { selectOnline } from '../../store/device';
import { useAppSelector } from '../../store/hooks';
import { storedClips } from '../../utils/api/clips';
import { clipsIn } from '../../utils/course/clips';
import type { Situation } from '../../utils/course/phrasebook';

/** Says so when the device is offline and lacks some of a situation's audio. */
export function OfflineNotice({ situation }: { situation: Situation }): ReactElement | null {
  const isOnline = useAppSelector(selectOnline);
  const [stored, setStored] = useState<Set<string>>();
  useEffect(() => {
    if (!isOnline) void storedClips().then(keys => setStored(keys ?? new Set()));
  }, [isOnline]);

  if (isOnline || !stored || clipsIn(situation).every(key => stored.has(key))) return null;
  return (
    <View style={styles.place}>
      <Notice icon={WifiOff}>
        You are offline, so some of these have no sound. Settings can download all audio.
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ place: { paddingBottom: space.sm } });
