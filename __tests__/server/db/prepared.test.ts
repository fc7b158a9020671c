import fc from 'fast-check';

import { prepared } from '../../../server/db/prepared';
import { ENGINES } from '../../support/server';
import { sharedServer } from '../fixtures';

const put = prepared((queries, rows) =>
  queries
    .insertInto('secrets')
    .values(rows.map(([name, value]) => ({ name, value })))
    .onConflict(conflict =>
      conflict.column('name').doUpdateSet(({ ref }) => ({ value: ref('excluded.value') })),
    ),
);
const find = prepared((queries, except, names) =>
  queries.selectFrom('secrets').selectAll().where('name', 'in', names).where('name', '!=', except),
);

describe.each(ENGINES)('a prepared query on %s', engine => {
  const server = sharedServer({ engine });

  test('takes the values of each call, whatever the length of its list', async () => {
    const text = fc.string().map(name => `'?$1${name}`);
    const lists = fc.uniqueArray(fc.tuple(text, text), {
      selector: ([name]) => name,
      minLength: 1,
      maxLength: 70,
      size: 'max',
    });
    const property = fc.asyncProperty(lists, async rows => {
      await put(server.queries, rows);
      const names = rows.map(([name]) => name);
      const found = await find(server.queries, names[0], names);
      expect(new Map(found.map(({ name, value }) => [name, value]))).toEqual(
        new Map(rows.slice(1)),
      );
    });
    await fc.assert(property, { seed: 3, numRuns: 60 });
  });
});
