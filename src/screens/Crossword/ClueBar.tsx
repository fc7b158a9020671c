import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState, type Dispatch, type ReactElement, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { KeyboardSwitch } from '../../components/keyboard/KeyboardSwitch';
import { useKeyboardEvent } from '../../components/keyboard/useKeyboardEvent';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radius, size, space, themed } from '../../components/theme';
import { useAfterPaint } from '../../components/useAfterPaint';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUsesAppKeyboard, settingsChanged } from '../../store/settings';
import type { Move, Solving } from '../../utils/crossword/solving';
import { KeyCatcher } from './KeyCatcher';
import { RemarkLine } from './RemarkLine';
import { meaningIn, nameOf, spokenClue } from './wording';

/** A longer clue is set smaller, so that the bar keeps its height and the grid stays still. */
const SHORT_CLUE = 18;

interface Props {
  state: Solving;
  send: Dispatch<Move>;
  /** The field that takes the system's and hardware keyboards. */
  field: RefObject<TextInput | null>;
}

export function ClueBar({ state: { clue, remark }, send, field }: Props): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const usesAppKeyboard = useAppSelector(selectUsesAppKeyboard);
  const [isFocused, setFocused] = useState(false);
  const meaning = meaningIn(clue);
  useAnnouncement(spokenClue(clue));

  // The system shows or hides its keyboard only when a field gains focus.
  const drawnKeyboard = useAfterPaint<boolean | null>(usesAppKeyboard, null);
  useEffect(() => {
    if (drawnKeyboard === null) return;
    field.current?.blur();
    field.current?.focus();
  }, [field, drawnKeyboard]);

  // Android's back button hides the keyboard but leaves the focus, so no tap would bring it back.
  useKeyboardEvent('keyboardDidHide', () => {
    if (Platform.OS === 'android' && !usesAppKeyboard) field.current?.blur();
  });

  const step = (by: 1 | -1) => {
    send({ type: 'stepped', by });
    field.current?.focus();
  };

  return (
    <Stack row style={[styles.bar, isFocused && styles.focused]}>
      <IconButton
        glyph={ChevronLeft}
        label="Previous clue"
        color="action"
        onPress={() => step(-1)}
      />
      <Stack grow justify="center" style={styles.clue}>
        {remark ? (
          <RemarkLine remark={remark} />
        ) : (
          <Text preset="label" color="muted" center>
            {nameOf(clue)}
          </Text>
        )}
        <Text
          preset={meaning.length > SHORT_CLUE ? 'label' : 'heading'}
          center
          style={meaning.length > SHORT_CLUE && styles.long}
        >
          {meaning}
        </Text>
        <KeyCatcher
          ref={field}
          aria-label={spokenClue(clue)}
          inputMode={usesAppKeyboard ? 'none' : 'text'}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          send={send}
        />
      </Stack>
      <IconButton glyph={ChevronRight} label="Next clue" color="action" onPress={() => step(1)} />
      <KeyboardSwitch
        usesAppKeyboard={usesAppKeyboard}
        onSwitch={toApp => dispatch(settingsChanged({ keyboard: toApp ? 'app' : 'system' }))}
      />
    </Stack>
  );
}

const useStyles = themed(colors => ({
  bar: {
    marginHorizontal: space.xs + space.xxs - size.gutter,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.actionSoft,
    backgroundColor: colors.actionSoft,
  },
  focused: { borderColor: colors.action },
  clue: { minHeight: 57 },
  long: { lineHeight: 17 },
}));
