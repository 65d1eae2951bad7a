import type { EventState, MissReason } from '@wayfellow/core';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import { useTranslation } from 'react-i18next';
import type { QuantityFormats } from '@/lib/format-quantities';
import { useFormat } from '@/lib/useFormat';
import { metresToGo } from '@/services/events/race';

/** Less than this is given in metres or feet, so that nobody reads "0.00 km to go" and stops. */
const LAST_STRETCH_M = 300;

interface EventText {
  /** "10 km run" */
  kind: string;
  /** "2,000 entrants" */
  entrants: string;
  /** "Ends: Today at 9:00 PM" */
  when(state: EventState): string;
  /** Why a session of this length doesn't count, as a sentence. */
  miss(reason: MissReason, coveredM: number): string;
}

export function useEventText(event: EventView): EventText {
  const { t } = useTranslation('events');
  const format = useFormat();
  const { activityType, distanceM, entrantCount, liveStart, liveEnd } = event;
  const kind = t(`kind.${activityType}`, { distance: format.roundDistance(distanceM).text });

  return {
    kind,
    entrants: t('entrantCount', { count: entrantCount }),
    when: (state) =>
      t(`when.${state}`, {
        start: format.dayAndTime(Date.parse(liveStart)),
        end: format.dayAndTime(Date.parse(liveEnd)),
      }),
    miss: (reason, coveredM) =>
      t(`miss.${reason}`, { kind, shortfall: shortfallText(format, event, coveredM) }),
  };
}

/** "3.20 km" or "20 m" */
export function shortfallText(format: QuantityFormats, event: EventView, coveredM: number): string {
  const toGoM = metresToGo(event, coveredM);
  return (toGoM < LAST_STRETCH_M ? format.climb(toGoM) : format.distance(toGoM)).text;
}
