import {
  addLocalDays,
  decodeSegments,
  isLongEnough,
  MAX_SESSION_MS,
  type Measurement,
  measureTrack,
  MIN_SESSION_M,
  MIN_SESSION_SECONDS,
} from '@wayfellow/core';
import { millisecondsInDay } from 'date-fns/constants';
import { Refusal } from '../lib/refusal';
import type { SessionUpload } from '../schemas/session.schema';

/** Measures an upload as the phone did, and refuses one that no phone could have recorded. */
export function measureUpload(upload: SessionUpload, now: number): Measurement {
  const startMs = upload.startedAt.getTime();
  const elapsedMs = upload.endedAt.getTime() - startMs;
  if (elapsedMs < 0) throw impossibleTime('A session must end after it starts.');
  if (elapsedMs > MAX_SESSION_MS) throw impossibleTime('A session lasts 12 hours at most.');
  if (startMs > now + millisecondsInDay) {
    throw impossibleTime("The session starts in the future. Check the phone's date and time.");
  }
  if (!isDateSomewhere(upload.localDate, upload.startedAt)) {
    throw impossibleTime("The session's date doesn't match its start.");
  }

  const segments = decodeSegments(upload.segments, startMs);
  if (segments.some((segment) => segment.some((fix) => fix.t > startMs + elapsedMs))) {
    throw impossibleTime("The track goes on after the session's end.");
  }

  const measurement = measureTrack(upload.type, segments);
  // Only the phone knows how long it was paused, so here all of the time counts.
  if (!isLongEnough({ unpausedSeconds: elapsedMs / 1000, distanceM: measurement.distanceM })) {
    const message = `A session needs at least ${MIN_SESSION_SECONDS} seconds and ${MIN_SESSION_M} metres.`;
    throw new Refusal(422, 'too_short', message);
  }
  return measurement;
}

/** No time zone is more than a day from UTC. */
function isDateSomewhere(localDate: string, instant: Date): boolean {
  const utcDate = instant.toISOString().slice(0, 10);
  return localDate >= addLocalDays(utcDate, -1) && localDate <= addLocalDays(utcDate, 1);
}

function impossibleTime(message: string): Refusal {
  return new Refusal(400, 'invalid_time', message);
}
