import { createContext, type ReactNode } from 'react';

import type { PlacedGloss } from '../../utils/gloss/lookUp';
import type { Passage, Range } from '../../utils/gloss/passage';

export interface Tap {
  passage: Passage;
  word: Range;
  /** The spot that was tapped, in the window, which the tap itself may have moved. */
  locate: () => { x: number; y: number };
}

/** Draws what can be done with a word, under its meaning. */
export type GlossActions = (gloss: PlacedGloss) => ReactNode;

export interface Glossing {
  open: (tap: Tap) => void;
  /** Notes a passage as being on the screen, until the returned function is called. */
  add: (passage: Passage) => () => void;
}

/** Undefined outside a `GlossHost`, where text is only text. */
export const GlossingContext = createContext<Glossing | undefined>(undefined);

/** The word or set phrase whose meaning is showing. */
export const OpenWordContext = createContext<{ passage: Passage; at: Range } | undefined>(
  undefined,
);

export const PassagesContext = createContext<readonly Passage[]>([]);
