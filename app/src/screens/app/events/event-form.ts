import {
  ACTIVITY_TYPES,
  canEditEvent,
  distanceIn,
  distanceToM,
  EFFORT_DISTANCES_M,
  eventDistanceSchema,
  eventNameSchema,
  liveWindowSchema,
  localDateOf,
  parseDecimal,
  windowAheadSchema,
} from '@wayfellow/core';
import type { EventState, Units } from '@wayfellow/core';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import { addWeeks } from 'date-fns/addWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';
import type { EventFields } from '@/services/events/events.service';

const RACES = ['fiveKm', 'tenKm', 'half', 'marathon'] as const;
export const DISTANCE_CHOICES = [...RACES, 'other'] as const;

const USUAL_START_HOUR = 8;
const USUAL_END_HOUR = 20;

const typedSchema = z.object({
  name: eventNameSchema,
  activityType: z.enum(ACTIVITY_TYPES),
  distance: z.enum(DISTANCE_CHOICES),
  /** In kilometres or miles. */
  otherDistance: z.string(),
  liveStart: z.date(),
  liveEnd: z.date(),
});

export type TypedEvent = z.infer<typeof typedSchema>;

/** A 5K, a week from today. */
export function blankEvent(now: number): TypedEvent {
  const day = startOfDay(addWeeks(now, 1));
  return {
    name: '',
    activityType: 'run',
    distance: 'fiveKm',
    otherDistance: '',
    liveStart: setHours(day, USUAL_START_HOUR),
    liveEnd: setHours(day, USUAL_END_HOUR),
  };
}

export function asTyped(event: EventView, units: Units): TypedEvent {
  const race = RACES.find((name) => EFFORT_DISTANCES_M[name] === event.distanceM);
  return {
    name: event.name,
    activityType: event.activityType,
    distance: race ?? 'other',
    otherDistance: race ? '' : String(Number(distanceIn(units, event.distanceM).toFixed(3))),
    liveStart: new Date(event.liveStart),
    liveEnd: new Date(event.liveEnd),
  };
}

/** The server's own rules, for whichever fields can change in this state. */
export function eventFormSchema(
  units: Units,
  state: EventState,
  now: number,
): z.ZodType<TypedEvent, TypedEvent> {
  return typedSchema.superRefine((typed, context) => {
    function report(field: keyof TypedEvent, { error }: { error?: z.ZodError }): void {
      const message = error?.issues[0]?.message;
      if (message !== undefined) context.addIssue({ code: 'custom', path: [field], message });
    }

    report('otherDistance', eventDistanceSchema.safeParse(distanceOf(typed, units)));
    if (canEditEvent(state, 'liveStart')) {
      report('liveStart', windowAheadSchema(now).safeParse({ liveStart: typed.liveStart }));
    }
    if (canEditEvent(state, 'liveEnd')) {
      report('liveEnd', liveWindowSchema.safeParse(typed));
      report('liveEnd', windowAheadSchema(now).safeParse({ liveEnd: typed.liveEnd }));
    }
  });
}

export function fieldsOf(typed: TypedEvent, units: Units): EventFields {
  return {
    name: typed.name,
    activityType: typed.activityType,
    distanceM: distanceOf(typed, units),
    date: localDateOf(typed.liveStart.getTime()),
    liveStart: typed.liveStart.toISOString(),
    liveEnd: typed.liveEnd.toISOString(),
  };
}

/** Only what was changed, so that a distance which the form rounded for show stays exact. */
export function changesTo(event: EventView, typed: TypedEvent, units: Units): Partial<EventFields> {
  const before: Record<string, unknown> = fieldsOf(asTyped(event, units), units);
  const after = Object.entries(fieldsOf(typed, units));
  return Object.fromEntries(after.filter(([field, value]) => value !== before[field]));
}

function distanceOf({ distance, otherDistance }: TypedEvent, units: Units): number {
  if (distance !== 'other') return EFFORT_DISTANCES_M[distance];
  return Math.round(distanceToM(units, parseDecimal(otherDistance) ?? NaN));
}
