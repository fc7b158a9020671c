import type Sqlite from 'better-sqlite3';

/** Values of the file's `user_version`, which outlasts a crash. A file starts at 0. */
const MAY_HOLD_REMAINS = 0;
const CLEAN = 1;

/** A rewrite holds up every request, so the server rests this many times as long after one. */
const REST_FACTOR = 50;
/** How much rest may be put off, which lets a small database be rewritten at every deletion. */
const REST_CREDIT_MS = 60_000;

/**
 * Removes what deleted rows leave in an SQLite file and its log. `secure_delete` is not enough:
 * it misses the copies that stay behind when SQLite moves rows between pages.
 */
export class Scrubber {
  private restedAt = -Infinity;

  constructor(private readonly file: Sqlite.Database) {}

  /** Call this inside the transaction that deletes. */
  noteDeletion(): void {
    this.file.pragma(`user_version = ${MAY_HOLD_REMAINS}`);
  }

  /** Call this outside any transaction. Work that cannot be done now is left for the next call. */
  scrub(): void {
    if (this.file.pragma('user_version', { simple: true }) === CLEAN) return;
    if (!this.emptyLog() || this.restedAt > performance.now() + REST_CREDIT_MS) return;

    const start = performance.now();
    try {
      // The copy is as large as the database, which memory may not be.
      this.withPragma('temp_store', 'FILE', () => this.file.exec('vacuum'));
      if (this.emptyLog()) this.file.pragma(`user_version = ${CLEAN}`);
    } finally {
      this.restedAt = Math.max(this.restedAt, start) + (performance.now() - start) * REST_FACTOR;
    }
  }

  /** False while another program, such as a backup, is reading the log. */
  private emptyLog(): boolean {
    const checkpoint = () => this.file.pragma('wal_checkpoint(truncate)', { simple: true });
    const isBusy = this.withPragma('busy_timeout', '0', checkpoint);
    return !isBusy;
  }

  private withPragma<Result>(name: string, value: string, task: () => Result): Result {
    const usual = this.file.pragma(name, { simple: true });
    this.file.pragma(`${name} = ${value}`);
    try {
      return task();
    } finally {
      this.file.pragma(`${name} = ${usual}`);
    }
  }
}
