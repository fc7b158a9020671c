import { useState, type ComponentPropsWithRef, type Dispatch, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { IN_UKRAINIAN } from '../../components/Text';
import type { Move } from '../../utils/crossword/solving';
import { insertedInto } from '../../utils/text/inserted';

/** Gives Delete something to remove, since not every keyboard reports it in an empty field. */
const PADDING = '_'.repeat(16);

const ARROWS: Record<string, [rows: number, cols: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

interface Props extends ComponentPropsWithRef<typeof TextInput> {
  send: Dispatch<Move>;
}

/**
 * An unseen field that turns the system's keyboard and a hardware one into moves. It reads them
 * from how its text changed, as emptying it after each letter would race with quick typing.
 */
export function KeyCatcher({ send, ...props }: Props): ReactElement {
  const [text, setText] = useState(PADDING);

  function onChangeText(next: string) {
    const inserted = insertedInto(text, next);
    if (inserted) send({ type: 'typed', text: inserted });
    else if (next !== text) send({ type: 'deleted' });
    setText(next.length < PADDING.length / 2 ? PADDING : next);
  }

  return (
    <TextInput
      value={text}
      selection={{ start: text.length, end: text.length }}
      onChangeText={onChangeText}
      onKeyPress={event => {
        const arrow = ARROWS[event.nativeEvent.key];
        if (!arrow) return;
        event.preventDefault();
        send({ type: 'arrowed', rows: arrow[0], cols: arrow[1] });
      }}
      onSubmitEditing={() => send({ type: 'stepped', by: 1 })}
      submitBehavior="submit"
      blurOnSubmit={false}
      enterKeyHint="next"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      style={styles.unseen}
      {...IN_UKRAINIAN}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Safari zooms in on a field whose text is smaller.
  unseen: { position: 'absolute', width: '100%', height: '100%', opacity: 0, fontSize: 16 },
});
