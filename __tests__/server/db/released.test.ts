import { createPrivateKey } from 'node:crypto';

import { createAuthenticator } from '../../support/authenticator';
import { RELEASED, releasedRows, startOnReleasedData } from '../../support/released';
import { bodyOf, ENGINES, signIn } from '../../support/server';
import { closingAfterEach, deck, dumpTables } from '../fixtures';

const open = closingAfterEach();

const toUrlSafe = text => Buffer.from(text, 'base64').toString('base64url');

describe.each(ENGINES)("release 1.0.0's database on %s", engine => {
  test('keeps every row, and counts what each account stores', async () => {
    const server = await open(startOnReleasedData(engine));
    const [before, after] = [releasedRows(), await dumpTables(server.queries)];
    for (const [table, rows] of Object.entries(before)) {
      expect(rows).not.toEqual([]);
      expect(after[table]).toEqual(
        expect.arrayContaining(rows.map(row => expect.objectContaining(row))),
      );
    }
    for (const { id } of before.logs) {
      const records = before.records.filter(({ logId }) => logId === id);
      expect(after.checkpoints).toContainEqual(
        expect.objectContaining({
          logId: id,
          recordCount: records.length,
          byteCount: Buffer.byteLength(records.map(({ body }) => body).join('')),
          deckCount: records.filter(({ key }) => key.startsWith('deck/')).length,
        }),
      );
    }
  });

  test('signs in with a passkey that it holds, and gives records of every kind', async () => {
    const server = await open(startOnReleasedData(engine));
    const { credentialId, rpId, userHandle, privateKey } = RELEASED.passkey;
    const key = { key: Buffer.from(privateKey, 'base64'), format: 'der', type: 'pkcs8' };
    const passkey = {
      id: toUrlSafe(credentialId),
      rpId,
      userHandle: toUrlSafe(userHandle),
      privateKey: createPrivateKey(key),
    };
    // The software authenticator does not count its signatures, as Chromium's did.
    await server.queries.updateTable('passkeys').set({ counter: 0 }).execute();
    const olena = await signIn(
      server,
      createAuthenticator(server.origin, { credentials: [passkey] }),
    );
    expect(olena.userId).toBe(RELEASED.olena.userId);
    expect(new Set((await olena.download()).map(({ kind }) => kind))).toEqual(
      new Set(['result', 'xp', 'attempt', 'deck', 'deckWord', 'card', 'savedWord', 'episode']),
    );
  });

  test('refreshes a session, and lets an edit replace one that is stamped in the future', async () => {
    const server = await open(startOnReleasedData(engine));
    const body = { refreshToken: RELEASED.taras.refreshToken };
    const { accessToken: token } = await bodyOf(server.request('POST', '/auth/refresh', { body }));
    const sync = records =>
      bodyOf(server.request('PUT', '/me/progress', { token, body: { records, cursor: null } }));
    const renamed = ['wrong-clock', 'largest-stamp'].map(id => deck('Today', server.now(), { id }));
    await sync(renamed);
    expect((await sync([])).records.filter(({ kind }) => kind === 'deck')).toEqual(renamed);
  });
});
