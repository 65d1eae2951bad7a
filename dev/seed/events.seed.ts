import { type ActivityType, localDateOf } from '@wayfellow/core';
import { addDays } from 'date-fns/addDays';
import { millisecondsInWeek } from 'date-fns/constants';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { HISTORY_WEEKS } from './accounts.seed';
import type { Demo } from './demo';
import type { PersonName } from './people';

const ORGANISER: PersonName = 'priya';

interface DemoEvent {
  name: string;
  activityType: ActivityType;
  distanceM: number;
  /** The window's first and last day, counted from today. */
  days: [number, number];
  /** An event with none stays a draft. */
  entrants: PersonName[];
}

// prettier-ignore
const EVENTS: DemoEvent[] = [
  { name: 'Old Town 6K', activityType: 'run', distanceM: 6000, days: [-27, -20], entrants: ['maya', 'priya', 'kenji', 'tom'] },
  { name: 'Pentland Hills Ride', activityType: 'ride', distanceM: 15_000, days: [-17, -10], entrants: ['maya', 'callum'] },
  { name: 'Meadows 5K Fortnight', activityType: 'run', distanceM: 5000, days: [-8, 5], entrants: ['maya', 'tom', 'priya', 'ines', 'kenji', 'omar'] },
  { name: 'Harbour Lights Walk', activityType: 'walk', distanceM: 4000, days: [4, 4], entrants: ['ruth', 'omar', 'ines'] },
  { name: 'Canal Half Marathon', activityType: 'run', distanceM: 21_097.5, days: [16, 17], entrants: ['maya', 'priya', 'kenji'] },
  { name: 'Midnight Mile', activityType: 'run', distanceM: 1609.344, days: [30, 31], entrants: [] },
];

/** Comes before the sessions, whose uploads fill the boards. */
export async function seedEvents(demo: Demo): Promise<void> {
  const today = startOfDay(demo.clock.now());
  const organiser = await demo.signIn(ORGANISER);
  await demo.backend.db.run('UPDATE users SET is_organiser = TRUE WHERE id = ?', [organiser.id]);

  await demo.earlier(HISTORY_WEEKS * millisecondsInWeek, async () => {
    for (const { days, entrants, ...fields } of EVENTS) {
      const [firstDay, lastDay] = days;
      const liveStart = setHours(addDays(today, firstDay), 6);
      const json = {
        ...fields,
        date: localDateOf(liveStart.getTime()),
        liveStart: liveStart.toISOString(),
        liveEnd: setHours(addDays(today, lastDay), 21).toISOString(),
      };
      const { id } = await (await organiser.api.events.$post({ json })).json();
      await organiser.api.events[':id'].$patch({
        param: { id },
        json: { registrationOpen: entrants.length > 0 },
      });

      for (const name of entrants) {
        const { api } = await demo.signIn(name);
        await api.events[':id'].registration.$put({ param: { id } });
      }
    }
  });
}
