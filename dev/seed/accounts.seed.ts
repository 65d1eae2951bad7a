import { millisecondsInWeek } from 'date-fns/constants';
import type { Demo } from './demo';
import { PEOPLE } from './people';

export const HISTORY_WEEKS = 10;

export async function seedAccounts(demo: Demo): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  await demo.earlier((HISTORY_WEEKS + 1) * millisecondsInWeek, async () => {
    for (const { name, ...profile } of PEOPLE) {
      const { api } = await demo.signIn(name);
      await api.me.$patch({ json: { ...profile, timeZone } });
    }
  });
}
