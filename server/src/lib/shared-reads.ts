import { Turns } from './turns';

/** Callers who want the same thing at once share one read. It starts after they ask, so it is fresh. */
export class SharedReads<Result> {
  private readonly turns = new Turns();
  private readonly waitingByKey = new Map<string, Promise<Result>>();

  get(key: string, read: () => Promise<Result>): Promise<Result> {
    const waiting = this.waitingByKey.get(key);
    if (waiting) return waiting;

    const next = this.turns.take(key, () => {
      this.waitingByKey.delete(key);
      return read();
    });
    this.waitingByKey.set(key, next);
    return next;
  }
}
