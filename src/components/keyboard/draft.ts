export interface Selection {
  start: number;
  end: number;
}

export interface DraftState {
  text: string;
  selection: Selection;
  /** The in-app keyboard made the last change, so the field has to be told where its caret is. */
  steering: boolean;
}

/**
 * One text that the in-app, system and hardware keyboards all edit at the same caret.
 * It is kept outside React, so that a key redraws the field and not the screen around it.
 */
export interface Draft {
  maxLength: number;
  read: () => DraftState;
  subscribe: (listener: () => void) => () => void;
  clear: () => void;
  setText: (text: string) => void;
  select: (selection: Selection) => void;
  /** For a `CyrillicKeyboard`. */
  keys: { onType: (character: string) => void; onDelete: () => void };
}

const caretAt = (position: number): Selection => ({ start: position, end: position });

const holding = (text: string, caret = text.length): DraftState => ({
  text,
  selection: caretAt(caret),
  steering: false,
});

export function createDraft(maxLength: number, initial: string): Draft {
  const listeners = new Set<() => void>();
  let state = holding(initial);

  function set(next: DraftState) {
    state = next;
    listeners.forEach(listener => listener());
  }

  const replace = ({ start, end }: Selection, insert: string) =>
    set({
      text: state.text.slice(0, start) + insert + state.text.slice(end),
      selection: caretAt(start + insert.length),
      steering: true,
    });

  return {
    maxLength,
    read: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    clear: () => set(holding('')),
    setText(text) {
      // What follows the caret is unchanged. A selection event corrects this where it is not.
      const following = Math.max(0, state.text.length - state.selection.end);
      set(holding(text, Math.max(0, text.length - following)));
    },
    select: selection => set({ ...state, selection, steering: false }),
    keys: {
      onType(character) {
        if (state.text.length < maxLength) replace(state.selection, character);
      },
      onDelete() {
        const { start, end } = state.selection;
        const previous = start === end ? ([...state.text.slice(0, start)].pop() ?? '') : '';
        replace({ start: start - previous.length, end }, '');
      },
    },
  };
}
