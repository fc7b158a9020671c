import type { ProfileChange, ProfileRequest, UserProfile } from '../../src/utils/contract/account';
import type { Context } from '../context';
import type { Queries, Tables } from '../db/schema';
import { HttpError, signedOut } from '../http/HttpError';
import { isTimezone, nextReminderAfter } from '../reminders/schedule';

type User = Tables['users'];

/** When each field of a profile was last changed, and by which device. */
type LastChanges = Record<string, { time: number; device?: string }>;

export const findUser = (queries: Queries, userId: string): Promise<User | undefined> =>
  queries.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();

function toProfile(user: User | undefined): UserProfile {
  if (!user) throw signedOut();
  const { nextReminderAt, remindedOn, createdAt, lastChanges, ...profile } = user;
  const changes = Object.entries(JSON.parse(lastChanges) as LastChanges);
  return {
    ...profile,
    createdAt: new Date(createdAt).toISOString(),
    changedAt: Object.fromEntries(changes.map(([field, { time }]) => [field, time])),
  };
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
    lastChanges: '{}',
  };
  return withChange(user, { ...profile, timezone }, now);
}

/**
 * The fields of a request that were changed later than the stored ones. A device reports how long a
 * change has waited, which a wrong clock does not affect. A change always beats a value that its
 * device had seen or set, and beats nothing else if the clock was set back meanwhile.
 */
function laterChanges(request: ProfileRequest, stored: LastChanges, now: number) {
  const { waited, ...fields } = request;
  const lastChanges = { ...stored };
  const change: ProfileChange = {};
  for (const [field, value] of Object.entries(fields)) {
    const last = stored[field] ?? { time: 0 };
    const { ms, replaces, device } = waited?.[field] ?? { ms: 0, replaces: last.time };
    const madeAt = ms >= 0 ? now - ms : 0;
    const isKnownToDevice = replaces === last.time || (device && device === last.device);
    if (!isKnownToDevice && madeAt < last.time) continue;
    Object.assign(change, { [field]: value });
    lastChanges[field] = { time: Math.max(madeAt, last.time + 1), device };
  }
  return { change, lastChanges };
}

export const readProfile = async ({ db }: Context, userId: string): Promise<UserProfile> =>
  toProfile(await findUser(db.queries, userId));

export async function changeProfile({ db, now }: Context, userId: string, request: ProfileRequest) {
  if (request.timezone !== undefined && !isTimezone(request.timezone)) {
    throw new HttpError(400, 'timezone: Expected the name of a time zone, such as Europe/Kyiv');
  }
  return db.forUser(userId, async queries => {
    const user = await findUser(queries, userId);
    if (!user) throw signedOut();
    const { change, lastChanges } = laterChanges(request, JSON.parse(user.lastChanges), now());
    const changed = {
      ...withChange(user, change, now()),
      lastChanges: JSON.stringify(lastChanges),
    };
    await queries.updateTable('users').set(changed).where('id', '=', userId).execute();
    return toProfile(changed);
  });
}
