import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { tokenSecret } from '../secrets';
import type { Identity } from './Identity';
import { PasskeyCeremonies } from './PasskeyCeremonies';
import { RecoveryKeys } from './RecoveryKeys';
import { RotatingSessions } from './RotatingSessions';
import { Tokens } from './Tokens';

export const passkeyIdentity = async (context: Context): Promise<Identity> => ({
  ceremonies: new PasskeyCeremonies(context),
  keys: new RecoveryKeys(context, randomUUID),
  sessions: new RotatingSessions(context, new Tokens(await tokenSecret(context))),
});

export async function forgetExpired({ db, now }: Context): Promise<void> {
  for (const table of ['ceremonies', 'sessions'] as const) {
    await db.queries.deleteFrom(table).where('expiresAt', '<=', now()).execute();
  }
}
