import { useCallback, useState } from 'react';
import type { TextInputProps } from 'react-native';

interface Selection {
  start: number;
  end: number;
}

interface State {
  text: string;
  selection: Selection;
  /** The in-app keyboard made the last change, so the field has to be told where its caret is. */
  steering: boolean;
}

export interface Typing {
  text: string;
  clear: () => void;
  /** For a `TextInput`. */
  field: Pick<
    TextInputProps,
    'value' | 'selection' | 'maxLength' | 'onChangeText' | 'onSelectionChange'
  >;
  /** For a `CyrillicKeyboard`. */
  keys: { onType: (character: string) => void; onDelete: () => void };
}

const caretAt = (position: number): Selection => ({ start: position, end: position });

const EMPTY: State = { text: '', selection: caretAt(0), steering: false };

const replace = (text: string, { start, end }: Selection, insert: string): State => ({
  text: text.slice(0, start) + insert + text.slice(end),
  selection: caretAt(start + insert.length),
  steering: true,
});

/** One text that the in-app, system and hardware keyboards all edit at the same caret. */
export function useTyping(maxLength: number, initial = ''): Typing {
  const [state, setState] = useState({
    ...EMPTY,
    text: initial,
    selection: caretAt(initial.length),
  });

  const onType = useCallback(
    (character: string) =>
      setState(now =>
        now.text.length < maxLength ? replace(now.text, now.selection, character) : now,
      ),
    [maxLength],
  );

  const onDelete = useCallback(
    () =>
      setState(({ text, selection: { start, end } }) => {
        const previous = start === end ? ([...text.slice(0, start)].pop() ?? '') : '';
        return replace(text, { start: start - previous.length, end }, '');
      }),
    [],
  );

  return {
    text: state.text,
    clear: () => setState(EMPTY),
    keys: { onType, onDelete },
    field: {
      value: state.text,
      maxLength,
      selection: state.steering ? state.selection : undefined,
      onChangeText: text =>
        setState(now => ({
          text,
          // What follows the caret is unchanged. A selection event corrects this where it is not.
          selection: caretAt(
            Math.max(0, text.length - Math.max(0, now.text.length - now.selection.end)),
          ),
          steering: false,
        })),
      onSelectionChange: ({ nativeEvent: { selection } }) =>
        setState(now => ({ ...now, selection, steering: false })),
    },
  };
}
