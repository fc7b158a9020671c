import type { Generated, Kysely } from 'kysely';

import type { DailyGoal } from '../../src/utils/contract/account';
import type { Goal } from '../../src/utils/course/goal';

/** Instants are Unix milliseconds, dates are `yyyy-MM-dd`. Every `userId` goes when its user does. */
export interface Tables {
  /** The server's own values: the token secret, and which course it serves. */
  secrets: { name: string; value: string };
  users: {
    id: string;
    goal: Goal;
    dailyGoalXp: DailyGoal;
    reminderTime: string | null;
    timezone: string;
    createdAt: number;
    nextReminderAt: number | null;
    remindedOn: string | null;
    /** JSON: when each field of the profile last changed, and on which device. */
    lastChanges: string;
  };
  passkeys: { id: string; userId: string; publicKey: string; counter: number };
  /** A `shown` key works beside the `kept` one, and replaces it once the learner has saved it. */
  recoveryKeys: { hash: string; userId: string; state: 'shown' | 'kept' };
  /** The hash of each deleted account's id, so that its other devices can be told to erase it. */
  deletedAccounts: { hash: string };
  ceremonies: {
    id: string;
    purpose: 'create' | 'signIn' | 'add' | 'createWithKey';
    challenge: string;
    /** Who the passkey or key is for, who may not have an account yet. */
    ownerId: string | null;
    expiresAt: number;
  };
  sessions: { id: string; userId: string; generation: number; expiresAt: number };
  /** A user has one from their first record on. Its records and checkpoints go when it does. */
  logs: { id: Generated<number>; userId: string };
  /** The merged progress records, each numbered by the user's sequence when it last changed. */
  records: { logId: number; key: string; seq: number; body: string };
  /** A row for each write of records: where it left the sequence, a random tag, and the log's size. */
  checkpoints: {
    logId: number;
    seq: number;
    tag: string;
    recordCount: number;
    byteCount: number;
    deckCount: number;
  };
  pushDevices: {
    sessionId: string;
    userId: string;
    tokenHash: string;
    token: string;
    /** A reminder that waits to be sent: when to try, for which date, and after how many failures. */
    sendAt: number | null;
    sendFor: string | null;
    failures: number;
  };
  /** Problems with exercises. `body` is the report as JSON. */
  reports: { userId: string; id: string; receivedAt: number; body: string };
}

export type Queries = Kysely<Tables>;

export interface Database {
  queries: Queries;
  /** Runs a transaction that no other transaction of this user overlaps, on any instance. */
  forUser<Result>(userId: string, task: (queries: Queries) => Promise<Result>): Promise<Result>;
  /** `forUser` for a task that deletes the user, after which their rows must not stay readable. */
  eraseUser(userId: string, task: (queries: Queries) => Promise<void>): Promise<void>;
  /** Finishes what `eraseUser` had to leave for later. */
  scrub(): Promise<void>;
}
