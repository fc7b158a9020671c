import { sql, type Migration } from 'kysely';

import { required } from './parts';

/** Counts each account's bytes and decks, and keeps when each field of a profile last changed. */
export const countUsage: Migration = {
  async up(db) {
    for (const name of ['byteCount', 'deckCount']) {
      await db.schema
        .alterTable('checkpoints')
        .addColumn(name, 'bigint', column => required(column).defaultTo(0))
        .execute();
    }
    const ofLog = sql`from records where records."logId" = checkpoints."logId"`;
    // Only a log's last checkpoint is ever read for its counts.
    await sql`
      update checkpoints set
        "byteCount" = (select coalesce(sum(octet_length(body)), 0) ${ofLog}),
        "deckCount" = (select count(*) ${ofLog} and key like 'deck/%')
      where ("logId", seq) in (select "logId", max(seq) from checkpoints group by "logId")
    `.execute(db);
    await db.schema
      .alterTable('users')
      .addColumn('lastChanges', 'text', column => required(column).defaultTo('{}'))
      .execute();
  },
};
