import { describe, expect, test, vi } from 'vitest';
import { openAccountDatabase } from '@/database/account-database';
import { cacheUntilChanged, createPagedQuery } from '@/database/live-query';
import { MIGRATIONS } from '@/database/migrations';
import { SESSIONS } from '@/database/sessions.table';
import { loadSqlite, MemoryDatabase } from '../../dev/stand-ins/sqlite';
import { moverInMemory } from './support/mover';

function sessionOn(localDate, { id = localDate, type = 'run', distanceM = 1000 } = {}) {
  const startedAt = Date.parse(localDate);
  return {
    id,
    type,
    title: null,
    startedAt,
    endedAt: startedAt + 300_000,
    localDate,
    weightKg: null,
    routeId: null,
    distanceM,
    movingSeconds: 300,
    elevGainM: 10,
    calories: 57,
    unrankedReason: null,
    bestEfforts: {},
    thumbnail: [],
  };
}

async function historyOf(saved) {
  const { mover, phone } = await moverInMemory();
  phone.set({ isOnline: false });
  for (const session of saved) mover.sessions.add(session, []);
  return mover.account;
}

const idsOf = (sessions) => sessions.map(({ id }) => id);

const MARCH = [
  sessionOn('2026-03-08'),
  sessionOn('2026-03-16', { type: 'ride', distanceM: 20_000 }),
  sessionOn('2026-03-22', { distanceM: 5000 }),
];

describe('the list', () => {
  async function pagedListOf(count) {
    const ids = Array.from({ length: count }, (_, index) => `s${999 - index}`);
    const { database, sessions } = await historyOf(
      ids.map((id) => sessionOn('2026-03-08', { id })),
    );
    const list = createPagedQuery(database, [SESSIONS], (limit, after) =>
      sessions.page(null, limit, after),
    );
    return { ids, list, sessions };
  }

  test('of one type is newest first', async () => {
    const { sessions } = await historyOf(MARCH);

    expect(idsOf(sessions.page('run', 10))).toEqual(['2026-03-22', '2026-03-08']);
  });

  test('pages through sessions that started together, with none missed or doubled', async () => {
    const { ids, list } = await pagedListOf(70);

    for (let page = 0; page < 5; page++) list.loadMore();

    expect(idsOf(list.rows())).toEqual(ids);
  });

  test('keeps its loaded pages when a session is deleted', async () => {
    const { ids, list, sessions } = await pagedListOf(70);
    list.loadMore();

    sessions.remove(ids[0]);

    expect(idsOf(list.rows())).toEqual(ids.slice(1, 61));
  });
});

describe('the figures', () => {
  test('weeks run from Monday, and an empty one is zero', async () => {
    const { sessions } = await historyOf(MARCH);

    expect(sessions.weeks(null, 3, '2026-03-22')).toMatchObject([
      { week: '2026-03-02', distanceM: 1000 },
      { week: '2026-03-09', distanceM: 0 },
      { week: '2026-03-16', distanceM: 25_000 },
    ]);
  });

  test('totals of one type leave out the others', async () => {
    const { sessions } = await historyOf(MARCH);

    expect(sessions.totals('run')).toMatchObject({ count: 2, distanceM: 6000 });
  });

  test('a renamed session is still counted once', async () => {
    const { sessions } = await historyOf(MARCH);

    sessions.rename('2026-03-16', 'Coast road');

    expect(sessions.totals(null)).toMatchObject({ count: 3, distanceM: 26_000 });
  });

  test('are read again only after a session changes', async () => {
    const { database, profile, sessions } = await historyOf(MARCH);
    const totals = cacheUntilChanged(database, [SESSIONS], () => sessions.totals(null));
    const before = totals();

    profile.update({ units: 'imperial' });
    expect(totals()).toBe(before);
    sessions.remove('2026-03-16');
    expect(totals()).toMatchObject({ count: 2, distanceM: 6000 });
  });
});

describe.each([null, 'run'])(
  'with the type filter at %s, the whole history is never read',
  (type) => {
    test.each([
      ['a page', (sessions) => sessions.page(type, 30, MARCH[1])],
      ['the weeks', (sessions) => sessions.weeks(type, 12, '2026-03-22')],
      ['the totals', (sessions) => sessions.totals(type)],
    ])('for %s', async (_, read) => {
      const { database, sessions } = await historyOf(MARCH);
      const spies = [vi.spyOn(database, 'all'), vi.spyOn(database, 'first')];

      read(sessions);

      const plan = spies
        .flatMap((spy) => spy.mock.calls)
        .flatMap(([sql, params]) => database.all(`EXPLAIN QUERY PLAN ${sql}`, params))
        .map(({ detail }) => detail)
        .join('\n');
      expect(plan).toMatch(/SEARCH sessions .*(started_at|week=)|SCAN session_totals/);
      expect(plan).not.toMatch(/SCAN sessions|TEMP B-TREE/);
    });
  },
);

test("an older version's database gets only the migrations that it lacks", async () => {
  const file = new MemoryDatabase(await loadSqlite());
  file.exec(`${MIGRATIONS[0]}; PRAGMA user_version = 1; INSERT INTO documents VALUES ('a', '1')`);

  const database = openAccountDatabase(file);

  expect(database.all('SELECT name FROM documents')).toEqual([{ name: 'a' }]);
  expect(database.first('PRAGMA user_version')).toEqual({ user_version: MIGRATIONS.length });
});
