/** Runs storage work one piece at a time, so that an older write never lands after a newer one. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  run<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(work);
    this.tail = result.catch(() => {});
    return result;
  }

  /** Resolves once everything given so far has ended, well or not. */
  drained(): Promise<void> {
    return this.run(async () => {});
  }
}
