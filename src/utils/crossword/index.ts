export { buildCrossword } from './build';
export type { Direction, Placement } from './placement';
