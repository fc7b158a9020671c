/** Unlike opacity, this also keeps it from Tab and from the browser's search. */
export const UNSEEN = { visibility: 'hidden' };
