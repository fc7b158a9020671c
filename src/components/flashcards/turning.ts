import { createContext } from 'react';

/** Passed beside the tree, so that a flip redraws only the parts that it changes. */
export const Turning = createContext({ flipped: false, expected: false });
