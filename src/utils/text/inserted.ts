/** What one edit put into a text, wherever the caret was. It is empty if the edit only removed. */
export function insertedInto(before: string, after: string): string {
  const shared = Math.min(before.length, after.length);
  let head = 0;
  let tail = 0;
  while (head < shared && before[head] === after[head]) head++;
  while (head + tail < shared && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return after.slice(head, after.length - tail);
}
