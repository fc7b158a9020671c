import { useState, useSyncExternalStore } from 'react';
import type { TextInputProps } from 'react-native';

import { createDraft, type Draft } from './draft';

type Field = Pick<
  TextInputProps,
  'value' | 'selection' | 'maxLength' | 'onChangeText' | 'onSelectionChange'
>;

export interface Typing extends Pick<Draft, 'clear' | 'keys'> {
  text: string;
  field: Field;
}

/** Holds a draft without redrawing as it changes. */
export const useDraft = (maxLength: number, initial = ''): Draft =>
  useState(() => createDraft(maxLength, initial))[0];

/** Redraws only when what it takes from the text changes. */
export const useFromText = <Value>(draft: Draft, take: (text: string) => Value): Value =>
  useSyncExternalStore(draft.subscribe, () => take(draft.read().text));

/** The props that tie a `TextInput` to a draft. */
export function useField(draft: Draft): Field {
  const { text, selection, steering } = useSyncExternalStore(draft.subscribe, draft.read);
  return {
    value: text,
    maxLength: Number.isFinite(draft.maxLength) ? draft.maxLength : undefined,
    selection: steering ? selection : undefined,
    onChangeText: draft.setText,
    onSelectionChange: ({ nativeEvent }) => draft.select(nativeEvent.selection),
  };
}

/** A draft and its field at once, for a form small enough to redraw with every key. */
export function useTyping(maxLength: number, initial = ''): Typing {
  const draft = useDraft(maxLength, initial);
  const field = useField(draft);
  return { text: field.value ?? '', field, clear: draft.clear, keys: draft.keys };
}
