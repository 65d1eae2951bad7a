import type { Database } from './database';
import type { LocationTracker } from './location';
import type { Network } from './network';
import type { StepCounter } from './step-counter';
import type { KeyValueStore, SecretStore } from './storage';
import type { DeviceViews } from './views';

export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface Lifecycle {
  /** False while the screen is locked, another app is in front, or no screen was ever mounted. */
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Locale {
  /** The ISO 3166 region, which completes a phone number typed without a country code. */
  region(): string | null;
  /** The IANA time zone. */
  timeZone(): string;
}

export interface Links {
  /** The link that launched the app. */
  initialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Sharing {
  share(text: string): Promise<void>;
  copy(text: string): Promise<void>;
}

export interface Voice {
  /** Queues a sentence behind any that is being spoken. */
  say(sentence: string): void;
  vibrate(): void;
}

/** Everything that the app needs from a phone. An entry point builds one and hands it in. */
export interface Device {
  apiUrl: string;
  clock: Clock;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  location: LocationTracker;
  network: Network;
  preferences: KeyValueStore;
  secrets: SecretStore;
  sharing: Sharing;
  stepCounter: StepCounter;
  views: DeviceViews;
  voice: Voice;
  newUuid(): string;
  /** The same name always gives the same handle, which the location task and the screens share. */
  openDatabase(name: string): Database;
  deleteDatabase(name: string): void;
}
