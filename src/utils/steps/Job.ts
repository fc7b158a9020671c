/** Long work, written as a generator that pauses wherever it may be left for later. */
export type Steps<Result> = Generator<void, Result>;

/** Does such work a step at a time, or all that is left of it at once. */
export class Job<Result> {
  private last?: IteratorResult<void, Result>;

  constructor(private readonly steps: Steps<Result>) {}

  /** Takes one step, and says whether there are more. */
  advance(): boolean {
    if (!this.last?.done) this.last = this.steps.next();
    return !this.last.done;
  }

  finish(): Result {
    while (!this.last?.done) this.advance();
    return this.last.value;
  }
}
