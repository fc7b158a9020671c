import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';
import { size, space } from './theme';

interface Props {
  /** The screen's heading. Leave it out where the body has its own. */
  title?: string;
  /** A tab has no way back and a larger title. A lesson or game is quit. */
  kind?: 'tab' | 'back' | 'quit';
  onBack?: () => void;
  /** Actions, or a progress bar in place of the title. */
  children?: ReactNode;
}

/** A larger title would push a button off a small phone. */
const BETWEEN_BUTTONS = { maxFontSizeMultiplier: 1.4 };

export function TopBar({ title, kind = 'back', onBack, children }: Props): ReactElement {
  const navigation = useNavigation();
  const isTab = kind === 'tab';
  return (
    <Stack row gap="xs" style={[styles.bar, isTab && styles.tab]}>
      {!isTab && (
        <IconButton
          glyph={kind === 'quit' ? X : ArrowLeft}
          label={kind === 'quit' ? 'Quit' : 'Back'}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      {title !== undefined && (
        <Text
          preset={isTab ? 'display' : 'title'}
          heading={1}
          {...(!isTab && Boolean(children) && BETWEEN_BUTTONS)}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: space.sm },
  tab: { paddingLeft: size.gutter, paddingTop: space.md, paddingBottom: space.xs },
  title: { flex: 1 },
});
