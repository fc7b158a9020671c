import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { SQLITE_FILE } from '../../../server/db/sqlite';
import { seededRandom } from '../../../src/utils/chance/random';
import { aboutRecord } from '../../support/aboutYou';
import { signUp, startTestServer } from '../../support/server';
import { closingAfterEach, deck } from '../fixtures';

const open = closingAfterEach();

const filesWith = (text: string, { env }) =>
  readdirSync(env.DATA_DIR).filter(name => readFileSync(join(env.DATA_DIR, name)).includes(text));

test("a deleted account's deck names are in no file, even after they moved between pages", async () => {
  const server = await open(startTestServer());
  const random = seededRandom(1);
  const [leaver, stayer] = [await signUp(server), await signUp(server)];
  for (let round = 1; round <= 40; round++) {
    const decks = (name: string) =>
      Array.from({ length: 10 }, () =>
        deck(name.padEnd(7 + random() * 33, '.'), round, {
          id: `deck-00${10 + Math.floor(random() * 80)}`,
        }),
      );
    await leaver.sync(decks('Leaving'));
    await stayer.sync(decks('Staying'));
  }
  const kept = await stayer.download();
  expect(filesWith('Leaving', server)).not.toEqual([]);

  expect((await leaver.call('DELETE', '/me')).status).toBe(204);
  expect(filesWith('Leaving', server)).toEqual([]);
  expect(await stayer.download()).toEqual(kept);
});

test('the name that a learner gave About you is deleted with their account', async () => {
  const server = await open(startTestServer());
  const leaver = await signUp(server);
  await leaver.sync([aboutRecord('name', ['my-name'], 'Гвендолін')]);
  expect(filesWith('Гвендолін', server)).not.toEqual([]);

  expect((await leaver.call('DELETE', '/me')).status).toBe(204);
  expect(filesWith('Гвендолін', server)).toEqual([]);
});

test('a deletion during a backup succeeds, and is scrubbed once the backup ends', async () => {
  const server = await open(startTestServer());
  const leaver = await signUp(server);
  await leaver.sync([deck('Leaving')]);
  const backup = new Sqlite(join(server.env.DATA_DIR, SQLITE_FILE));
  backup.exec('begin; select count(*) from records');

  expect((await leaver.call('DELETE', '/me')).status).toBe(204);
  backup.close();
  await server.runChores();
  expect(filesWith('Leaving', server)).toEqual([]);
});
