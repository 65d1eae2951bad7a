import { type ActivityType, encodeSegments, type Fix, localDateOf } from '@wayfellow/core';
import { addMinutes } from 'date-fns/addMinutes';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getISODay } from 'date-fns/getISODay';
import { subWeeks } from 'date-fns/subWeeks';
import { type CourseName, COURSES } from '../stand-ins/courses';
import { HISTORY_WEEKS } from './accounts.seed';
import type { Demo } from './demo';
import type { PersonName } from './people';

interface Habit {
  who: PersonName;
  type: ActivityType;
  /** Monday is 1. */
  weekdays: number[];
  hour: number;
  course: CourseName;
  km: number;
  secondsPerKm: number;
  title?: string;
}

// prettier-ignore
const HABITS: Habit[] = [
  { who: 'maya', type: 'run', weekdays: [1, 4], hour: 7, course: 'park', km: 5.6, secondsPerKm: 325 },
  { who: 'maya', type: 'run', weekdays: [2], hour: 18, course: 'streets', km: 6.5, secondsPerKm: 295, title: 'Club tempo' },
  { who: 'maya', type: 'walk', weekdays: [3], hour: 13, course: 'park', km: 3, secondsPerKm: 700 },
  { who: 'maya', type: 'ride', weekdays: [6], hour: 10, course: 'hills', km: 17, secondsPerKm: 165, title: 'Over the Braids' },
  { who: 'maya', type: 'run', weekdays: [7], hour: 9, course: 'streets', km: 12, secondsPerKm: 345, title: 'Long run' },
  { who: 'tom', type: 'run', weekdays: [1, 3, 6], hour: 6, course: 'streets', km: 7, secondsPerKm: 340 },
  { who: 'priya', type: 'run', weekdays: [2, 4, 5], hour: 7, course: 'streets', km: 10, secondsPerKm: 275 },
  { who: 'priya', type: 'run', weekdays: [7], hour: 8, course: 'hills', km: 23, secondsPerKm: 310, title: 'Marathon build' },
  { who: 'callum', type: 'ride', weekdays: [3, 7], hour: 9, course: 'hills', km: 34, secondsPerKm: 135 },
  { who: 'ines', type: 'run', weekdays: [2, 5], hour: 19, course: 'park', km: 5.2, secondsPerKm: 370 },
  { who: 'kenji', type: 'run', weekdays: [1, 4, 6], hour: 12, course: 'park', km: 8.4, secondsPerKm: 290 },
  { who: 'ruth', type: 'walk', weekdays: [1, 3, 5, 7], hour: 10, course: 'park', km: 4, secondsPerKm: 740 },
  { who: 'omar', type: 'run', weekdays: [3, 6], hour: 18, course: 'park', km: 3, secondsPerKm: 440 },
];

const FIX_SECONDS = 3;

/** From -1 to 1 with no visible pattern, and always the same for the same number. */
function wobble(n: number): number {
  return Math.sin(n * n);
}

/** Slower uphill, quicker downhill, and never quite even. */
function trackOf(habit: Habit, startedAt: number, form: number): Fix[] {
  const course = COURSES[habit.course];
  const flatSpeedMps = (1000 / habit.secondsPerKm) * (1 + 0.04 * form);
  const totalM = habit.km * 1000 * (1 + 0.15 * form);
  const fixes: Fix[] = [];

  for (let coveredM = 0; coveredM <= totalM;) {
    const place = course(coveredM);
    fixes.push({ ...place, t: startedAt + fixes.length * FIX_SECONDS * 1000, accuracyM: 5 });
    const slope = (course(coveredM + 50).altM - place.altM) / 50;
    coveredM += FIX_SECONDS * flatSpeedMps * (1 - 3 * slope + 0.03 * Math.sin(coveredM / 700));
  }
  return fixes;
}

export async function seedSessions(demo: Demo): Promise<void> {
  const now = demo.clock.now();
  const days = eachDayOfInterval({ start: subWeeks(now, HISTORY_WEEKS), end: now });
  const outings = days.flatMap((day) =>
    HABITS.filter(({ weekdays }) => weekdays.includes(getISODay(day))).map((habit) => ({
      day,
      habit,
    })),
  );

  for (const [index, { day, habit }] of outings.entries()) {
    const form = wobble(index);
    const startedAt = addMinutes(day, habit.hour * 60 + Math.round(25 * form)).getTime();
    const fixes = trackOf(habit, startedAt, form);
    const endedAt = startedAt + fixes.length * FIX_SECONDS * 1000;
    const stayedHome = form < -0.85;
    if (stayedHome || endedAt > now) continue;

    const { api } = await demo.signIn(habit.who);
    // A fixed id, so that a seed that was interrupted and runs again doubles nothing.
    const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    const json = {
      type: habit.type,
      title: habit.title,
      startedAt: new Date(startedAt).toISOString(),
      endedAt: new Date(endedAt).toISOString(),
      localDate: localDateOf(startedAt),
      segments: encodeSegments([fixes], startedAt),
    };
    await demo.earlier(now - endedAt, () => api.sessions[':id'].$put({ param: { id }, json }));
  }
}
