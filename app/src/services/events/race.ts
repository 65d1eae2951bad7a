import { instantAtDistance, judgeAttempt, unrankedReasonOf } from '@wayfellow/core';
import type { EventVerdict, Measurement } from '@wayfellow/core';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import { i18n } from '@/locales/i18n';
import type { Cues } from '../cues.service';
import type { Recorder } from '../recorder/recorder.service';
import type { RecordingProgress } from '../recorder/recording';
import type { EnteredEvents } from './entered-events';

type Outset = Pick<RecordingProgress, 'type' | 'startedAt'>;

/** In whole metres, as a result is judged, and zero only once the distance is covered. */
export function metresToGo(event: EventView, coveredM: number): number {
  return Math.max(0, Math.floor(event.distanceM) - Math.floor(coveredM));
}

/** Whether the recording would count if it reached the distance at this moment. */
export function canStillCount(event: EventView, { type, startedAt }: Outset, now: number): boolean {
  const attempt = { type, startedAt, unrankedReason: null, reachedAt: now, syncedAt: now };
  return judgeAttempt(event, attempt).missReason === null;
}

/** What the server would say of the recording if it synced now. */
export function judgeRecording(
  event: EventView,
  { type, startedAt }: Outset,
  measurement: Measurement,
  now: number,
): EventVerdict {
  return judgeAttempt(event, {
    type,
    startedAt,
    unrankedReason: unrankedReasonOf(type, measurement),
    reachedAt: instantAtDistance(measurement, event.distanceM),
    syncedAt: now,
  });
}

/** A virtual race has no finish line to see, and the phone may be in a pocket. */
export function cueTheLine(recorder: Recorder, entered: EnteredEvents, cues: Cues): void {
  let wasShort = false;

  function onProgress({ eventId, distanceM }: RecordingProgress): void {
    const event = entered.find(eventId);
    if (!event) return;

    const isShort = metresToGo(event, distanceM) > 0;
    if (wasShort && !isShort) cues.give(i18n.t('events:record.line', { name: event.name }));
    wasShort = isShort;
  }

  // The batch that crosses the line may be the first after a relaunch.
  const { recording } = recorder.store.getState();
  if (recording) onProgress(recording);
  recorder.onProgress(onProgress);
}
