import { randomUUID } from 'node:crypto';
import { encodeLine } from '@wayfellow/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { type CourseName, COURSES } from '../stand-ins/courses';
import type { Demo } from './demo';
import { demoGroupId } from './groups.seed';
import type { PersonName } from './people';

interface Plan {
  name: string;
  course: CourseName;
  km: number;
}

// prettier-ignore
const TALK: [minutesAgo: number, who: PersonName, text: string, plan?: Plan][] = [
  [2950, 'priya', 'Good turnout at tempo, everyone. That headwind on the way back was character building.'],
  [2935, 'tom', 'My legs have filed a complaint'],
  [2890, 'omar', 'First time I ran the whole way without walking 🎉'],
  [2884, 'maya', 'Omar! That is huge. Well done.'],
  [1500, 'ines', 'What is the plan for Sunday? I would love something flat for once.'],
  [1470, 'priya', 'How about this one? Quiet streets, and hardly a hill.', { name: 'Sunday streets', course: 'streets', km: 6 }],
  [1462, 'kenji', 'Looks good. Two laps for anyone who is marathon training?'],
  [1440, 'maya', 'Sunday at 9 by the park gates, then. Chatting pace, and nobody gets left behind.'],
  [190, 'callum', 'I can bring the bike and carry water. This is Saturday’s ride, if anyone fancies it.', { name: 'Over the Braids', course: 'hills', km: 17 }],
  [42, 'ines', 'Count me in for Sunday'],
  [41, 'ines', 'Coffee afterwards? ☕'],
];

const POINT_SPACING_M = 25;

export async function seedChat(demo: Demo): Promise<void> {
  const param = { id: await demoGroupId(demo, 'Holyrood Harriers') };

  for (const [minutesAgo, who, text, plan] of TALK) {
    await demo.earlier(minutesAgo * millisecondsInMinute, async () => {
      const { api } = await demo.signIn(who);
      const routeId = plan && (await saveRoute(demo, who, plan));
      await api.groups[':id'].messages.$post({
        param,
        json: { clientId: randomUUID(), text, routeId },
      });
    });
  }
}

async function saveRoute(demo: Demo, who: PersonName, { name, course, km }: Plan): Promise<string> {
  const { api } = await demo.signIn(who);
  const id = randomUUID();
  const length = (km * 1000) / POINT_SPACING_M + 1;
  const line = Array.from({ length }, (_, index) => COURSES[course](index * POINT_SPACING_M));
  await api.routes[':id'].$put({ param: { id }, json: { name, polyline: encodeLine(line) } });
  return id;
}
