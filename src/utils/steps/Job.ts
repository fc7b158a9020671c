/** Long work, written as a generator that pauses wherever it may be left for later. */
export type Steps<Result> = Generator<void, Result>;

/** What long work waits for before each slice. */
export type Pause = () => Promise<void>;

export const nextTurn: Pause = () => new Promise(resume => setTimeout(resume, 0));

/** Half a frame, which leaves the other half for drawing. */
const SLICE_MS = 8;

/** Does such work a step at a time, in slices of time, or all that is left of it at once. */
export class Job<Result> {
  private last?: IteratorResult<void, Result>;
  private slicing?: Promise<Result>;

  constructor(private readonly steps: Steps<Result>) {}

  /** Undefined until the last step has been taken. */
  get result(): Result | undefined {
    return this.last?.done ? this.last.value : undefined;
  }

  /** Takes one step, and says whether there are more. */
  advance(): boolean {
    if (!this.last?.done) this.last = this.steps.next();
    return !this.last.done;
  }

  finish(): Result {
    while (!this.last?.done) this.advance();
    return this.last.value;
  }

  /** Finishes in the background: the screen can draw and take a touch between any two slices. */
  finishInSlices(pause = nextTurn): Promise<Result> {
    return (this.slicing ??= this.slice(pause));
  }

  /** The same, but the first slice does not wait, so a short job costs no turn. */
  async finishSoon(): Promise<Result> {
    this.takeSlice();
    return this.finishInSlices();
  }

  private takeSlice(): void {
    const start = Date.now();
    while (this.advance() && Math.abs(Date.now() - start) < SLICE_MS);
  }

  private async slice(pause: Pause): Promise<Result> {
    while (!this.last?.done) {
      await pause();
      this.takeSlice();
    }
    return this.last.value;
  }
}

/** Gives one job for each source, and keeps it and its result for as long as that source lives. */
export function jobForEach<Source extends object, Result>(
  stepsFor: (source: Source) => Steps<Result>,
): (source: Source) => Job<Result> {
  const jobs = new WeakMap<Source, Job<Result>>();
  return source => {
    const job = jobs.get(source) ?? new Job(stepsFor(source));
    jobs.set(source, job);
    return job;
  };
}
