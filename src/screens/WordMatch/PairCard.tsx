import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useClip } from '../../components/audio/useClip';
import { Icon, type Glyph } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text, UKRAINIAN_VOICE } from '../../components/Text';
import { radius, size, space, type, useColors, type ColorName } from '../../components/theme';
import type { WordInBrief } from '../../utils/course/word';
import { PAIR_COUNT, type MatchEvent, type Side } from '../../utils/games/match';
import { widestWord } from '../../utils/text/width';

interface Look {
  text: ColorName;
  edge: ColorName;
  fill: ColorName;
  mark?: Glyph;
  /** Follows the word for a screen reader. */
  spoken?: string;
}

const LOOKS = {
  idle: { text: 'ink', edge: 'edge', fill: 'surface' },
  picked: { text: 'onAction', edge: 'action', fill: 'action' },
  wrong: { text: 'viburnum', edge: 'viburnum', fill: 'viburnumSoft', mark: X, spoken: 'no match' },
  cleared: {
    text: 'correct',
    edge: 'correctSoft',
    fill: 'correctSoft',
    mark: Check,
    spoken: 'matched',
  },
} satisfies Record<string, Look>;

export type CardState = keyof typeof LOOKS;

const EDGE = 1.5;
const MAX_HEIGHT = 100;
/** About what the bars, the heading and the gaps take from the screen's height. */
const CHROME = 220;
export const CARD_GAP = space.sm;

interface Props {
  side: Side;
  word: WordInBrief;
  state: CardState;
  send: (event: MatchEvent) => void;
}

export const PairCard = memo(function PairCard({ side, word, state, send }: Props): ReactElement {
  const colors = useColors();
  const { width, height, fontScale } = useWindowDimensions();
  const isUkrainian = side === 'uk';
  const clip = useClip(isUkrainian ? word.audioKey : null);
  const { text, edge, fill, mark, spoken }: Look = LOOKS[state];

  const label = isUkrainian ? word.stressed : (word.meanings[0] ?? '');
  const preset = isUkrainian ? 'ukrainian' : 'body';
  const cardWidth = (Math.min(width, size.column) - 2 * size.gutter - CARD_GAP) / 2;
  const fitting = (cardWidth - 2 * (space.sm + EDGE)) / widestWord(label) / fontScale;
  const fontSize = Math.min(Math.floor(fitting), type[preset].fontSize ?? fitting);
  const minHeight = Math.max(size.control, Math.min(MAX_HEIGHT, (height - CHROME) / PAIR_COUNT));

  return (
    <Tappable
      aria-label={spoken && `${label}, ${spoken}`}
      {...(isUkrainian && !spoken && UKRAINIAN_VOICE)}
      aria-pressed={state === 'picked'}
      accessibilityState={{ selected: state === 'picked' }}
      onPress={() => {
        clip.play();
        send({ type: 'tapped', side, wordId: word.id });
      }}
      style={[styles.card, { minHeight, borderColor: colors[edge], backgroundColor: colors[fill] }]}
    >
      <Text preset={preset} color={text} center style={{ fontSize, lineHeight: fontSize * 1.4 }}>
        {label}
      </Text>
      {mark && (
        <View style={styles.mark}>
          <Icon glyph={mark} color={text} size={16} />
        </View>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.md,
    borderWidth: EDGE,
  },
  mark: { position: 'absolute', top: space.xxs, right: space.xs },
});
