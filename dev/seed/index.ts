import type { Backend } from '@wayfellow/server/backend';
import type { SimulatedClock } from '../stand-ins/clock';
import { seedAccounts } from './accounts.seed';
import { seedChat } from './chat.seed';
import { Demo } from './demo';
import { seedEvents } from './events.seed';
import { seedGroups } from './groups.seed';
import { seedChallenges, seedSteps } from './habits.seed';
import { seedRoutes } from './routes.seed';
import { seedSessions } from './sessions.seed';

// prettier-ignore
const SEEDS: ((demo: Demo) => Promise<void>)[] = [
  seedAccounts,
  seedGroups,
  seedEvents,
  seedSessions,
  seedRoutes,
  seedChat,
  seedSteps,
  seedChallenges,
];

/** Runs, in order, each seed that this database hasn't had. */
export async function seedDemoData(backend: Backend, clock: SimulatedClock): Promise<void> {
  const { db } = backend;
  await db.run('CREATE TABLE IF NOT EXISTS dev_seeds (name VARCHAR(64) PRIMARY KEY)');

  for (const seed of SEEDS) {
    if (await db.first('SELECT 1 FROM dev_seeds WHERE name = ?', [seed.name])) continue;
    await seed(new Demo(backend, clock));
    await db.run('INSERT INTO dev_seeds VALUES (?)', [seed.name]);
  }
}
