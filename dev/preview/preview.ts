import { localDateOf } from '@wayfellow/core';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { PointGrid } from '@/components/PointGrid';
import { TrackSketch } from '@/components/TrackSketch';
import { createWayfellow, type Wayfellow } from '@/services/wayfellow';
import { SimulatedPhone } from '../stand-ins/phone';
import { BrowserDateInput } from './BrowserDateInput';
import { DeskClient } from './desk-client';
import { forgetPhone, loadPhone, savePhone } from './saved-phone';
import { resizeScreen, type ScreenName } from './screens';

export interface PreviewChoices {
  isMoving: boolean;
  secondsPerKm: number;
  screen: ScreenName;
}

interface PreviewState {
  choices: PreviewChoices;
  /** Null while the app is killed. */
  wayfellow: Wayfellow | null;
  launchCount: number;
  now: number;
}

export interface PreviewProps {
  preview: Preview;
}

const FIRST_CHOICES: PreviewChoices = { isMoving: true, secondsPerKm: 300, screen: 'regular' };
const TICK_MS = 250;

/** The simulated phone in this tab, the app on it, and the person who carries it. */
export class Preview {
  readonly store: StoreApi<PreviewState>;
  private travelledUntil: number;

  static async open(): Promise<Preview> {
    const desk = new DeskClient(z.url().parse(process.env.EXPO_PUBLIC_DESK_URL));
    await desk.follow();
    const { choices, ...saved } = loadPhone();
    const phone = await SimulatedPhone.create({
      apiUrl: z.url().parse(process.env.EXPO_PUBLIC_API_URL),
      clock: desk,
      fetch,
      WebSocket,
      views: { TrackMap: TrackSketch, PointPicker: PointGrid, DateInput: BrowserDateInput },
      state: { locationAccess: 'unasked', stepsByDate: { [localDateOf(desk.now())]: 5240 } },
      ...saved,
    });
    return new Preview(phone, desk, { ...FIRST_CHOICES, ...choices });
  }

  private constructor(
    readonly phone: SimulatedPhone,
    readonly desk: DeskClient,
    choices: PreviewChoices,
  ) {
    const now = this.desk.now();
    this.travelledUntil = now;
    this.store = createStore<PreviewState>(() => ({
      choices,
      wayfellow: null,
      launchCount: 0,
      now,
    }));
    resizeScreen(choices.screen);
    this.launch();
    setInterval(() => this.keepUpWithClock(), TICK_MS);
    window.addEventListener('pagehide', this.putAway);
  }

  choose(change: Partial<PreviewChoices>): void {
    const choices = { ...this.store.getState().choices, ...change };
    this.store.setState({ choices });
    resizeScreen(choices.screen);
  }

  launch(url: string | null = null): void {
    const wayfellow = this.phone.launch(createWayfellow, url);
    this.store.setState(({ launchCount }) => ({ wayfellow, launchCount: launchCount + 1 }));
  }

  kill(): void {
    this.phone.kill();
    this.store.setState({ wayfellow: null });
  }

  openLink(url: string): void {
    if (this.store.getState().wayfellow) this.phone.openLink(url);
    else this.launch(url);
  }

  reinstall(): void {
    window.removeEventListener('pagehide', this.putAway);
    forgetPhone();
    window.location.reload();
  }

  /** Covers a distance at the chosen pace in an instant, and moves the server's clock to match. */
  async cover(distanceM: number): Promise<void> {
    this.keepUpWithClock();
    this.travel(distanceM, (distanceM / 1000) * this.store.getState().choices.secondsPerKm);
    await this.desk.changeClock({ moveTo: this.desk.now() });
  }

  private keepUpWithClock(): void {
    const now = this.desk.now();
    const seconds = Math.floor((now - this.travelledUntil) / 1000);
    const { isMoving, secondsPerKm } = this.store.getState().choices;
    if (seconds > 0) this.travel(isMoving ? (seconds / secondsPerKm) * 1000 : 0, seconds);
    this.store.setState({ now });
  }

  private travel(distanceM: number, seconds: number): void {
    const startAt = this.travelledUntil;
    this.travelledUntil += Math.round(seconds * 1000);
    this.phone.travel({ distanceM, seconds }, startAt);
  }

  private readonly putAway = (): void => {
    const { choices } = this.store.getState();
    savePhone({ state: this.phone.state, disk: this.phone.readDisk(), choices });
    // Or the server's clock would race on with nobody watching.
    if (this.desk.store.getState().speed !== 1) void this.desk.changeClock({ speed: 1 });
  };
}
