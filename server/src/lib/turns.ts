/** Runs work that shares a key one at a time, in the order that it came. */
export class Turns {
  private readonly lastByKey = new Map<string, Promise<unknown>>();

  async take<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const turn = Promise.allSettled([this.lastByKey.get(key)]).then(work);
    this.lastByKey.set(key, turn);
    try {
      return await turn;
    } finally {
      if (this.lastByKey.get(key) === turn) this.lastByKey.delete(key);
    }
  }
}
