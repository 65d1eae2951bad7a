import type { Sql } from '@wayfellow/server/lib/database';
import type { ClockSetting, SimulatedClock } from '../stand-ins/clock';

/**
 * Resumes the clock, at real speed, from where the last dev server left it: the data in this
 * database was written by that clock. Resolves to a function that saves it again.
 */
export async function keepClock(sql: Sql, clock: SimulatedClock): Promise<() => Promise<void>> {
  async function save(): Promise<void> {
    const { realMs, simulatedMs, speed } = clock.setting;
    await sql.run('REPLACE INTO dev_clock VALUES (1, ?, ?, ?)', [realMs, simulatedMs, speed]);
  }

  await sql.run(
    `CREATE TABLE IF NOT EXISTS dev_clock (
       id INT PRIMARY KEY, real_ms BIGINT NOT NULL, simulated_ms BIGINT NOT NULL, speed INT NOT NULL
     )`,
  );
  const saved = await sql.first<ClockSetting>(
    'SELECT real_ms AS realMs, simulated_ms AS simulatedMs, speed FROM dev_clock',
  );
  if (saved) clock.setting = saved;
  clock.setSpeed(1);
  await save();
  return save;
}
