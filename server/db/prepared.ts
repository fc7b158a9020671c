import type { Compilable, CompiledQuery } from 'kysely';

import type { Queries } from './schema';

/** Longer lists come in too many sizes to keep, and are rare. */
const MAX_KEPT_LIST = 50;

type Value = string | number;
type Argument = Value | Value[] | Value[][];

/** Stands where a value will go, and knows the way to it through the arguments. */
class Slot {
  constructor(private readonly path: number[]) {}

  valueIn(args: Argument[]): unknown {
    return this.path.reduce<unknown>((list, index) => (list as unknown[])[index], args);
  }
}

const slotsLike = (value: unknown, path: number[] = []): unknown =>
  Array.isArray(value)
    ? value.map((item, index) => slotsLike(item, [...path, index]))
    : new Slot(path);

/**
 * Building a query costs more than SQLite takes to run it, so this builds it once for each engine
 * and length of list. `build` may only place its arguments, of which one at most is a list.
 */
export function prepared<Args extends Argument[], Row>(
  build: (queries: Queries, ...args: Args) => Compilable<Row>,
): (queries: Queries, ...args: Args) => Promise<Row[]> {
  const byEngine = new WeakMap<object, CompiledQuery<Row>[]>();
  return async (queries, ...args) => {
    const { adapter } = queries.getExecutor();
    const size = args.find(argument => Array.isArray(argument))?.length ?? 0;
    const bySize = byEngine.get(adapter) ?? [];
    let query = bySize[size];
    if (!query) {
      query = build(queries, ...(slotsLike(args) as Args)).compile();
      if (size <= MAX_KEPT_LIST) bySize[size] = query;
      byEngine.set(adapter, bySize);
    }
    const parameters = query.parameters.map(it => (it instanceof Slot ? it.valueIn(args) : it));
    return (await queries.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
