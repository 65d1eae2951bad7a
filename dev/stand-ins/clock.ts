import type { Clock } from '@/device/device';

/** A clock's whole state: two clocks that are given the same setting tell the same time. */
export interface ClockSetting {
  /** The real time at which the clock read `simulatedMs`. */
  realMs: number;
  simulatedMs: number;
  /** Simulated seconds in each real one. At 0 the clock moves only when it is advanced. */
  speed: number;
}

export interface MovableClock extends Clock {
  advance(ms: number): void;
}

export class SimulatedClock implements MovableClock {
  setting: ClockSetting;

  constructor({ startAt = Date.now(), speed = 1 } = {}) {
    this.setting = { realMs: Date.now(), simulatedMs: startAt, speed };
  }

  now = (): number => {
    const { realMs, simulatedMs, speed } = this.setting;
    return Math.round(simulatedMs + (Date.now() - realMs) * speed);
  };

  advance(ms: number): void {
    this.setting = { ...this.setting, simulatedMs: this.setting.simulatedMs + ms };
  }

  setSpeed(speed: number): void {
    this.setting = { realMs: Date.now(), simulatedMs: this.now(), speed };
  }
}
