import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '@/device/device';
import type { LocationAccess } from '@/device/location';
import type { CourseName } from './courses';
import { FIRST_STEP_STATE, type StepState } from './step-counter';

/** All that is true of the phone, apart from its storage. It is plain data, and outlives the app. */
export interface PhoneState extends StepState {
  isLocked: boolean;
  isOnline: boolean;
  /** False between a restart and the first unlock, when the keychain refuses every call. */
  isKeychainOpen: boolean;
  region: string | null;
  timeZone: string;

  locationAccess: LocationAccess;
  /** The most that the user allows when the system asks them. */
  locationAnswer: 'always' | 'whileInUse' | 'approximate' | 'denied';
  /** Whether the location task is registered. */
  isTracking: boolean;
  course: CourseName;
  /** How far along the course the phone is. */
  travelledM: number;
  /** Null where no signal reaches, as in a tunnel. */
  gpsAccuracyM: number | null;

  spoken: string[];
  shared: string[];
  copied: string[];
  openedUrls: string[];
  settingsOpenings: number;
  vibrations: number;
}

export type PhoneStore = StoreApi<PhoneState>;

export function createPhoneStore(initial: Partial<PhoneState>): PhoneStore {
  return createStore<PhoneState>(() => ({
    isLocked: false,
    isOnline: true,
    isKeychainOpen: true,
    region: 'GB',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    locationAccess: 'always',
    locationAnswer: 'always',
    isTracking: false,
    course: 'park',
    travelledM: 0,
    gpsAccuracyM: 5,
    spoken: [],
    shared: [],
    copied: [],
    openedUrls: [],
    settingsOpenings: 0,
    vibrations: 0,
    ...FIRST_STEP_STATE,
    ...initial,
  }));
}

/** One run of the app, from its launch until it is killed. */
export class AppProcess {
  isAlive = true;

  constructor(readonly phone: PhoneStore) {}

  /** Tells of each change to one of the phone's switches, for as long as the process lives. */
  watch(key: 'isLocked' | 'isOnline', listener: (value: boolean) => void): Unsubscribe {
    return this.phone.subscribe((state, previous) => {
      if (this.isAlive && state[key] !== previous[key]) listener(state[key]);
    });
  }
}
