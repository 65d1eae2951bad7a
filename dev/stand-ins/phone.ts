import type { Fix } from '@wayfellow/core';
import type { SqlJsStatic } from 'sql.js';
import type { Device } from '@/device/device';
import type { FixHandler } from '@/device/location';
import type { MovableClock } from './clock';
import { simulateDevice } from './device';
import { fixAt } from './location';
import { SimulatedNetwork, type Transport } from './network';
import { loadSqlite } from './sqlite';
import { AppProcess, createPhoneStore, type PhoneState, type PhoneStore } from './state';
import { type Disk, EMPTY_DISK, SimulatedStorage } from './storage';

export interface PhoneOptions extends Transport, Pick<Device, 'apiUrl' | 'views'> {
  clock: MovableClock;
  state?: Partial<PhoneState>;
  disk?: Disk;
}

interface Stretch {
  distanceM: number;
  seconds: number;
}

interface PhoneApp {
  onFixes: FixHandler;
  /** Stops its timers, which a real kill would do for it. */
  close(): void;
}

interface Running {
  app: PhoneApp;
  process: AppProcess;
  network: SimulatedNetwork;
  storage: SimulatedStorage;
  linkListeners: Set<(url: string) => void>;
}

/** Android holds fixes back while the app is out of sight. */
const LOCKED_BATCH_SIZE = 5;

/** A phone for the preview, the tests and the benchmarks. Its switches are in `state`. */
export class SimulatedPhone {
  readonly clock: MovableClock;
  readonly store: PhoneStore;
  private disk: Disk;
  private running: Running | null = null;

  static async create(options: PhoneOptions): Promise<SimulatedPhone> {
    return new SimulatedPhone(options, await loadSqlite());
  }

  private constructor(
    private readonly options: PhoneOptions,
    private readonly sqlite: SqlJsStatic,
  ) {
    this.clock = options.clock;
    this.store = createPhoneStore(options.state ?? {});
    this.disk = options.disk ?? EMPTY_DISK;
  }

  get state(): PhoneState {
    return this.store.getState();
  }

  set(change: Partial<PhoneState>): void {
    this.store.setState(change);
  }

  /** Starts a new process, killing any that runs. On a locked phone, that is a headless launch. */
  launch<App extends PhoneApp>(
    createApp: (device: Device) => App,
    launchUrl: string | null = null,
  ): App {
    this.kill();
    const { apiUrl, clock, views } = this.options;
    const process = new AppProcess(this.store);
    const parts = {
      process,
      network: new SimulatedNetwork(process, this.options),
      storage: new SimulatedStorage(this.sqlite, this.store, this.disk),
      linkListeners: new Set<(url: string) => void>(),
    };
    const app = createApp(simulateDevice({ ...parts, apiUrl, clock, views, launchUrl }));
    this.running = { ...parts, app };
    return app;
  }

  /** Ends the process without warning. Only what it had stored is left. */
  kill(): void {
    if (!this.running) return;
    this.disk = this.readDisk();
    this.running.process.isAlive = false;
    this.running.network.cutSockets();
    this.running.app.close();
    this.running = null;
  }

  readDisk(): Disk {
    return this.running?.storage.toDisk() ?? this.disk;
  }

  /** Opens a link in the running app. `launch` takes one that starts it. */
  openLink(url: string): void {
    this.running?.linkListeners.forEach((listener) => listener(url));
  }

  /** Hands one batch to the location task, if it runs. */
  deliver(fixes: Fix[]): void {
    if (this.state.isTracking && fixes.length > 0) this.running?.app.onFixes(fixes);
  }

  /**
   * Covers a stretch of the course at a steady speed, taking the clock along. There is a fix at
   * its start and one each second, and all are delivered before this returns.
   */
  travel({ distanceM, seconds }: Stretch, startAt = this.clock.now()): void {
    const startM = this.state.travelledM;
    const batchSize = this.state.isLocked ? LOCKED_BATCH_SIZE : 1;
    const batch: Fix[] = [];

    for (let tick = 0; tick <= Math.ceil(seconds); tick++) {
      const elapsed = Math.min(tick, seconds);
      const t = startAt + Math.round(elapsed * 1000);
      this.clock.advance(Math.max(0, t - this.clock.now()));
      this.set({ travelledM: startM + (distanceM * elapsed) / seconds });

      const fix = fixAt(this.state, t);
      if (fix) batch.push(fix);
      if (batch.length === batchSize) this.deliver(batch.splice(0));
    }
    this.deliver(batch);
  }
}
