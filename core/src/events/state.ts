import { millisecondsInHour } from 'date-fns/constants';

/** How long after the live window a late sync still counts. */
export const PROVISIONAL_MS = 24 * millisecondsInHour;

export const EVENT_STATES = ['draft', 'open', 'live', 'finished', 'cancelled'] as const;
export type EventState = (typeof EVENT_STATES)[number];

/** ISO 8601 instants, as the API gives them. */
export interface LiveWindow {
  liveStart: string;
  liveEnd: string;
}

/** The clock alone moves a published event on, so a phone can follow it offline. */
export function publishedStateAt(window: LiveWindow, now: number): EventState {
  if (now < Date.parse(window.liveStart)) return 'open';
  return now < Date.parse(window.liveEnd) ? 'live' : 'finished';
}

/** Brings the state that the server last gave up to date. */
export function eventStateAt(event: LiveWindow & { state: EventState }, now: number): EventState {
  const { state } = event;
  return state === 'draft' || state === 'cancelled' ? state : publishedStateAt(event, now);
}

/** When results stop being provisional, in epoch milliseconds. */
export function resultsFinalAt({ liveEnd }: LiveWindow): number {
  return Date.parse(liveEnd) + PROVISIONAL_MS;
}
