import { isEdit, MAX_STAMP_TIME, type ProgressRecord, type Stamp } from './records';

/** How far ahead of the server's clock a stamp may be, and still be believed. */
export const CLOCK_TOLERANCE_MS = 60_000;

/** What a device learned about time from its last sync. */
export interface LastSync {
  serverTime: number;
  deviceTime: number;
  /** The latest believable stamp that the device knows the server to hold. */
  newestStamp: number;
}

const inRange = (time: number) => Math.min(Math.max(Math.floor(time), 0), MAX_STAMP_TIME);

/** Positive if `a` is the later stamp. */
export const compareStamps = (a: Stamp, b: Stamp): number =>
  a.time - b.time ||
  (a.tick ?? 0) - (b.tick ?? 0) ||
  Number(a.device > b.device) - Number(a.device < b.device);

/**
 * The stamp of an edit that replaces one version of a record. If the clock is behind that version,
 * the clock's reading goes into `tick`, so two such edits still keep their order.
 */
export function stampAfter(replaced: Stamp | undefined, now: number, device: string): Stamp {
  const time = inRange(now);
  if (!replaced || time > replaced.time) return { time, device };
  return { time: replaced.time, tick: inRange(Math.max(time, (replaced.tick ?? 0) + 1)), device };
}

/**
 * The device's best guess at the server's time. Its clock may be as wrong as at the last sync, or
 * may have been set right since, so this takes the earlier of the two that is not before that sync.
 */
export function estimateTime(deviceTime: number, lastSync: LastSync | undefined): number {
  if (!lastSync) return deviceTime;
  const guesses = [deviceTime, deviceTime + lastSync.serverTime - lastSync.deviceTime];
  const possible = guesses.filter(time => time >= lastSync.serverTime);
  return possible.length > 0 ? Math.min(...possible) : deviceTime;
}

export const isFuture = (time: number, serverTime: number): boolean =>
  time > serverTime + CLOCK_TOLERANCE_MS;

export const isFromFuture = (record: ProgressRecord, serverTime: number): boolean =>
  isEdit(record) && isFuture(record.stamp.time, serverTime);

/**
 * Nobody knows when an edit that the server holds under a future stamp was made. It is put before
 * every believable edit, and keeps its order among others like it.
 */
export function discountFuture(record: ProgressRecord, serverTime: number): ProgressRecord {
  if (!isEdit(record) || !isFromFuture(record, serverTime)) return record;
  const { time, device } = record.stamp;
  return { ...record, stamp: { time: 0, tick: time, device } };
}

/**
 * A believable stamp, later than `after`, for an edit that this device stamped in the future. If
 * nothing tells when the edit was made, it counts as made at the last sync.
 */
export function correctStamp(
  { time, tick = time, device }: Stamp,
  now: Omit<LastSync, 'newestStamp'>,
  lastSync: LastSync | undefined,
  after: number,
): Stamp {
  const estimate = estimateTime(now.deviceTime, lastSync);
  let madeAt = lastSync?.serverTime ?? now.serverTime;
  // The clock was right, and only the replaced version was in the future.
  if (!isFuture(tick, now.serverTime)) madeAt = tick;
  // The clock is still ahead, so it tells how long ago the edit was made.
  else if (tick <= estimate) madeAt = now.serverTime - (estimate - tick);

  const floor = { time: Math.min(after + 1, now.serverTime + CLOCK_TOLERANCE_MS), device };
  return stampAfter(floor, Math.min(madeAt, now.serverTime), device);
}
