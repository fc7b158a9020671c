import Eye from 'lucide-react-native/icons/eye';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import List from 'lucide-react-native/icons/list';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { fonts, space } from '../../components/theme';
import { TopBar } from '../../components/TopBar';

interface Props {
  showsList: boolean;
  onSwitch: () => void;
  onReveal: () => void;
  onCheck: () => void;
}

export function Tools({ showsList, onSwitch, onReveal, onCheck }: Props): ReactElement {
  const tool = (glyph: Glyph, label: string, hint: string, onPress: () => void) => (
    <Tappable accessibilityHint={hint} onPress={onPress} style={styles.tool}>
      <Icon glyph={glyph} color="action" size={20} />
      <Text preset="label" color="action" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
  return (
    <TopBar kind="quit">
      <Text
        preset="heading"
        heading={1}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.title}
      >
        Crossword
      </Text>
      <Stack row>
        {showsList
          ? tool(Grid3x3, 'Grid', 'Shows the grid', onSwitch)
          : tool(List, 'Clues', 'Lists every clue, to answer without the grid', onSwitch)}
        {tool(Eye, 'Reveal', 'Fills in one letter', onReveal)}
        {tool(SpellCheck, 'Check', 'Marks the wrong letters', onCheck)}
      </Stack>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, fontFamily: fonts.serif },
  tool: { minWidth: 50, alignItems: 'center', paddingHorizontal: space.xs },
  label: { fontSize: 12, lineHeight: 18 },
});
