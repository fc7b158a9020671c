import { Ledger } from '../../../src/store/ledger/Ledger';

class PowerCut extends Error {}

/** The app's own ledger, on a disk that can lose power just before or just after a write. */
export class SimulatedDevice {
  clockError = 0;
  /** Every record that was on the disk after a change of its own. */
  written = [];
  readonly disk = new Map();
  private cut;
  private isCommitting = false;

  constructor(
    private readonly user,
    private readonly trueTime,
  ) {
    this.boot();
  }

  /** `when` is `before` or `after` the next write. */
  cutPower(when) {
    this.cut = when;
  }

  commit(makeRecords) {
    this.isCommitting = true;
    return this.surviving(() => this.ledger.commit(makeRecords));
  }

  /** One request and its reply. `meanwhile` happens between them, and may lose the reply. */
  async exchange(limit, meanwhile = async () => true) {
    const request = await this.ledger.outgoing(limit);
    const reply = await this.user.sync(request.records, request.cursor);
    if (!(await meanwhile(request))) return undefined;
    const update = await this.surviving(() => this.ledger.settle(request.records, reply));
    return update && { ...update, more: reply.more };
  }

  async syncFully() {
    this.cut = undefined;
    for (;;) {
      const { pending, more } = await this.exchange(500);
      if (pending === 0 && !more) return;
    }
  }

  records() {
    const shards = [...this.disk].filter(([key]) => !key.endsWith('/head'));
    return shards.flatMap(([, text]) => JSON.parse(text).map(({ record }) => record));
  }

  private async surviving(task) {
    try {
      return await task();
    } catch (error) {
      if (!(error instanceof PowerCut)) throw error;
      this.boot();
      return undefined;
    } finally {
      this.isCommitting = false;
    }
  }

  private boot() {
    const storage = {
      getMany: async keys => Object.fromEntries(keys.map(key => [key, this.disk.get(key) ?? null])),
      setMany: async entries => {
        const { cut } = this;
        this.cut = undefined;
        if (cut !== 'before') {
          for (const [key, text] of Object.entries(entries)) this.disk.set(key, text);
          if (this.isCommitting) this.written.push(...this.records());
        }
        if (cut) throw new PowerCut();
      },
      getAllKeys: async () => [...this.disk.keys()],
    };
    const now = () => this.trueTime() + this.clockError;
    this.ledger = new Ledger(this.user.userId, {
      storage,
      now,
      exclusive: (_name, task) => task(),
    });
  }
}
