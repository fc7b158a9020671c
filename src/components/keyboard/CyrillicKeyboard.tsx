import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { Pressable } from '../Pressable';
import { Icon } from '../Icon';
import { paneWidth } from '../windowSize';
import { Text, UKRAINIAN_VOICE } from '../Text';
import { radius, size, space, themed, type, variant } from '../theme';
import { LAYOUTS } from './layouts';

interface Props {
  /** Both should keep their identity, so that typing does not redraw the keys. */
  onType: (character: string) => void;
  onDelete: () => void;
  /** Leaves out the hyphen and the space bar. */
  lettersOnly?: boolean;
  /** Where height is short, narrows the keys until this many fit in a row. */
  minColumns?: number;
}

const MAX_COLUMNS = 12;
/** A shorter window gets four rows of narrower keys, so that the question stays in sight. */
const SHORT_WINDOW = 660;
const SHORT_COLUMNS = 10;
/** On a key narrower than this, щ needs a smaller size. */
const NARROW_KEY = 34;
const NARROW_LETTER = 18;
const MAX_SCALE = 1.3;
const CAP_HEIGHT = size.target - space.xxs;
const NAMES: Record<string, string> = { "'": 'Apostrophe', '-': 'Hyphen' };

/** Every letter on one layer, in the order that the learner has chosen in Settings. */
export const CyrillicKeyboard = memo(function CyrillicKeyboard({
  onType,
  onDelete,
  lettersOnly,
  minColumns = 1,
}: Props): ReactElement {
  const styles = useStyles();
  const layout = LAYOUTS[useAppSelector(state => state.settings.keyboardLayout)];
  const letters = [...layout.keys].filter(letter => !lettersOnly || letter !== '-');
  const window = useWindowDimensions();
  const width = paneWidth(window) - 2 * space.xs;
  const fewest = window.height < SHORT_WINDOW ? SHORT_COLUMNS : 1;
  const columns =
    layout.columns ??
    Math.min(MAX_COLUMNS, Math.max(minColumns, fewest, Math.floor(width / size.target)));
  const isNarrow = width / columns < NARROW_KEY;
  const fontSize = isNarrow
    ? NARROW_LETTER
    : type.ukrainian.fontSize * Math.min(window.fontScale, MAX_SCALE);
  // A letter is its own cap, which spares a view for each key. Its line fills the cap, to centre it.
  const lettering = variant(`letter ${fontSize}`, () => ({ fontSize, lineHeight: CAP_HEIGHT - 2 }));
  const sizeOf = (flexGrow: number) =>
    variant(`key ${columns} ${flexGrow}`, (): ViewStyle => ({
      width: `${Math.floor(10_000 / columns) / 100}%`,
      flexGrow,
    }));

  const key = (
    id: string,
    name: string | undefined,
    onPress: () => void,
    face: ReactNode,
    grow = 0,
  ) => (
    <Pressable
      key={id}
      aria-label={name}
      {...(name === undefined && UKRAINIAN_VOICE)}
      onPress={onPress}
      style={[styles.key, sizeOf(grow), id === 'space' && styles.spaceBar]}
    >
      {grow > 0 ? <View style={[styles.cap, styles.wideCap]}>{face}</View> : face}
    </Pressable>
  );

  const spaceBar =
    !lettersOnly &&
    key(
      'space',
      'Space',
      () => onType(' '),
      <Text preset="small" color="muted" maxFontSizeMultiplier={MAX_SCALE}>
        space
      </Text>,
      4,
    );
  const deleteKey = key(
    'delete',
    'Delete',
    onDelete,
    <Icon glyph={Delete} size={isNarrow ? NARROW_LETTER : undefined} />,
    1,
  );

  return (
    <View role="toolbar" aria-label="Ukrainian keyboard" style={styles.keyboard}>
      {letters.map(letter =>
        key(
          letter,
          NAMES[letter],
          () => onType(letter),
          <Text preset="ukrainian" center allowFontScaling={false} style={[styles.cap, lettering]}>
            {letter}
          </Text>,
        ),
      )}
      {layout.columns ? [deleteKey, spaceBar] : [spaceBar, deleteKey]}
    </View>
  );
});

const useStyles = themed(colors => ({
  // It reaches past the screen's gutters, to give each key a thumb's width.
  keyboard: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: space.xs - size.gutter },
  key: { padding: space.xxs },
  cap: {
    height: CAP_HEIGHT,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  spaceBar: { minWidth: '20%' },
  wideCap: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.sunken },
}));
