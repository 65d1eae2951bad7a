import { createStore } from 'zustand/vanilla';
import type { SentCode } from '../sent-code';
import type { ClockChange, DeskState } from '../server/desk';
import { type MovableClock, SimulatedClock } from '../stand-ins/clock';

const POLL_MS = 500;

interface DeskView {
  codes: SentCode[];
  speed: number;
  isReachable: boolean;
}

/** Follows the sign-in codes that the dev server has sent, and tells the time by its clock. */
export class DeskClient implements MovableClock {
  readonly store = createStore<DeskView>(() => ({ codes: [], speed: 1, isReachable: true }));
  private readonly serverClock = new SimulatedClock();
  private latestMs = 0;

  constructor(private readonly url: string) {}

  /** News of the server's clock comes a little late. This one waits for it, and never goes back. */
  now = (): number => {
    this.latestMs = Math.max(this.latestMs, this.serverClock.now());
    return this.latestMs;
  };

  /** Moves this tab's time alone. `changeClock` brings the server along. */
  advance(ms: number): void {
    this.latestMs += ms;
  }

  async follow(): Promise<void> {
    await this.ask('/state').catch(() => this.store.setState({ isReachable: false }));
    setTimeout(() => void this.follow(), POLL_MS);
  }

  changeClock(change: ClockChange): Promise<void> {
    return this.ask('/clock', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(change),
      // Lets it finish after the tab has closed.
      keepalive: true,
    });
  }

  private async ask(path: string, init?: RequestInit): Promise<void> {
    const response = await fetch(this.url + path, init);
    const { clock, codes }: DeskState = await response.json();
    this.serverClock.setting = clock;
    this.store.setState({ codes, speed: clock.speed, isReachable: true });
  }
}
