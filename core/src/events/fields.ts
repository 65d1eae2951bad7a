import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';
import { lineOfText } from '../input/text';
import type { EventState } from './state';

export const MAX_EVENT_NAME_LENGTH = 60;
export const MAX_DISQUALIFICATION_REASON_LENGTH = 200;

const MIN_EVENT_NAME_LENGTH = 3;
const MIN_EVENT_M = 100;
const MAX_EVENT_M = 400_000;
const MAX_LIVE_DAYS = 31;

export const eventNameSchema = lineOfText('Name', MIN_EVENT_NAME_LENGTH, MAX_EVENT_NAME_LENGTH);

export const eventDistanceSchema = z
  .number(`Enter a distance from ${MIN_EVENT_M} m to ${MAX_EVENT_M / 1000} km.`)
  .min(MIN_EVENT_M)
  .max(MAX_EVENT_M);

export const disqualificationReasonSchema = lineOfText(
  'Reason',
  1,
  MAX_DISQUALIFICATION_REASON_LENGTH,
);

export const liveWindowSchema = z
  .object({ liveStart: z.date(), liveEnd: z.date() })
  .refine(({ liveStart, liveEnd }) => liveEnd > liveStart, {
    path: ['liveEnd'],
    error: 'The live window must end after it starts.',
  })
  .refine(
    ({ liveStart, liveEnd }) =>
      liveEnd.getTime() - liveStart.getTime() <= MAX_LIVE_DAYS * millisecondsInDay,
    { path: ['liveEnd'], error: `The live window can last ${MAX_LIVE_DAYS} days at most.` },
  );

/** Whichever ends of a window are given must still be to come. */
export function windowAheadSchema(now: number): z.ZodType<{ liveStart?: Date; liveEnd?: Date }> {
  return z.object({
    liveStart: z
      .date()
      .min(now + 1, 'That start has already passed.')
      .optional(),
    liveEnd: z
      .date()
      .min(now + 1, 'That end has already passed.')
      .optional(),
  });
}

export const EVENT_FIELDS = [
  'name',
  'date',
  'activityType',
  'distanceM',
  'liveStart',
  'liveEnd',
] as const;

/** Once people have set out, nothing that their results rest on can change. */
const EDITABLE_FIELDS: Record<EventState, readonly string[]> = {
  draft: EVENT_FIELDS,
  open: EVENT_FIELDS,
  live: ['name', 'liveEnd'],
  finished: ['name'],
  cancelled: [],
};

export function canEditEvent(state: EventState, field: string): boolean {
  return EDITABLE_FIELDS[state].includes(field);
}
