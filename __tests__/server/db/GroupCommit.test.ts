import { sql } from 'kysely';
import { join } from 'node:path';

import { GroupCommit } from '../../../server/db/GroupCommit';
import { connectSqlite } from '../../../server/db/sqlite';
import { scratchSettings } from '../../support/serverSettings';
import { closingAfterEach } from '../fixtures';

const open = closingAfterEach();

async function setUp() {
  const { env, remove } = scratchSettings();
  const db = connectSqlite(join(env.WEB_DIR, 'test.sqlite'));
  await open({ close: () => db.destroy().then(remove) });
  await sql`create table notes (text text)`.execute(db);
  const commits = new GroupCommit(db);
  const write = (text, after = () => text) =>
    commits.run(async queries => {
      await queries.insertInto('notes').values({ text }).execute();
      return after();
    });
  const stored = async () =>
    (await db.selectFrom('notes').selectAll().execute()).map(row => row.text);
  return { db, write, stored };
}

test('commits wait for the disk', async () => {
  const { db } = await setUp();
  const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db);
  expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
});

test.each([1, 64, 65, 200])('%i tasks run in order, and each gets its own result', async count => {
  const { write, stored } = await setUp();
  const texts = Array.from({ length: count }, (_, index) => `note ${index}`);
  expect(await Promise.all(texts.map(text => write(text)))).toEqual(texts);
  expect(await stored()).toEqual(texts);
});

test('a task that fails undoes its own writes and no others', async () => {
  const { write, stored } = await setUp();
  const failing = () => Promise.reject(new Error('Refused'));
  const results = await Promise.allSettled([write('a'), write('b', failing), write('c')]);
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await stored()).toEqual(['a', 'c']);
});

test('when the disk is full, only what was stored is acknowledged, and later writes work', async () => {
  const { db, write, stored } = await setUp();
  await sql`pragma max_page_count = 4`.execute(db);
  const results = await Promise.allSettled([write('a'), write('b'.repeat(1e5)), write('c')]);
  expect(results[1].reason.message).toMatch('full');
  expect(await stored()).toEqual(results.flatMap(({ value }) => value ?? []));
  expect(await write('d')).toBe('d');
});
