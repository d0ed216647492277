/** Runs asynchronous tasks one at a time, in the order in which they were added. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // A rejection goes to the caller and does not stop later tasks.
    this.lastTask = result.catch(() => {});
    return result;
  }
}
