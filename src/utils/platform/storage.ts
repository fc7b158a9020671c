import type { Storage } from './types';

export const storage: Storage = { askToKeep: () => undefined };
