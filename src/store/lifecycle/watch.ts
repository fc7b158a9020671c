import { AppState } from 'react-native';

import type { AppStore } from '../createStore';
import type { RootState } from '../types';

export type Stop = () => void;

/** Calls back with a selector's value now, and again whenever it changes. */
export function watch<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): Stop {
  let value = select(store.getState());
  const stop = store.subscribe(() => {
    const next = select(store.getState());
    if (next === value) return;
    value = next;
    listener(next);
  });
  listener(value);
  return stop;
}

export function onForeground(listener: () => void): Stop {
  const subscription = AppState.addEventListener(
    'change',
    state => state === 'active' && listener(),
  );
  return () => subscription.remove();
}

export const stopAll =
  (stops: Stop[]): Stop =>
  () =>
    stops.forEach(stop => stop());
