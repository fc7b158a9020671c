import type { Unload } from './types';

export const unload: Unload = { askFirst: () => () => undefined };
