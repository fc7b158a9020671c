import type { ProfileChange, UserProfile } from '../../src/utils/contract/account';
import type { Context } from '../context';
import type { Queries, Tables } from '../db/schema';
import { HttpError, signedOut } from '../http/HttpError';
import { isTimezone, nextReminderAfter } from '../reminders/schedule';

type User = Tables['users'];

export const findUser = (queries: Queries, userId: string): Promise<User | undefined> =>
  queries.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();

function toProfile(user: User | undefined): UserProfile {
  if (!user) throw signedOut();
  const { nextReminderAt, remindedOn, createdAt, ...profile } = user;
  return { ...profile, createdAt: new Date(createdAt).toISOString() };
}

/** The reminder moves only with its time or zone, so saving the same again cannot skip a due one. */
function withChange(user: User, change: ProfileChange, now: number): User {
  const changed = { ...user, ...change };
  const isMoved = changed.reminderTime !== user.reminderTime || changed.timezone !== user.timezone;
  return isMoved ? { ...changed, nextReminderAt: nextReminderAfter(now, changed) } : changed;
}

/** By now the device has made its passkey, so a zone that is not known here must not stop it. */
export function newUser(id: string, now: number, profile: ProfileChange = {}): User {
  const timezone = profile.timezone && isTimezone(profile.timezone) ? profile.timezone : 'UTC';
  const user: User = {
    id,
    goal: 'other',
    dailyGoalXp: 20,
    reminderTime: null,
    timezone,
    createdAt: now,
    nextReminderAt: null,
    remindedOn: null,
  };
  return withChange(user, { ...profile, timezone }, now);
}

export const readProfile = async ({ db }: Context, userId: string): Promise<UserProfile> =>
  toProfile(await findUser(db.queries, userId));

export async function changeProfile({ db, now }: Context, userId: string, change: ProfileChange) {
  if (change.timezone !== undefined && !isTimezone(change.timezone)) {
    throw new HttpError(400, 'timezone: Expected the name of a time zone, such as Europe/Kyiv');
  }
  return db.forUser(userId, async queries => {
    const user = await findUser(queries, userId);
    if (!user) throw signedOut();
    const changed = withChange(user, change, now());
    await queries.updateTable('users').set(changed).where('id', '=', userId).execute();
    return toProfile(changed);
  });
}
